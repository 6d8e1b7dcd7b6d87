- id: dua-sayyid-al-istighfar
  title: The best way to ask forgiveness
  intentions: [forgiveness]
  arabic: >-
    اللَّهُمَّ أَنْتَ رَبِّي، لَا إِلَهَ إِلَّا أَنْتَ، خَلَقْتَنِي وَأَنَا عَبْدُكَ، وَأَنَا عَلَى عَهْدِكَ وَوَعْدِكَ مَا اسْتَطَعْتُ، أَعُوذُ بِكَ مِنْ شَرِّ مَا صَنَعْتُ، أَبُوءُ لَكَ بِنِعْمَتِكَ عَلَيَّ وَأَبُوءُ لَكَ بِذَنْبِي، فَاغْفِرْ لِي، فَإِنَّهُ لَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ
  source: Sahih al-Bukhari 6306
  transliteration: >-
    Allāhumma anta rabbī, lā ilāha illā ant, khalaqtanī wa ana ‘abduk, wa ana ‘alā ‘ahdika wa wa‘dika mastata‘t,
    a‘ūdhu bika min sharri mā sana‘t, abū’u laka bini‘matika ‘alayya wa abū’u laka bidhanbī, faghfir lī, fa’innahū
    lā yaghfirudh-dhunūba illā ant.
  meaning: >-
    O Allah, You are my Lord. There is no god but You. You made me and I am Your servant, and I keep to Your
    covenant and Your promise as best I can. I take refuge in You from the evil in what I have done. I acknowledge
    before You Your favour to me, and I admit to You my sin. So forgive me, for no one forgives sins but You.
  note: >-
    The Prophet ﷺ named this sayyid al-istighfar, the chief of the prayers for forgiveness, and spoke of saying it
    with certainty by day and by night.

- id: dua-forgiveness-from-you
  title: The prayer taught to Abu Bakr
  intentions: [forgiveness]
  arabic: >-
    اللَّهُمَّ إِنِّي ظَلَمْتُ نَفْسِي ظُلْمًا كَثِيرًا وَلَا يَغْفِرُ الذُّنُوبَ إِلَّا أَنْتَ، فَاغْفِرْ لِي مَغْفِرَةً مِنْ عِنْدِكَ، وَارْحَمْنِي إِنَّكَ أَنْتَ الْغَفُورُ الرَّحِيمُ
  source: Sahih al-Bukhari 834
  transliteration: >-
    Allāhumma innī zalamtu nafsī zulman kathīrā, wa lā yaghfirudh-dhunūba illā ant, faghfir lī maghfiratan min
    ‘indik, warhamnī, innaka antal-ghafūrur-rahīm.
  meaning: >-
    O Allah, I have wronged myself a great deal, and no one forgives sins but You. So grant me a forgiveness that
    comes from You, and have mercy on me. You are the Forgiving, the Merciful.
  note: >-
    Abu Bakr, may Allah be pleased with him, asked for a supplication to say in his prayer, and the Prophet ﷺ gave
    him this one.

- id: dua-you-love-to-pardon
  title: You love to pardon
  intentions: [forgiveness]
  arabic: >-
    اللَّهُمَّ إِنَّكَ عَفُوٌّ تُحِبُّ الْعَفْوَ فَاعْفُ عَنِّي
  source: Sunan Ibn Majah 3850 (sahih, al-Albani)
  transliteration: >-
    Allāhumma innaka ‘afuwwun tuhibbul-‘afwa fa‘fu ‘annī.
  meaning: >-
    O Allah, You are the One who pardons, and You love to pardon, so pardon me.
  note: >-
    Aisha, may Allah be pleased with her, asked what to pray if she found herself in the Night of Qadr. This was the
    answer of the Prophet ﷺ.

- id: dua-forgive-all-of-it
  title: For all of it, small and great
  intentions: [forgiveness]
  arabic: >-
    اللَّهُمَّ اغْفِرْ لِي ذَنْبِي كُلَّهُ دِقَّهُ وَجِلَّهُ وَأَوَّلَهُ وَآخِرَهُ وَعَلَانِيَتَهُ وَسِرَّهُ
  source: Sahih Muslim 483
  transliteration: >-
    Allāhummaghfir lī dhanbī kullah, diqqahū wa jillah, wa awwalahū wa ākhirah, wa ‘alāniyatahū wa sirrah.
  meaning: >-
    O Allah, forgive me all my sin: the slight and the serious, the first of it and the last, what was in the open
    and what was hidden.
  note: >-
    The Prophet ﷺ used to say this in prostration. Its three pairs take in even the things you can no longer
    remember.

