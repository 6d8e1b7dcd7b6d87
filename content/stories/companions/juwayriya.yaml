- id: story-juwayriya-four-phrases
  title: Juwayriya’s long morning
  summary: She sat in her place of prayer from dawn until the sun was high, and was given four phrases that weighed no less.
  source: Sahih Muslim 2726; Sahih Muslim 2140
  body: |-
    Her name had been Barra, one report says, until the Prophet ﷺ changed it to Juwayriya. She was one of his wives, may Allah be pleased with her, and the account of this morning is her own.

    He left her early, at the time of the dawn prayer. She was in her place of prayer when he went. He came back well into the forenoon, with the sun high, and she was sitting there still. “Have you been just as I left you, all this time?” he asked. She said, “Yes.”

    The Prophet ﷺ said, “Since leaving you I have said four phrases, three times over. If they were weighed against all that you have said today, they would match its weight.” This is also understood as “they would outweigh it”. Then he taught her the four: “Subhānallāhi wa bihamdih, ‘adada khalqih, wa ridā nafsih, wa zinata ‘arshih, wa midāda kalimātih.”

    They mean: “Glory and praise be to Allah, as many times as the number of His creatures, as much as pleases Him, as heavy as His Throne, and as plentiful as the ink of His words.” In another telling of the same morning, each of the four has its own beginning: glory be to Allah by the number of His creatures, glory be to Allah as much as pleases Him, and so on to the end.

    Some mornings leave you room to sit as long as Juwayriya did, and others give you a minute at the door. What she passed on fits into that minute.
