label: Use Pythagoras' theorem
summary: Find any side of a right-angled triangle from the other two, and use this in problems.
requires: [ powers-roots, shape-properties, straight-lines ]
related: [ trig-sides, functional-maths/area ]
builds: [ advanced-maths, measure ]

glossary:
  - { word: hypotenuse, meaning: 'The longest side of a right-angled triangle, opposite the right angle.' }
  - { word: theorem, meaning: A fact that has been proved. }

misconceptions:
  - id: no-root
    name: Forgetting the square root
    repair: That is the square of the side. Take its square root.
  - id: added-sides
    name: Using the sides without squaring
    repair: Square each side first. Then add or subtract, and take the root.
  - id: added-for-short
    name: Adding to find a shorter side
    repair: A shorter side must be less than the hypotenuse. Subtract the squares.

lessons:
  - id: longest
    title: Find the longest side
    askedAs: when to add, why square root, which side is c, formula, any triangle, which side is the hypotenuse
    blocks:
      - type: explanation
        heading: Square, add, root
        text: |-
          In a right-angled triangle, the longest side is the **hypotenuse**. It is opposite the right angle.

          Imagine a square built on each side. The two smaller squares together have the same area as the largest. This is **Pythagoras' theorem**:

          **a^2 + b^2 = c^2**, where c is the hypotenuse.

          So **square** the two shorter sides, **add** them, and take the **square root**.
        plain:
          - The hypotenuse is opposite the right angle.
          - Square each of the two shorter sides.
          - Add the results.
          - Take the square root.
        anotherWay: Put four copies of the triangle in a square tray. One layout leaves a single gap of c^2. Slide them into two rectangles, and the gaps are a^2 and b^2. The empty area has not changed.
      - type: diagram
        diagram:
          kind: counters
          title: Squares on sides of 3, 4 and 5
          groups: [ { label: 3 × 3, count: 9, across: 3 }, { label: 4 × 4, count: 16, across: 4 }, { label: 5 × 5, count: 25, across: 5 } ]
        caption: 'The two smaller squares add up to the largest: 9 + 16 = 25.'
      - type: example
        heading: A path across a lawn
        situation: A lawn is 12 m by 5 m. How long is a path from corner to corner?
        diagram: { kind: polygon, title: Half of the lawn, sides: [ 12, 5, x=13 ], angles: [ '', 90 ], unit: m }
        steps:
          - 'Square: 12^2 = 144 and 5^2 = 25.'
          - 'Add: 144 + 25 = 169.'
          - 'Root: √169 = 13.'
        result: The path is 13 m long.
      - type: question
        tryIt: true
        questionIds: [ whole ]
      - type: question
        questionIds: [ whole, brace ]
      - type: recap
        points:
          - It works only with a right angle.
          - 'For the hypotenuse: square, add, root.'

  - id: shorter
    title: Find a shorter side
    askedAs: when to subtract or take away, short side
    blocks:
      - type: explanation
        heading: Square, subtract, root
        text: |-
          If you know the hypotenuse, you know the largest square. Take away the other square that you know. What is left is the missing square.

          So **square** both sides, **subtract** the smaller from the larger, and take the **square root**.

          Always ask first: am I finding the longest side? If so, add. If not, subtract.

          Check that the hypotenuse is still the longest side at the end.
        plain:
          - Square the hypotenuse.
          - Square the other side that you know.
          - Subtract the smaller from the larger.
          - Take the square root.
        anotherWay: The two small squares are the parts, and the large square is the whole. To find a whole, add. To find a part, subtract.
      - type: diagram
        diagram:
          kind: barModel
          title: The squares as a bar
          bars:
            - { label: Hypotenuse squared, parts: [ { size: 100, label: '100' } ] }
            - { label: Other sides squared, parts: [ { size: 36, label: '36' }, { size: 64, label: '?', tone: cool } ] }
        caption: The missing square is the whole minus the known part.
      - type: example
        heading: A wire on a mast
        situation: A 10 m wire runs from the top of a mast to the ground, 6 m from its foot. How tall is the mast?
        diagram: { kind: polygon, title: The mast, sides: [ 6, h=8, 10 ], angles: [ '', 90 ], unit: m }
        steps:
          - The wire is the hypotenuse, so subtract.
          - 100 − 36 = 64.
          - √64 = 8.
        result: The mast is 8 m tall.
      - type: question
        tryIt: true
        questionIds: [ steps ]
      - type: question
        questionIds: [ steps, shorter ]
      - type: recap
        points:
          - 'For a shorter side: square, subtract, root.'
          - Your answer must be less than the hypotenuse.

  - id: hidden
    title: Find the hidden triangle
    askedAs: ladder, diagonal, distance between points
    blocks:
      - type: explanation
        heading: Look for a right angle
        text: |-
          Exam questions often hide the triangle. Sketch it, and label its sides.

          - Between **two points** on a grid, the moves across and up are the shorter sides.
          - An **isosceles triangle** splits down the middle into two right-angled triangles. Each has half of the base.

          The theorem also works backwards. If the two smaller squares add up to the largest, the triangle **has** a right angle. If they do not, it has none.
        plain:
          - Sketch a right-angled triangle.
          - Label the two sides that you know.
          - Decide whether to add or subtract.
          - To test for a right angle, see whether the two smaller squares add up to the largest.
        anotherWay: Builders check a corner by marking 3 m along one wall and 4 m along the other. If the marks are exactly 5 m apart, the corner is a right angle.
      - type: example
        heading: The distance between two points
        situation: Find the distance from A(1, 2) to B(9, 8).
        diagram: { kind: plot, title: 'Across, then up', x: [ 0, 10 ], y: [ 0, 10 ], shapes: [ { corners: 'A(1,2) (9,2) B(9,8)' } ] }
        steps:
          - 'Across: 9 − 1 = 8.'
          - 'Up: 8 − 2 = 6.'
          - 'Add the squares: 64 + 36 = 100.'
          - √100 = 10.
        result: The distance is 10 units.
      - type: question
        tryIt: true
        questionIds: [ distance ]
      - type: question
        questionIds: [ distance, square-corner ]
      - type: recap
        points:
          - Draw the right-angled triangle first.
          - The theorem can also test a corner.

