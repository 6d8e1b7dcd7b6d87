- quran: 13:28
  title: Where hearts settle
  meaning: >-
    Those who believe, and whose hearts grow calm in remembering Allah. Truly, it is in remembering
    Allah that hearts grow calm.
  reflection: >-
    A heart that needs calming is treated here as an ordinary thing for a believer to have. Yours may have
    been racing since you opened your eyes. Give it one short phrase of remembrance, said slowly, and return
    to the phrase when you drift. Settling can take a while, so there is no need to keep checking.

- quran: 17:44
  title: Everything is praising Him
  meaning: >-
    The seven heavens, the earth and all who are in them glorify Him. There is nothing that does not
    glorify Him with praise, but you do not understand their praise. He is ever forbearing,
    forgiving.
  reflection: >-
    However silent your room is, praise is going on in it and all around it, in ways you cannot follow. The
    tree outside was glorifying Allah before you woke. When you say subhānallāh you join something already
    under way, and one tired voice can come in at any point without having to lead.

- quran: 18:28
  words: 1-10
  title: Company that remembers
  meaning: >-
    Keep yourself patiently with those who call on their Lord morning and evening, seeking His Face.
  reflection: >-
    The Prophet ﷺ is told to stay close to people who remember Allah, and to keep at it with patience. A hard
    spell can make you want to withdraw from everyone. Is there one person who makes remembering Him easier,
    whom you could message or sit with?

- quran: 18:109
  title: If the sea were ink
  meaning: >-
    Say, “If the sea were ink for the words of my Lord, the sea would run dry before the words of my
    Lord ran out, even if We brought another like it to refill it.”
  reflection: >-
    Think how many pages one small bottle of ink can fill, and then think of the sea. A worry can
    grow until it seems to be the largest thing there is. Spending a minute on the vastness of what
    Allah knows and says may let you come back to it and see its edges.

- quran: 20:7
  title: Deeper than a secret
  meaning: >-
    And if you speak aloud, He knows even what is secret, and what is more hidden still.
  reflection: >-
    There are things you have told no one, and beneath those are things you have not yet understood about
    yourself. Allah knows both. You can come to Him troubled in some way you are unable to explain, say as
    much of it as you can, and be understood in full.

- quran: 24:37
  title: In the middle of business
  meaning: >-
    Men whom neither trade nor selling distracts from remembering Allah, keeping up the prayer and giving
    zakat, and who fear a day when hearts and eyes will be in turmoil.
  reflection: >-
    The people praised here have customers to serve and prices to agree. Their days are full, and in the thick
    of them they remember Allah and the day they will meet Him. Whatever keeps you busy can be lived the same
    way. Pick something you do many times, such as opening a door or starting a task, and attach His name to
    it.

- quran: 25:62
  title: Another turn will come
  meaning: >-
    It is He who made the night and the day follow one another, for anyone who wants to remember or wants to
    give thanks.
  reflection: >-
    Night and day keep taking over from each other, and the verse says who this is for: anyone who
    would like to remember or give thanks. If last night went by without either, here is a morning.
    If the morning gets away from you, an evening is on its way with the same offer.

- quran: 30:17-18
  title: Evening and morning
  meaning: >-
    So glorify Allah when you reach the evening and when you reach the morning. To Him belongs all
    praise in the heavens and the earth, and late in the day, and when you reach noon.
  reflection: >-
    These verses mark the day at the points where the light changes. You have just reached one of
    them. Seen like this, the hours ahead come in short stretches, each with a place to stop and
    praise Allah. On a heavy day you need only think as far as noon.

- quran: 33:41-42
  title: Remember Him often
  meaning: >-
    You who believe, remember Allah with much remembrance, and glorify Him early and late in the
    day.
  reflection: >-
    No number is given here, and no special place is needed. “Much” can be gathered from scraps of
    time: while the kettle boils, on the stairs, waiting for someone to answer. We naturally keep
    mentioning those we love, and it works the other way too, as the one we keep mentioning grows
    dearer.

- quran: 33:56
  title: Blessings on the Prophet ﷺ
  meaning: >-
    Allah and His angels bless the Prophet. You who believe, ask blessings on him and greet him with
    peace.
  reflection: >-
    Before asking anything of you, the verse tells you that Allah and His angels are already
    blessing the Prophet ﷺ. You are invited to add your voice. It takes a few seconds, and for that
    time your mind rests on someone who cared deeply that guidance should reach people like you.
