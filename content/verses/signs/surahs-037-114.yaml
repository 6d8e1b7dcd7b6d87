- quran: 43:10
  title: A cradle with roads
  meaning: >-
    He is the One who made the earth a cradle for you, and made pathways in it for you, so that you may find your way.
  reflection: >-
    Mountain ranges have passes, and rivers cut valleys that people can follow. Allah made a world in which it is possible to get through, and He says that He did so for us to find our way. When a problem looks like solid rock from where you stand, ask Him to show you the pass, and ask someone who has crossed it.

- quran: 50:7-8
  title: Every delightful kind
  meaning: >-
    And the earth, We spread it out, set firm mountains in it and made every delightful kind of plant grow there, to open the eyes of every servant who turns to Allah, and to remind them.
  reflection: >-
    Plants are described here by the joy they give, and that joy has a use: it helps a person see and remember. Time spent looking at something growing can therefore be part of turning to Allah. A pot on a windowsill will do, or the weed that has come up through the pavement outside.

- quran: 51:20-21
  title: Signs within you
  meaning: >-
    On the earth there are signs for those who are certain, and in your own selves too. Do you not see?
  reflection: >-
    You need not go anywhere to look at this sign. Put two fingers to your wrist. That beat went on all night with no instruction from you, as it has since before you were born. Even a body that aches or lets you down is doing thousands of intricate things at this moment, each of them sustained by Allah.

- quran: 53:42-43
  title: Laughter and tears
  meaning: >-
    And to your Lord is the final end, and it is He who brings laughter and brings tears.
  reflection: >-
    Among the works of Allah, the Quran lists the fact that we laugh and cry. Tears are His making, so you need not be ashamed of them in front of Him. Laughter is His as well. If it catches you unexpectedly in the middle of a sad time, you can accept it without feeling disloyal to your grief.

- quran: 55:19-20
  title: Where two seas meet
  meaning: >-
    He let the two seas flow, and they meet. Between them is a barrier, and neither oversteps it.
  reflection: >-
    Rivers have been running into the sea for longer than anyone has watched them, and there is still fresh water to drink and salt water to sail on. Allah lets enormous things move freely and keeps each within its bounds. When something in your life feels as if it will flood all the rest, ask Him to set a limit to that too.

- quran: 67:3
  title: Look again
  meaning: >-
    He is the One who created seven heavens, one above another. You will see nothing out of proportion in what the Most Merciful has created. So look again: do you see any cracks?
  reflection: >-
    Here is a Maker who invites you to examine His work, and then to take a second look. Careful attention is welcome in this faith. The name He uses, while speaking of something as immense as the heavens, is the Most Merciful. Find a patch of sky, look for longer than you usually would, and think of it as the work of mercy.

- quran: 67:19
  title: Who holds the birds
  meaning: >-
    Have they not looked at the birds above them, spreading their wings and folding them? None holds them up but the Most Merciful. He sees everything.
  reflection: >-
    Watch a small bird fly and you will see moments when its wings are shut. The verse mentions both the spreading and the folding, and says that the Most Merciful holds it throughout. You have times of effort too, and times when you have to draw in and rest. His hold on you is the same in both.

- quran: 79:27-33
  title: Prepared before you came
  meaning: >-
    Are you harder to create, or is the sky? He built it, raised its roof high and made it even, darkened its night and brought out its morning light. After that He spread out the earth, brought out of it its water and its pasture, and set the mountains firm, as provision for you and your livestock.
  reflection: >-
    Springs were running and grass was growing long before you needed either. You arrived in a place that had been got ready. Worry tends to picture the future as bare ground where you will have to supply everything yourself, but the One who prepared the earth knows what you will need next month as well.

- quran: 81:17-19
  title: The morning breathes
  meaning: >-
    By the night as it draws away, and by the morning as it breathes: this is truly the word brought by a noble messenger.
  reflection: >-
    Dawn is described as a breath, as though the world had been holding it all night. Allah swears by that moment to assure us of the Quran, carried down by the angel Jibril. If your night was long, open a window and take a slow breath of the new air before you read the verse once more.

- quran: 88:17-20
  title: Look at what is near
  meaning: >-
    Do they not look at the camels, how they were created, and at the sky, how it was raised, and at the mountains, how they were set up, and at the earth, how it was spread out?
  reflection: >-
    A desert traveller could see all four without leaving the saddle. They were the most ordinary sights there were, and the Quran asks “how” of each. Yours might be a pigeon, a strip of sky between buildings and the ground at the bus stop. When your thoughts keep circling, give one of them a full minute of looking.
