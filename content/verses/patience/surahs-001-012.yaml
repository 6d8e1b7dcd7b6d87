- quran: 2:153
  title: Company while you wait
  meaning: >-
    You who believe, seek help through patience and prayer. Allah is with those who are patient.
  reflection: >-
    The verse takes it for granted that believers will need help. It offers two places to find some, and then
    a promise that applies straight away: Allah is with the patient while they are still waiting. You do not
    have to reach the end of this difficulty to have His company.

- quran: 2:155-156
  words: 11-22
  title: We belong to Allah
  meaning: >-
    And give good news to the patient: those who say, when a misfortune strikes them, “We belong to Allah, and
    to Him we are returning.”
  reflection: >-
    Loss can leave you with nothing to say, so Allah supplies a sentence. It can be said through tears, over a
    death or over a much smaller disappointment. It tells you whose you are, and that you and everyone you
    miss are travelling towards the same Lord.

- quran: 2:214
  title: When will help come?
  meaning: >-
    Or did you think that you would enter the Garden before meeting the like of what came to those who went
    before you? Hardship and suffering touched them, and they were so shaken that the messenger and those who
    believed with him said, “When will Allah’s help come?” Truly, Allah’s help is near.
  reflection: >-
    The road to the Garden has always had hard stretches. A messenger of Allah and the believers beside him
    reached the point of asking when. If you have asked the same thing in the night, you are in good company.
    The Quran records their question and answers it with reassurance. Help was near even while they were
    unable to see any sign of it.

- quran: 3:200
  title: Holding on together
  meaning: >-
    You who believe, be patient, outdo others in patience, stay at your post and be mindful of Allah, so that
    you may succeed.
  reflection: >-
    Every instruction here is addressed to a group. Endurance is easier beside other people who are enduring
    too, and on some days success looks like simply turning up again. Think of someone who has been carrying a
    duty for a long time. A message from you might help you both keep going.

- quran: 7:126
  words: 11-16
  title: Pour patience over us
  meaning: >-
    Our Lord, pour patience over us, and when You take our souls, let us be surrendered to You.
  reflection: >-
    Pharaoh’s magicians had only just come to faith when he threatened them, and this was their prayer. With
    no years of practice behind them, they asked for patience to be poured, like water from above. When your
    own supply has run out, you can ask for it in that quantity.

- quran: 10:109
  title: Until Allah decides
  meaning: >-
    Follow what is revealed to you, and be patient until Allah gives His judgement. He is the best of judges.
  reflection: >-
    Surah Yunus ends with the Prophet ﷺ being told to carry on while matters are still unsettled. You may have
    something unresolved too, a misunderstanding or a wrong that nobody has acknowledged. Keep doing what you
    know is right, including seeking fair help. The word “until” means that the waiting has an end.

- quran: 11:49
  words: 16-19
  title: How the story ends
  meaning: >-
    So be patient. The good ending belongs to those who are mindful of Allah.
  reflection: >-
    The Prophet ﷺ is told this at the close of the story of Nuh, peace be upon him, who was mocked while he
    built the ark and at last came down from it in peace. Anyone judging by the middle of that story would
    have misread it. Yours is unfinished too, and its ending reaches beyond this life. Keep to what is right,
    and take help along the way.

- quran: 11:115
  title: Good that nobody thanks
  meaning: >-
    And be patient, for Allah does not let the reward of those who do good be lost.
  reflection: >-
    There is a particular tiredness that comes from doing the decent thing for a long time and seeing nothing
    change. This verse speaks to it. Results and thanks may both be slow, but the reward depends on neither.
    Yesterday’s effort is safe with Allah, so you have only this day’s to think about.

- quran: 12:83
  words: 7-18
  title: A beautiful patience
  meaning: >-
    So, a beautiful patience. It may be that Allah will bring all my sons back to me. He is the All-Knowing,
    the Wise.
  reflection: >-
    Yaqub, peace be upon him, has just heard that more of his sons are not coming home. His hope grows with
    the loss: he speaks of them all, even the one missing for years. In the next verse he is overcome with
    grief. Beautiful patience, as he lived it, had room for both.

- quran: 12:86
  title: Somewhere to take sorrow
  meaning: >-
    He said, “I bring my anguish and my grief only to Allah, and I know from Allah what you do not know.”
  reflection: >-
    The family of Yaqub, peace be upon him, thought he had mourned too long. He knew of One who would never
    tire of hearing about it. You can tell Allah about the same hurt for the hundredth time, in untidy words,
    and you can let a trusted person sit with you in it too.
