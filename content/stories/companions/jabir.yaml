- id: story-jabir-slow-camel
  title: Jabir’s slow camel
  summary: The Prophet ﷺ bought a tired camel from a man with sisters to look after, then called him back.
  source: Sahih al-Bukhari 2097; Sahih al-Bukhari 2309
  body: |-
    Jabir ibn Abdullah, may Allah be pleased with him, was travelling with the Prophet ﷺ on a camel so slow and tired that he had dropped to the very back. The Prophet ﷺ came up to him and asked what was wrong. Then he got down, prodded the camel with his stick and said, “Ride.” Now Jabir had to hold it back from overtaking him.

    They talked as they went. The Prophet ﷺ asked whether he had married, and Jabir said he had. His father had died and left daughters, he explained, so he had chosen a woman of experience who could keep his sisters together, comb their hair and look after them. On the way the Prophet ﷺ also said of the camel, “Sell it to me.” Jabir said, “It is yours, Messenger of Allah.” But he insisted on buying it, and said that Jabir could ride it as far as Madinah.

    Jabir arrived in the morning and found him at the door of the mosque. “Have you just come?” he asked. “Leave your camel, go in and pray two rak‘ahs.” Then he told Bilal, may Allah be pleased with him, “Pay him, and give him extra.” Bilal weighed out the price and let the scale tip in Jabir’s favour.

    Jabir was walking away when he heard, “Call Jabir for me.” He thought, “Now he is going to give me the camel back,” and there was nothing he wanted less. The Prophet ﷺ said, “Take your camel, and its price is yours too.” Jabir would never part with the little extra he had been paid. It stayed in his bag.

    This gift came in the form of a sale. When you want to help someone, there may be a way that spares them from having to ask.
