- quran: 13:4
  title: One water, many fruits
  meaning: >-
    On the earth are plots side by side, vineyards, crops, and date palms in clusters and standing
    alone, all given the same water, yet We make some better than others to eat. In that there are
    signs for people who reason.
  reflection: >-
    The same rain falls on neighbouring plots and comes up as a grape in one and a date in the next.
    Water has hardly any taste, and all those flavours are drawn from it. If there is fruit within
    reach this morning, eat a piece slowly enough to wonder at how it got that way.

- quran: 16:5-6
  title: Beauty at the day’s edges
  meaning: >-
    He created livestock for you. In them you have warmth and other benefits, and from them you eat.
    And there is beauty in them for you when you bring them home in the evening and when you take
    them out to pasture.
  reflection: >-
    After warmth and food, Allah mentions how lovely the herd looks coming home. He counts the
    pleasure of the sight among His gifts. Your own routine probably has such a moment in it, like
    early light on a wall you pass every day. It is all right to stop and look.

- quran: 16:68
  title: The bee is shown her home
  meaning: >-
    Your Lord inspired the bee: “Make homes in the mountains, in the trees and in what people
    build.”
  reflection: >-
    A whole surah is named after this insect. The Lord of the heavens attends to where a bee should
    live, and He calls Himself “your Lord” as He tells you about it. If you have felt that your own
    practical questions are too minor to bring to Him, consider that hers were not.

- quran: 20:50
  title: Formed, then guided
  meaning: >-
    He said, “Our Lord is the One who gave everything its form, then guided it.”
  reflection: >-
    Pharaoh asked who their Lord was, and Musa, peace be upon him, answered in one sentence. You can
    see it anywhere: a root turns towards water, and a newborn knows how to feed. Allah makes a
    thing and then goes on to show it the way. You are among the things He made.

- quran: 21:33
  title: Each in its course
  meaning: >-
    It is He who created the night and the day, the sun and the moon, each swimming in an orbit.
  reflection: >-
    The sun and the moon are immense, and the verse describes their motion as swimming, as if it cost no
    effort. Each has a course of its own and keeps to it. Look at the sky for a moment if you can. The One who
    gives them their pace has also given you a night and now a day, one at a time.

- quran: 22:5
  words: 56-69
  title: The still earth stirs
  meaning: >-
    You see the earth lying lifeless; then, when We send water down on it, it stirs and swells and
    grows every delightful kind of plant.
  reflection: >-
    Dry ground gives no hint of what is lying in it. The Quran points to its revival as evidence that Allah
    will raise the dead, and the One who can do that can revive a heart that has gone flat. If you feel little
    at present, ask Him to send your heart what the rain brings to the soil.

- quran: 24:41
  title: The prayer of the birds
  meaning: >-
    Have you not seen that all who are in the heavens and the earth glorify Allah, as do the birds
    with wings outspread? Each knows its prayer and its praise, and Allah knows well what they do.
  reflection: >-
    Even a city has birds, and the verse invites you to look at them as fellow worshippers. Each has
    a prayer of its own, fitted to the creature it is. When one crosses your window or calls from a
    roof, take it as a cue to add a few words of yours.

- quran: 30:22
  title: Your language, your colour
  meaning: >-
    Among His signs are the creation of the heavens and the earth, and the variety of your languages
    and your colours. In that there are signs for those who know.
  reflection: >-
    The colour of your skin and the language you grew up in are named in the same sentence as the
    creation of the heavens. If anyone has made you feel awkward about either, this is how their
    Maker speaks of them. An unfamiliar accent overheard in a queue is one of His signs as well.

- quran: 30:50
  title: The traces of mercy
  meaning: >-
    So look at the traces of Allah’s mercy, how He brings the earth to life after its death. He is
    the One who will bring the dead to life, and He has power over everything.
  reflection: >-
    The verse before this one says that the people had lost hope just before the rain fell. Their
    despair had told them nothing about what was coming. When mercy is hard to feel, you can do as
    this verse says and look for its traces, starting with whatever green thing is growing nearest
    to you.

- quran: 32:7
  title: Well made, from clay
  meaning: >-
    He is the One who gave excellence to everything He created, and He began the creation of the human being
    from clay.
  reflection: >-
    “Everything” takes in the hand that is holding this phone. The verse puts fine workmanship and humble
    material together without any strain. You are made from earth, so it is no surprise that you tire and have
    limits, and the One who chose that material knew what He was doing.

- quran: 34:2
  title: All that comes and goes
  meaning: >-
    He knows what goes into the earth and what comes out of it, what comes down from the sky and
    what rises into it. He is the Merciful, the Forgiving.
  reflection: >-
    A seed goes into the ground, rain comes down, someone’s prayer goes up, and He knows each one.
    Such complete knowledge could be frightening, and so it matters which names close the verse. The
    One who knows everything about your comings and goings describes Himself, right there, as
    merciful and forgiving.

- quran: 36:33
  title: A sign in your bread
  meaning: >-
    A sign for them is the dead earth. We bring it to life and bring grain out of it, and from that
    they eat.
  reflection: >-
    To people who mocked the messengers, Allah offers a sign as close as their own food. Bread, rice and
    porridge all began in a field that once looked bare. Months of rain and growth went by, without your
    knowing, so that there would be something to eat. Your next meal is a piece of evidence that Allah brings
    life out of what seemed finished.
