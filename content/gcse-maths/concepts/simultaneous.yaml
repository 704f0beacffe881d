label: Solve simultaneous equations
summary: Find two unknowns from two equations, with a graph or by elimination.
requires: [ forming-equations, straight-lines ]
related: [ gradient, harder-equations ]
builds: [ advanced-maths ]

glossary:
  - { word: simultaneous equations, meaning: Two equations that are true for the same pair of values. }
  - { word: eliminate, meaning: Remove one letter by adding or subtracting the equations. }

misconceptions:
  - id: one-side
    name: Changing only one side
    repair: Whatever you do to the left sides, do to the right sides too.
  - id: stopped
    name: Stopping before one letter is alone
    repair: That is the value of several of the letter. Divide to find one.

lessons:
  - id: graphs
    title: Two facts, two unknowns
    askedAs: two equations, lines cross
    blocks:
      - type: explanation
        heading: Find the pair that fits both
        text: |-
          x + y = 5 has many solutions, such as 1 and 4, or 2 and 3. A second fact can narrow these down to one pair.

          **Simultaneous** equations are true at the same time. The solution is one value of x and one value of y that fit **both**.

          On a graph, each equation is a line. Only the point where the lines **cross** is on both. Its coordinates are the solution.
        plain:
          - There are two equations and two letters.
          - The answer must fit both equations.
          - On a graph, find where the two lines cross.
          - Read x and y at that point.
        anotherWay: A friend says that she is on Mill Road. That could be anywhere along it. Then she says that she is also on King Street. She must be at the crossroads.
      - type: example
        heading: Read the crossing point
        situation: Solve y = x + 1 and x + y = 5.
        diagram:
          kind: plot
          title: Two lines
          x: [ 0, 6 ]
          y: [ 0, 6 ]
          points: (2,3)
          curves: [ { terms: [ 1, 1 ], label: y = x + 1 }, { terms: [ -1, 5 ], label: x + y = 5 } ]
        steps:
          - The lines cross at (2, 3).
          - 'Check the first equation: 2 + 1 = 3.'
          - 'Check the second: 2 + 3 = 5.'
        result: x = 2 and y = 3.
      - type: question
        tryIt: true
        questionIds: [ crossing ]
      - type: question
        questionIds: [ crossing, fits ]
      - type: recap
        points:
          - The solution is where the lines cross.
          - Check it in both equations.

  - id: eliminate
    title: Remove one letter
    askedAs: add or subtract the equations, same signs, find the other letter
    blocks:
      - type: explanation
        heading: Compare the two equations
        text: |-
          Three teas and a cake cost £9. One tea and a cake cost £5. The only difference is two teas, and £4. So a tea is £2.

          This is **elimination**. Find a letter with the same number in front of it in both equations.

          - If its signs are the **same**, **subtract** the equations.
          - If its signs are **different**, **add** them. So +y and −y make zero.

          Solve what is left. Then put that value into either equation to find the other letter.
        plain:
          - Find the letter that matches in both equations.
          - If its signs are the same, subtract. If they are different, add.
          - Solve to find one letter.
          - Put that value back in to find the other.
        anotherWay: Lay two receipts side by side. Cross off everything that is on both. The items that are left must explain the difference in price.
      - type: example
        heading: Teas and cakes
        situation: Solve 3x + y = 9 and x + y = 5.
        diagram:
          kind: barModel
          title: The difference is two x's
          bars:
            - { label: '9', parts: [ { size: 3, label: y }, { size: 2, label: x, tone: cool }, { size: 2, label: x, tone: cool }, { size: 2, label: x, tone: cool } ] }
            - { label: '5', parts: [ { size: 3, label: y }, { size: 2, label: x, tone: cool } ] }
        steps:
          - 'Both have +y, so subtract: 2x = 4.'
          - 'Divide: x = 2.'
          - Put this into x + y = 5. So y = 3.
          - 'Check the other equation: 3 × 2 + 3 = 9.'
        result: x = 2 and y = 3.
      - type: question
        tryIt: true
        questionIds: [ difference ]
      - type: question
        questionIds: [ difference, add ]
      - type: recap
        points:
          - Same signs, subtract. Different signs, add.
          - Find both letters.

  - id: scale
    title: Make a letter match first
    askedAs: numbers are different, multiply first
    blocks:
      - type: explanation
        heading: Multiply a whole equation
        text: |-
          Sometimes neither letter matches. Then **multiply** one equation, so that a letter does match.

          Multiply **every term**, on both sides. If one order costs £11, then two of that order cost £22.

          You may need to multiply both equations. To match 2y and 3y, make them both 6y.

          For a story, choose a letter for each unknown. Write one equation for each fact.
        plain:
          - Write two equations.
          - Multiply one or both, so that one letter matches.
          - Multiply both sides.
          - Then add or subtract as before.
        anotherWay: Imagine buying the smaller order twice. Now both receipts have the same number of one item, and you can cross it off.
      - type: example
        heading: Ticket prices
        situation: One adult and two children pay £16. Three adults and four children pay £40. Find each price.
        diagram:
          kind: table
          title: Double the first order
          rows: [ Order | Adults | Children | Cost, First | 1 | 2 | £16, First × 2 | 2 | 4 | £32, Second | 3 | 4 | £40 ]
        steps:
          - Write a + 2c = 16 and 3a + 4c = 40.
          - 'Double the first: 2a + 4c = 32.'
          - 'Subtract this from the second: a = 8.'
          - Then 8 + 2c = 16, so c = 4.
        result: An adult pays £8, and a child pays £4.
      - type: question
        tryIt: true
        questionIds: [ tickets ]
      - type: question
        questionIds: [ tickets, both-scaled ]
      - type: recap
        points:
          - Multiply every term of an equation.
          - Say what each answer means.

