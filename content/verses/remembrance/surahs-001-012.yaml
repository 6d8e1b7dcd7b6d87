- quran: 2:115
  title: Wherever you turn
  meaning: >-
    The east and the west belong to Allah, so wherever you turn, there is the Face of Allah. Allah is
    all-embracing and all-knowing.
  reflection: >-
    You may be heading somewhere you would prefer not to go, a waiting room or a difficult meeting. That place
    belongs to Allah as much as any mosque does. When you get there, remember Him for a moment before anything
    else begins. You will have travelled no further from Him than you are now.

- quran: 2:152
  title: He will remember you
  meaning: >-
    So remember Me, and I will remember you. Give thanks to Me, and do not be ungrateful to Me.
  reflection: >-
    It can lift a whole day to hear that someone you admire has mentioned your name. Allah promises to
    remember the one who remembers Him, and He sets no condition here about eloquence or mood. A few sincere
    words, said wherever you are now, come within that promise.

- quran: 3:41
  words: 15-20
  title: Evening and early morning
  meaning: >-
    Remember your Lord often, and glorify Him in the evening and the early morning.
  reflection: >-
    Zakariyya, peace be upon him, was told that for three days he would speak to people only by gestures. In
    the same breath he was told to remember Allah often. That conversation stayed open when the others closed.
    On a day when you have no words for anyone, you may still find you can say subhānallāh.

- quran: 3:191
  title: Standing, sitting, lying down
  meaning: >-
    Those who remember Allah standing, sitting and lying on their sides, and think about the creation of the
    heavens and the earth: “Our Lord, You did not create this without purpose. Glory be to You; so keep us
    safe from the punishment of the Fire.”
  reflection: >-
    The Quran calls these the people of understanding, and some of them are lying down. If you have not
    managed to get out of bed yet, or cannot, you are already in one of the positions it names. A patch of sky
    through the window is enough of creation to begin thinking about.

- quran: 6:103
  title: Unseen and seeing
  meaning: >-
    No sight can take Him in, while He takes in all sight. He is the Subtle, the Fully Aware.
  reflection: >-
    There are stretches when you have no sense of Allah at all, and it is tempting to conclude that He has
    lost sight of you as well. His awareness has never depended on yours. He knows what your eyes are resting
    on now, and the fine shades of feeling that you could not explain to anyone.

- quran: 7:200
  title: When something provokes you
  meaning: >-
    If a prompting from Satan ever provokes you, seek refuge in Allah. He hears and He knows.
  reflection: >-
    A flash of anger or an ugly thought can arrive without your inviting it. The verse expects this to happen
    and gives you one short thing to do. You need not argue with the thought or ask what it says about you.
    Ask Allah for shelter, take a breath, and return to what you were doing.

- quran: 7:205
  title: Under your breath
  meaning: >-
    Remember your Lord within yourself, with humility and awe, without raising your voice, in the mornings and
    the evenings, and do not be one of the unmindful.
  reflection: >-
    The remembrance described here would go unnoticed by the person next to you on a bus. It needs no special
    place and hardly any sound. Morning and evening give it two fixed points, so that however scattered the
    hours between become, you have an appointed time to come back to.

- quran: 8:2
  title: Faith can grow
  meaning: >-
    The believers are those whose hearts tremble with awe when Allah is mentioned, whose faith grows when His
    verses are recited to them, and who rely on their Lord.
  reflection: >-
    Faith is described here as something that increases, so the amount you have this morning is open to
    change. The verse even says how it happens, and it involves being recited to. When your heart feels flat
    and reading is an effort, listen to a few minutes of the Quran in someone else’s voice.

- quran: 10:10
  title: The speech of Paradise
  meaning: >-
    Their call there will be, “Glory be to You, O Allah,” and their greeting there will be, “Peace,” and the
    close of their call will be, “All praise belongs to Allah, Lord of all the worlds.”
  reflection: >-
    The people of Paradise have everything they could wish for, and what they say is already familiar to you:
    glory to Allah, salam, alhamdulillah. These phrases will outlast every worry you have. When you use them
    in a kitchen or a corridor, you are speaking as you hope to speak there.
