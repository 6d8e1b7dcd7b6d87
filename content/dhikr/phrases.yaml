- id: dhikr-subhanallah
  title: Subhānallāh
  arabic: >-
    سُبْحَانَ اللَّهِ
  source: Sahih al-Bukhari 843
  transliteration: >-
    Subhānallāh.
  meaning: >-
    Glory be to Allah.

- id: dhikr-alhamdulillah
  title: Alhamdu lillāh
  arabic: >-
    الْحَمْدُ لِلَّهِ
  source: Sahih al-Bukhari 843
  transliteration: >-
    Alhamdu lillāh.
  meaning: >-
    Praise be to Allah.

- id: dhikr-allahu-akbar
  title: Allāhu akbar
  arabic: >-
    اللَّهُ أَكْبَرُ
  source: Sahih al-Bukhari 843
  transliteration: >-
    Allāhu akbar.
  meaning: >-
    Allah is the greatest.

- id: dhikr-la-ilaha-illallah
  title: Lā ilāha illallāh
  arabic: >-
    لَا إِلَهَ إِلَّا اللَّهُ
  source: Jami at-Tirmidhi 3383 (hasan, al-Albani)
  transliteration: >-
    Lā ilāha illallāh.
  meaning: >-
    There is no god but Allah.

- id: dhikr-astaghfirullah
  title: Astaghfirullāh
  arabic: >-
    أَسْتَغْفِرُ اللَّهَ
  source: Sahih Muslim 591
  transliteration: >-
    Astaghfirullāh.
  meaning: >-
    I ask Allah’s forgiveness.

- id: dhikr-subhanallahi-wa-bihamdih
  title: Subhānallāhi wa bihamdih
  arabic: >-
    سُبْحَانَ اللَّهِ وَبِحَمْدِهِ
  source: Sahih al-Bukhari 6405
  transliteration: >-
    Subhānallāhi wa bihamdih.
  meaning: >-
    Glory be to Allah, and praise be to Him.

- id: dhikr-subhanallahil-azim
  title: Subhānallāhil-‘azīm
  arabic: >-
    سُبْحَانَ اللَّهِ الْعَظِيمِ
  source: Sahih al-Bukhari 6406
  transliteration: >-
    Subhānallāhil-‘azīm.
  meaning: >-
    Glory be to Allah, the Great.

- id: dhikr-la-hawla
  title: Lā hawla wa lā quwwata illā billāh
  arabic: >-
    لَا حَوْلَ وَلَا قُوَّةَ إِلَّا بِاللَّهِ
  source: Sahih al-Bukhari 6384
  transliteration: >-
    Lā hawla wa lā quwwata illā billāh.
  meaning: >-
    There is no power and no strength except through Allah.

- id: dhikr-salawat
  title: Salawāt on the Prophet ﷺ
  arabic: >-
    اللَّهُمَّ صَلِّ عَلَى مُحَمَّدٍ وَعَلَى آلِ مُحَمَّدٍ
  source: Sunan an-Nasa'i 1292 (sahih, al-Albani)
  transliteration: >-
    Allāhumma salli ‘alā Muhammadin wa ‘alā āli Muhammad.
  meaning: >-
    O Allah, bless Muhammad ﷺ and the family of Muhammad ﷺ.

- id: dhikr-hasbunallah
  title: Hasbunallāhu wa ni‘mal-wakīl
  arabic: >-
    حَسْبُنَا اللَّهُ وَنِعْمَ الْوَكِيلُ
  source: Sahih al-Bukhari 4563
  transliteration: >-
    Hasbunallāhu wa ni‘mal-wakīl.
  meaning: >-
    Allah is enough for us, and how good He is to rely on.

- id: dhikr-la-ilaha-illallahu-wahdah
  title: Lā ilāha illallāhu wahdahū…
  arabic: >-
    لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا شَرِيكَ لَهُ لَهُ الْمُلْكُ وَلَهُ الْحَمْدُ وَهُوَ عَلَى كُلِّ شَيْءٍ قَدِيرٌ
  source: Sahih Muslim 597
  transliteration: >-
    Lā ilāha illallāhu wahdahū lā sharīka lah, lahul-mulku wa lahul-hamd, wa huwa ‘alā kulli shay’in qadīr.
  meaning: >-
    There is no god but Allah alone, without partner. The kingdom is His and the praise is His, and He has power
    over everything.

- id: dhikr-astaghfirullaha-wa-atubu-ilayh
  title: Astaghfirullāha wa atūbu ilayh
  arabic: >-
    أَسْتَغْفِرُ اللَّهَ وَأَتُوبُ إِلَيْهِ
  source: Sahih Muslim 484
  transliteration: >-
    Astaghfirullāha wa atūbu ilayh.
  meaning: >-
    I ask Allah’s forgiveness and I turn back to Him.
