label: Measure 3D shapes
summary: Find the volume and surface area of cuboids, cylinders and other solid shapes.
related:
  - area
  - formulae
  - scale
  - units
requires: [functional-maths-1/solids, area]
builds: [measure, estimate-quantities]

glossary:
  - { word: volume, meaning: 'The space inside a solid, counted in cubes.' }
  - { word: surface area, meaning: The total area of all the faces. }
  - { word: prism, meaning: A solid with the same shape all the way along. }
  - { word: cross-section, meaning: The shape that you see when you slice straight across a prism. }

misconceptions:
  - id: swapped
    name: Mixing up volume and surface area
    repair: Volume fills the inside. Surface area covers the outside, so add the areas of the faces.
  - id: diameter-radius
    name: Using the diameter as the radius
    repair: Halve the diameter first. The formula uses the radius.
  - id: hidden-faces
    name: Counting only the faces that you can see
    repair: A closed box has six faces. Each one that you see has a matching hidden one.
  - id: not-halved
    name: Treating a triangular end as a rectangle
    repair: The end is a triangle, so halve base × height.

lessons:
  - id: volume
    title: How much does it hold?
    askedAs: box, tank, cylinder, litres, little 3, cubed, area or volume
    blocks:
      - type: explanation
        heading: One layer, then all the layers
        text: |-
          **Volume** is the space inside a solid shape. It counts cubes, such as cubic centimetres (cm³) or cubic metres (m³).

          For a box or a tube, find the area of the base. Then multiply by the height.

          - A box shape is a **cuboid**. Volume = length × width × height.
          - A tin shape is a **cylinder**. Volume = π × radius × radius × height.

          Remember the cylinder rule for the exam. Put every length in the same unit first. For liquids, **1,000 cm³ is 1 litre**.
        plain:
          - Volume is the space inside a shape. It is measured in cubes, such as cm³ or m³.
          - Find the area of the base. Multiply it by the height.
          - A cuboid is a box shape. Its volume is length × width × height.
          - A cylinder is a tin shape. Its volume is π × radius × radius × height. Remember this rule.
          - Put all lengths in the same unit first.
          - 1,000 cm³ is 1 litre.
        anotherWay: Imagine packing a box with sugar cubes. Cover the bottom first, and count that layer. Then count how many layers reach the top. Cubes in one layer × number of layers is the volume.
      - type: diagram
        diagram:
          kind: shape
          title: A cuboid
          shape: cuboid
          unit: cm
          width: 4
          height: 2
          depth: 3
        caption: One layer has 4 × 3 = 12 cubes. There are 2 layers, so the volume is 24 cm³.
      - type: example
        heading: Fill a soup pot
        situation: Andre is a chef in Brighton. His pot is a cylinder, 20 cm across and 30 cm high. How many litres does it hold? He uses π = 3.14.
        diagram:
          kind: shape
          title: The pot
          shape: cylinder
          unit: cm
          width: 20
          height: 30
        steps:
          - The radius is half of 20, which is 10 cm.
          - The base is 3.14 × 10 × 10 = 314 cm².
          - 'Multiply by the height: 314 × 30 = 9,420 cm³.'
          - 'Change to litres: 9,420 ÷ 1,000 = 9.42.'
        result: The pot holds 9.42 litres.
      - type: question
        tryIt: true
        questionIds:
          - try1
      - type: question
        questionIds:
          - q1
          - q3
          - q4
          - q7
          - q8
          - tank-litres
          - cylinder
          - pour-mould
      - type: recap
        points:
          - For a cuboid or cylinder, volume is base area × height.
          - Use the same unit for every length.
          - 1,000 cm³ is 1 litre.

  - id: prisms
    title: Prisms and other solids
    askedAs: triangular, cone, sphere, ball
    blocks:
      - type: explanation
        heading: The area of the end, times the length
        text: |-
          A **prism** has the same shape all the way along, like a loaf of sliced bread. The shape of one slice is the **cross-section**.

          **Volume = area of the cross-section × length.** A cuboid and a cylinder follow this rule too.

          A cone, a pyramid and a sphere do not, because their slices change size. For these, the exam **gives you a formula**. Write down what each letter is worth. Then substitute. Check whether you have the radius or the diameter.
        plain:
          - A prism is the same shape all the way along.
          - Find the area of its end.
          - Multiply by its length.
          - For a cone, a pyramid or a sphere, use the formula in the question.
        anotherWay: Slice the solid into pieces that are 1 m thick. The area of the end tells you how many cubic metres are in one slice. The length tells you how many slices there are.
      - type: example
        heading: Find the space in a tent
        situation: The end of a tent is a triangle, 3 m wide and 2 m high. The tent is 4 m long. What is its volume?
        diagram: { kind: shape, title: The tent, shape: prism, width: 3, height: 2, depth: 4, unit: m }
        steps:
          - 'Find the area of the end: 3 × 2 ÷ 2 = 3.'
          - 'Multiply by the length: 3 × 4 = 12.'
        result: The volume is 12 m³.
      - type: question
        tryIt: true
        questionIds: [loft]
      - type: question
        questionIds: [loft, cone, water-butt]
      - type: recap
        points:
          - For a prism, multiply the area of the end by the length.
          - For other solids, follow the formula that is given.

  - id: surface
    title: How much covers the outside?
    askedAs: wrap, paint all the faces, surface
    blocks:
      - type: explanation
        heading: Add up every face
        text: |-
          **Surface area** is the total area of the outside of a shape. It is measured in squares, such as cm². Each flat side is called a **face**.

          A **cuboid** has six faces in three matching pairs. Find the areas of the top, the front and one end. Add them, then double. A **cube** has six equal square faces.

          A closed **cylinder** has two circles and one curved side. The curved side unrolls into a rectangle. Its area is π × diameter × height.
        plain:
          - Surface area is the total area of the outside. It is measured in squares, such as cm².
          - A face is a flat side.
          - A cuboid has three pairs of faces. Add the top, the front and one end. Then double.
          - A cube has six equal square faces.
          - A closed cylinder has two circles and a curved side.
          - The area of the curved side is π × diameter × height.
        anotherWay: Think of a present. Volume is how much fits in the box. Surface area is how much paper covers it. For a tin, peel off the label and lay it flat. It is a rectangle, as long as the distance around the tin.
      - type: example
        heading: Cover a stage block
        situation: Isla builds theatre sets in Glasgow. She covers every face of a large block in fabric. It is 5 m long, 2 m wide and 1 m high.
        diagram:
          kind: shape
          title: The stage block
          shape: cuboid
          unit: m
          width: 5
          height: 1
          depth: 2
        steps:
          - The top is 5 × 2 = 10 m².
          - The front is 5 × 1 = 5 m².
          - One end is 2 × 1 = 2 m².
          - 'Add them: 10 + 5 + 2 = 17 m².'
          - 'Each face has a matching face, so double: 17 × 2 = 34.'
        result: Isla needs 34 m² of fabric.
      - type: task
        heading: Count the faces
        opener: true
        instruction: Pick up any box or closed book. Touch each face and count it. Find the faces that match each other.
        lookFor:
          - You counted 6 faces.
          - Opposite faces match, so you need to work out only 3 areas.
      - type: question
        questionIds:
          - q2
          - q5
          - q6
          - q9
          - cube-surface
          - box-surface
          - tin-surface
      - type: recap
        points:
          - Surface area is the total of all the outside areas.
          - A cuboid has three pairs of faces.
          - A cylinder's curved side is π × diameter × height.

