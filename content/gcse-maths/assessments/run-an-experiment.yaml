type: portfolio
title: Test a probability
concepts: [ outcomes, experiments ]
minutes: 25
task: |-
  List the outcomes for flipping two coins. Predict how many times you will get one head and one tail in 60 flips.

  Then flip two coins 60 times, and keep a tally. Work out the relative frequency after 10, 30 and 60 flips.
evidenceIdeas:
  - Your list or grid of outcomes
  - A photo of your tally
  - Your three relative frequencies
reflectionPrompts:
  - What did you predict, and why?
  - What were your relative frequencies?
  - How close was your prediction, and how could you get a better estimate?
rubric:
  - id: predict
    title: Your prediction
    description: Uses the outcomes to predict.
    marks: 2
    keyPoints:
      - Two of the four outcomes give one head and one tail
      - Expects about 30 in 60 flips
    nextStep: List every outcome, and count those that fit.
  - id: results
    title: Your results
    description: Shows how you used the tally.
    marks: 2
    keyPoints:
      - Divides the count by the number of flips
      - Gives relative frequencies after 10, 30 and 60 flips
    nextStep: Show one division in full.
  - id: compare
    title: Comparing
    description: Explains any difference.
    marks: 2
    keyPoints:
      - Results vary by chance
      - More trials give a more reliable estimate
    nextStep: Say what you would expect after many more flips.
goodAnswer: |-
  The outcomes are HH, HT, TH and TT. Two of the four give one head and one tail, so I expected about 30 in 60 flips.

  I divided the count by the number of flips. My relative frequencies were 0.7 after 10 flips, 0.6 after 30 and 0.55 after 60.

  I got 33 instead of 30, because results vary by chance. More trials would give a more reliable estimate.
