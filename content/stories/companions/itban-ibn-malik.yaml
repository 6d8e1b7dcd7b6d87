- id: story-itban-place-to-pray
  title: A place to pray at Itban’s
  summary: With his sight failing and the valley in flood, Itban asked the Prophet ﷺ to come and pray in his house.
  source: Sahih al-Bukhari 425
  body: |-
    Itban ibn Malik, may Allah be pleased with him, had been at Badr, and he led his people in prayer. He came to the Prophet ﷺ with a difficulty. “Messenger of Allah, my sight is failing. When the rains come, the valley between me and my people floods, and I cannot get to their mosque to lead them. I would love you to come and pray in my house, so that I can make that spot my place of prayer.” The Prophet ﷺ said, “I will, if Allah wills.”

    He came in the morning, when the sun was well up, with Abu Bakr, may Allah be pleased with him. He asked permission to enter, and before he had even sat down he said, “Where in your house would you like me to pray?” Itban pointed to one side of the house. The Prophet ﷺ stood there and said, “Allāhu akbar.” They lined up, and he prayed two rak‘ahs.

    The family kept him back for a dish called khazīra that they had cooked for him, and a good number of men from the neighbourhood gathered in the house. Someone asked after a man who had not come. Another said, “He is a hypocrite. He does not love Allah and His Messenger.”

    “Do not say that,” said the Prophet ﷺ. “Do you not see that he has said, ‘There is no god but Allah,’ seeking the face of Allah?” The speaker said, “Allah and His Messenger know best,” but added that they saw the man’s attention and goodwill going to the hypocrites. The Prophet ﷺ answered, “Allah has forbidden the Fire to anyone who says, ‘There is no god but Allah,’ seeking the face of Allah by it.”

    When you can no longer do what you used to, you can say so and ask for what would help. A corner of your own home can become a place of prayer too.
