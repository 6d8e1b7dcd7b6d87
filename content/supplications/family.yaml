- id: dua-joy-in-our-families
  title: For joy in our families
  intentions: [family]
  quran: 25:74
  words: 3-13
  transliteration: >-
    Rabbanā hab lanā min azwājinā wa dhurriyyātinā qurrata a‘yun, waj‘alnā lil-muttaqīna imāmā.
  note: >-
    The Quran lists this among the prayers of the servants of the Most Merciful. It is worded for “us”, so you need
    no spouse or child of your own to say it: it can take in every household you care about.

- id: dua-steadfast-in-prayer
  title: To keep up the prayer
  intentions: [family, patience]
  quran: 14:40
  transliteration: >-
    Rabbij‘alnī muqīmas-salāti wa min dhurriyyatī, rabbanā wa taqabbal du‘ā’.
  note: >-
    Ibrahim, peace be upon him, asked this after thanking Allah for the sons given to him in old age. Even then he
    began with his own prayer, and that first request is yours whether or not you have children.

- id: dua-forgive-me-and-my-parents
  title: For parents and all believers
  intentions: [family, forgiveness]
  quran: 14:41
  transliteration: >-
    Rabbanaghfir lī wa liwālidayya wa lil-mu’minīna yawma yaqūmul-hisāb.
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
    My Lord, have mercy on them both, as they raised me when I was little.
  note: >-
    Allah teaches this prayer in a passage about caring for parents as they grow old. Yours may be near, far away or
    no longer living. If they were absent or hurt you, these words may be hard. They excuse no harm, and you can
    keep yourself safe and ask for help.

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

- id: dua-protection-for-children
  title: Protection for young and old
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
    words. He said that Ibrahim had done the same for Ismail and Ishaq, peace be upon them. You can say them for
    yourself, or with any child in mind.

- id: dua-salawat-ibrahimiyya
  title: Blessings on two households
  intentions: [family, peace]
  arabic: >-
    اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ، وَعَلَى آلِ مُحَمَّدٍ، كَمَا صَلَّيْتَ عَلَى إِبْرَاهِيمَ وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ، اللَّهُمَّ بَارِكْ عَلَى مُحَمَّدٍ، وَعَلَى آلِ مُحَمَّدٍ، كَمَا بَارَكْتَ عَلَى إِبْرَاهِيمَ، وَعَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ
  source: Sahih al-Bukhari 3370
  transliteration: >-
    Allāhumma salli ‘alā Muhammadin wa ‘alā āli Muhammad, kamā sallayta ‘alā Ibrāhīma wa ‘alā āli Ibrāhīm, innaka
    hamīdun majīd. Allāhumma bārik ‘alā Muhammadin wa ‘alā āli Muhammad, kamā bārakta ‘alā Ibrāhīma wa ‘alā āli
    Ibrāhīm, innaka hamīdun majīd.
  meaning: >-
    O Allah, bless Muhammad ﷺ and the family of Muhammad ﷺ, as You blessed Ibrahim and the family of Ibrahim. You
    are worthy of praise and full of glory. O Allah, give lasting good to Muhammad ﷺ and the family of Muhammad ﷺ,
    as You gave it to Ibrahim and the family of Ibrahim. You are worthy of praise and full of glory.
  note: >-
    The companions asked the Prophet ﷺ how to pray for blessings on him and his household, and he taught them this.
    Kab ibn Ujra, may Allah be pleased with him, later passed it on by asking, “Shall I give you a present?”

- id: dua-salawat-for-his-wives-and-children
  title: For the family of the Prophet ﷺ
  intentions: [family]
  arabic: >-
    اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ وَأَزْوَاجِهِ وَذُرِّيَّتِهِ، كَمَا صَلَّيْتَ عَلَى آلِ إِبْرَاهِيمَ، وَبَارِكْ عَلَى مُحَمَّدٍ وَأَزْوَاجِهِ وَذُرِّيَّتِهِ، كَمَا بَارَكْتَ عَلَى آلِ إِبْرَاهِيمَ، إِنَّكَ حَمِيدٌ مَجِيدٌ
  source: Sahih al-Bukhari 3369
  transliteration: >-
    Allāhumma salli ‘alā Muhammadin wa azwājihī wa dhurriyyatih, kamā sallayta ‘alā āli Ibrāhīm, wa bārik ‘alā
    Muhammadin wa azwājihī wa dhurriyyatih, kamā bārakta ‘alā āli Ibrāhīm, innaka hamīdun majīd.
  meaning: >-
    O Allah, bless Muhammad ﷺ, his wives and his descendants, as You blessed the family of Ibrahim. And give lasting
    good to Muhammad ﷺ, his wives and his descendants, as You gave it to the family of Ibrahim. You are worthy of
    praise and full of glory.
  note: >-
    Abu Humayd, may Allah be pleased with him, reports that the Prophet ﷺ was asked how people should pray for
    blessings on him. The question was about him alone, and his answer brought in his family.

- id: dua-for-all-who-enter-my-house
  title: For everyone who comes through the door
  intentions: [family, forgiveness]
  quran: 71:28
  words: 1-10
  transliteration: >-
    Rabbighfir lī wa liwālidayya wa liman dakhala baytiya mu’minan wa lil-mu’minīna wal-mu’mināt.
  meaning: >-
    My Lord, forgive me, my parents, whoever enters my house as a believer, and all believing men and women.
  note: >-
    Nuh, peace be upon him, prays this in the last verse of his surah, which ends with a plea against the wrongdoers
    who had long refused him. This first part moves outwards from his parents to his guests, and then to believers
    he would never meet. If home has been a hard place for you, it can be said from a safe distance.

