- id: story-umar-stops-at-a-verse
  title: The verse that stopped Umar
  summary: A visitor told Umar to his face that he was unjust. Umar was angry, until someone recited one verse.
  source: Sahih al-Bukhari 4642; Quran 7:199
  body: |-
    When Umar ibn al-Khattab, may Allah be pleased with him, led the Muslims, the people who sat with him and advised him were the reciters of the Quran, whether they were older men or young ones. One of those he kept close was al-Hurr ibn Qays, may Allah be pleased with him.

    An uncle of al-Hurr’s came to stay. “Nephew,” he said, “you have some standing with this ruler. Ask him to let me in to see him.” Al-Hurr said that he would. He asked, and Umar gave permission.

    The visitor came in and said, “Now then, son of al-Khattab! By Allah, you do not give to us generously, and you do not judge between us fairly.” Umar grew so angry that he was on the point of punishing him.

    “Commander of the Believers,” said al-Hurr, “Allah said to His Prophet ﷺ, ‘Take the way of pardon, call for what is right, and turn away from those who behave ignorantly.’ And this man is one of them.”

    Ibn Abbas, may Allah be pleased with him, tells the story, and his report ends with an oath. By Allah, once the verse had been recited to him, Umar did not go beyond it. He was a man who always stopped at the Book of Allah.

    Umar is remembered here for stopping while he was still angry. You may not be able to keep anger from arriving, but you can keep people near you who will remind you of what you believe.
