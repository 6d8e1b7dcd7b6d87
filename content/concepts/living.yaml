- id: concept-contentment
  title: Contentment
  summary: Why more does not always feel like enough, and what the Prophet ﷺ called being rich.
  source: Sahih al-Bukhari 6446; Sahih al-Bukhari 1472; Sahih Muslim 1054; Sahih Muslim 2963
  body: |-
    “Being rich is not a matter of having many things,” the Prophet ﷺ said. “Being rich is the richness of the soul.” Most of us have met both kinds of person: one who has a great deal and feels short, and one who has less and seems to have room to spare.

    Hakim ibn Hizam, may Allah be pleased with him, once asked the Prophet ﷺ for something, and was given it. He asked a second time and a third, and received each time. Then the Prophet ﷺ said, “Hakim, this wealth is green and sweet. Whoever takes it with a generous soul is blessed in it. Whoever takes it with a craving soul is not blessed in it, like someone who eats and is never full.” The same money is in both hands, and the difference lies in the wanting. Hakim took it so much to heart that he took nothing from anyone else for the rest of his life.

    Contentment does not mean pretending that you have enough when you are going without. The Prophet ﷺ said, “He has succeeded who submits to Allah, is provided with enough, and is made content by Allah with what He has given him.” Having enough is part of that picture, and you can work for it and ask for help in reaching it. The saying also makes contentment something Allah gives, so it is something you can ask Him for.

    The Prophet ﷺ offered one practical habit: look at those who have less than you, rather than at those who have more, because that makes you less likely to belittle Allah’s blessings. Much of what passes before your eyes in a day invites the opposite comparison. When it leaves you restless, try naming one thing within reach that you once wished for.

- id: concept-charity
  title: Charity
  summary: Sadaqah can be a date, a good word or help with a load, and everyone has some to give.
  source: Sahih al-Bukhari 2989; Sahih al-Bukhari 1410; Quran 2:262-263; Jami at-Tirmidhi 2470 (sahih, al-Albani)
  body: |-
    The Prophet ﷺ spoke of a charity for every joint in the body, on every day that the sun rises. That would sound impossible if he had not gone on to say what counts. Settling a matter fairly between two people is charity. So is helping a man onto his mount, or lifting his baggage up to him. A good word is charity, and every step towards prayer, and moving something harmful out of the road. Nothing on that list costs money.

    When you do give from what you own, a small amount is taken seriously. He said that if someone gives as much as one date from honest earnings, Allah accepts it and raises it for the giver, as one of you raises a foal, until it is like a mountain. You need not wait until you can afford something impressive.

    The Quran is as concerned with what happens after the gift. It praises those who spend in Allah’s cause and do not follow their spending with reminders of the favour, or with hurt. Then it says, “A kind word and forgiveness are better than charity followed by hurt.” The person who receives has feelings to be looked after as well as needs, and a courteous “I am sorry, I cannot” may do more good than money handed over with a sting.

    Giving also changes how you count. A sheep was once slaughtered in the household of the Prophet ﷺ, and he asked, “What is left of it?” Aisha, may Allah be pleased with her, said, “Nothing is left but the shoulder.” He said, “All of it is left except the shoulder.” The rest is understood to have been given away. By his reckoning, the part that had gone to others was the part they had kept.

- id: concept-supplication
  title: Supplication
  summary: Dua is calling on Allah, who says that He is near. What it is, and how to keep going while you wait.
  source: Quran 2:186; Sunan Abu Dawud 1479 (sahih, al-Albani); Quran 19:2-4; Quran 28:23-24; Sahih Muslim 2735; Sahih Muslim 2732
  body: |-
    “When My servants ask you about Me, I am near. I answer the call of the one who calls, when they call on Me. So let them respond to Me and believe in Me, so that they may find the right way.” This is how Allah speaks of dua in the Quran: He answers us, and asks us to answer Him. The Prophet ﷺ said, “Supplication is worship itself.” To ask is already to acknowledge that you are in need and that He is able, so the time you spend asking has worth before anything comes of it.

    The prayers in the Quran are often very plain. Zakariyya, peace be upon him, called to his Lord in private and began by describing how he was: his bones had grown weak and his hair had turned white. Musa, peace be upon him, watered a flock for two women, withdrew into the shade and said, “My Lord, I am in need of whatever good You send down to me.” He did not even say what the good should be. If you cannot find fine words, you can start by saying how things are.

    The hard part is usually the wait. The Prophet ﷺ said that a servant goes on being answered so long as he does not ask for something sinful or for family ties to be cut, and so long as he is not hasty. Asked what haste meant, he said that it is to say, “I have prayed and prayed, and I have not seen an answer,” and then to grow weary and give up praying. A long wait is no proof that you have gone unheard.

    When you are tired of your own request, you can ask for someone else. The Prophet ﷺ said that whenever a Muslim prays for a brother who is absent, the angel says, “And the same for you.” The other person never needs to know.

