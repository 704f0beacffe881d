label: Use formulae
summary: Follow the order of operations, including powers, and put numbers into formulae.
related:
  - negative-numbers
  - area
  - measures
requires: [functional-maths-1/order-of-operations]
builds: [everyday-maths]

glossary:
  - { word: substitute, meaning: Replace a letter with its number. }
  - { word: index, meaning: A small raised number that shows a power. The plural is indices. }
  - { word: cubed, meaning: 'Multiplied by itself, and by itself again. 2³ is 2 × 2 × 2.' }
  - { word: expression, meaning: 'A sum that may have letters in it, such as 3h + 5.' }
  - { word: 'BIDMAS, or BODMAS', meaning: 'A way to remember the order of a sum. Brackets come first, then Indices (or Orders). Next, Divide and Multiply from left to right. Last, Add and Subtract from left to right.' }
  - { word: square root, meaning: The number that gives another when it is multiplied by itself. The square root of 25 is 5. }

misconceptions:
  - id: left-to-right
    name: Always working from left to right
    repair: Multiply and divide before you add and subtract, unless there are brackets.
  - id: power-as-times
    name: Multiplying by the small raised number
    repair: The raised number counts how many times to write the number. 4³ is 4 × 4 × 4.
  - id: joined-digits
    name: Missing the hidden times sign
    repair: A number next to a letter means multiply. If h is 5, then 3h is 3 × 5.
  - id: square-all
    name: Squaring too much
    repair: A power belongs only to the letter or bracket just before it. Square that first, then multiply.

