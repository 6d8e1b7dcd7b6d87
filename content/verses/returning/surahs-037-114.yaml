- quran: 39:53
  title: Never lose hope of mercy
  meaning: >-
    Say, “My servants who have gone too far against their own selves, do not lose hope of Allah’s mercy. Allah
    forgives all sins. He is the Forgiving, the Merciful.”
  reflection: >-
    The people addressed here have gone too far, and Allah still calls them “My servants”. He speaks of what they did as harm to themselves, and the first thing He asks is that they keep hoping. If you have privately decided that one thing in your past is the exception, read the word “all” again, and bring that thing to Him.

- quran: 42:25
  title: He knows and He accepts
  meaning: >-
    It is He who accepts repentance from His servants and pardons bad deeds, and He knows what you do.
  reflection: >-
    With people, we sometimes fear that they would take their forgiveness back if they knew the whole story. Allah has the whole story already, and the verse puts His knowledge right next to His pardon. There is nothing left to come out later. You can tell it to Him just as it happened.

- quran: 50:32-34
  title: For all who keep returning
  meaning: >-
    This is what you were promised, for everyone who kept turning back and kept faith, who stood in awe of the Most Merciful unseen and came with a heart that returns. Enter it in peace. This is the Day of everlasting life.
  reflection: >-
    The Garden is promised here to someone who turns to Allah again and again. You may be embarrassed at how many fresh starts you have made. In this welcome, that habit is among the things praised. Make one more, and keep hold of it as well as you can.

- quran: 51:50
  title: Run to Allah
  meaning: >-
    So flee to Allah. I am a clear warner to you from Him.
  reflection: >-
    Everyone has somewhere they run when things get too much: the phone, the fridge, more work. The Prophet ﷺ was sent to point to a real refuge. People who are fleeing do not stop to make themselves presentable first. Go to Allah in whatever state you are in, even when it is your own mistake that you are running from.

- quran: 57:17
  title: Life for a dry heart
  meaning: >-
    Know that Allah brings the earth to life after its death. We have made the signs clear to you, so that you may understand.
  reflection: >-
    The verse before this one speaks of hearts that grew hard as time went by. Then, straight away, comes dead earth brought back to life. If it has been a long while since you felt anything in worship, you can take hope from that order. Dry soil takes in a light, steady rain best, so begin with a little each day.

- quran: 66:8
  words: 1-28
  title: An honest return
  meaning: >-
    You who believe, turn to Allah in sincere repentance. It may well be that your Lord will wipe away your bad deeds and admit you to Gardens with rivers flowing beneath them, on the Day when Allah will not put to shame the Prophet and those who believed with him.
  reflection: >-
    This call goes out to believers, so needing to repent is a normal part of having faith. What it asks for is sincerity: to be sorry, to stop, and to mean to do differently. You cannot see how strong you will be next month. You can be truthful with Allah this morning, and ask His help with the rest.

- quran: 68:32
  title: Hope after a mistake
  meaning: >-
    Perhaps our Lord will give us something better in its place. It is to our Lord that we turn in hope.
  reflection: >-
    The speakers had planned to keep the poor out of their orchard, and woke to find it ruined. They blamed one another, admitted their wrong, and then said this. Even people whose loss was their own doing could hope for something better from Allah. If you have spoiled something, you too can move on from blame to asking.

- quran: 71:10-11
  title: He is always forgiving
  meaning: >-
    I said, “Ask your Lord’s forgiveness, for He is ever ready to forgive. He will send you plentiful rain from the sky.”
  reflection: >-
    Nuh, peace be upon him, had called his people night and day to worship Allah, and they kept refusing.
    After all that, he still held out this promise to them if they would turn back: a Lord who would forgive,
    and be generous besides. However long you have put off your own return, it can begin with one
    astaghfirullāh.

- quran: 89:27-30
  title: The soul at peace
  meaning: >-
    O soul at peace, return to your Lord, pleased with Him and pleasing to Him. Come in among My servants, and
    come into My Garden.
  reflection: >-
    This is the welcome we hope to hear when a whole life has been lived, at the time Allah chooses. You may feel a long way from being a soul at peace. Such peace grows over years, through many small returns to Him on unsettled days. Ask Him for a little of it to live on between now and tonight.

- quran: 98:8
  words: 13-21
  title: Pleased with one another
  meaning: >-
    Allah is pleased with them, and they are pleased with Him. That is for whoever stands in awe of their Lord.
  reflection: >-
    We expect to hear that Allah is pleased with the people of the Garden, who believed and did good. The
    verse adds that they are pleased with Him. They had their losses and their unanswered questions, as you
    have, and in the end none of it has left a complaint. You can hope for that day even while some things are
    still hard to accept.

- quran: 110:3
  title: Praise, then ask forgiveness
  meaning: >-
    So glorify your Lord with praise and ask His forgiveness. He is always ready to accept those who turn back.
  reflection: >-
    The Prophet ﷺ was told to do this when victory came and people were entering the faith in crowds. Asking forgiveness belongs to good days too. It is a restful way to finish any piece of work: thank Allah for what went well, ask Him to cover what fell short, and then leave it with Him.
