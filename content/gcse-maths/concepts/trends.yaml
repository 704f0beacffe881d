label: Choose charts and read trends
summary: Read pictograms, vertical line charts and time series, and judge how far a prediction can be trusted.
requires: [ functional-maths/charts, functional-maths/averages ]
related: [ sampling, real-graphs ]
builds: [ analyse-data, present-data ]

glossary:
  - { word: discrete data, meaning: 'Numbers that you count, such as pets.' }
  - { word: continuous data, meaning: 'Numbers that you measure, such as height.' }
  - { word: time series, meaning: The same thing measured at regular times. }
  - { word: trend, meaning: The general direction over time. }
  - { word: extrapolate, meaning: Predict outside the range of the data. }
  - { word: interpolate, meaning: Predict inside the range of the data. }
  - { word: stem and leaf, meaning: 'A table that splits each value in two. For 47, the stem is 4 and the leaf is 7.' }
  - { word: histogram, meaning: 'A chart for grouped data, in which the area of each bar shows the frequency.' }
  - { word: frequency polygon, meaning: 'A graph that plots each group''s frequency at its midpoint, and joins the points.' }

misconceptions:
  - id: ignored-key
    name: Counting symbols without using the key
    repair: Each symbol stands for more than one. Multiply by the number in the key.
  - id: cause
    name: Taking correlation as proof of a cause
    repair: Two things can rise together because something else affects both.

lessons:
  - id: charts
    title: The right chart for the data
    askedAs: which graph, counted or measured
    blocks:
      - type: explanation
        heading: What kind of data is it?
        text: |-
          **Categories** are words, such as types of drink. Use a bar chart, a pie chart or a **pictogram**. A pictogram's key says what one symbol stands for.

          **Discrete** data is counted, such as people in a car. A **vertical line chart** suits it. Each value has one thin line, and its height is the frequency.

          **Continuous** data is measured, such as time. Put it into groups. The group with the highest frequency is the **modal class**.
        plain:
          - Categories are words. Discrete data is counted. Continuous data is measured.
          - On a pictogram, read the key first.
          - On a vertical line chart, the height shows how often a value happened.
          - The modal class is the group with the most in it.
        anotherWay: Ask whether a value halfway between would make sense. A wait can be 2.5 minutes, so time is continuous. A car cannot hold 2.5 people, so that is discrete.
      - type: diagram
        diagram:
          kind: plot
          title: A vertical line chart
          xLabel: People in a car
          yLabel: Frequency
          x: [ 0, 5 ]
          y: [ 0, 10 ]
          points: (1,9) (2,6) (3,2) (4,3)
          shapes: [ { corners: '(1,0) (1,4) (1,9)' }, { corners: '(2,0) (2,3) (2,6)' }, { corners: '(3,0) (3,1) (3,2)' }, { corners: '(4,0) (4,1) (4,3)' } ]
        caption: Nine cars held 1 person, so the mode is 1.
      - type: example
        heading: Read a pictogram
        situation: How many more parcels were sent on Monday than on Tuesday?
        diagram:
          kind: counters
          title: Parcels sent
          each: 4 parcels
          groups: [ { label: Monday, count: 4 }, { label: Tuesday, count: 2.5 } ]
        steps:
          - One symbol is 4 parcels, so half of one is 2.
          - 'Monday: 4 × 4 = 16.'
          - 'Tuesday: 2.5 × 4 = 10.'
        result: There were 6 more on Monday.
      - type: question
        tryIt: true
        questionIds: [ pictogram ]
      - type: question
        questionIds: [ pictogram, kinds, redraw ]
      - type: recap
        points:
          - Discrete data is counted. Continuous data is measured.
          - Read the key or the scale first.

  - id: predict
    title: Trends and predictions
    askedAs: forecast, over time
    blocks:
      - type: explanation
        heading: Look past the ups and downs
        text: |-
          A **time series** shows one thing measured at regular times. Its **trend** is the general direction. Sales may peak every summer, so compare the same season in different years.

          A line of best fit lets you predict. **Inside** the range of the data, this is usually reliable. That is **interpolation**.

          **Outside** that range, the pattern may stop. That is **extrapolation**, and it is less reliable.

          Correlation does not prove a cause. Sales of ice cream and sun cream rise together, but hot weather causes both.
        plain:
          - A trend is the general direction over time.
          - Compare the same season in different years.
          - A prediction inside the data is safer than one outside it.
          - Two things that rise together may not cause each other.
        anotherWay: A baby can grow 25 cm in its first year. Carry that line on, and the child would be 3 m tall at ten. Patterns do not go on for ever.
      - type: example
        heading: Is the café growing?
        situation: Sales fell at the end of year 2. Is the trend downwards? Each year has four quarters, so year 2 begins at quarter 5.
        diagram:
          kind: plot
          title: Sales over two years
          xLabel: Quarter
          yLabel: Sales in thousands of pounds
          points: (1,4) (2,8) (3,12) (4,6) (5,6) (6,10) (7,14) (8,8)
          joined: true
        steps:
          - Sales fall at the end of each year. That is a seasonal pattern.
          - 'Compare the two peaks: 12, then 14.'
          - 'Compare the two year ends: 6, then 8.'
        result: No. The trend is upwards.
      - type: question
        tryIt: true
        questionIds: [ series ]
      - type: question
        questionIds: [ series, trust, modal-class ]
      - type: recap
        points:
          - Compare the same season each year.
          - Be careful when you predict outside the data.
          - Correlation does not prove a cause.

