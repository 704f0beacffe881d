type: staged
title: Compare two couriers
concepts: [ gradient, real-graphs, proportion-equations ]
minutes: 7
situation: Your workplace sends urgent parcels. Your manager asks you to explain a graph of two couriers' prices.
stages:
  - id: start
    text: The line for Swift starts at £10.
    ask: What does that mean?
    next: rate
    diagram:
      kind: plot
      title: Courier prices
      xLabel: Miles
      yLabel: Cost in pounds
      x: [ 0, 10 ]
      y: [ 0, 30 ]
      curves: [ { terms: [ 1, 10 ], label: Swift }, { terms: [ 3, 0 ], label: Dash } ]
    choices:
      - best: There is a £10 fixed charge
        follows: It is the cost before any miles are driven.
      - wrong: Each mile of the trip costs £10
        follows: The cost of a mile is the gradient. The £10 is a fixed charge.
  - id: rate
    text: Swift's line goes from (0, 10) to (10, 20).
    ask: What does Swift charge for each extra mile?
    next: choose
    choices:
      - best: £1
        follows: The cost rises by £10 over 10 miles.
      - wrong: £2
        follows: Your manager says that this does not match the last bill.
        next: rise
  - id: rise
    text: She says, "The £20 includes the fixed charge."
    ask: Which sum gives the rate?
    next: choose
    choices:
      - best: (20 − 10) ÷ 10
        follows: That is £1 a mile.
      - wrong: (20 + 10) ÷ 10
        follows: Take the fixed charge off. The rate is £1 a mile.
  - id: choose
    text: Today's parcel is going 8 miles.
    ask: Which courier is cheaper?
    diagram:
      kind: plot
      title: Courier prices
      xLabel: Miles
      yLabel: Cost in pounds
      x: [ 0, 10 ]
      y: [ 0, 30 ]
      curves: [ { terms: [ 1, 10 ], label: Swift }, { terms: [ 3, 0 ], label: Dash } ]
    choices:
      - best: Swift
        follows: It costs £18, and Dash costs £24.
      - wrong: Dash
        follows: Dash is cheaper only below 5 miles. Today it costs £6 more.
      - wrong: They cost the same
        follows: That is true only at 5 miles, where the lines cross.
