label: Use coordinates and angles
summary: Give positions with positive and negative coordinates, and calculate missing angles.
related:
  - negative-numbers
  - scale
  - area
  - charts
requires: [functional-maths-1/shapes-angles, negative-numbers]
builds: [measure]

glossary:
  - { word: origin, meaning: 'The point (0, 0), where the axes cross.' }
  - { word: isosceles, meaning: Having two equal sides and two equal angles. }
  - { word: equilateral, meaning: Having three equal sides. Each angle is 60°. }
  - { word: regular, meaning: Having equal sides and equal angles. }
  - { word: acute, meaning: An angle that is less than 90°. }
  - { word: obtuse, meaning: An angle between 90° and 180°. }
  - { word: parallel, meaning: 'Always the same distance apart, like railway lines.' }
  - { word: perpendicular, meaning: Meeting at a right angle. }
  - { word: quadrilateral, meaning: A flat shape with four straight sides. }
  - { word: polygon, meaning: A flat shape whose sides are all straight. }

misconceptions:
  - id: swapped-axes
    name: Swapping x and y
    repair: The first number goes across. The second goes up or down.
  - id: wrong-total
    name: Using the wrong total
    repair: A straight line and a triangle make 180°. A full turn and a four-sided shape make 360°.
  - id: not-shared
    name: Forgetting that two angles are equal
    repair: That is both of the equal angles together. Halve it.

