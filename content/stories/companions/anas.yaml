- id: story-anas-on-an-errand
  title: Anas on an errand
  summary: A boy was sent on an errand and came upon some children at play. Then he felt a hand on his neck.
  source: Sahih Muslim 2309; Sahih Muslim 2310; Sahih Muslim 2482
  body: |-
    When the Prophet ﷺ came to Madinah, Abu Talha took young Anas by the hand, may Allah be pleased with them both, and brought him along. “Messenger of Allah,” he said, “Anas is a bright boy. Let him serve you.” Anas served him from then on, at home and on journeys.

    In another report he tells of a day when the Prophet ﷺ sent him on an errand. “By Allah, I will not go,” said Anas, though in his heart he meant to. He went out, and came upon some children playing in the market. Suddenly someone took hold of the back of his neck. He looked round, and it was the Prophet ﷺ, laughing. “Little Anas,” he said, “did you go where I told you?” “Yes,” said Anas. “I am going, Messenger of Allah.”

    Another time Anas was playing with the boys when the Prophet ﷺ came by, greeted them all and sent him to do something. It made him late home. “What kept you?” his mother asked. He said that he had been on an errand for the Messenger of Allah ﷺ. “What was it?” “It is a secret.” She said, “Then never tell anyone the secret of the Messenger of Allah ﷺ.” He never did, even long afterwards, when he was telling this story.

    Some of his reports count nine years of service, and some ten. Looking back in one of them, he says, “I served the Messenger of Allah ﷺ for ten years, and by Allah, he never once said ‘uff’ to me. He never said about anything, ‘Why did you do that?’ or ‘Why did you not do this?’”

    A laugh in place of a scolding can stay with a child for life. Someone may long remember how you take their next small failure.
