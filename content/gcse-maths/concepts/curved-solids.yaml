label: Measure pyramids, cones and spheres
summary: Find the volume and surface area of pyramids, cones, spheres and solids that are made from them.
requires: [ functional-maths/volume, circles-sectors, powers-roots ]
related: [ compound-units, substitution ]
builds: [ estimate-quantities, advanced-maths ]

glossary:
  - { word: hemisphere, meaning: Half of a sphere. }
  - { word: slant height, meaning: The distance from the tip of a cone down its sloping side. }
  - { word: composite solid, meaning: A solid made by joining simpler ones. }

misconceptions:
  - id: no-third
    name: Leaving out the third
    repair: A pyramid or cone fills only a third of the prism or cylinder round it. Divide by 3.
  - id: used-diameter
    name: Putting the diameter into the formula
    repair: The formula uses the radius. Halve the diameter first.
  - id: missed-face
    name: Missing a flat face
    repair: The total surface includes the flat base as well.

lessons:
  - id: volume
    title: Volume
    askedAs: cone, sphere, pyramid, ball
    blocks:
      - type: explanation
        heading: A point takes a third
        text: |-
          A pyramid holds exactly **a third** as much as a box with the same base and height. A cone holds a third as much as its cylinder.

          - **Pyramid**: volume = base area × height ÷ 3.
          - **Cone**: volume = πr^2 × height ÷ 3.
          - **Sphere**: volume = 4/3 × πr^3.

          Use the height that goes straight up, and not the slope. The letter r is the radius.

          The exam gives you the formulae for a cone and a sphere. Your job is to put in the right numbers.
        plain:
          - For a pyramid or a cone, find the area of the base.
          - Multiply by the height. Divide by 3.
          - For a sphere, cube the radius. Multiply by π and by 4. Divide by 3.
          - For a joined solid, add the volumes of its parts.
        anotherWay: Fill a paper cone with water. Pour it into a tin of the same width and height. You need three full cones to fill the tin.
      - type: example
        heading: A pile of sand
        situation: A pile of sand is a cone. It is 6 m across and 2 m high. Find its volume.
        diagram: { kind: shape, title: The pile, shape: cone, width: 6, height: 2, unit: m }
        steps:
          - The radius is 6 ÷ 2 = 3.
          - The base area is π × 3^2 = 9π.
          - 'Multiply by the height, and divide by 3: 9π × 2 ÷ 3 = 6π.'
        result: The volume is 6π m³, or about 18.8 m³.
      - type: question
        tryIt: true
        questionIds: [ pyramid ]
      - type: question
        questionIds: [ pyramid, sphere, cone-and-dome ]
      - type: recap
        points:
          - A pyramid or cone is a third of base × height.
          - Check whether you have the radius or the diameter.

  - id: surface
    title: Surface area
    askedAs: outside, curved part, slant
    blocks:
      - type: explanation
        heading: List every surface
        text: |-
          Surface area is the total area of the outside. List the surfaces before you calculate.

          - A **sphere** has one: 4πr^2.
          - A **cone** has a curved surface, π × r × slant height. Its flat base adds πr^2.
          - A **square-based pyramid** has a square and four triangles.

          A solid **hemisphere** is half of a sphere. It has half of the curved surface, plus a flat circle.
        plain:
          - List every surface.
          - Find the area of each one.
          - For a cone's curved surface, use the sloping length.
          - Add the areas.
        anotherWay: Imagine dipping the solid in paint. Every part that gets wet counts. Cut an orange in half, and there is a new flat circle to cover.
      - type: example
        heading: Cover a cone
        situation: A solid cone has a diameter of 6 cm and a slant height of 5 cm. Find its total surface area.
        diagram: { kind: shape, title: A solid cone, shape: cone, width: 6, height: =4, slant: 5, unit: cm }
        steps:
          - The radius is 3 cm.
          - The curved surface is π × 3 × 5 = 15π.
          - The base is π × 3^2 = 9π.
          - 15π + 9π = 24π.
        result: The surface area is 24π cm², or about 75.4 cm².
      - type: question
        tryIt: true
        questionIds: [ sphere-surface ]
      - type: question
        questionIds: [ sphere-surface, pyramid-surface, cone-surface ]
      - type: recap
        points:
          - Use the slant height for a cone's surface.
          - Remember the flat faces.

