label: Work with boxes, nets and plans
summary: Find the volume of cubes and cuboids, and read nets, plans and elevations.
requires: [perimeter-area]
related: [shapes-angles, maps]
builds: [measure, estimate-quantities]

glossary:
  - { word: cuboid, meaning: A box shape with six rectangular faces. }
  - { word: volume, meaning: 'The space inside a solid shape, counted in cubes.' }
  - { word: face, meaning: A flat side of a solid shape. }
  - { word: net, meaning: A flat pattern that folds up into a solid. }
  - { word: plan, meaning: The view from above. }
  - { word: elevation, meaning: The view from the front or the side. }

misconceptions:
  - id: added-sides
    name: Adding the three lengths
    repair: Volume counts the cubes that fill the shape. Multiply the length, the width and the height.
  - id: one-layer
    name: Finding only one layer
    repair: That is the bottom layer. Multiply it by the height.
  - id: wrong-view
    name: Looking from the wrong side
    repair: A plan looks down from above, so it shows no height. An elevation looks from the front or the side.

lessons:
  - id: volume
    title: The volume of a box
    askedAs: cubed, little 3, how much fits
    blocks:
      - type: explanation
        heading: Count the cubes in layers
        text: |-
          A box shape is a **cuboid**. If all its edges are equal, it is a **cube**.

          **Volume** is the space inside. It is counted in cubes. A cube with 1 cm edges is one cubic centimetre, or 1 cm³. A cube with 1 m edges is 1 m³.

          Length × width gives the cubes in the bottom layer. The height gives the number of layers.

          So **volume = length × width × height**. All three must be in the same unit.
        plain:
          - Volume is the space inside a solid.
          - It is counted in cubes, such as cm³ or m³.
          - Multiply the length by the width. That is one layer.
          - Multiply by the height.
          - Use the same unit for all three lengths.
        anotherWay: Think of a box of sugar cubes. The bottom layer has 4 rows of 5, which is 20 cubes. The box holds 3 layers. So there are 60 cubes.
      - type: diagram
        diagram: { kind: cubes, title: Two layers of cubes, stacks: [2 2 2 2, 2 2 2 2, 2 2 2 2] }
        caption: Each layer has 3 rows of 4, which is 12 cubes. Two layers make 24.
      - type: example
        heading: Hire a storage room
        situation: A storage room is 4 m long, 2 m wide and 3 m high. What is its volume?
        diagram: { kind: shape, title: The room, shape: cuboid, width: 4, depth: 2, height: 3, unit: m }
        steps:
          - 'Find one layer: 4 × 2 = 8.'
          - 'There are three layers: 8 × 3 = 24.'
        result: The volume is 24 m³.
      - type: question
        tryIt: true
        questionIds: [box]
      - type: question
        questionIds: [box, cube, fill-bed]
      - type: recap
        points:
          - Volume counts cubes.
          - Multiply length, width and height.

  - id: nets
    title: Nets
    askedAs: fold up, flattened box
    blocks:
      - type: explanation
        heading: A box opened out flat
        text: |-
          Each flat side of a solid is a **face**. A **net** shows all the faces opened out flat. Fold it up, and you get the solid again.

          To name the solid, look at the faces.

          - A **cube** has 6 squares.
          - A **cuboid** has 6 rectangles, in 3 matching pairs.
          - A **cylinder**, like a tin, has 2 circles and 1 rectangle.
          - A **triangular prism**, like a tent, has 2 triangles and 3 rectangles.
          - A **square-based pyramid** has 1 square and 4 triangles.
        plain:
          - A net is a solid opened out flat.
          - A cube has 6 squares. A cuboid has 3 pairs of rectangles.
          - A cylinder has 2 circles and a rectangle.
          - A triangular prism has 2 triangles and 3 rectangles.
          - A square-based pyramid has a square and 4 triangles.
        anotherWay: Pull an empty cereal box apart and lay it flat. You can see the front and back, two sides, and the top and bottom. Without the glue flaps, that is its net.
      - type: diagram
        diagram: { kind: shape, title: The net of a cylinder, shape: cylinder, width: =4, height: =6, net: true }
        caption: The rectangle wraps round, like the label on a tin. The circles are the two ends.
      - type: example
        heading: Check a flat box
        situation: Rui has this flat box. What size will it be when he folds it?
        diagram: { kind: shape, title: The net, shape: cuboid, width: 8, height: 3, depth: 5, unit: cm, net: true }
        steps:
          - There are 6 rectangles, so it makes a cuboid.
          - The base and the lid are 8 cm by 5 cm.
          - The four sides fold up. Each is 3 cm high.
        result: The box will be 8 cm long, 5 cm wide and 3 cm high.
      - type: question
        tryIt: true
        questionIds: [name-net]
      - type: question
        questionIds: [name-net, net-volume, faces]
      - type: recap
        points:
          - A net shows every face.
          - Opposite faces of a cuboid match.

  - id: views
    title: Plans and elevations
    askedAs: from above, side view
    blocks:
      - type: explanation
        heading: Three flat views
        text: |-
          A solid can be shown by flat drawings from three directions.

          - The **plan** is the view from above. It shows the length and the width.
          - The **front elevation** is the view from the front. It shows the length and the height.
          - The **side elevation** is the view from the side. It shows the width and the height.

          Each view loses one measurement. From above, a tall stack and a short stack look the same.

          A tin that stands on a shelf has a circle for its plan. Its front elevation is a rectangle.
        plain:
          - The plan is the view from above.
          - The front elevation is the view from the front.
          - The side elevation is the view from the side.
          - Each view is flat.
          - A plan does not show height.
        anotherWay: Put a box on a table. Take a photo from straight above it. That is the plan. Crouch until your eyes are level with it, and take another. That is an elevation.
      - type: diagram
        diagram: { kind: shape, title: A tin on a shelf, shape: cylinder, width: 7, height: 11, unit: cm }
        caption: From above, you see a circle 7 cm across. From the front, you see a rectangle 7 cm wide and 11 cm high.
      - type: example
        heading: Look at a stack of boxes
        situation: Six boxes are stacked like steps. What do the three views show?
        diagram: { kind: cubes, title: The boxes, stacks: [3 2 1] }
        steps:
          - From above, you see the top of each stack. That is 3 squares in a row.
          - From the front, you see steps that are 3, 2 and 1 squares high.
          - From the side, you see one column, as high as the tallest stack.
        result: The plan has 3 squares, the front elevation has 6, and the side elevation has 3.
      - type: question
        tryIt: true
        questionIds: [view-sizes]
      - type: question
        questionIds: [view-sizes, front-view, plan-squares]
      - type: recap
        points:
          - A plan looks down from above.
          - An elevation looks from the front or the side.

