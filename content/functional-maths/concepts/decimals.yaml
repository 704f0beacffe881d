label: Work with decimals
summary: Order, round, add, subtract, multiply and divide decimals with up to three places.
related:
  - estimating
  - percentages
  - measures
requires: [functional-maths-1/decimals, functional-maths-1/decimal-sums]
builds: [everyday-maths]

glossary:
  - { word: decimal place, meaning: A position after the decimal point. }
  - { word: thousandth, meaning: 'One of 1,000 equal parts. It is the third decimal place.' }
  - { word: tolerance, meaning: How far a measurement may be from its target. }
  - { word: recurring decimal, meaning: A decimal whose digits repeat for ever. One third is 0.333 and so on. }

misconceptions:
  - id: longer-is-larger
    name: Thinking that a longer decimal is larger
    repair: Add zeros at the end until the decimals are the same length. Then compare them.
  - id: not-lined-up
    name: Lining up the last digits
    repair: Line up the decimal points, and fill any gaps with zeros.
  - id: point-misplaced
    name: Putting the point in the wrong place
    repair: The digits are right, but the size is not. Estimate with easy numbers to see where the point goes.
  - id: wrong-way
    name: Rounding the wrong way
    repair: Look only at the next digit. If it is 5 or more, round up. If not, keep your digits as they are.

