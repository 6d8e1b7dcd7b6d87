- id: story-dream-of-the-adhan
  title: The dream of the adhan
  summary: Abdullah ibn Zayd dreamed that he tried to buy a clapper for calling people to prayer, and was offered something better.
  source: Sunan Abu Dawud 499 (hasan sahih, al-Albani); Sahih al-Bukhari 604
  body: |-
    When the Muslims first came to Madinah, says a report in Bukhari, there was no call to prayer. They would judge the time as best they could and gather for it. They talked the matter over. Some suggested a horn, and others a nāqūs, the clapper that Christians struck. Umar, may Allah be pleased with him, proposed sending a man to call people, and the Prophet ﷺ told Bilal, may Allah be pleased with him, to get up and call them. That report ends there, and mentions no dream.

    Another report, in Abu Dawud, tells where the words of the call came from. In it the Prophet ﷺ had given orders for a nāqūs to be made, when Abdullah ibn Zayd, may Allah be pleased with him, had a dream. A man passed by him with one in his hand. “Servant of Allah,” said Abdullah, “will you sell it?” The man asked, “What will you do with it?” “We will call people to prayer with it.” “Shall I show you something better than that?” Abdullah said yes.

    The man taught him to say: Allah is greatest. I bear witness that there is no god but Allah. I bear witness that Muhammad ﷺ is the Messenger of Allah. Come to prayer. Come to success. He gave him the whole call, with each of its repetitions, then stepped back a little and taught him the words to say when the prayer is about to begin.

    In the morning Abdullah went and told the Prophet ﷺ, who said, “It is a true dream, if Allah wills. Stand with Bilal and pass on to him what you saw, and let him give the call, for his voice carries better than yours.” So Abdullah stood with Bilal, giving him the words, and Bilal called them out. Umar heard it in his house and came out trailing his cloak. “By the One who sent you with the truth,” he said, “I saw the same as he saw!” The Prophet ﷺ said, “Then praise belongs to Allah.”

    The dream and the voice need not belong to the same person. Your part in something good may be to hand it to whoever can carry it further.
