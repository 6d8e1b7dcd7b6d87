id: kind-speech
order: 5
title: Kind speech
theme: From holding back a word to giving a good one
intentions: [family, patience]
days:
  - title: Good, or silence
    text:
      arabic: وَمَنْ كَانَ يُؤْمِنُ بِاللَّهِ وَالْيَوْمِ الآخِرِ فَلْيَقُلْ خَيْرًا أَوْ لِيَصْمُتْ
      source: Sahih al-Bukhari 6018
      meaning: >-
        And whoever believes in Allah and the Last Day, let him say something good or stay silent.
    reading: |-
      You can probably repeat, word for word, something that was said to you years ago. The person who said it has very likely forgotten. Somebody is carrying a sentence of yours in the same way, and you do not know which one.

      The Prophet ﷺ gives this instruction together with two others, about not harming a neighbour and being generous to a guest. Speech belongs with them because it is a large part of what we are like to live near. His test is higher than the ones we usually apply. A remark can be true, or funny, or no worse than what they said, and still do no good to anybody.

      Good covers a great deal: a clear instruction, a joke that leaves nobody out, an honest objection, speaking up about harm. For what falls outside it there is silence, which is always available and needs no skill. This path starts with that pause, goes on to wording and tone, and spends its second half on good things that you may be leaving unsaid.
    supplication: dua-hearing-sight-and-tongue
    task: >-
      In one conversation or message, stop before a remark and ask what good it will do, and let it go if you find none.
    question: >-
      Which sentence that someone once said to you are you still carrying?
  - title: The better wording
    text:
      quran: 17:53
      words: 1-10
    reading: |-
      The pause shows you that some things do need saying, and there is nearly always more than one way to say them. “You are late again” and “I was getting worried” can report the same half hour at the same window. They lead to very different evenings.

      The verse asks for the best of the available versions, and gives its reason. There is someone who wants trouble between you, and a careless phrase is all the material he needs. You said “fine” and meant that it was fine. By midnight the other person has heard it six ways. Written messages are especially open to this, since they arrive without your face and are read in whatever mood the reader happens to be in.

      It helps to remember that the two of you are on the same side here, both called “My servants”, with a common enemy. Choosing your words well takes nothing away from their honesty. Often the kinder version is also the more accurate one, because it includes the care that made you want to speak.
    supplication: dua-open-my-chest
    task: >-
      Take one thing that you need to say or send, word it in two ways, and use the one you would rather receive.
    question: >-
      Which of your usual phrases comes out harder than you mean it?
  - title: Not even a sigh
    text:
      quran: 17:23
    reading: |-
      The verse sets kindness to parents next to the worship of Allah, and then singles out something that is barely a word. “Uff” is the puff of breath you let out when you are asked the same question a third time. You could choose every word with care and still, with that one sound, tell someone that they are a burden.

      It is placed in the setting where it is most likely: they are old, and they are with you, day after day. Our tone tends to slip with the people we see most. Anas, may Allah be pleased with him, served the Prophet ﷺ for ten years and never once heard “uff” from him.

      If your parents are in your life, begin with them. But they may be far away or may have died, or there may be harm between you that calls for distance. There will still be someone whose slowness or need tries you. Listen to how you sound with them. If the sighs come from exhaustion, take that seriously and ask for help with the load, since a gentle voice is much easier after some rest.
    readingSource: Sahih al-Bukhari 6038
    supplication: dua-mercy-for-parents
    task: >-
      Choose someone you tend to be short with, and give their next question or message the tone you would use for an honoured guest.
    question: >-
      What does your tone tell the people closest to you, apart from your words?
  - title: When they are not there
    text:
      quran: 49:12
      words: 1-17
    reading: |-
      So far you have had a listener’s face to guide you. Speaking of someone who is out of the room is harder, because nobody winces.

      The verse lists three things, and they often happen in that order. First comes a guess about a person, then a little digging to confirm it, then the telling. It is easiest to stop at the guess. As for the telling, the Prophet ﷺ described it as mentioning your brother in a way he would dislike. Someone asked, what if it is true? He replied that this is exactly what backbiting is, and that if it were false it would be slander. The rest of the verse likens backbiting to eating a dead brother’s flesh, and ends by saying that Allah accepts repentance. Elsewhere the Quran makes room for a wronged person to speak out, so do not let the fear of gossiping keep you from seeking help.

      Much of this talk begins as a wish to feel close to the person in front of us. There are better ways to get that. When a name comes up, be the one who remembers something good about them. Your listener will also learn how you are likely to speak once they have left.
    readingSource: Sahih Muslim 2589; Quran 4:148
    supplication: dua-heart-without-rancour
    task: >-
      Say or write one true, good thing about a person who is not there to hear it.
    question: >-
      In whose company do you find it hardest to speak well of others, and why?
  - title: Thank the person
    text:
      arabic: لَا يَشْكُرُ اللَّهَ مَنْ لَا يَشْكُرُ النَّاسَ
      source: Sunan Abu Dawud 4811 (sahih, al-Albani)
      meaning: >-
        Whoever does not thank people does not thank Allah.
    reading: |-
      A person could avoid every sharp word, every sigh and every piece of gossip, and still be cold to live with. The hadith that opened this path put saying something good before staying silent, and thanks is the easiest place to begin.

      Much of what Allah gives you arrives in somebody’s hands. The meal was cooked, the bus was driven, the lesson was explained a second time. The Prophet ﷺ does not let us look past those hands on our way to thanking the Giver. The people we miss most often are the reliable ones. Their work has been done so steadily that it seems to happen by itself, and they hear about it only on the day it goes wrong.

      A passing “thanks” is good manners. Thanks that someone will remember has a detail in it: what they did, and what difference it made to you. The detail shows them that they were seen. It does not matter if the kindness was years ago, since a late thank-you tells them that it has lasted all this time.
    readingSource: Sahih al-Bukhari 6018
    supplication: dua-for-those-who-fed-us
    task: >-
      Thank one person for something they do regularly, and tell them exactly what difference it makes to you.
    question: >-
      Whose work in your life has become invisible to you?
  - title: Tell them so
    text:
      arabic: إِنِّي أُحِبُّكَ فِي اللَّهِ. فَقَالَ أَحَبَّكَ الَّذِي أَحْبَبْتَنِي لَهُ
      source: Sunan Abu Dawud 5125 (hasan, al-Albani)
      meaning: >-
        “I love you for the sake of Allah.” The other replied, “May the One for whose sake you love me love you.”
    reading: |-
      A man was with the Prophet ﷺ when someone walked past. “Messenger of Allah,” he said, “I love that man.” The Prophet ﷺ asked, “Have you told him?” He had not. “Tell him.” So he went after him, caught him up, and this is what the two of them said.

      He had told a third person first. Many of us are like that, warm about our friends and relatives in every room except the one they are in. We assume that they know. But nobody had told the man who walked past, and without that question he might never have heard it.

      Thanks was for something a person did. This goes a step further and tells them that you are glad of who they are, which is why it feels more awkward. Use words that suit the two of you; “I am grateful to Allah that I know you” will do. It took the man in the hadith a few steps and one sentence, and he came away with a prayer for Allah’s love. The supplication below is one that you can give someone dear when you say goodbye.
    supplication: dua-at-a-parting
    task: >-
      Tell a friend or relative that they are dear to you, in person or in a message, and give one reason.
    question: >-
      Who might not know how much they mean to you?
  - title: A word like a tree
    text:
      quran: 14:24-25
      words: 1-21
    reading: |-
      Speech seems the least lasting thing we make. It is over as soon as the breath is. Yet Allah compares a good word to a tree, which stays where it was put and goes on feeding people after the planter has left.

      Commentators take the good word here to be, first of all, the declaration of faith in Him. This path began by tying speech to that root: whoever believes in Allah, let him say something good. What you have practised since then grows from it. You have paused, looked for the better wording, listened to your tone and looked after the absent. You have thanked someone and told someone that they are dear.

      You may have seen little result. The fruit comes by its Lord’s permission, and often out of your sight. A person remembers on a bad night that you once called them capable. A child who heard you apologise does the same thirty years later. Day 1 asked about a sentence that you still carry. You can decide, several times a day, to give someone a sentence worth keeping.
    readingSource: Sahih al-Bukhari 6018
    supplication: dua-guide-my-heart-and-tongue
    task: >-
      Give someone a sentence of honest encouragement that you would be glad for them to remember in ten years.
    question: >-
      Which habit of speech from this path do you most want to take root?
