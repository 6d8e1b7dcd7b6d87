- id: story-ibrahim-and-the-fire
  title: Ibrahim and the fire
  summary: A young man asks his people a question about their idols, and they answer with fire.
  source: Quran 21:51-70
  body: |-
    Ibrahim, peace be upon him, asked his father and his people, “What are these statues that you are so devoted to?” They said that they had found their fathers worshipping them. He told them that they and their fathers had plainly gone wrong. They asked whether he was serious or only playing. “Your Lord is the Lord of the heavens and the earth, who created them,” he said, “and I am one of those who bear witness to it.”

    He swore that he would deal with their idols once their backs were turned. And he broke them into pieces, all except the biggest, so that they might come back to it or, as the words are also read, to Ibrahim and his faith.

    “Who has done this to our gods?” the people asked. Some had heard a young man called Ibrahim talking about them, so he was brought out where everyone could see. “Was it you, Ibrahim?” He said, “Rather, this big one of theirs did it. Ask them, if they can speak.” At that they thought again, and said to one another, “It is you yourselves who are in the wrong.” Wrong to worship the idols, say some commentators; wrong to leave them unguarded, say others. Then the people swung back. “You know very well that these do not speak.”

    “Then do you worship, instead of Allah, something that can neither help you at all nor harm you?” he asked. “Will you not use your reason?” They said, “Burn him, and stand up for your gods.” But Allah said, “Fire, be cool and safe for Ibrahim.” They had meant to trap him, and Allah made them the greatest losers.

    There is a moment in this story when the crowd stops and thinks again, before habit pulls them back. We have such moments too, and they are worth acting on while they last.

- id: story-ibrahims-guests
  title: The guests who did not eat
  summary: Ibrahim hurries to feed some strangers, who have come with news for him and his wife.
  source: Quran 51:24-30; Quran 11:69-76
  body: |-
    Some visitors came in to Ibrahim, peace be upon him, and said, “Peace.” He answered, “Peace.” They were people he did not know. He slipped away to his family, and came back with a fat calf. He set it close to them and asked, “Will you not eat?”

    Then he felt afraid of them. “Do not be afraid,” they said, and they gave him good news of a son who would have knowledge. His wife came forward with a cry and struck her face. “A barren old woman!” she said.

    Another surah tells more of the same visit. The calf was roasted, and Ibrahim’s fear came when he saw that their hands did not reach for it. They were messengers from Allah, sent to the people of Lut, peace be upon him. Ibrahim’s wife was standing there, and she laughed. She was given the news of Ishaq, and after Ishaq, of Yaqub, peace be upon them both. “Am I to give birth, when I am an old woman and my husband here is an old man?” she said. “This is an astonishing thing.” They said, “Are you astonished at Allah’s command? The mercy of Allah and His blessings be on you, people of this house. He is worthy of all praise, full of glory.”

    Once the fear had left Ibrahim and the good news had reached him, he began to plead for the people of Lut. He was told to let it go, for his Lord’s command had already come and would not be turned back. Yet it is here that the Quran praises him as forbearing, tender-hearted and always turning to Allah.

    It is easy to miss that the meal comes before Ibrahim knows who his guests are or what news they bring. We too can make a newcomer welcome before we know anything about them.

- id: story-ibrahims-dream
  title: The dream and the ransom
  summary: Ibrahim tells his son what he has seen in a dream, and asks him what he thinks.
  source: Quran 37:100-112
  body: |-
    Ibrahim, peace be upon him, prayed, “My Lord, give me a child who will be among the righteous.” Allah gave him the good news of a boy, and described the boy with one word: he would be forbearing.

    The child grew until he was old enough to go about and work beside his father. Then Ibrahim said to him, “My dear son, I see in my sleep that I am sacrificing you. So consider it. What do you think?” His son answered, “My dear father, do what you are commanded. If Allah wills, you will find me among the patient.”

    Both of them gave themselves up to Allah, and the father laid his son down with the side of his forehead to the ground. Then Allah called to him: “Ibrahim! You have been true to the vision.” This, the Quran says, was the clear test, and this is how Allah rewards those who do good. He ransomed the boy with a great sacrifice.

    Allah kept Ibrahim’s name alive among the generations who came after him, with a greeting: “Peace be upon Ibrahim.” He called him one of His believing servants. And He gave him the good news of Ishaq, peace be upon him, a prophet and one of the righteous.

    None of us is asked to do this: the test was a prophet’s, and it ended with the child safe. What we can borrow is the way the two of them talk: the father asks and listens, and the son says “if Allah wills” even about his own patience.

- id: story-raising-the-kaaba
  title: Raising the House
  summary: A father lays the stones, his son hands them up, and both repeat one prayer.
  source: Sahih al-Bukhari 3364; Quran 2:125-129
  body: |-
    Ismail, peace be upon him, had grown up in Makkah. He had learned Arabic from the people of Jurhum who settled there, and had married among them, and his mother had died. Twice his father Ibrahim, peace be upon him, came to see him and found him away from home.

    When Ibrahim came again, Ismail was sitting under a large tree near Zamzam, trimming his arrows. He saw his father and stood up, and they greeted each other as a father and son do. “Ismail,” said Ibrahim, “Allah has given me a command.” Ismail said, “Then do what your Lord has commanded you.” “And will you help me?” “I will help you.” Ibrahim pointed to a mound that stood higher than the ground about it. “Allah has commanded me to build a house here.”

    So they raised the foundations. Ismail fetched the stones and Ibrahim built. When the wall grew high, Ismail brought a stone for his father to stand on, and went on handing the others up to him. They worked their way around the House, and as they built they kept saying, “Our Lord, accept this from us. You are the All-Hearing, the All-Knowing.”

    The Quran records more of their prayer. They asked to be devoted to Allah, and for a community devoted to Him among their descendants. They asked Him to show them their rites and accept their repentance. And they asked for a messenger from among those people, who would recite His verses to them, teach them the Book and wisdom, and purify them. Allah made the House a place of safety, to which people return.

    Whatever work is in your hands, “Our Lord, accept this from us” will fit it. Even two prophets, building the Kaaba at Allah’s own command, asked for that.
