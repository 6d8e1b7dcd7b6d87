id: forgiveness
order: 2
title: Forgiveness
theme: Receive it, ask for it, and begin to give it
intentions: [forgiveness, family]
days:
  - title: As high as the clouds
    text:
      arabic: يَا ابْنَ آدَمَ لَوْ بَلَغَتْ ذُنُوبُكَ عَنَانَ السَّمَاءِ ثُمَّ اسْتَغْفَرْتَنِي غَفَرْتُ لَكَ وَلَا أُبَالِي
      source: Jami at-Tirmidhi 3540 (sahih, al-Albani)
      meaning: >-
        Child of Adam, if your sins reached the clouds of the sky and then you asked Me to forgive you, I would forgive you, and I would not mind.
    reading: |-
      You may have come to this path with someone in mind, a person you cannot forgive or one you cannot face. We will reach them. It is hard to give what you have never let yourself receive, so the first step concerns you and Allah.

      In this hadith the Prophet ﷺ passes on Allah’s own words. Read whole, they are a promise to someone who calls on Him, hopes in Him and sets up no partner beside Him. These lines picture wrongs piled from the ground to the clouds, a heap far greater than anything you have had time to build. From under all that, you ask to be forgiven, and the reply has an ending that human forgiveness seldom manages, “and I would not mind”. People often forgive with a sigh, and let us know what it cost them. We learn to expect the same of Allah, and so we ask and go on flinching.

      Perhaps there is something you have asked forgiveness for many times and still take out to look at. Bring it once more, and this time give your attention to His reply. Everything else on this path draws on what it is like to be treated this way.
    supplication: dua-forgive-all-of-it
    task: >-
      Ask Allah’s forgiveness for one thing that still weighs on you, then read His words in this hadith slowly, as addressed to you.
    question: >-
      What makes it hard to believe that you can be fully forgiven?
  - title: Without the because
    text:
      quran: 7:23
    reading: |-
      Adam, peace be upon him, and his wife had an excuse ready to hand. They had been deceived, and the Quran says so in the verse before this one. Yet when they speak to their Lord, the deceiver is never mentioned. They say “we”, they say what they did, and they ask for mercy.

      A few verses earlier Iblis has also disobeyed, and he has plenty to say. He explains that he was the better of the two, and then lays the blame for his straying on Allah. His explanations only take him further away. Adam is forgiven.

      Most of our admissions come with a “because” attached. I snapped because I was tired. I lied because you would have overreacted. The reason may even be true, but it lets us hold a little of the deed back, unadmitted. Knowing how Allah receives those who ask, you can afford to leave it off. Own only your share, since what others did to you is theirs to answer for, and say that share in a short sentence.
    readingSource: Quran 7:12-16; Quran 7:22; Quran 2:37
    supplication: dua-sayyid-al-istighfar
    task: >-
      Tell Allah one thing you did wrong, in a sentence that has no “but” or “because” in it.
    question: >-
      Which explanation do you reach for most often when you are in the wrong?
  - title: The apology you owe
    text:
      arabic: مَنْ كَانَتْ لَهُ مَظْلَمَةٌ لِأَحَدٍ مِنْ عِرْضِهِ أَوْ شَيْءٍ فَلْيَتَحَلَّلْهُ مِنْهُ الْيَوْمَ
      source: Sahih al-Bukhari 2449
      meaning: >-
        Whoever has wronged someone, in their honour or in anything else, should seek release from them today.
    reading: |-
      Some wrongs have another person on the end of them, and the Prophet ﷺ sends us to that person. The first example he gives is honour: the joke at someone’s expense, the story passed on, the telling-off in front of others. These are easy to overlook because nothing visible was taken.

      He also says when. The rest of the hadith speaks of a Day when there will be no coins to settle with, and debts will be paid in deeds. While you are both here, the price may be a minute of embarrassment and the return of whatever you owe.

      You have practised admitting something to Allah without an excuse. An apology is the same sentence said to a human face, followed by an offer to put things right. The other person may need time, and their answer is theirs to give. If getting in touch would hurt them again or put you at risk, or if they have died, you can begin by praying for them and speaking well of them.
    supplication: dua-forgiveness-from-you
    task: >-
      Write a two-sentence apology that names what you did and offers to mend it, then send it if that is kind and safe, or else pray for the person.
    question: >-
      What do you hope for from someone when you ask their pardon?
  - title: It was a wrong
    text:
      quran: 42:40
      meaning: >-
        The repayment for a harm is a harm equal to it. But whoever pardons and puts things right, his reward rests with Allah. He does not love those who do wrong.
    reading: |-
      Now the path turns to what was done to you. People may have hurried you here before, telling you that it was long ago, or that they are family after all. The Quran begins more slowly. It calls the harm a harm and recognises your claim to fair redress. The next verse adds that there is no blame on those who defend themselves after being wronged.

      Pardon is offered inside that setting, as a choice. It could hardly be a gift if you were owed nothing. And the verse tells you who will make up the loss. You may have waited years for something from the person who hurt you, an admission they are perhaps incapable of making. Whoever pardons can look to Allah for their due.

      Pardon is also paired with putting things right, and letting harm continue puts nothing right. If someone is still hurting you, getting safe and getting help come first. For this week, choose a hurt that is over, and begin by being accurate about it.
    readingSource: Quran 42:41
    supplication: dua-neither-wrong-nor-be-wronged
    task: >-
      Choose one past hurt that you can bear to think about, and tell Allah plainly what happened and what it cost you.
    question: >-
      What are you still waiting to receive from the person who hurt you?
  - title: What you hope for yourself
    text:
      quran: 24:22
      words: 16-26
      meaning: >-
        Let them pardon and overlook. Would you not love Allah to forgive you? Allah is forgiving and merciful.
    reading: |-
      Abu Bakr used to support his relative Mistah, may Allah be pleased with them both. When a slander spread about Abu Bakr’s daughter Aisha, may Allah be pleased with her, Mistah repeated it. After her innocence was revealed, her father swore that he would never spend anything on the man again. Few of us would have argued.

      This verse came in answer. Its opening tells people of means not to swear off giving to relatives, the poor and those who have emigrated for Allah. It offers no excuse for the slander. Then it asks the givers about their own hopes: would you not love Allah to forgive you? Abu Bakr answered, “Yes, by Allah, I would love Allah to forgive me,” and he restored the support.

      As long as the question is whether they deserve it, you may never get to the end of the evidence. This question you can answer, because you began this path by asking for that very thing. Set the forgiveness you hope for beside the hurt you named on day 4, and see whether you are willing to loosen your hold a little. Wanting to be willing is a start.
    readingSource: Sahih al-Bukhari 2661
    supplication: dua-you-love-to-pardon
    task: >-
      With the hurt you chose on day 4 in mind, say, “O Allah, I would love You to forgive me, so help me towards forgiving them.”
    question: >-
      What have you been withholding since you were hurt, and what does it cost you to keep it back?
  - title: You will not be smaller
    text:
      arabic: مَا نَقَصَتْ صَدَقَةٌ مِنْ مَالٍ وَمَا زَادَ اللَّهُ عَبْدًا بِعَفْوٍ إِلَّا عِزًّا وَمَا تَوَاضَعَ أَحَدٌ لِلَّهِ إِلَّا رَفَعَهُ اللَّهُ
      source: Sahih Muslim 2588
      meaning: >-
        Charity never makes wealth less. When a servant pardons, Allah only adds to his dignity. And no one humbles himself for Allah without Allah raising him.
    reading: |-
      Close to the point of forgiving, an objection often turns up: if I let this go, they win. The grudge has come to feel like the last piece of your self-respect, the proof that you did not deserve what happened.

      The Prophet ﷺ lists three acts that look like losses at the time. Money leaves your hand, a claim is dropped, a head is lowered. In each case he says that the sum comes out differently, and for pardon he names the very thing you were afraid of losing. Dignity is given by Allah, so the person who hurt you was never in a position to keep it from you.

      You can forgive and still be careful. Trust is rebuilt by conduct over time, and some people are best wished well from a distance. What you give up is the wish to see them pay. Expect the old feeling to come back now and then, set off by a name or a street. That does not undo your decision, and you can make it again.
    supplication: dua-guide-my-heart-and-tongue
    task: >-
      Finish these two sentences in private: “I no longer need them to…” and “The boundary I will keep is…”
    question: >-
      Who has grown in your eyes because of something they forgave?
  - title: No reproach today
    text:
      quran: 12:92
    reading: |-
      The brothers of Yusuf, peace be upon him, had left him at the bottom of a well. Years later they stood before him in hardship, asking for charity, and he had the power to do as he liked. He had recognised them on their first visit, though they did not know him. Now he named the wrong, asking whether they knew what they had done. They admitted it, and this was his answer.

      He gives up the right to reproach them, to keep bringing it up. Then he goes further and asks Allah to forgive them. Later, telling his father of Allah’s kindness, he mentions being brought out of prison and leaves out the well, saying only that Satan had come between him and his brothers.

      You started this path by asking for forgiveness, and it ends with asking for it on someone else’s behalf. You can do that without their knowing, and without letting them back into your life. If the words will not come yet, you need not force them. Tell Allah how far you have got, and keep Yusuf’s sentence for when you are ready.
    readingSource: Quran 12:15; Quran 12:58; Quran 12:88-91; Quran 12:100
    supplication: dua-heart-without-rancour
    task: >-
      Say, “O Allah, forgive me and forgive them,” with the person in mind, or ask Him to bring you to a day when you can.
    question: >-
      How would you tell your story if this hurt were no longer at the centre of it?
