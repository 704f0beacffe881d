label: Use congruent and similar shapes
summary: Show that triangles are congruent, find lengths in similar shapes, and compare sizes as ratios.
requires: [ translate-enlarge, parallel-lines, ratio-links, functional-maths/volume ]
related: [ trig-sides, constructions ]
builds: [ advanced-maths ]

glossary:
  - { word: congruent, meaning: Exactly the same shape and size. }
  - { word: similar, meaning: 'The same shape, with all lengths multiplied by one scale factor.' }
  - { word: hypotenuse, meaning: 'The longest side of a right-angled triangle, opposite the right angle.' }

misconceptions:
  - id: added
    name: Adding the same amount to each side
    repair: Similar shapes are linked by multiplying. Divide two matching sides to find the scale factor.
  - id: angles-enough
    name: Thinking that equal angles make triangles congruent
    repair: Equal angles give the same shape, but the size can differ. You need at least one pair of equal sides.
  - id: same-ratio
    name: Using the length ratio for area or volume
    repair: Work out each area or volume first. Then compare them.

lessons:
  - id: congruent
    title: Congruent triangles
    askedAs: exactly the same, SSS, SAS
    blocks:
      - type: explanation
        heading: Three facts can fix a triangle
        text: |-
          **Congruent** shapes are exact copies. One may be turned or flipped. Two triangles are congruent if they share any one of these sets of facts.

          - **SSS**: all three sides.
          - **SAS**: two sides, and the angle **between** them.
          - **ASA**: two angles, and a matching side.
          - **RHS**: a right angle, the hypotenuse and one other side. The hypotenuse is the longest side.

          Three equal angles are not enough. One triangle could be an enlargement of the other.
        plain:
          - Congruent means the same shape and the same size.
          - S stands for a side. A stands for an angle.
          - The four tests are SSS, SAS, ASA and RHS.
          - Angles alone are not enough.
        anotherWay: Imagine ordering a triangle of glass by phone. Give three sides, and only one triangle can be cut. Give three angles, and the glazier will ask, "But how big?"
      - type: example
        heading: Prove that two angles are equal
        situation: AC = BC. Imagine a line from C to M, the midpoint of AB. Show that the angles at A and B are equal.
        diagram: { kind: polygon, title: An isosceles triangle, angles: [ =65, =65, =50 ], equal: [ 2, 3 ], corners: ABC }
        steps:
          - AC = BC, because we are told so.
          - AM = BM, because M is the midpoint.
          - CM is a side of both halves.
          - So triangles ACM and BCM are congruent, by SSS.
        result: Congruent triangles have matching angles. So the angles at A and B are equal.
      - type: question
        tryIt: true
        questionIds: [ tests ]
      - type: question
        questionIds: [ tests, must-be ]
      - type: recap
        points:
          - Use SSS, SAS, ASA or RHS.
          - In SAS, the angle is between the two sides.

  - id: similar
    title: Lengths in similar shapes
    askedAs: missing side, scale factor
    blocks:
      - type: explanation
        heading: Find the scale factor
        text: |-
          **Similar** shapes are enlargements of each other. Their angles match. Every length is multiplied by the same **scale factor**.

          1. Find two matching sides that you know.
          2. Divide the larger by the smaller.
          3. Multiply to find a side of the larger shape. Divide to find a side of the smaller one.

          Two triangles with the same angles are always similar.
        plain:
          - Similar shapes have the same angles.
          - Divide two matching sides to get the scale factor.
          - Multiply to go to the larger shape.
          - Divide to go to the smaller shape.
        anotherWay: Zoom in on a photo. If the width doubles, the height doubles too. If you added 5 cm to both instead, the picture would be stretched.
      - type: diagram
        diagram: { kind: polygon, title: A post and its shadow, sides: [ 3, 2, =3.606 ], angles: [ '', 90 ], unit: m }
        caption: A 2 m post casts a 3 m shadow.
      - type: example
        heading: The height of a tree
        situation: At the same time, a tree casts a 12 m shadow. The sun's angle is the same, so the triangles are similar. How tall is the tree?
        diagram: { kind: polygon, title: The tree and its shadow, sides: [ 12, h=8, =14.42 ], angles: [ '', 90 ], unit: m }
        steps:
          - 'The shadows are matching sides: 12 ÷ 3 = 4.'
          - "Multiply the post's height: 2 × 4 = 8."
        result: The tree is 8 m tall.
      - type: question
        tryIt: true
        questionIds: [ larger ]
      - type: question
        questionIds: [ larger, both-ways ]
      - type: recap
        points:
          - Match the sides first.
          - Multiply or divide. Never add.

  - id: compare
    title: Compare lengths, areas and volumes
    askedAs: area scale factor
    blocks:
      - type: explanation
        heading: Work out each one, then compare
        text: |-
          You can compare two lengths, two areas or two volumes as a ratio. Use the same unit for both, and simplify.

          The three ratios are **not the same**. Double the sides of a square, and it is twice as wide and twice as high. Its area is 4 times as large.

          Double the edges of a cube, and its volume is 8 times as large.
        plain:
          - Work out both lengths, both areas or both volumes.
          - Write them as a ratio.
          - Simplify it.
          - Do not use the length ratio for an area or a volume.
        anotherWay: A square tile with 20 cm sides covers the same floor as four tiles with 10 cm sides. The sides are in the ratio 1:2, but the areas are 1:4.
      - type: example
        heading: Two boxes
        situation: One cube has 1 m edges. Another has 2 m edges. Compare them.
        diagram: { kind: cubes, title: The larger cube holds eight of the smaller, stacks: [ 2 2, 2 2 ], view: solid }
        steps:
          - The edges are in the ratio 1:2.
          - One face of each has an area of 1 m² and 4 m². That is 1:4.
          - The volumes are 1 m³ and 8 m³.
        result: The volumes are in the ratio 1:8.
      - type: question
        tryIt: true
        questionIds: [ areas ]
      - type: question
        questionIds: [ areas, volumes ]
      - type: recap
        points:
          - Calculate first, then write the ratio.
          - Areas and volumes grow faster than lengths.

