- quran: 2:37
  title: Given the words
  meaning: >-
    Then Adam received words from his Lord, and He turned to him in mercy. He is the One who always accepts
    repentance, the Merciful.
  reflection: >-
    The first human being made a mistake, and the words for coming back were given to him by the One he had
    disobeyed. Adam, peace be upon him, was taught how to ask forgiveness, and then he was forgiven. If you do
    not know how to begin, you can ask for help even with that.

- quran: 2:285
  title: We hear and we obey
  meaning: >-
    The Messenger believes in what has been sent down to him from his Lord, and so do the believers. Each
    believes in Allah, His angels, His books and His messengers: “We make no distinction between any of His
    messengers.” And they say, “We hear and we obey. Grant us Your forgiveness, our Lord. To You is the
    journey’s end.”
  reflection: >-
    The believers say “we obey”, and their very next words ask for forgiveness. They mean their promise, and
    they know that they will need pardon along the way. You can commit yourself to Allah this morning in the
    same spirit, without first being sure that you will never fall short. The verse sets such people beside
    the Prophet ﷺ himself.

- quran: 3:135
  title: Who else forgives?
  meaning: >-
    And those who, when they have done something shameful or wronged themselves, remember Allah and ask
    forgiveness for their sins (and who forgives sins but Allah?) and do not knowingly persist in what they
    did.
  reflection: >-
    This comes in a description of the people for whom Paradise is prepared. They have done things they are
    ashamed of, and the Quran says so. What marks them out is where they go next, and that they do not settle
    into the wrong. Shame will tell you to keep away from Allah for a while; they went to Him with it still
    fresh.

- quran: 4:27
  words: 1-5
  title: He wants you back
  meaning: >-
    And Allah wants to turn to you in mercy.
  reflection: >-
    You might imagine forgiveness as something to be coaxed from a reluctant judge. These few words say that
    Allah wants it for you. When you think of coming back after a week or after many years, there is no
    resistance on His side to overcome. You would be asking for what He already wishes to give.

- quran: 4:110
  title: What you will find
  meaning: >-
    Whoever does evil or wrongs their own soul, and then asks Allah for forgiveness, will find Allah forgiving
    and merciful.
  reflection: >-
    The hardest part of apologising to a person is not knowing what face will meet you at the door. Allah
    removes that uncertainty by telling you in advance what you will find. The verse opens with “whoever”, and
    it covers even the harm that nobody suffered but you.

- quran: 5:39
  title: Putting it right
  meaning: >-
    But whoever repents after doing wrong, and puts things right, Allah will turn to them in mercy. Allah is
    forgiving and merciful.
  reflection: >-
    This follows a verse about theft, so it has in view a wrong that hurt somebody. Even then the way back is
    open, and it includes something practical to do. Regret can circle for years with nowhere to go. Returning
    an item or correcting something you said gives it a task it can finish.

- quran: 7:23
  title: An honest apology
  meaning: >-
    The two of them said, “Our Lord, we have wronged ourselves. If You do not forgive us and have mercy on us,
    we will surely be among the lost.”
  reflection: >-
    Adam, peace be upon him, and his wife had been deceived, and could have made that their defence. They
    simply said what they had done and what they needed. It is tiring to keep a case for yourself in good
    repair. With Allah you can put it down.

- quran: 9:104
  title: He receives it Himself
  meaning: >-
    Do they not know that it is Allah who accepts repentance from His servants and receives their gifts of
    charity, and that Allah is the One who always accepts repentance, the Merciful?
  reflection: >-
    The passage is about people who had mixed good deeds with bad and admitted it, and the verse puts its
    reassurance as a question. Your repentance goes straight to Allah. Other people’s opinion of whether you
    have changed has no say in its acceptance, and neither does your own low opinion on a bad morning.

- quran: 9:118
  title: When the earth felt narrow
  meaning: >-
    And He turned to the three who were left waiting. When the earth, for all its breadth, closed in on them,
    and their own souls closed in on them, and they knew there was no refuge from Allah except with Him, He
    turned to them in mercy so that they might return. Allah is the One who always accepts repentance, the
    Merciful.
  reflection: >-
    Three believers had failed in a duty and were left waiting to learn whether they were forgiven. The Quran
    describes how it felt, with no room anywhere, even inside themselves. Then Allah turned to them, so that
    they could turn to Him. Your own wish to come back may be His mercy already at work.

- quran: 11:90
  title: Merciful and loving
  meaning: >-
    Ask your Lord for forgiveness, then turn back to Him. My Lord is merciful and full of love.
  reflection: >-
    Shuayb, peace be upon him, said this to people who had been cheating their customers and mocking him. It
    was to them that he spoke of Allah’s love. A person may forgive you and remain cool ever afterwards. With
    Allah, the one who comes back can hope for affection as well as pardon.
