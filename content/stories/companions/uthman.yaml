- id: story-uthman-at-the-door
  title: Uthman at the door
  summary: The Prophet ﷺ received two visitors lying down and sat up for the third. Aisha asked him why.
  source: Sahih Muslim 2402; Sahih Muslim 2401
  body: |-
    This story comes from two people who were there, Aisha and Uthman, may Allah be pleased with them both. The Prophet ﷺ was lying on his bed, wearing a wrap of Aisha’s, when Abu Bakr, may Allah be pleased with him, asked to come in. The Prophet ﷺ let him in and stayed as he was. Abu Bakr settled what he had come for, and left. Then Umar, may Allah be pleased with him, asked to come in, and was received in the same way.

    “Then I asked to come in,” said Uthman. This time the Prophet ﷺ sat up, and told Aisha to gather her clothes about her. “I settled what I had come for,” said Uthman, “and then I left.”

    “Messenger of Allah,” said Aisha, “why did I not see you stir for Abu Bakr and Umar as you did for Uthman?” He said, “Uthman is a shy man. I was afraid that if I let him in while I was like that, he would not manage to tell me what he needed.”

    In another report of Aisha’s, the Prophet ﷺ sits up for Uthman and straightens his clothes. When she asks him about it there, he answers with a question of his own: “Should I not be shy before a man before whom the angels are shy?”

    Nobody in this story tells Uthman to be bolder. If someone you know finds it hard to ask, a small change in how you receive them may let them say what they came to say.
