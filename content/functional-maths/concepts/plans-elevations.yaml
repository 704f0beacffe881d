label: Draw plans and elevations
summary: Draw the views of a solid to scale, and use them to work out what fits in a space.
requires: [scale, functional-maths-1/solids]
related: [volume, coordinates-angles]
builds: [measure, estimate-quantities]

glossary:
  - { word: plan, meaning: The view from above. }
  - { word: elevation, meaning: The view from the front or the side. }
  - { word: ridge, meaning: The top edge of a sloping roof. }
  - { word: layer, meaning: One level of boxes in a stack. }

misconceptions:
  - id: wrong-view
    name: Looking from the wrong side
    repair: A plan shows length and width. A front elevation shows length and height. A side elevation shows width and height.
  - id: all-cubes
    name: Counting every cube
    repair: A view is flat. Cubes that are behind or under others add nothing to it.
  - id: by-volume
    name: Dividing one volume by the other
    repair: Boxes cannot be cut to fill the gaps. Count how many whole boxes fit along each edge.

lessons:
  - id: draw
    title: Draw a view on a grid
    askedAs: from above, front, side, 3D to flat
    blocks:
      - type: explanation
        heading: Draw only the flat outline
        text: |-
          A view is **flat**. Do not draw any depth or shadow.

          - Decide where you are standing: above, in front or at the side.
          - Pick the two measurements that you can see from there.
          - Change them into squares. Mark the corners, and join them with a ruler.

          A sloping roof shows as a slope only from the end. From above, it is a rectangle with a line for the **ridge**.

          For a stack of boxes, an elevation shows the **tallest** stack in each line.
        plain:
          - A view is a flat drawing.
          - Choose the two measurements that you can see.
          - Change them into squares.
          - Mark the corners and join them.
          - An elevation shows the tallest part in each line.
        anotherWay: Shine a torch straight at the object, with a wall behind it. The shadow on the wall is the outline of the elevation. It has a width and a height, but no depth.
      - type: diagram
        diagram: { kind: cubes, title: A stack of boxes, stacks: [3 2 2, 1 1 0] }
        caption: From the front, the columns are 3, 2 and 2 high. The low boxes in front do not change the outline.
      - type: example
        heading: Draw the end of a shed
        situation: A shed is 4 m wide. Its walls are 2 m high. The ridge is in the middle, 3 m above the ground. One square stands for 1 m.
        diagram: { kind: plot, title: The end elevation, x: [0, 6], y: [0, 4], shapes: [{ corners: '(1,0) (5,0) (5,2) (3,3) (1,2)' }] }
        steps:
          - Draw the base, 4 squares long.
          - Draw each wall, 2 squares high.
          - Mark the ridge above the middle, 3 squares from the ground.
          - Join it to the top of each wall.
        result: The elevation is a rectangle with a triangle on top.
      - type: question
        tryIt: true
        questionIds: [draw-view]
      - type: question
        questionIds: [draw-view, stack-front, lean-to, views]
      - type: recap
        points:
          - Each view shows two measurements.
          - Mark the corners first, then join them.

  - id: pack
    title: How many boxes fit?
    askedAs: packing, stack, crate, van
    blocks:
      - type: explanation
        heading: Count along each edge
        text: |-
          To pack boxes into a space, use the **plan** to count one layer. Use the **height** to count the layers.

          - Divide the length of the space by the length of a box.
          - Do the same for the width, and for the height.
          - **Round each answer down**, because part of a box does not fit.
          - Multiply the three whole numbers.

          Do not divide one volume by the other. That counts the gaps as if you could fill them.
        plain:
          - Find how many boxes fit along the length.
          - Find how many fit across the width.
          - Find how many fit up the height.
          - Round each number down.
          - Multiply the three numbers.
        anotherWay: Load it in your mind. Make one row along the wall. Add rows until the floor is full. Then build more layers until the next one would hit the roof.
      - type: example
        heading: Fill a crate
        situation: A crate is 100 cm long, 60 cm wide and 50 cm high. Each box is 30 cm long, 30 cm wide and 20 cm high. How many fit upright?
        diagram:
          kind: map
          title: The plan of one layer
          across: 10
          up: 6
          scale: 10 cm
          areas:
            - { label: A, x: 0, y: 3, width: 3, height: 3 }
            - { label: B, x: 3, y: 3, width: 3, height: 3 }
            - { label: C, x: 6, y: 3, width: 3, height: 3 }
            - { label: D, x: 0, y: 0, width: 3, height: 3 }
            - { label: E, x: 3, y: 0, width: 3, height: 3 }
            - { label: F, x: 6, y: 0, width: 3, height: 3 }
        steps:
          - 3 boxes fit along the length, with 10 cm spare.
          - 2 boxes fit across the width.
          - 2 layers fit, with 10 cm spare.
          - 'Multiply: 3 × 2 × 2 = 12.'
        result: 12 boxes fit.
      - type: question
        tryIt: true
        questionIds: [one-layer]
      - type: question
        questionIds: [one-layer, cubes-in-crate, van-trips]
      - type: recap
        points:
          - Count whole boxes along each edge.
          - Multiply the three counts.

