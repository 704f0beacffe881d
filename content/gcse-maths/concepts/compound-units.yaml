label: Convert area, volume and compound units
summary: Change units of area, volume and speed, and calculate with pressure and density.
requires: [ functional-maths/measures, functional-maths/volume, rearranging ]
related: [ functional-maths-1/metric-units, similar-shapes ]
builds: [ measure, everyday-maths ]

glossary:
  - { word: compound unit, meaning: 'A unit made from two others, such as metres per second.' }
  - { word: pressure, meaning: The force on each unit of area. }
  - { word: newton, meaning: The unit of force. Its symbol is N. }
  - { word: density, meaning: The mass of each unit of volume. }

misconceptions:
  - id: length-factor
    name: Using the length conversion for an area or a volume
    repair: An area has two directions, so convert twice. A volume has three, so convert three times.
  - id: wrong-way
    name: Multiplying or dividing the wrong way
    repair: Read the unit. N/m² means newtons divided by square metres, and g/cm³ means grams divided by cubic centimetres.

lessons:
  - id: convert
    title: Change square, cubic and speed units
    askedAs: square metres to square cm, km/h to m/s
    blocks:
      - type: explanation
        heading: Convert one direction at a time
        text: |-
          A square metre is 100 cm long **and** 100 cm wide. So 1 m² = 100 × 100 = **10,000 cm²**.

          A cubic metre is 100 cm high too. So 1 m³ = **1,000,000 cm³**.

          In the same way, 1 cm² = 100 mm², and 1 cm³ = 1,000 mm³.

          A speed has two units. Change one at a time. For km/h to m/s, change the kilometres to metres. Then divide by the **3,600** seconds in an hour.
        plain:
          - For an area, use the length conversion twice.
          - For a volume, use it three times.
          - For a speed, change the distance first. Then change the time.
          - An hour has 3,600 seconds.
        anotherWay: Cover a square metre of floor with tiny 1 cm tiles. One row takes 100 tiles. You need 100 rows. That is 10,000 tiles.
      - type: diagram
        diagram: { kind: shape, title: One square metre, shape: rectangle, width: 100, height: 100, unit: cm }
        caption: Both sides are 100 cm, so the area is 10,000 cm².
      - type: example
        heading: A van's speed
        situation: Change 72 km/h to metres per second.
        steps:
          - 72 km is 72,000 m. The van goes that far in one hour.
          - One hour is 60 × 60 = 3,600 seconds.
          - 72,000 ÷ 3,600 = 20.
        result: 72 km/h is 20 m/s.
      - type: question
        tryIt: true
        questionIds: [ area-units ]
      - type: question
        questionIds: [ area-units, volume-units, speed-units ]
      - type: recap
        points:
          - Convert twice for area, and three times for volume.
          - Change one unit of a speed at a time.

  - id: pressure
    title: Pressure and density
    askedAs: force, mass, formula triangle
    blocks:
      - type: explanation
        heading: The unit tells you the formula
        text: |-
          **Pressure** is the force on each unit of area. Force is measured in newtons, N.

          The unit N/m² says "newtons divided by square metres". So **pressure = force ÷ area**.

          Rearrange it when you need to. Force = pressure × area. Area = force ÷ pressure.

          Density works in the same way. The unit g/cm³ tells you that **density = mass ÷ volume**.
        plain:
          - Pressure is force divided by area.
          - Force is pressure times area.
          - Density is mass divided by volume.
          - Mass is density times volume.
        anotherWay: You sink into snow in boots, but not on skis. Your weight is the same. The skis spread it over more area, so the pressure is lower.
      - type: example
        heading: A crate on a floor
        situation: This crate pushes down with a force of 600 N. Find the pressure on the floor.
        diagram: { kind: shape, title: The crate, shape: cuboid, width: 2, depth: 1.5, height: 1, unit: m }
        steps:
          - Only the base touches the floor.
          - Its area is 2 × 1.5 = 3 m².
          - 600 ÷ 3 = 200.
        result: The pressure is 200 N/m².
      - type: question
        tryIt: true
        questionIds: [ pressure ]
      - type: question
        questionIds: [ pressure, find-area, block ]
      - type: recap
        points:
          - Read the unit to find the formula.
          - Use the area that touches the surface.

