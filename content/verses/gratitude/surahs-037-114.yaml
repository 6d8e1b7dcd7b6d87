- quran: 43:13-14
  words: 12-24
  title: Thanks for the ride
  meaning: >-
    Glory be to the One who put this at our service, when we could never have mastered it ourselves. And to our Lord we are surely returning.
  reflection: >-
    The Quran teaches these words for the moment you settle onto a mount or a ship. They fit a bus seat or a car just as well. Something stronger than you is about to carry you further than you could go alone. Said at the start of a dull journey, they also recall the longer one you are on.

- quran: 45:13
  title: All of it from Him
  meaning: >-
    He has put at your service what is in the heavens and what is on the earth, all of it from Him. In that there are signs for people who think.
  reflection: >-
    Pick one thing within reach, a cup or a cotton sleeve, and trace it back. You will soon come to clay or a field, then to rain and sunlight, and none of those were made by us. A great deal had to work together for you to have this ordinary object, and the verse says who arranged it.

- quran: 49:7
  title: He makes faith dear
  meaning: >-
    Know that the Messenger of Allah is among you. If he were to obey you in many matters, you would suffer
    for it. But Allah has made faith dear to you and made it beautiful in your hearts, and has made disbelief,
    wrongdoing and disobedience hateful to you. Such people are the ones on the right course.
  reflection: >-
    The companions of the Prophet ﷺ are told that having their own way would often have hurt them, and that
    even their love of faith was Allah’s doing. You may know a little of that love, if you long for prayer
    when you have drifted from it, or feel uneasy after doing wrong. However faint it is, you can thank Him
    for it.

- quran: 55:10-13
  title: Fruit, grain and fragrance
  meaning: >-
    He laid out the earth for living creatures. In it are fruit, date palms with their sheathed clusters, grain in its husk and sweet-smelling plants. So which of your Lord’s favours will you both deny?
  reflection: >-
    Grain would have kept us alive, yet the list goes on to plants that smell sweet. Allah provided for delight as well as for hunger. The closing question is put to humans and jinn together. You might answer it over a sprig of mint or a peeled orange, by taking a moment to enjoy it and saying alhamdulillāh.

- quran: 56:68-69
  title: The water you drink
  meaning: >-
    Have you thought about the water you drink? Was it you who brought it down from the rain clouds, or is it We who send it down?
  reflection: >-
    The water in your glass was once a cloud. People piped it and carried it the last part of the way, but none of them could have ordered it to fall. On a day when gratitude feels like too large a task, this verse makes it the size of one drink. Take the next one slowly, knowing who sent it.

- quran: 56:71-73
  title: The fire you light
  meaning: >-
    Have you thought about the fire you kindle? Was it you who grew its tree, or is it We who grow it? We made it a reminder, and a comfort for those out in the wilds.
  reflection: >-
    A traveller could light a fire in minutes, but the wood had taken years to grow. Our part is often the last and smallest step. For you it may be no more than pressing a switch. When the kettle boils or a cold room warms up, thank the One who supplied everything that came before your finger moved.

- quran: 80:24-32
  title: Look at your food
  meaning: >-
    Let the human being look at his food. We poured down water in plenty, then split the earth open, and made grain grow in it, and grapes and green plants, olives and date palms, thick gardens, fruit and pasture, for you and your livestock to enjoy.
  reflection: >-
    Many of our meals are eaten while looking at something else. Here the instruction is simply to look at the food. Behind a piece of bread are months of weather and a shoot that somehow broke through hard ground. All that was under way long before you felt hungry. Give the first mouthful of your next meal your whole attention.

- quran: 93:6-8
  title: Remember how He found you
  meaning: >-
    Did He not find you an orphan and give you shelter, find you unaware of the way and guide you, and find you in need and give you enough?
  reflection: >-
    Allah comforts the Prophet ﷺ with his own life story, recalling three times when he was without something and was cared for. You have a history with Allah too. Think of a stretch you did not expect to get through, and of who or what was sent to you then. You are dealing with the same Lord now.

- quran: 94:1-4
  title: The load He lifted
  meaning: >-
    Did We not open up your chest for you, take from you the load that weighed down your back, and raise your name high?
  reflection: >-
    Allah asks the Prophet ﷺ to think back to a weight that is no longer there. Relief is an easy gift to forget, since once a trouble has gone there is nothing left to look at. What were you worrying about a year ago that you never think of now? It is not too late to say thank you for that.

- quran: 106:3-4
  title: Fed and kept safe
  meaning: >-
    So let them worship the Lord of this House, who fed them against hunger and made them safe from fear.
  reflection: >-
    The tribe of Quraysh, who lived around the Kaaba, are given two reasons to worship: food and safety. Both are easy to overlook until one goes missing. If you have them this morning, remember someone who does not. If you are short of either, Allah has named them as things He gives, and they are worth asking for plainly.
