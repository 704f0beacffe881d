label: Find sides with trigonometry
summary: Label a right-angled triangle, choose sine, cosine or tangent, and find a missing side.
requires: [ pythagoras, similar-shapes, rearranging ]
related: [ trig-angles ]
builds: [ advanced-maths, measure ]

glossary:
  - { word: opposite, meaning: The side across from the angle that you are using. }
  - { word: adjacent, meaning: The side next to the angle that is not the hypotenuse. }
  - { word: sine, meaning: Opposite divided by hypotenuse. Its short name is sin. }
  - { word: cosine, meaning: Adjacent divided by hypotenuse. Its short name is cos. }
  - { word: tangent, meaning: Opposite divided by adjacent. Its short name is tan. }
  - { word: SOHCAHTOA, meaning: A way to remember the three ratios. Sin is Opposite ÷ Hypotenuse. Cos is Adjacent ÷ Hypotenuse. Tan is Opposite ÷ Adjacent. }
  - { word: trigonometry, meaning: The maths that links the sides and angles of a triangle. }

misconceptions:
  - id: wrong-ratio
    name: Choosing the wrong ratio
    repair: Label the sides from the marked angle. Choose the ratio that has both the side you know and the side you want.
  - id: times-not-divide
    name: Multiplying when the unknown is on the bottom
    repair: When the missing side is the bottom of the ratio, divide the known side by the sin, cos or tan.

lessons:
  - id: label
    title: Label the sides and choose a ratio
    askedAs: which to use, sin, cos or tan, which side is which, theta
    blocks:
      - type: explanation
        heading: The angle fixes the shape
        text: |-
          All right-angled triangles with a 30° angle are similar. In each one, the side across from 30° is half of the longest side. A calculator knows such ratios for every angle.

          Label the sides from the marked angle. The **hypotenuse** faces the right angle. The **opposite** faces the marked angle. The **adjacent** is the one left.

          - Sine, or **sin** = opposite ÷ hypotenuse
          - Cosine, or **cos** = adjacent ÷ hypotenuse
          - Tangent, or **tan** = opposite ÷ adjacent

          The first letters spell **SOH CAH TOA**.
        plain:
          - The hypotenuse is across from the right angle.
          - The opposite is across from the marked angle.
          - The adjacent is the third side.
          - Sin uses opposite and hypotenuse.
          - Cos uses adjacent and hypotenuse.
          - Tan uses opposite and adjacent.
        anotherWay: Stand at the foot of a ramp. The slope that you walk up is the hypotenuse. The ground under it is the adjacent. The height at the far end is the opposite.
      - type: diagram
        diagram:
          kind: polygon
          title: The sides, named from angle x
          angles: [ x=35, 90, =55 ]
          sides: [ Adjacent, Opposite, Hypotenuse ]
        caption: If you use the top angle instead, the opposite and the adjacent swap.
      - type: example
        heading: Choose the ratio
        situation: You know the slope of a roof, and want its height, h. Which ratio do you use?
        diagram: { kind: polygon, title: Half of a roof, angles: [ 40°=40, 90, =50 ], sides: [ '', h, 5 m ] }
        steps:
          - The 5 m side faces the right angle. It is the hypotenuse.
          - h faces the 40° angle. It is the opposite.
          - O and H are together in SOH.
        result: Use sin.
      - type: question
        tryIt: true
        questionIds: [ label ]
      - type: question
        questionIds: [ label, choose ]
      - type: recap
        points:
          - Label the sides from the marked angle.
          - Choose the ratio that has your two sides.

  - id: multiply
    title: Find a side by multiplying
    askedAs: calculator gives, wrong answer, degrees mode
    blocks:
      - type: explanation
        heading: The ratio is a multiplier
        text: |-
          sin 40° is about 0.64. So the opposite side is about 0.64 **times** the hypotenuse.

          When the missing side is the **top** of the ratio, multiply.

          - Opposite = hypotenuse × sin of the angle.
          - Adjacent = hypotenuse × cos of the angle.
          - Opposite = adjacent × tan of the angle.

          Use a scientific calculator, set to **degrees**. To test it, check that sin 30 gives 0.5. Round only at the end.
        plain:
          - Label the sides. Choose the ratio.
          - If the missing side is the top of the ratio, multiply.
          - Check that the calculator is in degrees.
          - Round at the end.
        anotherWay: Picture a small triangle with a hypotenuse of 1. Its height is the sin of the angle, and its base is the cos. Your triangle is an enlargement of that one.
      - type: example
        heading: The height of a roof
        situation: A rafter is 5 m long, at 40° to the level. How high does it rise?
        diagram: { kind: polygon, title: Half of a roof, angles: [ 40°=40, 90, =50 ], sides: [ '', h, 5 m ] }
        steps:
          - h is the opposite, and 5 m is the hypotenuse. Use sin.
          - sin 40° = h ÷ 5.
          - 'Multiply both sides by 5: h = 5 × sin 40°.'
        result: It rises 3.2 m, to 1 decimal place.
      - type: question
        tryIt: true
        questionIds: [ given-value ]
      - type: question
        questionIds: [ given-value, find-side, tree ]
      - type: recap
        points:
          - Label, choose, write, solve.
          - If the unknown is on top, multiply.

  - id: divide
    title: Find a side by dividing
    askedAs: x on the bottom, when to divide
    blocks:
      - type: explanation
        heading: When the unknown is on the bottom
        text: |-
          Sometimes the missing side is the **bottom** of the ratio, as in sin 30° = 4 ÷ x.

          Multiply both sides by x. Then divide both by sin 30°. You get **x = 4 ÷ sin 30°**.

          So when the unknown is on the bottom, **divide the known side** by the sin, cos or tan.

          Check your answer. The hypotenuse must be the longest side.
        plain:
          - Write the ratio with your two sides in it.
          - If the missing side is on the bottom, divide.
          - Divide the known side by the sin, cos or tan.
          - Check that the hypotenuse is longest.
        anotherWay: Try it with easy numbers. If 2 = 6 ÷ x, then x = 6 ÷ 2. The x and the 2 swap places. The x and the sine swap in the same way.
      - type: example
        heading: A conveyor belt
        situation: A belt must lift boxes 3 m, at an angle of 25°. How long is the slope?
        diagram: { kind: polygon, title: The belt, angles: [ 25°=25, 90, =65 ], sides: [ '', 3 m, x ] }
        steps:
          - 3 m is the opposite, and x is the hypotenuse. Use sin.
          - sin 25° = 3 ÷ x.
          - x = 3 ÷ sin 25°.
        result: The slope is 7.1 m long, to 1 decimal place.
      - type: question
        tryIt: true
        questionIds: [ which-sum ]
      - type: question
        questionIds: [ which-sum, hypotenuse ]
      - type: recap
        points:
          - If the unknown is on the bottom, divide.
          - Check that the size makes sense.

