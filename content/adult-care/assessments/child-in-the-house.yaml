type: staged
title: A child in the house
concepts: [safeguarding/duty, safeguarding/child-abuse, safeguarding/reporting]
minutes: 5
situation: You are a home care worker. You visit Ms Grant, who has multiple sclerosis. Her partner, Lee, and her son Alfie, aged 9, live with her.
stages:
  - id: school
    text: It is a school morning. For the third time this month, Alfie is at home, doing the washing. He looks thin and tired.
    diagram:
      kind: scene
      title: Ms Grant's home
      backdrop: home
      things: [child, wheelchair, bin-overflowing, clock]
    choices:
      - best: Note the facts, and tell your safeguarding lead today.
        follows: The lead starts to arrange help for the family.
        next: tells
      - wrong: Say nothing, because your client is his mother and not him.
        follows: Nobody else sees inside this home. Nothing changes.
        next: bruise
  - id: bruise
    text: At an evening visit, Alfie has finger-shaped bruises on his neck. He whispers, “Lee did it. He is back later.”
    next: night
    choices:
      - best: Say that he was right to tell, and that you will get help.
        follows: He nods. You now need to act tonight.
      - unsafe: Tell him that you will have a firm word with Lee when he gets home.
        follows: Alfie is terrified. That would put him in more danger.
  - id: tells
    text: At an evening visit, Alfie whispers, “Lee hits me. He is back later. Do not tell.”
    next: night
    choices:
      - best: Explain kindly that you must get help.
        follows: He is worried, but he knows what will happen.
      - wrong: Promise to keep it secret if he tells you more.
        follows: You will have to break that promise.
  - id: night
    text: You are outside in your car. The office is shut, and the on-call manager does not answer.
    next: record
    choices:
      - best: Call the council's out-of-hours team.
        follows: A social worker and the police visit that evening. You would call 999 if Lee came back first.
      - unsafe: Send an email for your manager to read in the morning.
        follows: Alfie has no protection tonight.
  - id: record
    text: You write your record. You also think about Ms Grant, who goes silent when Lee is near.
    choices:
      - best: Record Alfie's words, and raise her safety too.
        follows: She may be an adult at risk. Both are offered protection.
      - fair: Record Alfie's words only.
        follows: His account is clear. Nobody asks whether his mother is safe.
      - wrong: Write that Lee is a bully who obviously abuses them both.
        follows: That is opinion. The facts are lost.
