- id: dua-joy-in-our-families
  title: For joy in our families
  intentions: [family]
  quran: 25:74
  words: 3-13
  transliteration: >-
    Rabbanā hab lanā min azwājinā wa dhurriyyātinā qurrata a‘yun, waj‘alnā lil-muttaqīna imāmā.
  meaning: >-
    Our Lord, give us in our spouses and our descendants a joy to our eyes, and make us an example for those who are
    mindful of You.
  note: >-
    The Quran lists this among the prayers of the servants of the Most Merciful. It is worded for “us”, so you need
    no spouse or child of your own to say it: it can take in every household you care about.

- id: dua-steadfast-in-prayer
  title: To keep up the prayer
  intentions: [family, patience]
  quran: 14:40
  transliteration: >-
    Rabbij‘alnī muqīmas-salāti wa min dhurriyyatī, rabbanā wa taqabbal du‘ā’.
  meaning: >-
    My Lord, make me someone who keeps up the prayer, and those who come from me too. Our Lord, and accept my
    supplication.
  note: >-
    Ibrahim, peace be upon him, asked this after thanking Allah for the sons given to him in old age. Even then he
    began with his own prayer, and that first request is yours whether or not you have children.

- id: dua-forgive-me-and-my-parents
  title: For parents and all believers
  intentions: [family, forgiveness]
  quran: 14:41
  transliteration: >-
    Rabbanaghfir lī wa liwālidayya wa lil-mu’minīna yawma yaqūmul-hisāb.
  meaning: >-
    Our Lord, forgive me, my parents and the believers on the day the reckoning takes place.
  note: >-
    These words end a long prayer of Ibrahim, peace be upon him, widening from himself to his parents to everyone
    who believes. Praying for a parent never means putting up with harm. If yours do not share your faith, a scholar
    can tell you how to pray for them.

- id: dua-mercy-for-parents
  title: Mercy for those who raised me
  intentions: [family]
  quran: 17:24
  words: 8-12
  transliteration: >-
    Rabbirhamhumā kamā rabbayānī saghīrā.
  meaning: >-
    My Lord, have mercy on them both, as they brought me up when I was small.
  note: >-
    Allah teaches this prayer in a passage about caring for parents as they grow old. Yours may be near, far away or
    no longer living. If they were absent or hurt you, these words may be hard. They do not call harm care, and you
    can keep yourself safe and ask for help.

- id: dua-for-good-descendants
  title: The prayer of Zakariyya
  intentions: [family]
  quran: 3:38
  words: 6-15
  transliteration: >-
    Rabbi hab lī min ladunka dhurriyyatan tayyibah, innaka samī‘ud-du‘ā’.
  meaning: >-
    My Lord, give me good descendants as a gift from You. You are the One who hears prayer.
  note: >-
    Zakariyya, peace be upon him, asked this when he was old and had no child. If you are waiting for a child, have
    lost one or do not expect any, that is no measure of you or of your prayers. You can keep in mind any child you
    love, or leave these words for another day.

- id: dua-for-three-generations
  title: For the generations on either side
  intentions: [family, gratitude]
  quran: 46:15
  words: 22-45
  transliteration: >-
    Rabbi awzi‘nī an ashkura ni‘matakal-latī an‘amta ‘alayya wa ‘alā wālidayya wa an a‘mala sālihan tardāhu wa aslih
    lī fī dhurriyyatī, innī tubtu ilayka wa innī minal-muslimīn.
  meaning: >-
    My Lord, move me to give thanks for the favour You have shown me and my parents, and to do good that pleases
    You, and grant me righteousness in my descendants. I have turned back to You, and I am one of those who
    surrender to You.
  note: >-
    The Quran gives this prayer to a person who has reached forty, just after recalling what their mother went
    through to carry and bear them. Whatever your age, and whether or not you have children, it begins with thanks
    for what you have been given.

- id: dua-accept-this-from-us
  title: For work done together
  intentions: [family]
  quran: 2:127
  words: 8-14
  transliteration: >-
    Rabbanā taqabbal minnā, innaka antas-samī‘ul-‘alīm.
  meaning: >-
    Our Lord, accept this from us. You are the All-Hearing, the All-Knowing.
  note: >-
    Ibrahim and his son Ismail, peace be upon them, said this as they raised the foundations of the Kaaba. They
    asked for the work to be accepted while it was still going on.

