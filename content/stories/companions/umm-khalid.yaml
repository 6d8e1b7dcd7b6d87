- id: story-umm-khalid-little-cloak
  title: A little cloak for Umm Khalid
  summary: A small girl back from Abyssinia was given a patterned cloak, and a compliment in the language of that land.
  source: Sahih al-Bukhari 5823; Sahih al-Bukhari 5845; Sahih al-Bukhari 3874; Sahih al-Bukhari 3071
  body: |-
    Umm Khalid, may Allah be pleased with her, was a little girl when she arrived from Abyssinia. She later told of two things that happened when she was small.

    Some clothes were brought to the Prophet ﷺ, and among them was a small black cloak with a green or yellow pattern. “Who do you think we should give this to?” he asked. Nobody spoke. He said, “Bring me Umm Khalid.” She was carried in, and he took the cloak and put it on her with his own hands. “Wear it out, and wear it thin,” he said, which was a way of wishing her a long life. Then he told her, “Umm Khalid, this is sanāh!” It was the Abyssinian word for beautiful. In another of her tellings he runs his hand over the pattern, saying, “Sanāh! Sanāh!”

    She also remembered going to him with her father, wearing a yellow shirt. He admired it with the same Abyssinian word. Then she went and began playing with the seal of prophethood, the mark on his body, and her father told her off. “Let her be,” said the Prophet ﷺ. And he said to her three times over, “Wear it out and replace it.”

    One of those who handed down the story of the cloak adds a detail. A woman of his own family told him that she had seen it herself, on Umm Khalid.

    It takes very little time to admire what a child is wearing, or to learn one word from the place where someone used to live. They may still be telling people about it years later.
