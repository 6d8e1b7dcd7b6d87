id: digital-calm
order: 7
title: Digital calm
theme: Take back your attention and decide who gets it
intentions: [health, peace]
days:
  - title: A poor bargain
    text:
      arabic: نِعْمَتَانِ مَغْبُونٌ فِيهِمَا كَثِيرٌ مِنَ النَّاسِ، الصِّحَّةُ وَالْفَرَاغُ
      source: Sahih al-Bukhari 6412
      meaning: >-
        There are two blessings in which many people get a poor bargain: health and free time.
    reading: |-
      You picked up the phone to check the time, and that was twenty minutes ago. You could not say now what you saw. It was not even especially enjoyable, and you still do not know the time.

      The Prophet ﷺ speaks of free time as something that can be traded badly, like goods sold for a fraction of their worth by a person who did not know what they had. He says that this happens to many people, and he said it long before there were companies whose income depends on keeping you looking. If you find it hard to stop, remember that skilled people have worked to make it hard.

      Some of your screen time is a very good bargain: a grandparent’s face from another country, a lesson, a laugh that you needed. You are reading this on a phone, after all. This path is about telling the good trades from the poor ones. It looks first at what you let in, then at what has been crowded out. Begin by finding out the price, without scolding yourself.
    supplication: dua-body-hearing-and-sight
    task: >-
      Look up or estimate your daily screen time, and name one part that was worth it and one part that you would like back.
    question: >-
      If you were handed back half an hour a day, what would you want to spend it on?
  - title: Not your concern
    text:
      arabic: مِنْ حُسْنِ إِسْلَامِ الْمَرْءِ تَرْكُهُ مَا لَا يَعْنِيهِ
      source: Jami at-Tirmidhi 2317 (sahih, al-Albani)
      meaning: >-
        Part of the beauty of a person’s Islam is that he leaves alone what does not concern him.
    reading: |-
      Look at the time you wanted back on day 1, and you will probably find it full of other people’s business. Two strangers have fallen out. Someone famous has separated. A person you knew at school has bought a sofa. None of it needed you, yet each item took a little feeling, and some of them left you with an opinion to maintain.

      We usually think of growing in faith as adding things. Here the Prophet ﷺ counts leaving something as part of its beauty. The thing left may be perfectly harmless. It is enough that it is not yours. You are allowed to have no view on the argument of the day, and to reach the evening without having heard of it.

      Plenty does concern you, including the suffering of people far away. A useful test is whether it leads anywhere: can you help, give, learn or pray? If so, do that, which will serve them better than another hour of watching. Whatever only passes through you and leaves you tired is a good candidate for leaving alone.
    supplication: dua-useful-knowledge
    task: >-
      Mute or unfollow three accounts, groups or alerts that bring you things you have no need to know.
    question: >-
      What have you been keeping up with that you would not miss?
  - title: Before you pass it on
    text:
      quran: 49:6
    reading: |-
      Even a trimmed feed will bring you things that seem to demand action at once. A clip makes your blood rise. A warning ends with “send this to everyone”. Your thumb is moving before you have reached the last line.

      The verse puts a step between hearing and acting. It speaks of news from someone who cannot be relied on, and with a forwarded message you often have no idea who first brought it. The friend who sent it may be entirely honest and know no more than you. The reason given for checking is that there are people at the other end. The face in the clip belongs to someone with a family, and a correction seldom travels as far as the accusation did.

      There is relief in this as well. You do not have to be first, and very little is lost by waiting an hour. Ask who said it, when, and what was cut from either side. That goes for sayings attributed to the Prophet ﷺ too. If you have no time to find out, it can stop with you.
    supplication: dua-hearing-sight-and-tongue
    task: >-
      Take one claim that has reached you lately and spend three minutes looking for its original source before you believe or share it.
    question: >-
      Which kind of story are you quickest to believe?
  - title: The patterned cloak
    text:
      arabic: اذْهَبُوا بِخَمِيصَتِي هَذِهِ إِلَى أَبِي جَهْمٍ وَائْتُونِي بِأَنْبِجَانِيَّةِ أَبِي جَهْمٍ، فَإِنَّهَا أَلْهَتْنِي آنِفًا عَنْ صَلَاتِي
      source: Sahih al-Bukhari 373
      meaning: >-
        Take this patterned cloak of mine to Abu Jahm, and bring me Abu Jahm’s plain one, for it distracted me from my prayer just now.
    reading: |-
      The Prophet ﷺ once prayed in a cloak with markings on it, and his eye went to them. It was a single glance. When he had finished, he sent the cloak away and asked for a plain one.

      If anyone could have relied on strength of concentration, he could. He changed what was in front of him instead. He also spoke of the distraction openly, as a simple fact with a simple remedy.

      Those markings did not move, light up or carry news of his friends. It is no wonder if a phone beside your mat takes part of your mind, or if you rise from the prayer and find it already in your hand. Having thinned out what comes in, you can now start giving your attention back to where it is owed, and the first claim is Allah’s. Distance will do more here than resolve. Choose a shelf or a drawer where the phone waits, and let a minute pass after the prayer before you fetch it.
    supplication: dua-help-me-remember-you
    task: >-
      Put your phone on silent and out of sight for one prayer, prayed as your health allows, or for two minutes of dhikr if you are excused.
    question: >-
      What came into your mind when there was nothing to check?
  - title: Whoever is with you
    text:
      quran: 18:28
      words: 1-18
      meaning: >-
        Keep yourself patiently with those who call on their Lord morning and evening, seeking His face, and do not let your eyes pass beyond them, wanting the glitter of this life.
    reading: |-
      You know the moment when someone’s eyes slide away while you are talking. They say “go on, I’m listening”, and you find that you have shortened the story.

      The Prophet ﷺ is told here to stay with people whose distinction is that they call on their Lord, and the instruction goes right down to where his eyes rest. The verse is about keeping the company of believers, and we can borrow its care over the eyes for anyone we sit with. There will always be something shinier just beyond the person you are with. For us it lies face up on the table, and it offers the most amusing moments of a million lives, against which anyone’s account of their afternoon will seem slow.

      The verse is honest that staying takes patience. Real company has pauses and repeats itself. But people tend to say the thing that matters after a pause, once they are sure that you are still there, and if you fill every gap with a glance you may never hear it. When the people you love are far away, the phone can be how you stay with them. Then let the call be the only thing you are doing.
    supplication: dua-best-character
    task: >-
      Give one person four minutes of your whole attention, face to face or on a call, with nothing else open.
    question: >-
      Who has been getting only half of your attention?
  - title: Let it be night
    text:
      quran: 25:47
    reading: |-
      You have made room for the prayer and for the people around you. One more person has been going short, and that is you, at one in the morning, with a lit screen a few inches from your face.

      The verse describes night as clothing, something drawn over you so that you are hidden from the world and it from you. The day was given an ending. A feed has none, and it is always noon somewhere inside it. Often we stay because this is the only hour that feels like our own, or because of the thoughts that start when it goes quiet. Those are real needs, though scrolling meets them poorly and takes the cost out of the next morning.

      To put the phone down is to accept that things will happen without your knowing, and that Allah will be looking after them as He always does. Give the day a last act that can be finished, such as a short surah or a few words of thanks. If work or illness means that you sleep by daylight, draw the same cover over those hours.
    supplication: dua-fed-and-sheltered
    task: >-
      Choose a place beyond arm’s reach for your phone to stay while you sleep, or turn it face down and silence all but urgent calls if you need it close.
    question: >-
      What are you looking for when you keep scrolling past tiredness?
  - title: To each their due
    text:
      arabic: إِنَّ لِرَبِّكَ عَلَيْكَ حَقًّا، وَلِنَفْسِكَ عَلَيْكَ حَقًّا، وَلِأَهْلِكَ عَلَيْكَ حَقًّا، فَأَعْطِ كُلَّ ذِي حَقٍّ حَقَّهُ
      source: Sahih al-Bukhari 1968
      meaning: >-
        Your Lord has a right over you, your own self has a right over you, and your family has a right over you, so give each one who has a right their due.
    reading: |-
      Salman came to stay with Abu ad-Darda, may Allah be pleased with them both, and found his friend so given to worship that there was little room for anything else. He was keeping a voluntary fast by day and getting up to pray at night, and his wife said that he had no interest left in this world. Salman got him to eat, told him to sleep, prayed with him towards dawn, and then said these words. When the Prophet ﷺ heard of it he said, “Salman has told the truth.”

      If even extra worship must leave room for the other claims on a person, a phone certainly must. Salman’s three are the ones you have been visiting: your Lord in the prayer, your people in conversation, yourself in sleep. The apps are not on his list. For all their red badges, you owe them nothing, and they earn a place by helping you give those three their due.

      Your habits will drift again, and when they do, these are the three things to check. Keep one small arrangement for each. Then put this down too, and go and spend the time you have won back.
    supplication: dua-put-my-life-right
    task: >-
      Write three small phone rules that you can keep, one for your time with Allah, one for your rest and one for the people you love.
    question: >-
      What has come back into your days as the screen has taken less of them?
