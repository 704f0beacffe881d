label: Find angles in polygons
summary: Use triangles to find the angle sum of a polygon, and find interior and exterior angles.
requires: [ parallel-lines ]
related: [ shape-properties, forming-equations ]
builds: [ advanced-maths ]

glossary:
  - { word: polygon, meaning: A flat shape with straight sides. }
  - { word: regular, meaning: With all sides equal and all angles equal. }
  - { word: interior angle, meaning: 'An angle inside a polygon, at a corner.' }
  - { word: exterior angle, meaning: 'The angle between one side, carried on, and the next side.' }

misconceptions:
  - id: always-360
    name: Thinking that the inside angles always make 360°
    repair: Only a four-sided shape has inside angles that total 360°. Each extra side adds 180°.
  - id: in-out
    name: Mixing up interior and exterior angles
    repair: 360° divided by the number of sides gives the exterior angle. The interior angle is 180° minus that.

lessons:
  - id: inside
    title: The angles inside
    askedAs: add up to, why take 2, 180, pentagon, hexagon
    blocks:
      - type: explanation
        heading: Split it into triangles
        text: |-
          Why do a triangle's angles make 180°? Draw a line through the top corner, parallel to the base. Alternate angles copy both base angles onto that line. All three angles now sit on a straight line.

          A **polygon** can be split into triangles from one corner. There are always **2 fewer triangles than sides**.

          **Angle sum = (sides − 2) × 180°**

          A pentagon has 5 sides, a hexagon has 6, an octagon has 8 and a decagon has 10.
        plain:
          - Count the sides.
          - Subtract 2. That is the number of triangles.
          - Multiply by 180° to get the total.
          - Subtract the angles that you know to find a missing one.
        anotherWay: Start from a triangle, with 180°. Each time you add a side, you stick on one more triangle. So the totals go 180°, 360°, 540°, 720°.
      - type: diagram
        diagram: { kind: angles, title: "A triangle's three angles, side by side", angles: [ 50, 70, 60 ] }
        caption: The corners of any triangle fit together on a straight line.
      - type: example
        heading: The end wall of a shed
        situation: This wall is a pentagon. Find angle x.
        diagram: { kind: polygon, title: The wall, angles: [ 90, 90, 125, x=110, 125 ] }
        steps:
          - '5 sides make 3 triangles: 3 × 180 = 540.'
          - 'Add the known angles: 90 + 90 + 125 + 125 = 430.'
          - 540 − 430 = 110.
        result: x = 110°.
      - type: question
        tryIt: true
        questionIds: [ angle-sum ]
      - type: question
        questionIds: [ angle-sum, pentagon, two-unknown ]
      - type: recap
        points:
          - There are 2 fewer triangles than sides.
          - Each triangle adds 180°.

  - id: outside
    title: Exterior angles and regular polygons
    askedAs: outside, 360, how many sides
    blocks:
      - type: explanation
        heading: Once round is 360°
        text: |-
          Imagine walking round the edge of a polygon. At each corner, you turn through the **exterior angle**.

          You end up facing the way that you began. So the exterior angles always **add up to 360°**.

          In a **regular** polygon, all the turns are equal.

          - Exterior angle = 360° ÷ number of sides.
          - Number of sides = 360° ÷ exterior angle.

          An interior angle and its exterior angle lie on a straight line. They add up to 180°.
        plain:
          - The exterior angles add up to 360°.
          - For a regular polygon, divide 360° by the number of sides.
          - Subtract that from 180° to get the interior angle.
        anotherWay: Drive round a square block. You make four turns of 90°, which is 360°. A block with eight sides needs eight gentler turns of 45°. The total is the same.
      - type: example
        heading: A hexagonal tile
        situation: Find the interior angle of a regular hexagon.
        diagram: { kind: polygon, title: A regular hexagon, regular: 6, angles: [ '', x ], exterior: 60 }
        steps:
          - The exterior angle is 360 ÷ 6 = 60.
          - The interior angle is 180 − 60 = 120.
        result: Each interior angle is 120°. Three tiles fit round a point, because 3 × 120 = 360.
      - type: question
        tryIt: true
        questionIds: [ exterior ]
      - type: question
        questionIds: [ exterior, how-many-sides, tiles ]
      - type: recap
        points:
          - Find the exterior angle first.
          - Interior + exterior = 180°.

