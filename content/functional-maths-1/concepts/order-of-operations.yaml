label: Use squares and simple formulae
summary: Square a number, do a sum in the right order, and follow a rule that is written in words.
requires: [multiply-divide]
related: [perimeter-area, decimal-sums]
builds: [everyday-maths]

glossary:
  - { word: square, meaning: Multiply a number by itself. 5² is 5 × 5. }
  - { word: operation, meaning: 'Adding, subtracting, multiplying or dividing.' }
  - { word: BIDMAS, meaning: 'The order for a sum: brackets, indices, divide and multiply, add and subtract.' }
  - { word: indices, meaning: 'Small raised numbers, such as the 2 in 5².' }
  - { word: formula, meaning: A rule for working something out. The plural is formulae. }
  - { word: BODMAS, meaning: 'Another name for BIDMAS. The O stands for Orders, which means indices.' }
  - { word: square root, meaning: The number that gives another when it is multiplied by itself. The square root of 25 is 5. }

misconceptions:
  - id: doubled
    name: Doubling instead of squaring
    repair: The small 2 does not mean "times 2". Multiply the number by itself.
  - id: left-to-right
    name: Always working from left to right
    repair: Multiply or divide before you add or subtract, unless there are brackets.
  - id: skipped-brackets
    name: Ignoring the brackets
    repair: Work out the part in brackets first.
  - id: fee-each-time
    name: Multiplying the fixed amount too
    repair: The fixed amount is added only once. Multiply first, then add it.

lessons:
  - id: squares
    title: Square a number
    askedAs: little 2, times by itself, same as doubling
    blocks:
      - type: explanation
        heading: A number times itself
        text: |-
          To **square** a number, multiply it by itself. We write a small raised 2. So 5² means 5 × 5, which is 25. You say "five squared".

          The name comes from the shape. Five rows of five make a square.

          The small 2 tells you to write the number twice. It does not mean "times 2".

          For a larger number, use a grid or a calculator. For 14², work out 14 × 14. That is 140 and 56, which makes 196.
        plain:
          - To square a number, multiply it by itself.
          - 5² means 5 × 5. That is 25.
          - It does not mean 5 × 2.
          - On a calculator, type the number, then ×, then the same number.
        anotherWay: A chessboard has 8 rows. Each row has 8 squares. So the board has "8 squared" squares. That is 8 × 8, which is 64.
      - type: example
        heading: Tile a square wall
        situation: Lena tiles a square patch of wall. It is 6 tiles wide and 6 tiles high. How many tiles does she use?
        diagram: { kind: counters, title: 6 rows of 6, groups: [{ count: 36, across: 6 }] }
        steps:
          - The number of tiles is 6².
          - 'Write it out in full: 6 × 6.'
          - Five rows make 30. One more row makes 36.
        result: She uses 36 tiles.
      - type: question
        tryIt: true
        questionIds: [small-square]
      - type: question
        questionIds: [small-square, big-square, square-pairs]
      - type: recap
        points:
          - Squaring is multiplying a number by itself.
          - Write it out in full before you work it out.

  - id: order
    title: Which part comes first?
    askedAs: left to right, brackets, what order
    blocks:
      - type: explanation
        heading: One order for everyone
        text: |-
          What is 2 + 3 × 4? If you add first, you get 20. If you multiply first, you get 14. So everyone agrees on one order, and the answer is 14.

          The order is called **BIDMAS**.

          - **B**rackets come first.
          - **I**ndices, such as squares, come next.
          - Then **D**ivide and **M**ultiply, from left to right.
          - Last, **A**dd and **S**ubtract, from left to right.

          Do one part. Then write the whole sum again with that part replaced.
        plain:
          - First, work out any brackets.
          - Next, work out any squares.
          - Then divide and multiply, from left to right.
          - Last, add and subtract, from left to right.
          - Write the sum again after each step.
        anotherWay: You buy a £2 tea and three £4 sandwiches. That is 2 + 3 × 4. You would find the cost of the sandwiches first, which is £12. Then you would add the tea.
      - type: diagram
        diagram:
          kind: barModel
          title: Brackets change the meaning
          bars:
            - { label: 2 + 3 × 4, parts: [{ size: 2, label: '2' }, { size: 4, label: '4', tone: cool }, { size: 4, label: '4', tone: cool }, { size: 4, label: '4', tone: cool }] }
            - label: (2 + 3) × 4
              parts:
                - { size: 5, label: 2 + 3, tone: good }
                - { size: 5, label: 2 + 3, tone: good }
                - { size: 5, label: 2 + 3, tone: good }
                - { size: 5, label: 2 + 3, tone: good }
        caption: The first bar makes 14. The second has four groups of 5, which makes 20.
      - type: example
        heading: One line at a time
        situation: Work out 50 − (1 + 2) × 4².
        steps:
          - Brackets first. The sum becomes 50 − 3 × 4².
          - The square is next. The sum becomes 50 − 3 × 16.
          - Then multiply. The sum becomes 50 − 48.
        result: The answer is 2.
      - type: question
        tryIt: true
        questionIds: [multiply-first]
      - type: question
        questionIds: [multiply-first, brackets, all-steps]
      - type: recap
        points:
          - Brackets, then squares, then × and ÷, then + and −.
          - Write a new line after each step.

  - id: formulae
    title: Follow a formula in words
    askedAs: rule, cooking time, hire cost
    blocks:
      - type: explanation
        heading: A rule that you can use again
        text: |-
          A **formula** is a rule for working something out. Price lists and recipes often have one.

          "Cooking time is 40 minutes for each kilogram, plus 20 minutes" is a formula.

          Turn the words into steps.

          - **For each** or **per** tells you to multiply by the number that you have.
          - **Plus** tells you to add.
          - A **fixed** amount, such as a call-out fee, is added only once.

          Put your number in at the start. Do one step at a time, and write down each result.
        plain:
          - A formula is a rule.
          - Turn its words into steps.
          - '"£30 for each hour" means multiply the hours by 30.'
          - Add a fixed amount only once.
          - Write down the result of each step.
        anotherWay: Think of a taxi meter. It starts at £3 before you move. Then it adds £2 for each mile. You pay for every mile, but you pay the £3 only once.
      - type: example
        heading: Price a repair
        situation: A plumber charges £30 for each hour, plus a call-out fee of £45. A job takes 3 hours. What does it cost?
        diagram:
          kind: steps
          title: The formula as steps
          steps: [{ label: Hours worked }, { label: Multiply by 30 }, { label: Add 45 }, { label: Cost in pounds }]
        steps:
          - Start with the hours, which is 3.
          - 'Multiply: 3 × 30 = 90.'
          - 'Add the fee once: 90 + 45 = 135.'
        result: The job costs £135.
      - type: question
        tryIt: true
        questionIds: [hire]
      - type: question
        questionIds: [hire, set-timer, flow, two-quotes]
      - type: recap
        points:
          - Turn the words into steps.
          - Add a fixed amount only once.