questions:
  - id: q1
    type: number
    difficulty: 1
    prompt: A box is 5 cm long, 2 cm wide and 3 cm high. What is its volume?
    noCalculator: true
    answer: 30
    unit: cm³
    mistakes:
      - value: 10
        feedback: Multiply all three lengths. Do not add them or stop at one layer.
      - value: 62
        feedback: That is the surface area.
    sum: 5 * 2 * 3
    explanation: One layer has 5 × 2 = 10 cubes. Three layers make 30 cm³.
    hints:
      - Think of layers of cubes.
      - Multiply length, width and height.
      - There are 3 layers of 10.
    scaffold:
      diagram:
        kind: shape
        title: The box
        shape: cuboid
        unit: cm
        width: 5
        height: 3
        depth: 2
      steps:
        - Find the cubes in the bottom layer.
        - Multiply by the number of layers.

  - id: q2
    type: chooseSeveral
    difficulty: 1
    prompt: Which jobs need a surface area? Choose all that do.
    options:
      - text: Painting the outside of a tank
        right: true
      - text: Filling a fish tank with water
        feedback: Water fills the inside, so you need volume.
      - text: Pouring concrete into a trench
        feedback: Concrete fills a space, so you need volume.
      - text: Wrapping a parcel in paper
        right: true
    explanation: Paint and paper cover the outside, so they need surface area. Filling needs volume.
    hints:
      - Surface area is about the outside.
      - Ask whether each job covers or fills.
      - Two of the jobs cover something.

  - id: q3
    type: chooseOne
    difficulty: 1
    prompt: Which unit measures volume?
    options:
      - text: Square metres (m²)
        feedback: Square metres measure area.
      - text: Cubic metres (m³)
        right: true
      - text: Centimetres (cm)
        feedback: Centimetres measure length.
      - text: Kilograms (kg)
        feedback: Kilograms measure mass.
    explanation: Volume counts cubes, so it uses cubic units such as m³.
    hints:
      - Volume is the space inside a solid shape.
      - You multiply three lengths to find it.
      - Look for the unit that counts cubes.

  - id: q4
    type: number
    difficulty: 2
    prompt: A tin is a cylinder with a diameter of 10 cm and a height of 12 cm. What is its volume? Use π = 3.14.
    answer: 942
    tolerance: 0.6
    unit: cm³
    mistakes:
      - value: 3768
        feedback: You used the diameter. The radius is 5 cm.
      - value: 376.8
        feedback: Use radius × radius, which is 25, not 10.
      - value: 78.5
        feedback: That is the base. Multiply by the height.
    sum: 3.14 * 5^2 * 12
    explanation: The radius is 5 cm. The base is 3.14 × 25 = 78.5 cm². Then 78.5 × 12 = 942 cm³.
    hints:
      - Start with the circle at the base.
      - Use π × radius × radius × height.
      - Work out 78.5 × 12.
    scaffold:
      diagram:
        kind: shape
        title: The tin
        shape: cylinder
        unit: cm
        width: 10
        height: 12
      steps:
        - Halve the diameter.
        - Find the area of the circle.
        - Multiply by the height.

  - id: q5
    type: chooseOne
    difficulty: 2
    prompt: A cube has edges of 4 cm. What is its surface area?
    noCalculator: true
    options:
      - text: 64 cm²
        feedback: 4 × 4 × 4 gives the volume. A cube has six faces of 16 cm².
      - text: 16 cm²
        feedback: That is only one face.
      - text: 96 cm²
        right: true
      - text: 48 cm²
        feedback: That is the three faces you can see. There are six.
    sum: 6 * 4^2
    explanation: One face is 4 × 4 = 16 cm². Six faces make 96 cm².
    hints:
      - All the faces are the same.
      - Find one face, then multiply by the number of faces.
      - Work out 16 × 6.
    scaffold:
      diagram:
        kind: shape
        title: The cube
        shape: cuboid
        unit: cm
        width: 4
        height: 4
        depth: 4
      steps:
        - Find the area of one square face.
        - Count the faces, including hidden ones.
        - Multiply.

  - id: q6
    type: number
    difficulty: 2
    prompt: A closed box is 6 cm long, 4 cm wide and 3 cm high. What is its surface area?
    answer: 108
    unit: cm²
    mistakes:
      - value: 72
        feedback: That is the volume.
      - value: 54
        feedback: That is three faces. Each has a matching face.
    sum: 2 * (6 * 4 + 6 * 3 + 4 * 3)
    explanation: The top is 24 cm², the front is 18 cm² and one end is 12 cm². They total 54 cm². Double that is 108 cm².
    hints:
      - There are three pairs of faces.
      - Add the top, the front and one end. Then double.
      - Double 24 + 18 + 12.
    scaffold:
      diagram:
        kind: shape
        title: The box
        shape: cuboid
        unit: cm
        width: 6
        height: 3
        depth: 4
      steps:
        - Find the areas of the top, the front and one end.
        - Add them.
        - Double the total.

  - id: q7
    type: number
    difficulty: 3
    prompt: A concrete base is 4 m long, 3 m wide and 15 cm deep. What is its volume in cubic metres?
    answer: 1.8
    unit: m³
    mistakes:
      - value: 180
        feedback: Change 15 cm to metres first.
      - value: 18
        feedback: 15 cm is 0.15 m, not 1.5 m.
      - value: 12
        feedback: That is the area. Multiply by the depth.
    sum: 4 * 3 * 15 / 100
    explanation: 15 cm is 0.15 m. Then 4 × 3 × 0.15 = 1.8 m³.
    hints:
      - One length is in a different unit.
      - Change the depth to metres, then multiply.
      - Work out 12 × 0.15.
    scaffold:
      diagram:
        kind: shape
        title: The top of the base
        shape: rectangle
        unit: m
        width: 4
        height: 3
      steps:
        - Find the area of the top.
        - Divide 15 cm by 100 to get metres.
        - Multiply the area by that depth.

  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A fish tank is 80 cm long, 30 cm wide and 50 cm high. It is 3/4 full. How many litres of water are in it?
    options:
      - text: 120 litres
        feedback: That is a full tank.
      - text: 90 litres
        right: true
      - text: 900 litres
        feedback: A litre is 1,000 cm³, not 100 cm³.
      - text: 30 litres
        feedback: That is one quarter. You need three.
    sum: 80 * 30 * 50 / 1000 * 3 / 4
    explanation: The volume is 120,000 cm³, which is 120 litres. Three quarters of that is 90 litres.
    hints:
      - Find how much a full tank holds.
      - Divide the volume by 1,000 for litres. Then find 3/4.
      - Find 3/4 of 120.
    scaffold:
      diagram:
        kind: shape
        title: The tank
        shape: cuboid
        unit: cm
        width: 80
        height: 50
        depth: 30
      steps:
        - Multiply the three lengths.
        - Change the volume to litres.
        - Divide by 4, then multiply by 3.

  - id: q9
    type: number
    difficulty: 3
    prompt: A bin is a cylinder with a base but no lid. Its diameter is 20 cm and its height is 40 cm. What is its outside surface area, including the base? Use π = 3.14.
    answer: 2826
    tolerance: 2
    unit: cm²
    mistakes:
      - value: 3140
        feedback: The bin has no lid, so add only one circle.
      - value: 2512
        feedback: Add the base too.
      - value: 12560
        feedback: That is the volume.
    sum: 3.14 * 20 * 40 + 3.14 * 10^2
    explanation: The curved side is 3.14 × 20 × 40 = 2,512 cm². The base is 3.14 × 10 × 10 = 314 cm². The total is 2,826 cm².
    hints:
      - The bin has a curved side and one circle.
      - The side is π × diameter × height. Add the area of the base.
      - Add 2,512 and the area of a circle with radius 10 cm.
    scaffold:
      diagram:
        kind: shape
        title: The bin
        shape: cylinder
        unit: cm
        width: 20
        height: 40
      steps:
        - Find the distance around, then multiply by the height.
        - Find the area of the base.
        - Add the two areas.

  - id: try1
    type: number
    difficulty: 1
    prompt: For a pyramid, volume = base area × height ÷ 3. The exam gives you formulae like this. A pyramid candle is 10 cm high, and its base is 6 cm by 6 cm. Find its volume.
    answer: 120
    unit: cm³
    sum: 6 * 6 * 10 / 3
    mistakes:
      - value: 360
        feedback: That is a cuboid. Divide by 3 for a pyramid.
      - value: 20
        feedback: Use the area of the base, which is 6 × 6.
    explanation: The base area is 6 × 6 = 36 cm². The volume is 36 × 10 ÷ 3 = 120 cm³.
    hints:
      - Find the area of the base first.
      - Multiply the base area by the height.
      - Work out 360 ÷ 3.
    scaffold:
      diagram:
        kind: shape
        title: The base of the candle
        shape: rectangle
        unit: cm
        width: 6
        height: 6
      steps:
        - Find the area of this base.
        - Multiply it by the height.
        - Divide by 3.

