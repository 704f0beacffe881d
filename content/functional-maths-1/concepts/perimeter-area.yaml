label: Find simple perimeters and areas
summary: Find the distance round, and the space inside, rectangles and shapes that are made from them.
requires: [multiply-divide, metric-units]
related: [solids, maps, order-of-operations]
builds: [measure, estimate-quantities]

glossary:
  - { word: perimeter, meaning: The distance all the way round a shape. }
  - { word: area, meaning: The amount of flat surface that a shape covers. }
  - { word: square metre, meaning: The area of a square with sides of 1 m. It is written m². }

misconceptions:
  - id: two-sides
    name: Adding only the labelled sides
    repair: The perimeter goes all the way round. Include the sides that have no label.
  - id: swapped
    name: Mixing up area and perimeter
    repair: Perimeter is the edge, so add the sides. Area is the surface, so multiply length by width.
  - id: whole-box
    name: Counting the missing corner
    repair: That includes the corner that is not part of the shape. Split the shape into two rectangles.

lessons:
  - id: perimeter
    title: The distance round the edge
    askedAs: add the sides, fence, outside
    blocks:
      - type: explanation
        heading: Add every side
        text: |-
          The **perimeter** is the distance all the way round a shape. You need it for a fence, a frame or a skirting board.

          Start at one corner. Go round the shape and add every side. Tick each side as you use it.

          A drawing of a rectangle often labels only two sides. **Opposite sides are equal**, so there are two more to add. A square has four equal sides.

          Perimeter is a length, so it is in units such as cm or m.
        plain:
          - Perimeter is the distance round the edge.
          - Add all the sides.
          - A rectangle has four sides. Opposite sides are equal.
          - The answer is a length, such as 20 m.
        anotherWay: Imagine walking round the edge of a field until you are back at the gate. The distance that you walked is the perimeter.
      - type: example
        heading: Fence a plot
        situation: Ivy wants a fence round her vegetable plot. It is 7 m long and 3 m wide. How much fence does she need?
        diagram: { kind: shape, title: The plot, shape: rectangle, width: 7, height: 3, unit: m }
        steps:
          - 'Add one length and one width: 7 + 3 = 10.'
          - 'That is halfway round. Double it: 10 × 2 = 20.'
        result: She needs 20 m of fence.
      - type: question
        tryIt: true
        questionIds: [round-edge]
      - type: question
        questionIds: [round-edge, skirting]
      - type: recap
        points:
          - Perimeter is the distance round the edge.
          - Include the sides that have no label.

  - id: area
    title: The space inside
    askedAs: carpet, length times width, squared
    blocks:
      - type: explanation
        heading: Count the squares
        text: |-
          **Area** is how much flat surface a shape covers. You need it for carpet, turf or paint.

          Area is counted in squares. A square with sides of 1 metre is one **square metre**, written 1 m².

          A floor that is 5 m long holds a row of 5 of these squares. If it is 3 m wide, there are 3 rows. That makes 15 squares.

          So for a rectangle, **area = length × width**. Both lengths must be in the same unit.
        plain:
          - Area is the surface inside a shape.
          - It is counted in squares, such as square metres.
          - Square metres are written m².
          - For a rectangle, multiply the length by the width.
        anotherWay: Look at a ceiling that is made of square tiles. You do not need to count every tile. Count one row, then multiply by the number of rows.
      - type: diagram
        diagram:
          kind: map
          title: A floor 5 m by 3 m
          across: 7
          up: 5
          scale: 1 m
          areas: [{ label: Floor, x: 1, y: 1, width: 5, height: 3 }]
        caption: The floor covers 3 rows of 5 squares. Its area is 15 m².
      - type: example
        heading: Buy a carpet
        situation: Max's bedroom is 4 m long and 3 m wide. Carpet costs £10 for each square metre. What will it cost?
        diagram: { kind: shape, title: The bedroom, shape: rectangle, width: 4, height: 3, unit: m }
        steps:
          - 'Find the area: 4 × 3 = 12.'
          - Each of the 12 square metres costs £10.
        result: The carpet costs £120.
      - type: question
        tryIt: true
        questionIds: [rectangle]
      - type: question
        questionIds: [rectangle, which-one, finish-plan]
      - type: recap
        points:
          - Area counts squares.
          - For a rectangle, multiply length by width.

  - id: joined
    title: L-shaped rooms
    askedAs: split the shape, missing side
    blocks:
      - type: explanation
        heading: Split it into rectangles
        text: |-
          Many rooms are not one rectangle. To find the area of an L shape, draw a line that **splits it into two rectangles**. Find each area. Then add them.

          You may need a side that has no label. Look at the sides that run the **same way**. The two short ones add up to the long one.

          For the perimeter, add all six outside edges. Do not add the line that you drew.
        plain:
          - Split the shape into two rectangles.
          - Find the area of each one. Add them.
          - Two short sides that run the same way add up to the long side.
          - For the perimeter, add the six outside edges.
        anotherWay: Push two tables together to make an L. The space on top is still the two table tops added together. Moving them did not change it.
      - type: example
        heading: Floor an L-shaped room
        situation: Nell needs the area of this room.
        diagram: { kind: compound, title: The room, unit: m, edges: [right 7, up 2, left 4, up 3, left 3, down 5] }
        steps:
          - Split it across, into a long bottom strip and a top piece.
          - The bottom strip is 7 m by 2 m. Its area is 14 m².
          - The top piece is 3 m by 3 m. Its area is 9 m².
          - 'Add them: 14 + 9 = 23.'
        result: The area is 23 m².
      - type: question
        tryIt: true
        questionIds: [l-area]
      - type: question
        questionIds: [l-area, l-edge, l-cost]
      - type: recap
        points:
          - Split the shape, then add the areas.
          - Use sides that run the same way to find a missing length.