questions:
  - id: square-pairs
    type: match
    difficulty: 1
    noCalculator: true
    prompt: Match each square to its value.
    pairs:
      - 3²: '9'
      - 4²: '16'
      - 8²: '64'
      - 10²: '100'
    hints:
      - The small raised number means "squared".
      - Write each one out in full.
      - Multiply each number by itself.
    explanation: 3 × 3 = 9. 4 × 4 = 16. 8 × 8 = 64. 10 × 10 = 100.

templates:
  - id: small-square
    difficulty: 1
    noCalculator: true
    rows: |
      work | things
      construction | slabs
      land | seedlings
      food | cakes
      arts teaching | chairs
    let: n = 3..12
    prompt: $name sets out $things in a square, with $n in each row. There are $n² in total. How many is that?
    working:
      - Write the square out in full: $n × $n
      - Multiply: n * n
    mistakes:
      - n * 2: doubled

  - id: big-square
    difficulty: 2
    let: n = 13..99
    prompt: Work out $n².
    working:
      - Write the square out in full: $n × $n
      - Multiply: n * n
    mistakes:
      - n * 2: doubled

  - id: multiply-first
    difficulty: 1
    noCalculator: true
    let: a = 4..20; b = 2..9; c = 3..9
    prompt: Work out $a + $b × $c.
    working:
      - Multiply first: m = b * c
      - Then add: a + m
    mistakes:
      - (a + b) * c: left-to-right
    picture:
      kind: barModel
      title: One amount, then equal groups
      bars: [{ label: The total, parts: [{ size: $a, label: $a }, { repeat: b, size: $c, label: $c, tone: cool }] }]

  - id: brackets
    difficulty: 2
    noCalculator: true
    let: b = 2..9; a = b + 2..b + 9; c = 3..8
    prompt: Work out $c × ($a − $b).
    working:
      - Work out the brackets: inside = a - b
      - Then multiply: c * inside
    mistakes:
      - c * a - b: skipped-brackets

  - id: all-steps
    difficulty: 3
    noCalculator: true
    marks: 2
    let: n = 4..9; d = 2..5; k = 2..9; top = d * k
    prompt: Work out $n² − $top ÷ $d.
    working:
      - Work out the square: sq = n * n
      - Divide: k = top / d
      - Subtract last: sq - k
    mistakes:
      - (n * n - top) / d: left-to-right
      - 2 * n - k: doubled

  - id: hire
    difficulty: 2
    noCalculator: true
    rows: |
      work | thing | rate | fee
      construction | a cement mixer | £12..20 | £15..30 by 5
      care | a wheelchair | £4..8 | £10..20 by 5
      food | a hot cupboard | £20..35 by 5 | £15..40 by 5
      digital arts | a projector | £20..40 by 5 | £10..25 by 5
      land | a mower | £20..35 by 5 | £10..25 by 5
    let: days = 3..7
    prompt: The cost to hire $thing is $rate for each day, plus $fee for delivery. $name hires it for $days days. What does $he pay?
    unit: £
    working:
      - Multiply by the number of days: hire = £days * rate
      - Add the delivery once: hire + fee
    mistakes:
      - days * (rate + fee): fee-each-time
      - days * rate: Remember to add the delivery.
    picture:
      kind: barModel
      title: The bill
      bars:
        - { label: 'Days, then delivery', parts: [{ repeat: days, size: $rate, label: £$rate, tone: cool }, { size: $fee, label: £$fee }] }

  - id: set-timer
    type: scale
    difficulty: 2
    noCalculator: true
    let: n = 2..4; each = [15, 20, 25]; extra = 5..15 by 5
    prompt: $name bakes one tray of rolls at a time. The rule is $each minutes for each tray, plus $extra minutes to heat the oven. Show the time for $n trays.
    look: dial
    to: 120
    step: 5
    labels: 20
    unit: minutes
    working:
      - Multiply by the number of trays: main = n * each
      - Add the heating time once: main + extra

  - id: flow
    difficulty: 1
    let: miles = 15..200 by 5
    prompt: $name uses this rule to change miles to kilometres. How many kilometres is $miles miles?
    diagram:
      kind: steps
      title: The rule
      steps: [{ label: Miles }, { label: Divide by 5 }, { label: Multiply by 8 }, { label: Kilometres }]
    unit: km
    working:
      - Do the first step: part = miles / 5
      - Use that result in the next step: part * 8
    mistakes:
      - miles / 5: That is only the first step. Now multiply by 8.

  - id: two-quotes
    type: parts
    difficulty: 3
    let: hours = 3..8; r = £26..36; fee = £40..75 by 5; s = £r + 8..r + 16
    if: hours * r + fee != hours * s
    prompt: |-
      $name needs an electrician for $hours hours.

      Firm A charges $r for each hour, plus a call-out fee of $fee.

      Firm B charges $s for each hour, with nothing added.
    working:
      - Use the formula for Firm A: one = £hours * r + fee
      - Use the formula for Firm B: two = £hours * s
      - Compare the costs: Firm $if(one < two, A, B) is cheaper
    parts:
      - prompt: What does Firm A charge?
        answer: one
        unit: £
        mistakes:
          - hours * (r + fee): fee-each-time
      - prompt: What does Firm B charge?
        answer: two
        unit: £
      - type: chooseOne
        prompt: Is Firm A cheaper?
        options:
          - $if(one < two, Yes, No)
          - $if(one < two, No, Yes): Compare the two totals, not the hourly rates.

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: a = 20..40; b = 2..6; k = 2..9; c = b * k
    prompt: Work out $a − $c ÷ $b.
    working:
      - Divide first: k = c / b
      - Then subtract: a - k

  - id: s2
    difficulty: 2
    pool: sealed
    let: kg = 2..6; each = [35, 40, 45, 50]; extra = [20, 25, 30]
    prompt: A recipe says to cook meat for $each minutes per kilogram, plus $extra minutes. How many minutes does $kg kg need?
    unit: minutes
    working:
      - Multiply by the weight: main = kg * each
      - Add the extra time: main + extra

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 2
    let: a = 6..15; b = 5..12; c = 2..5
    prompt: Work out $c × ($a + $b)².
    working:
      - Work out the brackets: n = a + b
      - Square the result: sq = n * n
      - Multiply: c * sq
