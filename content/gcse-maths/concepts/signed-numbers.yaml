label: Calculate with negative numbers
summary: Compare numbers with symbols, and add, subtract, multiply and divide with negatives.
requires: [ functional-maths/negative-numbers, functional-maths-1/order-of-operations ]
related: [ substitution, inequalities ]
builds: [ everyday-maths ]

glossary:
  - { word: integer, meaning: 'A whole number. It can be positive, negative or zero.' }
  - { word: product, meaning: The result of multiplying. }
  - { word: negative, meaning: Less than zero. }

misconceptions:
  - id: two-negatives
    name: Using "two negatives make a positive" when adding
    repair: That rule is not for adding. Adding a negative is like adding a debt, so the total goes down.
  - id: take-negative
    name: Going down when subtracting a negative
    repair: Taking away a negative is like cancelling a debt. The total goes up.
  - id: product-sign
    name: Giving a product the wrong sign
    repair: When you multiply or divide two numbers, matching signs give a positive. Different signs give a negative.

lessons:
  - id: add
    title: Compare, add and subtract
    askedAs: take away a minus, two signs together, which is bigger, colder
    blocks:
      - type: explanation
        heading: Think of money and debt
        text: |-
          Think of a positive number as money that you have. A negative number is money that you owe.

          **Adding a negative** adds a debt, so you go down: 5 + (−3) = 2.

          **Subtracting a negative** cancels a debt, so you go up: 5 − (−3) = 8.

          Symbols compare two numbers. The wide end faces the greater one, so −7 < −2.

          - < means "is less than", and ≤ means "is less than or equal to".
          - The symbol > means "is greater than", and ≥ means "is greater than or equal to".
          - ≠ means "is not equal to".
        plain:
          - To add a negative number, go down.
          - To subtract a negative number, go up.
          - The symbol < means less than. The symbol > means greater than.
          - A line under the symbol adds "or equal to".
          - The symbol ≠ means not equal to.
        anotherWay: Think of ice cubes in a drink. Each cube is −1 degree. Add cubes, and the temperature falls. Take cubes out, and it rises.
      - type: example
        heading: A fee is cancelled
        situation: Jo's bank balance is −£8. That includes a £5 fee. The bank takes the fee away. Work out −8 − (−5).
        diagram: { kind: numberLine, title: Taking away a debt, from: -10, to: 2, step: 1, jumps: [ { from: -8, to: -3, label: up 5 } ] }
        steps:
          - Start at −8.
          - Subtracting −5 is the same as adding 5.
          - Move up 5 places, to −3.
        result: Her balance is −£3. She is better off, because −3 > −8.
      - type: question
        tryIt: true
        questionIds: [ add-negative ]
      - type: question
        questionIds: [ add-negative, take-negative, symbols ]
      - type: recap
        points:
          - Adding a negative moves you down.
          - Subtracting a negative moves you up.
          - The wide end of < or > faces the greater number.

  - id: multiply
    title: Multiply and divide
    askedAs: two minuses make a plus, minus times minus
    blocks:
      - type: explanation
        heading: Find the size, then the sign
        text: |-
          Three debts of £4 make a debt of £12. So 3 × (−4) = −12.

          Now cancel three debts of £4. You are £12 better off. So (−3) × (−4) = 12.

          Work in two steps. First multiply or divide without the signs. Then choose the sign.

          - **Matching** signs give a **positive** answer.
          - **Different** signs give a **negative** answer.

          This rule is only for multiplying and dividing.
        plain:
          - First multiply or divide without the signs.
          - If the two signs match, the answer is positive.
          - If they are different, the answer is negative.
        anotherWay: Film someone who walks backwards. Play the film backwards, and they seem to walk forwards. Each minus sign reverses the direction once.
      - type: diagram
        diagram:
          kind: table
          title: Follow the pattern
          rows: [ Sum | Answer, 2 × (−4) | −8, 1 × (−4) | −4, 0 × (−4) | 0, (−1) × (−4) | 4, (−2) × (−4) | 8 ]
        caption: The answers rise by 4 each time. The pattern carries on past zero.
      - type: example
        heading: Cool a freezer
        situation: A freezer changes by −3°C each hour. How many hours does a change of −18°C take?
        steps:
          - The sum is (−18) ÷ (−3).
          - Without the signs, 18 ÷ 3 = 6.
          - The signs match, so the answer is positive.
        result: It takes 6 hours.
      - type: question
        tryIt: true
        questionIds: [ times ]
      - type: question
        questionIds: [ times, divide, quiz-score ]
      - type: recap
        points:
          - Find the size first.
          - Matching signs give a positive. Different signs give a negative.

