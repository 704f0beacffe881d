label: Use line graphs and pie charts
summary: Read and draw line graphs and pie charts, and choose the right chart for the data.
requires: [tables-bar-charts, fractions-of-amounts, shapes-angles]
related: [mean-range, percentages]
builds: [present-data, analyse-data]

glossary:
  - { word: line graph, meaning: Points that are joined to show change over time. }
  - { word: trend, meaning: The general direction of a graph. }
  - { word: plot, meaning: Mark a point on a graph. }
  - { word: pie chart, meaning: A circle that is cut into slices to show shares of a whole. }

misconceptions:
  - id: value-not-change
    name: Giving a reading instead of the change
    repair: That is one reading. To find a change, read both points and subtract.
  - id: angle-as-count
    name: Mixing up the angle and the amount
    repair: The angle is a share of 360°. It is not the number of people or things.

lessons:
  - id: lines
    title: Line graphs
    askedAs: over time, join the points
    blocks:
      - type: explanation
        heading: Show change over time
        text: |-
          A **line graph** shows how something changes. Time goes along the bottom. The amount goes up the side.

          To **read** it, find the time. Go straight up to the line. Then go straight across to the scale.

          To **plot** a point, go along to the time first. Then go up to the amount, and make a mark. Join the marks in order with straight lines.

          A line that goes up shows a rise. A steeper line shows a faster change. The general direction is the **trend**.
        plain:
          - Time goes along the bottom. The amount goes up the side.
          - To read a point, go up to the line and then across.
          - To plot a point, go along and then up.
          - Join the points in order.
          - The trend is the general direction.
        anotherWay: Start with a bar chart. Put a dot on the top of each bar, and rub the bars out. Join the dots. Now you have a line graph of the same numbers.
      - type: example
        heading: Find the biggest rise
        situation: The graph shows the temperature in a greenhouse. When did it rise the most?
        diagram:
          kind: chart
          title: Greenhouse temperature
          style: line
          unit: °C
          points: [{ label: 8 am, value: 10 }, { label: 10 am, value: 14 }, { label: Noon, value: 22 }, { label: 2 pm, value: 24 }]
        steps:
          - Look for the steepest part of the line. It is from 10 am to noon.
          - Read both ends. They are 14°C and 22°C.
          - 'Subtract: 22 − 14 = 8.'
        result: It rose the most from 10 am to noon, by 8 degrees.
      - type: question
        tryIt: true
        questionIds: [read-change]
      - type: question
        questionIds: [read-change, plot-points]
      - type: recap
        points:
          - Go along first, then up.
          - A steeper line means a faster change.

  - id: read-pie
    title: Read a pie chart
    askedAs: slice, what fraction
    blocks:
      - type: explanation
        heading: Slices of one whole
        text: |-
          A **pie chart** shows how one whole is shared. A larger slice is a larger share.

          The full circle is 360°. So a slice of 180° is a half. A slice of 120° is a third. A slice of 90° is a quarter.

          To find the number in a slice, see how many of those slices would fill the circle. Divide the total by that number.

          Choose a pie chart to show shares of a whole. Choose a line graph for change over time. Choose a bar chart to compare separate amounts.
        plain:
          - A pie chart shows shares of one whole.
          - The whole circle is 360°.
          - 180° is a half. 120° is a third. 90° is a quarter.
          - Find that fraction of the total.
          - A line graph shows change. A bar chart compares amounts.
        anotherWay: Think of a clock face. From 12 to 3 is a quarter of the circle. From 12 to 4 is a third. From 12 to 6 is a half.
      - type: example
        heading: How many take the bus?
        situation: The chart shows how 60 staff get to work. The slice for the bus is 90°. How many take the bus?
        diagram:
          kind: chart
          title: Travel to work, as angles
          style: pie
          unit: °
          points: [{ label: Car, value: 180 }, { label: Bus, value: 90 }, { label: Walk, value: 60 }, { label: Cycle, value: 30 }]
        steps:
          - Four slices of 90° fill the circle. So the slice is 1/4.
          - 'Find a quarter of the staff: 60 ÷ 4 = 15.'
        result: 15 staff take the bus.
      - type: question
        tryIt: true
        questionIds: [slice-count]
      - type: question
        questionIds: [slice-count, best-chart, missing-slice]
      - type: recap
        points:
          - The whole circle is 360°.
          - Turn the slice into a fraction of the total.

  - id: draw-pie
    title: Draw a pie chart
    askedAs: angles, 360, protractor
    blocks:
      - type: explanation
        heading: Share 360° fairly
        text: |-
          In a pie chart, every person or item gets the same small angle.

          - Add the frequencies to find the **total**.
          - Divide **360 by the total**. This is the angle for one.
          - **Multiply** by each frequency to get its slice.

          Check that your angles add up to 360°.

          To draw it, rule a line from the centre to the edge. Measure the first angle from that line. Measure each new slice from the line that you drew last. Label every slice.
        plain:
          - Find the total.
          - Divide 360 by the total. That is the angle for one.
          - Multiply by the number in each group.
          - Check that the angles add up to 360°.
          - Draw each slice with a protractor, and label it.
        anotherWay: Cut a round cake into one equal piece for each person. Then push together the pieces of the people who gave the same answer. Those are the slices of the chart.
      - type: example
        heading: Chart the lunch orders
        situation: 20 people order lunch. 10 choose curry, 6 choose pasta and 4 choose salad. What are the angles?
        diagram:
          kind: chart
          title: Lunch orders
          style: pie
          unit: people
          points: [{ label: Curry, value: 10 }, { label: Pasta, value: 6 }, { label: Salad, value: 4 }]
        steps:
          - 'Find the angle for one person: 360 ÷ 20 = 18.'
          - 'Curry: 10 × 18 = 180.'
          - 'Pasta: 6 × 18 = 108.'
          - 'Salad: 4 × 18 = 72.'
        result: The angles are 180°, 108° and 72°. They add up to 360°.
      - type: question
        tryIt: true
        questionIds: [make-slice]
      - type: question
        questionIds: [make-slice, all-slices]
      - type: recap
        points:
          - Divide 360 by the total.
          - Multiply by each frequency.