templates:
  - id: tank-litres
    difficulty: 1
    noCalculator: true
    rows: |
      work | thing
      construction engineering | water tank
      food | sink
      land | trough
      care retail | fish tank
    let: a = 40..90 by 10; b = 20..40 by 10; c = 20..50 by 10
    prompt: $name fills this $thing. 1,000 cm³ is 1 litre. How many litres does it hold?
    diagram: { kind: shape, title: The $thing, shape: cuboid, width: $a, depth: $b, height: $c, unit: cm }
    unit: litres
    working:
      - Find the volume: v = a * b * c
      - Change to litres: v / 1000
    mistakes:
      - v: That is in cubic centimetres. Divide by 1,000.

  - id: cylinder
    difficulty: 2
    rows: |
      work | thing
      food | cake tin
      construction | paint tin
      arts | candle mould
      science care | beaker
      engineering | oil can
    let: r = 4..10; k = 8..20; d = 2 * r
    prompt: $name measures this $thing. What is its volume? Use π = 3.14.
    diagram: { kind: shape, title: The $thing, shape: cylinder, width: $d, height: $k, unit: cm }
    unit: cm³
    working:
      - Halve the diameter: r = d / 2
      - Find the area of the circle: base = 3.14 * r * r
      - Multiply by the height: base * k
    mistakes:
      - 4 * base * k: diameter-radius

  - id: pour-mould
    type: scale
    difficulty: 2
    noCalculator: true
    let: a = [10, 15, 20]; b = [5, 8, 10]; c = 2..6
    if: a * b * c % 50 = 0; a * b * c < 1000
    prompt: $name has a mould that is $a cm by $b cm by $c cm. 1 cm³ holds 1 ml. Fill the jug with just enough to fill the mould.
    look: jug
    to: 1000
    step: 50
    unit: ml
    working:
      - Find the area of the base: base = a * b
      - Multiply by the height: base * c

  - id: loft
    difficulty: 2
    let: b = 5..9; k = 2..3.5 by 0.5; long = 8..14
    prompt: A loft is a triangular prism. $name needs its volume to choose a heater. What is the volume?
    diagram: { kind: shape, title: The loft, shape: prism, width: $b, height: $k, depth: $long, unit: m }
    unit: m³
    working:
      - Find the area of the triangular end: end = b * k / 2
      - Multiply by the length: end * long
    mistakes:
      - b * k * long: not-halved

  - id: cone
    difficulty: 3
    marks: 2
    rows: |
      work | thing
      food | piping cone
      arts | candle
      engineering science | funnel
      retail | sweet cone
    let: r = 3..7; k = 9..21 by 3; d = 2 * r
    prompt: The volume of a cone is πr²h ÷ 3, where r is the radius and h is the height. Find the volume of this $thing for $name. Use π = 3.14.
    diagram: { kind: shape, title: The $thing, shape: cone, width: $d, height: $k, unit: cm }
    unit: cm³
    working:
      - Halve the diameter: r = d / 2
      - Work out the top of the formula: top = 3.14 * r * r * k
      - Divide by 3: top / 3
    mistakes:
      - top * 4 / 3: diameter-radius
      - top: That is a cylinder. Divide by 3 for a cone.

  - id: water-butt
    type: parts
    difficulty: 3
    let: r = [20, 25, 30]; k = 80..120 by 10; can = [7, 8, 9, 12]
    prompt: This water butt is full. $name uses it to fill a $can litre can. Use π = 3.14 and 1,000 cm³ = 1 litre.
    diagram: { kind: shape, title: The water butt, shape: cylinder, width: $(2 * r), height: $k, unit: cm }
    working:
      - Use the radius to find the volume: v = 3.14 * r * r * k
      - Change to litres: l = v / 1000
      - Divide by the can, and round down: n = floor(l / can)
    parts:
      - prompt: What is the volume?
        answer: v
        unit: cm³
        marks: 2
        method: true
        mistakes:
          - 4 * v: diameter-radius
      - prompt: How many litres is that?
        answer: l
        unit: litres
        carry: a / 1000
      - prompt: How many times can $he fill the can completely?
        answer: n
        carry: floor(b / $can)

  - id: cube-surface
    difficulty: 1
    noCalculator: true
    rows: |
      thing
      gift box
      photo cube
      wooden block
    let: a = 3..12
    if: a != 6
    prompt: $name covers every face of a $thing. It is a cube with edges of $a cm. What is its surface area?
    unit: cm²
    working:
      - Find the area of one face: face = a * a
      - Multiply by the number of faces: face * 6
    mistakes:
      - a * a * a: swapped
      - 3 * a * a: hidden-faces
    picture: { kind: shape, title: The six faces, shape: cuboid, width: $a, height: $a, depth: $a, unit: cm, net: true }

  - id: box-surface
    difficulty: 2
    let: a = 20..45 by 5; b = 12..18; c = 6..11
    prompt: $name designs this closed box. What is its surface area?
    diagram: { kind: shape, title: The box, shape: cuboid, width: $a, depth: $b, height: $c, unit: cm }
    unit: cm²
    working:
      - Find the top: top = a * b
      - Find the front: front = a * c
      - Find one end: end = b * c
      - Add them, and double: (top + front + end) * 2
    mistakes:
      - a * b * c: swapped
      - top + front + end: hidden-faces
    picture: { kind: shape, title: The six faces, shape: cuboid, width: $a, depth: $b, height: $c, unit: cm, net: true }

  - id: tin-surface
    difficulty: 3
    marks: 2
    let: r = 3..8; k = 9..16; d = 2 * r
    prompt: $name needs the area of metal in this closed tin. What is its surface area? Use π = 3.14.
    diagram: { kind: shape, title: The tin, shape: cylinder, width: $d, height: $k, unit: cm }
    unit: cm²
    working:
      - Find the two circles: ends = 2 * 3.14 * r * r
      - Find the curved side: side = 3.14 * d * k
      - Add them: ends + side
    mistakes:
      - side + ends / 2: A closed tin has two circles.
      - 3.14 * r * r * k: swapped
    picture: { kind: shape, title: The net, shape: cylinder, width: $d, height: $k, unit: cm, net: true }

sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: A storage unit is 4 m long, 2 m wide and 3 m high. What is its volume?
    noCalculator: true
    options:
      - text: 24 m³
        right: true
      - text: 9 m³
        feedback: You added the lengths.
      - text: 8 m³
        feedback: That is only one layer.
      - text: 52 m³
        feedback: 52 is the surface area.
    sum: 4 * 2 * 3
    explanation: 4 × 2 × 3 = 24 m³.
    hints:
      - Find the area of the floor.
      - Multiply by the height.
      - Work out 8 × 3.
    scaffold:
      diagram:
        kind: shape
        title: The unit
        shape: cuboid
        unit: m
        width: 4
        height: 3
        depth: 2
      steps:
        - Find the area of the floor.
        - Multiply by the height.

  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A water tank is a cylinder with a radius of 3 m and a height of 2 m. What is its volume? Use π = 3.14.
    options:
      - text: 37.68 m³
        feedback: 3 × 3 is 9, not 6.
      - text: 18.84 m³
        feedback: Multiply by the radius twice.
      - text: 56.52 m³
        right: true
      - text: 226.08 m³
        feedback: You used the diameter in place of the radius.
    sum: 3.14 * 3^2 * 2
    explanation: The base is 3.14 × 9 = 28.26 m². Then 28.26 × 2 = 56.52 m³.
    hints:
      - Find the area of the round base.
      - Multiply by the height.
      - Work out 28.26 × 2.
    scaffold:
      diagram:
        kind: shape
        title: The tank
        shape: cylinder
        unit: m
        width: 6
        height: 2
      steps:
        - Find the area of the round base.
        - Multiply by the height.

  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A closed crate is 3 m long, 2 m wide and 1 m high. What is its surface area?
    options:
      - text: 6 m²
        feedback: 3 × 2 × 1 gives the volume.
      - text: 11 m²
        feedback: That is only three faces.
      - text: 36 m²
        feedback: The six faces are not all the same size.
      - text: 22 m²
        right: true
    sum: 2 * (3 * 2 + 3 * 1 + 2 * 1)
    explanation: The three different faces are 6, 3 and 2 m². Double their total is 22 m².
    hints:
      - Find the top, the front and one end.
      - Include the matching faces.
      - Double 6 + 3 + 2.
    scaffold:
      diagram:
        kind: shape
        title: The crate
        shape: cuboid
        unit: m
        width: 3
        height: 1
        depth: 2
      steps:
        - Find the top, the front and one end.
        - Include the matching faces.

  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A planter is 1 m long, 40 cm wide and 30 cm deep. Compost comes in 20-litre bags. How many bags fill it?
    options:
      - text: 6 bags
        right: true
      - text: 60 bags
        feedback: Use 100 cm for the length, and 1,000 cm³ for a litre.
      - text: 120 bags
        feedback: That is the number of litres.
      - text: 6,000 bags
        feedback: Change cubic centimetres to litres first.
    sum: 100 * 40 * 30 / 1000 / 20
    explanation: 100 × 40 × 30 = 120,000 cm³, or 120 litres. Then 120 ÷ 20 = 6 bags.
    hints:
      - Find the volume, with every length in centimetres.
      - Change it to litres, then to bags.
      - Work out 120 ÷ 20.
    scaffold:
      diagram:
        kind: shape
        title: The planter
        shape: cuboid
        unit: cm
        width: 100
        height: 30
        depth: 40
      steps:
        - Find the volume, with every length in centimetres.
        - Change it to litres, then to bags.
