- quran: 1:6
  title: The daily request
  meaning: >-
    Guide us along the straight path.
  reflection: >-
    Of all the things a person might need, this is the one that al-Fatihah asks for. The most learned believer
    repeats it every day beside the newest, because each day has turnings that nobody has met before. Say it
    once now with a particular decision in mind.

- quran: 2:32
  title: Free to not know
  meaning: >-
    They said, “Glory be to You. We have no knowledge except what You have taught us. You are the All-Knowing,
    the Wise.”
  reflection: >-
    Asked something they could not answer, the angels said so, and made their admission into praise. You may
    be facing a question that you feel you ought to have worked out by now. Saying “I do not know” is a
    respectable place to begin, and it leaves you ready to be taught.

- quran: 2:197
  words: 16-26
  title: What to pack
  meaning: >-
    Whatever good you do, Allah knows it. And take provisions, for the best provision is being mindful of
    Allah.
  reflection: >-
    Pilgrims are told to pack for the road, and then reminded of the supply that matters most. You make your
    own small preparations each morning, checking for keys and something to eat. Add a moment of remembering
    Allah before you begin. It will be of use in the situations you could not have planned for.

- quran: 2:269
  title: A gift worth asking for
  meaning: >-
    He gives wisdom to whoever He wills, and whoever is given wisdom has been given much good. Only people of
    understanding take this to heart.
  reflection: >-
    You can have all the information and still be unsure what to do, or when to speak. Wisdom is called a gift
    here, so it can be asked for, whatever your schooling. Along with asking Allah to change a hard situation,
    ask Him for the good sense to handle it well.

- quran: 3:8
  title: Keep our hearts steady
  meaning: >-
    Our Lord, do not let our hearts veer away now that You have guided us, and give us mercy from Yourself.
    You are the One who gives abundantly.
  reflection: >-
    The Quran gives this prayer to people firmly grounded in knowledge. Even they do not take their hearts for
    granted. If your faith feels strong one week and thin the next, you share their concern, and you can do as
    they did by asking the One who guided you to keep hold of you.

- quran: 5:16
  title: The paths of peace
  meaning: >-
    Through the Book, Allah guides those who follow what pleases Him to the paths of peace. He brings them out
    of darkness into the light, by His leave, and guides them to a straight path.
  reflection: >-
    The verse describes where the Quran leads. Peace is pictured as paths, something you walk a stretch at a
    time. The starting point is going after what pleases Allah. When two options look much alike, ask which
    would please Him more, and the next few steps often become clear.

- quran: 10:57
  title: Healing for the heart
  meaning: >-
    People, there has come to you counsel from your Lord, a healing for what is in your hearts, and guidance
    and mercy for the believers.
  reflection: >-
    Allah knows that people carry things inside them which hurt, such as doubt, resentment and old sadness. He
    describes His Book as sent for that very place. You can come to it while you are still sore, a few lines
    at a time, alongside whatever other care you need.

- quran: 11:120
  title: Stories that steady you
  meaning: >-
    All that We tell you of the messengers’ stories is to steady your heart. In this the truth has come to
    you, with counsel and a reminder for the believers.
  reflection: >-
    The heart being steadied here belongs to the Prophet ﷺ, and Allah steadied it by telling him about others
    who had been through hard things. Needing encouragement is no failing, then. Think of which prophet’s
    trouble most resembles yours, and spend a few minutes reading how Allah stayed with him.

- quran: 12:87
  words: 1-11
  title: Go and look again
  meaning: >-
    My sons, go and search for news of Yusuf and his brother, and do not lose hope of Allah’s relief.
  reflection: >-
    After all those years Yaqub, peace be upon him, still has an errand for his sons. His hope takes the form
    of going out and making enquiries. If you have nearly given up on something good, there may be one more
    call to make or person to ask. On that next journey they found their brother.
