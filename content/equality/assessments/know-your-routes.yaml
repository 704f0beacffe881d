type: portfolio
title: Make a speaking-up card
concepts: [speaking-up, prevention]
minutes: 15
task: |-
  Make a small card that tells a new starter what to do about harassment. Use your employer's policy, or invent a workplace.

  Show who they can tell and what to write down. Add one situation where the risk is higher, and a step that would reduce it.

  Use job titles, not names. Do not describe a real incident. This task is not a way to report one.
evidenceIdeas: [A photo of a handwritten card, A typed note or poster]
reflectionPrompts:
  - Who can a new starter tell, and what should they write down?
  - What would you say to someone who is afraid to report?
  - Where is the risk higher, and what could the employer do?
rubric:
  - id: routes
    title: Ways to report
    description: Tells a new starter how to raise a concern.
    marks: 2
    keyPoints:
      - essential: Gives a route other than the person's own manager.
      - Says to record facts, such as dates, words and witnesses.
    mistakes:
      - wrong: Say that they must confront the person first.
        follows: Someone who is afraid will never report.
    nextStep: Name two people who could be told, and list what a record holds.
  - id: rights
    title: Rights
    description: Reassures with facts.
    marks: 2
    keyPoints:
      - It is unlawful to punish someone for an honest complaint.
      - They do not need proof before they report.
    nextStep: Say how the law protects a person who speaks up.
  - id: risk
    title: Prevention
    description: Links a risk to an action.
    marks: 2
    keyPoints:
      - Names a situation with a higher risk.
      - Gives a step that the employer could take to reduce it.
    nextStep: Think about lone work, nights, alcohol or customers.
goodAnswer: |-
  A new starter can tell their supervisor, any other manager or HR. They should write down the date, the place, the exact words and who was there.

  I would say that they do not need proof, and that it is unlawful to punish them for an honest complaint.

  Our risk is highest when one person closes the shop alone. The employer could put two people on that shift.