templates:
  - id: whole
    difficulty: 1
    marks: 2
    noCalculator: true
    rows: |
      p | q | r
      4 | 3 | 5
      3 | 4 | 5
      8 | 6 | 10
      6 | 8 | 10
      12 | 9 | 15
      5 | 12 | 13
    let: unit = [cm, m]
    prompt: Find the length x.
    diagram: { kind: polygon, title: A right-angled triangle, sides: [ $p $unit=$p, $q $unit=$q, x=$r ], angles: [ '', 90 ] }
    unit: $unit
    working:
      - Square the shorter sides, and add: k = p ^ 2 + q ^ 2
      - Take the square root: sqrt(k)
    mistakes:
      - k: no-root
      - p + q: added-sides

  - id: brace
    difficulty: 2
    marks: 3
    rows: |
      work | thing
      construction | gate
      digital | screen
      engineering | steel plate
      arts | canvas
    let: a = 60..120 by 5; b = 40..a - 10 by 5; c = round(sqrt(a * a + b * b), 1)
    prompt: A rectangular $thing is $a cm by $b cm. Find the length of its diagonal, to 1 decimal place.
    diagram: { kind: polygon, title: Half of the rectangle, sides: [ $a cm=$a, $b cm=$b, x=$c ], angles: [ '', 90 ] }
    tolerance: 0.05
    unit: cm
    answer: c
    working:
      - Square the sides, and add: k = a ^ 2 + b ^ 2
      - Take the square root, then round: √$k = $dp(c, 1)
    mistakes:
      - k: no-root
      - a + b: added-sides

  - id: steps
    type: order
    difficulty: 1
    let: c = 9..15; a = 4..c - 3
    prompt: A right-angled triangle has a hypotenuse of $c cm and a side of $a cm. Put the steps in order to find the third side.
    items:
      - Square $c and square $a
      - Subtract the smaller result from the larger
      - Take the square root
      - Check that the answer is less than $c
    hints:
      - The theorem is about the squares of the sides.
      - You need the missing square before you can find its side.
      - A check comes last.
    explanation: Square both sides. Subtract to get $(c * c - a * a). Take its square root, and check that it is shorter than the hypotenuse.

  - id: shorter
    difficulty: 2
    marks: 3
    let: c = 9..20; a = ceil(c / 3)..c - 3; b = round(sqrt(c * c - a * a), 1)
    prompt: Find the length x, to 1 decimal place.
    diagram:
      kind: polygon
      title: A right-angled triangle
      sides: [ $a cm=$a, 'x=$round(sqrt(c * c - a * a), 3)', $c cm=$c ]
      angles: [ '', 90 ]
    tolerance: 0.05
    unit: cm
    answer: b
    working:
      - Square the sides, and subtract: k = c ^ 2 - a ^ 2
      - Take the square root, then round: √$k = $dp(b, 1)
    mistakes:
      - round(sqrt(c * c + a * a), 1): added-for-short
      - k: no-root
      - c - a: added-sides

  - id: distance
    difficulty: 3
    marks: 3
    let: a = -4..2; b = 1..4; p = 3..8; q = 2..7; c = round(sqrt(p * p + q * q), 1)
    prompt: Find the distance from ($a, $b) to ($(a + p), $(b + q)), to 1 decimal place.
    tolerance: 0.05
    answer: c
    working:
      - Find the moves across and up: $p and $q
      - Square them, and add: k = p ^ 2 + q ^ 2
      - Take the square root, then round: √$k = $dp(c, 1)
    mistakes:
      - p + q: added-sides
      - k: no-root
    picture: { kind: plot, title: The hidden triangle, shapes: [ { corners: '($a,$b) ($(a + p),$b) ($(a + p),$(b + q))' } ] }

  - id: square-corner
    type: parts
    difficulty: 3
    noCalculator: true
    rows: |
      a | b | r
      6 | 8 | 10
      5 | 12 | 13
      9 | 12 | 15
      8 | 15 | 17
      12 | 16 | 20
    let: k = [-1, 0, 0, 1]; c = r + k
    prompt: $name marks out a triangle with sides of $a m, $b m and $c m.
    working:
      - Add the squares of the shorter sides: s = a ^ 2 + b ^ 2
      - Square the longest side: t = c ^ 2
      - Compare the results: they are $if(k = 0, equal, not equal)
    parts:
      - prompt: Add the squares of the two shorter sides.
        answer: s
        mistakes:
          - (a + b) ^ 2: Square each side before you add.
      - prompt: Square the longest side.
        answer: t
      - type: chooseOne
        prompt: Does the triangle have a right angle?
        options:
          - $if(k = 0, Yes, No)
          - $if(k = 0, No, Yes): There is a right angle only when the two results are equal.

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 3
    let: c = 21..30; a = ceil(c / 3)..c - 3; b = round(sqrt(c * c - a * a), 1)
    prompt: Find the length x, to 1 decimal place.
    diagram:
      kind: polygon
      title: A right-angled triangle
      sides: [ $a cm=$a, 'x=$round(sqrt(c * c - a * a), 3)', $c cm=$c ]
      angles: [ '', 90 ]
    tolerance: 0.05
    unit: cm
    answer: b
    working:
      - Square the sides, and subtract: k = c ^ 2 - a ^ 2
      - Take the square root, then round: √$k = $dp(b, 1)
    mistakes:
      - round(sqrt(c * c + a * a), 1): added-for-short
      - k: no-root
      - c - a: added-sides

  - id: s2
    difficulty: 3
    pool: sealed
    marks: 3
    let: a = -4..2; b = 5..8; p = 3..8; q = 2..7; c = round(sqrt(p * p + q * q), 1)
    prompt: Find the distance from ($a, $b) to ($(a + p), $(b + q)), to 1 decimal place.
    tolerance: 0.05
    answer: c
    working:
      - Find the moves across and up: $p and $q
      - Square them, and add: k = p ^ 2 + q ^ 2
      - Take the square root, then round: √$k = $dp(c, 1)
    mistakes:
      - p + q: added-sides
      - k: no-root
    picture: { kind: plot, title: The hidden triangle, shapes: [ { corners: '($a,$b) ($(a + p),$b) ($(a + p),$(b + q))' } ] }
