- id: story-abu-bakr-shade-and-milk
  title: Shade and a cup of milk
  summary: Asked how he and the Prophet ﷺ had travelled by night, Abu Bakr remembered a rock, a shepherd and some cooled milk.
  source: Sahih al-Bukhari 3615
  body: |-
    Abu Bakr, may Allah be pleased with him, once bought a saddle, and the man who sold it asked him, “Tell me, what did the two of you do when you travelled by night with the Messenger of Allah ﷺ?” He meant their emigration to Madinah.

    They had gone on all night, Abu Bakr said, and into the next day, until it was high noon and the road was empty. A tall rock came into view, with shade that the sun had not reached, and they stopped there. He smoothed a place with his hands, spread a fur on it and said, “Sleep, Messenger of Allah, and I will keep watch around you.”

    While he was on watch, a shepherd came towards the rock with his flock, wanting the same shade. Abu Bakr asked whether the sheep had milk, and whether he would milk one. The shepherd said yes. “Brush the dust and hair off the udder,” Abu Bakr told him, and the shepherd milked a little into a wooden cup. Abu Bakr carried it back. He did not like to wake the Prophet ﷺ, but found him just waking. He poured water on the milk until it was cool to the bottom, and said, “Drink, Messenger of Allah.” As he told it: “He drank until I was content.”

    They set off once the sun had passed its height, and a rider named Suraqa came after them. “They have reached us,” said Abu Bakr. The Prophet ﷺ said, “Do not grieve. Allah is with us.” He prayed against the pursuer, whose horse sank to its belly. Suraqa asked them to pray for him instead, and promised to turn the search away. The Prophet ﷺ prayed for him, and Suraqa got free and sent back everyone he met. “He kept his word to us,” said Abu Bakr.

    You may know Abu Bakr’s contentment from looking after someone you love: they drink, and you are the one who feels satisfied.