templates:
  - id: pyramid
    difficulty: 1
    marks: 2
    noCalculator: true
    let: a = 4..10; h = 6..12 by 3
    prompt: |-
      This pyramid has a square base. Find its volume.

      Volume = base area × height ÷ 3
    diagram: { kind: shape, title: A pyramid, shape: pyramid, width: $a, depth: $a, height: $h, unit: cm }
    unit: cm³
    working:
      - Find the base area: k = a * a
      - Multiply by the height, and divide by 3: k * h / 3
    mistakes:
      - k * h: no-third

  - id: sphere
    difficulty: 2
    marks: 2
    let: r = 2..9 by 0.5; k = round(4 / 3 * pi * r ^ 3, 0)
    prompt: |-
      Find the volume of this ball, to the nearest whole number. Use 3.142 or the π key.

      Volume of a sphere = 4/3 × πr^3
    diagram: { kind: shape, title: A ball, shape: sphere, width: $(2 * r), unit: cm }
    tolerance: 1
    unit: cm³
    answer: k
    working:
      - Halve the diameter: $(2 * r) ÷ 2 = $r
      - Use the formula, then round: 4 ÷ 3 × π × $r^3 = $k
    mistakes:
      - round(32 / 3 * pi * r ^ 3, 0): used-diameter
      - round(4 / 3 * pi * r ^ 2, 0): Cube the radius. Do not square it.

  - id: cone-and-dome
    type: parts
    difficulty: 3
    let: r = 2..6; h = 8..15; c = round(pi * r * r * h / 3, 1); s = round(2 / 3 * pi * r ^ 3, 1)
    prompt: |-
      A wooden toy is a cone joined to half of a sphere. Both have a radius of $r cm. The cone is $h cm high. Use 3.142 or the π key, and round to 1 decimal place.

      Cone = πr^2 × height ÷ 3

      Sphere = 4/3 × πr^3
    working:
      - Find the cone: π × $r^2 × $h ÷ 3 = $dp(c, 1)
      - Find a whole sphere, and halve it: 4 ÷ 3 × π × $r^3 ÷ 2 = $dp(s, 1)
      - Add them: $c + $s = $(c + s)
    parts:
      - prompt: Find the volume of the cone.
        answer: c
        unit: cm³
        tolerance: 0.1
        mistakes:
          - round(pi * r * r * h, 1): no-third
      - prompt: Find the volume of the half sphere.
        answer: s
        unit: cm³
        tolerance: 0.1
        marks: 2
      - prompt: Find the total volume.
        answer: c + s
        unit: cm³
        tolerance: 0.2
        carry: a + b

  - id: sphere-surface
    type: expression
    difficulty: 1
    marks: 2
    noCalculator: true
    let: r = 3..15
    prompt: |-
      A sphere has a radius of $r cm. Find its surface area in cm², in terms of π.

      Surface area = 4πr^2
    answer: $(4 * r * r)π
    working:
      - Square the radius: k = r ^ 2
      - Multiply by 4, and keep π: 4 × $k × π = $answer
    mistakes:
      - $(8 * r)π: Squaring means r × r, not r × 2.

  - id: pyramid-surface
    difficulty: 2
    marks: 3
    let: a = 4..12 by 2; s = a + 1..15
    prompt: A solid pyramid has a square base with sides of $a cm. Each triangular face has a height of $s cm. Find the total surface area.
    unit: cm²
    working:
      - Find one triangle: t = a * s / 2
      - Find the base: b = a * a
      - Add four triangles and the base: 4 * t + b
    mistakes:
      - 4 * t: missed-face
      - 8 * t + b: The area of a triangle is half of base × height.
    picture: { kind: shape, title: Its net, shape: pyramid, width: $a, depth: $a, height: =$a, unit: cm, net: true }

  - id: cone-surface
    difficulty: 3
    marks: 3
    let: r = 3..8; s = r + 3..16; k = round(pi * r * (r + s), 0)
    prompt: |-
      Find the total surface area of this solid cone, to the nearest whole number. Use 3.142 or the π key.

      Curved surface = π × radius × slant height
    diagram:
      kind: shape
      title: A solid cone
      shape: cone
      width: $(2 * r)
      height: =$round(sqrt(s * s - r * r), 2)
      slant: $s
      unit: cm
    tolerance: 1
    unit: cm²
    answer: k
    working:
      - Find the curved surface: π × $r × $s = $(r * s)π
      - Find the base: π × $r^2 = $(r * r)π
      - Add them, then round: $(r * s + r * r) × π = $k
    mistakes:
      - round(pi * r * s, 0): missed-face
      - round(pi * 2 * r * (2 * r + s), 0): used-diameter

  - id: s1
    difficulty: 1
    pool: sealed
    marks: 2
    noCalculator: true
    let: a = 4..10; h = 15..21 by 3
    prompt: |-
      This pyramid has a square base. Find its volume.

      Volume = base area × height ÷ 3
    diagram: { kind: shape, title: A pyramid, shape: pyramid, width: $a, depth: $a, height: $h, unit: cm }
    unit: cm³
    working:
      - Find the base area: k = a * a
      - Multiply by the height, and divide by 3: k * h / 3
    mistakes:
      - k * h: no-third

  - id: s2
    difficulty: 3
    pool: sealed
    marks: 3
    let: r = 3..8; s = 17..22; k = round(pi * r * (r + s), 0)
    prompt: |-
      Find the total surface area of this solid cone, to the nearest whole number. Use 3.142 or the π key.

      Curved surface = π × radius × slant height
    diagram:
      kind: shape
      title: A solid cone
      shape: cone
      width: $(2 * r)
      height: =$round(sqrt(s * s - r * r), 2)
      slant: $s
      unit: cm
    tolerance: 1
    unit: cm²
    answer: k
    working:
      - Find the curved surface: π × $r × $s = $(r * s)π
      - Find the base: π × $r^2 = $(r * r)π
      - Add them, then round: $(r * s + r * r) × π = $k
    mistakes:
      - round(pi * r * s, 0): missed-face
      - round(pi * 2 * r * (2 * r + s), 0): used-diameter