lessons:
  - id: order
    title: Which part of a sum comes first?
    askedAs: what order, left to right, brackets first, calculator gives a different answer
    blocks:
      - type: explanation
        heading: One agreed order
        text: |-
          Everyone follows the same order, so that a sum has only one answer. Its name is **BIDMAS**.

          - **Brackets** come first.
          - **Indices** come next. These are powers. 5² means 5 × 5, and 2³ means 2 × 2 × 2.
          - **Divide and multiply** come next. Work from left to right.
          - **Add and subtract** come last. Work from left to right.

          Do one operation at a time. Then write the whole sum again on a new line, so there is less to remember.
        plain:
          - The order of operations is called BIDMAS.
          - First, work out brackets.
          - Next, work out indices (powers). 5² is 5 × 5. 2³ is 2 × 2 × 2.
          - Next, divide and multiply from left to right.
          - Last, add and subtract from left to right.
          - Write the sum again after each step.
        anotherWay: Picture a receipt with one £4 sandwich and three £2 teas. The sum is 4 + 3 × 2. You find the cost of the teas first, which is £6. Then you add the sandwich to get £10. You already multiply before you add.
      - type: diagram
        diagram:
          kind: steps
          title: BIDMAS
          steps:
            - label: Brackets
              detail: ( )
            - label: Indices
              detail: Powers, such as 5²
            - label: Divide and multiply
              detail: Left to right
            - label: Add and subtract
              detail: Left to right
        caption: Leave out any step that your sum does not need.
      - type: example
        heading: Price a square patio
        situation: Tariq lays patios in Derby. He charges £50 for delivery and £20 for each square metre. For a square patio 3 m wide, the price is 50 + 20 × 3².
        diagram:
          kind: barModel
          title: Two parts of the price
          bars:
            - label: Delivery and paving
              parts:
                - size: 50
                  label: £50
                  tone: cool
                - size: 180
                  label: £20 × 9
                  tone: cool
        steps:
          - 'There are no brackets. Start with the power: 3² = 3 × 3 = 9.'
          - 'Write the sum again: 50 + 20 × 9.'
          - 'Multiply: 20 × 9 = 180.'
          - 'Add: 50 + 180 = 230.'
        result: The price is £230.
      - type: question
        questionIds:
          - q1
          - q2
          - q4
          - q7
          - powers
          - full-order
      - type: recap
        points:
          - Do brackets, then powers.
          - Divide and multiply before you add and subtract.
          - 5² means 5 × 5.

  - id: substitute
    title: Put numbers into a formula
    askedAs: letters in a sum, number next to a letter, swap, plug in
    blocks:
      - type: explanation
        heading: A letter holds a place for a number
        text: |-
          A **formula** is a rule that you can use again with different numbers. It can be in words or in letters.

          To **substitute**, replace each letter with its number. Then follow the order of operations.

          Formulae often leave out signs:

          - **3h** means 3 × h.
          - **2(a + b)** means add a and b, then multiply by 2.
          - **d/4** means d ÷ 4.

          Write the missing signs in before you start. If h is 5, then 3h is 3 × 5, which is 15.
        plain:
          - A formula is a rule in words or letters.
          - To substitute, replace each letter with its number.
          - 3h means 3 × h. If h is 5, 3h is 15.
          - 2(a + b) means add a and b, then multiply by 2.
          - d/4 means d ÷ 4.
          - Write in the missing signs. Then follow the order of operations.
        anotherWay: Treat a formula like a form with empty boxes. Each letter is a box with a name. Write the right number in each box. What is left is an ordinary sum.
      - type: example
        heading: A plumber's bill
        situation: Bethan is a plumber in Swansea. She uses C = 40 + 30h. C is the cost in pounds and h is the hours worked. A job takes 3 hours.
        diagram:
          kind: barModel
          title: The bill
          bars:
            - label: Fee and 3 hours
              parts:
                - size: 40
                  label: £40
                  tone: cool
                - size: 30
                  label: £30
                  tone: cool
                - size: 30
                  label: £30
                  tone: cool
                - size: 30
                  label: £30
                  tone: cool
        steps:
          - 'Write in the missing sign: 40 + 30 × h.'
          - 'Replace h with 3: 40 + 30 × 3.'
          - 'Multiply: 30 × 3 = 90.'
          - 'Add: 40 + 90 = 130.'
        result: The job costs £130.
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
          - bill
          - oven
      - type: recap
        points:
          - A number next to a letter means multiply.
          - Replace each letter with its number.
          - Then follow BIDMAS.

  - id: harder
    title: Formulae with powers and fraction lines
    askedAs: squared, little number, times by itself, line under
    blocks:
      - type: explanation
        heading: Top, bottom, then divide
        text: |-
          An exam may give you a formula that you have never seen. You do not need to know where it comes from. You only need to follow it.

          A **fraction line** means divide. It also acts like brackets. Work out all of the top. Work out all of the bottom. Divide last.

          A **power** belongs only to the letter just before it. In 3d², square d first. Then multiply by 3.

          Check the **units**. If the formula needs metres and you have centimetres, change them before you start.
        plain:
          - Write down the number for each letter.
          - Check that the units are the ones that the formula needs.
          - In 3d², square d first. Then multiply by 3.
          - A fraction line means divide.
          - Work out the top and the bottom before you divide.
        anotherWay: Treat the formula as a recipe with two bowls. Mix everything above the line in one bowl. Mix everything below it in the other. Bring them together only at the end.
      - type: example
        heading: Find a braking distance
        situation: A formula for braking distance in metres is d = v² ÷ (2a). Find d when v is 20 and a is 5.
        diagram:
          kind: table
          title: One piece at a time
          rows: [Piece | Sum | Result, v² | 20 × 20 | 400, 2a | 2 × 5 | 10, d | 400 ÷ 10 | 40]
        steps:
          - 'Work out the top: 20 × 20 = 400.'
          - 'Work out the bottom: 2 × 5 = 10.'
          - 'Divide: 400 ÷ 10 = 40.'
        result: The braking distance is 40 m.
      - type: question
        tryIt: true
        questionIds: [square-first]
      - type: question
        questionIds: [square-first, body-mass, shared-cost]
      - type: recap
        points:
          - Work out the top and the bottom separately.
          - Square before you multiply.

