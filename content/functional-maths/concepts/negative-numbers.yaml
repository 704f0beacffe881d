label: Use negative numbers
summary: Order positive and negative numbers of any size, and calculate across zero.
related:
  - coordinates-angles
  - money
  - estimating
requires: [functional-maths-1/below-zero, functional-maths-1/large-numbers]
builds: [everyday-maths]

glossary:
  - { word: negative number, meaning: 'A number below zero, such as −5.' }
  - { word: loss, meaning: Money lost when costs are more than income. It is a negative profit. }
  - { word: million, meaning: 'A thousand thousands. It is written 1,000,000.' }
  - { word: billion, meaning: 'A thousand millions. It is written 1,000,000,000.' }
  - { word: integer, meaning: 'A whole number. It can be positive, negative or zero.' }
  - { word: place value, meaning: What a digit is worth because of its position. The 3 in 350 is worth 300. }

misconceptions:
  - id: bigger-digit
    name: Thinking that −8 is higher than −3
    repair: Below zero, a larger digit means further down. So −8 is lower than −3.
  - id: ignored-sign
    name: Ignoring the minus sign
    repair: The minus sign puts a number below zero. Count to zero first, and then count the rest.
  - id: subtract-negative
    name: Moving left to subtract a negative
    repair: Taking away a negative number is like cancelling a debt. The result goes up.
  - id: wrong-zeros
    name: Writing the wrong number of zeros
    repair: A number in the millions has six digits after its first group. Any digits after the point fill the first of those places.

