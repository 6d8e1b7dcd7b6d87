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
    The Quran gives this as the prayer of people who ask for both lives at once. The Prophet ﷺ taught the same
    requests to a man worn thin by illness (Sahih Muslim 2688). They leave the good unnamed, so you can make them
    even when you are unsure what to ask for.

- id: dua-from-worry-and-grief
  title: Refuge from worry and grief
  intentions: [peace, health]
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
    My Lord, open up my chest for me, make my task easy for me, and undo a knot from my tongue, so that they
    understand what I say.
  note: >-
    Musa, peace be upon him, asked this on being sent to Pharaoh. An opened chest is a picture of having room to
    breathe. You might borrow his words before a conversation you have been dreading.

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
    that grows in good, and for rest whenever its end comes. It does not ask for death. If you find yourself wishing
    to die, please tell someone you trust, or a doctor, today.

- id: dua-true-entrance
  title: For beginnings and endings
  intentions: [peace]
  quran: 17:80
  words: 2-14
  transliteration: >-
    Rabbi adkhilnī mudkhala sidq, wa akhrijnī mukhraja sidq, waj‘al lī min ladunka sultānan nasīrā.
  meaning: >-
    My Lord, let me enter in truth and let me leave in truth, and give me, from Yourself, an authority that supports
    me.
  note: >-
    Allah taught this to the Prophet ﷺ, and in the Quran it comes just after the verses on the daily prayers and
    prayer at night. It asks for honesty both in how we start a thing and in how we leave it.

- id: dua-by-you-we-reach-morning
  title: Through You, morning and evening
  intentions: [peace]
  arabic: >-
    اللَّهُمَّ بِكَ أَصْبَحْنَا وَبِكَ أَمْسَيْنَا وَبِكَ نَحْيَا وَبِكَ نَمُوتُ وَإِلَيْكَ الْمَصِيرُ
  source: Jami at-Tirmidhi 3391 (sahih, al-Albani)
  transliteration: >-
    Allāhumma bika asbahnā, wa bika amsaynā, wa bika nahyā, wa bika namūt, wa ilaykal-masīr.
  meaning: >-
    O Allah, through You we reach the morning and through You we reach the evening. Through You we live and through
    You we die, and the journey ends with You.
  note: >-
    The Prophet ﷺ taught his companions a form of this for each end of the day. In the evening, swap asbahnā and
    amsaynā, and end with wa ilaykan-nushūr, “and to You is the rising”.

- id: dua-let-the-lawful-be-enough
  title: For enough
  intentions: [peace]
  arabic: >-
    اللَّهُمَّ اكْفِنِي بِحَلَالِكَ عَنْ حَرَامِكَ وَأَغْنِنِي بِفَضْلِكَ عَمَّنْ سِوَاكَ
  source: Jami at-Tirmidhi 3563 (hasan, al-Albani)
  transliteration: >-
    Allāhummakfinī bihalālika ‘an harāmik, wa aghninī bifadlika ‘amman siwāk.
  meaning: >-
    O Allah, make what You allow enough for me, so that I do without what You forbid, and by Your bounty free me
    from needing anyone but You.
  note: >-
    A man who could not meet the payments for his freedom came to Ali, may Allah be pleased with him. Ali passed on
    these words, which the Prophet ﷺ had taught him.

- id: dua-guidance-and-sufficiency
  title: For guidance and contentment
  intentions: [peace]
  arabic: >-
    اللَّهُمَّ إِنِّي أَسْأَلُكَ الْهُدَى وَالتُّقَى وَالْعَفَافَ وَالْغِنَى
  source: Sahih Muslim 2721
  transliteration: >-
    Allāhumma innī as’alukal-hudā wat-tuqā wal-‘afāfa wal-ghinā.
  meaning: >-
    O Allah, I ask You for guidance, mindfulness of You, self-restraint and freedom from need.
  note: >-
    The Prophet ﷺ used to ask for these four things together. The last two are about being able to hold back and
    having no need to look at what others own.

