label: Calculate with vectors
summary: Read vectors as arrows and columns, and add, subtract and multiply them.
requires: [ translate-enlarge, like-terms ]
related: [ signed-numbers, pythagoras ]
builds: [ advanced-maths ]

glossary:
  - { word: vector, meaning: A move with a size and a direction. }
  - { word: scalar, meaning: An ordinary number that multiplies a vector. }
  - { word: resultant, meaning: The single vector that has the same effect as two or more together. }

misconceptions:
  - id: top-only
    name: Multiplying only one number of a vector
    repair: Multiply both the top number and the bottom number.
  - id: minus-negative
    name: Slipping when subtracting a negative
    repair: Subtracting a negative number is the same as adding.
  - id: against-arrow
    name: Ignoring the direction
    repair: Going against a vector's direction changes its sign.

lessons:
  - id: add
    title: Add vectors
    askedAs: arrow, top and bottom number, route
    blocks:
      - type: explanation
        heading: One move, then another
        text: |-
          A **vector** is a move with a size and a direction. It can be drawn as an arrow, and it can start anywhere.

          As a column, its top number is the move right. Its bottom number is the move up. Exams name vectors with bold letters, such as **a**.

          To **add** vectors, do one move and then the other. Start the second arrow at the tip of the first.

          With columns, **add the tops**, then **add the bottoms**. A vector is not a fraction, so never cancel it.
        plain:
          - A vector is a move.
          - The top number is across. The bottom number is up.
          - To add vectors, add the top numbers. Then add the bottom numbers.
        anotherWay: Walk 4 streets east and 1 north. Then walk 1 west and 3 north. A bird could fly straight to you, 3 east and 4 north. Its flight is the sum.
      - type: diagram
        diagram: { kind: table, title: Add each row, rows: [ Place | a | b | a + b, Top | 4 | −1 | 3, Bottom | 1 | 3 | 4 ] }
        caption: Each column is one vector. On paper, it has tall brackets round it.
      - type: example
        heading: A warehouse robot
        situation: A robot moves by a, which is 4 right and 1 up. Then it moves by b, which is 1 left and 3 up. Find a + b.
        diagram:
          kind: plot
          title: Tip to tail
          x: [ 0, 5 ]
          y: [ 0, 5 ]
          shapes: [ { corners: '(0,0) (4,1)', label: a }, { corners: '(4,1) (3,4)', label: b }, { corners: '(0,0) (3,4)', label: a + b } ]
        steps:
          - 'Across: 4 + (−1) = 3.'
          - 'Up: 1 + 3 = 4.'
        result: a + b has 3 on top and 4 below.
      - type: question
        tryIt: true
        questionIds: [ read-arrow ]
      - type: question
        questionIds: [ read-arrow, add ]
      - type: recap
        points:
          - Join arrows tip to tail.
          - Add the tops, then add the bottoms.

  - id: multiply
    title: Multiply and subtract vectors
    askedAs: backwards, minus, parallel
    blocks:
      - type: explanation
        heading: Stretch it or reverse it
        text: |-
          **2a** means the move a, done twice. Multiply **both** numbers by 2. The new arrow is **parallel** to a, and twice as long.

          **−a** is the same move backwards. Both numbers change sign.

          To **subtract**, subtract the tops and then the bottoms.

          You can write a route with letters too. Suppose that O to A is a, and O to B is b. To go from A to B, go back along a and then along b. That is **−a + b**.
        plain:
          - To multiply a vector, multiply both of its numbers.
          - A multiple of a vector is parallel to it.
          - A minus sign reverses the direction.
          - To subtract, work on the tops and then on the bottoms.
        anotherWay: Treat a vector as one stride. 3a is three strides in the same direction. −a is one stride backwards.
      - type: diagram
        diagram:
          kind: plot
          title: Multiples of a vector
          x: [ 0, 8 ]
          y: [ 0, 7 ]
          shapes: [ { corners: '(1,5) (3,6)', label: a }, { corners: '(1,3) (5,5)', label: 2a }, { corners: '(5,2) (3,1)', label: −a } ]
        caption: All three arrows are parallel. The arrow for −a points the opposite way.
      - type: example
        heading: Two steps
        situation: Vector a has 3 on top and 1 below. Vector b has 2 on top and −4 below. Find 2a − b.
        diagram: { kind: table, title: One row at a time, rows: [ Place | 2a | b | 2a − b, Top | 6 | 2 | 4, Bottom | 2 | −4 | 6 ] }
        steps:
          - Double a, to get 6 on top and 2 below.
          - 'Tops: 6 − 2 = 4.'
          - 'Bottoms: 2 − (−4) = 6.'
        result: 2a − b has 4 on top and 6 below.
      - type: question
        tryIt: true
        questionIds: [ multiple ]
      - type: question
        questionIds: [ multiple, combine, parallel, route ]
      - type: recap
        points:
          - Multiply both numbers.
          - Going against an arrow changes its sign.

