- id: story-umm-salama-says-the-words
  title: Who is better than Abu Salama?
  summary: Umm Salama knew the prayer for a time of loss. When her husband died, she could not see how it might be answered.
  source: Sahih Muslim 918; Sahih Muslim 920
  body: |-
    Umm Salama, may Allah be pleased with her, had heard the Prophet ﷺ teach some words for a time of loss: “We belong to Allah, and to Him we return. O Allah, reward me in my loss, and give me something better in its place.” Any Muslim who said them when struck by misfortune, he said, would be given something better by Allah.

    Then her husband Abu Salama, may Allah be pleased with him, died. In a separate report she tells how the Prophet ﷺ came in and closed Abu Salama’s eyes. Some of the family cried out, and he told them, “Pray only for good for yourselves, because the angels say āmīn to what you say.” Then he prayed: “O Allah, forgive Abu Salama, raise his rank among the guided, and care in his place for those he leaves behind. Forgive us and him, Lord of the worlds. Make his grave spacious for him, and give him light in it.”

    The first report goes on with the question that she asked when he died: “Which of the Muslims is better than Abu Salama?” His had been the first household to emigrate to the Messenger of Allah ﷺ. Then she said the words she had been taught. As she puts it in another telling, Allah gave her the resolve.

    Afterwards a messenger came to her with a proposal of marriage. It was from the Prophet ﷺ. She answered, “I have a daughter, and I am a jealous woman.” He replied that they would pray to Allah to provide for her daughter, and that he would pray for the jealousy to be taken away. She married him, and when she told the story she said, “Allah gave me the Messenger of Allah ﷺ in his place.”

    You can say this prayer as she did, while still unable to picture any answer to it.
