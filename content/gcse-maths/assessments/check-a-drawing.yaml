type: staged
title: Check a workshop drawing
concepts: [ pythagoras, trig-sides, trig-angles ]
minutes: 7
situation: You check drawings in a joinery workshop. Three measurements are missing from an order for a gate and a shed.
stages:
  - id: brace
    text: The gate is 120 cm by 90 cm. A brace runs from corner to corner.
    ask: How long is the brace?
    next: height
    diagram: { kind: polygon, title: Half of the gate, sides: [ 120, 90, x=150 ], angles: [ '', 90 ], unit: cm }
    choices:
      - best: 150 cm
        follows: The squares add up to 22,500, and its root is 150.
      - wrong: 210 cm
        follows: The joiner says that a diagonal is shorter than the two sides together.
        next: method
      - wrong: 79 cm
        follows: The joiner says that the diagonal must be the longest side.
        next: method
  - id: method
    text: The brace is the hypotenuse.
    ask: Which method finds it?
    next: height
    choices:
      - best: Square, add, then root
        follows: That gives 150 cm.
      - wrong: Square, subtract, then root
        follows: That finds a shorter side. Add to get 150 cm.
  - id: height
    text: The shed roof rises at 30°, over a level distance of 2 m.
    ask: Which sum gives the rise, h?
    next: angle
    diagram: { kind: polygon, title: The roof, angles: [ 30°=30, 90, =60 ], sides: [ 2 m, h, '' ] }
    choices:
      - best: 2 × tan 30°
        follows: The rise is about 1.15 m.
      - wrong: 2 × sin 30°
        follows: The 2 m is the adjacent side, so use tan.
      - wrong: 2 ÷ tan 30°
        follows: The unknown is on top of the ratio, so multiply.
  - id: angle
    text: A ramp to the shed rises 20 cm over a level distance of 240 cm. Your calculator shows that 20 ÷ 240 is about 0.083.
    ask: How do you get the angle?
    choices:
      - best: Use inverse tan on it
        follows: The angle is about 4.8°.
      - wrong: Write it down as 0.083°
        follows: That is the ratio. Inverse tan turns it into about 4.8°.
      - wrong: Press the tan key on it
        follows: That goes from an angle to a ratio. You need the inverse.
