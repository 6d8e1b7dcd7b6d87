- id: story-ayyub-calls-out
  title: Ayyub calls to his Lord
  summary: The prophet remembered for his patience tells Allah plainly that he is suffering.
  source: Quran 21:83-84; Quran 38:41-44; Sahih al-Bukhari 3391
  body: |-
    The Quran does not name the affliction of Ayyub, peace be upon him, or say how long it lasted. It begins at the moment he called out to his Lord. “Suffering has touched me,” he said, “and You are the most merciful of all who show mercy.” In another passage he says, “Satan has touched me with weariness and pain.”

    Allah answered him. “Strike with your foot,” he was told. “Here is cool water to wash in and to drink.” Allah lifted the suffering that was on him. He gave him his family, and as many again with them, as a mercy from Himself and as a reminder for those who worship Him. And He said of him, “We found him patient. What an excellent servant! He was always turning back to Us.”

    The Prophet ﷺ told of another moment in Ayyub’s life. While he was bathing, a swarm of locusts made of gold came down on him, and he began scooping them into his garment. His Lord called to him, “Ayyub, have I not given you enough that you have no need of what you see?” He said, “Yes, my Lord. But I can never do without Your blessing.”

    If you worry that admitting to pain means failing at patience, think of Ayyub, who said that he was suffering and is still called patient. You can say it too, to Allah and to the people who are able to care for you.
