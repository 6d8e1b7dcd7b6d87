- id: story-the-first-revelation
  title: The first revelation
  summary: The Prophet ﷺ comes home from the cave trembling, and Khadija tells him what she knows of him.
  free: true
  source: Sahih al-Bukhari 3; Quran 96:1-3
  body: |-
    It began with dreams, said Aisha, may Allah be pleased with her. Every dream that the Prophet ﷺ saw came true like the break of day. Then he was given a love of being alone. He would take provisions to the cave of Hira and worship there for nights on end, then go home to Khadija, may Allah be pleased with her, for more.

    In that cave the angel came to him and said, “Read.” He said, “I cannot read.” The angel took hold of him and pressed him until he could bear no more, then let him go and said again, “Read.” Three times he was pressed and released. Then the angel said, “Read in the name of your Lord who created, who created the human being from a clinging clot. Read, and your Lord is the Most Generous.”

    He went home with his heart shaking. “Wrap me up, wrap me up,” he said, and they wrapped him until the fear passed. He told Khadija what had happened. “I was afraid for myself,” he said. She answered, “No, by Allah. Allah will never disgrace you. You keep the ties of family, you carry those who cannot manage, you provide for those who have nothing, you welcome the guest, and you help when real trouble strikes.”

    She took him to her cousin Waraqa, a Christian who used to write out parts of the Gospel and was now old and blind. Waraqa listened, and said that this was the same angel whom Allah had sent to Musa, peace be upon him. “If only I could be alive when your people drive you out,” he said. “Will they drive me out?” asked the Prophet ﷺ. Yes, said Waraqa: no one had ever brought such a thing without being treated as an enemy. Soon afterwards Waraqa died, and the revelation paused.

    Someone close to you may be shaken, and need what Khadija offers here: an account of the good you have seen them do.

- id: story-harder-than-uhud
  title: A day harder than Uhud
  summary: Turned away and full of sorrow, the Prophet ﷺ is met by the angel of the mountains.
  source: Sahih al-Bukhari 3231
  body: |-
    Aisha, may Allah be pleased with her, once asked the Prophet ﷺ whether he had ever lived through a day harder than the day of Uhud. “I have been through a great deal from your people,” he said. The hardest of it all, he told her, was the day of al-Aqabah. He had gone and presented himself to Ibn Abd Yalil ibn Abd Kulal, and the man would not give him the answer he wanted.

    “So I set off, weighed down with sorrow, going wherever I was facing,” he said, “and I did not come to myself until I was at Qarn ath-Thaalib.” There he lifted his head and found that a cloud was shading him. He looked, and in it was Jibril, peace be upon him.

    Jibril called to him. “Allah has heard what your people said to you, and how they answered you. He has sent you the angel of the mountains, for you to command as you wish concerning them.” Then the angel of the mountains called to him and greeted him with peace. It would be as he wished, the angel said. If he wanted, the angel would close the two mountains over them.

    The Prophet ﷺ said, “No. I hope that Allah will bring from their descendants people who worship Allah alone, and set up nothing beside Him.”

    We hear both the pain and the hope in this one answer to Aisha. You too can be honest about how much something hurt, and still hope for good from the people who did it, or from their children.

- id: story-the-night-journey
  title: The Night Journey
  summary: In the Isra and Miraj, the Prophet ﷺ is taken to Jerusalem and through the heavens, and is given the five prayers.
  source: Quran 17:1; Sahih Muslim 162; Sahih al-Bukhari 3886
  body: |-
    Allah took His servant by night, the Quran says, from the Sacred Mosque to the Farthest Mosque, to show him some of His signs. Reports of that night differ in their details. This is one from Sahih Muslim.

    The Prophet ﷺ was brought al-Buraq, a white mount whose stride reached as far as it could see. He rode to Jerusalem and prayed two rak‘ahs in the mosque. Jibril, peace be upon him, brought him a vessel of wine and a vessel of milk, and he chose the milk. “You have chosen the natural way,” said Jibril.

    Then they rose, and heaven after heaven was opened for them. He met Adam, then Isa and Yahya, then Yusuf, Idris, Harun and Musa, peace be upon them all. Each welcomed him and prayed for his good. In the seventh was Ibrahim, peace be upon him, resting his back against the House that seventy thousand angels enter every day. Then he was taken to the Lote Tree of the utmost boundary, and saw it take on a beauty that no creature can describe.

    Allah prescribed fifty prayers for every day and night. On the way down, Musa told him, “Go back to your Lord and ask Him to lighten it. Your community will not be able to bear that.” He went back, and five were taken off. He kept going between his Lord and Musa until Allah said, “They are five prayers every day and night. Each counts as ten, and that makes fifty.” Musa urged him to ask once more. He answered, “I have gone back to my Lord until I am shy before Him.”

    Another report, in Bukhari, adds that when Quraysh called him a liar, Allah set Jerusalem before his eyes, and he described its landmarks to them while looking at it.

    On a day when five prayers feel like a lot, remember that someone went back again and again to make them lighter for you. The number came down, and their worth stayed the same.
