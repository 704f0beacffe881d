label: Use tables and bar charts
summary: Count data into tables and equal groups, and read and draw bar charts.
requires: [number-sense, add-subtract]
related: [line-pie-charts, mean-range]
builds: [present-data, analyse-data]

glossary:
  - { word: data, meaning: Facts or numbers that have been collected. }
  - { word: tally, meaning: A mark for each thing counted. The marks go in bundles of five. }
  - { word: frequency, meaning: How many times something happens. }
  - { word: axis, meaning: A line along the side or bottom of a chart. The plural is axes. }

misconceptions:
  - id: tally-four
    name: Counting a bundle as four
    repair: The line across is a mark too. Each bundle is 5.
  - id: lines-as-ones
    name: Counting each grid line as 1
    repair: Check what one step on the scale is worth before you read a bar.
  - id: overlap
    name: Using groups that overlap or are unequal
    repair: Each value must fit in exactly one group, and the groups should be the same size.

lessons:
  - id: tables
    title: Tallies and tables
    askedAs: five bar gate, lines crossed out
    blocks:
      - type: explanation
        heading: Count once, and keep it tidy
        text: |-
          **Data** is information that you collect. A **tally** helps you count it. Make one mark for each thing. Draw every fifth mark across the other four. Then you can count in fives.

          The total for a row is its **frequency**. That just means "how many".

          To read any table, read the headings first. Put one finger on the **row** that you need. Put another on the **column**. Slide them until they meet.

          You can cover the other rows with paper.
        plain:
          - Make one tally mark for each thing.
          - A bundle with a line across it is 5.
          - Frequency means how many.
          - In a table, find your row and your column.
          - Read the number where they meet.
        anotherWay: A table works like the seats in a cinema. Your ticket gives a row and a seat number. Only one place matches both.
      - type: diagram
        diagram: { kind: table, title: Swimming prices, rows: [Ticket | Weekday | Weekend, Adult | £5 | £7, Child | £3 | £4] }
        caption: The Child row meets the Weekend column at £4.
      - type: example
        heading: Count the orders
        situation: Lee keeps a tally of drinks. How many teas did he sell?
        diagram: { kind: table, title: Drinks sold, rows: [Drink | Tally, Tea | tally 13, Coffee | tally 9] }
        steps:
          - Find the row for tea.
          - There are 2 bundles. Count 5, 10.
          - 'Count on the 3 single marks: 11, 12, 13.'
        result: He sold 13 teas.
      - type: question
        tryIt: true
        questionIds: [read-tally]
      - type: question
        questionIds: [read-tally, price-table]
      - type: recap
        points:
          - Each bundle in a tally is 5.
          - Read a table where the row and column meet.

  - id: bars
    title: Read and draw bar charts
    askedAs: labels, gaps, scale up the side
    blocks:
      - type: explanation
        heading: Taller means more
        text: |-
          A **bar chart** compares amounts. The height of each bar shows its number.

          To read a bar, go straight across from its top to the scale. Check what one step is worth. A bar may end between two numbers.

          When you draw one, the exam gives marks for each of these.

          - A scale that starts at **0** and goes up in **equal steps**.
          - Bars of the right height and the same width.
          - A title, and a label on each **axis**. The axes are the lines along the side and the bottom.
        plain:
          - The height of a bar shows its number.
          - Check what one step on the scale is worth.
          - Start your own scale at 0. Use equal steps.
          - Make the bars the same width.
          - Add a title and labels.
        anotherWay: Stack one coin for each sale, with a pile for each day. Stand the piles in a row. You have made a bar chart, and the tallest pile is the busiest day.
      - type: example
        heading: Choose a scale
        situation: Ros sold 20 cakes on Monday, 35 on Tuesday and 45 on Wednesday. Her paper is 10 squares high. What scale should she use?
        diagram:
          kind: chart
          title: Cakes sold
          style: bar
          unit: cakes
          points: [{ label: Mon, value: 20 }, { label: Tue, value: 35 }, { label: Wed, value: 45 }]
        steps:
          - The scale must reach the largest number, which is 45.
          - Ten steps of 2 reach only 20.
          - Ten steps of 5 reach 50. That is enough.
        result: She uses 5 cakes for each square. Monday's bar is 4 squares high.
      - type: question
        tryIt: true
        questionIds: [draw-bars]
      - type: question
        questionIds: [draw-bars, compare-bars]
      - type: recap
        points:
          - Check what one step is worth.
          - Start at 0, use equal steps and add labels.

  - id: groups
    title: Put data into groups
    askedAs: intervals, overlap
    blocks:
      - type: explanation
        heading: Equal groups, with no gaps and no overlaps
        text: |-
          A long list of different numbers is hard to read. **Grouping** them shows the pattern.

          Good groups are all the **same size**, such as 0 to 9, 10 to 19 and 20 to 29.

          Each value must fit in **exactly one** group. "0 to 10" and "10 to 20" overlap, because 10 fits in both.

          Go through the list once. Cross out each number as you tally it. Then add your frequencies. The total should match the length of the list.

          To draw the chart, give each group one bar.
        plain:
          - Make the groups the same size.
          - Each number must fit in only one group.
          - Cross out each number as you tally it.
          - Check that the frequencies add up to the number of values.
          - Draw one bar for each group.
        anotherWay: Think of sorting post for a long street. One bag is for houses 1 to 10, and the next is for 11 to 20. Every letter has exactly one bag.
      - type: example
        heading: Group some waiting times
        situation: Eight people waited 4, 12, 19, 7, 25, 10, 15 and 20 minutes. Show this in three equal groups.
        diagram:
          kind: chart
          title: Waiting time in minutes
          style: bar
          unit: people
          points: [{ label: 0 to 9, value: 2 }, { label: 10 to 19, value: 4 }, { label: 20 to 29, value: 2 }]
        steps:
          - The group 0 to 9 holds 4 and 7.
          - The group 10 to 19 holds 12, 19, 10 and 15.
          - The group 20 to 29 holds 25 and 20.
          - 'Check: 2 + 4 + 2 = 8.'
        result: The most common wait was 10 to 19 minutes.
      - type: question
        tryIt: true
        questionIds: [good-groups]
      - type: question
        questionIds: [good-groups, place-values, group-chart, group-claim]
      - type: recap
        points:
          - Use equal groups that do not overlap.
          - Check the total of the frequencies.

