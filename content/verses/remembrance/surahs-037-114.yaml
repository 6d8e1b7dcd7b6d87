- quran: 37:180-182
  title: Ending with praise
  meaning: >-
    Glory be to your Lord, the Lord of might, far above what they describe. Peace be upon the messengers, and
    all praise belongs to Allah, Lord of all the worlds.
  reflection: >-
    These lines close a surah that tells of prophets facing flood, fire and the belly of a fish. After all they went through, the last words are peace and praise. You are still in the middle of your own story and cannot see its ending. Saying these verses is a way of trusting the One who can.

- quran: 39:23
  words: 1-20
  title: Hearts that soften
  meaning: >-
    Allah has sent down the finest of speech, a Book whose parts agree and echo one another. The skins of those in awe of their Lord shiver at it, and then their skins and hearts soften to the remembrance of Allah.
  reflection: >-
    The verse describes something that happens in the body: first a shiver, and then a loosening. We carry a lot in tight shoulders and a set jaw. Listen to a few minutes of recitation with nothing else going on, and give it time. If you feel little at first, the word “then” allows for softness that comes later.

- quran: 47:19
  title: Your comings and goings
  meaning: >-
    So know that there is no god but Allah, and ask forgiveness for your fault, and for the believing men and the believing women. Allah knows where you move about and where you come to rest.
  reflection: >-
    Two of the simplest forms of dhikr can be drawn from this verse: lā ilāha illallāh, and astaghfirullāh. They need no special place, and the verse ends by saying that Allah knows both your moving about and your resting. Try one on the way somewhere and the other when you stop, and include someone else when you ask forgiveness.

- quran: 59:24
  title: The most beautiful names
  meaning: >-
    He is Allah, the Creator, the Maker, the Giver of form. The most beautiful names are His. All that is in the heavens and the earth glorifies Him, and He is the Almighty, the Wise.
  reflection: >-
    Remembering someone is easier when you know something about them, and Allah has told us His names. Choose one from this verse to keep you company. With al-Musawwir, the Giver of form, you could look at a leaf, a stranger’s face or your own hand, and think of Him deciding on that exact shape.

- quran: 62:10
  title: Take remembrance with you
  meaning: >-
    When the prayer is over, spread out through the land and seek Allah’s bounty, and remember Allah often, so that you may prosper.
  reflection: >-
    After the Friday prayer, Allah Himself sends people back out to their business. The call to remember Him often comes at that point, for the street and the market. Your errands and duties can hold plenty of it. A bismillāh as you begin a task, and a word of thanks as you finish, will hardly slow you down.

- quran: 63:9
  words: 1-11
  title: Amid everything you love
  meaning: >-
    You who believe, do not let your wealth or your children distract you from remembering Allah.
  reflection: >-
    The distractions named here are good things, the kind that really do need looking after. That is why they can fill a mind from waking until sleep. Whatever takes most of your care at the moment could become your reminder: each time the thought of it comes round again, mention it to Allah in a few words.

- quran: 73:8-9
  title: Lord of east and west
  meaning: >-
    Remember the name of your Lord, and give yourself wholly to Him. He is Lord of the east and the west; there is no god but Him, so take Him as the keeper of your affairs.
  reflection: >-
    The place where the sun rose this morning is His, and so is the place where it will set. Everything on your list falls between the two. Knowing that, you can afford to put the list down for a minute and attend only to His name. He will be looking after your affairs while you do.

- quran: 87:1-3
  title: Your Lord, the Most High
  meaning: >-
    Glorify the name of your Lord, the Most High, who created and gave balance, who measured out and then guided.
  reflection: >-
    A young swallow finds its way across a desert it has never seen. Allah gave each thing its measure and
    then showed it what to do. We call Him the Most High in prostration, when we are closest to the ground. As
    you say it, you can ask for your own share of the guidance that every creature gets.

- quran: 112:1-4
  title: He is One
  meaning: >-
    Say, “He is Allah, One. Allah, on whom all depend and who needs none. He has no child, nor was He born, and no one is His equal.”
  reflection: >-
    You may have known this surah so long that it goes by without your hearing it. Slow down at as-Samad, the One on whom all depend. Everyone else you lean on has needs too, and sometimes runs out of strength. You can come to Allah with the same need for the hundredth time and never wear Him out.

- quran: 114:1-6
  title: Shelter from the whisper
  meaning: >-
    Say, “I seek shelter with the Lord of people, the King of people, the God of people, from the harm of the whisperer who slinks away, who whispers in people’s hearts, whether from among the jinn or people.”
  reflection: >-
    The Quran’s last surah takes seriously how much harm a whisper can do. It also describes the whisperer as one who retreats. When a voice suggests that you are worthless, or that there is no point in trying, you need not win an argument with it. Ask Allah for shelter, and if it keeps on, tell someone you trust as well.
