label: Find perimeter and area
summary: Find the perimeter and area of rectangles, triangles, circles and shapes made from them.
related:
  - volume
  - formulae
  - scale
requires: [functional-maths-1/perimeter-area, formulae]
builds: [measure, estimate-quantities]

glossary:
  - { word: radius, meaning: The distance from the centre of a circle to its edge. }
  - { word: diameter, meaning: 'The distance across a circle, through its centre.' }
  - { word: circumference, meaning: The distance round a circle. }
  - { word: composite shape, meaning: A shape that is made from simpler shapes. }
  - { word: trapezium, meaning: A four-sided shape with one pair of parallel sides. }
  - { word: area, meaning: The amount of flat space inside a shape. It is measured in square units. }
  - { word: perimeter, meaning: The distance all the way round a shape. }
  - { word: pi, meaning: 'The number π, about 3.14. It is any circle''s circumference divided by its diameter.' }

misconceptions:
  - id: not-halved
    name: Forgetting to halve
    repair: A triangle is half of a rectangle, and a semicircle is half of a circle. The trapezium formula halves too.
  - id: diameter-radius
    name: Mixing up the diameter and the radius
    repair: The area uses the radius, which is half of the diameter. The circumference uses the diameter.
  - id: swapped
    name: Mixing up area and perimeter
    repair: Perimeter is the distance round the edge. Area is the surface inside.
  - id: slant-height
    name: Using the sloping side as the height
    repair: The height goes straight up from the base, at a right angle to it.

