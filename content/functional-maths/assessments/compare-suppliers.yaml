type: scenario
title: Choose between two couriers
concepts:
  - averages
  - probability
  - charts
minutes: 15
situation: |-
  You work at a dental laboratory in Derry. Parcels must reach a clinic within 40 minutes. You have tested two couriers five times each.

  Swift took 20, 22, 25, 43 and 50 minutes.

  Steady took 31, 33, 34, 35 and 37 minutes.

  Your manager, Orla, wants to use Swift because it had the quickest delivery. She also has a scatter diagram of last year's deliveries. It shows longer times on days when staff drank more hot drinks. She says, "Hot drinks cause delays, so we should remove the kettle."
question: Which courier do you recommend? Compare them using an average, the spread and the chance of being late. Then reply to Orla about the scatter diagram.

rubric:
  - id: average
    title: A typical time
    description: Works out the same average for both couriers.
    marks: 2
    keyPoints:
      - Swift has a mean of 32 minutes or a median of 25
      - Steady has a mean or median of 34 minutes
    nextStep: Find the mean or the median for each courier.

  - id: spread
    title: The spread
    description: Compares how much the times vary.
    marks: 2
    keyPoints:
      - The ranges are 30 minutes for Swift and 6 for Steady
      - Steady is more consistent
    nextStep: Subtract the lowest time from the highest, and say what that shows.

  - id: choice
    title: Your recommendation
    description: Uses the chance of being late to choose.
    marks: 2
    keyPoints:
      - Swift was late 2 times out of 5, or 40%
      - Choose Steady because it was never late
    mistakes:
      - wrong: Choose Swift because it is quicker on average.
        follows: On these figures, about 2 parcels in every 5 would reach the clinic late.
    nextStep: Count the deliveries over the time limit before you choose.

  - id: scatter
    title: The scatter diagram
    description: Says what the diagram does and does not show.
    marks: 2
    keyPoints:
      - Positive correlation does not prove a cause
      - Something else, such as cold weather, could explain both
    mistakes:
      - wrong: Agree that hot drinks cause the delays.
        follows: The kettle goes, the real cause stays, and deliveries are no quicker.
    nextStep: Name the pattern and ask what else could affect both things.
goodAnswer: |-
  Swift has a mean of 160 ÷ 5 = 32 minutes. Steady has a mean of 170 ÷ 5 = 34 minutes.

  The range is 50 − 20 = 30 minutes for Swift, and 37 − 31 = 6 minutes for Steady. So Steady is more consistent.

  Swift was late 2 times out of 5, which is 40%. I would choose Steady, because it was never late.

  The diagram shows positive correlation, but that does not prove a cause. Something else, such as cold weather, could explain both the drinks and the delays.
