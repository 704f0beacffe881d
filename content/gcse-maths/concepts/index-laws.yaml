label: Use the laws of indices
summary: Multiply and divide powers, raise a power to a power, and use zero and negative indices.
requires: [ powers-roots, multiply-fractions ]
related: [ standard-form, like-terms ]
builds: [ advanced-maths ]

glossary:
  - { word: base, meaning: The number that is multiplied again and again in a power. }
  - { word: index, meaning: The small raised number in a power. The plural is indices. }

misconceptions:
  - id: multiplied-indices
    name: Multiplying the indices when powers are multiplied
    repair: Write the powers out in full, and count them. The indices add.
  - id: divided-indices
    name: Dividing the indices when powers are divided
    repair: Each one on the bottom cancels one on the top. The indices subtract.
  - id: negative-answer
    name: Thinking that a negative index makes a negative number
    repair: A negative index means "1 over". So 2^-3 is 1/8, which is positive.

lessons:
  - id: laws
    title: Multiply and divide powers
    askedAs: add or times the powers, power of a power
    blocks:
      - type: explanation
        heading: Count how many there are
        text: |-
          In 5^3, the 5 is the **base**. These three laws work when the base is the same.

          - To **multiply**, add the indices. 5^3 × 5^2 is three 5s and two more. That is 5^5.
          - To **divide**, subtract the indices. In 5^6 ÷ 5^2, two of the six 5s cancel. That leaves 5^4.
          - For a **power of a power**, multiply the indices. (5^3)^2 is two lots of three 5s. That is 5^6.

          The base does not change. A number with no index has an index of 1.
        plain:
          - Check that the bases are the same.
          - To multiply, add the indices.
          - To divide, subtract the indices.
          - For a power of a power, multiply the indices.
        anotherWay: If you forget a law, write a small case in full. 2^2 × 2^3 is (2 × 2) × (2 × 2 × 2). Count the 2s. There are five.
      - type: example
        heading: Use two laws
        situation: Write (7^4 × 7^2) ÷ 7^3 as one power of 7.
        diagram: { kind: counters, title: Each counter is a 7. Three of the six cancel., groups: [ { count: 6, crossed: 3 } ] }
        steps:
          - 'Multiply first. Add the indices: 4 + 2 = 6.'
          - 'Now divide. Subtract the index: 6 − 3 = 3.'
        result: The answer is 7^3.
      - type: question
        tryIt: true
        questionIds: [ multiply ]
      - type: question
        questionIds: [ multiply, divide, match-laws, two-laws ]
      - type: recap
        points:
          - Multiplying adds the indices. Dividing subtracts them.
          - The base stays the same.

  - id: negative
    title: Zero and negative indices
    askedAs: power of 0, why 1, minus power
    blocks:
      - type: explanation
        heading: Keep dividing
        text: |-
          Each time the index goes down by 1, you divide by the base. 2^3 is 8, 2^2 is 4 and 2^1 is 2.

          Divide again, and 2^0 = 1. Any number except zero, to the **power 0, is 1**.

          Keep going. 2^-1 is 1/2, and 2^-2 is 1/4.

          So a **negative index means "1 over"** the positive power. It does not make the number negative. The laws of indices still work.
        plain:
          - A power of 0 gives 1.
          - A negative index means 1 over the power.
          - Work out the positive power first.
          - Then write 1 over it.
        anotherWay: A positive index says how many times to multiply 1 by the base. A negative index says how many times to divide 1 by it. An index of 0 says to leave the 1 alone.
      - type: diagram
        diagram: { kind: table, title: Halve at each step, rows: [ Power | Value, 2^2 | 4, 2^1 | 2, 2^0 | 1, 2^-1 | 1/2, 2^-2 | 1/4 ] }
        caption: The values get smaller, but they never go below zero.
      - type: example
        heading: A negative index
        situation: Work out 5^-2.
        steps:
          - 'Work out the positive power: 5^2 = 25.'
          - The minus sign means "1 over".
        result: 5^-2 = 1/25.
      - type: question
        tryIt: true
        questionIds: [ negative-index ]
      - type: question
        questionIds: [ negative-index, order-powers, negative-laws ]
      - type: recap
        points:
          - A power of 0 gives 1.
          - A negative index gives the reciprocal.

