- id: concept-trust-in-god
  title: Trust in God
  summary: Tawakkul means doing what is yours to do, and leaving the outcome with Allah.
  free: true
  source: Jami at-Tirmidhi 2517 (hasan, al-Albani); Jami at-Tirmidhi 2344 (sahih, al-Albani); Quran 3:159; Sahih Muslim 2664; Quran 65:3
  body: |-
    A man asked the Prophet ﷺ about his camel. Should he tie her and trust in Allah, or leave her loose and trust in Allah? The answer was, “Tie her, and trust.” Taking care and having faith belong together.

    This trust is called tawakkul. The Prophet ﷺ pictured it with birds: if you relied on Allah as He deserves, he said, you would be provided for as they are, going out hungry in the morning and coming back full. The birds are provided for, and they still leave the nest. The Quran gives the same order of things. It tells the Prophet ﷺ to consult the people around him, and then, “once you have made up your mind, rely on Allah.” Asking advice, making the plan and keeping the appointment are all part of it.

    Trust is needed afterwards too, when things have gone differently from how you hoped. “Be eager for what benefits you, ask Allah’s help, and do not give up,” the Prophet ﷺ said. If something then befalls you, he went on, do not say, “If only I had done this, that would have happened.” Say, “It is Allah’s decree, and He does what He wills.” You can learn from a mistake without going over it every night.

    “Whoever trusts in Allah, He is enough for him,” says the Quran. The verse adds that Allah has set a measure for everything, so the outcome and its timing may differ from the ones you picked. You may also go on feeling nervous. With a worry in front of you, it can help to ask which part is your camel. Tie that, and tell Allah about the rest.

- id: concept-repentance
  title: Repentance
  summary: Tawbah is turning back to Allah, who is gladder at your return than you can imagine.
  source: Sahih Muslim 2747; Sunan Ibn Majah 4252 (sahih, al-Albani); Quran 3:135; Sahih al-Bukhari 2449; Quran 39:53
  body: |-
    The Prophet ﷺ described a traveller in empty country whose mount runs off, carrying all his food and water. He gives up hope and lies down in the shade of a tree. Then, all at once, there it is, standing beside him. He grabs its halter and is so overjoyed that his words come out backwards: “O Allah, You are my servant and I am Your Lord!” Allah, said the Prophet ﷺ, is more joyful than that man when His servant repents.

    It helps to start there, because shame tells us to expect a cold reception. Repentance, tawbah, is turning back to Allah after going wrong, and that story shows how the turning is received.

    Its beginning may already be in you. “Regret is repentance,” the Prophet ﷺ said. The Quran describes what follows. It speaks of people who, when they have done something shameful or wronged themselves, remember Allah, ask Him to forgive their sins, and do not knowingly persist. You can do that where you are, in your own language, without telling anyone else.

    When another person has been hurt, there is something to mend with them as well. The Prophet ﷺ urged anyone who has wronged someone, in their good name or anything else, to settle it with them today. That might mean returning what you took, correcting what you said, or apologising without adding an excuse.

    Perhaps it seems too big, or you have come back over the same thing many times. The Quran has a verse addressed to people who have gone too far against their own selves, and in it Allah still calls them “My servants”. He says, “Do not lose hope of Allah’s mercy. Allah forgives all sins. He is the Forgiving, the Merciful.”

- id: concept-mercy
  title: Mercy
  summary: All the tenderness on earth is one part in a hundred, and we are asked to pass it on.
  source: Sahih al-Bukhari 6000; Quran 7:156; Sahih al-Bukhari 5999; Jami at-Tirmidhi 1924 (sahih, al-Albani); Sahih al-Bukhari 2363
  body: |-
    A mare lifts her hoof so that she will not tread on her foal. The Prophet ﷺ chose that small movement to explain mercy, rahmah. Allah made mercy in a hundred parts, he said. He kept ninety-nine with Himself and sent one down to the earth, and from that one part comes all the mercy that creatures show each other. Every time anyone has sat up with a sick child or been kind to you, it came out of that single share.

    Allah says in the Quran that His punishment falls on whom He wills, and then, “My mercy takes in everything.” He goes on to promise it to those who are mindful of Him, give zakat and believe in His signs. Such mercy is hard to picture, and a scene that the companions once watched may help. A woman among some captives found a child, pulled him to her and nursed him. The Prophet ﷺ asked whether they thought she would throw her child into the fire. They said no, not if she could help it. He said, “Allah is more merciful to His servants than she is to her child.”

    What we receive, we are asked to hand on. “The merciful are shown mercy by the Most Merciful,” the Prophet ﷺ said. “Be merciful to those on the earth, and the One in heaven will be merciful to you.”

    That reaches further than our own people, and further than people. The Prophet ﷺ told of a thirsty man who climbed down a well to drink, and came up to find a dog panting and eating the damp earth. “This creature has come to the same state that I was in,” the man said. He filled his shoe with water, held it in his teeth, climbed out and gave the dog a drink. Allah thanked him and forgave him. The man’s kindness began with remembering his own thirst, and whatever you have been through may help you to recognise someone else’s.

