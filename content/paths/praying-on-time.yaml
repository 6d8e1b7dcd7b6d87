id: praying-on-time
order: 6
title: Praying on time
theme: Build your day around the prayers, starting with one
intentions: [peace, gratitude]
days:
  - title: The deed He loves most
    text:
      arabic: أَيُّ الْعَمَلِ أَحَبُّ إِلَى اللَّهِ؟ قَالَ الصَّلَاةُ عَلَى وَقْتِهَا
      source: Sahih al-Bukhari 527
      meaning: >-
        “Which deed is most loved by Allah?” The Prophet ﷺ answered, “The prayer at its time.”
    reading: |-
      Abdullah ibn Masud, may Allah be pleased with him, put this question to the Prophet ﷺ. It is the kind of question you ask about someone you love: of all the things I could bring, what would please You most? The answer was something that comes round five times a day, and the one quality mentioned was its timing.

      That is good news if your prayers feel unimpressive. You cannot always produce concentration or tears, and you may know only a few short surahs. Turning up is something you can do in any mood. We understand this between people, where arriving when you said you would is one of the plainest ways of showing that someone matters.

      You may be praying all five and often late, or starting again after years. All five matter, and a habit is easiest to learn in one place, so choose one prayer to give special care to on this path, and let what you learn from it spread to the others. If you are unwell, take each step in the way your body can manage. On days when you are excused from prayer, the path still has something for you to do.
    readingSource: Sahih al-Bukhari 2782
    supplication: dua-help-me-remember-you
    task: >-
      Choose one prayer to look after this week and set a reminder for it, to pray as your health allows or, if you are excused, to pause and remember Allah.
    question: >-
      Which prayer slips most easily, and what is usually happening at that hour?
  - title: What it is for
    text:
      quran: 20:14
    reading: |-
      Musa, peace be upon him, was on an errand. He had seen a fire and told his family to wait while he went to fetch a flame or find directions. When he reached it he was called by name. Allah told him who was speaking, and almost at once spoke of the prayer and gave its purpose: to remember Me.

      That purpose sheds light on the timetable. If prayer were a quantity to be handed in, you could do it all at night and be finished. But forgetting goes on all day. By noon the morning’s good intentions are buried under other things, and by late afternoon some small problem has become the whole world. With the prayers spaced as they are, you never go very long without being reminded whose world it is.

      So the prayer you have chosen has a particular job to do at its own hour. It arrives in the middle of your errand, when you are hurried or cross or absorbed, and that is the state in which you most need it.
    readingSource: Quran 20:10-13
    supplication: dua-for-light
    task: >-
      Just before your chosen prayer, on your feet or in a sickbed, remind yourself that you have come to remember Allah; if you are excused, give Him a minute of dhikr at that hour.
    question: >-
      What do you tend to have forgotten by the time that prayer comes round?
  - title: Leave it unfinished
    text:
      arabic: كَانَ فِي مِهْنَةِ أَهْلِهِ، فَإِذَا حَضَرَتِ الصَّلَاةُ قَامَ إِلَى الصَّلَاةِ
      source: Sahih al-Bukhari 6039
      meaning: >-
        He would be busy with the work of his household, and when the time for prayer came, he would get up for the prayer.
    reading: |-
      Aisha, may Allah be pleased with her, was asked what the Prophet ﷺ did at home. This was her answer. He was in the middle of serving his family, and when it was time he got up and went.

      Few prayers are late because someone decided against them. They are late because of “I will just finish this”. The thing is often a good thing, too, like a job for someone you love. But work of that kind has no natural end. Behind the last dish is the floor, and behind this message is the reply to it. If you wait for a gap, the prayer gets whatever is left at the edge of its time.

      The skill to learn is stopping in the middle, and it is easier when the next step is ready. Know where you will pray and have the place clear. Make wudu ahead if you can, and avoid starting something long just beforehand. Where you truly cannot stop, with a patient or a baby in your arms, plan ahead for a moment within the prayer’s time when you can.
    supplication: dua-do-not-leave-me-to-myself
    task: >-
      Get your place ready, even if illness makes it a chair or a bed, and when the time comes leave one thing unfinished to pray or, if you are excused, to make a short supplication.
    question: >-
      What do you most often tell yourself you will just finish first?
  - title: When it feels heavy
    text:
      quran: 2:45
      meaning: >-
        Seek help through patience and prayer. It is a heavy thing indeed, except for those who are humble.
    reading: |-
      Sometimes nothing is in the way. The place is ready, you have ten free minutes, and you still cannot seem to get up. The Quran itself calls the prayer heavy, and in the same breath makes an exception.

      It is not heavy for the humble, whom the next verse describes as knowing that they will meet their Lord. Their lightness is something to grow towards, and you can start by recalling whom you are about to stand before. The verse also presents prayer as a way of getting help. We tend to put it off until we feel fit to appear, but someone coming for help can come as they are, flat, distracted or ashamed. The heaviness itself can be the thing you bring.

      Most of the weight is in the first few steps, so ask yourself only to get as far as the tap. And when it is the body that cannot manage, there is room for that. The Prophet ﷺ told a companion who was unwell to pray standing, and if he could not, sitting, and if he could not, lying on his side.
    readingSource: Quran 2:46; Sahih al-Bukhari 1117
    supplication: dua-from-worry-and-grief
    task: >-
      When it is time for your prayer, say, “O Allah, help me,” and take the first step, however small illness or tiredness makes it; if you are excused, tell Him one thing you need help with.
    question: >-
      How do you feel after a prayer that you did not feel like starting?
  - title: When you miss one
    text:
      arabic: مَنْ نَسِيَ صَلَاةً أَوْ نَامَ عَنْهَا فَكَفَّارَتُهَا أَنْ يُصَلِّيَهَا إِذَا ذَكَرَهَا
      source: Sahih Muslim 684
      meaning: >-
        Whoever forgets a prayer or sleeps through it makes amends by praying it when he remembers.
    reading: |-
      One night on a journey, some of the companions asked to stop and rest. The Prophet ﷺ was afraid that they would sleep through the prayer, so Bilal, may Allah be pleased with him, promised to wake them. He leaned back against his camel and fell asleep too. When the Prophet ﷺ woke, the edge of the sun was up. He asked Bilal about his promise, said that Allah had taken their souls when He willed and returned them when He willed, and had him give the call. Once the sun was up and bright, the Prophet ﷺ prayed.

      One day you may wake to a bright window yourself. What happens next matters a good deal, because one missed prayer can take the others with it. The day feels spoiled, you are embarrassed to stand before Allah, and you decide to start properly next week.

      The hadith above leaves no gap for that. For a prayer forgotten or slept through, the remedy is to pray it when you remember. Afterwards, look at the cause as a practical problem, such as a late night or an alarm too easily silenced, and meet the next prayer as usual.
    readingSource: Sahih al-Bukhari 595
    supplication: dua-keep-my-heart-firm
    task: >-
      Change one small thing that has caused you to miss a prayer, such as where the alarm sits, or ask someone to remind you while you are ill; if you are excused, set it up for when you return.
    question: >-
      What do you say to yourself after missing a prayer, and where does that lead?
  - title: Give us rest with it
    text:
      arabic: يَا بِلَالُ أَقِمِ الصَّلَاةَ أَرِحْنَا بِهَا
      source: Sunan Abu Dawud 4985 (sahih, al-Albani)
      meaning: >-
        Bilal, give the call for the prayer to begin. Give us rest with it.
    reading: |-
      A man once said, “I wish I had prayed, so that I could rest.” The people with him seemed to disapprove; it may have sounded as though he wanted it over with. He answered that he had heard the Prophet ﷺ say these words to Bilal, may Allah be pleased with him. In that saying, rest is something the prayer gives.

      Until now this path has been mostly about effort: stopping, getting up, starting again. Here is what the effort buys. A prayer left to the last minutes nags at you for hours and then has to be rushed, so you get the weight of it twice and little of the ease. Prayed in good time, it can be taken slowly. For those minutes nobody is owed an answer, there is nothing to decide, and your head is allowed to be on the ground.

      You may not feel this every time, and the prayer is worth praying when you do not. But give it the chance. Let each position be complete before you leave it, and stay a little after the end.
    supplication: dua-you-are-peace
    task: >-
      Stay in one prostration for three breaths longer than usual, or, if you are excused or too unwell to prostrate, rest for a minute repeating “Subhāna rabbiyal-a‘lā”, glory be to my Lord, the Most High.
    question: >-
      At which moment in the prayer do you feel most at rest?
  - title: Ask to be kept
    text:
      quran: 14:40
    reading: |-
      These are the words of Ibrahim, peace be upon him. In the verse before, he thanks Allah for the sons given to him in old age, so he says this with a long life of devotion behind him. He is still asking to be made someone who keeps up the prayer.

      If he did not treat it as settled, you need not be dismayed that seven days have not settled it for you. The times will shift with the seasons, and a new routine, a journey or an illness will undo your arrangements. You know now how to rebuild them: start from one prayer, remember what it is for, leave things unfinished, come even when it is heavy, and return straight after a miss. Underneath all that, keep asking, because the wish to pray is itself something Allah gives.

      Ibrahim also thinks of those who will come after him. Someone may learn what prayer is from seeing you get up for it without fuss. Keep hold of the prayer you have been looking after, and give the same care to the one beside it.
    readingSource: Quran 14:39
    supplication: dua-accept-this-from-us
    task: >-
      Choose the next prayer to look after, and ask Allah to keep you and someone you love steady in prayer, once you have prayed or, if you are excused or ill, at any quiet moment.
    question: >-
      What has helped most in getting you to the prayer, and how will you keep it in place?
