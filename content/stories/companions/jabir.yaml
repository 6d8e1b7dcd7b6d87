- id: story-jabir-slow-camel
  title: Jabir’s slow camel
  summary: The Prophet ﷺ bought a tired camel from a man with sisters to look after, then called him back.
  source: Sahih al-Bukhari 2097; Sahih al-Bukhari 2309
  body: |-
    Jabir ibn Abdullah, may Allah be pleased with him, was travelling with the Prophet ﷺ on a camel so slow and tired that he had fallen behind. The Prophet ﷺ came up to him and asked what was wrong. Then he got down, prodded the camel with his stick and said, “Ride.” Now Jabir had to hold it back from overtaking him.

    They talked as they went. The Prophet ﷺ asked whether he had married, and Jabir said he had. He had sisters, he explained, so he had chosen a woman who had been married before and could keep them together, comb their hair and look after them. Then the Prophet ﷺ asked, “Will you sell your camel?” Jabir said yes, and the sale was made.

    Jabir arrived in the morning and found the Prophet ﷺ at the door of the mosque. “Have you just come?” he asked. “Leave your camel, go in and pray two rak‘ahs.” Then he told Bilal, may Allah be pleased with him, to weigh out the price, and Bilal let the scale tip in Jabir’s favour.

    Jabir was walking away when he heard, “Call Jabir for me.” He thought, “Now he is going to give me the camel back,” and there was nothing he wanted less. The Prophet ﷺ said, “Take your camel, and its price is yours too.”

    Another of Jabir’s tellings differs in its details. There he offers the camel as a gift, but the Prophet ﷺ insists on buying it, lets him ride it as far as Madinah, and tells Bilal, “Pay him, and give him extra.” Jabir would never part with that little extra. It stayed in his bag.

    This gift came in the form of a sale. When you want to help someone, there may be a way that spares them from having to ask.