- id: dua-for-me-and-my-brother
  title: For me and my brother
  intentions: [family, forgiveness]
  quran: 7:151
  words: 2-11
  transliteration: >-
    Rabbighfir lī wa li’akhī wa adkhilnā fī rahmatik, wa anta arhamur-rāhimīn.
  meaning: >-
    My Lord, forgive me and my brother, and bring us into Your mercy. You are the most merciful of all who show
    mercy.
  note: >-
    Musa had been angry with his brother Harun, peace be upon them. Once he had heard Harun’s side, he prayed for
    them both, and named himself first. Think of a brother of your own, by birth or in faith.

- id: dua-surrendered-together
  title: For faith that is shared and handed on
  intentions: [family]
  quran: 2:128
  transliteration: >-
    Rabbanā waj‘alnā muslimayni laka wa min dhurriyyatinā ummatan muslimatan lak, wa arinā manāsikanā wa tub
    ‘alaynā, innaka antat-tawwābur-rahīm.
  meaning: >-
    Our Lord, make us both surrendered to You, and make from our descendants a community surrendered to You. Show us
    our rites of worship, and accept our repentance. You are the One who always accepts repentance, the Merciful.
  note: >-
    Ibrahim and Ismail, peace be upon them, prayed this side by side, as father and son. Its first request is worded
    for two, so you can say it with one person in mind, a relative or a friend.

- id: dua-together-in-the-gardens
  title: To be together again
  intentions: [family, forgiveness]
  quran: 40:7-8
  words: 14-43
  transliteration: >-
    Rabbanā wasi‘ta kulla shay’in rahmatan wa ‘ilmā, faghfir lil-ladhīna tābū wattaba‘ū sabīlaka wa qihim
    ‘adhābal-jahīm. Rabbanā wa adkhilhum jannāti ‘adninil-latī wa‘adtahum wa man salaha min ābā’ihim wa azwājihim wa
    dhurriyyātihim, innaka antal-‘azīzul-hakīm.
  meaning: >-
    Our Lord, Your mercy and knowledge are wide enough for everything, so forgive those who turn back and follow
    Your way, and shield them from the punishment of the Blaze. Our Lord, admit them to the lasting Gardens that You
    promised them, along with those who were righteous among their parents, their spouses and their descendants. You
    are the Almighty, the Wise.
  note: >-
    The Quran says that the angels who carry the Throne pray this for the believers. They ask for those who repent and follow Allah’s way to be brought in with the righteous of their families. You can say it in hope, for those who are with you
    and for those you miss.

- id: dua-the-best-at-keeping-safe
  title: For those out of your sight
  intentions: [family, peace]
  quran: 12:64
  words: 12-17
  transliteration: >-
    Fallāhu khayrun hāfizā, wa huwa arhamur-rāhimīn.
  note: >-
    Yaqub, peace be upon him, had lost one son, and was being asked to trust the same brothers with another. He told
    them of his doubts and then said this. It suits anyone you love and cannot watch over yourself.

- id: dua-a-house-near-you
  title: For a home near You
  intentions: [family]
  quran: 66:11
  words: 10-16
  transliteration: >-
    Rabbibni lī ‘indaka baytan fil-jannah.
  meaning: >-
    My Lord, build me a house near You in the Garden.
  note: >-
    The Quran holds up Pharaoh’s wife as an example for all believers. She asked for this home, and then to be saved
    from her husband and what he did. Whatever your own home is like, you can ask as she did. If yours is not safe,
    ask people for help too.

- id: dua-i-love-him-so-love-him
  title: For someone you love
  intentions: [family]
  arabic: >-
    اللَّهُمَّ إِنِّي أُحِبُّهُ فَأَحِبَّهُ
  source: Sahih al-Bukhari 3749
  transliteration: >-
    Allāhumma innī uhibbuhū fa’ahibbah.
  meaning: >-
    O Allah, I love him, so love him.
  note: >-
    The Prophet ﷺ said this with his grandson Hasan, may Allah be pleased with him, on his shoulder. You can borrow
    it for anyone dear to you. For a girl or a woman, end with uhibbuhā fa’ahibbahā.

- id: dua-give-him-understanding
  title: For someone young
  intentions: [family]
  arabic: >-
    اللَّهُمَّ فَقِّهْهُ فِي الدِّينِ
  source: Sahih al-Bukhari 143
  transliteration: >-
    Allāhumma faqqihhu fid-dīn.
  meaning: >-
    O Allah, give him a deep understanding of the religion.
  note: >-
    The Prophet ﷺ found that water had been set out for his ablution. Told that it was his young cousin Ibn Abbas,
    may Allah be pleased with him, who had put it there, he prayed this. Think of someone who is growing up near
    you. For a girl, say faqqihhā.

- id: dua-bless-what-you-give-him
  title: For someone making their way
  intentions: [family]
  arabic: >-
    اللَّهُمَّ أَكْثِرْ مَالَهُ وَوَلَدَهُ، وَبَارِكْ لَهُ فِيمَا أَعْطَيْتَهُ
  source: Sahih al-Bukhari 6344
  transliteration: >-
    Allāhumma akthir mālahū wa waladah, wa bārik lahū fīmā a‘taytah.
  meaning: >-
    O Allah, give him plenty in wealth and children, and bless him in what You have given him.
  note: >-
    The mother of Anas, may Allah be pleased with them, asked the Prophet ﷺ to pray for her son, and he said this.
    Its second half fits anyone, whatever they have or lack. For a woman, say mālahā, waladahā, lahā and a‘taytahā.
