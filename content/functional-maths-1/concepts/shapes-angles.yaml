label: Describe shapes and angles
summary: Name and draw flat shapes, find lines of symmetry, and measure angles in degrees.
requires: [number-sense]
related: [maps, solids, perimeter-area]
builds: [measure]

glossary:
  - { word: right angle, meaning: 'A square corner, or a quarter turn. It is 90°.' }
  - { word: acute, meaning: Less than 90°. }
  - { word: obtuse, meaning: Between 90° and 180°. }
  - { word: reflex, meaning: Between 180° and 360°. }
  - { word: parallel, meaning: 'Always the same distance apart, like railway lines.' }
  - { word: line of symmetry, meaning: A fold line that makes two halves match exactly. }
  - { word: equilateral, meaning: A triangle with three equal sides. }
  - { word: isosceles, meaning: A triangle with two equal sides. }
  - { word: scalene, meaning: A triangle with no equal sides. }
  - { word: quadrilateral, meaning: A flat shape with four straight sides. }

misconceptions:
  - id: wrong-scale
    name: Reading the wrong scale on a protractor
    repair: Start from the 0 that is on one arm of the angle. Then check whether it should be more or less than 90°.
  - id: diagonal-fold
    name: Counting a fold that does not match
    repair: The two halves must land exactly on each other. A rectangle that is folded corner to corner does not match.

lessons:
  - id: angles
    title: Name and measure angles
    askedAs: protractor, degrees, which scale, corner
    blocks:
      - type: explanation
        heading: An angle is an amount of turn
        text: |-
          An **angle** measures a turn, in **degrees** (°). A full turn is 360°. A half turn is 180°. A quarter turn is 90°, which is a **right angle**.

          - An **acute** angle is less than 90°.
          - An **obtuse** angle is between 90° and 180°.
          - A **reflex** angle is more than 180°.

          To measure one, put the centre of a **protractor** on the corner. Put its 0 line along one arm. A protractor has two scales. Use the one that **starts at 0 on that arm**, and count round to the other arm.
        plain:
          - A full turn is 360°. A right angle is 90°.
          - Acute is less than 90°.
          - Obtuse is between 90° and 180°.
          - Reflex is more than 180°.
          - Put the centre of the protractor on the corner.
          - Count round from the 0 that is on one arm.
        anotherWay: Open a laptop slowly. At first the angle is acute. With the screen straight up, it is a right angle. Lean the screen back, and it is obtuse.
      - type: diagram
        diagram: { kind: angles, title: Three angles in a full turn, angles: [Acute=50, Right=90, Reflex=220] }
        caption: Compare any angle with a square corner first.
      - type: example
        heading: Choose the right scale
        situation: Finn measures the back of a chair. The arm of the angle passes both 70 and 110 on his protractor. Which is right?
        diagram: { kind: angles, title: The seat and the back, angles: [x=110] }
        steps:
          - Compare the angle with a square corner. It is wider.
          - So it is obtuse, and must be more than 90°.
        result: The angle is 110°.
      - type: question
        tryIt: true
        questionIds: [read-angle]
      - type: question
        questionIds: [read-angle, sort-angles, make-angle, turn-left]
      - type: recap
        points:
          - Compare the angle with a right angle first.
          - Count from the 0 that is on one arm.

  - id: shapes
    title: Flat shapes and symmetry
    askedAs: mirror line, fold, how many sides
    blocks:
      - type: explanation
        heading: Sides, corners and folds
        text: |-
          A flat shape is named by its sides. A **triangle** has 3, a **quadrilateral** 4, a **pentagon** 5, a **hexagon** 6 and an **octagon** 8.

          Some quadrilaterals have their own names. A **rectangle** has four right angles. A **square** has four equal sides as well. A **trapezium** has one pair of **parallel** sides, which stay the same distance apart.

          A **line of symmetry** is a fold that makes two halves match. Matching corners are the same distance from the fold.

          A rectangle has 2 of these lines. A **regular** shape has equal sides and equal angles. It has as many lines as sides, so a square has 4.
        plain:
          - A triangle has 3 sides. A quadrilateral has 4.
          - A pentagon has 5 sides, a hexagon 6 and an octagon 8.
          - A trapezium has one pair of parallel sides.
          - A line of symmetry folds a shape into matching halves.
          - A rectangle has 2 lines of symmetry.
          - A regular shape has equal sides and angles. It has as many lines of symmetry as sides.
        anotherWay: Fold a sheet of A4 paper from top to bottom. The edges match. Fold it from side to side. They match again. Now fold it from corner to corner. Parts stick out, so that is not a line of symmetry.
      - type: diagram
        diagram: { kind: polygon, title: A regular hexagon, regular: 6 }
        caption: It has 6 equal sides, 6 equal angles and 6 lines of symmetry.
      - type: example
        heading: Finish a sign
        situation: Eve draws the left half of a sign on a grid. The line of symmetry goes straight up through 5. Where do the other corners go?
        diagram:
          kind: plot
          title: The two halves
          x: [0, 10]
          y: [0, 6]
          shapes: [{ corners: '(5,1) (1,1) (3,5) (5,5)', label: Left, image: { reflect: x=5, label: Right } }]
        steps:
          - The bottom corner is 4 squares left of the line. Mark a corner 4 squares to the right.
          - The top corner is 2 squares left of the line. Mark a corner 2 squares to the right.
          - Join the corners with a ruler.
        result: The whole sign is a trapezium with one line of symmetry.
      - type: question
        tryIt: true
        questionIds: [fourth-corner]
      - type: question
        questionIds: [fourth-corner, folds, mirror]
      - type: recap
        points:
          - Count the sides to name a shape.
          - Matching corners are the same distance from a line of symmetry.

