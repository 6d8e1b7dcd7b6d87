- id: story-ibn-umar-and-the-palm
  title: The answer he did not give
  summary: The Prophet ﷺ set a riddle about a tree. The youngest person there knew the answer and kept silent.
  source: Sahih al-Bukhari 72; Sahih al-Bukhari 131; Sahih al-Bukhari 4698; Sahih al-Bukhari 6122
  body: |-
    Some people were sitting with the Prophet ﷺ when he was brought the soft heart of a palm. He put a question to them. “Among the trees there is one whose leaves do not fall, and it is like the Muslim. It gives its fruit in every season. Tell me which it is.”

    Their thoughts went off to the trees of the desert. It is this tree, they said, or it is that one. Among them was a boy, Abdullah, the son of Umar, may Allah be pleased with them both. It came into his mind that the answer was the date palm, and he wanted to say so. But he saw that he was the youngest there. He saw too that his father was not speaking, and neither was Abu Bakr, may Allah be pleased with him. He felt shy, and said nothing.

    In the end they said, “Tell us what it is, Messenger of Allah.” He said, “It is the date palm.”

    When they had got up to leave, Abdullah said, “Father, by Allah, it had come to me that it was the date palm.” Umar asked, “What stopped you from speaking?” “I did not see any of you speak,” he said, “so I did not like to say anything.” His father told him, “If you had said it, that would have been dearer to me than owning such and such.”

    The person in the room who has said least may be holding the answer. If it is you, someone there may be longing to hear you speak.
