- id: story-the-bedouin-in-the-mosque
  title: The bedouin in the mosque
  summary: A visitor does the unthinkable in the mosque, and the Prophet ﷺ asks for a bucket of water.
  source: Sunan Abu Dawud 380 (sahih, al-Albani); Sahih Muslim 285; Sahih al-Bukhari 220; Sahih al-Bukhari 6010
  body: |-
    The Prophet ﷺ was sitting in the mosque when a bedouin came in and prayed. Then the man made a request of his own: “O Allah, be merciful to me and to Muhammad ﷺ, and let nobody else share that mercy with us.” The Prophet ﷺ told him, “You have fenced in something very wide.” He meant the mercy of Allah.

    Not long afterwards, the man began to urinate in a corner of the mosque. People rushed towards him. “Stop! Stop!” the companions cried. But the Prophet ﷺ held them back. “Do not cut him short,” he said. “Leave him.” So they left him until he had finished.

    Anas, may Allah be pleased with him, was there, and his account gives what happened next. The Prophet ﷺ called the man over and explained. “These mosques are not the place for urine or for any dirt. They are for remembering Allah, for prayer and for reciting the Quran.” He gave an instruction to one of those present, who fetched a bucket of water and poured it over the spot.

    He had something to say to the others as well, and it comes to us in the account of Abu Hurayra, may Allah be pleased with him: “You were sent to make things easy. You were not sent to make them hard.”

    When someone new gets things badly wrong in front of you, it may help to ask what the bucket of water would be. A floor can be cleaned, and a person taught, without any shouting.

- id: story-tears-for-ibrahim
  title: Tears for his son
  summary: The Prophet ﷺ weeps as his baby son is dying, and gives those tears a name.
  source: Sahih Muslim 2315; Sahih Muslim 2316; Sahih al-Bukhari 1303; Sahih al-Bukhari 1043
  body: |-
    “A boy was born to me last night,” the Prophet ﷺ announced, “and I have given him the name of my father, Ibrahim.” He meant his forefather, the prophet Ibrahim, peace be upon him. The baby was sent to be nursed in the upper part of Madinah, by the wife of a blacksmith called Abu Sayf.

    The Prophet ﷺ used to go out there to see him. Anas, may Allah be pleased with him, went along, and remembered the house full of smoke from the bellows. Once he hurried ahead to tell Abu Sayf to stop, because the Messenger of Allah ﷺ had come. The Prophet ﷺ would pick up his son, kiss him and breathe in his smell, and then go home. Anas said that he never saw anyone more tender with children.

    On a later visit they found Ibrahim breathing his last. The eyes of the Prophet ﷺ began to run with tears. Abd ar-Rahman ibn Awf, may Allah be pleased with him, said, “Even you, Messenger of Allah?” He answered, “Ibn Awf, this is mercy.” More tears followed, and he said, “The eye weeps and the heart grieves, and we say only what pleases our Lord. And we are truly grieved, Ibrahim, to be parted from you.”

    On the day that Ibrahim died, the sun was eclipsed, and people said that it was because of his death. The Prophet ﷺ corrected them. “The sun and the moon are not eclipsed for anyone’s death or anyone’s life,” he said. “When you see it, pray and call on Allah.”

    If you have wept for someone and wondered whether stronger faith would have kept your eyes dry, remember who wept here. He called it mercy.

- id: story-the-sword-on-the-tree
  title: The sword on the tree
  summary: The Prophet ﷺ wakes from a midday sleep to find a man standing over him with a drawn sword.
  source: Sahih al-Bukhari 4135; Sahih al-Bukhari 4136; Sahih al-Bukhari 4139; Sahih Muslim 843
  body: |-
    Jabir, may Allah be pleased with him, had gone with the Prophet ﷺ on an expedition towards Najd. On the way back, the time for the midday rest found them in a valley full of thorn trees. People scattered among them, looking for shade. When they came to a shady tree, Jabir says, they would leave it for the Prophet ﷺ. He settled under one and hung his sword on it, and they all slept for a while.

    Suddenly they heard him calling them. They came, and there was a bedouin sitting in front of him. The Prophet ﷺ told them what had happened.

    “This man came to me while I was asleep and drew my sword. I woke up, and he was standing over my head with the blade bare in his hand. He said, ‘Who will protect you from me?’ I said, ‘Allah.’ So he put it back in its sheath and sat down. And here he is.”

    In another of Jabir’s tellings, the man first asks, “Are you afraid of me?” and the Prophet ﷺ says, “No.” That account adds that the companions threatened the man. But Jabir also reports how the matter ended: the Messenger of Allah ﷺ did not punish him.

    Few of us will wake to a drawn sword. The second half of the story comes to us more often, when someone who wronged us can no longer do harm and we must decide what to do about them.

- id: story-the-palm-trunk
  title: The palm trunk that cried
  summary: When a pulpit is built for the Prophet ﷺ, the trunk he used to stand beside is heard weeping.
  source: Sahih al-Bukhari 3585; Sahih al-Bukhari 2095; Sahih al-Bukhari 3583
  body: |-
    The roof of the mosque rested on the trunks of palm trees. When the Prophet ﷺ gave a sermon, he used to stand beside one of them.

    One day a woman of the Ansar came to him with an idea. “Messenger of Allah, shall I make you something to sit on? I have a servant who is a carpenter.” He said, “If you wish.” So she had a pulpit made for him, and when Friday came he took his seat on it.

    Then the trunk where he used to speak cried out, so hard that it almost split. Jabir, may Allah be pleased with him, was among those who heard it. He compared the sound to that of she-camels heavy with young. The Prophet ﷺ came down from the pulpit, went to the trunk and held it close. It began to whimper, like a small child who is being hushed, until at last it was still. Ibn Umar, may Allah be pleased with him, tells the story too, and says that the Prophet ﷺ went to it and stroked it with his hand.

    The Prophet ﷺ explained what was the matter. “It wept,” he said, “for the remembrance that it used to hear.”

    If you have drifted from the remembrance of Allah and find that you miss it, be kind to that longing. Even in a palm trunk, it was worth comforting.
