- id: story-khadija-greeting-of-peace
  title: A greeting for Khadija
  summary: She was on her way with a dish when Jibril came ahead of her with a message from her Lord.
  free: true
  source: Sahih al-Bukhari 3820; Sahih al-Bukhari 3818; Sahih Muslim 2435; Sahih Muslim 2436; Jami at-Tirmidhi 3876 (sahih, al-Albani)
  body: |-
    Khadija, may Allah be pleased with her, was on her way to her husband, the Prophet ﷺ, carrying a dish. Before she reached him, the angel Jibril, peace be upon him, came.

    “Messenger of Allah,” he said, “here is Khadija coming, with a dish of food or drink. When she reaches you, give her greetings of peace from her Lord and from me. And give her the good news of a house in Paradise, made of qasab, where there is no noise and no tiredness.” A note in Tirmidhi explains that qasab here means pearl.

    The rest we know from several reports of Aisha, may Allah be pleased with her, who married the Prophet ﷺ three years after Khadija’s death. In one she says that he married no one else while Khadija lived. In another she says frankly that, though she had never seen Khadija, she was more jealous of her than of any of his other wives, because he mentioned her so much. Sometimes he would slaughter a sheep, cut it into joints and send them to Khadija’s friends.

    Now and then Aisha would say to him, “It is as though there had been no woman in the world but Khadija!” He would answer by recalling what she had been, one thing after another, and add, “And I had children by her.” Once, says a report in Sahih Muslim, he answered, “I was given her love as a gift.”

    If you miss someone who has died, there may be a friend of theirs who would be glad to hear from you.