lessons:
  - id: order
    title: Numbers on both sides of zero
    askedAs: which is colder, lower, bigger or smaller minus number, dash in front, below zero
    blocks:
      - type: explanation
        heading: Further left means lower
        text: |-
          A **negative number** is less than zero. It has a minus sign, like −5. You see negative numbers on freezers and bank statements.

          Picture a line with zero in the middle. Numbers get **lower to the left** and **higher to the right**. So −8 is lower than −3, because it is further left.

          The same rule works for large numbers. Read their digits in groups of three: 1,250,000 is one million, two hundred and fifty thousand. A loss of that size is written −£1,250,000.
        plain:
          - A negative number is less than zero. It has a minus sign.
          - On a number line, lower numbers are on the left.
          - −8 is further left than −3. So −8 is lower.
          - Read large numbers in groups of three digits.
          - 1,250,000 is one million, two hundred and fifty thousand.
          - A loss of money is written with a minus sign.
        anotherWay: Think of a lift. The ground floor is 0. Floor −1 is one floor underground. Floor −3 is three floors underground. The 3 looks bigger, but you are lower in the building.
      - type: diagram
        diagram:
          kind: numberLine
          title: Both sides of zero
          from: -10
          to: 10
          step: 5
          zones:
            - from: -10
              to: 0
              label: Negative
              tone: cool
            - from: 0
              to: 10
              label: Positive
              tone: good
        caption: Every step to the left gives a lower number. Zero is neither positive nor negative.
      - type: example
        heading: Which freezer is coldest?
        situation: Amira checks three freezers at a care home in Leeds. A shows −12°C, B shows −20°C and C shows −5°C.
        diagram:
          kind: numberLine
          title: Three freezers
          from: -25
          to: 0
          step: 5
          unit: °C
          marks:
            - at: -20
              label: B
            - at: -12
              label: A
            - at: -5
              label: C
        steps:
          - Put your finger on zero.
          - Move left. You reach −5 first, then −12, then −20.
          - The number furthest left is the lowest.
        result: Freezer B, at −20°C, is the coldest.
      - type: question
        tryIt: true
        questionIds:
          - try1
      - type: question
        questionIds:
          - q1
          - q2
          - q4
          - q7
          - order-profits
          - place-balance
      - type: recap
        points:
          - Negative numbers are less than zero.
          - The number further left on the line is lower.
          - Read large numbers in groups of three digits.

  - id: calculate
    title: Move up and down through zero
    askedAs: two minuses make a plus, temperature drops or rises, overdraft, owe, which way on the line, take away a minus
    blocks:
      - type: explanation
        heading: Stop at zero on the way
        text: |-
          Start with your finger on the first number.

          - To **add** a positive number, move right.
          - To **subtract** a positive number, move left.

          If you cross zero, make two small jumps. Jump to zero first. Then jump the rest.

          A **difference** is the distance between two numbers. From −4 to 6 is 4 steps and then 6 steps. That makes 10.

          Adding a negative number moves you left: 5 + (−2) = 3. Subtracting a negative number moves you right: 5 − (−2) = 7.
        plain:
          - To add a positive number, move right.
          - To subtract a positive number, move left.
          - To cross zero, jump to zero first. Then jump the rest.
          - A difference is a distance. From −4 to 6 is 10.
          - 'To add a negative number, move left: 5 + (−2) = 3.'
          - 'To subtract a negative number, move right: 5 − (−2) = 7.'
        anotherWay: Think of a negative number as money you owe. You owe £4 and then earn £10. The first £4 pays the debt, and you keep £6. If someone takes a debt away, you have more. That is why subtracting a negative gives a higher number.
      - type: example
        heading: A bill takes an account past zero
        situation: Callum cleans windows in Dundee. His account holds £30. He pays a £50 bill. What is his new balance?
        diagram:
          kind: numberLine
          title: Two jumps left
          from: -30
          to: 40
          step: 10
          jumps:
            - from: 30
              to: 0
              label: Pay £30
            - from: 0
              to: -20
              label: Pay £20
        steps:
          - Start at 30. Paying a bill moves you left.
          - The first £30 takes him to zero.
          - He still has 50 − 30 = £20 to pay.
          - Move 20 more to the left.
        result: His balance is −£20. He owes the bank £20.
      - type: diagram
        diagram:
          kind: numberLine
          title: Three debts of £4
          from: -12
          to: 0
          step: 4
          jumps:
            - from: 0
              to: -4
              label: '−4'
            - from: -4
              to: -8
              label: '−4'
            - from: -8
              to: -12
              label: '−4'
        caption: Multiply or divide a negative number by a positive number, and it stays negative. Here, 3 × −4 = −12 and −12 ÷ 3 = −4.
      - type: question
        tryIt: true
        questionIds:
          - try2
      - type: question
        questionIds:
          - q3
          - q5
          - q6
          - q8
          - q9
          - fall
          - two-signs
          - statement
      - type: recap
        points:
          - Cross zero in two jumps.
          - A difference is the distance between two numbers.
          - Subtracting a negative number is the same as adding.

  - id: millions
    title: Millions and billions
    askedAs: how many zeros, noughts, big numbers, write in figures
    blocks:
      - type: explanation
        heading: Each comma has a name
        text: |-
          Large numbers come in groups of three digits. From the right, the commas are called **thousand**, **million** and **billion**.

          So 4,070,500 is "four million, seventy thousand, five hundred". Every group after the first has three digits, so fill any gaps with zeros.

          Reports often use a short form, such as **£2.4 million**. To write it in full, multiply by 1,000,000. That gives £2,400,000.

          Half a million is 0.5 million, or 500,000. Before you compare two amounts, write both in full.
        plain:
          - From the right, the commas mean thousand, million and billion.
          - Each group after a comma has three digits.
          - 2.4 million is 2,400,000.
          - Half a million is 500,000.
          - Write both numbers in full before you compare them.
        anotherWay: Draw three boxes, labelled millions, thousands and ones. Put each part that you hear in its box. The last two boxes must each hold three digits, even if they are 000.
      - type: example
        heading: Compare two budgets
        situation: One school has a budget of £1.2 million. Another has £985,000. What is the difference?
        diagram: { kind: placeValue, title: Both budgets in full, numbers: [1200000, 985000] }
        steps:
          - Write £1.2 million in full. It is £1,200,000.
          - It has seven digits, so it is the larger budget.
          - 'Subtract: 1,200,000 − 985,000 = 215,000.'
        result: The difference is £215,000.
      - type: question
        tryIt: true
        questionIds: [in-full]
      - type: question
        questionIds: [in-full, from-words, turnaround]
      - type: recap
        points:
          - A million has six zeros. A billion has nine.
          - Write short forms in full before you calculate.

questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: Which temperature is the lowest?
    noCalculator: true
    options:
      - text: −2°C
        feedback: This is only 2 steps left of zero. Another is further left.
      - text: 0°C
        feedback: Negative numbers are lower than zero.
      - text: −9°C
        right: true
      - text: 4°C
        feedback: This is positive, so it is the warmest here.
    explanation: −9 is furthest left on a number line, so it is the lowest.
    hints:
      - Lowest means coldest.
      - Place each number on a line and look furthest left.
      - Compare the two negative numbers. Which is further from zero?
    scaffold:
      diagram:
        kind: numberLine
        title: Cold to warm
        from: -10
        to: 5
        step: 5
        unit: °C
        zones:
          - from: -10
            to: 0
            label: Colder than zero
            tone: cool
      steps:
        - Find where each temperature would be on the line.
        - Choose the one furthest left.

  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: A van firm makes a loss of two hundred and five thousand pounds. How is this written in figures?
    noCalculator: true
    options:
      - text: −£205,000
        right: true
      - text: −£250,000
        feedback: This is two hundred and fifty thousand.
      - text: −£200,005
        feedback: This is two hundred thousand, and five more pounds.
      - text: −£20,500
        feedback: This is twenty thousand, five hundred.
    explanation: The thousands group is 205. The last group is 000. A loss has a minus sign, so it is −£205,000.
    hints:
      - Large numbers come in groups of three digits.
      - Write the number of thousands first, then a comma.
      - Two hundred and five is 205. Three zeros follow it.
    scaffold:
      diagram:
        kind: steps
        title: Build the number
        steps:
          - label: Sign
            detail: A loss is negative
          - label: Thousands
            detail: How many thousands?
          - label: Last three digits
            detail: Use zeros if there is nothing more
      steps:
        - Find the words before "thousand".
        - Write them as digits, then fill the last group.

  - id: q3
    type: number
    difficulty: 1
    prompt: It is 2°C. The temperature falls by 6 degrees. What is the new temperature?
    noCalculator: true
    answer: -4
    unit: °C
    mistakes:
      - value: 4
        feedback: You passed zero, so the answer needs a minus sign.
      - value: 8
        feedback: That is a rise of 6. A fall moves left.
    sum: 2 - 6
    explanation: Falling 2 degrees reaches zero. Falling 4 more reaches −4°C.
    hints:
      - A fall moves you left.
      - Jump to zero first, then jump the rest.
      - After zero, you have 4 more degrees to fall.
    scaffold:
      diagram:
        kind: numberLine
        title: Start at 2
        from: -6
        to: 3
        step: 3
        unit: °C
        jumps:
          - from: 2
            to: 0
            label: First jump
      steps:
        - Jump from 2 to zero.
        - How many of the 6 degrees are left?
        - Move that far left of zero.

  - id: q4
    type: order
    difficulty: 2
    prompt: Put these bank balances in order, lowest first.
    noCalculator: true
    items:
      - −£120
      - −£45
      - −£8
      - £15
      - £60
    explanation: The largest debt is the lowest balance. The order is −£120, −£45, −£8, £15, £60.
    hints:
      - A negative balance is money owed.
      - Put the negatives first, starting with the largest debt.
      - Start with −£120. Which debt is next largest?
    scaffold:
      diagram:
        kind: numberLine
        title: Bank balances in pounds
        from: -150
        to: 100
        step: 50
        zones:
          - from: -150
            to: 0
            label: Owes money
            tone: cool
          - from: 0
            to: 100
            label: Has money
            tone: good
      steps:
        - Find where each balance would be on the line.
        - Read them from left to right.

  - id: q5
    type: number
    difficulty: 2
    prompt: Nia's bank balance is −£65. She pays in £40. What is her new balance?
    noCalculator: true
    answer: -25
    unit: £
    mistakes:
      - value: 25
        feedback: She still owes this money, so it needs a minus sign.
      - value: -105
        feedback: Paying in makes the debt smaller. Move right.
    sum: -65 + 40
    explanation: The £40 pays part of the £65 debt. She still owes 65 − 40 = £25, so the balance is −£25.
    hints:
      - Is £40 enough to pay the whole debt?
      - Start at −65 and move 40 to the right.
      - Work out 65 − 40. She still owes that much.
    scaffold:
      diagram:
        kind: barModel
        title: Paying part of a debt
        bars:
          - label: Debt
            parts:
              - size: 65
                label: £65
                tone: cool
          - label: Payment
            parts:
              - size: 40
                label: £40
                tone: cool
              - size: 25
                label: Owed?
                tone: caution
      steps:
        - Take the payment away from the debt.
        - Write money owed with a minus sign.

  - id: q6
    type: number
    difficulty: 2
    prompt: A fridge is at 4°C. A freezer is at −18°C. How many degrees warmer is the fridge?
    noCalculator: true
    answer: 22
    unit: °C
    mistakes:
      - value: 14
        feedback: The numbers are on opposite sides of zero. Add the two jumps.
      - value: -22
        feedback: The fridge is warmer, so the difference is positive.
    sum: 4 - (-18)
    explanation: From −18 to zero is 18. From zero to 4 is 4. Together that is 22 degrees.
    hints:
      - You need the distance between the two numbers.
      - Count to zero, then count on from zero.
      - Add the jumps of 18 and 4.
    scaffold:
      diagram:
        kind: numberLine
        title: Freezer to fridge
        from: -20
        to: 5
        step: 5
        unit: °C
        jumps:
          - from: -18
            to: 0
            label: '?'
          - from: 0
            to: 4
            label: '?'
      steps:
        - How long is the first jump?
        - How long is the second jump?
        - Add them.

  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: Four shops report their profit for the year. A minus sign means a loss. Which result is the best?
    noCalculator: true
    options:
      - text: −£101,000
        feedback: This is the largest loss, so it is the worst result.
      - text: −£10,200
        feedback: A loss of 10 thousand is more than a loss of 9 thousand.
      - text: −£98,000
        feedback: This is a loss of 98 thousand. Check where the comma is.
      - text: −£9,800
        right: true
    explanation: All four made a loss. The best result is the smallest loss. −£9,800 is closest to zero.
    hints:
      - Every shop lost money.
      - The best result is furthest right on a number line.
      - 'Compare the thousands: 9, 10, 98 and 101.'
    scaffold:
      diagram:
        kind: numberLine
        title: Thousands of pounds
        from: -120
        to: 0
        step: 30
        jumps:
          - from: -90
            to: -30
            label: Better
      steps:
        - Read the digits before each comma.
        - Find the loss closest to zero.

  - id: q8
    type: number
    difficulty: 3
    prompt: Owen's balance is −£35. He is paid £120. Then he pays a bill of £150. What is his balance now?
    noCalculator: true
    answer: -65
    unit: £
    mistakes:
      - value: 5
        feedback: You started at 35. He starts at −35.
      - value: -30
        feedback: Include the £35 that he owed at the start.
      - value: 65
        feedback: The bill is more than he has, so the balance is negative.
    sum: -35 + 120 - 150
    explanation: After his pay he has −35 + 120 = £85. After the bill he has 85 − 150 = −£65.
    hints:
      - Take one change at a time.
      - Move right for the pay, then left for the bill.
      - After his pay he has £85. Now subtract 150.
    scaffold:
      diagram:
        kind: numberLine
        title: Owen's balance in pounds
        from: -100
        to: 100
        step: 50
        marks:
          - at: -35
            label: Start
        jumps:
          - from: -35
            to: 85
            label: Paid £120
      steps:
        - Find where the jump lands.
        - From there, move 150 left. Stop at zero on the way.

  - id: q9
    type: number
    difficulty: 3
    prompt: A diver is at −14 m. A pipe is at −32 m. Sea level is 0 m. How many metres must the diver go down to reach the pipe?
    noCalculator: true
    answer: 18
    unit: m
    mistakes:
      - value: 46
        feedback: Add the distances only when you cross zero. Here both are negative.
      - value: -18
        feedback: The size is right. A distance has no minus sign.
    sum: -14 - (-32)
    explanation: Both are on the same side of zero. The distance is 32 − 14 = 18 m.
    hints:
      - The diver does not cross zero.
      - Find the gap between the two depths.
      - Count on from 14 to 32.
    scaffold:
      diagram:
        kind: numberLine
        title: Distance from sea level
        from: -40
        to: 0
        step: 10
        unit: m
        marks:
          - at: -32
            label: Pipe
          - at: -14
            label: Diver
        jumps:
          - from: -14
            to: -32
            label: '?'
      steps:
        - Count from −14 to −20.
        - Count from −20 to −32.
        - Add the two counts.

  - id: try1
    type: order
    difficulty: 1
    prompt: Put these numbers in the order that they have on the line, from left to right.
    diagram:
      kind: numberLine
      title: Zero is in the middle
      from: -10
      to: 10
      step: 5
    items:
      - −7
      - −2
      - '1'
      - '4'
    explanation: Negative numbers are left of zero. −7 is further from zero than −2, so it comes first.
    hints:
      - Negative numbers are left of zero.
      - The further left a number is, the lower it is.
      - Start with the negative number that is furthest from zero.

  - id: try2
    type: number
    difficulty: 1
    prompt: At 6 am it is −3°C. By noon it is 8 degrees warmer. Jump up to zero first, then jump the rest. What is the temperature at noon?
    noCalculator: true
    answer: 5
    unit: °C
    sum: -3 + 8
    mistakes:
      - value: 11
        feedback: Start at −3, not at 3.
      - value: -11
        feedback: Warmer means that you move right, not left.
    explanation: The first jump is 3, from −3 to 0. That leaves 5 more, so you finish at 5°C.
    hints:
      - Warmer means that you move right on the line.
      - It takes 3 degrees to reach zero.
      - Take those 3 degrees away from 8.
    scaffold:
      diagram:
        kind: numberLine
        title: Start at −3
        from: -4
        to: 8
        step: 2
        unit: °C
        jumps:
          - from: -3
            to: 0
            label: First jump
      steps:
        - Count the degrees in the first jump.
        - Carry on until you have moved 8 in all.

