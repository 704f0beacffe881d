type: staged
title: Set up a festival stall
concepts: [ signed-numbers, factors-primes, functional-maths-1/multiply-divide ]
minutes: 7
situation: You are running a food stall at a weekend festival. There are a few things to settle before the gates open.
stages:
  - id: freezer
    text: Your freezer shows −11°C. Your checklist says that it should be −18°C or colder.
    ask: What do you record?
    next: packs
    diagram:
      kind: numberLine
      title: The freezer
      from: -20
      to: 0
      step: 1
      unit: °C
      marks: [ { at: -18, label: Target }, { at: -11, label: Now } ]
    choices:
      - best: It is 7 degrees too warm
        follows: −11 is 7 above −18. You wait for it to cool before you load it.
      - wrong: It is 7 degrees colder than it needs to be
        follows: −11 is nearer to zero, so it is warmer. It must cool by 7 degrees.
      - wrong: It is 29 degrees too warm
        follows: Both numbers are below zero. The gap is 18 − 11, which is 7.
  - id: packs
    text: Rolls come in packs of 12, and sausages in packs of 8. For a test batch, you want the smallest equal number of each.
    ask: How many of each do you get?
    next: balance
    choices:
      - best: '24'
        follows: That is 2 packs of rolls and 3 packs of sausages.
      - fair: '96'
        follows: The numbers match, but 24 would have matched too.
      - wrong: '4'
        follows: You cannot buy 4. That is a common factor, and you need a multiple.
        next: lists
  - id: lists
    text: Your helper writes two lists. One is 12, 24, 36, 48. The other is 8, 16, 24, 32, 40, 48.
    ask: Which is the lowest common multiple?
    next: balance
    choices:
      - best: '24'
        follows: It is the first number in both lists.
      - wrong: 12 × 8
        follows: That makes 96. It is a common multiple, but 24 comes first.
  - id: balance
    text: The stall's account shows −£45. That includes a £20 charge, which the organiser now cancels.
    ask: What is the new balance?
    choices:
      - best: You owe £25
        follows: Taking away a debt moves the balance up by £20.
      - wrong: You owe £65
        follows: That adds the charge again. Cancelling it gives −£25.
      - wrong: You have £25 to spend
        follows: You still owe money. The balance is −£25.
