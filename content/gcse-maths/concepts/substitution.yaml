label: Substitute and use function machines
summary: Put positive and negative numbers into expressions and formulae, and run a function forwards and backwards.
requires: [ algebra-notation, signed-numbers ]
related: [ functional-maths/formulae, equations ]
builds: [ advanced-maths ]

glossary:
  - { word: substitute, meaning: Put a number in place of a letter. }
  - { word: function, meaning: A rule that turns each input into one output. }
  - { word: inverse, meaning: 'The opposite operation, which undoes the first.' }

misconceptions:
  - id: digits-joined
    name: Writing the digits side by side
    repair: 3x means 3 × x. If x is 4, that is 12 and not 34.
  - id: square-last
    name: Multiplying before squaring
    repair: In 3x^2, only the x is squared. Square first, then multiply.
  - id: undo-order
    name: Undoing the steps in the wrong order
    repair: Going backwards, undo the last step first.

lessons:
  - id: substitute
    title: Swap letters for numbers
    askedAs: plug in, put the number in, negative value
    blocks:
      - type: explanation
        heading: Put the hidden signs back
        text: |-
          To **substitute**, write the expression again with the number in place of the letter. Put back any hidden × signs.

          If x = 4, then 3x + 2 is 3 × 4 + 2, which is 14.

          Put a negative number in **brackets**. If x = −4, then x^2 is (−4) × (−4), which is 16. Use those brackets on a calculator too.

          Follow the usual order: brackets, powers, multiply and divide, then add and subtract.
        plain:
          - Write the number in place of the letter.
          - Put back the hidden multiplication signs.
          - Put brackets round a negative number.
          - Do powers before multiplying. Multiply before adding.
        anotherWay: Think of each letter as an empty box on a form. Write the same number in every box with that letter. What is left is an ordinary sum.
      - type: diagram
        diagram:
          kind: barModel
          title: When x is 4
          bars:
            - { label: 3x + 2, parts: [ { size: 4, label: x, tone: cool }, { size: 4, label: x, tone: cool }, { size: 4, label: x, tone: cool }, { size: 2, label: '2' } ] }
            - { label: '14', parts: [ { size: 4, label: '4', tone: cool }, { size: 4, label: '4', tone: cool }, { size: 4, label: '4', tone: cool }, { size: 2, label: '2' } ] }
        caption: Each x is swapped for a 4.
      - type: example
        heading: A car slows down
        situation: A science formula for final speed is v = u + at. Find v when u = 20, a = −3 and t = 4.
        steps:
          - 'Swap each letter: v = 20 + (−3) × 4.'
          - 'Multiply first: (−3) × 4 = −12.'
          - 'Add: 20 + (−12) = 8.'
        result: v = 8.
      - type: question
        tryIt: true
        questionIds: [ two-values ]
      - type: question
        questionIds: [ two-values, speed, negative-square ]
      - type: recap
        points:
          - Write the sum out before you work it out.
          - Put brackets round negatives.

  - id: machines
    title: Function machines
    askedAs: input, output, backwards
    blocks:
      - type: explanation
        heading: In, through and out
        text: |-
          A **function** is a rule. You put in a number, the **input**. You get one number out, the **output**.

          A function machine shows the steps in order. "Multiply by 3, then add 5" turns x into 3x + 5.

          To find an input, go **backwards**. Undo the last step first. Subtracting undoes adding, and dividing undoes multiplying. These opposites are called **inverse** operations.
        plain:
          - The input goes in. The output comes out.
          - Going forwards, do the steps in order.
          - Going backwards, start with the last step and do the opposite.
        anotherWay: You put on socks, then shoes. To undo that, you take off the shoes first. A function machine is undone in the same way.
      - type: example
        heading: How far was the taxi ride?
        situation: A taxi costs £3 a mile, plus £5. A fare is £26. How many miles was the ride?
        diagram:
          kind: steps
          title: The fare machine
          steps: [ { label: Input, detail: Miles }, { label: × 3 }, { label: + 5 }, { label: Output, detail: £26 } ]
        steps:
          - 'Undo the last step: 26 − 5 = 21.'
          - 'Undo the first step: 21 ÷ 3 = 7.'
          - 'Check forwards: 7 × 3 + 5 = 26.'
        result: The ride was 7 miles.
      - type: question
        tryIt: true
        questionIds: [ forwards ]
      - type: question
        questionIds: [ forwards, backwards, machine ]
      - type: recap
        points:
          - Forwards, follow the order.
          - Backwards, undo the last step first.

