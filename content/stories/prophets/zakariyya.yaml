- id: story-zakariyyas-hidden-prayer
  title: Zakariyya’s hidden prayer
  summary: An ageing prophet tells Allah every reason why it seems too late, and still asks.
  source: Quran 3:37-38; Quran 19:2-15
  body: |-
    Zakariyya, peace be upon him, was the guardian of Maryam, peace be upon her. Whenever he went in to see her in the sanctuary, he found that she had provisions with her. “Maryam, where does this come from?” he asked. “It is from Allah,” she said. “Allah provides for whoever He wills, without counting.” There and then, Zakariyya prayed.

    Another passage tells how he called to his Lord in secret. “My Lord, my bones have grown weak and my head is ablaze with white hair, and I have never been disappointed in praying to You, my Lord. I fear what my relatives may do once I am gone, and my wife cannot have children. So give me, as a gift from You, someone to follow me.” He asked for an heir with whom Allah would be pleased.

    The answer came: “Zakariyya, We give you good news of a boy whose name is Yahya. We have given that name to no one before.” Those last words are also read as “We have made no one like him before.” Zakariyya asked how he could have a son, when his wife was barren and he was so very old. He was told, “So it will be. Your Lord says: it is easy for Me. I created you before, when you were nothing.”

    He asked for a sign. His sign was that for three nights he would not speak to people, though nothing was wrong with him. He came out of the sanctuary and gestured to his people to glorify Allah morning and evening. Yahya, peace be upon him, was given wisdom while still a child, and tenderness and purity. He was mindful of Allah and good to his parents.

    If you have waited a long time for an answer, Zakariyya is good company. He is old and still without an heir when he says that calling on his Lord has never disappointed him.
