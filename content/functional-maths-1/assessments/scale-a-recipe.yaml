type: practical
title: Change a recipe
concepts: [ratio]
minutes: 15
task: Choose a recipe with at least three amounts. Rewrite it for a different number of people. You do not need to cook it.
steps:
  - id: list
    text: Write down the amounts, and how many people they serve.
    needsEvidence: true
  - id: choose
    text: Choose a new number of people.
    needsEvidence: false
  - id: one
    text: Find each amount for one person.
    needsEvidence: false
  - id: multiply
    text: Multiply to find each new amount.
    needsEvidence: true
  - id: check
    text: Check that every amount has changed in the same way.
    needsEvidence: false
reflectionPrompts:
  - What was the recipe, and how did you change it?
  - How did you work out one of the new amounts?
  - How did you check your answers?
rubric:
  - id: method
    title: Your method
    description: Shows how the amounts were changed.
    marks: 2
    keyPoints:
      - Gives the old and new numbers of people
      - Shows dividing or multiplying for one amount
    nextStep: Divide to find the amount for one person. Then multiply.
  - id: result
    title: Your new recipe
    description: Gives the results and a check.
    marks: 2
    keyPoints:
      - Gives at least three new amounts with units
      - Describes a check
    nextStep: List each new amount with its unit, and say why it is sensible.
goodAnswer: |-
  My pancake recipe was for 4 people, and I changed it to serve 6. It used 200 g of flour. I divided by 4 to get 50 g, then multiplied by 6.

  The new amounts are 300 g of flour, 450 ml of milk and 3 eggs.

  To check, I saw that 6 people is 4 people and half as many again. Every amount had gone up by a half.
