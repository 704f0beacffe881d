type: staged
title: Plan a small park
concepts: [ parallel-lines, polygon-angles, constructions ]
minutes: 7
situation: You are helping a landscape designer with the plan for a park.
stages:
  - id: path
    text: A path crosses two parallel fences. The paving must be cut to angle x.
    ask: What angle do you mark?
    next: seat
    diagram: { kind: parallel, title: The path, upper: { belowLeft: 70 }, lower: { aboveLeft: x=110 } }
    choices:
      - best: 110°
        follows: Co-interior angles add up to 180°.
      - wrong: 70°
        follows: Angle x is obtuse. It is 180° − 70°, which is 110°.
      - wrong: 20°
        follows: These two angles make 180°, not 90°. So x is 110°.
  - id: seat
    text: The bandstand is a regular octagon. The joiner asks for the angle inside each corner.
    ask: What do you say?
    next: lamp
    diagram: { kind: polygon, title: The bandstand, regular: 8, angles: [ x ] }
    choices:
      - best: 135°
        follows: The exterior angle is 45°, and 180 − 45 is 135.
      - wrong: 45°
        follows: The joiner says that the corners are wider than a right angle.
        next: outside
      - wrong: 1,080°
        follows: The joiner says that this is all eight corners together.
        next: outside
  - id: outside
    text: The joiner says, "360 ÷ 8 gives the turn at each corner."
    ask: How do you get the inside angle?
    next: lamp
    choices:
      - best: 180 − 45
        follows: The two angles lie on a straight line. It is 135°.
      - wrong: 360 − 45 − 45
        follows: The two angles make a half turn, so use 180 − 45. It is 135°.
  - id: lamp
    text: A lamp must be the same distance from two gates.
    ask: What do you construct?
    choices:
      - best: Their perpendicular bisector
        follows: Every point on it is the same distance from both gates.
      - wrong: A circle round one of the gates
        follows: That fixes the distance from only one gate. Use the perpendicular bisector.
      - fair: Only the point halfway between them
        follows: That works, but any point on the perpendicular bisector would too.
