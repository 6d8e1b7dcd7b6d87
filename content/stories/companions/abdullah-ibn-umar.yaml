- id: story-ibn-umar-and-the-palm
  title: The answer he did not give
  summary: The Prophet ﷺ set a riddle about a tree. The youngest person there knew the answer and kept silent.
  source: Sahih al-Bukhari 131; Sahih al-Bukhari 72; Sahih al-Bukhari 4698
  body: |-
    The Prophet ﷺ once put a question to the people who were with him. “Among the trees there is one whose leaves do not fall, and it is like the Muslim. Tell me which it is.”

    Their thoughts went off to the trees of the desert. But it came into the mind of Abdullah, the son of Umar, may Allah be pleased with them both, that the answer was the date palm. He felt shy, and said nothing. In the end they said, “Tell us what it is, Messenger of Allah.” He said, “It is the date palm.”

    In another telling, the Prophet ﷺ had just been brought the soft heart of a palm, and Abdullah wanted to answer, but saw that he was the youngest there. In a third, he saw that his father was not speaking, and neither was Abu Bakr, may Allah be pleased with him.

    The third also gives what was said afterwards. When they had got up to leave, Abdullah said, “Father, by Allah, it had come to me that it was the date palm.” Umar asked, “What stopped you from speaking?” “I did not see any of you speak,” he said, “so I did not like to say anything.” His father told him, “If you had said it, that would have been dearer to me than such and such.”

    The person in the room who has said least may be holding the answer. If it is you, someone there may be longing to hear you speak.