questions:
  - id: which-one
    type: sort
    difficulty: 1
    prompt: Does each job need the perimeter or the area?
    groups:
      Perimeter:
        - Fencing a field
        - Framing a picture
        - Putting ribbon round a cake
      Area:
        - Painting a wall
        - Laying turf
        - Tiling a floor
    hints:
      - Picture each job.
      - Does it go round an edge?
      - Or does it cover a surface?
    explanation: A fence, a frame and a ribbon go round an edge. Paint, turf and tiles cover a surface.

templates:
  - id: round-edge
    difficulty: 1
    noCalculator: true
    rows: |
      work | place
      construction | building plot
      land | paddock
      care teaching | garden
      sport | court
      food retail | seating area
    let: a = 8..25; b = 4..a - 2
    prompt: $name puts a fence all the way round this $place. How long is the fence?
    diagram: { kind: shape, title: The $place, shape: rectangle, width: $a, height: $b, unit: m }
    unit: m
    working:
      - Add one length and one width: half = a + b
      - Double it: half * 2
    mistakes:
      - a + b: two-sides
      - a * b: swapped

  - id: skirting
    difficulty: 3
    marks: 2
    let: a = 3.2..5.8 by 0.2; b = 2.1..3.1 by 0.1; door = [70, 80, 90]
    prompt: $name fits skirting board round this room. $He leaves a gap of $door cm for the door. How many metres does $he fit?
    diagram: { kind: shape, title: The room, shape: rectangle, width: $a, height: $b, unit: m }
    unit: m
    working:
      - Find the perimeter: all = 2 * (a + b)
      - Change the gap to metres: gap = door / 100
      - Take it off: all - gap
    mistakes:
      - a + b - gap: two-sides
      - all: Take off the gap for the door.

  - id: rectangle
    difficulty: 1
    noCalculator: true
    rows: |
      work | place
      construction | patio
      care | day room
      food | kitchen
      business digital | office
      land sport | lawn
    let: a = 5..12; b = 3..a - 1
    prompt: $name measures this $place. What is its area?
    diagram: { kind: shape, title: The $place, shape: rectangle, width: $a, height: $b, unit: m }
    unit: m²
    working:
      - Count the squares in one row: a
      - Multiply by the number of rows: a * b
    mistakes:
      - 2 * (a + b): swapped
      - a + b: swapped

  - id: finish-plan
    type: plot
    difficulty: 2
    noCalculator: true
    let: w = 3..8; k = 2..7; x = 1..2; area = w * k
    prompt: $name plans a rectangular flower bed with an area of $area m². Each square is 1 m wide. The two bottom corners are marked. Mark the two top corners.
    x: [0, 10]
    given: ($x, 1) ($(x + w), 1)
    answer: ($x, $(k + 1)) ($(x + w), $(k + 1))
    hints:
      - Count the squares between the marked corners.
      - Find how many rows of that length make the area.
      - Go up that many squares from each corner.
    explanation: The bed is $w m long. $area ÷ $w = $k, so it needs $k rows. The top corners are $k squares above the bottom ones.

  - id: l-area
    difficulty: 2
    noCalculator: true
    let: a = 7..12; b = 2..5; c = 3..a - 3; d = 2..5
    prompt: What is the area of this floor?
    diagram: { kind: compound, title: The floor, unit: m, edges: [right $a, up $b, left $(a - c), up $d, left $c, down $(b + d)] }
    unit: m²
    working:
      - Find the bottom strip: low = a * b
      - Find the top piece: top = c * d
      - Add them: low + top
    mistakes:
      - a * (b + d): whole-box
      - 2 * (a + b + d): swapped

  - id: l-edge
    type: parts
    difficulty: 2
    noCalculator: true
    let: a = 9..16; b = 3..6; c = 3..a - 4; d = 3..6; high = b + d
    prompt: $name puts edging all the way round this lawn.
    diagram: { kind: compound, title: The lawn, unit: m, edges: [right $a, up $b, left x=$(a - c), up $d, left $c, down $high] }
    working:
      - Take the top side from the bottom side: x = a - c
      - Add all six sides: all = a + b + x + d + c + high
    parts:
      - prompt: How long is the side marked x?
        answer: x
        unit: m
      - prompt: How much edging does $he need?
        answer: all
        unit: m
        carry: a + $(all - x)
        mistakes:
          - all - x: two-sides

  - id: l-cost
    type: parts
    difficulty: 3
    let: a = 6..9; b = 2..4; c = 3..a - 2; d = 2..3; box = [2, 3, 4]; price = £24.5..42.5
    if: (a * b + c * d) % box != 0
    prompt: $name buys flooring for this room. One pack covers $box m² and costs $price.
    diagram: { kind: compound, title: The room, unit: m, edges: [right $a, up $b, left =$(a - c), up =$d, left $c, down $(b + d)] }
    working:
      - Find the height of the top piece: $(b + d) − $b = $d
      - Add the two rectangles: area = a * b + c * d
      - Divide by what a pack covers, and round up: packs = ceil(area / box)
      - Multiply by the price: cost = £packs * price
    parts:
      - prompt: What is the area of the room?
        answer: area
        unit: m²
        marks: 2
        mistakes:
          - a * (b + d): whole-box
      - prompt: How many packs must $he buy?
        answer: packs
        carry: ceil(a / $box)
      - prompt: What do they cost?
        answer: cost
        unit: £
        carry: b * $price

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: a = 12..48
    prompt: A square picture has sides of $a cm. What is its perimeter?
    unit: cm
    working:
      - Count the equal sides: '4'
      - Multiply: 4 * a

  - id: s2
    difficulty: 2
    pool: sealed
    let: a = 3.5..8.5 by 0.5; b = 2.2..3.2 by 0.2
    prompt: A wall is $a m long and $b m high. What is its area?
    unit: m²
    working:
      - Area is length times height
      - Multiply: a * b

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 2
    let: a = 9..16; b = 6..8; s = 2..4; p = £4..7
    prompt: A garden is $a m by $b m. A square shed in it has sides of $s m. Turf for the rest costs $p a square metre. What does the turf cost?
    unit: £
    working:
      - Take the shed from the garden: area = a * b - s * s
      - Multiply by the price: area * p
