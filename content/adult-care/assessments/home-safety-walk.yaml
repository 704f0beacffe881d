type: practical
title: Check a route for hazards
concepts: [moving-safely, emergencies]
minutes: 20
task: Imagine that an unsteady adult with poor sight will stay in your home tonight. Check their route from the bed to the toilet, and to the way out. Keep the lights on. Do not lift anything heavy, climb or move another person. Keep people and personal details out of your photographs.
steps:
  - id: walk
    text: Walk both routes slowly. Look at the floor, the lighting and the space.
    needsEvidence: false
  - id: list
    text: List three possible hazards. Note how likely and how serious the harm is for each. Photograph your list.
    needsEvidence: true
  - id: control
    text: Make one small, safe change, such as moving shoes. Photograph the result.
    needsEvidence: true
  - id: exit
    text: Check that the way out is clear and that the door opens easily.
    needsEvidence: false
reflectionPrompts:
  - Which hazard had the highest risk, and how did you decide?
  - What did you change? What would you do differently in the home of a person you support?
  - What would you do if you found your guest on the floor with hip pain?
rubric:
  - id: risk
    title: Judging risk
    description: Explain how you ranked the hazards.
    marks: 2
    keyPoints:
      - Names a hazard that could cause a trip or fall
      - Considers how likely and how serious the harm is
    nextStep: Name one hazard, and give both parts of its risk.
  - id: control
    title: Making a change
    description: Explain your change, and how it would work in someone else's home.
    marks: 2
    keyPoints:
      - Removed the hazard instead of only warning about it
      - Would ask the person before moving their things
    nextStep: Say why your control works, and whose agreement you would need at work.
  - id: fall
    title: After a fall
    description: Say how you would respond.
    marks: 2
    keyPoints:
      - essential: Call 999 for a possible hip injury
      - Do not lift them, and keep them warm
    mistakes:
      - unsafe: Lift them or help them to stand.
        follows: If the hip is broken, moving them causes severe pain and can make the injury worse.
    nextStep: Say who you would call, and what you would do while you wait.
goodAnswer: |-
  The loose mat at the top of the stairs had the highest risk. A trip is likely there in the dark, and a fall down the stairs could be very serious.

  I took the mat away, because a warning is easy to forget at night. In another person's home, I would explain the risk and ask before I moved anything.

  I would call 999, because the hip could be broken. I would not lift them. I would cover them with a blanket to keep them warm, and stay with them.
