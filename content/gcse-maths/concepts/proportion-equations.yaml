label: Use equations and graphs of proportion
summary: Recognise direct and inverse proportion in equations, tables and graphs, and calculate with them.
requires: [ gradient, ratio-links ]
related: [ functional-maths/ratio, curved-graphs ]
builds: [ advanced-maths ]

glossary:
  - { word: direct proportion, meaning: 'When one amount doubles, the other doubles.' }
  - { word: inverse proportion, meaning: 'When one amount doubles, the other halves.' }
  - { word: constant, meaning: A number that stays the same. }

misconceptions:
  - id: any-line
    name: Thinking that every straight line shows direct proportion
    repair: The line must also pass through (0, 0). Nothing is added on.
  - id: as-direct
    name: Treating inverse proportion as direct
    repair: In inverse proportion, one amount falls as the other rises. Their product stays the same.

lessons:
  - id: direct
    title: Direct proportion
    askedAs: what is k, both go up
    blocks:
      - type: explanation
        heading: y = kx
        text: |-
          In **direct proportion**, y is always the same number times x. We write **y = kx**. The number k is a **constant**, such as the price of one metre.

          To find k, divide any y by its x.

          The graph is a **straight line through (0, 0)**. Its gradient is k.

          y = 3x + 5 is not direct proportion. With a fixed charge added, doubling x does not double y.
        plain:
          - Direct proportion has the equation y = kx.
          - Divide y by x to find k.
          - The graph is a straight line through (0, 0).
        anotherWay: At a fuel pump, no fuel costs nothing. Each litre adds the same amount. Twice the fuel costs twice as much. The price of one litre is k.
      - type: example
        heading: Buy some cable
        situation: The cost, y pounds, is directly proportional to the length, x metres. 4 m costs £12. What does 7 m cost?
        diagram:
          kind: plot
          title: y = 3x
          xLabel: Metres
          yLabel: Cost in pounds
          x: [ 0, 8 ]
          y: [ 0, 24 ]
          points: (4,12) (7,21)
          curves: [ { terms: [ 3, 0 ] } ]
        steps:
          - k = 12 ÷ 4 = 3.
          - The equation is y = 3x.
          - 3 × 7 = 21.
        result: 7 m costs £21.
      - type: question
        tryIt: true
        questionIds: [ draw-direct ]
      - type: question
        questionIds: [ draw-direct, find-y, spring ]
      - type: recap
        points:
          - y ÷ x stays the same.
          - The line goes through the origin.

  - id: inverse
    title: Inverse proportion
    askedAs: one goes up and one goes down
    blocks:
      - type: explanation
        heading: y = k ÷ x
        text: |-
          In **inverse proportion**, a fixed amount is shared out. We write **y = k ÷ x**, often as a fraction.

          To find k, **multiply** any x by its y. The product is always the same.

          Dividing by x is the same as multiplying by 1/x. So we can also say that y is proportional to 1/x.

          The graph is a **falling curve**. It gets close to both axes, but never touches them.
        plain:
          - Inverse proportion has the equation y = k ÷ x.
          - Multiply x by y to find k.
          - When x doubles, y halves.
          - The graph is a curve that falls.
        anotherWay: Share a £12 taxi fare. Two people pay £6 each. Four pay £3 each. More people pay less each, but the share never reaches zero.
      - type: example
        heading: Share a job
        situation: A job takes y hours with x workers, where y = 12 ÷ x. Compare 2 workers with 4 workers.
        diagram:
          kind: plot
          title: y = 12 ÷ x
          xLabel: Workers
          yLabel: Hours
          x: [ 0, 8 ]
          y: [ 0, 12 ]
          points: (2,6) (4,3)
          curves: [ { overX: 12 } ]
        steps:
          - 'With 2 workers: 12 ÷ 2 = 6 hours.'
          - 'With 4 workers: 12 ÷ 4 = 3 hours.'
        result: Twice the workers take half the time. Each pair multiplies to make 12.
      - type: question
        tryIt: true
        questionIds: [ use-inverse ]
      - type: question
        questionIds: [ use-inverse, sort-equations, inverse-table ]
      - type: recap
        points:
          - x × y stays the same.
          - The graph is a curve that never meets the axes.

