- quran: 1:1-7
  title: The Opening
  meaning: >-
    In the name of Allah, the Most Merciful, the Ever Merciful. All praise belongs to Allah, Lord of all the
    worlds, the Most Merciful, the Ever Merciful, Master of the Day of Judgement. It is You we worship, and it
    is You we ask for help. Guide us along the straight path, the path of those You have blessed, not of those
    who have brought anger on themselves, nor of those who have lost their way.
  reflection: >-
    Al-Fatihah is said so often that it can be over before you notice it has begun. The Prophet ﷺ taught that
    Allah replies to the one who prays it, line by line, and says, “My servant shall have what he asked for.”
    Read it once now with a short pause after each verse, as you would in a conversation. Source: Sahih Muslim
    395.

- quran: 1:5
  title: Worship and help together
  meaning: >-
    It is You we worship, and it is You we ask for help.
  reflection: >-
    Up to this line al-Fatihah speaks about Allah. Here it turns and speaks to Him. The promise to worship is
    followed at once by a request for help, since even worship is more than we can manage unaided. When you
    next say it, let the help you ask for include help with the prayer itself.

- quran: 2:127
  title: Accept this from us
  meaning: >-
    Remember when Ibrahim was raising the foundations of the House, and Ismail with him: “Our Lord, accept
    this from us. You are the All-Hearing, the All-Knowing.”
  reflection: >-
    Ibrahim and Ismail, peace be upon them, were building the Kaaba, and still they asked for their work to be
    accepted. They prayed with the walls unfinished and the job in their hands. Whatever you are partway
    through, however ordinary, can be offered to Allah in the same few words.

- quran: 2:186
  title: I am near
  meaning: >-
    When My servants ask you about Me, I am near. I answer the call of the one who calls, when they call on
    Me. So let them respond to Me and believe in Me, so that they may find the right way.
  reflection: >-
    The question is put to the Prophet ﷺ, and you might expect the reply to begin “tell them”. Allah answers
    directly instead. He promises to respond to the one who calls, and asks for a response in turn, and for
    faith. You can begin your side of that now, in your own language, from wherever you are reading this.

- quran: 2:238
  title: Looking after the prayers
  meaning: >-
    Take good care of the prayers, and of the middle prayer, and stand before Allah in devotion.
  reflection: >-
    The middle of anything is where attention tends to slip, and a prayer that falls among errands is easily
    crowded out. Caring for it can be as practical as looking ahead now to see where you will be. On a day
    when you are excused or unwell, a moment of remembrance can mark the time.

- quran: 4:32
  words: 18-27
  title: Ask for your own share
  meaning: >-
    And ask Allah for some of His bounty. Allah has full knowledge of everything.
  reflection: >-
    This verse begins by telling us not to long for what someone else was given, and ends by showing where to
    take that longing. Their good fortune has used up nothing of Allah’s. The next time a comparison stings,
    work out what it is you are really longing for, and ask Him for it plainly.

- quran: 6:162
  title: All of it for Him
  meaning: >-
    Say: “My prayer and my sacrifice, my living and my dying, are for Allah, Lord of all the worlds.”
  reflection: >-
    The list begins with prayer and widens until nothing is left out. Your living includes the journey to the
    shops, the rest you need and the conversation you keep putting off. Said in the morning, this verse gives
    a day of unrelated pieces one direction, even if little in it goes to plan.

- quran: 7:55
  words: 1-4
  title: Humbly and in private
  meaning: >-
    Call on your Lord humbly and in private.
  reflection: >-
    Some needs are too tender to mention in front of anyone. This way of praying suits them, with no audience
    and no need to sound composed. Find a minute behind a closed door and tell Allah the thing you usually
    leave out when people ask how you are.

- quran: 7:180
  words: 1-5
  title: Call Him by His names
  meaning: >-
    The most beautiful names belong to Allah, so call on Him by them.
  reflection: >-
    When you do not know how to begin a supplication, begin with a name. Someone ashamed can call on the
    Forgiving, and someone short of money on the Provider. Choose the one that meets your situation this
    morning. By the time you have said it, you have said much of what you need.

- quran: 11:114
  title: Good deeds clear the way
  meaning: >-
    Keep up the prayer at both ends of the day and in the early hours of the night. Good deeds take away bad
    ones. That is a reminder for those who remember.
  reflection: >-
    After a mistake you may feel unfit to pray, and so stay away from the very thing that would help. This
    verse sets prayers along the day and says that good deeds carry off the bad. Whatever happened yesterday,
    another chance to do something good is only a little way ahead.
