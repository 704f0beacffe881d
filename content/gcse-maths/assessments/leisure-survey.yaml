type: staged
title: Survey a leisure centre
concepts: [ sampling, trends, functional-maths/comparing-data ]
minutes: 7
situation: A leisure centre has 2,000 members. Its manager asks you whether it should open later.
stages:
  - id: sample
    text: You have time to ask 100 members.
    ask: How do you choose them?
    next: scale
    choices:
      - best: At random from the full list
        follows: Every member has the same chance.
      - wrong: Ask those who leave at closing time
        follows: Nearly all say yes. The manager doubts the result.
        next: bias
      - wrong: Ask the first to arrive in the morning
        follows: Nearly all say no. The manager doubts the result.
        next: bias
  - id: bias
    text: The manager asks how you could put this right.
    ask: What do you suggest?
    next: scale
    choices:
      - best: Start again with a random sample
        follows: That removes the bias.
      - wrong: Ask 200 more people at the same time of day
        follows: A larger biased sample is still biased. You take a random one instead.
  - id: scale
    text: In the random sample of 100, there are 35 who want later opening.
    ask: What do you report?
    next: trend
    choices:
      - best: About 700 members want it
        follows: 35% of 2,000 is 700, and it is an estimate.
      - fair: Exactly 700 members want it
        follows: The sum is right, but a sample gives only an estimate.
      - wrong: Only 35 members want it
        follows: That is only the sample. It suggests about 700.
  - id: trend
    text: Evening visits fell between January and August. The manager thinks that demand is falling.
    ask: What do you check?
    choices:
      - best: This August against last August
        follows: That separates the trend from the season.
      - wrong: Where the line would be in five years
        follows: That goes far outside the data. Compare the same month in different years.
