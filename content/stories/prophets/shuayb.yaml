- id: story-shuayb-and-the-scales
  title: Shuayb and the scales
  summary: The traders of Madyan cannot see what prayer has to do with their money.
  source: Quran 11:84-94
  body: |-
    To Madyan, Allah sent their brother Shuayb, peace be upon him. “My people, worship Allah,” he said. “You have no god but Him. And do not give short measure or short weight. I can see that you are well off, and I fear for you the punishment of a day that will close in on all sides.” He told them to fill the measure fairly, and to stop cheating people of what was theirs. What Allah left them would be better for them, if they were believers.

    “Shuayb,” they said, “does your prayer tell you that we must give up what our fathers worshipped, or stop doing as we like with our own money? And you such a forbearing, sensible man!”

    He answered that he had no wish to go and do the very thing he was forbidding them. “I only want to put things right, as far as I am able. My success comes only through Allah. On Him I rely, and to Him I turn.” He urged them not to let their quarrel with him bring on them what had come to earlier peoples. “Ask your Lord’s forgiveness and turn back to Him. My Lord is Merciful and Loving.”

    They said that they did not understand much of what he told them, and that he looked weak to them. If it were not for his clan, they would have stoned him. “Does my clan count for more with you than Allah?” he asked. He told them to carry on in their way, as he would in his, and to watch, as he would be watching. When the command came, Allah in His mercy saved Shuayb and those who believed with him, and the blast seized the wrongdoers.

    Most of us hold a measure of some kind, in a bill, a promise or an hour owed to someone. The question thrown at Shuayb is worth asking in earnest: what does your prayer tell you about it?