lessons:
  - id: compare
    title: Compare and round decimals
    askedAs: which decimal is bigger, 2 dp, round up or down, extra zero on the end
    blocks:
      - type: explanation
        heading: Make the decimal places match
        text: |-
          Digits after a decimal point show parts of one whole. The first place is **tenths**, the second is **hundredths** and the third is **thousandths**.

          A longer decimal is not always larger. To compare, **add zeros at the end** until the places match. So 0.5 becomes 0.50, which is more than 0.45.

          To round to two **decimal places**, keep two digits after the point. Look at the next digit. If it is 5 or more, round up. So 1.236 becomes 1.24.
        plain:
          - The places after the point are tenths, hundredths and thousandths.
          - A longer decimal is not always larger.
          - To compare, add zeros at the end. 0.50 is more than 0.45.
          - Two decimal places means two digits after the point.
          - If the next digit is 5 or more, round up. 1.236 becomes 1.24.
        anotherWay: Read decimals as money. 0.5 is £0.50, or 50p. 0.45 is 45p. 0.05 is only 5p. Tenths are 10p coins and hundredths are 1p coins.
      - type: diagram
        diagram:
          kind: fraction
          title: Tenths of one whole
          bars:
            - parts: 10
              shaded: 1
              label: 0.1 is one tenth
            - parts: 10
              shaded: 5
              label: 0.5 is five tenths
            - parts: 10
              shaded: 10
              label: 1.0 is one whole
        caption: Ten tenths make one whole. Each tenth can be cut into ten hundredths.
      - type: example
        heading: Which parcel is heaviest?
        situation: Jun works in a post room in Reading. Three parcels weigh 0.7 kg, 0.65 kg and 0.625 kg.
        diagram:
          kind: numberLine
          title: Weights in kg
          from: 0.6
          to: 0.7
          step: 0.05
          marks:
            - at: 0.625
              label: '0.625'
            - at: 0.65
              label: '0.650'
            - at: 0.7
              label: '0.700'
        steps:
          - The longest number has three decimal places.
          - 'Add zeros to match: 0.700, 0.650 and 0.625.'
          - Compare 700, 650 and 625. The largest is 700.
        result: The 0.7 kg parcel is the heaviest, although it has the fewest digits.
      - type: question
        questionIds:
          - q1
          - q2
          - q4
          - q7
          - order-sizes
          - place-thousandths
          - round-it
      - type: recap
        points:
          - Add zeros at the end before you compare.
          - Decimal places are the digits after the point.
          - A next digit of 5 or more rounds up.

  - id: calculate
    title: Calculate with decimals
    askedAs: line up the point, where does the point go, add, times or divide decimals
    blocks:
      - type: explanation
        heading: Turn it into a whole-number sum
        text: |-
          Each operation has one useful step.

          - To **add or subtract**, line up the decimal points. Fill any gaps with zeros.
          - To **multiply**, ignore the points at first. For 0.3 × 0.2, find 3 × 2 = 6. The question has two decimal places in total, so the answer has two: 0.06.
          - To **divide** by a decimal, multiply both numbers by 10 until you are dividing by a whole number. So 6 ÷ 0.2 becomes 60 ÷ 2, which is 30.
        plain:
          - To add or subtract, line up the points. Fill gaps with zeros.
          - To multiply, ignore the points at first.
          - 'Count the decimal places in the question. Give the answer that many: 0.3 × 0.2 = 0.06.'
          - To divide, multiply both numbers by 10 until the second is whole.
          - 6 ÷ 0.2 is the same as 60 ÷ 2. It is 30.
        anotherWay: Change to a smaller unit and the points disappear. £6 ÷ £0.20 asks how many 20p coins make 600p. The answer is 30. In the same way, 1.5 kg + 0.25 kg is 1,500 g + 250 g.
      - type: example
        heading: Cut a length of cable
        situation: Femi is an electrician in Luton. He cuts 2.4 m of cable into pieces 0.4 m long. How many pieces does he get?
        diagram:
          kind: barModel
          title: Cable cut into pieces
          bars:
            - label: 2.4 m
              parts:
                - size: 0.4
                  label: '0.4'
                  tone: cool
                - size: 0.4
                  label: '0.4'
                  tone: cool
                - size: 0.4
                  label: '0.4'
                  tone: cool
                - size: 0.4
                  label: '0.4'
                  tone: cool
                - size: 0.4
                  label: '0.4'
                  tone: cool
                - size: 0.4
                  label: '0.4'
                  tone: cool
        steps:
          - The sum is 2.4 ÷ 0.4.
          - 'Multiply both numbers by 10: 24 ÷ 4.'
          - 24 ÷ 4 = 6.
          - 'Check: 6 × 0.4 = 2.4.'
        result: Femi gets 6 pieces.
      - type: question
        tryIt: true
        questionIds:
          - try1
      - type: question
        questionIds:
          - q3
          - q5
          - q6
          - q8
          - q9
          - take-away
          - parcel-limit
      - type: recap
        points:
          - To add or subtract, line up the points.
          - To multiply, count the decimal places.
          - To divide, change both numbers in the same way.

  - id: size
    title: When multiplying makes a number smaller
    askedAs: answer got smaller, times by 0.5, divide by a decimal
    blocks:
      - type: explanation
        heading: Know the size before you start
        text: |-
          You may have learned that multiplying makes a number bigger. That is not true when you multiply by a decimal **less than 1**.

          8 × 0.5 means half of 8. The answer is 4.

          Dividing changes too. 8 ÷ 0.5 asks how many halves fit into 8. The answer is 16.

          So first decide whether your answer should be larger or smaller. Then work with whole numbers.

          - To multiply, count the decimal places in both numbers. Put that many back.
          - To divide, multiply **both** numbers by 10 or 100 first. Put nothing back.
        plain:
          - Multiplying by 0.5 gives half. The answer is smaller.
          - Dividing by 0.5 counts the halves. The answer is larger.
          - To multiply, use whole numbers. Then put back all the decimal places.
          - To divide, make both numbers 10 or 100 times larger first.
        anotherWay: Cheese costs £8 a kilogram. You buy only 0.5 kg, so you pay less than £8. Now change £8 into 50p coins. The coins are small, so you get more than 8 of them.
      - type: example
        heading: Fill the bottles
        situation: Greg has 1.5 litres of sauce. Each bottle holds 0.25 litres. How many bottles can he fill?
        diagram:
          kind: barModel
          title: How many fit?
          bars:
            - label: 1.5 litres
              parts:
                - { size: 1, label: '0.25', tone: cool }
                - { size: 1, label: '0.25', tone: cool }
                - { size: 1, label: '0.25', tone: cool }
                - { size: 1, label: '0.25', tone: cool }
                - { size: 1, label: '0.25', tone: cool }
                - { size: 1, label: '0.25', tone: cool }
        steps:
          - A bottle holds less than a litre, so the answer is more than 1.5.
          - Multiply both numbers by 100. They become 150 and 25.
          - 'Divide: 150 ÷ 25 = 6.'
        result: He can fill 6 bottles.
      - type: question
        tryIt: true
        questionIds: [times]
      - type: question
        questionIds: [times, how-many-fit, more-or-less]
      - type: recap
        points:
          - Multiplying by a decimal under 1 gives less.
          - Dividing by a decimal under 1 gives more.

questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Which number is the largest?
    noCalculator: true
    options:
      - text: '0.75'
        feedback: This has 7 tenths. Another number has more tenths.
      - text: '0.09'
        feedback: The 9 is hundredths, so this is the smallest.
      - text: '0.8'
        right: true
      - text: '0.125'
        feedback: This has the most digits, but only 1 tenth.
    explanation: With three places each, they are 0.800, 0.750, 0.090 and 0.125. The largest is 0.800.
    hints:
      - More digits does not mean larger.
      - Add zeros so that each has three decimal places.
      - Compare 800, 750, 90 and 125.
    scaffold:
      diagram:
        kind: numberLine
        title: From zero to one
        from: 0
        to: 1
        step: 0.5
        marks:
          - at: 0.5
            label: Half
      steps:
        - Look at the first digit after each point.
        - Use it to place each number on the line.

  - id: q2
    type: number
    difficulty: 1
    prompt: Round 3.476 to two decimal places.
    noCalculator: true
    answer: 3.48
    mistakes:
      - value: 3.47
        feedback: The next digit is 6, so round up.
      - value: 3.5
        feedback: That is one decimal place.
    explanation: Keep 3.47. The next digit is 6, so round up to 3.48.
    hints:
      - Keep two digits after the point.
      - Use the third digit to decide.
      - The third digit is 6, so the 7 goes up by one.
    scaffold:
      diagram:
        kind: comparison
        title: Split 3.476
        columns:
          - heading: Keep
            points:
              - '3.47'
          - heading: Next digit
            points:
              - '6'
      steps:
        - Is the next digit 5 or more?
        - If it is, add one to the last digit that you keep.

  - id: q3
    type: number
    difficulty: 1
    prompt: Work out 2.6 + 0.35.
    noCalculator: true
    answer: 2.95
    mistakes:
      - value: 2.41
        feedback: The 6 is 6 tenths, which is 60 hundredths.
      - value: 6.1
        feedback: You added 3.5. Line up the points.
    sum: 2.6 + 0.35
    explanation: Write 2.6 as 2.60. Then 2.60 + 0.35 = 2.95.
    hints:
      - Line up the points.
      - Write 2.6 with two decimal places.
      - Think of £2.60 plus 35p.
    scaffold:
      diagram:
        kind: numberLine
        title: Start with the tenths
        from: 2.5
        to: 3
        step: 0.1
        jumps:
          - from: 2.6
            to: 2.9
            label: Add 0.3
      steps:
        - Add 0.3 to 2.6.
        - Then add 0.05.

  - id: q4
    type: order
    difficulty: 2
    prompt: Put these bolt lengths in order, shortest first.
    noCalculator: true
    items:
      - 1.05 cm
      - 1.125 cm
      - 1.2 cm
      - 1.25 cm
    explanation: With three places each, the order is 1.050, 1.125, 1.200, 1.250.
    hints:
      - All four start with one whole.
      - Give each number three decimal places.
      - Compare 50, 125, 200 and 250.
    scaffold:
      diagram:
        kind: numberLine
        title: Lengths in cm
        from: 1
        to: 1.3
        step: 0.1
      steps:
        - Add zeros until each has three decimal places.
        - Place each length on the line.

  - id: q5
    type: number
    difficulty: 2
    prompt: Work out 0.4 × 0.12.
    noCalculator: true
    answer: 0.048
    mistakes:
      - value: 0.48
        feedback: The question has three decimal places in total, not two.
      - value: 0.52
        feedback: You added. The sign means multiply.
    sum: 0.4 * 0.12
    explanation: 4 × 12 = 48. The question has three decimal places in total, so the answer is 0.048.
    hints:
      - Ignore the points at first.
      - Multiply, then count the decimal places in both numbers.
      - Write 48 with three decimal places. You need a zero after the point.
    scaffold:
      diagram:
        kind: steps
        title: Multiply decimals
        steps:
          - label: Ignore the points
            detail: 4 × 12
          - label: Count the places
            detail: In 0.4 and in 0.12
          - label: Put the point back
            detail: Use that many places
      steps:
        - Multiply the whole numbers.
        - Fill any empty place after the point with a zero.

  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A jug holds 2 litres. Asha pours out 0.375 litres. How much is left?
    noCalculator: true
    options:
      - text: 2.375 litres
        feedback: You added. Pouring out means subtract.
      - text: 1.735 litres
        feedback: Check by adding 0.375. This makes 2.11.
      - text: 0.625 litres
        feedback: That is what is left from 1 litre.
      - text: 1.625 litres
        right: true
    sum: 2 - 0.375
    explanation: Write 2 as 2.000. Then 2.000 − 0.375 = 1.625 litres.
    hints:
      - Write 2 with three decimal places.
      - Think of the amounts as whole numbers of thousandths.
      - Work out 2,000 − 375.
    scaffold:
      diagram:
        kind: barModel
        title: The jug
        bars:
          - label: 2 litres
            parts:
              - size: 0.375
                label: '0.375'
                tone: cool
              - size: 1.625
                label: Left?
                tone: caution
      steps:
        - Take away 0.3.
        - Then take away 0.07.
        - Then take away 0.005.

  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: A metal pin must be between 4.95 mm and 5.05 mm wide. Which pin can be used?
    noCalculator: true
    options:
      - text: 5.008 mm
        right: true
      - text: 5.1 mm
        feedback: 5.100 is more than 5.050.
      - text: 4.905 mm
        feedback: 4.905 is less than 4.950.
      - text: 5.055 mm
        feedback: 5.055 is a little more than 5.050.
    explanation: The limits are 4.950 and 5.050. Only 5.008 is between them.
    hints:
      - Give every number three decimal places.
      - Compare each pin with both limits.
      - It must be more than 4.950 and less than 5.050.
    scaffold:
      diagram:
        kind: numberLine
        title: Width in mm
        from: 4.9
        to: 5.1
        step: 0.05
        zones:
          - from: 4.95
            to: 5.05
            label: Allowed
            tone: cool
      steps:
        - Write the limits with three decimal places.
        - Place each pin on the line.

  - id: q8
    type: number
    difficulty: 3
    prompt: A salon has 4.5 litres of shampoo. Each small bottle holds 0.125 litres. How many bottles can it fill?
    noCalculator: true
    answer: 36
    unit: bottles
    mistakes:
      - value: 3.6
        feedback: 'Change both numbers in the same way: 4,500 ÷ 125.'
      - value: 32
        feedback: The last half litre fills more bottles.
      - value: 0.5625
        feedback: You multiplied. Divide to find how many fit.
    sum: '4.5 / 0.125'
    explanation: Eight bottles hold 1 litre. So 4 litres fill 32 bottles, and half a litre fills 4 more. That makes 36.
    hints:
      - This is a division.
      - Find how many bottles hold 1 litre.
      - Eight bottles hold 1 litre. Work out 8 × 4.5.
    scaffold:
      diagram:
        kind: fraction
        title: One litre
        bars:
          - parts: 8
            shaded: 1
            label: One bottle is 0.125 litres
      steps:
        - Count the bottles in 1 litre.
        - Find the bottles in 4 litres.
        - Add the bottles in half a litre.

  - id: q9
    type: number
    difficulty: 3
    prompt: A roll has 10 m of fabric. Rosa cuts 3 pieces, each 1.85 m long. How many metres are left?
    noCalculator: true
    answer: 4.45
    unit: m
    mistakes:
      - value: 5.55
        feedback: That is the length she cuts off.
      - value: 8.15
        feedback: She cuts three pieces, not one.
    sum: 10 - 3 * 1.85
    explanation: 3 × 1.85 = 5.55 m. Then 10.00 − 5.55 = 4.45 m.
    hints:
      - Find the total that she cuts.
      - Multiply by 3, then subtract from 10.
      - Work out 10.00 − 5.55.
    scaffold:
      diagram:
        kind: barModel
        title: The roll
        bars:
          - label: 10 m
            parts:
              - size: 1.85
                label: '1.85'
                tone: cool
              - size: 1.85
                label: '1.85'
                tone: cool
              - size: 1.85
                label: '1.85'
                tone: cool
              - size: 4.45
                label: Left?
                tone: caution
      steps:
        - Add the three pieces.
        - Count on from that total to 10.

  - id: try1
    type: number
    difficulty: 1
    prompt: You buy 1.5 kg of potatoes and 0.375 kg of cheese. Line up the decimal points, then add. What is the total weight?
    noCalculator: true
    answer: 1.875
    unit: kg
    sum: 1.5 + 0.375
    mistakes:
      - value: 0.39
        feedback: You lined up the last digits. Line up the points.
      - value: 1.38
        feedback: The 5 in 1.5 is five tenths. Write it as 1.500.
    explanation: Write 1.5 as 1.500. Then 1.500 + 0.375 = 1.875 kg.
    hints:
      - Give both numbers three decimal places.
      - Write 1.5 as 1.500.
      - Add 500 thousandths and 375 thousandths. Keep the whole 1.
    scaffold:
      diagram:
        kind: barModel
        title: Your shopping
        bars:
          - label: Kilograms
            parts:
              - size: 1.5
                label: '1.500'
                tone: cool
              - size: 0.375
                label: '0.375'
                tone: good
      steps:
        - Write one number under the other, with the points in line.
        - Add each column, starting on the right.

