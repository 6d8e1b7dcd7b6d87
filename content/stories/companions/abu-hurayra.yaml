- id: story-abu-hurayra-bowl-of-milk
  title: One bowl of milk
  summary: Abu Hurayra was desperately hungry. He was handed a single bowl of milk and told to serve everyone else.
  source: Sahih al-Bukhari 6452
  body: |-
    Abu Hurayra, may Allah be pleased with him, was at times so hungry that he tied a stone against his stomach. One day he sat by the road and asked two passers-by about a verse of the Quran, only in the hope of being given a meal. Each went on his way. Then the Prophet ﷺ came by, smiled when he saw him, and knew from his face what was wrong. “Come along,” he said.

    At home the Prophet ﷺ found a bowl of milk that someone had sent as a gift. “Go and invite the people of the Suffa,” he said. These were the guests of Islam, who had no family or property to turn to. Abu Hurayra admits that he did not like it. What was this milk among so many? He needed a drink of it himself to get his strength back, and he would surely be the one told to serve. But there was no question of disobeying Allah and His Messenger ﷺ, so he went and called them.

    They came and sat down. “Take it and give it to them,” said the Prophet ﷺ. Abu Hurayra handed the bowl to one man, who drank his fill and handed it back, then to the next, and the next, until all of them had had enough.

    The Prophet ﷺ set the bowl on his hand, looked at him and smiled. “That leaves you and me,” he said. “Sit down and drink.” Abu Hurayra drank. “Drink,” he said, and he kept saying it until Abu Hurayra protested, “No, by the One who sent you with the truth, I have no room for it!” Then the Prophet ﷺ took the bowl, praised Allah, said His name and drank what was left.

    You can do a generous thing before you feel generous about it, and be as honest as Abu Hurayra about the reluctance.

- id: story-abu-hurayra-mother
  title: The sound of water at the door
  summary: Abu Hurayra came to the Prophet ﷺ in tears twice over his mother, for two very different reasons.
  source: Sahih Muslim 2491
  body: |-
    The mother of Abu Hurayra, may Allah be pleased with them both, worshipped idols, and he used to invite her to Islam. One day when he did so, she said something about the Prophet ﷺ that he hated to hear.

    He went to the Prophet ﷺ in tears. “Messenger of Allah,” he said, “I have been inviting my mother to Islam, and she keeps refusing me. Today I invited her, and she said something about you that I hated to hear. Pray to Allah to guide Abu Hurayra’s mother.” The Prophet ﷺ said, “O Allah, guide Abu Hurayra’s mother.”

    He left, cheered by that prayer. When he reached the door, it was shut. His mother had heard his footsteps, and she called, “Stay where you are, Abu Hurayra.” He could hear water splashing. She bathed, put on her dress and, in too much of a hurry for her headscarf, opened the door. “Abu Hurayra,” she said, “I bear witness that there is no god but Allah, and I bear witness that Muhammad ﷺ is His servant and His Messenger.”

    Back he went to the Prophet ﷺ, crying this time for joy. “Good news, Messenger of Allah! Allah has answered your prayer and guided Abu Hurayra’s mother.” The Prophet ﷺ praised Allah and spoke good words. Abu Hurayra had one more request: would he pray that the believers would love him and his mother, and that the two of them would love the believers? The Prophet ﷺ prayed for both.

    When someone you love hurts you, you can ask for a prayer on their behalf. Few answers come as quickly as this one, and you can go on asking for as long as it takes.
