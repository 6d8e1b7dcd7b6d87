- id: story-isa-and-the-table
  title: Isa and the table
  summary: The disciples already believe, yet they ask for a meal from heaven to settle their hearts.
  source: Quran 3:48-53; Quran 5:110-115
  body: |-
    Allah taught Isa, peace be upon him, the Book and wisdom, the Torah and the Gospel, and sent him as a messenger to the Children of Israel. “I have come to you with a sign from your Lord,” he said. He would shape clay into the form of a bird and breathe into it, and by Allah’s leave it became a bird. By Allah’s leave he healed those born blind and those with leprosy, and brought the dead to life. “Allah is my Lord and your Lord, so worship Him,” he told them. “This is a straight path.”

    When Isa sensed their disbelief, he asked, “Who will be my helpers on the way to Allah?” The disciples said, “We are Allah’s helpers. We believe in Allah. Be our witness that we have submitted to Him.”

    Another surah tells how the disciples asked, “Isa, son of Maryam, can your Lord send down to us a table of food from heaven?” Some commentators hear doubt in this, and others only a way of asking “will He”. The words are also recited as “can you ask your Lord”.

    Isa said, “Be mindful of Allah, if you are believers.” They explained themselves. “We want to eat from it, and for our hearts to be at rest, and to know that you have told us the truth, and to be witnesses of it.”

    So Isa prayed. “O Allah, our Lord, send down to us a table from heaven, to be a festival for the first of us and the last of us, and a sign from You. And provide for us, for You are the best of providers.” Allah said, “I will send it down to you,” and warned that any of them who disbelieved after that would be punished as no one else had been.

    When someone tells us that their heart wants reassurance, we might remember how Isa, after his caution, hears the disciples out. We too can listen to the end, and then pray for them.
