type: portfolio
title: Make your safeguarding contact card
concepts: [reporting, safe-conduct]
minutes: 15
task: Make a card that shows who you would tell about a concern. Use your workplace, your college or a place where you would like to work. Find your council's numbers on its website. Do not ring them as a test, and do not describe any real case.
evidenceIdeas: [A photograph of a handwritten card, A typed list of roles and numbers]
reflectionPrompts:
  - Who do you tell first, and who if they are away?
  - What do you do in an emergency, and at night?
  - What do you do if the concern is about the person in charge, or nothing is done?
rubric:
  - id: first
    title: At work
    description: Names the usual route.
    marks: 2
    keyPoints:
      - Tell the safeguarding lead the same day
      - Tell a deputy or manager if the lead is away
    nextStep: Name two roles, and say how soon.
  - id: urgent
    title: When it cannot wait
    description: Covers emergencies and nights.
    marks: 2
    keyPoints:
      - essential: Call 999 for immediate danger
      - Use the council's out-of-hours number
    nextStep: Say who answers when your workplace is shut.
  - id: above
    title: Going further
    description: Names another route.
    marks: 2
    keyPoints: [Go above the person concerned, Contact the council or the regulator]
    nextStep: Name someone inside, and someone outside.
goodAnswer: |-
  I would tell our safeguarding lead the same day. If she is away, I would tell the deputy.

  If someone is in immediate danger, I would call 999. At night, I would use the council's out-of-hours number, which is on my card.

  If it is about the manager, I would go to the owner. If nothing is done, I would contact the council or the regulator myself.
