type: practical
title: Try a short survey
concepts: [measuring]
minutes: 20
task: |-
  Choose a service that people you know have used, such as a bus route or a shop.

  Ask up to five friends or relatives about it. You can message them. If you would rather not ask anyone, use five public reviews. Record no names.
steps:
  - id: write
    text: Write two questions. One asks whether they were satisfied. The other asks what would make it better.
    needsEvidence: false
  - id: ask
    text: Collect the answers in a small table. Take a photo of it.
    needsEvidence: true
  - id: score
    text: Work out the satisfaction score.
    needsEvidence: false
  - id: pattern
    text: Look for a point that more than one person made.
    needsEvidence: false
reflectionPrompts:
  - What was the score, and how did you work it out?
  - What would you change, and why?
  - How far can you trust your result?
rubric:
  - id: score
    title: The score
    description: Shows the method.
    marks: 2
    keyPoints: [Divides the satisfied people by all who answered., Gives the score as a percentage.]
    nextStep: Divide, and then multiply by 100.
  - id: use
    title: Using the result
    description: Draws a careful conclusion.
    marks: 2
    keyPoints:
      - Suggests a change that comes from the answers.
      - Says that a few people may not speak for everyone.
    nextStep: Link your change to a comment, and say how many people you heard from.
goodAnswer: |-
  Three of five people were satisfied with the bus. I divided 3 by 5 and multiplied by 100, so the score is 60%.

  Three people said that they never know when it is late. I would show live times at the stop.

  Five people may not speak for all passengers, so I would ask more first.
