- id: story-yusuf-in-the-well
  title: Yusuf and the well
  summary: A boy’s dream, his brothers’ plan, and a shirt stained with false blood.
  source: Quran 12:4-21
  body: |-
    Yusuf, peace be upon him, told his father that he had dreamed of eleven stars and the sun and the moon, all prostrating to him. “My dear son,” said Yaqub, peace be upon him, “do not tell your brothers your dream, or they will plot against you.”

    The brothers were saying that their father loved Yusuf and his brother more than them. They talked of killing him, so as to have their father’s attention to themselves, and of being good people afterwards. One of them said, “Do not kill Yusuf. If you must do something, drop him to the bottom of the well, and some travellers will pick him up.” They asked their father to send him out with them to play. Yaqub said that it would sadden him, and that he feared a wolf might eat the boy while they were not looking.

    They took him, and agreed to put him down the well. And Allah revealed to Yusuf that one day he would tell them of what they had done, at a time when they would not be aware. At nightfall they came home weeping. They had gone off racing, they said, and a wolf had eaten him. They brought his shirt with false blood on it. “No,” said Yaqub, “your own souls have talked you into something. So, beautiful patience. Allah is the One whose help I seek against what you describe.”

    A caravan came by and sent a man for water. He let down his bucket and cried, “Good news! Here is a boy!” Yusuf was hidden as merchandise and sold for a few coins. Commentators differ on whether the sellers were the travellers or his brothers. The Egyptian who bought him told his wife to look after him well. That, says the Quran, is how Allah established Yusuf in the land.

    We might not have chosen the word “established” for a boy who has just been sold. From the middle of our own story, too, we may not be able to tell what is beginning.

- id: story-yusuf-in-prison
  title: Yusuf in prison
  summary: Jailed though innocent and left there for years, Yusuf is asked to explain a king’s dream.
  source: Quran 12:23-56
  body: |-
    Yusuf, peace be upon him, was living in the governor’s house when the governor’s wife tried to seduce him. He refused, and in front of other women of the city she threatened him with prison. “My Lord,” he said, “I would rather have prison than what they are calling me to.” Even after seeing the signs of his innocence, those in charge decided to lock him up for a time.

    Two young men went in with him, and each brought him a dream. “We can see that you are one of those who do good,” they said. He spoke to them about worshipping Allah alone, and then told them what their dreams meant. To the one who would go free he said, “Mention me to your master.” But Satan made him forget, the verse says, and it is read in two ways: the man forgot to mention Yusuf to his master, or Yusuf forgot for that moment to turn to his own Lord. Yusuf stayed in prison for several years.

    Then the king dreamed of seven fat cows being eaten by seven thin ones, and of seven green ears of grain and others dry. His council called it a muddle of dreams. At last the freed man remembered, and went to Yusuf. Yusuf said that they should sow for seven years and leave the harvest in the ear, apart from a little to eat. Seven hard years would follow and use up nearly all of it. After them would come a year of relief.

    The king sent for him, but Yusuf sent the messenger back to ask first about the women who had schemed against him. They said that they knew nothing bad of him. The governor’s wife said, “Now the truth is out. It was I who tried to seduce him, and he is telling the truth.” The king spoke with Yusuf and told him that from that day he was honoured and trusted. Yusuf asked to be put in charge of the storehouses of the land, and so Allah established him there.

    You can be generous and still ask for a wrong to be put right. Yusuf gives his help without bargaining, and he also insists that his name be cleared.

- id: story-yusuf-forgives
  title: No reproach for you today
  summary: The brothers who threw Yusuf into a well stand before him in need, and do not know him.
  free: true
  source: Quran 12:4; Quran 12:15; Quran 12:56-58; Quran 12:76-100
  body: |-
    Yaqub, peace be upon him, had lost Yusuf, peace be upon him, long ago, and now another of his sons had been kept in Egypt. His eyes had turned white with grief. “I bring my anguish and my grief only to Allah,” he said. He told his sons to go and search for the two of them, and not to despair of Allah’s relief.

    They went back to the governor in Egypt, not knowing that he was the brother they had put down a well. “Hardship has struck us and our family,” they said, “and we have only poor goods to offer. Give us full measure, and be charitable to us.” He asked, “Do you know what you did to Yusuf and his brother, when you were ignorant?” They said, “Can it be that you are Yusuf?”

    “I am Yusuf, and this is my brother,” he said. “Allah has been good to us.” They admitted that they had done wrong. He said, “There is no reproach for you today. May Allah forgive you. He is the most merciful of all who show mercy.” He gave them his shirt to lay over their father’s face, and told them to bring the whole family.

    As the caravan set out, Yaqub said, “I can sense the scent of Yusuf.” Those around him told him that he was as mistaken as ever. Then the shirt was laid on his face, and he could see. In Egypt, Yusuf drew his parents to him and raised them onto the throne, and they all fell prostrate before him, which commentators explain as a greeting of honour. “Father, this is the meaning of my dream from long ago,” he said. “My Lord has made it true. He was good to me when He brought me out of prison, and brought you from the desert, after Satan had come between me and my brothers.”

    Look back at Yusuf’s words: he mentions the prison and leaves out the well. He forgives from a place of safety, and you too may need to be safe first.
