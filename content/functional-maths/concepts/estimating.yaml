label: Calculate and estimate
summary: Calculate with numbers up to one million, and check answers by estimating and working backwards.
related:
  - decimals
  - negative-numbers
  - money
requires: [functional-maths-1/multiply-divide, functional-maths-1/rounding]
builds: [everyday-maths, estimate-quantities]

glossary:
  - { word: estimate, meaning: A rough answer from easier numbers. }
  - { word: inverse, meaning: The opposite operation. Multiplying is the inverse of dividing. }
  - { word: remainder, meaning: What is left over after dividing. }
  - { word: prime, meaning: 'A whole number with exactly two factors: 1 and itself. The first few are 2, 3, 5, 7 and 11.' }
  - { word: factor, meaning: 'A whole number that divides into another exactly. The factors of 6 are 1, 2, 3 and 6.' }
  - { word: multiple, meaning: 'A number in another number''s times table. The multiples of 4 include 4, 8 and 12.' }
  - { word: product, meaning: The result of multiplying. }
  - { word: 'short division, or bus stop method', meaning: 'Divide each digit from the left, and carry any remainder to the next digit.' }
  - { word: long division, meaning: 'Division with each step written down: divide, multiply, subtract, then bring down the next digit.' }

misconceptions:
  - id: missed-part
    name: Missing part of a multiplication
    repair: Every part of one number must be multiplied by every part of the other. Use a grid to check.
  - id: lost-zero
    name: Losing a zero
    repair: The digits are right, but the size is not. Count the zeros in the numbers that you multiplied.
  - id: exact
    name: Working out the exact answer
    repair: That is the exact answer. For an estimate, round first and then do the sum.

