label: Find angles and use exact values
summary: Find an angle from two sides, and use the exact values of sine, cosine and tangent without a calculator.
requires: [ trig-sides ]
related: [ pythagoras, parallel-lines ]
builds: [ advanced-maths, measure ]

glossary:
  - { word: inverse sine, meaning: The calculator function that turns a sine back into its angle. }
  - { word: angle of elevation, meaning: The angle up from the level. }
  - { word: angle of depression, meaning: The angle down from the level. }
  - { word: exact value, meaning: 'A value written as a fraction or a root, with no rounding.' }

misconceptions:
  - id: ratio-not-angle
    name: Giving the ratio instead of the angle
    repair: That is the ratio of the sides. Use the inverse function to turn it into an angle.
  - id: other-angle
    name: Finding the other angle
    repair: That is the third angle of the triangle. Label the sides from the angle that you want.

lessons:
  - id: angles
    title: Find an angle
    askedAs: shift button, sin to the minus 1, missing angle
    blocks:
      - type: explanation
        heading: Go from the ratio back to the angle
        text: |-
          sin turns an angle into a ratio. **Inverse sin** turns the ratio back into the angle. It is written sin⁻¹. On most calculators, press SHIFT and then sin.

          1. Label the two known sides, from the angle that you want.
          2. Choose sin, cos or tan.
          3. Put the division in brackets, and use the inverse.

          An angle of **elevation** is measured up from the level. An angle of **depression** is measured down from it.
        plain:
          - Label the two sides that you know.
          - Choose sin, cos or tan.
          - Divide the sides in the right order.
          - Use the inverse key to get the angle.
        anotherWay: Imagine a long table with angles on the left and their ratios on the right. The tan key reads from left to right. The inverse key finds your ratio, and reads back to the angle.
      - type: example
        heading: The slope of some stairs
        situation: Stairs rise 3 m over a level distance of 4 m. Find their angle.
        diagram: { kind: polygon, title: The stairs, angles: [ x=36.9, 90, =53.1 ], sides: [ 4 m, 3 m, '' ] }
        steps:
          - 3 m is the opposite, and 4 m is the adjacent. Use tan.
          - tan x = 3 ÷ 4, which is 0.75.
          - x = tan⁻¹(0.75).
        result: The angle is 36.9°, to 1 decimal place.
      - type: question
        tryIt: true
        questionIds: [ write-ratio ]
      - type: question
        questionIds: [ write-ratio, tan-angle, set-angle, rafter ]
      - type: recap
        points:
          - Use an inverse function to find an angle.
          - Put the division in brackets.

  - id: exact
    title: Exact values
    askedAs: no calculator, 30, 45, 60, learn the table
    blocks:
      - type: explanation
        heading: A few values to know without a calculator
        text: |-
          Cut an equilateral triangle with sides of 2 in half. You get sides of 1, √3 and 2, with angles of 30° and 60°. So **sin 30° = 1/2**, and **cos 60° = 1/2**.

          Cut a square from corner to corner. The two shorter sides are equal, so **tan 45° = 1**.

          There is a pattern for 0°, 30°, 45°, 60° and 90°. The sines are √0, √1, √2, √3 and √4, each divided by 2. The cosines are the same list backwards.
        plain:
          - sin 30° and cos 60° are both one half.
          - tan 45° is 1.
          - The sines rise from 0 to 1.
          - The cosines are the same values in reverse order.
        anotherWay: Hold up one hand. Call the digits 0°, 30°, 45°, 60° and 90°, starting at the thumb. Fold one down, and count the digits before it. The sine is the root of that count, divided by 2.
      - type: diagram
        diagram:
          kind: table
          title: Exact values
          rows:
            - Angle | sin | cos | tan
            - 0° | 0 | 1 | 0
            - 30° | 1/2 | √3 ÷ 2 | 1 ÷ √3
            - 45° | √2 ÷ 2 | √2 ÷ 2 | 1
            - 60° | √3 ÷ 2 | 1/2 | √3
            - 90° | 1 | 0 | None
        caption: Each tan is the sin divided by the cos.
      - type: example
        heading: No calculator
        situation: A slide is 8 m long, at 30° to the ground. How high is its top?
        diagram: { kind: polygon, title: The slide, angles: [ 30°=30, 90, =60 ], sides: [ '', h, 8 m ] }
        steps:
          - h = 8 × sin 30°.
          - sin 30° is exactly 1/2.
          - Half of 8 is 4.
        result: The top is 4 m high.
      - type: question
        tryIt: true
        questionIds: [ values ]
      - type: question
        questionIds: [ values, half, exact-side ]
      - type: recap
        points:
          - sin 30° = cos 60° = 1/2.
          - tan 45° = 1.
          - The cosines are the sines in reverse.

