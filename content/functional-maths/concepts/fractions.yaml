label: Work with fractions
summary: Compare, add and subtract fractions and mixed numbers, and write one number as a fraction of another.
related:
  - percentages
  - decimals
  - ratio
  - probability
requires: [functional-maths-1/fractions, functional-maths-1/fractions-of-amounts]
builds: [everyday-maths]

glossary:
  - { word: denominator, meaning: The bottom number of a fraction. }
  - { word: common denominator, meaning: A bottom number that two fractions can share. }
  - { word: improper fraction, meaning: 'A fraction whose top is larger than its bottom, such as 7/4.' }
  - { word: simplest form, meaning: A fraction whose top and bottom cannot both be divided any further. }
  - { word: numerator, meaning: The top number of a fraction. It counts the parts. }
  - { word: mixed number, meaning: 'A whole number with a fraction, such as two and a half.' }

misconceptions:
  - id: add-bottoms
    name: Adding the bottom numbers
    repair: The bottom number is the size of the parts. Make the bottoms match, then add only the tops.
  - id: bigger-bottom
    name: Judging a fraction by one of its numbers
    repair: Give the fractions the same bottom number. Then compare the tops.
  - id: mixed-units
    name: Using two different units
    repair: Change both amounts to the same unit before you write the fraction.
  - id: part-to-part
    name: Comparing one part with the other part
    repair: The bottom number is the whole amount, which includes the part on top.

