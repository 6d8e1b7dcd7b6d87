- id: story-abd-ar-rahman-and-the-market
  title: Where is your market?
  summary: Offered half of a rich man’s property, a newcomer to Madinah blessed him and asked for directions.
  source: Sahih al-Bukhari 3780; Sahih al-Bukhari 2048; Sahih al-Bukhari 1275
  body: |-
    When the emigrants reached Madinah, the Prophet ﷺ made Abd ar-Rahman ibn Awf the brother of Sad ibn ar-Rabi, may Allah be pleased with them both. His new brother told him, “I am the wealthiest of the Ansar,” the Muslims of the city, and among the things he offered was to split his property in two and give him half.

    “May Allah bless your family and your wealth for you,” said Abd ar-Rahman. “Where is your market?” They showed him the way to the market of Banu Qaynuqa. He went in the morning and came back with a little profit, some dried curd and butter. He kept going, morning after morning.

    One day he came to the Prophet ﷺ with a trace of yellow scent on him. “What is this?” the Prophet ﷺ asked. He said that he had married. “How much did you give her?” “A date stone’s weight of gold.” Another telling adds that she was a woman of the Ansar, and that the Prophet ﷺ said, “Hold a wedding meal, even if it is only one sheep.”

    His son told of a later day, when Abd ar-Rahman had been fasting and food was set before him. He began to speak of Musab ibn Umayr, may Allah be pleased with him. “He was killed, and he was better than I am. He was shrouded in one cloak. If his head was covered his feet showed, and if his feet were covered his head showed. Then the world was spread out for us as it has been, and we fear that we have been given the reward of our good deeds early.” He wept until he left the food.

    Plenty can make us forget the people who never lived to see it. Who shared your own leaner days?
