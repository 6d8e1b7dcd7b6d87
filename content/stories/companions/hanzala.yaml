- id: story-hanzala-a-time-and-a-time
  title: A time for this, a time for that
  summary: Hanzala feared he was a hypocrite because his faith felt different at home. Abu Bakr said he felt the same.
  free: true
  source: Sahih Muslim 2750
  body: |-
    Hanzala, may Allah be pleased with him, was one of the scribes of the Prophet ﷺ. One day he heard the Prophet ﷺ preach, then went home, laughed with his children and played with his wife. When he went out again he met Abu Bakr, may Allah be pleased with him. What followed is told more fully in another of his reports.

    “How are you, Hanzala?” asked Abu Bakr. “Hanzala has become a hypocrite,” he answered. “Glory be to Allah!” said Abu Bakr. “What are you saying?” Hanzala explained. “When we are with the Messenger of Allah ﷺ, he reminds us of the Fire and of Paradise until it is as if we could see them. Then we leave him and get caught up with our wives and children and our work, and we forget so much.” Abu Bakr said, “By Allah, the same thing happens to us.”

    The two of them went together to the Prophet ﷺ. “Hanzala has become a hypocrite, Messenger of Allah,” said Hanzala. “How is that?” he asked, and Hanzala went through it all again.

    The Prophet ﷺ said, “By the One who holds my soul in His hand, if you stayed always as you are when you are with me, and in remembrance, the angels would shake your hands in your beds and on your roads. But, Hanzala, there is a time for this and a time for that.” He said it three times.

    What you feel in prayer this morning may have faded by noon. If you say that worry aloud, as Hanzala did, you may find that your listener has it too.
