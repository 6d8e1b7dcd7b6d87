- id: story-hud-before-his-people
  title: Hud stands before his people
  summary: A powerful nation calls its prophet a fool, and he tells them whom he relies on.
  source: Quran 26:123-135; Quran 7:65-68; Quran 11:50-58
  body: |-
    The people of Ad had herds and children, gardens and springs. They put up monuments on every height for their own amusement, and built strongholds as though they would live for ever. When they struck, they struck like tyrants. Allah sent them one of their own, their brother Hud, peace be upon him. He reminded them who had given them all that they had.

    Another surah tells how his call was received. “My people, worship Allah,” he said. “You have no god but Him.” The leaders who disbelieved told him that they saw him as a fool and took him for a liar. He replied, “My people, there is no foolishness in me. I am a messenger from the Lord of the worlds. I bring you my Lord’s messages, and I am an adviser you can trust.”

    The surah that bears his name tells the rest. He wanted no payment, since his reward was with the One who made him. If they asked their Lord’s forgiveness and turned back to Him, he said, Allah would send them plentiful rain and add strength to the strength they had. They answered that he had brought no proof, and that they would not leave their gods on his word. One of those gods, they said, must have done him some harm.

    Hud called on Allah and on them to witness that he had nothing to do with their idols. “So plot against me, all of you, and give me no time,” he said. “I have put my trust in Allah, my Lord and yours. There is no creature that He does not hold by its forelock.” If they turned away, he had still delivered what he was sent with. When Allah’s command came, He saved Hud and those who believed with him from a harsh punishment, by His mercy.

    Any of us can try Hud’s way with an insult. Called a fool, he says that it is untrue, and calls nobody a fool in return.
