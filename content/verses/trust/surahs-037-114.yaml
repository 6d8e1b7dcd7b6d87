- quran: 39:38
  words: 31-36
  title: Allah is enough for me
  meaning: >-
    Say, “Allah is enough for me. In Him all who trust place their trust.”
  reflection: >-
    The Prophet ﷺ was told to say this to people who called on other gods. You can say it too, even before it is
    fully felt. In Arabic its heart is two words, hasbiyallāh, short enough for the moment before you open a
    message or walk into a room. Many frightened people have leaned on those words before you, and you are in
    their company.

- quran: 40:44
  words: 5-12
  title: Handing it over
  meaning: >-
    I hand my affair over to Allah. Allah truly sees His servants.
  reflection: >-
    A believer from Pharaoh’s own people said this at the end of a long appeal to them. He had reasoned and pleaded as well as he could, and how they took it was out of his hands. If you have done your part in something and keep going over it, his sentence gives you a place to stop.

- quran: 48:4
  words: 1-11
  title: Calm that is sent down
  meaning: >-
    It is He who sent calm down into the hearts of the believers, so that they would add faith to the faith they had.
  reflection: >-
    Telling yourself to calm down seldom works. In this verse calm is something Allah sends, which means you can ask for it as you would ask for anything else you lack. Those who received it already had faith, and still they needed steadying. Feeling shaken does not mean that yours has gone.

- quran: 57:4
  words: 28-36
  title: Wherever you are
  meaning: >-
    He is with you wherever you are, and Allah sees all that you do.
  reflection: >-
    Go through the places this day is likely to take you: a kitchen, a bus, a waiting room, perhaps only the bed you are in now. The word “wherever” covers each of them. If there is one you are dreading, picture it for a moment and remember that you will not be in it alone.

- quran: 60:4
  words: 46-52
  title: A prayer for setting out
  meaning: >-
    Our Lord, in You we have put our trust, to You we have turned, and to You is the journey’s end.
  reflection: >-
    The Quran gives this prayer as it tells of Ibrahim, peace be upon him, and those with him, who had parted from their own people. Much of what was familiar was gone, yet they knew where they were heading. It suits any time when an old support has fallen away and the next one is not yet in sight.

- quran: 64:11
  title: He guides the heart
  meaning: >-
    No misfortune strikes except by Allah’s permission. Whoever believes in Allah, He guides their heart. And Allah knows everything.
  reflection: >-
    After a blow, the heart can lose its bearings and swing between anger, numbness and “if only”. The verse leaves the reasons with Allah and offers guidance for that very heart. You can ask for it while you still hurt and still do not understand, even if all you need is the way through the next hour.

- quran: 65:2-3
  words: 25-41
  title: A way out
  meaning: >-
    Whoever is mindful of Allah, He will make a way out for them, and provide for them from where they never expected. And whoever trusts in Allah, He is enough for them.
  reflection: >-
    These words sit in a passage about divorce, when home and income can both be in doubt. At such times we count our options over and over and find too few. Allah is not limited to the ones you can count. Do the next right thing that is open to you, and leave room for what you have not thought of.

- quran: 66:11
  words: 10-24
  title: A home near You
  meaning: >-
    My Lord, build me a house near You in the Garden. Save me from Pharaoh and what he does, and save me from the people who do wrong.
  reflection: >-
    Pharaoh’s wife prayed this, and Allah holds her up as an example to all believers. She was married to a tyrant, called his deeds wrong, and asked to be rescued. Wanting to be safe belongs with faith. If someone is harming you, her prayer can be yours, and so can the step of asking people for help.

- quran: 67:14
  title: Your Maker understands
  meaning: >-
    Would the One who created not know, when He is the Most Subtle, the All-Aware?
  reflection: >-
    It is tiring to be misunderstood, and more tiring when you cannot make sense of yourself either. The One who put you together knows why some things cost you so much more than they seem to cost others. You can bring Him a feeling that you have no name for, and He will know exactly what it is.

- quran: 72:13
  title: Never short-changed
  meaning: >-
    When we heard the guidance, we believed in it. And whoever believes in their Lord need fear neither being
    given less than their due nor being wronged.
  reflection: >-
    Some of the jinn listened to the Quran and came away sure of how Allah treats those who believe. People do
    forget what they owe us, or blame us for what we never did. With Allah you can let your guard down. He
    will leave none of a believer’s good out of the account, and will lay nothing on you that is someone else’s.

- quran: 86:1-4
  title: No soul is unwatched
  meaning: >-
    By the sky and the one that comes by night. And what will tell you what comes by night? It is the piercing star. There is no soul without a keeper over it.
  reflection: >-
    A sky full of stars can make one life seem too small to count. These verses look up at that same sky and then come straight down to the single soul, saying that each has a keeper. However easily you feel you could be missed in a crowd, your life is being attended to.

- quran: 113:1-5
  title: Lord of the daybreak
  meaning: >-
    Say, “I seek shelter with the Lord of the daybreak, from the harm in what He has created, from the harm of
    the dark when it closes in, from the harm of those who blow on knots, and from the harm of an envier when
    he envies.”
  reflection: >-
    After harm of every kind, the surah names three that you cannot see coming: what the night hides, sorcery
    worked over knots, envy in another person’s heart. You are not asked to find out who wishes you ill, or to
    keep watch against it all. You are sent to the Lord of the daybreak, the One who ended last night’s dark.
