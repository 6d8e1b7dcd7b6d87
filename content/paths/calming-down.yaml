id: calming-down
order: 3
title: Calming down
theme: Follow anger from its first spark to a better answer
intentions: [patience, family]
days:
  - title: One piece of advice
    text:
      arabic: لَا تَغْضَبْ
      source: Sahih al-Bukhari 6116
      meaning: >-
        Do not get angry.
    reading: |-
      A man asked the Prophet ﷺ for advice and was given two words in Arabic. He asked again, several times over, perhaps hoping for something larger. Each time the answer was the same.

      It can sound impossible, since anger arrives without being invited. But it seldom arrives without warning. There is usually a setting: you are late, hungry, short of sleep, or hearing a certain remark for the tenth time. There is a first sign in the body, such as a hot face or a set jaw. Then comes a moment when you join in, and after that the words you will have to apologise for. The advice can be taken at any of those points, and the earlier the easier.

      This path goes through that sequence slowly, with something to do at each stage, and ends with how to raise the thing that upset you. Begin as an observer. Anger often points at something you care about, and you will handle it better once you know when yours tends to come.
    supplication: dua-guide-me-and-keep-me-true
    task: >-
      Think of the last time you lost your temper, and note what came just before it and where in your body you first felt it.
    question: >-
      What do the moments that make you angry have in common?
  - title: The first jab
    text:
      quran: 7:200
    reading: |-
      Two men were trading insults in front of the Prophet ﷺ, and the face of one had turned red. The Prophet ﷺ said that he knew a sentence which would take away what the man was feeling, if only he said it: “I take refuge in Allah from Satan, the one driven out.” People passed this on. The man replied, “I am not mad.”

      He had the best of advisers a few steps away, and by then he was too angry to take the advice. That is why you have been looking for your earliest sign. The verse places the remedy at the moment of being provoked. That is the first jab, when the thought “How dare they” has just landed and you have not yet begun to build on it.

      Saying the words turns you, for one breath, from the person in front of you to Allah. And the verse ends with what an angry person badly wants, which is to be heard. Allah heard what was said to you and knows why it stung. You do not have to raise your voice to have it on record.
    readingSource: Sahih al-Bukhari 6115
    supplication: dua-refuge-when-angry
    task: >-
      Picture what set off your temper, as you noted it on day 1, and say “A‘ūdhu billāhi minash-shaytānir-rajīm” three times, so that the words are ready next time.
    question: >-
      What is the first thought you have when anger starts?
  - title: Sit down
    text:
      arabic: إِذَا غَضِبَ أَحَدُكُمْ وَهُوَ قَائِمٌ فَلْيَجْلِسْ فَإِنْ ذَهَبَ عَنْهُ الْغَضَبُ وَإِلَّا فَلْيَضْطَجِعْ
      source: Sunan Abu Dawud 4782 (sahih, al-Albani)
      meaning: >-
        When one of you becomes angry while standing, let him sit. If the anger leaves him, good; if not, let him lie down.
    reading: |-
      Sometimes you miss the first sign, or say the words of refuge and find your heart still pounding. Anger has got into the body by then, and the body is preparing for a fight. It stands up, leans in and points.

      The advice of the Prophet ﷺ meets it there. He asks nothing of your opinions. You may go on believing that you are entirely right, so long as you believe it sitting down. From a chair it is hard to tower over anyone or to slam a door, and someone smaller than you, who was watching your height and your hands, can breathe again.

      The hadith also allows that the first remedy may fail, and has another waiting. There is no shame in needing longer. If you cannot change position, you can still lower something: your shoulders, your voice, the phone you were typing on. And if your anger ever frightens you or the people around you, leave the room, and ask a doctor or counsellor to help you with it.
    supplication: dua-from-the-goading-of-devils
    task: >-
      Rehearse once while you are calm: sit or lean back, let your hands go loose, and take five breaths with a long breath out.
    question: >-
      What do other people see and hear when you are angry?
  - title: Who is strong
    text:
      arabic: لَيْسَ الشَّدِيدُ بِالصُّرَعَةِ، إِنَّمَا الشَّدِيدُ الَّذِي يَمْلِكُ نَفْسَهُ عِنْدَ الْغَضَبِ
      source: Sahih al-Bukhari 6114
      meaning: >-
        The strong person is not the one who throws others down. The strong person is the one who is master of himself when angry.
    reading: |-
      You have sat down, and now the perfect reply occurs to you. It is true, it is short, and you know just where it will hurt. Holding it in feels like losing, and a voice tells you that only a weak person would let this go by.

      The Prophet ﷺ takes the word “strong” away from the champion wrestler and gives it to you, in that chair, with your mouth closed. The person he praises is angry. The feeling is there at full force, and it is what makes the feat possible, as a wrestler needs an opponent. So the strain you feel at such a moment is no evidence that you are bad at patience. It is what the work feels like.

      You probably have more of this strength than you think. Most of us keep our temper with officials and strangers, and then spend it at home on people who are likely to forgive us. Think about who gets the least of your self-command, and save some for them.
    supplication: dua-truth-in-calm-and-anger
    task: >-
      When something irritates you, let one full minute pass before you say or type anything about it.
    question: >-
      With whom do you hold your temper best, and what makes that possible?
  - title: Leaving in peace
    text:
      quran: 25:63
    reading: |-
      The minute you have learned to wait gives you room for a question: does this need an answer at all? A stranger is rude in a queue. Someone online is determined to misunderstand. A relative brings up the old subject, watching to see whether you will bite.

      The people in this verse get such invitations too. Being close to Allah has not spared them from being spoken to badly. They reply with something harmless and go on their way, and the verse links this to how they walk. A person who moves through the day without needing to be given way to has much less to defend. They are known as servants of the Most Merciful, and a rude remark cannot take that name from them.

      Leaving in peace includes leaving the argument in your head, where it can run for hours after the other person has forgotten you. Some matters do need to be raised, and the next step is about those. If you are being bullied or threatened, get other people’s help. A good deal of the rest can be walked past.
    supplication: dua-neither-wrong-nor-be-wronged
    task: >-
      Pick one small argument that you are still having in your head, wish the other person peace, and let that be its last line.
    question: >-
      Which of your recent quarrels could have done without you?
  - title: Saying it with gentleness
    text:
      arabic: إِنَّ الرِّفْقَ لَا يَكُونُ فِي شَيْءٍ إِلَّا زَانَهُ وَلَا يُنْزَعُ مِنْ شَيْءٍ إِلَّا شَانَهُ
      source: Sahih Muslim 2594
      meaning: >-
        Gentleness is never in anything without making it beautiful, and is never taken out of anything without spoiling it.
    reading: |-
      Aisha, may Allah be pleased with her, was riding a difficult camel and began pulling it back and forth. The Prophet ﷺ told her to be gentle, and then said these words. The camel really was difficult, and it still had to be ridden. His advice was about the hand on the rein.

      Once you are calm, you may find that your complaint is still there and still fair. The work is unevenly shared, or the promise was broken again. Swallowing it every time only stores it up for a larger outburst. The hadith says that gentleness improves anything, and that includes a complaint, a refusal and a firm limit.

      Choose a time when neither of you is tired or rushing, and have no audience. Speak about one occasion, leaving out “always” and “never”. Say what you would like to happen, and then listen, because you may have only half the story. When you shout, the conversation becomes one about your shouting. A lower voice gives the real subject a chance.
    supplication: dua-open-my-chest
    task: >-
      Put one fair complaint into the form “When this happened I felt…, and I would like…”, and choose a calm, safe time to say it.
    question: >-
      What need has your anger been trying to speak up for?
  - title: Answer with something better
    text:
      quran: 41:34
      meaning: >-
        A good deed and a bad deed are not equal. Push back with what is better, and then the one with whom you had enmity is suddenly like a close friend.
    reading: |-
      A quarrel keeps going by fair exchange. A cold look earns a short answer, which earns a shut door, and each person feels that they are only responding. Everything you have practised so far stops you adding to it: knowing your signs, seeking refuge, sitting down, waiting, walking on, lowering your voice. This verse gives you a move of your own.

      Return something better than you were given. Bring a cup of tea to the person who was sharp with you, or admit the part they had right. They were braced for a blow, and now they have nothing to push against. The verse looks past winning the argument to having the person back.

      The Quran is frank that this is difficult. It goes on to say that only the patient are granted it, and then repeats the advice to seek refuge in Allah when Satan provokes you. So even here, anger is expected to visit again. When it gets the better of you, apologise and pick up the steps wherever you can.
    readingSource: Quran 41:35-36
    supplication: dua-best-character
    task: >-
      Do one small kindness for someone who has annoyed you lately, or pray for them if distance is wiser.
    question: >-
      At which point between the spark and the reply do you now have more choice than before?
