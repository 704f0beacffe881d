label: Factorise and solve quadratics
summary: Factorise a quadratic into two brackets, and use the brackets to solve an equation.
requires: [ double-brackets, equations ]
related: [ curved-graphs, factors-primes ]
builds: [ advanced-maths ]

glossary:
  - { word: quadratic equation, meaning: An equation whose highest power is a square. }
  - { word: difference of two squares, meaning: 'One square minus another, such as x² − 9.' }
  - { word: root, meaning: A solution of an equation. }
  - { word: quadratic formula, meaning: 'A formula that solves any quadratic equation. It is for the Higher tier. At Foundation, you factorise or use a graph.' }

misconceptions:
  - id: sum-product
    name: Checking the product but not the sum
    repair: The two numbers must multiply to make the last term, and also add to make the number in front of x.
  - id: root-sign
    name: Copying the signs from the brackets
    repair: Each bracket must equal zero. If x + 3 = 0, then x is −3.

lessons:
  - id: factorise
    title: Find the two brackets
    askedAs: factorise, which two numbers, add and multiply
    blocks:
      - type: explanation
        heading: Multiply to the end, add to the middle
        text: |-
          (x + 2)(x + 3) expands to x^2 + 5x + 6. Notice that 2 **×** 3 = 6, and 2 **+** 3 = 5.

          To factorise, work backwards. Find two numbers that **multiply** to make the last term, and **add** to make the number in front of x.

          - If the last term is positive, the two signs match.
          - If it is negative, the signs are different.

          x^2 − 9 has no x term, so the numbers add to 0. It is (x + 3)(x − 3). This is a **difference of two squares**.
        plain:
          - List the pairs that multiply to make the last number.
          - Choose the pair that adds to make the number in front of x.
          - Put one number in each bracket.
          - Expand to check.
        anotherWay: You are given the area of a rectangle, and must find its sides. Put x^2 and the last number in opposite corners of a grid. Then find how the x's split between the other two boxes.
      - type: example
        heading: Try the pairs
        situation: Factorise x^2 + x − 12.
        diagram: { kind: table, title: Pairs that multiply to −12, rows: [ Pair | Sum, 12 and −1 | 11, 6 and −2 | 4, 4 and −3 | 1 ] }
        steps:
          - The numbers multiply to −12, so one is negative.
          - They add to 1, because x means 1x.
          - 4 and −3 do both jobs.
        result: The answer is (x + 4)(x − 3).
      - type: question
        tryIt: true
        questionIds: [ pair ]
      - type: question
        questionIds: [ pair, factorise, two-squares, signs ]
      - type: recap
        points:
          - List factor pairs of the last number.
          - Choose the pair with the right sum.

  - id: solve
    title: Solve a quadratic equation
    askedAs: why two answers, equals zero, signs swap
    blocks:
      - type: explanation
        heading: One of the brackets must be zero
        text: |-
          If two numbers multiply to make **zero**, one of them must be zero.

          So if (x + 4)(x − 3) = 0, then x + 4 = 0 or x − 3 = 0. This gives **x = −4 or x = 3**.

          To solve a quadratic that equals zero, factorise it. Then make each bracket zero in turn.

          There are usually **two** solutions. In a real problem, check whether both make sense. A length cannot be negative.
        plain:
          - Check that the equation equals zero.
          - Factorise it.
          - Find the value of x that makes each bracket zero.
          - Give both answers.
        anotherWay: Try to multiply two numbers and get zero, without using zero. It cannot be done. That is why the method needs "= 0" on one side.
      - type: example
        heading: The width of a rug
        situation: A rug is x m wide and (x + 3) m long. Its area is 10 m². This gives x^2 + 3x − 10 = 0. Find x.
        diagram: { kind: shape, title: The rug, shape: rectangle, width: x + 3=5, height: x=2 }
        steps:
          - 5 and −2 multiply to −10, and add to 3.
          - So (x + 5)(x − 2) = 0.
          - This gives x = −5 or x = 2.
        result: A width cannot be negative. The rug is 2 m wide.
      - type: question
        tryIt: true
        questionIds: [ other-root ]
      - type: question
        questionIds: [ other-root, solve, width ]
      - type: recap
        points:
          - Factorise, then make each bracket zero.
          - Each solution has the opposite sign to the number in its bracket.

