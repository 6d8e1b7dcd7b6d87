id: inner-peace
order: 1
title: Inner peace
theme: Take one worry and learn where to set it down
free: true
intentions: [peace, health]
days:
  - title: Where hearts settle
    text:
      quran: 13:28
    reading: |-
      Most of us have a condition for feeling at peace. Once the results come, once the rent is paid, once that conversation is over, then we will rest. The day arrives, the relief lasts an afternoon, and another condition takes its place.

      The verse before this one says that Allah guides to Himself whoever turns to Him. This one describes such people, and twice it ties a calm heart to something you can reach while the matter is still open: remembering Allah. Worry is itself a kind of remembering. It brings one subject back again and again, while you wash up or lie awake. So you already know how to keep something in mind all day, and that same ability can be turned towards Him.

      On this path you will take a single worry through seven steps. Choose a real one, of a size you can bear to look at. For now it only needs a name, and a minute in which Allah is remembered alongside it.
    readingSource: Quran 13:27
    supplication: dua-you-are-peace
    task: >-
      Write down one worry in a single sentence, then spend a minute slowly repeating “Subhānallāh”, glory be to Allah.
    question: >-
      What have you been waiting for before you let yourself rest?
  - title: Tell Him about it
    text:
      quran: 2:186
    reading: |-
      It is possible to think about a problem for weeks and never once mention it to Allah. We go over it with ourselves, rehearse what we will say to other people, perhaps add a general request for things to go well. The particular fear stays unspoken.

      The verse speaks of people asking the Prophet ﷺ about Allah, and you might expect the reply to begin “Tell them”. Allah says it in His own voice instead: He is near, and He answers the one who calls. Then He asks something of those same servants, that they respond to Him and believe in Him. The answering is meant to run both ways, and trusting Him with your trouble is one place to begin your side of it.

      Take the worry you named on day 1 and say it to Him as it really is, in the language you think in. Include the part that sounds petty and the outcome you hardly dare hope for. He knows it already, but you will hear yourself say it to Someone who is listening. The form and the timing of the answer belong to Him. You can be sure of the nearness before anything has changed.
    supplication: dua-by-your-mercy
    task: >-
      For two minutes, tell Allah in your own language what you are afraid of and what you hope will happen.
    question: >-
      Which part of your worry was hardest to put into words?
  - title: The part that is yours
    text:
      arabic: احْرِصْ عَلَى مَا يَنْفَعُكَ وَاسْتَعِنْ بِاللَّهِ وَلَا تَعْجِزْ
      source: Sahih Muslim 2664
      meaning: >-
        Be eager for what will do you good, ask Allah for help, and do not give in to helplessness.
    reading: |-
      Worry is tiring enough to feel like work. After an hour of it you seem to have been dealing with the problem, although the letter is still unopened and the appointment still unmade.

      The Prophet ﷺ sends that energy somewhere useful. Go after whatever will actually help, he says, and in the same breath he tells you to ask for Allah’s help. Having prayed about something, you still make the phone call, and you pray while it rings. The hadith goes on to close off one favourite route of an anxious mind. When something has gone wrong, do not say “If only I had done this or that”. Say that Allah decreed it and does what He wills.

      Look at your worry and separate it into two parts. Some of it can be touched by your own hands, even if that is only finding out a fact or asking someone’s advice. The remainder cannot. Work on the first part now, starting with its smallest piece. The next step of this path is for the rest.
    supplication: dua-from-worry-and-grief
    task: >-
      Write out your worry as two lists, “mine to do” and “out of my hands”, then say “Bismillāh” and give three minutes to something on the first list.
    question: >-
      How did doing a small thing compare with thinking about it?
  - title: The part that is not
    text:
      arabic: وَاعْلَمْ أَنَّ الأُمَّةَ لَوِ اجْتَمَعَتْ عَلَى أَنْ يَنْفَعُوكَ بِشَيْءٍ لَمْ يَنْفَعُوكَ إِلَّا بِشَيْءٍ قَدْ كَتَبَهُ اللَّهُ لَكَ وَلَوِ اجْتَمَعُوا عَلَى أَنْ يَضُرُّوكَ بِشَيْءٍ لَمْ يَضُرُّوكَ إِلَّا بِشَيْءٍ قَدْ كَتَبَهُ اللَّهُ عَلَيْكَ
      source: Jami at-Tirmidhi 2516 (sahih, al-Albani)
      meaning: >-
        Know that if all the people joined together to do you some good, they could do you only the good that Allah had already written for you. And if they joined together to do you some harm, they could do you only the harm that Allah had already written for you.
    reading: |-
      Ibn Abbas, may Allah be pleased with him, was a boy when the Prophet ﷺ said to him one day, “I am going to teach you some words.” These were among them. They are plain enough for a child, and an adult does not outgrow them.

      Look at what is left of your worry once you have done your part. Much of it is probably other people: what they will decide, whether they will reply, what they think of you. Each of them can come to seem enormous. The hadith gathers them all in one place, adds everyone else, and says that the whole crowd could not go a step beyond what Allah has written.

      It does not promise that nothing painful will happen, and you should still protect yourself from anyone who means you harm. What it tells you is who has the last word. The outcome rests with the One who told you that He is near, and it does not depend on your staying awake to watch over it.
    readingSource: Quran 2:186
    supplication: dua-allah-is-enough-for-me
    task: >-
      Name each thing about your worry that is out of your hands, starting with your list from day 3, and after each one say, “O Allah, I leave this with You.”
    question: >-
      Whose decision or opinion has grown too large in your mind?
  - title: When the feeling stays
    text:
      arabic: مَا يُصِيبُ الْمُسْلِمَ مِنْ نَصَبٍ وَلَا وَصَبٍ وَلَا هَمٍّ وَلَا حُزْنٍ وَلَا أَذًى وَلَا غَمٍّ حَتَّى الشَّوْكَةِ يُشَاكُهَا، إِلَّا كَفَّرَ اللَّهُ بِهَا مِنْ خَطَايَاهُ
      source: Sahih al-Bukhari 5641
      meaning: >-
        Whatever tiredness, illness, worry, sadness, hurt or anguish comes to a Muslim, even a thorn that pricks him, Allah wipes away some of his wrongs through it.
    reading: |-
      You may have asked, done what you could, handed over the rest, and still woken with a tight chest. Then a second worry joins the first: perhaps, if your faith were sound, you would not feel like this.

      Read the list again. Worry, sadness and anguish stand in it beside illness and the prick of a thorn, as things that happen to a Muslim. Nobody thinks less of your faith because a thorn hurts. The Prophet ﷺ himself wept as his little son Ibrahim was dying, and said that the eye sheds tears and the heart grieves. And the hadith above says that Allah takes even this pain, which nobody else may see, and wipes away some of your wrongs with it.

      So you can let the feeling be there without putting yourself on trial for it. Treat it as you would a sore limb, with rest and some care. If it has gone on for weeks, or is taking your sleep and appetite, speak to a doctor or counsellor. That belongs with going after what will do you good.
    readingSource: Sahih al-Bukhari 1303; Sahih Muslim 2664
    supplication: dua-no-more-than-we-can-bear
    task: >-
      Find where the worry sits in your body, take ten unhurried breaths, and say, “O Allah, You know how this feels.”
    question: >-
      What would you say to a friend who felt the way you have been feeling?
  - title: Two in the cave
    text:
      quran: 9:40
      words: 19-23
    reading: |-
      The Prophet ﷺ had been driven from his home and was hiding in a cave with Abu Bakr, may Allah be pleased with him. The men searching for them came so close that Abu Bakr said, “If one of them looked down at his feet, he would see us.” He was right about the facts. The Prophet ﷺ did not dispute them, and added one more: “What do you think, Abu Bakr, of two whose third is Allah?”

      Abu Bakr himself passed on that exchange. The Quran keeps the words of comfort above, and goes on to say that Allah sent down His calm. Those words were spoken while they were still inside the cave, with nothing resolved.

      They also reached Abu Bakr in the voice of a friend. He had said aloud what frightened him, and someone beside him could answer it. So far on this path you have carried your worry between yourself and Allah. Consider letting one trustworthy person in as well. They may be unable to fix anything and still able to remind you of what you know.
    readingSource: Sahih al-Bukhari 3653
    supplication: dua-do-not-leave-me-to-myself
    task: >-
      Tell one person you trust, in a sentence or two, what has been on your mind, or write down whom you could approach and how you would begin.
    question: >-
      Whose voice steadies you, and who might need yours?
  - title: A soul at peace
    text:
      quran: 89:27-28
      meaning: >-
        O soul at peace, return to your Lord, pleased with Him and pleasing to Him.
    reading: |-
      This path began with hearts that grow calm when Allah is remembered. “Grow calm” and “at peace” are forms of one Arabic word, and here it has become the name by which a soul is called. The welcome is kept for the end of a whole life, in Allah’s own time, and the one who hears it will have had bills, illnesses and bad nights like anybody else.

      The call is to return, and that is a movement you have been practising. You named a worry and told Allah about it. You did the part that was yours and left the remainder with Him. You allowed the feeling to take its time, and thought about who could keep you company. Each of these was a small return, and a settled heart is made of a great many of them.

      Your worry may have shrunk by now, or it may be just where it was. Others will certainly follow it. When the next one comes you will have somewhere to take it, and you will know the way a little better for having been there.
    readingSource: Quran 13:28
    supplication: dua-keep-my-heart-firm
    task: >-
      Reread the worry you wrote on day 1, then write down the one step from this path that you want to take first next time.
    question: >-
      What has changed in the way you carry this, even if the thing itself has not?
