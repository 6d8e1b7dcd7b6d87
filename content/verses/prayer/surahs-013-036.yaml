- quran: 14:40
  title: Asking for help to pray
  meaning: >-
    My Lord, make me someone who keeps up the prayer, and those who descend from me too. Our Lord, accept my
    supplication.
  reflection: >-
    This is Ibrahim, peace be upon him, in old age, after a lifetime of devotion, still asking to be
    made someone who keeps up the prayer. He did not assume that he could manage it alone. If prayer
    has been a struggle lately, the struggle itself is something you can pray about, in his words.

- quran: 17:78
  title: The dawn is witnessed
  meaning: >-
    Keep up the prayer from the sun’s decline until the dark of night, and the recitation at dawn.
    The recitation at dawn is always witnessed.
  reflection: >-
    Fajr can feel like the loneliest prayer, said in a low voice while the street is still asleep. Yet this is
    the one singled out as witnessed. The Prophet ﷺ said that the angels of the night and of the day gather at
    it. Even a short surah, recited before you feel fully awake, has company. Source: Sahih al-Bukhari 648.

- quran: 17:80
  title: Going in and coming out
  meaning: >-
    Say, “My Lord, let me enter in truth and let me leave in truth, and give me, from Yourself, an
    authority that supports me.”
  reflection: >-
    A day is full of entrances and exits, and so is a life: conversations, homes, responsibilities
    taken up and handed on. This prayer asks that you be true at both ends of them. Bring to mind
    whatever you are about to begin, or are finding hard to leave, and ask for His backing at that
    door.

- quran: 19:4
  title: Zakariyya’s long experience
  meaning: >-
    He said, “My Lord, my bones have grown weak and my head is ablaze with white hair, yet I have
    never been disappointed in calling on You, my Lord.”
  reflection: >-
    Zakariyya, peace be upon him, had grown old without the child he longed for, and could still say
    that calling on Allah had never let him down. He opens by describing how frail he feels. You can
    begin a prayer that way too, with the plain state you are in and what you remember of His
    kindness.

- quran: 20:14
  title: What prayer is for
  meaning: >-
    I am Allah. There is no god but Me, so worship Me, and keep up the prayer to remember Me.
  reflection: >-
    Musa, peace be upon him, went towards a fire hoping to bring back a flame for his family, and heard these
    words. Allah tells him who He is, and then gives him a way to keep remembering. We forget within hours,
    and so the prayer comes round within hours. Begin your next prayer with that purpose in mind.

- quran: 20:25-28
  title: Room in the chest
  meaning: >-
    He said, “My Lord, open up my chest for me, make my task easy for me, and undo a knot from my tongue, so
    that they understand what I say.”
  reflection: >-
    Sent to speak to Pharaoh, Musa, peace be upon him, asks first for room inside himself, then for ease in
    the task, then for words that will get through. Anyone who has rehearsed a difficult conversation in the
    night will recognise all three needs. Say his prayer just before the conversation begins.

- quran: 23:1-2
  title: Humble in prayer
  meaning: >-
    The believers have truly succeeded, those who are humble in their prayer.
  reflection: >-
    The surah opens by announcing who has succeeded, and the first thing it mentions about them
    could never go on a certificate. It is open to you whatever else is going badly. If your
    attention scatters when you pray, choose one line or one bow and be wholly there for that much.

- quran: 26:217-220
  title: He sees you rise
  meaning: >-
    Put your trust in the Mighty, the Merciful, who sees you when you stand, and your movements
    among those who prostrate. He is the All-Hearing, the All-Knowing.
  reflection: >-
    Being seen is offered to the Prophet ﷺ here as a comfort, and the One who sees is named as
    merciful. He sees your prayer as well, including the effort of getting up for it, or of praying
    seated when standing is beyond you. In a row of hundreds, your movements are known individually.

- quran: 28:24
  title: In need of any good
  meaning: >-
    So he watered their flock for them, then withdrew to the shade and said, “My Lord, I am in need
    of whatever good You send down to me.”
  reflection: >-
    Musa, peace be upon him, had fled his country and reached Madyan as a stranger. He helped two
    women at the well, found some shade, and prayed without naming a single thing. When you need so
    much that you hardly know what to ask for first, his sentence leaves the choosing to Allah.

- quran: 29:45
  words: 7-21
  title: What prayer does in you
  meaning: >-
    Keep up the prayer. Prayer holds a person back from indecency and wrong, and the remembrance of
    Allah is greater. Allah knows what you do.
  reflection: >-
    It is tempting to think that you should put your life in order first and come to prayer
    afterwards. In this verse, prayer is part of how a life gets put in order. Come with the habits
    you have not yet beaten, and keep coming, so that it has time to do its work on you.

- quran: 32:16-17
  title: A joy kept hidden
  meaning: >-
    Their sides draw away from their beds as they call on their Lord in fear and hope, and they give
    from what We have provided for them. No soul knows what delight is kept hidden for them as a
    reward for what they used to do.
  reflection: >-
    These believers pray at an hour when nobody sees, and their reward is kept out of sight as well, like a
    gift put away for the right day. They bring fear and hope together. The next time you are awake in the
    dark, even unwillingly, a few words to Allah can give that hour a use.
