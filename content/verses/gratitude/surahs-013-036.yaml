- quran: 14:7
  words: 1-6
  title: Thanks and increase
  meaning: >-
    Remember when your Lord proclaimed, “If you give thanks, I will surely give you more.”
  reflection: >-
    Allah does not say what the “more” will be, and He knows best what you need more of. Your part
    can start very small. Choose one good thing that is already in your life, something you would
    miss badly by tonight if it went, and thank Him for it by name.

- quran: 14:34
  words: 1-11
  title: Past counting
  meaning: >-
    He has given to you out of all that you asked of Him. Were you to start counting Allah’s blessings, you
    would never reach the end of them.
  reflection: >-
    Some of what now feels ordinary was once a thing you begged for: a recovery, a place to live,
    getting through a particular week. Answered prayers soon blend into the furniture. See whether
    you can find two or three of them around you. The count will never be finished, and it is still
    worth starting.

- quran: 16:53
  title: One source, one refuge
  meaning: >-
    Whatever blessing you have is from Allah. Then, when hardship touches you, it is to Him that you
    cry out.
  reflection: >-
    Most days hold both halves of this verse. There is something to be glad of and something that
    aches, and both lead you to the same Lord. You need not wait for the trouble to end before
    thanking Him, or pretend it is small because you have blessings. One prayer has room for the two
    together.

- quran: 16:78
  title: You arrived knowing nothing
  meaning: >-
    When Allah brought you out from your mothers’ wombs you did not know a thing, and He made hearing, sight
    and hearts for you, so that you might give thanks.
  reflection: >-
    There was a time when you did not know your own name. Every word you understand and every face
    you recognise has been given to you since, through faculties you did nothing to earn. If
    something ahead makes you feel like a beginner, remember how much He has already taught someone
    who started with nothing.

- quran: 16:80
  words: 1-6
  title: A place to rest
  meaning: >-
    Allah has made your homes a place of rest for you.
  reflection: >-
    A door that closes and somewhere to lie down are counted among the gifts of Allah, however small
    or borrowed the room. If you have them, look around once before the day starts and thank Him. If
    home is not restful or safe just now, that is a real need, worth bringing to Him and to people
    who can help.

- quran: 18:39
  words: 6-12
  title: As Allah has willed
  meaning: >-
    This is what Allah has willed. There is no strength except through Allah.
  reflection: >-
    In Surah al-Kahf, a poorer man tells the owner of a flourishing garden that this is what he
    should have said on walking into it. The words are for your own good things as much as other
    people’s. When something of yours goes well, they let you enjoy it fully while remembering who
    made it grow.

- quran: 25:47
  title: Night, sleep and morning
  meaning: >-
    It is He who made the night a garment for you, and sleep a rest, and made the day a time of
    rising again.
  reflection: >-
    Night is described as something you wear, laid over you by Allah. It hides the unfinished work for a few
    hours and lets a tired body stop. Whether you slept deeply or only in scraps, you have been raised to
    another day, and there will be a covering again at the end of it.

- quran: 27:19
  words: 6-24
  title: Help me to be thankful
  meaning: >-
    My Lord, move me to give thanks for the favour You have shown me and my parents, and to do good that
    pleases You. And by Your mercy bring me in among Your righteous servants.
  reflection: >-
    Sulayman, peace be upon him, had just smiled at an ant warning her neighbours about his army. In that
    moment of delight he asked to be made thankful. If a prophet with a kingdom asked for help with gratitude,
    you can certainly ask for it on a morning when the feeling will not come by itself.

- quran: 27:40
  words: 20-27
  title: A gift with a question
  meaning: >-
    This is from my Lord’s bounty, to test me: will I be thankful or ungrateful?
  reflection: >-
    A queen’s throne had been brought to Sulayman, peace be upon him, in the blink of an eye. He spoke first
    of who had granted this, and then of how he would respond. We tend to look for the test only in hard
    things. What would a good answer be to something that has lately gone your way?

- quran: 31:12
  words: 1-12
  title: Where wisdom begins
  meaning: >-
    We gave Luqman wisdom: “Be thankful to Allah.” Whoever gives thanks does so for his own good.
  reflection: >-
    When the Quran introduces the wisdom of Luqman, gratitude comes first, ahead of all his advice
    to his son. Allah needs none of our thanks, so the benefit stays with the one who offers it.
    Pause over your first drink of the day long enough to thank Him, and you will have had more from
    it than the drink.
