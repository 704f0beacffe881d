type: portfolio
title: Estimate a shopping bill
concepts:
  - estimating
  - decimals
minutes: 20
task: |-
  Choose six items from a receipt, a shop's website or your cupboard. Write down a price for each.

  Round each price and estimate the total. Then find the exact total by hand. Check it with a calculator.

  Cover any card details or names before you take a photo.
evidenceIdeas:
  - A photo of your list, with the rounded and exact prices
  - A photo of your written addition
  - A screenshot of your calculator check
reflectionPrompts:
  - How did you round the prices, and what was your estimate?
  - How did you add the exact prices, and what was the total?
  - How close was your estimate, and when will you use this skill?

rubric:
  - id: estimate
    title: Your estimate
    description: Explains how you rounded and estimated.
    marks: 2
    keyPoints:
      - Says how the prices were rounded
      - Gives the estimated total
    nextStep: Give one rounded price as an example, and your estimated total.

  - id: exact
    title: Your exact total
    description: Explains how you added and checked.
    marks: 2
    keyPoints:
      - Describes the method, such as lining up the decimal points
      - Gives the exact total and how it was checked
    mistakes:
      - wrong: Add the prices without lining up the decimal points.
        follows: Pence get added to pounds, so the total is wrong.
    nextStep: Say how you set out the sum and how you checked it.

  - id: compare
    title: What you learned
    description: Compares the two totals and looks ahead.
    marks: 2
    keyPoints:
      - Gives the difference between the estimate and the exact total
      - Names a time when estimating will be useful
    nextStep: Say how far apart the totals were, and where you will estimate next.
goodAnswer: |-
  I rounded each price to the nearest pound. £1.20, £2.85, £0.95, £3.10, £1.75 and £4.40 became 1, 3, 1, 3, 2 and 4. My estimated total was £14.

  I lined up the decimal points and added each column from the right. The exact total was £14.25, and I checked it with a calculator.

  The difference between my estimate and the exact total was 25p. Estimating will be useful when I shop with only £20.
