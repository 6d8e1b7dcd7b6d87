- quran: 37:100-101
  title: Asking for good people
  meaning: >-
    “My Lord, grant me one of the righteous.” So We gave him good news of a forbearing boy.
  reflection: >-
    Ibrahim, peace be upon him, was leaving his people when he asked for a child, and the one quality he named was goodness. The good news, in turn, describes the boy’s temper. Whatever shape your family has, you can tell Allah of your wish for good people near you, and ask the same goodness for a child you know.

- quran: 38:43
  title: Family as a mercy
  meaning: >-
    We gave him his family, and as many again with them, as a mercy from Us and a reminder for people of understanding.
  reflection: >-
    When the suffering of Ayyub, peace be upon him, was lifted, Allah gave him people to belong to, and called that a mercy. He knows that a person needs company as well as relief. If there is someone you are missing, He understands the size of that. If someone dear is still within reach, let them hear from you.

- quran: 40:8
  title: Together in the Garden
  meaning: >-
    Our Lord, admit them to the lasting Gardens that You promised them, along with those who were righteous among their parents, their spouses and their descendants. You are the Almighty, the Wise.
  reflection: >-
    This is the angels’ prayer for the believers, and they think to ask for the families too, as if knowing that we would be looking round for certain faces. It takes in generations who never met on earth. You can join the angels in it, naming those you have lost and those you still worry about.

- quran: 42:36-38
  words: 8-38
  title: Deciding things together
  meaning: >-
    What is with Allah is better and more lasting for those who believe and trust in their Lord; who keep away from great sins and indecencies, and forgive when they are angry; who answer their Lord, keep up the prayer, settle their affairs by consulting one another, and give from what We have provided for them.
  reflection: >-
    Talking things over is placed here between prayer and charity, among the marks of faith. A home is a good place to practise it. If you have been carrying a decision alone, ask the people it will touch what they think, including the one who rarely speaks up. They may see something that you have missed.

- quran: 42:49-50
  title: Households of every shape
  meaning: >-
    The kingdom of the heavens and the earth belongs to Allah. He creates what He wills. He gives daughters to whom He wills and sons to whom He wills, or gives them both sons and daughters, and He leaves whom He wills without children. He is All-Knowing, All-Powerful.
  reflection: >-
    Four kinds of household are named, with daughters first, and none is ranked above another. People may pass remarks about who has children and who has none, but these verses put it down to Allah’s will and blame no one. If this is a tender subject for you, Allah knows it, and you can tell Him. If it is tender for someone else, spare them the questions.

- quran: 49:10
  title: Mending things between people
  meaning: >-
    The believers are brothers and sisters, so make peace between your two brothers, and be mindful of Allah so that you may receive mercy.
  reflection: >-
    The verse goes on calling two people brothers while they are at odds. The quarrel has not cancelled the bond. If two people you care about have fallen out, you may be able to help just by passing on a kind thing one of them said. And if your own family is far away, faith has given you more relatives.

- quran: 52:21
  words: 1-14
  title: Reunited, with nothing lost
  meaning: >-
    As for those who believe and whose descendants follow them in faith, We will join their descendants to them, and We will take nothing at all from their deeds.
  reflection: >-
    Families get scattered by distance and by death, and seldom is everyone in the same room. Allah says that He will do the gathering Himself, at no cost to anyone’s reward. If someone handed faith down to you and is now gone, the prayer you learned from them is part of the way back to their company.

- quran: 60:7
  title: Affection can return
  meaning: >-
    It may be that Allah will place affection between you and those people with whom you are at enmity.
    Allah is All-Powerful, and Allah is Forgiving, Merciful.
  reflection: >-
    This was said to believers who had been driven from home for their faith, and had relatives on the other
    side. Even then, Allah told them that love might come. A rift in your life may be beyond you to mend, and
    some distance may be needed for now. You can keep that distance and still ask the One who has power over
    hearts.

- quran: 60:8
  title: Kindness across beliefs
  meaning: >-
    Allah does not forbid you to be good and fair to those who have not fought you over religion or driven you from your homes. Allah loves those who are fair.
  reflection: >-
    Many of us have a relative or an old friend who believes differently, and wonder how close we may stay. The verse speaks of being good to such people and dealing fairly with them, and it ends on Allah’s love. You can hold firmly to your faith and still be the one who remembers their hospital appointment and rings to ask how it went.

- quran: 64:14
  words: 11-18
  title: Pardon at home
  meaning: >-
    And if you pardon, overlook and forgive, then Allah is Forgiving, Merciful.
  reflection: >-
    The verse first warns that even a spouse or child can work against us, and that care is needed. Then it
    speaks of pardoning those same people. The two go together: forgiveness never requires you to stay in
    harm. In the ordinary scrapes of living together you might start with “overlook”, and let one small thing
    pass without mention.
