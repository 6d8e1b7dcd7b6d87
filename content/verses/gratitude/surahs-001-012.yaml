- quran: 2:172
  title: Eat and give thanks
  meaning: >-
    You who believe, eat from the good things We have provided for you, and thank Allah, if it is Him you
    worship.
  reflection: >-
    Here is an act of worship that can begin with a piece of bread. Allah invites you to eat what is good and
    to know who sent it. If you have been rushing meals or forgetting them, sit down for the next one you
    have, and taste it properly before you say alhamdulillah.

- quran: 3:103
  words: 7-19
  title: Hearts that were mended
  meaning: >-
    Remember Allah’s blessing on you: you were enemies, and He joined your hearts, so that by His blessing you
    became brothers.
  reflection: >-
    When we count blessings we tend to list possessions. The first Muslims are reminded of another kind: the
    end of an enmity among them. There may be someone in your life with whom things are easier than they once
    were, so easy that you have forgotten the strain. That peace was a gift, and you can still give thanks for
    it.

- quran: 4:113
  words: 19-33
  title: What you did not know
  meaning: >-
    Allah has sent down to you the Book and wisdom, and taught you what you did not know. Allah’s favour to
    you has been immense.
  reflection: >-
    These words are spoken to the Prophet ﷺ, and they count being taught among the great favours of his life.
    In your own measure you have been taught too. There was a time when you could not read this line or say a
    word of prayer. Who did Allah send to show you?

- quran: 5:6
  words: 47-61
  title: A blessing in the water
  meaning: >-
    Allah does not want to put you in any difficulty. He wants to make you clean and to complete His blessing
    on you, so that you may be thankful.
  reflection: >-
    So ends the verse that teaches washing for prayer, with its allowance for those who are ill or have no
    water. After the instructions, Allah explains what He wants from it all, and it is for your good. The next
    time water runs over your face and arms, receive it as something He is giving you.

- quran: 7:43
  words: 12-23
  title: Looking back from Paradise
  meaning: >-
    All praise belongs to Allah, who guided us to this. We would never have found the way had Allah not guided
    us.
  reflection: >-
    This is what the people of Paradise say when they have arrived. They give Allah the credit for the whole
    journey. You can borrow their words early. Something brought you to a verse of the Quran this morning, out
    of everything you might have opened.

- quran: 7:144
  title: Take what is given
  meaning: >-
    He said, “Musa, I have chosen you above other people with My messages and My speech. So take what I have
    given you, and be one of the thankful.”
  reflection: >-
    Musa, peace be upon him, had just asked to see Allah and been told that he could not. Then Allah reminded
    him of what he did have: the message, and being spoken to. One refusal can fill your whole view. What has
    been put into your hands that you have hardly looked at yet?

- quran: 8:26
  title: Remember being sheltered
  meaning: >-
    Remember when you were few, treated as weak in the land, afraid that people would snatch you away. He
    sheltered you, strengthened you with His help and provided you with good things, so that you might be
    thankful.
  reflection: >-
    The first Muslims are asked to recall their most frightened days, and to follow the memory through to the
    shelter that came. You have a history with Allah as well. Go back to a time when you could not see how you
    would manage, and trace who and what arrived to help.

- quran: 10:58
  title: A reason to be glad
  meaning: >-
    Say: “In Allah’s favour and in His mercy, in that let them rejoice. It is better than all they gather.”
  reflection: >-
    Gladness is something the Quran actually asks of you. It points to Allah’s favour and mercy, which you can
    have in a lean month as fully as in a comfortable one. If a verse has ever steadied you, or a prayer has
    left you lighter, let yourself enjoy that as you would any good news.

- quran: 12:100
  words: 19-46
  title: How Yusuf told his story
  meaning: >-
    He was good to me when He brought me out of prison, and brought you from the desert, after Satan had
    stirred trouble between me and my brothers. My Lord is subtle in bringing about what He wills. He is the
    All-Knowing, the Wise.
  reflection: >-
    Yusuf, peace be upon him, sums up years of betrayal and confinement by saying that Allah was good to him.
    He mentions the prison by way of the day he left it. He says this near the end, with his family around him
    again, so do not be troubled if your own story does not yet make sense.
