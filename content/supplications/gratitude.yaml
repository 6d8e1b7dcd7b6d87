- id: dua-help-me-remember-you
  title: For help to remember and give thanks
  intentions: [gratitude]
  arabic: >-
    اللَّهُمَّ أَعِنِّي عَلَى ذِكْرِكَ وَشُكْرِكَ وَحُسْنِ عِبَادَتِكَ
  source: Sunan Abu Dawud 1522 (sahih, al-Albani)
  transliteration: >-
    Allāhumma a‘innī ‘alā dhikrika wa shukrika wa husni ‘ibādatik.
  meaning: >-
    O Allah, help me to remember You, to thank You and to worship You well.
  note: >-
    The Prophet ﷺ took Muadh, may Allah be pleased with him, by the hand and told him that he loved him. Then he
    urged him to say this at the end of every prayer.

- id: dua-move-me-to-thanks
  title: The thanks of Sulayman
  intentions: [gratitude]
  quran: 27:19
  words: 6-24
  transliteration: >-
    Rabbi awzi‘nī an ashkura ni‘matakal-latī an‘amta ‘alayya wa ‘alā wālidayya wa an a‘mala sālihan tardāh, wa
    adkhilnī birahmatika fī ‘ibādikas-sālihīn.
  meaning: >-
    My Lord, move me to give thanks for the favour You have shown me and my parents, and to do good that pleases
    You. And by Your mercy bring me in among Your righteous servants.
  note: >-
    Sulayman, peace be upon him, heard an ant warning the others to get out of his army’s way. He smiled, laughed at
    her words, and prayed this.

- id: dua-on-waking
  title: On waking
  intentions: [gratitude]
  arabic: >-
    الْحَمْدُ لِلَّهِ الَّذِي أَحْيَانَا بَعْدَ مَا أَمَاتَنَا وَإِلَيْهِ النُّشُورُ
  source: Sahih al-Bukhari 6312
  transliteration: >-
    Alhamdu lillāhil-ladhī ahyānā ba‘da mā amātanā wa ilayhin-nushūr.
  meaning: >-
    Praise be to Allah, who has brought us to life after causing us to die, and to Him is the rising.
  note: >-
    The Prophet ﷺ said this when he got up from sleep. It speaks of the night as a kind of death and of the morning
    as life handed back.

- id: dua-by-you-we-reach-morning
  title: Through You, morning and evening
  intentions: [gratitude, peace]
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

- id: dua-fed-and-sheltered
  title: For food and shelter
  intentions: [gratitude]
  arabic: >-
    الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنَا وَسَقَانَا وَكَفَانَا وَآوَانَا فَكَمْ مِمَّنْ لَا كَافِيَ لَهُ وَلَا مُئْوِيَ
  source: Sahih Muslim 2715
  transliteration: >-
    Alhamdu lillāhil-ladhī at‘amanā wa saqānā wa kafānā wa āwānā, fakam mimman lā kāfiya lahū wa lā mu’wī.
  meaning: >-
    Praise be to Allah, who has fed us, given us drink, met our needs and sheltered us. How many there are with no
    one to meet their needs or shelter them.
  note: >-
    The Prophet ﷺ said this on going to bed. In the same breath as his thanks, he remembered those who have no
    shelter.

- id: dua-after-a-meal
  title: After a meal
  intentions: [gratitude]
  arabic: >-
    الْحَمْدُ لِلَّهِ الَّذِي أَطْعَمَنِي هَذَا وَرَزَقَنِيهِ مِنْ غَيْرِ حَوْلٍ مِنِّي وَلَا قُوَّةٍ
  source: Jami at-Tirmidhi 3458 (hasan, al-Albani)
  transliteration: >-
    Alhamdu lillāhil-ladhī at‘amanī hādhā wa razaqanīhi min ghayri hawlin minnī wa lā quwwah.
  meaning: >-
    Praise be to Allah, who gave me this to eat and provided it for me without any power or strength of mine.
  note: >-
    The Prophet ﷺ taught these words for when you have eaten, and said that the one who says them is forgiven their
    past sins.

- id: dua-when-good-comes
  title: For every good thing completed
  intentions: [gratitude]
  arabic: >-
    الْحَمْدُ لِلَّهِ الَّذِي بِنِعْمَتِهِ تَتِمُّ الصَّالِحَاتُ
  source: Sunan Ibn Majah 3803 (hasan, al-Albani)
  transliteration: >-
    Alhamdu lillāhil-ladhī bini‘matihī tatimmus-sālihāt.
  meaning: >-
    Praise be to Allah, by whose favour good things are brought to completion.
  note: >-
    Aisha, may Allah be pleased with her, said that the Prophet ﷺ would say this on seeing something he liked. On
    seeing something he disliked, he would say, “Praise be to Allah in every situation.”

- id: dua-for-blessings-to-stay
  title: For blessings to last
  intentions: [gratitude, health]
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

- id: dua-let-the-lawful-be-enough
  title: For enough
  intentions: [gratitude, peace]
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
  intentions: [gratitude]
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

- id: dua-whatever-good-you-send
  title: For whatever good You send
  intentions: [gratitude, patience]
  quran: 28:24
  words: 8-15
  transliteration: >-
    Rabbi innī limā anzalta ilayya min khayrin faqīr.
  meaning: >-
    My Lord, I am in need of whatever good You send down to me.
  note: >-
    Newly arrived in Madyan, Musa, peace be upon him, watered a flock for two women who were waiting their turn.
    Then he went to the shade and said this.

- id: dua-useful-knowledge
  title: For knowledge that is of use
  intentions: [gratitude]
  arabic: >-
    اللَّهُمَّ إِنِّي أَسْأَلُكَ عِلْمًا نَافِعًا، وَرِزْقًا طَيِّبًا، وَعَمَلًا مُتَقَبَّلًا
  source: Sunan Ibn Majah 925 (sahih, al-Albani)
  transliteration: >-
    Allāhumma innī as’aluka ‘ilman nāfi‘ā, wa rizqan tayyibā, wa ‘amalan mutaqabbalā.
  meaning: >-
    O Allah, I ask You for knowledge that is of use, provision that is wholesome, and deeds that are accepted.
  note: >-
    Umm Salama, may Allah be pleased with her, reports that the Prophet ﷺ said this as he finished the dawn prayer.
    Each request is about the quality of the gift, and none names an amount.
