label: Work with decimals
summary: Order, round, add, subtract, multiply and divide decimals with up to three places.
related:
  - estimating
  - percentages
  - measures

lessons:
  - id: compare
    title: Compare and round decimals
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
      - type: recap
        points:
          - Add zeros at the end before you compare.
          - Decimal places are the digits after the point.
          - A next digit of 5 or more rounds up.

  - id: calculate
    title: Calculate with decimals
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
      - type: recap
        points:
          - To add or subtract, line up the points.
          - To multiply, count the decimal places.
          - To divide, change both numbers in the same way.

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
