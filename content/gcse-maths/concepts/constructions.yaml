label: Use constructions and loci
summary: Construct bisectors, perpendiculars and triangles with compasses, and find the points that follow a rule.
requires: [ shape-properties, functional-maths/scale ]
related: [ similar-shapes, parallel-lines ]
builds: [ measure ]

glossary:
  - { word: bisect, meaning: Cut exactly in half. }
  - { word: arc, meaning: Part of a circle. }
  - { word: perpendicular bisector, meaning: The line that cuts another in half at a right angle. }
  - { word: locus, meaning: All the points that follow a rule. The plural is loci. }
  - { word: equidistant, meaning: The same distance from each. }

misconceptions:
  - id: which-bisector
    name: Mixing up the two bisectors
    repair: For the same distance from two points, use the perpendicular bisector. For the same distance from two lines, use the angle bisector.
  - id: scale-way
    name: Using the scale the wrong way
    repair: A plan is smaller than the real place. Divide the real distance by what 1 cm stands for.

lessons:
  - id: bisect
    title: Cut a line or an angle in half
    askedAs: compasses, rub out arcs
    blocks:
      - type: explanation
        heading: Compasses mark equal distances
        text: |-
          Every point on an arc is the same distance from the compass point. That is why constructions work.

          The **perpendicular bisector** of AB cuts it in half at 90°.

          1. Open the compasses to more than half of AB.
          2. From A, draw arcs above and below the line.
          3. Keep the same width, and do the same from B.
          4. Rule a line through the two crossings.

          Try it on paper. **Leave your arcs showing**, because they earn marks.
        plain:
          - Bisect means cut in half.
          - Open the compasses to more than half of the line.
          - Draw arcs from both ends, with the same width.
          - Join the two places where the arcs cross.
          - Do not rub out the arcs.
        anotherWay: Two people stand apart, each with a rope of the same length. The tight ropes can meet in two places. A line through those places runs exactly halfway between the people.
      - type: diagram
        diagram:
          kind: plot
          title: The arcs cross at P and Q
          x: [ 0, 8 ]
          y: [ 0, 8 ]
          line: (4,0) (4,8)
          shapes: [ { corners: 'A(1,4) Q(4,1) B(7,4) P(4,7)' } ]
        caption: P and Q are each the same distance from A and from B. So is every point on the line through them.
      - type: example
        heading: Bisect an angle
        situation: A joiner must cut a 70° corner exactly in half, without a protractor.
        diagram: { kind: angles, title: The bisector makes two equal angles, angles: [ 35, 35 ] }
        steps:
          - Put the compass point on the corner. Draw an arc across both arms.
          - From each place where it crosses an arm, draw an arc inside the angle. Use the same width for both.
          - Rule a line from the corner through the point where those two arcs cross.
        result: This line is the angle bisector. Each half is 35°.
      - type: question
        tryIt: true
        questionIds: [ bisector-steps ]
      - type: question
        questionIds: [ bisector-steps, draw-bisector ]
      - type: recap
        points:
          - Keep the same width for each pair of arcs.
          - Leave the arcs on the page.

  - id: perpendicular
    title: Perpendiculars and triangles
    askedAs: draw a triangle, right angle from a point
    blocks:
      - type: explanation
        heading: Use the same arcs again
        text: |-
          The **shortest distance** from a point to a line meets the line at 90°.

          To construct that perpendicular from a point P:

          1. From P, draw an arc that cuts the line in two places.
          2. Construct the perpendicular bisector of those two places.

          The same steps work when P is on the line.

          Arcs also find the third corner of a triangle. If you make all three sides equal, you have constructed an angle of **60°**.
        plain:
          - The shortest way to a line meets it at a right angle.
          - From the point, draw an arc that cuts the line twice.
          - Bisect the part between those two cuts.
          - For a triangle, draw the base. Then draw an arc from each end.
        anotherWay: To cross a road by the shortest route, you walk straight across. Your path is perpendicular to the kerb. Any slanting path is longer.
      - type: example
        heading: Construct a triangle
        situation: Construct triangle ABC, with AB = 7 cm, AC = 5 cm and BC = 6 cm.
        diagram: { kind: polygon, title: The finished triangle, sides: [ 7, 6, 5 ], unit: cm, corners: ABC }
        steps:
          - Rule the base AB, 7 cm long.
          - Set the compasses to 5 cm. Draw an arc from A.
          - Set them to 6 cm. Draw an arc from B.
          - The arcs cross at C. Join C to A and to B.
        result: C is exactly 5 cm from A and 6 cm from B.
      - type: question
        tryIt: true
        questionIds: [ triangle-arcs ]
      - type: question
        questionIds: [ triangle-arcs, shortest ]
      - type: recap
        points:
          - The perpendicular is the shortest route to a line.
          - Two arcs fix the third corner of a triangle.

  - id: loci
    title: Points that follow a rule
    askedAs: loci, shade the region
    blocks:
      - type: explanation
        heading: Four rules, four shapes
        text: |-
          A **locus** is all the points that follow a rule.

          - A fixed distance from a **point**: a circle.
          - A fixed distance from a **straight line with two ends**: two parallel lines, joined by half circles.
          - The same distance from **two points**: their perpendicular bisector.
          - The same distance from **two lines that meet**: the angle bisector.

          "Less than 3 m from P" is the inside of a circle. With two rules, draw both. Then shade the region that fits both.
        plain:
          - A locus is all the points that follow a rule.
          - A fixed distance from a point gives a circle.
          - The same distance from two points gives a perpendicular bisector.
          - The same distance from two lines gives an angle bisector.
        anotherWay: A goat on a tight rope walks in a circle round its post. That path is a locus. The grass that it can reach is the region inside.
      - type: example
        heading: Place a bench
        situation: A bench must be nearer to gate A than to gate B. It must also be within 6 m of A. On the plan, 1 cm stands for 2 m.
        diagram: { kind: plot, title: The bisector between the gates, x: [ 0, 8 ], y: [ 0, 6 ], points: 'A(2,3) B(6,3)', line: '(4,0) (4,6)' }
        steps:
          - Draw the perpendicular bisector of AB. Keep the side with A.
          - 'Change 6 m to the scale: 6 ÷ 2 = 3 cm.'
          - Draw a circle of radius 3 cm round A.
        result: Shade the part of the circle that is on A's side of the bisector.
      - type: question
        tryIt: true
        questionIds: [ which-locus ]
      - type: question
        questionIds: [ which-locus, sprinkler ]
      - type: recap
        points:
          - Turn each rule into a line or a circle.
          - Shade where all the rules are true.

