label: Use y = mx + c
summary: Find a gradient and an intercept, recognise parallel lines, and find the equation of a line.
requires: [ straight-lines, rearranging ]
related: [ real-graphs, sequences ]
builds: [ advanced-maths ]

glossary:
  - { word: gradient, meaning: How far a line goes up for each 1 across. }
  - { word: y-intercept, meaning: Where a line crosses the y-axis. }
  - { word: parallel lines, meaning: Lines with the same gradient. }

misconceptions:
  - id: upside-down
    name: Dividing across by up
    repair: The gradient is the change in y divided by the change in x.
  - id: m-c-swapped
    name: Swapping the gradient and the intercept
    repair: The gradient multiplies x. The intercept is the number by itself.
  - id: downhill
    name: Missing a negative gradient
    repair: A line that falls from left to right has a negative gradient.

lessons:
  - id: steepness
    title: Measure the gradient
    askedAs: steep, slope, downhill, rise over run
    blocks:
      - type: explanation
        heading: How far up for one across?
        text: |-
          The **gradient** measures steepness. It is how far the line rises for each 1 that you go to the right.

          Pick two points where the line crosses grid corners.

          **Gradient = change in y ÷ change in x**

          Read the numbers on the axes. Do not just count squares, because the two scales may differ.

          If the line **falls** from left to right, its gradient is **negative**.
        plain:
          - Choose two points on the line.
          - Find how far it goes up, and how far it goes across.
          - Divide up by across.
          - If the line goes down, the gradient is negative.
        anotherWay: Think of stairs where every step is 1 unit deep. The gradient is the height of one step. Taller steps make steeper stairs.
      - type: example
        heading: Draw a triangle
        situation: A line passes through (1, 2) and (4, 8). Find its gradient.
        diagram:
          kind: plot
          title: 3 across and 6 up
          x: [ 0, 5 ]
          y: [ 0, 10 ]
          curves: [ { terms: [ 2, 0 ] } ]
          shapes: [ { corners: '(1,2) (4,2) (4,8)' } ]
        steps:
          - The change in y is 8 − 2 = 6.
          - The change in x is 4 − 1 = 3.
          - 6 ÷ 3 = 2.
        result: The gradient is 2. The line rises 2 for each 1 across.
      - type: question
        tryIt: true
        questionIds: [ from-graph ]
      - type: question
        questionIds: [ from-graph, two-points ]
      - type: recap
        points:
          - Divide the change in y by the change in x.
          - Downhill is negative.

  - id: read
    title: Read an equation
    askedAs: what m and c stand for, y = mx + c, crosses the axis
    blocks:
      - type: explanation
        heading: m is the gradient, and c is the intercept
        text: |-
          In **y = mx + c**, m is the gradient. The number c is the **y-intercept**, where the line crosses the y-axis.

          So y = 3x − 2 has a gradient of 3. It crosses the y-axis at (0, −2).

          **Parallel** lines have the same gradient.

          The equation must start with one y by itself. For 2y = 6x + 8, first divide every term by 2. You get y = 3x + 4.
        plain:
          - Get y by itself first.
          - The number that multiplies x is the gradient.
          - The number by itself is where the line crosses the y-axis.
          - Parallel lines have the same gradient.
        anotherWay: 'c is where you start on the y-axis. m is how you move: one across, then m up.'
      - type: example
        heading: Two parallel lines
        situation: Find the equation of line B.
        diagram:
          kind: plot
          title: Parallel lines
          x: [ -2, 4 ]
          y: [ -4, 8 ]
          curves: [ { terms: [ 2, 3 ], label: y = 2x + 3 }, { terms: [ 2, -1 ], label: B } ]
        steps:
          - B is parallel to y = 2x + 3, so m = 2.
          - B crosses the y-axis at −1, so c = −1.
        result: Line B is y = 2x − 1.
      - type: question
        tryIt: true
        questionIds: [ intercept ]
      - type: question
        questionIds: [ intercept, name-line, parallel ]
      - type: recap
        points:
          - In y = mx + c, m is the gradient and c is the intercept.
          - Equal gradients mean parallel lines.

  - id: find
    title: Find the equation from points
    askedAs: through two points
    blocks:
      - type: explanation
        heading: Find m, then find c
        text: |-
          You need two numbers to write y = mx + c.

          1. Find **m**. It may be given, or come from a parallel line. With two points, divide the change in y by the change in x.
          2. Find **c**. Put the x and y of one point into the equation, and solve.

          Then write the equation. If you have a second point, use it as a check.
        plain:
          - Find the gradient, m.
          - Multiply it by the x of one point.
          - Subtract that from the y of the same point. This gives c.
          - Write y = mx + c with your two numbers.
        anotherWay: Walk back along the line to the y-axis. With a gradient of 3, each step left goes down 3. From (2, 7), you reach (1, 4) and then (0, 1). So c is 1.
      - type: example
        heading: Through two points
        situation: Find the equation of the line through (2, 7) and (4, 13).
        diagram:
          kind: plot
          title: Follow the line back to the y-axis
          x: [ 0, 5 ]
          y: [ 0, 14 ]
          points: (2,7) (4,13)
          curves: [ { terms: [ 3, 1 ] } ]
        steps:
          - m = (13 − 7) ÷ (4 − 2) = 3.
          - 'Put in (2, 7): 7 = 3 × 2 + c.'
          - So c = 1.
          - 'Check with the other point: 3 × 4 + 1 = 13.'
        result: The line is y = 3x + 1.
      - type: question
        tryIt: true
        questionIds: [ point-gradient ]
      - type: question
        questionIds: [ point-gradient, through-two ]
      - type: recap
        points:
          - Find the gradient first.
          - Substitute one point to find c.

