- id: story-adam-and-the-way-back
  title: Adam and the way back
  summary: The first human beings make the first human mistake, and find words to return with.
  source: Quran 2:30-37; Quran 7:12; Quran 7:19-24; Quran 18:50; Quran 20:122
  body: |-
    Allah told the angels that He was placing a steward on the earth. They asked whether He would put there someone who would spread ruin and shed blood, when they themselves praised and glorified Him. He said, “I know what you do not know.”

    He taught Adam, peace be upon him, all the names. The angels could not give them, and said that they knew only what Allah had taught them. So Adam told them. When the angels were commanded to prostrate to Adam, they did so, but Iblis, who is elsewhere called one of the jinn, refused.

    Another surah gives his reason: “I am better than he is. You made me from fire and You made him from clay.” It goes on to tell how Adam and his wife were given the Garden to live in. They could eat wherever they liked, and were told to keep away from one tree. Satan whispered to them that it had been forbidden only so that they would not become angels or live for ever, and he swore that he had their good at heart. They tasted it. Their nakedness became plain to them, and they began covering themselves with the Garden’s leaves.

    Their Lord called to them: had He not forbidden them that tree, and told them that Satan was their open enemy? They said, “Our Lord, we have wronged ourselves. If You do not forgive us and have mercy on us, we will surely be among the lost.” They were sent down to live on the earth for a time. Other verses add that Adam received words from his Lord, who accepted his repentance, chose him and guided him.

    Read their prayer again and you will find that it blames nobody else, though they had been lied to under oath. It is short enough to learn, for the next time you have something to own up to.
