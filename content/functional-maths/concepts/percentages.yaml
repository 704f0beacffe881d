label: Find percentages
summary: Move between fractions, decimals and percentages, and find percentages of amounts.
related:
  - fractions
  - percentage-change
  - decimals
  - money
requires: [functional-maths-1/percentages, functional-maths-1/percentages-of-amounts]
builds: [everyday-maths]

glossary:
  - { word: per cent, meaning: Out of 100. }
  - { word: equivalent, meaning: 'Equal in value, such as 3/8, 0.375 and 37.5%.' }
  - { word: commission, meaning: Pay that is a percentage of what you sell. }

misconceptions:
  - id: upside-down
    name: Dividing the whole by the part
    repair: Divide the part by the whole. Then multiply by 100.
  - id: left-as-decimal
    name: Stopping at the decimal
    repair: That is the decimal. Multiply it by 100 to get the percentage.
  - id: wrong-whole
    name: Using the wrong whole
    repair: Divide by the whole amount, which includes the part. You may need to add first.
  - id: divide-by-percent
    name: Dividing by the percentage
    repair: Divide by 100 to find 1%. Then multiply by the percentage.

lessons:
  - id: equivalents
    title: Three ways to write one amount
    askedAs: percent sign, turn into a decimal or fraction, why divide by 100
    blocks:
      - type: explanation
        heading: Per cent means out of 100
        text: |-
          **Per cent** means out of 100. So 25% is 25/100, which is also 1/4 or 0.25.

          - **Fraction to decimal:** divide the top number by the bottom number.
          - **Decimal to percentage:** multiply by 100.
          - **Percentage to decimal:** divide by 100.
          - **Percentage to fraction:** write it over 100, then simplify.

          To write one amount as a percentage of another, divide the part by the whole. Then multiply by 100. Both amounts must be in the same unit.
        plain:
          - Per cent means out of 100. 25%, 1/4 and 0.25 are equal.
          - 'Fraction to decimal: divide the top number by the bottom number.'
          - 'Decimal to percentage: multiply by 100.'
          - 'Percentage to decimal: divide by 100.'
          - 'Percentage to fraction: write it over 100. Then simplify.'
          - Part ÷ whole × 100 gives a percentage. Use the same unit for both.
        anotherWay: There are 100 pence in £1. A quarter of £1 is 25p, which you write as £0.25. So you already know that 1/4, 25 out of 100 and 0.25 are the same amount.
      - type: diagram
        diagram:
          kind: fraction
          title: Four to remember
          bars:
            - parts: 10
              shaded: 1
              label: 1/10 = 0.1 = 10%
            - parts: 5
              shaded: 1
              label: 1/5 = 0.2 = 20%
            - parts: 4
              shaded: 1
              label: 1/4 = 0.25 = 25%
            - parts: 2
              shaded: 1
              label: 1/2 = 0.5 = 50%
        caption: Use these to build others. For example, 3/4 is three quarters, so it is 3 × 25% = 75%.
      - type: example
        heading: Turn a score into a percentage
        situation: Dylan is training as a lifeguard in Newport. He scores 14 out of 20 in a practice test. What is his percentage?
        diagram:
          kind: fraction
          title: The same score
          bars:
            - parts: 20
              shaded: 14
              label: 14 out of 20
            - parts: 10
              shaded: 7
              label: 7 out of 10
        steps:
          - 'Write the part over the whole: 14/20.'
          - Divide both numbers by 2 to get 7/10.
          - 7 ÷ 10 = 0.7.
          - 0.7 × 100 = 70.
        result: Dylan scores 70%.
      - type: question
        questionIds:
          - q1
          - q3
          - q4
          - q7
          - q8
          - three-ways
          - mixed-order
      - type: recap
        points:
          - Per cent means out of 100.
          - 1/4, 0.25 and 25% are the same amount.
          - Part ÷ whole × 100 gives a percentage.

  - id: of-amounts
    title: Find a percentage of an amount
    askedAs: work out percent of a number, without a calculator, find 10 percent, 5 percent, 15 percent, percent button, in my head
    blocks:
      - type: explanation
        heading: Build it from easy pieces
        text: |-
          You can build any whole percentage from a few easy pieces.

          - For **50%**, divide by 2.
          - For **10%**, divide by 10.
          - For **5%**, find 10% and halve it.
          - For **1%**, divide by 100.

          Then add the pieces that you need. For example, 25% is 10% + 10% + 5%.

          With a calculator, divide the amount by 100 to find 1%. Then multiply by the percentage. For 18% of £250, press 250 ÷ 100 × 18. The answer is £45.
        plain:
          - For 50%, divide by 2.
          - For 10%, divide by 10. Halve that for 5%.
          - For 1%, divide by 100.
          - Add the pieces you need. 25% is 10% + 10% + 5%.
          - With a calculator, divide by 100. Then multiply by the percentage.
          - 18% of £250 is 250 ÷ 100 × 18. It is £45.
        anotherWay: Read 15% as 15p from every pound. From £1 you get 15p. From £10 you get £1.50. From £60 you get six times that, which is £9.
      - type: example
        heading: Work out a deposit
        situation: Priya is a florist in Leicester. She asks for a 35% deposit on an £80 order. How much is the deposit?
        diagram:
          kind: barModel
          title: Build 35%
          bars:
            - label: Pieces
              parts:
                - size: 10
                  label: 10%
                  tone: cool
                - size: 10
                  label: 10%
                  tone: cool
                - size: 10
                  label: 10%
                  tone: cool
                - size: 5
                  label: 5%
                  tone: cool
            - label: Money
              parts:
                - size: 10
                  label: £8
                  tone: cool
                - size: 10
                  label: £8
                  tone: cool
                - size: 10
                  label: £8
                  tone: cool
                - size: 5
                  label: £4
                  tone: cool
        steps:
          - 10% is 80 ÷ 10 = £8.
          - 30% is 3 × 8 = £24.
          - 5% is half of £8, which is £4.
          - 'Add the pieces: 24 + 4 = 28.'
        result: The deposit is £28.
      - type: question
        tryIt: true
        questionIds:
          - try1
      - type: question
        questionIds:
          - q2
          - q5
          - q6
          - q9
          - by-hand
          - commission
      - type: recap
        points:
          - Divide by 10 to find 10%.
          - Add easy pieces to build other percentages.
          - With a calculator, use amount ÷ 100 × percentage.

  - id: compare
    title: Compare with percentages
    askedAs: score or marks out of, as a percentage, who did better
    blocks:
      - type: explanation
        heading: Make different totals comparable
        text: |-
          One team fixes 18 faults out of 24. Another fixes 28 out of 40. The second team fixed more, but it also had more to do. **Percentages** make the comparison fair.

          - Write the part over the whole.
          - Divide the **part by the whole**.
          - Multiply by 100.

          Make sure that you have the whole. If a table shows "passed" and "failed", add them first.

          Without a calculator, simplify the fraction. 18/24 is 3/4, which is 75%.
        plain:
          - Find the part and the whole.
          - Divide the part by the whole.
          - Multiply by 100.
          - Do this for each group. Then compare the percentages.
        anotherWay: Imagine that each team had been given exactly 100 jobs, and had worked just as well. The percentage is how many it would have finished.
      - type: example
        heading: Which team did better?
        situation: Team A fixes 18 of its 24 faults. Team B fixes 28 of its 40. Which fixes the higher percentage?
        diagram:
          kind: fraction
          title: Each part is 5%
          bars: [{ parts: 20, shaded: 15, label: Team A }, { parts: 20, shaded: 14, label: Team B }]
        steps:
          - 'Team A: 18 ÷ 24 × 100 = 75.'
          - 'Team B: 28 ÷ 40 × 100 = 70.'
        result: Team A fixes 75% and Team B fixes 70%. Team A did better.
      - type: question
        tryIt: true
        questionIds: [as-percent]
      - type: question
        questionIds: [as-percent, progress, pass-rates]
      - type: recap
        points:
          - Divide the part by the whole, then multiply by 100.
          - Compare percentages when the totals differ.

questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each number to the equal percentage.
    noCalculator: true
    pairs:
      - left: '1/2'
        right: 50%
      - left: '1/5'
        right: 20%
      - left: '0.05'
        right: 5%
      - left: '3/4'
        right: 75%
    explanation: 1/2 is 50/100. 1/5 is 20/100. 0.05 is 5/100. 3/4 is 75/100.
    hints:
      - Per cent means out of 100.
      - Find each amount of £1, in pence.
      - A fifth of £1 is 20p. £0.05 is 5p.
    scaffold:
      diagram:
        kind: fraction
        title: Each bar is 100%
        bars:
          - parts: 2
            shaded: 1
            label: '1/2'
          - parts: 5
            shaded: 1
            label: '1/5'
          - parts: 4
            shaded: 3
            label: '3/4'
      steps:
        - Share 100 equally between the parts of each bar.
        - Add up the shaded parts.
        - For the decimal, multiply by 100.

  - id: q2
    type: number
    difficulty: 1
    prompt: What is 10% of £350?
    noCalculator: true
    answer: 35
    unit: £
    mistakes:
      - value: 3.5
        feedback: That is 1%. Divide by 10, not 100.
      - value: 340
        feedback: You took away 10. Find one tenth instead.
      - value: 315
        feedback: That is what is left after 10% is taken off.
    sum: '350 / 10'
    explanation: 10% is one tenth. 350 ÷ 10 = £35.
    hints:
      - 10% is one of ten equal parts.
      - Divide the amount by 10.
      - How many tens make 350?
    scaffold:
      diagram:
        kind: fraction
        title: The whole bar is £350
        bars:
          - parts: 10
            shaded: 1
            label: 10%
      steps:
        - Count the equal parts.
        - Share £350 between them.

  - id: q3
    type: chooseOne
    difficulty: 1
    prompt: What is 7% as a decimal?
    noCalculator: true
    options:
      - text: '0.7'
        feedback: That is 7 tenths, which is 70%.
      - text: '0.07'
        right: true
      - text: '7.0'
        feedback: That is 7 wholes, which is 700%.
      - text: '0.007'
        feedback: That divides by 1,000. Divide by 100.
    sum: '7 / 100'
    explanation: 7% is 7 hundredths. 7 ÷ 100 = 0.07.
    hints:
      - 7% means 7 out of 100.
      - Divide by 100.
      - Think of 7p written in pounds.
    scaffold:
      diagram:
        kind: comparison
        title: The pattern
        columns:
          - heading: Per cent
            points:
              - 50%
              - 12%
              - 3%
          - heading: Decimal
            points:
              - '0.50'
              - '0.12'
              - '0.03'
      steps:
        - Look at how 3% is written.
        - Write 7% in the same way.

  - id: q4
    type: fraction
    difficulty: 2
    prompt: Write 35% as a fraction.
    noCalculator: true
    answer: 7/20
    mistakes:
      - value: 3/5
        feedback: 3/5 is 60%. The digits do not become the top and bottom numbers.
      - value: 1/35
        feedback: 35 is the part, so it goes on top.
      - value: 7/2
        feedback: Per cent means out of 100, not out of 10.
    sum: '35 / 100'
    explanation: 35% is 35/100. Divide both numbers by 5 to simplify it to 7/20.
    hints:
      - What does per cent mean?
      - The percentage becomes the top number.
      - The bottom number is 100. You can then simplify.
    scaffold:
      diagram:
        kind: fraction
        title: The whole bar is 100%
        bars:
          - parts: 20
            shaded: 1
            label: One part is 5%
      steps:
        - Count in fives to 35. The number of parts you need is the top number.
        - Count all the parts for the bottom number.

  - id: q5
    type: number
    difficulty: 2
    prompt: A hotel has 120 rooms, and 15% are empty. How many rooms are empty?
    noCalculator: true
    answer: 18
    unit: rooms
    mistakes:
      - value: 12
        feedback: That is 10%. Add 5% more.
      - value: 8
        feedback: You divided by 15. Find 10% and 5% instead.
      - value: 102
        feedback: That is the number of rooms in use.
    sum: 120 * 15 / 100
    explanation: 10% is 12 and 5% is 6. So 15% is 18 rooms.
    hints:
      - Split 15% into easy pieces.
      - Find 10%, then halve it for 5%.
      - 10% is 12. Add half of 12.
    scaffold:
      diagram:
        kind: barModel
        title: Build 15%
        bars:
          - label: Empty rooms
            parts:
              - size: 10
                label: 10% is ?
                tone: caution
              - size: 5
                label: 5% is ?
                tone: caution
      steps:
        - Divide 120 by 10.
        - Halve the result.
        - Add the two pieces.

  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: An agent keeps 12% of a monthly rent of £850. How much does the agent keep?
    options:
      - text: £70.83
        feedback: You divided by 12. Find 1%, then multiply by 12.
      - text: £748
        feedback: That is what the owner gets.
      - text: £85
        feedback: That is 10%. Add 2% more.
      - text: £102
        right: true
    sum: 850 / 100 * 12
    explanation: 1% is 850 ÷ 100 = £8.50. Then 8.50 × 12 = £102.
    hints:
      - Start with 1%.
      - Divide by 100, then multiply by 12.
      - Work out 8.50 × 12.
    scaffold:
      diagram:
        kind: steps
        title: Find 12%
        steps:
          - label: 100%
            detail: £850
          - label: 1%
            detail: Divide by 100
          - label: 12%
            detail: Multiply by 12
      steps:
        - Find 1% of £850.
        - Find 12 times that amount.

  - id: q7
    type: number
    difficulty: 3
    prompt: In a 4-hour shift, Noor spends 36 minutes on calls. What percentage of the shift is that?
    answer: 15
    unit: '%'
    mistakes:
      - value: 9
        feedback: Change 4 hours into minutes first. Each hour has 60.
      - value: 60
        feedback: That is the percentage of one hour.
      - value: 0.15
        feedback: That is the decimal. Multiply by 100.
    sum: 36 / (4 * 60) * 100
    explanation: 4 hours is 240 minutes. 36 ÷ 240 = 0.15, which is 15%.
    hints:
      - The two times are in different units.
      - Change the hours to minutes. Then use part ÷ whole × 100.
      - Work out 36 ÷ 240 × 100.
    scaffold:
      diagram:
        kind: barModel
        title: Minutes
        bars:
          - label: Shift
            parts:
              - size: 60
                label: '60'
                tone: cool
              - size: 60
                label: '60'
                tone: cool
              - size: 60
                label: '60'
                tone: cool
              - size: 60
                label: '60'
                tone: cool
          - label: Calls
            parts:
              - size: 36
                label: '36'
                tone: cool
      steps:
        - Find the minutes in the whole shift.
        - Divide 36 by that number.
        - Multiply by 100.

  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Four branches report the share of their orders that arrive on time. Which share is the highest?
    noCalculator: true
    options:
      - text: 82%
        feedback: Two of the others are more than 82%.
      - text: '0.83'
        feedback: This is 83%. One fraction is higher.
      - text: '17/20'
        right: true
      - text: '4/5'
        feedback: This is 80%, the lowest here.
    explanation: As percentages, 17/20 is 85%, 4/5 is 80% and 0.83 is 83%. The other is 82%.
    hints:
      - Write them all in the same form.
      - Change each one to a percentage.
      - Each twentieth is 5%. Each fifth is 20%.
    scaffold:
      diagram:
        kind: fraction
        title: Each bar is 100%
        bars:
          - parts: 20
            shaded: 1
            label: One twentieth is 5%
          - parts: 5
            shaded: 1
            label: One fifth is 20%
      steps:
        - Use the bars to change each fraction to a percentage.
        - Multiply the decimal by 100.
        - Compare all four.

  - id: q9
    type: number
    difficulty: 3
    prompt: A hall has 600 seats, and 80% of them are sold. Students buy 25% of the seats that are sold. How many seats do students buy?
    answer: 120
    unit: seats
    mistakes:
      - value: 150
        feedback: That is 25% of all the seats. Use only the seats sold.
      - value: 480
        feedback: That is all the seats sold. Now find 25% of them.
      - value: 330
        feedback: Do not subtract the percentages. Use one after the other.
    sum: 600 * 80 / 100 * 25 / 100
    explanation: 80% of 600 is 480 seats. 25% of 480 is 120 seats.
    hints:
      - There are two steps.
      - Find the seats sold. Then find 25% of those.
      - Find a quarter of 480.
    scaffold:
      diagram:
        kind: barModel
        title: The seats
        bars:
          - label: All
            parts:
              - size: 100
                label: '600'
                tone: cool
          - label: Sold
            parts:
              - size: 80
                label: 80% of 600
                tone: cool
          - label: Students
            parts:
              - size: 20
                label: '?'
                tone: caution
              - size: 20
                label: ''
                tone: neutral
              - size: 20
                label: ''
                tone: neutral
              - size: 20
                label: ''
                tone: neutral
      steps:
        - Find 10% of 600, then 80%.
        - Split the seats sold into 4 equal parts.

  - id: try1
    type: number
    difficulty: 1
    prompt: A meal costs £40. Find 10%, then 5%. Use them to find a 15% tip.
    noCalculator: true
    answer: 6
    unit: £
    sum: 40 * 15 / 100
    mistakes:
      - value: 4
        feedback: That is 10%. Add 5% too.
      - value: 46
        feedback: That is the meal and the tip together. Give only the tip.
    explanation: 10% is £4 and 5% is £2, so the tip is £6.
    hints:
      - 15% is 10% and 5% together.
      - Divide £40 by 10. Halve that for 5%.
      - Add £4 and £2.
    scaffold:
      diagram:
        kind: barModel
        title: Build 15%
        bars:
          - label: Pieces
            parts:
              - size: 10
                label: 10%
                tone: cool
              - size: 5
                label: 5%
                tone: cool
          - label: Money
            parts:
              - size: 10
                label: '?'
                tone: good
              - size: 5
                label: '?'
                tone: good
      steps:
        - Divide £40 by 10 to find 10%.
        - Halve that to find 5%.
        - Add the two pieces.

