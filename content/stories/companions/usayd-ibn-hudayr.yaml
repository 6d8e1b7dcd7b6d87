- id: story-usayd-recites-at-night
  title: The night the horse stirred
  summary: Each time Usayd recited, his horse grew restless. In the morning he learned who had been listening.
  source: Sahih al-Bukhari 5018; Sahih Muslim 796
  body: |-
    One night Usayd ibn Hudayr, may Allah be pleased with him, was reciting Surah al-Baqarah. His horse was tethered beside him, and his son Yahya was close by.

    The horse began to wheel about. Usayd stopped reciting, and it stood still. He recited, and it wheeled about again. He stopped, and it settled. He recited once more and the same thing happened, and now he was afraid that it would trample the boy. He broke off, went over and pulled Yahya away. Then he raised his head. Above him was something like a canopy of cloud, with what looked like lamps in it.

    In the morning he went to the Prophet ﷺ and told him. The Prophet ﷺ said, “Recite on, son of Hudayr! Recite on, son of Hudayr!” He meant that he should have kept going. Usayd explained, “Messenger of Allah, I was afraid it would tread on Yahya. He was near it.” And he described the canopy and the lamps.

    “Do you know what that was?” the Prophet ﷺ asked. He said no. “Those were the angels. They had come close for your voice. If you had gone on reciting, they would have been there in the morning for people to look at, and would not have hidden from them.”

    That is how Bukhari has it. The report in Sahih Muslim adds that it was the middle of the night, in the yard where dates were dried, and that the canopy rose into the air until Usayd could no longer see it.

    Keep Usayd in mind when you read a few verses with nobody else awake. You cannot always tell who is listening.
