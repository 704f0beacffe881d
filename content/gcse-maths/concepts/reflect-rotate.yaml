label: Reflect and rotate shapes
summary: Reflect and rotate shapes on a grid, and describe each move fully.
requires: [ straight-lines, shape-properties ]
related: [ translate-enlarge, similar-shapes ]
builds: [ advanced-maths ]

glossary:
  - { word: transformation, meaning: A change to the position or size of a shape. }
  - { word: image, meaning: The shape after a transformation. }
  - { word: centre of rotation, meaning: The point that stays still during a turn. }
  - { word: congruent, meaning: Exactly the same shape and size. }

misconceptions:
  - id: line-name
    name: Mixing up x = and y = lines
    repair: A vertical mirror is x = a number. A horizontal mirror is y = a number.
  - id: turn-way
    name: Turning the wrong way
    repair: Clockwise goes from the top to the right, like the hands of a clock.

lessons:
  - id: reflect
    title: Reflections
    askedAs: mirror line, flip, flip a shape
    blocks:
      - type: explanation
        heading: The same distance on the other side
        text: |-
          A **reflection** flips a shape over a mirror line. The new shape is the **image**. It is **congruent** to the first, which means the same shape and size.

          Take one corner at a time. Count straight to the mirror. Then count the same distance beyond it.

          For the diagonal mirror y = x, swap the coordinates. So (1, 4) goes to (4, 1).

          To describe a reflection, write "reflection" and give the **equation of the mirror line**.
        plain:
          - Count from one corner to the mirror line.
          - Count the same distance on the other side. Mark the point.
          - Do this for each corner.
          - To describe it, name the mirror line.
        anotherWay: Imagine that the shape is wet paint. Fold the page along the mirror line. The print that it leaves is the reflection.
      - type: example
        heading: Mirror a design
        situation: Reflect triangle A in the line x = 1.
        diagram:
          kind: plot
          title: A reflection in x = 1
          x: [ -4, 6 ]
          y: [ 0, 5 ]
          line: (1,0) (1,5)
          shapes: [ { corners: '(2,1) (5,1) (2,4)', label: A, image: { reflect: x=1, label: B } } ]
        steps:
          - The line x = 1 is vertical.
          - (2, 1) is 1 to the right of it. Its image is 1 to the left, at (0, 1).
          - (5, 1) is 4 to the right. Its image is (−3, 1).
          - (2, 4) goes to (0, 4).
        result: Triangle B is the image.
      - type: question
        tryIt: true
        questionIds: [ point ]
      - type: question
        questionIds: [ point, triangle, find-mirror ]
      - type: recap
        points:
          - Count from the mirror line.
          - The mirror is halfway between a point and its image.

  - id: rotate
    title: Rotations
    askedAs: turn, tracing paper, clockwise
    blocks:
      - type: explanation
        heading: Turn about a fixed point
        text: |-
          A **rotation** turns a shape about a point called the **centre**. Each corner stays the same distance from it.

          In the exam, ask for tracing paper. Trace the shape, hold your pencil on the centre, and turn the paper.

          Without it, turn the route from the centre to each corner. After **90° clockwise**, up becomes right, and right becomes down. After **180°**, each direction becomes its opposite.

          To describe a rotation, give the **angle**, the **direction** and the **centre**.
        plain:
          - Find the route from the centre to a corner.
          - For 90° clockwise, up becomes right and right becomes down.
          - For 90° anticlockwise, right becomes up and up becomes left.
          - For 180°, go the opposite way.
          - To describe it, give the angle, the direction and the centre.
        anotherWay: Draw the shape on a scrap of paper, with a dot for the centre. Press on the dot, and turn the paper a quarter turn. See where the shape ends up.
      - type: example
        heading: A quarter turn
        situation: Rotate triangle A by 90° clockwise about (0, 0).
        diagram:
          kind: plot
          title: A quarter turn clockwise
          x: [ -2, 5 ]
          y: [ -4, 5 ]
          shapes: [ { corners: '(1,1) (3,1) (1,4)', label: A, image: { rotate: 90, about: [ 0, 0 ], label: B } } ]
        steps:
          - The corner (1, 4) is 1 right and 4 up from the centre.
          - After the turn, it is 1 down and 4 right. That is (4, −1).
          - In the same way, (1, 1) goes to (1, −1), and (3, 1) goes to (1, −3).
        result: Triangle B is the image.
      - type: question
        tryIt: true
        questionIds: [ half-turn ]
      - type: question
        questionIds: [ half-turn, describe, quarter-turn ]
      - type: recap
        points:
          - Turn the route from the centre to each corner.
          - Give the angle, the direction and the centre.

