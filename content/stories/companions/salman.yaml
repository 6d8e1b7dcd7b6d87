- id: story-salman-visits-his-brother
  title: Salman stays the night
  summary: Abu ad-Darda fasted by day and prayed by night, until a guest insisted that he eat and sleep.
  source: Sahih al-Bukhari 1968
  body: |-
    The Prophet ﷺ had made Salman and Abu ad-Darda brothers to one another, may Allah be pleased with them both. One day Salman went to visit, and found Umm ad-Darda, may Allah be pleased with her, in worn work clothes. “What is the matter?” he asked. She said, “Your brother Abu ad-Darda has no need of this world.”

    Abu ad-Darda came in and made some food for his guest. Asked to eat some himself, he said, “I am fasting.” Salman answered, “I am not going to eat until you do.” So Abu ad-Darda ate.

    When night came, Abu ad-Darda went to stand in prayer. “Sleep,” said Salman, and he slept. Later he went to get up again, and again Salman said, “Sleep.” Only when the last part of the night had come did Salman say, “Now get up,” and the two of them prayed.

    Then Salman told him, “Your Lord has a right over you, your own self has a right over you, and your family has a right over you. So give each one that has a right its due.” Abu ad-Darda went to the Prophet ﷺ and told him about all this. The Prophet ﷺ said, “Salman has spoken the truth.”

    Advice is easier to take from a friend who has shared your meal and prayed beside you. Of Salman’s three rights, which has had least from you lately?
