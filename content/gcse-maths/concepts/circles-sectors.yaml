label: Work with circles, arcs and sectors
summary: Name the parts of a circle, give answers in terms of π, and find arc lengths and sector areas.
requires: [ functional-maths/area, multiply-fractions, like-terms ]
related: [ curved-solids, functional-maths-1/line-pie-charts ]
builds: [ measure, advanced-maths ]

glossary:
  - { word: chord, meaning: A straight line that joins two points on a circle. }
  - { word: tangent, meaning: A straight line that touches a circle at one point. }
  - { word: arc, meaning: Part of the circumference. }
  - { word: sector, meaning: A slice between two radii. }
  - { word: segment, meaning: The region between a chord and an arc. }

misconceptions:
  - id: wrong-formula
    name: Mixing up area and circumference
    repair: Area uses π × radius squared. The distance round uses π × diameter.
  - id: diameter-radius
    name: Using the diameter as the radius
    repair: The radius is half of the diameter. Halve it before you square.
  - id: whole-circle
    name: Forgetting the fraction of the circle
    repair: That is for the whole circle. Multiply by the angle over 360.

lessons:
  - id: parts
    title: Parts of a circle, and exact answers
    askedAs: in terms of pi, names of the lines
    blocks:
      - type: explanation
        heading: Name it, and keep π as a symbol
        text: |-
          A **chord** joins two points on the circle. It cuts off a **segment**. A **tangent** touches the circle at one point.

          An **arc** is part of the circumference. A **sector** is a slice from the centre, like a slice of pizza.

          The digits of π never end, so any decimal answer is rounded. "**In terms of π**" means leave π in the answer, like a letter. This is exact, and needs no calculator.

          Circumference = π × diameter. Area = π × radius^2.
        plain:
          - A chord joins two points on the edge. It cuts off a segment.
          - A tangent touches the edge once.
          - An arc is part of the edge. A sector is a slice from the centre.
          - For an answer in terms of π, work out the numbers and write π after them.
        anotherWay: Treat π as you treat x. You would write x × 25 as 25x. So write π × 25 as 25π, and stop there.
      - type: diagram
        diagram:
          kind: circle
          title: Parts of a circle
          parts: { chord: Chord, tangent: Tangent, sector: Sector, segment: Segment, arc: Arc }
        caption: A sector reaches the centre. A segment is cut off by a chord.
      - type: example
        heading: An exact area
        situation: A round table has a diameter of 10 units. Find its circumference and area in terms of π.
        diagram: { kind: circle, title: The table, diameter: 10 }
        steps:
          - The circumference is π × 10, or 10π.
          - The radius is 10 ÷ 2 = 5.
          - The area is π × 5^2, or 25π.
        result: The circumference is 10π units. The area is 25π square units.
      - type: question
        tryIt: true
        questionIds: [ name-part ]
      - type: question
        questionIds: [ name-part, exact-area, area-to-edge ]
      - type: recap
        points:
          - A sector is a slice. A segment is cut off by a chord.
          - '"In terms of π" means leave π in.'

  - id: sectors
    title: Arcs and sectors
    askedAs: slice, pizza, angle over 360
    blocks:
      - type: explanation
        heading: A fraction of the whole circle
        text: |-
          A full turn is 360°. So a sector with an angle of 90° is 90/360 of the circle, which is a quarter.

          Work out the whole circle. Then take that fraction.

          - **Arc length** = angle ÷ 360 × circumference.
          - **Sector area** = angle ÷ 360 × area of the circle.

          The **perimeter** of a sector is the arc plus two radii.

          To find an angle, work backwards. Find what fraction of the circle you have, and multiply by 360°.
        plain:
          - Divide the angle by 360. This is the fraction of the circle.
          - For an arc, multiply that by the circumference.
          - For an area, multiply it by the circle's area.
          - For a perimeter, add two radii to the arc.
        anotherWay: Cut a pizza into six equal slices. Each has an angle of 60°. Each gets a sixth of the topping, which is the area. Each gets a sixth of the crust, which is the arc.
      - type: example
        heading: A sprinkler
        situation: A sprinkler reaches 6 m and turns through 120°. What area does it water?
        diagram: { kind: circle, title: The watered area, radius: 6, angle: 120, unit: m }
        steps:
          - The fraction is 120/360, which is 1/3.
          - The whole circle is π × 6^2 = 36π.
          - A third of that is 12π.
        result: It waters 12π m², which is about 37.7 m².
      - type: question
        tryIt: true
        questionIds: [ fraction ]
      - type: question
        questionIds: [ fraction, sector-area, edging, find-angle ]
      - type: recap
        points:
          - Find the whole circle, then take the fraction.
          - A perimeter includes the two straight sides.

