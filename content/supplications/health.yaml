- id: dua-you-are-the-healer
  title: You are the Healer
  intentions: [health]
  arabic: >-
    أَذْهِبِ الْبَاسَ رَبَّ النَّاسِ، اشْفِ وَأَنْتَ الشَّافِي لَا شِفَاءَ إِلَّا شِفَاؤُكَ، شِفَاءً لَا يُغَادِرُ سَقَمًا
  source: Sahih al-Bukhari 5675; Sahih al-Bukhari 5743
  transliteration: >-
    Adh-hibil-bāsa rabban-nās, ishfi wa antash-shāfī, lā shifā’a illā shifā’uk, shifā’an lā yughādiru saqamā.
  meaning: >-
    Take away the suffering, Lord of all people. Heal, for You are the Healer. There is no healing but Yours: a
    healing that leaves no illness behind.
  note: >-
    Aisha, may Allah be pleased with her, said that the Prophet ﷺ prayed this for people who were ill, his own
    family among them. Say it for yourself or for anyone on your mind, alongside their treatment. An illness that
    stays is no sign of a poor prayer.

- id: dua-for-pain
  title: For what you feel and what you fear
  intentions: [health]
  arabic: >-
    أَعُوذُ بِاللَّهِ وَقُدْرَتِهِ مِنْ شَرِّ مَا أَجِدُ وَأُحَاذِرُ
  source: Sahih Muslim 2202
  transliteration: >-
    A‘ūdhu billāhi wa qudratihī min sharri mā ajidu wa uhādhir.
  meaning: >-
    I take refuge in Allah and His power from the harm of what I feel and what I fear.
  note: >-
    The Prophet ﷺ told a companion who was in pain to put his hand where it hurt, say Bismillāh three times, and say
    this seven times. You can say it alongside whatever treatment you need.

- id: dua-body-hearing-and-sight
  title: For body, hearing and sight
  intentions: [health]
  arabic: >-
    اللَّهُمَّ عَافِنِي فِي بَدَنِي اللَّهُمَّ عَافِنِي فِي سَمْعِي اللَّهُمَّ عَافِنِي فِي بَصَرِي لَا إِلَهَ إِلَّا أَنْتَ
  source: Sunan Abu Dawud 5090 (hasan, al-Albani)
  transliteration: >-
    Allāhumma ‘āfinī fī badanī. Allāhumma ‘āfinī fī sam‘ī. Allāhumma ‘āfinī fī basarī. Lā ilāha illā ant.
  meaning: >-
    O Allah, give me wellbeing in my body. O Allah, give me wellbeing in my hearing. O Allah, give me wellbeing in
    my sight. There is no god but You.
  note: >-
    Abu Bakra, may Allah be pleased with him, said this three times each morning and evening, because he had heard
    it from the Prophet ﷺ and loved to follow his way. It belongs as much to someone who lives with illness or
    disability as to someone who is well.

- id: dua-pardon-and-wellbeing
  title: For pardon and wellbeing
  intentions: [health, family, forgiveness]
  arabic: >-
    اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَفْوَ وَالْعَافِيَةَ فِي الدُّنْيَا وَالآخِرَةِ اللَّهُمَّ إِنِّي أَسْأَلُكَ الْعَفْوَ وَالْعَافِيَةَ فِي دِينِي وَدُنْيَايَ وَأَهْلِي وَمَالِي اللَّهُمَّ اسْتُرْ عَوْرَاتِي وَآمِنْ رَوْعَاتِي
  source: Sunan Ibn Majah 3871 (sahih, al-Albani)
  transliteration: >-
    Allāhumma innī as’alukal-‘afwa wal-‘āfiyata fid-dunyā wal-ākhirah. Allāhumma innī as’alukal-‘afwa wal-‘āfiyata
    fī dīnī wa dunyāya wa ahlī wa mālī. Allāhummastur ‘awrātī wa āmin raw‘ātī.
  meaning: >-
    O Allah, I ask You for pardon and wellbeing in this world and the next. O Allah, I ask You for pardon and
    wellbeing in my faith, my worldly life, my family and what I own. O Allah, cover my faults and settle my fears.
  note: >-
    This is the opening of a prayer that the Prophet ﷺ never left out, evening or morning, according to Ibn Umar,
    may Allah be pleased with him.

