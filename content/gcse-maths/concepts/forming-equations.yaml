label: Form and solve equations
summary: Turn a story or a shape into an equation, solve it, and answer the question that was asked.
requires: [ harder-equations ]
related: [ algebra-notation, functional-maths-1/perimeter-area, functional-maths/problem-solving ]
builds: [ advanced-maths ]

glossary:
  - { word: form an equation, meaning: Write a situation as two amounts that are equal. }
  - { word: consecutive, meaning: 'Following one after another, such as 7, 8 and 9.' }

misconceptions:
  - id: x-not-answer
    name: Stopping at x
    repair: You found x. Read the question again, because it asks for something else.
  - id: missed-part
    name: Leaving part of the total out
    repair: List every person or every side before you add. Each needs its own expression.

lessons:
  - id: stories
    title: From a story to an equation
    askedAs: word problem, think of a number, ages
    blocks:
      - type: explanation
        heading: Name, write, solve, answer
        text: |-
          Use the same four steps each time.

          1. **Name** the unknown. Let x be the amount that the others are compared with.
          2. **Write** each amount using x. Make them equal to the total that you know.
          3. **Solve** the equation.
          4. **Answer** the question. It may ask for something other than x.
        plain:
          - Choose one amount, and call it x.
          - Write the other amounts using x.
          - Add them, and put them equal to the total.
          - Solve. Then read the question again.
        anotherWay: Draw a bar for each person. Give the smallest one a box marked x. Build the other bars from that box. Then count the boxes and the extra pieces.
      - type: example
        heading: Share the hours
        situation: Ali works some hours. Bo works twice as many. Cat works 5 more than Ali. They work 45 hours in total. How many does Cat work?
        diagram:
          kind: barModel
          title: 45 hours in total
          bars:
            - { label: Ali, parts: [ { size: 10, label: x, tone: cool } ] }
            - { label: Bo, parts: [ { size: 10, label: x, tone: cool }, { size: 10, label: x, tone: cool } ] }
            - { label: Cat, parts: [ { size: 10, label: x, tone: cool }, { size: 5, label: '5' } ] }
        steps:
          - Let Ali's hours be x. Bo works 2x, and Cat works x + 5.
          - 'Add them: 4x + 5 = 45.'
          - 'Solve: 4x = 40, so x = 10.'
          - Cat works 10 + 5 = 15 hours.
        result: 'Cat works 15 hours. Check it: 10 + 20 + 15 = 45.'
      - type: question
        tryIt: true
        questionIds: [ pick-equation ]
      - type: question
        questionIds: [ pick-equation, call-out, three-shares ]
      - type: recap
        points:
          - Say what x stands for.
          - After solving, read the question again.

  - id: shapes
    title: Equations from shapes
    askedAs: angles, perimeter with x
    blocks:
      - type: explanation
        heading: The shape tells you what is equal
        text: |-
          Some questions give sides as expressions. A fact about the shape gives you the equation.

          - All the sides add up to the **perimeter**.
          - **Opposite sides** of a rectangle are equal.
          - All four sides of a **square** are equal.
          - The **area** of a rectangle is its length times its height.

          Write the fact in words first. Then write it in algebra. When you have x, substitute it to find a length.
        plain:
          - Write down a fact about the shape.
          - Put the expressions into that fact.
          - Solve to find x.
          - Use x to find the length that you need.
        anotherWay: Imagine unbending a wire frame into one straight piece. All the sides lie end to end. Their total length is the perimeter.
      - type: example
        heading: Fence a plot
        situation: A plot is 3 m longer than it is wide. Its perimeter is 26 m. How long is it?
        diagram: { kind: shape, title: The plot, shape: rectangle, width: x + 3=8, height: x=5 }
        steps:
          - 'Add all four sides: x + (x + 3) + x + (x + 3) = 4x + 6.'
          - So 4x + 6 = 26.
          - 'Solve: 4x = 20, so x = 5.'
          - The length is 5 + 3 = 8.
        result: The plot is 8 m long.
      - type: question
        tryIt: true
        questionIds: [ square-side ]
      - type: question
        questionIds: [ square-side, perimeter, opposite-sides ]
      - type: recap
        points:
          - Start from a fact about the shape.
          - A rectangle has four sides, even if only two are labelled.