templates:
  - id: order-sizes
    type: order
    difficulty: 1
    noCalculator: true
    rows: |
      work | things | unit
      engineering construction | metal pins | cm
      care science | samples | g
      food retail | packs of fish | kg
      sport | lap times | minutes
    let: w = 1..6; t = 2..8; k = 1..9; a = w + t / 100 + k / 1000; b = w + t / 10; c = b + k / 1000; d = b + k / 100
    prompt: $name compares four $things. Put them in order, with the smallest first.
    items: [$a $unit, $b $unit, $c $unit, $d $unit]
    misconception: longer-is-larger
    hints:
      - Line up the points.
      - Give each number three decimal places.
      - Compare from the left.
    explanation: With three places, they are $dp(a, 3), $dp(b, 3), $dp(c, 3) and $dp(d, 3).

  - id: place-thousandths
    type: numberLine
    difficulty: 2
    noCalculator: true
    let: low = 0.11..2.88 by 0.01; k = 1..19; n = low + k / 1000
    if: k != 10
    prompt: A gauge shows $n mm. Show this on the line.
    from: $low
    to: $(low + 0.02)
    step: 0.001
    labels: 0.01
    answer: n
    hints:
      - Give each label three decimal places.
      - Each small step is a thousandth.
      - Find the hundredths first, then count on.
    explanation: Go to $dp(floor(n * 100) / 100, 3). Then take $count(k % 10, step) of one thousandth.

  - id: round-it
    difficulty: 1
    noCalculator: true
    let: n = 1.105..48.989 by 0.001; p = 1..2
    if: n * 1000 % 10 != 0
    prompt: A calculator shows $n. Round this to $count(p, decimal place).
    working:
      - Keep $count(p, digit) after the point
      - Look at the next digit
      - Round up if it is 5 or more: round(n, p)
    mistakes:
      - (floor(n * 10 ^ p) + ceil(n * 10 ^ p)) / 10 ^ p - round(n, p): wrong-way

  - id: take-away
    difficulty: 2
    noCalculator: true
    rows: |
      work | stuff | unit
      food | flour | kg
      construction | pipe | m
      care science | liquid | litres
      arts | fabric | m
      engineering | oil | litres
    let: a = 4.1..9.9 by 0.2; b = 1.125..2.875 by 0.01; next = ceil(b)
    prompt: $name has $a $unit of $stuff and uses $b $unit. How much is left?
    unit: $unit
    working:
      - Count up to the next whole number: small = next - b
      - Count on to the starting amount: big = a - next
      - Add the jumps: small + big
    mistakes:
      - a - b + 1: After the first jump, count on from $next.
    picture: { kind: placeValue, title: Points in a line, numbers: ['$dp(a, 3)', $b] }

  - id: parcel-limit
    type: parts
    difficulty: 3
    noCalculator: true
    let: n = 3..6; each = 0.215..0.485 by 0.01; box = 0.2..0.6 by 0.1; all = n * each + box
    if: all != 2
    prompt: $name packs $n jars in a box. Each jar weighs $each kg. The empty box weighs $box kg. The limit for a small parcel is 2 kg.
    working:
      - Multiply for the jars: jars = n * each
      - Add the box, with the points in a line: all = jars + box
      - Compare with the limit: it is $if(all < 2, under, over)
    parts:
      - prompt: What do the jars weigh?
        answer: jars
        unit: kg
        method: true
      - prompt: What does the whole parcel weigh?
        answer: all
        unit: kg
        carry: a + $box
        mistakes:
          - jars + box / 100: not-lined-up
      - type: chooseOne
        prompt: Is it within the limit?
        options:
          - $if(all < 2, Yes, No)
          - $if(all < 2, No, Yes): Compare the total with 2.000 kg.

  - id: times
    difficulty: 2
    noCalculator: true
    let: a = 12..48; b = 2..9; x = a / 100; y = b / 10
    if: a % 10 != 0
    prompt: A shelf is $y m long and $x m wide. $name multiplies these to find its area. Work out $y × $x.
    working:
      - Multiply without the points: whole = b * a
      - Put back three decimal places: whole / 1000
    mistakes:
      - a * b / 100: point-misplaced
      - a * b / 10: point-misplaced

  - id: how-many-fit
    difficulty: 3
    noCalculator: true
    marks: 2
    rows: |
      work | stuff | unit | pieces
      food | soup | litres | portions
      construction engineering | pipe | m | pieces
      care | juice | litres | drinks
      land retail | seed | kg | packets
    let: each = [0.15, 0.25, 0.35, 0.12]; n = 12..36 by 2; all = each * n
    prompt: $name has $all $unit of $stuff. How many $pieces of $each $unit can $he get from it?
    working:
      - Multiply the total by 100: top = all * 100
      - Multiply the size of one by 100: low = each * 100
      - Divide the whole numbers: top / low
    mistakes:
      - n / 100: point-misplaced
      - n / 10: point-misplaced

  - id: more-or-less
    type: sort
    difficulty: 1
    noCalculator: true
    let: n = 12..96; a = 0.2..0.9 by 0.1; b = 1.2..2.8 by 0.2
    prompt: Do not work these out. Is each answer more or less than $n?
    groups:
      More:
        - $n × $b
        - $n ÷ $a
      Less:
        - $n × $a
        - $n ÷ $b
    hints:
      - Look at the second number in each sum.
      - Is it under one whole?
      - Think of taking part of an amount, or of counting small pieces.
    explanation: $a is under 1. Multiplying by it gives less, and dividing by it gives more. $b is over 1, so it does the opposite.

sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What is 7.351 rounded to one decimal place?
    noCalculator: true
    options:
      - text: '7.3'
        feedback: A next digit of 5 rounds up.
      - text: '7.4'
        right: true
      - text: '7.35'
        feedback: That is two decimal places.
      - text: '7.0'
        feedback: That is the nearest whole number.
    explanation: Keep 7.3. The next digit is 5, so round up to 7.4.
    hints:
      - Keep one digit after the point.
      - Use the next digit to decide.
      - 5 or more rounds up.
    scaffold:
      diagram:
        kind: numberLine
        title: Find the nearest tenth
        from: 7
        to: 7.5
        step: 0.25
        marks:
          - at: 7.351
            label: '7.351'
      steps:
        - Keep one digit after the point.
        - Use the next digit to decide.

  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: Two bags weigh 1.8 kg and 0.465 kg. What is their total weight?
    noCalculator: true
    options:
      - text: 1.473 kg
        feedback: The 8 is tenths. Write 1.800.
      - text: 1.265 kg
        feedback: 8 tenths and 4 tenths make more than one whole.
      - text: 1.335 kg
        feedback: You subtracted.
      - text: 2.265 kg
        right: true
    sum: 1.8 + 0.465
    explanation: 1.800 + 0.465 = 2.265 kg.
    hints:
      - Give both numbers three decimal places.
      - Line up the points and add.
      - Think of 1,800 + 465.
    scaffold:
      diagram:
        kind: barModel
        title: Two bags
        bars:
          - label: Weight in kg
            parts:
              - size: 1.8
                label: '1.8'
                tone: cool
              - size: 0.465
                label: '0.465'
                tone: cool
      steps:
        - Give both numbers three decimal places.
        - Line up the points and add.

  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A 7.2 m pipe is cut into 0.6 m pieces. How many pieces are there?
    noCalculator: true
    options:
      - text: '1.2'
        feedback: Multiply both numbers by 10, not only one.
      - text: '12'
        right: true
      - text: '120'
        feedback: 120 pieces would need 72 m.
      - text: '4.32'
        feedback: You multiplied. Divide to find how many fit.
    sum: '7.2 / 0.6'
    explanation: 7.2 ÷ 0.6 is the same as 72 ÷ 6, which is 12.
    hints:
      - Multiply both numbers by 10.
      - Divide the new numbers.
      - Work out 72 ÷ 6.
    scaffold:
      diagram:
        kind: barModel
        title: How many fit?
        bars:
          - label: Pipe
            parts:
              - size: 7.2
                label: 7.2 m
                tone: cool
          - label: One 0.6 m piece
            parts:
              - size: 0.6
                label: ''
                tone: neutral
      steps:
        - Multiply both numbers by 10.
        - Divide the new numbers.

  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Cheese costs £8.40 a kilogram. Lee buys 0.25 kg and pays with £5. What is his change?
    noCalculator: true
    options:
      - text: £2.90
        right: true
      - text: £2.10
        feedback: That is the cost of the cheese.
      - text: £3.10
        feedback: Check by adding £2.10. This makes £5.20.
      - text: £4.79
        feedback: The cheese costs £2.10, not 21p.
    sum: 5 - 8.4 * 0.25
    explanation: 8.40 × 0.25 = £2.10. Then 5.00 − 2.10 = £2.90.
    hints:
      - Find the cost of the cheese he buys.
      - Take that from £5.
      - Work out 5.00 − 2.10.
    scaffold:
      diagram:
        kind: fraction
        title: One kilogram costs £8.40
        bars:
          - parts: 4
            shaded: 1
            label: 0.25 kg
      steps:
        - Find the cost of the cheese he buys.
        - Take that from £5.
  - id: s5
    type: order
    difficulty: 2
    prompt: Put these lengths in order, from shortest to longest.
    items:
      - 0.085 m
      - 0.58 m
      - 0.8 m
      - 0.805 m
      - 0.85 m
    explanation: Compare the tenths first, then the hundredths and then the thousandths.
  - id: s6
    type: match
    difficulty: 3
    prompt: Match each sum to its answer.
    pairs:
      - 0.6 + 0.04: '0.64'
      - 0.6 − 0.04: '0.56'
      - 0.6 × 4: '2.4'
      - 0.6 ÷ 4: '0.15'
    explanation: Line up the decimal points to add or subtract. Estimate to check where the point goes.
