type: scenario
title: Check a garden order
concepts:
  - area
  - volume
  - scale
minutes: 15
situation: |-
  You work for a landscaper in Perth. A garden drawing has a scale of 1:200.

  The garden is a rectangle, 7 cm by 5 cm on the drawing. It will be covered in turf, except for one round pond.

  The real pond will be a cylinder, 6 m across and 50 cm deep. Use π = 3.14.

  Your colleague Fraser plans to order 140 m² of turf. He also plans to book one skip for the soil from the pond. The skip holds 6 m³. The client does not want to pay for much spare turf.
question: Is Fraser's order right? Show how you find the real sizes, the turf and the soil. Then say what you would order.

rubric:
  - id: scale
    title: The real size
    description: Uses the scale of the drawing.
    marks: 2
    keyPoints:
      - 1 cm on the drawing stands for 2 m
      - The garden is 14 m by 10 m
    nextStep: Multiply each length by the scale, then change to metres.

  - id: turf
    title: The turf
    description: Finds the area that needs turf.
    marks: 2
    keyPoints:
      - The pond covers 28.26 square metres
      - The turf area is 111.74 square metres
    mistakes:
      - wrong: Use 6 m as the radius.
        follows: The pond comes out four times too big, so you order far too little turf.
    nextStep: Use the radius to find the pond's area, then subtract it.

  - id: soil
    title: The soil
    description: Finds how much soil is dug out.
    marks: 2
    keyPoints:
      - Changes the depth to 0.5 m
      - The volume of soil is 14.13 cubic metres
    nextStep: Put the depth in metres and multiply by the pond's area.

  - id: order
    title: Your order
    description: Turns the results into a sensible order.
    marks: 2
    keyPoints:
      - Order less turf, about 112 to 120 square metres
      - One skip is too small, so book three
    mistakes:
      - wrong: Keep Fraser's order.
        follows: The client pays for 28 square metres of spare turf, and over half of the soil has no skip.
    nextStep: Compare each result with the order, and round up to what you can buy.
goodAnswer: |-
  1 cm on the drawing stands for 200 cm, which is 2 m. So the garden is 14 m by 10 m, or 140 square metres.

  The pond has a radius of 3 m. It covers 3.14 × 3 × 3 = 28.26 square metres. The turf area is 140 − 28.26 = 111.74 square metres.

  The depth is 0.5 m. The volume of soil is 28.26 × 0.5 = 14.13 cubic metres.

  Fraser's order is not right. I would order less turf, about 115 square metres. One skip is too small, and two hold only 12 cubic metres, so I would book three.