questions:
  - id: place-values
    type: sort
    difficulty: 1
    prompt: Put each age in its group.
    groups:
      20 to 29:
        - 24 years
        - 29 years
      30 to 39:
        - 30 years
        - 37 years
        - 39 years
      40 to 49:
        - 40 years
    hints:
      - Take one age at a time.
      - Look at its tens digit.
      - A group includes both of its end numbers.
    explanation: A group includes its ends. So 29 is in the first group, and 30 is in the second.

templates:
  - id: read-tally
    difficulty: 1
    noCalculator: true
    rows: |
      work | first | second
      care | Visitors | Phone calls
      retail | Refunds | Exchanges
      digital | Password faults | Printer faults
      construction engineering | Lorries | Vans
    let: a = 6..19; b = 6..14
    prompt: $name keeps this tally for one day. What is the total for both rows?
    diagram: { kind: table, title: Today, rows: [Kind | Tally, $first | tally $a, $second | tally $b] }
    working:
      - Count the first row in fives: a
      - Count the second row: b
      - Add them: a + b
    mistakes:
      - a + b - floor(a / 5) - floor(b / 5): tally-four

  - id: price-table
    difficulty: 2
    let: a = £8.5..12.5 by 0.5; c = £4.5..6.5 by 0.5; x = £a + 3; y = £c + 1.5; n = 2..4; m = 2..5
    prompt: $name books for $n adults and $m children on a Saturday. What is the total cost?
    diagram: { kind: table, title: Ticket prices, rows: [Ticket | Weekday | Weekend, Adult | $a | $x, Child | $c | $y] }
    unit: £
    working:
      - Use the weekend column for the adults: big = £n * x
      - Do the same for the children: small = £m * y
      - Add them: big + small
    mistakes:
      - n * a + m * c: Saturday is at the weekend. Use the other column.

  - id: draw-bars
    type: barChart
    difficulty: 1
    rows: |
      work | things
      care | visits
      food | lunches
      digital | calls
      engineering | repairs
      retail business | orders
    let: s = [2, 5]; v = 3 different 2..10; a = v1 * s; b = v2 * s; c = v3 * s
    prompt: $name counts $a $things on Monday, $b on Tuesday and $c on Wednesday. Draw the bar chart.
    bars: [Mon, Tue, Wed]
    answer: [$a, $b, $c]
    step: $s
    unit: $things
    hints:
      - Look at the scale first.
      - Find what one step is worth.
      - Count up in those steps for each bar.
    explanation: Each step is worth $s. So the bars are $v1, $v2 and $v3 steps high.

  - id: compare-bars
    difficulty: 2
    noCalculator: true
    let: v = 4 different 10..60 by 10
    prompt: The chart shows the bookings that $name took. How many more were there on the busiest day than on the quietest day?
    diagram:
      kind: chart
      title: Bookings
      style: bar
      unit: bookings
      hideValues: true
      points: [{ label: Thu, value: $v1 }, { label: Fri, value: $v2 }, { label: Sat, value: $v3 }, { label: Sun, value: $v4 }]
    working:
      - Read the tallest bar: max(v)
      - Read the shortest bar: min(v)
      - Find the difference: $max(v) − $min(v) = $answer
    answer: max(v) - min(v)
    mistakes:
      - (max(v) - min(v)) / 10: lines-as-ones
      - max(v): That is the busiest day. Now take away the quietest.

  - id: good-groups
    type: chooseOne
    difficulty: 2
    rows: |
      things
      test scores
      waiting times
      numbers of orders
      journey lengths
      numbers of visitors
      numbers of calls
    let: s = [4, 5, 10, 15, 20, 25]
    prompt: $name has $things from 1 to $(3 * s). Which groups are best?
    options:
      - 1 to $s, $(s + 1) to $(2 * s), $(2 * s + 1) to $(3 * s)
      - 1 to $s, $s to $(2 * s), $(2 * s) to $(3 * s): overlap
      - 1 to $(s - 1), $(s + 1) to $(2 * s - 1), $(2 * s + 1) to $(3 * s): There are gaps. A value of $s has no group.
    hints:
      - Look at where each group ends.
      - Look at where the next group starts.
      - Try to place a value from the end of a group.
    explanation: Each group should start one after the last one ends. Then every value has exactly one group, and each group covers $s values.

  - id: group-chart
    type: barChart
    difficulty: 3
    marks: 2
    let: v = 10 of 1..29; a = (v1 < 10) + (v2 < 10) + (v3 < 10) + (v4 < 10) + (v5 < 10) + (v6 < 10) + (v7 < 10) + (v8 < 10) + (v9 < 10) + (v10 < 10); c = (v1 > 19) + (v2 > 19) + (v3 > 19) + (v4 > 19) + (v5 > 19) + (v6 > 19) + (v7 > 19) + (v8 > 19) + (v9 > 19) + (v10 > 19); b = 10 - a - c
    if: a > 0; b > 0; c > 0
    prompt: Ten staff travel $v miles to work. Count them into the groups, and draw the chart.
    bars: [0 to 9, 10 to 19, 20 to 29]
    answer: [$a, $b, $c]
    to: 10
    unit: staff
    hints:
      - Make a tally for each group.
      - Go through the list once.
      - Check that your bars add up to the number of staff.
    explanation: The frequencies are $a, $b and $c. They add up to 10.

  - id: group-claim
    type: parts
    difficulty: 3
    let: f = 4 different 4..19; all = sum(f)
    if: 2 * (f3 + f4) != all
    prompt: $name records how long customers wait. A manager says, "More than half wait 10 minutes or longer."
    diagram:
      kind: table
      title: Waiting times
      rows: [Minutes | Frequency, 0 to 4 | $f1, 5 to 9 | $f2, 10 to 14 | $f3, 15 to 19 | $f4]
    working:
      - Add the last two groups: slow = f3 + f4
      - Add all the groups: all = f1 + f2 + f3 + f4
      - Find half, and compare: all / 2
    parts:
      - prompt: How many customers wait 10 minutes or longer?
        answer: slow
      - prompt: How many customers are there in total?
        answer: all
      - type: chooseOne
        prompt: Is the manager right?
        options:
          - $if(2 * slow > all, Yes, No)
          - $if(2 * slow > all, No, Yes): Halve the total. Compare that with the number who wait longer.

  - id: s1
    type: barChart
    difficulty: 1
    pool: sealed
    let: v = 3 different 10..90 by 10
    prompt: A shop sold $v1 small, $v2 medium and $v3 large shirts. Draw the bar chart.
    bars: [Small, Medium, Large]
    answer: [$v1, $v2, $v3]
    step: 10
    hints:
      - Look at the scale.
      - Find one step.
      - Count up for each bar.
    explanation: Each step is worth 10.

  - id: s2
    difficulty: 2
    pool: sealed
    let: v = 6 different 12..38; n = (floor(v1 / 10) = 2) + (floor(v2 / 10) = 2) + (floor(v3 / 10) = 2) + (floor(v4 / 10) = 2) + (floor(v5 / 10) = 2) + (floor(v6 / 10) = 2) + 2
    prompt: Some people are aged 20, 30, 29, $v. What is the frequency for the group 20 to 29?
    working:
      - Go through the list once
      - Include both ends of the group
      - Count the ages that fit: n

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 2
    let: f = 3 different 6..25; all = sum(f)
    prompt: This table shows $all parcels. How many weigh 6 kg or more?
    diagram: { kind: table, title: Parcels, rows: [Weight in kg | Frequency, 1 to 5 | $f1, 6 to 10 | ?, 11 to 15 | $f3] }
    working:
      - Find the parcels that are too light: f1
      - Take them from the total: all - f1
