- quran: 2:187
  words: 8-13
  title: Clothing for each other
  meaning: >-
    Your wives are clothing for you, and you are clothing for them.
  reflection: >-
    This is said of wives and husbands, in the same words for each. Clothing stays close, keeps out the cold
    and covers what you would not want strangers to see. Married or not, you can learn from it what closeness
    is meant to feel like: a person should be safer and more dignified for being near you.

- quran: 2:215
  title: Begin with those nearest
  meaning: >-
    They ask you what they should give. Say: “Whatever good you give is for parents, close relatives, orphans,
    the needy and the traveller.” And whatever good you do, Allah knows it well.
  reflection: >-
    People asked what to give, and the answer mostly tells them to whom. It starts at home. Shopping for a
    parent or helping a cousin with a bill may feel too ordinary to be called giving, yet it heads the list.
    Someone near you may have a need they are too shy to mention.

- quran: 3:6
  title: Shaped by Him
  meaning: >-
    It is He who shapes you in the wombs as He wills. There is no god but He, the Almighty, the Wise.
  reflection: >-
    Before anyone in your family had seen your face, Allah was forming it. The same is true of each of them,
    including the one who is so unlike you. If you are inclined to be harsh with what you see in the mirror
    this morning, remember whose work you are looking at.

- quran: 3:37
  words: 1-9
  title: Raised with care
  meaning: >-
    So Maryam’s Lord accepted her graciously, made her grow up well, and placed her in the care of Zakariyya.
  reflection: >-
    Allah Himself tended the growth of Maryam, peace be upon her, and part of how He did so was by giving her
    a guardian. His care often comes through a person, who need not be a parent. Pray for someone who helped
    you grow, and consider who might now have been placed near you.

- quran: 3:38
  title: Hope from another’s blessing
  meaning: >-
    There and then Zakariyya called on his Lord. He said, “My Lord, give me good descendants as a gift from
    You. You are the One who hears prayer.”
  reflection: >-
    Zakariyya, peace be upon him, was old and childless when he saw how Allah provided for the girl in his
    care. Seeing her blessing moved him to ask for his own, on the spot. Whatever you have long wished for in
    your family, and however it is answered, you may still bring it up with Allah.

- quran: 4:1
  words: 1-17
  title: From a single soul
  meaning: >-
    Humankind, be mindful of your Lord. He made you from one soul, made its partner from it, and out of those
    two He spread many men and women.
  reflection: >-
    Go back far enough and everyone you pass in the street is a relative. The Quran opens a surah full of
    family matters by recalling this largest family of all. If your own is small, distant or difficult, you
    still have kin all around you, made by the same Lord.

- quran: 7:151
  title: Me and my brother
  meaning: >-
    He said, “My Lord, forgive me and my brother, and bring us into Your mercy. You are the most merciful of
    all who show mercy.”
  reflection: >-
    Moments earlier Musa, peace be upon him, had been angry with his brother. He listened to the explanation,
    and then he prayed for them both, beginning with his own need of forgiveness. After sharp words at home,
    try putting your name and theirs into one prayer, even before you know what to say to them.

- quran: 8:63
  title: What money cannot join
  meaning: >-
    And He joined their hearts. Had you spent everything on earth, you could not have joined their hearts, but
    Allah brought them together. He is mighty and wise.
  reflection: >-
    These are the hearts of the first believers, and even the Prophet ﷺ is told that he could not have brought
    them together himself. If you are the one who always tries to keep the peace among relatives or friends,
    there is relief in that. Do the kind thing that is within reach, and ask Allah for the part that only He
    can do.

- quran: 12:69
  title: I am your brother
  meaning: >-
    When they came in to Yusuf, he drew his brother close to him and said, “I am your brother, so do not be
    distressed by what they used to do.”
  reflection: >-
    After years apart, Yusuf, peace be upon him, first brings his brother near and tells him who he is. The
    comfort about the past comes after that. When someone close to you has been badly treated, you may have no
    remedy to offer. Letting them know that they have you is a good place to start.
