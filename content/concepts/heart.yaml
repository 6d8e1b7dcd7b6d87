- id: concept-anger
  title: Anger
  summary: What the Prophet ﷺ called real strength, and what to do in the minute when your temper rises.
  free: true
  source: Sahih al-Bukhari 6116; Sahih al-Bukhari 6114; Quran 3:133-134; Sahih al-Bukhari 6115; Sunan Abu Dawud 4782 (sahih, al-Albani); Quran 42:41
  body: |-
    A man asked the Prophet ﷺ for advice and was told, “Do not get angry.” He asked again, several times, and got the same answer each time. It can sound impossible, since anger usually arrives before we have decided anything.

    Other texts show where the choice lies. The Prophet ﷺ said that the strong person is not the one who throws others in wrestling, but the one who is in command of himself when angry. The Quran, describing the people for whom Paradise is prepared, mentions those who hold in their rage and pardon others. In both, the anger is there. These people feel the heat as anyone does, and they are praised for what they do next.

    There is practical help for that moment. Two men were once trading insults in front of the Prophet ﷺ, and one had gone red in the face. The Prophet ﷺ said that he knew some words which, if the man said them, would take away what he was feeling: “I take refuge in Allah from Satan, the one driven out.” He also taught that someone who gets angry while standing should sit down, and, if the anger does not leave, lie down. Each of these puts a little time between the feeling and the reply. The same idea might have you put the phone down before answering a message.

    Sometimes anger is telling you that something really is wrong. The Quran says that there is no blame on those who defend themselves after being wronged. Holding your temper leaves you free to speak up, ask for help or get away from someone who hurts you. And if your own anger is frightening you or the people around you, it is worth talking to someone who can help with it.

- id: concept-envy
  title: Envy
  summary: Why someone else’s good news can sting, and where to take the wish underneath.
  free: true
  source: Sahih al-Bukhari 6065; Quran 113:5; Quran 12:8-9; Sahih al-Bukhari 5026; Quran 4:32; Sahih Muslim 2732
  body: |-
    Someone gets the thing you have been hoping for, and before you can be glad for them, something in you sinks. Most people know that feeling. Envy, hasad in Arabic, is what it can grow into: resenting another person’s blessing and wanting them to lose it.

    The Prophet ﷺ named it alongside the things that pull people apart: “Do not hate one another, do not envy one another, do not turn your backs on one another. Be servants of Allah, as brothers.” The Quran teaches us to seek refuge from the harm of an envier when he envies, and it shows how far that harm can go. The brothers of Yusuf, peace be upon him, begin by saying that their father loves Yusuf and his brother more. One verse later they are talking about killing Yusuf.

    Wanting something good for yourself is a different matter. The Prophet ﷺ spoke of two people worth envying: one who has been taught the Quran and recites it night and day, and one who has been given wealth and spends it on what is right. The onlooker in that hadith says, “If only I had been given the same, so that I could do the same.” Nobody has to lose anything for that wish to come true.

    The Quran gives the wish somewhere to go. The verse that tells us not to long for what Allah has given some above others continues, “and ask Allah for His bounty.” So when the sting comes, work out what it is you want, and ask Him for it. Then try praying for the other person, even if it comes out stiffly. The Prophet ﷺ said that when a Muslim prays for another in their absence, an angel says, “And the same for you.”

- id: concept-patience
  title: Patience
  summary: Sabr has room for tears and for seeking help, and it grows by being attempted.
  source: Quran 2:153; Quran 2:155-157; Sahih al-Bukhari 1303; Quran 12:83-87; Sahih al-Bukhari 1469
  body: |-
    In English, patience often means waiting without a fuss. The Quran’s word, sabr, covers more: holding steady and continuing to do what is right while something is hard. Believers are told to seek help through it and through prayer, and are given a reason: “Allah is with the patient.”

    The Quran is frank that there will be something to bear. It lists fear, hunger, and the loss of wealth, lives and crops. Then it gives good news to the patient, and describes them by what they say when trouble strikes: “We belong to Allah, and to Him we are returning.” On them, it says, are blessings and mercy from their Lord.

    None of this asks you to stop feeling. The Prophet ﷺ wept as his son was dying, and said that the eye weeps and the heart grieves, “and we say only what pleases our Lord.” Yaqub, peace be upon him, resolved on “beautiful patience”, and in the very next verse his eyes are white with sorrow. He poured out his grief to Allah. He also sent his sons to go and search for the ones he had lost. Patience can likewise go together with seeing a doctor, asking for what you are owed, or leaving a place where you are being harmed.

    You may feel that you are simply not a patient person. The Prophet ﷺ said, “Whoever tries to be patient, Allah makes him patient,” and added that nobody has been given a better or wider gift. The trying comes first, while it still feels awkward. It can begin with something as small as a slow queue, or the next ten minutes of a long day.

