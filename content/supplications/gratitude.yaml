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
  intentions: [gratitude, family]
  quran: 27:19
  words: 6-24
  transliteration: >-
    Rabbi awzi‘nī an ashkura ni‘matakal-latī an‘amta ‘alayya wa ‘alā wālidayya wa an a‘mala sālihan tardāh, wa
    adkhilnī birahmatika fī ‘ibādikas-sālihīn.
  note: >-
    Sulayman, peace be upon him, heard an ant warning the others to get out of his army’s way. He smiled, laughed at
    her words, and prayed this. He counts what his parents were given along with his own share. Whatever your parents have been to you, the thanks here go to Allah.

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

- id: dua-the-kingdom-is-allahs
  title: The kingdom is His, morning and evening
  intentions: [gratitude, peace]
  arabic: >-
    أَصْبَحْنَا وَأَصْبَحَ الْمُلْكُ لِلَّهِ وَالْحَمْدُ لِلَّهِ
  source: Jami at-Tirmidhi 3390 (sahih, al-Albani); Sahih Muslim 2723
  transliteration: >-
    Asbahnā wa asbahal-mulku lillāh, wal-hamdu lillāh.
  meaning: >-
    Morning has come to us, and morning finds the kingdom belonging to Allah. Praise be to Allah.
  note: >-
    This opens a longer prayer that the Prophet ﷺ said at both ends of the day. In the evening, begin as he did
    then, with amsaynā wa amsal-mulku lillāh, which says “evening” in place of “morning”.

- id: dua-as-many-as-his-creatures
  title: Praise beyond counting
  intentions: [gratitude]
  arabic: >-
    سُبْحَانَ اللَّهِ وَبِحَمْدِهِ عَدَدَ خَلْقِهِ وَرِضَا نَفْسِهِ وَزِنَةَ عَرْشِهِ وَمِدَادَ كَلِمَاتِهِ
  source: Sahih Muslim 2726
  transliteration: >-
    Subhānallāhi wa bihamdih, ‘adada khalqih, wa ridā nafsih, wa zinata ‘arshih, wa midāda kalimātih.
  meaning: >-
    Glory be to Allah, and praise be to Him, as many times as He has creatures, as much as pleases Him, as much as
    His Throne weighs, and as far as the ink of His words runs.
  note: >-
    The Prophet ﷺ left Juwayriya, may Allah be pleased with her, in her place of prayer at dawn, and found her still
    there later in the morning. He told her that these words, said three times, would weigh as much as all she had
    said that day.

- id: dua-praise-that-fills-the-heavens
  title: Praise that fills the heavens
  intentions: [gratitude]
  arabic: >-
    اللَّهُمَّ رَبَّنَا لَكَ الْحَمْدُ مِلْءَ السَّمَوَاتِ وَمِلْءَ الأَرْضِ وَمِلْءَ مَا شِئْتَ مِنْ شَيْءٍ بَعْدُ
  source: Sahih Muslim 476
  transliteration: >-
    Allāhumma rabbanā lakal-hamd, mil’as-samāwāti wa mil’al-ard, wa mil’a mā shi’ta min shay’in ba‘d.
  meaning: >-
    O Allah, our Lord, praise is Yours: enough to fill the heavens, to fill the earth, and to fill whatever else You
    wish beyond them.
  note: >-
    The Prophet ﷺ would say this as he straightened up from bowing. It measures praise by the largest spaces that we
    know, and then leaves room for more.

- id: dua-plentiful-good-and-blessed
  title: Praise in one breath
  intentions: [gratitude]
  arabic: >-
    الْحَمْدُ لِلَّهِ حَمْدًا كَثِيرًا طَيِّبًا مُبَارَكًا فِيهِ
  source: Sahih Muslim 600
  transliteration: >-
    Alhamdu lillāhi hamdan kathīran tayyiban mubārakan fīh.
  meaning: >-
    Praise be to Allah: praise that is plentiful, good and full of blessing.
  note: >-
    A man joined the prayer out of breath and said this. Afterwards the Prophet ﷺ asked who had spoken, and said
    that he had seen twelve angels racing to be the one to carry the words up.