templates:
  - id: tests
    type: match
    difficulty: 2
    marks: 2
    let: a = 4..7; b = 8..10; t = 35..70 by 5
    prompt: Two triangles share these facts. Match each set of facts to its test for congruence.
    pairs:
      - Sides of $a cm, $b cm and $(b + 1) cm: SSS
      - Sides of $a cm and $b cm, with $t° between them: SAS
      - Angles of $t° and 80°, with $a cm between them: ASA
      - A right angle, a hypotenuse of $b cm and a side of $a cm: RHS
    hints:
      - Count the sides and the angles in each set.
      - S stands for side, and A stands for angle.
      - The middle letter is the thing that lies between the others.
    explanation: SSS is three sides. SAS has an angle between two sides. ASA has a side between two angles. RHS is a right angle, the hypotenuse and a side.

  - id: must-be
    type: chooseOne
    difficulty: 1
    noCalculator: true
    let: a = 40..65 by 5; b = 70..85 by 5; s = 5..9
    prompt: Which triangle must be congruent to this one?
    diagram: { kind: polygon, title: A triangle, angles: [ $a°=$a, $b°=$b, =$(180 - a - b) ], sides: [ $s cm ] }
    options:
      - One with $s cm between angles of $b° and $a°
      - One with angles of $a°, $b° and $(180 - a - b)°: angles-enough
      - One with $(2 * s) cm between angles of $a° and $b°: That is the same shape, but twice the size.
    hints:
      - Congruent means the same size as well as the same shape.
      - A flipped copy still counts.
      - Check that a length matches.
    explanation: Two angles and the side between them match. That is the test ASA.

  - id: larger
    difficulty: 1
    marks: 2
    let: w = 5..9; h = 3..w - 1; k = 2..4; big = w * k
    prompt: A photo is $w cm wide and $h cm high. This print is similar to it. Find x.
    diagram: { kind: shape, title: The print, shape: rectangle, width: $big, height: x=$(h * k), unit: cm }
    unit: cm
    working:
      - Find the scale factor: k = big / w
      - Multiply the matching side: h * k
    mistakes:
      - h + big - w: added

  - id: both-ways
    type: parts
    difficulty: 3
    let: k = [1.5, 2.5]; a = 6..12 by 2; b = a - 2..a + 1; c = a - 1..a + 2
    if: a != b; b != c; a != c
    prompt: Triangle ABC is similar to triangle PQR, with A matching P, and B matching Q. AB = $a cm and BC = $b cm.
    diagram: { kind: polygon, title: Triangle PQR, sides: [ $(a * k) cm=$(a * k), =$(b * k), $(c * k) cm=$(c * k) ], corners: PQR }
    working:
      - Divide PQ by AB for the scale factor: $(a * k) ÷ $a = $k
      - Multiply BC to get QR: $b × $k = $(b * k)
      - Divide PR to get AC: $(c * k) ÷ $k = $c
    parts:
      - prompt: Find the scale factor from ABC to PQR.
        answer: k
        method: true
      - prompt: Find QR.
        answer: b * k
        unit: cm
        carry: a * $b
        mistakes:
          - b + a * k - a: added
      - prompt: Find AC.
        answer: c
        unit: cm
        carry: $(c * k) / a

  - id: areas
    type: ratio
    difficulty: 2
    marks: 2
    noCalculator: true
    let: a = 2..8; b = a + 1..10
    prompt: Two squares have sides of $a cm and $b cm. Write the ratio of the smaller area to the larger area, in its simplest form.
    answer: $ratio(a * a, b * b)
    form: simplest
    working:
      - Find the smaller area: a * a
      - Find the larger area: b * b
      - Write the ratio, and simplify if you can: $answer
    mistakes:
      - $a:$b: same-ratio

  - id: volumes
    type: ratio
    difficulty: 3
    marks: 2
    let: a = 2..6; b = a + 1..10
    prompt: Two cubes have edges of $a cm and $b cm. Write the ratio of the smaller volume to the larger volume, in its simplest form.
    answer: $ratio(a ^ 3, b ^ 3)
    form: simplest
    working:
      - Find the smaller volume: a ^ 3
      - Find the larger volume: b ^ 3
      - Write the ratio, and simplify if you can: $answer
    mistakes:
      - $a:$b: same-ratio

  - id: s1
    difficulty: 1
    pool: sealed
    marks: 2
    let: w = 10..14; h = 3..w - 1; k = 2..4; big = w * k
    prompt: A photo is $w cm wide and $h cm high. This print is similar to it. Find x.
    diagram: { kind: shape, title: The print, shape: rectangle, width: $big, height: x=$(h * k), unit: cm }
    unit: cm
    working:
      - Find the scale factor: k = big / w
      - Multiply the matching side: h * k
    mistakes:
      - h + big - w: added

  - id: s2
    type: parts
    difficulty: 3
    pool: sealed
    let: k = [1.5, 2.5]; a = 14..18 by 2; b = a - 2..a + 1; c = a - 1..a + 2
    if: a != b; b != c; a != c
    prompt: Triangle ABC is similar to triangle PQR, with A matching P, and B matching Q. AB = $a cm and BC = $b cm.
    diagram: { kind: polygon, title: Triangle PQR, sides: [ $(a * k) cm=$(a * k), =$(b * k), $(c * k) cm=$(c * k) ], corners: PQR }
    working:
      - Divide PQ by AB for the scale factor: $(a * k) ÷ $a = $k
      - Multiply BC to get QR: $b × $k = $(b * k)
      - Divide PR to get AC: $(c * k) ÷ $k = $c
    parts:
      - prompt: Find the scale factor from ABC to PQR.
        answer: k
        method: true
      - prompt: Find QR.
        answer: b * k
        unit: cm
        carry: a * $b
        mistakes:
          - b + a * k - a: added
      - prompt: Find AC.
        answer: c
        unit: cm
        carry: $(c * k) / a
