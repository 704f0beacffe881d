type: scenario
title: Plan a community lunch
concepts:
  - fractions
  - percentages
  - percentage-change
  - ratio
minutes: 15
situation: |-
  You work for a caterer in Leicester. You are planning a lunch for 80 guests.

  1/4 of the guests want a vegan meal. Another 35% want a vegetarian meal. The rest want chicken.

  You need 20 litres of fruit drink. It is made from juice and water in the ratio 2:3.

  Table hire costs £96 after a 20% discount.

  Your colleague Meena has written this note: "Order 40 chicken meals. Buy 10 litres of juice. Tell the client that the discount saved £19.20."
question: Check each of the three statements in Meena's note. Show your working. Then say what the note should say, and explain one of her mistakes.

rubric:
  - id: meals
    title: The meals
    description: Checks the number of each kind of meal.
    marks: 2
    keyPoints:
      - 20 meals are vegan and 28 are vegetarian, which is 60% together
      - 32 chicken meals are needed
    nextStep: Find each group as a number of guests, then subtract from the total.

  - id: drink
    title: The drink
    description: Checks the amount of juice.
    marks: 2
    keyPoints:
      - There are 5 parts, so one part is 4 litres
      - 8 litres of juice are needed
    mistakes:
      - wrong: Buy 10 litres of juice.
        follows: That makes the ratio 1:1. The drink is too strong, and you pay for 2 extra litres.
    nextStep: Add the parts of the ratio and find one part first.

  - id: discount
    title: The discount
    description: Checks the saving on table hire.
    marks: 2
    keyPoints:
      - £96 is 80%, so the original price was £120
      - The saving is £24
    mistakes:
      - wrong: Find 20% of £96.
        follows: The discount came off the original price. The client is told a saving that is £4.80 too low.
    nextStep: Decide what percentage the price paid is, then work back to 100%.

  - id: explain
    title: Your explanation
    description: Gives a clear correction and a reason for one mistake.
    marks: 2
    keyPoints:
      - Tells Meena to change all three figures
      - Explains a mistake, such as finding 20% of the sale price instead of the original
    nextStep: Write the corrected note, and say how one wrong figure came about.
goodAnswer: |-
  1/4 of 80 is 20 vegan meals, and 35% of 80 is 28 vegetarian meals. That is 60% together. So 80 − 48 = 32 chicken meals are needed.

  The drink has 2 + 3 = 5 parts, so one part is 4 litres. We need 2 × 4 = 8 litres of juice.

  £96 is 80% of the original price, so that was 96 ÷ 0.8 = £120. The saving is £24.

  Meena should change all three figures, to 32 meals, 8 litres and £24. Her last mistake was finding 20% of the sale price instead of the original price.
