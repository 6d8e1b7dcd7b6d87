- quran: 40:7
  title: What the angels ask
  meaning: >-
    Those who carry the Throne, and those around it, glorify their Lord with praise, believe in Him, and ask
    forgiveness for those who believe: “Our Lord, Your mercy and knowledge are wide enough for everything, so
    forgive those who turn back and follow Your way, and shield them from the punishment of the Blaze.”
  reflection: >-
    Angels at the Throne itself, along with their praise, ask forgiveness for believers on earth. They pray
    for those who turn back and follow His way, which means people who had something to turn back from. When
    you make that turn, however few words you can find for it, theirs are being said on your behalf.

- quran: 42:19
  title: Kind in small ways
  meaning: >-
    Allah is subtly kind to His servants. He provides for whom He wills, and He is the Strong, the Almighty.
  reflection: >-
    Some kindness is so fine that you only see it afterwards: the delay that turned out well, the person who happened to ring. The verse names that kindness in the same breath as Allah’s strength. Think back over the past week. Was there a small thing that arrived just when you needed it?

- quran: 42:28
  title: Rain after hope has gone
  meaning: >-
    It is He who sends down the rain after people have lost hope, and spreads His mercy wide. He is the
    Protector, worthy of all praise.
  reflection: >-
    These people had stopped watching the sky. They had given up, and the rain came all the same. If your own hope has worn thin, you do not have to work it back up before Allah can be good to you. His mercy reached them at their lowest, and it can reach you there too.

- quran: 50:16
  title: Nearer than your own pulse
  meaning: >-
    We created the human being, and We know what his own self whispers to him. We are nearer to him than the vein in his neck.
  reflection: >-
    There is a running murmur inside each of us that even our closest friends never hear. Allah knows every word of yours. That is a reason to be honest with Him, and it is also a relief: when you turn to Him there is no background to explain, and you can begin in the middle.

- quran: 53:32
  title: Known from the beginning
  meaning: >-
    As for those who keep away from great sins and indecencies, apart from small slips, your Lord is vast in
    forgiveness. He knew you best when He brought you forth from the earth, and when you were still unborn in
    your mothers’ wombs. So do not call yourselves pure. He knows best who is mindful of Him.
  reflection: >-
    The people described here keep clear of the great sins and still have their small slips, and they meet a
    vast forgiveness. Allah knew what you were made of before anyone had seen your face, so yesterday’s
    weakness was no surprise to Him. You need not present yourself as spotless. And if something graver weighs
    on you, the way of repentance is open.

- quran: 55:1-4
  title: Mercy comes first
  meaning: >-
    The Most Merciful taught the Quran, created the human being, and taught him to speak clearly.
  reflection: >-
    The surah’s first verse is a single word, the name ar-Rahman, and everything after it is what that mercy did. Being able to put a feeling into words is on the list. If something has been sitting in you unsaid, you could use that gift and tell it to Allah, or to someone you trust.

- quran: 58:1
  title: Allah heard her
  meaning: >-
    Allah has heard the words of the woman who pleads with you about her husband and brings her complaint to Allah. Allah hears what the two of you say to each other. Allah hears all and sees all.
  reflection: >-
    One woman had trouble at home. She took it to the Prophet ﷺ, pressed her case, and complained to Allah, and a surah opens with the news that she was heard. What happens behind your own front door matters to Him as well. Like her, you can tell Him and also tell someone able to help.

- quran: 75:22-23
  title: Faces full of light
  meaning: >-
    On that Day there will be faces that are radiant, gazing at their Lord.
  reflection: >-
    A face shows what its owner has been through: the short nights, the worry, the effort of seeming fine. Here are human faces with all of that lifted, lit by the One they are turned towards. If the mirror showed you someone tired this morning, you can ask Allah for that same face to be among them.

- quran: 85:13-14
  title: The Forgiving, the Loving
  meaning: >-
    It is He who begins and who brings back again, and He is the Ever Forgiving, the Loving.
  reflection: >-
    This surah tells of believers who were persecuted, and it has just warned how severe Allah’s grip can be.
    Then the One with such power, who begins a life and brings it back, calls Himself Forgiving and, in the
    very next word, al-Wadud, the Loving. When you have asked His pardon, you need not keep your distance.
    You can hope to be loved as well as forgiven.

- quran: 93:1-3
  title: You have not been left
  meaning: >-
    By the morning light, and by the night when it grows still: your Lord has not left you, and He does not hate you.
  reflection: >-
    These words were spoken to the Prophet ﷺ, so even he was given reassurance. They swear by bright morning and by still night, and both belong to Allah. When prayer feels flat and no answer seems to come, it is easy to conclude that He has turned away. Read this again before you believe that thought.

- quran: 95:4
  title: Made well
  meaning: >-
    We have truly created the human being in the finest form.
  reflection: >-
    You may have a long list of what is wrong with you. Set beside it what your Maker says about His own work.
    You began with that dignity, as did everyone you will meet before evening. It is a gift to look after: the
    surah goes on to speak of people brought very low, and of the faith and good deeds that keep a person from that fall.