- id: concept-hope
  title: Hope
  summary: Expecting good from Allah, even while you know your own faults and cannot see a way ahead.
  source: Sahih al-Bukhari 7405; Jami at-Tirmidhi 3540 (sahih, al-Albani); Jami at-Tirmidhi 983 (hasan, al-Albani); Quran 18:110; Quran 12:84-87
  body: |-
    Some people are cheerful by nature and assume that things will turn out well. Hope in Allah is open to the other sort too, because it rests on who He is. The Prophet ﷺ reported that Allah says, “I am as My servant thinks of Me.” It is worth asking yourself what you do think of Him, and what you expect when you raise your hands.

    He has told us what to expect. In another saying that the Prophet ﷺ passed on, Allah says, “Child of Adam, as long as you call on Me and hope in Me, I will forgive you whatever you have done, and I will not mind. Child of Adam, if your sins reached the clouds of the sky and then you asked My forgiveness, I would forgive you.” The saying goes further still: if you met Him with wrongs that nearly filled the earth, having set up no partner beside Him, He would meet you with as much forgiveness.

    Hope can share a heart with fear. The Prophet ﷺ visited a young man who was dying, and asked how he was. “I hope in Allah,” he said, “and I am afraid for my sins.” The Prophet ﷺ said that those two never come together in a servant’s heart at such a time without Allah giving him what he hopes for and keeping him safe from what he fears.

    Hope also gives you something to do. “Whoever hopes to meet his Lord,” says the Quran, “let him do good work, and give no one a share in the worship of his Lord.” When Yaqub, peace be upon him, told his sons not to despair of Allah’s relief, as only those who disbelieve do, he told them in the same breath to go and search. His own eyes were white with grief as he said it.

    Faith, then, can live beside deep sorrow. There may be stretches when you cannot feel any hope at all. A heaviness that settles on you unasked is a different thing from denying Allah’s mercy, and it is no measure of your worth to Him. Tell someone you trust, or a doctor, and if you might harm yourself, get help straight away. Asking is one way of going out to search.

- id: concept-remembrance
  title: Remembrance
  summary: Dhikr is keeping Allah in mind through an ordinary day, and being remembered in return.
  source: Jami at-Tirmidhi 3375 (sahih, al-Albani); Sahih al-Bukhari 6406; Quran 3:191; Sahih Muslim 373; Quran 2:152; Sahih al-Bukhari 7405; Quran 13:28
  body: |-
    A man told the Prophet ﷺ that the practices of Islam had become a lot for him, and asked for one thing he could hold on to. He was not scolded for asking. The answer was, “Keep your tongue moist with the remembrance of Allah.”

    Remembrance, dhikr, is bringing Allah to mind, often with a few short words. The Prophet ﷺ spoke of two phrases that are light on the tongue, heavy in the scales and dear to the Most Merciful: “Glory be to Allah, the Magnificent” and “Glory be to Allah, and praise be to Him.” They take about one breath to say.

    It needs no special place or posture. The Quran praises those who remember Allah standing, sitting and lying on their sides, and who think about how the heavens and the earth were made. Aisha, may Allah be pleased with her, said that the Prophet ﷺ remembered Allah at all times. A bus stop will do, or a kitchen sink, or a bed you are too ill to leave.

    What is promised in return is hard to take in. “Remember Me, and I will remember you,” Allah says. The Prophet ﷺ reported these words from Him too: “I am with him when he remembers Me. If he remembers Me within himself, I remember him within Myself. If he remembers Me in a gathering, I remember him in a better gathering.”

    The Quran says that hearts grow calm in remembering Allah. On some days you will feel that, and on others your mind will be off elsewhere by the third repetition. When you find that it has wandered, go back to the meaning of the words. Coming back is itself an act of remembering, and you can do it as often as you need.
