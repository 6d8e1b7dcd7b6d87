- id: story-bilal-sound-of-sandals
  title: The sound of Bilal’s sandals
  summary: Bilal held to one word under torture in Makkah. Asked which deed gave him most hope, he named a quiet habit.
  source: Sunan Ibn Majah 150 (hasan sahih, al-Albani); Sahih al-Bukhari 3754; Sahih al-Bukhari 1149
  body: |-
    Bilal, may Allah be pleased with him, was one of the first seven people to make their Islam known, says a report in Ibn Majah. Two of the seven had people to shield them. Allah protected the Prophet ﷺ through his uncle, and Abu Bakr, may Allah be pleased with him, through his clan. The others were seized by the idol worshippers, dressed in iron armour and left to scorch in the sun.

    Bilal would not give them what they wanted. His own life seemed a small thing to him for Allah’s sake, and his people thought little of him. They handed him over to the boys, who paraded him through the ravines of Makkah while he kept saying, “Ahad, Ahad.” It means “One, One.”

    Bilal was a slave, and a report in Bukhari tells us who freed him. Umar, may Allah be pleased with him, used to say, “Abu Bakr is our master, and he freed our master.” He meant Bilal.

    Another report, also in Bukhari, tells of a question that the Prophet ﷺ once put to him at the time of the dawn prayer. “Bilal, tell me which of the things you have done in Islam gives you most hope, for I heard the tread of your sandals ahead of me in Paradise.”

    Bilal said, “I have done nothing that gives me more hope than this: whenever I have made ablution, at any hour of the night or day, I have prayed with it as much as was written for me to pray.”

    With all that he could have named, Bilal names a habit. Something small that you keep returning to may be worth more than you suppose.