templates:
  - id: order-profits
    type: order
    difficulty: 2
    noCalculator: true
    rows: |
      work | firms
      retail | shops
      food | cafés
      construction | building firms
      land | farms
      digital business | offices
    let: a = £-190000..-101000 by 500; b = £-99000..-21000 by 250; c = £-9900..-1100 by 100; d = £1000..20000 by 500
    prompt: $name lists the yearly profit of four $firms. A minus sign shows a loss. Put them in order, with the lowest first.
    items: [$a, $b, $c, $d]
    misconception: bigger-digit
    hints:
      - Picture a line with zero on it.
      - Every loss is on the left of zero.
      - The biggest loss is the lowest number.
    explanation: The biggest loss, $a, is furthest below zero. Next come $b and $c. Only $d is above zero.

  - id: place-balance
    type: numberLine
    difficulty: 1
    noCalculator: true
    let: n = £10..140 by 10
    prompt: $name owes the bank $n. Show $his balance on the line.
    from: -150
    to: 150
    step: 10
    labels: 50
    answer: 0 - n
    mistakes:
      - n: ignored-sign
    hints:
      - Find zero first.
      - Owing money is below zero.
      - Each step is £10.
    explanation: A debt is below zero. Go $count(n / 10, step) to the left, to $answer.

  - id: fall
    difficulty: 1
    noCalculator: true
    let: start = -9..-2; fall = 3..12
    prompt: At sunset in $town, it is $start°C. By midnight, it is $fall degrees colder. What is the temperature at midnight?
    unit: °C
    working:
      - Start below zero: start
      - Colder means move further left: start - fall
    mistakes:
      - start + fall: Colder means move to the left.
      - fall - start: ignored-sign

  - id: two-signs
    difficulty: 2
    noCalculator: true
    let: a = -15..20; b = -18..-3
    if: a != 0
    prompt: Work out $a − ($b).
    working:
      - Subtracting a negative moves you right. Find how far: abs(b)
      - Make the move: a - b
    mistakes:
      - a + b: subtract-negative

  - id: statement
    type: parts
    difficulty: 3
    noCalculator: true
    let: owes = £20..95 by 5; pay = £300..480 by 10; short = 25..120 by 5; rent = £pay - owes + short; limit = £[50, 75, 100]
    if: short != limit; owes < limit
    prompt: $name has a bank balance of −$owes. Wages of $pay go in. Then rent of $rent goes out. The bank lets $him owe up to $limit.
    working:
      - The wages clear the debt first: mid = £pay - owes
      - Take away the rent: last = £mid - rent
      - Compare the debt with the limit: £$short is $if(short < limit, less, more) than $limit
    parts:
      - prompt: What is the balance after the wages?
        answer: mid
        unit: £
        mistakes:
          - pay + owes: ignored-sign
      - prompt: What is the balance after the rent?
        answer: last
        unit: £
        carry: a - $rent
      - type: chooseOne
        prompt: Does $he stay within the limit?
        options:
          - $if(short < limit, Yes, No)
          - $if(short < limit, No, Yes): Compare the amount that $he owes with the limit.

  - id: in-full
    difficulty: 1
    noCalculator: true
    rows: |
      work | thing
      care | A new hospital ward
      construction | A new bridge
      digital | A new computer system
      sport | A new leisure centre
      teaching | A new school
    let: m = 2.05..19.95 by 0.05
    if: m % 1 != 0
    prompt: $thing in $town costs $m million pounds. Write this in full.
    unit: £
    working:
      - Write one million in figures: one = 1000000
      - Multiply: m * one
    mistakes:
      - m * 100000: wrong-zeros
      - m * 10000000: wrong-zeros

  - id: from-words
    difficulty: 2
    noCalculator: true
    let: m = 2..48; k = 3..95; r = 100..900 by 100; n = m * 1000000 + k * 1000 + r
    prompt: A video has $words(n) views. Write this in figures.
    working:
      - Write the millions group: m
      - Write the thousands group with three digits, using zeros at the front
      - Add the last group: $answer
    answer: n
    mistakes:
      - m * 100000 + k * 1000 + r: wrong-zeros

  - id: turnaround
    difficulty: 3
    marks: 2
    let: m = 1.05..3.95 by 0.05; million = 1000000; loss = £125000..875000 by 5000
    prompt: A firm in $town made a loss of $loss last year. This year it made a profit of $m million pounds. By how much did its result improve?
    unit: £
    working:
      - Write the profit in full: profit = £m * million
      - Add the climb from the loss up to zero: profit + loss
    mistakes:
      - profit - loss: ignored-sign

sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Which temperature is warmer than −6°C?
    noCalculator: true
    options:
      - text: −7°C
        feedback: This is one degree colder.
      - text: −1°C
        right: true
      - text: −10°C
        feedback: This is further left, so it is colder.
      - text: −15°C
        feedback: 15 looks large, but −15 is the coldest here.
    explanation: −1 is to the right of −6 on a number line, so it is warmer.
    hints:
      - Find −6 on the line.
      - Look for a temperature to its right.
      - Which is closer to zero than −6?
    scaffold:
      diagram:
        kind: numberLine
        title: Warmer is to the right
        from: -15
        to: 0
        step: 5
        unit: °C
        marks:
          - at: -6
            label: Start
      steps:
        - Find −6 on the line.
        - Look for a temperature to its right.

  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A lift is at floor 3. It goes down 5 floors. The ground floor is 0. Which floor does it reach?
    noCalculator: true
    options:
      - text: '2'
        feedback: The lift passes zero, so the floor is negative.
      - text: '−2'
        right: true
      - text: '−8'
        feedback: The lift starts at 3, not −3.
      - text: '8'
        feedback: That is 5 floors up.
    sum: 3 - 5
    explanation: Down 3 floors reaches 0. Down 2 more reaches −2.
    hints:
      - Count the floors down to zero.
      - Go down the rest of the 5 floors.
      - Two floors remain after zero.
    scaffold:
      diagram:
        kind: numberLine
        title: Floors
        from: -6
        to: 6
        step: 3
        jumps:
          - from: 3
            to: 0
            label: First jump
      steps:
        - Count the floors down to zero.
        - Go down the rest of the 5 floors.

  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A road is at −7°C at night and 5°C at noon. By how much does the temperature rise?
    noCalculator: true
    options:
      - text: 2°C
        feedback: The temperature crosses zero, so add the jumps.
      - text: 13°C
        feedback: Count the steps between numbers, not the numbers.
      - text: 12°C
        right: true
      - text: 7°C
        feedback: That only reaches zero.
    sum: 5 - (-7)
    explanation: It rises 7 degrees to zero, then 5 more. That makes 12.
    hints:
      - Find the length of each jump.
      - Add the two jumps.
      - Work out 7 + 5.
    scaffold:
      diagram:
        kind: numberLine
        title: Night to noon
        from: -10
        to: 5
        step: 5
        unit: °C
        jumps:
          - from: -7
            to: 0
            label: '?'
          - from: 0
            to: 5
            label: '?'
      steps:
        - Find the length of each jump.
        - Add the two jumps.

  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A club's balance is −£240. It receives £400 and then spends £250. What is its balance?
    noCalculator: true
    options:
      - text: −£90
        right: true
      - text: £90
        feedback: The club spends more than it has, so the balance is negative.
      - text: £390
        feedback: The starting balance is negative.
      - text: £150
        feedback: Include the debt at the start.
    sum: -240 + 400 - 250
    explanation: −240 + 400 = 160. Then 160 − 250 = −90.
    hints:
      - Find the balance after the money comes in.
      - Move left for the money spent.
      - Work out 160 − 250.
    scaffold:
      diagram:
        kind: numberLine
        title: Balance in pounds
        from: -300
        to: 200
        step: 100
        jumps:
          - from: -240
            to: 160
            label: Receives £400
      steps:
        - Find the balance after the money comes in.
        - Move left for the money spent.
  - id: s5
    type: order
    difficulty: 1
    prompt: Put these temperatures in order, from coldest to warmest.
    items:
      - −14 °C
      - −9 °C
      - −2 °C
      - 0 °C
      - 5 °C
    explanation: The further a temperature is below zero, the colder it is.
  - id: s6
    type: match
    difficulty: 3
    prompt: Match each change to the temperature after it.
    pairs:
      - Starts at −6 °C, and rises by 4 °C: −2 °C
      - Starts at −6 °C, and falls by 4 °C: −10 °C
      - Starts at −4 °C, and rises by 6 °C: 2 °C
      - Starts at 4 °C, and falls by 10 °C: −6 °C
    explanation: A rise moves up the number line, and a fall moves down it.
