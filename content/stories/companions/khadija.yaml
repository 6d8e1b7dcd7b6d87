- id: story-khadija-greeting-of-peace
  title: A greeting for Khadija
  summary: She was on her way with a dish when Jibril came ahead of her with a message from her Lord.
  free: true
  source: Sahih al-Bukhari 3820; Sahih al-Bukhari 3818; Sahih al-Bukhari 3816; Sahih Muslim 2435; Sahih Muslim 2436; Jami at-Tirmidhi 3876 (sahih, al-Albani)
  body: |-
    Khadija, may Allah be pleased with her, was on her way to her husband, the Prophet ﷺ, carrying a dish. Before she reached him, the angel Jibril came.

    “Messenger of Allah,” he said, “here is Khadija coming, with a dish of food or drink. When she reaches you, give her greetings of peace from her Lord and from me. And give her the good news of a house in Paradise, made of pearl, where there is no noise and no tiredness.”

    The Prophet ﷺ married no one else while she lived, and after her death he went on speaking of her. We know how often from Aisha, may Allah be pleased with her, who married him three years later. Aisha had never seen Khadija, yet she said frankly that she was more jealous of her than of any of his other wives, because he mentioned her so much. Sometimes he would slaughter a sheep, cut it into joints and say, “Send it to Khadija’s friends.” He gave them enough to go round.

    Now and then Aisha would say to him, “It is as though there had been no woman in the world but Khadija!” He would answer by recalling what she had been, one thing after another, and add, “And I had children by her.” Once he said, “I was given her love as a gift.”

    If you miss someone who has died, there may be a friend of theirs who would be glad to hear from you.
