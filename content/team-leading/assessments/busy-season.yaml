type: staged
title: The busy season
concepts: [role-strategy, policies, outside-factors]
minutes: 6
situation: You lead a warehouse team. The firm's strategy is reliable delivery with less waste. You may arrange shifts, but only your manager can hire agency staff.
stages:
  - id: forecast
    text: A rival has closed. Orders will rise by a third next week, and you do not have enough hours.
    diagram:
      kind: scene
      title: The loading bay
      backdrop: warehouse
      things: [clock, sign-exit, boxes, forklift, worker, exit]
    choices:
      - best: Give your manager the figures, and suggest two agency staff.
        follows: She approves them that afternoon.
        next: rota
      - wrong: Say nothing. A good leader should be able to cope without help.
        follows: By Tuesday, you are 200 orders behind.
        next: behind
  - id: behind
    text: A packer suggests that everyone skips breaks on their nine-hour shifts.
    next: waste
    choices:
      - best: Keep the breaks, and tell your manager about the backlog now.
        follows: She finds help and warns customers. She wishes that she had known sooner.
      - unsafe: Agree for this week only, and thank the team for their effort.
        follows: The break is a legal right. A tired driver nearly hits someone.
  - id: rota
    text: Your draft rota has Kay finishing at 10 pm and starting at 6 am.
    next: waste
    choices:
      - best: Give the early start to someone who has had 11 hours of rest.
        follows: The shift is covered, and Kay gets her rest.
      - wrong: Leave it as it is, because Kay is reliable and has never complained.
        follows: Eight hours is too little. She makes errors all morning.
  - id: waste
    text: Cardboard prices have jumped. You notice small items going out in large boxes.
    next: data
    choices:
      - best: Try smaller boxes for a week, and measure cost and damage.
        follows: Cardboard use falls by a fifth, with no more breakages.
      - fair: Add more recycling bins beside each of the packing benches.
        follows: Recycling helps, but preventing the waste would save more.
      - wrong: Ignore it. Prices are outside your control.
        follows: The price is. The amount that you use is not.
  - id: data
    text: A packer is off sick. A colleague asks you what is wrong with him.
    choices:
      - best: Say only that he is away, and who is covering.
        follows: His health details stay private.
      - wrong: Tell her, as long as she promises not to pass it on.
        follows: Health details are sensitive personal data. She has no need to know.
