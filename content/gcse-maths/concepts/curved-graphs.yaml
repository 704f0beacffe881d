label: Draw and read curved graphs
summary: Plot quadratic graphs, find their roots and turning points, and recognise cubic and reciprocal graphs.
requires: [ quadratics, gradient ]
related: [ proportion-equations, substitution ]
builds: [ advanced-maths ]

glossary:
  - { word: parabola, meaning: The U-shaped curve of a quadratic. }
  - { word: root, meaning: A value of x where the graph meets the x-axis. }
  - { word: turning point, meaning: The lowest or highest point of a parabola. }
  - { word: cubic, meaning: With x³ as the highest power. }

misconceptions:
  - id: negative-square
    name: Making the square of a negative number negative
    repair: A negative times a negative is positive. So (−3)^2 is 9.
  - id: root-intercept
    name: Reading the wrong axis
    repair: Roots are the x values where the curve meets the x-axis.

lessons:
  - id: plot
    title: Plot a quadratic
    askedAs: U shape, table, join with a curve
    blocks:
      - type: explanation
        heading: A smooth, even curve
        text: |-
          A **quadratic** has x^2 as its highest power. Its graph is a U shape, called a **parabola**. If the x^2 term is negative, the U is upside down.

          Make a table of values, as you do for a line. Put negative values in brackets, because (−2)^2 is **+4**.

          On paper, join the points with one **smooth curve**. Do not use a ruler.

          A parabola is symmetrical. If one point spoils the shape, check it.
        plain:
          - Work out y for each value of x.
          - A negative number squared is positive.
          - Plot the points.
          - Join them with a smooth curve.
        anotherWay: Throw a ball to a friend. It rises, slows, turns and falls in a matching way. Its path is an upside-down parabola.
      - type: diagram
        diagram: { kind: table, title: Values for y = x² − 3, rows: [ x | −2 | −1 | 0 | 1 | 2, y | 1 | −2 | −3 | −2 | 1 ] }
        caption: The y values repeat on each side of the lowest point.
      - type: example
        heading: Draw the curve
        situation: Draw y = x^2 − 3.
        diagram:
          kind: plot
          title: y = x² − 3
          x: [ -3, 3 ]
          y: [ -4, 6 ]
          points: (-2,1) (-1,-2) (0,-3) (1,-2) (2,1)
          curves: [ { terms: [ 1, 0, -3 ] } ]
        steps:
          - When x = −2, y = 4 − 3 = 1.
          - Work out the other values in the same way.
          - Plot the points, and join them smoothly.
        result: The graph is a U shape. Its lowest point is (0, −3).
      - type: question
        tryIt: true
        questionIds: [ value ]
      - type: question
        questionIds: [ value, plot-points ]
      - type: recap
        points:
          - Put brackets round negative values.
          - Join the points with a smooth curve.

  - id: read
    title: Roots and turning points
    askedAs: crosses the axis, lowest point
    blocks:
      - type: explanation
        heading: Three places to look
        text: |-
          - The **roots** are the x values where the curve meets the x-axis. There, y = 0.
          - The **y-intercept** is where it crosses the y-axis.
          - The **turning point** is the bottom or top of the curve. Its x value is halfway between the roots.

          A graph also solves equations. To find where the expression equals 2, go across from 2 on the y-axis. Read x at **both** places where you meet the curve. These readings may be estimates.
        plain:
          - Roots are where the curve meets the x-axis.
          - The turning point is the lowest or highest point.
          - It is halfway between the roots.
          - To solve an equation, go across from the y value and read each x.
        anotherWay: Think of the x-axis as the surface of a pool. A diver goes in at one root, and comes up at the other. The deepest point is halfway between.
      - type: example
        heading: Read the graph
        situation: Find the roots and the turning point of y = x^2 − 2x − 3.
        diagram: { kind: plot, title: y = x² − 2x − 3, x: [ -3, 5 ], y: [ -5, 6 ], points: '(-1,0) (3,0) (1,-4)', curves: [ { terms: [ 1, -2, -3 ] } ] }
        steps:
          - The curve meets the x-axis at −1 and 3.
          - Halfway between them, x = 1.
          - There, y = 1 − 2 − 3 = −4.
        result: The roots are −1 and 3. The turning point is (1, −4).
      - type: question
        tryIt: true
        questionIds: [ roots ]
      - type: question
        questionIds: [ roots, turning, estimate ]
      - type: recap
        points:
          - Roots are x values.
          - The turning point has two coordinates.

  - id: shapes
    title: Recognise a graph
    askedAs: which graph is which
    blocks:
      - type: explanation
        heading: The equation tells you the shape
        text: |-
          Look at what happens to x.

          - Only x, as in y = 2x + 1, gives a **straight line**.
          - x^2 as the highest power gives a **parabola**.
          - x^3 gives a **cubic**. Its two ends go in opposite directions, because a negative number cubed is negative.
          - Dividing by x gives a **reciprocal** graph. It has two separate pieces. There is no point at x = 0, because you cannot divide by zero.
        plain:
          - x alone gives a straight line.
          - x squared gives a U shape.
          - x cubed gives a curve with one end down and one end up.
          - Dividing by x gives two separate curves.
        anotherWay: If you forget a shape, try x = −2, 0 and 2. For x^2 you get 4, 0 and 4, so both ends are up. For x^3 you get −8, 0 and 8, so one end is down.
      - type: diagram
        diagram: { kind: plot, title: The cubic y = x³, x: [ -3, 3 ], y: [ -9, 9 ], curves: [ { terms: [ 1, 0, 0, 0 ] } ] }
        caption: It rises, flattens at the origin, and then rises again.
      - type: example
        heading: Name this graph
        situation: Is this y = x^2, y = x^3 or y = 1 ÷ x?
        diagram: { kind: plot, title: A graph in two pieces, x: [ -4, 4 ], y: [ -4, 4 ], curves: [ { overX: 1 } ] }
        steps:
          - It has two separate pieces, and never meets the y-axis.
          - As x grows, y gets close to zero.
        result: It is the reciprocal graph, y = 1 ÷ x.
      - type: question
        tryIt: true
        questionIds: [ match-shapes ]
      - type: question
        questionIds: [ match-shapes, which-graph ]
      - type: recap
        points:
          - Look for the highest power of x.
          - Two separate pieces mean a reciprocal graph.

