- id: story-zaynab-two-rewards
  title: Zaynab’s question at the door
  summary: She was already supporting her husband and some orphans. She wanted to know whether that counted as charity.
  source: Sahih al-Bukhari 1466; Sahih Muslim 1000
  body: |-
    Zaynab, may Allah be pleased with her, was in the mosque when she heard the Prophet ﷺ say to the women, “Give in charity, even from your jewellery.” Bukhari’s report explains that she was already spending her money on her husband Abdullah, may Allah be pleased with him, and on some orphans in her care.

    The report in Sahih Muslim tells the rest more fully. She went home and said to Abdullah, “You are a man with little in hand, and the Messenger of Allah ﷺ has told us to give charity. Go and ask him whether what I spend on you counts. If it does not, I will give it to others.” Abdullah said, “No, you go.”

    So she went. At the door she found a woman of the Ansar, the Muslims of Madinah, who had come with the very same question. People held the Prophet ﷺ in awe, Zaynab explained. When Bilal, may Allah be pleased with him, came out, they said, “Go and tell him that two women at the door are asking whether it counts as charity if they give to their husbands and to the orphans in their care. And do not tell him who we are.”

    Bilal went in and asked. “Who are they?” said the Prophet ﷺ. “A woman of the Ansar, and Zaynab,” said Bilal. “Which of the Zaynabs?” “Abdullah’s wife.” Then the Prophet ﷺ gave his answer: “They have two rewards: the reward of kinship and the reward of charity.”

    What you spend on the people closest to you can feel too ordinary to count. It is our good fortune that Zaynab’s question was asked, so that we know it does.
