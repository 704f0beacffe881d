label: Translate and enlarge shapes
summary: Slide a shape with a vector, and enlarge it from a centre by a whole or fractional scale factor.
requires: [ reflect-rotate, multiply-fractions ]
related: [ vectors, similar-shapes ]
builds: [ advanced-maths ]

glossary:
  - { word: translation, meaning: 'A slide, with no turn and no change of size.' }
  - { word: column vector, meaning: 'Two numbers, one above the other. The top is the move right, and the bottom is the move up.' }
  - { word: scale factor, meaning: The number that every length is multiplied by. }
  - { word: centre of enlargement, meaning: The point that distances are measured from. }

misconceptions:
  - id: gap
    name: Counting the gap between two shapes
    repair: Follow one corner to the matching corner of the image.
  - id: added-length
    name: Adding to enlarge
    repair: An enlargement multiplies lengths. Divide a new length by the old one to find the scale factor.

lessons:
  - id: translate
    title: Translations
    askedAs: slide, move, numbers in a bracket
    blocks:
      - type: explanation
        heading: Slide every point the same way
        text: |-
          A **translation** slides a shape. It does not turn or change size.

          The move is written as a **column vector**. On paper, this is two numbers, one above the other, in tall brackets.

          - The **top** number is the move **right**. A negative means left.
          - The **bottom** number is the move **up**. A negative means down.

          To find a vector, follow one corner to its **matching** corner.
        plain:
          - A translation is a slide.
          - The top number says how far right. Negative means left.
          - The bottom number says how far up. Negative means down.
          - Move every corner by the same amount.
        anotherWay: Slide a mug across a table without twisting it. The handle moves just as far as the rim does. So you only need to follow one point.
      - type: example
        heading: Move a desk on a plan
        situation: Describe the move from A to B.
        diagram:
          kind: plot
          title: A translation
          x: [ 0, 9 ]
          y: [ 0, 7 ]
          shapes: [ { corners: '(1,4) (3,4) (1,6)', label: A, image: { move: [ 5, -3 ], label: B } }, { corners: '(1,4) (6,1)' } ]
        steps:
          - Follow the square corner, from (1, 4) to (6, 1).
          - It moves 5 right, so the top number is 5.
          - It moves 3 down, so the bottom number is −3.
        result: It is a translation by the vector with 5 on top and −3 below.
      - type: question
        tryIt: true
        questionIds: [ slide ]
      - type: question
        questionIds: [ slide, find-vector ]
      - type: recap
        points:
          - Top is across. Bottom is up or down.
          - Follow matching corners.

  - id: enlarge
    title: Enlargements
    askedAs: bigger, smaller, half size
    blocks:
      - type: explanation
        heading: Multiply the distance from the centre
        text: |-
          An **enlargement** multiplies every length by the **scale factor**. The angles stay the same.

          The **centre** fixes where the image goes. Count from the centre to a corner. Multiply that route by the scale factor. Follow the new route **from the centre**.

          A scale factor between 0 and 1 makes the shape smaller. It is still called an enlargement.

          To find a centre, rule lines through matching corners. They meet at the centre.
        plain:
          - Count across and up from the centre to a corner.
          - Multiply both numbers by the scale factor.
          - Count the new amounts from the centre.
          - A scale factor of 1/2 halves each length.
        anotherWay: The centre is like a torch, and the image is a shadow on a wall. If the wall is twice as far from the torch as the shape is, the shadow is twice as tall.
      - type: example
        heading: Double a logo
        situation: Enlarge A by scale factor 2, with centre C at (1, 1).
        diagram:
          kind: plot
          title: An enlargement
          x: [ 0, 8 ]
          y: [ 0, 8 ]
          points: C(1,1)
          shapes: [ { corners: '(3,2) (4,2) (3,4)', label: A, image: { enlarge: 2, about: [ 1, 1 ], label: B } } ]
        steps:
          - The corner (3, 2) is 2 right and 1 up from C.
          - 'Double that: 4 right and 2 up from C. This is (5, 3).'
          - In the same way, (4, 2) goes to (7, 3), and (3, 4) goes to (5, 7).
        result: Each side of B is twice as long. From B back to A, the scale factor is 1/2.
      - type: question
        tryIt: true
        questionIds: [ factor ]
      - type: question
        questionIds: [ factor, from-origin, half, find-centre ]
      - type: recap
        points:
          - Always count from the centre.
          - To describe an enlargement, give the scale factor and the centre.

