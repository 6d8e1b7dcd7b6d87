- quran: 2:22
  words: 1-17
  title: A home already furnished
  meaning: >-
    He is the One who made the earth a resting place for you and the sky a roof, and sent down water from the
    sky, and with it brought out fruits to provide for you.
  reflection: >-
    The world is described here like a home made ready for a guest, with somewhere to lie down, a roof
    overhead and food brought in. All of it was in place before you had achieved anything. When you first
    stand up or step outside, feel the ground take your weight, as it was made to.

- quran: 6:38
  words: 1-12
  title: Communities like yours
  meaning: >-
    No animal moves on the earth, and no bird flies on its two wings, but they form communities as you do.
  reflection: >-
    The sparrows outside have their own mornings, with food to find, young to raise and neighbours to squabble
    with. Allah calls them communities like ours. Watching them for a minute can loosen the feeling that
    everything turns on your own affairs. You live among a great many households, and He looks after them all.

- quran: 6:59
  title: Not a leaf falls
  meaning: >-
    With Him are the keys of the unseen, known to Him alone. He knows whatever the land and the sea hold. Not
    a leaf falls but He knows it, and there is no seed in the dark of the earth, nothing moist and nothing
    dry, that is missing from a clear record.
  reflection: >-
    Think of one tree in autumn, and then of all the forests where nobody walks. Allah knows each leaf as it
    comes down. The small losses in your life, the ones that seem too minor to tell anyone about, have had
    that same attention from Him.

- quran: 6:95
  words: 1-15
  title: He splits the seed
  meaning: >-
    It is Allah who splits open the grain and the date stone. He brings the living out of the dead, and brings
    the dead out of the living. That is Allah.
  reflection: >-
    A date stone is hard enough to break a tooth, and looks as finished as a pebble. Allah opens it
    underground and draws a palm tree out. If some part of you has felt shut and lifeless for a long time, be
    slow to decide that nothing could ever grow there.

- quran: 6:96
  title: He breaks open the dawn
  meaning: >-
    He breaks open the dawn, and He has made the night for rest, and the sun and moon for reckoning time. That
    is the design of the Almighty, the All-Knowing.
  reflection: >-
    This morning began with a thin crack of light along the horizon, and the verse names the One who opened
    it. It came at its appointed minute, whatever kind of night you had. He made the hours of rest as
    deliberately as the daylight, so there is no shame in having needed them.

- quran: 6:97
  title: Stars to steer by
  meaning: >-
    It is He who made the stars for you, so that you can find your way by them in the darkness of land and
    sea. We have set out the signs clearly for people who know.
  reflection: >-
    A star does not light up the road. It gives a traveller one fixed point, and that is enough to cross a sea
    by. When you cannot see far ahead, pick out something you are sure of, such as a promise of Allah or a
    plain duty, and take your direction from it.

- quran: 6:99
  words: 33-44
  title: Watch the fruit ripen
  meaning: >-
    Look at the fruit of each plant when it first appears, and at its ripening. In that there are signs for
    people who believe.
  reflection: >-
    After naming dates, grapes, olives and pomegranates, Allah asks you to look twice: once when the fruit
    forms and again when it is ripe. At the first look it is small, hard and sour, and nothing has gone wrong
    with it. Something you are disappointed with in yourself may be at that stage.

- quran: 7:57
  words: 1-24
  title: The wind before the rain
  meaning: >-
    It is He who sends the winds as good news ahead of His mercy. Then, when they have lifted heavy clouds, We
    drive them to a dead land, send down water there, and with it bring out every kind of fruit.
  reflection: >-
    The dry land cannot go in search of water. Allah has it lifted and carried there, and it is on its way
    well before the first drop falls. All that anyone on the ground feels at first is a change in the air.
    Mercy can be a long way into its journey before you know of it.

- quran: 10:5
  words: 1-19
  title: The phases of the moon
  meaning: >-
    It is He who made the sun a blaze and the moon a light, and measured out its phases, so that you can count
    the years and keep track of time. Allah created this only with true purpose.
  reflection: >-
    The moon is full for only a little of each month, and its thinnest nights are measured out as carefully as
    its brightest. Ramadan itself begins with a sliver. Look for the moon this evening, and whatever shape you
    find, it will be exactly where Allah meant it to be.

- quran: 10:67
  title: Night for rest
  meaning: >-
    It is He who made the night for you to rest in, and the day to see by. In that there are signs for people
    who listen.
  reflection: >-
    Allah built a stopping time into the world, and it comes whether or not the work is finished. Now He has
    given you light again. A trouble that seemed enormous at three in the morning is worth a second look by
    day, when you can see its real size and who is around to help.
