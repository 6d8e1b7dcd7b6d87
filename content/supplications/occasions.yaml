# Never drawn for Today. They are here for paths, and for past days that showed them.

- id: dua-stepping-out-in-trust
  title: Stepping out in trust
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

- id: dua-closing-a-gathering
  title: At the end of a conversation
  arabic: >-
    سُبْحَانَكَ اللَّهُمَّ وَبِحَمْدِكَ أَشْهَدُ أَنْ لَا إِلَهَ إِلَّا أَنْتَ أَسْتَغْفِرُكَ وَأَتُوبُ إِلَيْكَ
  source: Sunan Abu Dawud 4859 (hasan sahih, al-Albani)
  transliteration: >-
    Subhānakallāhumma wa bihamdik, ash-hadu an lā ilāha illā ant, astaghfiruka wa atūbu ilayk.
  meaning: >-
    Glory be to You, O Allah, and praise be to You. I bear witness that there is no god but You. I ask Your
    forgiveness and I turn back to You.
  note: >-
    The Prophet ﷺ would say this when he was about to get up from a gathering. Asked about it, he said that it makes
    amends for what happens in the gathering.

- id: dua-after-a-loss
  title: After a loss
  arabic: >-
    إِنَّا لِلَّهِ وَإِنَّا إِلَيْهِ رَاجِعُونَ اللَّهُمَّ أْجُرْنِي فِي مُصِيبَتِي وَأَخْلِفْ لِي خَيْرًا مِنْهَا
  source: Sahih Muslim 918
  transliteration: >-
    Innā lillāhi wa innā ilayhi rāji‘ūn. Allāhumma’jurnī fī musībatī, wa akhlif lī khayran minhā.
  meaning: >-
    We belong to Allah, and to Him we are returning. O Allah, reward me in what has struck me, and give me something
    better in its place.
  note: >-
    Umm Salama, may Allah be pleased with her, learned this from the Prophet ﷺ. When her husband died she wondered
    who could be better than him, and she said the words all the same. Saying them does not ask you to stop
    grieving, or to love anyone less.

- id: dua-on-waking
  title: On waking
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

- id: dua-useful-knowledge
  title: For knowledge that is of use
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

- id: dua-after-a-meal
  title: After a meal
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

- id: dua-visiting-the-sick
  title: At a bedside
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

- id: dua-body-and-soul-returned
  title: For a body that has woken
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

- id: dua-a-blessed-landing
  title: For a blessed place to settle
  quran: 23:29
  words: 2-8
  transliteration: >-
    Rabbi anzilnī munzalan mubārakan wa anta khayrul-munzilīn.
  meaning: >-
    My Lord, set me down in a blessed place, for You are the best of those who give a place to stay.
  note: >-
    Nuh, peace be upon him, was told to say this when he and those with him had boarded the ark. It fits a move, or
    any arrival somewhere new.

- id: dua-for-those-who-fed-us
  title: For a household that has fed you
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
