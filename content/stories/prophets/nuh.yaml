- id: story-nuh-and-the-ship
  title: Nuh builds the ship
  summary: After centuries of calling people who would not listen, Nuh is told to build.
  source: Quran 29:14; Quran 71:5-10; Quran 11:36-44
  body: |-
    Nuh, peace be upon him, stayed among his people for a thousand years, less fifty. In the surah that bears his name, he tells how he called them by night and by day. He spoke to them in public and he spoke to them in private. “Ask your Lord to forgive you,” he said. “He is always ready to forgive.” They put their fingers in their ears and pulled their clothes over themselves, and the more he called, the further they ran.

    Another surah carries the story on. It was revealed to him that nobody else would believe, beyond those who already had. He was told not to distress himself over what they did, and to build a ship under Allah’s eyes and by His instruction. So he built. Whenever the leading men of his people went past, they laughed at him.

    The command came, and water gushed up from the oven. Some commentators take this to be a real oven, and others the face of the earth. Nuh was told to take on board a pair of every kind, his family except those already sentenced, and everyone who believed. Only a few had believed. “Come aboard,” he said. “In the name of Allah it sails and in His name it anchors. My Lord is Forgiving and Merciful.”

    The ship carried them through waves like mountains. Nuh saw his son standing apart and called, “My dear son, come aboard with us.” The son said that he would go to a mountain, which would keep him from the water. Nuh answered that nobody would be protected from Allah’s command that day, except those on whom He had mercy. A wave came between them, and the son was among the drowned. At last the word was given: “Earth, swallow your water. Sky, hold back.” The flood sank away, and the ship came to rest on al-Judi.

    If you have tried for years with little to show, that alone does not mean you have tried badly. Even a prophet cannot make the choice for someone he loves.
