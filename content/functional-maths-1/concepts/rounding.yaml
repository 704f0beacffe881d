label: Round and estimate
summary: Round whole numbers and decimals, and use easy numbers to estimate and check an answer.
requires: [decimals, fractions-of-amounts]
related: [decimal-sums, large-numbers]
builds: [everyday-maths, estimate-quantities]

glossary:
  - { word: round, meaning: Replace a number with a simpler one that is close to it. }
  - { word: estimate, meaning: A rough answer from easier numbers. }
  - { word: decimal place, meaning: A position after the point. It is sometimes written "dp". }

misconceptions:
  - id: chopped
    name: Cutting off the digits
    repair: Look at the next digit before you drop it. If it is 5 or more, round up.
  - id: wrong-place
    name: Rounding to a different place
    repair: Check which place the question asks for. Keep the digits up to that place, and no more.
  - id: exact
    name: Working out the exact answer
    repair: That is the exact answer. For an estimate, round the numbers first and then do the sum.

lessons:
  - id: whole
    title: Round to the nearest ten, hundred or whole
    askedAs: does 5 go up or down, which digit, halfway
    blocks:
      - type: explanation
        heading: Which end is nearer?
        text: |-
          To **round** a number is to swap it for a simpler one that is close.

          To round 368 to the nearest hundred, find the hundreds on each side. They are 300 and 400. Halfway is 350. Our number is past halfway, so it rounds up to 400.

          A number that is **exactly halfway** rounds up too.

          The same idea gives the nearest **whole number**. 6.3 is between 6 and 7. Halfway is 6.5. So 6.3 rounds down to 6.
        plain:
          - Find the round numbers on each side.
          - Find the number halfway between them.
          - If your number is below halfway, round down.
          - If it is halfway or more, round up.
        anotherWay: You are walking between two bus stops when it starts to rain. You go to the nearer stop. Rounding is choosing the nearer stop on a number line.
      - type: example
        heading: Round a price
        situation: A kettle costs £17.80. What is this to the nearest pound?
        diagram: { kind: numberLine, title: Between £17 and £18, from: 17, to: 18, step: 0.5, marks: [{ at: 17.8, label: £17.80 }] }
        steps:
          - The whole pounds on each side are £17 and £18.
          - Halfway is £17.50.
          - £17.80 is past halfway.
        result: The price is £18 to the nearest pound.
      - type: question
        tryIt: true
        questionIds: [nearest-whole]
      - type: question
        questionIds: [nearest-whole, nearest-size]
      - type: recap
        points:
          - Find the two ends and the halfway point.
          - Halfway or more rounds up.

  - id: places
    title: Round to one or two decimal places
    askedAs: 1 dp, 2 dp, nearest penny
    blocks:
      - type: explanation
        heading: Look at the next digit
        text: |-
          A calculator often gives more digits than you need. "One **decimal place**" means keep one digit after the point. "Two decimal places" means keep two.

          - Draw a line after the last digit that you will keep.
          - Look at the **next digit** only.
          - If it is 5 or more, you are at least halfway. Round up.
          - If it is 4 or less, keep your digits as they are.

          Money has two decimal places. So "to the nearest penny" means two decimal places.
        plain:
          - Count the digits that you must keep after the point.
          - Look at the next digit.
          - If it is 5 or more, round up.
          - If it is 4 or less, change nothing.
          - Drop the other digits.
          - The nearest penny means two decimal places.
        anotherWay: A petrol pump works out a cost of £20.478. There is no coin for part of a penny. The cost is between £20.47 and £20.48, and it is nearer to £20.48.
      - type: example
        heading: Share a bill
        situation: Three people share a bill of £20. The calculator shows 6.666666. What is each share to the nearest penny?
        diagram: { kind: numberLine, title: Between two pennies, from: 6.66, to: 6.67, step: 0.005, marks: [{ at: 6.6667, label: The share }] }
        steps:
          - Keep two digits after the point. That is 6.66.
          - The next digit is 6. It is 5 or more, so round up.
          - One penny more than £6.66 is £6.67.
        result: Each share is £6.67.
      - type: question
        tryIt: true
        questionIds: [one-place]
      - type: question
        questionIds: [one-place, nearest-penny, up-or-down]
      - type: recap
        points:
          - Only the next digit decides.
          - 5 or more rounds up.

  - id: estimate
    title: Estimate to check an answer
    askedAs: rough answer, guess
    blocks:
      - type: explanation
        heading: Round first, then work it out
        text: |-
          An **estimate** is a rough answer. It tells you whether you have enough money, or whether you pressed a wrong key.

          Round each number to one that is easy to use. Then do the easy sum. For 19 tickets at £4.95, work out 20 × 5. The cost is about £100.

          With a fraction, choose a nearby number that divides easily. For 1/3 of £89.50, use £90. The answer is about £30.

          If an exam question says "estimate", show your rounded numbers. They earn the marks.
        plain:
          - An estimate is a rough answer.
          - Round the numbers first.
          - Then do the easy sum.
          - For a fraction, choose a close number that divides easily.
          - If the exact answer is very different, check it again.
        anotherWay: In a shop, you do not add every penny. You think "about £2, about £5, about £3". If the till then says £100, you know that something is wrong.
      - type: example
        heading: Spot a wrong total
        situation: Gus buys 29 litres of paint at £6.10 a litre. The bill says £1,769. Is that sensible?
        diagram: { kind: table, title: Swap for easy numbers, rows: [Exact | Easy, 29 litres | 30 litres, £6.10 | £6] }
        steps:
          - Round 29 to 30. Round £6.10 to £6.
          - 'Do the easy sum: 30 × 6 = 180.'
          - £1,769 is about ten times too large.
        result: The bill is wrong. It should be close to £180.
      - type: question
        tryIt: true
        questionIds: [rough-cost]
      - type: question
        questionIds: [rough-cost, rough-fraction]
      - type: recap
        points:
          - Round before you calculate.
          - Compare the estimate with the exact answer.

