- id: story-fatima-and-the-millstone
  title: Fatima and the millstone
  summary: Her hands hurt from grinding, so she went to ask for help. That night her father came to the house.
  source: Sahih al-Bukhari 5361; Sahih al-Bukhari 5362; Sahih al-Bukhari 3113; Jami at-Tirmidhi 3872 (sahih, al-Albani)
  body: |-
    Aisha remembered how Fatima, may Allah be pleased with them both, was welcomed by her father. The Prophet ﷺ would stand up, kiss her and seat her in his own place. When he came to see her, she did the same for him.

    The story of the millstone comes in other reports, from her husband Ali, may Allah be pleased with him. At home Fatima did the grinding herself, and the millstone hurt her hands. Hearing that some captives had been brought to her father, she went to ask for a servant. He was out. She told Aisha why she had come, and when he returned Aisha passed it on.

    Ali and Fatima had already gone to bed when the Prophet ﷺ arrived. They started to get up, but he said, “Stay where you are.” He sat down between them, so close that Ali could feel the coolness of his feet.

    “Shall I show you something better than what you asked for?” he said. “When you go to bed, say Subhānallāh thirty-three times, Alhamdu lillāh thirty-three times and Allāhu akbar thirty-four times. That is better for you both than a servant.” The words mean: glory be to Allah, all praise is for Allah, and Allah is greatest. In one telling, Ali adds that he never afterwards left them out.

    You can say these words tonight in the state in which they were first learned: already lying down, and tired from the day’s work.
