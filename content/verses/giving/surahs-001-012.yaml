- quran: 2:110
  words: 5-17
  title: You will find it again
  meaning: >-
    Whatever good you send ahead for yourselves, you will find it with Allah. Allah sees what you do.
  reflection: >-
    Giving feels like parting with something. The verse describes it as sending it on ahead, like luggage to a
    place where you are going to live. The hour you gave to someone who needed it has already arrived. You may
    have lost track of such things, and you will find them waiting with Allah.

- quran: 2:261
  title: One grain, seven ears
  meaning: >-
    Those who spend their wealth in Allah’s way are like a grain that grows seven ears, with a hundred grains
    in each ear. Allah multiplies for whoever He wills. Allah is all-embracing and all-knowing.
  reflection: >-
    A single grain is too little to make a mouthful, and once it is sown it disappears from view. That is the
    size of gift Allah chooses for His example. If you have held back because what you can spare seems
    embarrassingly small, give it and leave the growing to Him.

- quran: 2:263
  title: When you have only words
  meaning: >-
    A kind word and forgiveness are better than charity followed by hurt. Allah is free of all need, and
    forbearing.
  reflection: >-
    Anyone who has been helped and then reminded of it knows why this is true. The dignity of the person
    asking matters so much that a kind answer with empty hands outranks a gift that humiliates. On a day when
    you have no money to spare, you still have something Allah calls better.

- quran: 2:265
  title: Even a light rain
  meaning: >-
    Those who spend their wealth seeking Allah’s pleasure, and to make their own souls firm, are like a garden
    on high ground. Heavy rain falls on it and it yields double its fruit; and if no heavy rain falls, a
    drizzle will do. Allah sees what you do.
  reflection: >-
    This garden does well in either weather, because of where it is planted. There will be seasons when you
    can give abundantly and others when you have only a drizzle of time or money. A sincere intention is the
    high ground, and it lets a lean season bear fruit as well.

- quran: 2:268
  title: Two promises
  meaning: >-
    Satan promises you poverty and urges you to what is shameful, while Allah promises you forgiveness from
    Him, and bounty. Allah is all-embracing and all-knowing.
  reflection: >-
    Just as you are about to be generous, a thought may tell you that there will never be enough. Careful
    budgeting is one thing; a dread that no amount could settle is another. The verse helps you recognise that
    voice, and sets beside it the promise of One who has never run short.

- quran: 2:274
  title: By night and by day
  meaning: >-
    Those who give their wealth by night and by day, in secret and in the open, have their reward with their
    Lord. They will have nothing to fear, and they will not grieve.
  reflection: >-
    Every hour and every manner of giving is welcome here. An open gift may encourage someone else, and a
    secret one spares a person’s feelings. So you can stop waiting for the ideal occasion. Those who give have
    often eased another person’s fear or grief, and Allah promises them freedom from both.

- quran: 3:92
  title: From what you love
  meaning: >-
    You will not reach true goodness until you give from what you love. And whatever you give, Allah knows it
    well.
  reflection: >-
    Clearing out what you no longer want is useful, but this invitation goes further. It asks for some of what
    you would like to keep: the better portion, perhaps, or your one free hour. The person receiving it may
    never guess what it meant to you. Allah knows that part as well.

- quran: 4:85
  words: 1-8
  title: Put in a good word
  meaning: >-
    Whoever speaks up for someone in a good cause will have a share in it.
  reflection: >-
    You may be unable to solve a person’s problem and yet know someone who can. An introduction or an honest
    recommendation gives you a share in the good that follows. Think of who is being overlooked in a place
    where you are listened to, and mention their name.

- quran: 5:32
  words: 22-27
  title: The worth of one life
  meaning: >-
    And whoever saves one life, it is as though they had saved all of humankind.
  reflection: >-
    Helping one person can seem pointless beside all the world’s suffering. In this decree, given to the
    Children of Israel, Allah weighs a single life as though it were everyone’s. Checking on the friend who
    has gone silent may matter more than you will ever learn. Your own life carries that same worth, and is
    worth asking for help to protect.
