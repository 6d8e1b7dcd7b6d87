- id: story-sulayman-and-the-queen
  title: The ant, the hoopoe and the queen
  summary: Sulayman overhears an ant, learns something from a bird, and writes to the queen of Saba.
  source: Quran 27:16-44
  body: |-
    Sulayman, peace be upon him, had been taught the speech of birds, and his armies were made up of jinn, people and birds. As they came to a valley of ants, one ant cried, “Ants, go into your homes, or Sulayman and his armies will crush you without knowing it.” He smiled and laughed at her words. “My Lord,” he said, “move me to give thanks for the favour You have shown me and my parents, and to do good that pleases You.”

    He inspected the birds and found the hoopoe missing. It soon arrived, saying, “I have learned something that you have not.” In Saba it had found a woman ruling from a great throne, and she and her people prostrated to the sun. Sulayman sent it back with a letter, which began in the name of Allah and called them to come to him in submission.

    The queen consulted her chiefs, as she did before every decision. They spoke of their strength in war. She said that kings ruin the towns they enter, and she sent a gift instead. Sulayman refused it, saying that what Allah had given him was better, and warned that he would come with armies. Then he asked who could fetch her throne. One who had knowledge of the Book brought it in the blink of an eye. “This is from my Lord’s bounty,” said Sulayman, “to test whether I will be thankful or ungrateful.”

    When the queen came, she was invited into the palace. She took its floor for deep water, until he told her that it was smooth glass. “My Lord, I have wronged myself,” she said. “I submit, with Sulayman, to Allah, the Lord of the worlds.”

    We are used to calling hardship a test, and Sulayman gives that name to things going well. Twice in this story he is shown how much he has been given, and both times he speaks of thanks.
