- id: story-day-of-the-red-sash
  title: The day of the red sash
  summary: A woman who lived in the mosque recited the same line of verse at every visit, until Aisha asked her why.
  source: Sahih al-Bukhari 439
  body: |-
    A woman had a tent, or a little hut, inside the mosque. She used to come to Aisha, may Allah be pleased with them both, and talk. She never sat down without reciting the same line of verse: “The day of the sash was one of our Lord’s wonders. It was He who saved me from the land of unbelief.”

    At last Aisha asked, “Why is it that you never sit with me without saying this?” So the woman told her.

    She was a black woman who had been the slave of an Arab clan. They had freed her, and she had stayed on with them. One day a young girl of theirs went out wearing a red sash made of leather strips. The girl put it down, or it fell off her. A bird of prey, a kite, flew over, saw it lying there, took it for meat and snatched it up. The family looked for it and could not find it, and they accused the freed woman. They searched her, and spared her no indignity in the search.

    “By Allah,” she said, “I was still standing there with them when the kite came over and dropped it. It fell right among them. I said, ‘This is what you accused me of, and I am innocent of it. There it is!’” After that she came to the Messenger of Allah ﷺ and became a Muslim.

    You can call a wrong a wrong, as she does. With time and a safe place to live, you may also come to see where Allah has led you since.
