- quran: 14:24-25
  words: 1-21
  title: A word like a tree
  meaning: >-
    Have you not seen how Allah makes a comparison? A good word is like a good tree, its root firm and its
    branches in the sky, giving its fruit in every season by its Lord’s permission.
  reflection: >-
    Commentators take the good word to be, first of all, that there is no god but Allah, and much else grows
    from it. You may still be living on something true and kind that a person said to you years ago and has
    long forgotten. A sentence of yours could take root in somebody in the same way.

- quran: 15:85
  title: Letting go beautifully
  meaning: >-
    We created the heavens, the earth and all between them only with truth, and the Hour is surely
    coming. So overlook with a beautiful forgiveness.
  reflection: >-
    The call to forgive comes after an assurance that the world is founded on truth and that justice
    has its day. You can set a grievance down without fearing that it will count for nothing. Start
    with a small slight, and leave off reminding the person of it. Where harm is continuing, seek
    safety and help first.

- quran: 16:90
  title: Fairness and more
  meaning: >-
    Allah commands justice, doing good and giving to relatives, and He forbids indecency, wrongdoing
    and oppression. He counsels you so that you may take it to heart.
  reflection: >-
    When a situation is muddled, this verse gives you questions to ask in order. What would be fair
    here? Could I do a little better than fair? Is someone close to me being left out? Justice is
    named first, so kindness is never meant to cover up a wrong, including one done to you.

- quran: 17:53
  words: 1-10
  title: The better way to say it
  meaning: >-
    Tell My servants to say what is best. Satan stirs up trouble between them.
  reflection: >-
    Most things can be said in several ways, all of them true. Allah asks you to look for the best
    one, because a careless phrase gives trouble something to work with. Read your next difficult
    message once more before sending it. If someone has worded theirs badly, allow that they may
    have meant it better.

- quran: 20:44
  title: Soft words, even there
  meaning: >-
    Speak to him, both of you, with soft words, so that he may take heed or stand in awe.
  reflection: >-
    The man in question was Pharaoh. Musa and Harun, peace be upon them, were sent to tell him the
    truth in full, and to say it softly, leaving room for him to change. Whoever you need to
    disagree with is very likely easier than he was. You can keep your whole point and lower your
    voice.

- quran: 23:8
  title: Looking after a trust
  meaning: >-
    And those who take good care of their trusts and their promises.
  reflection: >-
    This is one line in a portrait of the believers who succeed. A trust can be as small as a
    borrowed book, or something a friend told you in confidence. If a promise has been weighing on
    you, caring for it might mean doing it now, or telling the person honestly that you need longer.

- quran: 23:96
  title: Answer with what is better
  meaning: >-
    Push back wrong with what is best. We know best what they say.
  reflection: >-
    The Prophet ﷺ was told this about people who denied his message. Wrong is to be pushed back, and you have
    a choice of what to push with. The best response might be a calm answer, a firm limit or bringing in
    someone who can help. Since Allah already knows exactly what was said, you can spare yourself the work of
    replaying it all day.

- quran: 25:63
  title: Walking lightly
  meaning: >-
    The servants of the Most Merciful are those who walk on the earth with an easy, humble step, and when
    ignorant people speak to them, they say, “Peace.”
  reflection: >-
    The description of Allah’s own servants starts out in the street, with how they walk and what
    they do when someone is rude. They seem to have nothing to prove. If you are offered an argument
    before lunch, you are free to wish the person well and carry on to where you were going.

- quran: 26:88-89
  title: A sound heart
  meaning: >-
    The day when neither wealth nor children will be of use, except for one who comes to Allah with
    a sound heart.
  reflection: >-
    Ibrahim, peace be upon him, looks ahead to the last day and finds one thing worth arriving with.
    It is something you can tend whatever your income or family circumstances. A heart can be sad
    and still be sound. Ask Allah to clear from yours one thing, an envy perhaps, that you would be
    glad to travel without.

- quran: 31:19
  words: 1-6
  title: Your pace and your voice
  meaning: >-
    Be measured in your walk, and lower your voice.
  reflection: >-
    Luqman’s advice to his son moves from the greatest matters of faith right down to footsteps and
    volume. Strain often shows in those two places before you know you are feeling it. They are also
    within reach when your mood is not. Take the next few minutes a little slower, and speak as if
    the listener were close.

- quran: 33:70-71
  words: 1-14
  title: Speak straight
  meaning: >-
    You who believe, be mindful of Allah and speak words that are straight and true. He will put
    your deeds right for you and forgive you your sins.
  reflection: >-
    You may not know how to mend everything that is out of order in your life. These verses ask two things of
    you, to be mindful of Allah and to speak straight, and He takes on the putting right. A straight word
    could be “I was wrong”, or “I cannot take that on”, or an honest answer when someone asks how you are.
