- id: dua-refuge-when-angry
  title: When anger rises
  intentions: [patience, peace]
  arabic: >-
    أَعُوذُ بِاللَّهِ مِنَ الشَّيْطَانِ الرَّجِيمِ
  source: Sahih al-Bukhari 6115
  transliteration: >-
    A‘ūdhu billāhi minash-shaytānir-rajīm.
  meaning: >-
    I take refuge in Allah from Satan, the one driven out.
  note: >-
    Two men were trading insults, and the face of one had turned red. The Prophet ﷺ said that he knew some words
    which would take away what the man was feeling, if only he said them.

- id: dua-from-the-goading-of-devils
  title: When you are provoked
  intentions: [patience]
  quran: 23:97-98
  words: 2-12
  transliteration: >-
    Rabbi a‘ūdhu bika min hamazātish-shayātīn, wa a‘ūdhu bika rabbi an yahdurūn.
  meaning: >-
    My Lord, I take refuge in You from the goading of devils, and I take refuge in You, my Lord, from their coming
    near me.
  note: >-
    The verse before this prayer tells the Prophet ﷺ to meet a wrong with what is best. Straight afterwards he is
    given these words to say.

- id: dua-keep-my-heart-firm
  title: For a firm heart
  intentions: [patience]
  arabic: >-
    يَا مُقَلِّبَ الْقُلُوبِ ثَبِّتْ قَلْبِي عَلَى دِينِكَ
  source: Jami at-Tirmidhi 3522 (sahih, al-Albani)
  transliteration: >-
    Yā muqallibal-qulūb, thabbit qalbī ‘alā dīnik.
  meaning: >-
    O You who turn hearts, hold my heart steady on Your religion.
  note: >-
    Umm Salama, may Allah be pleased with her, was asked which supplication the Prophet ﷺ made most often when he
    was with her. She named this one.

- id: dua-let-our-hearts-not-stray
  title: To stay on course
  intentions: [patience]
  quran: 3:8
  transliteration: >-
    Rabbanā lā tuzigh qulūbanā ba‘da idh hadaytanā wa hab lanā min ladunka rahmah, innaka antal-wahhāb.
  note: >-
    In the Quran this is the prayer of people firmly grounded in knowledge. With all they know, they still ask to be
    kept from drifting.

- id: dua-best-character
  title: For good character
  intentions: [patience]
  arabic: >-
    اللَّهُمَّ اهْدِنِي لِأَحْسَنِ الأَعْمَالِ وَأَحْسَنِ الأَخْلَاقِ لَا يَهْدِي لِأَحْسَنِهَا إِلَّا أَنْتَ وَقِنِي سَيِّئَ الأَعْمَالِ وَسَيِّئَ الأَخْلَاقِ لَا يَقِي سَيِّئَهَا إِلَّا أَنْتَ
  source: Sunan an-Nasa'i 896 (sahih, al-Albani)
  transliteration: >-
    Allāhummahdinī li’ahsanil-a‘māli wa ahsanil-akhlāq, lā yahdī li’ahsanihā illā ant, wa qinī sayyi’al-a‘māli wa
    sayyi’al-akhlāq, lā yaqī sayyi’ahā illā ant.
  meaning: >-
    O Allah, lead me to the finest deeds and the finest character; no one leads to the finest of them but You. Guard
    me from bad deeds and bad character; no one guards from the bad in them but You.
  note: >-
    Jabir, may Allah be pleased with him, reports this as part of what the Prophet ﷺ said after the takbir at the
    start of prayer.

- id: dua-truth-in-calm-and-anger
  title: For truth in calm and in anger
  intentions: [patience]
  arabic: >-
    اللَّهُمَّ وَأَسْأَلُكَ خَشْيَتَكَ فِي الْغَيْبِ وَالشَّهَادَةِ وَأَسْأَلُكَ كَلِمَةَ الْحَقِّ فِي الرِّضَا وَالْغَضَبِ وَأَسْأَلُكَ الْقَصْدَ فِي الْفَقْرِ وَالْغِنَى وَأَسْأَلُكَ نَعِيمًا لَا يَنْفَدُ وَأَسْأَلُكَ قُرَّةَ عَيْنٍ لَا تَنْقَطِعُ وَأَسْأَلُكَ الرِّضَاءَ بَعْدَ الْقَضَاءِ
  source: Sunan an-Nasa'i 1305 (sahih, al-Albani)
  transliteration: >-
    Allāhumma wa as’aluka khashyataka fil-ghaybi wash-shahādah, wa as’aluka kalimatal-haqqi fir-ridā wal-ghadab, wa
    as’alukal-qasda fil-faqri wal-ghinā, wa as’aluka na‘īman lā yanfad, wa as’aluka qurrata ‘aynin lā tanqati‘, wa
    as’alukar-ridā’a ba‘dal-qadā’.
  meaning: >-
    O Allah, I also ask You for awe of You in private and in public. I ask You for truthful speech when I am pleased
    and when I am angry. I ask You for moderation in poverty and in wealth. I ask You for bliss that never runs out,
    I ask You for joy that is never cut off, and I ask You for contentment once Your decree has come.
  note: >-
    These lines are from a longer supplication. Ammar ibn Yasir, may Allah be pleased with him, said it in a prayer
    he led, and told the people that he had heard it from the Prophet ﷺ.

