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
  intentions: [health, family]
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

- id: dua-visiting-the-sick
  title: At a bedside
  intentions: [health, family]
  arabic: >-
    أَسْأَلُ اللَّهَ الْعَظِيمَ رَبَّ الْعَرْشِ الْعَظِيمِ أَنْ يَشْفِيَكَ
  source: Sunan Abu Dawud 3106 (sahih, al-Albani)
  transliteration: >-
    As’alullāhal-‘azīma rabbal-‘arshil-‘azīmi an yashfiyak.
  meaning: >-
    I ask Allah, the Great, Lord of the great Throne, to heal you.
  note: >-
    The Prophet ﷺ spoke of saying this seven times when visiting someone who is ill. It is spoken to them, so they
    hear themselves being prayed for.

- id: dua-ayyub-in-hardship
  title: The call of Ayyub
  intentions: [health, patience]
  quran: 21:83
  transliteration: >-
    Wa Ayyūba idh nādā rabbahū annī massaniyad-durru wa anta arhamur-rāhimīn.
  meaning: >-
    Remember Ayyub, when he called to his Lord, “Suffering has touched me, and You are the most merciful of all who
    show mercy.”
  note: >-
    The words of Ayyub, peace be upon him, are the second half of this verse. He said plainly that he was suffering,
    and the next verse says that he was answered. If your own illness goes on, that does not mean that you are
    unheard or at fault: he suffered, and he was a prophet.

- id: dua-body-and-soul-returned
  title: For a body that has woken
  intentions: [health, gratitude]
  arabic: >-
    الْحَمْدُ لِلَّهِ الَّذِي عَافَانِي فِي جَسَدِي وَرَدَّ عَلَيَّ رُوحِي وَأَذِنَ لِي بِذِكْرِهِ
  source: Jami at-Tirmidhi 3401 (hasan, al-Albani)
  transliteration: >-
    Alhamdu lillāhil-ladhī ‘āfānī fī jasadī, wa radda ‘alayya rūhī, wa adhina lī bidhikrih.
  meaning: >-
    Praise be to Allah, who has kept me well in my body, given my soul back to me, and allowed me to remember Him.
  note: >-
    The Prophet ﷺ taught this for the moment of waking. It counts being able to remember Allah as one of the
    morning’s gifts.

- id: dua-for-light
  title: For light
  intentions: [health, peace]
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
  intentions: [health, peace]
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