templates:
  - id: crossing
    type: parts
    difficulty: 1
    let: x = 1..5; y = 1..5; m = 1..2; c = y - m * x
    if: x != y
    prompt: Use the graph to solve y = $terms(m:x, c) and x + y = $(x + y).
    diagram: { kind: plot, title: Two lines, x: [ 0, 7 ], y: [ 0, 7 ], curves: [ { terms: [ $m, $c ] }, { terms: [ -1, $(x + y) ] } ] }
    working:
      - Find where the lines cross
      - Read down to the x-axis: x = $x
      - Read across to the y-axis: y = $y
    parts:
      - prompt: What is x?
        answer: x
        mistakes:
          - y: x is the distance across.
      - prompt: What is y?
        answer: y
    hints:
      - Find where the lines cross.
      - Read down to the x-axis.
      - Read across to the y-axis.

  - id: fits
    type: plot
    difficulty: 2
    marks: 2
    noCalculator: true
    let: y = 1..4; x = y + 1..8
    prompt: Plot the point that fits both x + y = $(x + y) and x − y = $(x - y).
    x: [ 0, 10 ]
    answer: ($x, $y)
    working:
      - List pairs that add up to $(x + y)
      - Find the pair in which x is $(x - y) more than y: $x and $y
      - Plot x across and y up
    hints:
      - List pairs that add up to $(x + y).
      - Find the pair in which x is $(x - y) more than y.
      - Plot x across and y up.

  - id: difference
    difficulty: 1
    marks: 2
    noCalculator: true
    let: a = 3..5; x = 2..4; y = 2..6; s = a * x + y; t = x + y
    if: x != y
    prompt: $a coffees and a sandwich cost £$s. One coffee and a sandwich cost £$t. What does one coffee cost?
    unit: £
    working:
      - Find the difference in price: k = s - t
      - Divide by the number of extra coffees: k / (a - 1)
    mistakes:
      - k: stopped
    picture:
      kind: barModel
      title: Compare the orders
      bars:
        - { label: £$s, parts: [ { size: 2, label: Sandwich }, { repeat: a, size: 1, label: '?', tone: cool } ] }
        - { label: £$t, parts: [ { size: 2, label: Sandwich }, { size: 1, label: '?', tone: cool } ] }

  - id: add
    type: parts
    difficulty: 2
    let: a = 2..5; c = 2..4; b = 1..3; x = 3..8; y = 1..6; s = a * x + b * y; t = c * x - b * y
    if: x != y; a != c
    prompt: |-
      Solve these equations.

      $terms(a:x, b:y) = $s

      $terms(c:x, -b:y) = $t
    working:
      - The y terms have different signs, so add the equations: $(a + c)x = $(s + t)
      - Divide to find x: x = $x
      - Put x into the first equation: $(a * x) + $terms(b:y) = $s, so y = $y
    parts:
      - prompt: Find x.
        answer: x
        marks: 2
        mistakes:
          - s + t: stopped
      - prompt: Find y.
        answer: y
        carry: ($s - $a * a) / $b

  - id: tickets
    type: parts
    difficulty: 3
    let: x = 7..14; y = 3..6 by 0.5; a = 2..3; k = 2..3; c = 1..5; s = a * x + y; t = c * x + k * y
    if: a * k - c > 1
    prompt: $a adults and one child pay £$s to swim. $count(c, adult) and $k children pay £$t.
    working:
      - Multiply the first order by $k, so that the children match: $(a * k)a + $(k)c = $(k * s)
      - Subtract the second order: $(a * k - c)a = $(k * s - t), so a = $x
      - Put that into the first order: $(a * x) + c = $s, so c = $y
    parts:
      - prompt: Find the price for an adult.
        answer: x
        unit: £
        marks: 3
        mistakes:
          - (s - t) / (a * k - c): one-side
      - prompt: Find the price for a child.
        answer: y
        unit: £
        carry: $s - $a * a

  - id: both-scaled
    type: parts
    difficulty: 3
    noCalculator: true
    let: a = 3..5; c = 2..4; x = 2..6; y = -4..-1; s = a * x + 2 * y; t = c * x + 3 * y
    if: 3 * a - 2 * c > 1; a != c
    prompt: |-
      Solve these equations.

      $(a)x + 2y = $s

      $(c)x + 3y = $t
    working:
      - Multiply the first equation by three: $(3 * a)x + 6y = $(3 * s)
      - Double the second: $(2 * c)x + 6y = $(2 * t)
      - Subtract, and solve: $(3 * a - 2 * c)x = $(3 * s - 2 * t), so x = $x
      - Put x into the first equation: 2y = $(2 * y), so y = $y
    parts:
      - prompt: Find x.
        answer: x
        marks: 2
      - prompt: Find y.
        answer: y
        carry: ($s - $a * a) / 2

  - id: s1
    type: parts
    difficulty: 2
    pool: sealed
    let: a = 2..5; c = 2..4; b = 1..3; x = 9..12; y = 1..6; s = a * x + b * y; t = c * x - b * y
    if: x != y; a != c
    prompt: |-
      Solve these equations.

      $terms(a:x, b:y) = $s

      $terms(c:x, -b:y) = $t
    working:
      - The y terms have different signs, so add the equations: $(a + c)x = $(s + t)
      - Divide to find x: x = $x
      - Put x into the first equation: $(a * x) + $terms(b:y) = $s, so y = $y
    parts:
      - prompt: Find x.
        answer: x
        marks: 2
        mistakes:
          - s + t: stopped
      - prompt: Find y.
        answer: y
        carry: ($s - $a * a) / $b

  - id: s2
    type: parts
    difficulty: 3
    pool: sealed
    let: x = 15..19; y = 3..6 by 0.5; a = 2..3; k = 2..3; c = 1..5; s = a * x + y; t = c * x + k * y
    if: a * k - c > 1
    prompt: $a adults and one child pay £$s to swim. $count(c, adult) and $k children pay £$t.
    working:
      - Multiply the first order by $k, so that the children match: $(a * k)a + $(k)c = $(k * s)
      - Subtract the second order: $(a * k - c)a = $(k * s - t), so a = $x
      - Put that into the first order: $(a * x) + c = $s, so c = $y
    parts:
      - prompt: Find the price for an adult.
        answer: x
        unit: £
        marks: 3
        mistakes:
          - (s - t) / (a * k - c): one-side
      - prompt: Find the price for a child.
        answer: y
        unit: £
        carry: $s - $a * a
