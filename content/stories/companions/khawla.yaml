- id: story-khawla-is-heard
  title: Allah heard Khawla
  summary: Someone in the same room could not catch all her words. A surah opens by saying that Allah heard them.
  source: Quran 58:1-4; Sunan Ibn Majah 2063 (sahih, al-Albani); Sunan Ibn Majah 188 (sahih, al-Albani)
  body: |-
    Khawla bint Thalaba, may Allah be pleased with her, came to the Prophet ﷺ with a complaint about her husband. He had put her aside with a form of words called zihār, in which a man declared his wife to be like his mother to him.

    “Messenger of Allah,” she said, “he used up my youth, and I bore him child after child. Now that I have grown old and can have no more, he has put me aside.” She argued her case, and she took it higher too: “O Allah, I complain to You.” Aisha, may Allah be pleased with her, could hear Khawla talking, but some of the words escaped her.

    Khawla had not left when Jibril, peace be upon him, came down with these verses: “Allah has heard the words of the woman who argues with you about her husband and complains to Allah. Allah hears what the two of you say to each other. Allah hears all and sees all.”

    The verses went on to deal with what had been done to her. Such wives are not their husbands’ mothers, they said, for their mothers are only the women who gave birth to them. Men who speak that way are saying something wrong and false, though Allah pardons and forgives. And the verses set out what a man who had said it must do to make amends.

    When Aisha told the story, she began, “Blessed is He whose hearing takes in everything.” In another report she says that she had been at one side of the same room, and could not hear what Khawla said.

    If you are being wronged, both of Khawla’s ways are open to you. Tell Allah, and tell someone who can act on it.