lessons:
  - id: compare
    title: Name and compare fractions
    askedAs: line in the middle, top and bottom number, cancel down, which is bigger, equivalent
    blocks:
      - type: explanation
        heading: Equal parts of one whole
        text: |-
          A **fraction** counts equal parts. In 3/4, the bottom number says the whole has 4 parts. The top number says you have 3 of them. So 6 people out of 8 is 6/8.

          Multiply or divide **both numbers by the same amount** and the fraction keeps its size. Dividing both numbers in 6/8 by 2 gives 3/4. This is called **simplifying**.

          To compare fractions, give them the **same bottom number**. Then compare the top numbers.
        plain:
          - A fraction counts equal parts of a whole.
          - The bottom number is all the parts. The top number is the parts you have.
          - 6 out of 8 is 6/8.
          - You can multiply or divide both numbers by the same amount. The size stays the same.
          - To simplify, divide both numbers. 6/8 becomes 3/4.
          - To compare, make the bottom numbers the same. Then compare the top numbers.
        anotherWay: Cut a pizza into 4 slices and take 3. Now cut every slice in half. You have 6 slices out of 8, but no more pizza than before. One amount can have many names.
      - type: diagram
        diagram:
          kind: fraction
          title: One amount, three names
          bars:
            - parts: 2
              shaded: 1
              label: '1/2'
            - parts: 4
              shaded: 2
              label: '2/4'
            - parts: 8
              shaded: 4
              label: '4/8'
        caption: The parts get smaller, but the shaded amount stays the same.
      - type: example
        heading: Which tin has more paint?
        situation: Kofi is a decorator in Bristol. He has two tins of the same size. One is 2/3 full. The other is 3/4 full.
        diagram:
          kind: fraction
          title: Change both to twelfths
          bars:
            - parts: 3
              shaded: 2
              label: '2/3'
            - parts: 12
              shaded: 8
              label: 2/3 is 8/12
            - parts: 4
              shaded: 3
              label: '3/4'
            - parts: 12
              shaded: 9
              label: 3/4 is 9/12
        steps:
          - Find a number in both the 3 and the 4 times tables. Use 12.
          - For 2/3, multiply both numbers by 4. You get 8/12.
          - For 3/4, multiply both numbers by 3. You get 9/12.
          - 9 parts is more than 8 parts.
        result: The tin that is 3/4 full has more paint.
      - type: task
        heading: Fold a fraction
        opener: true
        instruction: Fold a piece of paper in half and shade one half. Fold it in half again. Open it and count the parts.
        lookFor:
          - There are 4 equal parts, and 2 are shaded.
          - The shading has not changed, so 2/4 equals 1/2.
      - type: question
        questionIds:
          - q1
          - q2
          - q4
          - q7
          - shade-equal
          - order-four
      - type: recap
        points:
          - The part goes on top and the whole goes on the bottom.
          - To simplify, divide both numbers by the same amount.
          - To compare, make the bottom numbers the same.

  - id: one-of-another
    title: One amount as a fraction of another
    askedAs: write as a fraction, out of, which goes on top
    blocks:
      - type: explanation
        heading: The part goes over the whole
        text: |-
          To write one amount as a fraction of another, put the **part on top** and the **whole on the bottom**. Then simplify.

          Check two things first.

          - **Do you have the whole?** If 12 people pass and 8 do not, the whole is 20.
          - **Are the units the same?** For 40 minutes out of 2 hours, use 40 and 120.

          You can simplify in small steps. Try dividing both numbers by 10, then 5, then 2, then 3. Stop when no number divides both.
        plain:
          - Put both amounts in the same unit.
          - Write the part on top.
          - Write the whole on the bottom.
          - Divide the top and bottom by the same number.
          - Repeat until you cannot go further.
        anotherWay: Say it as a sentence with "out of". "I spent 40 minutes out of 120." The words "out of" become the fraction line.
      - type: example
        heading: Time spent driving
        situation: A carer's round takes 2 hours. She drives for 40 minutes of it. What fraction of the time is that?
        diagram:
          kind: barModel
          title: 120 minutes
          bars: [{ label: The round, parts: [{ size: 40, label: '40', tone: cool }, { size: 40, label: '40' }, { size: 40, label: '40' }] }]
        steps:
          - Change 2 hours to 120 minutes.
          - Write the part over the whole. That is 40/120.
          - Divide both by 10 to get 4/12.
          - Divide both by 4 to get 1/3.
        result: She drives for 1/3 of the time.
      - type: question
        tryIt: true
        questionIds: [of-total]
      - type: question
        questionIds: [of-total, of-units]
      - type: recap
        points:
          - Use the same unit for both amounts.
          - Put the part over the whole, then simplify.

  - id: add
    title: Add and subtract fractions
    askedAs: why not add the bottoms, different bottom numbers, make them the same, take away
    blocks:
      - type: explanation
        heading: Make the parts the same size
        text: |-
          You can add or subtract parts only when they are the same size. First give the fractions the **same bottom number**. Then add or subtract the **top numbers only**.

          A **mixed number** has wholes and parts, like 1 3/4. One whole is 4 quarters, so 1 3/4 is 7 quarters. You write this as 7/4. It is an **improper fraction**, because its top number is larger than its bottom number.

          Change mixed numbers to improper fractions before you subtract.
        plain:
          - First make the bottom numbers the same.
          - Add or subtract the top numbers. Keep the bottom number.
          - A mixed number has wholes and parts, like 1 3/4.
          - One whole is 4 quarters. So 1 3/4 is 7/4.
          - 7/4 is an improper fraction. Its top number is the larger one.
          - Change mixed numbers to improper fractions before you subtract.
        anotherWay: Think of time. Half an hour plus a quarter of an hour is three quarters of an hour. You changed the half into two quarters so that you could count them together. Every fraction sum works like this.
      - type: diagram
        diagram:
          kind: fraction
          title: 1 3/4 is 7 quarters
          bars:
            - parts: 4
              shaded: 4
              label: One whole is 4 quarters
            - parts: 4
              shaded: 3
              label: 3 more quarters
        caption: Count all the shaded parts. There are 7, so 1 3/4 equals 7/4.
      - type: example
        heading: Add up overtime
        situation: Elena works in a pharmacy in Hull. She stays 3/4 of an hour late on Monday and 1/2 an hour late on Tuesday. How much overtime is that?
        diagram:
          kind: fraction
          title: Count in quarter hours
          bars:
            - parts: 4
              shaded: 3
              label: Monday, 3/4
            - parts: 4
              shaded: 2
              label: Tuesday, 2/4
        steps:
          - 'Change the half into quarters: 1/2 = 2/4.'
          - 'Add the top numbers: 3 + 2 = 5. That makes 5/4.'
          - 4 quarters make one whole hour. 1 quarter is left.
        result: Elena has worked 1 1/4 hours of overtime.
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
          - add-unlike
          - whats-left
      - type: recap
        points:
          - Make the bottom numbers the same first.
          - Add or subtract only the top numbers.
          - 1 3/4 and 7/4 are the same amount.

  - id: mixed
    title: Add and subtract mixed numbers
    askedAs: whole number in front, big number next to, top heavy
    blocks:
      - type: explanation
        heading: Turn the wholes into parts
        text: |-
          One method works for every sum with mixed numbers.

          - Change each one to an **improper fraction**. Multiply the wholes by the bottom number, then add the top. So 3 1/4 is 13/4.
          - Give both the same bottom number. This is a **common denominator**.
          - Add or subtract the tops.
          - Change back. Divide the top by the bottom to find the wholes.

          Estimate first. 3 1/4 − 1 1/2 is about 3 take away 1 1/2. So expect an answer near 1 1/2.
        plain:
          - Change each mixed number to an improper fraction.
          - Make the bottom numbers the same.
          - Add or subtract the top numbers.
          - Change the answer back to a mixed number.
        anotherWay: You have 3 pizzas and a quarter. Someone wants one and a half. Cut everything into quarters. You have 13 slices and give away 6. The 7 slices left make 1 pizza and 3 quarters.
      - type: example
        heading: Cut some fabric
        situation: Ines has 2 1/4 m of fabric. She uses 1 1/2 m. How much is left?
        diagram:
          kind: fraction
          title: 2 1/4 is 9 quarters
          bars:
            - { parts: 4, shaded: 4, label: First metre }
            - { parts: 4, shaded: 4, label: Second metre }
            - { parts: 4, shaded: 1, label: The extra quarter }
        steps:
          - 2 1/4 is 9/4.
          - 1 1/2 is 3/2. In quarters, that is 6/4.
          - 'Subtract the tops: 9 − 6 = 3.'
        result: She has 3/4 m left.
      - type: question
        tryIt: true
        questionIds: [to-improper]
      - type: question
        questionIds: [to-improper, add-mixed, take-mixed]
      - type: recap
        points:
          - Change mixed numbers to improper fractions.
          - Make the bottoms match, then use the tops.

