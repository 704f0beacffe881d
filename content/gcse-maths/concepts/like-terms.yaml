label: Simplify expressions
summary: Collect like terms, and multiply and divide terms that have letters and powers.
requires: [ algebra-notation, index-laws ]
related: [ brackets, signed-numbers ]
builds: [ advanced-maths ]

glossary:
  - { word: like terms, meaning: Terms with exactly the same letters and powers. }
  - { word: simplify, meaning: Write the same amount in a shorter way. }
  - { word: surd, meaning: 'A root that cannot be written exactly as a fraction, such as √2.' }

misconceptions:
  - id: unlike
    name: Joining terms that are not alike
    repair: Only like terms can be added into one. So 3x + 2 stays as 3x + 2.
  - id: lost-sign
    name: Leaving a minus sign behind
    repair: A sign belongs to the term after it. Move the sign with its term.
  - id: add-coefficients
    name: Adding the numbers when terms are multiplied
    repair: Multiply the numbers in front. Only the indices are added.

lessons:
  - id: collect
    title: Collect like terms
    askedAs: simplify, add x and y, x and x squared, sign in front
    blocks:
      - type: explanation
        heading: Count each kind separately
        text: |-
          **Like terms** have exactly the same letters and powers. 2x and 3x are alike, so they add to make 5x.

          3x and 2 are not alike. Nor are x and y, or x and x^2. They can have different values, so keep them apart.

          Each term owns the **sign in front of it**. A letter by itself counts as 1, so x is 1x.

          A root such as √2 is called a **surd**. Collect it like a letter: 3√2 + 4√2 = 7√2.
        plain:
          - Like terms have the same letters and powers.
          - Keep each sign with the term after it.
          - Add or subtract the like terms.
          - Leave different kinds of term apart.
        anotherWay: 2 boxes and 3 loose screws, plus 3 boxes and 1 loose screw, make 5 boxes and 4 loose screws. You cannot join the 5 and the 4 until you know how many a box holds.
      - type: diagram
        diagram:
          kind: barModel
          title: Sort the same pieces
          bars:
            - { label: 2x + 3 + x + 1, parts: [ { size: 4, label: x, tone: cool }, { size: 4, label: x, tone: cool }, { size: 3, label: '3' }, { size: 4, label: x, tone: cool }, { size: 1, label: '1' } ] }
            - { label: 3x + 4, parts: [ { size: 4, label: x, tone: cool }, { size: 4, label: x, tone: cool }, { size: 4, label: x, tone: cool }, { size: 4, label: '4' } ] }
        caption: Both bars have the same length. The second has its like terms together.
      - type: example
        heading: Mind the signs
        situation: Simplify 5x + 3 − 2x + 4.
        diagram: { kind: tiles, title: What is left, left: { x: 3, ones: 7 } }
        steps:
          - The x terms are 5x and −2x. They make 3x.
          - The numbers are +3 and +4. They make 7.
        result: The answer is 3x + 7.
      - type: question
        tryIt: true
        questionIds: [ one-letter ]
      - type: question
        questionIds: [ one-letter, two-letters, surds, perimeter ]
      - type: recap
        points:
          - Collect only like terms.
          - A sign moves with the term after it.

  - id: multiply
    title: Multiply and divide terms
    askedAs: x times x, times letters
    blocks:
      - type: explanation
        heading: Numbers first, then each letter
        text: |-
          You can multiply any terms, even if they are not alike. The order of multiplying does not matter.

          So 3a × 4b is 3 × 4 × a × b, which is **12ab**.

          When a letter repeats, use the laws of indices. Add the indices to multiply: 2x^3 × 5x^2 = **10x^5**.

          To divide, divide the numbers and subtract the indices: 12x^5 ÷ 3x^2 = **4x^3**.
        plain:
          - Multiply or divide the numbers first.
          - Then deal with one letter at a time.
          - Add indices to multiply. Subtract indices to divide.
        anotherWay: 'Write it all out. 2x × 3x is 2 × x × 3 × x. Move the numbers to the front: 2 × 3 × x × x. That is 6x^2.'
      - type: example
        heading: The area of a panel
        situation: A panel is 3x long and x wide. Find its area.
        diagram: { kind: tiles, title: 'Three squares, each x by x', left: { squares: 3 } }
        steps:
          - 'Area is length × width: 3x × x.'
          - The numbers give 3 × 1 = 3.
          - The letters give x × x = x^2.
        result: The area is 3x^2.
      - type: question
        tryIt: true
        questionIds: [ product ]
      - type: question
        questionIds: [ product, powers, quotient ]
      - type: recap
        points:
          - Deal with the numbers, then each letter.
          - x × x is x^2, but x + x is 2x.

