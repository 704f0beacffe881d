type: practical
title: Mix a drink in a ratio
concepts:
  - ratio
  - fractions
  - percentages
minutes: 20
task: 'Mix a cold drink in the ratio 1:4, then work out a larger batch. You need a glass, a spoon, water, and some squash or juice. You can use two kinds of small object instead, such as coins and buttons.'
steps:
  - id: mix
    text: 'Mix 2 spoons of squash with the right amount of water for a ratio of 1:4.'
    needsEvidence: true

  - id: share
    text: Write the squash as a fraction and as a percentage of the whole drink.
    needsEvidence: false

  - id: batch
    text: Draw a bar model for 1,500 ml of the same drink. Find the squash and the water.
    needsEvidence: true

  - id: check
    text: Check that your two amounts add up to 1,500 ml.
    needsEvidence: false
reflectionPrompts:
  - How did you decide how much water to add?
  - What fraction and percentage of the drink is squash, and why?
  - How did you work out and check the larger batch?

rubric:
  - id: mix
    title: The first mix
    description: Explains how you used the ratio.
    marks: 2
    keyPoints:
      - There is 4 times as much water as squash
      - 2 spoons of squash need 8 spoons of water
    nextStep: Say what one part was and how many parts of water you used.

  - id: share
    title: The share of squash
    description: Links the ratio to a fraction and a percentage.
    marks: 2
    keyPoints:
      - There are 5 parts, so the squash is 1/5
      - That is 20%
    mistakes:
      - wrong: Say that the squash is 1/4 of the drink.
        follows: That compares squash with water, not with the whole drink. A batch made that way is too strong.
    nextStep: Count all the parts to find the bottom number.

  - id: batch
    title: The larger batch
    description: Explains the amounts and the check.
    marks: 2
    keyPoints:
      - Divides 1,500 by 5 to get 300 ml of squash
      - The water is 1,200 ml, and the amounts add up to 1,500 ml
    nextStep: Find one part, then both amounts, then add them to check.
goodAnswer: |-
  The ratio 1:4 means 4 times as much water as squash. So 2 spoons of squash need 8 spoons of water.

  There are 1 + 4 = 5 parts, so the squash is 1/5 of the drink. That is 20%.

  I divided 1,500 by 5 to get 300 ml of squash. The water is 4 × 300 = 1,200 ml. I checked that the amounts add up to 1,500 ml.
