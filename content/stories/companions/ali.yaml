- id: story-ali-laughs-in-the-saddle
  title: Why Ali laughed
  summary: Ali climbed onto his mount, asked Allah to forgive him, and laughed. He had once seen the Prophet ﷺ do the same.
  source: Sunan Abu Dawud 2602 (sahih, al-Albani); Quran 43:13-14
  body: |-
    An animal was brought for Ali, may Allah be pleased with him, to ride, and a man who was there remembered what he did. As he put his foot in the stirrup he said, “In the name of Allah.” When he was settled on its back he said, “All praise is for Allah.”

    Then he recited the words that the Quran gives for that moment: “Glory be to the One who put this at our service, when we could never have mastered it ourselves. And to our Lord we are surely returning.”

    He said “All praise is for Allah” three times, and “Allah is greatest” three times. He went on, “Glory be to You. I have wronged myself, so forgive me, for no one forgives sins but You.” And then he laughed.

    “Commander of the Believers,” he was asked, “what made you laugh?” Ali said, “I saw the Prophet ﷺ do as I have just done, and then he laughed. So I asked, ‘Messenger of Allah, what made you laugh?’”

    He passed on the answer that he had been given. Your Lord marvels at His servant, the Prophet ﷺ had told him, when the servant says, “Forgive me my sins,” knowing that no one else forgives them.

    Ali keeps the laugh along with the words. Asking for forgiveness can be a glad thing for you too, and it fits into a moment as ordinary as taking your seat for a journey.
