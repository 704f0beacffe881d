type: practical
title: Rehearse a lift with an empty box
concepts: [manual-handling/lifting]
minutes: 10
task: |-
  Practise the movements of a good lift with an empty box. Stop if anything hurts.

  If bending is not right for you, draw the steps or talk someone else through them. This does not replace hands-on training at work.
steps:
  - id: route
    text: Choose where the box will go, and clear the route. Take a photo of it.
    needsEvidence: true
  - id: feet
    text: Stand close, with your feet apart and one a little forward.
    needsEvidence: false
  - id: rise
    text: Bend a little at the knees, hips and back. Hug the box and rise smoothly.
    needsEvidence: false
  - id: turn
    text: Turn by moving your feet. Put the box down, then slide it into place.
    needsEvidence: false
reflectionPrompts:
  - How did you prepare?
  - How did you stand, hold the box and turn?
  - What would you do if a real load felt too heavy?
rubric:
  - id: plan
    title: Planning
    description: Says what comes before a lift.
    marks: 2
    keyPoints:
      - Checks the route and the load first.
      - Would use an aid, split the load or get help if it was too heavy.
    nextStep: Say what you check, and what you do about a heavy load.
  - id: move
    title: Technique
    description: Describes the movements.
    marks: 3
    keyPoints:
      - Has the feet apart and the knees bent.
      - Keeps the load close.
      - Turns with the feet, with no twisting.
    nextStep: Describe your feet, where the box was and how you turned.
goodAnswer: |-
  I cleared the route and checked the box first. I stood with my feet apart and bent my knees. I kept the box close to my waist, and turned with my feet so that I did not twist.

  If a real load felt too heavy, I would split it, use a barrow or get help.
