- quran: 2:83
  words: 16-22
  title: Speak well to people
  meaning: >-
    Speak to people in a good way, keep up the prayer and give the zakat.
  reflection: >-
    In this pledge, taken from the Children of Israel, kind speech stands in the same list as prayer and
    zakat. It is owed simply to “people”, which takes in the stranger on the phone and the relative who tries
    your patience. You will probably have a chance to practise it within the hour.

- quran: 2:148
  words: 1-6
  title: A race worth entering
  meaning: >-
    Everyone has a direction they turn to, so race one another to good deeds.
  reflection: >-
    It is easy to lose a morning watching where everyone else is heading. Speaking of the direction of prayer,
    the verse acknowledges that communities face different ways, then gives your competitive streak something
    useful to do. Be the first to greet, or the first to get up and help. In this race, another person’s win
    costs you nothing.

- quran: 2:237
  words: 27-35
  title: Remember to be gracious
  meaning: >-
    Do not forget to be gracious to one another. Allah sees what you do.
  reflection: >-
    These words come in a verse about a marriage ending, when both sides are working out what is owed. Allah
    asks for graciousness even there. A friendship or a working arrangement can end with some generosity left
    in it too. You can keep a necessary distance and still decline to be petty.

- quran: 3:134
  title: Anger held back
  meaning: >-
    Those who give in good times and in hard times, who hold back their anger and who pardon people. Allah
    loves those who do good.
  reflection: >-
    The people praised here do get angry; otherwise they would have nothing to hold back. Feeling it does not
    put you outside Allah’s love. What counts is the moment before the reply is sent. Pardon may take longer
    to come, and it can go together with asking for the hurtful thing to stop.

- quran: 4:86
  title: A warmer greeting back
  meaning: >-
    When you are offered a greeting, give a better one in reply, or return it. Allah keeps account of
    everything.
  reflection: >-
    A greeting takes a few seconds, and Allah has given it a verse. There is a generous option and a simple
    one, so even a tired person can manage. When you have it in you, add something: look up, use their name,
    wish them mercy as well as peace. Yours may be the only greeting they get.

- quran: 5:2
  words: 38-46
  title: Lend a hand with good
  meaning: >-
    Help one another in goodness and in being mindful of Allah, and do not help one another in sin and
    aggression.
  reflection: >-
    Goodness is pictured here as shared work. You do not have to start something of your own when a
    neighbour’s effort could use another pair of hands. The instruction runs both ways, too. If there is a
    good habit you keep failing to hold alone, asking a friend to join you is part of following it.

- quran: 5:8
  words: 9-19
  title: Fair to those you dislike
  meaning: >-
    Do not let hatred of a people drive you to be unjust. Be just: that is closer to being mindful of Allah.
  reflection: >-
    Fairness comes easily with people you like. The test is how you tell a story about someone you do not, and
    whether you leave in the part that is to their credit. You can do this before your feelings about them
    have changed at all, and it already brings you closer to being mindful of Allah.

- quran: 7:199
  title: Some things can pass
  meaning: >-
    Take the way of pardon, call for what is right, and turn away from those who behave ignorantly.
  reflection: >-
    This short verse allows for more than one response to difficult people. Some slips can be overlooked, some
    matters need you to speak up, and some exchanges are best walked away from. Before you spend your strength
    on an irritation, ask which kind it is. Leaving a pointless argument can be an act of obedience.

- quran: 12:92
  title: No reproach today
  meaning: >-
    He said, “There is no reproach for you today. May Allah forgive you. He is the most merciful of all who
    show mercy.”
  reflection: >-
    Yusuf, peace be upon him, said this to the brothers who had thrown him into a well. By then years had
    passed, he was safe, and they had admitted the wrong. Forgiveness may need time and safety for you as
    well. When you are ready to offer it, he shows how few words it takes.
