label: Use powers and roots
summary: Work out squares, cubes, higher powers and their roots, and use them in longer sums.
requires: [ functional-maths/formulae, signed-numbers ]
related: [ index-laws, pythagoras ]
builds: [ advanced-maths ]

glossary:
  - { word: power, meaning: A short way to write repeated multiplying. }
  - { word: index, meaning: The small raised number in a power. The plural is indices. }
  - { word: square root, meaning: The number that multiplies by itself to give your number. }
  - { word: cube root, meaning: The number that gives your number when three of it are multiplied. }
  - { word: square number, meaning: 'A whole number multiplied by itself, such as 1, 4, 9 or 16.' }

misconceptions:
  - id: times-index
    name: Multiplying by the index
    repair: The index counts how many of the number to multiply together. So 5^3 is 5 × 5 × 5, not 5 × 3.
  - id: root-divides
    name: Dividing to find a root
    repair: A root is not a half or a third. Ask which number multiplies by itself to give this one.
  - id: split-root
    name: Rooting each part of a sum
    repair: A root sign works like a bracket. Finish the sum inside it first.

lessons:
  - id: powers
    title: Squares, cubes and higher powers
    askedAs: little number, times by itself, same as times 2
    blocks:
      - type: explanation
        heading: A power counts repeats
        text: |-
          2^5 means five 2s multiplied together: 2 × 2 × 2 × 2 × 2 = 32. We say "2 to the power 5". The small number is the **index**.

          An index of 2 is read as **squared**, because it counts the tiles in a square. An index of 3 is read as **cubed**, because it counts the blocks in a cube.

          Multiply one step at a time, and write each result down. A scientific calculator has keys for powers and roots. You will need one from here on. Most phone calculators have a scientific mode.
        plain:
          - The small raised number is the index.
          - It says how many of the number to multiply together.
          - 4 squared is 4 × 4.
          - 4 cubed is 4 × 4 × 4.
        anotherWay: Fold a sheet of paper in half. You have 2 layers. Fold again for 4, and again for 8. After 5 folds there are 2^5 layers, which is 32.
      - type: diagram
        diagram:
          kind: table
          title: Powers to recognise
          rows:
            - Number | Squared | Cubed | Power 4
            - 2 | 4 | 8 | 16
            - 3 | 9 | 27 | 81
            - 4 | 16 | 64 | 256
            - 5 | 25 | 125 | 625
            - 10 | 100 | 1,000 | 10,000
        caption: Each step to the right multiplies by the first number again.
      - type: example
        heading: Count a stack
        situation: Boxes are stacked 3 wide, 3 deep and 3 high. How many are there?
        diagram: { kind: cubes, title: A cube of boxes, stacks: [ 3 3 3, 3 3 3, 3 3 3 ], view: solid }
        steps:
          - One layer has 3 × 3 = 9 boxes.
          - Three layers have 9 × 3 = 27.
        result: There are 3^3 = 27 boxes.
      - type: question
        tryIt: true
        questionIds: [ power ]
      - type: question
        questionIds: [ power, which-power, message ]
      - type: recap
        points:
          - The index counts the repeats.
          - 3^3 is 27, not 9.

  - id: roots
    title: Roots undo powers
    askedAs: tick sign, root symbol, opposite of squaring
    blocks:
      - type: explanation
        heading: Work backwards from the power
        text: |-
          A **square root** undoes squaring. 7 × 7 = 49, so √49 = 7.

          The √ sign means the positive root. But (−7) × (−7) is 49 too. So two numbers square to make 49.

          A **cube root** undoes cubing. 4 × 4 × 4 = 64, so the cube root of 64 is 4. An exam writes a small 3 on the root sign. A fourth root undoes an index of 4.

          In a long sum, do brackets first, then **powers and roots**. Next multiply and divide. Add and subtract last. Finish any sum under a root sign before you take the root.
        plain:
          - A square root asks which number times itself gives this one.
          - The square root of 49 is 7.
          - The cube root of 64 is 4, because 4 × 4 × 4 = 64.
          - Do powers and roots before you multiply or add.
        anotherWay: Guess, then improve. For √196, try 12 × 12 = 144. That is too small. Try 15 × 15 = 225. That is too large. 14 × 14 = 196 fits.
      - type: example
        heading: Lay a square patio
        situation: Bea lays 36 slabs in a square. How many are along each side?
        diagram: { kind: counters, title: 36 slabs in a square, groups: [ { count: 36, across: 6 } ] }
        steps:
          - She needs a number that multiplies by itself to make 36.
          - 5 × 5 = 25 is too small.
          - 6 × 6 = 36.
        result: √36 = 6, so there are 6 slabs along each side.
      - type: question
        tryIt: true
        questionIds: [ square-root ]
      - type: question
        questionIds: [ square-root, mixed-roots, under-root ]
      - type: recap
        points:
          - A root undoes a power.
          - Check a root by multiplying.
          - Powers and roots come straight after brackets.

