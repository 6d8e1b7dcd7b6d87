id: contentment
order: 4
title: Contentment
theme: Find out what enough looks like in your own life
intentions: [gratitude, health]
days:
  - title: What rich means
    text:
      arabic: لَيْسَ الْغِنَى عَنْ كَثْرَةِ الْعَرَضِ، وَلَكِنَّ الْغِنَى غِنَى النَّفْسِ
      source: Sahih al-Bukhari 6446
      meaning: >-
        Being rich does not come from owning many things. To be rich is to be rich in soul.
    reading: |-
      Somewhere in your home is a thing you once wanted very much. You thought about it, compared it with others, perhaps saved for it. Now you move it to get at something else. The wanting did not end when it arrived, and within a few weeks had attached itself to the next thing.

      The Prophet ﷺ says that no quantity of goods adds up to being rich. We call people rich because we suppose that they have stopped feeling short, yet a person can own a great deal and feel short every day. The condition we are really after is in the soul, and it has to be looked for there.

      This does not make real need imaginary. If you cannot cover food or rent, that is a hardship, and it is right to seek help and better circumstances. This path is about the other kind of lack, which survives every improvement. Over seven days you will look at where it comes from, what you already hold, and what to do with the wishes that remain.
    supplication: dua-a-soul-that-is-satisfied
    task: >-
      Find one thing you own that you once longed for, hold it or look at it, and thank Allah for it as if it had just arrived.
    question: >-
      How would you finish the sentence “I will have enough when…”?
  - title: Where your eyes go
    text:
      quran: 20:131
      meaning: >-
        Do not let your eyes reach after what We have given some groups of them to enjoy, the blossom of this life, so as to test them with it. What your Lord provides is better and lasts longer.
    reading: |-
      You were happy with your kitchen until you saw theirs. Nothing in it changed during the visit, but you came home to a smaller room. Much of the feeling of lack gets in this way, through the eyes.

      The verse was spoken first to the Prophet ﷺ, about the comforts of people who rejected his message. But the look it describes, stretching out like an arm towards what someone else has, can just as easily be aimed at a dear friend. Such comforts are called blossom, which is lovely and soon off the branch. They are also called a test, as the Quran says elsewhere of everyone’s good times and bad. You know the look of the house or the career, and very little of what it asks of its owner.

      You cannot help the first glance, but you have some say over the lingering, and over the places where you go to linger. When you catch your eyes reaching, ask Allah to bless that person in what they have. Then bring your attention back to your own portion, which is where this path goes next.
    readingSource: Quran 20:127-130; Quran 21:35
    supplication: dua-let-the-lawful-be-enough
    task: >-
      Think of someone whose life you measure yours against, and ask Allah to bless them in the very thing you envy.
    question: >-
      What do you look at that leaves your own life seeming smaller?
  - title: The world by morning
    text:
      arabic: مَنْ أَصْبَحَ مِنْكُمْ آمِنًا فِي سِرْبِهِ مُعَافًى فِي جَسَدِهِ عِنْدَهُ قُوتُ يَوْمِهِ فَكَأَنَّمَا حِيزَتْ لَهُ الدُّنْيَا
      source: Jami at-Tirmidhi 2346 (hasan, al-Albani)
      meaning: >-
        Whoever among you starts the morning safe in his home, well in his body, and with his food for the day, it is as though the whole world had been gathered up for him.
    reading: |-
      If you stop measuring by other people, you need another measure. The Prophet ﷺ offers one that can be checked before you are out of bed. Are you safe? Is your body well? Is there food for the day?

      Someone who owned the whole world could do little more with it between this morning and tonight. They would sleep in one bed and fill one stomach, and if they fell ill or had to flee, they would trade the rest to get these things back. The measure also covers only a day. Much of our sense of shortage comes from asking today’s cupboard to answer for the next twenty years.

      You may be missing one of the three. If you live with illness, fear or an empty fridge, the hadith agrees that you are missing something very large, and you have every reason to ask Allah and other people for it. Count whichever you do have, or whatever part of it, at the value given here. A door that locks is a good piece of the world.
    supplication: dua-fed-and-sheltered
    task: >-
      Go through safety, health and food one at a time, thanking Allah for what you have of each and asking Him for what is missing.
    question: >-
      What did you have today that you would miss most if it were gone?
  - title: A meal, a drink
    text:
      arabic: إِنَّ اللَّهَ لَيَرْضَى عَنِ الْعَبْدِ أَنْ يَأْكُلَ الأَكْلَةَ فَيَحْمَدَهُ عَلَيْهَا أَوْ يَشْرَبَ الشَّرْبَةَ فَيَحْمَدَهُ عَلَيْهَا
      source: Sahih Muslim 2734
      meaning: >-
        Allah is truly pleased with a servant who eats a meal and praises Him for it, or takes a drink and praises Him for it.
    reading: |-
      Knowing that you have the day’s food is one thing, and tasting it is another. It is easy to reach the bottom of a cup with no memory of drinking it. A gift that goes by unfelt leaves you wanting much as you were before.

      Consider how little happens in this hadith. Someone is thirsty, drinks, and says “Alhamdulillāh”. Allah supplied the water, the thirst that made it delicious and the throat that swallowed it. All that the servant added was to recognise where it came from. And for this the Prophet ﷺ promises the pleasure of Allah, which we might have expected to hear about after some great sacrifice.

      So contentment does not ask you to enjoy things less. You are invited to enjoy them properly, one at a time, and to finish the enjoyment by telling the Giver. Your next meal is a chance, and plain bread will do as well as a feast. While you are attending to the thing in your hand, it is hard to be pining for a different one.
    supplication: dua-after-a-meal
    task: >-
      Take your next drink or first few mouthfuls with nothing else in front of you, and say “Alhamdulillāh” once you have really tasted it.
    question: >-
      Which ordinary pleasure have you been hurrying through?
  - title: You can still ask
    text:
      quran: 28:24
    reading: |-
      After all this counting of blessings, some wishes will still be standing: for work, for a companion, for a body that hurts less. You might wonder whether a contented person is supposed to have stopped wanting them.

      Musa, peace be upon him, had fled for his life and come to Madyan as a stranger. At the water he saw two women holding their animals back from the crowd, and he watered the flock for them. Then he went into the shade and told Allah that he was in need. He did not play it down. He also left open what the answer should be: whatever good You send.

      That is how a need can live alongside contentment. You take it to Allah without a grievance against Him, and you let Him know better than you what would meet it. Meanwhile you remain someone with something to give. Musa had no home that day and still had two arms, and he used them for other people before he spoke of his own need.
    readingSource: Quran 28:21-23
    supplication: dua-good-in-both-worlds
    task: >-
      Ask Allah for the thing you most want, then add, “I am in need of whatever good You send down to me.”
    question: >-
      What good are you really hoping for, underneath the thing you want?
  - title: How He found you
    text:
      quran: 93:6-8
    reading: |-
      Waiting for an answer can make you feel forgotten. In this surah Allah assures the Prophet ﷺ that He has not left him, and reminds him of what he has already lived through. He takes him back through three times of need, and each time names what came next.

      Here is a comparison that will do you good, between yourself now and yourself as you were found. There was a time when you did not know how something would be paid for, or whom you could turn to, or what you believed. You may not be able to point to the day it ended. Help often comes so gradually that we move on to the next worry without marking it.

      The surah then turns each memory outwards. Do not be harsh with the orphan, it says, or drive away the one who asks, and speak of your Lord’s favour. The places where you were once short are the places where you understand other people best. Having something to pass on there is one of the surest ways to discover that you have enough.
    readingSource: Quran 93:3; Quran 93:9-11
    supplication: dua-move-me-to-thanks
    task: >-
      Write one line of your own in the form “He found me…, and He…”, then pray for someone who is now where you were.
    question: >-
      What do you have now that you once prayed for?
  - title: Enough, and glad of it
    text:
      arabic: قَدْ أَفْلَحَ مَنْ أَسْلَمَ وَرُزِقَ كَفَافًا وَقَنَّعَهُ اللَّهُ بِمَا آتَاهُ
      source: Sahih Muslim 1054
      meaning: >-
        He has succeeded who has submitted to Allah, has been provided with enough, and has been made content by Allah with what He gave him.
    reading: |-
      This path opened by asking what it means to be rich, and closes with what it means to have succeeded. The person the Prophet ﷺ describes would attract no attention in the street. They have faith, their means roughly meet their needs, and they are at ease with that. He speaks of their success as already achieved.

      Having enough and being content with it are listed separately, because one can come without the other. And the second, like the first, is something Allah gives. You have been making room for it by watching where your eyes go, measuring by the day, tasting your food, asking openly and remembering how you were found. On days when none of that works, you can ask for contentment itself, just as you would ask for money to pay a bill.

      Go on working and hoping for good things. If more comes, you will be better able to enjoy it and share it. But go back to the sentence from day 1, “I will have enough when…”, and see how much of it you would now write in the present tense.
    supplication: dua-guidance-and-sufficiency
    task: >-
      Write three lines that each begin “I have enough…”, and ask Allah to make your heart content with what He has given you.
    question: >-
      In which part of your life could you stop striving for more and start enjoying what is there?