templates:
  - id: read-arrow
    type: parts
    difficulty: 1
    noCalculator: true
    let: a = -1..1; b = -1..1; p = -4..4; q = -4..4
    if: p * q < 0
    prompt: Write this arrow as a column vector.
    diagram: { kind: plot, title: A vector, x: [ -5, 5 ], y: [ -5, 5 ], shapes: [ { corners: '($a,$b) ($(a + p),$(b + q))', label: a } ] }
    working:
      - Start at the tail of the arrow
      - Count across, with left as negative: $p
      - Count up, with down as negative: $q
    parts:
      - prompt: What is the top number?
        answer: p
        mistakes:
          - -p: against-arrow
      - prompt: What is the bottom number?
        answer: q
        mistakes:
          - -q: against-arrow
    hints:
      - Start at the tail of the arrow.
      - Count across, with left as negative.
      - Count up, with down as negative.

  - id: add
    type: plot
    difficulty: 2
    marks: 2
    let: a = 1..5; b = -4..4; c = -5..-1; d = -3..3
    if: b * d != 0; abs(b + d) < 6; a + c != 0
    prompt: Start at (0, 0), and move by the vector a + b. Plot where you finish.
    diagram: { kind: table, title: Two column vectors, rows: [ Place | a | b, Top | $a | $c, Bottom | $b | $d ] }
    x: [ -5, 5 ]
    answer: ($(a + c), $(b + d))
    working:
      - Add the top numbers: a + c
      - Add the bottom numbers: b + d
      - Go across, then up or down: $answer
    hints:
      - Add the top numbers.
      - Add the bottom numbers.
      - Go across, then up or down.

  - id: multiple
    type: plot
    difficulty: 1
    let: a = -2..2; b = -2..2; k = 2..3
    if: a * b != 0
    prompt: Start at (0, 0), and move by the vector $(k)a. Plot where you finish.
    diagram: { kind: table, title: A column vector, rows: [ Place | a, Top | $a, Bottom | $b ] }
    x: [ -6, 6 ]
    misconception: top-only
    answer: ($(k * a), $(k * b))
    working:
      - Multiply the top number: k * a
      - Multiply the bottom number: k * b
      - Go across, then up or down: $answer
    hints:
      - Multiply the top number.
      - Multiply the bottom number.
      - Go across, then up or down.

  - id: combine
    type: parts
    difficulty: 2
    let: k = 2..4; a = 2..6; b = 2..5; c = 1..7; d = -6..-1
    prompt: Work out $(k)a − b as a column vector.
    diagram: { kind: table, title: Two column vectors, rows: [ Place | a | b, Top | $a | $c, Bottom | $b | $d ] }
    working:
      - Work along the top row: k * a - c
      - Work along the bottom row: k * b - d
    parts:
      - prompt: What is the top number?
        answer: k * a - c
      - prompt: What is the bottom number?
        answer: k * b - d
        mistakes:
          - k * b + d: minus-negative
          - b - d: top-only

  - id: parallel
    difficulty: 2
    marks: 1
    noCalculator: true
    let: a = 2..5; b = -6..-2; k = 2..5
    prompt: Vectors a and b are parallel. Find the missing number.
    diagram: { kind: table, title: Two column vectors, rows: [ Place | a | b, Top | $a | $(k * a), Bottom | $b | ? ] }
    working:
      - Find the multiplier from the top row: $(k * a) ÷ $a = $k
      - Use it on the bottom row: b * k
    mistakes:
      - b: top-only

  - id: route
    type: expression
    difficulty: 3
    marks: 2
    let: p = 1..4; q = 1..5
    prompt: The vector from O to A is $terms(p:a). The vector from O to B is $terms(q:b). Write the vector from A to B in terms of a and b.
    diagram:
      kind: plot
      title: Two vectors from O
      x: [ 0, 8 ]
      y: [ 0, 7 ]
      points: O(1,1) A(3,6) B(7,2)
      shapes: [ { corners: '(1,1) (3,6)', label: $terms(p:a) }, { corners: '(1,1) (7,2)', label: $terms(q:b) } ]
    answer: $terms(-p:a, q:b)
    working:
      - Go from A back to O, against the arrow: $terms(-p:a)
      - Go from O to B: $terms(q:b)
      - Add the two moves: $answer
    mistakes:
      - $terms(p:a, q:b): against-arrow
      - $terms(p:a, -q:b): That goes from B to A.

  - id: s1
    type: parts
    difficulty: 2
    pool: sealed
    let: k = 2..4; a = 7..10; b = 2..5; c = 1..7; d = -6..-1
    prompt: Work out $(k)a − b as a column vector.
    diagram: { kind: table, title: Two column vectors, rows: [ Place | a | b, Top | $a | $c, Bottom | $b | $d ] }
    working:
      - Work along the top row: k * a - c
      - Work along the bottom row: k * b - d
    parts:
      - prompt: What is the top number?
        answer: k * a - c
      - prompt: What is the bottom number?
        answer: k * b - d
        mistakes:
          - k * b + d: minus-negative
          - b - d: top-only

  - id: s2
    type: expression
    difficulty: 3
    pool: sealed
    marks: 2
    let: p = 5..8; q = 1..5
    prompt: The vector from O to A is $terms(p:a). The vector from O to B is $terms(q:b). Write the vector from A to B in terms of a and b.
    diagram:
      kind: plot
      title: Two vectors from O
      x: [ 0, 8 ]
      y: [ 0, 7 ]
      points: O(1,1) A(3,6) B(7,2)
      shapes: [ { corners: '(1,1) (3,6)', label: $terms(p:a) }, { corners: '(1,1) (7,2)', label: $terms(q:b) } ]
    answer: $terms(-p:a, q:b)
    working:
      - Go from A back to O, against the arrow: $terms(-p:a)
      - Go from O to B: $terms(q:b)
      - Add the two moves: $answer
    mistakes:
      - $terms(p:a, q:b): against-arrow
      - $terms(p:a, -q:b): That goes from B to A.