templates:
  - id: power
    difficulty: 1
    noCalculator: true
    let: a = [2, 3, 4, 5, 10]; n = 2..5
    if: a ^ n < 700 || a = 10; a + n > 4
    prompt: Work out $a^$n.
    working:
      - Write it out in full: $pick(n - 1, $a × $a, $a × $a × $a, $a × $a × $a × $a, $a × $a × $a × $a × $a)
      - Multiply one step at a time: a ^ n
    mistakes:
      - a * n: times-index

  - id: which-power
    type: sort
    difficulty: 2
    marks: 2
    let: a = 3..6; b = 2..4; c = 2..3
    prompt: Each number is a power of 2, 3 or 5. Sort them.
    groups:
      Power of 2:
        - $(2 ^ a)
        - $(2 ^ (a + 1))
      Power of 3:
        - $(3 ^ b)
        - $(3 ^ (b + 1))
      Power of 5:
        - $(5 ^ c)
        - $(5 ^ (c + 1))
    working:
      - Start at two and keep doubling: 2 ^ a
      - Start at three and keep multiplying by three: 3 ^ b
      - Do the same with five: 5 ^ c
    hints:
      - Start at two and keep doubling.
      - Start at three and keep multiplying by three.
      - Do the same with five.

  - id: message
    type: parts
    difficulty: 3
    let: k = 2..5; n = 3..4; j = n + 1..6
    prompt: In round 1, a message reaches $k people. In each new round, it reaches $k times as many people as in the round before.
    working:
      - Use the round number as the index: k ^ n
      - Keep multiplying by $k, and count the rounds: $k^$j = $(k ^ j), so it is round $j
    parts:
      - prompt: How many people does it reach in round $n?
        answer: k ^ n
        mistakes:
          - k * n: times-index
      - prompt: In which round does it reach $(k ^ j) people?
        answer: j
        marks: 2

  - id: square-root
    type: numberLine
    difficulty: 1
    noCalculator: true
    let: a = 3..15
    prompt: Mark the value of √$(a * a) on the line.
    to: 20
    labels: 5
    answer: a
    hints:
      - Which number times itself makes $(a * a)?
      - Try a number, and multiply it by itself.
      - If the result is too small, try a larger number.
    working:
      - Look for a number that multiplies by itself to make $(a * a)
      - Check it: $a × $a = $(a * a)
    mistakes:
      - a * a / 2: root-divides

  - id: mixed-roots
    difficulty: 2
    marks: 2
    noCalculator: true
    let: a = 2..5; b = 4..12; k = 2..5
    prompt: Work out $k × √$(b * b). Then add the cube root of $(a ^ 3).
    working:
      - Find the square root: √$(b * b) = $b
      - Find the cube root: $a, because $a × $a × $a = $(a ^ 3)
      - Multiply, then add: k * b + a
    mistakes:
      - k * b * b / 2 + a ^ 3 / 3: root-divides

  - id: under-root
    difficulty: 3
    marks: 2
    let: a = 2.1..6.9 by 0.2; b = 11..40; c = [1.5, 2.5, 4]; k = round(sqrt(a ^ 2 + b) / c, 2)
    prompt: Use a scientific calculator to work out √($a^2 + $b) ÷ $c. Round to 2 decimal places.
    tolerance: 0.005
    answer: k
    working:
      - Work out the sum under the root sign: t = a ^ 2 + b
      - Take the root, divide, and round at the end: √$t ÷ $c = $dp(k, 2)
    mistakes:
      - round((a + sqrt(b)) / c, 2): split-root

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 2
    noCalculator: true
    let: a = 2..5; b = 4..12; k = 6..9
    prompt: Work out $k × √$(b * b). Then add the cube root of $(a ^ 3).
    working:
      - Find the square root: √$(b * b) = $b
      - Find the cube root: $a, because $a × $a × $a = $(a ^ 3)
      - Multiply, then add: k * b + a
    mistakes:
      - k * b * b / 2 + a ^ 3 / 3: root-divides

  - id: s2
    difficulty: 3
    pool: sealed
    marks: 2
    let: a = 2.1..6.9 by 0.2; b = 41..70; c = [1.5, 2.5, 4]; k = round(sqrt(a ^ 2 + b) / c, 2)
    prompt: Use a scientific calculator to work out √($a^2 + $b) ÷ $c. Round to 2 decimal places.
    tolerance: 0.005
    answer: k
    working:
      - Work out the sum under the root sign: t = a ^ 2 + b
      - Take the root, divide, and round at the end: √$t ÷ $c = $dp(k, 2)
    mistakes:
      - round((a + sqrt(b)) / c, 2): split-root
