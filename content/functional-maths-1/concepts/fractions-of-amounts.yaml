label: Find a fraction of an amount
summary: Find a fraction of a number, a price or a measurement by dividing and then multiplying.
requires: [fractions]
related: [percentages-of-amounts, ratio, multiply-divide]
builds: [everyday-maths]

glossary:
  - { word: of, meaning: 'In "1/4 of 20", it tells you to split 20 into quarters and take one.' }
  - { word: off, meaning: Taken away from the price. }
  - { word: third, meaning: One of three equal parts. }
  - { word: quarter, meaning: One of four equal parts. }

misconceptions:
  - id: one-part
    name: Stopping after one part
    repair: That is one part, which is the right first step. Now multiply by the top number.
  - id: upside-down
    name: Dividing by the top number
    repair: The bottom number says how many parts there are. Divide by the bottom, then multiply by the top.
  - id: of-or-off
    name: Giving the part instead of what is left
    repair: That is the part that is taken away. Subtract it from the whole amount.

lessons:
  - id: one-part
    title: Find one part
    askedAs: half of, a third of, a quarter of, divide by the bottom
    blocks:
      - type: explanation
        heading: Divide by the bottom number
        text: |-
          To find 1/4 of an amount, split it into 4 equal parts. That is the same as dividing by 4.

          The **bottom number** always tells you what to divide by.

          - For a half, divide by 2.
          - For a third, divide by 3.
          - For a fifth, divide by 5.

          For a quarter, you can halve and then halve again.

          Look at the small words. "1/3 **of** £60" is £20. "1/3 **off** £60" means take that £20 away, so you pay £40.
        plain:
          - To find one part, divide by the bottom number.
          - 1/3 of £60 is 60 ÷ 3. That is £20.
          - '"Off" means take that part away.'
          - With 1/3 off £60, you pay £40.
        anotherWay: Deal 20 playing cards to 4 people, one at a time. Each person gets a quarter of the cards. Count one pile, and you have found 1/4 of 20.
      - type: example
        heading: Save a fifth
        situation: Tara earns £350 a week. She saves 1/5 of it. How much does she save?
        diagram:
          kind: barModel
          title: Five equal parts
          bars:
            - { label: £350, parts: [{ size: 1, label: £70, tone: cool }, { size: 1, label: £70 }, { size: 1, label: £70 }, { size: 1, label: £70 }, { size: 1, label: £70 }] }
        steps:
          - The bottom number is 5, so there are 5 equal parts.
          - 35 ÷ 5 is 7, so 350 ÷ 5 is 70.
        result: She saves £70 a week.
      - type: question
        tryIt: true
        questionIds: [unit]
      - type: question
        questionIds: [unit, off, divide-by]
      - type: recap
        points:
          - Divide by the bottom number to find one part.
          - '"Off" means take the part away.'

  - id: several-parts
    title: Find several parts
    askedAs: three quarters of, two thirds of, times by the top
    blocks:
      - type: explanation
        heading: Divide, then multiply
        text: |-
          3/4 is three lots of 1/4. So find one quarter first, and then take three of them.

          - **Divide** by the bottom number. This gives one part.
          - **Multiply** by the top number. This gives the parts that you want.

          The steps are the same on a calculator. For 3/8 of 1,200, press 1200 ÷ 8 × 3.

          Check the size of your answer. 3/4 of an amount must be more than half of it, and less than all of it.
        plain:
          - Divide by the bottom number. That is one part.
          - Multiply by the top number.
          - On a calculator, use the same two steps.
          - Check that the answer is less than the whole amount.
        anotherWay: Draw a bar and cut it into as many boxes as the bottom number. Write the same share in every box. Then circle as many boxes as the top number, and add them up.
      - type: example
        heading: Use part of a roll
        situation: Ian has 40 m of cable. He uses 3/5 of it. How much does he use?
        diagram:
          kind: barModel
          title: Three of five parts
          bars:
            - label: 40 m
              parts:
                - { size: 1, label: 8 m, tone: cool }
                - { size: 1, label: 8 m, tone: cool }
                - { size: 1, label: 8 m, tone: cool }
                - { size: 1, label: 8 m }
                - { size: 1, label: 8 m }
        steps:
          - 'Find one fifth: 40 ÷ 5 = 8.'
          - 'Take three of them: 3 × 8 = 24.'
        result: He uses 24 m of cable.
      - type: question
        tryIt: true
        questionIds: [several]
      - type: question
        questionIds: [several, shade-days, large, pay-packet]
      - type: recap
        points:
          - Divide by the bottom.
          - Multiply by the top.

questions:
  - id: divide-by
    type: match
    difficulty: 1
    noCalculator: true
    prompt: Match each fraction of £60 to its value.
    pairs:
      - A half: £30
      - A third: £20
      - A quarter: £15
      - A tenth: £6
    hints:
      - Write each one as a fraction.
      - Its bottom number says how many parts there are.
      - Divide the money by that number.
    explanation: Divide £60 by 2 for a half, by 3 for a third, by 4 for a quarter and by 10 for a tenth.