questions:
  - id: folds
    type: match
    difficulty: 2
    prompt: Match each shape to its number of lines of symmetry.
    pairs:
      - A rectangle that is not a square: '2'
      - A triangle with equal sides: '3'
      - A square: '4'
      - A regular pentagon: '5'
      - A regular octagon: '8'
    misconception: diagonal-fold
    hints:
      - Picture folding each shape.
      - Which shapes are regular?
      - A regular shape has as many lines as sides.
    explanation: A regular shape has as many lines of symmetry as sides. A rectangle is not regular. It has only 2, because its corner folds do not match.

templates:
  - id: read-angle
    type: protractor
    difficulty: 1
    let: a = 15..165 by 5
    if: a != 90
    prompt: $name measures the corner of a tile. What is the angle?
    read: true
    answer: a
    mistakes:
      - 180 - a: wrong-scale
    hints:
      - Is it smaller or larger than a square corner?
      - Find the 0 that is on one arm.
      - Count round from there to the other arm.
    explanation: The angle is $if(a < 90, acute, obtuse). Counting round from 0 gives $a°.

  - id: sort-angles
    type: sort
    difficulty: 1
    noCalculator: true
    let: a = 10..45 by 5; b = 60..89; c = 91..120; d = 135..175 by 5; e = 185..340 by 5
    prompt: Sort these angles.
    groups:
      Acute:
        - $a°
        - $b°
      Obtuse:
        - $c°
        - $d°
      Reflex:
        - $e°
    hints:
      - Compare each with a quarter turn.
      - Then compare it with a half turn.
      - A quarter turn is 90° and a half turn is 180°.
    explanation: $a° and $b° are under 90°. $c° and $d° are between 90° and 180°. $e° is over 180°.

  - id: make-angle
    type: protractor
    difficulty: 2
    rows: |
      thing
      chair back
      laptop screen
      gate
    let: k = 10..60 by 5; way = [-1, 1]
    prompt: $name sets a $thing at $k° $if(way > 0, more, less) than a right angle. Show the angle.
    working:
      - Recall the size of a right angle: '90'
      - $if(way > 0, Add, Subtract) the difference: 90 $signed(way * k) = $answer
    answer: 90 + way * k

  - id: turn-left
    type: parts
    difficulty: 3
    noCalculator: true
    let: k = 1..3; more = 15..75 by 5
    prompt: $name turns a dial through $count(k, right angle). Then $he turns it $more° further.
    working:
      - Change the right angles to degrees, and add the rest: all = k * 90 + more
      - Take that from a full turn: left = 360 - all
    parts:
      - prompt: How many degrees has the dial turned?
        answer: all
        unit: °
      - prompt: How many more degrees would complete a full turn?
        answer: left
        unit: °
        carry: 360 - a

  - id: fourth-corner
    type: plot
    difficulty: 1
    let: x = 1..3; y = 1..3; w = 3..6; k = 2..5
    prompt: $name draws a rectangle on a grid. Three corners are marked. Mark the fourth corner.
    x: [0, 10]
    given: ($x, $(y + k)) ($x, $y) ($(x + w), $y)
    answer: ($(x + w), $(y + k))
    hints:
      - Opposite sides are equal.
      - Count the squares up the left side.
      - Go up the same number from the bottom right corner.
    explanation: The left side is $k squares high. So the fourth corner is $k squares above the bottom right corner.

  - id: mirror
    type: plot
    difficulty: 3
    marks: 2
    let: a = 1..4; b = 1..4; y = 1..3; z = 6..9
    if: a != b
    prompt: $name draws a logo. Its line of symmetry goes straight up through 5 on the bottom scale. The two left corners are marked. Mark the two right corners.
    x: [0, 10]
    given: ($(5 - a), $y) ($(5 - b), $z)
    answer: ($(5 + a), $y) ($(5 + b), $z)
    hints:
      - Find the line of symmetry first.
      - Count the squares from each corner to that line.
      - Go the same number of squares past it, at the same height.
    explanation: The lower corner is $count(a, square) from the line. The upper corner is $count(b, square) from it. Each new corner is the same distance away on the right.

  - id: s1
    type: protractor
    difficulty: 1
    pool: sealed
    let: a = 10..170 by 5
    prompt: A ramp and a wall are drawn on a plan. Read the angle between them.
    read: true
    answer: a
    hints:
      - Compare it with a square corner.
      - Find the 0 on one arm.
      - Count round to the other arm.
    explanation: Counting round from 0 gives $a°.

  - id: s2
    type: match
    difficulty: 2
    pool: sealed
    noCalculator: true
    let: a = 15..85; b = 95..175; c = 190..350
    prompt: Match each angle to its name.
    pairs:
      - $a°: Acute
      - 90°: Right angle
      - $b°: Obtuse
      - $c°: Reflex
    hints:
      - Think of a quarter turn.
      - Think of a half turn.
      - Compare each with those.
    explanation: Acute is under 90°. Obtuse is between 90° and 180°. Reflex is over 180°.

  - id: s3
    type: plot
    difficulty: 3
    pool: sealed
    marks: 2
    let: x = 1..4; y = 0..2; s = 3..6
    prompt: The two bottom corners of a square are marked. Mark its two top corners.
    x: [0, 10]
    given: ($x, $y) ($(x + s), $y)
    answer: ($x, $(y + s)) ($(x + s), $(y + s))
    hints:
      - A square has equal sides.
      - Count along the bottom.
      - Go up the same distance.
    explanation: Each side is $s squares long.
