type: practical
title: Find π in your kitchen
concepts: [ functional-maths/area, circles-sectors, functional-maths/volume ]
minutes: 25
task: Measure three round objects, such as a plate, a mug and an unopened tin. Use them to estimate π. You need a ruler, and some string or a strip of paper.
steps:
  - id: measure
    text: Measure the diameter and the circumference of each object. Write them in a table.
    needsEvidence: true
  - id: divide
    text: Divide each circumference by its diameter.
    needsEvidence: true
  - id: sector
    text: Imagine a 60° slice of the largest circle. Work out its arc length.
    needsEvidence: false
  - id: volume
    text: Measure the height of one object that is a cylinder. Work out its volume.
    needsEvidence: true
reflectionPrompts:
  - What did your divisions give, and why are they not exactly π?
  - How did you find the arc length?
  - How did you find the volume?
rubric:
  - id: pi
    title: Your estimates
    description: Reports and explains your results.
    marks: 2
    keyPoints:
      - The results are close to 3.14
      - Measurements are never exact
    nextStep: Give your three results, and one reason why they differ.
  - id: arc
    title: The arc
    description: Shows how you found the arc length.
    marks: 2
    keyPoints:
      - 60° is one sixth of the circle
      - Divides the circumference by 6
    nextStep: Say what fraction of the circle the slice is.
  - id: volume
    title: The volume
    description: Shows the calculation, with its unit.
    marks: 2
    keyPoints:
      - Halves the diameter to get the radius
      - Multiplies π by the radius squared and the height
    nextStep: Write the sum with your own numbers in it.
goodAnswer: |-
  My results were 3.1, 3.2 and 3.15. They are close to 3.14. They differ because measurements are never exact, and my string stretched.

  60° is one sixth of the circle. I divided the circumference of the plate by 6: 78 ÷ 6 = 13 cm.

  I halved the diameter of the tin to get a radius of 3.7 cm. I multiplied π by the radius squared and the height of 11 cm. The volume is about 473 cm³.