questions:
  - id: q1
    type: fraction
    difficulty: 1
    prompt: A team has 8 people, and 3 of them work nights. What fraction of the team works nights?
    noCalculator: true
    answer: 3/8
    mistakes:
      - value: 3/5
        feedback: 5 is the number who do not work nights. Use the whole team on the bottom.
      - value: 5/8
        feedback: That is the fraction who do not work nights.
      - value: 8/3
        feedback: The part goes on top and the whole goes on the bottom.
    sum: '3 / 8'
    explanation: The part is 3 people and the whole is 8 people. The fraction is 3/8.
    hints:
      - A fraction is a part out of a whole.
      - Put the night workers on top and the whole team on the bottom.
      - The bottom number is 8.
    scaffold:
      diagram:
        kind: fraction
        title: The team
        bars:
          - parts: 8
            shaded: 3
            label: Shaded parts work nights
      steps:
        - Count the shaded parts for the top number.
        - Count all the parts for the bottom number.

  - id: q2
    type: chooseSeveral
    difficulty: 1
    prompt: Which fractions are the same size as 1/4? Choose all that are.
    noCalculator: true
    options:
      - text: '2/5'
        feedback: This adds 1 to both numbers. You must multiply both.
      - text: '1/8'
        feedback: Only the bottom number has doubled, so this is smaller.
      - text: '2/8'
        right: true
      - text: '5/20'
        right: true
    explanation: Multiply both numbers in 1/4 by 2 to get 2/8. Multiply both by 5 to get 5/20.
    hints:
      - Both numbers must change in the same way.
      - Try simplifying each fraction.
      - Look for a bottom number that is 4 times the top number.
    scaffold:
      diagram:
        kind: fraction
        title: Compare the bars
        bars:
          - parts: 4
            shaded: 1
            label: '1/4'
          - parts: 8
            shaded: 0
            label: Eighths
          - parts: 20
            shaded: 0
            label: Twentieths
      steps:
        - Find where the shading ends on the first bar.
        - Count the parts up to that point on each other bar.

  - id: q3
    type: fraction
    difficulty: 1
    prompt: Work out 1/5 + 2/5.
    noCalculator: true
    answer: 3/5
    mistakes:
      - value: 3/10
        feedback: Do not add the bottom numbers. The parts are still fifths.
    sum: 1 / 5 + 2 / 5
    explanation: Both are fifths. 1 fifth and 2 fifths make 3 fifths, or 3/5.
    hints:
      - The parts are already the same size.
      - Add the top numbers and keep the bottom number.
      - The bottom number stays as 5.
    scaffold:
      diagram:
        kind: fraction
        title: Two amounts in fifths
        bars:
          - parts: 5
            shaded: 1
            label: '1/5'
          - parts: 5
            shaded: 2
            label: '2/5'
      steps:
        - Count all the shaded parts.
        - Write that number over the number of parts in one bar.

  - id: q4
    type: chooseOne
    difficulty: 2
    prompt: Which fraction is the largest?
    noCalculator: true
    options:
      - text: '7/12'
        feedback: It has the largest numbers, but it is the smallest amount.
      - text: '3/4'
        feedback: This is 9/12. Another fraction is 10/12.
      - text: '5/6'
        right: true
      - text: '2/3'
        feedback: Thirds are the largest parts, but this is only 8/12.
    explanation: In twelfths, 5/6 is 10/12. The others are 9/12, 8/12 and 7/12.
    hints:
      - Large numbers do not always make a large fraction.
      - Change each fraction into twelfths.
      - 3/4 is 9/12. One fraction has more twelfths than that.
    scaffold:
      diagram:
        kind: fraction
        title: Four equal bars
        bars:
          - parts: 3
            shaded: 2
            label: '2/3'
          - parts: 6
            shaded: 5
            label: '5/6'
          - parts: 12
            shaded: 7
            label: '7/12'
          - parts: 4
            shaded: 3
            label: '3/4'
      steps:
        - All four bars are the same length.
        - Find the one with the most shading.

  - id: q5
    type: fraction
    difficulty: 2
    prompt: A tank is 7/8 full. A farmer uses 1/4 of a full tank. What fraction of a full tank is left?
    noCalculator: true
    answer: 5/8
    mistakes:
      - value: 3/2
        feedback: Do not subtract the bottom numbers. Make them the same first.
      - value: 3/4
        feedback: 1/4 is two eighths, not one.
      - value: 9/8
        feedback: You added. Using some means subtract.
    sum: 7 / 8 - 1 / 4
    explanation: 1/4 is 2/8. Then 7/8 − 2/8 = 5/8.
    hints:
      - The parts are different sizes.
      - Change the quarter into eighths.
      - Work out 7/8 − 2/8.
    scaffold:
      diagram:
        kind: fraction
        title: The tank
        bars:
          - parts: 8
            shaded: 7
            label: At the start
          - parts: 4
            shaded: 1
            label: Used
      steps:
        - How many eighths match one quarter?
        - Take that many from the 7 eighths.

  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: What is 2 3/4 as an improper fraction?
    noCalculator: true
    options:
      - text: '11/4'
        right: true
      - text: '5/4'
        feedback: The 2 means two wholes, not two quarters.
      - text: '6/4'
        feedback: Multiply the 2 by the bottom number, then add the top number.
      - text: '23/4'
        feedback: Do not join the digits. Change the wholes into quarters.
    sum: 2 + 3 / 4
    explanation: Two wholes are 8 quarters. Add 3 more quarters to get 11/4.
    hints:
      - Count everything in quarters.
      - Each whole has 4 quarters.
      - Work out 4 + 4 + 3 for the top number.
    scaffold:
      diagram:
        kind: fraction
        title: Two wholes and three quarters
        bars:
          - parts: 4
            shaded: 4
            label: One whole
          - parts: 4
            shaded: 4
            label: One whole
          - parts: 4
            shaded: 3
            label: '3/4'
      steps:
        - Count all the shaded quarters.
        - Write that number over 4.

  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: A clinic has 45 patients who attend and 15 who do not. What fraction of all these patients do not attend?
    noCalculator: true
    options:
      - text: '1/3'
        feedback: That is 15 out of 45. The whole is both groups together.
      - text: '1/4'
        right: true
      - text: '3/4'
        feedback: That is the fraction who do attend.
      - text: '1/15'
        feedback: 15 is the part, so it goes on top before you simplify.
    sum: 15 / (45 + 15)
    explanation: There are 45 + 15 = 60 patients. Divide both numbers in 15/60 by 15 to get 1/4.
    hints:
      - The whole is all the patients.
      - Add the two groups to get the bottom number.
      - Simplify 15/60.
    scaffold:
      diagram:
        kind: barModel
        title: All the patients
        bars:
          - label: Attend
            parts:
              - size: 15
                label: '15'
                tone: cool
              - size: 15
                label: '15'
                tone: cool
              - size: 15
                label: '15'
                tone: cool
          - label: Do not attend
            parts:
              - size: 15
                label: '15'
                tone: cool
      steps:
        - Count all the blocks of 15.
        - How many of those blocks do not attend?

  - id: q8
    type: fraction
    difficulty: 3
    prompt: A plank is 3 1/4 feet long. Sam cuts off 1 1/2 feet. How many feet are left? Type a fraction or a mixed number.
    noCalculator: true
    answer: 1 3/4
    unit: feet
    mistakes:
      - value: 2 1/4
        feedback: You took the quarter from the half. Change both lengths to quarters first.
      - value: 4 3/4
        feedback: You added. Cutting off means subtract.
    sum: (3 + 1 / 4) - (1 + 1 / 2)
    explanation: 3 1/4 is 13/4 and 1 1/2 is 6/4. Then 13/4 − 6/4 = 7/4, which is 1 3/4 feet.
    hints:
      - Count both lengths in quarters.
      - Change each to an improper fraction, then subtract.
      - Work out 13/4 − 6/4.
    scaffold:
      diagram:
        kind: fraction
        title: The plank in quarters
        bars:
          - parts: 4
            shaded: 4
            label: 1 foot
          - parts: 4
            shaded: 4
            label: 1 foot
          - parts: 4
            shaded: 4
            label: 1 foot
          - parts: 4
            shaded: 1
            label: 1/4 foot
      steps:
        - Count all the shaded quarters.
        - How many quarters are in 1 1/2 feet?
        - Take those away.

  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: Imani spends 1/3 of her pay on rent and 1/4 on food. What fraction of her pay is left?
    noCalculator: true
    options:
      - text: '7/12'
        feedback: That is the fraction she spends.
      - text: '5/7'
        feedback: Do not add the bottom numbers. Use twelfths.
      - text: '2/3'
        feedback: That is what is left after rent only.
      - text: '5/12'
        right: true
    sum: 1 - 1 / 3 - 1 / 4
    explanation: Rent is 4/12 and food is 3/12. Together they are 7/12. That leaves 5/12.
    hints:
      - Find how much she spends in total.
      - Change both fractions to twelfths. Her whole pay is 12/12.
      - Work out 12/12 − 7/12.
    scaffold:
      diagram:
        kind: fraction
        title: Her pay in twelfths
        bars:
          - parts: 12
            shaded: 4
            label: Rent
          - parts: 12
            shaded: 3
            label: Food
      steps:
        - Count the shaded twelfths in both bars.
        - How many of the 12 are not spent?

  - id: try1
    type: number
    difficulty: 1
    prompt: You have £60. You spend 1/2 of it on food and 1/4 of it on travel. Think of the £60 as 4 equal parts. How much do you spend?
    answer: 45
    unit: £
    sum: 60 / 4 * 3
    mistakes:
      - value: 15
        feedback: That is one quarter. Count how many quarters you spend.
      - value: 30
        feedback: That is only the food. Add the travel.
    explanation: You spend 2/4 + 1/4 = 3/4. One quarter is 60 ÷ 4 = £15, so three quarters is £45.
    hints:
      - One half is the same as two quarters.
      - Find one quarter of £60.
      - You spend three parts of £15.
    scaffold:
      diagram:
        kind: fraction
        title: Each bar is £60
        bars:
          - parts: 4
            shaded: 2
            label: Food
          - parts: 4
            shaded: 1
            label: Travel
      steps:
        - Find what one part is worth.
        - Count all the shaded parts.
        - Multiply.

