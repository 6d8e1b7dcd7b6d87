- quran: 39:18
  title: Follow the best of it
  meaning: >-
    Those who listen to what is said and follow the best of it: they are the ones Allah has guided, and they are the people of understanding.
  reflection: >-
    You will hear a great many words before tonight. The people praised here listen properly, and then choose the best to act on. That helps even with criticism that was clumsily given. If there is something true in it, take that part and use it, and feel free to leave the rest where it fell.

- quran: 41:34
  title: Answer with something better
  meaning: >-
    A good deed and a bad deed are not equal. Push back with what is better, and the one with whom you had enmity may suddenly be like a close friend.
  reflection: >-
    A sharp word invites a sharp reply, and both sides know how the rest will go. A decent answer breaks the pattern, and sometimes it reaches the person behind the rudeness. Try it on an everyday slight. Where someone is doing you real harm, the better response can be a firm limit and a call for help.

- quran: 42:43
  title: Forgiving takes strength
  meaning: >-
    And whoever is patient and forgives, that is truly a matter of great resolve.
  reflection: >-
    If forgiving is hard for you, the Quran agrees that it takes resolve. Just before this, it says there is no blame on those who defend themselves after being wronged. So pardon is yours to give, and it can go along with seeking help and staying safe. You might begin with a small grievance that you are tired of carrying.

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
    O people, We created you from a male and a female, and made you nations and tribes so that you may know one another. The most honoured of you with Allah is the most mindful of Him. Allah is All Knowing, All Aware.
  reflection: >-
    If you have ever been made to feel small for your accent, colour or family name, this verse sets that ranking aside. Honour with Allah rests on something in the heart, which only He can see. That leaves us free to be curious about each other. Is there someone you often pass whose name you could learn?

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
    Our Lord, forgive us and our brothers and sisters who went before us in faith, and leave no bitterness in our hearts towards those who believe. Our Lord, You are truly Tender and Merciful.
  reflection: >-
    These are good people praying, and they know that resentment can lodge in them too. They ask Allah to deal with it. If you have tried to reason yourself out of a grudge and it is still there, say this prayer with that person in mind. You do not have to feel warm towards them first.

- quran: 68:3-4
  title: A great character
  meaning: >-
    You will surely have a reward that never ends, and you are truly of great character.
  reflection: >-
    People were calling the Prophet ﷺ mad, and in answering them Allah praised his character. He knew the man they were misdescribing. You cannot control what is said about you either, but how you treat people remains yours. Choose one thing you love about the way he behaved, and try it with the next person you meet.

- quran: 90:17
  title: Urging each other to mercy
  meaning: >-
    And then to be one of those who believe, who urge one another to patience and urge one another to mercy.
  reflection: >-
    It is easy to tell a struggling friend to be patient. The verse pairs that with urging mercy, which asks something of everyone around the one who struggles. When a conversation turns harsh about somebody, you can be the voice that says, “Go easy on them, they have a lot to carry.”

- quran: 91:7-9
  title: Tending the soul
  meaning: >-
    By the soul and the One who formed it, and made known to it its wrongdoing and its mindfulness of Him: whoever purifies it has succeeded.
  reflection: >-
    Allah swears by the soul while saying that it knows both the wrong way and the right. So finding both in yourself is no cause for despair. Purifying it is ongoing work, like weeding a bed where good things are also growing. Pick one small habit to give less room to, and one that deserves more.