- id: concept-ties-of-family
  title: Ties of family
  summary: Keeping up with relatives is part of faith, and it often means being the one who gets in touch first.
  source: Quran 4:1; Sahih al-Bukhari 6138; Sahih al-Bukhari 5991; Sahih al-Bukhari 2620; Sahih al-Bukhari 1461; Quran 42:41
  body: |-
    Surah an-Nisa opens by reminding people that they were all created from one soul. Then, in a single breath, it tells them to be mindful of Allah and of the ties of kinship. Its word for those ties is arhām, wombs. The Prophet ﷺ made the same connection with faith: “Whoever believes in Allah and the Last Day, let him keep his ties of kinship joined.”

    Families easily fall into keeping score of who rang last and who did not come. He described something else: “The one who keeps ties is not the one who repays like with like. It is the one who, when the tie is cut, joins it.” Someone has to go first, and this saying gives that person the credit.

    The tie holds across differences of belief. Asma, may Allah be pleased with her, had a visit from her mother, who worshipped idols, and she asked the Prophet ﷺ whether she should keep up the bond. He said, “Yes, keep ties with your mother.” It shapes generosity too. When Abu Talha, may Allah be pleased with him, offered the garden he loved best as charity, the Prophet ﷺ praised the gift and advised him to give it to his relatives. He divided it among his kin and his cousins.

    Some families are painful, and some are unsafe. The Quran says that there is no blame on those who defend themselves after being wronged, and keeping a tie never means staying in harm or going without help. From a distance, a prayer for someone may be what you can offer. Where all that stands between you and a relative is a long silence, a short message is enough to start with.

- id: concept-moderation
  title: Moderation
  summary: The Prophet ﷺ had a worshipper’s rope taken down, and taught a pace that can last a lifetime.
  source: Sahih al-Bukhari 1150; Sahih al-Bukhari 1975; Sahih al-Bukhari 1976; Sahih al-Bukhari 6464; Sahih al-Bukhari 39; Quran 25:67; Quran 7:31
  body: |-
    The Prophet ﷺ once came in and saw a rope stretched between two pillars. He asked what it was. It belonged to Zaynab, may Allah be pleased with her, they said, and when she grew tired in prayer she held on to it. “No, untie it,” he said. “Let each of you pray while he has the energy, and when he tires, let him sit.”

    He had a similar talk with Abdullah ibn Amr, may Allah be pleased with him, who was fasting every day and praying through the night. “Fast and break your fast, pray and sleep,” he told him. “Your body has a right over you, your eyes have a right over you, your wife has a right over you and your visitor has a right over you.” He suggested three days of fasting a month. Abdullah felt strong and pressed for more, until he was allowed every other day. When he had grown old he used to say, “I wish I had accepted the easier way the Prophet ﷺ offered.”

    The Quran asks for the same balance in everyday things. It praises people who, when they spend, are neither wasteful nor mean, but keep steady between the two. It says, “Eat and drink, and do not go to excess.” There are two ways to miss the mark, and overdoing a good thing is one of them.

    “The religion is ease,” the Prophet ﷺ said, and he told people to aim straight, come as close as they could and be of good cheer. He taught that the deeds Allah loves most are the most constant, even if they are small. So when you choose a daily practice, size it for one of your tired days. You can always add to it on a good one.
