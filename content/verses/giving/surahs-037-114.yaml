- quran: 51:19
  title: A rightful share
  meaning: >-
    And in their wealth there was a rightful share for the one who asks and the one who goes without.
  reflection: >-
    The Quran is looking back at how the people of the Garden used to live. They regarded part of what they had as belonging to others, including those who never ask. If you can, decide on a small share of your own to set aside. And if you are the one in need, the word is “rightful”, so accept help with your head up.

- quran: 51:24-27
  title: Ibrahim feeds the strangers
  meaning: >-
    Has the story of Ibrahim’s honoured guests reached you? They came in to him and said, “Peace.” He said, “Peace. People I do not know.” Then he slipped away to his household, brought a fat calf and set it near them. He said, “Will you not eat?”
  reflection: >-
    Ibrahim, peace be upon him, did not know who his visitors were. He slipped out without announcing the trouble he was about to take, and put the food where they could reach it. That kind of tact costs nothing. Even if you have only tea to offer, you can offer it so that the other person never feels a burden.

- quran: 57:7
  title: Held in trust
  meaning: >-
    Believe in Allah and His Messenger, and spend from what He has placed in your trust. Those of you who believe and spend will have a great reward.
  reflection: >-
    What you own was in other hands before it came to yours, and will be in others afterwards. The verse calls you its trustee for now. That can loosen an anxious grip, because a trustee only has to use things as the Owner would like. Perhaps some small part of what you hold was sent to you for someone else.

- quran: 59:9
  title: Putting another first
  meaning: >-
    Those who were already settled in the city and in faith love those who emigrate to them. They find no
    craving in their hearts for what the emigrants are given, and put them before themselves, even when they
    are in need. And whoever is saved from the greed of their own soul, they are the ones who succeed.
  reflection: >-
    These are the people of Madinah, who made room for those arriving with nothing. They had needs of their own, and Allah saw that. The verse speaks of being saved from greed, as from something that troubles its owner. You can ask for that rescue, and practise in little ways, such as leaving the better portion for someone else.

- quran: 64:16
  words: 1-9
  title: As much as you can
  meaning: >-
    So be mindful of Allah as far as you are able. Listen, obey and give, for the good of your own souls.
  reflection: >-
    “As far as you are able” is a different amount on different days, and Allah knows what it comes to on this one. Within that limit He invites you to give, and says that the good of it comes to you. When you are low, doing one small thing for another person can let some air into the day.

- quran: 76:8-9
  title: No thanks needed
  meaning: >-
    They give food, though they love it themselves, to the poor, the orphan and the captive: “We feed you only for the sake of Allah. We want no repayment from you, and no thanks.”
  reflection: >-
    Being helped can leave a person feeling in debt. These givers hand over the food and lift that weight too. They have also freed themselves, since nobody can disappoint them by forgetting to be grateful. If a kindness of yours went unacknowledged and it still stings, tell Allah now that you would like it to be for Him.

- quran: 90:12-16
  title: The steep path
  meaning: >-
    And what will tell you what the steep path is? It is freeing a slave, or giving food on a day of hunger to an orphaned relative or to a poor person down in the dust.
  reflection: >-
    Asked to picture a spiritual climb, we might think of someone alone on a mountain. The Quran’s climb has other people in it, trapped or hungry, and one of them is a relative. It calls the way steep, so some reluctance is to be expected. Who close to you might be going short without saying so?

- quran: 92:5-7
  title: Eased towards ease
  meaning: >-
    As for the one who gives, is mindful of Allah and believes in the best reward, We will smooth their way to ease.
  reflection: >-
    The verse says “gives” and does not say what, so your time, your attention or a skill may all find a place
    in it. Where giving goes with mindfulness and faith, Allah makes the good way easier to walk. The first
    generous act often takes the most effort. Start with one you can manage, and trust Him to help with the
    next.

- quran: 93:9-11
  title: Pass the care on
  meaning: >-
    So do not be hard on the orphan, do not turn harshly on the one who asks, and speak of your Lord’s blessing.
  reflection: >-
    The Prophet ﷺ has just been reminded that he was once an orphan and once in need. Now that memory becomes the way he is to treat others. Whatever you have been through has taught you what a person in that position needs to hear. When someone asks and you have nothing to give, you can still answer kindly.

- quran: 99:7
  title: A speck of good
  meaning: >-
    So whoever does a speck’s weight of good will see it.
  reflection: >-
    Some days a speck is all you have in you: a greeting returned, a door held, a complaint left unsaid. You will have forgotten it by lunchtime. Allah keeps it, and one day He will show it to you. So if a good deed seems too small to bother with, go ahead and do it anyway.