questions:
  - id: views
    type: match
    difficulty: 2
    prompt: Match each pair of views to its solid.
    pairs:
      - Plan is a circle, front is a rectangle: Cylinder
      - Plan is a circle, front is a triangle: Cone
      - Plan is a square, front is a triangle: Pyramid
      - Plan is a circle, front is a circle: Sphere
    hints:
      - Think of a real object for each solid.
      - Picture it from above.
      - Then picture its shadow on a wall.
    explanation: A tin looks like a rectangle from the front. A cone and a pyramid both look like triangles, but their bases differ. A ball is a circle from every side.

templates:
  - id: draw-view
    type: plot
    difficulty: 1
    rows: |
      view | k
      plan | 1
      front elevation | 2
    let: 'a = 6..9; b = 4..5; c = 2..3; y = k = 1 ? b : c'
    prompt: Draw the $view of this cabin for $name. Its longest side is the front, and goes across the grid. One square is 1 m. The bottom left corner is marked. Mark the other three.
    diagram: { kind: shape, title: The cabin, shape: cuboid, width: $a, depth: $b, height: $c, unit: m }
    x: [0, 10]
    y: [0, 6]
    given: (0, 0)
    answer: ($a, 0) ($a, $y) (0, $y)
    misconception: wrong-view
    hints:
      - Decide where you are looking from.
      - Choose the two measurements that you can see.
      - Count the squares from the marked corner.
    explanation: The $view shows the length and the $if(k = 1, width, height). It is $a squares across and $y squares up.

  - id: stack-front
    type: barChart
    difficulty: 2
    let: b = 3 different 1..4; f1 = 0..b1; f2 = 1..b2; f3 = 0..b3
    prompt: $name stacks these boxes. Draw the front elevation, by setting the height of each column.
    diagram: { kind: cubes, title: The boxes, stacks: [$b1 $b2 $b3, $f1 $f2 $f3] }
    bars: [Left, Middle, Right]
    answer: [$b1, $b2, $b3]
    to: 5
    hints:
      - Imagine standing in front of the stack.
      - Look along each line of boxes.
      - You see the height of the tallest stack in that line.
    explanation: The tallest stacks, from left to right, are $b1, $b2 and $b3 boxes high.

  - id: lean-to
    type: plot
    difficulty: 3
    marks: 2
    let: w = 4..9; low = 3..4; high = low + 1..low + 3
    prompt: A shed is $(w / 2) m wide. Its left wall is $(high / 2) m high and its right wall is $(low / 2) m high. One square stands for 50 cm. The bottom left corner of the elevation is marked. Mark the other three for $name.
    x: [0, 10]
    y: [0, 8]
    given: (0, 0)
    answer: ($w, 0) ($w, $low) (0, $high)
    hints:
      - Two squares make one metre.
      - Change all three lengths into squares.
      - The two walls reach different heights.
    explanation: The base is $w squares. The left wall is $high squares, and the right wall is $low. The roof slopes between them.

  - id: one-layer
    difficulty: 1
    noCalculator: true
    rows: |
      work | things
      food | tins
      care science | sample pots
      land | plant pots
      retail arts | candles
    let: d = [6, 8, 10]; x = 4..8; y = 3..5; e = 1..d - 2; a = x * d + e; b = y * d
    prompt: A tray is $a cm by $b cm. $name stands $things on it in straight rows. Each is $d cm across. How many fit?
    working:
      - Count the whole ones along the length: x = floor(a / d)
      - Count the rows across the width: y = b / d
      - Multiply: x * y
    mistakes:
      - (x + 1) * y: The last one in each row does not fit. Round down.
    picture: { kind: shape, title: The plan of the tray, shape: rectangle, width: $a, height: $b, unit: cm }

  - id: cubes-in-crate
    difficulty: 2
    let: d = [15, 20, 25]; x = 4..7; y = 2..4; z = 2..3; a = x * d + 10; b = y * d + 5; c = z * d + 10
    prompt: $name packs this crate with boxes. Each box is a cube with edges of $d cm. How many fit?
    diagram: { kind: shape, title: The crate, shape: cuboid, width: $a, depth: $b, height: $c, unit: cm }
    working:
      - Count whole boxes along the length: x = floor(a / d)
      - Count them across the width: y = floor(b / d)
      - Count the layers: z = floor(c / d)
      - Multiply: x * y * z
    mistakes:
      - floor(a * b * c / d ^ 3): by-volume

  - id: van-trips
    type: parts
    difficulty: 3
    let: a = [2.5, 2.9, 3.3]; b = [1.3, 1.7]; c = [1.3, 1.6]; all = 200..450 by 10
    prompt: The space in a van is $a m long, $b m wide and $c m high. $name must move $all boxes. Each is 40 cm long, 40 cm wide and 30 cm high, and must stay upright.
    working:
      - Work in centimetres, and count whole boxes along the floor each way: $floor(a / 0.4) and $floor(b / 0.4)
      - Multiply for one layer: layer = floor(a / 0.4) * floor(b / 0.4)
      - Count the layers: z = floor(c / 0.3)
      - Find one load: load = layer * z
      - Divide the boxes by the load, and round up: trips = ceil(all / load)
    parts:
      - prompt: How many boxes fit in one layer?
        answer: layer
        method: true
      - prompt: How many boxes fit in the van?
        answer: load
        carry: a * $z
        mistakes:
          - floor(a * b * c / 0.048): by-volume
      - prompt: How many trips are needed?
        answer: trips
        carry: ceil($all / b)

  - id: s1
    difficulty: 1
    pool: sealed
    let: b = 3 of 2..4; f = 3 of 1..2
    prompt: How many squares are in the front elevation of this stack?
    diagram: { kind: cubes, title: The stack, stacks: [$b1 $b2 $b3, $f1 $f2 $f3] }
    working:
      - Find the tallest stack in each line
      - Add their heights: b1 + b2 + b3
    mistakes:
      - sum(b) + sum(f): all-cubes

  - id: s2
    type: plot
    difficulty: 2
    pool: sealed
    let: d = 2..6; k = 3..8
    prompt: A tank is a cylinder that stands on its round end. It is $(d / 2) m across and $(k / 2) m high. One square is 50 cm. The bottom left corner of its front elevation is marked. Mark the other three.
    x: [0, 8]
    given: (0, 0)
    answer: ($d, 0) ($d, $k) (0, $k)
    hints:
      - Picture its outline.
      - Change each length into squares.
      - Count from the marked corner.
    explanation: It is a rectangle, $d squares across and $k squares high.

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 2
    let: a = 65..115 by 10; b = 45..55 by 5; c = 45..75 by 10
    prompt: A cupboard is $a cm long, $b cm wide and $c cm high. How many cubes with 20 cm edges fit inside it?
    working:
      - Count one layer: layer = floor(a / 20) * floor(b / 20)
      - Count the layers: z = floor(c / 20)
      - Multiply: layer * z
