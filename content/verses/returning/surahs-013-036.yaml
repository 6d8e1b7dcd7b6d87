- quran: 16:119
  title: There is an afterwards
  meaning: >-
    Then, to those who do wrong in ignorance, and afterwards turn back and put things right, your
    Lord is, after that, truly forgiving and merciful.
  reflection: >-
    Regret tends to hold you at the moment you went wrong, playing it over. This verse keeps moving
    on to what comes afterwards: turning back, making repairs, being forgiven. If you see more
    clearly now than you did then, put that to use. What is one part of it that can still be mended?

- quran: 17:25
  title: For those who keep returning
  meaning: >-
    Your Lord knows best what is within you. If you are righteous, He is ever forgiving to those who
    keep turning back.
  reflection: >-
    This follows the verses about caring for parents, where even a loving person can lose their
    temper. Allah knows what you meant as well as what came out. He speaks of the righteous as
    people who keep turning back, so having to apologise to Him again leaves you in good company.

- quran: 20:82
  title: Ever ready to forgive
  meaning: >-
    I am truly most forgiving to whoever turns back, believes and does good, and then keeps to the
    right way.
  reflection: >-
    Allah speaks in the first person here, and He says “whoever”, with no exception for how far
    someone went or how long they stayed away. Then He sets out the road back, one thing after
    another. You need not see yourself at the far end of it in order to turn round this morning.

- quran: 20:122
  title: After Adam’s mistake
  meaning: >-
    Then his Lord chose him, turned to him in forgiveness and guided him.
  reflection: >-
    The verse just before this says plainly that Adam, peace be upon him, disobeyed. Being chosen,
    forgiven and guided all come after that. The human story has had a failure and a return in it
    from its first pages, so a failure of yours gives you no reason to think that Allah has finished
    with you.

- quran: 21:87
  words: 11-23
  title: A call from the dark
  meaning: >-
    Then Yunus called out in the depths of darkness, “There is no god but You. Glory be to You. I have been
    one of the wrongdoers.”
  reflection: >-
    Yunus, peace be upon him, had gone off in anger and ended up where no human being could hear
    him. He called from there, offering no excuses, and the next verse says that Allah answered and
    that this is how He rescues believers. You can call from inside a difficulty, even one you
    helped to make.

- quran: 23:118
  title: Forgive and have mercy
  meaning: >-
    Say, “My Lord, forgive and have mercy. You are the best of those who show mercy.”
  reflection: >-
    Allah ends this surah by supplying the very words with which to ask His forgiveness, which tells
    you how willing He is to be asked. The prayer lists no sins and names no person, so it can cover
    whatever and whoever is on your mind. It is short enough to learn before you put the phone down.

- quran: 24:22
  title: Would you not love it?
  meaning: >-
    Those of you who have been favoured and have plenty should not swear to stop giving to relatives, the
    needy and those who left their homes in Allah’s way. Let them pardon and overlook. Would you not love
    Allah to forgive you? Allah is forgiving and merciful.
  reflection: >-
    The verse tells people with something to forgive not to swear off helping, and
    asks a question whose answer you already know. Remembering how much you hope to be forgiven can
    loosen your hold on someone else’s fault. A deep hurt may take a long time, and you can keep a
    safe distance meanwhile. Wishing that you were able to forgive is a beginning.

- quran: 25:70
  title: Bad deeds changed to good
  meaning: >-
    But as for whoever turns back, believes and does good work, Allah will change their bad deeds
    into good ones. Allah is ever forgiving and merciful.
  reflection: >-
    The opening “but” makes an exception, straight after a warning about the gravest sins, for anyone who
    turns back. You might have hoped at most for the record to be wiped, and Allah speaks of putting good in
    place of the bad. Whatever part of your past you avoid thinking about, you can bring it to Him.

- quran: 28:16
  title: He asked and was forgiven
  meaning: >-
    He said, “My Lord, I have wronged myself, so forgive me.” So He forgave him. He is the
    Forgiving, the Merciful.
  reflection: >-
    Musa, peace be upon him, had answered a cry for help in a fight, and his blow killed a man, which he had
    not intended. He owned it in a few words, and in the verse the forgiveness follows with nothing in
    between. There were still consequences to face. You too can be forgiven while you are still dealing with
    what happened. Source: Quran 28:15; Sahih Muslim 2905.

- quran: 33:5
  words: 15-28
  title: An honest mistake
  meaning: >-
    There is no blame on you for what you do by mistake, only for what you do on purpose, from the heart.
    Allah is ever forgiving and merciful.
  reflection: >-
    The words concern calling someone the child of the wrong father, and they show how Allah tells a slip from
    an intention. You may be much harsher with yourself, wincing for days over something you never meant. Put
    right what you can, apologise if someone was hurt, and let it be the accident that it was.
