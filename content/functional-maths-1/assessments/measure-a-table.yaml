type: practical
title: Measure a table top
concepts: [metric-units, perimeter-area]
minutes: 15
task: Measure a rectangular table, tray or book with a tape or ruler. Work out its perimeter and its area.
steps:
  - id: guess
    text: Guess the length and width first.
    needsEvidence: false
  - id: measure
    text: Start from the 0 mark, and measure both to the nearest centimetre.
    needsEvidence: false
  - id: sketch
    text: Draw a sketch and label it.
    needsEvidence: true
  - id: perimeter
    text: Work out the perimeter in centimetres, then in metres.
    needsEvidence: false
  - id: area
    text: Work out the area.
    needsEvidence: true
reflectionPrompts:
  - What did you measure, and how close was your guess?
  - How did you find the perimeter, and what is it in metres?
  - How did you find the area?
rubric:
  - id: measure
    title: Your measurements
    description: Records what you measured.
    marks: 2
    keyPoints:
      - Gives the length and width with units
      - Compares them with the guess
    nextStep: Write both measurements with their units, next to your guesses.
  - id: edge
    title: The perimeter
    description: Shows the distance round the edge.
    marks: 2
    keyPoints:
      - Adds all four sides
      - Changes the result to metres
    nextStep: Add four sides, then divide by 100.
  - id: area
    title: The area
    description: Shows the size of the surface.
    marks: 2
    keyPoints:
      - Multiplies length by width
      - Uses square units
    nextStep: Multiply the two measurements, and write cm².
goodAnswer: |-
  I guessed that my table was 100 cm by 50 cm. It measured 120 cm long and 60 cm wide, so my guess was a little small.

  I added all four sides: 120 + 60 + 120 + 60 = 360 cm. That is 3.6 metres.

  I multiplied the length by the width. The area is 7,200 cm².
