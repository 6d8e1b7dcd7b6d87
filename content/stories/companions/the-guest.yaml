- id: story-guest-and-the-lamp
  title: The guest and the lamp
  summary: A couple with one meal in the house found a way for a hungry stranger to eat it without embarrassment.
  free: true
  source: Sahih al-Bukhari 3798; Sahih Muslim 2054; Quran 59:9
  body: |-
    A man came to the Prophet ﷺ and said, “I am worn out with hunger.” The Prophet ﷺ sent to one of his wives for food, and her answer came back: “By the One who sent you with the truth, I have nothing but water.” He sent to another, and then to the rest, and every one of them said the same. So he asked, “Who will take this man as a guest tonight? May Allah have mercy on him.”

    “I will, Messenger of Allah,” said a man of the Ansar, the Muslims of Madinah. He took the stranger home. So far the account is from Sahih Muslim, and the rest is from Bukhari.

    The host said to his wife, may Allah be pleased with them both, “Honour the guest of the Messenger of Allah ﷺ.” She said, “We have nothing but the children’s food.” He said, “Get the food ready and light your lamp, and when the children want their supper, settle them to sleep.”

    She prepared the meal, lit the lamp and put the children to bed. Then she stood up as though to see to the lamp, and put it out. The two of them made it seem to their guest that they were eating too. Husband and wife passed the night hungry.

    In the morning the man went to the Prophet ﷺ, who told him that Allah had laughed, or marvelled, at what he and his wife had done that night. And Allah sent down the words: “They put others before themselves, even when they are in need. Those who are kept safe from the greed of their own souls are the ones who succeed.”

    Putting out the lamp was a second gift, because it let the man eat without knowing the cost. When you give, think about how it will feel to receive.