templates:
  - id: pick-equation
    type: chooseOne
    difficulty: 1
    let: n = 3..7; b = 2..9; x = 6..15; t = n * x + b
    if: n != b
    prompt: $name buys $n tickets at x pounds each. There is one booking fee of £$b. The total is £$t. Which equation shows this?
    options:
      - $(n)x + $b = $t
      - $(b)x + $n = $t: The number of tickets multiplies the price.
      - $(n)x + $(n * b) = $t: That adds a fee to every ticket.
      - $(n)x − $b = $t: The fee is added to the cost.
    working:
      - Write the cost of the tickets alone: $(n)x
      - Decide how many times the fee is paid
      - Make it equal to the total: $(n)x + $b = $t
    hints:
      - Write the cost of the tickets alone.
      - Decide how many times the fee is paid.
      - Make it equal to the total.

  - id: call-out
    difficulty: 2
    marks: 2
    rows: |
      work | who
      construction | An electrician
      digital | A computer technician
      land | A tree surgeon
      engineering | A mechanic
    let: a = 24..48 by 2; b = 35..65 by 5; h = 2.5..7 by 0.5; t = a * h + b
    prompt: $who charges £$b to come out, plus £$a an hour. The bill is £$t. How many hours did the job take?
    unit: hours
    working:
      - Write an equation: $(a)h + $b = $t
      - Subtract the fixed charge: k = t - b
      - Divide by the hourly rate: k / a
    mistakes:
      - t / a: missed-part
    picture:
      kind: barModel
      title: The bill
      bars: [ { label: £$t, parts: [ { size: 3, label: $a × h, tone: cool }, { size: 1, label: $b } ] } ]

  - id: three-shares
    type: parts
    difficulty: 3
    noCalculator: true
    let: m = 2..4; b = 3..12; x = 6..15; t = (m + 2) * x + b
    prompt: $name sells x phones. $name2 sells $m times as many. $name3 sells $b more than $name. They sell $t in total.
    working:
      - Add the three amounts: x + $(m)x + x + $b = $(m + 2)x + $b
      - Make that equal to the total, and solve: $(m + 2)x = $(t - b), so x = $x
      - Work out the amount for $name3: x + b
    hints:
      - Write an expression for each person.
      - Add all three, and collect like terms.
      - Make your expression equal to $t, and solve it.
    parts:
      - type: expression
        prompt: Write the total in terms of x. Simplify it.
        answer: $(m + 2)x + $b
        form: simplest
        mistakes:
          - $(m + 1)x + $b: missed-part
      - prompt: Find x.
        answer: x
        marks: 2
      - prompt: How many does $name3 sell?
        answer: x + b
        carry: b + $b
    picture:
      kind: barModel
      title: $t in total
      bars:
        - { label: $name, parts: [ { size: 2, label: x, tone: cool } ] }
        - { label: $name2, parts: [ { repeat: m, size: 2, label: x, tone: cool } ] }
        - { label: $name3, parts: [ { size: 2, label: x, tone: cool }, { size: 1, label: $b } ] }

  - id: square-side
    difficulty: 1
    noCalculator: true
    let: a = 2..5; x = 3..9; b = 1..7; s = a * x + b
    prompt: This shape is a square. Find x.
    diagram: { kind: shape, title: A square, shape: rectangle, width: $(a)x + $b=$s, height: $s, unit: cm }
    working:
      - The sides are equal: $(a)x + $b = $s
      - Subtract $b: k = s - b
      - Divide by $a: k / a

  - id: perimeter
    difficulty: 2
    marks: 3
    let: x = 4..12; b = 2..7; t = 4 * x + 2 * b
    prompt: The perimeter of this rectangle is $t m. Find the length of the longer side.
    diagram: { kind: shape, title: A rectangle, shape: rectangle, width: x + $b=$(x + b), height: x=$x }
    unit: m
    working:
      - Add all four sides: 4x + $(2 * b) = $t
      - Solve for x: $(t - 2 * b) ÷ 4 = $x
      - Find the longer side: x + b
    mistakes:
      - x: x-not-answer
      - (t + b) / 2: missed-part

  - id: opposite-sides
    type: parts
    difficulty: 3
    let: c = 2..3; g = 2..3; x = 3..7; b = 1..5; d = g * x - b; s = c * x + d; h = 4..9
    prompt: The top of a rectangle is ($(c + g)x − $b) cm long. The bottom is ($(c)x + $d) cm long. Its height is $h cm.
    working:
      - Opposite sides are equal
      - Write the equation, and solve it: $(c + g)x − $b = $(c)x + $d, so $(g)x = $(b + d) and x = $x
      - Substitute into one side: s = c * x + d
      - Multiply by the height: s * h
    parts:
      - prompt: Find x.
        answer: x
        marks: 2
      - prompt: Find the length of the bottom.
        answer: s
        unit: cm
        carry: $c * a + $d
      - prompt: Find the area.
        answer: s * h
        unit: cm²
        carry: b * $h
    hints:
      - Opposite sides are equal.
      - Write the equation, and solve it.
      - Substitute into one side. Multiply by the height.

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 2
    rows: |
      work | who
      construction | An electrician
      digital | A computer technician
      land | A tree surgeon
      engineering | A mechanic
    let: a = 24..48 by 2; b = 70..90 by 5; h = 2.5..7 by 0.5; t = a * h + b
    prompt: $who charges £$b to come out, plus £$a an hour. The bill is £$t. How many hours did the job take?
    unit: hours
    working:
      - Write an equation: $(a)h + $b = $t
      - Subtract the fixed charge: k = t - b
      - Divide by the hourly rate: k / a
    mistakes:
      - t / a: missed-part
    picture:
      kind: barModel
      title: The bill
      bars: [ { label: £$t, parts: [ { size: 3, label: $a × h, tone: cool }, { size: 1, label: $b } ] } ]

  - id: s2
    difficulty: 2
    pool: sealed
    marks: 3
    let: x = 13..20; b = 2..7; t = 4 * x + 2 * b
    prompt: The perimeter of this rectangle is $t m. Find the length of the longer side.
    diagram: { kind: shape, title: A rectangle, shape: rectangle, width: x + $b=$(x + b), height: x=$x }
    unit: m
    working:
      - Add all four sides: 4x + $(2 * b) = $t
      - Solve for x: $(t - 2 * b) ÷ 4 = $x
      - Find the longer side: x + b
    mistakes:
      - x: x-not-answer
      - (t + b) / 2: missed-part