- id: concept-gratitude
  title: Gratitude
  summary: Shukr starts with a mouthful of food and reaches the people through whom good comes to you.
  source: Quran 16:18; Sahih Muslim 2734; Quran 34:13; Sahih al-Bukhari 4837; Sunan Abu Dawud 4811 (sahih, al-Albani); Quran 14:7
  body: |-
    “If you tried to count Allah’s favours, you could never number them,” says the Quran, and the verse ends by calling Him Forgiving and Merciful. That ending is a relief. We will never catch up with what we have been given, and He knows it.

    So gratitude, shukr, is allowed to start small. The Prophet ﷺ said that Allah is pleased with a servant who eats a meal and praises Him for it, or takes a drink and praises Him for it. The occasion is as ordinary as a glass of water. All it takes is to see the thing as given, and to say so to the One who gave it.

    Thanks can also be something you do. The family of Dawud, peace be upon him, were told, “Work, in thanks.” The Prophet ﷺ used to stand in prayer at night until his feet cracked. Aisha, may Allah be pleased with her, asked why he did it when Allah had already forgiven him everything. He said, “Should I not love to be a thankful servant?” In the same spirit, you might give thanks for a skill by using it for someone, or for a free hour by sharing it.

    Much of what Allah gives us arrives through other hands, and those count too. “Whoever does not thank people does not thank Allah,” the Prophet ﷺ said. There is probably someone who cooked, taught, drove or listened, and has not yet heard from you.

    Allah says, “If you are thankful, I will surely give you more,” and goes on to warn against ingratitude. The verse does not say what the increase will be. Nor does it ask you to call a painful time pleasant in order to be thankful within it. One true thing, honestly named, is enough to begin with.

- id: concept-intention
  title: Intention
  summary: Why the reason behind an act matters so much, even when you never get to carry it out.
  source: Sahih al-Bukhari 1; Sahih al-Bukhari 56; Sahih al-Bukhari 6491; Sahih al-Bukhari 7501; Sahih al-Bukhari 4423
  body: |-
    The first hadith in al-Bukhari’s collection is this: “Actions are only by intentions, and each person has only what he intended.” The Prophet ﷺ gave the example of emigration. Someone who leaves home for worldly gain, or to marry, has emigrated for just that. Two people can walk the same road, and be doing different things.

    Intention, niyyah, is your honest answer to the question of why you are doing something. It can give a very ordinary act a great deal of weight. The Prophet ﷺ told Sad ibn Abi Waqqas, may Allah be pleased with him, that he would be rewarded for anything he spent seeking Allah’s face, even the food he put in his wife’s mouth. The shopping, a day’s work or a call to a relative can be offered in the same way, and take no longer than before.

    The accounting is generous. The Prophet ﷺ taught that when someone resolves on a good deed and does not do it, Allah writes it down as a complete good deed. If they do it, He writes ten, or up to seven hundred, or many times more. A bad deed that is planned and then given up for His sake is written as a good one, and if it is done it is written only once.

    This matters when life keeps you from what you wanted to do. Returning from Tabuk, the Prophet ﷺ said that there were people in Madinah who had been with the travellers on every stretch of road and in every valley. His companions asked how, when they were in Madinah. He said that they had been held back by a real excuse.

    When you look at your own reasons you will often find them mixed. There is no need to drop the good deed. Pause, remember whom you want it to be for, and carry on.