lessons:
  - id: straight
    title: Rectangles, triangles and joined shapes
    askedAs: area or perimeter, why halve a triangle, L shape, why squared, floor, room, paint a wall, carpet
    blocks:
      - type: explanation
        heading: Around the edge, or across the surface?
        text: |-
          **Perimeter** is the distance around a shape. Add the lengths of all its outside edges.

          **Area** is the surface that a shape covers. It counts squares, such as square metres (m²).

          - **Rectangle:** area = length × width.
          - **Triangle:** area = base × height ÷ 2. The height goes straight up from the base.

          A **composite shape** is made from simple shapes. Split it into pieces. Find the area of each piece, then add. If a piece is cut out, subtract its area.
        plain:
          - Perimeter is the distance around a shape. Add all the outside edges.
          - Area is the surface covered. It is measured in squares, such as m².
          - The area of a rectangle is length × width.
          - The area of a triangle is base × height ÷ 2. Measure the height straight up.
          - A composite shape is made from simple shapes. Add their areas.
          - If a piece is cut out, subtract its area.
        anotherWay: Think of a garden. The fence is the perimeter and the grass is the area. Now cut a rectangular lawn from corner to corner. You get two equal triangles. That is why you divide by 2 for a triangle.
      - type: diagram
        diagram:
          kind: shape
          title: A wall 4 m by 3 m
          shape: rectangle
          unit: m
          width: 4
          height: 3
        caption: The perimeter is 4 + 3 + 4 + 3 = 14 m. The area is 3 rows of 4 squares, which is 12 m².
      - type: example
        heading: Paint the end of a garage
        situation: Gareth is painting a garage in Wrexham. The end wall is a rectangle 4 m wide and 3 m high. On top is a triangle 4 m wide and 2 m high. What is the total area?
        diagram:
          kind: shape
          title: The triangle on top
          shape: triangle
          unit: m
          width: 4
          height: 2
        steps:
          - Split the wall into a rectangle and a triangle.
          - The rectangle is 4 × 3 = 12 m².
          - The triangle is 4 × 2 ÷ 2 = 4 m².
          - 'Add the pieces: 12 + 4 = 16.'
        result: Gareth has 16 m² to paint.
      - type: question
        questionIds:
          - q1
          - q3
          - q4
          - q7
          - triangle
          - end-wall
      - type: recap
        points:
          - Perimeter goes around. Area covers.
          - A triangle is half of base × height.
          - Split a composite shape into simple pieces.

  - id: sloping
    title: Shapes with sloping sides
    askedAs: parallelogram, slanted, which height
    blocks:
      - type: explanation
        heading: Use the height that goes straight up
        text: |-
          A **parallelogram** is a rectangle that leans. Cut a triangle from one end and move it to the other, and you have the rectangle again. So its area is **base × height**.

          A **trapezium** has two parallel sides of different lengths. Use the length halfway between them. Add the two sides and halve the result. Then multiply by the height.

          The exam gives this as **A = (a + b) ÷ 2 × h**.

          The height is always at a right angle to the base. A sloping side counts for the perimeter, but not for the area.
        plain:
          - The height goes straight up from the base.
          - For a parallelogram, multiply the base by the height.
          - For a trapezium, add the two parallel sides.
          - Halve the result. Then multiply by the height.
        anotherWay: Push a neat pile of paper so that it leans. The side of the pile changes shape. But it has the same sheets and the same height, so its area has not changed.
      - type: diagram
        diagram: { kind: shape, title: A parallelogram, shape: parallelogram, width: 8, height: 4, slant: 5, unit: m }
        caption: The area is 8 × 4, which is 32 m². The sloping 5 m is not used.
      - type: example
        heading: Turf a lawn
        situation: Hugh's lawn is a trapezium. Its parallel sides are 6 m and 10 m. They are 4 m apart. What is its area?
        diagram: { kind: shape, title: The lawn, shape: trapezium, width: 10, top: 6, height: 4, unit: m }
        steps:
          - 'Add the parallel sides: 6 + 10 = 16.'
          - 'Halve the result: 16 ÷ 2 = 8.'
          - 'Multiply by the height: 8 × 4 = 32.'
        result: The area is 32 m².
      - type: question
        tryIt: true
        questionIds: [parallelogram]
      - type: question
        questionIds: [parallelogram, trapezium, draw-triangle]
      - type: recap
        points:
          - The height is at a right angle to the base.
          - For a trapezium, add the parallel sides, halve, and multiply by the height.

  - id: circles
    title: Circles
    askedAs: formula for a circle, pi, 3.14, radius or diameter, round
    blocks:
      - type: explanation
        heading: Two circle rules
        text: |-
          The **diameter** is the distance across a circle, through its centre. The **radius** is half of that. The **circumference** is the distance around the edge.

          The circumference is always a little more than 3 diameters. This number is called **pi**, written π. It is about 3.14.

          - **Circumference** = π × diameter.
          - **Area** = π × radius × radius.

          You need to remember both rules for the exam. A **semicircle** is half a circle, so it has half the area.
        plain:
          - The diameter goes across a circle through the centre. The radius is half of it.
          - The circumference is the distance around the edge.
          - Pi is written π. It is about 3.14.
          - Circumference is π × diameter.
          - Area is π × radius × radius.
          - Remember both rules for the exam.
          - A semicircle is half a circle. It has half the area.
        anotherWay: Draw a square with sides as long as the radius. Four of these squares would cover the circle, with spare corners. The circle itself needs only a little more than three of them. It needs about 3.14.
      - type: example
        heading: Cover a round flower bed
        situation: Sunita is a park gardener in Nottingham. A round bed is 6 m across. She needs its area, and the length of its edge. She uses π = 3.14.
        diagram:
          kind: shape
          title: The flower bed
          shape: circle
          unit: m
          width: 6
        steps:
          - The diameter is 6 m, so the radius is 3 m.
          - 'Multiply the radius by itself: 3 × 3 = 9.'
          - The area is 3.14 × 9 = 28.26 m².
          - 'The edge uses the diameter: 3.14 × 6 = 18.84 m.'
        result: The area is 28.26 m². The edge is 18.84 m long.
      - type: task
        heading: Find pi on a mug
        opener: true
        instruction: Wrap string or a strip of paper once around the top of an empty mug. Mark that length. See how many times it fits across the top of the mug.
        lookFor:
          - It fits a little more than 3 times.
          - That number is π. It is the same for every circle.
      - type: question
        questionIds:
          - q2
          - q5
          - q6
          - q8
          - q9
          - circumference
          - circle-area
      - type: recap
        points:
          - The radius is half the diameter.
          - Circumference = π × diameter.
          - Area = π × radius × radius.

  - id: curved
    title: Shapes with curved parts
    askedAs: half circle, semicircle, rounded end
    blocks:
      - type: explanation
        heading: Split it into shapes that you know
        text: |-
          Many exam shapes are a rectangle with a **semicircle**, which is half a circle. The side where they join is the circle's diameter.

          For the **area**, find the whole circle and halve it. Then add the rectangle. If a circle is cut out, subtract it instead.

          For the **perimeter**, trace the outside with your finger. Add the straight edges and half of the circumference. Leave out the join, because it is inside the shape.

          Write a label beside each result, such as "rectangle" or "half circle".
        plain:
          - Split the shape into a rectangle and a half circle.
          - The side where they join is the diameter.
          - For the area, add the pieces. Subtract any hole.
          - For the perimeter, add only the outside edges.
        anotherWay: Think of a dining table with a rounded flap at one end. Lift the flap, and the top gains half a circle. The hinge is now in the middle, so it is no longer an edge.
      - type: example
        heading: Lay a patio
        situation: Tess lays this patio. What is its area? Use π = 3.14.
        diagram: { kind: compound, title: The patio, unit: m, edges: [right 6, up =4 round, left =6, down 4] }
        steps:
          - 'Find the rectangle: 6 × 4 = 24.'
          - The diameter is 4 m, so the radius is 2 m.
          - 'Find the whole circle: 3.14 × 2 × 2 = 12.56.'
          - 'Halve it: 12.56 ÷ 2 = 6.28.'
          - 'Add the pieces: 24 + 6.28 = 30.28.'
        result: The area is 30.28 m².
      - type: question
        tryIt: true
        questionIds: [round-end-edge]
      - type: question
        questionIds: [round-end-edge, lawn-seed]
      - type: recap
        points:
          - Find each piece, and label it.
          - A perimeter uses only the outside edges.

