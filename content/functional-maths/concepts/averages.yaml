label: Compare with averages
summary: Find the mean, median, mode and range, compare two sets of data, and estimate a mean from groups.
related:
  - charts
  - probability
  - decimals
requires: [functional-maths-1/mean-range]
builds: [analyse-data]

glossary:
  - { word: median, meaning: The middle value when the values are in order. }
  - { word: mode, meaning: The most common value. }
  - { word: frequency, meaning: How many times a value happens. }
  - { word: midpoint, meaning: The number halfway between the ends of a group. }
  - { word: mean, meaning: 'The total of the values, divided by how many there are.' }
  - { word: range, meaning: The highest value take away the lowest. }

misconceptions:
  - id: unordered
    name: Taking the middle of an unsorted list
    repair: Put the values in order before you find the middle.
  - id: frequency-as-mode
    name: Giving the frequency as the mode
    repair: The mode is the value that happens most, not the number of times that it happens.
  - id: divide-by-rows
    name: Dividing by the number of rows
    repair: Divide by the total frequency. That is how many values there are.

lessons:
  - id: three
    title: Mean, median, mode and range
    askedAs: add them all up, two in the middle, most common, no mode, two modes, put in order, which is which
    blocks:
      - type: explanation
        heading: One typical value
        text: |-
          An **average** is one typical value for a set of numbers. There are three kinds.

          - **Mean:** add the values, then divide by how many there are.
          - **Median:** put them in order and take the middle one. With two middle values, go halfway between them.
          - **Mode:** the most common value.

          One extreme value can change the mean a lot. The median is then more typical.

          The **range** is the highest value minus the lowest. A smaller range means more **consistent** results. Compare two sets with an average and the range.
        plain:
          - An average is one typical value.
          - 'Mean: add the values. Divide by how many there are.'
          - 'Median: put them in order and take the middle. With two middle values, go halfway.'
          - 'Mode: the most common value.'
          - If one value is extreme, the median is more typical than the mean.
          - 'Range: highest minus lowest. A smaller range means more consistent results.'
          - To compare two sets, use an average and the range.
        anotherWay: Five friends empty their pockets. If they share the money equally, each gets the mean. If they queue from least money to most, the middle person has the median. The amount that most often appears is the mode.
      - type: example
        heading: How long do patients wait?
        situation: Joy is a receptionist at a surgery in Stoke. Five patients wait 3, 10, 5, 3 and 9 minutes.
        diagram:
          kind: chart
          title: The waits in order
          style: bar
          unit: minutes
          points:
            - label: 1st
              value: 3
            - label: 2nd
              value: 3
            - label: 3rd
              value: 5
            - label: 4th
              value: 9
            - label: 5th
              value: 10
        steps:
          - 'Put the waits in order: 3, 3, 5, 9, 10.'
          - The middle wait is 5. That is the median.
          - The most common wait is 3. That is the mode.
          - The total is 30. The mean is 30 ÷ 5 = 6.
          - The range is 10 − 3 = 7.
        result: In minutes, the median is 5, the mode is 3, the mean is 6 and the range is 7.
      - type: question
        tryIt: true
        questionIds:
          - try1
      - type: question
        questionIds:
          - q1
          - q4
          - q5
          - q7
          - q8
          - median-odd
          - mode
          - median-even
          - needed-score
      - type: recap
        points:
          - The mean shares equally. The median is the middle. The mode is the most common.
          - Put values in order before you find the median.
          - A smaller range means more consistent results.

  - id: tables
    title: Averages from a frequency table
    askedAs: table, what do I divide by, how many of each
    blocks:
      - type: explanation
        heading: A table is a short way to write a list
        text: |-
          A **frequency table** says how many times each value happens. If the value 2 has a frequency of 3, the list holds 2, 2, 2.

          The **mode** is the value with the highest frequency.

          For the **mean**, you need the total of the whole list.

          - Multiply each value by its frequency.
          - Add those results.
          - Divide by the total frequency.

          For the **median**, count down the frequencies until you reach the middle of the list.
        plain:
          - The frequency says how many times a value happens.
          - The mode is the value with the highest frequency.
          - For the mean, multiply each value by its frequency.
          - Add the results. Divide by the total frequency.
          - For the median, count through to the middle value.
        anotherWay: Count a jar of coins. You do not add them one by one. You sort them into piles, and multiply each coin's value by the number in its pile.
      - type: example
        heading: People in each car
        situation: Lou counts the people in 10 cars. What is the mean number in a car?
        diagram: { kind: table, title: Ten cars, rows: [People | Cars | People × cars, 1 | 5 | 5, 2 | 3 | 6, 3 | 2 | 6] }
        steps:
          - Multiply along each row. The results are 5, 6 and 6.
          - 'Add them to count the people: 5 + 6 + 6 = 17.'
          - 'Divide by the number of cars: 17 ÷ 10 = 1.7.'
        result: The mean is 1.7 people. The mode is 1.
      - type: question
        tryIt: true
        questionIds: [table-mode]
      - type: question
        questionIds: [table-mode, table-mean]
      - type: recap
        points:
          - Multiply each value by its frequency.
          - Divide by the total frequency, not by the number of rows.

  - id: grouped
    title: Estimate a mean from groups
    askedAs: grouped data, why the midpoint, intervals
    blocks:
      - type: explanation
        heading: Use the middle of each group
        text: |-
          Data often comes in groups, such as calls that last 10 to 20 minutes. The **frequency** is how many values are in a group. You do not know the exact values, so you can only **estimate** the mean.

          - Find each group's **midpoint**. Add its two ends and divide by 2.
          - Multiply each midpoint by its frequency.
          - Add those results.
          - Divide by the **total frequency**.

          In the last step, divide by the number of values. Do not divide by the number of groups.
        plain:
          - The frequency is how many values are in a group.
          - You do not know the exact values. So the mean is an estimate.
          - Find each midpoint. Add the two ends of the group and divide by 2.
          - Multiply each midpoint by its frequency.
          - Add those results.
          - Divide by the total frequency, not by the number of groups.
        anotherWay: Three people each say that their journey takes between 10 and 20 minutes. Your fairest guess is 15, 15 and 15. Make that guess for every group. Now you have an ordinary list, and you can find its mean.
      - type: diagram
        diagram:
          kind: numberLine
          title: The midpoint of each group
          from: 0
          to: 30
          step: 5
          marks:
            - at: 5
              label: Midpoint
            - at: 15
              label: Midpoint
            - at: 25
              label: Midpoint
          zones:
            - from: 0
              to: 10
              label: 0 to 10
              tone: cool
            - from: 10
              to: 20
              label: 10 to 20
              tone: good
            - from: 20
              to: 30
              label: 20 to 30
              tone: caution
        caption: The midpoint stands for every value in its group.
      - type: example
        heading: Estimate the mean call length
        situation: Arjun leads a call centre team in Swindon. 3 calls last up to 10 minutes. 5 calls last over 10 and up to 20. 2 calls last over 20 and up to 30.
        diagram:
          kind: chart
          title: Call length in minutes
          style: bar
          unit: calls
          points:
            - label: 0 to 10
              value: 3
            - label: 10 to 20
              value: 5
            - label: 20 to 30
              value: 2
        steps:
          - The midpoints are 5, 15 and 25.
          - 'Multiply by the frequencies: 5 × 3 = 15, then 15 × 5 = 75, then 25 × 2 = 50.'
          - 'Add the results: 15 + 75 + 50 = 140 minutes.'
          - 'Count the calls: 3 + 5 + 2 = 10.'
          - 'Divide: 140 ÷ 10 = 14.'
        result: The estimated mean is 14 minutes.
      - type: question
        tryIt: true
        questionIds:
          - try2
      - type: question
        questionIds:
          - q2
          - q3
          - q6
          - q9
          - midpoint
          - grouped-mean
      - type: recap
        points:
          - The midpoint stands for every value in its group.
          - Multiply each midpoint by its frequency, then add.
          - Divide by the total frequency.

questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: A shop sells shoes in sizes 5, 9, 5, 6, 11, 5 and 8. What is the mode?
    noCalculator: true
    options:
      - text: '6'
        feedback: That is the median.
      - text: '5'
        right: true
      - text: '7'
        feedback: That is the mean.
      - text: '3'
        feedback: That is how many times the mode appears. Give the size itself.
    explanation: Size 5 appears three times. That is more often than any other size.
    hints:
      - The mode is about how often a value appears.
      - Count how many times each size is sold.
      - One size appears three times.
    scaffold:
      diagram:
        kind: steps
        title: Find the mode
        steps:
          - label: List
            detail: Write each size once
          - label: Tally
            detail: Make a mark for each sale
          - label: Choose
            detail: The size with most marks
      steps:
        - Go through the sales one at a time.
        - Find the size with the most marks.

  - id: q2
    type: number
    difficulty: 1
    prompt: A group in a table is "20 to 30 minutes". What is its midpoint?
    noCalculator: true
    answer: 25
    unit: minutes
    mistakes:
      - value: 10
        feedback: That is the width of the group.
      - value: 50
        feedback: Now divide by 2.
      - value: 5
        feedback: That is half the width. Add it to 20.
    sum: (20 + 30) / 2
    explanation: 20 + 30 = 50. Half of that is 25 minutes.
    hints:
      - The midpoint is halfway between the ends.
      - Add the two ends and divide by 2.
      - Halve 50.
    scaffold:
      diagram:
        kind: numberLine
        title: The group
        from: 20
        to: 30
        step: 10
        zones:
          - from: 20
            to: 30
            label: Where is halfway?
            tone: cool
      steps:
        - Find the distance between the ends.
        - Move half of that distance from 20.

  - id: q3
    type: order
    difficulty: 1
    prompt: Put the steps for estimating a mean from groups in order.
    items:
      - Find the midpoint of each group
      - Multiply each midpoint by its frequency
      - Add the multiplied results
      - Divide by the total frequency
    explanation: Midpoints stand for the values. Multiplying and adding gives an estimated total. Dividing shares that total equally.
    hints:
      - You first need one value to stand for each group.
      - Build the total before you share it.
      - Dividing is the last step.

  - id: q4
    type: number
    difficulty: 2
    prompt: Six deliveries take 12, 30, 18, 9, 22 and 14 minutes. What is the median time?
    noCalculator: true
    answer: 16
    unit: minutes
    mistakes:
      - value: 13.5
        feedback: Put the times in order before you find the middle.
      - value: 17.5
        feedback: That is the mean.
      - value: 21
        feedback: That is the range.
    sum: (14 + 18) / 2
    explanation: In order, the times are 9, 12, 14, 18, 22, 30. Halfway between 14 and 18 is 16.
    hints:
      - Put the times in order first.
      - There are two middle values. Go halfway between them.
      - The middle values are 14 and 18.
    scaffold:
      diagram:
        kind: chart
        title: The times in order
        style: bar
        unit: minutes
        points:
          - label: 1st
            value: 9
          - label: 2nd
            value: 12
          - label: 3rd
            value: 14
          - label: 4th
            value: 18
          - label: 5th
            value: 22
          - label: 6th
            value: 30
      steps:
        - Cover the shortest and longest times. Do this again.
        - Go halfway between the two that are left.

  - id: q5
    type: chooseOne
    difficulty: 2
    prompt: Bus A has a mean journey time of 25 minutes and a range of 18. Bus B has a mean of 28 minutes and a range of 4. Which statement is true?
    options:
      - text: B is quicker on average and more consistent
        feedback: A higher mean time means a slower journey.
      - text: A is quicker on average and more consistent
        feedback: A has the larger range, so its times vary more.
      - text: B is slower on average but more consistent
        right: true
      - text: A is slower on average and less consistent
        feedback: A has the lower mean time, so it is quicker.
    explanation: B has the higher mean time, so it is slower on average. It has the smaller range, so it is more consistent.
    hints:
      - Look at the means, then at the ranges.
      - A higher mean time is slower. A smaller range is more consistent.
      - 28 is more than 25, and 4 is less than 18.
    scaffold:
      diagram:
        kind: comparison
        title: Two buses, in minutes
        columns:
          - heading: Bus A
            points:
              - Mean 25
              - Range 18
          - heading: Bus B
            points:
              - Mean 28
              - Range 4
      steps:
        - Which bus usually takes longer?
        - Which bus has times that are closer together?

  - id: q6
    type: number
    difficulty: 2
    prompt: Ten parcels are weighed. 5 weigh up to 2 kg. 3 weigh over 2 and up to 4 kg. 2 weigh over 4 and up to 6 kg. Estimate the mean weight.
    answer: 2.4
    unit: kg
    mistakes:
      - value: 8
        feedback: Divide by the 10 parcels, not the 3 groups.
      - value: 3
        feedback: Multiply each midpoint by its frequency first.
      - value: 3.4
        feedback: You used the top of each group. Use the midpoints.
    sum: (1 * 5 + 3 * 3 + 5 * 2) / 10
    explanation: The midpoints are 1, 3 and 5. The estimated total is 5 + 9 + 10 = 24 kg. Then 24 ÷ 10 = 2.4 kg.
    hints:
      - Start with the midpoint of each group.
      - Multiply each midpoint by its frequency, then add.
      - Share 24 kg between the 10 parcels.
    scaffold:
      diagram:
        kind: comparison
        title: Three groups
        columns:
          - heading: 0 to 2 kg
            points:
              - 5 parcels
              - Midpoint?
          - heading: 2 to 4 kg
            points:
              - 3 parcels
              - Midpoint?
          - heading: 4 to 6 kg
            points:
              - 2 parcels
              - Midpoint?
      steps:
        - Find each midpoint.
        - Multiply it by the number of parcels.
        - Add the results and divide by all the parcels.

  - id: q7
    type: number
    difficulty: 3
    prompt: The temperatures on five nights are −6°C, −3°C, 2°C, −4°C and 1°C. What is the mean?
    noCalculator: true
    answer: -2
    unit: °C
    mistakes:
      - value: 2
        feedback: The total is negative, so the mean is negative.
      - value: 3.2
        feedback: You left out the minus signs.
      - value: -3
        feedback: That is the median.
    sum: (-6 - 3 + 2 - 4 + 1) / 5
    explanation: The negatives total −13 and the positives total 3. Together that is −10. Then −10 ÷ 5 = −2°C.
    hints:
      - Keep the minus signs when you add.
      - Add the negatives, then the positives. Combine them and divide by 5.
      - Share −10 into 5 equal parts.
    scaffold:
      diagram:
        kind: comparison
        title: Sort the values
        columns:
          - heading: Negative
            points:
              - '−6'
              - '−3'
              - '−4'
          - heading: Positive
            points:
              - '2'
              - '1'
      steps:
        - Find the total of each list.
        - Add the two totals.
        - Divide by the number of nights and keep the sign.

  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: Four staff each earn between £24,000 and £27,000, all different amounts. The owner earns £150,000. Which measure best shows the typical pay of these five people?
    options:
      - text: The mean
        feedback: The mean is about £50,000. Four of the five earn far less.
      - text: The mode
        feedback: All five amounts differ, so there is no mode.
      - text: The range
        feedback: The range shows spread. It is not a typical value.
      - text: The median
        right: true
    explanation: The owner's pay is extreme. It makes the mean much higher than most people's pay. The median stays among the staff's pay.
    hints:
      - One value is very different from the rest.
      - Which average is not changed much by one extreme value?
      - Think of the person in the middle of the list.

  - id: q9
    type: number
    difficulty: 3
    prompt: The chart shows how far some staff travel to work. Estimate the mean distance.
    diagram:
      kind: chart
      title: Miles to work
      style: bar
      unit: staff
      points:
        - label: 0 to 5
          value: 8
        - label: 5 to 10
          value: 7
        - label: 10 to 15
          value: 4
        - label: 15 to 20
          value: 1
    answer: 7
    unit: miles
    mistakes:
      - value: 35
        feedback: Divide by the number of staff, not the 4 groups.
      - value: 10
        feedback: Multiply each midpoint by its frequency first.
      - value: 9.5
        feedback: You used the top of each group. Use the midpoints.
      - value: 5
        feedback: That is the mean number of staff in a group.
    sum: (2.5 * 8 + 7.5 * 7 + 12.5 * 4 + 17.5 * 1) / 20
    explanation: The midpoints are 2.5, 7.5, 12.5 and 17.5. The total is 20 + 52.5 + 50 + 17.5 = 140 miles. There are 20 staff, so the mean is 7 miles.
    hints:
      - Each bar gives a frequency.
      - Multiply each midpoint by its frequency. Divide the total by the number of staff.
      - The estimated total is 140 miles.
    scaffold:
      diagram:
        kind: steps
        title: From chart to mean
        steps:
          - label: Midpoints
            detail: The first is 2.5
          - label: Multiply
            detail: Midpoint × staff
          - label: Add
            detail: All four results
          - label: Divide
            detail: By all the staff
      steps:
        - Write the four midpoints.
        - Multiply each by the size of its bar.
        - Add the results, then divide by the total staff.

  - id: try1
    type: number
    difficulty: 1
    prompt: Three piles hold 2, 3 and 7 coins. You move coins until all the piles are equal. How many are in each pile?
    answer: 4
    sum: (2 + 3 + 7) / 3
    mistakes:
      - value: 12
        feedback: That is all of the coins. Share them between the piles.
      - value: 3
        feedback: That is the middle pile, which is the median.
    explanation: There are 12 coins, and 12 ÷ 3 = 4. That is the mean.
    hints:
      - No coins are added or taken away.
      - Add up all the coins, then share them equally.
      - Work out 12 ÷ 3.
    scaffold:
      diagram:
        kind: barModel
        title: Make the piles equal
        bars:
          - label: Now
            parts:
              - size: 2
                label: '2'
                tone: cool
              - size: 3
                label: '3'
                tone: cool
              - size: 7
                label: '7'
                tone: cool
          - label: Equal
            parts:
              - size: 4
                label: '?'
                tone: good
              - size: 4
                label: '?'
                tone: good
              - size: 4
                label: '?'
                tone: good
      steps:
        - Add the three piles.
        - Share the total between the equal piles.

  - id: try2
    type: number
    difficulty: 1
    prompt: At a till, 4 shoppers buy 1 to 3 items. Another 6 shoppers buy 4 to 10 items. Find the two midpoints. Then estimate the mean number of items.
    answer: 5
    unit: items
    sum: (2 * 4 + 7 * 6) / 10
    mistakes:
      - value: 4.5
        feedback: That is the mean of the midpoints. The groups are different sizes.
      - value: 50
        feedback: That is the estimated total. Divide by the number of shoppers.
    explanation: The midpoints are 2 and 7. The estimated total is 2 × 4 + 7 × 6 = 50 items. 50 ÷ 10 = 5.
    hints:
      - A midpoint is halfway between the ends of its group.
      - Multiply each midpoint by its number of shoppers, then add.
      - Divide 8 + 42 by the 10 shoppers.
    scaffold:
      diagram:
        kind: barModel
        title: One block for each shopper
        bars:
          - label: First group
            parts:
              - size: 2
                label: '2'
                tone: cool
              - size: 2
                label: '2'
                tone: cool
              - size: 2
                label: '2'
                tone: cool
              - size: 2
                label: '2'
                tone: cool
          - label: Second group
            parts:
              - size: 7
                label: '7'
                tone: good
              - size: 7
                label: '7'
                tone: good
              - size: 7
                label: '7'
                tone: good
              - size: 7
                label: '7'
                tone: good
              - size: 7
                label: '7'
                tone: good
              - size: 7
                label: '7'
                tone: good
      steps:
        - Each block shows its midpoint.
        - Add all the blocks.
        - Divide by the number of blocks.