templates:
  - id: from-graph
    difficulty: 1
    let: m = [0.5, 2, 3]; c = 0..3; a = [0, 2]; r = [2, 4]; p = m * a + c; q = p + m * r
    if: q <= 10
    prompt: Find the gradient of the line through A($a, $p) and B($(a + r), $q).
    diagram:
      kind: plot
      title: A straight line
      x: [ 0, 6 ]
      y: [ 0, 10 ]
      points: A($a,$p) B($(a + r),$q)
      curves: [ { terms: [ $m, $c ] } ]
    working:
      - Find the change in y: k = q - p
      - Find the change in x: $(a + r) − $a = $r
      - Divide: k / r
    mistakes:
      - 1 / m: upside-down

  - id: two-points
    difficulty: 2
    marks: 2
    noCalculator: true
    let: m = -5..-2; a = 1..4; r = 2..4; p = 6..15; b = a + r; q = p + m * r
    prompt: Find the gradient of the line through ($a, $p) and ($b, $q).
    working:
      - Find the change in y: k = q - p
      - Find the change in x: r = b - a
      - Divide: k / r
    mistakes:
      - -m: downhill
      - 1 / m: upside-down
    picture: { kind: plot, title: The two points, points: '($a,$p) ($b,$q)', joined: true }

  - id: intercept
    type: plot
    difficulty: 1
    let: m = 2..5; c = -5..5
    if: c != 0; c != m
    prompt: Plot the point where y = $terms(m:x, c) crosses the y-axis.
    x: [ -5, 5 ]
    answer: (0, $c)
    working:
      - On the y-axis, x is zero
      - That leaves the number by itself, with its sign: c
      - Plot it on the vertical axis: $answer
    hints:
      - On the y-axis, x is zero.
      - That leaves the number by itself, with its sign.
      - Plot it on the vertical axis.

  - id: name-line
    type: expression
    difficulty: 2
    marks: 3
    let: m = [-2, -1, 1, 2, 3]; c = -3..3
    if: c != 0; c != m
    prompt: Find the equation of this line.
    diagram: { kind: plot, title: A straight line, x: [ -4, 4 ], y: [ -5, 6 ], points: '(0,$c) (1,$(m + c))', curves: [ { terms: [ $m, $c ] } ] }
    answer: y = $terms(m:x, c)
    working:
      - Read where it crosses the y-axis: c
      - Go one across, and find the change in y: m
      - Put both into y = mx + c: $answer
    mistakes:
      - $terms(c:x, m): m-c-swapped

  - id: parallel
    type: chooseSeveral
    difficulty: 2
    marks: 2
    noCalculator: true
    let: m = 2..6; c = 1..9; d = 1..9
    if: c != d; c != m; d != m
    prompt: Which lines are parallel to y = $(m)x + $c?
    options:
      - y = $(m)x − $d
      - 2y = $(2 * m)x + $(2 * d)
      - y = $terms(c:x, m): m-c-swapped
      - y = $c − $(m)x: Its gradient is −$m, so it slopes the other way.
      - 2y = $(m)x + $d: Divide by 2 first. Its gradient is $(m / 2).
    working:
      - Read the gradient of the given line: m
      - Get y by itself in each option
      - Choose those with the same gradient
    hints:
      - Read the gradient of the given line.
      - Get y by itself in each option.
      - Choose those with the same gradient.

  - id: point-gradient
    type: expression
    difficulty: 2
    marks: 2
    let: m = 2..5; a = 1..5; c = -6..8; b = m * a + c
    if: c != 0
    prompt: A line has a gradient of $m and passes through ($a, $b). Find its equation.
    answer: y = $terms(m:x, c)
    working:
      - Multiply the gradient by x: k = m * a
      - Subtract that from y to find c: b - k
      - Write the equation: $answer
    mistakes:
      - $terms(m:x, b): That point is not on the y-axis, so its y value is not c.

  - id: through-two
    type: parts
    difficulty: 3
    let: m = [-3, -2, 2, 3, 4]; a = 1..3; r = 2..4; c = -5..9; p = m * a + c; q = p + m * r; b = a + r
    if: c != 0
    prompt: A straight line passes through ($a, $p) and ($b, $q).
    working:
      - Divide the change in y by the change in x: m = (q - p) / (b - a)
      - Use the first point to find c: p - m * a
      - Write the equation: y = $terms(m:x, c)
    parts:
      - prompt: Find its gradient.
        answer: m
        marks: 2
        mistakes:
          - 1 / m: upside-down
      - type: expression
        prompt: Find its equation.
        answer: y = $terms(m:x, c)
        marks: 2

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 2
    noCalculator: true
    let: m = -5..-2; a = 1..4; r = 2..4; p = 16..24; b = a + r; q = p + m * r
    prompt: Find the gradient of the line through ($a, $p) and ($b, $q).
    working:
      - Find the change in y: k = q - p
      - Find the change in x: r = b - a
      - Divide: k / r
    mistakes:
      - -m: downhill
      - 1 / m: upside-down
    picture: { kind: plot, title: The two points, points: '($a,$p) ($b,$q)', joined: true }

  - id: s2
    type: expression
    difficulty: 2
    pool: sealed
    marks: 2
    let: m = 6..9; a = 1..5; c = -6..8; b = m * a + c
    if: c != 0
    prompt: A line has a gradient of $m and passes through ($a, $b). Find its equation.
    answer: y = $terms(m:x, c)
    working:
      - Multiply the gradient by x: k = m * a
      - Subtract that from y to find c: b - k
      - Write the equation: $answer
    mistakes:
      - $terms(m:x, b): That point is not on the y-axis, so its y value is not c.