questions:
  - id: faces
    type: match
    difficulty: 2
    prompt: Match each solid to the faces in its net.
    pairs:
      - Cube: 6 squares
      - Cylinder: 2 circles and 1 rectangle
      - Triangular prism: 2 triangles and 3 rectangles
      - Square-based pyramid: 1 square and 4 triangles
    hints:
      - Think of a real object with each shape.
      - Picture its ends.
      - Then picture its sides.
    explanation: A dice has 6 squares. A tin has 2 circles and a label. A tent has 2 triangular ends. A pyramid has 4 triangles that meet at the top.

templates:
  - id: box
    difficulty: 1
    noCalculator: true
    rows: |
      work | thing
      care | box for tablets
      food | butter dish
      engineering construction | metal block
      retail arts | gift box
      digital | battery pack
    let: a = 6..12; b = 4..5; c = 2..6
    prompt: $name measures this $thing. What is its volume?
    diagram: { kind: shape, title: The $thing, shape: cuboid, width: $a, depth: $b, height: $c, unit: cm }
    unit: cm³
    working:
      - Find the bottom layer: layer = a * b
      - Multiply by the height: layer * c
    mistakes:
      - a + b + c: added-sides
      - a * b: one-layer

  - id: cube
    difficulty: 2
    rows: |
      thing
      planter
      footstool
      storage box
    let: a = 21..48
    prompt: $name makes a $thing in the shape of a cube. Each edge is $a cm. What is its volume?
    unit: cm³
    working:
      - Find the bottom layer: layer = a * a
      - Multiply by the height: layer * a
    mistakes:
      - 3 * a: added-sides
      - a * a: one-layer
    picture: { kind: shape, title: The cube, shape: cuboid, width: $a, depth: $a, height: $a, unit: cm }

  - id: fill-bed
    type: parts
    difficulty: 3
    rows: |
      work | thing | stuff | price
      construction | shed base | concrete | £110..140 by 5
      land | raised bed | soil | £45..70 by 5
      teaching sport | sandpit | sand | £60..85 by 5
    let: a = 3..6; b = [2, 2.5]; cm = [20, 30, 40]
    prompt: $name fills a $thing with $stuff. It is a cuboid, $a m long, $b m wide and $cm cm deep. $Stuff costs $price for each cubic metre.
    working:
      - Change the depth to metres: deep = cm / 100
      - Multiply the three lengths: v = a * b * deep
      - Multiply by the price: cost = £v * price
    parts:
      - prompt: What is the depth in metres?
        answer: deep
        unit: m
        method: true
      - prompt: What is the volume?
        answer: v
        unit: m³
        carry: a * $a * $b
        mistakes:
          - a * b: one-layer
      - prompt: What does the $stuff cost?
        answer: cost
        unit: £
        carry: b * $price

  - id: name-net
    type: chooseOne
    difficulty: 1
    rows: |
      solid | right | b | c | faces
      cuboid | Cuboid | Triangular prism | Cube | 3 pairs of rectangles
      prism | Triangular prism | Square-based pyramid | Cuboid | 2 triangles and 3 rectangles
      cylinder | Cylinder | Cone | Cuboid | 2 circles and a rectangle
      pyramid | Square-based pyramid | Triangular prism | Cube | a square and 4 triangles
    let: w = 4..7; k = 3..8
    if: w != k
    prompt: $name folds this net to make a package. Which solid does it make?
    diagram: { kind: shape, title: The net, shape: $solid, width: =$w, height: =$k, depth: =$w, net: true }
    options:
      - $right
      - $b: Count the faces of each shape again.
      - $c: That solid has different faces.
    hints:
      - Count the faces.
      - Look at the shape of each face.
      - Picture the faces folding up.
    explanation: 'The net has $faces. So it makes this solid: $right.'

  - id: net-volume
    difficulty: 3
    marks: 2
    let: a = 12..25; b = 7..11; c = 3..6
    prompt: $name folds this net into a box. What is the volume of the box?
    diagram: { kind: shape, title: The net, shape: cuboid, width: $a, height: $c, depth: $b, unit: cm, net: true }
    unit: cm³
    working:
      - Find the area of the base: base = a * b
      - Multiply by the height of the sides: base * c
    mistakes:
      - a + b + c: added-sides
      - a * b: one-layer

  - id: view-sizes
    type: match
    difficulty: 2
    rows: |
      thing
      cupboard
      chest of drawers
      workbench
    let: a = 100..160 by 10; b = 40..60 by 5; c = 70..95 by 5
    prompt: $name draws three views of this $thing. Its longest side is the front. Match each view to its size.
    diagram: { kind: shape, title: The $thing, shape: cuboid, width: $a, depth: $b, height: $c, unit: cm }
    pairs:
      - Plan: $a cm by $b cm
      - Front elevation: $a cm by $c cm
      - Side elevation: $b cm by $c cm
    misconception: wrong-view
    hints:
      - Each view loses one measurement.
      - From above, you cannot see the height.
      - From the end, you cannot see the length.
    explanation: The plan shows length and width. The front shows length and height. The side shows width and height.

  - id: front-view
    type: barChart
    difficulty: 1
    let: b = 3 different 1..4
    prompt: $name looks at these boxes from the front. Set the height of each column to show the front elevation.
    diagram: { kind: cubes, title: The boxes, stacks: [$b1 $b2 $b3, $b1 $b2 $b3] }
    bars: [Left, Middle, Right]
    answer: [$b1, $b2, $b3]
    to: 5
    hints:
      - Look only at the faces that point towards you.
      - Count up each stack.
      - The boxes behind do not add any height.
    explanation: From left to right, the stacks are $b1, $b2 and $b3 boxes high. The back row is hidden.

  - id: plan-squares
    difficulty: 2
    let: b = 3 of 2..4; f = 3 of 0..1; front = sum(f)
    if: front > 0
    prompt: $name stacks boxes like this. How many squares are in the plan view?
    diagram: { kind: cubes, title: The boxes, stacks: [$b1 $b2 $b3, $f1 $f2 $f3] }
    working:
      - From above, each stack is one square. Count the stacks in the back row: '3'
      - Add the stacks in the front row: $answer
    answer: 3 + front
    mistakes:
      - sum(b): wrong-view
      - sum(b) + front: That counts every box. From above, you see only the top of each stack.

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: a = 4..12; b = 2..4; c = 2..3
    prompt: A shipping store is $a m long, $b m wide and $c m high. What is its volume?
    unit: m³
    working:
      - Find one layer: layer = a * b
      - Multiply by the height: layer * c

  - id: s2
    difficulty: 2
    pool: sealed
    let: a = 5..12; b = 3..4; c = [2, 2.5]
    prompt: A cabin is a cuboid, $a m long, $b m wide and $c m high. What area does its plan view show?
    unit: m²
    working:
      - A plan shows the length and width
      - Multiply them: a * b

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 2
    let: a = 40..90 by 10; b = 25..40 by 5; c = 30..50 by 10
    prompt: A fish tank is $a cm long, $b cm wide and $c cm high. It is half full. What is the volume of the water?
    unit: cm³
    working:
      - Find the volume of the tank: v = a * b * c
      - Halve it: v / 2
