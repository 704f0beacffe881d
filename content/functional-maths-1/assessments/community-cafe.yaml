type: staged
title: Open a community café
concepts: [percentages, percentages-of-amounts, ratio]
minutes: 7
situation: You are helping to open a café in a village hall. Money is short, so each choice matters.
stages:
  - id: offers
    text: Two shops sell the same fridge for £240. Shop A takes 1/4 off. Shop B takes 20% off.
    ask: Which offer do you choose?
    next: loan
    choices:
      - wrong: Either, because they are equal
        follows: The treasurer, Mo, says that one offer saves more.
        next: check
      - best: Shop A
        follows: 1/4 is 25%, which is more than 20%. You save £60.
      - wrong: Shop B
        follows: The treasurer, Mo, asks you to check before you pay.
        next: check
  - id: check
    text: Mo says, "A quarter of £240 is £60. What is 20% of £240?"
    ask: What do you say?
    next: loan
    choices:
      - wrong: £12
        follows: That divides by 20. Find 10% and double it to get £48. Mo buys from Shop A.
      - wrong: £20
        follows: 20% is a share, not £20. It is two lots of £24, which is £48. Mo buys from Shop A.
      - best: £48
        follows: 10% is £24, so 20% is £48. Shop A saves £12 more, so you buy there.
  - id: loan
    text: The café borrows £800 for 2 years, at 5% simple interest a year.
    ask: How much must it repay in total?
    next: squash
    choices:
      - wrong: £810
        follows: 5% of £800 is £40, not £5. The budget is £70 short.
      - wrong: £840
        follows: That has only one year of interest. The budget is £40 short.
      - best: £880
        follows: The interest is £40 a year, so £80 in all. The budget is right.
  - id: squash
    text: You need 10 litres of drink for the first day. It is squash and water in the ratio 1:4.
    ask: How much squash do you use?
    choices:
      - wrong: 1 litre
        follows: With 4 litres of water, that makes only 5 litres. It runs out by noon.
      - best: 2 litres
        follows: There are 5 parts of 2 litres. You add 8 litres of water, and it tastes right.
      - wrong: 2.5 litres
        follows: You divided by 4, but there are 5 parts. The drink is too strong.
