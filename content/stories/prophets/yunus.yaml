- id: story-yunus-in-the-dark
  title: Yunus in the dark
  summary: From inside the fish, a prophet says one sentence, and is heard.
  free: true
  source: Quran 21:87-88; Quran 37:139-148; Jami at-Tirmidhi 3505 (sahih, al-Albani)
  body: |-
    Yunus, peace be upon him, was one of Allah’s messengers. Surah as-Saffat tells how he fled to a ship that was fully loaded. Lots were drawn, and he was among those who lost. Then the great fish swallowed him.

    He had gone off in anger, says Surah al-Anbiya, and many commentators explain it as anger with his people. He had thought that Allah would not make things hard for him or, as the words are also read, would not decree anything against him. Now, in the layers of darkness, he called out: “There is no god but You. Glory be to You. I have been one of the wrongdoers.” Allah answered him and rescued him from his distress. The verse goes on, “And that is how We rescue the believers.”

    Had he not been one of those who glorify Allah, says Surah as-Saffat, he would have stayed inside the fish until the day when all are raised. Instead he was cast up on open ground, and he was ill. Allah made a gourd plant grow over him. And He sent him to a hundred thousand people, or more. They believed, and Allah let them enjoy their lives for a time.

    The Prophet ﷺ spoke about the prayer that Yunus made in the belly of the fish. He repeated it word for word, and said that no Muslim ever calls on Allah with it, about anything, without Allah answering.

    You do not have to wait until you are out of trouble to use these words. They were first said from inside it, before anything had been put right.