lessons:
  - id: coordinates
    title: Find a point on a grid
    askedAs: which comes first, x or y, across or up, plot, numbers in brackets, x axis, y axis, which axis
    blocks:
      - type: explanation
        heading: Across first, then up or down
        text: |-
          **Coordinates** give a position on a grid. They are two numbers in brackets, such as (3, −2). Always start from the **origin**, which is (0, 0).

          - The first number is **x**. Positive means right. Negative means left.
          - The second number is **y**. Positive means up. Negative means down.

          So (3, −2) is 3 right and 2 down.

          Points on the same upright line share an x number. Points on the same level line share a y number. This helps you find a missing corner of a rectangle.
        plain:
          - Coordinates are two numbers that give a position.
          - Start at the origin, which is (0, 0).
          - The first number is x. Positive is right. Negative is left.
          - The second number is y. Positive is up. Negative is down.
          - (3, −2) is 3 right and 2 down.
          - Points on one upright line have the same x. Points on one level line have the same y.
        anotherWay: Imagine delivering a parcel to a block of flats. First you walk along the street to the right building. Then you take the lift up, or down to the basement. You always walk before you take the lift.
      - type: diagram
        diagram:
          kind: plot
          title: The signs show the direction
          xLabel: x
          yLabel: y
          points:
            - x: 3
              y: 2
              label: (3, 2)
            - x: -3
              y: 2
              label: (−3, 2)
            - x: -3
              y: -2
              label: (−3, −2)
            - x: 3
              y: -2
              label: (3, −2)
        caption: All four points use a 3 and a 2. Only the signs are different.
      - type: example
        heading: Mark a drain on a site plan
        situation: Niamh is a surveyor in Newry. The site office is at (0, 0). A drain is 3 squares left of it and 2 squares up. What are the drain's coordinates?
        diagram:
          kind: plot
          title: The site plan
          xLabel: x
          yLabel: y
          points:
            - x: 0
              y: 0
              label: Office
            - x: -3
              y: 2
              label: Drain
            - x: 4
              y: -3
              label: Gate
        steps:
          - Start at the office, at (0, 0).
          - Move 3 left. Left is negative, so x is −3.
          - Move 2 up. Up is positive, so y is 2.
          - Write x first, then y.
        result: The drain is at (−3, 2).
      - type: question
        tryIt: true
        questionIds:
          - try1
      - type: question
        questionIds:
          - q1
          - q4
          - q6
          - q7
          - plot-point
          - last-corner
          - fence-grid
      - type: recap
        points:
          - Start at (0, 0).
          - The first number moves you right or left.
          - The second number moves you up or down.

  - id: angles
    title: Find a missing angle
    askedAs: add up to 180 or 360, straight line, degrees in a triangle
    blocks:
      - type: explanation
        heading: Know the total, then subtract
        text: |-
          An **angle** measures a turn in degrees (°). A square corner is a **right angle**, which is 90°.

          Some angles always have the same total.

          - Angles that make a **straight line** total 180°.
          - Angles in a **triangle** total 180°.
          - Angles **around a point** total 360°.
          - Angles in a **four-sided shape** total 360°.

          To find a missing angle, add the angles that you know. Take that from the total.

          An **isosceles** triangle has two equal sides and two equal angles.
        plain:
          - An angle is a turn, measured in degrees. A right angle is 90°.
          - Angles on a straight line total 180°. So do the angles in a triangle.
          - Angles around a point total 360°. So do the angles in a four-sided shape.
          - Add the angles you know. Subtract from the total.
          - An isosceles triangle has two equal sides and two equal angles.
        anotherWay: Tear the three corners off any paper triangle. Put their points together, side by side. They always make a straight edge. That is half of a full turn, and half of 360° is 180°.
      - type: diagram
        diagram:
          kind: comparison
          title: Two totals to remember
          columns:
            - heading: 180°
              points:
                - A straight line
                - A triangle
            - heading: 360°
              points:
                - Around a point
                - A four-sided shape
        caption: Choose the right total first. The rest is adding and subtracting.
      - type: example
        heading: Cut a shelf bracket
        situation: Musa is a welder in Sunderland. A triangular bracket has one right angle and one angle of 35°. What is the third angle?
        diagram: { kind: polygon, title: The bracket, angles: [35, 90, x=55] }
        steps:
          - The angles in a triangle total 180°.
          - 'Add the angles he knows: 90 + 35 = 125.'
          - 'Subtract: 180 − 125 = 55.'
        result: The third angle is 55°.
      - type: question
        questionIds:
          - q2
          - q3
          - q5
          - q8
          - q9
          - on-a-line
          - third-angle
      - type: recap
        points:
          - A straight line and a triangle each total 180°.
          - A full turn and a four-sided shape each total 360°.
          - Subtract the angles that you know.

  - id: shapes
    title: Use equal angles in shapes
    askedAs: two sides the same, little dashes
    blocks:
      - type: explanation
        heading: Look for angles that must match
        text: |-
          Sometimes you are given only one angle. The shape tells you the rest.

          - An **isosceles** triangle has two equal sides, shown by small dashes. The angles at the foot of those sides are equal.
          - An **equilateral** triangle has three angles of 60°.
          - In a **parallelogram**, opposite angles are equal.
          - In any shape with a line of symmetry, matching angles are equal.

          Write each angle on the drawing as you find it. Then use the total: 180° for a triangle, or 360° for four sides.
        plain:
          - Dashes on two sides mean that they are equal.
          - The two angles at the foot of those sides are equal too.
          - Take the angles that you know from the total.
          - If two equal angles are left, halve the result.
        anotherWay: Open a stepladder. Its two legs are the same length, so they meet the floor at the same angle. Open it wider, and both of those angles shrink together.
      - type: example
        heading: Find the slope of a roof
        situation: The end of a roof is an isosceles triangle. The angle at the top is 110°. What is angle x?
        diagram: { kind: polygon, title: The roof, angles: [x=35, =35, 110], equal: [2, 3] }
        steps:
          - 'Take the top angle from the total: 180 − 110 = 70.'
          - 'The two equal angles share this: 70 ÷ 2 = 35.'
        result: Angle x is 35°.
      - type: question
        tryIt: true
        questionIds: [roof]
      - type: question
        questionIds: [roof, four-sides, outside]
      - type: recap
        points:
          - Equal sides give equal angles.
          - Subtract from the total, then share what is left.

questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: What are the coordinates of the tree on this grid?
    diagram:
      kind: plot
      title: A park
      xLabel: x
      yLabel: y
      points:
        - x: 4
          y: -1
          label: Tree
        - x: -3
          y: 3
          label: Pond
        - x: -2
          y: -3
          label: Gate
    noCalculator: true
    options:
      - text: (−1, 4)
        feedback: The numbers are swapped. The move across comes first.
      - text: (4, 1)
        feedback: Down is negative.
      - text: (4, −1)
        right: true
      - text: (−4, 1)
        feedback: That is 4 left and 1 up.
    explanation: From (0, 0), the tree is 4 right and 1 down. So x is 4 and y is −1.
    hints:
      - Start at (0, 0). The move across comes first.
      - Right and up are positive. Left and down are negative.
      - x is 4. Is y positive or negative?
    scaffold:
      diagram:
        kind: comparison
        title: Two moves
        columns:
          - heading: First, x
            points:
              - Right is positive
              - Left is negative
          - heading: Second, y
            points:
              - Up is positive
              - Down is negative
      steps:
        - Count across from (0, 0). Write the number with its sign.
        - Count up or down to the tree. Write the number with its sign.

  - id: q2
    type: number
    difficulty: 1
    prompt: Two angles make a straight line. One is 110°. What is the other?
    noCalculator: true
    answer: 70
    unit: °
    mistakes:
      - value: 250
        feedback: A straight line totals 180°, not 360°.
      - value: 20
        feedback: A straight line totals 180°, not 90°.
    sum: 180 - 110
    explanation: Angles on a straight line total 180°. Then 180 − 110 = 70°.
    hints:
      - A straight line is half of a full turn.
      - Take the known angle from 180°.
      - Count on from 110 to 180.
    scaffold:
      diagram:
        kind: barModel
        title: A straight line
        bars:
          - label: 180°
            parts:
              - size: 110
                label: 110°
                tone: cool
              - size: 70
                label: '?'
                tone: caution
      steps:
        - Start with the total.
        - Take away the angle that you know.

  - id: q3
    type: match
    difficulty: 1
    prompt: Match each description to its size.
    noCalculator: true
    pairs:
      - left: A right angle
        right: 90°
      - left: The three angles of a triangle
        right: 180°
      - left: The angles around a point
        right: 360°
    explanation: A right angle is a quarter turn. A triangle's angles make a half turn. The angles around a point make a full turn.
    hints:
      - Think of each one as part of a turn.
      - Find the quarter turn, the half turn and the full turn.
      - A square corner is the smallest. Going all the way around is the largest.
    scaffold:
      diagram:
        kind: fraction
        title: Parts of a turn
        bars:
          - parts: 4
            shaded: 1
            label: Quarter turn
          - parts: 4
            shaded: 2
            label: Half turn
          - parts: 4
            shaded: 4
            label: Full turn
      steps:
        - Decide how much of a turn each description makes.
        - Give the largest turn the largest number.

  - id: q4
    type: number
    difficulty: 2
    prompt: A warehouse robot is at (2, 3). It moves 7 squares left. What is its new x coordinate?
    noCalculator: true
    answer: -5
    mistakes:
      - value: 5
        feedback: It passes zero, so x is negative.
      - value: 9
        feedback: That is 7 squares right.
      - value: -4
        feedback: You started from y. x is the first number.
    sum: 2 - 7
    explanation: x starts at 2. Moving 7 left gives 2 − 7 = −5.
    hints:
      - x is the first number.
      - Moving left means subtract. Stop at zero on the way.
      - After zero, it has 5 more squares to go left.
    scaffold:
      diagram:
        kind: numberLine
        title: The x axis
        from: -6
        to: 4
        step: 2
        jumps:
          - from: 2
            to: 0
            label: First jump
      steps:
        - Jump from 2 to zero.
        - Move the rest of the 7 squares to the left.

  - id: q5
    type: number
    difficulty: 2
    prompt: A four-sided patio has angles of 90°, 90° and 65°. What is the fourth angle?
    noCalculator: true
    answer: 115
    unit: °
    mistakes:
      - value: 245
        feedback: That is the total of the known angles. Take it from 360°.
      - value: 65
        feedback: The last two angles do not have to be equal.
    sum: 360 - (90 + 90 + 65)
    explanation: The three angles total 245°. Then 360 − 245 = 115°.
    hints:
      - What is the total for a four-sided shape?
      - Add the three angles and subtract from 360°.
      - Work out 360 − 245.
    scaffold:
      diagram:
        kind: barModel
        title: Four angles
        bars:
          - label: 360°
            parts:
              - size: 90
                label: 90°
                tone: cool
              - size: 90
                label: 90°
                tone: cool
              - size: 65
                label: 65°
                tone: cool
              - size: 115
                label: '?'
                tone: caution
      steps:
        - Add the three angles that you know.
        - Take the result from the total.

  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Three corners of a rectangle are (−3, 2), (4, 2) and (4, −1). Where is the fourth corner?
    noCalculator: true
    options:
      - text: (−1, −3)
        feedback: The numbers are swapped. Write x first.
      - text: (−3, 1)
        feedback: The bottom edge is at y = −1.
      - text: (3, −1)
        feedback: The left edge is at x = −3.
      - text: (−3, −1)
        right: true
    explanation: The missing corner is under (−3, 2), so x is −3. It is level with (4, −1), so y is −1.
    hints:
      - Sketch the three points.
      - The missing corner is at the bottom left.
      - It shares x with (−3, 2) and y with (4, −1).
    scaffold:
      diagram:
        kind: plot
        title: Three corners
        xLabel: x
        yLabel: y
        points:
          - x: -3
            y: 2
            label: A
          - x: 4
            y: 2
            label: B
          - x: 4
            y: -1
            label: C
      steps:
        - Find the x number of the left side.
        - Find the y number of the bottom edge.

  - id: q7
    type: number
    difficulty: 3
    prompt: Two posts are at (−7, 1) and (3, 1). A gate goes exactly halfway between them. What is its x coordinate?
    noCalculator: true
    answer: -2
    mistakes:
      - value: 5
        feedback: That is half the distance. Now move that far from −7.
      - value: 2
        feedback: The middle is left of zero, so it is negative.
      - value: -5
        feedback: The posts are 10 squares apart, not 4.
    sum: (-7 + 3) / 2
    explanation: The posts are 10 squares apart. Half of that is 5. Then −7 + 5 = −2.
    hints:
      - Find the distance between the posts.
      - Move half of that distance from either post.
      - Move 5 squares right from −7.
    scaffold:
      diagram:
        kind: numberLine
        title: The x axis
        from: -8
        to: 4
        step: 4
        marks:
          - at: -7
            label: Post
          - at: 3
            label: Post
      steps:
        - Count the squares from one post to the other.
        - Halve the distance.
        - Move that far right from −7.

  - id: q8
    type: number
    difficulty: 3
    prompt: The end of a roof is an isosceles triangle. The top angle is 100°. The two bottom angles are equal. What is the size of one bottom angle?
    noCalculator: true
    answer: 40
    unit: °
    mistakes:
      - value: 80
        feedback: That is both bottom angles together.
      - value: 130
        feedback: A triangle totals 180°, not 360°.
    sum: (180 - 100) / 2
    explanation: 180 − 100 = 80° is left for the two equal angles. Each is 40°.
    hints:
      - Start with the total for a triangle.
      - Take off the top angle. Share what is left equally.
      - Halve 80°.
    scaffold:
      diagram:
        kind: barModel
        title: The three angles
        bars:
          - label: 180°
            parts:
              - size: 100
                label: 100°
                tone: cool
              - size: 40
                label: '?'
                tone: caution
              - size: 40
                label: '?'
                tone: caution
      steps:
        - Take the top angle from the total.
        - Share the rest between the two equal angles.

  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Four paving slabs meet at a point with no gaps. One has a right angle there, and one has an angle of 120°. The other two angles are equal. What is the size of each?
    noCalculator: true
    options:
      - text: 150°
        feedback: That is both angles together.
      - text: 75°
        right: true
      - text: 120°
        feedback: Take off the right angle too.
      - text: 105°
        feedback: That is half of the known angles. Halve what is left.
    sum: (360 - 90 - 120) / 2
    explanation: 360 − 90 − 120 = 150°. Half of that is 75°.
    hints:
      - The angles make a full turn.
      - Take the known angles from 360°, then halve.
      - Halve 150°.
    scaffold:
      diagram:
        kind: barModel
        title: Around a point
        bars:
          - label: 360°
            parts:
              - size: 90
                label: 90°
                tone: cool
              - size: 120
                label: 120°
                tone: cool
              - size: 75
                label: '?'
                tone: caution
              - size: 75
                label: '?'
                tone: caution
      steps:
        - Add the two known angles.
        - Take them from the total.
        - Halve the rest.

  - id: try1
    type: chooseOne
    difficulty: 1
    prompt: Three corners of a rectangle are A (−2, 1), B (3, 1) and C (3, −2). Where is the fourth corner?
    diagram:
      kind: plot
      title: Three corners
      xLabel: x
      yLabel: y
      points:
        - x: -2
          y: 1
          label: A
        - x: 3
          y: 1
          label: B
        - x: 3
          y: -2
          label: C
    options:
      - text: (−2, −2)
        right: true
      - text: (2, −2)
        feedback: That is to the right of the origin. The corner is under A.
      - text: (−2, 3)
        feedback: That is above A. The corner is level with C.
      - text: (−2, −3)
        feedback: That is lower than C. The corner is level with C.
    explanation: The corner is under A, so x is −2. It is level with C, so y is −2.
    hints:
      - The missing corner is at the bottom left.
      - It is straight below A, and level with C.
      - Take its first number from A and its second from C.

