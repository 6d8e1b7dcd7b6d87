- quran: 1:2-3
  title: How He introduces Himself
  meaning: >-
    All praise belongs to Allah, Lord of all the worlds, the Most Merciful, the Ever Merciful.
  reflection: >-
    Someone told that there is a Lord over every world might well wonder what He is like. The Quran answers in
    the next breath, with two names, and both are about mercy. Whatever picture of Allah you woke up with this
    morning, this is the one His Book opens with.

- quran: 2:143
  words: 36-45
  title: Your faith is not wasted
  meaning: >-
    Allah would never let your faith go to waste. Allah is truly tender and merciful towards people.
  reflection: >-
    These words close a verse about the change in the direction of prayer, which it calls hard except for
    those whom Allah guided. All that believers had offered before the change was safe with Him. If following
    Him has meant turning your own life around, the faith you showed before the turn is still in His keeping.

- quran: 2:185
  words: 28-35
  title: He wants ease for you
  meaning: >-
    Allah wants ease for you, and He does not want hardship for you.
  reflection: >-
    This is said in the middle of the verse on Ramadan, just after the ill and the traveller are allowed to
    fast on other days. Even in the month of greatest effort, Allah has tired bodies in mind. You can accept
    an easier way that He has offered without feeling you have let Him down.

- quran: 2:286
  words: 1-6
  title: Within what you can do
  meaning: >-
    Allah asks of no soul more than it is able to do.
  reflection: >-
    What you can manage changes with sleep, health and grief, and Allah knows this morning’s measure exactly.
    His asking stays inside it. Life can still feel like too much, and the same verse goes on to teach a plea
    to be spared the unbearable. Saying so, to Him and to people who can help, is allowed.

- quran: 3:195
  words: 1-16
  title: No effort lost
  meaning: >-
    So their Lord answered them: “I let no one’s work among you go to waste, man or woman. You come from one
    another.”
  reflection: >-
    Much of what fills a day leaves no trace: the meal is eaten, the floor gets dirty again, the patient reply
    goes unremarked. Allah answers His servants’ prayers here with an assurance that He keeps their work. He
    names both women and men, so that neither need wonder whether they were meant.

- quran: 4:28
  title: Made with limits
  meaning: >-
    Allah wants to lighten your load, and the human being was created weak.
  reflection: >-
    You may spend a good deal of energy hiding how easily you tire or how much a remark can hurt. None of it
    is news to the One who made you. He mentions human weakness here alongside His wish to make things
    lighter, so you can speak of yours to Him without embarrassment.

- quran: 4:40
  title: The weight of a speck
  meaning: >-
    Allah does no wrong, even by the weight of a speck. If there is a good deed He multiplies it, and gives a
    great reward from His own presence.
  reflection: >-
    People overlook things, and sometimes they judge you on half the facts. With Allah you will never be
    treated unfairly by the smallest amount, and when it comes to good He goes far beyond fair. A kindness so
    slight that you have forgotten it may be much larger when you see it again.

- quran: 6:54
  title: Greeted with peace
  meaning: >-
    When those who believe in Our signs come to you, say, “Peace be upon you. Your Lord has written mercy upon
    Himself: if any of you does wrong in ignorance, and afterwards turns back and puts things right, He is
    forgiving and merciful.”
  reflection: >-
    The Prophet ﷺ is told to say this to believers when they come to him, and some will come having done
    wrong. They hear peace first, and then the way back: to turn, and to put things right. Nobody could have
    obliged Allah to be merciful; He made that commitment Himself, before you arrived with anything to
    confess.

- quran: 7:156
  words: 18-21
  title: Wide enough for everything
  meaning: >-
    And My mercy is wide enough for everything.
  reflection: >-
    Musa, peace be upon him, had been pleading for his people after a grave failure. These words are part of
    Allah’s reply, which goes on to promise that mercy to those who are mindful, give zakat and believe. If
    you tend to treat your own case as the one beyond its reach, stay a moment with the word “everything”.

- quran: 9:128
  title: Your suffering weighs on him
  meaning: >-
    A Messenger has come to you from among yourselves. What you suffer weighs heavily on him. He cares deeply
    for you, and to the believers he is tender and merciful.
  reflection: >-
    Allah describes the Prophet ﷺ here by how he felt about people: their pain was hard for him to bear. When
    you meet one of his teachings, remember that it came through someone who felt this way, and who wanted
    things to go well for you.
