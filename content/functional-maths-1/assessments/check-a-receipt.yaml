type: portfolio
title: Check a receipt
concepts: [decimal-sums, rounding]
minutes: 15
task: |-
  Find a receipt with four or five items, or copy some prices from a shop.

  Estimate the total. Then add the exact prices on paper. Work out the change from a note that would cover it.

  Cover any card details before you take a photo.
evidenceIdeas:
  - A photo of the prices and your working
  - A typed list of the prices and your sums
reflectionPrompts:
  - How did you get your estimate?
  - What was the exact total, and how close were you?
  - How did you find the change?
rubric:
  - id: estimate
    title: Your estimate
    description: Shows how you got a rough total.
    marks: 2
    keyPoints:
      - Gives the rounded prices
      - Gives the estimated total
    nextStep: Round each price to the nearest pound, then add.
  - id: exact
    title: The total and the change
    description: Shows your exact working.
    marks: 2
    keyPoints:
      - Gives the exact total and compares it with the estimate
      - Gives the change and how it was found
    nextStep: Line up the points to add. Then count up to the note.
goodAnswer: |-
  My prices were £1.85, £3.20, £0.95 and £2.40. I rounded them to £2, £3, £1 and £2, so my estimate was £8.

  I lined up the points. The exact total was £8.40, which is 40p more than my estimate.

  I counted up 60p to £9, then £1 to £10. The change was £1.60.