templates:
  - id: two-values
    difficulty: 1
    noCalculator: true
    let: a = 2..6; b = 2..5; x = 3..8; y = 2..9
    prompt: Find the value of $(a)x + $(b)y when x = $x and y = $y.
    working:
      - Work out the x term: p = a * x
      - Work out the y term: q = b * y
      - Add them: p + q
    mistakes:
      - 10 * a + x + 10 * b + y: digits-joined
    picture:
      kind: barModel
      title: Swap each letter
      bars:
        - { label: $(a)x, parts: [ { repeat: a, size: $x, label: $x, tone: cool } ] }
        - { label: $(b)y, parts: [ { repeat: b, size: $y, label: $y } ] }

  - id: speed
    difficulty: 2
    marks: 2
    let: u = 25..45; a = -4..-1.5 by 0.5; t = 2..6
    prompt: Use the formula v = u + at. Find v when u = $u, a = $a and t = $t.
    working:
      - Multiply a by t: k = a * t
      - Add that to u: u + k
    mistakes:
      - (u + a) * t: Multiply before you add.
      - u - k: A negative times a positive is negative.

  - id: negative-square
    difficulty: 3
    marks: 2
    noCalculator: true
    let: a = 2..4; b = 2..7; x = -5..-2
    prompt: Find the value of $(a)x^2 + $(b)x when x = $x.
    working:
      - Square x first: s = x ^ 2
      - Multiply for the first term: p = a * s
      - Work out the second term: q = b * x
      - Add them: p + q
    mistakes:
      - (a * x) ^ 2 + q: square-last
      - q - p: A negative number squared is positive.

  - id: forwards
    type: numberLine
    difficulty: 1
    let: a = 2..4; b = 3..9; x = 1..5
    prompt: The input is $x. Mark the output on the line.
    diagram: { kind: steps, title: A function machine, steps: [ { label: Input }, { label: × $a }, { label: − $b }, { label: Output } ] }
    from: -8
    to: 18
    labels: 2
    working:
      - Do the first step: k = x * a
      - Do the second step: k - b

  - id: backwards
    difficulty: 2
    marks: 2
    let: a = 2..6; b = 2..15; x = 3..14; y = a * x + b
    prompt: The output of this machine is $y. What was the input?
    diagram: { kind: steps, title: A function machine, steps: [ { label: Input }, { label: × $a }, { label: + $b }, { label: Output } ] }
    working:
      - Undo the adding: k = y - b
      - Undo the multiplying: k / a
    mistakes:
      - y / a - b: undo-order
      - y * a + b: That uses $y as the input. Work backwards instead.

  - id: machine
    type: parts
    difficulty: 3
    let: a = 2..6; b = 2..9; x = 2..9; z = 11..16
    prompt: Use this function machine.
    diagram: { kind: steps, title: A function machine, steps: [ { label: Input }, { label: + $b }, { label: × $a }, { label: Output } ] }
    working:
      - Add, then multiply: (x + b) * a
      - Going backwards, divide and then subtract: $((z + b) * a) ÷ $a − $b = $z
      - Use brackets to show that adding comes first: $a(x + $b)
    parts:
      - prompt: Find the output when the input is $x.
        answer: (x + b) * a
      - prompt: Find the input when the output is $((z + b) * a).
        answer: z
        mistakes:
          - ((z + b) * a - b) / a: undo-order
      - type: expression
        prompt: Write the output when the input is x.
        answer: $a(x + $b)
        mistakes:
          - $(a)x + $b: The whole of x + $b is multiplied. Use brackets.

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 2
    let: u = 46..60; a = -4..-1.5 by 0.5; t = 2..6
    prompt: Use the formula v = u + at. Find v when u = $u, a = $a and t = $t.
    working:
      - Multiply a by t: k = a * t
      - Add that to u: u + k
    mistakes:
      - (u + a) * t: Multiply before you add.
      - u - k: A negative times a positive is negative.

  - id: s2
    difficulty: 2
    pool: sealed
    marks: 2
    let: a = 7..9; b = 2..15; x = 3..14; y = a * x + b
    prompt: The output of this machine is $y. What was the input?
    diagram: { kind: steps, title: A function machine, steps: [ { label: Input }, { label: × $a }, { label: + $b }, { label: Output } ] }
    working:
      - Undo the adding: k = y - b
      - Undo the multiplying: k / a
    mistakes:
      - y / a - b: undo-order
      - y * a + b: That uses $y as the input. Work backwards instead.

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 2
    noCalculator: true
    let: a = 5..6; b = 2..7; x = -5..-2
    prompt: Find the value of $(a)x^2 + $(b)x when x = $x.
    working:
      - Square x first: s = x ^ 2
      - Multiply for the first term: p = a * s
      - Work out the second term: q = b * x
      - Add them: p + q
    mistakes:
      - (a * x) ^ 2 + q: square-last
      - q - p: A negative number squared is positive.