- id: dua-pour-patience-on-us
  title: Pour patience over us
  intentions: [patience]
  quran: 7:126
  words: 11-16
  transliteration: >-
    Rabbanā afrigh ‘alaynā sabran wa tawaffanā muslimīn.
  note: >-
    Pharaoh’s magicians had only just believed when he threatened them with death. They answered him and then turned
    to Allah with these words. The last request is to keep faith to the end of life, however far off that is.

- id: dua-no-more-than-we-can-bear
  title: When the load is heavy
  intentions: [patience, forgiveness]
  quran: 2:286
  words: 31-43
  transliteration: >-
    Rabbanā wa lā tuhammilnā mā lā tāqata lanā bih, wa‘fu ‘annā, waghfir lanā, warhamnā.
  meaning: >-
    Our Lord, do not load us with what we have no strength for. Pardon us, forgive us and have mercy on us.
  note: >-
    These words come in the last verse of Surah al-Baqarah, which opens by saying that Allah asks of no soul more
    than it can manage, and ends by asking His help against those who disbelieve. Asking Him for a lighter load goes
    well with asking people for a hand.

- id: dua-neither-wrong-nor-be-wronged
  title: Neither to wrong nor be wronged
  intentions: [patience]
  arabic: >-
    اللَّهُمَّ إِنِّي أَعُوذُ بِكَ أَنْ أَضِلَّ أَوْ أُضَلَّ أَوْ أَزِلَّ أَوْ أُزَلَّ أَوْ أَظْلِمَ أَوْ أُظْلَمَ أَوْ أَجْهَلَ أَوْ يُجْهَلَ عَلَيَّ
  source: Sunan Abu Dawud 5094 (sahih, al-Albani)
  transliteration: >-
    Allāhumma innī a‘ūdhu bika an adilla aw udall, aw azilla aw uzall, aw azlima aw uzlam, aw ajhala aw yujhala
    ‘alayy.
  meaning: >-
    O Allah, I take refuge in You from losing my way or being misled, from slipping or being made to slip, from
    wronging or being wronged, and from acting rashly or being treated rashly.
  note: >-
    Umm Salama, may Allah be pleased with her, said that the Prophet ﷺ never left her house without looking up to
    the sky and saying this. Each pair begins with our own part.

- id: dua-hearing-sight-and-tongue
  title: For ears, eyes, tongue and heart
  intentions: [patience]
  arabic: >-
    اللَّهُمَّ إِنِّي أَعُوذُ بِكَ مِنْ شَرِّ سَمْعِي وَمِنْ شَرِّ بَصَرِي وَمِنْ شَرِّ لِسَانِي وَمِنْ شَرِّ قَلْبِي
  source: Sunan Abu Dawud 1551 (sahih, al-Albani)
  transliteration: >-
    Allāhumma innī a‘ūdhu bika min sharri sam‘ī, wa min sharri basarī, wa min sharri lisānī, wa min sharri qalbī.
  meaning: >-
    O Allah, I take refuge in You from the harm that can come of my hearing, of my sight, of my tongue and of my
    heart.
  note: >-
    Shakal ibn Humayd, may Allah be pleased with him, asked the Prophet ﷺ to teach him a supplication and was given
    this. The full narration ends with one more request, for refuge from the harm of sexual desire.

- id: dua-guide-me-and-keep-me-true
  title: To be guided and kept true
  intentions: [patience]
  arabic: >-
    اللَّهُمَّ اهْدِنِي وَسَدِّدْنِي
  source: Sahih Muslim 2725
  transliteration: >-
    Allāhummahdinī wa saddidnī.
  meaning: >-
    O Allah, guide me and keep my aim true.
  note: >-
    The Prophet ﷺ taught this to Ali, may Allah be pleased with him, and gave him two pictures to hold in mind with
    it: being shown the road, and an arrow aimed straight.