- id: dua-in-the-name-that-protects
  title: For protection, morning and evening
  intentions: [health]
  arabic: >-
    بِسْمِ اللَّهِ الَّذِي لَا يَضُرُّ مَعَ اسْمِهِ شَيْءٌ فِي الأَرْضِ وَلَا فِي السَّمَاءِ وَهُوَ السَّمِيعُ الْعَلِيمُ
  source: Sunan Abu Dawud 5088 (sahih, al-Albani)
  transliteration: >-
    Bismillāhil-ladhī lā yadurru ma‘asmihī shay’un fil-ardi wa lā fis-samā’, wa huwas-samī‘ul-‘alīm.
  meaning: >-
    In the name of Allah, with whose name nothing on earth or in the sky does harm. He is the All-Hearing, the
    All-Knowing.
  note: >-
    Uthman, may Allah be pleased with him, heard the Prophet ﷺ teach this as a protection, to be said three times in
    the morning and three times for the night.

- id: dua-five-first-requests
  title: Five things to ask first
  intentions: [health, forgiveness]
  arabic: >-
    اللَّهُمَّ اغْفِرْ لِي وَارْحَمْنِي وَاهْدِنِي وَعَافِنِي وَارْزُقْنِي
  source: Sahih Muslim 2697
  transliteration: >-
    Allāhummaghfir lī, warhamnī, wahdinī, wa ‘āfinī, warzuqnī.
  meaning: >-
    O Allah, forgive me, have mercy on me, guide me, keep me well and provide for me.
  note: >-
    When someone became a Muslim, the Prophet ﷺ would teach them the prayer and then tell them to ask in these
    words.

- id: dua-ayyub-in-hardship
  title: The call of Ayyub
  intentions: [health, patience]
  quran: 21:83
  transliteration: >-
    Wa Ayyūba idh nādā rabbahū annī massaniyad-durru wa anta arhamur-rāhimīn.
  note: >-
    This is the whole verse; the call of Ayyub, peace be upon him, runs from annī. He said plainly that he was
    suffering, and the next verse says that he was answered. If your own illness goes on, that does not mean that
    you are unheard or at fault: he suffered, and he was a prophet.

- id: dua-perfect-words
  title: Refuge in His perfect words
  intentions: [health]
  arabic: >-
    أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّاتِ مِنْ شَرِّ مَا خَلَقَ
  source: Sahih Muslim 2708; Sahih Muslim 2709
  transliteration: >-
    A‘ūdhu bikalimātillāhit-tāmmāti min sharri mā khalaq.
  meaning: >-
    I take refuge in Allah’s perfect words from the harm in what He has created.
  note: >-
    The Prophet ﷺ taught this as a protection wherever you stay. He also gave it to a man who had been stung by a
    scorpion, as words to say when evening comes.

- id: dua-for-blessings-to-stay
  title: For blessings to last
  intentions: [health]
  arabic: >-
    اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ زَوَالِ نِعْمَتِكَ وَتَحَوُّلِ عَافِيَتِكَ وَفُجَاءَةِ نِقْمَتِكَ وَجَمِيعِ سَخَطِكَ
  source: Sahih Muslim 2739
  transliteration: >-
    Allāhumma innī a‘ūdhu bika min zawāli ni‘matik, wa tahawwuli ‘āfiyatik, wa fujā’ati niqmatik, wa jamī‘i
    sakhatik.
  meaning: >-
    O Allah, I take refuge in You from Your favour passing away, from a change in the wellbeing You give, from Your
    punishment coming suddenly, and from all Your displeasure.
  note: >-
    Ibn Umar, may Allah be pleased with him, counts this among the prayers of the Prophet ﷺ. Saying it is a way of
    admitting how much you already have that you would hate to lose.

