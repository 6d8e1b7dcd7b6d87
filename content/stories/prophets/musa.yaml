- id: story-musas-mother-and-sister
  title: Musa’s mother and sister
  summary: A mother puts her baby into the river on a promise, and his sister follows.
  source: Quran 28:4; Quran 28:7-13; Quran 20:38-40
  body: |-
    Pharaoh had made himself high in the land and split its people into groups. One group he kept down, slaughtering their sons and leaving their women alive. It was then that Allah inspired the mother of Musa, peace be upon him: “Nurse him, and when you are afraid for him, put him into the river. Do not fear and do not grieve. We will bring him back to you, and We will make him one of the messengers.” Another surah adds that she was to lay him in a chest, that the river would carry it to the bank, and that Allah cast love over the child.

    The people who picked him up were Pharaoh’s own household. “He will be a joy to me and to you,” said Pharaoh’s wife. “Do not kill him. He may be of use to us, or we may take him as a son.” They had no idea what was to come.

    His mother’s heart became empty. She came close to giving the secret away, and would have done so if Allah had not held her heart firm. She said to his sister, “Follow him.” The girl watched him from a distance, and they did not notice her.

    Allah had already kept the baby from feeding from any nurse. So his sister spoke up: “Shall I show you a family who will bring him up for you and take good care of him?” In this way Allah returned him to his mother, so that she would be comforted and would not grieve, and would know that Allah’s promise is true.

    When you believe and are frightened at the same time, remember this mother. She has a promise from Allah Himself and still needs Him to steady her heart, and the Quran tells it without a word of blame.

- id: story-musa-at-madyan
  title: A stranger in Madyan
  summary: Far from home and in need, Musa stops to water a flock for two women.
  source: Quran 28:15-16; Quran 28:20-28
  body: |-
    Musa, peace be upon him, had answered a cry for help in a fight. He struck one of the men with his fist, and the man died. Musa asked Allah’s forgiveness and was forgiven. Then someone came running from the far end of the city. “Musa, the chiefs are planning to kill you. Get away.” He left, afraid and watchful, and turned towards Madyan. “I hope my Lord will guide me to the right road,” he said.

    At the water of Madyan he found a crowd watering their animals. Apart from them were two women, holding their flock back. He asked what the matter was. “We cannot water ours until the shepherds move off,” they said, “and our father is a very old man.” He watered the flock for them. Then he went into the shade and said, “My Lord, I am in need of whatever good You send down to me.”

    One of the two came to him, walking shyly. “My father is inviting you, so that he can repay you for watering our flock.” Musa went and told him the whole story. “Do not be afraid,” the father said. “You are safe now from those wrongdoers.”

    One of the daughters said, “Father, hire him. The best person you can hire is someone strong and trustworthy.” The father proposed that Musa marry one of his two daughters, on condition that he work for him for eight years, or ten if Musa chose. He said that he had no wish to make things hard for him. Musa agreed, and called Allah to witness what they had said.

    There are days when you need so much that you cannot think where to start. Musa’s prayer in the shade is a good one for them, since it names nothing in particular and leaves the choice to Allah.

- id: story-musa-from-fire-to-sea
  title: From the fire to the sea
  summary: Musa is sent to Pharaoh and says he is afraid. Later, the sea lies ahead and an army behind.
  source: Quran 20:9-14; Quran 20:24-36; Quran 20:43-47; Quran 26:52-66
  body: |-
    Musa, peace be upon him, saw a fire and told his family to wait. He might bring them a burning brand from it, or find someone to show the way. When he reached it, he was called by name. “Musa, I am your Lord. Take off your sandals. You are in the sacred valley of Tuwa. I have chosen you, so listen to what is revealed.”

    He was told to go to Pharaoh, who had overstepped all bounds. “My Lord, open up my chest for me,” he said, “make my task easy for me, and undo a knot from my tongue, so that they understand what I say.” He asked for his brother Harun, peace be upon him, to share the work, and it was granted. They were to speak mildly to Pharaoh, and ask him to let the Children of Israel go. “Our Lord,” they said, “we are afraid that he will rush to harm us.” Allah said, “Do not be afraid. I am with you both. I hear and I see.”

    Another surah carries the story on. In time Musa was told to lead the people out by night, and warned that they would be followed. Pharaoh sent through the cities to gather his forces, calling the fugitives a small band. He came after them at sunrise. When the two sides could see each other, Musa’s companions said, “We are going to be caught.” Musa said, “No. My Lord is with me. He will guide me.”

    Then Allah revealed to him, “Strike the sea with your staff.” It split, and each side stood like a huge mountain. Allah saved Musa and everyone who was with him, and drowned those who pursued them.

    If we set the two scenes side by side, we hear Musa say at the shore what he was once told when he was afraid: his Lord is with him. Words you take in on one hard day may be what you have to offer others on the next.

- id: story-musa-and-khidr
  title: Musa and al-Khidr
  summary: Musa travels to learn from a man whose actions he cannot understand until the day they part.
  source: Quran 18:60-82; Sahih al-Bukhari 4727
  body: |-
    The Prophet ﷺ told how Musa, peace be upon him, was asked who was the most learned of people, and said that he was. Allah reproached him for not referring the knowledge to Him, and told him of a servant who knew more, at the place where the two seas meet. Musa travelled until he found him. This was al-Khidr, peace be upon him. “You will not be able to bear with me,” he warned, and he told Musa to ask about nothing until it was explained.

    A boat’s crew carried them free of charge. A sparrow dipped its beak in the sea, and al-Khidr said that their knowledge, beside Allah’s, was no more than the water on that beak. Then he made a hole in the boat, and Musa protested. Further on he killed a boy, and Musa protested again. They reached a town whose people refused them food, and there he set straight a wall that was about to fall. “You could have taken a wage for that,” said Musa.

    “This is where you and I part,” said al-Khidr. The Quran, which tells the same journey, gives his explanation. The boat belonged to poor people who worked at sea, and he had damaged it because a king was seizing every boat by force. The boy’s parents were believers. “We feared that he would overwhelm them with defiance and disbelief,” he said, “and we wanted their Lord to give them in his place a child purer and more loving.”

    The wall belonged to two orphans whose father had been a good man. Their treasure lay beneath it, and Allah wanted them to grow up and dig it out, as a mercy from Him. “I did not do it of my own accord,” he said.

    None of us has the knowledge from Allah on which al-Khidr acted. We stand where Musa stood, seeing part of an event, and sometimes we must live a long while without the rest.
