label: Read scale drawings
summary: Use scales on maps and drawings, and recognise plans, elevations and nets.
related:
  - ratio
  - units
  - volume
  - coordinates-angles
requires: [functional-maths-1/maps, functional-maths-1/metric-units, ratio]
builds: [measure]

glossary:
  - { word: scale, meaning: The link between a length on a drawing and the real length. }
  - { word: plan, meaning: The view from above. }
  - { word: elevation, meaning: The view from the front or the side. }
  - { word: net, meaning: A solid opened out flat. }

misconceptions:
  - id: wrong-way
    name: Using the scale the wrong way round
    repair: From the drawing to real life, multiply. From real life to the drawing, divide.
  - id: units-skipped
    name: Forgetting to change the units
    repair: A ratio scale keeps the same unit. Change between centimetres, metres and kilometres as a separate step.
  - id: wrong-view
    name: Looking from the wrong side
    repair: A plan shows length and width. A front elevation shows length and height. A side elevation shows width and height.

lessons:
  - id: scale
    title: From the drawing to the real thing
    askedAs: map, what 1:50 or 1:100 means, real size, actual distance
    blocks:
      - type: explanation
        heading: Every length shrinks in the same way
        text: |-
          A **scale drawing** shows a real thing at a different size. The **scale** tells you what each length stands for, such as 1 cm to 2 m.

          A scale can be a ratio. **1:50** means 1 cm on the drawing is 50 cm in real life. Both numbers use the same unit.

          - From **drawing to real**, multiply by 50.
          - From **real to drawing**, divide by 50.

          Change units as a separate step. There are 100 cm in a metre and 1,000 m in a kilometre.
        plain:
          - A scale drawing shows a real thing at a different size.
          - The scale says what each length stands for, such as 1 cm to 2 m.
          - '1:50 means 1 cm on the drawing is 50 cm in real life.'
          - From drawing to real, multiply. From real to drawing, divide.
          - Change units as a separate step.
          - 1 m is 100 cm. 1 km is 1,000 m.
        anotherWay: 'Think of a model car at a scale of 1:50. Put 50 models in a row and they are as long as the real car. Every real part is 50 times as long as the same part on the model.'
      - type: example
        heading: Read a kitchen drawing
        situation: 'Pavel fits kitchens in Norwich. His drawing has a scale of 1:50. A wall measures 6 cm on it. How long is the real wall?'
        diagram:
          kind: barModel
          title: Each 1 cm stands for 50 cm
          bars:
            - label: Drawing, in cm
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
            - label: Real wall, in cm
              parts:
                - size: 1
                  label: '50'
                  tone: cool
                - size: 1
                  label: '50'
                  tone: cool
                - size: 1
                  label: '50'
                  tone: cool
                - size: 1
                  label: '50'
                  tone: cool
                - size: 1
                  label: '50'
                  tone: cool
                - size: 1
                  label: '50'
                  tone: cool
        steps:
          - Each centimetre stands for 50 cm.
          - 'Multiply: 6 × 50 = 300 cm.'
          - 'Change to metres: 300 ÷ 100 = 3.'
        result: The real wall is 3 m long.
      - type: question
        tryIt: true
        questionIds:
          - try1
      - type: question
        questionIds:
          - q1
          - q4
          - q5
          - q7
          - q8
          - real-length
          - map-walk
      - type: recap
        points:
          - '1:50 means 1 cm stands for 50 cm.'
          - Multiply to find a real length.
          - Divide to find a length on the drawing.

  - id: draw
    title: Make a scale drawing
    askedAs: draw to scale, shrink, squared paper
    blocks:
      - type: explanation
        heading: Shrink every length in the same way
        text: |-
          To draw to scale, work out each length **before** you draw anything.

          - Change the real length to centimetres.
          - Divide by the scale. At 1:50, divide by 50.

          On a grid, find what one square stands for. Then see how many squares each length needs.

          Exam questions often add rules, such as "at least 1 m from the fence". Change those distances into squares too. Tick off each rule when your drawing meets it, and label what you drew.
        plain:
          - Change each real length to centimetres.
          - Divide by the scale.
          - On a grid, divide by what one square stands for.
          - Change any gaps into squares too.
          - Draw the shape and label it.
        anotherWay: Imagine laying paving slabs that are 50 cm wide over the real ground. Each slab is one square on your paper. Count the slabs along each side.
      - type: example
        heading: Place a shed
        situation: A shed is 3 m by 2 m. It must be 1 m from the left fence and the bottom fence. One square stands for 50 cm.
        diagram: { kind: map, title: The garden, across: 10, up: 8, scale: 50 cm, areas: [{ label: Shed, x: 2, y: 2, width: 6, height: 4 }] }
        steps:
          - 'Find the length in squares: 300 ÷ 50 = 6.'
          - 'Find the width in squares: 200 ÷ 50 = 4.'
          - 'Find the gap in squares: 100 ÷ 50 = 2.'
        result: Draw it 6 squares by 4, and 2 squares from each fence.
      - type: question
        tryIt: true
        questionIds: [on-paper]
      - type: question
        questionIds: [on-paper, place-it, plan-cost]
      - type: recap
        points:
          - Use the same unit, then divide by the scale.
          - Check every rule in the question.

  - id: views
    title: Plans, elevations and nets
    askedAs: view from above, fold up
    blocks:
      - type: explanation
        heading: Flat pictures of solid things
        text: |-
          A solid object can be shown with flat drawings.

          - The **plan** is the view looking straight down. It shows length and width.
          - The **front elevation** is the view from the front. It shows length and height.
          - The **side elevation** is the view from the side. It shows width and height.

          A **net** is a shape opened out flat. A cube's net has six squares. A cylinder's net has two circles and a rectangle. A square-based pyramid's net has one square and four triangles.
        plain:
          - The plan is the view looking straight down. It shows length and width.
          - The front elevation is the view from the front. It shows length and height.
          - The side elevation is the view from the side. It shows width and height.
          - A net is a solid shape opened out flat.
          - A cube's net is six squares. A cylinder's net is two circles and a rectangle.
          - A square-based pyramid's net is one square and four triangles.
        anotherWay: Imagine three photographs of a house. A drone takes one looking down at the roof. That is the plan. You take one from the street and one from the side path. Those are the elevations.
      - type: diagram
        diagram:
          kind: shape
          title: A tin standing on its base
          shape: cylinder
          unit: cm
          width: 8
          height: 11
        caption: Looking straight down, you see a circle 8 cm across. From the front, the outline is a rectangle 8 cm by 11 cm.
      - type: example
        heading: Draw three views of a cabinet
        situation: Esther makes furniture in High Wycombe. A cabinet is 90 cm long across the front, 40 cm wide from front to back, and 60 cm high.
        diagram:
          kind: shape
          title: The cabinet
          shape: cuboid
          unit: cm
          width: 90
          height: 60
          depth: 40
        steps:
          - Look straight down. You cannot see the height. The plan is 90 cm by 40 cm.
          - Look from the front. The front elevation is 90 cm by 60 cm.
          - Look from the side. The side elevation is 40 cm by 60 cm.
        result: Esther draws three rectangles. Each shows two of the three measurements.
      - type: question
        questionIds:
          - q2
          - q3
          - q6
          - q9
          - view-area
      - type: recap
        points:
          - A plan looks straight down.
          - An elevation looks from the front or side.
          - A net shows every face laid flat.