- id: dua-forgive-me-and-turn-to-me
  title: A prayer to say often
  intentions: [forgiveness]
  arabic: >-
    رَبِّ اغْفِرْ لِي وَتُبْ عَلَيَّ إِنَّكَ أَنْتَ التَّوَّابُ الرَّحِيمُ
  source: Sunan Abu Dawud 1516 (sahih, al-Albani)
  transliteration: >-
    Rabbighfir lī wa tub ‘alayy, innaka antat-tawwābur-rahīm.
  meaning: >-
    My Lord, forgive me and accept my repentance. You are the One who always accepts repentance, the Merciful.
  note: >-
    Ibn Umar, may Allah be pleased with him, said that they would count the Prophet ﷺ saying this a hundred times in
    one sitting.

- id: dua-water-snow-and-hail
  title: To be washed clean
  intentions: [forgiveness]
  arabic: >-
    اللَّهُمَّ بَاعِدْ بَيْنِي وَبَيْنَ خَطَايَايَ كَمَا بَاعَدْتَ بَيْنَ الْمَشْرِقِ وَالْمَغْرِبِ، اللَّهُمَّ نَقِّنِي مِنَ الْخَطَايَا كَمَا يُنَقَّى الثَّوْبُ الأَبْيَضُ مِنَ الدَّنَسِ، اللَّهُمَّ اغْسِلْ خَطَايَايَ بِالْمَاءِ وَالثَّلْجِ وَالْبَرَدِ
  source: Sahih al-Bukhari 744
  transliteration: >-
    Allāhumma bā‘id baynī wa bayna khatāyāya kamā bā‘adta baynal-mashriqi wal-maghrib. Allāhumma naqqinī
    minal-khatāyā kamā yunaqqath-thawbul-abyadu minad-danas. Allāhummaghsil khatāyāya bil-mā’i wath-thalji
    wal-barad.
  meaning: >-
    O Allah, put as much distance between me and my wrongs as You have put between east and west. O Allah, clean me
    of wrongs as white cloth is cleaned of dirt. O Allah, wash my wrongs away with water, snow and hail.
  note: >-
    Abu Hurayra, may Allah be pleased with him, asked the Prophet ﷺ what he said in the short silence between the
    opening takbir and the recitation. It was this.

- id: dua-we-have-wronged-ourselves
  title: The prayer of Adam and his wife
  intentions: [forgiveness]
  quran: 7:23
  words: 2-12
  transliteration: >-
    Rabbanā zalamnā anfusanā, wa in lam taghfir lanā wa tarhamnā lanakūnanna minal-khāsirīn.
  meaning: >-
    Our Lord, we have wronged ourselves. If You do not forgive us and have mercy on us, we will surely be among the
    lost.
  note: >-
    Adam, peace be upon him, and his wife said this together after tasting from the tree. They had been deceived,
    yet they began with their own part in it.

- id: dua-yunus-in-the-dark
  title: The call of Yunus
  intentions: [forgiveness, peace]
  quran: 21:87
  words: 15-23
  transliteration: >-
    Lā ilāha illā anta subhānaka innī kuntu minaz-zālimīn.
  meaning: >-
    There is no god but You. Glory be to You. I have been one of the wrongdoers.
  note: >-
    Yunus, peace be upon him, called out these words in the darkness. The next verse says that Allah answered him
    and saved him from his anguish, and that this is how He saves the believers.

- id: dua-heart-without-rancour
  title: For a heart free of rancour
  intentions: [forgiveness, peace]
  quran: 59:10
  words: 6-23
  transliteration: >-
    Rabbanaghfir lanā wa li’ikhwāninal-ladhīna sabaqūnā bil-īmān, wa lā taj‘al fī qulūbinā ghillan lil-ladhīna
    āmanū, rabbanā innaka ra’ūfun rahīm.
  note: >-
    The Quran gives these words to those who came after the first emigrants and the people who took them in. You can
    ask to be free of a grudge while still keeping a safe distance from someone who harms you.

- id: dua-i-have-wronged-myself
  title: Owning a wrong
  intentions: [forgiveness]
  quran: 28:16
  words: 2-7
  transliteration: >-
    Rabbi innī zalamtu nafsī faghfir lī.
  meaning: >-
    My Lord, I have wronged myself, so forgive me.
  note: >-
    Musa, peace be upon him, said this after he answered a man’s cry for help in a fight, and a single blow left the
    other man dead. The very next words of the verse are that Allah forgave him.