templates:
  - id: pair
    type: chooseSeveral
    difficulty: 1
    noCalculator: true
    let: a = 2..5; b = a + 1..9
    prompt: Which two numbers multiply to make $(a * b) and add to make $(a + b)?
    options:
      - $a
      - $b
      - '1': sum-product
      - $(a * b): sum-product
      - −$a: The product and the sum are positive, so both numbers are positive.
    hints:
      - List the factor pairs of $(a * b).
      - Add each pair.
      - Keep the pair with the right total.
    working:
      - List the factor pairs of $(a * b)
      - Find the pair with the right sum: $a + $b = $(a + b)

  - id: factorise
    type: expression
    difficulty: 2
    marks: 2
    let: a = 1..6; b = a + 1..9
    prompt: Factorise x^2 + $(a + b)x + $(a * b).
    answer: (x + $a)(x + $b)
    form: factorised
    working:
      - List the factor pairs of $(a * b)
      - Choose the pair that adds to $(a + b): $a and $b
      - Put one in each bracket: $answer

  - id: two-squares
    type: expression
    difficulty: 2
    marks: 1
    noCalculator: true
    let: a = 2..15
    prompt: Factorise x^2 − $(a * a).
    answer: (x + $a)(x - $a)
    form: factorised
    working:
      - There is no x term, so the two numbers add to zero
      - Take the square root of $(a * a): a
      - Use one plus and one minus: (x + $a)(x − $a)
    mistakes:
      - (x - $a)(x - $a): That gives an x term. One sign must be a plus.

  - id: signs
    type: expression
    difficulty: 3
    marks: 2
    let: a = -7..7; b = -9..-2
    if: a != 0; a + b != 0; a > b
    prompt: Factorise $terms(1:x^2, a + b:x, a * b).
    answer: (x $signed(a))(x $signed(b))
    form: factorised
    working:
      - List the pairs that multiply to $(a * b)
      - Choose the pair that adds to $(a + b): $a and $b
      - Put one in each bracket: $answer
    mistakes:
      - (x $signed(-a))(x $signed(-b)): sum-product

  - id: other-root
    type: numberLine
    difficulty: 1
    let: a = 1..8; b = 1..8
    if: a != b
    prompt: One solution of (x − $a)(x + $b) = 0 is x = $a. Mark the other solution.
    from: -10
    to: 10
    labels: 2
    answer: -b
    working:
      - Make the other bracket equal to zero: x + $b = 0
      - Solve that equation: x = −$b
    mistakes:
      - b: root-sign

  - id: solve
    type: parts
    difficulty: 3
    noCalculator: true
    let: p = 2..9; q = -7..6
    if: q != 0; q < p; p + q != 0
    prompt: Solve $terms(1:x^2, -p - q:x, p * q) = 0.
    working:
      - Find two numbers with the right product and sum: $(-p) and $(-q)
      - Write the brackets: (x $signed(-p))(x $signed(-q))
      - Make each bracket zero: x = $p or x = $q
    parts:
      - type: expression
        prompt: Factorise the left side.
        answer: (x $signed(-p))(x $signed(-q))
        form: factorised
        method: true
      - prompt: What is the greater solution?
        answer: p
        mistakes:
          - -q: root-sign
      - prompt: What is the other solution?
        answer: q
        mistakes:
          - -p: root-sign
    hints:
      - Find two numbers with the right product and sum.
      - Write the brackets.
      - Make each bracket zero.

  - id: width
    difficulty: 3
    marks: 3
    let: x = 2..8; g = 1..6; t = x * (x + g)
    prompt: A room is x m wide and (x + $g) m long. Its area is $t m², so $terms(1:x^2, g:x, -t) = 0. Find its width.
    diagram: { kind: shape, title: The room, shape: rectangle, width: x + $g=$(x + g), height: x=$x }
    unit: m
    answer: x
    hints:
      - Find two numbers that multiply to −$t and add to $g.
      - Write the two brackets, and make each one zero.
      - A width must be positive.
    working:
      - Factorise: (x + $(x + g))(x − $x) = 0
      - Make each bracket zero: x = −$(x + g) or x = $x
      - Keep the positive solution: $x m
    mistakes:
      - x + g: root-sign

  - id: s1
    type: expression
    difficulty: 2
    pool: sealed
    marks: 2
    let: a = 1..6; b = 10..12
    prompt: Factorise x^2 + $(a + b)x + $(a * b).
    answer: (x + $a)(x + $b)
    form: factorised
    working:
      - List the factor pairs of $(a * b)
      - Choose the pair that adds to $(a + b): $a and $b
      - Put one in each bracket: $answer

  - id: s2
    type: parts
    difficulty: 3
    pool: sealed
    noCalculator: true
    let: p = 10..12; q = -7..6
    if: q != 0; q < p; p + q != 0
    prompt: Solve $terms(1:x^2, -p - q:x, p * q) = 0.
    working:
      - Find two numbers with the right product and sum: $(-p) and $(-q)
      - Write the brackets: (x $signed(-p))(x $signed(-q))
      - Make each bracket zero: x = $p or x = $q
    parts:
      - type: expression
        prompt: Factorise the left side.
        answer: (x $signed(-p))(x $signed(-q))
        form: factorised
        method: true
      - prompt: What is the greater solution?
        answer: p
        mistakes:
          - -q: root-sign
      - prompt: What is the other solution?
        answer: q
        mistakes:
          - -p: root-sign
    hints:
      - Find two numbers with the right product and sum.
      - Write the brackets.
      - Make each bracket zero.
