label: Use parallel lines and bearings
summary: Find angles where lines cross, give the reasons, and work with bearings.
requires: [ shape-properties, functional-maths-1/maps, harder-equations ]
related: [ polygon-angles, functional-maths/scale ]
builds: [ measure, advanced-maths ]

glossary:
  - { word: vertically opposite angles, meaning: The equal angles that face each other where two lines cross. }
  - { word: corresponding angles, meaning: Equal angles in the same position at each of two parallel lines. }
  - { word: alternate angles, meaning: 'Equal angles between parallel lines, on opposite sides of the crossing line.' }
  - { word: co-interior angles, meaning: 'Angles between parallel lines, on the same side of the crossing line. They add up to 180°.' }
  - { word: bearing, meaning: 'An angle measured clockwise from north, written with three figures.' }

misconceptions:
  - id: equal-or-180
    name: Mixing up equal pairs and pairs that make 180°
    repair: Look at the sizes. Two acute angles here are equal, and so are two obtuse angles. One of each adds up to 180°.
  - id: from-360
    name: Subtracting from 360° for the way back
    repair: To face the way that you came, make a half turn. Add or subtract 180°.

lessons:
  - id: parallel
    title: Angles on parallel lines
    askedAs: Z, F or C shape, give a reason, arrows
    blocks:
      - type: explanation
        heading: There are only two sizes
        text: |-
          Where two lines cross, the angles that face each other are equal. They are **vertically opposite**.

          A line crosses two parallel lines at the same slope. So both crossings have the same four angles.

          - **Corresponding** angles are equal. They are in the same position at each crossing.
          - **Alternate** angles are equal. They are between the parallel lines, on opposite sides of the crossing line.
          - **Co-interior** angles add up to 180°. They are between the parallel lines, on the same side.

          Use these names in the exam. "Z angles" does not earn the mark.
        plain:
          - Vertically opposite angles face each other. They are equal.
          - Corresponding angles are in matching positions. They are equal.
          - Alternate angles are inside, on opposite sides. They are equal.
          - Co-interior angles are inside, on the same side. They add up to 180°.
        anotherWay: Imagine sliding the top crossing down onto the bottom one. It fits exactly. All the small angles match, and all the large angles match.
      - type: diagram
        diagram: { kind: parallel, title: Corresponding angles, upper: { aboveRight: 60 }, lower: { aboveRight: 60 } }
        caption: Each angle is above its line and on the right, so they are equal.
      - type: example
        heading: A brace on a gate
        situation: A brace crosses two parallel bars. Find x and y.
        diagram: { kind: parallel, title: A gate, upper: { belowLeft: 55 }, lower: { aboveRight: x=55, aboveLeft: y=125 } }
        steps:
          - x and 55° are inside, on opposite sides. Alternate angles are equal.
          - y and 55° are inside, on the same side. Co-interior angles add up to 180°.
          - 180 − 55 = 125.
        result: x = 55° and y = 125°.
      - type: question
        tryIt: true
        questionIds: [ crossing ]
      - type: question
        questionIds: [ crossing, with-reason, with-algebra ]
      - type: recap
        points:
          - Corresponding, alternate and vertically opposite angles are equal.
          - Co-interior angles add up to 180°.

  - id: bearings
    title: Bearings
    askedAs: from north, clockwise, three figures
    blocks:
      - type: explanation
        heading: From north, clockwise, three figures
        text: |-
          A **bearing** is an angle measured **clockwise from north**. It has three figures, so 65° is written 065°.

          "The bearing of B **from A**" means that you stand at A. Face north, and turn clockwise until you face B.

          To come back, you make a half turn. So **add 180°**. If the bearing is already 180° or more, subtract 180° instead.

          This works because all the north lines on a map are parallel.
        plain:
          - Stand at the place after the word "from".
          - Face north and turn clockwise.
          - Write the angle with three figures.
          - For the way back, add or subtract 180°.
        anotherWay: Think of a clock with north at 12. East is at 3, which is 090°. South is at 6, which is 180°. West is at 9, which is 270°. The way back is straight across the clock.
      - type: example
        heading: Sail back to port
        situation: A buoy is on a bearing of 065° from a port. Find the bearing of the port from the buoy.
        diagram: { kind: bearings, title: Out to the buoy, from: Port, legs: [ { to: Buoy, bearing: 65 } ] }
        steps:
          - At the buoy, the boat still faces 065°.
          - 'It makes a half turn: 65 + 180 = 245.'
        result: The bearing is 245°.
      - type: question
        tryIt: true
        questionIds: [ anticlockwise ]
      - type: question
        questionIds: [ anticlockwise, way-back, turn ]
      - type: recap
        points:
          - Start at the place after "from".
          - The way back differs by 180°.