- id: dua-praise-early-and-late
  title: Praise, early and late
  intentions: [gratitude]
  arabic: >-
    اللَّهُ أَكْبَرُ كَبِيرًا وَالْحَمْدُ لِلَّهِ كَثِيرًا وَسُبْحَانَ اللَّهِ بُكْرَةً وَأَصِيلًا
  source: Sahih Muslim 601
  transliteration: >-
    Allāhu akbaru kabīrā, wal-hamdu lillāhi kathīrā, wa subhānallāhi bukratan wa asīlā.
  meaning: >-
    Allah is the greatest, truly great. Praise be to Allah in plenty. Glory be to Allah, early in the day and late.
  note: >-
    A man said this in prayer, and the Prophet ﷺ said that the gates of heaven had been opened for it. Ibn Umar, may
    Allah be pleased with him, never gave the words up after hearing that.

- id: dua-light-of-the-heavens
  title: Praise for the One who holds it all
  intentions: [gratitude]
  arabic: >-
    اللَّهُمَّ لَكَ الْحَمْدُ أَنْتَ نُورُ السَّمَوَاتِ وَالأَرْضِ، وَلَكَ الْحَمْدُ أَنْتَ قَيِّمُ السَّمَوَاتِ وَالأَرْضِ، وَلَكَ الْحَمْدُ أَنْتَ رَبُّ السَّمَوَاتِ وَالأَرْضِ، وَمَنْ فِيهِنَّ
  source: Sahih al-Bukhari 7499
  transliteration: >-
    Allāhumma lakal-hamdu anta nūrus-samāwāti wal-ard, wa lakal-hamdu anta qayyimus-samāwāti wal-ard, wa lakal-hamdu
    anta rabbus-samāwāti wal-ardi wa man fīhinn.
  meaning: >-
    O Allah, praise is Yours: You are the light of the heavens and the earth. Praise is Yours: You uphold the
    heavens and the earth. Praise is Yours: You are Lord of the heavens, the earth and everyone in them.
  note: >-
    This is the opening of what the Prophet ﷺ said when he rose to pray at night. The whole of it is long, and its
    one request, for forgiveness, waits until near the end.

- id: dua-more-than-i-can-praise
  title: More than I can praise
  intentions: [gratitude, forgiveness]
  arabic: >-
    اللَّهُمَّ أَعُوذُ بِرِضَاكَ مِنْ سَخَطِكَ وَبِمُعَافَاتِكَ مِنْ عُقُوبَتِكَ وَأَعُوذُ بِكَ مِنْكَ لَا أُحْصِي ثَنَاءً عَلَيْكَ أَنْتَ كَمَا أَثْنَيْتَ عَلَى نَفْسِكَ
  source: Sahih Muslim 486
  transliteration: >-
    Allāhumma a‘ūdhu biridāka min sakhatik, wa bimu‘āfātika min ‘uqūbatik, wa a‘ūdhu bika mink, lā uhsī thanā’an
    ‘alayk, anta kamā athnayta ‘alā nafsik.
  meaning: >-
    O Allah, I take refuge in Your pleasure from Your displeasure, and in Your pardon from Your punishment, and I
    take refuge in You from You. I cannot count up the praise that is due to You. You are as You have praised
    Yourself.
  note: >-
    Aisha, may Allah be pleased with her, missed the Prophet ﷺ one night and reached out for him. Her hand met the
    soles of his feet as he prayed, and he was saying this. Its last lines suit any day on which your thanks feel
    too small.

