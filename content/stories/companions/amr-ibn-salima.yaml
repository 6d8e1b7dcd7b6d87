- id: story-amr-the-young-imam
  title: The boy who led the prayer
  summary: Amr picked up the Quran from passing travellers. When his people needed an imam, nobody knew more than he did.
  source: Sahih al-Bukhari 4302
  body: |-
    Amr ibn Salima, may Allah be pleased with him, lived as a boy at a watering place on a road that people travelled. When riders passed, his people would ask them, “What is going on? What about this man?” The riders would say, “He claims that Allah has sent him, and has revealed this to him,” and they would repeat the words. Amr memorised them. It was, he said, as though they were being glued inside his chest.

    The Arab tribes were waiting to see what would happen. “Leave him and his people to it,” they said. “If he prevails over them, he is a true prophet.” When Makkah was won, every tribe hurried to accept Islam, and Amr’s father was the first of his people to go. He came home and said, “By Allah, I have come to you from one who really is the Prophet ﷺ.” He brought instructions on which prayer to pray at which time, and this one too: “When the time for prayer comes, let one of you give the call, and let whoever has the most Quran lead you.”

    They looked, and nobody had more Quran than Amr, because of all he had gathered from the riders. So they put him in front. He was six or seven years old.

    He had on a cloak that rode up whenever he prostrated, and a woman of the clan said, “Will you not cover your reciter’s backside for us?” So they bought cloth and cut him a shirt. “I was never so happy about anything,” Amr said, “as I was about that shirt.”

    Learning that comes in scraps still adds up. The verse or two you pick up on an ordinary day is being gathered just as Amr’s were.
