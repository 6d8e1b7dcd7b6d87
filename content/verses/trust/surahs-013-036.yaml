- quran: 13:30
  words: 18-28
  title: He is my Lord
  meaning: >-
    Say, “He is my Lord. There is no god but Him. In Him I have put my trust, and to Him is my
    return.”
  reflection: >-
    The Prophet ﷺ was given these words to say among people who rejected the Most Merciful. They
    state where he stands, and they need nobody’s agreement in order to hold. When a morning is
    crowded with other people’s opinions, saying them slowly in the first person can help you find
    your own footing again.

- quran: 14:38
  title: What we keep inside
  meaning: >-
    Our Lord, You know what we keep hidden and what we show. Nothing on earth or in the sky is
    hidden from Allah.
  reflection: >-
    Ibrahim, peace be upon him, says this just after telling Allah that he has settled some of his
    family in a valley without crops. He does not spell out how that felt. When you cannot put a
    worry into words, or have to look composed in front of others, “You know” is enough to begin a
    prayer.

- quran: 18:23-24
  title: If Allah wills
  meaning: >-
    Never say about anything, “I am doing that tomorrow,” unless it is with “if Allah wills.” Remember your
    Lord when you forget, and say, “I hope my Lord will guide me to something nearer to what is right than
    this.”
  reflection: >-
    Make your list for the day, and say in shā’ Allāh over it as though you mean it. The words admit
    that the outcome was never all yours to carry. These verses even allow for forgetting, and they
    teach you to hope that He may lead you to something better than you had in mind.

- quran: 20:46
  title: I hear and I see
  meaning: >-
    He said, “Do not be afraid. I am with you both; I hear and I see.”
  reflection: >-
    Musa and Harun, peace be upon them, had just told Allah that they were afraid of what Pharaoh
    might do. Two prophets said so openly, and the answer was reassurance. If there is a room you
    dread walking into, tell Him about it beforehand. He will hear every word that is spoken there.

- quran: 22:78
  words: 33-44
  title: Hold on to Allah
  meaning: >-
    So keep up the prayer, give the zakat and hold tightly to Allah. He is your Protector. How excellent a
    Protector, and how excellent a Helper!
  reflection: >-
    People grip a rail when the floor is moving, and nobody thinks less of them for it. Needing to hold on is
    taken for granted in these closing words of Surah al-Hajj. Prayer and giving are named beside it, and
    between prayers your grip might be a few words under your breath. The strength lies in the One you are
    holding to.

- quran: 25:58
  words: 1-8
  title: The One who never dies
  meaning: >-
    Put your trust in the Living One who never dies, and glorify Him with praise.
  reflection: >-
    Even the most dependable people get tired, move away and one day die. If you have lost someone
    you leaned on, you know how much goes with them. This verse directs your deepest reliance to the
    One you can never be bereaved of. He was there in your earliest years and will be there in your
    last.

- quran: 26:62
  title: My Lord is with me
  meaning: >-
    He said, “No! My Lord is with me. He will guide me.”
  reflection: >-
    The sea was in front and Pharaoh’s army behind, and the people with Musa, peace be upon him,
    said that they were caught. He answered before the water parted, when there was still no road to
    point to. You can be sure of who is with you while you are quite unsure what to do.

- quran: 26:78-80
  title: The One who feeds me
  meaning: >-
    He is the One who created me, and He guides me. He is the One who gives me food and drink, and
    when I fall ill, it is He who heals me.
  reflection: >-
    Ibrahim, peace be upon him, describes the Lord of all the worlds by what He does for one person.
    His examples are as close to home as a meal and a sickbed. Try continuing his list with your
    own: the water you drank on waking, the medicine that helped, the advice that came in time.

- quran: 27:62
  words: 1-13
  title: Who answers the desperate?
  meaning: >-
    Who is it that answers the desperate one when he calls on Him, removes the harm, and makes you
    successors on the earth? Is there a god alongside Allah?
  reflection: >-
    The person in this verse has run out of options, and he calls. Nothing is said about his record or how
    well he prays. If you have reached that point, you can do as he does. Call on Allah in whatever words
    come, and let someone near you know as well.

- quran: 28:7
  title: A mother at the river
  meaning: >-
    We inspired the mother of Musa: “Nurse him, and when you fear for him, put him into the river.
    Do not be afraid and do not grieve. We will bring him back to you and make him one of the
    messengers.”
  reflection: >-
    She was told to feed her baby for as long as she safely could, and then to let him out of her
    arms. Allah spoke to her fear and her grief as He asked it. There may be someone you love whom
    you cannot watch over today. They are within His sight wherever they go.

- quran: 29:60
  title: Creatures that carry nothing
  meaning: >-
    How many creatures there are that do not carry their own provision! Allah provides for them and
    for you. He is the All-Hearing, the All-Knowing.
  reflection: >-
    A sparrow starts the morning with nothing put by, goes out looking, and is fed. The verse sets
    you beside such creatures, with the same Provider. Worry about money is real, and He hears it.
    Take the next practical step, make the call or ask for advice, remembering who has fed you up to
    now.

- quran: 31:22
  title: Where matters end
  meaning: >-
    Whoever turns himself wholly over to Allah, while doing good, has taken hold of the firmest
    handhold. With Allah rests the outcome of all matters.
  reflection: >-
    Two things are asked of you here: to hand yourself over to Allah and to do good. How things turn
    out is mentioned separately, as belonging to Him. It may help to sort one worry along that line,
    writing down the part you can act on and telling Him about the part you cannot.
