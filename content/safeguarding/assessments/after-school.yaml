type: staged
title: What Poppy tells you
concepts: [disclosure, reporting, safe-conduct]
minutes: 6
situation: You help at an after-school club. It is 4:30 on Friday. Poppy is 8. Her stepfather collects her at 5:30.
stages:
  - id: secret
    text: Poppy is helping you to tidy. She says, “If I tell you something, will you promise not to tell?”
    diagram:
      kind: scene
      title: Tidying up
      backdrop: nursery
      things: [child, toys, toy-box, clock]
    choices:
      - best: Say that you will listen, but may need to get help.
        follows: She thinks for a while. Then she starts to talk.
        next: tells
      - wrong: Promise, so that she feels safe enough to talk to you.
        follows: She says, “He hurts me.” You now have a promise that you cannot keep.
        next: mend
  - id: mend
    text: Poppy says, “Remember, you promised.”
    next: tells
    choices:
      - best: Say sorry, and explain that you must get help.
        follows: She is cross, but she stays with you.
      - unsafe: Keep your promise.
        follows: Nobody can protect her unless you tell.
  - id: tells
    text: She says, “Craig hits me with his belt. He said I will get it tonight.”
    next: away
    choices:
      - best: Say, “You were right to tell me.”
        follows: You add that it is not her fault, and explain who you will tell.
      - wrong: Ask, “Does he do it when he is drunk? Does Mum help him?”
        follows: She nods to everything. It is now unclear which ideas were hers.
      - wrong: Ask to see under her top.
        follows: She is frightened. Looking for injuries is a doctor's job.
  - id: away
    text: The safeguarding lead, the deputy and the manager do not answer. It is 4:45.
    next: early
    choices:
      - best: Call children's social care now.
        follows: The social worker says that she is coming with the police.
      - unsafe: Leave a full written report for the lead to read on Monday.
        follows: Poppy would go home to the harm that she told you about. A colleague sees the note and calls social care.
  - id: early
    text: Craig arrives early. He is shouting, and tries to force his way in to take Poppy.
    next: write
    choices:
      - best: Keep Poppy away from him, and call 999.
        follows: The police arrive in minutes.
      - unsafe: Tell him what Poppy said, and ask if it is true.
        follows: He now knows that she told. She is in greater danger.
  - id: write
    text: The police and the social worker are now with Poppy. You sit down to write.
    ask: What do you write?
    choices:
      - best: Her exact words, your words and the times.
        follows: Your record is clear enough for a court. You ask your manager for some support too.
      - wrong: That Craig is a violent man who has abused her for years.
        follows: That is your conclusion. Her own words are lost.