- id: dua-a-blessed-landing
  title: For a blessed place to settle
  intentions: [family]
  quran: 23:29
  words: 2-8
  transliteration: >-
    Rabbi anzilnī munzalan mubārakan wa anta khayrul-munzilīn.
  meaning: >-
    My Lord, set me down in a blessed place, for You are the best of those who give a place to stay.
  note: >-
    Nuh, peace be upon him, was told to say this when he and those with him had boarded the ark. It fits a move, or
    any arrival somewhere new.

- id: dua-protection-for-children
  title: Protection for children
  intentions: [family, health]
  arabic: >-
    أَعُوذُ بِكَلِمَاتِ اللَّهِ التَّامَّةِ مِنْ كُلِّ شَيْطَانٍ وَهَامَّةٍ، وَمِنْ كُلِّ عَيْنٍ لَامَّةٍ
  source: Sahih al-Bukhari 3371
  transliteration: >-
    A‘ūdhu bikalimātillāhit-tāmmah, min kulli shaytānin wa hāmmah, wa min kulli ‘aynin lāmmah.
  meaning: >-
    I take refuge in Allah’s perfect words from every devil and venomous creature, and from every eye that harms.
  note: >-
    The Prophet ﷺ sought protection for his grandsons Hasan and Husayn, may Allah be pleased with them, in these
    words. He said that Ibrahim had done the same for Ismail and Ishaq, peace be upon them. You can say them with
    any child in mind.

- id: dua-for-those-who-fed-us
  title: For a household that has fed you
  intentions: [family, gratitude]
  arabic: >-
    اللَّهُمَّ بَارِكْ لَهُمْ فِي مَا رَزَقْتَهُمْ وَاغْفِرْ لَهُمْ وَارْحَمْهُمْ
  source: Sahih Muslim 2042
  transliteration: >-
    Allāhumma bārik lahum fī mā razaqtahum, waghfir lahum, warhamhum.
  meaning: >-
    O Allah, bless them in what You have provided for them, forgive them and have mercy on them.
  note: >-
    The Prophet ﷺ had eaten with a family and was leaving when the father took hold of his mount’s bridle and asked
    him to pray for them. This is what he said.

- id: dua-at-a-parting
  title: When someone you love leaves
  intentions: [family]
  arabic: >-
    أَسْتَوْدِعُكَ اللَّهَ الَّذِي لَا تَضِيعُ وَدَائِعُهُ
  source: Sunan Ibn Majah 2825 (sahih, al-Albani)
  transliteration: >-
    Astawdi‘ukallāhal-ladhī lā tadī‘u wadā’i‘uh.
  meaning: >-
    I leave you in the care of Allah, with whom nothing left in trust is lost.
  note: >-
    Abu Hurayra, may Allah be pleased with him, remembered the Prophet ﷺ seeing him off with these words. They are
    worded for a man; to a woman, begin with astawdi‘ukillāhal-ladhī.

- id: dua-for-our-living-and-our-dead
  title: For our living and our dead
  intentions: [family, forgiveness]
  arabic: >-
    اللَّهُمَّ اغْفِرْ لِحَيِّنَا وَمَيِّتِنَا وَشَاهِدِنَا وَغَائِبِنَا وَصَغِيرِنَا وَكَبِيرِنَا وَذَكَرِنَا وَأُنْثَانَا
  source: Sunan Ibn Majah 1498 (sahih, al-Albani)
  transliteration: >-
    Allāhummaghfir lihayyinā wa mayyitinā, wa shāhidinā wa ghā’ibinā, wa saghīrinā wa kabīrinā, wa dhakarinā wa
    unthānā.
  meaning: >-
    O Allah, forgive our living and our dead, those of us here and those away, our young and our old, our men and
    our women.
  note: >-
    This is the opening of what the Prophet ﷺ would say in the funeral prayer. The mourners are prayed for along
    with the one they have lost.