questions:
  - id: q1
    type: number
    difficulty: 1
    prompt: Work out 6 + 4 × 5.
    noCalculator: true
    answer: 26
    mistakes:
      - value: 50
        feedback: You added first. Multiplying comes before adding.
    sum: 6 + 4 * 5
    explanation: 'Multiply first: 4 × 5 = 20. Then add: 6 + 20 = 26.'
    hints:
      - Which operation comes first?
      - Multiply before you add.
      - The sum becomes 6 + 20.
    scaffold:
      diagram:
        kind: barModel
        title: 6 and four 5s
        bars:
          - label: Total
            parts:
              - size: 6
                label: '6'
                tone: cool
              - size: 5
                label: '5'
                tone: cool
              - size: 5
                label: '5'
                tone: cool
              - size: 5
                label: '5'
                tone: cool
              - size: 5
                label: '5'
                tone: cool
      steps:
        - Find the total of the four 5s.
        - Add the 6.

  - id: q2
    type: match
    difficulty: 1
    prompt: Match each power to its value.
    noCalculator: true
    pairs:
      - left: 3²
        right: '9'
      - left: 2³
        right: '8'
      - left: 4²
        right: '16'
      - left: 10³
        right: '1,000'
    explanation: 3 × 3 = 9. 2 × 2 × 2 = 8. 4 × 4 = 16. 10 × 10 × 10 = 1,000.
    hints:
      - The small number counts the copies.
      - Write out the copies and multiply them.
      - 3² is 3 × 3. 2³ is 2 × 2 × 2.
    scaffold:
      diagram:
        kind: comparison
        title: Two powers
        columns:
          - heading: Squared
            points:
              - 5²
              - 5 × 5
          - heading: Cubed
            points:
              - 5³
              - 5 × 5 × 5
      steps:
        - Write each power out in full.
        - Multiply one pair at a time.

  - id: q3
    type: chooseOne
    difficulty: 1
    prompt: In a formula, what does 4n mean?
    options:
      - text: Add 4 to n
        feedback: That is written n + 4.
      - text: Divide n by 4
        feedback: That is written n/4.
      - text: Multiply n by 4
        right: true
      - text: Put the digit 4 before n
        feedback: If n is 2, then 4n is 8. It is not 42.
    explanation: A number next to a letter means multiply. 4n is 4 × n.
    hints:
      - One sign has been left out.
      - Read it as four groups of n.
      - It is the same as n + n + n + n.

  - id: q4
    type: chooseOne
    difficulty: 2
    prompt: Work out 20 − (2 + 4) ÷ 2.
    noCalculator: true
    options:
      - text: '7'
        feedback: You subtracted before dividing.
      - text: '20'
        feedback: You left out the brackets.
      - text: '14'
        feedback: You still need to divide the 6 by 2.
      - text: '17'
        right: true
    sum: 20 - (2 + 4) / 2
    explanation: 'Brackets: 2 + 4 = 6. Divide: 6 ÷ 2 = 3. Subtract: 20 − 3 = 17.'
    hints:
      - Start inside the brackets.
      - Divide before you subtract.
      - The sum becomes 20 − 6 ÷ 2.
    scaffold:
      diagram:
        kind: steps
        title: Three steps
        steps:
          - label: Brackets
            detail: 2 + 4
          - label: Divide
            detail: By 2
          - label: Subtract
            detail: From 20
      steps:
        - Do one step.
        - Write the sum again before the next step.

  - id: q5
    type: number
    difficulty: 2
    prompt: The cost of van hire in pounds is C = 25 + 45d, where d is the number of days. What do 4 days cost?
    noCalculator: true
    answer: 205
    unit: £
    mistakes:
      - value: 280
        feedback: You added first. The £25 is paid only once.
      - value: 180
        feedback: Add the fixed £25 too.
    sum: 25 + 45 * 4
    explanation: 45 × 4 = 180. Then 25 + 180 = £205.
    hints:
      - 45d means 45 × d.
      - Replace d with 4. Multiply before you add.
      - Add 25 to 180.
    scaffold:
      diagram:
        kind: barModel
        title: Van hire
        bars:
          - label: Fee and 4 days
            parts:
              - size: 25
                label: £25
                tone: cool
              - size: 45
                label: £45
                tone: cool
              - size: 45
                label: £45
                tone: cool
              - size: 45
                label: £45
                tone: cool
              - size: 45
                label: £45
                tone: cool
      steps:
        - Find the cost of the four days.
        - Add the fee once.

  - id: q6
    type: number
    difficulty: 2
    prompt: The length of a fence in metres is P = 2(a + b). Find P when a = 7 and b = 4.
    noCalculator: true
    answer: 22
    unit: m
    mistakes:
      - value: 18
        feedback: Multiply the whole bracket by 2, not only the 7.
      - value: 13
        feedback: The 2 next to the bracket means multiply.
    sum: 2 * (7 + 4)
    explanation: 'Brackets first: 7 + 4 = 11. Then 2 × 11 = 22 m.'
    hints:
      - Replace each letter with its number.
      - Work out the brackets, then multiply.
      - Double 11.
    scaffold:
      diagram:
        kind: barModel
        title: Two groups of a + b
        bars:
          - label: First
            parts:
              - size: 7
                label: '7'
                tone: cool
              - size: 4
                label: '4'
                tone: cool
          - label: Second
            parts:
              - size: 7
                label: '7'
                tone: cool
              - size: 4
                label: '4'
                tone: cool
      steps:
        - Find the total of one bar.
        - Double it.

  - id: q7
    type: number
    difficulty: 3
    prompt: Work out 10 − 2 × 3².
    noCalculator: true
    answer: -8
    mistakes:
      - value: 72
        feedback: You subtracted before multiplying.
      - value: -2
        feedback: 3² is 3 × 3, not 3 × 2.
      - value: -26
        feedback: Only the 3 is squared.
      - value: 8
        feedback: 18 is more than 10, so the answer is negative.
    sum: 10 - 2 * 3^2
    explanation: 'Power: 3² = 9. Multiply: 2 × 9 = 18. Subtract: 10 − 18 = −8.'
    hints:
      - Start with the power.
      - Multiply next. Subtract last.
      - The sum becomes 10 − 18. It crosses zero.
    scaffold:
      diagram:
        kind: steps
        title: Three steps
        steps:
          - label: Power
            detail: 3 × 3
          - label: Multiply
            detail: By 2
          - label: Subtract
            detail: From 10
      steps:
        - Write the result of each step.
        - In the last step, check whether you cross zero.

  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: The formula C = 5(F − 32) ÷ 9 changes F degrees Fahrenheit to C degrees Celsius. A cold store is at 14°F. What is that in Celsius?
    options:
      - text: −10°C
        right: true
      - text: 10°C
        feedback: 14 − 32 is negative, so the answer is negative.
      - text: −18°C
        feedback: That is only the bracket. Now multiply and divide.
      - text: −90°C
        feedback: You still need to divide by 9.
    sum: 5 * (14 - 32) / 9
    explanation: 14 − 32 = −18. Five groups of −18 make −90. Then −90 ÷ 9 = −10°C.
    hints:
      - Start inside the brackets.
      - A negative number stays negative when you multiply or divide it by a positive one.
      - Work out 5 × −18, then divide by 9.
    scaffold:
      diagram:
        kind: steps
        title: Three steps
        steps:
          - label: Brackets
            detail: '14 − 32'
          - label: Multiply
            detail: By 5
          - label: Divide
            detail: By 9
      steps:
        - Work out the brackets. You will cross zero.
        - Multiply by 5 and keep the sign.
        - Divide by 9 and keep the sign.

  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: A square sign costs 15 + 8w² pounds, where w is its width in metres. What does a sign 3 m wide cost?
    options:
      - text: £63
        feedback: 3² is 9, not 6.
      - text: £87
        right: true
      - text: £591
        feedback: Square only the 3, not 8 × 3.
      - text: £207
        feedback: You added 15 and 8 first. Add last.
    sum: 15 + 8 * 3^2
    explanation: 3² = 9. Then 8 × 9 = 72. Then 15 + 72 = £87.
    hints:
      - 8w² means 8 × w × w.
      - Do the power, then multiply, then add.
      - Work out 15 + 8 × 9.
    scaffold:
      diagram:
        kind: steps
        title: Build the price
        steps:
          - label: Power
            detail: 3 × 3
          - label: Multiply
            detail: By 8
          - label: Add
            detail: £15
      steps:
        - Replace w with 3.
        - Write the result of each step.

  - id: try1
    type: number
    difficulty: 1
    prompt: A taxi fare in pounds is F = 3 + 2m, where m is the number of miles. Put 6 in place of m. What is the fare for 6 miles?
    answer: 15
    unit: £
    sum: 3 + 2 * 6
    mistakes:
      - value: 30
        feedback: Multiply before you add.
      - value: 29
        feedback: 2m means 2 × m. It does not mean 26.
    explanation: F = 3 + 2 × 6. Multiply first to get 12. Then 3 + 12 = £15.
    hints:
      - 2m means 2 × m.
      - Write 3 + 2 × 6, and multiply first.
      - Add 3 to 12.
    scaffold:
      diagram:
        kind: barModel
        title: The fare
        bars:
          - label: Pounds
            parts:
              - size: 3
                label: £3
                tone: good
              - size: 2
                label: £2
                tone: cool
              - size: 2
                label: £2
                tone: cool
              - size: 2
                label: £2
                tone: cool
              - size: 2
                label: £2
                tone: cool
              - size: 2
                label: £2
                tone: cool
              - size: 2
                label: £2
                tone: cool
      steps:
        - Find the cost of the 6 miles.
        - Add the £3 that every ride costs.

