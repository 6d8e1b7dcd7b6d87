- id: story-dawud-the-working-king
  title: Dawud, the king who worked
  summary: He defeats Jalut and is given a kingdom, and he eats from the work of his own hands.
  source: Quran 2:249-251; Quran 34:10-11; Sahih al-Bukhari 2072; Sahih al-Bukhari 1131
  body: |-
    When Talut set out with his army, he told them that Allah would test them with a river. Whoever drank from it would not be one of his, unless he took just a scoop in his hand. All but a few drank. Once he and the believers had crossed, some said, “We have no strength today against Jalut and his forces.” But those who were sure of meeting Allah said, “How often a small company has overcome a large one, by Allah’s leave. Allah is with the patient.”

    They went out to face Jalut, praying, “Our Lord, pour patience over us and make our feet firm.” By Allah’s leave they won, and it was Dawud, peace be upon him, who killed Jalut. Allah gave him kingship and wisdom, and taught him what He willed.

    Another surah tells of other gifts. The mountains and the birds were told to echo his praise of Allah. Iron was made soft for him, and he was told to make full coats of mail and to measure the links with care. The Prophet ﷺ said that nobody has eaten better food than what their own hands worked for, and that Allah’s prophet Dawud used to eat from the work of his hands.

    The Prophet ﷺ also said that the prayer Allah loves most is Dawud’s prayer, and the fasting He loves most is Dawud’s fasting. Dawud would sleep for half the night, stand in prayer for a third, and sleep again for the last sixth. He would fast one day and eat the next.

    The worship that is praised so highly here has sleep and meals built into it. Whatever pattern you choose for yourself can have room for rest as well.
