label: Solve equations
summary: Solve equations in one or two steps by doing the same to both sides.
requires: [ substitution ]
related: [ harder-equations, forming-equations ]
builds: [ advanced-maths ]

glossary:
  - { word: equation, meaning: A statement that two amounts are equal. }
  - { word: solve, meaning: Find the value of the letter that makes the equation true. }
  - { word: inverse, meaning: 'The opposite operation, which undoes the first.' }

misconceptions:
  - id: same-operation
    name: Repeating an operation instead of undoing it
    repair: Use the opposite operation. Subtract to undo adding, and divide to undo multiplying.
  - id: stopped-early
    name: Stopping before x is alone
    repair: That is the value of the whole x term. Take one more step to find x itself.

lessons:
  - id: one-step
    title: Keep the balance
    askedAs: find x, what x is, sign changes, move to the other side, why both sides, opposite
    blocks:
      - type: explanation
        heading: Do the same to both sides
        text: |-
          An **equation** is like a level balance. The two sides are equal.

          To **solve** it, get the letter by itself. Whatever you do to one side, do to the other. Then it stays level.

          Use the **inverse**, or opposite, operation.

          - For x + 3 = 8, subtract 3. So x = 5.
          - For x − 3 = 8, add 3. So x = 11.
          - For 3x = 12, divide by 3. So x = 4.
          - For x ÷ 3 = 12, multiply by 3. So x = 36.
        plain:
          - The two sides of an equation are equal.
          - See what has been done to the letter.
          - Do the opposite to both sides.
          - Put your answer back in to check it.
        anotherWay: Cover the letter with your finger. Read x + 3 = 8 as "what plus 3 makes 8?" The balance method gives the same answer, and still works when the numbers are hard.
      - type: diagram
        diagram: { kind: tiles, title: x + 3 = 8, left: { x: 1, ones: 3 }, right: { ones: 8 } }
        caption: Take 3 ones off each side. Then x balances 5 ones.
      - type: example
        heading: Three equal parcels
        situation: Three equal parcels weigh 12 kg in total. Solve 3x = 12.
        diagram: { kind: tiles, title: 3x = 12, left: { x: 3 }, right: { ones: 12 } }
        steps:
          - x has been multiplied by 3.
          - 'Divide both sides by 3: 12 ÷ 3 = 4.'
          - 'Check: 3 × 4 = 12.'
        result: x = 4. Each parcel weighs 4 kg.
      - type: question
        tryIt: true
        questionIds: [ balance ]
      - type: question
        questionIds: [ balance, undo-times, undo-divide ]
      - type: recap
        points:
          - Do the opposite, to both sides.
          - Check by putting your answer back in.

  - id: two-step
    title: Two steps
    askedAs: which to undo first, check my answer
    blocks:
      - type: explanation
        heading: Undo the last thing first
        text: |-
          In 2x + 3 = 11, x was multiplied by 2. Then 3 was added.

          Undo these in reverse order. First subtract 3 from both sides. Then divide both sides by 2.

          Write **one step on each line**. In the exam, a right step can earn a mark even if you slip later.

          An answer can be negative, a decimal or a fraction. That does not mean that it is wrong.
        plain:
          - First undo the adding or subtracting.
          - Then undo the multiplying or dividing.
          - Do each step to both sides.
          - Write each step on a new line.
        anotherWay: Two tickets and a £3 booking fee cost £11. Take off the fee, and the tickets cost £8. So one ticket costs £4. You have just solved 2x + 3 = 11.
      - type: example
        heading: Use the balance
        situation: Solve 2x + 3 = 11.
        diagram: { kind: tiles, title: 2x + 3 = 11, left: { x: 2, ones: 3 }, right: { ones: 11 } }
        steps:
          - 'Subtract 3 from both sides: 2x = 8.'
          - 'Divide both sides by 2: x = 4.'
          - 'Check: 2 × 4 + 3 = 11.'
        result: x = 4.
      - type: question
        tryIt: true
        questionIds: [ two-step ]
      - type: question
        questionIds: [ two-step, show-steps, negative-answer, fraction-step ]
      - type: recap
        points:
          - Get the x term alone, then find one x.
          - Write every step.

