- id: story-maryam-under-the-palm
  title: Maryam under the palm tree
  summary: Alone and in labour, Maryam wishes she had been forgotten. She is answered with water and dates.
  source: Quran 19:16-34
  body: |-
    Maryam, peace be upon her, had withdrawn from her family to a place in the east, and screened herself from them. Allah sent her the one He calls “Our Spirit”, whom commentators identify as the angel Jibril, peace be upon him, who appeared to her as a well-formed man. “I seek refuge from you with the Most Merciful,” she said, “if you fear Him.” He told her that he was only her Lord’s messenger, come to give her a pure son. She asked how she could have a son when no man had touched her. He said, “So it will be. Your Lord says: it is easy for Me.”

    She conceived, and went away with the child to a distant place. The pains of labour drove her to the trunk of a palm tree. “If only I had died before this,” she said, “and been utterly forgotten.”

    A voice called from below her. “Do not grieve. Your Lord has put a stream beneath you. Shake the trunk of the palm towards you, and it will drop fresh, ripe dates for you. So eat and drink, and be comforted.” If she saw anyone, she was to let them know that she had vowed a fast to the Most Merciful and would speak to nobody that day.

    She came to her people carrying the baby. They said that she had done something unheard of: her father had not been a bad man, nor her mother unchaste. She pointed to the child. “How can we talk to an infant in the cradle?” they asked. Then Isa, peace be upon him, spoke. “I am the servant of Allah. He has given me the Book and made me a prophet. He has made me blessed wherever I am, and charged me with prayer and charity as long as I live, and made me good to my mother.”

    You may find it a relief that Maryam’s cry is met with comfort, food and water, and no rebuke. If you ever wish that you were not here, tell someone who can help, and let yourself be looked after.
