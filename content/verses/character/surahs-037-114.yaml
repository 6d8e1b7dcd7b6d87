- quran: 39:18
  title: Follow the best of it
  meaning: >-
    Those who listen to what is said and follow the best of it: they are the ones Allah has guided, and they are the people of understanding.
  reflection: >-
    You will hear a great many words before tonight. The people praised here listen properly, and then choose the best to act on. That helps even with criticism that was clumsily given. If there is something true in it, take that part and use it, and feel free to leave the rest where it fell.

- quran: 42:43
  title: Forgiving takes strength
  meaning: >-
    And whoever is patient and forgives, that is truly a matter of great resolve.
  reflection: >-
    If forgiving is hard for you, the Quran agrees that it takes resolve. Just before this, it says there is no blame on those who defend themselves after being wronged. So pardon is yours to give, and it can go along with seeking help and staying safe. You might begin with a small grievance that you are tired of carrying.

- quran: 49:6
  title: Check before you act
  meaning: >-
    You who believe, if a wrongdoer brings you news, find out the truth of it, in case you harm people out of ignorance and come to regret what you have done.
  reflection: >-
    A story can reach you from someone whose honesty you know nothing about, and be passed on with one tap. The verse has two parties in mind: the people who could be hurt, and you, who would have to live with having hurt them. When a message makes you angry with somebody, find out where it came from before it goes any further.

- quran: 49:12
  words: 1-17
  title: Leave the story unwritten
  meaning: >-
    You who believe, avoid much suspicion, for some suspicion is a sin. Do not spy, and do not speak ill of one another behind each other’s backs.
  reflection: >-
    A message goes unanswered, and within minutes you have a theory. Then comes the hunt for evidence, and then the telling of someone else. The verse lists those steps in the order we tend to take them, and the first is the easiest place to stop. Think of one innocent explanation, and spare yourself the rest.

- quran: 49:13
  title: Made to know one another
  meaning: >-
    O people, We created you from a male and a female, and made you nations and tribes so that you may know one another. The most honoured of you with Allah is the most mindful of Him. Allah is All-Knowing, All-Aware.
  reflection: >-
    If you have ever been made to feel small for your accent, colour or family name, this verse sets that ranking aside. Honour with Allah rests on something in the heart, which only He can see. That leaves us free to be curious about each other. Is there someone you often pass whose name you could learn?

- quran: 55:7-9
  title: Give full weight
  meaning: >-
    He raised the sky and set up the balance, so that you would not overstep in the balance. So weigh fairly, and do not make the balance fall short.
  reflection: >-
    In three short verses we go from the height of the sky to a pair of scales. Fair dealing belongs to the same order as the heavens. You may never weigh out goods, but you do measure out effort, credit and blame. The next time you tell someone about a disagreement, try giving the other person’s side its full weight.

- quran: 58:11
  words: 1-13
  title: Make room
  meaning: >-
    You who believe, when you are asked to make room in gatherings, make room, and Allah will make room for you.
  reflection: >-
    Shifting along so that someone can sit down is a tiny courtesy, and Allah attaches a promise to it. He does not even limit what kind of room He will make for you. Look out for the person at the edge, of a bench or of a conversation, who is unsure whether there is space for them.

- quran: 59:10
  words: 6-23
  title: A heart without grudges
  meaning: >-
    Our Lord, forgive us and our brothers and sisters who came to faith before us, and put no rancour in our
    hearts towards those who believe. Our Lord, You are truly tender and merciful.
  reflection: >-
    These are good people praying, and they know that resentment can lodge in them too. They ask Allah to deal with it. If you have tried to reason yourself out of a grudge and it is still there, say this prayer with that person in mind. You do not have to feel warm towards them first.

- quran: 68:3-4
  title: A great character
  meaning: >-
    You will surely have a reward that never ends, and you are truly of great character.
  reflection: >-
    People were calling the Prophet ﷺ mad, and in answering them Allah praised his character. You cannot control what is said about you, but how you treat people remains yours. Choose one thing you love about the way he behaved, and try it with the next person you meet.

- quran: 91:7-9
  title: Tending the soul
  meaning: >-
    By the soul and the One who formed it, and made known to it its wrongdoing and its mindfulness of Him: whoever purifies it has succeeded.
  reflection: >-
    Allah swears by the soul while saying that it knows both the wrong way and the right. So finding both in yourself is no cause for despair. Purifying it is ongoing work, like weeding a bed where good things are also growing. Pick one small habit to give less room to, and one that deserves more.