templates:
  - id: label
    type: match
    difficulty: 1
    noCalculator: true
    rows: |
      p | q | r
      a | b | c
      r | p | q
      y | z | x
      f | d | e
    let: t = 30..55 by 5; k = 0..1
    prompt: Name each side, working from the marked angle of $(k * t + (1 - k) * (90 - t))°.
    diagram:
      kind: polygon
      title: A right-angled triangle
      angles: [ '$if(k > 0, $t°)=$t', 90, '$if(k < 1, $(90 - t)°)=$(90 - t)' ]
      sides: [ $p, $q, $r ]
    pairs:
      - Side $r: Hypotenuse
      - Side $if(k = 1, $q, $p): Opposite
      - Side $if(k = 1, $p, $q): Adjacent
    hints:
      - Start with the longest one.
      - Which one does not touch the marked angle?
      - The last one joins the marked angle to the right angle.
    explanation: Side $r faces the right angle, so it is the hypotenuse. Side $if(k = 1, $q, $p) faces the marked angle, so it is the opposite. The third side is the adjacent.

  - id: choose
    type: chooseOne
    difficulty: 2
    let: t = 25..60 by 5; n = 5..14; k = 1..3
    prompt: Which ratio links the marked angle, the known side and x?
    diagram:
      kind: polygon
      title: A right-angled triangle
      angles: [ $t°=$t, 90, =$(90 - t) ]
      sides: [ '$pick(k, , x, $n cm)', '$pick(k, x, , x)', '$pick(k, $n cm, $n cm, )' ]
    options:
      - $pick(k, Sine, Cosine, Tangent)
      - $pick(k, Cosine, Tangent, Sine): wrong-ratio
      - $pick(k, Tangent, Sine, Cosine): wrong-ratio
    hints:
      - Label the three sides.
      - Ignore the side that has no label.
      - Find the other two in SOH CAH TOA.
    explanation: The two sides are the $pick(k, opposite and the hypotenuse, adjacent and the hypotenuse, opposite and the adjacent). That is $pick(k, SOH, CAH, TOA).

  - id: given-value
    difficulty: 1
    marks: 2
    noCalculator: true
    rows: |
      t | s
      30 | 0.5
      37 | 0.6
      53 | 0.8
      64 | 0.9
    let: h = 4..20 by 2
    prompt: Find x. Use sin $t° = $s.
    diagram: { kind: polygon, title: A right-angled triangle, angles: [ $t°=$t, 90, =$(90 - t) ], sides: [ '', x, $h cm ] }
    unit: cm
    working:
      - x is the opposite, which is the top of the ratio
      - Multiply the hypotenuse by the sine: h * s
    mistakes:
      - h / s: The opposite must be shorter than the hypotenuse. Multiply.

  - id: find-side
    difficulty: 2
    marks: 2
    let: 't = 24..66; h = 6..18; k = 0..1; s = round(h * sin(t), 1); c = round(h * cos(t), 1); x = k = 1 ? s : c'
    if: abs(t - 45) > 2
    prompt: Find x, to 1 decimal place.
    diagram:
      kind: polygon
      title: A right-angled triangle
      angles: [ $t°=$t, 90, =$(90 - t) ]
      sides: [ '$if(k < 1, x)', '$if(k > 0, x)', $h cm ]
    tolerance: 0.05
    unit: cm
    answer: x
    working:
      - Label the sides, and choose the ratio: $if(k = 1, opposite and hypotenuse need sin, adjacent and hypotenuse need cos)
      - Multiply, then round: $h × $if(k = 1, sin, cos) $t° = $dp(x, 1)
    mistakes:
      - s + c - x: wrong-ratio

  - id: tree
    type: parts
    difficulty: 3
    let: t = 28..52; d = 12..30; e = 1.5..1.8 by 0.1; x = round(d * tan(t), 1)
    prompt: $name stands on level ground, $d m from a tree. $He looks up at $t° to see its top. $His eyes are $e m above the ground. Round to 1 decimal place.
    diagram: { kind: polygon, title: From eye level to the top, angles: [ $t°=$t, 90, =$(90 - t) ], sides: [ $d m, x, '' ] }
    working:
      - Opposite and adjacent need tan: $d × tan $t° = $dp(x, 1)
      - Add the height of the eyes: $x + $e = $(x + e)
    parts:
      - prompt: Find x.
        answer: x
        unit: m
        marks: 2
        tolerance: 0.05
        mistakes:
          - round(d * sin(t), 1): wrong-ratio
      - prompt: How tall is the tree?
        answer: x + e
        unit: m
        tolerance: 0.05
        carry: a + $e

  - id: which-sum
    type: chooseOne
    difficulty: 2
    noCalculator: true
    let: t = 25..60 by 5; n = 4..15
    if: t != 45
    prompt: Which calculation gives x?
    diagram: { kind: polygon, title: A right-angled triangle, angles: [ $t°=$t, 90, =$(90 - t) ], sides: [ $n cm, '', x ] }
    options:
      - $n ÷ cos $t°
      - $n × cos $t°: times-not-divide
      - $n ÷ sin $t°: wrong-ratio
      - $n × tan $t°: That gives the opposite side.
    hints:
      - Name the two labelled sides.
      - Write the ratio with x in it.
      - Is x on the top or on the bottom?
    explanation: The sides are the adjacent and the hypotenuse, so cos $t° = $n ÷ x. The unknown is on the bottom, so divide.

  - id: hypotenuse
    difficulty: 3
    marks: 3
    let: t = 25..62; n = 3..12; x = round(n / sin(t), 1)
    prompt: A straight wire runs from the top of an upright pole to level ground. The pole is $n m tall. The wire meets the ground at $t°. Find the length of the wire, to 1 decimal place.
    diagram: { kind: polygon, title: The pole and the wire, angles: [ $t°=$t, 90, =$(90 - t) ], sides: [ '', $n m, x ] }
    tolerance: 0.05
    unit: m
    answer: x
    working:
      - Write the ratio: sin $t° = $n ÷ x
      - Divide, then round: $n ÷ sin $t° = $dp(x, 1)
    mistakes:
      - round(n * sin(t), 1): times-not-divide
      - round(n / cos(t), 1): wrong-ratio

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 2
    let: 't = 24..66; h = 19..30; k = 0..1; s = round(h * sin(t), 1); c = round(h * cos(t), 1); x = k = 1 ? s : c'
    if: abs(t - 45) > 2
    prompt: Find x, to 1 decimal place.
    diagram:
      kind: polygon
      title: A right-angled triangle
      angles: [ $t°=$t, 90, =$(90 - t) ]
      sides: [ '$if(k < 1, x)', '$if(k > 0, x)', $h cm ]
    tolerance: 0.05
    unit: cm
    answer: x
    working:
      - Label the sides, and choose the ratio: $if(k = 1, opposite and hypotenuse need sin, adjacent and hypotenuse need cos)
      - Multiply, then round: $h × $if(k = 1, sin, cos) $t° = $dp(x, 1)
    mistakes:
      - s + c - x: wrong-ratio

  - id: s2
    difficulty: 3
    pool: sealed
    marks: 3
    let: t = 25..62; n = 13..18; x = round(n / sin(t), 1)
    prompt: A straight wire runs from the top of an upright pole to level ground. The pole is $n m tall. The wire meets the ground at $t°. Find the length of the wire, to 1 decimal place.
    diagram: { kind: polygon, title: The pole and the wire, angles: [ $t°=$t, 90, =$(90 - t) ], sides: [ '', $n m, x ] }
    tolerance: 0.05
    unit: m
    answer: x
    working:
      - Write the ratio: sin $t° = $n ÷ x
      - Divide, then round: $n ÷ sin $t° = $dp(x, 1)
    mistakes:
      - round(n * sin(t), 1): times-not-divide
      - round(n / cos(t), 1): wrong-ratio
