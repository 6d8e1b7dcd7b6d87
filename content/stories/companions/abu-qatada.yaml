- id: story-abu-qatada-night-ride
  title: Abu Qatada’s night ride
  summary: He rode all night beside the Prophet ﷺ, steadying him as he dozed, and was told to take care of a jug.
  source: Sahih Muslim 681
  body: |-
    On a journey by night, Abu Qatada, may Allah be pleased with him, was riding beside the Prophet ﷺ when he saw him doze and lean from his camel. He propped him up without waking him. Later it happened again. Near dawn the Prophet ﷺ leaned so far that he almost fell, and as Abu Qatada steadied him he raised his head. “Who is this?” “Abu Qatada.” “How long have you been riding by me like this?” “All night.” He said, “May Allah protect you, as you have protected His Prophet.”

    A few others joined them, and they turned off the road to rest. “Watch over our prayer for us,” he said. But he was the first to wake, and the sun was already on his back. They jumped up in alarm. After riding on a little, he made ablution from Abu Qatada’s jug, leaving some water in it. “Look after your jug for us,” he said. “There will be a story to it.”

    They prayed the dawn prayer as they did every day. Afterwards the men whispered to each other about how they could make up for their neglect. “Do you not have an example in me?” he said. “There is no neglect in sleep. Neglect is leaving a prayer until the time of the next one comes.” Whoever missed one, he told them, should pray it on waking.

    They caught up with the others in the heat of the day and found them crying out with thirst. The Prophet ﷺ called for the jug. He poured and Abu Qatada served, and when people crowded in he said, “Behave well. Every one of you will have his fill.” At last only the two of them were left. Abu Qatada would not drink first, but the Prophet ﷺ said, “The one who serves the people drinks last.” So he drank, and then the Prophet ﷺ drank.

    If you ever wake to find the sun up and fajr gone, think of these travellers. You can get up and pray it, as they did.