- id: dua-for-light
  title: For light
  intentions: [peace]
  arabic: >-
    اللَّهُمَّ اجْعَلْ فِي قَلْبِي نُورًا، وَفِي بَصَرِي نُورًا، وَفِي سَمْعِي نُورًا، وَعَنْ يَمِينِي نُورًا، وَعَنْ يَسَارِي نُورًا، وَفَوْقِي نُورًا، وَتَحْتِي نُورًا، وَأَمَامِي نُورًا، وَخَلْفِي نُورًا، وَاجْعَلْ لِي نُورًا
  source: Sahih al-Bukhari 6316
  transliteration: >-
    Allāhummaj‘al fī qalbī nūrā, wa fī basarī nūrā, wa fī sam‘ī nūrā, wa ‘an yamīnī nūrā, wa ‘an yasārī nūrā, wa
    fawqī nūrā, wa tahtī nūrā, wa amāmī nūrā, wa khalfī nūrā, waj‘al lī nūrā.
  meaning: >-
    O Allah, put light in my heart, light in my sight and light in my hearing; light on my right and light on my
    left; light above me and light below me; light before me and light behind me. And make a light for me.
  note: >-
    Ibn Abbas, may Allah be pleased with him, once stayed the night and got up to pray beside the Prophet ﷺ. He
    remembered these words from his supplication.

- id: dua-a-soul-that-is-satisfied
  title: For a healthy soul
  intentions: [peace]
  arabic: >-
    اللَّهُمَّ آتِ نَفْسِي تَقْوَاهَا وَزَكِّهَا أَنْتَ خَيْرُ مَنْ زَكَّاهَا أَنْتَ وَلِيُّهَا وَمَوْلَاهَا اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ عِلْمٍ لَا يَنْفَعُ وَمِنْ قَلْبٍ لَا يَخْشَعُ وَمِنْ نَفْسٍ لَا تَشْبَعُ وَمِنْ دَعْوَةٍ لَا يُسْتَجَابُ لَهَا
  source: Sahih Muslim 2722
  transliteration: >-
    Allāhumma āti nafsī taqwāhā, wa zakkihā anta khayru man zakkāhā, anta waliyyuhā wa mawlāhā. Allāhumma innī
    a‘ūdhu bika min ‘ilmin lā yanfa‘, wa min qalbin lā yakhsha‘, wa min nafsin lā tashba‘, wa min da‘watin lā
    yustajābu lahā.
  meaning: >-
    O Allah, give my soul its mindfulness of You, and make it pure, for You are the best to purify it. You are its
    Guardian and its Master. O Allah, I take refuge in You from knowledge that is of no use, a heart that is never
    humbled, a self that never has enough, and a prayer that goes unanswered.
  note: >-
    This is the later part of a prayer that the Prophet ﷺ used to say. The full prayer begins by seeking refuge from
    helplessness, idleness and frail old age, among other things, and then turns to the soul.

- id: dua-content-with-allah
  title: Content with Allah as Lord
  intentions: [peace, patience]
  arabic: >-
    رَضِيتُ بِاللَّهِ رَبًّا وَبِالإِسْلَامِ دِينًا وَبِمُحَمَّدٍ رَسُولًا
  source: Sunan Abu Dawud 1529 (sahih, al-Albani)
  transliteration: >-
    Radītu billāhi rabbā, wa bil-islāmi dīnā, wa bimuhammadin rasūlā.
  meaning: >-
    I am content with Allah as my Lord, with Islam as my religion, and with Muhammad ﷺ as the Messenger.
  note: >-
    Abu Said al-Khudri, may Allah be pleased with him, reports that the Prophet ﷺ promised the Garden to whoever
    says this. It names three things that stay the same whatever kind of day you are having.

- id: dua-i-hand-it-over
  title: Handing it over
  intentions: [peace, patience]
  quran: 40:44
  words: 5-12
  transliteration: >-
    Wa ufawwidu amrī ilallāh, innallāha basīrun bil-‘ibād.
  note: >-
    A believer among Pharaoh’s people had hidden his faith, and then spoke up for Musa, peace be upon him. He ended
    his appeal with these words. He had said all that he could, and he left the outcome with Allah.

- id: dua-surah-an-nas
  title: Refuge from whispers
  intentions: [peace, health]
  quran: 114:1-6
  transliteration: >-
    Qul a‘ūdhu birabbin-nās, malikin-nās, ilāhin-nās, min sharril-waswāsil-khannās, al-ladhī yuwaswisu fī
    sudūrin-nās, minal-jinnati wan-nās.
  note: >-
    This is the last surah of the Quran. Aisha, may Allah be pleased with her, said that when the Prophet ﷺ was
    unwell he would recite the surahs of refuge over himself, and that when his pain grew severe she recited them
    for him (Sahih al-Bukhari 5016).
