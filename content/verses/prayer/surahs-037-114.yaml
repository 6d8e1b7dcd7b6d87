- quran: 37:75-76
  title: How well He answers
  meaning: >-
    Nuh called out to Us, and how well We answer! We saved him and his family from the great distress.
  reflection: >-
    Of all that Nuh, peace be upon him, did in his long life, this telling begins with the fact that he called. Allah then praises His own answering, as though to encourage the next caller. Your distress may be far smaller than a flood and still be great to you. Call out about it.

- quran: 40:60
  words: 1-5
  title: Call on Me
  meaning: >-
    Your Lord has said, “Call on Me, and I will answer you.”
  reflection: >-
    It can be awkward to ask for something when you are unsure of your welcome. Here the invitation comes from Allah, and no special wording or language is mentioned. The form and the time of the answer rest with Him. What have you been worrying about for days without yet actually asking Him?

- quran: 50:39-40
  title: Before sunrise and sunset
  meaning: >-
    So be patient with what they say, and glorify your Lord with praise before the sun rises and before it sets. Glorify Him in part of the night too, and after the prostrations.
  reflection: >-
    A cutting remark can replay in your head from morning to night. The Prophet ﷺ heard many, and he was given other words to fill those same hours. Each time of prayer interrupts the replay for a while. When you next finish praying, or just pause, stay a little longer and let praise be what you repeat.

- quran: 51:56-58
  title: What you are here for
  meaning: >-
    I created jinn and humans only to worship Me. I want no provision from them, nor do I want them to feed Me. It is Allah who is the Provider, the Possessor of strength, the Firm.
  reflection: >-
    So many people want something from you that worship can start to feel like one more demand. Allah explains that He gains nothing by it, and that the providing runs the other way. It also follows that your purpose is within reach on an unproductive day. If you turned to Him in it, you did what you were made for.

- quran: 52:28
  title: We used to call Him
  meaning: >-
    We used to call on Him before. He truly is the Good and Kind, the Merciful.
  reflection: >-
    The speakers are in the Garden, talking over their old lives. They remember being afraid, and they remember that they used to call on Allah. From there they can see how kind He was. The time they call “before” is where you are now, and a prayer you make this morning may be one you recall in that conversation.

- quran: 55:29
  title: Everyone is asking
  meaning: >-
    Everyone in the heavens and the earth asks of Him. Every day He is bringing some matter about.
  reflection: >-
    Angels depend on Him, and so do the people who seem to have everything in hand. Being in need puts you with the whole of creation. And since Allah is bringing things about every day, the fact that nothing changed yesterday tells you little about this morning. It is worth making the same request again.

- quran: 87:14-15
  title: A day that has succeeded
  meaning: >-
    Successful is the one who purifies himself, remembers the name of his Lord, and prays.
  reflection: >-
    By evening you will probably have judged this day by how much got done. These verses use another measure: purifying yourself, remembering Allah and praying. None of it depends on other people cooperating or on plans working out. Even from a sickbed, or on a day when you are excused from prayer, His name is there to be remembered.

- quran: 94:7-8
  title: When your hands are free
  meaning: >-
    So when you are free, apply yourself, and turn your longing towards your Lord.
  reflection: >-
    There is a small gap after each thing you finish, and often a restless wish for something to fill it. The Prophet ﷺ was told where to take that wanting. Try it in one such gap before you reach for a screen: offer a short prayer, or tell Allah what you are most hoping for.

- quran: 97:3-5
  title: Peace until dawn
  meaning: >-
    The Night of Decree is better than a thousand months. In it the angels and the Spirit come down, by their Lord’s permission, with every matter. It is peace until the break of dawn.
  reflection: >-
    A thousand months is more than eighty years, and Allah has made one night worth more. If you grieve over time you have wasted, this shows how freely He can fill a few hours. Whether Ramadan is near or far off, ask Him to bring you to that night, and to bless the short prayers you manage meanwhile.

- quran: 108:1-2
  title: The gift comes first
  meaning: >-
    We have given you al-Kawthar, good in abundance, so pray to your Lord and offer sacrifice.
  reflection: >-
    Allah first tells the Prophet ﷺ what he has been given, and only then says “so pray”. Prayer follows as a reply. It can change how yours feels to keep the same order: before you raise your hands, bring to mind one thing you have already received, and let that be what you have come about.