templates:
  - id: name-part
    type: chooseOne
    difficulty: 1
    rows: |
      part | a | b | c | is
      chord | tangent | diameter | arc | joins two points on the edge
      tangent | chord | radius | arc | touches the circle at one point
      sector | segment | chord | tangent | is a slice between two radii
      segment | sector | radius | tangent | is the region cut off by a chord
      arc | chord | tangent | sector | is part of the edge
      radius | diameter | chord | tangent | runs from the centre to the edge
    let: v = [A, P, X]
    prompt: What is the name of the part marked $v?
    diagram: { kind: circle, title: A circle, parts: { $part: $v } }
    options:
      - $Part
      - $A: Look again. This part $is.
      - $B: Look again. This part $is.
      - $C: Look again. This part $is.
    hints:
      - Is it a straight line, a curve or a region?
      - Does it reach the centre?
      - Is it inside the circle, on it or outside it?
    explanation: The $part $is.

  - id: exact-area
    type: expression
    difficulty: 2
    marks: 2
    noCalculator: true
    let: r = 3..15
    prompt: Find the area of this circle in cm². Give the answer in terms of π.
    diagram: { kind: circle, title: A circle, diameter: $(2 * r), unit: cm }
    answer: $(r * r)π
    working:
      - Halve the diameter: $(2 * r) ÷ 2 = $r
      - Square the radius: r ^ 2
      - Write π after the number: $answer
    mistakes:
      - $(4 * r * r)π: diameter-radius
      - $(2 * r)π: wrong-formula

  - id: area-to-edge
    type: parts
    difficulty: 3
    noCalculator: true
    let: r = 3..15
    prompt: A circle has an area of $(r * r)π cm².
    working:
      - The number in front of π is the radius squared
      - Take its square root: √$(r * r) = $r
      - Multiply the diameter by π: $(2 * r)π
    parts:
      - prompt: Find its radius.
        answer: r
        unit: cm
        mistakes:
          - r * r / 2: Undo the square with a square root, not by halving.
      - type: expression
        prompt: Find its circumference in cm, in terms of π.
        answer: $(2 * r)π
        marks: 2
        mistakes:
          - $(r)π: Circumference uses the diameter. Double the radius.
    hints:
      - The number in front of π is the radius squared.
      - Take its square root.
      - Multiply the diameter by π.

  - id: fraction
    type: shade
    difficulty: 1
    noCalculator: true
    let: k = 1..11; r = 4..6
    prompt: This bar stands for a whole circle. Shade the fraction that the sector takes up.
    diagram: { kind: circle, title: A sector, radius: $r, angle: $(30 * k), unit: cm }
    parts: 12
    answer: k / 12
    working:
      - Find the angle for one of the 12 parts: 360 / 12
      - See how many of those make the sector: $(30 * k) ÷ 30 = $k

  - id: sector-area
    difficulty: 2
    marks: 3
    let: r = 4..12; t = 40..160 by 10; k = round(t / 360 * pi * r * r, 1)
    prompt: Find the area of this sector. Use 3.142 or the π key, and round to 1 decimal place.
    diagram: { kind: circle, title: A sector, radius: $r, angle: $t, unit: cm }
    tolerance: 0.1
    unit: cm²
    answer: k
    working:
      - Find the area of the whole circle: π × $r^2 = $(r * r)π
      - Take the fraction, then round: $t ÷ 360 × $(r * r)π = $dp(k, 1)
    mistakes:
      - round(pi * r * r, 1): whole-circle
      - round(t / 180 * pi * r, 1): wrong-formula

  - id: edging
    type: parts
    difficulty: 3
    let: r = 3..9; t = 50..150 by 10; k = round(t / 180 * pi * r, 1)
    prompt: A flower bed is a sector. $name puts edging all the way round it. Use 3.142 or the π key, and round to 1 decimal place.
    diagram: { kind: circle, title: The flower bed, radius: $r, angle: $t, unit: m }
    working:
      - Take the fraction of the circumference: $t ÷ 360 × π × $(2 * r) = $dp(k, 1)
      - Add the two straight sides: $k + $r + $r = $(k + 2 * r)
    parts:
      - prompt: Find the length of the arc.
        answer: k
        unit: m
        marks: 2
        tolerance: 0.1
        mistakes:
          - round(2 * pi * r, 1): whole-circle
      - prompt: Find the total length of edging.
        answer: k + 2 * r
        unit: m
        tolerance: 0.1
        carry: a + 2 * $r

  - id: find-angle
    difficulty: 3
    marks: 2
    let: r = [6, 12, 18]; t = 20..160 by 10; s = t * r * r / 360
    prompt: A sector has a radius of $r cm and an area of $(s)π cm². Find its angle.
    unit: °
    working:
      - Find the area of the whole circle: $(r * r)π
      - Write the sector as a fraction of it: $frac(t / 360)
      - Take that fraction of a full turn: $frac(t / 360) × 360 = $t
    answer: t

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 3
    let: r = 4..12; t = 45..155 by 10; k = round(t / 360 * pi * r * r, 1)
    prompt: Find the area of this sector. Use 3.142 or the π key, and round to 1 decimal place.
    diagram: { kind: circle, title: A sector, radius: $r, angle: $t, unit: cm }
    tolerance: 0.1
    unit: cm²
    answer: k
    working:
      - Find the area of the whole circle: π × $r^2 = $(r * r)π
      - Take the fraction, then round: $t ÷ 360 × $(r * r)π = $dp(k, 1)
    mistakes:
      - round(pi * r * r, 1): whole-circle
      - round(t / 180 * pi * r, 1): wrong-formula

  - id: s2
    type: parts
    difficulty: 3
    pool: sealed
    let: r = 3..9; t = 55..145 by 10; k = round(t / 180 * pi * r, 1)
    prompt: A flower bed is a sector. $name puts edging all the way round it. Use 3.142 or the π key, and round to 1 decimal place.
    diagram: { kind: circle, title: The flower bed, radius: $r, angle: $t, unit: m }
    working:
      - Take the fraction of the circumference: $t ÷ 360 × π × $(2 * r) = $dp(k, 1)
      - Add the two straight sides: $k + $r + $r = $(k + 2 * r)
    parts:
      - prompt: Find the length of the arc.
        answer: k
        unit: m
        marks: 2
        tolerance: 0.1
        mistakes:
          - round(2 * pi * r, 1): whole-circle
      - prompt: Find the total length of edging.
        answer: k + 2 * r
        unit: m
        tolerance: 0.1
        carry: a + 2 * $r
