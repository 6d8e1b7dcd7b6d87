- quran: 37:99
  title: He will guide me
  meaning: >-
    And he said, “I am going to my Lord. He will guide me.”
  reflection: >-
    Ibrahim, peace be upon him, says this after his own people have tried to burn him. He names no town or road, and he speaks of guidance as something still to come. You may also know what you need to leave before you know where you will end up. Setting your face towards Allah is enough of a direction to begin.

- quran: 38:29
  title: A Book to linger over
  meaning: >-
    This is a blessed Book that We have sent down to you, so that people may ponder its verses and those with
    understanding may take heed.
  reflection: >-
    If you feel behind with your reading of the Quran, look at the purpose given here. Pondering is slow, and one verse can be plenty for it. Take a line with you and come back to it while you wait or walk. Ask what it tells you about Allah, and what it might change about this afternoon.

- quran: 42:13
  words: 30-38
  title: Turn, and be guided
  meaning: >-
    Allah chooses for Himself whom He wills, and guides to Himself whoever turns to Him.
  reflection: >-
    Some people seem to have been drawn close to Allah without a struggle, and you may feel that you are not one of them. The second half of the sentence is open to anyone. All it mentions is turning, which can be done from any distance. Allah takes on the guiding, and the destination He names is Himself.

- quran: 47:17
  title: One step brings more
  meaning: >-
    As for those who follow guidance, He increases them in guidance and gives them their mindfulness of Him.
  reflection: >-
    The verse before this tells of people who sat listening to the Prophet ﷺ and left asking what he had just
    said. Others followed what they heard, and were given more. Even their mindfulness of Allah is called His
    gift. If you wish you had more of it, act on one thing you have heard lately, and ask Him for the rest.

- quran: 53:39-41
  title: Your effort will be seen
  meaning: >-
    And the human being has only what he strives for, and his striving will be seen, and then he will be repaid for it in the fullest measure.
  reflection: >-
    The world mostly looks at results, and results depend on much that you cannot control. These verses keep their eye on the striving. Allah knows what it took for you to do something that another person finds easy, even if that was just getting up. Choose what is worth your effort, and let Him assess it.

- quran: 54:17
  title: Made easy to remember
  meaning: >-
    We have truly made the Quran easy to remember, so is there anyone who will take it to heart?
  reflection: >-
    Allah repeats this verse four times in one surah, so the invitation is hard to miss. You may stumble over the Arabic, or have forgotten what you once knew. The question only asks whether anyone is willing. One short verse, repeated a few times this morning, is a way of saying yes.

- quran: 57:28
  title: A light to walk by
  meaning: >-
    You who believe, be mindful of Allah and believe in His Messenger. He will give you a double share of His mercy, make for you a light to walk by, and forgive you. Allah is Forgiving, Merciful.
  reflection: >-
    A lamp carried at night shows only a few steps, and it moves forward as you do. People get all the way home by that much light. If you can see no further than this week, ask Allah for enough to walk it well. Forgiveness is promised in the same verse, for the places where you trip.

- quran: 73:20
  words: 1-30
  title: Recite what comes easily
  meaning: >-
    Your Lord knows that you stand in prayer for nearly two thirds of the night, or half of it, or a third, as
    do some of those with you. Allah measures out the night and the day. He knows that you cannot keep this up
    in full, so He has turned to you in mercy. Recite, then, as much of the Quran as comes easily.
  reflection: >-
    The first believers stood in prayer for long stretches of the night, and Allah lightened it for them. The verse goes on to mention the sick and those travelling for a living. He takes real circumstances into account. If a routine you once managed is beyond you now, find the amount that fits the life you have.

- quran: 92:12-13
  title: Guidance rests with Him
  meaning: >-
    It is for Us to show the way, and to Us belong both the life to come and this first life.
  reflection: >-
    You may worry that the right way is hidden, and that everything depends on your being clever enough to find it. Allah says that He has taken it upon Himself to make it known. Both this life and the next are His, so He knows the whole road. Ask Him to show you, and start with what He has already made plain.

- quran: 96:1-5
  title: Taught what you never knew
  meaning: >-
    Read in the name of your Lord who created, who created the human being from a clinging clot. Read, and your Lord is the Most Generous, who taught by the pen, taught the human being what he did not know.
  reflection: >-
    Everything you know was once something you did not know, down to the letters you are reading. Allah presents that teaching as part of His generosity. So when you face something you have no idea how to do, you are in a familiar position with Him. Begin in His name, and be willing to be a learner again.
