- quran: 13:17
  words: 28-42
  title: What remains after the foam
  meaning: >-
    As for the foam, it is cast aside and vanishes; but what benefits people stays in the earth.
    This is how Allah gives likenesses.
  reflection: >-
    In this picture of truth and falsehood, foam rides on top of a flood and takes all the attention, while
    the water that will feed the fields sinks out of sight. Much useful work is like that water. A repair you
    made or a skill you passed on may draw no attention and still be doing good long afterwards.

- quran: 14:31
  title: While giving is possible
  meaning: >-
    Tell My servants who believe to keep up the prayer and to give from what We have provided for
    them, privately and openly, before a day comes with no trading and no friendship.
  reflection: >-
    Giving belongs to this life, which makes an ordinary morning an opportunity. For now there are still
    things to buy for someone and friends to do a favour for. You are asked only for some of what you were
    given. If there is a gift you have been meaning to make, this is a day on which it can still be made.

- quran: 17:28
  title: When you cannot give
  meaning: >-
    If you must turn away from them while you seek a mercy that you hope for from your Lord, then
    speak to them kindly.
  reflection: >-
    The verse is about relatives, the poor and travellers, on a day when they need your help and you have
    nothing to spare. It describes you, with great tact, as a person waiting on your Lord’s mercy. There is no
    need to avoid them out of embarrassment. A warm word and an honest “I wish I could” are what is asked of
    you.

- quran: 18:46
  title: Good that lasts
  meaning: >-
    Wealth and children are the adornment of this life, but good deeds that last are better with
    your Lord in reward, and a better ground for hope.
  reflection: >-
    The verse grants that wealth and children make life beautiful, and people receive very different
    shares of both. Then it rests hope on something open to everybody. Whatever you have or have had
    to do without, you can do one lasting thing before noon, even if it is a sincere prayer for
    someone else.

- quran: 23:60-61
  title: Giving with a trembling heart
  meaning: >-
    Those who give what they give with trembling hearts, because they are returning to their Lord:
    it is they who hurry towards good things, and they are the first to reach them.
  reflection: >-
    Do you ever do something good and then worry that it was not good enough? The Prophet ﷺ explained that
    these are people who fast, pray and give while fearing it may not be accepted. Allah places them at the
    front. Offer what you have, even with an unsteady hand. Source: Jami at-Tirmidhi 3175 (sahih, al-Albani).

- quran: 25:67
  title: Spending in balance
  meaning: >-
    Those who, when they spend, are neither wasteful nor tight-fisted, but keep an even way between
    the two.
  reflection: >-
    Among the qualities of the servants of the Most Merciful, next to their nights of prayer, is the
    way they handle money. So the sums you do over the weekly shopping have a place in your faith.
    No amount is named. The even way can be found on a small budget, with room for both a gift and
    your own needs.

- quran: 28:77
  words: 1-16
  title: As He was good to you
  meaning: >-
    Seek the home of the hereafter through what Allah has given you, and do not forget your share of
    this world. Do good, as Allah has been good to you.
  reflection: >-
    Qarun, a very rich man, was given this advice by his own people, and it fits any size of purse. It leaves
    you your own share of this life, which is worth hearing if you tend to give until you are worn out. For an
    idea of what to pass on, recall a particular way in which Allah has been good to you.

- quran: 34:39
  words: 12-20
  title: He will replace it
  meaning: >-
    Whatever you give, He will replace it. He is the best of providers.
  reflection: >-
    Giving leaves a gap, and it is natural to look at the gap. Allah says that He Himself will see
    to it, and “whatever” covers the smallest coin. How and when He replaces it, in this life or the
    next, is His to choose. You can give within your means and count none of it as lost.

- quran: 35:29
  title: A trade that cannot fail
  meaning: >-
    People who recite Allah’s Book, keep up the prayer and give, in private and in public, out of what We have
    provided for them are looking forward to a trade that can never fail.
  reflection: >-
    You may know what it is to pour yourself into something that came to nothing. Here is a trade
    where that cannot happen, and even the goods you bring to it were supplied by Allah. A few
    verses read and a little given away are safely placed, however your other efforts turn out.

- quran: 36:12
  title: The traces you leave
  meaning: >-
    It is We who bring the dead to life, and We write down what they sent ahead and the traces they
    left. We have counted everything in a clear record.
  reflection: >-
    Allah records the traces of a life along with its deeds. Someone once taught you to say
    bismillāh, and you are still saying it. You will never see most of the effects of your own
    kindness, as it passes from one person to the next, but He follows every one of them.