templates:
  - id: bisector-steps
    type: order
    difficulty: 1
    noCalculator: true
    let: n = 6..14; k = 1..2
    prompt: Line AB is $n cm long. Put these steps in order to construct its perpendicular bisector.
    items:
      - Open the compasses to $(ceil(n / 2) + k) cm
      - Draw the first arcs, from A
      - Keep that width, and draw arcs from B
      - Rule a line through both crossings
    hints:
      - You need the right width before you draw.
      - The two sets of arcs must match.
      - The ruler comes last.
    explanation: Set the width to more than half of AB. Draw matching arcs from each end. Then join the two crossings.

  - id: draw-bisector
    type: plot
    difficulty: 2
    marks: 2
    let: m = -2..2; k = 1..3; b = -3..3
    prompt: A is ($(m - k), $b) and B is ($(m + k), $b). Draw the perpendicular bisector of AB.
    x: [ -5, 5 ]
    given: ($(m - k), $b) ($(m + k), $b)
    answer: x = $m
    working:
      - Find the point halfway between A and B: ($m, $b)
      - AB is level, so the bisector goes straight up
      - Plot a second point directly above or below the first
    hints:
      - Find the point halfway between A and B.
      - AB is level, so the bisector goes straight up.
      - Plot a second point directly above or below the first.

  - id: triangle-arcs
    type: gaps
    difficulty: 1
    let: a = 8..11; b = 4..7; c = 5..7
    if: b != c; b + c > a + 1
    prompt: You are constructing this triangle. You have drawn AB.
    diagram: { kind: polygon, title: Triangle ABC, sides: [ $a cm=$a, $b cm=$b, $c cm=$c ], corners: ABC }
    text: From A, draw an arc of radius [$c|$b|$a] cm. From B, draw an arc of radius [$b|$c|$a] cm. C is where the arcs [cross|end|start].
    working:
      - The arc from A must reach C: $c cm
      - The arc from B must reach C too: $b cm
      - C has to lie on both arcs
    hints:
      - The arc from A must reach C.
      - The arc from B must reach C too.
      - C has to lie on both arcs.

  - id: shortest
    type: plot
    difficulty: 2
    marks: 2
    noCalculator: true
    let: a = -3..3; b = 1..4; c = -4..-1
    prompt: A straight pipe runs from (−5, $c) to (5, $c). A tap is at ($a, $b). Plot the point on the pipe that is nearest to the tap.
    x: [ -5, 5 ]
    given: (-5, $c) (5, $c) ($a, $b)
    answer: ($a, $c)
    working:
      - The shortest route meets the pipe at a right angle
      - The pipe is level, so go straight down from the tap
      - Stop at the pipe: $answer
    hints:
      - The shortest route meets the pipe at a right angle.
      - The pipe is level, so go straight down from the tap.
      - Stop at the pipe.

  - id: which-locus
    type: match
    difficulty: 2
    marks: 2
    rows: |
      two | walls
      two trees | two fences that meet
      two masts | two walls that meet
      two towns | two roads that meet
    let: n = 2..9
    prompt: Match each rule to its locus.
    pairs:
      - $n m from a post: A circle
      - The same distance from $two: A perpendicular bisector
      - The same distance from $walls: An angle bisector
      - $n m from a straight rail: Two lines joined by half circles
    misconception: which-bisector
    hints:
      - Decide whether each thing is a point or a line.
      - Sketch a few places that follow the rule.
      - Join them up, and look at the shape.
    explanation: One point gives a circle. Two points give a perpendicular bisector. Two lines give an angle bisector. One rail gives parallel lines with rounded ends.

  - id: sprinkler
    type: parts
    difficulty: 3
    let: s = [2, 4, 5]; r = 2.5..6 by 0.5; k = [-1, -0.5, 0.5, 1]; d = r + k
    prompt: A sprinkler waters everything within $(r * s) m. On a plan, 1 cm stands for $s m. A rose is $d cm from the sprinkler on the plan.
    working:
      - Change the reach to the scale: $(r * s) ÷ $s = $r
      - Think of every point at that distance
      - Compare the rose's distance with the reach: $d cm is $if(k < 0, inside, outside) the circle
    parts:
      - type: chooseOne
        prompt: What shape is the watered region?
        options:
          - A circle
          - A square: The corners of a square are further from the centre than its sides are.
          - A straight strip: That is the region near a line. A sprinkler is a point.
      - prompt: How far does the water reach on the plan?
        answer: r
        unit: cm
        mistakes:
          - r * s * s: scale-way
      - type: chooseOne
        prompt: Is the rose watered?
        options:
          - $if(k < 0, Yes, No)
          - $if(k < 0, No, Yes): Compare $d cm with the reach on the plan.

  - id: s1
    type: parts
    difficulty: 3
    pool: sealed
    let: s = [2, 4, 5]; r = 6.5..9 by 0.5; k = [-1, -0.5, 0.5, 1]; d = r + k
    prompt: A sprinkler waters everything within $(r * s) m. On a plan, 1 cm stands for $s m. A rose is $d cm from the sprinkler on the plan.
    working:
      - Change the reach to the scale: $(r * s) ÷ $s = $r
      - Think of every point at that distance
      - Compare the rose's distance with the reach: $d cm is $if(k < 0, inside, outside) the circle
    parts:
      - type: chooseOne
        prompt: What shape is the watered region?
        options:
          - A circle
          - A square: The corners of a square are further from the centre than its sides are.
          - A straight strip: That is the region near a line. A sprinkler is a point.
      - prompt: How far does the water reach on the plan?
        answer: r
        unit: cm
        mistakes:
          - r * s * s: scale-way
      - type: chooseOne
        prompt: Is the rose watered?
        options:
          - $if(k < 0, Yes, No)
          - $if(k < 0, No, Yes): Compare $d cm with the reach on the plan.

  - id: s2
    type: plot
    difficulty: 2
    pool: sealed
    marks: 2
    let: m = -2..2; k = 1..3; b = [-5, -4, 4, 5]
    prompt: A is ($(m - k), $b) and B is ($(m + k), $b). Draw the perpendicular bisector of AB.
    x: [ -5, 5 ]
    given: ($(m - k), $b) ($(m + k), $b)
    answer: x = $m
    working:
      - Find the point halfway between A and B: ($m, $b)
      - AB is level, so the bisector goes straight up
      - Plot a second point directly above or below the first
    hints:
      - Find the point halfway between A and B.
      - AB is level, so the bisector goes straight up.
      - Plot a second point directly above or below the first.
