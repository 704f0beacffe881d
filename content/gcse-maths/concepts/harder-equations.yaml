label: Solve equations with brackets or x on both sides
summary: Solve equations that have brackets, a fraction line, or the unknown on both sides.
requires: [ equations, brackets ]
related: [ inequalities, simultaneous ]
builds: [ advanced-maths ]

glossary:
  - { word: unknown, meaning: The letter whose value you are finding. }
  - { word: solution, meaning: The value that makes an equation true. }

misconceptions:
  - id: part-bracket
    name: Multiplying only part of a bracket
    repair: Multiply both terms in the bracket by the number outside.
  - id: added-x
    name: Adding the x terms from opposite sides
    repair: To remove a positive x term from one side, subtract it from both sides.
  - id: wrong-inverse
    name: Using the wrong opposite
    repair: Add to undo a subtraction. Subtract to undo an addition.

lessons:
  - id: brackets
    title: Brackets and fraction lines
    askedAs: expand first, get rid of the fraction
    blocks:
      - type: explanation
        heading: Turn it into one that you know
        text: |-
          If an equation has a bracket, **expand it first**. Then you have a two-step equation.

          A long fraction line works like a bracket. In (x + 5)/3 = 4, all of x + 5 is divided by 3.

          So **multiply both sides by 3 first**. That gives x + 5 = 12, and so x = 7.
        plain:
          - If there is a bracket, expand it.
          - If a whole side is divided by a number, multiply both sides by that number.
          - Then solve in the usual way.
        anotherWay: 3(x + 2) = 18 says that three equal bags hold 18. So one bag holds 6. That means x + 2 = 6. Dividing first gives the same answer as expanding.
      - type: example
        heading: Three tickets with fees
        situation: Each ticket costs x pounds plus a £2 fee. Three cost £18. Solve 3(x + 2) = 18.
        diagram:
          kind: barModel
          title: Three lots of x + 2
          bars:
            - { label: Tickets, parts: [ { size: 4, label: x, tone: cool }, { size: 2, label: '2' }, { size: 4, label: x, tone: cool }, { size: 2, label: '2' }, { size: 4, label: x, tone: cool }, { size: 2, label: '2' } ] }
            - { label: Total, parts: [ { size: 18, label: '18' } ] }
        steps:
          - 'Expand: 3x + 6 = 18.'
          - 'Subtract 6: 3x = 12.'
          - 'Divide by 3: x = 4.'
        result: 'x = 4. Check it: 3 × (4 + 2) = 18.'
      - type: question
        tryIt: true
        questionIds: [ first-line ]
      - type: question
        questionIds: [ first-line, bracket, fraction-line ]
      - type: recap
        points:
          - Expand a bracket first.
          - Multiply to clear a fraction line.

  - id: both-sides
    title: The unknown on both sides
    askedAs: x on both sides, which x to move
    blocks:
      - type: explanation
        heading: Take the same x's from each side
        text: |-
          In 5x + 2 = 3x + 10, both sides have x's. You can take x's off a balance, just as you take off ones.

          **Remove the smaller x term** from both sides. Then the x's are on one side only.

          If an x term is subtracted, as in 10 − 2x, remove it by **adding** 2x to both sides.
        plain:
          - Find the smaller x term.
          - Remove it from both sides.
          - Now only one side has x.
          - Solve in two steps.
        anotherWay: Five boxes and 2 kg balance three boxes and 10 kg. Lift three boxes off each side. You need not know their weight, because it is the same on both sides.
      - type: example
        heading: Clear one side
        situation: Solve 5x + 2 = 3x + 10.
        diagram: { kind: tiles, title: 5x + 2 = 3x + 10, left: { x: 5, ones: 2 }, right: { x: 3, ones: 10 } }
        steps:
          - 'Subtract 3x from both sides: 2x + 2 = 10.'
          - 'Subtract 2: 2x = 8.'
          - 'Divide by 2: x = 4.'
        result: x = 4. Both sides then equal 22.
      - type: question
        tryIt: true
        questionIds: [ one-more ]
      - type: question
        questionIds: [ one-more, both, all-together ]
      - type: recap
        points:
          - Remove the smaller x term first.
          - Check that both sides give the same value.

