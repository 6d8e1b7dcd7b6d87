- id: story-asma-people-of-the-ship
  title: The people of the ship
  summary: Told that others had emigrated first, Asma bint Umays would not eat or drink until she had asked the Prophet ﷺ.
  source: Sahih al-Bukhari 4230; Sahih al-Bukhari 4231
  body: |-
    Asma bint Umays, may Allah be pleased with her, was among the Muslims who had emigrated to Abyssinia. She arrived with those known as the people of the ship, who reached the Prophet ﷺ at the time of Khaybar. Some would say to them, “We emigrated before you.”

    One day Asma was visiting Hafsa, a wife of the Prophet ﷺ, when Umar came in, may Allah be pleased with them both. He asked who the visitor was. “The one from Abyssinia? The one from the sea?” he said. “Yes,” said Asma. He said, “We emigrated before you, so we have more claim on the Messenger of Allah ﷺ than you.”

    She was angry. “No, by Allah! You were with him. He fed those of you who were hungry and taught those who did not know, while we were in a far and unfriendly land, hurt and afraid, for the sake of Allah and His Messenger ﷺ. I will not eat or drink until I have told him what you said. And by Allah, I will not lie, or twist it, or add to it.”

    When the Prophet ﷺ came, she told him. “And what did you say to him?” he asked. She told him that too. He said, “He has no more claim on me than you have. He and his companions have one emigration, and you, the people of the ship, have two.” Afterwards the people of the ship came to her in groups to ask about it. Nothing in the world, she said, made them happier. Abu Musa, may Allah be pleased with him, would ask her to say it over again.

    Asma’s promise is worth borrowing whenever you carry a complaint to someone: however angry you are, repeat the other person’s words exactly.
