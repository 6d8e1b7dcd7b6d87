- id: concept-humility
  title: Humility
  summary: Good clothes are no sign of pride. The Prophet ﷺ placed it in how we meet the truth and other people.
  source: Sahih Muslim 91; Sahih Muslim 2865; Sahih Muslim 2588; Sahih al-Bukhari 676; Quran 25:63
  body: |-
    The Prophet ﷺ was once warning against pride when a man spoke up: a person likes his clothes to be good, and his shoes to be good. The Prophet ﷺ answered, “Allah is beautiful and loves beauty. Pride is rejecting the truth and looking down on people.”

    That answer gives you two places to look for humility. One is the moment when you turn out to be wrong, especially if the correction comes from someone you would rather not learn from. The other is the way you regard people who can do nothing for you. You can dress well and know what you are good at, and still be humble in both.

    He also said what humility is for: “Allah has revealed to me that you should be humble, so that no one boasts over another and no one oppresses another.” It protects the people around you. The Quran describes the servants of the Most Merciful as those who walk lightly on the earth and who, when the ignorant address them, say, “Peace.” And when Aisha, may Allah be pleased with her, was asked what the Prophet ﷺ did at home, she said that he was busy serving his family, and when the time for prayer came he went out to pray.

    The fear behind pride is often that you will be overlooked if you stop pressing your own claim. He spoke to that as well: “No one humbles himself for Allah without Allah raising him.” With your standing left in Allah’s care, it becomes easier to say “You were right”, or to pick up the chore that everyone else has walked past.

- id: concept-truthfulness
  title: Truthfulness
  summary: A truthful character is built from small occasions, down to what you promise a child.
  source: Sahih Muslim 2607; Sunan Abu Dawud 4991 (hasan, al-Albani); Sahih al-Bukhari 2079; Jami at-Tirmidhi 2518 (sahih, al-Albani); Sahih al-Bukhari 6018
  body: |-
    The Prophet ﷺ described truthfulness as something that leads somewhere. “Keep to the truth,” he said, “for truthfulness leads to goodness, and goodness leads to Paradise. A person goes on telling the truth, and aiming at the truth, until he is written down with Allah as one who is wholly truthful.” The name comes at the end, after a great deal of practice.

    Most of that practice is small. Abdullah ibn Amir, may Allah be pleased with him, remembered his mother calling him one day while the Prophet ﷺ was sitting in their house. “Come here,” she said, “I will give you something.” The Prophet ﷺ asked what she meant to give him. Dates, she said. He told her that if she had given him nothing, it would have been written down as a lie. Even the words used to coax a child across a room are meant to be true.

    It reaches into money too. Of a buyer and a seller he said that if they are truthful and make things clear, their sale is blessed for them. Making things clear goes a step beyond avoiding false statements: it means mentioning the fault that the other person has not spotted. Yet being truthful does not require you to voice every opinion. He also taught that whoever believes in Allah and the Last Day should say something good or stay silent.

    Hasan ibn Ali, may Allah be pleased with them both, kept this saying from him: “Leave what makes you uneasy for what does not, for truthfulness is calm and lying is unease.” An untrue story has to be remembered and guarded. When you say, “I forgot,” or, “I set off late,” there may be an awkward moment, and after it you have nothing to keep up.

- id: concept-backbiting
  title: Backbiting
  summary: “But it is true” is the usual defence. Someone put that very point to the Prophet ﷺ.
  source: Sahih Muslim 2589; Quran 49:12; Sahih al-Bukhari 4418; Quran 58:1
  body: |-
    “Do you know what backbiting is?” the Prophet ﷺ asked. His listeners said that Allah and His Messenger knew best. He said, “It is to mention your brother in a way he would dislike.” Someone asked, “What if the thing I say about my brother is really there?” He answered, “If it is there, you have backbitten him. If it is not, you have slandered him.”

    So the measure is how the absent person would feel on hearing it. The Quran names three things in one verse: avoid much suspicion, do not spy, and do not backbite one another. They often arrive in that order, as a guess about someone turns into a search and then into something to tell. The verse asks whether any of you would like to eat the flesh of his dead brother. It is a hard picture, of a person who cannot answer back. The same verse ends by saying that Allah accepts repentance and is merciful.

    Sometimes you are only the listener. At Tabuk the Prophet ﷺ asked what had become of Kab ibn Malik, may Allah be pleased with him, and a man said that his two cloaks and his admiration of himself had kept him at home. Muadh ibn Jabal, may Allah be pleased with him, spoke up: “That was a bad thing to say. By Allah, Messenger of Allah, we know nothing of him but good.” Kab included those words when he told his own story.

    None of this asks you to hide harm that is being done to you or to someone else. A woman once pleaded with the Prophet ﷺ about her husband and complained to Allah, and the Quran says that Allah heard her. Before you speak of someone who is absent, it helps to ask what you hope the telling will put right.

