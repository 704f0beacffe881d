type: staged
title: Book a hall
concepts: [ equations, harder-equations, forming-equations, inequalities, sequences ]
minutes: 7
situation: You are planning an awards evening. Hall A costs £60 plus £8 a guest. Hall B costs £150 plus £5 a guest.
stages:
  - id: same
    text: The halls cost the same when 8n + 60 = 5n + 150.
    ask: For how many guests is that?
    next: budget
    choices:
      - best: '30'
        follows: Both halls then cost £300. With more guests, Hall B is cheaper.
      - wrong: '70'
        follows: Hall A would cost £620, and Hall B £500. You look at the steps again.
        next: step
      - wrong: '210'
        follows: The two prices do not match. You look at the steps again.
        next: step
  - id: step
    text: You take 5n from both sides, and get 3n + 60 = 150.
    ask: What comes next?
    next: budget
    diagram: { kind: tiles, title: 3n + 60 = 150, letter: n, left: { x: 3, ones: 60 }, right: { ones: 150 } }
    choices:
      - best: Subtract 60, then divide by 3
        follows: 3n = 90, so n = 30.
      - wrong: Add 60 to 150, then divide by 3
        follows: Undo adding by subtracting. 3n = 90, so n = 30.
  - id: budget
    text: You choose Hall B. Your budget is £364, so 5n + 150 ≤ 364.
    ask: What is the greatest number of guests?
    next: tables
    choices:
      - best: '42'
        follows: n ≤ 42.8, and guests come in whole numbers.
      - wrong: '43'
        follows: That costs £365, which is over the budget. The most is 42.
      - wrong: '102'
        follows: That adds the £150. Subtract it first, to find that the most is 42.
  - id: tables
    text: Tables are joined in one row. A row of t tables seats 4t + 2 people. You have 42 guests.
    ask: How many tables do you need?
    choices:
      - best: '10'
        follows: 4 × 10 + 2 is 42.
      - fair: '11'
        follows: Everyone has a seat, but 10 tables would be enough.
      - wrong: '7'
        follows: That seats only 30. Solve 4t + 2 = 42 to get 10.