templates:
  - id: draw-direct
    type: plot
    difficulty: 1
    let: k = 1..4; a = 2..6
    if: k * a <= 12
    prompt: y is directly proportional to x. When x = $a, y = $(k * a). Draw the graph.
    x: [ 0, 6 ]
    y: [ 0, 12 ]
    answer: y = $(k)x
    working:
      - Direct proportion always passes through the origin
      - The question gives you a second point: ($a, $(k * a))
      - Plot both points
    hints:
      - Direct proportion always passes through the origin.
      - The question gives you a second point.
      - Plot both points.

  - id: find-y
    difficulty: 2
    marks: 2
    let: k = 1.5..6.5; a = 2..8 by 2; b = 9..15; y = k * a
    prompt: y is directly proportional to x. When x = $a, y = $y. Find y when x = $b.
    working:
      - Divide y by x to find k: k = y / a
      - Multiply the new x by k: k * b
    mistakes:
      - y + b - a: Proportion works by multiplying, not by adding.

  - id: spring
    type: parts
    difficulty: 3
    noCalculator: true
    let: k = 2..6; a = 3..9; b = 11..20; j = 3..5
    prompt: A spring stretches by e mm when it holds w kg. The formula is e = $(k)w.
    working:
      - Multiply the weight by the constant: k * a
      - Divide the stretch by the constant: $(k * b) ÷ $k = $b
      - In direct proportion, both amounts are multiplied by the same number: j
    parts:
      - prompt: Find the stretch for $a kg.
        answer: k * a
        unit: mm
      - prompt: What weight gives a stretch of $(k * b) mm?
        answer: b
        unit: kg
      - prompt: A weight is multiplied by $j. What is its stretch multiplied by?
        answer: j

  - id: use-inverse
    difficulty: 1
    noCalculator: true
    let: x = 2..8; y = 3..12; k = x * y
    prompt: A job takes t hours with n workers, where t = $k ÷ n. Find t when n = $x.
    unit: hours
    working:
      - Put the number in place of n
      - Divide: k / x
    mistakes:
      - k * x: as-direct

  - id: sort-equations
    type: sort
    difficulty: 2
    marks: 2
    let: a = 2..9; b = 2..12
    if: a != b
    prompt: What kind of proportion does each equation show?
    groups:
      Direct:
        - y = $(a)x
        - y = x ÷ $b
      Inverse:
        - y = $b ÷ x
        - xy = $(a * b)
      Neither:
        - y = $(a)x + $b
        - y = $b − x
    misconception: any-line
    hints:
      - Try x = 1, and then x = 2.
      - See whether y doubles, halves or does something else.
      - Look out for a number that is added or subtracted.
    explanation: In direct proportion, x is only multiplied or divided by a number. In inverse proportion, x × y is constant. An added or subtracted term makes it neither.

  - id: inverse-table
    difficulty: 3
    marks: 2
    let: a = 2..6; b = [4, 5, 8, 10]; j = 2..6; y = b * j
    if: a < b
    prompt: y is inversely proportional to x. Find the missing value.
    diagram: { kind: table, title: Inverse proportion, rows: [ x | $a | $b, y | $y | ? ] }
    working:
      - Multiply x by y to find k: k = a * y
      - Divide k by the new x: k / b
    mistakes:
      - y / a * b: as-direct

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 2
    let: k = 1.5..6.5; a = 2..8 by 2; b = 16..25; y = k * a
    prompt: y is directly proportional to x. When x = $a, y = $y. Find y when x = $b.
    working:
      - Divide y by x to find k: k = y / a
      - Multiply the new x by k: k * b
    mistakes:
      - y + b - a: Proportion works by multiplying, not by adding.

  - id: s2
    difficulty: 3
    pool: sealed
    marks: 2
    let: a = 2..6; b = [4, 5, 8, 10]; j = 7..12; y = b * j
    if: a < b
    prompt: y is inversely proportional to x. Find the missing value.
    diagram: { kind: table, title: Inverse proportion, rows: [ x | $a | $b, y | $y | ? ] }
    working:
      - Multiply x by y to find k: k = a * y
      - Divide k by the new x: k / b
    mistakes:
      - y / a * b: as-direct