questions:
  - id: q1
    type: number
    difficulty: 1
    prompt: A rectangular floor is 5 m long and 3 m wide. What is its area?
    diagram:
      kind: shape
      title: The floor
      shape: rectangle
      unit: m
      width: 5
      height: 3
    noCalculator: true
    answer: 15
    unit: m²
    mistakes:
      - value: 16
        feedback: That is the perimeter, the distance around the edge.
      - value: 8
        feedback: You added. Multiply to find an area.
    sum: 5 * 3
    explanation: The floor has 3 rows of 5 square metres. 5 × 3 = 15 m².
    hints:
      - Area counts the squares that cover the floor.
      - Multiply the length by the width.
      - Work out 3 rows of 5.
    scaffold:
      diagram:
        kind: barModel
        title: One block is 1 m²
        bars:
          - label: Row 1
            parts:
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
          - label: Row 2
            parts:
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
          - label: Row 3
            parts:
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
      steps:
        - Count the squares in one row.
        - Multiply by the number of rows.

  - id: q2
    type: match
    difficulty: 1
    prompt: Match each circle word to its meaning.
    pairs:
      - left: Radius
        right: From the centre to the edge
      - left: Diameter
        right: Right across, through the centre
      - left: Circumference
        right: All the way around the edge
      - left: Area
        right: The surface inside the edge
    explanation: The radius is half the diameter. The circumference is the circle's perimeter. The area is the surface inside.
    hints:
      - Three of these are lengths.
      - Picture a wheel, with its spokes and its tyre.
      - A spoke is a radius. The tyre is the circumference.

  - id: q3
    type: chooseOne
    difficulty: 1
    prompt: A rectangular yard is 8 m long and 5 m wide. What is its perimeter?
    noCalculator: true
    options:
      - text: 40 m
        feedback: 8 × 5 gives the area, not the perimeter.
      - text: 26 m
        right: true
      - text: 13 m
        feedback: That is only two of the four sides.
      - text: 21 m
        feedback: That is three sides. Add the last one.
    sum: 2 * (8 + 5)
    explanation: 'Add all four sides: 8 + 5 + 8 + 5 = 26 m.'
    hints:
      - Imagine walking around the edge.
      - A rectangle has four sides. Add them all.
      - Work out 8 + 5, then double it.
    scaffold:
      diagram:
        kind: shape
        title: The yard
        shape: rectangle
        unit: m
        width: 8
        height: 5
      steps:
        - Write the length of each of the four sides.
        - Add them.

  - id: q4
    type: number
    difficulty: 2
    prompt: A triangular sail has a base of 4 m and a height of 7 m. What is its area?
    noCalculator: true
    answer: 14
    unit: m²
    mistakes:
      - value: 28
        feedback: That is the whole rectangle. Divide by 2.
      - value: 11
        feedback: You added. Multiply the base by the height, then halve.
    sum: 4 * 7 / 2
    explanation: 4 × 7 = 28. A triangle is half of that, so the area is 14 m².
    hints:
      - A triangle is half of a rectangle.
      - Multiply the base by the height, then halve.
      - Find half of 28.
    scaffold:
      diagram:
        kind: shape
        title: The sail
        shape: triangle
        unit: m
        width: 4
        height: 7
      steps:
        - Find the area of a rectangle with this base and height.
        - Halve it.

  - id: q5
    type: number
    difficulty: 2
    prompt: A round cake has a diameter of 20 cm. How much ribbon goes once around it? Use π = 3.14.
    answer: 62.8
    tolerance: 0.05
    unit: cm
    mistakes:
      - value: 314
        feedback: That is the area of the top.
      - value: 31.4
        feedback: You used the radius. Circumference uses the diameter.
      - value: 125.6
        feedback: 20 cm is already the diameter. Do not double it.
    sum: 3.14 * 20
    explanation: Circumference is π × diameter. 3.14 × 20 = 62.8 cm.
    hints:
      - The ribbon follows the circumference.
      - Multiply π by the diameter.
      - Work out 3.14 × 20.
    scaffold:
      diagram:
        kind: shape
        title: The cake
        shape: circle
        unit: cm
        width: 20
      steps:
        - Find the distance across.
        - The distance around is 3.14 times that.

  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A round pond has a diameter of 10 m. What is its area? Use π = 3.14.
    options:
      - text: 314 m²
        feedback: You used the diameter. Halve it first.
      - text: 31.4 m²
        feedback: 3.14 × 10 gives the circumference.
      - text: 15.7 m²
        feedback: Multiply by the radius twice.
      - text: 78.5 m²
        right: true
    sum: 3.14 * (10 / 2)^2
    explanation: The radius is 5 m. The area is 3.14 × 5 × 5 = 78.5 m².
    hints:
      - Area uses the radius.
      - Halve the diameter. Then use π × radius × radius.
      - Work out 3.14 × 25.
    scaffold:
      diagram:
        kind: shape
        title: The pond
        shape: circle
        unit: m
        width: 10
      steps:
        - Halve the diameter.
        - Multiply the radius by itself.
        - Multiply by 3.14.

  - id: q7
    type: number
    difficulty: 3
    prompt: An L-shaped room is a rectangle 6 m by 5 m, with a corner 2 m by 3 m cut out. Carpet costs £12 for each square metre. What does it cost to cover the floor exactly?
    answer: 288
    unit: £
    mistakes:
      - value: 360
        feedback: Take away the missing corner first.
      - value: 24
        feedback: That is the area. Now find the cost.
      - value: 432
        feedback: The corner is cut out, so subtract it.
    sum: (6 * 5 - 2 * 3) * 12
    explanation: The area is 30 − 6 = 24 m². The cost is 24 × 12 = £288.
    hints:
      - Find the floor area first.
      - Take the corner's area from the whole rectangle.
      - The floor is 24 m². Each costs £12.
    scaffold:
      diagram:
        kind: barModel
        title: The room in square metres
        bars:
          - label: 3 short rows like this
            parts:
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
          - label: 2 full rows like this
            parts:
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
      steps:
        - Find the area of the whole 6 m by 5 m rectangle.
        - Take off the 2 m by 3 m corner.
        - Multiply by the price.

  - id: q8
    type: number
    difficulty: 3
    prompt: A stage is a rectangle 6 m by 4 m, joined to a semicircle with a diameter of 6 m. What is its total area? Use π = 3.14.
    answer: 38.13
    tolerance: 0.03
    unit: m²
    mistakes:
      - value: 52.26
        feedback: A semicircle is only half a circle.
      - value: 80.52
        feedback: You used the diameter. The radius is 3 m.
      - value: 14.13
        feedback: Add the rectangle too.
    sum: 6 * 4 + 3.14 * 3^2 / 2
    explanation: The rectangle is 24 m². A full circle is 3.14 × 3 × 3 = 28.26 m², so half is 14.13 m². The total is 38.13 m².
    hints:
      - Split the stage into two pieces.
      - Find the area of a full circle and halve it. Add the rectangle.
      - Add 24 and half of 28.26.
    scaffold:
      diagram:
        kind: shape
        title: The stage uses half of this circle
        shape: circle
        unit: m
        width: 6
      steps:
        - Find the radius, then the area of the full circle.
        - Halve that area.
        - Add the area of the rectangle.

  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: A round lawn has a radius of 4 m. Edging costs £5 a metre. What does it cost to go exactly once around the lawn? Use π = 3.14.
    options:
      - text: £125.60
        right: true
      - text: £25.12
        feedback: That is the length in metres. Each metre costs £5.
      - text: £62.80
        feedback: You used the radius. Circumference uses the diameter.
      - text: £251.20
        feedback: You used the area. Edging goes around the edge.
    sum: 3.14 * 2 * 4 * 5
    explanation: The diameter is 8 m, so the edge is 3.14 × 8 = 25.12 m. The cost is 25.12 × 5 = £125.60.
    hints:
      - Edging follows the circumference.
      - Double the radius and multiply by 3.14. Then find the cost.
      - Work out 25.12 × 5.
    scaffold:
      diagram:
        kind: shape
        title: The lawn
        shape: circle
        unit: m
        width: 8
      steps:
        - Double the radius to get the diameter.
        - Find the distance around the lawn.
        - Multiply by the price of one metre.

