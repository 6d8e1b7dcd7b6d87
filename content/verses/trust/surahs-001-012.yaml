- quran: 2:216
  words: 7-25
  title: What you cannot yet know
  meaning: >-
    You may dislike something while it is good for you, and you may love something while it is bad for you.
    Allah knows, and you do not know.
  reflection: >-
    First said to believers who disliked having to fight, these words are put broadly enough for any life. You
    have to judge events from the middle, before you can see where they lead. Think of something you once
    wanted badly and are now relieved to have missed. You were just as certain then.

- quran: 2:255
  title: He never sleeps
  meaning: >-
    Allah: there is no god but He, the Living, who sustains all. Neither drowsiness nor sleep overtakes Him.
    Everything in the heavens and everything on the earth is His. Who could plead with Him for another, except
    by His permission? He knows what lies ahead of them and what lies behind them, and they grasp nothing of
    His knowledge except what He wills. His Seat is wide enough for the heavens and the earth, and keeping
    them both does not tire Him. He is the Most High, the Magnificent.
  reflection: >-
    This is Ayat al-Kursi, the Verse of the Seat. While you slept, or tried to, your heart went on beating and
    the earth turned you back towards the sun. None of it needed your supervision. Worry can feel like keeping
    watch, as though things would fall apart if you stopped. The One who keeps the heavens and the earth has
    never once grown drowsy or tired.

- quran: 2:257
  words: 1-9
  title: Brought out into light
  meaning: >-
    Allah is the protecting friend of those who believe. He brings them out of darkness into the light.
  reflection: >-
    In the Arabic the word for darkness is plural, and the light is one. There are many ways to lose your
    bearings, and Allah knows the way out of each. He is the one doing the bringing in this sentence, which
    matters on a morning when you cannot find the door yourself.

- quran: 3:159
  words: 22-30
  title: Once you have decided
  meaning: >-
    Then, once you have made up your mind, rely on Allah. Allah loves those who rely on Him.
  reflection: >-
    Just before this, the Prophet ﷺ is told to consult the people around him. So there is an order to follow:
    ask, think, decide, and then hand the result to Allah. If you keep reopening a choice you made with care,
    it may be only that last step which is left to do.

- quran: 9:40
  words: 19-23
  title: Words in the cave
  meaning: >-
    Do not grieve. Allah is with us.
  reflection: >-
    The Prophet ﷺ said this to his one companion while they sheltered in a cave, driven from their home. The
    danger outside was still there as he spoke. He said “us”, taking his friend inside his own certainty. You
    may need to hear these words this morning, or know someone who needs to hear them from you.

- quran: 9:51
  title: Written by your Protector
  meaning: >-
    Say: “Nothing will reach us except what Allah has written for us. He is our Protector.” So let the
    believers rely on Allah.
  reflection: >-
    An anxious mind can live through twenty different disasters before breakfast. Only one version of this day
    will come, and Allah already knows it. The verse names Him as your Protector straight after speaking of
    what is written. Take sensible care, and leave the days you have only imagined with Him.

- quran: 10:107
  title: Nobody can turn it back
  meaning: >-
    If Allah touches you with harm, no one can lift it but He; and if He wants good for you, no one can turn
    back His favour. He brings it to whichever of His servants He wills, and He is the Forgiving, the
    Merciful.
  reflection: >-
    Sometimes your future seems to sit on another person’s desk, waiting for their approval. Their power is
    smaller than it looks. Good that Allah intends for you cannot be blocked by a rival or mislaid by an
    office. You can make your request with dignity, knowing who has the last word.

- quran: 11:6
  title: Every creature provided for
  meaning: >-
    There is no creature on earth but Allah has taken its provision upon Himself. He knows where it settles
    and where it is kept. All of it is in a clear record.
  reflection: >-
    The beetle under a paving stone has an address that Allah knows, and a provision He has taken upon
    Himself. It still goes out to look for food. When you are worried about having enough, go and seek, and
    accept help where it is offered, as one of the creatures He has in His care.

- quran: 11:88
  words: 22-35
  title: As far as I can
  meaning: >-
    I want only to put things right, as far as I can. My success comes only through Allah. On Him I rely, and
    to Him I turn.
  reflection: >-
    Shuayb, peace be upon him, was urging his people to trade honestly, and they were not listening. Even as a
    prophet he says “as far as I can”. His words suit any task that is bigger than you: they state a good aim,
    admit a limit, and leave the outcome with Allah.

- quran: 12:64
  words: 12-17
  title: The best at keeping safe
  meaning: >-
    Allah is the best at keeping safe, and He is the most merciful of all who show mercy.
  reflection: >-
    Yaqub, peace be upon him, had already lost one son when he was asked to let another travel. He had heard
    promises of safekeeping before, and he placed his hope higher. Someone you love will be out of your sight
    today. You can say these words and then name that person to Allah.
