- id: dua-good-in-both-worlds
  title: For good in both worlds
  intentions: [peace, health]
  quran: 2:201
  words: 4-14
  transliteration: >-
    Rabbanā ātinā fid-dunyā hasanah, wa fil-ākhirati hasanah, wa qinā ‘adhāban-nār.
  meaning: >-
    Our Lord, give us good in this world and good in the life to come, and shield us from the punishment of the
    Fire.
  note: >-
    The Quran gives this as the prayer of people who ask for both lives at once. The Prophet ﷺ taught it to a man
    worn thin by illness (Sahih Muslim 2688). It leaves the good unnamed, so you can say it even when you are unsure
    what to ask for.

- id: dua-from-worry-and-grief
  title: Refuge from worry and grief
  intentions: [peace]
  arabic: >-
    اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْهَمِّ وَالْحَزَنِ، وَالْعَجْزِ وَالْكَسَلِ، وَالْجُبْنِ وَالْبُخْلِ، وَضَلَعِ الدَّيْنِ، وَغَلَبَةِ الرِّجَالِ
  source: Sahih al-Bukhari 6369
  transliteration: >-
    Allāhumma innī a‘ūdhu bika minal-hammi wal-hazan, wal-‘ajzi wal-kasal, wal-jubni wal-bukhl, wa dala‘id-dayn, wa
    ghalabatir-rijāl.
  meaning: >-
    O Allah, I take refuge in You from worry and sorrow, helplessness and idleness, cowardice and miserliness, the
    weight of debt, and being overpowered by people.
  note: >-
    Anas, may Allah be pleased with him, reports that the Prophet ﷺ used to say this. It puts troubles of the heart
    in the same list as debt and pressure from other people.

- id: dua-in-distress
  title: In a time of distress
  intentions: [peace, patience]
  arabic: >-
    لَا إِلَهَ إِلَّا اللَّهُ الْعَظِيمُ الْحَلِيمُ، لَا إِلَهَ إِلَّا اللَّهُ رَبُّ الْعَرْشِ الْعَظِيمِ، لَا إِلَهَ إِلَّا اللَّهُ رَبُّ السَّمَوَاتِ، وَرَبُّ الأَرْضِ، وَرَبُّ الْعَرْشِ الْكَرِيمِ
  source: Sahih al-Bukhari 6346
  transliteration: >-
    Lā ilāha illallāhul-‘azīmul-halīm, lā ilāha illallāhu rabbul-‘arshil-‘azīm, lā ilāha illallāhu rabbus-samāwāti
    wa rabbul-ardi wa rabbul-‘arshil-karīm.
  meaning: >-
    There is no god but Allah, the Great, the Forbearing. There is no god but Allah, Lord of the great Throne. There
    is no god but Allah, Lord of the heavens, Lord of the earth and Lord of the noble Throne.
  note: >-
    The Prophet ﷺ would say these words in distress. They hold no request at all: every line is about who Allah is.

- id: dua-do-not-leave-me-to-myself
  title: Do not leave me to myself
  intentions: [peace]
  arabic: >-
    اللَّهُمَّ رَحْمَتَكَ أَرْجُو فَلَا تَكِلْنِي إِلَى نَفْسِي طَرْفَةَ عَيْنٍ وَأَصْلِحْ لِي شَأْنِي كُلَّهُ لَا إِلَهَ إِلَّا أَنْتَ
  source: Sunan Abu Dawud 5090 (hasan, al-Albani)
  transliteration: >-
    Allāhumma rahmataka arjū, falā takilnī ilā nafsī tarfata ‘ayn, wa aslih lī sha’nī kullah, lā ilāha illā ant.
  meaning: >-
    O Allah, it is Your mercy I hope for, so do not leave me to myself for the blink of an eye, and put right all
    that concerns me. There is no god but You.
  note: >-
    The Prophet ﷺ called this the supplication of a person in distress. It suits the moment when there is more to
    sort out than you can manage alone.

- id: dua-you-are-peace
  title: You are Peace
  intentions: [peace]
  arabic: >-
    اللَّهُمَّ أَنْتَ السَّلَامُ وَمِنْكَ السَّلَامُ تَبَارَكْتَ ذَا الْجَلَالِ وَالإِكْرَامِ
  source: Sahih Muslim 591
  transliteration: >-
    Allāhumma antas-salāmu wa minkas-salām, tabārakta dhal-jalāli wal-ikrām.
  meaning: >-
    O Allah, You are Peace, and from You comes peace. Blessed are You, Lord of majesty and honour.
  note: >-
    When the Prophet ﷺ finished his prayer, he would ask forgiveness three times and then say these words.