templates:
  - id: crossing
    type: protractor
    difficulty: 1
    let: a = 30..150 by 5; b = 180 - a
    if: a != 90
    prompt: Two straight lines cross. Work out angle x, and set the protractor to that size.
    diagram: { kind: angles, title: Two lines cross, angles: [ $a, =$b, x=$a, =$b ] }
    answer: a
    hints:
      - Find the angle that faces x.
      - These two are vertically opposite.
      - Decide whether such angles are equal or add up to a half turn.
    explanation: x is vertically opposite $a°. Vertically opposite angles are equal.
    mistakes:
      - b: equal-or-180

  - id: with-reason
    type: parts
    difficulty: 2
    noCalculator: true
    rows: |
      up | low | why | other | third | same
      belowLeft | aboveRight | Alternate | Corresponding | Co-interior | 1
      belowRight | aboveLeft | Alternate | Corresponding | Co-interior | 1
      aboveRight | aboveRight | Corresponding | Alternate | Co-interior | 1
      belowLeft | belowLeft | Corresponding | Alternate | Co-interior | 1
      belowLeft | aboveLeft | Co-interior | Alternate | Corresponding | 0
      belowRight | aboveRight | Co-interior | Alternate | Corresponding | 0
    let: 'a = 42..78; x = same = 1 ? a : 180 - a'
    prompt: A straight line crosses two parallel lines.
    diagram: { kind: parallel, title: Parallel lines, upper: { $up: $a }, lower: { $low: x=$x } }
    working:
      - Check whether both angles are between the parallel lines
      - Check which side of the crossing line each is on: $why angles
      - Use the fact for that pair: $if(same = 1, they are equal, they add up to 180°), so x = $x°
    parts:
      - prompt: Find angle x.
        answer: x
        unit: °
        mistakes:
          - 180 - x: equal-or-180
      - type: chooseOne
        prompt: What is this pair of angles called?
        options:
          - $why
          - $other: Corresponding angles are in matching positions. Alternate angles are inside, on opposite sides.
          - $third: Co-interior angles are both inside, on the same side. Corresponding angles are in matching positions.
    hints:
      - Check whether both angles are between the parallel lines.
      - Check which side of the crossing line each is on.
      - Use the fact for that pair.

  - id: with-algebra
    difficulty: 3
    marks: 3
    let: k = 2..5; x = 12..35; b = 5..30 by 5; s = k * x + b; a = 180 - s
    if: s > 100; s < 145
    prompt: The two level lines are parallel. Find the value of x.
    diagram: { kind: parallel, title: Parallel lines, upper: { belowLeft: $a }, lower: { aboveLeft: ($(k)x + $b)°=$s } }
    working:
      - Co-interior angles add up to 180°: s = 180 - a
      - Write an equation: $(k)x + $b = $s
      - Solve it: (s - b) / k
    mistakes:
      - (a - b) / k: equal-or-180
      - s: That is the whole angle. Now solve to find x.

  - id: anticlockwise
    difficulty: 1
    let: a = 15..85 by 5; k = 360 - a
    prompt: A mast is $a° anticlockwise from north, as seen from a farm. What is the bearing of the mast from the farm?
    diagram: { kind: bearings, title: The mast, from: Farm, legs: [ { to: Mast, bearing: x=$k } ] }
    unit: °
    working:
      - A bearing goes clockwise, so it is the rest of the full turn
      - Subtract from 360°: 360 - a
    mistakes:
      - a: That is the anticlockwise angle. A bearing goes clockwise.

  - id: way-back
    difficulty: 2
    marks: 2
    let: 'a = 100..340 by 2; k = a < 180 ? a + 180 : a - 180'
    if: abs(a - 180) > 15
    prompt: The bearing of B from A is $a°. Find the bearing of A from B.
    diagram: { kind: bearings, title: From A to B, from: A, legs: [ { to: B, bearing: $a } ] }
    unit: °
    answer: k
    working:
      - The way back is a half turn
      - $if(a < 180, Add, Subtract) 180°: $a $if(a < 180, +, −) 180 = $if(k < 100, 0)$k°
    mistakes:
      - 360 - a: from-360

  - id: turn
    type: parts
    difficulty: 3
    noCalculator: true
    let: a = 30..80 by 5; t = 40..90 by 5; k = a + t
    prompt: $name walks from A to B on a bearing of 0$a°. At B, $he turns $t° clockwise and walks to C.
    diagram: { kind: bearings, title: The walk, from: A, legs: [ { to: B, bearing: $a }, { to: C, bearing: x=$k } ] }
    working:
      - A clockwise turn adds to the bearing: k = a + t
      - Add a half turn for the way back: k + 180
    parts:
      - prompt: Find the bearing of C from B.
        answer: k
        unit: °
      - prompt: Find the bearing of B from C.
        answer: k + 180
        unit: °
        marks: 2
        carry: a + 180
        mistakes:
          - 360 - k: from-360

  - id: s1
    type: parts
    difficulty: 2
    pool: sealed
    noCalculator: true
    rows: |
      up | low | why | other | third | same
      belowLeft | aboveRight | Alternate | Corresponding | Co-interior | 1
      belowRight | aboveLeft | Alternate | Corresponding | Co-interior | 1
      aboveRight | aboveRight | Corresponding | Alternate | Co-interior | 1
      belowLeft | belowLeft | Corresponding | Alternate | Co-interior | 1
      belowLeft | aboveLeft | Co-interior | Alternate | Corresponding | 0
      belowRight | aboveRight | Co-interior | Alternate | Corresponding | 0
    let: 'a = 102..138; x = same = 1 ? a : 180 - a'
    prompt: A straight line crosses two parallel lines.
    diagram: { kind: parallel, title: Parallel lines, upper: { $up: $a }, lower: { $low: x=$x } }
    working:
      - Check whether both angles are between the parallel lines
      - Check which side of the crossing line each is on: $why angles
      - Use the fact for that pair: $if(same = 1, they are equal, they add up to 180°), so x = $x°
    parts:
      - prompt: Find angle x.
        answer: x
        unit: °
        mistakes:
          - 180 - x: equal-or-180
      - type: chooseOne
        prompt: What is this pair of angles called?
        options:
          - $why
          - $other: Corresponding angles are in matching positions. Alternate angles are inside, on opposite sides.
          - $third: Co-interior angles are both inside, on the same side. Corresponding angles are in matching positions.
    hints:
      - Check whether both angles are between the parallel lines.
      - Check which side of the crossing line each is on.
      - Use the fact for that pair.

  - id: s2
    difficulty: 2
    pool: sealed
    marks: 2
    let: 'a = 101..339 by 2; k = a < 180 ? a + 180 : a - 180'
    if: abs(a - 180) > 15
    prompt: The bearing of B from A is $a°. Find the bearing of A from B.
    diagram: { kind: bearings, title: From A to B, from: A, legs: [ { to: B, bearing: $a } ] }
    unit: °
    answer: k
    working:
      - The way back is a half turn
      - $if(a < 180, Add, Subtract) 180°: $a $if(a < 180, +, −) 180 = $if(k < 100, 0)$k°
    mistakes:
      - 360 - a: from-360
