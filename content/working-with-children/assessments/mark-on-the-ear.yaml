type: staged
title: A mark on the ear
concepts:
  - safeguarding/child-abuse
  - safeguarding/disclosure
  - safeguarding/reporting
  - safeguarding/safe-conduct
minutes: 5
situation: You work in a pre-school. The safeguarding lead is Maria, who is also the manager.
stages:
  - id: see
    text: You help Jake, aged 3, to take off his hat. There is a dark bruise on and behind his ear.
    choices:
      - best: Say, “That looks sore. What happened?”
        follows: He says, “Daddy was cross.”
        next: next-step
      - wrong: Ask, “Did somebody at home hit you there?”
        follows: He nods, and then shakes his head. You have suggested an answer.
        next: next-step
      - unsafe: Ignore it. Children often get bruises.
        follows: Ears are rarely bruised in play.
        next: later
  - id: later
    text: At lunch, Jake flinches when you reach past him. He says, “Daddy hurt my ear.”
    next: record
    choices:
      - best: Reassure him, and tell Maria now.
        follows: Maria calls children's social care. Hours have been lost.
      - unsafe: Plan to ask his dad about it at home time.
        follows: That could put Jake in more danger. A colleague overhears and tells Maria.
  - id: next-step
    text: Jake goes to play. His dad will collect him at noon.
    next: record
    choices:
      - best: Get cover, and tell Maria now.
        follows: Maria calls children's social care straight away.
      - unsafe: Wait to hear what his dad says at noon.
        follows: Jake could go home unprotected. A colleague sees the bruise and tells Maria.
  - id: record
    text: Maria asks you for a record.
    next: phone
    choices:
      - best: Use a body map and his exact words.
        follows: You sign it, and add the date and time.
      - wrong: Take a clear photo of the bruise on your own phone.
        follows: Personal phones must never be used. Maria has to report that too.
  - id: phone
    text: Next week, you see a popular colleague take her own phone into the nappy room.
    choices:
      - best: Tell Maria straight away.
        follows: Maria deals with it. It may be innocent, but she needs to know.
      - unsafe: Say nothing, as she has a clear DBS check.
        follows: A check shows only the past. A broken rule goes unseen.