lessons:
  - id: split
    title: Split large numbers into easy parts
    askedAs: big sums by hand, column method, carrying, borrowing, in my head
    blocks:
      - type: explanation
        heading: One small sum at a time
        text: |-
          You do not need to do a large sum all at once. **Split it into parts** and write each part down.

          - To **add or subtract**, work with the thousands, then the hundreds, then the rest.
          - To **multiply**, split one number. For 23 × 4, find 20 × 4 and 3 × 4. Then add.
          - To **divide**, split into parts that divide easily. For 96 ÷ 4, use 80 and 16.

          Check with the **inverse**, which means the opposite operation. Adding undoes subtracting. Multiplying undoes dividing.
        plain:
          - Split a large sum into parts. Write each part down.
          - Add or subtract the thousands, then the hundreds, then the rest.
          - For 23 × 4, add 20 × 4 and 3 × 4.
          - For 96 ÷ 4, add 80 ÷ 4 and 16 ÷ 4.
          - The inverse is the opposite operation. Use it to check.
          - Check subtracting by adding. Check dividing by multiplying.
        anotherWay: Think of counting cash. Four people each give you £23. You count the £20 notes first and get £80. You count the coins next and get £12. Together you have £92.
      - type: example
        heading: Count a delivery
        situation: Marek works in a warehouse in Corby. He receives 6 crates. Each holds 134 tins. How many tins is that?
        diagram:
          kind: comparison
          title: 134 split into three parts
          columns:
            - heading: '100'
              points:
                - × 6
                - '600'
            - heading: '30'
              points:
                - × 6
                - '180'
            - heading: '4'
              points:
                - × 6
                - '24'
        steps:
          - Split 134 into 100, 30 and 4.
          - 100 × 6 = 600.
          - 30 × 6 = 180.
          - 4 × 6 = 24.
          - 'Add the parts: 600 + 180 + 24 = 804.'
        result: 'Marek has 804 tins. He checks with the inverse: 804 ÷ 6 = 134.'
      - type: question
        tryIt: true
        questionIds:
          - try1
      - type: question
        questionIds:
          - q1
          - q3
          - q4
          - q7
          - mileage
          - check-back
      - type: recap
        points:
          - Split large numbers into easy parts.
          - Write every part down.
          - Check with the opposite operation.

  - id: long
    title: Multiply and divide by two-digit numbers
    askedAs: long multiplication, long division, bus stop, times tables, no calculator
    blocks:
      - type: explanation
        heading: Let the paper do the remembering
        text: |-
          A quarter of the exam's marks come with no calculator. Any written method is allowed.

          To **multiply**, split both numbers and use a grid. Fill each box. Then add all the boxes.

          To **divide** by a number such as 15, first write a few easy facts. Ten lots is 150. Twenty lots is 300. Five lots is 75. Two lots is 30.

          Take away the largest chunk that fits. Repeat with what is left. For 345 ÷ 15, twenty lots leaves 45. That is 3 more lots, so the answer is 23.
        plain:
          - To multiply, split both numbers. Use a grid.
          - Add all the boxes.
          - To divide, write some easy multiples first.
          - Take away large chunks, one at a time.
          - Count how many lots you took away.
        anotherWay: You have £345 and must pay people £15 each. Do not pay them one by one. Pay ten people, then ten more. Look at what is left, and pay the last few.
      - type: diagram
        diagram:
          kind: barModel
          title: 345 ÷ 15 in chunks
          bars:
            - { label: '345', parts: [{ size: 150, label: '150' }, { size: 150, label: '150' }, { size: 45, label: '45', tone: cool }] }
            - { label: Lots of 15, parts: [{ size: 150, label: '10' }, { size: 150, label: '10' }, { size: 45, label: '3', tone: cool }] }
        caption: Ten lots, ten lots and three lots make 23 lots of 15.
      - type: example
        heading: Price an order
        situation: Noor orders 24 desks at £135 each. What is the total?
        diagram: { kind: table, title: A grid for 135 × 24, rows: [× | 100 | 30 | 5, '20 | 2,000 | 600 | 100', 4 | 400 | 120 | 20] }
        steps:
          - Split 135 into 100, 30 and 5. Split 24 into 20 and 4.
          - 'Add the top row: 2,000 + 600 + 100 = 2,700.'
          - 'Add the bottom row: 400 + 120 + 20 = 540.'
          - 'Add both rows: 2,700 + 540 = 3,240.'
        result: The desks cost £3,240.
      - type: question
        tryIt: true
        questionIds: [grid]
      - type: question
        questionIds: [grid, chunks]
      - type: recap
        points:
          - Use a grid to multiply.
          - Take away easy chunks to divide.

  - id: estimate
    title: Round first to check an answer
    askedAs: rough answer, guess, why round, about right
    blocks:
      - type: explanation
        heading: A close answer, with less work
        text: |-
          An **estimate** is a close answer that uses easier numbers. It shows whether an exact answer is sensible.

          To **round**, choose a place, such as the nearest hundred. Look at the next digit to the right.

          - If it is **5 or more**, round up. So 370 becomes 400.
          - If it is **4 or less**, round down. So 340 becomes 300.

          Round each number **before** you calculate. If your estimate is far from your exact answer, do the sum again. You may have pressed a wrong key.
        plain:
          - An estimate is a close answer that uses easier numbers.
          - Choose a place to round to. Look at the next digit.
          - 5 or more rounds up. 370 becomes 400.
          - 4 or less rounds down. 340 becomes 300.
          - Round first. Then calculate.
          - If the estimate is far from your answer, do the sum again.
        anotherWay: Imagine a road with a petrol station every 100 miles. You are at mile 370. The nearest station is at mile 400. Rounding is choosing the nearest station. If you are exactly halfway, you drive on to the next one.
      - type: diagram
        diagram:
          kind: steps
          title: Check by estimating
          steps:
            - label: Round
              detail: Make each number easy
            - label: Calculate
              detail: Use the easy numbers
            - label: Compare
              detail: Is the exact answer close?
        caption: Rounding comes first. That is what makes the sum easier.
      - type: example
        heading: Is this invoice sensible?
        situation: Grace orders 21 chairs at £48 each for a hotel in Bath. The invoice says £10,080.
        diagram:
          kind: numberLine
          title: 48 is nearer to 50
          from: 40
          to: 50
          step: 5
          marks:
            - at: 45
              label: Halfway
          jumps:
            - from: 48
              to: 50
              label: Round up
        steps:
          - Round £48 to £50.
          - Round 21 to 20.
          - 5 × 2 = 10, so 50 × 20 = 1,000.
          - The invoice is about ten times the estimate.
        result: The invoice is wrong. The exact cost is £1,008.
      - type: question
        questionIds:
          - q2
          - q5
          - q6
          - q8
          - q9
          - round-line
          - rough
          - event-profit
      - type: recap
        points:
          - A next digit of 5 or more rounds up.
          - Round first, then calculate.
          - Compare your estimate with the exact answer.

questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Which calculation checks that 252 ÷ 7 = 36?
    noCalculator: true
    options:
      - text: 36 ÷ 7
        feedback: Dividing again does not undo dividing.
      - text: 36 + 7
        feedback: Adding undoes subtracting, not dividing.
      - text: 252 × 7
        feedback: Start the check from the answer, 36.
      - text: 36 × 7
        right: true
    explanation: Multiplying undoes dividing. 36 × 7 gives 252, the starting number.
    hints:
      - A check takes you back to the start.
      - Use the opposite of dividing.
      - Seven equal groups of 36 should make 252.
    scaffold:
      diagram:
        kind: barModel
        title: Seven equal parts
        bars:
          - label: Total 252
            parts:
              - size: 36
                label: '36'
                tone: cool
              - size: 36
                label: '36'
                tone: cool
              - size: 36
                label: '36'
                tone: cool
              - size: 36
                label: '36'
                tone: cool
              - size: 36
                label: '36'
                tone: cool
              - size: 36
                label: '36'
                tone: cool
              - size: 36
                label: '36'
                tone: cool
      steps:
        - Look at the equal parts.
        - Which calculation joins them to make the total?

  - id: q2
    type: number
    difficulty: 1
    prompt: Round 4,682 to the nearest hundred.
    noCalculator: true
    answer: 4700
    mistakes:
      - value: 4600
        feedback: The tens digit is 8, so round up.
      - value: 5000
        feedback: That is the nearest thousand.
      - value: 4680
        feedback: That is the nearest ten.
    explanation: The tens digit is 8, so round up. 4,682 is nearer to 4,700 than to 4,600.
    hints:
      - Which two hundreds is the number between?
      - Look at the tens digit to decide.
      - The tens digit is 8, so go up to the next hundred.
    scaffold:
      diagram:
        kind: comparison
        title: The digits of 4,682
        columns:
          - heading: 1,000s
            points:
              - '4'
          - heading: 100s
            points:
              - '6'
          - heading: 10s
            points:
              - '8'
          - heading: 1s
            points:
              - '2'
      steps:
        - Find the hundreds digit.
        - Is the next digit 5 or more? If so, add one hundred.
        - Make the last two digits zero.

  - id: q3
    type: number
    difficulty: 1
    prompt: A box holds 43 pens. How many pens are in 5 boxes?
    noCalculator: true
    answer: 215
    unit: pens
    mistakes:
      - value: 203
        feedback: Multiply the 3 by 5 as well.
      - value: 48
        feedback: You added. Five boxes means five groups of 43.
    sum: 43 * 5
    explanation: 40 × 5 = 200 and 3 × 5 = 15. Together that is 215.
    hints:
      - Split 43 into tens and ones.
      - Multiply each part by 5, then add.
      - Add 200 and 3 × 5.
    scaffold:
      diagram:
        kind: barModel
        title: Five boxes
        bars:
          - label: Pens
            parts:
              - size: 43
                label: 40 + 3
                tone: cool
              - size: 43
                label: 40 + 3
                tone: cool
              - size: 43
                label: 40 + 3
                tone: cool
              - size: 43
                label: 40 + 3
                tone: cool
              - size: 43
                label: 40 + 3
                tone: cool
      steps:
        - Count all the 40s.
        - Count all the 3s.
        - Add the two totals.

  - id: q4
    type: number
    difficulty: 2
    prompt: A charity wants to raise £250,000. It has £182,500. How much more does it need?
    noCalculator: true
    answer: 67500
    unit: £
    mistakes:
      - value: 432500
        feedback: You added. Subtract to find what is missing.
      - value: 68500
        feedback: Check by adding. This would make £251,000.
    sum: 250000 - 182500
    explanation: 'Count on: £500 reaches £183,000. Another £17,000 reaches £200,000. Another £50,000 reaches the target. The total is £67,500.'
    hints:
      - You need the gap between the amounts.
      - Count on to £200,000, then to £250,000.
      - Add 17,500 and 50,000.
    scaffold:
      diagram:
        kind: barModel
        title: The gap to the target
        bars:
          - label: Target
            parts:
              - size: 250
                label: £250,000
                tone: cool
          - label: So far
            parts:
              - size: 182.5
                label: £182,500
                tone: cool
              - size: 67.5
                label: '?'
                tone: caution
      steps:
        - Count on to £183,000.
        - Count on to £200,000, then to £250,000.
        - Add your three jumps.

  - id: q5
    type: number
    difficulty: 2
    prompt: Estimate 62 × 29 by rounding each number to the nearest ten.
    noCalculator: true
    answer: 1800
    mistakes:
      - value: 1798
        feedback: That is exact. An estimate uses the rounded numbers.
      - value: 1200
        feedback: 29 is nearer to 30 than to 20.
      - value: 180
        feedback: Both numbers are tens, so multiply 18 by 100.
    sum: 60 * 30
    explanation: 62 rounds to 60. 29 rounds to 30. 60 × 30 = 1,800.
    hints:
      - Round before you multiply.
      - Find the nearest ten for each number.
      - Work out 6 × 3, then multiply by 100.
    scaffold:
      diagram:
        kind: numberLine
        title: Find the nearest tens
        from: 20
        to: 70
        step: 10
        marks:
          - at: 29
            label: '29'
          - at: 62
            label: '62'
      steps:
        - Move each mark to its nearest ten.
        - Multiply those two numbers.

  - id: q6
    type: chooseSeveral
    difficulty: 2
    prompt: Which numbers round to 3,000, to the nearest thousand? Choose all that do.
    noCalculator: true
    options:
      - text: '2,499'
        feedback: The hundreds digit is 4, so this rounds down to 2,000.
      - text: '3,500'
        feedback: The hundreds digit is 5, so this rounds up to 4,000.
      - text: '3,499'
        right: true
      - text: '2,500'
        right: true
    explanation: Whole numbers from 2,500 to 3,499 round to 3,000.
    hints:
      - Look at each hundreds digit.
      - 5 or more rounds up. 4 or less rounds down.
      - A number exactly halfway rounds up.
    scaffold:
      diagram:
        kind: numberLine
        title: Nearest thousand
        from: 2000
        to: 4000
        step: 1000
        marks:
          - at: 2500
            label: Halfway
          - at: 3500
            label: Halfway
      steps:
        - Place each number on the line.
        - Move it to the nearest thousand. Halfway goes up.

  - id: q7
    type: number
    difficulty: 3
    prompt: A bakery packs 1,248 rolls in bags of 6. It sells each bag for £2. How much does it take if all the bags sell?
    noCalculator: true
    answer: 416
    unit: £
    mistakes:
      - value: 208
        feedback: That is the number of bags. Each sells for £2.
      - value: 56
        feedback: 1,248 ÷ 6 is 208, not 28. Keep the zero.
    sum: 1248 / 6 * 2
    explanation: 1,200 ÷ 6 = 200 and 48 ÷ 6 = 8, so there are 208 bags. 208 × £2 = £416.
    hints:
      - Find the number of bags first.
      - Split 1,248 into 1,200 and 48. Divide each by 6.
      - There are 208 bags at £2 each.
    scaffold:
      diagram:
        kind: steps
        title: Rolls to pounds
        steps:
          - label: Split
            detail: 1,200 and 48
          - label: Count the bags
            detail: Divide each part by 6
          - label: Count the money
            detail: £2 a bag
      steps:
        - Divide each part by 6.
        - Add to find the number of bags.
        - Double that number.

  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A theatre sells 3,950 tickets at £21 each. Which is the best estimate of the money taken?
    noCalculator: true
    options:
      - text: £8,000
        feedback: That is 4,000 × 2. The price is about £20.
      - text: £80,000
        right: true
      - text: £60,000
        feedback: 3,950 is much nearer to 4,000 than to 3,000.
      - text: £800,000
        feedback: This is ten times too large. Count the zeros.
    sum: 4000 * 20
    explanation: 3,950 is about 4,000 and £21 is about £20. 4,000 × 20 = £80,000.
    hints:
      - Make both numbers easier.
      - Round the tickets to the nearest thousand and the price to the nearest ten.
      - Work out 4,000 × 2, then multiply by 10.
    scaffold:
      diagram:
        kind: numberLine
        title: Tickets sold
        from: 3000
        to: 4000
        step: 500
        marks:
          - at: 3950
            label: '3,950'
      steps:
        - Round the tickets, then the price.
        - Multiply the rounded numbers.

  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Dev shares £5,880 between 19 staff. His calculator shows £30.95 each. What does an estimate tell him?
    noCalculator: true
    options:
      - text: It is about 10 times too small
        right: true
      - text: It is about 10 times too large
        feedback: The estimate is £300, which is larger than his answer.
      - text: It is about 100 times too small
        feedback: 6,000 ÷ 20 is 300, not 3,000.
      - text: It is about the right size
        feedback: 20 shares of £30 make only £600.
    explanation: 6,000 ÷ 20 = 300. Each share should be about £300, which is about 10 times £30.95.
    hints:
      - Round both numbers first.
      - Divide the rounded total by the rounded number of staff.
      - 6,000 ÷ 20 = 300. Compare that with 30.95.
    scaffold:
      diagram:
        kind: steps
        title: Check the share
        steps:
          - label: Round
            detail: 5,880 and 19
          - label: Divide
            detail: Total ÷ staff
          - label: Compare
            detail: Is it near £30.95?
      steps:
        - Round to the nearest thousand pounds and the nearest ten staff.
        - Divide, then compare.

  - id: try1
    type: number
    difficulty: 1
    prompt: Three people share a £156 bill equally. Split 156 into 150 and 6, and divide each part by 3. How much does each person pay?
    noCalculator: true
    answer: 52
    unit: £
    sum: 156 / 3
    mistakes:
      - value: 50
        feedback: That shares only the £150. Share the £6 too.
      - value: 56
        feedback: The £6 must be divided by 3 as well.
    explanation: 150 ÷ 3 = 50 and 6 ÷ 3 = 2, so each person pays £52. To check, 52 × 3 = 156.
    hints:
      - Share one part at a time.
      - Work out 150 ÷ 3, then 6 ÷ 3.
      - Add 50 and 2.
    scaffold:
      diagram:
        kind: barModel
        title: Share the bill
        bars:
          - label: Bill
            parts:
              - size: 156
                label: £150 + £6
                tone: cool
          - label: People
            parts:
              - size: 52
                label: '?'
                tone: good
              - size: 52
                label: '?'
                tone: good
              - size: 52
                label: '?'
                tone: good
      steps:
        - Share £150 between the three people.
        - Share the other £6.
        - Add the two shares.