- id: dua-the-generous-giver
  title: Asking by way of praise
  intentions: [gratitude]
  arabic: >-
    اللَّهُمَّ إِنِّي أَسْأَلُكَ بِأَنَّ لَكَ الْحَمْدَ لَا إِلَهَ إِلَّا أَنْتَ الْمَنَّانُ بَدِيعُ السَّمَوَاتِ وَالأَرْضِ يَا ذَا الْجَلَالِ وَالإِكْرَامِ يَا حَيُّ يَا قَيُّومُ
  source: Sunan Abu Dawud 1495 (sahih, al-Albani)
  transliteration: >-
    Allāhumma innī as’aluka bi’anna lakal-hamd, lā ilāha illā antal-mannān, badī‘us-samāwāti wal-ard, yā dhal-jalāli
    wal-ikrām, yā hayyu yā qayyūm.
  meaning: >-
    O Allah, I ask You because praise is Yours. There is no god but You, the generous Giver, who first made the
    heavens and the earth. O Lord of majesty and honour, O Living One, O Sustainer of all.
  note: >-
    The Prophet ﷺ heard a man pray in these words, and said that he had called on Allah by His great name. They are
    all praise and name no request, so you can follow them with your own.

- id: dua-make-me-thankful
  title: To become a thankful person
  intentions: [gratitude]
  arabic: >-
    رَبِّ اجْعَلْنِي لَكَ شَكَّارًا لَكَ ذَكَّارًا لَكَ رَهَّابًا لَكَ مِطْوَاعًا لَكَ مُخْبِتًا إِلَيْكَ أَوَّاهًا مُنِيبًا
  source: Jami at-Tirmidhi 3551 (sahih, al-Albani)
  transliteration: >-
    Rabbij‘alnī laka shakkārā, laka dhakkārā, laka rahhābā, laka mitwā‘ā, laka mukhbitā, ilayka awwāhan munībā.
  meaning: >-
    My Lord, make me someone who thanks You often, remembers You often, stands in awe of You, obeys You readily, is
    humble before You, and turns back to You with a tender heart.
  note: >-
    This is the middle of a longer prayer of the Prophet ﷺ, reported by Ibn Abbas, may Allah be pleased with him.
    The word shakkār means a person who gives thanks again and again, until it is their nature.

- id: dua-dearer-than-all-under-the-sun
  title: Dearer than all under the sun
  intentions: [gratitude]
  arabic: >-
    سُبْحَانَ اللَّهِ وَالْحَمْدُ لِلَّهِ وَلَا إِلَهَ إِلَّا اللَّهُ وَاللَّهُ أَكْبَرُ
  source: Sahih Muslim 2695
  transliteration: >-
    Subhānallāh, wal-hamdu lillāh, wa lā ilāha illallāh, wallāhu akbar.
  meaning: >-
    Glory be to Allah, praise be to Allah, there is no god but Allah, and Allah is the greatest.
  note: >-
    The Prophet ﷺ said that saying these words was dearer to him than everything on which the sun rises. You might
    think of one thing under the sun that you love, and then say them.

- id: dua-every-favour-is-his
  title: Every favour is His
  intentions: [gratitude]
  arabic: >-
    لَا إِلَهَ إِلَّا اللَّهُ وَلَا نَعْبُدُ إِلَّا إِيَّاهُ لَهُ النِّعْمَةُ وَلَهُ الْفَضْلُ وَلَهُ الثَّنَاءُ الْحَسَنُ
  source: Sahih Muslim 594
  transliteration: >-
    Lā ilāha illallāh, wa lā na‘budu illā iyyāh, lahun-ni‘matu wa lahul-fadl, wa lahuth-thanā’ul-hasan.
  meaning: >-
    There is no god but Allah, and we worship none but Him. Favour is His, bounty is His, and beautiful praise is
    His.
  note: >-
    These lines are from the middle of what Ibn az-Zubayr, may Allah be pleased with him, said after each prayer, as
    the Prophet ﷺ had done. They trace every good thing back to the One it came from.

