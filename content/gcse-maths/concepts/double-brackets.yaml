label: Expand double brackets
summary: Multiply two brackets together, including squares and those with negative terms.
requires: [ brackets ]
related: [ quadratics, identities ]
builds: [ advanced-maths ]

glossary:
  - { word: quadratic expression, meaning: 'An expression whose highest power is a square, such as x² + 5x + 6.' }
  - { word: binomial, meaning: 'An expression with two terms, such as x + 3.' }
  - { word: FOIL, meaning: 'A way to remember the four products. Multiply the First terms, the Outer terms, the Inner terms and the Last terms.' }

misconceptions:
  - id: no-middle
    name: Multiplying only the firsts and the lasts
    repair: Each term in one bracket multiplies each term in the other. There are four products.
  - id: last-sign
    name: Giving the last term the wrong sign
    repair: Multiply the two numbers with their signs. Matching signs give a positive, and different signs give a negative.

lessons:
  - id: grid
    title: Four products
    askedAs: two brackets, grid, smiley face
    blocks:
      - type: explanation
        heading: Use a grid
        text: |-
          To work out 12 × 13, you can split it into (10 + 2) × (10 + 3). That makes four smaller products.

          Algebra works in the same way. (x + 2)(x + 3) is the area of a rectangle with sides x + 2 and x + 3.

          Write one bracket along the top of a grid, and the other down the side. Multiply to fill all **four** boxes. Then collect the two x terms.

          Keep any minus sign with its number.
        plain:
          - Draw a grid with four boxes.
          - Put one bracket along the top and one down the side.
          - Multiply to fill each box.
          - Add the two x terms together.
        anotherWay: A square patio has sides of x. Make it 3 longer and 2 wider. You add one strip of 3x, one strip of 2x, and a corner piece of 6.
      - type: diagram
        diagram: { kind: tiles, title: The pieces of (x + 2)(x + 3), left: { squares: 1, x: 5, ones: 6 } }
        caption: There is one x² tile, with five x tiles and six ones.
      - type: example
        heading: Fill the grid
        situation: Expand and simplify (x + 2)(x + 3).
        diagram: { kind: table, title: Four products, rows: [ × | x | +3, x | x^2 | 3x, +2 | 2x | 6 ] }
        steps:
          - The four products are x^2, 3x, 2x and 6.
          - 'Collect the x terms: 3x + 2x = 5x.'
        result: The answer is x^2 + 5x + 6.
      - type: question
        tryIt: true
        questionIds: [ grid-gap ]
      - type: question
        questionIds: [ grid-gap, positive, negative ]
      - type: recap
        points:
          - Two brackets give four products.
          - Collect the middle terms.

  - id: squares
    title: Squares and harder brackets
    askedAs: bracket squared, minus signs
    blocks:
      - type: explanation
        heading: Write a square out twice
        text: |-
          (x + 5)^2 means (x + 5)(x + 5). Write both brackets, and use the grid. You get x^2 + **10x** + 25.

          It is not x^2 + 25. Test it with x = 1: 6^2 is 36, but 1 + 25 is only 26.

          If there is a number in front of x, multiply it too. So 2x × 3x = 6x^2.
        plain:
          - A squared bracket means the bracket times itself.
          - Write it twice. Find all four products.
          - Multiply any numbers in front of x.
        anotherWay: 'Draw a square, and split each side into x and 5. You get four pieces: a square of x^2, a square of 25, and two strips of 5x.'
      - type: example
        heading: The area of a yard
        situation: A yard is (2x + 3) m long and (x − 4) m wide. Write its area without brackets.
        diagram: { kind: table, title: Four products, rows: [ × | 2x | +3, x | 2x^2 | 3x, −4 | −8x | −12 ] }
        steps:
          - The four products are 2x^2, 3x, −8x and −12.
          - 'Collect the x terms: 3x − 8x = −5x.'
        result: The area is (2x^2 − 5x − 12) m².
      - type: question
        tryIt: true
        questionIds: [ meaning ]
      - type: question
        questionIds: [ meaning, square, area ]
      - type: recap
        points:
          - Write a squared bracket twice.
          - Check by putting a number in for x.

