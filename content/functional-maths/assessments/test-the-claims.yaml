type: staged
title: Check the claims in a report
concepts: [averages, comparing-data, probability, charts]
minutes: 7
situation: Your manager at a gym has drafted a report. She asks you to check each claim before it goes out.
stages:
  - id: typical
    text: Five members made 2, 3, 4, 5 and 26 visits last month. The draft says, "A typical member made 8 visits."
    ask: What do you advise?
    next: steady
    choices:
      - wrong: Keep it, because the mean is 8.
        follows: A trainer says that hardly anyone comes that often.
        next: outlier
      - best: Use the median, which is 4.
        follows: One keen member pulls the mean up. She changes the claim.
  - id: outlier
    text: You look again at 2, 3, 4, 5 and 26.
    ask: Why is the mean so high?
    next: steady
    choices:
      - best: One value is an outlier.
        follows: Yes. Four of the five are below the mean. The median of 4 is more typical.
      - wrong: The values were added wrongly.
        follows: The total of 40 is right. The 26 pulls the mean up, so she uses the median.
  - id: steady
    text: Both classes have a mean of 15 people. Yoga has a range of 4. Boxing has a range of 18.
    ask: Which has the more consistent numbers?
    next: chance
    choices:
      - wrong: Boxing
        follows: Its larger range means that the numbers vary more. Some weeks, the room is too small.
      - best: Yoga
        follows: Its smaller range means that the numbers change little. It can use the smaller room.
  - id: chance
    text: Each of two rowing machines has a 0.1 chance of a fault in a month. The faults are independent.
    ask: What is the chance that both have a fault?
    next: cause
    choices:
      - best: '0.01'
        follows: You multiply 0.1 by 0.1. It should happen in about 1 month in 100.
      - wrong: '0.2'
        follows: Both failing is less likely than one failing. Multiply to get 0.01.
  - id: cause
    text: A scatter diagram shows that members who buy more drinks are fitter. The draft says, "Our drinks make you fit."
    ask: What do you advise?
    choices:
      - wrong: Keep it, because the correlation is positive.
        follows: Correlation does not prove a cause. A member complains that the claim misleads.
      - best: Say only that the two are linked.
        follows: People who train more may also buy more drinks. She removes the claim.
