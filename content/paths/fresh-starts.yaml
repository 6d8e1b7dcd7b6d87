id: fresh-starts
order: 8
title: Fresh starts
theme: Begin again, and know what to do when you slip
intentions: [forgiveness, patience]
days:
  - title: It is not too late
    text:
      quran: 39:53
    reading: |-
      The hardest thing about starting again is the memory of the other times. You have made this promise before, perhaps in Ramadan, perhaps with tears, and you know how it went. After a while it can seem more honest to stop promising.

      This verse is addressed to people with that kind of record, the ones who have gone too far. Allah still calls them “My servants”. He speaks of what they have done as harm that they have suffered at their own hands. The next verse calls them to turn back and submit to Him while there is still time, but first He tells them not to give up hope. Despair can pass for humility, but it makes a claim about Him as well as about you: that His mercy has a limit and you have found it.

      Think of one part of your life where you would like to begin again. It may be a habit to leave, or something good that you let drop. This path will help you make the start small, survive the first slip and find company. For now, only take it off the list of hopeless things.
    readingSource: Quran 39:54
    supplication: dua-yunus-in-the-dark
    task: >-
      Name one thing that you had given up on changing, and tell Allah that you would like to try again.
    question: >-
      What have you decided about yourself that this verse calls into question?
  - title: How you will be received
    text:
      arabic: اللَّهُ أَفْرَحُ بِتَوْبَةِ عَبْدِهِ مِنْ أَحَدِكُمْ سَقَطَ عَلَى بَعِيرِهِ، وَقَدْ أَضَلَّهُ فِي أَرْضِ فَلَاةٍ
      source: Sahih al-Bukhari 6309
      meaning: >-
        Allah is more joyful at His servant’s turning back than one of you who comes upon his camel after losing it in an empty desert.
    reading: |-
      You can believe that a door is open and still dread going in. Many of us put off returning because we picture a cool reception and a long period on trial.

      In a fuller telling, the Prophet ﷺ lets the scene unfold. The camel has run off with all the traveller’s food and water. He gives up, finds a tree and lies down in its shade. Then there it is, standing beside him. He seizes the rope and cries, “O Allah, You are my servant and I am Your Lord!” He is so happy that he has got the words the wrong way round. That is about as much joy as a human being can hold, and the Prophet ﷺ says that Allah’s is greater.

      The traveller needed his camel, and Allah needs nothing from you, which makes the joy more astonishing. It comes at the turning itself, before you have a single good week to show. So you need not improve first in order to come back. Say that you are sorry, mean to leave the wrong behind, and come as you are.
    readingSource: Sahih Muslim 2747
    supplication: dua-water-snow-and-hail
    task: >-
      Sit somewhere on your own for two minutes and tell Allah, in your own words, that you have come back.
    question: >-
      How have you been imagining Allah’s response to you, and where did that picture come from?
  - title: Decide, then trust
    text:
      quran: 3:159
      words: 22-30
    reading: |-
      Being welcomed back leaves a warm wish to be better. A wish can last for years without anything happening, so at some point it has to become a decision.

      The verse tells the Prophet ﷺ to consult the people around him, and then come these words. There is a time for weighing things up, and it ends. What follows the decision is reliance on Allah, and it is needed because you will be deciding without any guarantee. You do not know that you can keep this up. If you wait until you are sure of yourself, you will be waiting for the one thing that your past attempts cannot give you.

      Perhaps those attempts rested wholly on your own willpower, so that each failure seemed to prove something about you. This time, expect to need help every day and plan on asking for it. Make the decision plain enough that you would know by nightfall whether you had acted on it. “Be a better person” is too misty. “Open the Quran again” or “stop going to that place” can be done.
    supplication: dua-true-entrance
    task: >-
      Write your decision in one plain sentence beginning “With Allah’s help, I will…”, then say it aloud and ask Him for that help.
    question: >-
      What have you been waiting to feel sure of before you begin?
  - title: Smaller than you think
    text:
      arabic: أَحَبُّ الأَعْمَالِ إِلَى اللَّهِ تَعَالَى أَدْوَمُهَا وَإِنْ قَلَّ
      source: Sahih Muslim 783
      meaning: >-
        The deeds that Allah, the Most High, loves best are those kept up most steadily, even if they are small.
    reading: |-
      A new decision comes with a rush of energy, and the temptation is to spend it on an enormous plan. You will be up before dawn every day, read for an hour and never be irritable again. Part of the appeal is that it feels like paying for the lost time. But the plan is made by you at your best, and will have to be carried out by you with a cold on a wet Tuesday.

      The Prophet ﷺ tells us what Allah prefers, and it is the thing that continues. Aisha, may Allah be pleased with her, who passed on these words, was known for keeping to a practice once she had begun it. In another narration the Prophet ﷺ adds, “Take on the deeds that you are able to bear.”

      So cut your decision down until it would fit into your worst day. It might be three verses, or one kind message. A duty stays its full size, so if you are returning to one, choose something small that helps you keep it. If you are leaving a habit, choose one small thing to do at the moment when it usually calls. Attach it to something that already happens daily, and let it be almost embarrassingly easy.
    readingSource: Sahih al-Bukhari 6465
    supplication: dua-guide-me-and-keep-me-true
    task: >-
      Turn your decision from day 3 into a two-minute deed, write it down with the daily moment it will follow, and do it once now.
    question: >-
      What could you still manage on your most tiring day?
  - title: The next thing you do
    text:
      arabic: اتَّقِ اللَّهَ حَيْثُمَا كُنْتَ وَأَتْبِعِ السَّيِّئَةَ الْحَسَنَةَ تَمْحُهَا وَخَالِقِ النَّاسَ بِخُلُقٍ حَسَنٍ
      source: Jami at-Tirmidhi 1987 (hasan, al-Albani)
      meaning: >-
        Be mindful of Allah wherever you are. Follow a bad deed with a good one, and it will wipe it out. And treat people with good character.
    reading: |-
      At some point you will slip. It may have happened already. The Prophet ﷺ gave this advice to Abu Dharr, may Allah be pleased with him, and straight after telling him to be mindful of Allah everywhere, he told him what to do after a bad deed. The repair is included in the instructions.

      Most fresh starts survive the slip itself. They end in the hour afterwards, when you think, “Well, that is ruined,” and carry on down since you have started. Or you spend the hour calling yourself names, which feels like repentance and leaves you too low to do anything good.

      The hadith gives you something else to do with that hour. Ask forgiveness and put a good deed directly behind the bad one: give a coin, make wudu, do a chore for someone. If someone was hurt, let the good deed be towards them. The days you managed before the slip still happened, and you carry on from them. Choose your good deed in advance, because you will not feel inventive at the time.
    supplication: dua-forgive-me-and-turn-to-me
    task: >-
      Complete the sentence “If I slip, I will straight away…” with one easy good deed, and try that deed once now.
    question: >-
      What usually happens in the hour after you let yourself down?
  - title: Be with the truthful
    text:
      quran: 9:119
      meaning: >-
        You who believe, be mindful of Allah, and be with those who are truthful.
    reading: |-
      Kab ibn Malik, may Allah be pleased with him, stayed behind from an expedition that he should have joined. Others made excuses. He told the Prophet ﷺ the truth, and waited fifty hard nights before the news came that Allah had accepted his repentance. When he entered the mosque, Talha, may Allah be pleased with him, hurried over to shake his hand, and Kab said that he would never forget it. This verse closes the passage that announced his forgiveness.

      Read beside his story, being with the truthful starts with telling the truth yourself, when an excuse would be easier. You can take it as advice about company too. It is hard to stay changed among people who need you to be as you were, and hard to do it alone. Look for someone truthful, who admits their own struggles and will neither flatter you nor be shocked.

      You do not have to tell them your past, which can stay between you and Allah. It is enough to say what you are trying to do now. If the habit has the grip of an addiction, let a doctor or a support group be part of that company.
    readingSource: Sahih al-Bukhari 4418; Quran 9:118
    supplication: dua-let-our-hearts-not-stray
    task: >-
      Tell one trustworthy person the small thing you are keeping up and ask them to check on you, or note one place where you might find such company.
    question: >-
      Around whom is it easiest to be the person you are trying to become?
  - title: Another morning is coming
    text:
      quran: 25:62
    reading: |-
      We like to save our beginnings for special dates: the new year, Ramadan, a birthday, Monday. Miss one and there seems nothing to do but wait for the next. Allah has arranged things more generously. Night takes over from day and day from night, and the verse says whom this is for: anyone who wants to remember or give thanks. What you missed in the daylight, the evening has room for, and a bad night is followed by a morning.

      On this path you took something off the list of hopeless things and learned how your return is received. You made a decision, cut it down to size, planned for a slip and looked for company. You will need those steps again, and that is how a life of faith normally goes. With practice, the time between drifting and returning gets shorter, from years to weeks to an afternoon.

      The verse names two things to do with a new day. When you have drifted, use it to remember. When you find that you have kept going, even in a small way, use it to give thanks.
    supplication: dua-by-you-we-reach-morning
    task: >-
      Do your two-minute deed from day 4, thank Allah for bringing you this far, and choose dawn or sunset as your daily time to begin again.
    question: >-
      What would you like to remember from this path the next time you need to start over?
