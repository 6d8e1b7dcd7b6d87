- quran: 13:24
  title: Greeted for your patience
  meaning: >-
    “Peace be upon you, because you were patient. How excellent is the final home!”
  reflection: >-
    The angels say this as they come in through every gate to greet the people of Paradise. Of all
    the good those people did, it is their patience that gets mentioned. Much of yours leaves
    nothing to show: the reply you held back, the morning you got up anyway. It is known well enough
    to be named in a welcome.

- quran: 14:12
  title: He has shown us before
  meaning: >-
    Why should we not trust Allah, when He has guided us along our ways? We will bear with patience
    the hurt you do us. Let those who trust put their trust in Allah.
  reflection: >-
    The messengers, facing hostile people, reason from what has already happened: He guided us this
    far. They also call the hurt what it is. Think of one time when you could see no way forward and
    were shown one. That memory can steady you while you look for help with what hurts now.

- quran: 15:97-98
  title: When words hurt
  meaning: >-
    We know well that your chest grows tight at what they say. So glorify your Lord with praise, and
    be among those who prostrate.
  reflection: >-
    Words hurt the Prophet ﷺ, and Allah told him that He knew, down to the tightness in his chest.
    So there is no shame in being stung by a remark. After acknowledging the pain, the verses give
    him somewhere to take it. You might stay a little longer in your next prostration, or say
    subhānallāh where you sit.

- quran: 16:96
  title: What does not run out
  meaning: >-
    What you have runs out, and what is with Allah lasts. We will surely give those who were patient
    their reward according to the best of what they did.
  reflection: >-
    Money runs out, and so does energy, sometimes well before noon. What you have placed with Allah
    by being patient is still there. And the reward is measured by the best of what you did, which
    is a more generous standard than the one you probably use when you go over your own day.

- quran: 16:127
  title: Patience comes from Him
  meaning: >-
    Be patient; your patience comes only through Allah. Do not grieve over them, and do not feel
    hemmed in by what they plot.
  reflection: >-
    The command to be patient is followed at once by where patience comes from. Even the Prophet ﷺ, facing
    people who rejected him and schemed against him, was not expected to produce it out of himself. If yours
    is used up, you can ask for more as plainly as you would ask for bread, and ask just for enough to reach
    the next prayer.

- quran: 19:24-25
  title: Water and fresh dates
  meaning: >-
    Then a voice called to her from below her, “Do not grieve. Your Lord has placed a stream beneath you.
    Shake the trunk of the palm towards you, and it will drop fresh, ripe dates for you.”
  reflection: >-
    Maryam, peace be upon her, was alone and in labour, and had just wished that she had died before
    this. She was answered with comfort, water and food, without a word of blame. If you are very
    low, let care begin there for you too: drink, eat something, and tell someone you trust how
    things are.

- quran: 21:83
  title: Ayyub says it hurts
  meaning: >-
    Remember Ayyub, when he called to his Lord, “Suffering has touched me, and You are the most
    merciful of all who show mercy.”
  reflection: >-
    Ayyub, peace be upon him, is remembered for his patience, and here he is telling Allah that he
    suffers. Saying so took nothing away from it. His prayer holds just two facts, his pain and his
    Lord’s mercy, and he leaves them side by side. You can borrow it whole when you are too tired to
    compose your own.

- quran: 21:94
  title: No effort turned away
  meaning: >-
    Whoever does any good deeds as a believer will not have his effort go unacknowledged. We are
    writing it down for him.
  reflection: >-
    The verse speaks of effort, which you can give even when results refuse to come. Perhaps you
    have been caring for someone who cannot thank you, or working at a habit that keeps slipping.
    Allah says that He is writing it down for you, so the attempt you make this morning will be kept
    as well.

- quran: 28:10
  title: A heart held together
  meaning: >-
    The heart of Musa’s mother became empty. She would almost have given away his secret, had We not
    bound her heart firm so that she would be among the believers.
  reflection: >-
    She had received a promise from Allah Himself, and with her baby gone she still felt hollow. The
    Quran tells this without criticising her. It says that He held her heart together when she
    nearly could not. Feeling close to breaking can happen to a person of real faith, and you may
    ask for the same holding.

- quran: 30:60
  title: Keep your footing
  meaning: >-
    So be patient. Allah’s promise is true. Do not let those who have no certainty unsettle you.
  reflection: >-
    Waiting gets harder with a commentary running beside it, whether that is a shrug from someone
    you know or an hour of bleak opinions on a screen. The Prophet ﷺ was told to keep his balance by
    remembering whose promise he had. You are allowed to choose which voices get the first part of
    your morning.

- quran: 35:34
  title: When sorrow is over
  meaning: >-
    They will say, “All praise belongs to Allah, who has taken sorrow away from us. Our Lord is
    truly forgiving and appreciative.”
  reflection: >-
    These are the words of the people of Paradise, and they tell you something about the lives those
    people led: they knew sorrow. Being sad did not mean they were on the wrong road. Whatever you
    are grieving, the Quran lets you overhear a day when grief is spoken of as something that has
    gone.