templates:
  - id: shade-equal
    type: shade
    difficulty: 1
    noCalculator: true
    let: d = [3, 4, 5, 6, 8]; n = 2..d - 1; k = 2..5; all = d * k
    if: gcd(n, d) = 1
    prompt: A wall has $all panels. $name has painted $n/$d of them. Shade the painted panels.
    parts: $all
    working:
      - Find what the bottom number is multiplied by: k = all / d
      - Do the same to the top: $n × $k = $(n * k) panels
    answer: n / d
    mistakes:
      - n / all: That is $n of the $all panels. Multiply the top number too.

  - id: order-four
    type: order
    difficulty: 2
    noCalculator: true
    let: d = [12, 16, 20, 24]; a = 2..d - 4; b = a + 1..min(a + 3, d - 2); c = b + 1..d - 1; e = d + 1..d + 6
    if: gcd(a, d) > 1; gcd(a, d) != gcd(b, d); gcd(e, d) > 1
    prompt: $name measures four gaps in inches. Put them in order, with the smallest first.
    items: [$frac(a / d), $frac(b / d), $frac(c / d), $frac(e / d)]
    misconception: bigger-bottom
    hints:
      - Give them all the same bottom number.
      - Every bottom number goes into $d.
      - Change each fraction, then compare the tops.
    explanation: With a bottom number of $d, they are $a/$d, $b/$d, $c/$d and $e/$d.

  - id: of-total
    type: fraction
    difficulty: 1
    noCalculator: true
    rows: |
      work | things | good | bad
      care | visits | on time | late
      engineering construction | parts | sound | faulty
      food | meals | eaten in | taken away
      business retail | invoices | paid | unpaid
      digital | tests | passed | failed
    let: d = [4, 5, 8, 10]; n = 1..d / 2 - 0.5; k = [3, 4, 5, 6, 10, 20]; x = n * k; y = (d - n) * k
    if: gcd(n, d) = 1
    prompt: $name finds that $y $things were $good and $x were $bad. What fraction were $bad? Give it in its simplest form.
    form: simplest
    working:
      - Find the whole: all = y + x
      - Find the largest number that divides the part and the whole: k
      - Divide both by it: $answer
    answer: n / d
    mistakes:
      - x / y: part-to-part

  - id: of-units
    type: fraction
    difficulty: 2
    noCalculator: true
    rows: |
      small | big | k | part
      minutes | hours | 60 | 10..50 by 5
      cm | metres | 100 | 20..80 by 5
      g | kg | 1000 | 200..800 by 50
      ml | litres | 1000 | 200..800 by 50
    let: n = 2..4
    prompt: Write $part $small as a fraction of $n $big. Give it in its simplest form.
    form: simplest
    working:
      - Change the whole to the smaller unit: all = n * k
      - Find the largest number that divides the part and the whole: gcd(part, all)
      - Divide both by it: $answer
    answer: part / all
    mistakes:
      - part / n: mixed-units
      - n / part: mixed-units

  - id: add-unlike
    type: fraction
    difficulty: 2
    noCalculator: true
    rows: |
      work | job
      construction | a wall
      business digital | a report
      land | a field
      retail | a stock count
      care | the care plans
    let: b = [2, 3, 4, 5]; d = [3, 4, 5, 8, 10]; a = 1..b - 1; c = 1..d - 1; m = lcm(b, d)
    if: b != d; gcd(a, b) = 1; gcd(c, d) = 1; a / b + c / d < 1
    prompt: $name finishes $a/$b of $job on Monday and another $c/$d on Tuesday. What fraction is finished?
    working:
      - Find a bottom number that suits both: m
      - Change both fractions: $(a * m / b)/$m and $(c * m / d)/$m
      - Add the tops, and simplify if you can: $answer
    answer: a / b + c / d
    mistakes:
      - (a + c) / (b + d): add-bottoms
    picture:
      kind: fraction
      title: The parts are different sizes
      bars: [{ parts: $b, shaded: $a, label: Monday }, { parts: $d, shaded: $c, label: Tuesday }]

  - id: whats-left
    type: parts
    difficulty: 3
    let: 'b = [3, 4]; d = [5, 8]; c = d = 5 ? 2 : 3; m = lcm(b, d); pay = £1320..2400 by 120; used = 1 / b + c / d; rest = 1 - used'
    prompt: $name takes home $pay a month. $He spends $c/$d of it on rent and 1/$b of it on bills.
    working:
      - Find a bottom number that suits both: m
      - Add the fractions: $(c * m / d)/$m + $(m / b)/$m = $frac(used)
      - Take that from one whole: $frac(rest)
      - Find that fraction of the pay: £$(pay * rest)
    parts:
      - type: fraction
        prompt: What fraction of the pay is left?
        answer: rest
        marks: 2
        mistakes:
          - used: That is the fraction that is spent. Take it from one whole.
      - prompt: How much money is left?
        answer: pay * rest
        unit: £
        carry: a * $pay

  - id: to-improper
    type: fraction
    difficulty: 1
    noCalculator: true
    let: w = 2..7; d = [3, 4, 5, 8]; n = 1..d - 1
    if: gcd(n, d) = 1
    prompt: Write $mixed(w + n / d) as an improper fraction.
    form: improper
    working:
      - Count the parts in the wholes: parts = w * d
      - Add the extra parts: top = parts + n
      - Keep the same bottom number: $answer
    answer: top / d
    mistakes:
      - (w + n) / d: Each whole has $d parts. Multiply the wholes by $d first.

  - id: add-mixed
    type: fraction
    difficulty: 2
    noCalculator: true
    let: w = 1..4; v = 1..3; b = [2, 3]; a = b - 1; d = [4, 5]; c = [1, 3]; m = lcm(b, d); x = w + a / b; y = v + c / d
    prompt: $name walks $mixed(x) miles, and then $mixed(y) miles more. How far is that? Give a mixed number.
    form: mixed
    unit: miles
    working:
      - Write both as improper fractions: $frac(x) and $frac(y)
      - Make the bottoms match: $(x * m)/$m and $(y * m)/$m
      - Add the tops, and change back: $mixed(x + y)
    answer: x + y
    mistakes:
      - w + v + (a + c) / (b + d): add-bottoms

  - id: take-mixed
    type: fraction
    difficulty: 3
    noCalculator: true
    marks: 2
    rows: |
      work | stuff | unit
      food | flour | kg
      construction | paint | litres
      arts | fabric | m
      land | feed | kg
      care | juice | litres
    let: w = 3..6; v = 1..w - 2; b = [3, 4, 8]; d = [2, 4]; c = d - 1; m = lcm(b, d); x = w + 1 / b; y = v + c / d
    if: b != d
    prompt: $name has $mixed(x) $unit of $stuff and uses $mixed(y) $unit. How much is left? Give a mixed number.
    form: mixed
    unit: $unit
    working:
      - Write both as improper fractions: $frac(x) and $frac(y)
      - Make the bottoms match: $(x * m)/$m and $(y * m)/$m
      - Subtract the tops, and change back: $mixed(x - y)
    answer: x - y
    mistakes:
      - w - v + c / d - 1 / b: You cannot swap the two fractions round. Change to improper fractions first.

sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: A shop has 20 bikes, and 8 are electric. What fraction of the bikes are electric?
    noCalculator: true
    options:
      - text: '2/3'
        feedback: That compares 8 with the other 12. Use all 20.
      - text: '2/5'
        right: true
      - text: '3/5'
        feedback: That is the fraction that are not electric.
      - text: '1/8'
        feedback: 8 is the part, so it goes on top.
    sum: '8 / 20'
    explanation: The fraction is 8/20. Divide both numbers by 4 to get 2/5.
    hints:
      - Write the part over the whole.
      - Divide both numbers by the same amount.
      - Divide 8 and 20 by 4.
    scaffold:
      diagram:
        kind: fraction
        title: The bikes
        bars:
          - parts: 20
            shaded: 8
            label: Shaded parts are electric
      steps:
        - Write the part over the whole.
        - Divide both numbers by the same amount.

  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A baker mixes 1/2 kg of white flour with 1/3 kg of rye flour. What is the total?
    noCalculator: true
    options:
      - text: 5/6 kg
        right: true
      - text: 2/5 kg
        feedback: Do not add the bottom numbers.
      - text: 2/6 kg
        feedback: Change the top numbers when you change the bottom numbers.
      - text: 1/6 kg
        feedback: That is the difference, not the total.
    sum: 1 / 2 + 1 / 3
    explanation: 1/2 is 3/6 and 1/3 is 2/6. The total is 5/6 kg.
    hints:
      - Change both fractions to sixths.
      - Add the top numbers.
      - Work out 3/6 + 2/6.
    scaffold:
      diagram:
        kind: fraction
        title: Flour
        bars:
          - parts: 2
            shaded: 1
            label: White
          - parts: 3
            shaded: 1
            label: Rye
          - parts: 6
            shaded: 0
            label: Sixths
      steps:
        - Change both fractions to sixths.
        - Add the top numbers.

  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Four fuel tanks are the same size. Which fraction shows the emptiest tank?
    noCalculator: true
    options:
      - text: '1/2'
        feedback: It has the smallest numbers, but it is the fullest.
      - text: '2/5'
        feedback: This is 8/20. Two tanks have less.
      - text: '3/10'
        right: true
      - text: '7/20'
        feedback: Twentieths are small, but another tank has only 6 of them.
    explanation: In twentieths, 3/10 is 6/20. The others are 7/20, 8/20 and 10/20.
    hints:
      - Change each fraction to twentieths.
      - Find the smallest top number.
      - 2/5 is 8/20. Two fractions are smaller than that.
    scaffold:
      diagram:
        kind: fraction
        title: Parts of different sizes
        bars:
          - parts: 2
            shaded: 0
            label: Halves
          - parts: 5
            shaded: 0
            label: Fifths
          - parts: 10
            shaded: 0
            label: Tenths
          - parts: 20
            shaded: 0
            label: Twentieths
      steps:
        - Change each fraction to twentieths.
        - Find the smallest top number.

  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A route is 5 miles long. Jo walks 1 1/2 miles, then another 2 1/4 miles. How far is left?
    noCalculator: true
    options:
      - text: 1 1/4 miles
        right: true
      - text: 3 3/4 miles
        feedback: That is the distance walked.
      - text: 2 1/4 miles
        feedback: Check by adding 3 3/4. This makes 6 miles.
      - text: 1 2/3 miles
        feedback: 1/2 + 1/4 is 3/4, not 2/6.
    sum: 5 - (1 + 1 / 2) - (2 + 1 / 4)
    explanation: Jo walks 1 2/4 + 2 1/4 = 3 3/4 miles. That leaves 1 1/4 miles.
    hints:
      - Add the two distances, using quarters.
      - Count on from the total to 5.
      - Count on from 3 3/4.
    scaffold:
      diagram:
        kind: barModel
        title: The route
        bars:
          - label: 5 miles
            parts:
              - size: 1.5
                label: '1 1/2'
                tone: cool
              - size: 2.25
                label: '2 1/4'
                tone: cool
              - size: 1.25
                label: '?'
                tone: caution
      steps:
        - Add the two distances, using quarters.
        - Count on from the total to 5.