templates:
  - id: mileage
    difficulty: 1
    noCalculator: true
    rows: |
      work | vehicle
      care | pool car
      construction | van
      retail food | delivery lorry
      land | pickup
    let: k = 21000..88000 by 1000; a = 120..880 by 10; b = 2110..9890 by 10; start = k - a; end = k + b
    prompt: $name drives a $vehicle. Its mileage goes from $start to $end. How many miles has it been driven?
    unit: miles
    working:
      - Count up to the next thousand: a = k - start
      - Count on to the last reading: b = end - k
      - Add the jumps: a + b
    mistakes:
      - a + b + 1000: That is 1,000 too many. After the first jump, count on from $k.
    picture:
      kind: barModel
      title: Two jumps
      bars: [{ label: From $start to $end, parts: [{ size: 1, label: Up to $k }, { size: 2, label: The rest, tone: cool }] }]

  - id: check-back
    type: chooseOne
    difficulty: 2
    noCalculator: true
    let: n = 6..24; each = 115..485 by 5; all = n * each
    prompt: $name works out $all ÷ $n and gets $each. Which sum checks this with the inverse?
    options:
      - $each × $n
      - $each ÷ $n: That divides again. The inverse undoes the dividing.
      - $all × $n: Start from the answer, and work back to the first number.
    hints:
      - An inverse undoes a sum.
      - Start from the result.
      - The check should give the first number again.
    explanation: Multiplying undoes dividing. $each × $n = $all, so the answer is right.

  - id: grid
    difficulty: 2
    noCalculator: true
    rows: |
      work | things
      care | mattresses
      construction | fire doors
      digital | tablets
      food | dining tables
      sport | exercise bikes
    let: h = 100..300 by 100; t = 20..70 by 10; o = 2..8; a = 20..40 by 10; b = 2..7; price = £h + t + o; n = a + b
    prompt: $name orders $n $things at $price each. What is the total cost?
    unit: £
    working:
      - Multiply by the tens: big = £price * a
      - Multiply by the ones: small = £price * b
      - Add the results: big + small
    mistakes:
      - price * (a / 10 + b): lost-zero
      - price * a: missed-part
    picture: { kind: table, title: A grid, rows: [× | $h | $t | $o, $a | ? | ? | ?, $b | ? | ? | ?] }

  - id: chunks
    difficulty: 2
    noCalculator: true
    let: n = [12, 15, 18, 24]; t = 20..60 by 10; o = 2..8; all = £n * (t + o)
    prompt: $name repays $all in $n equal payments. How much is each payment?
    unit: £
    working:
      - Take out a large chunk, such as £$t for each payment: rest = £all - n * t
      - Share what is left: o = rest / n
      - Add the two shares: t + o

  - id: round-line
    type: numberLine
    difficulty: 1
    noCalculator: true
    let: low = 120000..880000 by 10000; n = £low + 1050..low + 8950 by 50
    prompt: A house sells for $n. Round this to the nearest £10,000, and show your answer on the line.
    from: $(low - 10000)
    to: $(low + 20000)
    step: 5000
    labels: 10000
    answer: round(n, -4)
    hints:
      - Find the round numbers on each side.
      - Look at the thousands digit.
      - Five or more rounds up.
    explanation: Halfway is $(low + 5000). So the price rounds $if(n - low < 5000, down, up) to £$answer.

  - id: rough
    difficulty: 2
    noCalculator: true
    rows: |
      work | things
      arts sport | tickets
      retail | jackets
      digital | licences
      business teaching | course places
    let: h = 200..900 by 100; e = [-13, -8, -4, 6, 12]; t = 20..70 by 10; f = [-2, -1, 1, 2]; n = h + e; p = £t + f
    prompt: $name sells $n $things at $p each. Estimate the total. Round the first number to the nearest hundred, and the price to the nearest ten.
    unit: £
    working:
      - Round the number sold: h
      - Round the price: t
      - Multiply: h * t
    mistakes:
      - n * p: exact
      - h * t / 10: lost-zero

  - id: event-profit
    type: parts
    difficulty: 3
    let: n = 2150..8950 by 5; p = £24..68; hire = £18500..36500 by 250; staff = £4250..9850 by 50
    prompt: $name runs a festival. $He sells $n tickets at $p each. The site costs $hire and the staff cost $staff.
    working:
      - Find the income: income = £n * p
      - Add the costs: costs = £hire + staff
      - Take the costs from the income: left = £income - costs
    parts:
      - prompt: What is the income from tickets?
        answer: income
        unit: £
        method: true
      - prompt: What are the total costs?
        answer: costs
        unit: £
        method: true
      - prompt: How much is left after the costs?
        answer: left
        unit: £
        carry: a - b

sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: A match has 27,480 fans. What is this to the nearest thousand?
    noCalculator: true
    options:
      - text: '27,000'
        right: true
      - text: '28,000'
        feedback: The hundreds digit is 4, so do not round up.
      - text: '27,500'
        feedback: That is the nearest hundred.
      - text: '30,000'
        feedback: That is the nearest ten thousand.
    explanation: The hundreds digit is 4, so round down to 27,000.
    hints:
      - Find the thousands.
      - Use the hundreds digit to decide.
      - 4 or less rounds down.
    scaffold:
      diagram:
        kind: comparison
        title: The parts of 27,480
        columns:
          - heading: 1,000s
            points:
              - '27'
          - heading: 100s
            points:
              - '4'
          - heading: 10s
            points:
              - '8'
      steps:
        - Find the thousands.
        - Use the hundreds digit to decide.

  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A coach has 54 seats. How many seats do 7 coaches have?
    noCalculator: true
    options:
      - text: '354'
        feedback: Multiply the 4 by 7 as well.
      - text: '358'
        feedback: 4 × 7 is 28. Add all of it.
      - text: '61'
        feedback: You added the coaches to the seats.
      - text: '378'
        right: true
    sum: 54 * 7
    explanation: 50 × 7 = 350 and 4 × 7 = 28. The total is 378.
    hints:
      - Split 54 into 50 and 4.
      - Multiply each part by 7, then add.
      - Add 350 and 28.
    scaffold:
      diagram:
        kind: barModel
        title: Seven coaches
        bars:
          - label: Seats
            parts:
              - size: 54
                label: '54'
                tone: cool
              - size: 54
                label: '54'
                tone: cool
              - size: 54
                label: '54'
                tone: cool
              - size: 54
                label: '54'
                tone: cool
              - size: 54
                label: '54'
                tone: cool
              - size: 54
                label: '54'
                tone: cool
              - size: 54
                label: '54'
                tone: cool
      steps:
        - Split 54 into 50 and 4.
        - Multiply each part by 7, then add.

  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A courier drives 195 miles a day for 31 days. Which is the best estimate of the total?
    noCalculator: true
    options:
      - text: 600 miles
        feedback: That is only 3 days of driving.
      - text: 3,000 miles
        feedback: 195 is nearer to 200 than to 100.
      - text: 6,000 miles
        right: true
      - text: 60,000 miles
        feedback: This has one zero too many.
    sum: 200 * 30
    explanation: 195 is about 200 and 31 is about 30. 200 × 30 = 6,000.
    hints:
      - Round both numbers.
      - Multiply the rounded numbers.
      - Work out 200 × 30.
    scaffold:
      diagram:
        kind: numberLine
        title: Miles each day
        from: 100
        to: 200
        step: 50
        marks:
          - at: 195
            label: '195'
      steps:
        - Round both numbers.
        - Multiply the rounded numbers.

  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A council has £600,000. It buys 8 vans at £32,000 each. How much is left?
    noCalculator: true
    options:
      - text: £256,000
        feedback: That is the amount spent.
      - text: £344,000
        right: true
      - text: £568,000
        feedback: That pays for only one van.
      - text: £456,000
        feedback: Check by adding £256,000. The total is too high.
    sum: 600000 - 8 * 32000
    explanation: The vans cost £256,000. 600,000 − 256,000 = £344,000.
    hints:
      - Find the cost of all the vans.
      - Take that from the budget.
      - Work out 600 − 256, in thousands.
    scaffold:
      diagram:
        kind: barModel
        title: The budget
        bars:
          - label: £600,000
            parts:
              - size: 256
                label: 8 vans
                tone: cool
              - size: 344
                label: Left?
                tone: caution
      steps:
        - Find the cost of all the vans.
        - Take that from the budget.
  - id: s5
    type: sort
    difficulty: 1
    prompt: Sort these numbers by what they round to, to the nearest hundred.
    groups:
      '300':
        - '251'
        - '349'
        - '304'
      '400':
        - '350'
        - '449'
        - '396'
    explanation: Look at the tens digit. Round up if it is 5 or more.
  - id: s6
    type: match
    difficulty: 2
    prompt: Match each sum to its best estimate.
    pairs:
      - 19 × 31: '600'
      - 41 × 49: 2,000
      - 78 × 11: '800'
      - 29 × 52: 1,500
    explanation: Round each number to the nearest ten, and then multiply.
