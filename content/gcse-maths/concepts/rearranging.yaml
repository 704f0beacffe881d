label: Change the subject of a formula
summary: Rearrange a formula so that a different letter stands alone.
requires: [ harder-equations, powers-roots ]
related: [ substitution, gradient ]
builds: [ advanced-maths ]

glossary:
  - { word: formula, meaning: A rule that links two or more quantities. }
  - { word: subject, meaning: The letter that stands alone on one side of a formula. }

misconceptions:
  - id: kept-operation
    name: Moving a term without using its opposite
    repair: Do the opposite to both sides. Subtract to undo adding, and divide to undo multiplying.
  - id: part-divided
    name: Dividing or multiplying only part of a side
    repair: The step applies to the whole side. Put brackets round it first.

lessons:
  - id: subject
    title: Get a different letter alone
    askedAs: make x the subject, on its own, move over
    blocks:
      - type: explanation
        heading: Solve it, but keep the letters
        text: |-
          In c = 5n, the **subject** is c. The formula gives the cost when you know the number.

          If you know the cost and want the number, make n the subject. Divide both sides by 5 to get n = c ÷ 5.

          The steps are the same as for solving an equation. The only difference is that the answer has a letter in it.

          When you divide, divide the **whole side**. On the keypad, put brackets round it.
        plain:
          - The subject is the letter that stands alone.
          - List what has been done to the letter that you want.
          - Undo each step on both sides. Start with the last one.
          - Use brackets when you divide a whole side.
        anotherWay: Put a number in first. To solve 26 = 3m + 5, you subtract 5 and then divide by 3. Now do those same two steps to the letter c.
      - type: example
        heading: From a fare to the miles
        situation: A taxi fare is c = 3m + 5. Make m the subject.
        diagram:
          kind: barModel
          title: Take off 5, then share by 3
          bars:
            - { label: c, parts: [ { size: 4, label: m, tone: cool }, { size: 4, label: m, tone: cool }, { size: 4, label: m, tone: cool }, { size: 5, label: '5' } ] }
            - { label: c − 5, parts: [ { size: 4, label: m, tone: cool }, { size: 4, label: m, tone: cool }, { size: 4, label: m, tone: cool } ] }
        steps:
          - m is multiplied by 3. Then 5 is added.
          - 'Subtract 5 from both sides: c − 5 = 3m.'
          - Divide both sides by 3.
        result: m = (c − 5)/3.
      - type: question
        tryIt: true
        questionIds: [ one-step ]
      - type: question
        questionIds: [ one-step, two-step, use-it ]
      - type: recap
        points:
          - Use the same steps as for an equation.
          - Divide the whole side, not one term.

  - id: harder
    title: Fractions, squares and more letters
    askedAs: get rid of a square, root
    blocks:
      - type: explanation
        heading: Every step has an opposite
        text: |-
          To undo **dividing**, multiply the whole of each side.

          To undo **squaring**, take the square root. For a length, use the positive root.

          Treat **other letters** as if they were numbers. To make t the subject of v = u + at, subtract u. Then divide by a. You get t = (v − u)/a.
        plain:
          - Multiply to undo dividing.
          - Take the square root to undo squaring.
          - Treat the other letters like numbers.
          - Undo the last step first.
        anotherWay: Draw a function machine that starts at the letter that you want. Then walk back through it from the other end, doing each opposite.
      - type: example
        heading: The side of a cube
        situation: The surface area of a cube is s = 6x^2. Make x the subject.
        diagram: { kind: steps, title: What happens to x, steps: [ { label: x }, { label: Square it }, { label: × 6 }, { label: s } ] }
        steps:
          - 'Undo the last step. Divide by 6: s ÷ 6 = x^2.'
          - Undo the squaring. Take the square root of the whole side.
        result: x = √(s ÷ 6).
      - type: question
        tryIt: true
        questionIds: [ order-steps ]
      - type: question
        questionIds: [ order-steps, fraction, letters, square ]
      - type: recap
        points:
          - List the steps, then undo them in reverse.
          - A square root undoes a square.