templates:
  - id: angle-sum
    difficulty: 1
    let: n = 5..20
    prompt: A polygon has $n sides. What do its interior angles add up to?
    unit: °
    working:
      - Find the number of triangles: k = n - 2
      - Multiply by 180°: k * 180
    mistakes:
      - '360': always-360
      - n * 180: There are 2 fewer triangles than sides.

  - id: pentagon
    difficulty: 2
    marks: 3
    noCalculator: true
    let: a = 95..120 by 5; b = 95..125; c = 85..115 by 5; d = 100..130 by 10; x = 540 - a - b - c - d
    if: x > 75; x < 145
    prompt: Find angle x in this pentagon.
    diagram: { kind: polygon, title: A pentagon, angles: [ $a°=$a, $b°=$b, $c°=$c, $d°=$d, x=$x ] }
    unit: °
    working:
      - Find the angle sum: t = (5 - 2) * 180
      - Add the known angles: k = a + b + c + d
      - Subtract: t - k

  - id: two-unknown
    type: parts
    difficulty: 3
    let: x = 62..75; a = 100..120 by 5; b = 100..125 by 5; c = 540 - 3 * x - a - b
    if: c > 80; c < 145
    prompt: In this pentagon, one unknown angle is twice the other.
    diagram: { kind: polygon, title: A pentagon, angles: [ $a°=$a, x=$x, $b°=$b, 2x=$(2 * x), $c°=$c ] }
    working:
      - Find the angle sum: t = (5 - 2) * 180
      - Subtract the known angles: k = t - a - b - c
      - What is left is x + 2x, so divide by three: k / 3
    parts:
      - prompt: What do all five angles add up to?
        answer: t
        unit: °
        mistakes:
          - '360': always-360
      - prompt: Find x.
        answer: x
        unit: °
        marks: 3
        carry: (a - $a - $b - $c) / 3

  - id: exterior
    difficulty: 1
    noCalculator: true
    let: n = [3, 5, 6, 8, 9, 10, 12, 15, 18, 20, 24, 30, 36, 40, 60]
    prompt: A regular polygon has $n sides. Find the size of one exterior angle.
    unit: °
    working:
      - The exterior angles make one full turn
      - Share it equally: 360 / n
    mistakes:
      - 180 - 360 / n: in-out

  - id: how-many-sides
    difficulty: 2
    marks: 2
    let: n = [5, 6, 8, 9, 10, 12, 15, 18, 20, 24, 30, 36, 40, 45]; a = 180 - 360 / n
    prompt: Each interior angle of a regular polygon is $a°. How many sides does it have?
    working:
      - Find the exterior angle: k = 180 - a
      - See how many make a full turn: 360 / k
    mistakes:
      - 360 / a: in-out

  - id: tiles
    type: parts
    difficulty: 3
    let: n = [5, 6, 8, 9, 10, 12]; m = [3, 4, 5, 6]; a = 180 - 360 / n; b = 180 - 360 / m
    if: n > m
    prompt: Two tiles are regular polygons. Tile A has $n sides, and tile B has $m sides. They are joined along one whole side. This leaves a gap, x, at a corner.
    diagram: { kind: angles, title: Where the corners meet, angles: [ A=$a, B=$b, x=$(360 - a - b) ] }
    working:
      - Find the interior angle of A: a = 180 - 360 / n
      - Find the interior angle of B: b = 180 - 360 / m
      - Angles round a point make a full turn: 360 - a - b
    parts:
      - prompt: Find the interior angle of tile A.
        answer: a
        unit: °
        mistakes:
          - 360 / n: in-out
      - prompt: Find the interior angle of tile B.
        answer: b
        unit: °
      - prompt: Find x.
        answer: 360 - a - b
        unit: °
        marks: 2
        carry: 360 - a - b

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 3
    noCalculator: true
    let: a = 95..120 by 5; b = 95..125; c = 85..115 by 5; d = 105..125 by 10; x = 540 - a - b - c - d
    if: x > 75; x < 145
    prompt: Find angle x in this pentagon.
    diagram: { kind: polygon, title: A pentagon, angles: [ $a°=$a, $b°=$b, $c°=$c, $d°=$d, x=$x ] }
    unit: °
    working:
      - Find the angle sum: t = (5 - 2) * 180
      - Add the known angles: k = a + b + c + d
      - Subtract: t - k

  - id: s2
    type: parts
    difficulty: 3
    pool: sealed
    let: x = 62..75; a = 102..122 by 5; b = 100..125 by 5; c = 540 - 3 * x - a - b
    if: c > 80; c < 145
    prompt: In this pentagon, one unknown angle is twice the other.
    diagram: { kind: polygon, title: A pentagon, angles: [ $a°=$a, x=$x, $b°=$b, 2x=$(2 * x), $c°=$c ] }
    working:
      - Find the angle sum: t = (5 - 2) * 180
      - Subtract the known angles: k = t - a - b - c
      - What is left is x + 2x, so divide by three: k / 3
    parts:
      - prompt: What do all five angles add up to?
        answer: t
        unit: °
        mistakes:
          - '360': always-360
      - prompt: Find x.
        answer: x
        unit: °
        marks: 3
        carry: (a - $a - $b - $c) / 3