- id: dua-whatever-good-you-send
  title: For whatever good You send
  intentions: [patience]
  quran: 28:24
  words: 8-15
  transliteration: >-
    Rabbi innī limā anzalta ilayya min khayrin faqīr.
  meaning: >-
    My Lord, I am in need of whatever good You send down to me.
  note: >-
    Newly arrived in Madyan, Musa, peace be upon him, watered a flock for two women who were waiting their turn.
    Then he went to the shade and said this.

- id: dua-increase-me-in-knowledge
  title: To keep learning
  intentions: [patience]
  quran: 20:114
  words: 15-17
  transliteration: >-
    Rabbi zidnī ‘ilmā.
  meaning: >-
    My Lord, give me more knowledge.
  note: >-
    The same verse first tells the Prophet ﷺ not to hurry with the Quran before its revelation to him is complete.
    Then it gives him this to say. It suits anything that you are learning more slowly than you would like.

- id: dua-make-our-feet-firm
  title: For a firm footing
  intentions: [patience, forgiveness]
  quran: 3:147
  words: 7-15
  transliteration: >-
    Rabbanaghfir lanā dhunūbanā wa isrāfanā fī amrinā wa thabbit aqdāmanā.
  meaning: >-
    Our Lord, forgive us our sins and the times we have gone too far in what we do, and make our feet firm.
  note: >-
    The Quran gives this as the prayer of people who fought beside earlier prophets and did not lose heart, and says
    that Allah loves the patient. They went on to ask for help against the disbelievers whom they faced, but began
    with their own faults.

- id: dua-success-is-from-allah
  title: For work that is slow to bear fruit
  intentions: [patience]
  quran: 11:88
  words: 28-35
  transliteration: >-
    Wa mā tawfīqī illā billāh, ‘alayhi tawakkaltu wa ilayhi unīb.
  meaning: >-
    My success comes only through Allah. On Him I rely, and to Him I turn.
  note: >-
    Shuayb, peace be upon him, said this to people who would not listen to him. He had just told them that he wanted
    only to put things right, as far as he could. The effort was his, and he left the result to Allah.

- id: dua-i-bring-my-grief-to-allah
  title: The patience of Yaqub
  intentions: [patience]
  quran: 12:86
  words: 2-7
  transliteration: >-
    Innamā ashkū baththī wa huznī ilallāh.
  meaning: >-
    I bring my anguish and my grief only to Allah.
  note: >-
    Yaqub, peace be upon him, had chosen beautiful patience, and still grieved for his son. When his family
    reproached him, this began his answer. Patience leaves room to tell Allah what hurts, large or small, and you
    can still ask people for help.

- id: dua-certainty-that-lightens-trouble
  title: For certainty and lasting strength
  intentions: [patience, health]
  arabic: >-
    اللَّهُمَّ اقْسِمْ لَنَا مِنْ خَشْيَتِكَ مَا يَحُولُ بَيْنَنَا وَبَيْنَ مَعَاصِيكَ وَمِنْ طَاعَتِكَ مَا تُبَلِّغُنَا بِهِ جَنَّتَكَ وَمِنَ الْيَقِينِ مَا تُهَوِّنُ بِهِ عَلَيْنَا مُصِيبَاتِ الدُّنْيَا وَمَتِّعْنَا بِأَسْمَاعِنَا وَأَبْصَارِنَا وَقُوَّتِنَا مَا أَحْيَيْتَنَا وَاجْعَلْهُ الْوَارِثَ مِنَّا
  source: Jami at-Tirmidhi 3502 (hasan, al-Albani)
  transliteration: >-
    Allāhummaqsim lanā min khashyatika mā yahūlu baynanā wa bayna ma‘āsīk, wa min tā‘atika mā tuballighunā bihī
    jannatak, wa minal-yaqīni mā tuhawwinu bihī ‘alaynā musībātid-dunyā, wa matti‘nā bi’asmā‘inā wa absārinā wa
    quwwatinā mā ahyaytanā, waj‘alhul-wāritha minnā.
  meaning: >-
    O Allah, give us a share of awe of You that stands between us and disobeying You, of obedience that brings us to
    Your Garden, and of certainty by which You lighten this world’s troubles for us. Let us enjoy our hearing, our
    sight and our strength for as long as You give us life, and let that stay with us to the end.
  note: >-
    This is the first half of a prayer that the Prophet ﷺ made for his companions. Ibn Umar, may Allah be pleased
    with him, said that he seldom got up from sitting with them without it.