templates:
  - id: add-negative
    type: numberLine
    difficulty: 1
    noCalculator: true
    let: a = -4..6; b = 2..6
    if: a != 0
    prompt: Work out $a + (−$b). Mark the answer on the line.
    from: -10
    to: 12
    labels: 2
    working:
      - Find the start: a
      - Adding a negative moves you down: a - b
    mistakes:
      - abs(a) + b: two-negatives

  - id: take-negative
    difficulty: 2
    marks: 1
    noCalculator: true
    let: a = -15..-2; b = 2..19
    if: a + b != 0
    prompt: Work out $a − (−$b).
    working:
      - Subtracting a negative is the same as adding: $a + $b
      - Move up from the start: a + b
    mistakes:
      - a - b: take-negative
    picture: { kind: numberLine, title: Start here and move up, from: -30, to: 20, step: 5, marks: [ { at: $a, label: Start } ] }

  - id: symbols
    type: sort
    difficulty: 2
    marks: 2
    let: a = 2..6; b = a + 1..12; c = 1..9
    prompt: Is each statement true or false?
    groups:
      'True':
        - −$b < −$a
        - $c ≥ $c
        - −$c ≠ $c
      'False':
        - −$b > $a
        - −$a ≤ −$b
    working:
      - Picture each pair on a number line: −$b is left of −$a, and both are left of $a
      - The number further left is less
      - A line under the symbol also allows equal numbers: $c ≥ $c is true
    hints:
      - Picture each pair on a number line.
      - The number further left is less.
      - A line under the symbol also allows equal numbers.

  - id: times
    difficulty: 1
    noCalculator: true
    let: a = -9..-2; b = -9..9
    if: abs(b) > 1
    prompt: Work out $a × $if(b < 0, ($b), $b).
    working:
      - Check whether the signs match: they $if(b < 0, match, are different)
      - Multiply, and give the answer its sign: a * b
    mistakes:
      - -a * b: product-sign

  - id: divide
    difficulty: 2
    marks: 1
    noCalculator: true
    let: k = -9..9; b = -9..-2; a = k * b
    if: abs(k) > 1
    prompt: Work out $a ÷ ($b).
    working:
      - Check whether the signs match: they $if(a < 0, match, are different)
      - Divide, and give the answer its sign: a / b
    mistakes:
      - -k: product-sign

  - id: quiz-score
    type: parts
    difficulty: 3
    let: up = 2..4; down = 3..6; r = 2..5; k = 5..9
    if: up * r < down * (k - 2); up != down
    prompt: In a quiz, a right answer scores $up points. A wrong answer scores −$down points. $name gets $r right and $k wrong.
    working:
      - Multiply for the wrong answers: lost = k * (-down)
      - Add the points for the right answers: all = lost + r * up
      - Take away the score for two wrong answers: all - 2 * (-down)
    parts:
      - prompt: What do the wrong answers score altogether?
        answer: lost
        mistakes:
          - -lost: product-sign
      - prompt: What is $his total score?
        answer: all
        carry: a + $r * $up
      - prompt: Two of the wrong answers are cancelled. What is the total now?
        answer: all + 2 * down
        carry: b + 2 * $down
        mistakes:
          - all - 2 * down: take-negative

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 1
    noCalculator: true
    let: a = -29..-16; b = 2..19
    if: a + b != 0
    prompt: Work out $a − (−$b).
    working:
      - Subtracting a negative is the same as adding: $a + $b
      - Move up from the start: a + b
    mistakes:
      - a - b: take-negative
    picture: { kind: numberLine, title: Start here and move up, from: -30, to: 20, step: 5, marks: [ { at: $a, label: Start } ] }

  - id: s2
    difficulty: 2
    pool: sealed
    marks: 1
    noCalculator: true
    let: k = -9..9; b = -12..-10; a = k * b
    if: abs(k) > 1
    prompt: Work out $a ÷ ($b).
    working:
      - Check whether the signs match: they $if(a < 0, match, are different)
      - Divide, and give the answer its sign: a / b
    mistakes:
      - -k: product-sign

  - id: s3
    type: parts
    difficulty: 3
    pool: sealed
    let: up = 2..4; down = 3..6; r = 2..5; k = 10..13
    if: up * r < down * (k - 2); up != down
    prompt: In a quiz, a right answer scores $up points. A wrong answer scores −$down points. $name gets $r right and $k wrong.
    working:
      - Multiply for the wrong answers: lost = k * (-down)
      - Add the points for the right answers: all = lost + r * up
      - Take away the score for two wrong answers: all - 2 * (-down)
    parts:
      - prompt: What do the wrong answers score altogether?
        answer: lost
        mistakes:
          - -lost: product-sign
      - prompt: What is $his total score?
        answer: all
        carry: a + $r * $up
      - prompt: Two of the wrong answers are cancelled. What is the total now?
        answer: all + 2 * down
        carry: b + 2 * $down
        mistakes:
          - all - 2 * down: take-negative
