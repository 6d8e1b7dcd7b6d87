- id: story-kab-tells-the-truth
  title: Kab had no excuse
  summary: He could have talked his way out of trouble. He told the truth, and waited fifty nights for the answer.
  source: Sahih al-Bukhari 4418; Quran 9:118
  body: |-
    Kab ibn Malik, may Allah be pleased with him, meant to join the expedition to Tabuk. Each morning he went out to get ready, came home with nothing done and told himself, “I can manage it.” The others left, and he never set out after them.

    When the Prophet ﷺ returned, more than eighty men came with excuses, and he accepted their word. Kab had thought of lying too. Instead he said, “I have a gift for argument. But if I tell you the truth, though it angers you, I can hope for Allah’s pardon. By Allah, I had no excuse. I was never stronger or better off.” The Prophet ﷺ said, “This one has told the truth. Go, until Allah decides about you.”

    The Muslims were told not to speak to Kab, or to two others who had said the same. He went to the prayers and walked through the markets, and nobody talked to him. He would greet the Prophet ﷺ and wonder whether his lips had moved in reply. A letter came from the king of Ghassan, inviting him to leave and be well treated. Kab put it in the oven.

    After fifty nights he was sitting on his roof, having prayed fajr, and the whole wide earth felt narrow. Then a voice shouted from the hill: “Kab ibn Malik, good news!” He fell in prostration. Allah had accepted their repentance. Kab gave both his garments to the man who had shouted, borrowed two more and went to the mosque. The face of the Prophet ﷺ was shining with joy. “Be glad,” he said, “of the best day you have had since your mother bore you.” Kab said, “Allah saved me by the truth,” and promised to speak nothing else as long as he lived.

    If you have owned up to something and things have only grown harder, you may still be in the middle of the story.
