type: portfolio
title: Make a monthly budget
concepts:
  - money
  - measures
minutes: 30
task: |-
  Make a monthly budget for an imaginary person. You do not need to share your own money details.

  Choose an hourly rate and the hours they work in a month. Treat this as their pay after tax. List at least five costs, including one that is paid yearly. Find what is left each month.

  Then choose an amount for them to save. Show what it grows to in 2 years at 4% compound interest a year.
evidenceIdeas:
  - A photo or screenshot of the budget
  - Your working for the pay and the yearly cost
  - A table of the savings for each year
reflectionPrompts:
  - How did you work out the income, and what was left?
  - How did you work out the interest for each year?
  - What one change would improve this budget, and by how much?

rubric:
  - id: budget
    title: The budget
    description: Explains the income, the costs and what is left.
    marks: 2
    keyPoints:
      - Multiplies the hourly rate by the hours
      - Subtracts the monthly costs, with the yearly cost divided by 12
    nextStep: Give the income, the total costs and the amount left.

  - id: interest
    title: The savings
    description: Explains how the savings grow.
    marks: 2
    keyPoints:
      - Adds 4% for the first year
      - Uses the new balance for the second year
    mistakes:
      - wrong: Add the same interest in both years.
        follows: That is simple interest. It leaves out the interest on the first year's interest, so the total is too low.
    nextStep: Give the balance at the end of each year.

  - id: improve
    title: An improvement
    description: Suggests a change and supports it with a figure.
    marks: 2
    keyPoints:
      - Names a realistic change
      - Says how much money it saves
    nextStep: Choose one cost to change and work out the effect.
goodAnswer: |-
  I multiplied the hourly rate by the hours: £12 × 120 = £1,440. Insurance is £240 a year, so I divided by 12 to get £20. All the monthly costs came to £1,290. I subtracted them, which left £150.

  They save £500. Adding 4% for the first year gives £520. The second year uses the new balance: 4% of £520 is £20.80, which gives £540.80.

  A realistic change is to take a packed lunch on 8 days a month. That saves £3 each time, which is £24 a month.
