- quran: 13:11
  words: 12-21
  title: Change from within
  meaning: >-
    Allah does not change how things stand with a people until they change what lies within them.
  reflection: >-
    The verse speaks of whole peoples, and it ties what happens among them to what goes on inside
    them. It is no verdict on why a particular hardship has come to you. It does mean that inward
    things carry weight, so one attitude reconsidered or one habit begun is worth the trouble, well
    before anything shows.

- quran: 14:1
  words: 2-16
  title: Out into the light
  meaning: >-
    A Book We have sent down to you, for you to lead people out of darkness into the light, by their Lord’s
    leave, onto the path of the Mighty, the Praiseworthy.
  reflection: >-
    The Prophet ﷺ is told what the Quran is for: it is a way out for people who are in the dark. It expects to
    find its readers there. So you can open it confused or low, without first getting into a better frame of
    mind. Read until one line gives you something to see by, and take that line with you.

- quran: 17:9
  title: The most upright way
  meaning: >-
    This Quran guides to what is most upright, and gives good news to the believers who do good
    deeds that a great reward is theirs.
  reflection: >-
    Often the choice before you is between several things that could all be defended. Time spent
    with the Quran trains your sense of which is the most upright. It also brings good news along
    with its directions, so when you next read, look out for what it promises as carefully as for
    what it asks.

- quran: 18:66
  title: Asking to be taught
  meaning: >-
    Musa said to him, “May I follow you, so that you teach me some of the right guidance you have been
    taught?”
  reflection: >-
    Musa, peace be upon him, was a prophet, and he made a tiring journey to find a servant of Allah who knew
    something he did not. On arriving he asked permission to be his student. Guidance often has to be learned
    from a person. If you have been puzzling over a question alone, think who could teach you, and ask them as
    courteously.

- quran: 19:76
  words: 1-5
  title: Guidance grows
  meaning: >-
    Allah gives more guidance to those who follow guidance.
  reflection: >-
    You may wish you could see the whole way before committing to any of it. This verse describes
    guidance arriving as people act on the share they already have. There is probably one right
    thing that is clear to you now, even if much else is foggy. Do that, and ask Him to show you the
    next.

- quran: 20:114
  title: More knowledge
  meaning: >-
    High above all is Allah, the true King. Do not hurry with the Quran before its revelation to you
    is complete, and say, “My Lord, give me more knowledge.”
  reflection: >-
    The Prophet ﷺ is told in one verse to slow down and to ask for more. Eagerness to learn and an
    unhurried pace belong together. If you feel embarrassed by how much of your religion you have
    yet to learn, remember who was first given this prayer, and be content to understand one more
    thing.

- quran: 24:35
  words: 1-40
  title: A lamp in a niche
  meaning: >-
    Allah is the Light of the heavens and the earth. The likeness of His light is a niche with a lamp in it.
    The lamp is in a glass, and the glass is like a glittering star. It is lit from a blessed tree, an olive
    of neither east nor west, whose oil all but shines before any fire has touched it. Light upon light. Allah
    guides to His light whoever He wills.
  reflection: >-
    The verse opens on the whole of the heavens and the earth, then draws close to a hollow in a wall where a
    lamp is burning. A niche is a small, plain place, and all its brightness comes from what is set inside it.
    Allah guides people to His light, and you can ask to be one of them.

- quran: 25:32
  title: A little at a time
  meaning: >-
    Those who disbelieve say, “Why was the Quran not sent down to him all at once?” It is sent this
    way so that We may make your heart firm with it, and We have recited it in measured order.
  reflection: >-
    The heart of the Prophet ﷺ was strengthened by revelation that kept arriving, portion after
    portion, as his life went on. Allah chose that pace deliberately. A verse each morning may seem
    a slight thing beside all that you have not read, but it is close to the way the Quran was first
    received.

- quran: 28:22
  title: Setting out unsure
  meaning: >-
    When he turned towards Madyan, he said, “I hope that my Lord will guide me to the right road.”
  reflection: >-
    Musa, peace be upon him, had just left his city in fear for his life. He faced in a direction
    and set off with a hope that he would be guided. Some decisions have to be made with no more
    certainty than that. Having thought and asked advice, you can start out and keep praying as you
    go.

- quran: 29:69
  title: Paths open to effort
  meaning: >-
    Those who strive for Our sake, We will surely guide to Our paths. Allah is truly with those who
    do good.
  reflection: >-
    The promise is made to people who are still striving, so finding it hard is no sign that you are
    doing it wrong. The verse also says “paths”, in the plural. The good that opens up for you,
    through caring for someone or learning or giving, may look different from what opens for a
    friend.

- quran: 33:21
  title: Someone to follow
  meaning: >-
    In the Messenger of Allah you have a beautiful example, for anyone who hopes for Allah and the
    Last Day and remembers Allah often.
  reflection: >-
    This verse stands in the middle of an account of a siege, when the believers were badly shaken.
    The example of the Prophet ﷺ is offered for days like those too. Choose one thing you know about
    how he treated people under strain, and try it at the point in your day that you expect to be
    hardest.