templates:
  - id: one-letter
    type: expression
    difficulty: 1
    noCalculator: true
    let: a = 3..8; b = 2..a - 1
    prompt: Simplify $(a)y + y − $(b)y.
    answer: $(a + 1 - b)y
    form: simplest
    working:
      - A letter by itself counts as one: a + 1
      - Subtract, and keep the letter: $(a + 1)y − $(b)y = $answer
    mistakes:
      - $(a - b)y: The y by itself counts as 1y.

  - id: two-letters
    type: expression
    difficulty: 2
    marks: 2
    let: a = 2..7; b = 2..8; c = 2..5; d = 2..9
    if: b != d
    prompt: Simplify $(a)x + $(b)y + $(c)x − $(d)y.
    answer: $terms(a + c:x, b - d:y)
    form: simplest
    working:
      - Count the x terms: a + c
      - Count the y terms, with their signs: b - d
      - Write both terms: $answer
    mistakes:
      - $terms(a + c:x, b + d:y): lost-sign
      - $terms(a + b + c - d:xy): unlike

  - id: surds
    type: expression
    difficulty: 2
    marks: 1
    noCalculator: true
    let: a = 3..8; b = 2..6; c = 2..4; r = [2, 3, 5]
    if: a != c; b != c; a + b - c > 1
    prompt: Simplify $a√$r + $b√$r − $c√$r.
    answer: $(a + b - c)√$r
    form: simplest
    working:
      - Treat √$r like a letter, and count: a + b - c
      - Check that the root stays the same
      - Write the count in front of the root: $answer

  - id: perimeter
    type: parts
    difficulty: 3
    let: a = 2..5; b = 1..7; c = 1..3
    if: b != c
    prompt: The sides of this rectangle are in centimetres.
    diagram: { kind: shape, title: A rectangle, shape: rectangle, width: $(a)x + $b=8, height: x − $c=3 }
    working:
      - Add one length and one width: $(a)x + $b + x − $c = $terms(a + 1:x, b - c)
      - There are two of each side
      - Double each term: $terms(2 * a + 2:x, 2 * b - 2 * c)
    parts:
      - type: expression
        prompt: Add one length and one width. Simplify.
        answer: $terms(a + 1:x, b - c)
        form: simplest
        mistakes:
          - $terms(a + 1:x, b + c): lost-sign
      - type: expression
        prompt: Write the perimeter in its simplest form.
        answer: $terms(2 * a + 2:x, 2 * b - 2 * c)
        form: simplest
        marks: 2

  - id: product
    type: expression
    difficulty: 1
    let: a = 2..9; b = 3..9
    prompt: Simplify $(a)p × $(b)q.
    answer: $(a * b)pq
    form: simplest
    working:
      - Multiply the numbers: a * b
      - Multiply the letters by writing them side by side
      - Put the number first: $answer
    mistakes:
      - $(a + b)pq: add-coefficients

  - id: powers
    type: expression
    difficulty: 2
    marks: 2
    noCalculator: true
    let: a = 2..6; b = 3..7; m = 2..5; n = 3..6
    prompt: Simplify $(a)x^$m × $(b)x^$n.
    answer: $(a * b)x^$(m + n)
    form: simplest
    working:
      - Multiply the numbers: a * b
      - Add the indices: m + n
      - Put them together: $answer
    mistakes:
      - $(a + b)x^$(m + n): add-coefficients
      - $(a * b)x^$(m * n): Add the indices when you multiply powers.

  - id: quotient
    type: expression
    difficulty: 3
    marks: 2
    let: b = 2..5; k = 2..7; m = 2..4; j = 2..5; n = 3..6
    prompt: Simplify ($(b * k)x^$(m + j)y^$n) ÷ ($(b)x^$(m)y).
    answer: $(k)x^$(j)y^$(n - 1)
    form: simplest
    working:
      - Divide the numbers: $(b * k) ÷ $b = $k
      - Subtract the indices of x: $(m + j) − $m = $j
      - Subtract the indices of y: n - 1
      - Put them together: $answer
    mistakes:
      - $(k)x^$(j)y^$n: A y by itself has an index of 1. Subtract that too.

  - id: s1
    type: expression
    difficulty: 2
    pool: sealed
    marks: 2
    let: a = 8..12; b = 2..8; c = 2..5; d = 2..9
    if: b != d
    prompt: Simplify $(a)x + $(b)y + $(c)x − $(d)y.
    answer: $terms(a + c:x, b - d:y)
    form: simplest
    working:
      - Count the x terms: a + c
      - Count the y terms, with their signs: b - d
      - Write both terms: $answer
    mistakes:
      - $terms(a + c:x, b + d:y): lost-sign
      - $terms(a + b + c - d:xy): unlike

  - id: s2
    type: expression
    difficulty: 3
    pool: sealed
    marks: 2
    let: b = 2..5; k = 8..11; m = 2..4; j = 2..5; n = 3..6
    prompt: Simplify ($(b * k)x^$(m + j)y^$n) ÷ ($(b)x^$(m)y).
    answer: $(k)x^$(j)y^$(n - 1)
    form: simplest
    working:
      - Divide the numbers: $(b * k) ÷ $b = $k
      - Subtract the indices of x: $(m + j) − $m = $j
      - Subtract the indices of y: n - 1
      - Put them together: $answer
    mistakes:
      - $(k)x^$(j)y^$n: A y by itself has an index of 1. Subtract that too.