- id: dua-none-can-withhold
  title: For what is given and what is not
  intentions: [gratitude, patience]
  arabic: >-
    لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ اللَّهُمَّ لَا مَانِعَ لِمَا أَعْطَيْتَ وَلَا مُعْطِيَ لِمَا مَنَعْتَ وَلَا يَنْفَعُ ذَا الْجَدِّ مِنْكَ الْجَدُّ
  source: Sahih Muslim 593
  transliteration: >-
    Lā ilāha illallāhu wahdahū lā sharīka lah, lahul-mulku wa lahul-hamd, wa huwa ‘alā kulli shay’in qadīr.
    Allāhumma lā māni‘a limā a‘tayt, wa lā mu‘tiya limā mana‘t, wa lā yanfa‘u dhal-jaddi minkal-jadd.
  meaning: >-
    There is no god but Allah alone, without partner. The kingdom is His and the praise is His, and He has power
    over everything. O Allah, no one can hold back what You give, no one can give what You hold back, and no one’s
    fortune can help them against You.
  note: >-
    The Prophet ﷺ would say this when he had finished praying. The praise comes first, before any mention of what
    has been given or held back.

- id: dua-praise-and-then-pardon
  title: Praise, and then pardon
  intentions: [gratitude, forgiveness]
  arabic: >-
    سُبْحَانَكَ اللَّهُمَّ رَبَّنَا وَبِحَمْدِكَ، اللَّهُمَّ اغْفِرْ لِي
  source: Sahih al-Bukhari 817
  transliteration: >-
    Subhānakallāhumma rabbanā wa bihamdik, Allāhummaghfir lī.
  meaning: >-
    Glory be to You, O Allah, our Lord, and praise be to You. O Allah, forgive me.
  note: >-
    Aisha, may Allah be pleased with her, said that the Prophet ﷺ often said this while bowing and prostrating. She
    explained that he was putting the Quran into practice.

- id: dua-blessed-is-your-name
  title: Blessed is Your name
  intentions: [gratitude]
  arabic: >-
    سُبْحَانَكَ اللَّهُمَّ وَبِحَمْدِكَ وَتَبَارَكَ اسْمُكَ وَتَعَالَى جَدُّكَ وَلَا إِلَهَ غَيْرُكَ
  source: Sunan an-Nasa'i 900 (sahih, al-Albani)
  transliteration: >-
    Subhānakallāhumma wa bihamdik, wa tabārakasmuk, wa ta‘ālā jadduk, wa lā ilāha ghayruk.
  meaning: >-
    Glory be to You, O Allah, and praise be to You. Your name is blessed, Your majesty is high, and there is no god
    other than You.
  note: >-
    The Prophet ﷺ would open his prayer with these words. If you know them so well that they go by unheard, try them
    once slowly, with the meaning beside them.

- id: dua-praise-for-being-guided
  title: Thanks for being guided
  intentions: [gratitude]
  quran: 7:43
  words: 12-23
  transliteration: >-
    Alhamdu lillāhil-ladhī hadānā lihādhā, wa mā kunnā linahtadiya lawlā an hadānallāh.
  note: >-
    In the Quran these are the words of the people of the Garden, once all rancour has been taken from their hearts.
    You can borrow them now for any good that you have been led to.

- id: dua-lord-of-the-heavens-and-earth
  title: Praise for the Lord of everything
  intentions: [gratitude]
  quran: 45:36-37
  transliteration: >-
    Falillāhil-hamdu rabbis-samāwāti wa rabbil-ardi rabbil-‘ālamīn, wa lahul-kibriyā’u fis-samāwāti wal-ard, wa
    huwal-‘azīzul-hakīm.
  meaning: >-
    So praise belongs to Allah, Lord of the heavens, Lord of the earth, Lord of all the worlds. Greatness is His in
    the heavens and the earth, and He is the Almighty, the Wise.
  note: >-
    Surah al-Jathiyah ends with these two verses, after its account of the Day of Judgement. They call Allah Lord
    three times over, until nothing is left outside His care.

- id: dua-peace-on-the-messengers
  title: Glory, peace and praise
  intentions: [gratitude]
  quran: 37:180-182
  transliteration: >-
    Subhāna rabbika rabbil-‘izzati ‘ammā yasifūn, wa salāmun ‘alal-mursalīn, wal-hamdu lillāhi rabbil-‘ālamīn.
  note: >-
    Surah as-Saffat tells how Allah rescued one messenger after another, and answers those who claimed that He has
    children. It ends by setting Him above such claims, greeting all the messengers at once, and giving praise.