templates:
  - id: value
    difficulty: 1
    noCalculator: true
    let: x = -5..-2; c = -7..7
    if: c != 0
    prompt: A curve has the equation y = x^2 $signed(c). Find y when x = $x.
    working:
      - Square x: k = x ^ 2
      - Include the number term: k + c
    mistakes:
      - c - k: negative-square

  - id: plot-points
    type: plot
    difficulty: 2
    marks: 3
    let: b = -1..1; c = -4..2
    prompt: Plot the points of y = $terms(1:x^2, b:x, c) for x = −2, −1, 0, 1 and 2.
    x: [ -3, 3 ]
    y: [ -6, 10 ]
    answer: (-2, $(4 - 2 * b + c)) (-1, $(1 - b + c)) (0, $c) (1, $(1 + b + c)) (2, $(4 + 2 * b + c))
    working:
      - Start with zero and the positive values: (0, $c), (1, $(1 + b + c)), (2, $(4 + 2 * b + c))
      - Use brackets for the negative values: (−1, $(1 - b + c)), (−2, $(4 - 2 * b + c))
      - Check that the points make a U shape
    hints:
      - Start with zero and the positive values.
      - Use brackets for the negative values.
      - Check that the points make a U shape.

  - id: roots
    type: parts
    difficulty: 2
    let: p = -4..-1; q = 1..4
    if: q - p <= 5
    prompt: Use the graph of this quadratic.
    diagram: { kind: plot, title: A quadratic graph, x: [ -5, 5 ], y: [ -7, 5 ], curves: [ { terms: [ 1, $(-p - q), $(p * q) ] } ] }
    working:
      - Find where the curve meets the x-axis on the left: $p
      - Find where it meets it on the right: $q
      - Find where it crosses the y-axis: $(p * q)
    parts:
      - prompt: What is the negative root?
        answer: p
      - prompt: What is the positive root?
        answer: q
        mistakes:
          - p * q: root-intercept
      - prompt: What is the y-intercept?
        answer: p * q
    hints:
      - Find where the curve meets the x-axis on the left.
      - Find where it meets it on the right.
      - Find where it crosses the y-axis.

  - id: turning
    type: plot
    difficulty: 3
    marks: 2
    noCalculator: true
    let: m = -3..3; g = 1..3; p = m - g; q = m + g
    prompt: The curve y = $terms(1:x^2, -2 * m:x, p * q) has roots at $p and $q. Plot its turning point.
    x: [ -7, 7 ]
    y: [ -10, 2 ]
    given: ($p, 0) ($q, 0)
    answer: ($m, $(-g * g))
    working:
      - Find the x value halfway between the roots: (p + q) / 2
      - Put it into the equation to find y: $(-g * g)
      - Plot that point: $answer
    hints:
      - Find the x value halfway between the roots.
      - Put it into the equation to find y.
      - Plot that point.

  - id: estimate
    difficulty: 3
    marks: 1
    let: c = 1..5; t = [2, 3, 6, 7]; y = t - c; k = round(sqrt(t), 1)
    prompt: This is the graph of y = x^2 − $c. Use it to estimate the positive solution of x^2 − $c = $y. Give 1 decimal place.
    diagram: { kind: plot, title: A quadratic graph, x: [ -3, 3 ], y: [ -5, 8 ], curves: [ { terms: [ 1, 0, $(-c) ] } ] }
    tolerance: 0.25
    answer: k
    working:
      - Find $y on the y-axis
      - Go right until you meet the curve
      - Read the x value there: about $k

  - id: match-shapes
    type: match
    difficulty: 1
    marks: 2
    let: a = 2..6; b = 1..7
    prompt: Match each equation to the shape of its graph.
    pairs:
      - y = $(a)x − $b: A straight line
      - y = x^2 + $b: A U shape
      - y = $b − x^2: An upside-down U
      - y = x^3 + $a: One curve, with its ends going opposite ways
      - y = $a ÷ x: Two separate curves
    hints:
      - Find the highest power of x in each.
      - Check the sign of any squared term.
      - Which one has no value when x is zero?
    explanation: x alone gives a line. A positive x^2 gives a U, and a negative one turns it over. A cubic's ends go opposite ways. Dividing by x gives two pieces.

  - id: which-graph
    type: chooseOne
    difficulty: 2
    let: k = 1..3; a = 1..5
    prompt: Which equation could this graph show?
    diagram:
      kind: plot
      title: A graph
      x: [ -4, 4 ]
      y: [ -8, 10 ]
      curves: [ { terms: [ $(k = 2), $(k = 1), 0, $(a * (k < 3)) ], overX: $(a * (k = 3)) } ]
    options:
      - $pick(k, y = x^2 + $a, y = x^3 + $a, y = $a ÷ x)
      - $pick(k, y = x^3 + $a, y = $a ÷ x, y = x^2 + $a): Try x = −2 in that equation. The point is not on this graph.
      - $pick(k, y = $a ÷ x, y = x^2 + $a, y = x^3 + $a): Try x = 2 and x = −2 in that equation. Compare them with the graph.
      - y = x + $a: That would be a straight line.
    hints:
      - Is the graph in one piece or two?
      - Do its ends go the same way?
      - Test a negative value of x.
    explanation: $pick(k, A U shape is a quadratic., One curve with its ends going opposite ways is a cubic., Two separate pieces make a reciprocal graph.)

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: x = -9..-6; c = -7..7
    if: c != 0
    prompt: A curve has the equation y = x^2 $signed(c). Find y when x = $x.
    working:
      - Square x: k = x ^ 2
      - Include the number term: k + c
    mistakes:
      - c - k: negative-square

  - id: s2
    type: plot
    difficulty: 2
    pool: sealed
    marks: 3
    let: b = [-2, 2]; c = -4..2
    prompt: Plot the points of y = $terms(1:x^2, b:x, c) for x = −2, −1, 0, 1 and 2.
    x: [ -3, 3 ]
    y: [ -6, 10 ]
    answer: (-2, $(4 - 2 * b + c)) (-1, $(1 - b + c)) (0, $c) (1, $(1 + b + c)) (2, $(4 + 2 * b + c))
    working:
      - Start with zero and the positive values: (0, $c), (1, $(1 + b + c)), (2, $(4 + 2 * b + c))
      - Use brackets for the negative values: (−1, $(1 - b + c)), (−2, $(4 - 2 * b + c))
      - Check that the points make a U shape
    hints:
      - Start with zero and the positive values.
      - Use brackets for the negative values.
      - Check that the points make a U shape.