templates:
  - id: write-ratio
    type: fraction
    difficulty: 1
    noCalculator: true
    rows: |
      p | q | r
      4 | 3 | 5
      12 | 5 | 13
      15 | 8 | 17
      3 | 4 | 5
      21 | 20 | 29
    let: 'k = 1..3; t = k = 2 ? p : q; u = k = 3 ? p : r'
    prompt: Write $pick(k, sin, cos, tan) x as a fraction.
    diagram: { kind: polygon, title: A right-angled triangle, sides: [ $p cm=$p, $q cm=$q, $r cm=$r ], angles: [ x, 90 ] }
    answer: t / u
    working:
      - Label the sides from x
      - Recall the ratio: $pick(k, opposite over hypotenuse, adjacent over hypotenuse, opposite over adjacent)
      - Put in the lengths: $t/$u

  - id: tan-angle
    difficulty: 2
    marks: 3
    let: a = 6..15; b = 4..12; t = round(atan(b / a), 1)
    if: a != b
    prompt: Find angle x, to 1 decimal place.
    diagram: { kind: polygon, title: A right-angled triangle, angles: [ x=$t, 90, =$(90 - t) ], sides: [ $a cm, $b cm, '' ] }
    tolerance: 0.05
    unit: °
    answer: t
    working:
      - Choose the ratio: tan x = $b ÷ $a
      - Use the inverse, then round: tan⁻¹($b ÷ $a) = $dp(t, 1)°
    mistakes:
      - 90 - t: other-angle
      - b / a: ratio-not-angle

  - id: set-angle
    type: protractor
    difficulty: 2
    marks: 2
    let: t = 20..70 by 5; h = [10, 20, 25]; b = round(h * sin(t), 1)
    if: t != 45
    prompt: A right-angled triangle has a hypotenuse of $h cm. The side opposite angle x is $b cm. Work out x to the nearest degree, and set the protractor to it.
    answer: t
    working:
      - Choose the ratio: sin x = $b ÷ $h
      - Use the inverse, then round: sin⁻¹($b ÷ $h) = $t°
    mistakes:
      - 90 - t: other-angle

  - id: rafter
    type: parts
    difficulty: 3
    let: h = 4..6 by 0.5; a = 3..5.4 by 0.2; t = round(acos(a / h), 1); m = [30, 35]
    if: t > 20; t < 48; abs(t - m) > 1
    prompt: A roof slope is $h m long, and covers a level distance of $a m. Some tiles need a slope of at least $m°.
    diagram: { kind: polygon, title: The roof, angles: [ x=$t, 90, =$(90 - t) ], sides: [ $a m, '', $h m ] }
    working:
      - Label the sides, and choose the ratio: adjacent and hypotenuse give $a ÷ $h
      - Use the inverse: cos⁻¹($a ÷ $h) = $dp(t, 1)°
      - Compare with what the tiles need: it is $if(t > m, more, less) than $m°
    parts:
      - prompt: Find angle x, to 1 decimal place.
        answer: t
        unit: °
        marks: 3
        tolerance: 0.05
        mistakes:
          - 90 - t: other-angle
      - type: chooseOne
        prompt: Is the roof steep enough for these tiles?
        options:
          - $if(t > m, Yes, No)
          - $if(t > m, No, Yes): Compare your angle with $m°.
    hints:
      - Label the sides, and choose the ratio.
      - Use the inverse.
      - Compare with what the tiles need.

  - id: values
    type: match
    difficulty: 1
    marks: 2
    noCalculator: true
    rows: |
      half | root
      sin 30° | sin 60°
      cos 60° | cos 30°
    rows2: |
      one
      tan 45°
      sin 90°
      cos 0°
    rows3: |
      zero | last | value
      sin 0° | tan 60° | √3
      cos 90° | sin 45° | √2 ÷ 2
      tan 0° | cos 45° | √2 ÷ 2
      sin 0° | tan 30° | 1 ÷ √3
    prompt: Without a calculator, match each one to its exact value.
    pairs:
      - $half: 1/2
      - $root: √3 ÷ 2
      - $one: '1'
      - $zero: '0'
      - $last: $value
    hints:
      - The sines rise as the angle grows.
      - The cosines are the sines in reverse.
      - Each tan is the sin divided by the cos.
    explanation: $half is 1/2, and $root is √3 ÷ 2. $one is 1, and $zero is 0. $last is $value.

  - id: half
    difficulty: 2
    marks: 2
    noCalculator: true
    let: h = 6..30 by 2; k = 0..1; t = 60 - 30 * k
    prompt: Find x without a calculator.
    diagram:
      kind: polygon
      title: A right-angled triangle
      angles: [ $t°=$t, 90, =$(90 - t) ]
      sides: [ '$if(k < 1, x)', '$if(k > 0, x)', $h cm ]
    unit: cm
    working:
      - Choose the ratio, and recall its value: $if(k = 1, sin, cos) $t° is one half
      - Take half of the hypotenuse: h / 2
    mistakes:
      - 2 * h: The hypotenuse is the longest side, so x must be shorter.

  - id: exact-side
    type: expression
    difficulty: 3
    marks: 2
    noCalculator: true
    let: a = 2..14
    prompt: Find the exact length of x, in cm. Leave a square root in your answer.
    diagram: { kind: polygon, title: A right-angled triangle, angles: [ 60°=60, 90, =30 ], sides: [ $a cm, x, '' ] }
    answer: $a√3
    working:
      - Opposite and adjacent need tan
      - Recall that tan 60° is √3
      - Multiply by the adjacent side: $answer
    mistakes:
      - $(2 * a): That is the hypotenuse.

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 3
    let: a = 16..20; b = 4..12; t = round(atan(b / a), 1)
    if: a != b
    prompt: Find angle x, to 1 decimal place.
    diagram: { kind: polygon, title: A right-angled triangle, angles: [ x=$t, 90, =$(90 - t) ], sides: [ $a cm, $b cm, '' ] }
    tolerance: 0.05
    unit: °
    answer: t
    working:
      - Choose the ratio: tan x = $b ÷ $a
      - Use the inverse, then round: tan⁻¹($b ÷ $a) = $dp(t, 1)°
    mistakes:
      - 90 - t: other-angle
      - b / a: ratio-not-angle

  - id: s2
    difficulty: 2
    pool: sealed
    marks: 2
    noCalculator: true
    let: h = 32..50 by 2; k = 0..1; t = 60 - 30 * k
    prompt: Find x without a calculator.
    diagram:
      kind: polygon
      title: A right-angled triangle
      angles: [ $t°=$t, 90, =$(90 - t) ]
      sides: [ '$if(k < 1, x)', '$if(k > 0, x)', $h cm ]
    unit: cm
    working:
      - Choose the ratio, and recall its value: $if(k = 1, sin, cos) $t° is one half
      - Take half of the hypotenuse: h / 2
    mistakes:
      - 2 * h: The hypotenuse is the longest side, so x must be shorter.
