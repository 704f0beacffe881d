label: Describe shapes and solids
summary: Use the words and labels of geometry, and the properties of triangles, quadrilaterals and solids.
requires: [ functional-maths/coordinates-angles ]
related: [ polygon-angles, functional-maths-1/solids ]
builds: [ measure ]

glossary:
  - { word: parallel, meaning: Always the same distance apart. }
  - { word: perpendicular, meaning: Meeting at a right angle. }
  - { word: vertex, meaning: A corner. The plural is vertices. }
  - { word: diagonal, meaning: A straight line between two corners that are not next to each other. }
  - { word: plane, meaning: A flat surface. }
  - { word: prism, meaning: A solid with the same flat-sided shape all the way through. }

misconceptions:
  - id: wrong-pair
    name: Choosing the wrong pair of equal angles
    repair: In an isosceles triangle, the equal angles are opposite the equal sides.
  - id: all-equal
    name: Taking neighbouring angles to be equal
    repair: In a parallelogram, opposite angles are equal. Angles next to each other add up to 180°.
  - id: edges-vertices
    name: Mixing up faces, edges and vertices
    repair: A face is a flat surface. An edge is a line where two faces meet. A vertex is a corner.

lessons:
  - id: triangles
    title: Labels and triangles
    askedAs: types of triangle, dashes, three letters
    blocks:
      - type: explanation
        heading: How to read a diagram
        text: |-
          Capital letters name the corners, or **vertices**. Side AB joins A to B. **Angle ABC** is the angle at the middle letter, B.

          Small dashes mark equal sides. Arrows mark **parallel** lines. A small square marks **perpendicular** lines, which meet at 90°.

          - An **equilateral** triangle has three equal sides, and three angles of 60°.
          - An **isosceles** triangle has two equal sides. The angles opposite them are equal.
          - A **scalene** triangle has no equal sides.
        plain:
          - Angle ABC is the angle at B.
          - Dashes mark equal sides.
          - Equilateral has three equal sides. Isosceles has two. Scalene has none.
          - Equal angles are opposite equal sides.
        anotherWay: Trace A to B to C with your finger. The place where you turn is angle ABC. Fold an isosceles triangle down the middle, and its two equal angles land on each other.
      - type: example
        heading: A roof frame
        situation: AC = BC, and angle ACB is 100°. Find angle ABC.
        diagram: { kind: polygon, title: A roof frame, angles: [ =40, x=40, 100 ], equal: [ 2, 3 ], corners: ABC }
        steps:
          - The equal sides meet at C. So the equal angles are at A and B.
          - Angles in a triangle add up to 180°. 180 − 100 = 80.
          - 'Share that equally: 80 ÷ 2 = 40.'
        result: Angle ABC is 40°.
      - type: question
        tryIt: true
        questionIds: [ name-angle ]
      - type: question
        questionIds: [ name-angle, isosceles ]
      - type: recap
        points:
          - The middle letter names the angle.
          - Equal sides face equal angles.

  - id: quadrilaterals
    title: Four-sided shapes
    askedAs: kite, rhombus, trapezium
    blocks:
      - type: explanation
        heading: Sort them by their sides
        text: |-
          A **quadrilateral** has four sides. Its angles add up to 360°.

          - A **trapezium** has one pair of parallel sides.
          - A **parallelogram** has two pairs. Its opposite sides and angles are equal.
          - A **rhombus** is a parallelogram with four equal sides.
          - A **rectangle** has four right angles. A **square** also has four equal sides.
          - A **kite** has two pairs of equal sides that are next to each other.

          The **order of rotational symmetry** counts how often a shape fits its outline in one full turn.
        plain:
          - A trapezium has one pair of parallel sides.
          - A parallelogram has two pairs. Its opposite angles are equal.
          - A rhombus has four equal sides.
          - A kite has equal sides next to each other.
          - Rotational symmetry counts the fits in one full turn.
        anotherWay: Push the top of a rectangular frame sideways, and it becomes a parallelogram. Push a square frame, and it becomes a rhombus. The sides keep their lengths.
      - type: diagram
        diagram:
          kind: table
          title: Symmetry and diagonals
          rows:
            - Shape | Mirror lines | Order | Diagonals
            - Square | 4 | 4 | Equal, at 90°
            - Rectangle | 2 | 2 | Equal
            - Rhombus | 2 | 2 | At 90°
            - Parallelogram | 0 | 2 | Halve each other
            - Kite | 1 | 1 | At 90°
        caption: A diagonal joins opposite corners. In the first four shapes, the diagonals cut each other in half.
      - type: example
        heading: A parking bay
        situation: A bay is a parallelogram with one angle of 70°. Find angle x.
        diagram: { kind: polygon, title: A parking bay, angles: [ 70, x=110, =70, =110 ], sides: [ =6, =4 ] }
        steps:
          - The opposite angle is also 70°.
          - The other two share 360 − 140 = 220.
          - 'They are equal: 220 ÷ 2 = 110.'
        result: x = 110°. Neighbouring angles add up to 180°.
      - type: question
        tryIt: true
        questionIds: [ name-shape ]
      - type: question
        questionIds: [ name-shape, parallelogram, finish-kite ]
      - type: recap
        points:
          - Check for parallel sides, equal sides and right angles.
          - Opposite angles of a parallelogram are equal.

  - id: solids
    title: Faces, edges and vertices
    askedAs: corners, 3D
    blocks:
      - type: explanation
        heading: Count in groups
        text: |-
          A **face** is a flat surface, or part of a **plane**. An **edge** is where two faces meet. A **vertex** is a corner.

          A **prism** has two matching ends, joined by rectangles. Count one end, then the other end, then what joins them.

          A **pyramid** has one base, and triangles that meet at a point. Count the base, then what rises from it.

          A cylinder has two flat faces and a curved surface. A cone has one flat face and a curved surface. A sphere has only a curved surface.
        plain:
          - Faces are flat surfaces.
          - Edges are lines where faces meet.
          - Vertices are corners.
          - Count the ends or the base first. Then count the rest.
        anotherWay: Think of a tent. The sheets of fabric are the faces. The poles are the edges. The joints between the poles are the vertices.
      - type: example
        heading: A wedge
        situation: How many faces, edges and vertices does a triangular prism have?
        diagram: { kind: shape, title: A triangular prism, shape: prism, width: =4, height: =3, depth: =6 }
        steps:
          - 'Faces: 2 triangles and 3 rectangles.'
          - 'Edges: 3 at each end, and 3 that join the ends.'
          - 'Vertices: 3 at each end.'
        result: It has 5 faces, 9 edges and 6 vertices.
      - type: question
        tryIt: true
        questionIds: [ count-solid ]
      - type: question
        questionIds: [ count-solid, name-solid ]
      - type: recap
        points:
          - Count in groups.
          - Include the parts that are hidden at the back.