templates:
  - id: point
    type: plot
    difficulty: 1
    noCalculator: true
    let: a = -4..4; b = 1..4; k = 0..1
    if: a != 0
    prompt: Reflect the point ($a, $b) in the $if(k = 1, x, y)-axis. Plot its image.
    x: [ -5, 5 ]
    given: ($a, $b)
    answer: ($(a * (2 * k - 1)), $(b * (1 - 2 * k)))
    working:
      - Find the mirror, which is the $if(k = 1, horizontal, vertical) axis
      - Count straight to it: $if(k = 1, $b, $abs(a))
      - Count the same distance beyond it: $answer
    hints:
      - Find the mirror, which is the $if(k = 1, horizontal, vertical) axis.
      - Count straight to it.
      - Count the same distance beyond it.

  - id: triangle
    type: plot
    difficulty: 2
    marks: 2
    let: m = -1..1; a = m + 1..m + 2; b = -3..1
    prompt: A triangle has corners at ($a, $b), ($(a + 2), $b) and ($a, $(b + 3)). Reflect it in the line x = $m. Plot the three new corners.
    x: [ -5, 5 ]
    given: ($a, $b) ($(a + 2), $b) ($a, $(b + 3))
    answer: ($(2 * m - a), $b) ($(2 * m - a - 2), $b) ($(2 * m - a), $(b + 3))
    working:
      - Find the vertical mirror line
      - Count from each corner to the mirror
      - Go the same distance beyond it, at the same height: $answer
    hints:
      - Find the vertical mirror line.
      - Count from each corner to the mirror.
      - Go the same distance beyond it, at the same height.

  - id: find-mirror
    type: parts
    difficulty: 3
    let: m = -2..2; g = 1..2; a = -3..1; b = m + g
    if: m != 0
    prompt: Shape A is reflected to give shape B.
    diagram:
      kind: plot
      title: A reflection
      x: [ -5, 5 ]
      y: [ -6, 6 ]
      shapes: [ { corners: '($a,$b) ($(a + 3),$b) ($a,$(b + 2))', label: A, image: { reflect: y=$m, label: B } } ]
    working:
      - Choose a corner and its image
      - Find the height that is halfway between them: halfway from $(m - g) to $b
      - Name the line through that point: y = $m
    parts:
      - type: chooseOne
        prompt: How does the equation of the mirror line begin?
        options:
          - y =
          - x =: line-name
      - prompt: What number completes the equation?
        answer: m
    hints:
      - Choose a corner and its image.
      - Find the height that is halfway between them.
      - Name the line through that point.

  - id: half-turn
    type: plot
    difficulty: 1
    let: a = -4..4; b = 1..4
    if: a != 0
    prompt: Rotate the point ($a, $b) by 180° about (0, 0). Plot its image.
    x: [ -5, 5 ]
    given: ($a, $b)
    answer: ($(-a), $(-b))
    working:
      - Find the route from the centre to the point: $abs(a) $if(a > 0, right, left) and $b up
      - A half turn reverses both directions
      - Follow the new route from the centre: $answer
    hints:
      - Find the route from the centre to the point.
      - A half turn reverses both directions.
      - Follow the new route from the centre.

  - id: describe
    type: chooseOne
    difficulty: 2
    marks: 2
    noCalculator: true
    let: a = 1..2; b = 1..3; h = 1..2; k = 0..1
    prompt: Which single transformation takes shape A to shape B?
    diagram:
      kind: plot
      title: Two shapes
      x: [ -5, 5 ]
      y: [ -5, 5 ]
      shapes: [ { corners: '($a,$b) ($(a + 3),$b) ($a,$(b + h))', label: A, image: { rotate: $(270 - 180 * k), about: [ 0, 0 ], label: B } } ]
    options:
      - Rotation of 90° $if(k = 1, clockwise, anticlockwise) about (0, 0)
      - Rotation of 90° $if(k = 1, anticlockwise, clockwise) about (0, 0): turn-way
      - Rotation of 180° about (0, 0): A half turn would put it in the opposite corner of the grid.
      - Reflection in the $if(k = 1, x, y)-axis: In that reflection, the level side would stay level.
    hints:
      - Follow the level side of A. Is it still level in B?
      - Decide how far the shape has turned.
      - Compare the turn with the hands of a clock.
    explanation: The level side is now upright, so it is a quarter turn. The shape moves from the top right to the $if(k = 1, bottom right, top left). That is $if(k = 1, clockwise, anticlockwise).

  - id: quarter-turn
    type: plot
    difficulty: 3
    marks: 3
    let: a = 1..3; b = 1..3; h = 1..2
    prompt: A triangle has corners at ($a, $b), ($(a + 2), $b) and ($a, $(b + h)). Rotate it by 90° clockwise about (0, 0). Plot the three new corners.
    x: [ -5, 5 ]
    given: ($a, $b) ($(a + 2), $b) ($a, $(b + h))
    answer: ($b, $(-a)) ($b, $(-a - 2)) ($(b + h), $(-a))
    working:
      - Find the route from the centre to each corner
      - Up becomes right, right becomes down, and left becomes up
      - Follow each new route from the centre: $answer
    hints:
      - Find the route from the centre to each corner.
      - Up becomes right, right becomes down, and left becomes up.
      - Follow each new route from the centre.

  - id: s1
    type: plot
    difficulty: 3
    pool: sealed
    marks: 3
    let: a = -5..-3; b = 1..3; h = 1..2
    prompt: A triangle has corners at ($a, $b), ($(a + 2), $b) and ($a, $(b + h)). Rotate it by 90° clockwise about (0, 0). Plot the three new corners.
    x: [ -5, 5 ]
    given: ($a, $b) ($(a + 2), $b) ($a, $(b + h))
    answer: ($b, $(-a)) ($b, $(-a - 2)) ($(b + h), $(-a))
    working:
      - Find the route from the centre to each corner
      - Up becomes right, right becomes down, and left becomes up
      - Follow each new route from the centre: $answer
    hints:
      - Find the route from the centre to each corner.
      - Up becomes right, right becomes down, and left becomes up.
      - Follow each new route from the centre.

  - id: s2
    type: parts
    difficulty: 3
    pool: sealed
    let: m = -2..2; g = 1..2; a = [-5, -4, 2]; b = m + g
    if: m != 0
    prompt: Shape A is reflected to give shape B.
    diagram:
      kind: plot
      title: A reflection
      x: [ -5, 5 ]
      y: [ -6, 6 ]
      shapes: [ { corners: '($a,$b) ($(a + 3),$b) ($a,$(b + 2))', label: A, image: { reflect: y=$m, label: B } } ]
    working:
      - Choose a corner and its image
      - Find the height that is halfway between them: halfway from $(m - g) to $b
      - Name the line through that point: y = $m
    parts:
      - type: chooseOne
        prompt: How does the equation of the mirror line begin?
        options:
          - y =
          - x =: line-name
      - prompt: What number completes the equation?
        answer: m
    hints:
      - Choose a corner and its image.
      - Find the height that is halfway between them.
      - Name the line through that point.
