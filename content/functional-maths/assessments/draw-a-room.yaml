type: practical
title: Draw a room to scale
concepts:
  - scale
  - area
minutes: 30
task: Measure the floor of a room and draw its plan to scale. You can use a table top instead. You need a tape measure or ruler, paper and a pencil. Measure only what you can reach without climbing or moving heavy things. Keep people and personal papers out of your photos.
steps:
  - id: measure
    text: Measure the length and the width. Write them down with their units.
    needsEvidence: true

  - id: choose
    text: 'Choose a scale that fits your paper, such as 1:50 for a room or 1:10 for a table.'
    needsEvidence: false

  - id: draw
    text: Draw the plan. Add one object to scale, and write the scale on the page.
    needsEvidence: true

  - id: calculate
    text: Work out the real area and perimeter.
    needsEvidence: true

  - id: check
    text: Measure one line on your plan. Change it back to a real length to check it.
    needsEvidence: false
reflectionPrompts:
  - Which scale did you choose, and how did you change one real length?
  - How did you find the area and the perimeter?
  - How did you check your plan, and what would you do differently?

rubric:
  - id: scale
    title: Using a scale
    description: Explains the scale with one of your measurements.
    marks: 2
    keyPoints:
      - States the scale
      - Shows a real length divided to get a drawing length
    nextStep: Give your scale, one real length and its length on the plan.

  - id: area
    title: Area and perimeter
    description: Explains both calculations, with units.
    marks: 2
    keyPoints:
      - Multiplies length by width and gives the area in square units
      - Adds all the sides for the perimeter
    mistakes:
      - wrong: Add the sides to find the area.
        follows: That gives the perimeter. You would order the wrong amount of flooring.
    nextStep: Write both sums and give the unit of each answer.

  - id: check
    title: Checking your work
    description: Describes a check and an improvement.
    marks: 2
    keyPoints:
      - Changes a drawing length back and compares it with the real length
      - Names one way to be more accurate
    nextStep: Say what your check showed and what you would change.
goodAnswer: |-
  I chose a scale of 1:50. The real length is 400 cm, so I divided by 50 to get a drawing length of 8 cm.

  For the area I multiplied length by width: 4 × 3 = 12 square metres. For the perimeter I added all the sides: 4 + 3 + 4 + 3 = 14 m.

  I changed the 6 cm width on my drawing back: 6 × 50 = 300 cm. That matches the real length of that wall. To be more accurate, I would measure each wall twice.