templates:
  - id: multiply
    difficulty: 1
    let: k = [2, 3, 5, 7]; a = 2..7; b = 3..8
    prompt: |-
      $k^$a × $k^$b = $k^n

      What is n?
    working:
      - The bases match, so count how many are multiplied: $a of them, then $b more
      - Add the indices: a + b
    mistakes:
      - a * b: multiplied-indices
    picture:
      kind: barModel
      title: Count them all
      bars:
        - { label: First power, parts: [ { repeat: a, size: 1, label: $k, tone: cool } ] }
        - { label: Second power, parts: [ { repeat: b, size: 1, label: $k } ] }

  - id: divide
    difficulty: 1
    noCalculator: true
    let: k = [2, 3, 5, 7]; b = 2..4; j = 3..5; a = b * j
    prompt: |-
      $k^$a ÷ $k^$b = $k^n

      What is n?
    working:
      - Find how many cancel: b
      - Subtract the indices: a - b
    mistakes:
      - j: divided-indices

  - id: match-laws
    type: match
    difficulty: 2
    marks: 2
    let: k = [3, 5, 7]; a = 5..9; b = 2..4
    prompt: Match each sum to its answer.
    pairs:
      - $k^$a × $k^$b: $k^$(a + b)
      - $k^$a ÷ $k^$b: $k^$(a - b)
      - ($k^$a)^$b: $k^$(a * b)
    working:
      - To multiply, add the indices: a + b
      - To divide, subtract them: a - b
      - For a power of a power, multiply them: a * b
    hints:
      - To multiply, add the indices.
      - To divide, subtract them.
      - For a power of a power, multiply them.

  - id: two-laws
    type: parts
    difficulty: 3
    noCalculator: true
    let: k = 2..5; a = 3..5; b = 2..4; j = 2..3; c = a * b - j
    prompt: This question is about ($k^$a)^$b ÷ $k^$c.
    working:
      - Multiply the indices for the bracket: t = a * b
      - Subtract to divide: t - c
      - Work out the power: k ^ j
    parts:
      - prompt: Write ($k^$a)^$b as one power of $k. What is the index?
        answer: t
        mistakes:
          - a + b: For a power of a power, multiply the indices.
      - prompt: Find the value of the whole sum, as an ordinary number.
        answer: k ^ j
        marks: 2

  - id: negative-index
    type: fraction
    difficulty: 2
    marks: 1
    noCalculator: true
    let: k = 2..10; n = 1..3
    if: k ^ n < 130
    prompt: Write $k^-$n as a fraction.
    answer: 1 / k ^ n
    working:
      - Work out the positive power: t = k ^ n
      - Write its reciprocal: 1/$t
    mistakes:
      - -(k ^ n): negative-answer

  - id: order-powers
    type: order
    difficulty: 2
    marks: 2
    let: a = 2..5; b = 6..9
    prompt: Put these in order, from smallest to largest.
    items:
      - $b^-2
      - $a^-1
      - $b^0
      - $a^2
    working:
      - A negative index gives a reciprocal: 1/$(b * b) and 1/$a
      - Work out the power of zero: $b^0 = 1
      - Work out the square, then compare: a ^ 2
    hints:
      - A negative index gives a reciprocal.
      - Work out the power of zero.
      - Work out the square, then compare.

  - id: negative-laws
    difficulty: 3
    marks: 2
    let: k = 2..5; a = 2..6; j = 2..3; z = 6..9
    prompt: Work out $k^-$a × $k^$(a + j) + $z^0.
    working:
      - Add the indices to multiply: −$a + $(a + j) = $j
      - Work out that power: t = k ^ j
      - Add the value of the power of zero: t + 1
    mistakes:
      - t: A power of 0 gives 1, not 0.
      - t + z: A power of 0 gives 1, not the base.

  - id: s1
    type: parts
    difficulty: 3
    pool: sealed
    noCalculator: true
    let: k = 2..5; a = 6..8; b = 2..4; j = 2..3; c = a * b - j
    prompt: This question is about ($k^$a)^$b ÷ $k^$c.
    working:
      - Multiply the indices for the bracket: t = a * b
      - Subtract to divide: t - c
      - Work out the power: k ^ j
    parts:
      - prompt: Write ($k^$a)^$b as one power of $k. What is the index?
        answer: t
        mistakes:
          - a + b: For a power of a power, multiply the indices.
      - prompt: Find the value of the whole sum, as an ordinary number.
        answer: k ^ j
        marks: 2

  - id: s2
    difficulty: 3
    pool: sealed
    marks: 2
    let: k = 2..5; a = 7..9; j = 2..3; z = 6..9
    prompt: Work out $k^-$a × $k^$(a + j) + $z^0.
    working:
      - Add the indices to multiply: −$a + $(a + j) = $j
      - Work out that power: t = k ^ j
      - Add the value of the power of zero: t + 1
    mistakes:
      - t: A power of 0 gives 1, not 0.
      - t + z: A power of 0 gives 1, not the base.
