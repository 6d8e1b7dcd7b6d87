- id: story-umm-sulaym-barley-bread
  title: Umm Sulaym’s barley bread
  summary: She sent a few loaves to the Prophet ﷺ, and he came to her door with seventy or eighty guests.
  source: Sahih al-Bukhari 3578; Sahih Muslim 1771
  body: |-
    Abu Talha said to Umm Sulaym, may Allah be pleased with them both, “I have heard the voice of the Messenger of Allah ﷺ, and it is weak. I can tell he is hungry. Have you anything?” She said yes, and brought out some round loaves of barley. She wrapped them in part of a headscarf of hers, tucked them under the arm of her son Anas, may Allah be pleased with him, wound the rest of the scarf around him and sent him off.

    Anas found the Prophet ﷺ in the mosque with people around him, and stood there. “Did Abu Talha send you?” the Prophet ﷺ asked. Yes. “With food?” Yes. The Prophet ﷺ said to everyone with him, “Get up,” and set out. Anas went ahead of them and told Abu Talha.

    “Umm Sulaym,” said Abu Talha, “the Messenger of Allah ﷺ has come with all the people, and we have nothing to feed them!” She said, “Allah and His Messenger know best.”

    Abu Talha went out to meet him, and they came back together. “Bring what you have, Umm Sulaym,” said the Prophet ﷺ. She brought that same bread. He had it broken into pieces, and she squeezed a skin of butter over it. He said over it whatever Allah willed him to say, and then, “Let ten in.” Ten came in, ate until they were full, and left. “Let ten in,” he said again, and again after that, until every one of them had eaten his fill. There were seventy or eighty men.

    This meal began with someone listening closely enough to hear hunger in a voice. People near you may be saying as little about what they need.