questions:
  - id: up-or-down
    type: sort
    difficulty: 2
    noCalculator: true
    prompt: Round each number to one decimal place. Which answer does it give?
    groups:
      Rounds to 3.4:
        - '3.35'
        - '3.41'
        - '3.449'
      Rounds to 3.5:
        - '3.45'
        - '3.52'
    hints:
      - Keep one digit after the point.
      - Look only at the next digit.
      - Five or more rounds up.
    explanation: 3.35 and 3.45 have a 5 in the second place, so they round up. The others have 4 or less there, so their first decimal stays the same.

templates:
  - id: nearest-whole
    type: numberLine
    difficulty: 1
    noCalculator: true
    let: w = 4..40; t = 1..9; n = w + t / 10
    prompt: $name cycles $n miles. Round this to the nearest whole mile, and show your answer on the line.
    from: $(w - 1)
    to: $(w + 2)
    step: 0.5
    labels: 1
    answer: round(n)
    hints:
      - Find the whole numbers on each side.
      - Look at the digit after the point.
      - Halfway or more rounds up.
    explanation: $n is between $w and $(w + 1). Halfway is $(w + 0.5). So it rounds $if(t < 5, down, up) to $answer.

  - id: nearest-size
    difficulty: 2
    noCalculator: true
    rows: |
      place | size
      ten | 10
      hundred | 100
      thousand | 1000
    let: n = 1234..9876; low = floor(n / size) * size; near = round(n / size) * size
    if: n % 10 != 0
    prompt: $n people come to a show in $town. Round this to the nearest $place.
    working:
      - Find the round numbers on each side: $low and $(low + size)
      - Find halfway: $(low + size / 2)
      - Choose the nearer end, or round up from halfway: $answer
    answer: near
    hints:
      - Find the round numbers on each side.
      - Halfway between them is $(low + size / 2).
      - Below halfway rounds down. Halfway or more rounds up.
    mistakes:
      - 2 * low + size - near: That is the other end. Compare the number with halfway, which is $(low + size / 2).

  - id: one-place
    difficulty: 1
    noCalculator: true
    rows: |
      work | thing | unit | w
      care | A baby weighs | kg | 3..8
      construction | A wall measures | m | 2..9
      sport | A sprint takes | seconds | 12..16
      food | A turkey weighs | kg | 4..8
      engineering science | A rod measures | cm | 5..20
    let: t = 1..8; k = 1..9; n = w + t / 10 + k / 100
    prompt: $thing $n $unit. Round this to one decimal place.
    unit: $unit
    working:
      - Find the digit in the second decimal place: k
      - Round up only if it is 5 or more: round(n, 1)
    mistakes:
      - round(n): wrong-place

  - id: nearest-penny
    difficulty: 2
    let: n = [3, 6, 7, 9]; bill = £25..140; exact = bill / n
    if: round(exact, 2) > exact
    prompt: $name shares a bill of $bill equally between $n people. What is each share, to the nearest penny?
    unit: £
    working:
      - Divide on a calculator: exact = bill / n
      - Use the third decimal place to round: round(exact, 2)
    mistakes:
      - floor(exact * 100) / 100: chopped

  - id: rough-cost
    difficulty: 2
    noCalculator: true
    rows: |
      work | things
      care | towels
      construction | fence boards
      food | trays of eggs
      digital | memory sticks
      teaching | books
    let: t = 20..60 by 10; e = [-2, -1, 1, 2]; n = t + e; p = 3..9; f = [-0.15, -0.05, 0.1, 0.2]; price = £p + f
    prompt: $name orders $n $things at $price each. Estimate the cost. Round the number to the nearest ten, and the price to the nearest pound.
    unit: £
    working:
      - Round the number of $things: t
      - Round the price: p
      - Multiply the easy numbers: t * p
    mistakes:
      - n * price: exact

  - id: rough-fraction
    type: parts
    difficulty: 3
    noCalculator: true
    let: d = [3, 4, 5]; one = 20..90 by 10; near = d * one; e = [-2.01, -1.05, -0.5, 1.49]; price = £near + e
    prompt: A phone costs $price. It has 1/$d off in a sale. $name wants a rough idea of the sale price.
    working:
      - Round the price: near
      - Divide by the bottom number: one = near / d
      - Take the saving from the rounded price: left = £near - one
    hints:
      - Find the tens on each side of the price.
      - Divide your rounded price by the bottom number.
      - Take the saving from the rounded price.
    picture:
      kind: barModel
      title: Equal parts
      bars: [{ label: The rounded price, parts: [{ repeat: d - 1, size: 1, label: Pay, tone: cool }, { size: 1, label: Off }] }]
    parts:
      - prompt: Round the price to the nearest £10.
        answer: near
        unit: £
      - prompt: Use that to estimate the saving.
        answer: one
        unit: £
        carry: a / $d
      - prompt: Estimate the sale price.
        answer: left
        unit: £
        carry: a - b

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: n = 11.15..48.95 by 0.1
    prompt: A suitcase weighs $n kg. Round this to the nearest kilogram.
    unit: kg
    working:
      - Find the whole numbers on each side
      - Look at the first decimal place
      - Choose the nearer one: round(n)

  - id: s2
    difficulty: 2
    pool: sealed
    noCalculator: true
    let: n = 1.111..9.879 by 0.002
    prompt: Round $n to two decimal places.
    working:
      - Keep two digits after the point
      - Look at the next digit
      - Round up if it is 5 or more: round(n, 2)

  - id: s3
    difficulty: 3
    pool: sealed
    noCalculator: true
    marks: 2
    let: a = 4..9; n = 3..6; b = 11..19
    prompt: $name buys $n plants at £$(a - 0.05) each and a pot for £$(b + 0.15). Round each price to the nearest pound, and estimate the total.
    unit: £
    working:
      - Estimate the plants: p = n * a
      - Add the rounded price of the pot: p + b
