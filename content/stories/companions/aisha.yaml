- id: story-aisha-lost-necklace
  title: The lost necklace
  summary: A search for Aisha’s necklace left a whole party without water, and brought an ease that Muslims still use.
  source: Sahih al-Bukhari 334; Sahih al-Bukhari 336; Sahih al-Bukhari 4608; Quran 5:6
  body: |-
    Aisha, may Allah be pleased with her, was travelling with the Prophet ﷺ when a necklace of hers broke and was lost. He halted to look for it, and everyone halted with him. There was no water in that place, and they had none with them.

    People went to her father, Abu Bakr, may Allah be pleased with him. “Do you see what Aisha has done?” they said. He came and found the Prophet ﷺ asleep with his head on her lap. “You have held up the Messenger of Allah ﷺ and all the people,” he said, “where there is no water, and they have no water.” He told her off and poked her in the side. She kept still, and said later that the only thing that stopped her moving was the Prophet ﷺ resting there.

    Morning came, and there was still no water to wash with for prayer. Then Allah sent down the verse of tayammum. Another report shows it to be the one in Surah al-Maidah. It tells those who can find no water to turn to clean earth and wipe their faces and hands with it, and it gives the reason: “Allah does not want to put you in any difficulty. He wants to purify you and to complete His blessing on you, so that you may give thanks.”

    Usayd ibn Hudayr, may Allah be pleased with him, said, “This is not the first blessing to come from you, family of Abu Bakr.” Then they made her camel get up, and there was the necklace underneath it. In a different telling the necklace is a borrowed one, and a man who is sent to search finds it. There Usayd says to Aisha, “May Allah reward you well. By Allah, nothing you dislike has ever happened to you without Allah putting good in it for you and for the Muslims.”

    On a day when you are the one holding everybody up, remember that Aisha could not yet see what her delay would bring.