templates:
  - id: powers
    difficulty: 1
    noCalculator: true
    let: a = 2..5; b = 3..12
    prompt: Work out $a³ + $b².
    working:
      - Work out the cube: c = a * a * a
      - Work out the square: s = b * b
      - Add them: c + s
    mistakes:
      - a * 3 + b * 2: power-as-times

  - id: full-order
    difficulty: 2
    noCalculator: true
    let: a = 5..30; k = 2..5; c = 2..6; b = c + 3..c + 6
    prompt: Work out $a + $k × ($b − $c)².
    working:
      - Work out the brackets: n = b - c
      - Square the result: s = n * n
      - Multiply: m = k * s
      - Add last: a + m
    mistakes:
      - (a + k) * s: left-to-right
      - a + (k * n) ^ 2: square-all
      - a + k * n * 2: power-as-times

  - id: bill
    difficulty: 1
    noCalculator: true
    rows: |
      work | worker
      construction | A plumber
      digital | A computer repairer
      land | A tree surgeon
      engineering | A mobile mechanic
      arts | A photographer
    let: r = 25..45 by 5; f = 30..60 by 10; n = 2..8
    prompt: $worker uses the formula C = $(r)h + $f. C is the cost in pounds, and h is the hours worked. Find C when h = $n.
    unit: £
    working:
      - Multiply the number by the hours: m = r * n
      - Add the fixed amount: m + f
    mistakes:
      - r * 10 + n + f: joined-digits
      - r * (n + f): left-to-right

  - id: oven
    type: scale
    difficulty: 2
    let: c = 120..240 by 10; f = c * 9 / 5 + 32
    prompt: $name needs an oven at $f°F. The formula C = (F − 32) ÷ 1.8 changes this to °C. Set the dial.
    look: dial
    to: 250
    step: 10
    labels: 50
    unit: °C
    working:
      - Work out the brackets: n = f - 32
      - Divide: n / 1.8

  - id: square-first
    difficulty: 2
    noCalculator: true
    let: k = 2..6; d = 3..9; c = 5..30 by 5
    prompt: A sign maker uses P = $(k)w² + $c. P is the price in pounds, and w is the width in feet. Find P when w = $d.
    unit: £
    working:
      - Square the width: s = d * d
      - Multiply: m = k * s
      - Add: m + c
    mistakes:
      - (k * d) ^ 2 + c: square-all
      - k * d * 2 + c: power-as-times

  - id: body-mass
    type: parts
    difficulty: 3
    let: cm = 155..190 by 5; kg = 55..98
    prompt: Body mass index is m ÷ h². The mass m is in kilograms, and the height h is in metres. A client is $cm cm tall and weighs $kg kg.
    working:
      - Change the height to metres: tall = cm / 100
      - Square it: s = tall * tall
      - Divide the mass by that: exact = kg / s
      - Round: index = round(exact, 1)
    parts:
      - prompt: What is h?
        answer: tall
        unit: m
        method: true
      - prompt: Find the body mass index, to one decimal place.
        answer: index
        carry: round($kg / (a * a), 1)
        marks: 2
        mistakes:
          - round(kg / (tall * 2), 1): power-as-times

  - id: shared-cost
    difficulty: 3
    marks: 2
    let: f = 150..450 by 25; r = [1.5, 2.5, 1.8]; m = 60..240 by 10; n = [20, 25, 40, 50]
    prompt: The price of a coach ticket in pounds is ($f + $(r)m)/n. The trip is m miles long, and n people go. Find the price when $n people travel $m miles.
    unit: £
    working:
      - Multiply on the top line: miles = r * m
      - Finish the top line: top = f + miles
      - Divide last: top / n
    mistakes:
      - f + r * m / n: The line divides all of the top. Add before you divide.
      - (f + r) * m / n: left-to-right

sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Work out 18 − 6 ÷ 3.
    noCalculator: true
    options:
      - text: '4'
        feedback: You subtracted before dividing.
      - text: '12'
        feedback: Divide the 6 by 3 first.
      - text: '9'
        feedback: The last sign means divide, not subtract.
      - text: '16'
        right: true
    sum: 18 - 6 / 3
    explanation: 'Divide first: 6 ÷ 3 = 2. Then 18 − 2 = 16.'
    hints:
      - Choose the operation that comes first.
      - Write the sum again with that part done.
      - Work out 18 − 2.
    scaffold:
      diagram:
        kind: steps
        title: The order
        steps:
          - label: Divide and multiply
          - label: Add and subtract
      steps:
        - Choose the operation that comes first.
        - Write the sum again with that part done.

  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: 'A recipe says: minutes = 40 × weight in kg + 20. How long does a 3 kg joint need?'
    noCalculator: true
    options:
      - text: 180 minutes
        feedback: Add the 20 once, not for every kilogram.
      - text: 140 minutes
        right: true
      - text: 120 minutes
        feedback: Add the extra 20 minutes.
      - text: 920 minutes
        feedback: Multiply before you add.
    sum: 40 * 3 + 20
    explanation: 40 × 3 = 120. Then 120 + 20 = 140 minutes.
    hints:
      - Find the time for 3 kg.
      - Add the extra time once.
      - Work out 120 + 20.
    scaffold:
      diagram:
        kind: barModel
        title: Cooking time
        bars:
          - label: Minutes
            parts:
              - size: 40
                label: '40'
                tone: cool
              - size: 40
                label: '40'
                tone: cool
              - size: 40
                label: '40'
                tone: cool
              - size: 20
                label: '20'
                tone: cool
      steps:
        - Find the time for 3 kg.
        - Add the extra time once.

  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Work out (7 − 2)² + 4.
    noCalculator: true
    options:
      - text: '14'
        feedback: 5² is 5 × 5, not 5 × 2.
      - text: '81'
        feedback: Square before you add.
      - text: '29'
        right: true
      - text: '7'
        feedback: The power applies to the whole bracket.
    sum: (7 - 2)^2 + 4
    explanation: 7 − 2 = 5. Then 5² = 25. Then 25 + 4 = 29.
    hints:
      - Work out the brackets.
      - Square the result, then add.
      - Work out 5 × 5 + 4.
    scaffold:
      diagram:
        kind: steps
        title: The order
        steps:
          - label: Brackets
          - label: Power
          - label: Add
      steps:
        - Work out the brackets.
        - Square the result, then add.

  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Hall hire in pounds is C = 12(h + 2) + 3g. Find C when h = 4 and g = 20.
    noCalculator: true
    options:
      - text: £132
        right: true
      - text: £110
        feedback: Multiply the whole bracket by 12.
      - text: £95
        feedback: 3g means 3 × 20, not 3 + 20.
      - text: £1,500
        feedback: Multiply 3 by 20 before you add.
    sum: 12 * (4 + 2) + 3 * 20
    explanation: 12 × 6 = 72 and 3 × 20 = 60. The total is £132.
    hints:
      - Replace the letters and work out the brackets.
      - Do both multiplications, then add.
      - Add 72 and 60.
    scaffold:
      diagram:
        kind: barModel
        title: Two parts
        bars:
          - label: Cost
            parts:
              - size: 72
                label: 12 × (h + 2)
                tone: cool
              - size: 60
                label: 3 × g
                tone: cool
      steps:
        - Replace the letters and work out the brackets.
        - Do both multiplications, then add.
  - id: s5
    type: match
    difficulty: 2
    prompt: In each expression, n is 4. Match it to its value.
    pairs:
      - 3n: '12'
      - n + 3: '7'
      - n²: '16'
      - 2(n + 1): '10'
    explanation: A number beside a letter or a bracket means multiply. Work out brackets first.
  - id: s6
    type: gaps
    difficulty: 3
    prompt: A plumber's bill in pounds is 40 + 25h, where h is the number of hours. Complete the working for 2 hours.
    text: First work out [25 × 2|40 + 25|40 × 2]. Then add [40|25|2]. The bill is [£90|£130|£67].
    explanation: 'Multiply before you add: 25 × 2 = 50, and 50 + 40 = 90.'