templates:
  - id: slide
    type: plot
    difficulty: 1
    noCalculator: true
    let: a = -2..2; b = -2..2; p = -3..3; q = -3..3
    if: p * q < 0
    prompt: Translate the point ($a, $b) by this column vector. Plot its image.
    diagram: { kind: table, title: The vector, rows: [ Place | Number, Top | $p, Bottom | $q ] }
    x: [ -5, 5 ]
    given: ($a, $b)
    answer: ($(a + p), $(b + q))
    working:
      - Use the top number to move across: $abs(p) $if(p > 0, right, left)
      - Use the bottom number to move up or down: $abs(q) $if(q > 0, up, down)
      - Plot where you arrive: $answer
    hints:
      - Use the top number to move across.
      - Use the bottom number to move up or down.
      - Plot where you arrive.

  - id: find-vector
    type: parts
    difficulty: 2
    let: a = 1..3; b = -2..0; p = -6..-3; q = -3..3
    if: q != 0
    prompt: Find the column vector that translates shape A to shape B.
    diagram:
      kind: plot
      title: A translation
      x: [ -5, 5 ]
      y: [ -5, 5 ]
      shapes: [ { corners: '($a,$b) ($(a + 2),$b) ($a,$(b + 2))', label: A, image: { move: [ $p, $q ], label: B } } ]
    working:
      - Follow the square corner from A to B
      - Count across, with left as negative: $p
      - Count up, with down as negative: $q
    parts:
      - prompt: What is the top number?
        answer: p
        mistakes:
          - p + 2: gap
          - -p: The shape moves left, so the number is negative.
      - prompt: What is the bottom number?
        answer: q
    hints:
      - Follow the square corner from A to B.
      - Count across, with left as negative.
      - Count up, with down as negative.

  - id: factor
    difficulty: 1
    let: k = 2..4; w = 1..3; h = 1..2; a = 1..2
    if: k * (a + w) <= 12
    prompt: Shape A is enlarged to give shape B. What is the scale factor?
    diagram:
      kind: plot
      title: An enlargement
      x: [ 0, 12 ]
      y: [ 0, 12 ]
      shapes: [ { corners: '($a,1) ($(a + w),1) ($a,$(1 + h))', label: A, image: { enlarge: $k, about: [ 0, 0 ], label: B } } ]
    answer: k
    working:
      - Count along the base of each shape
      - Divide the new length by the old length: $(k * w) ÷ $w = $k
    mistakes:
      - k * w - w: added-length

  - id: from-origin
    type: plot
    difficulty: 2
    marks: 2
    noCalculator: true
    let: k = 2..3; a = 1..2; b = 1..2; w = 1..2; h = 1..2
    prompt: A triangle has corners at ($a, $b), ($(a + w), $b) and ($a, $(b + h)). Enlarge it by scale factor $k, with centre (0, 0). Plot the three new corners.
    x: [ 0, 12 ]
    given: ($a, $b) ($(a + w), $b) ($a, $(b + h))
    answer: ($(k * a), $(k * b)) ($(k * (a + w)), $(k * b)) ($(k * a), $(k * (b + h)))
    working:
      - Count from the centre to each corner
      - Multiply both distances by the scale factor
      - Count the new distances from the centre: $answer
    hints:
      - Count from the centre to each corner.
      - Multiply both distances by the scale factor.
      - Count the new distances from the centre.

  - id: half
    type: plot
    difficulty: 3
    marks: 3
    let: c = 0..2; d = 0..2; a = 2..3; b = 1..3
    if: c + d > 0
    prompt: A triangle has corners at ($(c + 2 * a), $(d + 2 * b)), ($(c + 2 * a + 4), $(d + 2 * b)) and ($(c + 2 * a), $(d + 2 * b + 2)). Enlarge it by scale factor 1/2, with centre ($c, $d). Plot the three new corners.
    x: [ 0, 12 ]
    given: ($(c + 2 * a), $(d + 2 * b)) ($(c + 2 * a + 4), $(d + 2 * b)) ($(c + 2 * a), $(d + 2 * b + 2))
    answer: ($(c + a), $(d + b)) ($(c + a + 2), $(d + b)) ($(c + a), $(d + b + 1))
    working:
      - Count from the centre to a corner: $(2 * a) right and $(2 * b) up
      - Halve both distances: $a right and $b up
      - Do the same for each corner, starting from the centre: $answer
    hints:
      - Count from the centre to a corner.
      - Halve both distances.
      - Do the same for each corner, starting from the centre.

  - id: find-centre
    type: plot
    difficulty: 3
    marks: 2
    let: c = 0..3; d = 0..3; a = 2..3; b = 1..2
    prompt: Shape B is an enlargement of shape A. Plot the centre of enlargement.
    diagram:
      kind: plot
      title: An enlargement
      x: [ 0, 12 ]
      y: [ 0, 12 ]
      shapes:
        - { corners: '($(c + a),$(d + b)) ($(c + a + 1),$(d + b)) ($(c + a),$(d + b + 2))', label: A, image: { enlarge: 2, about: [ $c, $d ], label: B } }
    x: [ 0, 12 ]
    answer: ($c, $d)
    working:
      - Find the step from a corner of B to the matching corner of A: $a left and $b down
      - The scale factor is two, so A is halfway to the centre
      - Take the same step again: $answer
    hints:
      - Find the step from a corner of B to the matching corner of A.
      - The scale factor is two, so A is halfway to the centre.
      - Take the same step again.

  - id: s1
    type: parts
    difficulty: 2
    pool: sealed
    let: a = 1..3; b = [-3, 1]; p = -6..-3; q = -3..3
    if: q != 0
    prompt: Find the column vector that translates shape A to shape B.
    diagram:
      kind: plot
      title: A translation
      x: [ -5, 5 ]
      y: [ -5, 5 ]
      shapes: [ { corners: '($a,$b) ($(a + 2),$b) ($a,$(b + 2))', label: A, image: { move: [ $p, $q ], label: B } } ]
    working:
      - Follow the square corner from A to B
      - Count across, with left as negative: $p
      - Count up, with down as negative: $q
    parts:
      - prompt: What is the top number?
        answer: p
        mistakes:
          - p + 2: gap
          - -p: The shape moves left, so the number is negative.
      - prompt: What is the bottom number?
        answer: q
    hints:
      - Follow the square corner from A to B.
      - Count across, with left as negative.
      - Count up, with down as negative.

  - id: s2
    type: plot
    difficulty: 3
    pool: sealed
    marks: 3
    let: c = 3..4; d = 0..2; a = 1..2; b = 1..3
    if: c + d > 0
    prompt: A triangle has corners at ($(c + 2 * a), $(d + 2 * b)), ($(c + 2 * a + 4), $(d + 2 * b)) and ($(c + 2 * a), $(d + 2 * b + 2)). Enlarge it by scale factor 1/2, with centre ($c, $d). Plot the three new corners.
    x: [ 0, 12 ]
    given: ($(c + 2 * a), $(d + 2 * b)) ($(c + 2 * a + 4), $(d + 2 * b)) ($(c + 2 * a), $(d + 2 * b + 2))
    answer: ($(c + a), $(d + b)) ($(c + a + 2), $(d + b)) ($(c + a), $(d + b + 1))
    working:
      - Count from the centre to a corner: $(2 * a) right and $(2 * b) up
      - Halve both distances: $a right and $b up
      - Do the same for each corner, starting from the centre: $answer
    hints:
      - Count from the centre to a corner.
      - Halve both distances.
      - Do the same for each corner, starting from the centre.