- id: dua-from-grave-illness
  title: For body and mind
  intentions: [health]
  arabic: >-
    اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْبَرَصِ وَالْجُنُونِ وَالْجُذَامِ وَمِنْ سَيِّئِ الأَسْقَامِ
  source: Sunan Abu Dawud 1554 (sahih, al-Albani)
  transliteration: >-
    Allāhumma innī a‘ūdhu bika minal-barasi wal-junūni wal-judhām, wa min sayyi’il-asqām.
  meaning: >-
    O Allah, I take refuge in You from disease of the skin, from losing my mind, from leprosy, and from grave
    illnesses.
  note: >-
    Anas, may Allah be pleased with him, reports that the Prophet ﷺ used to say this. It names the mind along with
    the body. Asking to be spared an illness says nothing against anyone who lives with one, and goes together with
    seeing a doctor.

- id: dua-from-the-frailest-age
  title: For the later years
  intentions: [health]
  arabic: >-
    اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْجُبْنِ، وَأَعُوذُ بِكَ أَنْ أُرَدَّ إِلَى أَرْذَلِ الْعُمُرِ، وَأَعُوذُ بِكَ مِنْ فِتْنَةِ الدُّنْيَا، وَأَعُوذُ بِكَ مِنْ عَذَابِ الْقَبْرِ
  source: Sahih al-Bukhari 2822
  transliteration: >-
    Allāhumma innī a‘ūdhu bika minal-jubn, wa a‘ūdhu bika an uradda ilā ardhalil-‘umur, wa a‘ūdhu bika min
    fitnatid-dunyā, wa a‘ūdhu bika min ‘adhābil-qabr.
  meaning: >-
    O Allah, I take refuge in You from cowardice. I take refuge in You from being brought back to the frailest time
    of life. I take refuge in You from the trial of this world, and I take refuge in You from the punishment of the
    grave.
  note: >-
    Sad ibn Abi Waqqas, may Allah be pleased with him, taught his children these words of the Prophet ﷺ as a teacher
    teaches writing. They ask to be spared great frailty, and take nothing from the worth of anyone who has reached
    it.

- id: dua-among-those-you-keep-well
  title: Among those You keep well
  intentions: [health]
  arabic: >-
    اللَّهُمَّ اهْدِنِي فِيمَنْ هَدَيْتَ وَعَافِنِي فِيمَنْ عَافَيْتَ وَتَوَلَّنِي فِيمَنْ تَوَلَّيْتَ وَبَارِكْ لِي فِيمَا أَعْطَيْتَ وَقِنِي شَرَّ مَا قَضَيْتَ إِنَّكَ تَقْضِي وَلَا يُقْضَى عَلَيْكَ وَإِنَّهُ لَا يَذِلُّ مَنْ وَالَيْتَ وَلَا يَعِزُّ مَنْ عَادَيْتَ تَبَارَكْتَ رَبَّنَا وَتَعَالَيْتَ
  source: Sunan Abu Dawud 1425 (sahih, al-Albani)
  transliteration: >-
    Allāhummahdinī fīman hadayt, wa ‘āfinī fīman ‘āfayt, wa tawallanī fīman tawallayt, wa bārik lī fīmā a‘tayt, wa
    qinī sharra mā qadayt, innaka taqdī wa lā yuqdā ‘alayk, wa innahū lā yadhillu man wālayt, wa lā ya‘izzu man
    ‘ādayt, tabārakta rabbanā wa ta‘ālayt.
  meaning: >-
    O Allah, guide me among those You guide, keep me well among those You keep well, and take me into Your care
    among those You care for. Bless me in what You give, and shield me from the harm in what You decree. You decide,
    and no one decides over You. No one You befriend is brought low, and no one You oppose is raised high. Blessed
    are You, our Lord, and exalted.
  note: >-
    The Prophet ﷺ taught this to his grandson Hasan, may Allah be pleased with him, to say in the witr prayer. Its
    first three requests each ask for a place among others who have been given the same.