templates:
  - id: median-odd
    difficulty: 1
    noCalculator: true
    rows: |
      work | things
      care | visits
      engineering | repairs
      digital business | calls
      food retail | deliveries
    let: v = 5 different 12..58
    if: v3 != median(v)
    prompt: $name times five $things. They take $v minutes. What is the median?
    unit: minutes
    hints:
      - The median is the middle value.
      - Put the times in order first.
      - Cross off one from each end until one is left.
    working:
      - Put them in order: $sorted(v)
      - Take the middle one: median(v)
    mistakes:
      - v3: unordered

  - id: mode
    difficulty: 1
    noCalculator: true
    let: v = 4 different 4..12
    prompt: $name sells boots in sizes $v2, $v1, $v3, $v1, $v4, $v2 and $v1. What is the mode?
    hints:
      - The mode is the most common value.
      - Make a tally for each size.
      - Give the size, not how often it appears.
    working:
      - Count how often each size appears
      - Choose the most common size: v1
    mistakes:
      - '3': frequency-as-mode

  - id: median-even
    type: numberLine
    difficulty: 2
    noCalculator: true
    let: v = 6 different 1..19
    prompt: Six staff travel $v miles to work. Show the median distance on the line.
    to: 20
    step: 0.5
    labels: 5
    hints:
      - Put the distances in order.
      - Two values share the middle.
      - Go halfway between them.
    working:
      - Put them in order: $sorted(v)
      - Go halfway between the middle two: median(v)

  - id: needed-score
    difficulty: 3
    marks: 2
    let: v = 4 different 52..78; goal = 64..70; need = goal * 5 - sum(v)
    if: need < 98; need > 45
    prompt: $name scores $v in four tests. $He wants a mean of $goal over five tests. What must $he score in the fifth?
    working:
      - Find the total that five tests need: all = goal * 5
      - Add the scores so far: got = v1 + v2 + v3 + v4
      - Find the gap: all - got
    picture:
      kind: barModel
      title: The total for five tests
      bars:
        - label: Needed
          parts:
            - { size: $goal, label: $goal }
            - { size: $goal, label: $goal }
            - { size: $goal, label: $goal }
            - { size: $goal, label: $goal }
            - { size: $goal, label: $goal }
        - label: Scores
          parts:
            - { size: $v1, label: $v1 }
            - { size: $v2, label: $v2 }
            - { size: $v3, label: $v3 }
            - { size: $v4, label: $v4 }
            - { size: $need, label: '?', tone: cool }

  - id: table-mode
    difficulty: 1
    noCalculator: true
    let: 'f = 4 different 6..28; top = max(f); k = f1 = top ? 2 : (f2 = top ? 3 : (f3 = top ? 4 : 5))'
    prompt: $name records how many nights each guest stays. What is the mode?
    diagram: { kind: table, title: Hotel stays, rows: [Nights | Guests, 2 | $f1, 3 | $f2, 4 | $f3, 5 | $f4] }
    unit: nights
    working:
      - Find the highest frequency: top
      - Read the value on that row: k
    mistakes:
      - top: frequency-as-mode

  - id: table-mean
    difficulty: 2
    let: all = [20, 25, 40, 50]; a = 1..5; b = 3..8; c = 4..11; d = all - a - b - c
    if: d > 0
    prompt: Customers give $name these ratings. What is the mean rating?
    diagram: { kind: table, title: Ratings, rows: [Stars | Customers, 2 | $a, 3 | $b, 4 | $c, 5 | $d] }
    working:
      - Multiply along each row, and add: stars = 2 * a + 3 * b + 4 * c + 5 * d
      - Add the frequencies: all = a + b + c + d
      - Divide: stars / all
    mistakes:
      - stars / 4: divide-by-rows

  - id: midpoint
    difficulty: 1
    noCalculator: true
    let: s = [5, 10, 20]; k = 1..9; low = s * k + 1; high = s * k + s
    prompt: One group in $name's table is "$low to $high orders". What is its midpoint?
    working:
      - Add the two ends: ends = low + high
      - Halve the result: ends / 2
    mistakes:
      - (high - low) / 2: That is half of the gap. Add the ends, then halve.

  - id: grouped-mean
    type: parts
    difficulty: 3
    rows: |
      work | things
      care | Call-outs
      retail food | Orders
      digital | Faults
      engineering construction | Deliveries
      business | Enquiries
    let: all = [20, 25, 40, 50]; a = 2..9; b = 5..16; d = 1..6; c = all - a - b - d
    if: c > 1; c < 22
    prompt: $name keeps this record. $He wants an estimate of the mean number for a day.
    diagram: { kind: table, title: $things each day, rows: [$things | Days, 1 to 5 | $a, 6 to 10 | $b, 11 to 15 | $c, 16 to 20 | $d] }
    working:
      - Find the midpoint of each group
      - Multiply each by its frequency, and add: total = 3 * a + 8 * b + 13 * c + 18 * d
      - Add the frequencies: all = a + b + c + d
      - Divide: m = total / all
    parts:
      - prompt: Multiply each midpoint by its frequency. What is the total?
        answer: total
        marks: 2
        method: true
      - prompt: What is the estimated mean?
        answer: m
        carry: a / $all
        mistakes:
          - total / 4: divide-by-rows

sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: A stall sells 14, 6, 21, 9 and 10 cakes on five days. What is the range?
    noCalculator: true
    options:
      - text: '10'
        feedback: That is the median.
      - text: '15'
        right: true
      - text: '12'
        feedback: That is the mean.
      - text: '4'
        feedback: Use the highest and lowest, not the first and last.
    sum: 21 - 6
    explanation: The highest is 21 and the lowest is 6. The range is 15.
    hints:
      - Find the highest and lowest values.
      - Find the gap between them.
      - Work out 21 − 6.
    scaffold:
      diagram:
        kind: chart
        title: Cakes sold
        style: bar
        unit: cakes
        points:
          - label: Mon
            value: 14
          - label: Tue
            value: 6
          - label: Wed
            value: 21
          - label: Thu
            value: 9
          - label: Fri
            value: 10
      steps:
        - Find the highest and lowest values.
        - Find the gap between them.

  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A waiter gets tips of £8, £20, £5, £8 and £14. What is the mean tip?
    noCalculator: true
    options:
      - text: £11
        right: true
      - text: £8
        feedback: That is the median and the mode.
      - text: £15
        feedback: That is the range.
      - text: £55
        feedback: That is the total. Divide by 5.
    sum: (8 + 20 + 5 + 8 + 14) / 5
    explanation: The total is £55. Then 55 ÷ 5 = £11.
    hints:
      - Add all the tips.
      - Share the total equally.
      - Work out 55 ÷ 5.
    scaffold:
      diagram:
        kind: chart
        title: Five tips
        style: bar
        unit: pounds
        points:
          - label: 1st
            value: 8
          - label: 2nd
            value: 20
          - label: 3rd
            value: 5
          - label: 4th
            value: 8
          - label: 5th
            value: 14
      steps:
        - Add all the tips.
        - Share the total equally.

  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Two machines fill bags with a mean weight of 500 g. Machine X has a range of 6 g. Machine Y has a range of 40 g. What does this show?
    options:
      - text: Y fills the bags more consistently
        feedback: A larger range means more variation.
      - text: Y fills heavier bags on average
        feedback: Both means are 500 g.
      - text: X fills fewer bags in each hour
        feedback: The range says nothing about how many bags are filled.
      - text: X fills the bags more consistently
        right: true
    explanation: The means are equal. X has the smaller range, so its bags are closer in weight.
    hints:
      - The means are the same.
      - The range shows how much the weights vary.
      - A smaller range means less variation.

  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A garage does 20 repairs. 10 take up to 2 hours. 6 take over 2 and up to 4 hours. 4 take over 4 and up to 8 hours. What is the estimated mean time?
    options:
      - text: 3.8 hours
        feedback: You used the top of each group.
      - text: 17.3 hours
        feedback: Divide by 20 repairs, not 3 groups.
      - text: 2.6 hours
        right: true
      - text: 3.3 hours
        feedback: Multiply each midpoint by its frequency first.
    sum: (1 * 10 + 3 * 6 + 6 * 4) / 20
    explanation: The midpoints are 1, 3 and 6. The total is 10 + 18 + 24 = 52 hours. Then 52 ÷ 20 = 2.6.
    hints:
      - Multiply each midpoint by its frequency.
      - Add, then divide by all the repairs.
      - Work out 52 ÷ 20.
    scaffold:
      diagram:
        kind: chart
        title: Repair time in hours
        style: bar
        unit: repairs
        points:
          - label: 0 to 2
            value: 10
          - label: 2 to 4
            value: 6
          - label: 4 to 8
            value: 4
      steps:
        - Multiply each midpoint by its frequency.
        - Add, then divide by all the repairs.
  - id: s5
    type: match
    difficulty: 2
    prompt: Five parcels weigh 2, 2, 3, 7 and 11 kg. Match each measure to its value.
    pairs:
      - Mean: 5 kg
      - Median: 3 kg
      - Mode: 2 kg
      - Range: 9 kg
    explanation: The mean is 25 ÷ 5. The median is in the middle, the mode comes most often, and the range is 11 − 2.
  - id: s6
    type: match
    difficulty: 3
    prompt: Of 10 homes, 4 have no pets, 3 have one pet, 2 have two pets and 1 has five pets. Match each measure to its value.
    pairs:
      - Mean: '1.2'
      - Median: '1'
      - Mode: '0'
      - Range: '5'
    explanation: There are 12 pets in 10 homes. In order, the fifth and sixth homes each have one pet. No pets is the most common answer.