templates:
  - id: unit
    difficulty: 1
    noCalculator: true
    rows: |
      work | things | state
      care | residents | use a wheelchair
      construction | tiles | are cracked
      food | meals | are vegan
      digital | laptops | need an update
      retail business | orders | are late
    let: d = [3, 4, 5, 10]; one = 4..12; all = d * one
    prompt: $name counts $all $things. 1/$d of them $state. How many is that?
    working:
      - Find the number of equal parts: d
      - Divide to find one part: all / d
    mistakes:
      - all - one: That is the rest of them. The question asks for one part.
    picture:
      kind: barModel
      title: Equal parts
      bars: [{ label: $all $things, parts: [{ size: 1, label: '?', tone: cool }, { repeat: d - 1, size: 1, label: '' }] }]

  - id: off
    difficulty: 2
    noCalculator: true
    rows: |
      thing
      coat
      desk
      bike
      drill
    let: d = [3, 4, 5]; one = 12..40; price = £d * one
    prompt: A $thing costs $price. In a sale, it has 1/$d off. What does $name pay in the sale?
    unit: £
    working:
      - Find the part that comes off: one = £price / d
      - Take it from the price: price - one
    mistakes:
      - one: of-or-off
    picture:
      kind: barModel
      title: The price
      bars: [{ label: £$price, parts: [{ repeat: d - 1, size: 1, label: Pay, tone: cool }, { size: 1, label: Off }] }]

  - id: several
    difficulty: 2
    noCalculator: true
    rows: |
      work | stuff | unit | one
      construction | sand | kg | 5..25 by 5
      food | flour | kg | 4..9
      care | hand gel | ml | 50..100 by 10
      engineering | oil | litres | 4..12
      arts | fabric | m | 4..9
    let: d = [3, 4, 5, 8]; n = 2..d - 1; all = d * one
    if: gcd(n, d) = 1
    prompt: $name has $all $unit of $stuff and uses $n/$d of it. How much does $he use?
    unit: $unit
    working:
      - Divide by the bottom number: one = all / d
      - Multiply by the top number: one * n
    mistakes:
      - one: one-part
      - all / n * d: upside-down
    picture:
      kind: barModel
      title: Equal parts
      bars: [{ label: $all $unit, parts: [{ repeat: n, size: 1, label: '?', tone: cool }, { repeat: d - n, size: 1, label: '' }] }]

  - id: shade-days
    type: shade
    difficulty: 1
    noCalculator: true
    let: d = [3, 4, 5]; n = 2..d - 1; k = 2..8; all = d * k
    if: gcd(n, d) = 1
    prompt: $name works $all shifts, and $n/$d of them are early shifts. Each box is one shift. Shade the early shifts.
    parts: $all
    working:
      - Find one part: k = all / d
      - Multiply by the top number: $k × $n = $(k * n) boxes
    answer: n / d
    mistakes:
      - 1 / d: one-part

  - id: large
    difficulty: 2
    let: d = [5, 6, 8, 10]; n = 2..d - 1; one = 115..480; all = d * one
    if: gcd(n, d) = 1
    prompt: A survey in $town has $all replies. $n/$d of them ask for more buses. How many replies is that?
    working:
      - Divide by the bottom number: one = all / d
      - Multiply by the top number: one * n
    mistakes:
      - one: one-part
      - all / n * d: upside-down

  - id: pay-packet
    type: parts
    difficulty: 3
    let: 'pay = £1440..2160 by 120; d = [5, 8]; n = d = 5 ? 2 : 3; e = [6, 10]'
    prompt: $name takes home $pay a month. $He spends $n/$d of this pay on rent and 1/$e of this pay on food.
    working:
      - Find the rent: rent = £pay / d * n
      - Find the food: food = £pay / e
      - Take both from the pay: left = £pay - rent - food
    parts:
      - prompt: How much is the rent?
        answer: rent
        unit: £
        mistakes:
          - pay / d: one-part
      - prompt: How much goes on food?
        answer: food
        unit: £
      - prompt: How much is left?
        answer: left
        unit: £
        carry: $pay - a - b
        mistakes:
          - rent + food: of-or-off

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: d = 3..6; one = 5..15; all = d * one
    prompt: A journey is $all miles. $name stops after 1/$d of it. How far has $he gone?
    unit: miles
    working:
      - Find the number of parts: d
      - Divide: all / d

  - id: s2
    difficulty: 2
    pool: sealed
    noCalculator: true
    let: d = [4, 5, 10]; n = 3; one = 6..30; all = d * one
    prompt: A cinema has $all seats, and $n/$d of them are sold. How many are sold?
    working:
      - Find one part: one = all / d
      - Multiply by the top number: one * n

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 2
    let: d = [5, 8]; n = 3; one = 85..195; all = £d * one
    prompt: A holiday costs $all. $name pays $n/$d of it now. How much is left to pay?
    unit: £
    working:
      - Find what is paid now: paid = all / d * n
      - Take it from the cost: all - paid
