type: staged
title: Price a patio
concepts: [ double-brackets, quadratics, simultaneous ]
minutes: 7
situation: You are pricing a patio job. Some of the figures that you need are missing from the notes.
stages:
  - id: area
    text: The patio is x m wide, and 2 m longer than it is wide. Its area is 24 m².
    ask: Which equation do you write?
    next: width
    diagram: { kind: shape, title: The patio, shape: rectangle, width: x + 2=6, height: x=4 }
    choices:
      - best: x(x + 2) = 24
        follows: Area is width times length.
      - wrong: x + (x + 2) = 24
        follows: That adds the sides. The area is x(x + 2).
  - id: width
    text: The equation becomes (x + 6)(x − 4) = 0.
    ask: How wide is the patio?
    next: prices
    choices:
      - best: 4 m
        follows: The other solution is −6, which cannot be a width.
      - wrong: 6 m
        follows: That would make it 6 m by 8 m, which is 48 m².
        next: zero
  - id: zero
    text: You look again at the bracket (x + 6).
    ask: Which value makes it zero?
    next: prices
    choices:
      - best: −6
        follows: A width cannot be negative. So it is the other solution, 4 m.
      - wrong: '+6'
        follows: That gives 12. The solutions are −6 and 4, so the width is 4 m.
  - id: prices
    text: One old bill is £38 for 4 bags of sand and 2 of cement. Another is £23 for 1 bag of sand and 2 of cement.
    ask: What does a bag of sand cost?
    choices:
      - best: £5
        follows: The 3 extra bags cost £15.
      - wrong: £15
        follows: That is the cost of 3 extra bags. One costs £5.
      - wrong: £9.50
        follows: The £38 includes cement. Subtract the bills to find that sand is £5.