- id: dua-from-hunger
  title: Refuge from hunger
  intentions: [health]
  arabic: >-
    اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنَ الْجُوعِ فَإِنَّهُ بِئْسَ الضَّجِيعُ وَأَعُوذُ بِكَ مِنَ الْخِيَانَةِ فَإِنَّهَا بِئْسَتِ الْبِطَانَةُ
  source: Sunan Abu Dawud 1547 (hasan, al-Albani)
  transliteration: >-
    Allāhumma innī a‘ūdhu bika minal-jū‘, fa’innahū bi’sad-dajī‘, wa a‘ūdhu bika minal-khiyānah, fa’innahā
    bi’satil-bitānah.
  meaning: >-
    O Allah, I take refuge in You from hunger, for it is a wretched thing to lie down with. And I take refuge in You
    from treachery, for it is a wretched thing to carry within.
  note: >-
    Abu Hurayra, may Allah be pleased with him, reports that the Prophet ﷺ used to say this. It pictures the hunger
    of going to bed with nothing to eat. A need as plain as food has its place in prayer, and there is no shame in
    asking people for help with it too.

- id: dua-guard-me-on-every-side
  title: Guarded on every side
  intentions: [health, peace]
  arabic: >-
    اللَّهُمَّ احْفَظْنِي مِنْ بَيْنِ يَدَيَّ وَمِنْ خَلْفِي وَعَنْ يَمِينِي وَعَنْ شِمَالِي وَمِنْ فَوْقِي وَأَعُوذُ بِعَظَمَتِكَ أَنْ أُغْتَالَ مِنْ تَحْتِي
  source: Sunan Abu Dawud 5074 (sahih, al-Albani)
  transliteration: >-
    Allāhummahfaznī min bayni yadayya wa min khalfī, wa ‘an yamīnī wa ‘an shimālī, wa min fawqī, wa a‘ūdhu
    bi‘azamatika an ughtāla min tahtī.
  meaning: >-
    O Allah, keep me safe from in front and from behind, from my right and from my left, and from above. And I take
    refuge in Your greatness from being taken unawares from below.
  note: >-
    This is the close of a prayer for wellbeing that the Prophet ﷺ said every evening and morning. It goes through
    all six directions, including those that you cannot watch for yourself.

- id: dua-wellbeing-in-both-lives
  title: Simply to be well
  intentions: [health]
  arabic: >-
    اللَّهُمَّ إِنِّي أَسْأَلُكَ الْمُعَافَاةَ فِي الدُّنْيَا وَالآخِرَةِ
  source: Sunan Ibn Majah 3851 (sahih, al-Albani)
  transliteration: >-
    Allāhumma innī as’alukal-mu‘āfāta fid-dunyā wal-ākhirah.
  meaning: >-
    O Allah, I ask You to keep me safe and well in this world and the next.
  note: >-
    The Prophet ﷺ said that a servant makes no better request than this. Its one word for being well takes in
    health, safety and being spared from harm.

- id: dua-when-i-am-ill-he-heals-me
  title: The One who feeds and heals
  intentions: [health]
  quran: 26:78-80
  transliteration: >-
    Al-ladhī khalaqanī fahuwa yahdīn, wal-ladhī huwa yut‘imunī wa yasqīn, wa idhā maridtu fahuwa yashfīn.
  note: >-
    This is how Ibrahim, peace be upon him, described the Lord of the worlds to his people. He went on to speak of
    dying and being raised, so he is naming where healing comes from, and making no promise that every illness ends
    in this life.

- id: dua-surah-al-falaq
  title: Refuge with the Lord of the daybreak
  intentions: [health, family]
  quran: 113:1-5
  transliteration: >-
    Qul a‘ūdhu birabbil-falaq, min sharri mā khalaq, wa min sharri ghāsiqin idhā waqab, wa min sharrin-naffāthāti
    fil-‘uqad, wa min sharri hāsidin idhā hasad.
  note: >-
    This is Surah al-Falaq, one of the surahs of refuge that close the Quran. Aisha, may Allah be pleased with her,
    said that the Prophet ﷺ would recite them over anyone in his family who fell ill (Sahih Muslim 2192). You can
    say it on any day, for yourself or with your own family in mind.