questions:
  - id: best-chart
    type: match
    difficulty: 1
    prompt: Match each purpose to the best chart.
    pairs:
      - Show how a baby's weight changes: Line graph
      - Show each bill as a share of all spending: Pie chart
      - Compare the prices of four phones: Bar chart
    hints:
      - Which one is about time?
      - Which one is about parts of a whole?
      - Which one has separate amounts?
    explanation: A line graph shows change over time. A pie chart shows shares of a whole. A bar chart compares separate amounts.

templates:
  - id: read-change
    difficulty: 1
    noCalculator: true
    rows: |
      work | things
      retail | orders
      care | referrals
      sport | members
      digital | new users
      construction engineering | jobs
    let: a = 10..25; b = a + 4..a + 12; c = b - 3..b + 6; d = c + 5..c + 14
    prompt: $name draws this graph. By how much did the number of $things rise from February to April?
    diagram:
      kind: chart
      title: Number of $things
      style: line
      unit: $things
      points: [{ label: Jan, value: $a }, { label: Feb, value: $b }, { label: Mar, value: $c }, { label: Apr, value: $d }]
    working:
      - Read February: b
      - Read April: d
      - Subtract: d - b
    mistakes:
      - d: value-not-change
      - d - a: Start from February, not January.

  - id: plot-points
    type: plot
    difficulty: 2
    let: v = 4 different 5..45 by 5
    prompt: $name sold $v1 items in week 1, $v2 in week 2, $v3 in week 3 and $v4 in week 4. Week 1 is marked. Plot the other three weeks.
    x: [0, 5]
    y: [0, 50, 5]
    axes: [Week, Items sold]
    given: (1, $v1)
    join: line
    answer: (2, $v2) (3, $v3) (4, $v4)
    hints:
      - Go along to the week first.
      - Each step up is worth 5.
      - Go up to the number sold, and mark it.
    explanation: Go along to each week, then up. Week 2 is at $v2, week 3 is at $v3 and week 4 is at $v4.

  - id: slice-count
    difficulty: 2
    noCalculator: true
    let: d = [3, 4, 6]; a = 360 / d; one = 7..25; all = d * one; b = [100, 140, 150]
    prompt: $name asks $all people to choose a drink. The slice for tea is $a°. How many people chose tea?
    diagram:
      kind: chart
      title: Drinks, as angles
      style: pie
      unit: °
      points: [{ label: Tea, value: $a }, { label: Coffee, value: $b }, { label: Other, value: $(360 - a - b) }]
    working:
      - Find how many of these slices fill the circle: d = 360 / a
      - Divide the people by that number: all / d
    mistakes:
      - a: angle-as-count

  - id: missing-slice
    difficulty: 1
    noCalculator: true
    let: a = 100..170 by 5; b = 45..110 by 5
    prompt: A pie chart has three slices. $name measures two of them as $a° and $b°. What is the angle of the third?
    unit: °
    working:
      - Add the angles that you know: known = a + b
      - Take that from the full circle: 360 - known
    picture: { kind: angles, title: The centre of the pie, angles: [$a, $b, x=$(360 - a - b)] }

  - id: make-slice
    type: protractor
    difficulty: 2
    let: all = [12, 18, 24, 36, 72]; n = 2..all / 2 - 1
    prompt: $name draws a pie chart of $all staff. $n of them work nights. Show the angle for that slice.
    working:
      - Find the angle for one person: one = 360 / all
      - Multiply by the number who work nights: one * n

  - id: all-slices
    type: parts
    difficulty: 3
    let: all = [30, 40, 45, 60, 90, 120]; a = 7..all / 2; b = 5..all / 3; c = all - a - b
    prompt: $name wants a pie chart of these survey results.
    diagram: { kind: table, title: How was our service?, rows: [Answer | People, Good | $a, Fair | $c, Poor | $b] }
    working:
      - Add the frequencies: all = a + c + b
      - Find the angle for one person: one = 360 / all
      - Multiply for the slice: slice = one * a
    parts:
      - prompt: How many people answered?
        answer: all
        method: true
      - prompt: What is the angle for one person?
        answer: one
        unit: °
        carry: 360 / a
      - prompt: What is the angle for "Good"?
        answer: slice
        unit: °
        carry: b * $a
        mistakes:
          - a: angle-as-count

  - id: s1
    type: plot
    difficulty: 1
    pool: sealed
    let: d = 2..6; t = 4..18 by 2
    prompt: On day $d, the temperature was $t°C. Plot this point.
    x: [0, 7]
    y: [0, 20, 2]
    axes: [Day, Temperature in °C]
    answer: ($d, $t)
    hints:
      - Find the day.
      - Check the scale.
      - Go along, then up.
    explanation: Go along to $d and up to $t.

  - id: s2
    difficulty: 2
    pool: sealed
    let: d = [3, 4, 6, 8]; one = 40..150 by 10; all = £d * one
    if: all != 360
    prompt: A pie chart shows how $all is spent. The slice for travel is $(360 / d)°. How much is spent on travel?
    unit: £
    working:
      - Find how many such slices fill the circle: d
      - Divide: all / d

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 2
    let: all = [20, 30, 40, 60]; a = 4..all / 2; b = 3..8
    prompt: A vet sees $a dogs, $b rabbits and $(all - a - b) cats. What angle shows the dogs in a pie chart?
    unit: °
    working:
      - Divide the circle by all the animals: one = 360 / all
      - Multiply by the dogs: one * a
