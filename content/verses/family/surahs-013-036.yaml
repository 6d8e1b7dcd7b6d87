- quran: 14:41
  title: A prayer that widens
  meaning: >-
    Our Lord, forgive me, my parents and the believers on the day the reckoning takes place.
  reflection: >-
    Ibrahim, peace be upon him, begins with himself, moves to his parents and ends with all the
    believers. You are in that last circle, so he was praying for you. Saying his words is a way to
    do something for your family even when they are far away or hard to talk to.

- quran: 17:23
  title: When parents grow old
  meaning: >-
    Your Lord has laid down that you are to worship Him alone and treat your parents well. Should one of them,
    or both, grow old in your care, do not say so much as “uff” to them or snap at them. Speak to them in
    words that honour them.
  reflection: >-
    The verse knows what caring for the old can be like, right down to the sigh that rises when you
    are tired. It places that small moment beside the worship of Allah. If you are looking after
    someone, each patient answer matters that much, and sharing the load with others can help you
    keep giving them.

- quran: 17:24
  title: The wing of tenderness
  meaning: >-
    Out of mercy, bring the wing of humility down low for them, and say, “My Lord, have mercy on them both, as
    they raised me when I was little.”
  reflection: >-
    The verse is about parents, and its picture is a bird bringing its wing down low. Somebody fed
    and carried you through years that you cannot remember, and this prayer asks Allah to meet that
    care with His mercy. It can be said for whoever raised you, and from a distance if closeness is
    not possible or safe.

- quran: 19:12-14
  title: The tenderness of Yahya
  meaning: >-
    “Yahya, take hold of the Book with strength.” We gave him wisdom while he was still a child, and
    tenderness from Us, and purity. He was mindful of Allah and good to his parents, and he was never
    domineering or rebellious.
  reflection: >-
    Yahya, peace be upon him, was told to hold the Book with strength and was given tenderness to go with it.
    We are told, too, that he was good to his parents. The people nearest to you are well placed to know
    whether your faith makes you easier to be around, and tenderness is a gift you can ask for on their
    behalf.

- quran: 20:29-32
  title: Asking for a helper
  meaning: >-
    Give me a helper from my family, Harun, my brother. Strengthen my back through him, and let him
    share in my task.
  reflection: >-
    Musa, peace be upon him, was speaking with Allah Himself, and he asked for his brother. The
    request was granted. Wanting another person beside you is entirely at home with trusting Allah.
    Who is your Harun, by blood or by friendship? They may not know yet that you could use a hand.

- quran: 24:61
  words: 58-69
  title: Peace at the door
  meaning: >-
    When you enter homes, greet one another with a greeting from Allah, blessed and good.
  reflection: >-
    The first few seconds after a door opens can set the mood of a home for hours. This verse gives
    you something to carry in, a greeting that comes from Allah and has blessing in it. Whatever
    kind of day you have had by then, let salam be the first thing said, ahead of the news and the
    complaints.

- quran: 25:74
  words: 3-13
  title: A joy to look at
  meaning: >-
    Our Lord, give us joy for our eyes in our spouses and our descendants, and make us an example
    for those who are mindful of You.
  reflection: >-
    The servants of the Most Merciful ask to look at their families and feel glad. That they have to
    ask suggests it comes easily to no household. In the same breath they pray about their own
    example. You can say this for the family you have, one you hope for, or the families of people
    you love.

- quran: 28:13
  title: Back in her arms
  meaning: >-
    So We returned Musa to his mother, so that her eyes would be comforted and she would not grieve, and so
    that she would know that Allah’s promise is true, though most people do not know.
  reflection: >-
    The baby Musa, peace be upon him, would grow up to confront Pharaoh and lead a people to
    freedom. Yet the first reason given for bringing him home is that his mother should be
    comforted. In the middle of so large a plan, one woman’s sadness mattered to Allah. The ache of
    missing someone is known to Him.

- quran: 30:21
  title: Love and mercy
  meaning: >-
    Among His signs is that He created spouses for you from among yourselves, so that you may find
    rest with them, and He placed love and mercy between you. In that there are signs for people who
    reflect.
  reflection: >-
    Affection between two people is listed among Allah’s signs, in the same passage as the heavens
    and the earth. Mercy is named with love, and it is often what carries a home through illness or
    a tired week. Married or not, you can ask what would make you a more restful person to come back
    to.

- quran: 31:14
  title: Someone carried you
  meaning: >-
    We have charged each person with care for his parents. His mother carried him in weakness upon
    weakness, and his weaning takes two years. Be thankful to Me and to your parents. To Me is the
    final return.
  reflection: >-
    Allah puts on record the exhaustion of pregnancy and the long months of feeding, work that its
    recipient never remembers. Whatever has happened in your family since, your life began with
    someone bearing your weight. Thanks might be a call or a private prayer. And if you are the one
    doing the carrying now, He has described your tiredness.
