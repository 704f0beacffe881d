label: Plot straight-line graphs
summary: Find midpoints, draw a line from its equation, and use it to solve an equation.
requires: [ functional-maths/coordinates-angles, equations ]
related: [ gradient, sequences ]
builds: [ advanced-maths ]

glossary:
  - { word: midpoint, meaning: The point halfway between two others. }
  - { word: origin, meaning: 'The point (0, 0), where the axes cross.' }
  - { word: linear, meaning: Making a straight line on a graph. }

misconceptions:
  - id: swapped-axes
    name: Mixing up x and y
    repair: x is the first number, and it goes across. y is the second number, and it goes up or down.
  - id: negative-slip
    name: Losing the sign of a negative x
    repair: Put a negative value in brackets. A positive times a negative is negative.

lessons:
  - id: simple
    title: Midpoints and simple lines
    askedAs: halfway, horizontal, vertical, x equals
    blocks:
      - type: explanation
        heading: A line is a rule for points
        text: |-
          The points (3, 0), (3, 1) and (3, −2) all have an x-coordinate of 3. They lie on the line **x = 3**, which is vertical.

          Every point on **y = 2** has a height of 2. That line is horizontal.

          On **y = x**, both coordinates match. It is a diagonal through (0, 0).

          The **midpoint** is halfway between two points. Add their x-coordinates and halve. Then do the same for y.
        plain:
          - The line x = 3 goes straight up through 3 on the x-axis.
          - The line y = 2 goes straight across through 2 on the y-axis.
          - For a midpoint, add the two x values and halve. Do the same for y.
        anotherWay: If you are unsure which way a line goes, write three points that fit its rule. Plot them, and the line appears.
      - type: diagram
        diagram:
          kind: plot
          title: The lines x = 3 and y = 2
          x: [ -4, 5 ]
          y: [ -3, 5 ]
          line: (3,-3) (3,5)
          curves: [ { terms: [ 0, 2 ], label: y = 2 } ]
        caption: The vertical line is x = 3. The two lines cross at (3, 2).
      - type: example
        heading: Meet halfway
        situation: On a map grid, Ann is at (−2, 1) and Bill is at (4, 5). Find the midpoint.
        diagram: { kind: plot, title: Halfway from A to B, x: [ -3, 5 ], y: [ 0, 6 ], points: 'A(-2,1) M(1,3) B(4,5)', joined: true }
        steps:
          - 'For x: (−2 + 4) ÷ 2 = 1.'
          - 'For y: (1 + 5) ÷ 2 = 3.'
        result: The midpoint is (1, 3).
      - type: question
        tryIt: true
        questionIds: [ simple-line ]
      - type: question
        questionIds: [ simple-line, midpoint, other-end ]
      - type: recap
        points:
          - x = a number is vertical. y = a number is horizontal.
          - A midpoint is the mean of the two ends.

  - id: table
    title: Draw a line from a table
    askedAs: table of values, plot
    blocks:
      - type: explanation
        heading: Choose x, and work out y
        text: |-
          The equation y = 2x + 1 is a rule. It says "double x and add 1 to get y".

          Choose three values of x. Work out y for each. Each pair is a point to plot. Start with 0 and the positive values, because they are easier.

          Two points fix a line. The third is a check. On paper, rule the line across the whole grid.

          The graph also solves equations. For 2x + 1 = 4, go across from 4 on the y-axis to the line. Then read x, which is 1.5.
        plain:
          - Choose a value for x.
          - Put it into the equation to get y.
          - Plot that point. Do this three times.
          - Rule a straight line through the points.
        anotherWay: Think of a taxi that costs £1 plus £2 a mile. Each mile adds the same amount. Equal steps across and equal steps up make a straight line.
      - type: diagram
        diagram: { kind: table, title: Values for y = 2x + 1, rows: [ x | −1 | 0 | 1 | 2, y | −1 | 1 | 3 | 5 ] }
        caption: The y values go up in equal steps. An uneven step shows a slip.
      - type: example
        heading: Draw the graph
        situation: Draw y = 2x + 1.
        diagram: { kind: plot, title: y = 2x + 1, x: [ -2, 3 ], y: [ -3, 7 ], points: '(0,1) (1,3) (2,5)', curves: [ { terms: [ 2, 1 ] } ] }
        steps:
          - When x = 0, y = 1. Plot (0, 1).
          - When x = 1, y = 3. Plot (1, 3).
          - When x = 2, y = 5. Plot (2, 5).
        result: The three points line up. Rule a line through them.
      - type: question
        tryIt: true
        questionIds: [ table-value ]
      - type: question
        questionIds: [ table-value, draw-line, read-solution, sum-line ]
      - type: recap
        points:
          - Make a table of values.
          - If the points do not line up, check your sums.

