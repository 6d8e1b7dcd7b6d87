- quran: 15:49
  title: News for My servants
  meaning: >-
    Give My servants the news that I am the Forgiving, the Merciful.
  reflection: >-
    Allah told the Prophet ﷺ to announce this. The announcement goes on, in the next verse, to say that His
    punishment is painful, so wrongdoing is never made light of. But forgiveness is told first, and to people
    He calls “My servants”. If you woke up thinking about your faults, take the news as a reason to turn to
    Him.

- quran: 15:56
  title: Ibrahim keeps his hope
  meaning: >-
    He said, “Who would give up hope of his Lord’s mercy, except those who have lost their way?”
  reflection: >-
    Ibrahim, peace be upon him, had just been promised a son in old age, and he asked how that could be. Told
    not to despair, he gave this reply. His wonder at the news had taken nothing from his hope in his Lord.
    Your own hope can live alongside an honest question.

- quran: 17:70
  title: Honoured from the start
  meaning: >-
    We have honoured the children of Adam, carried them over land and sea, provided them with good
    things, and favoured them greatly above many of those We created.
  reflection: >-
    The honour in this verse goes to all the children of Adam, before any of them has achieved a
    thing. You had it on the day you were born, and a bad week or someone’s contempt cannot take it
    off you. The next stranger you pass has been given it too.

- quran: 18:10
  title: A prayer in the cave
  meaning: >-
    When the young men took shelter in the cave, they said, “Our Lord, give us mercy from Yourself, and
    prepare for us a right way through what we face.”
  reflection: >-
    These young people had found somewhere to hide, and what came next was unknown to them. They
    asked for mercy first, and left it to Allah to arrange the rest. Their words suit any morning
    when you have done the one thing you could think of and have no second step planned.

- quran: 19:64
  words: 6-18
  title: Your Lord never forgets
  meaning: >-
    To Him belongs what is ahead of us, what is behind us and what lies between. Your Lord is never
    forgetful.
  reflection: >-
    The angels say this, explaining that they come down only when Allah commands. A long wait can
    start to feel like being overlooked, as though your request had slipped to the bottom of a pile.
    Nothing slips His mind. What you asked for years ago is as present to Him as what you asked last
    night.

- quran: 19:96
  title: He will give them love
  meaning: >-
    For those who believe and do good, the Most Merciful will bring about love.
  reflection: >-
    Trying to be liked is tiring work, and the results are never secure. Here love is something
    Allah Himself brings about, for people whose attention is on believing and doing good. If you
    feel unnoticed at the moment, carry on with the decent thing in front of you. Hearts are in His
    keeping.

- quran: 20:2-3
  title: Never sent to distress you
  meaning: >-
    We did not send the Quran down to you to make you suffer, but as a reminder for anyone who
    stands in awe.
  reflection: >-
    Allah says this to the Prophet ﷺ, who carried more of the Quran’s weight than anyone. If your
    own reading has become tangled up with feeling behind or not good enough, hear what the Book
    says it is for. Open it at a passage you love and let a few lines remind you of Him.

- quran: 21:107
  title: A mercy to all
  meaning: >-
    We sent you only as a mercy to all the worlds.
  reflection: >-
    The whole mission of the Prophet ﷺ is given a single purpose here, and it reaches as far as
    creation does. That gives you a way to read everything he taught: look for the mercy in it. It
    also suggests what people, and even animals, might hope to meet in someone who follows him.

- quran: 23:62
  title: A record that speaks truly
  meaning: >-
    We ask of no soul more than it can manage. With Us is a record that speaks the truth, and they
    will not be wronged.
  reflection: >-
    People’s accounts of you go wrong. Your work is credited to someone else, or a kindness is remembered as
    a slight. Correct what you can. Some of it may never be put straight here, and for that there is the
    second half of this verse: Allah keeps a record that has it as it really happened, and nobody will be
    wronged by it.

- quran: 33:43
  title: Blessed towards the light
  meaning: >-
    It is He who blesses you, and His angels ask blessing for you, so that He may bring you out of the depths
    of darkness into the light. He is ever merciful to the believers.
  reflection: >-
    You may think that nobody is praying for you. Yet the angels ask blessing for you, and Allah Himself gives
    it, with a stated aim: to bring you out into the light. The verse is addressed to people who already
    believe, so a believer can know dark places and still be in the middle of being led out.

- quran: 35:2
  title: What He opens stays open
  meaning: >-
    Whatever mercy Allah opens up for people, no one can hold back; and whatever He holds back, no
    one can release after that. He is the Mighty, the Wise.
  reflection: >-
    Mercy is pictured as something Allah opens, like a gate on a stream, and once it flows nobody can dam it.
    The other half of the verse is harder: some things are held back, and no amount of pushing will release
    them. You can go on asking and trying without blaming yourself for every closed door. The verse ends by
    calling Him wise.

- quran: 36:58
  title: A word of peace
  meaning: >-
    “Peace”: a word from a merciful Lord.
  reflection: >-
    This is the greeting that awaits the people of Paradise. The verses before it describe shade,
    fruit and everything they ask for, and then comes one word from their Lord Himself. You may say
    salam several times before tonight without much thought. On one of those occasions, imagine
    hearing it from Him.