questions:
  - id: q1
    type: number
    difficulty: 1
    prompt: A map has a scale of 1 cm to 5 km. Two towns are 7 cm apart on the map. What is the real distance?
    noCalculator: true
    answer: 35
    unit: km
    mistakes:
      - value: 12
        feedback: You added. Each of the 7 centimetres is 5 km.
      - value: 1.4
        feedback: You divided. Multiply to find a real distance.
    sum: 7 * 5
    explanation: Each centimetre stands for 5 km. 7 × 5 = 35 km.
    hints:
      - What does each centimetre stand for?
      - Multiply the map length by the scale.
      - Count seven groups of 5.
    scaffold:
      diagram:
        kind: barModel
        title: Map and real distance
        bars:
          - label: Map, in cm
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
              - size: 1
                label: '1'
                tone: cool
          - label: Real, in km
            parts:
              - size: 1
                label: '5'
                tone: cool
              - size: 1
                label: '5'
                tone: cool
              - size: 1
                label: '5'
                tone: cool
              - size: 1
                label: '5'
                tone: cool
              - size: 1
                label: '5'
                tone: cool
              - size: 1
                label: '5'
                tone: cool
              - size: 1
                label: '5'
                tone: cool
      steps:
        - Count the blocks.
        - Count 5 km for each block.

  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: What does the plan of a building show?
    options:
      - text: The view from the front door
        feedback: That is the front elevation.
      - text: The view from the side path
        feedback: That is a side elevation.
      - text: The view looking straight down
        right: true
      - text: The faces opened out and laid flat
        feedback: That is a net.
    explanation: A plan is the view looking straight down. It shows length and width, but not height.
    hints:
      - Think of a drawing that shows where the rooms are.
      - A plan does not show height.
      - It is what a drone over the building would see.

  - id: q3
    type: match
    difficulty: 1
    prompt: Match each solid shape to the pieces in its net.
    pairs:
      - left: Cube
        right: Six squares
      - left: Cylinder
        right: Two circles and a rectangle
      - left: Square-based pyramid
        right: One square and four triangles
    explanation: A net has one piece for each surface of the solid shape.
    hints:
      - Imagine opening each shape out flat.
      - Think about the base and the sides of each shape.
      - The curved side of a tin unrolls into a rectangle.

  - id: q4
    type: number
    difficulty: 2
    prompt: 'A drawing has a scale of 1:200. A corridor is 8 cm long on the drawing. How long is the real corridor in metres?'
    answer: 16
    unit: m
    mistakes:
      - value: 1600
        feedback: That is in centimetres. Divide by 100.
      - value: 25
        feedback: Multiply 8 by 200. Do not divide.
      - value: 1.6
        feedback: A metre is 100 cm, not 1,000 cm.
    sum: 8 * 200 / 100
    explanation: 8 × 200 = 1,600 cm. Divide by 100 to get 16 m.
    hints:
      - Each centimetre stands for 200 cm.
      - Multiply by 200. Then change to metres.
      - Change 1,600 cm to metres.
    scaffold:
      diagram:
        kind: steps
        title: Drawing to real
        steps:
          - label: Drawing
            detail: 8 cm
          - label: Real, in cm
            detail: Multiply by 200
          - label: Real, in m
            detail: Divide by 100
      steps:
        - Find the real length in centimetres.
        - Change it to metres.

  - id: q5
    type: number
    difficulty: 2
    prompt: 'A patio is 4.5 m long. How long is it on a drawing with a scale of 1:50? Give your answer in centimetres.'
    noCalculator: true
    answer: 9
    unit: cm
    mistakes:
      - value: 0.09
        feedback: That is in metres. Change it to centimetres.
      - value: 225
        feedback: You multiplied. Divide to go from real to drawing.
    sum: 4.5 * 100 / 50
    explanation: 4.5 m is 450 cm. Then 450 ÷ 50 = 9 cm.
    hints:
      - Change the real length to centimetres.
      - Divide by 50 to get the length on the drawing.
      - How many 50s make 450?
    scaffold:
      diagram:
        kind: barModel
        title: How many fit?
        bars:
          - label: Patio
            parts:
              - size: 450
                label: 4.5 m
                tone: cool
          - label: 50 cm, drawn as 1 cm
            parts:
              - size: 50
                label: ''
                tone: neutral
      steps:
        - Change 4.5 m to centimetres.
        - Count how many lengths of 50 cm fit.

  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A shed is a cuboid. It is 5 m long across the front, 3 m from front to back, and 2 m high. What size is its side elevation?
    options:
      - text: 5 m by 2 m
        feedback: That is the front elevation.
      - text: 5 m by 3 m
        feedback: That is the plan.
      - text: 3 m by 3 m
        feedback: An elevation shows the height, which is 2 m.
      - text: 3 m by 2 m
        right: true
    explanation: From the side you see the distance from front to back, and the height. That is 3 m by 2 m.
    hints:
      - Imagine standing at the side of the shed.
      - Every elevation shows the height.
      - From the side, you cannot see the length of the front.
    scaffold:
      diagram:
        kind: shape
        title: The shed
        shape: cuboid
        unit: m
        width: 5
        height: 2
        depth: 3
      steps:
        - Look at the face at one end.
        - Find the two lengths along its edges.

  - id: q7
    type: number
    difficulty: 3
    prompt: 'A walking map has a scale of 1:25,000. A path is 14 cm long on the map. How long is the real path in kilometres?'
    answer: 3.5
    unit: km
    mistakes:
      - value: 350000
        feedback: That is in centimetres.
      - value: 3500
        feedback: That is in metres. Divide by 1,000.
      - value: 350
        feedback: Change centimetres to metres before you change to kilometres.
    sum: 14 * 25000 / 100 / 1000
    explanation: 14 × 25,000 = 350,000 cm. That is 3,500 m, which is 3.5 km.
    hints:
      - Find the real length in centimetres first.
      - Divide by 100 for metres, then by 1,000 for kilometres.
      - The path is 3,500 m long.
    scaffold:
      diagram:
        kind: steps
        title: Map to real
        steps:
          - label: Real, in cm
            detail: 14 × 25,000
          - label: Real, in m
            detail: Divide by 100
          - label: Real, in km
            detail: Divide by 1,000
      steps:
        - Multiply by the scale.
        - Change to metres.
        - Change to kilometres.

  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A wall is 12 m long. On a drawing it is 6 cm long. What is the scale of the drawing?
    options:
      - text: '1:2'
        feedback: 1 cm stands for 2 m. Change the metres to centimetres.
      - text: '1:200'
        right: true
      - text: '1:72'
        feedback: You multiplied 12 by 6. Use the same unit, then divide.
      - text: '1:2,000'
        feedback: A metre is 100 cm, not 1,000 cm.
    explanation: '12 m is 1,200 cm. The ratio is 6:1,200. Divide both numbers by 6 to get 1:200.'
    hints:
      - Both numbers in a scale use the same unit.
      - Change 12 m to centimetres. Find what 1 cm stands for.
      - Work out 1,200 ÷ 6.
    scaffold:
      diagram:
        kind: barModel
        title: The wall
        bars:
          - label: Drawing, in cm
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
          - label: Real, 12 m
            parts:
              - size: 1
                label: '?'
                tone: caution
              - size: 1
                label: '?'
                tone: caution
              - size: 1
                label: '?'
                tone: caution
              - size: 1
                label: '?'
                tone: caution
              - size: 1
                label: '?'
                tone: caution
              - size: 1
                label: '?'
                tone: caution
      steps:
        - Change 12 m to centimetres.
        - Share that between the 6 blocks.

  - id: q9
    type: number
    difficulty: 3
    prompt: A cabin is a cuboid 8 m long, 4 m wide and 3 m high. You draw its plan at a scale of 1 cm to 2 m. What is the area of your drawing?
    answer: 8
    unit: cm²
    mistakes:
      - value: 32
        feedback: That is the real floor area in square metres.
      - value: 16
        feedback: Scale both lengths before you multiply.
      - value: 6
        feedback: That is the front elevation. A plan does not show height.
    sum: (8 / 2) * (4 / 2)
    explanation: The plan shows 8 m by 4 m. On the drawing that is 4 cm by 2 cm. The area is 8 cm².
    hints:
      - Which two measurements does a plan show?
      - Scale the length and the width first. Then multiply.
      - Your drawing is 4 cm by 2 cm.
    scaffold:
      diagram:
        kind: shape
        title: The cabin
        shape: cuboid
        unit: m
        width: 8
        height: 3
        depth: 4
      steps:
        - Choose the two lengths you see looking down.
        - Divide each by 2 to get centimetres.
        - Multiply the results.

  - id: try1
    type: number
    difficulty: 1
    prompt: A bed is 200 cm long. A plan has a scale of 1:50, so 1 cm on it stands for 50 cm. How long is the bed on the plan?
    answer: 4
    unit: cm
    sum: 200 / 50
    mistakes:
      - value: 10000
        feedback: A plan is smaller than the real thing, so divide.
      - value: 150
        feedback: Divide by 50. Do not take it away.
    explanation: Divide the real length by 50. 200 ÷ 50 = 4 cm.
    hints:
      - The plan is smaller than the real bed.
      - Find how many times 50 cm fits into the bed.
      - Work out 200 ÷ 50.
    scaffold:
      diagram:
        kind: barModel
        title: Real lengths
        bars:
          - label: The bed
            parts:
              - size: 200
                label: 200 cm
                tone: cool
          - label: 1 cm on the plan
            parts:
              - size: 50
                label: 50 cm
                tone: good
      steps:
        - Count how many short bars fit along the bed.
        - Each one is 1 cm on the plan.

