- quran: 38:44
  words: 8-14
  title: What Allah said of Ayyub
  meaning: >-
    We found Ayyub patient. What an excellent servant! He was always turning back to his Lord.
  reflection: >-
    Three verses earlier Ayyub, peace be upon him, is crying out to Allah about his exhaustion and pain, and
    Allah still calls him patient. So patience has room for saying how much it hurts. He kept taking the hurt
    to his Lord, and you can do that as often as you need.

- quran: 39:10
  words: 7-21
  title: A reward beyond counting
  meaning: >-
    For those who do good in this world there is good, and Allah’s earth is wide. The patient will be paid their reward in full, without any counting.
  reflection: >-
    Right beside the promise to the patient comes a reminder that the earth is wide. Sometimes patience is staying with a hard thing, and sometimes it is the long effort of moving somewhere you can live and worship in safety. You may have lost count of what it has cost you. The repayment will be past counting too.

- quran: 41:30
  title: Do not fear or grieve
  meaning: >-
    As for those who say, “Our Lord is Allah”, and then keep to a straight course, the angels come down to them: “Do not fear and do not grieve. Be glad at the news of the Garden that you were promised.”
  reflection: >-
    Saying “Our Lord is Allah” takes a moment. Keeping to it takes years, most of them made of ordinary days like this one. The angels’ greeting answers the two things that weigh on us along the way: fear of what is ahead, and sorrow for what lies behind. Whichever is heavier for you, it is named here.

- quran: 52:48
  title: Under His eyes
  meaning: >-
    Wait patiently for your Lord’s decision, for you are under Our eyes. And glorify your Lord with praise when you rise.
  reflection: >-
    Waiting is hardest when you suspect that you have been forgotten. The Prophet ﷺ was asked to wait, and in the same sentence told that he was being watched over. He was also given something to do meanwhile. You can borrow it: the next time you get up, say subhānallāhi wa bihamdih, glory and praise be to Allah.

- quran: 73:10
  title: Stepping away with grace
  meaning: >-
    Be patient with what they say, and keep away from them in a gracious way.
  reflection: >-
    The Prophet ﷺ was told to bear hurtful talk and also to put some distance between himself and the talkers. The two can go together. You may leave a conversation, or see less of someone who keeps wounding you. The grace lies in how you go, without a parting insult or a campaign against them afterwards.

- quran: 74:3-7
  title: Patient for His sake
  meaning: >-
    Declare your Lord’s greatness, keep your clothes clean, and stay away from what defiles. Do not give in order to get more, and for your Lord’s sake be patient.
  reflection: >-
    These instructions to the Prophet ﷺ run from the greatness of Allah down to clean clothes, and on a heavy morning either is a fair place to start. The last one tells you who your patience is for. The person who tests it may never appreciate it, but it was offered to Someone who does.

- quran: 76:12-13
  title: Neither heat nor cold
  meaning: >-
    He will reward them for their patience with a Garden and silk. There they will recline on couches, and meet neither burning sun nor bitter cold.
  reflection: >-
    This is promised to the righteous, and it is a reward that a tired body understands: soft cloth, somewhere
    to lean back, mild air. Allah knows what bearing something for a long time is like for you. If you find
    yourself longing for a rest from it, that is no failure of patience. Take what rest you can now, and hope
    for this one.

- quran: 76:22
  title: Your effort is thanked
  meaning: >-
    This is a reward for you, and your effort has been met with thanks.
  reflection: >-
    These words are said to the people of the Garden. Allah gave them their strength in the first place, and He still thanks them for using it. Much of what you do may pass without a word from anyone. The verse speaks of effort, so the things you tried hard at and never finished have a place in it.

- quran: 84:6
  title: The toil leads somewhere
  meaning: >-
    O human being, you are toiling hard on your way to your Lord, and you will meet Him.
  reflection: >-
    The Quran says plainly that life is hard work, and says it to everyone. Finding it tiring is no sign that you are doing it wrong. The verse also gives the labour a direction: even a day that feels like a copy of the last is part of a road to your Lord. What would you like to bring Him from this one?

- quran: 94:5-6
  title: With hardship, ease
  meaning: >-
    So with hardship there is ease. Truly, with hardship there is ease.
  reflection: >-
    It is said twice, which helps on a day when you are too upset to take it in the first time. And the word is “with”. While you wait for the difficulty to end, some ease may already be beside it: a friend who checks on you, an hour of sleep, a little more strength than you expected.

- quran: 103:1-3
  title: Keeping each other going
  meaning: >-
    By time, the human being is surely in loss, except those who believe, do good deeds, urge one another to the truth and urge one another to patience.
  reflection: >-
    Time runs out for everyone, and this short surah names what can be saved from it. Two of its four things need another person. Patience here is passed back and forth, so you were never expected to produce all of yours alone. It may be your turn to encourage someone, or your turn to say that you need it.
