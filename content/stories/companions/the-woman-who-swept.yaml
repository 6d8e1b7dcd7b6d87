- id: story-woman-who-swept-the-mosque
  title: The woman who swept the mosque
  summary: When she died, nobody thought it worth telling the Prophet ﷺ. He noticed that she was missing.
  source: Sahih Muslim 956; Sahih al-Bukhari 460; Sahih al-Bukhari 1337
  body: |-
    There was a black woman who used to sweep the mosque, may Allah be pleased with her. These reports do not give her name. One of those who handed the story down was even unsure whether it was a woman or a young man, though in Bukhari a narrator says, “I think it can only have been a woman.” What was remembered for certain was the work.

    One day the Prophet ﷺ missed her, and asked about her. They told him that she had died. He had known nothing of it, says a report in Bukhari. “Why did you not let me know?” he asked. The account, which comes from Abu Hurayra, may Allah be pleased with him, adds that they seemed to think of her as someone of little importance.

    “Show me her grave,” said the Prophet ﷺ. They showed him where it was, and he went there and prayed over her. The report in Sahih Muslim ends with what he said afterwards: “These graves are full of darkness for those who lie in them, and Allah, mighty and majestic, lights them up for them through my prayer over them.”

    Somebody cleans the places where you pray, shop or wait. You could learn that person’s name, and ask after them when they are away.