templates:
  - id: real-length
    difficulty: 1
    noCalculator: true
    rows: |
      work | thing
      construction | wall
      care | corridor
      food | dining room
      land | greenhouse
      business digital | office
    let: s = [50, 200, 250]; cm = 4..14
    prompt: $name has a drawing with a scale of 1:$s. The $thing is $cm cm long on it. What is the real length in metres?
    unit: m
    working:
      - Multiply by the scale: real = cm * s
      - Change centimetres to metres: real / 100
    mistakes:
      - real: units-skipped

  - id: map-walk
    difficulty: 3
    marks: 2
    let: s = [25000, 50000]; cm = 6.4..24.8 by 0.4
    prompt: $name plans a walk on a map with a scale of 1:$s. The route is $cm cm long on the map. How many kilometres is it?
    unit: km
    working:
      - Multiply by the scale: real = cm * s
      - Change to metres: m = real / 100
      - Change to kilometres: m / 1000
    mistakes:
      - m: units-skipped
      - real / 1000: units-skipped

  - id: on-paper
    type: scale
    difficulty: 2
    noCalculator: true
    let: s = [20, 50, 200]; cm = 2.5..9.5 by 0.5; m = s * cm / 100
    prompt: $name draws a plan at a scale of 1:$s. A wall is $m m long. Show its length on the plan.
    look: ruler
    to: 10
    step: 0.5
    labels: 1
    unit: cm
    working:
      - Change to centimetres: real = m * 100
      - Divide by the scale: real / s

  - id: place-it
    type: plot
    difficulty: 3
    marks: 2
    rows: |
      work | thing
      construction | site cabin
      land | hen run
      retail | display stand
      arts | stage
      care teaching | play mat
    let: s = [25, 50]; w = 5..9; k = 3..w - 1
    prompt: $name draws a $thing on a grid. It is a rectangle, $(w * s / 100) m across and $(k * s / 100) m up the page. One square stands for $s cm. The bottom left corner is marked. Mark the other three.
    x: [0, 10]
    given: (1, 1)
    answer: ($(w + 1), 1) ($(w + 1), $(k + 1)) (1, $(k + 1))
    hints:
      - Change each length to centimetres.
      - Divide by what one square stands for.
      - Count the squares from the marked corner.
    explanation: Across, it needs $(w * s) ÷ $s = $w squares. Up the page, it needs $(k * s) ÷ $s = $k squares.

  - id: plan-cost
    type: parts
    difficulty: 3
    let: w = 6..10 by 2; k = 4..7; price = £14..32
    prompt: $name will carpet this room. Carpet costs $price a square metre.
    diagram: { kind: map, title: The plan, across: 12, up: 9, scale: 50 cm, areas: [{ label: Room, x: 1, y: 1, width: $w, height: $k }] }
    working:
      - Find the real distance across: x = w * 50 / 100
      - Find the other real side: y = k * 50 / 100
      - Multiply for the area: area = x * y
      - Multiply by the price: cost = £area * price
    parts:
      - prompt: How many metres is the room from left to right?
        answer: x
        unit: m
        method: true
      - prompt: What is its real area?
        answer: area
        unit: m²
        carry: a * $y
        mistakes:
          - w * k / 2: Change both sides to metres before you multiply.
      - prompt: What does the carpet cost?
        answer: cost
        unit: £
        carry: b * $price

  - id: view-area
    difficulty: 2
    noCalculator: true
    rows: |
      view | k
      plan | 1
      front elevation | 2
      side elevation | 3
    let: 'a = 7..12; b = 4..6; c = 2..3; x = k = 3 ? b : a; y = k = 1 ? b : c'
    prompt: $name draws the $view of this cabin. Its longest side is the front. What real area does that view show?
    diagram: { kind: shape, title: The cabin, shape: cuboid, width: $a, depth: $b, height: $c, unit: m }
    unit: m²
    working:
      - Choose the two lengths that this view shows: $x m and $y m
      - Multiply them: x * y
    mistakes:
      - '(k = 1 ? a * c : a * b)': wrong-view
      - a * b * c: That is the volume. A view is flat, so it uses two lengths.

sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: A round pipe is a cylinder. It stands upright on one end. What shape is the outline of its front elevation?
    options:
      - text: A circle
        feedback: That is its plan.
      - text: A triangle
        feedback: The pipe does not narrow to a point.
      - text: An oval
        feedback: You see an oval only when you look at an end from an angle.
      - text: A rectangle
        right: true
    explanation: From the front, an upright cylinder has straight sides and a level top and bottom.
    hints:
      - Imagine looking straight at the front.
      - A flat drawing does not show the curve.
      - Think of the outline of a tin on a shelf.

  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: 'A garden drawing has a scale of 1:20. A bench is 9 cm long on it. How long is the real bench?'
    options:
      - text: 1.8 m
        right: true
      - text: 18 m
        feedback: A metre is 100 cm, not 10 cm.
      - text: 0.45 m
        feedback: Multiply by the scale. Do not divide.
      - text: 0.29 m
        feedback: Multiply by 20. Do not add 20.
    sum: 9 * 20 / 100
    explanation: 9 × 20 = 180 cm, which is 1.8 m.
    hints:
      - Find the real length in centimetres.
      - Change it to metres.
      - Divide 180 by 100.
    scaffold:
      diagram:
        kind: barModel
        title: The bench
        bars:
          - label: Drawing, in cm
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
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
          - label: Real, in cm
            parts:
              - size: 1
                label: '20'
                tone: cool
              - size: 1
                label: '20'
                tone: cool
              - size: 1
                label: '20'
                tone: cool
              - size: 1
                label: '20'
                tone: cool
              - size: 1
                label: '20'
                tone: cool
              - size: 1
                label: '20'
                tone: cool
              - size: 1
                label: '20'
                tone: cool
              - size: 1
                label: '20'
                tone: cool
              - size: 1
                label: '20'
                tone: cool
      steps:
        - Find the real length in centimetres.
        - Change it to metres.

  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A car park is 60 m long. A drawing uses 1 cm to 4 m. How long is the car park on the drawing?
    noCalculator: true
    options:
      - text: 240 cm
        feedback: Divide to go from real to drawing.
      - text: 15 cm
        right: true
      - text: 56 cm
        feedback: Divide by 4. Do not subtract.
      - text: 1.5 cm
        feedback: That would stand for only 6 m.
    sum: '60 / 4'
    explanation: Each 4 m is drawn as 1 cm. 60 ÷ 4 = 15 cm.
    hints:
      - Find what 1 cm stands for.
      - Count how many of those fit in 60 m.
      - Work out 60 ÷ 4.
    scaffold:
      diagram:
        kind: comparison
        title: The scale
        columns:
          - heading: Real
            points:
              - 4 m
              - 60 m
          - heading: Drawing
            points:
              - 1 cm
              - '? cm'
      steps:
        - Find what 1 cm stands for.
        - Count how many of those fit in 60 m.

  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: 'A rectangular field is 6 cm by 4 cm on a map with a scale of 1:2,500. How much fence goes all the way around the real field?'
    options:
      - text: 250 m
        feedback: That is only two sides.
      - text: 600 m
        feedback: You used 6 × 4. A fence follows the perimeter.
      - text: 500 m
        right: true
      - text: 50 m
        feedback: A metre is 100 cm, not 1,000 cm.
    sum: 2 * (6 + 4) * 2500 / 100
    explanation: The perimeter on the map is 20 cm. Each centimetre is 25 m. So the fence is 500 m.
    hints:
      - Find the perimeter on the map.
      - Use the scale, then change to metres.
      - Work out 20 × 25.
    scaffold:
      diagram:
        kind: shape
        title: The field on the map
        shape: rectangle
        unit: cm
        width: 6
        height: 4
      steps:
        - Find the perimeter on the map.
        - Use the scale, then change to metres.