- id: dua-guide-my-heart-and-tongue
  title: For a clean heart and a true tongue
  intentions: [forgiveness, patience]
  arabic: >-
    رَبِّ تَقَبَّلْ تَوْبَتِي وَاغْسِلْ حَوْبَتِي وَأَجِبْ دَعْوَتِي وَثَبِّتْ حُجَّتِي وَاهْدِ قَلْبِي وَسَدِّدْ لِسَانِي وَاسْلُلْ سَخِيمَةَ قَلْبِي
  source: Sunan Abu Dawud 1510 (sahih, al-Albani)
  transliteration: >-
    Rabbi taqabbal tawbatī, waghsil hawbatī, wa ajib da‘watī, wa thabbit hujjatī, wahdi qalbī, wa saddid lisānī,
    waslul sakhīmata qalbī.
  meaning: >-
    My Lord, accept my repentance, wash off my sin, answer my call, make my case firm, guide my heart, keep my
    tongue true, and draw the resentment out of my heart.
  note: >-
    This is the close of a longer prayer of the Prophet ﷺ, reported by Ibn Abbas, may Allah be pleased with him.
    Earlier in it he asks for help against anyone who wrongs him, so you can seek help against a wrong and still ask
    to be rid of resentment.

- id: dua-if-we-forget
  title: For what we forget or get wrong
  intentions: [forgiveness]
  quran: 2:286
  words: 13-19
  transliteration: >-
    Rabbanā lā tu’ākhidhnā in nasīnā aw akhta’nā.
  meaning: >-
    Our Lord, do not hold it against us if we forget or make a mistake.
  note: >-
    This is the first of the requests in the last verse of Surah al-Baqarah. It covers what you never meant to do:
    the promise that slipped your mind, and the words that came out wrong.

- id: dua-forgive-and-have-mercy
  title: Forgive and have mercy
  intentions: [forgiveness]
  quran: 23:118
  words: 2-7
  transliteration: >-
    Rabbighfir warham wa anta khayrur-rāhimīn.
  meaning: >-
    My Lord, forgive and have mercy. You are the best of those who show mercy.
  note: >-
    Surah al-Mu’minun ends by telling the Prophet ﷺ to say this. It does not say whom to forgive or for what, so
    there is room in it for you and for anyone you are thinking of.

- id: dua-earlier-and-later
  title: For the earlier and the later
  intentions: [forgiveness]
  arabic: >-
    اللَّهُمَّ اغْفِرْ لِي مَا قَدَّمْتُ وَمَا أَخَّرْتُ وَمَا أَسْرَرْتُ وَمَا أَعْلَنْتُ، أَنْتَ الْمُقَدِّمُ، وَأَنْتَ الْمُؤَخِّرُ، وَأَنْتَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ
  source: Sahih al-Bukhari 6398
  transliteration: >-
    Allāhummaghfir lī mā qaddamtu wa mā akhkhart, wa mā asrartu wa mā a‘lant, antal-muqaddimu wa antal-mu’akhkhir,
    wa anta ‘alā kulli shay’in qadīr.
  meaning: >-
    O Allah, forgive me what I did earlier and what I did later, what I kept hidden and what I let be seen. You are
    the One who brings forward and the One who holds back, and You have power over everything.
  note: >-
    This is the close of a prayer of the Prophet ﷺ, reported by Abu Musa, may Allah be pleased with him. Earlier in
    it he asks to be forgiven for whatever Allah knows better than he does himself.

- id: dua-forgiveness-of-the-living-one
  title: Turning back to the Living One
  intentions: [forgiveness]
  arabic: >-
    أَسْتَغْفِرُ اللَّهَ الَّذِي لَا إِلَهَ إِلَّا هُوَ الْحَيُّ الْقَيُّومُ وَأَتُوبُ إِلَيْهِ
  source: Sunan Abu Dawud 1517 (sahih, al-Albani)
  transliteration: >-
    Astaghfirullāhal-ladhī lā ilāha illā huwal-hayyul-qayyūmu wa atūbu ilayh.
  meaning: >-
    I ask forgiveness of Allah, besides whom there is no god, the Living One, the Sustainer of all, and I turn back
    to Him.
  note: >-
    The Prophet ﷺ said that whoever says this is forgiven, even someone who had fled from the battlefield. Its last
    words are about what comes next: turning back.
