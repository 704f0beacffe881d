type: scenario
title: Price a delivery job
concepts:
  - money
  - units
  - measures
minutes: 15
situation: |-
  You run a small delivery firm in Ashford. A customer wants a crate taken to a site 160 km away by 11:00.

  Your driver, Lewis, plans to leave at 09:00. His average speed will be 40 mph. Use 5 miles = 8 km.

  The crate weighs 1,210 lb. Your small van can carry 500 kg and your large van can carry 900 kg. Lewis plans to take the small van. Use 1 kg = 2.2 lb.

  With either van, you charge £1.50 for each mile to the site, plus 20% VAT. The customer can spend up to £175 in total.
question: Will the plan work? Check the time, the load and the price. Show your working and say what you would change.

rubric:
  - id: time
    title: The journey time
    description: Checks the arrival time, using matching units.
    marks: 2
    keyPoints:
      - 160 km is 100 miles
      - 'The drive takes 2.5 hours, so he arrives late at 11:30'
    mistakes:
      - wrong: Divide 160 by 40 without changing kilometres to miles.
        follows: You get 4 hours, and plan for a drive that is 90 minutes too long.
    nextStep: Change the distance to miles, then divide by the speed.

  - id: load
    title: The load
    description: Compares the crate with the van's limit.
    marks: 2
    keyPoints:
      - The crate weighs 550 kg
      - It is too heavy for the small van
    mistakes:
      - unsafe: Send the crate in the small van.
        follows: The van is 50 kg over its limit. That is illegal, and it takes longer to stop.
    nextStep: Change pounds to kilograms before you compare.

  - id: price
    title: The price
    description: Works out the full price and compares it with the budget.
    marks: 2
    keyPoints:
      - The price is £150 before VAT
      - With VAT it is £180, which is £5 over the budget
    nextStep: Find the price for the miles, then add VAT.

  - id: plan
    title: Your decision
    description: Uses the results to recommend a plan.
    marks: 2
    keyPoints:
      - 'Take the large van and leave by 08:30'
      - Agree the price with the customer first
    nextStep: Give one action for each problem that you found.
goodAnswer: |-
  160 km is 160 ÷ 8 × 5 = 100 miles. At 40 mph the drive takes 2.5 hours, so Lewis arrives late, at 11:30.

  The crate weighs 1,210 ÷ 2.2 = 550 kg. It is too heavy for the small van.

  The price is 100 × £1.50 = £150 before VAT. With VAT it is £180, which is £5 over the budget.

  Lewis should take the large van and leave by 08:30. I would agree the price with the customer first.