templates:
  - id: pictogram
    difficulty: 1
    noCalculator: true
    let: k = [4, 8, 12, 20]; a = 2..5; b = 1.5..4.5
    prompt: How many meals were sold on Saturday?
    diagram:
      kind: counters
      title: Meals sold
      each: $k meals
      groups: [ { label: Friday, count: $a }, { label: Saturday, count: $b } ]
    working:
      - Count the symbols for Saturday: b
      - Multiply by the number in the key: b * k
    mistakes:
      - b: ignored-key

  - id: kinds
    type: sort
    difficulty: 1
    marks: 2
    rows: |
      c
      Eye colour
      Type of job
      Make of car
    rows2: |
      d | e
      Number of pets | Goals in a match
      Rooms in a flat | Emails in a day
    rows3: |
      m | n
      Height of a tree | Time to run a mile
      Weight of a baby | Room temperature
    prompt: What kind of data is each of these?
    groups:
      Categories:
        - $c
      Discrete:
        - $d
        - $e
      Continuous:
        - $m
        - $n
    hints:
      - Would the answer be a word or a number?
      - For a number, would you count it or measure it?
      - Could it lie between two whole numbers?
    explanation: Categories are words. Discrete data is counted in separate steps. Continuous data is measured, and can take any value in a range.

  - id: redraw
    type: barChart
    difficulty: 2
    marks: 2
    let: a = 1..5; b = 1.5..4.5; c = 2..6
    prompt: Draw a bar chart that shows the same data as this pictogram.
    diagram:
      kind: counters
      title: Bookings
      each: 4 bookings
      groups: [ { label: Mon, count: $a }, { label: Tue, count: $b }, { label: Wed, count: $c } ]
    bars: [ Mon, Tue, Wed ]
    answer: [ $(4 * a), $(4 * b), $(4 * c) ]
    step: 2
    to: 24
    unit: bookings
    working:
      - Use the key for Monday: a * 4
      - For Tuesday, count the half symbol too: b * 4
      - Use the key for Wednesday: c * 4
    hints:
      - Use the key for Monday.
      - For Tuesday, count the half symbol too.
      - Use the key for Wednesday.

  - id: series
    type: parts
    difficulty: 2
    let: a = 12..20 by 2; b = a + 8..36 by 2; g = [-4, -2, 2, 4]
    prompt: The chart shows how many bikes a shop sold in winter (W) and summer (S), for three years.
    diagram:
      kind: chart
      title: Bikes sold
      style: line
      unit: bikes
      points:
        - { label: W1, value: $a }
        - { label: S1, value: $b }
        - { label: W2, value: $(a + g) }
        - { label: S2, value: $(b + g) }
        - { label: W3, value: $(a + 2 * g) }
        - { label: S3, value: $(b + 2 * g) }
    working:
      - Add both values for year 3: $(a + 2 * g) + $(b + 2 * g) = $(a + b + 4 * g)
      - Compare summer with summer: $b, $(b + g), $(b + 2 * g)
    parts:
      - prompt: How many bikes were sold in the winter and summer of year 3 together?
        answer: a + b + 4 * g
      - type: chooseOne
        prompt: What is the trend?
        options:
          - $if(g > 0, Upwards, Downwards)
          - $if(g > 0, Downwards, Upwards): Compare the same season in each year.
          - Level: The peaks are not all the same height.

  - id: trust
    type: chooseOne
    difficulty: 2
    rows: |
      u | v
      hours of sunshine | cold drinks sold
      millimetres of rain | umbrellas sold
      staff on duty | orders packed
    let: a = 2..4; b = 8..10; n = 15..16
    prompt: A scatter graph shows positive correlation between $u and $v. The data runs from $a to $b $u. Which statement is fair?
    options:
      - A prediction for $n $u may be unreliable
      - A prediction for $n $u is as safe as one for 6: $n is outside the data, so the pattern may not hold.
      - The graph proves that one causes the other: cause
      - A prediction for 6 $u will be exact: A line of best fit gives only an estimate.
    hints:
      - Find the range that the data covers.
      - Is each value inside that range?
      - Think about what a pattern can and cannot show.
    explanation: $n is outside the range of the data. That is extrapolation, so the pattern may not continue.

  - id: modal-class
    type: parts
    difficulty: 3
    noCalculator: true
    let: a = 9..14; b = 4..8; c = 5..8; d = 2..5; n = a + b + c + d
    if: n % 2 = 1; a < (n + 1) / 2; a + b >= (n + 1) / 2
    prompt: The table shows how many minutes, t, some patients waited.
    diagram:
      kind: table
      title: Waiting times
      rows: [ Minutes | Frequency, 0 < t ≤ 10 | $a, 10 < t ≤ 20 | $b, 20 < t ≤ 30 | $c, 30 < t ≤ 40 | $d ]
    working:
      - Find the highest frequency: a
      - Add one to the total, and halve it, for the middle position: (n + 1) / 2
      - Count down the table to that position: the first group ends at $a, and the second at $(a + b)
    parts:
      - type: chooseOne
        prompt: Which is the modal class?
        options:
          - 0 < t ≤ 10
          - 10 < t ≤ 20: Look for the highest frequency.
          - 30 < t ≤ 40: That has the longest waits, not the most patients.
      - type: chooseOne
        prompt: Which class holds the median?
        marks: 2
        options:
          - 10 < t ≤ 20
          - 0 < t ≤ 10: Fewer than half of the patients are in that group.
          - 20 < t ≤ 30: Over half of the patients come before that group.
    hints:
      - Find the highest frequency.
      - Add one to the total, and halve it, for the middle position.
      - Count down the table to that position.

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: k = [6, 10, 16]; a = 2..5; b = 1.5..4.5
    prompt: How many meals were sold on Saturday?
    diagram:
      kind: counters
      title: Meals sold
      each: $k meals
      groups: [ { label: Friday, count: $a }, { label: Saturday, count: $b } ]
    working:
      - Count the symbols for Saturday: b
      - Multiply by the number in the key: b * k
    mistakes:
      - b: ignored-key

  - id: s2
    type: parts
    difficulty: 2
    pool: sealed
    let: a = 12..20 by 2; b = a + 8..36 by 2; g = [-3, 3, 5]
    prompt: The chart shows how many bikes a shop sold in winter (W) and summer (S), for three years.
    diagram:
      kind: chart
      title: Bikes sold
      style: line
      unit: bikes
      points:
        - { label: W1, value: $a }
        - { label: S1, value: $b }
        - { label: W2, value: $(a + g) }
        - { label: S2, value: $(b + g) }
        - { label: W3, value: $(a + 2 * g) }
        - { label: S3, value: $(b + 2 * g) }
    working:
      - Add both values for year 3: $(a + 2 * g) + $(b + 2 * g) = $(a + b + 4 * g)
      - Compare summer with summer: $b, $(b + g), $(b + 2 * g)
    parts:
      - prompt: How many bikes were sold in the winter and summer of year 3 together?
        answer: a + b + 4 * g
      - type: chooseOne
        prompt: What is the trend?
        options:
          - $if(g > 0, Upwards, Downwards)
          - $if(g > 0, Downwards, Upwards): Compare the same season in each year.
          - Level: The peaks are not all the same height.