templates:
  - id: triangle
    difficulty: 1
    noCalculator: true
    rows: |
      work | thing
      construction | gable wall
      land | flower bed
      sport | sail
      arts | stage cloth
    let: b = 4..12 by 2; k = 3..9
    prompt: $name measures this triangular $thing. What is its area?
    diagram: { kind: shape, title: The $thing, shape: triangle, width: $b, height: $k, unit: m }
    unit: m²
    working:
      - Multiply the base by the height: box = b * k
      - Halve it: box / 2
    mistakes:
      - b * k: not-halved

  - id: end-wall
    difficulty: 2
    let: w = 4..10 by 2; k = 2.2..3.4 by 0.2; t = 1.5..3 by 0.5
    prompt: This wall is a rectangle with a triangle on top. The triangle is $t m high. $name will paint all of it. What is its area?
    diagram:
      kind: compound
      title: The wall
      unit: m
      edges: [right $w, up $k, left =$(w / 2) up $t, left =$(w / 2) down $t, down =$k]
    unit: m²
    working:
      - Find the rectangle: low = w * k
      - Find the triangle: top = w * t / 2
      - Add them: low + top
    mistakes:
      - w * k + w * t: not-halved

  - id: parallelogram
    difficulty: 1
    noCalculator: true
    let: b = 6..15; k = 3..7; s = k + 1
    prompt: $name marks out a parking area in the shape of a parallelogram. What is its area?
    diagram: { kind: shape, title: The parking area, shape: parallelogram, width: $b, height: $k, slant: $s, unit: m }
    unit: m²
    working:
      - Find the height that goes straight up: k
      - Multiply the base by it: b * k
    mistakes:
      - b * s: slant-height
      - 2 * (b + s): swapped

  - id: trapezium
    difficulty: 2
    rows: |
      work | thing
      construction | roof
      land | field
      care teaching | garden
      retail food | yard
    let: a = 5..14; b = a + 3..a + 9; k = 4..9
    prompt: $name measures this $thing. The area of a trapezium is (a + b) ÷ 2 × h, where a and b are the parallel sides. Find the area.
    diagram: { kind: shape, title: The $thing, shape: trapezium, width: $b, top: $a, height: $k, unit: m }
    unit: m²
    working:
      - Add the parallel sides, and halve: mid = (a + b) / 2
      - Multiply by the height: mid * k
    mistakes:
      - (a + b) * k: not-halved

  - id: draw-triangle
    type: plot
    difficulty: 3
    noCalculator: true
    marks: 2
    let: b = [4, 6, 8]; k = 3..8; x = 0..2; area = b * k / 2
    prompt: $name plans a triangular bed with an area of $area m². Each square is 1 m wide. The ends of the base are marked. Mark the third corner, straight above the left end.
    x: [0, 10]
    given: ($x, 1) ($(x + b), 1)
    answer: ($x, $(k + 1))
    hints:
      - Count the length of the base.
      - A rectangle round the triangle has double the area.
      - Divide that doubled area by the base.
    explanation: The base is $b m. Double the area is $(area * 2). Divide by the base to get a height of $k m.

  - id: circumference
    difficulty: 1
    rows: |
      work | thing
      land | pond
      construction | patio
      sport teaching | trampoline
      arts | stage
    let: d = 2.5..9.5 by 0.5
    prompt: $name puts edging round a circular $thing. How long is the edging? Use π = 3.14.
    diagram: { kind: circle, title: The $thing, diameter: $d, unit: m }
    unit: m
    tolerance: 0.006
    working:
      - Find the diameter: d
      - Multiply by π: 3.14 * d
    mistakes:
      - 3.14 * d / 2: diameter-radius
      - 3.14 * d * d / 4: swapped

  - id: circle-area
    difficulty: 2
    rows: |
      work | thing
      food | pizza
      engineering construction | metal plate
      arts retail | mirror
      care | tray
    let: r = 11..25; d = r * 2
    prompt: $name measures a round $thing. What is its area? Use π = 3.14.
    diagram: { kind: circle, title: The $thing, diameter: $d, unit: cm }
    unit: cm²
    working:
      - Halve the diameter: r = d / 2
      - Multiply π by the radius, and by the radius again: 3.14 * r * r
    mistakes:
      - 3.14 * d * d: diameter-radius
      - 3.14 * d: swapped

  - id: round-end-edge
    difficulty: 2
    let: w = 7..16; d = 3..6
    prompt: This play area is a rectangle with a semicircle at one end. $name puts a fence all round it. How long is the fence? Use π = 3.14.
    diagram: { kind: compound, title: The play area, unit: m, edges: [right $w, up =$d round, left =$w, down $d] }
    unit: m
    working:
      - Find half of the circumference: curve = 3.14 * d / 2
      - Add the three straight edges: flat = w + w + d
      - Add both results: curve + flat
    mistakes:
      - flat + 2 * curve: not-halved
      - flat + curve + d: The join is inside the shape, so it needs no fence.

  - id: lawn-seed
    type: parts
    difficulty: 3
    let: a = 10..18; b = 7..9; r = [1, 2, 3]; cover = [15, 20, 25]; price = £6.5..9.5 by 0.5
    prompt: A garden is $a m by $b m. It has a round pond with a diameter of $(2 * r) m. $name sows grass on the rest. A box of seed covers $cover m² and costs $price. Use π = 3.14.
    working:
      - Find the area of the pond: pond = 3.14 * r * r
      - Take it from the garden: grass = a * b - pond
      - Divide by what a box covers, and round up: boxes = ceil(grass / cover)
      - Multiply by the price: cost = £boxes * price
    parts:
      - prompt: What is the area of the pond?
        answer: pond
        unit: m²
        method: true
        mistakes:
          - 4 * pond: diameter-radius
      - prompt: What area needs seed?
        answer: grass
        unit: m²
        carry: $a * $b - a
      - prompt: What does the seed cost, in whole boxes?
        answer: cost
        unit: £
        carry: ceil(b / $cover) * $price
        marks: 2
        mistakes:
          - cost - price: That is one box short. Round the boxes up.

sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: A rectangular sign is 9 cm long and 4 cm high. What is its area?
    noCalculator: true
    options:
      - text: 36 cm²
        right: true
      - text: 26 cm²
        feedback: 26 is the distance around the edge.
      - text: 13 cm²
        feedback: Multiply the sides. Do not add them.
      - text: 18 cm²
        feedback: Halve only for a triangle.
    sum: 9 * 4
    explanation: Area is length × width. 9 × 4 = 36 cm².
    hints:
      - Count the squares in one row.
      - Multiply by the number of rows.
      - Work out 9 × 4.
    scaffold:
      diagram:
        kind: shape
        title: The sign
        shape: rectangle
        unit: cm
        width: 9
        height: 4
      steps:
        - Count the squares in one row.
        - Multiply by the number of rows.

  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A triangular flag has a base of 30 cm and a height of 20 cm. What is its area?
    noCalculator: true
    options:
      - text: 600 cm²
        feedback: That is the whole rectangle.
      - text: 300 cm²
        right: true
      - text: 50 cm²
        feedback: You added the lengths.
      - text: 150 cm²
        feedback: Halve once, not twice.
    sum: 30 * 20 / 2
    explanation: 30 × 20 = 600. Half of that is 300 cm².
    hints:
      - Picture the rectangle around the triangle.
      - Find the part of it that the triangle covers.
      - Halve 600.
    scaffold:
      diagram:
        kind: shape
        title: The flag
        shape: triangle
        unit: cm
        width: 30
        height: 20
      steps:
        - Picture the rectangle around the triangle.
        - Find the part of it that the triangle covers.

  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A wheel has a diameter of 50 cm. How far does it roll in one full turn? Use π = 3.14.
    options:
      - text: 78.5 cm
        feedback: You used the radius.
      - text: 314 cm
        feedback: 50 cm is already the diameter.
      - text: 1,962.5 cm
        feedback: That calculation gives the area.
      - text: 157 cm
        right: true
    sum: 3.14 * 50
    explanation: One turn is the circumference. 3.14 × 50 = 157 cm.
    hints:
      - One turn is the distance around the wheel.
      - Use the rule for circumference.
      - Work out 3.14 × 50.
    scaffold:
      diagram:
        kind: shape
        title: The wheel
        shape: circle
        unit: cm
        width: 50
      steps:
        - One turn is the distance around the wheel.
        - Use the rule for circumference.

  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A square lawn has sides of 10 m. A round pond with a diameter of 8 m is dug in it. What area of grass is left? Use π = 3.14.
    options:
      - text: 74.88 m²
        feedback: You took off the circumference, not the area.
      - text: 150.24 m²
        feedback: The pond removes grass, so subtract.
      - text: 49.76 m²
        right: true
      - text: 50.24 m²
        feedback: That is the area of the pond.
    sum: 10 * 10 - 3.14 * 4^2
    explanation: The lawn is 100 m². The pond is 3.14 × 4 × 4 = 50.24 m². That leaves 49.76 m².
    hints:
      - Find the area of the square and of the pond.
      - Take one from the other.
      - Work out 100 − 50.24.
    scaffold:
      diagram:
        kind: shape
        title: The pond
        shape: circle
        unit: m
        width: 8
      steps:
        - Find the area of the square and of the pond.
        - Take one from the other.