- id: concept-gentleness
  title: Gentleness
  summary: What the Prophet ﷺ said about a difficult camel, and how he corrected a man who talked during prayer.
  source: Sahih Muslim 2594; Sahih Muslim 2593; Sahih Muslim 537; Quran 3:159
  body: |-
    Aisha, may Allah be pleased with her, was once riding a difficult camel and began pulling it this way and that. The Prophet ﷺ told her, “Be gentle. Gentleness is never in a thing without making it beautiful, and it is never taken out of a thing without spoiling it.” The word he used is rifq. He said it about an animal that would not cooperate, which is just the sort of moment when gentleness is hardest to find.

    He also told her, “Allah is gentle and loves gentleness, and He gives for gentleness what He does not give for harshness.” We often turn to force because it seems the quicker way to a result. This saying questions whether it gets us the result at all.

    Muawiya ibn al-Hakam, may Allah be pleased with him, was new to Islam when a man sneezed during the prayer and he said aloud, “May Allah have mercy on you.” People stared. He asked why they were looking at him, and they slapped their thighs to hush him. When the prayer was over, the Prophet ﷺ explained that ordinary talk has no place in it, since it is for glorifying Allah, declaring His greatness and reciting the Quran. “I never saw a better teacher before him or after,” Muawiya said. “He did not scold me, strike me or insult me.” The mistake was fully corrected, and the man stayed to ask more questions.

    The Quran tells the Prophet ﷺ that it was by Allah’s mercy that he was mild with people, and that if he had been rough and hard-hearted they would have scattered from around him. When you next have to correct someone, yourself included, you can keep everything that needs saying and still choose the voice you say it in.

- id: concept-pardoning-others
  title: Pardoning others
  summary: The Quran upholds the right of a person who has been wronged, and invites them to something beyond it.
  source: Quran 42:40-43; Quran 24:22; Sahih al-Bukhari 4750; Sahih Muslim 2588
  body: |-
    When the Quran speaks of pardon in Surah ash-Shura, it begins with fairness. The return for a wrong is its equal, it says, but whoever pardons and puts things right has a reward that rests with Allah. It goes straight on to say that there is no blame on those who defend themselves after being wronged. The blame lies with those who wrong people. Only then does it praise the one who is patient and forgives.

    That order matters. Pardon starts from the fact that you were wronged and that something is owed to you. It is yours to give, and it can take time. You can forgive someone and still keep your distance, and if you are being harmed, getting safe and finding help come first.

    Abu Bakr, may Allah be pleased with him, used to support a poor relative named Mistah, may Allah be pleased with him. When a slander was spread about Abu Bakr’s daughter, Mistah was among those who repeated it. Once her innocence had been revealed, Abu Bakr swore that he would never spend anything on him again. Then a verse came down, telling people of means not to swear off giving to their relatives and the poor: “Let them pardon and overlook. Would you not love Allah to forgive you?” Abu Bakr said, “Yes, by Allah, I would love Allah to forgive me.” He restored the allowance and said he would never withdraw it.

    The verse gave him a reason that did not depend on what the other man deserved. It turned his mind to what he himself hoped for. And in case letting go should feel like losing, the Prophet ﷺ said that when a servant pardons, Allah only increases him in honour. When you are ready, you can give Abu Bakr’s answer as your own.