templates:
  - id: simple-line
    type: plot
    difficulty: 1
    noCalculator: true
    let: v = [x, y]; a = -4..4
    if: a != 0
    prompt: Draw the line $v = $a.
    x: [ -5, 5 ]
    answer: $v = $a
    working:
      - Every point on the line has the same $v-coordinate
      - Choose any two values for the other coordinate
      - Plot both points: each has $v = $a
    hints:
      - Every point on the line has the same $v-coordinate.
      - Choose any two values for the other coordinate.
      - Plot both points.

  - id: midpoint
    type: plot
    difficulty: 2
    marks: 2
    let: a = -2..2; b = -2..2; p = 1..3; q = -3..3
    if: q != 0
    prompt: Plot the midpoint of ($(a - p), $(b - q)) and ($(a + p), $(b + q)).
    x: [ -5, 5 ]
    given: ($(a - p), $(b - q)) ($(a + p), $(b + q))
    answer: ($a, $b)
    working:
      - Add the x-coordinates, and halve: $(2 * a) ÷ 2 = $a
      - Do the same for y: $(2 * b) ÷ 2 = $b
      - Go across first, then up or down: $answer
    hints:
      - Add the x-coordinates, and halve.
      - Do the same for y.
      - Go across first, then up or down.

  - id: other-end
    type: parts
    difficulty: 3
    let: a = -5..3; b = 1..9; p = 2..6; q = -6..-2; m = a + p; n = b + q
    prompt: A is the point ($a, $b). The midpoint of AB is ($m, $n).
    working:
      - Find the step from A to the midpoint: $p right and $(-q) down
      - Take the same step across again: m + p
      - Take the same step down again: n + q
    parts:
      - prompt: Find the x-coordinate of B.
        answer: m + p
        mistakes:
          - (a + m) / 2: You have the midpoint already. B is beyond it.
      - prompt: Find the y-coordinate of B.
        answer: n + q
    hints:
      - Find the step from A to the midpoint.
      - Take the same step across again.
      - Take the same step down again.

  - id: table-value
    difficulty: 1
    let: m = 2..5; c = 1..7; x = -3..-1
    prompt: Find the missing value in this table for y = $(m)x + $c.
    diagram: { kind: table, title: A table of values, rows: [ x | $x | 0 | 1 | 2, y | ? | $c | $(m + c) | $(2 * m + c) ] }
    working:
      - Multiply x by $m: k = m * x
      - Add $c: k + c
    mistakes:
      - c - k: negative-slip

  - id: draw-line
    type: plot
    difficulty: 2
    marks: 3
    noCalculator: true
    let: m = [-2, -1, 2, 3]; c = -3..3
    prompt: Draw the line y = $terms(m:x, c).
    x: [ -4, 4 ]
    y: [ -6, 6 ]
    answer: y = $terms(m:x, c)
    working:
      - Work out y when x is zero: (0, $c)
      - Work out y when x is one: (1, $(m + c))
      - Plot both points
    hints:
      - Work out y when x is zero.
      - Work out y when x is one.
      - Plot both points.

  - id: read-solution
    difficulty: 2
    marks: 1
    let: m = [2, -2]; c = -2..3; x = -2..3; y = m * x + c
    if: x != y
    prompt: This is the graph of y = $terms(m:x, c). Use it to solve $terms(m:x, c) = $y.
    diagram: { kind: plot, title: A straight line, x: [ -3, 4 ], y: [ -8, 10 ], curves: [ { terms: [ $m, $c ] } ] }
    answer: x
    working:
      - Find $y on the y-axis
      - Go across to the line
      - Go up or down to the x-axis, and read it: x = $x
    mistakes:
      - m * y + c: swapped-axes

  - id: sum-line
    type: plot
    difficulty: 3
    marks: 3
    let: a = 1..4; b = 2..5; k = 1..2; t = a * b * k
    if: a != b; b * k <= 8
    prompt: Draw the line $terms(a:x, b:y) = $t. Start by putting x = 0, and then y = 0.
    x: [ 0, 8 ]
    answer: $terms(a:x, b:y) = $t
    working:
      - When x is zero, only the y term is left: t / b
      - When y is zero, only the x term is left: t / a
      - Plot one point on each axis: (0, $(a * k)) and ($(b * k), 0)
    hints:
      - When x is zero, only the y term is left.
      - When y is zero, only the x term is left.
      - Plot one point on each axis.

  - id: s1
    type: parts
    difficulty: 3
    pool: sealed
    let: a = -5..3; b = 10..15; p = 2..6; q = -6..-2; m = a + p; n = b + q
    prompt: A is the point ($a, $b). The midpoint of AB is ($m, $n).
    working:
      - Find the step from A to the midpoint: $p right and $(-q) down
      - Take the same step across again: m + p
      - Take the same step down again: n + q
    parts:
      - prompt: Find the x-coordinate of B.
        answer: m + p
        mistakes:
          - (a + m) / 2: You have the midpoint already. B is beyond it.
      - prompt: Find the y-coordinate of B.
        answer: n + q
    hints:
      - Find the step from A to the midpoint.
      - Take the same step across again.
      - Take the same step down again.

  - id: s2
    type: plot
    difficulty: 2
    pool: sealed
    marks: 3
    noCalculator: true
    let: m = [-3, 1]; c = -3..3
    prompt: Draw the line y = $terms(m:x, c).
    x: [ -4, 4 ]
    y: [ -6, 6 ]
    answer: y = $terms(m:x, c)
    working:
      - Work out y when x is zero: (0, $c)
      - Work out y when x is one: (1, $(m + c))
      - Plot both points
    hints:
      - Work out y when x is zero.
      - Work out y when x is one.
      - Plot both points.