templates:
  - id: balance
    type: numberLine
    difficulty: 1
    noCalculator: true
    let: b = 2..7; x = 2..9; c = x + b
    if: c <= 12
    prompt: Solve x + $b = $c. Mark the value of x on the line.
    diagram: { kind: tiles, title: A level balance, left: { x: 1, ones: $b }, right: { ones: $c } }
    to: 12
    working:
      - See what has been added to x: b
      - Take that from both sides: c - b

  - id: undo-times
    difficulty: 1
    let: a = 3..8; x = 4..15; c = a * x
    prompt: Solve $(a)x = $c.
    working:
      - See what x is multiplied by: a
      - Divide both sides by that: c / a
    mistakes:
      - c - a: $(a)x means $a × x, so divide.
      - c * a: same-operation
    picture: { kind: tiles, title: A level balance, left: { x: $a }, right: { ones: $c } }

  - id: undo-divide
    difficulty: 2
    marks: 1
    let: a = 2..6; k = 2..6; c = a * k
    prompt: Solve x/$a = $c.
    working:
      - See what x is divided by: a
      - Multiply both sides by that: c * a
    mistakes:
      - k: same-operation
    picture:
      kind: barModel
      title: x in equal parts
      bars: [ { label: x, parts: [ { repeat: a, size: 1, label: $c, tone: cool } ] } ]

  - id: two-step
    difficulty: 2
    marks: 2
    noCalculator: true
    let: a = 2..6; x = 2..9; b = 1..12; c = a * x + b
    prompt: Solve $(a)x + $b = $c.
    working:
      - Subtract $b from both sides: k = c - b
      - Divide both sides by $a: k / a
    mistakes:
      - (c + b) / a: same-operation
      - k: stopped-early
    picture: { kind: tiles, title: A level balance, left: { x: $a, ones: $b }, right: { ones: $c } }

  - id: show-steps
    type: parts
    difficulty: 2
    let: a = [2, 4, 6, 8]; x = 2.5..9.5; b = 1..9; c = a * x - b
    prompt: Solve $(a)x − $b = $c.
    working:
      - Add $b to both sides: k = c + b
      - Divide both sides by $a: k / a
    parts:
      - prompt: What is the value of $(a)x?
        answer: k
        method: true
        mistakes:
          - c - b: same-operation
      - prompt: What is the value of x?
        answer: x
        carry: a / $a

  - id: negative-answer
    difficulty: 3
    marks: 2
    let: a = 2..7; x = -8..-2; b = 12..30; c = a * x + b
    prompt: Solve $c = $b + $(a)x.
    working:
      - The x term is on the right. Subtract $b from both sides: k = c - b
      - Divide both sides by $a: k / a
    mistakes:
      - -x: Check the sign. $c − $b is below zero.
      - k: stopped-early

  - id: fraction-step
    difficulty: 3
    marks: 2
    noCalculator: true
    let: a = 2..6; b = 2..9; c = 2..9
    prompt: Solve x/$a − $b = $c.
    working:
      - Add $b to both sides: k = c + b
      - Multiply both sides by $a: k * a
    mistakes:
      - c * a + b: Undo the subtracting first. Then multiply.
      - k: stopped-early

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 2
    noCalculator: true
    let: a = 2..6; x = 10..15; b = 1..12; c = a * x + b
    prompt: Solve $(a)x + $b = $c.
    working:
      - Subtract $b from both sides: k = c - b
      - Divide both sides by $a: k / a
    mistakes:
      - (c + b) / a: same-operation
      - k: stopped-early
    picture: { kind: tiles, title: A level balance, left: { x: $a, ones: $b }, right: { ones: $c } }

  - id: s2
    difficulty: 3
    pool: sealed
    marks: 2
    let: a = 2..7; x = -8..-2; b = 31..45; c = a * x + b
    prompt: Solve $c = $b + $(a)x.
    working:
      - The x term is on the right. Subtract $b from both sides: k = c - b
      - Divide both sides by $a: k / a
    mistakes:
      - -x: Check the sign. $c − $b is below zero.
      - k: stopped-early