templates:
  - id: grid-gap
    type: gaps
    difficulty: 1
    noCalculator: true
    let: a = 2..7; b = 3..9
    if: a != b
    prompt: Use the grid to expand (x + $a)(x + $b).
    diagram: { kind: table, title: Four products, rows: [ × | x | +$b, x | x^2 | $(b)x, +$a | $(a)x | ? ] }
    text: The missing product is [$(a * b)]. The number of x's in total is [$(a + b)].
    working:
      - Find the row and the column of the gap
      - Multiply those two numbers: a * b
      - Collect the two x terms: a + b
    hints:
      - Find the row and the column of the gap.
      - Multiply those two numbers.
      - Collect the two x terms.

  - id: positive
    type: expression
    difficulty: 2
    marks: 2
    let: a = 1..7; b = 2..9
    if: a != b
    prompt: Expand and simplify (x + $a)(x + $b).
    answer: $terms(1:x^2, a + b:x, a * b)
    form: expanded
    working:
      - Find the four products: x^2, $(b)x, $terms(a:x) and $(a * b)
      - Collect the x terms: $(a + b)x
      - Write all three terms: $answer
    mistakes:
      - x^2 + $(a * b): no-middle
      - $terms(1:x^2, a + b:x, a + b): Multiply the two numbers for the last term.
    picture: { kind: table, title: Fill the grid, rows: [ × | x | +$b, x | ? | ?, +$a | ? | ? ] }

  - id: negative
    type: expression
    difficulty: 2
    marks: 2
    noCalculator: true
    let: a = -8..8; b = -7..-2
    if: abs(a) > 1; a + b != 0; a != b
    prompt: Expand and simplify (x $signed(a))(x $signed(b)).
    answer: $terms(1:x^2, a + b:x, a * b)
    form: expanded
    working:
      - Find the four products, with their signs: x^2, $(b)x, $(a)x and $(a * b)
      - Collect the x terms: $terms(a + b:x)
      - Write all three terms: $answer
    mistakes:
      - $terms(1:x^2, a * b): no-middle
      - $terms(1:x^2, a + b:x, -a * b): last-sign
    picture: { kind: table, title: Fill the grid, rows: [ × | x | $b, x | ? | ?, $a | ? | ? ] }

  - id: meaning
    type: chooseOne
    difficulty: 1
    let: a = 3..16
    prompt: Which of these is the same as (x + $a)^2?
    options:
      - (x + $a)(x + $a)
      - x^2 + $(a * a): no-middle
      - 2(x + $a): That doubles the bracket. Squaring multiplies it by itself.
      - (x + $a)(x − $a): Both brackets must be the same.
    hints:
      - Think about what squaring a number means.
      - The whole bracket is squared.
      - Test each option with x = 1.
    explanation: To square something, multiply it by itself. Here, that is the whole bracket.

  - id: square
    type: expression
    difficulty: 2
    marks: 2
    let: a = -10..10
    if: abs(a) > 1
    prompt: Expand and simplify (x $signed(a))^2.
    answer: $terms(1:x^2, 2 * a:x, a * a)
    form: expanded
    working:
      - Write the bracket twice: (x $signed(a))(x $signed(a))
      - Find the four products: x^2, $(a)x, $(a)x and $(a * a)
      - Collect like terms: $answer
    mistakes:
      - x^2 + $(a * a): no-middle
      - $terms(1:x^2, 2 * a:x, -a * a): last-sign

  - id: area
    type: parts
    difficulty: 3
    let: k = 2..4; a = 1..7; b = 1..4; x = 6..10
    if: a != k * b
    prompt: The sides of this rectangle are in metres.
    diagram: { kind: shape, title: A rectangle, shape: rectangle, width: $(k)x + $a=8, height: x − $b=3 }
    working:
      - Find the four products: $(k)x^2, −$(k * b)x, $terms(a:x) and −$(a * b)
      - Collect like terms: $terms(k:x^2, a - k * b:x, -a * b)
      - Put the value of x into each side, and multiply: $(k * x + a) × $(x - b) = $((k * x + a) * (x - b))
    parts:
      - type: expression
        prompt: Write the area without brackets. Simplify it.
        answer: $terms(k:x^2, a - k * b:x, -a * b)
        form: expanded
        marks: 2
        mistakes:
          - $terms(k:x^2, -a * b): no-middle
      - prompt: Find the area when x = $x.
        answer: (k * x + a) * (x - b)
        unit: m²
    hints:
      - Find the four products.
      - Collect like terms.
      - Put the value of x into each side, and multiply.

  - id: s1
    type: expression
    difficulty: 2
    pool: sealed
    marks: 2
    let: a = 10..12; b = 2..9
    if: a != b
    prompt: Expand and simplify (x + $a)(x + $b).
    answer: $terms(1:x^2, a + b:x, a * b)
    form: expanded
    working:
      - Find the four products: x^2, $(b)x, $terms(a:x) and $(a * b)
      - Collect the x terms: $(a + b)x
      - Write all three terms: $answer
    mistakes:
      - x^2 + $(a * b): no-middle
      - $terms(1:x^2, a + b:x, a + b): Multiply the two numbers for the last term.
    picture: { kind: table, title: Fill the grid, rows: [ × | x | +$b, x | ? | ?, +$a | ? | ? ] }

  - id: s2
    type: parts
    difficulty: 3
    pool: sealed
    let: k = 5..6; a = 1..7; b = 1..4; x = 6..10
    if: a != k * b
    prompt: The sides of this rectangle are in metres.
    diagram: { kind: shape, title: A rectangle, shape: rectangle, width: $(k)x + $a=8, height: x − $b=3 }
    working:
      - Find the four products: $(k)x^2, −$(k * b)x, $terms(a:x) and −$(a * b)
      - Collect like terms: $terms(k:x^2, a - k * b:x, -a * b)
      - Put the value of x into each side, and multiply: $(k * x + a) × $(x - b) = $((k * x + a) * (x - b))
    parts:
      - type: expression
        prompt: Write the area without brackets. Simplify it.
        answer: $terms(k:x^2, a - k * b:x, -a * b)
        form: expanded
        marks: 2
        mistakes:
          - $terms(k:x^2, -a * b): no-middle
      - prompt: Find the area when x = $x.
        answer: (k * x + a) * (x - b)
        unit: m²
    hints:
      - Find the four products.
      - Collect like terms.
      - Put the value of x into each side, and multiply.