- id: dua-by-your-mercy
  title: A short call for help
  intentions: [peace]
  arabic: >-
    يَا حَيُّ يَا قَيُّومُ بِرَحْمَتِكَ أَسْتَغِيثُ
  source: Jami at-Tirmidhi 3524 (hasan, al-Albani)
  transliteration: >-
    Yā hayyu yā qayyūm, birahmatika astaghīth.
  meaning: >-
    O Living One, O Sustainer of all, by Your mercy I call for help.
  note: >-
    The Prophet ﷺ said this whenever something weighed on him, reports Anas, may Allah be pleased with him. It is
    short enough to say in one breath.

- id: dua-open-my-chest
  title: For ease and clear speech
  intentions: [peace]
  quran: 20:25-28
  words: 2-14
  transliteration: >-
    Rabbishrah lī sadrī, wa yassir lī amrī, wahlul ‘uqdatan min lisānī, yafqahū qawlī.
  meaning: >-
    My Lord, open my heart for me, make my task easy for me, and undo a knot from my tongue, so that they understand
    what I say.
  note: >-
    Musa, peace be upon him, asked this on being sent to Pharaoh. You might borrow his words before a conversation
    you have been dreading.

- id: dua-allah-is-enough-for-me
  title: Allah is enough for me
  intentions: [peace, patience]
  quran: 9:129
  words: 4-15
  transliteration: >-
    Hasbiyallāhu lā ilāha illā huwa ‘alayhi tawakkalt, wa huwa rabbul-‘arshil-‘azīm.
  meaning: >-
    Allah is enough for me. There is no god but He. On Him I rely, and He is Lord of the great Throne.
  note: >-
    The Prophet ﷺ was told to say this if people turned away from him. These are the last words of Surah at-Tawbah.

- id: dua-mercy-and-a-right-way
  title: When the way is unclear
  intentions: [peace]
  quran: 18:10
  words: 7-16
  transliteration: >-
    Rabbanā ātinā min ladunka rahmah, wa hayyi’ lanā min amrinā rashadā.
  meaning: >-
    Our Lord, give us mercy from Yourself, and prepare for us a right way through what we face.
  note: >-
    The young men of the cave prayed this as they took shelter there. They asked for a good outcome and left its
    shape to Allah.

- id: dua-put-my-life-right
  title: For faith and life put right
  intentions: [peace]
  arabic: >-
    اللَّهُمَّ أَصْلِحْ لِي دِينِيَ الَّذِي هُوَ عِصْمَةُ أَمْرِي وَأَصْلِحْ لِي دُنْيَايَ الَّتِي فِيهَا مَعَاشِي وَأَصْلِحْ لِي آخِرَتِي الَّتِي فِيهَا مَعَادِي وَاجْعَلِ الْحَيَاةَ زِيَادَةً لِي فِي كُلِّ خَيْرٍ وَاجْعَلِ الْمَوْتَ رَاحَةً لِي مِنْ كُلِّ شَرٍّ
  source: Sahih Muslim 2720
  transliteration: >-
    Allāhumma aslih lī dīniyal-ladhī huwa ‘ismatu amrī, wa aslih lī dunyāyal-latī fīhā ma‘āshī, wa aslih lī
    ākhiratil-latī fīhā ma‘ādī, waj‘alil-hayāta ziyādatan lī fī kulli khayr, waj‘alil-mawta rāhatan lī min kulli
    sharr.
  meaning: >-
    O Allah, put right my religion, which keeps all my affairs safe. Put right my world, where I make my living. Put
    right my hereafter, to which I return. Make life an increase for me in everything good, and make death a rest
    for me from everything bad.
  note: >-
    Abu Hurayra, may Allah be pleased with him, reports this among the prayers of the Prophet ﷺ. It asks for a life
    that grows in good, and for rest whenever its end comes. It does not ask for that end. If you find yourself
    wishing for it, please tell someone you trust, or a doctor, today.

- id: dua-stepping-out-in-trust
  title: Stepping out in trust
  intentions: [peace]
  arabic: >-
    بِسْمِ اللَّهِ تَوَكَّلْتُ عَلَى اللَّهِ لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ
  source: Sunan Abu Dawud 5095 (sahih, al-Albani)
  transliteration: >-
    Bismillāh, tawakkaltu ‘alallāh, lā hawla wa lā quwwata illā billāh.
  meaning: >-
    In the name of Allah. I rely on Allah. There is no power and no strength except through Allah.
  note: >-
    The Prophet ﷺ said that someone who leaves home with these words is told, “You have been guided, given enough
    and protected.”

- id: dua-true-entrance
  title: For beginnings and endings
  intentions: [peace]
  quran: 17:80
  words: 2-14
  transliteration: >-
    Rabbi adkhilnī mudkhala sidq, wa akhrijnī mukhraja sidq, waj‘al lī min ladunka sultānan nasīrā.
  meaning: >-
    My Lord, bring me in by a true entrance and bring me out by a true exit, and give me from Yourself an authority
    that helps me.
  note: >-
    Allah taught this to the Prophet ﷺ, and in the Quran it comes just after the verses on the daily prayers and
    prayer at night. It asks for honesty both in how we start a thing and in how we leave it.
