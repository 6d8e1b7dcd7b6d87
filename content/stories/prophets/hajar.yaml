- id: story-hajar-and-zamzam
  title: Hajar in the valley
  summary: Alone with her baby and an empty water-skin, a mother runs between two hills.
  free: true
  source: Sahih al-Bukhari 3364; Sahih al-Bukhari 3358; Quran 14:37
  body: |-
    Ibrahim, peace be upon him, brought Hajar and her son Ismail, peace be upon him, to Makkah while she was still nursing him. Nobody lived there and there was no water. Ibrahim left them under a large tree with a bag of dates and a skin of water, and turned to go.

    She followed him. “Ibrahim, where are you going, leaving us in this valley with nobody and nothing in it?” She asked again and again, and he did not turn round. Then she asked, “Is it Allah who commanded you to do this?” He said, “Yes.” She said, “Then He will not let us be lost,” and went back. Once he was out of their sight, Ibrahim raised his hands and prayed that people’s hearts would be drawn to them, and that they would be given fruit.

    The water ran out. The child writhed with thirst, and she could not bear to watch. She climbed Safa, the nearest hill, and looked for anyone at all. She came down, ran across the valley like someone at the end of her strength, climbed Marwah and looked again. There was no one. She did this seven times. The Prophet ﷺ said that this is why people go between the two hills.

    On Marwah she heard a voice. “Hush,” she told herself, and listened. There at the place of Zamzam was an angel, digging with his heel or his wing until water appeared. She banked it in with her hands and scooped it into the skin, and it kept welling up. She drank, and fed her child. “Do not fear being lost,” the angel said. “Here is the House of Allah, which this boy and his father will build. Allah does not let His people be lost.”

    When you search hard for help, you are in the company of Hajar, who was sure of Allah and still ran.