templates:
  - id: area-units
    difficulty: 1
    noCalculator: true
    let: a = 1.5..9 by 0.5
    prompt: A worktop has an area of $a m². What is this in cm²?
    unit: cm²
    working:
      - Find the cm² in one square metre: k = 100 * 100
      - Multiply: a * k
    mistakes:
      - a * 100: length-factor
    picture: { kind: shape, title: One square metre, shape: rectangle, width: 100, height: 100, unit: cm }

  - id: volume-units
    difficulty: 2
    marks: 1
    let: a = 1500..9500 by 250
    prompt: A metal part has a volume of $a mm³. What is this in cm³?
    unit: cm³
    working:
      - Find the mm³ in one cubic centimetre: k = 10 * 10 * 10
      - Divide: a / k
    mistakes:
      - a / 10: length-factor
      - a / 100: length-factor

  - id: speed-units
    type: scale
    difficulty: 3
    marks: 2
    let: v = 4..38 by 2; s = v * 3.6
    prompt: A train travels at $s km/h. Set the dial to its speed in metres per second.
    look: dial
    to: 40
    step: 2
    unit: m/s
    working:
      - Change kilometres to metres: k = s * 1000
      - Divide by the seconds in an hour: k / 3600

  - id: pressure
    difficulty: 1
    marks: 2
    noCalculator: true
    let: a = 2..8; p = 20..90 by 10; f = a * p
    prompt: |-
      A force of $f N acts on an area of $a m². Find the pressure.

      Pressure = force ÷ area
    unit: N/m²
    working:
      - Pressure is the force on each square metre
      - Divide the force by the area: f / a
    mistakes:
      - f * a: wrong-way
    picture:
      kind: barModel
      title: Share the force between the square metres
      bars: [ { label: $f N, parts: [ { repeat: a, size: 1, label: '?', tone: cool } ] } ]

  - id: find-area
    difficulty: 2
    marks: 2
    let: a = 0.2..2.4 by 0.2; p = 150..450 by 50; f = a * p
    if: a != 1
    prompt: |-
      A machine pushes on a floor with a force of $f N. The pressure is $p N/m². Find the area of its base.

      Pressure = force ÷ area
    unit: m²
    working:
      - Rearrange the formula to make area the subject
      - Divide the force by the pressure: f / p
    mistakes:
      - p / f: wrong-way
      - f * p: wrong-way

  - id: block
    type: parts
    difficulty: 3
    rows: |
      metal | d
      aluminium | 2.7
      steel | 7.8
      brass | 8.5
    let: a = 10..25 by 5; b = 4..10 by 2; h = 2..5
    prompt: This block is solid $metal, with a density of $d g/cm³.
    diagram: { kind: shape, title: The block, shape: cuboid, width: $a, depth: $b, height: $h, unit: cm }
    working:
      - Multiply the three lengths: v = a * b * h
      - Multiply by the density: g = v * d
      - Change grams to kilograms: g / 1000
    parts:
      - prompt: Find its volume.
        answer: v
        unit: cm³
      - prompt: Find its mass in kilograms. Do not round.
        answer: g / 1000
        unit: kg
        marks: 2
        carry: a * $d / 1000
        mistakes:
          - g: That is in grams. Divide by 1,000.

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 2
    let: a = 0.2..2.4 by 0.2; p = 500..900 by 50; f = a * p
    if: a != 1
    prompt: |-
      A machine pushes on a floor with a force of $f N. The pressure is $p N/m². Find the area of its base.

      Pressure = force ÷ area
    unit: m²
    working:
      - Rearrange the formula to make area the subject
      - Divide the force by the pressure: f / p
    mistakes:
      - p / f: wrong-way
      - f * p: wrong-way

  - id: s2
    type: parts
    difficulty: 3
    pool: sealed
    rows: |
      metal | d
      aluminium | 2.7
      steel | 7.8
      brass | 8.5
    let: a = 10..25 by 5; b = 4..10 by 2; h = 6..9
    prompt: This block is solid $metal, with a density of $d g/cm³.
    diagram: { kind: shape, title: The block, shape: cuboid, width: $a, depth: $b, height: $h, unit: cm }
    working:
      - Multiply the three lengths: v = a * b * h
      - Multiply by the density: g = v * d
      - Change grams to kilograms: g / 1000
    parts:
      - prompt: Find its volume.
        answer: v
        unit: cm³
      - prompt: Find its mass in kilograms. Do not round.
        answer: g / 1000
        unit: kg
        marks: 2
        carry: a * $d / 1000
        mistakes:
          - g: That is in grams. Divide by 1,000.