templates:
  - id: name-angle
    difficulty: 1
    let: a = 40..75 by 5; b = 35..80 by 5; c = 180 - a - b
    if: a != b; b != c; a != c
    prompt: Write down the size of angle BCA.
    diagram: { kind: polygon, title: Triangle ABC, angles: [ $a°=$a, $b°=$b, $c°=$c ], corners: ABC }
    unit: °
    answer: c
    hints:
      - Three letters name one angle.
      - Trace from B to C to A.
      - Read the angle at the corner where you turn.
    working:
      - Find the corner with the middle letter
      - Read the angle there: $c°
    mistakes:
      - b: That is at B. Use the middle letter.
      - a: That is at A. Use the middle letter.

  - id: isosceles
    type: parts
    difficulty: 3
    noCalculator: true
    let: c = 30..110 by 4; a = (180 - c) / 2
    prompt: In this triangle, AC = BC. The side AB carries on in a straight line.
    diagram: { kind: polygon, title: Triangle ABC, angles: [ =$a, x=$a, $c°=$c ], equal: [ 2, 3 ], corners: ABC, exterior: y }
    working:
      - Take the top angle from 180°: k = 180 - c
      - Share it between the two equal angles: a = k / 2
      - Use angles on a straight line: 180 - a
    parts:
      - prompt: Find angle x.
        answer: a
        unit: °
        marks: 2
        mistakes:
          - c: wrong-pair
      - prompt: Find angle y.
        answer: 180 - a
        unit: °
        carry: 180 - a

  - id: name-shape
    type: match
    difficulty: 1
    marks: 2
    rows: |
      rh
      Four equal sides, but no right angles
      Two mirror lines, and diagonals at 90°
      Equal sides, and rotational symmetry of order 2
    rows2: |
      ki
      One mirror line, and diagonals at 90°
      Two pairs of equal sides, and none parallel
    rows3: |
      re
      Two mirror lines, and equal diagonals
      Four right angles, and two different lengths
    prompt: Match each shape to its description.
    pairs:
      - Rhombus: $rh
      - Kite: $ki
      - Rectangle: $re
      - Trapezium: Exactly one pair of parallel sides
    hints:
      - Sketch each shape.
      - Mark its equal sides and its parallel sides.
      - Draw its diagonals, and look for mirror lines.
    explanation: A rhombus has four equal sides and two mirror lines. A kite has one mirror line. A rectangle has four right angles and equal diagonals. A trapezium has one pair of parallel sides.

  - id: parallelogram
    difficulty: 2
    marks: 2
    let: a = 48..82; b = 180 - a
    prompt: ABCD is a parallelogram. Find angle ABC.
    diagram: { kind: polygon, title: Parallelogram ABCD, angles: [ $a°=$a, x=$b, =$a, =$b ], sides: [ =6, =4 ], corners: ABCD }
    unit: °
    working:
      - Check whether the angles are opposite or neighbours: $a° and x are neighbours
      - Neighbouring angles add up to 180°: 180 - a
    mistakes:
      - a: all-equal

  - id: finish-kite
    type: plot
    difficulty: 2
    marks: 2
    noCalculator: true
    let: a = -2..2; b = 0..2; k = 1..3; u = 1..2; d = 3..5
    prompt: Three corners of a kite are ($a, $(b + u)), ($(a + k), $b) and ($a, $(b - d)). Its mirror line is vertical. Plot the fourth corner.
    x: [ -5, 5 ]
    given: ($a, $(b + u)) ($(a + k), $b) ($a, $(b - d))
    join: shape
    answer: ($(a - k), $b)
    working:
      - The mirror line joins the top and bottom corners
      - Count from that line to the right corner: k
      - Go the same distance to the left: $answer
    hints:
      - The mirror line joins the top and bottom corners.
      - Count from that line to the right corner.
      - Go the same distance to the left.

  - id: count-solid
    difficulty: 2
    marks: 1
    let: 'n = 3..8; k = 0..1; j = 1..3; f = n + 1 + k; e = (2 + k) * n; v = k = 1 ? 2 * n : n + 1'
    prompt: $if(k = 1, Each end of a prism, The base of a pyramid) has $n sides. How many $pick(j, faces, edges, vertices) does the solid have?
    working:
      - Count those on $if(k = 1, the two ends, the base): 's = j = 1 ? 1 + k : (1 + k) * n'
      - Count any others: 't = j = 3 ? 1 - k : n'
      - Add them: s + t
    hints:
      - Sketch the solid.
      - Count those on $if(k = 1, the two ends, the base) first.
      - Then add any others. Include those at the back.
    mistakes:
      - 'j = 2 ? v : e': edges-vertices

  - id: name-solid
    type: match
    difficulty: 1
    noCalculator: true
    rows: |
      co
      One flat face and one curved surface
      A curved surface that comes to a point
    rows2: |
      py
      5 faces and 5 vertices
      8 edges
      4 triangles and one other face
    rows3: |
      cu
      12 edges
      6 faces and 8 vertices
    prompt: Match each solid to its description.
    pairs:
      - Cone: $co
      - Square-based pyramid: $py
      - Cuboid: $cu
      - Cylinder: Two flat faces and one curved surface
    hints:
      - Think of an object with each shape.
      - Start with the two that have a curved surface.
      - For the others, count the base first.
    explanation: A cone has one flat face and a point. A cylinder has two flat faces. A square-based pyramid has 5 faces, 8 edges and 5 vertices. A cuboid has 6 faces, 12 edges and 8 vertices.

  - id: s1
    type: parts
    difficulty: 3
    pool: sealed
    noCalculator: true
    let: c = 32..112 by 4; a = (180 - c) / 2
    prompt: In this triangle, AC = BC. The side AB carries on in a straight line.
    diagram: { kind: polygon, title: Triangle ABC, angles: [ =$a, x=$a, $c°=$c ], equal: [ 2, 3 ], corners: ABC, exterior: y }
    working:
      - Take the top angle from 180°: k = 180 - c
      - Share it between the two equal angles: a = k / 2
      - Use angles on a straight line: 180 - a
    parts:
      - prompt: Find angle x.
        answer: a
        unit: °
        marks: 2
        mistakes:
          - c: wrong-pair
      - prompt: Find angle y.
        answer: 180 - a
        unit: °
        carry: 180 - a

  - id: s2
    difficulty: 2
    pool: sealed
    marks: 2
    let: a = 98..130; b = 180 - a
    prompt: ABCD is a parallelogram. Find angle ABC.
    diagram: { kind: polygon, title: Parallelogram ABCD, angles: [ $a°=$a, x=$b, =$a, =$b ], sides: [ =6, =4 ], corners: ABCD }
    unit: °
    working:
      - Check whether the angles are opposite or neighbours: $a° and x are neighbours
      - Neighbouring angles add up to 180°: 180 - a
    mistakes:
      - a: all-equal
