- id: story-the-bedouin-in-the-mosque
  title: The bedouin in the mosque
  summary: A visitor does the unthinkable in the mosque, and the Prophet ﷺ asks for a bucket of water.
  source: Sunan Abu Dawud 380 (sahih, al-Albani); Sahih Muslim 285; Sahih al-Bukhari 220; Sahih al-Bukhari 6010
  body: |-
    Abu Hurayra, may Allah be pleased with him, tells how the Prophet ﷺ was sitting in the mosque when a bedouin came in and prayed. Then the man made a request of his own: “O Allah, be merciful to me and to Muhammad ﷺ, and let nobody else share that mercy with us.” The Prophet ﷺ told him, “You have fenced in something very wide.” He meant the mercy of Allah, as another report explains.

    Not long afterwards, the man began to urinate in a corner of the mosque. People rushed towards him, but the Prophet ﷺ held them back. “You were sent to make things easy,” he told them. “You were not sent to make them hard.”

    Anas, may Allah be pleased with him, was there, and has his own account in Sahih Muslim. “Stop! Stop!” the companions cried. “Do not cut him short,” said the Prophet ﷺ. “Leave him.” So they left him until he had finished. Then the Prophet ﷺ called the man over and explained. “These mosques are not the place for urine or for any dirt. They are for remembering Allah, for prayer and for reciting the Quran.” He gave an instruction to one of those present, who fetched a bucket of water and poured it over the spot.

    When someone new gets things badly wrong in front of you, it may help to ask what the bucket of water would be. A floor can be cleaned, and a person taught, without any shouting.

- id: story-tears-for-ibrahim
  title: Tears for his son
  summary: The Prophet ﷺ weeps as his baby son is dying, and gives those tears a name.
  source: Sahih Muslim 2315; Sahih Muslim 2316; Sahih al-Bukhari 1303; Sahih al-Bukhari 1043
  body: |-
    “A boy was born to me last night,” the Prophet ﷺ announced, “and I have given him the name of my father, Ibrahim.” He meant his forefather, the prophet Ibrahim, peace be upon him. The baby was given into the care of the wife of a blacksmith called Abu Sayf.

    We have this from Anas, may Allah be pleased with him. In another report he remembers going with the Prophet ﷺ to the upper part of Madinah, where the child was nursed. The house would be full of smoke. The Prophet ﷺ would go in, pick up his son and kiss him, and then go home. Anas said that he never saw anyone more tender with children.

    In a third report, in Bukhari, Anas remembers him kissing Ibrahim and breathing in his smell. On a later visit they found Ibrahim breathing his last. The eyes of the Prophet ﷺ began to run with tears. Abd ar-Rahman ibn Awf, may Allah be pleased with him, said, “Even you, Messenger of Allah?” He answered, “Ibn Awf, this is mercy.” More tears followed, and he said, “The eye weeps and the heart grieves, and we say only what pleases our Lord. And we are truly grieved, Ibrahim, to be parted from you.”

    Another companion’s report tells that the sun was eclipsed on the day Ibrahim died, and people said that it was because of his death. The Prophet ﷺ corrected them. “The sun and the moon are not eclipsed for anyone’s death or anyone’s life,” he said. “When you see it, pray and call on Allah.”

    If you have wept for someone and wondered whether stronger faith would have kept your eyes dry, remember who wept here. He called it mercy.

- id: story-the-sword-on-the-tree
  title: The sword on the tree
  summary: The Prophet ﷺ wakes from a midday sleep to find a man standing over him with a drawn sword.
  source: Sahih al-Bukhari 4135; Sahih al-Bukhari 4136; Sahih al-Bukhari 4139; Sahih Muslim 843
  body: |-
    Jabir, may Allah be pleased with him, had gone with the Prophet ﷺ on an expedition towards Najd. The time for the midday rest found them in a valley full of thorn trees. The Prophet ﷺ settled under one and hung up his sword, and people scattered among the others, looking for shade.

    Suddenly they heard him calling them. They came, and there was a bedouin sitting in front of him. The Prophet ﷺ told them what had happened.

    “This man came to me while I was asleep and drew my sword. I woke up, and he was standing over my head with the blade bare in his hand. He said, ‘Who will protect you from me?’ I said, ‘Allah.’ So he put it back in its sheath and sat down. And here he is.”

    In another of Jabir’s tellings, the man takes the sword from the tree and first asks, “Are you afraid of me?” and the Prophet ﷺ says, “No.” That account adds that the companions threatened the man. But the first tells how the matter ended: the Messenger of Allah ﷺ did not punish him.

    Few of us will wake to a drawn sword. The second half of the story comes to us more often, when someone who wronged us can no longer do harm and we must decide what to do about them.

- id: story-the-palm-trunk
  title: The palm trunk that cried
  summary: When a pulpit is built for the Prophet ﷺ, the trunk he used to stand beside is heard weeping.
  source: Sahih al-Bukhari 3585; Sahih al-Bukhari 2095; Sahih al-Bukhari 3583
  body: |-
    The roof of the mosque rested on the trunks of palm trees, says Jabir, may Allah be pleased with him. When the Prophet ﷺ gave a sermon, he used to stand beside one of them.

    In another report Jabir tells how a woman of the Ansar came to the Prophet ﷺ with an idea. “Messenger of Allah, shall I make you something to sit on? I have a servant who is a carpenter.” He said, “If you wish.” So she had a pulpit made for him, and when Friday came he took his seat on it.

    Then the trunk where he used to speak cried out, so hard that it almost split. The Prophet ﷺ came down from the pulpit, went to the trunk and held it close. It began to whimper, like a small child who is being hushed, until at last it was still. “It wept,” he said, “for the remembrance that it used to hear.”

    In the first report, Jabir says that he was among those who heard it, and compares the sound to that of she-camels heavy with young. Ibn Umar, may Allah be pleased with him, tells the story too, and says that the Prophet ﷺ went to the trunk and stroked it with his hand.

    If you have drifted from the remembrance of Allah and find that you miss it, be kind to that longing. Even in a palm trunk, it was worth comforting.
