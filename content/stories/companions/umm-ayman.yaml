- id: story-umm-ayman-tears
  title: Why Umm Ayman wept
  summary: Two old friends visited the woman who had cared for the Prophet ﷺ as a child, and misread her tears.
  source: Sahih Muslim 2454; Sahih Muslim 1771
  body: |-
    Umm Ayman, may Allah be pleased with her, had known the Prophet ﷺ all his life. An early narrator records that she came from Abyssinia and had been a slave of his father, Abdullah. When Amina gave birth to him, his father had already died, and Umm Ayman looked after the child until he grew up. Then he set her free.

    In Madinah he was given some date palms, and he gave them to her. When the time came to return those trees to their owner, he gave her others from his own garden in their place.

    Another report takes up her story after the Prophet ﷺ had died. Abu Bakr said to Umar, may Allah be pleased with them both, “Come, let us visit Umm Ayman, as the Messenger of Allah ﷺ used to visit her.” When they reached her, she wept. “What makes you cry?” they asked. “What Allah has is better for His Messenger ﷺ.”

    She said, “I am not crying because I do not know that what Allah has is better for His Messenger ﷺ. I am crying because revelation has stopped coming from heaven.” Her answer moved them both to tears, and the two men who had been comforting her began to weep with her.

    A person in grief may already know the consoling thing you have come to say. Asking what hurts, and staying to hear it, can be the better part of the visit.