templates:
  - id: plot-point
    type: plot
    difficulty: 1
    rows: |
      work | thing
      construction | drain
      land | tree
      digital | router
      engineering | drill hole
      arts | spotlight
    let: x = -5..5; y = -5..5
    if: x != y; x * y != 0; x < 0 || y < 0
    prompt: On $name's plan, a $thing is at ($x, $y). Mark it.
    x: [-5, 5]
    answer: ($x, $y)
    hints:
      - Start where the axes cross.
      - The first number goes across. Negative is left.
      - The second number goes up or down. Negative is down.
    explanation: Go $abs(x) $if(x < 0, left, right), then $abs(y) $if(y < 0, down, up).

  - id: last-corner
    type: plot
    difficulty: 2
    let: a = -5..-1; b = 1..5; c = -5..-1; d = 1..5
    prompt: $name marks out a rectangle. Three corners are at ($a, $d), ($b, $d) and ($b, $c). Mark the fourth corner.
    x: [-5, 5]
    given: ($a, $d) ($b, $d) ($b, $c)
    answer: ($a, $c)
    hints:
      - The sides follow the grid lines.
      - The missing corner is under the top left one.
      - It is level with the bottom right one.
    explanation: It shares its x number with the top left corner, and its y number with the bottom right. So it is at ($a, $c).

  - id: fence-grid
    type: parts
    difficulty: 3
    noCalculator: true
    let: a = -5..-1; b = 2..5; c = -4..-1; d = 1..4; s = [2, 5, 10]
    prompt: A plot of land has corners at ($a, $c), ($b, $c), ($b, $d) and ($a, $d). One unit on the grid is $s m. $name fences all four sides.
    diagram: { kind: plot, title: The land, x: [-6, 6], y: [-5, 5], shapes: [{ corners: '($a,$c) ($b,$c) ($b,$d) ($a,$d)' }] }
    working:
      - Count across through zero, and use the scale: w = (b - a) * s
      - Count up through zero, and use the scale: k = (d - c) * s
      - Add all four sides: all = 2 * (w + k)
    parts:
      - prompt: How many metres is it from left to right?
        answer: w
        unit: m
      - prompt: How long is the fence?
        answer: all
        unit: m
        carry: 2 * (a + $k)
        marks: 2

  - id: on-a-line
    difficulty: 1
    noCalculator: true
    let: a = 25..155
    if: abs(a - 90) > 5
    prompt: A ramp meets level ground. $name measures one angle. What is angle x?
    diagram: { kind: angles, title: Angles on a straight line, angles: [$a, x=$(180 - a)] }
    unit: °
    working:
      - Recall the total on a straight line: '180'
      - Take away the angle that you know: 180 - a
    mistakes:
      - 360 - a: wrong-total

  - id: third-angle
    type: protractor
    difficulty: 2
    noCalculator: true
    let: a = 30..80 by 5; b = 35..85 by 5
    prompt: $name cuts a triangular panel. Two of its angles are $a° and $b°. Show the third angle.
    working:
      - Add the angles that you know: known = a + b
      - Take that from the total for a triangle: 180 - known

  - id: roof
    difficulty: 2
    noCalculator: true
    rows: |
      work | thing
      construction | roof
      sport land | tent
      engineering | bracket
      arts retail | sign
    let: x = 25..72; top = 180 - 2 * x
    if: x != 60
    prompt: The end of a $thing is an isosceles triangle. $name knows the top angle. What is angle x?
    diagram: { kind: polygon, title: The $thing, angles: [x=$x, =$x, $top°=$top], equal: [2, 3] }
    unit: °
    working:
      - Take the top angle from the total: rest = 180 - top
      - Share it between the equal angles: rest / 2
    mistakes:
      - 2 * x: not-shared
      - (360 - top) / 2: wrong-total

  - id: four-sides
    difficulty: 2
    let: a = 70..88; b = 72..98; c = 95..118; x = 360 - a - b - c
    prompt: $name cuts a worktop with four sides. What is angle x?
    diagram: { kind: polygon, title: The worktop, angles: [$a°=$a, $b°=$b, $c°=$c, x=$x] }
    unit: °
    working:
      - Add the angles that you know: known = a + b + c
      - Take that from the total for four sides: 360 - known

  - id: outside
    type: parts
    difficulty: 3
    noCalculator: true
    let: x = 52..78; top = 180 - 2 * x
    if: x != 60
    prompt: A stepladder makes an isosceles triangle with level ground. $name knows the angle at the top.
    diagram: { kind: polygon, title: The stepladder, angles: [x=$x, =$x, $top°=$top], equal: [2, 3], exterior: y }
    working:
      - Take the top angle from the total, and halve: x = (180 - top) / 2
      - Use the straight line along the ground: y = 180 - x
    parts:
      - prompt: What is angle x?
        answer: x
        unit: °
        marks: 2
        mistakes:
          - 2 * x: not-shared
      - prompt: What is angle y?
        answer: y
        unit: °
        carry: 180 - a

sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: A tap is at (−2, −5) on a grid. How do you reach it from (0, 0)?
    noCalculator: true
    options:
      - text: 2 left, then 5 down
        right: true
      - text: 5 left, then 2 down
        feedback: The first number is the move across.
      - text: 2 right, then 5 down
        feedback: A negative x means left.
      - text: 2 left, then 5 up
        feedback: A negative y means down.
    explanation: x is −2, which is 2 left. y is −5, which is 5 down.
    hints:
      - Use the first number to move across.
      - Use the second number to move up or down.
      - A negative x means left.
    scaffold:
      diagram:
        kind: steps
        title: Read the coordinates
        steps:
          - label: First number
            detail: Across. Check its sign.
          - label: Second number
            detail: Up or down. Check its sign.
      steps:
        - Use the first number to move across.
        - Use the second number to move up or down.

  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A triangular tile has angles of 48° and 67°. What is its third angle?
    noCalculator: true
    options:
      - text: 65°
        right: true
      - text: 115°
        feedback: That is the total of the known angles.
      - text: 245°
        feedback: A triangle totals 180°, not 360°.
      - text: 75°
        feedback: 48 + 67 is 115, not 105.
    sum: 180 - 48 - 67
    explanation: 48 + 67 = 115. Then 180 − 115 = 65°.
    hints:
      - Add the two angles.
      - Take them from the total for a triangle.
      - Work out 180 − 115.
    scaffold:
      diagram:
        kind: barModel
        title: The three angles
        bars:
          - label: Triangle
            parts:
              - size: 48
                label: 48°
                tone: cool
              - size: 67
                label: 67°
                tone: cool
              - size: 65
                label: '?'
                tone: caution
      steps:
        - Add the two angles.
        - Take them from the total for a triangle.

  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A boat is at (−1, 4) on a map grid. It moves 3 squares right and 6 squares down. Where is it now?
    noCalculator: true
    options:
      - text: (−4, −2)
        feedback: Moving right makes x higher.
      - text: (2, 10)
        feedback: Moving down makes y lower.
      - text: (2, −2)
        right: true
      - text: (−7, 7)
        feedback: You changed y for the move across and x for the move down.
    explanation: x becomes −1 + 3 = 2. y becomes 4 − 6 = −2.
    hints:
      - Change x for the move across.
      - Change y for the move down.
      - Work out −1 + 3 and 4 − 6.
    scaffold:
      diagram:
        kind: numberLine
        title: Use the line for each move
        from: -4
        to: 6
        step: 2
        marks:
          - at: -1
            label: x starts
          - at: 4
            label: y starts
      steps:
        - Change x for the move across.
        - Change y for the move down.

  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A four-sided window has angles of 72° and 64°. Its other two angles are equal. What is the size of each?
    noCalculator: true
    options:
      - text: 224°
        feedback: That is both angles together.
      - text: 22°
        feedback: A four-sided shape totals 360°, not 180°.
      - text: 68°
        feedback: That is half of the known angles.
      - text: 112°
        right: true
    sum: (360 - 72 - 64) / 2
    explanation: 360 − 72 − 64 = 224°. Half of that is 112°.
    hints:
      - Take the known angles from the total for four sides.
      - Share the rest equally.
      - Halve 224°.
    scaffold:
      diagram:
        kind: barModel
        title: The four angles
        bars:
          - label: Window
            parts:
              - size: 72
                label: 72°
                tone: cool
              - size: 64
                label: 64°
                tone: cool
              - size: 112
                label: '?'
                tone: caution
              - size: 112
                label: '?'
                tone: caution
      steps:
        - Take the known angles from the total for four sides.
        - Share the rest equally.
