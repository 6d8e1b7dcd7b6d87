- id: story-salih-and-the-camel
  title: Salih and the she-camel
  summary: A people who carve homes out of mountains are asked to let one animal graze and drink.
  source: Quran 7:73-74; Quran 7:77-79; Quran 11:61-67; Quran 26:155
  body: |-
    Thamud came after the people of Ad. They built palaces on the plains and carved houses out of the mountains. To them Allah sent their brother Salih, peace be upon him. Surah Hud gives his words. “My people, worship Allah,” he said. “You have no god but Him. He brought you out of the earth and settled you in it, so ask His forgiveness and turn back to Him. My Lord is near, and He answers.”

    “Salih,” they said, “we had such hopes of you before this. Are you forbidding us to worship what our fathers worshipped?” They told him that they had deep doubts about his call. He asked them to consider: if he had clear proof from his Lord, and had been given mercy from Him, who could help him against Allah if he disobeyed?

    They were given a sign. “This is Allah’s she-camel,” Salih told them. “Leave her to graze on Allah’s earth, and do her no harm, or a punishment will soon seize you.” Another surah adds that the water was to be shared. She would have her turn to drink, and they would have theirs on an appointed day.

    But they hamstrung her, and Salih told them that they had three more days to enjoy in their homes. When the command came, Allah in His mercy saved Salih and the believers with him. The blast seized the wrongdoers, and by morning they lay fallen in their houses. Elsewhere the Quran tells how Salih turned away from them and said, “My people, I brought you my Lord’s message and gave you sincere advice, but you have no love for those who advise you.”

    His parting words leave us with a question. Who is able to tell you something unwelcome, and how do you treat them afterwards?