templates:
  - id: three-ways
    type: match
    difficulty: 1
    noCalculator: true
    let: a = [2, 3, 4, 6, 8]; b = [1, 3, 5, 7]; c = [3, 7, 9, 11, 13, 17]
    prompt: Match each amount to its percentage.
    pairs:
      - $(a / 10): $(a * 10)%
      - $(a / 100): $a%
      - $b/8: $(b * 12.5)%
      - $c/20: $(c * 5)%
    hints:
      - Multiply a decimal by 100.
      - For a fraction, first find what one part is worth.
      - An eighth is half of a quarter.
    explanation: $(a / 10) is $(a * 10) hundredths, and $(a / 100) is $a hundredths. Each eighth is 12.5%. Each twentieth is 5%.

  - id: mixed-order
    type: order
    difficulty: 2
    let: d = [8, 16, 40]; n = 3..d - 2; p = n / d * 100; low = floor(p) - 1; k = 1..4; high = (ceil(p) + k) / 100
    if: gcd(n, d) = 1
    prompt: Three branches report the share of their target that they have met. Put them in order, with the lowest first.
    items: [$low%, $n/$d, $high]
    hints:
      - Change them all to percentages.
      - For the fraction, divide the top by the bottom.
      - Multiply each decimal by 100.
    explanation: As percentages, they are $low%, $p% and $(high * 100)%.

  - id: by-hand
    difficulty: 1
    noCalculator: true
    let: all = £200..900 by 100; t = 1..4; o = 1..3; p = t * 10 + o
    prompt: $name earns $all and saves $p% of it. How much does $he save?
    unit: £
    working:
      - Find 10%: ten = £all / 10
      - Find 1%: one = £all / 100
      - Add the pieces that you need: t * ten + o * one
    mistakes:
      - all / p: divide-by-percent
    picture:
      kind: barModel
      title: Build $p%
      bars:
        - { label: The pieces, parts: [{ repeat: t, size: 3, label: 10%, tone: cool }, { repeat: o, size: 1, label: 1%, tone: good }] }

  - id: commission
    difficulty: 2
    rows: |
      work | thing | fee
      retail | sells a kitchen for | commission
      construction | manages a job that costs | fee
      arts | sells a painting for | commission
      business digital | wins an order worth | bonus
    let: all = £2400..18600 by 20; p = [1.5, 2.5, 3.5, 7.5, 12.5]
    prompt: $name $thing $all. $His $fee is $p% of that. How much is it?
    unit: £
    working:
      - Find 1%: one = £all / 100
      - Multiply by the percentage: one * p
    mistakes:
      - all / p: divide-by-percent
      - all * p / 10: That is ten times too much. Divide by 100 to find 1%.

  - id: as-percent
    difficulty: 2
    rows: |
      work | things | state
      care | beds | are in use
      construction | homes | are finished
      food | tables | are booked
      digital | laptops | are updated
      teaching sport | places | are filled
    let: all = [40, 60, 80, 120, 160, 250]; p = 32.5..92.5 by 2.5; n = all * p / 100
    if: n % 1 = 0; p != 50
    prompt: $name reports that $n out of $all $things $state. What percentage is that?
    unit: '%'
    working:
      - Divide the part by the whole: d = n / all
      - Multiply by 100: d * 100
    mistakes:
      - n / all: left-as-decimal
      - all / n * 100: upside-down
    picture:
      kind: barModel
      title: The part and the whole
      bars: [{ label: $all is 100%, parts: [{ size: $n, label: $n, tone: cool }, { size: $(all - n), label: '' }] }]

  - id: progress
    type: numberLine
    difficulty: 2
    noCalculator: true
    let: all = £[200, 300, 400, 600, 800, 1200]; p = 15..90 by 5; got = £all * p / 100
    prompt: $name has saved $got towards a target of $all. Show the percentage that $he has saved.
    to: 100
    step: 5
    labels: 25
    unit: '%'
    working:
      - Find 1% of the target: one = £all / 100
      - Find how many of those $he has saved: got / one

  - id: pass-rates
    type: parts
    difficulty: 3
    let: x = [40, 80, 120]; y = [50, 150, 250]; p = 55..90 by 2.5; r = 56..90 by 2; a = x * p / 100; b = y * r / 100
    if: p != r; abs(p - r) < 12
    prompt: $name compares two driving schools.
    diagram: { kind: table, title: Test results, rows: [School | Passed | Failed, A | $a | $(x - a), B | $b | $(y - b)] }
    working:
      - Add each row to find its total: $x and $y
      - Find the percentage for School A: p = a / x * 100
      - Find the percentage for School B: r = b / y * 100
    parts:
      - prompt: What percentage passed at School A?
        answer: p
        unit: '%'
        mistakes:
          - a / (x - a) * 100: wrong-whole
      - prompt: What percentage passed at School B?
        answer: r
        unit: '%'
      - type: chooseOne
        prompt: Does School B have the better pass rate?
        options:
          - $if(r > p, Yes, No)
          - $if(r > p, No, Yes): Compare the percentages, not the numbers who passed.

sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: What is 3/10 as a percentage?
    noCalculator: true
    options:
      - text: 30%
        right: true
      - text: 3%
        feedback: That is 3 out of 100.
      - text: 0.3%
        feedback: 0.3 is the decimal. Multiply it by 100.
      - text: 33%
        feedback: That is about one third.
    sum: 3 / 10 * 100
    explanation: Each tenth is 10%, so three tenths is 30%.
    hints:
      - Share 100% between the 10 parts.
      - Add up the shaded parts.
      - Work out 3 × 10%.
    scaffold:
      diagram:
        kind: fraction
        title: The whole bar is 100%
        bars:
          - parts: 10
            shaded: 3
            label: '3/10'
      steps:
        - Share 100% between the 10 parts.
        - Add up the shaded parts.

  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A college has 240 apprentices, and 45% travel by bus. How many travel by bus?
    noCalculator: true
    options:
      - text: '96'
        feedback: That is 40%. Add 5% more.
      - text: '132'
        feedback: That is the number who do not travel by bus.
      - text: '108'
        right: true
      - text: '101'
        feedback: 5% of 240 is 12, not 5.
    sum: 240 * 45 / 100
    explanation: 10% is 24, so 40% is 96. 5% is 12. The total is 108.
    hints:
      - Find 10% and 5%.
      - Add the pieces to build 45%.
      - Add 96 and 12.
    scaffold:
      diagram:
        kind: barModel
        title: Build 45%
        bars:
          - label: Pieces
            parts:
              - size: 10
                label: 10%
                tone: cool
              - size: 10
                label: 10%
                tone: cool
              - size: 10
                label: 10%
                tone: cool
              - size: 10
                label: 10%
                tone: cool
              - size: 5
                label: 5%
                tone: cool
      steps:
        - Find 10% and 5%.
        - Add the pieces to build 45%.

  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A tester checks 80 lamps, and 12 are faulty. What percentage are faulty?
    options:
      - text: 12%
        feedback: It is 12 out of 80, not out of 100.
      - text: 15%
        right: true
      - text: 6.7%
        feedback: You divided the whole by the part.
      - text: 85%
        feedback: That is the percentage that work.
    sum: 12 / 80 * 100
    explanation: 12 ÷ 80 = 0.15, which is 15%.
    hints:
      - Divide the part by the whole.
      - Multiply by 100.
      - Change 0.15 to a percentage.
    scaffold:
      diagram:
        kind: barModel
        title: Lamps
        bars:
          - label: Checked
            parts:
              - size: 80
                label: '80'
                tone: cool
          - label: Faulty
            parts:
              - size: 12
                label: '12'
                tone: cool
      steps:
        - Divide the part by the whole.
        - Multiply by 100.

  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A grant is £4,000. A club spends 1/5 of it on kit and 35% of it on travel. How much is left?
    options:
      - text: £2,200
        feedback: That is the amount spent.
      - text: £2,400
        feedback: 1/5 is 20%, not 5%.
      - text: £2,080
        feedback: The 35% is of the whole grant, not of what is left.
      - text: £1,800
        right: true
    sum: 4000 - 4000 / 5 - 4000 * 35 / 100
    explanation: 1/5 is 20%, so the club spends 55%. The other 45% of £4,000 is £1,800.
    hints:
      - Find the cost of the kit and the cost of the travel.
      - Take both from the grant.
      - Work out 4,000 − 800 − 1,400.
    scaffold:
      diagram:
        kind: barModel
        title: The grant
        bars:
          - label: £4,000
            parts:
              - size: 20
                label: '1/5'
                tone: cool
              - size: 35
                label: 35%
                tone: cool
              - size: 45
                label: Left?
                tone: caution
      steps:
        - Find the cost of the kit and the cost of the travel.
        - Take both from the grant.
