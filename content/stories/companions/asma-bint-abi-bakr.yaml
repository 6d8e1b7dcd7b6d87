- id: story-asma-of-the-two-belts
  title: Asma of the two belts
  summary: The food for the journey to Madinah was packed, and there was nothing to tie it with.
  source: Sahih al-Bukhari 3905; Sahih al-Bukhari 2979
  body: |-
    The Muslims were leaving Makkah for Madinah, and Abu Bakr, may Allah be pleased with him, had got ready to go too. The Prophet ﷺ told him, “Wait a while, for I hope to be given permission.” So he stayed in order to travel with him, and for four months he fed two riding camels on acacia leaves.

    One day the family was sitting at home in the heat of noon when someone said, “Here is the Messenger of Allah ﷺ, with his head covered.” He never came at that hour. “Only something serious has brought him now,” said Abu Bakr. The Prophet ﷺ came in and asked him to send out whoever was with him. “They are only your family,” Abu Bakr said. Then he heard the news: “I have been given permission to leave.” Abu Bakr asked to be his companion on the road, and the answer was yes.

    The household prepared for the two travellers as fast as it could. So far the account is from Abu Bakr’s daughter Aisha. Her sister Asma, may Allah be pleased with them both, tells the next part in a report of her own. She made up the food. But when the bag and the waterskin were ready, nobody could find anything to tie them with. “By Allah,” she told her father, “I can find nothing but my belt.”

    “Then tear it in two,” he said. “Tie the waterskin with one half and the food with the other.” She did, and was given a name for it: Dhāt an-Nitāqayn, the woman of the two belts. Aisha’s account mentions only the bag, tied with a piece of the belt. It goes on to tell how the two men left for a cave on Mount Thawr, where they hid for three nights before a guide led them away by the coast road.

    When you want to help and feel you have nothing suitable, it is worth a second look at what you already have with you.