templates:
  - id: first-line
    type: gaps
    difficulty: 1
    noCalculator: true
    let: a = 2..6; b = 2..7; x = 2..9; c = a * (x + b)
    if: x != b
    prompt: Complete the steps to solve $a(x + $b) = $c.
    text: Expand to get $(a)x + [$(a * b)] = $c. Subtract to get $(a)x = [$(a * x)]. Divide to get x = [$x].
    working:
      - Multiply both terms in the bracket: k = a * b
      - Subtract that from both sides: j = c - k
      - Divide by the number in front of x: j / a
    hints:
      - Multiply both terms in the bracket.
      - Subtract that from both sides.
      - Divide by the number in front of x.

  - id: bracket
    difficulty: 2
    marks: 2
    let: a = 2..5; m = 2..3; b = 1..7; x = 4..11; c = a * (m * x - b)
    prompt: Solve $a($(m)x − $b) = $c.
    working:
      - Expand the bracket: $(a * m)x − $(a * b) = $c
      - Add $(a * b) to both sides: $(a * m)x = $(c + a * b)
      - Divide by $(a * m): x = $x
    answer: x
    mistakes:
      - (c + b) / (a * m): part-bracket
      - (c - a * b) / (a * m): wrong-inverse

  - id: fraction-line
    difficulty: 3
    marks: 2
    let: a = 2..5; d = 3..7; c = 3..9; x = 2..12; b = c * d - a * x
    if: b > 0; b < 15; a != d
    prompt: Solve ($(a)x + $b)/$d = $c.
    working:
      - Multiply both sides by $d: k = c * d
      - Subtract $b: j = k - b
      - Divide by $a: j / a
    mistakes:
      - (c - b) * d / a: The whole top is divided by $d. Undo that first.
      - (k + b) / a: wrong-inverse

  - id: one-more
    type: numberLine
    difficulty: 1
    let: c = 1..5; b = 1..5; x = 2..7; d = x + b
    prompt: Solve $(c + 1)x + $b = $terms(c:x, d). Mark the value of x on the line.
    diagram: { kind: tiles, title: A level balance, left: { x: $(c + 1), ones: $b }, right: { x: $c, ones: $d } }
    to: 12
    working:
      - Take $terms(c:x) from both sides: x + $b = $d
      - Take $b from both sides: d - b

  - id: both
    difficulty: 2
    marks: 3
    noCalculator: true
    let: c = 2..4; g = 2..4; a = c + g; x = 3..9; b = 1..9; d = g * x - b
    if: d > 0
    prompt: Solve $(a)x − $b = $(c)x + $d.
    working:
      - Subtract $(c)x from both sides: $(g)x − $b = $d
      - Add $b to both sides: k = d + b
      - Divide by $g: k / g
    mistakes:
      - k / (a + c): added-x
      - (d - b) / g: wrong-inverse
    picture: { kind: tiles, title: A level balance, left: { x: $a, ones: $(-b) }, right: { x: $c, ones: $d } }

  - id: all-together
    type: parts
    difficulty: 3
    let: a = 2..5; b = 2..6; c = 2..5; x = 1.5..6 by 0.5; d = (a + c) * x + a * b
    if: d % 1 = 0
    prompt: Solve $a(x + $b) = $d − $(c)x.
    working:
      - Expand the bracket: $a(x + $b) = $(a)x + $(a * b)
      - Add $(c)x to both sides: $(a + c)x + $(a * b) = $d
      - Subtract the number term: $(a + c)x = $(d - a * b)
      - Divide: x = $x
    parts:
      - type: expression
        prompt: Expand the left side.
        answer: $(a)x + $(a * b)
        form: expanded
        method: true
        mistakes:
          - $(a)x + $b: part-bracket
      - prompt: Find x.
        answer: x
        marks: 2

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 2
    let: a = 2..5; m = 2..3; b = 1..7; x = 12..16; c = a * (m * x - b)
    prompt: Solve $a($(m)x − $b) = $c.
    working:
      - Expand the bracket: $(a * m)x − $(a * b) = $c
      - Add $(a * b) to both sides: $(a * m)x = $(c + a * b)
      - Divide by $(a * m): x = $x
    answer: x
    mistakes:
      - (c + b) / (a * m): part-bracket
      - (c - a * b) / (a * m): wrong-inverse

  - id: s2
    difficulty: 2
    pool: sealed
    marks: 3
    noCalculator: true
    let: c = 2..4; g = 2..4; a = c + g; x = 10..14; b = 1..9; d = g * x - b
    if: d > 0
    prompt: Solve $(a)x − $b = $(c)x + $d.
    working:
      - Subtract $(c)x from both sides: $(g)x − $b = $d
      - Add $b to both sides: k = d + b
      - Divide by $g: k / g
    mistakes:
      - k / (a + c): added-x
      - (d - b) / g: wrong-inverse
    picture: { kind: tiles, title: A level balance, left: { x: $a, ones: $(-b) }, right: { x: $c, ones: $d } }