templates:
  - id: one-step
    type: expression
    difficulty: 1
    noCalculator: true
    let: b = -12..12
    if: abs(b) > 1
    prompt: Make x the subject of y = x $signed(b).
    answer: x = $terms(1:y, -b)
    working:
      - See what is done to x: $abs(b) is $if(b > 0, added, subtracted)
      - Do the opposite to both sides: $answer
    mistakes:
      - $terms(1:y, b): kept-operation

  - id: two-step
    type: expression
    difficulty: 2
    marks: 2
    let: a = 2..9; b = 2..15
    prompt: Make n the subject of c = $(a)n + $b.
    answer: n = (c - $b)/$a
    working:
      - Subtract $b from both sides: c − $b = $(a)n
      - Divide the whole of each side by $a: n = (c − $b)/$a
    mistakes:
      - (c + $b)/$a: kept-operation
      - c/$a - $b: part-divided
      - c - $b/$a: part-divided

  - id: use-it
    type: parts
    difficulty: 3
    let: a = 30..50 by 5; b = 15..25 by 5; w = 1.5..4 by 0.5; t = a * w + b
    prompt: A recipe gives the cooking time as t = $(a)w + $b. The time, t, is in minutes. The weight, w, is in kilograms.
    working:
      - Subtract $b from both sides: t − $b = $(a)w
      - Divide both sides by $a: w = (t − $b)/$a
      - Substitute the time: (t - b) / a
    parts:
      - type: expression
        prompt: Make w the subject.
        answer: w = (t - $b)/$a
        marks: 2
        mistakes:
          - (t + $b)/$a: kept-operation
      - prompt: What weight needs $t minutes?
        answer: w
        unit: kg

  - id: order-steps
    type: order
    difficulty: 1
    let: a = 2..9; b = 2..12
    prompt: y = $(a)x^2 + $b, and x is positive. Put the steps in order to make x the subject.
    items:
      - Subtract $b
      - Divide by $a
      - Take the square root
    hints:
      - List what happens to x, in order.
      - Powers come before multiplying. Adding comes last.
      - Undo the last thing first.
    explanation: x is squared, then multiplied by $a, and then $b is added. Undo these in reverse order.

  - id: fraction
    type: expression
    difficulty: 2
    marks: 2
    noCalculator: true
    let: a = 2..9; b = 2..9
    prompt: Make x the subject of y = x/$a − $b.
    answer: x = $a(y + $b)
    working:
      - Add $b to both sides: y + $b = x/$a
      - Multiply the whole of each side by $a: $answer
    mistakes:
      - $(a)y + $b: part-divided
      - $a(y - $b): kept-operation

  - id: letters
    type: expression
    difficulty: 3
    marks: 2
    let: a = 2..7; b = 2..9
    if: gcd(a, b) = 1
    prompt: Make q the subject of p = $(a)q − $(b)r.
    answer: q = (p + $(b)r)/$a
    working:
      - Add $(b)r to both sides: p + $(b)r = $(a)q
      - Divide the whole of each side by $a: $answer
    mistakes:
      - (p - $(b)r)/$a: kept-operation
      - p + $(b)r/$a: part-divided

  - id: square
    type: expression
    difficulty: 3
    marks: 2
    let: b = 2..20
    prompt: Make x the subject of y = x^2 − $b. The value of x is positive.
    answer: x = √(y + $b)
    working:
      - Add $b to both sides: y + $b = x^2
      - Take the square root of the whole side: x = √(y + $b)
    mistakes:
      - (y + $b)/2: The opposite of squaring is a square root, not halving.
      - √y + $b: Take the root of the whole side. Put brackets round it.

  - id: s1
    type: expression
    difficulty: 2
    pool: sealed
    marks: 2
    let: a = 2..9; b = 16..30
    prompt: Make n the subject of c = $(a)n + $b.
    answer: n = (c - $b)/$a
    working:
      - Subtract $b from both sides: c − $b = $(a)n
      - Divide the whole of each side by $a: n = (c − $b)/$a
    mistakes:
      - (c + $b)/$a: kept-operation
      - c/$a - $b: part-divided
      - c - $b/$a: part-divided

  - id: s2
    type: expression
    difficulty: 3
    pool: sealed
    marks: 2
    let: a = 2..7; b = 10..15
    if: gcd(a, b) = 1
    prompt: Make q the subject of p = $(a)q − $(b)r.
    answer: q = (p + $(b)r)/$a
    working:
      - Add $(b)r to both sides: p + $(b)r = $(a)q
      - Divide the whole of each side by $a: $answer
    mistakes:
      - (p - $(b)r)/$a: kept-operation
      - p + $(b)r/$a: part-divided
