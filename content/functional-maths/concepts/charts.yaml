label: Interpret charts
summary: Read and draw charts and scatter diagrams, and recognise correlation.
related:
  - averages
  - coordinates-angles
  - percentages
requires: [functional-maths-1/tables-bar-charts, functional-maths-1/line-pie-charts]
builds: [present-data, analyse-data]

glossary:
  - { word: correlation, meaning: A pattern that links two measurements. }
  - { word: line of best fit, meaning: A straight line through the middle of the points. }
  - { word: outlier, meaning: A point that is far from the pattern. }

misconceptions:
  - id: angle-as-count
    name: Mixing up the angle and the amount
    repair: The angle is a share of 360°. Use that share of the total.
  - id: cause
    name: Thinking that correlation proves a cause
    repair: Two things can move together because something else affects them both.
  - id: wrong-axis
    name: Starting on the wrong axis
    repair: Read the label on each axis. Start on the one with the value that you know.

lessons:
  - id: read
    title: Bar charts, line graphs and pie charts
    askedAs: angle of a slice, 360, which graph, labels
    blocks:
      - type: explanation
        heading: Read the labels first
        text: |-
          Before you read any chart, check its **title**, its **units** and its **scale**. A scale that does not start at zero can make a small difference look large.

          - A **bar chart** compares separate groups.
          - A **line graph** shows change over time.
          - A **pie chart** shows how one whole is shared.

          A full pie is 360°. To draw a slice, divide its amount by the total. Then multiply by 360. To read a slice, divide its angle by 360. Then multiply by the total.
        plain:
          - First check the title, the units and the scale.
          - A scale that does not start at zero can make differences look larger.
          - A bar chart compares groups.
          - A line graph shows change over time.
          - A pie chart shows shares of one whole. A full pie is 360°.
          - The angle of a slice is amount ÷ total × 360.
          - The amount in a slice is angle ÷ 360 × total.
        anotherWay: Each chart answers one question. Bars answer "Which has most?" A line answers "Is it going up or down?" A pie answers "How large is this share?" Decide on your question, and you know which chart to use.
      - type: diagram
        diagram:
          kind: chart
          title: A café's soup sales
          style: line
          unit: bowls
          points:
            - label: Sep
              value: 40
            - label: Oct
              value: 60
            - label: Nov
              value: 90
            - label: Dec
              value: 120
            - label: Jan
              value: 110
        caption: The line rises until December. Then it falls by 10 bowls.
      - type: example
        heading: Draw a slice of a pie chart
        situation: Ffion is an office manager in Bangor. She asks 60 staff how they travel. 30 drive, 20 take the bus and 10 walk. What angle does the bus slice need?
        diagram:
          kind: chart
          title: Travel to work
          style: pie
          unit: staff
          points:
            - label: Drive
              value: 30
            - label: Bus
              value: 20
            - label: Walk
              value: 10
        steps:
          - The bus share is 20 out of 60.
          - 20/60 simplifies to 1/3.
          - One third of the full pie is 360 ÷ 3 = 120.
        result: The bus slice has an angle of 120°.
      - type: question
        questionIds:
          - q2
          - q4
          - q5
          - q7
          - pie-amount
          - dual-bars
      - type: recap
        points:
          - Check the title, units and scale first.
          - Bars compare. Lines show change. Pies show shares.
          - A slice's angle is amount ÷ total × 360.

  - id: scatter
    title: Scatter diagrams and correlation
    askedAs: dots, positive, negative, link, cause
    blocks:
      - type: explanation
        heading: Do two things change together?
        text: |-
          A **scatter diagram** has one dot for each pair of measurements. A pattern in the dots is called **correlation**.

          - **Positive:** as one rises, the other rises.
          - **Negative:** as one rises, the other falls.
          - **None:** there is no clear pattern.

          A **line of best fit** is a straight line through the middle of the dots. Use it to estimate values within your data. Estimates far outside the data are not reliable. An **outlier** is a dot far from the pattern.

          Correlation does not prove that one thing causes the other.
        plain:
          - A scatter diagram has one dot for each pair of measurements.
          - 'Positive correlation: both rise together.'
          - 'Negative correlation: one rises while the other falls.'
          - 'No correlation: there is no clear pattern.'
          - A line of best fit goes through the middle of the dots. Use it only within your data.
          - An outlier is a dot far from the pattern.
          - Correlation does not prove that one thing causes the other.
        anotherWay: Imagine walking along the dots from left to right. If you walk uphill, the correlation is positive. If you walk downhill, it is negative. If there is no path to follow, there is no correlation.
      - type: diagram
        diagram:
          kind: plot
          title: Older vans are worth less
          xLabel: Age in years
          yLabel: Value in £1,000s
          points:
            - x: 1
              y: 18
            - x: 2
              y: 17
            - x: 3
              y: 13
            - x: 4
              y: 12
            - x: 5
              y: 9
            - x: 6
              y: 8
            - x: 7
              y: 5
          line:
            - x: 1
              y: 18.3
            - x: 7
              y: 5.1
        caption: As a van's age rises, its value falls. That is negative correlation.
      - type: example
        heading: Plan stock for a warm day
        situation: Ben runs a kiosk in Whitby. He records the temperature and the cold drinks sold on five days. Tomorrow will be 20°C. How many drinks might he sell?
        diagram:
          kind: plot
          title: Cold drinks and temperature
          xLabel: Temperature in °C
          yLabel: Drinks sold
          points:
            - x: 10
              y: 21
            - x: 14
              y: 27
            - x: 18
              y: 36
            - x: 22
              y: 44
            - x: 26
              y: 53
          line:
            - x: 10
              y: 20
            - x: 26
              y: 52
        steps:
          - The dots rise from left to right. The correlation is positive.
          - At 18°C he sold 36. At 22°C he sold 44.
          - 20°C is halfway between them. Go up from 20°C to the line.
          - Read across. The line is at about 40.
        result: Ben can expect to sell about 40 drinks. This is an estimate.
      - type: question
        tryIt: true
        questionIds:
          - try1
      - type: question
        questionIds:
          - q1
          - q3
          - q6
          - q8
          - q9
          - name-pattern
      - type: recap
        points:
          - Dots that rise show positive correlation. Dots that fall show negative correlation.
          - Use a line of best fit only within your data.
          - Correlation does not prove a cause.

  - id: draw
    title: Draw and use a scatter diagram
    askedAs: draw the line, through the middle, origin, predict
    blocks:
      - type: explanation
        heading: Plot, rule a line, then read from it
        text: |-
          Each pair of numbers makes **one point**. Check what a square is worth on each axis, because the two scales often differ. Go across, then up. Do not join the points.

          For the **line of best fit**, lay a ruler along the pattern. Aim for about as many points above it as below. Ignore any outlier. The line need not start at zero.

          To **estimate**, start at the value that you know. Go straight to your line. Then turn, and go straight to the other axis.
        plain:
          - Check the scale on each axis.
          - Plot each pair. Go across, then up.
          - Do not join the points.
          - Rule one straight line through the middle of them.
          - To estimate, go to the line and then to the other axis.
        anotherWay: Think of the points as houses along a straight road that has not been built yet. Put the road where it passes close to most of them. It need not touch any.
      - type: example
        heading: Estimate a delivery time
        situation: Bo plots six deliveries and draws a line of best fit. About how long will a 5 mile delivery take?
        diagram:
          kind: plot
          title: Deliveries
          xLabel: Miles
          yLabel: Minutes
          x: [0, 8]
          y: [0, 50]
          points: (1,14) (2,22) (3,24) (4,32) (6,38) (7,46) A(5,35)
          line: (0,10) (8,50)
        steps:
          - Find 5 on the miles axis.
          - Go straight up to the line, at point A.
          - Go straight across to the minutes axis.
        result: It will take about 35 minutes.
      - type: question
        tryIt: true
        questionIds: [add-points]
      - type: question
        questionIds: [add-points, use-line, best-fit, sun-cream]
      - type: recap
        points:
          - Plot the points, but do not join them.
          - Read estimates from the line of best fit.

questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each job to the best chart.
    pairs:
      - left: Show change over a year
        right: Line graph
      - left: Show shares of one budget
        right: Pie chart
      - left: Look for a link between height and weight
        right: Scatter diagram
    explanation: A line graph shows change over time. A pie chart shows shares of a whole. A scatter diagram compares two measurements.
    hints:
      - Think about the question that each chart answers.
      - Look for time, for shares and for two measurements.
      - Slices show shares. Dots show pairs of measurements.

  - id: q2
    type: number
    difficulty: 1
    prompt: Use the chart. How many more repairs were done on Tuesday than on Monday?
    diagram:
      kind: chart
      title: Bike repairs
      style: bar
      unit: repairs
      points:
        - label: Mon
          value: 8
        - label: Tue
          value: 14
        - label: Wed
          value: 10
        - label: Thu
          value: 12
    noCalculator: true
    answer: 6
    unit: repairs
    mistakes:
      - value: 14
        feedback: That is Tuesday's total. Find the difference.
      - value: 22
        feedback: You added. "How many more" means subtract.
    sum: 14 - 8
    explanation: Tuesday has 14 repairs and Monday has 8. The difference is 6.
    hints:
      - You need only two of the bars.
      - Read both values and subtract.
      - Work out 14 − 8.
    scaffold:
      diagram:
        kind: barModel
        title: Compare two days
        bars:
          - label: Tuesday
            parts:
              - size: 14
                label: '14'
                tone: cool
          - label: Monday
            parts:
              - size: 8
                label: '8'
                tone: cool
              - size: 6
                label: '?'
                tone: caution
      steps:
        - Start from Monday's value.
        - Count on to Tuesday's value.

  - id: q3
    type: chooseOne
    difficulty: 1
    prompt: A removal firm records six jobs on a scatter diagram. What does the pattern show?
    diagram:
      kind: plot
      title: Six house moves
      xLabel: Number of rooms
      yLabel: Hours to pack
      points:
        - x: 2
          y: 3
        - x: 3
          y: 5
        - x: 4
          y: 5.5
        - x: 5
          y: 8
        - x: 6
          y: 8.5
        - x: 7
          y: 11
    options:
      - text: Negative correlation
        feedback: With negative correlation, the dots fall.
      - text: No correlation at all
        feedback: Dots close to a rising line make a clear pattern.
      - text: Positive correlation
        right: true
      - text: A group of outliers
        feedback: Outliers are far from the pattern.
    explanation: Rising dots mean that both measurements increase together. That is positive correlation.
    hints:
      - Read the dots from left to right.
      - As one measurement rises, what does the other do?
      - Both rise together.

  - id: q4
    type: number
    difficulty: 2
    prompt: A survey asks 90 customers about a shop, and 25 say it is excellent. What angle shows this on a pie chart?
    answer: 100
    unit: °
    mistakes:
      - value: 25
        feedback: That is the number of customers. Change it to an angle.
      - value: 90
        feedback: That is 25% of the pie. The share is 25 out of 90.
      - value: 50
        feedback: A full pie is 360°, not 180°.
    sum: 25 / 90 * 360
    explanation: Each customer gets 360 ÷ 90 = 4°. Then 25 × 4 = 100°.
    hints:
      - A full pie is 360°.
      - Find the angle for one customer, then for 25.
      - One customer is 4°.
    scaffold:
      diagram:
        kind: barModel
        title: Customers and degrees
        bars:
          - label: 90 customers
            parts:
              - size: 25
                label: '25'
                tone: cool
              - size: 65
                label: '65'
                tone: cool
          - label: 360°
            parts:
              - size: 25
                label: '?'
                tone: caution
              - size: 65
                label: ''
                tone: neutral
      steps:
        - Share 360° between 90 customers.
        - Multiply by 25.

  - id: q5
    type: number
    difficulty: 2
    prompt: Use the graph. What was the change in orders from March to April? Use a minus sign for a fall.
    diagram:
      kind: chart
      title: Monthly orders
      style: line
      unit: orders
      points:
        - label: Jan
          value: 30
        - label: Feb
          value: 40
        - label: Mar
          value: 60
        - label: Apr
          value: 45
        - label: May
          value: 50
    noCalculator: true
    answer: -15
    unit: orders
    mistakes:
      - value: 15
        feedback: The line goes down, so the change is negative.
      - value: 45
        feedback: That is April's value. Find the change.
    sum: 45 - 60
    explanation: Orders went from 60 to 45. The change is 45 − 60 = −15.
    hints:
      - Does the line go up or down?
      - Take March's value from April's value.
      - Work out 45 − 60.
    scaffold:
      diagram:
        kind: numberLine
        title: Orders
        from: 40
        to: 65
        step: 5
        marks:
          - at: 60
            label: March
          - at: 45
            label: April
        jumps:
          - from: 60
            to: 45
            label: '?'
      steps:
        - Find the length of the jump.
        - A jump to the left is negative.

  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Which pair is most likely to show negative correlation?
    options:
      - text: Outdoor temperature and heating costs
        right: true
      - text: Distance driven and amount of fuel used
        feedback: Both rise together, so this is positive.
      - text: Hours worked and wages earned
        feedback: Both rise together, so this is positive.
      - text: Shoe size and house number
        feedback: These have no link, so there is no correlation.
    explanation: As the temperature rises, heating costs fall. That is negative correlation.
    hints:
      - Negative does not mean bad.
      - Look for one thing that falls when the other rises.
      - Think about what happens to bills in warm weather.

  - id: q7
    type: number
    difficulty: 3
    prompt: A pie chart shows a budget of £1,800. The slice for food has an angle of 80°. How much is spent on food?
    answer: 400
    unit: £
    mistakes:
      - value: 1440
        feedback: The slice is 80 degrees, not 80%.
      - value: 22.5
        feedback: Divide the budget by 360, then multiply by 80.
      - value: 800
        feedback: A full pie is 360°, not 180°.
    sum: 80 / 360 * 1800
    explanation: Each degree stands for 1,800 ÷ 360 = £5. Then 80 × 5 = £400.
    hints:
      - The whole budget is 360°.
      - Find what one degree stands for.
      - One degree is £5.
    scaffold:
      diagram:
        kind: chart
        title: The budget
        style: pie
        unit: degrees
        points:
          - label: Food
            value: 80
          - label: Everything else
            value: 280
      steps:
        - Share £1,800 between 360 degrees.
        - Multiply by the angle of the food slice.

  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: A town finds positive correlation between ice cream sales and cases of sunburn. What can it safely say from this?
    options:
      - text: Eating ice cream is a cause of sunburn
        feedback: Correlation does not prove a cause.
      - text: Both tend to be high on the same days
        right: true
      - text: Selling less ice cream would cut sunburn
        feedback: This assumes that one causes the other.
      - text: One tends to fall when the other rises
        feedback: That describes negative correlation.
    explanation: Correlation shows that two things change together. It does not show a cause. Sunny weather could explain both.
    hints:
      - Think about what correlation cannot prove.
      - Could something else affect both?
      - Choose the statement that claims no cause and has both rising.

  - id: q9
    type: number
    difficulty: 3
    prompt: A straight line of best fit links a car's age to its value. It passes through £9,000 at 2 years and £5,000 at 6 years. Use it to estimate the value at 5 years.
    diagram:
      kind: plot
      title: Used cars
      xLabel: Age in years
      yLabel: Value in £1,000s
      points:
        - x: 1
          y: 10.4
        - x: 2
          y: 8.5
        - x: 3
          y: 8.4
        - x: 4
          y: 6.6
        - x: 6
          y: 5.4
        - x: 7
          y: 3.7
      line:
        - x: 1
          y: 10
        - x: 7
          y: 4
    answer: 6000
    unit: £
    mistakes:
      - value: 7000
        feedback: That is the value at 4 years.
      - value: 4000
        feedback: The line is at £9,000 at 2 years, not at 0 years.
    sum: 9000 - (9000 - 5000) / (6 - 2) * 3
    explanation: The line falls £4,000 in 4 years, which is £1,000 a year. At 5 years it is 9,000 − 3,000 = £6,000.
    hints:
      - A straight line falls by the same amount each year.
      - Find the fall for one year.
      - It falls £1,000 a year. Go back one year from 6 years.
    scaffold:
      diagram:
        kind: numberLine
        title: Age in years
        from: 2
        to: 6
        step: 1
        marks:
          - at: 2
            label: £9,000
          - at: 5
            label: '?'
          - at: 6
            label: £5,000
      steps:
        - Find the total fall in value.
        - Share it between the 4 years.
        - Count along to 5 years.

  - id: try1
    type: chooseOne
    difficulty: 1
    prompt: Five people practise typing. Each dot shows their hours of practice and their mistakes. Follow the dots from left to right. What is the correlation?
    diagram:
      kind: plot
      title: Practice and mistakes
      xLabel: Hours
      yLabel: Mistakes
      points:
        - x: 1
          y: 9
        - x: 2
          y: 8
        - x: 3
          y: 5
        - x: 4
          y: 4
        - x: 5
          y: 2
    options:
      - text: Positive
        feedback: In a positive correlation, the dots rise from left to right.
      - text: There is none
        feedback: The dots lie close to a straight line, so there is a pattern.
      - text: Negative
        right: true
    explanation: As the hours go up, the mistakes go down. The dots slope down, so the correlation is negative.
    hints:
      - Imagine a straight line through the middle of the dots.
      - Does that line slope up or down?
      - More practice goes with fewer mistakes.

  - id: sun-cream
    type: chooseOne
    difficulty: 2
    prompt: A shop sells more ice cream on days when it sells more sun cream. What can you say?
    options:
      - Buying sun cream makes people want ice cream.: cause
      - The two sales tend to rise together.
      - The two sales have no link.: They rise together, so there is a positive correlation.
    hints:
      - Think about what the data shows.
      - Could something else affect both?
      - Think about the weather.
    explanation: The sales have a positive correlation. That does not show a cause. Sunny weather probably raises both.

templates:
  - id: pie-amount
    difficulty: 2
    let: a = 50..150 by 10; b = 60..110 by 10; one = 15..60 by 5; all = £360 * one
    prompt: The chart shows how $name's team spends $all. The slice for equipment is $a°. How much goes on equipment?
    diagram:
      kind: chart
      title: Spending, as angles
      style: pie
      unit: °
      points: [{ label: Equipment, value: $a }, { label: Travel, value: $b }, { label: Other, value: $(360 - a - b) }]
    unit: £
    working:
      - Find what one degree stands for: one = £all / 360
      - Multiply by the angle: one * a
    mistakes:
      - a: angle-as-count
      - all * a / 100: angle-as-count

  - id: dual-bars
    type: parts
    difficulty: 3
    let: x = 20..60 by 10; y = 20..60 by 10; a = 5..20 by 5; b = 5..15 by 5; old = x + y; p = (a + b) / old * 100
    if: p * 2 % 1 = 0; old != 100
    prompt: $name compares the sales at two shops.
    diagram:
      kind: chart
      title: Sales
      style: bar
      series: [Leeds, York]
      points: [{ label: May, value: $x, second: $y }, { label: June, value: $(x + a), second: $(y + b) }]
    working:
      - Add both bars for May: old = x + y
      - Add both bars for June: now = old + a + b
      - Divide the rise by the May total, and multiply by 100: p = (now - old) / old * 100
    explanation: In May, the shops sold $x + $y = $old. In June, they sold $(x + a) + $(y + b) = $now. The rise is $(a + b). Divide that by $old and multiply by 100 to get $p%.
    picture:
      kind: steps
      title: Three steps
      steps: [{ label: Add the May bars }, { label: Add the June bars }, { label: Compare the rise with May }]
    parts:
      - prompt: What were the total sales in May?
        answer: old
        method: true
      - prompt: What were the total sales in June?
        answer: now
        method: true
      - prompt: What was the percentage increase?
        answer: p
        unit: '%'
        carry: (b - a) / a * 100

  - id: name-pattern
    type: chooseOne
    difficulty: 1
    rows: |
      across | up | way
      Hours of practice | Test score | 1
      Age of machine | Value | -1
      Adverts shown | Orders | 1
      Staff on duty | Minutes of waiting | -1
    let: 'e = 6 of -4..4; s = way * 7; c = way > 0 ? 10 : 60'
    prompt: $name draws this scatter diagram. What correlation does it show?
    diagram:
      kind: plot
      title: Six results
      xLabel: $across
      yLabel: $up
      points: (1,$(c + s + e1)) (2,$(c + 2 * s + e2)) (3,$(c + 3 * s + e3)) (4,$(c + 4 * s + e4)) (5,$(c + 5 * s + e5)) (6,$(c + 6 * s + e6))
    options:
      - $if(way > 0, Positive, Negative)
      - $if(way > 0, Negative, Positive): Read from left to right. Rising points are positive, and falling points are negative.
      - None: The points lie close to a sloping line, so there is a pattern.
    hints:
      - Read the points from left to right.
      - Do they lie near a straight line?
      - Does that line rise or fall?
    explanation: The points $if(way > 0, rise, fall) from left to right. That is $if(way > 0, positive, negative) correlation.

  - id: add-points
    type: plot
    difficulty: 1
    rows: |
      work | across | up
      retail food | Miles | Minutes
      construction | Rooms | Hours
      teaching sport | Lessons | Score
      digital business | Adverts | Orders
    let: a = 2..4; b = 6..7; e = 2 of [-5, 0, 5]; x = 5 * a + 5 + e1; y = 5 * b + 5 + e2
    prompt: $name has plotted three results. Add the two in the table.
    diagram: { kind: table, title: Two more results, rows: [$across | $up, $a | $x, $b | $y] }
    x: [0, 8]
    y: [0, 50, 5]
    axes: [$across, $up]
    given: (1, 10) (5, 30) (8, 45)
    answer: ($a, $x) ($b, $y)
    hints:
      - Each row makes one point.
      - Go across for the first number.
      - Each step up is worth 5.
    explanation: Go across to $a and up to $x. Then go across to $b and up to $y.

  - id: use-line
    difficulty: 2
    let: c = [10, 20]; s = [5, 10]; x = [2, 4, 6]; e = 4 of [-3, -2, 2, 3]; y = c + s * x
    prompt: Use $name's line of best fit. Estimate the cost of a taxi trip of $x miles.
    diagram:
      kind: plot
      title: Taxi trips
      xLabel: Miles
      yLabel: Cost in pounds
      x: [0, 8]
      points: (1,$((c + s + e1) / 2)) (3,$((c + 3 * s + e2) / 2)) (5,$((c + 5 * s + e3) / 2)) (7,$((c + 7 * s + e4) / 2))
      line: (0,$(c / 2)) (8,$((c + 8 * s) / 2))
    if: abs(sum(e)) < 3
    unit: £
    tolerance: 2
    working:
      - Find the miles on the bottom axis
      - Go straight up to the line
      - Go across, and read the cost: about £$answer
    answer: y / 2

  - id: best-fit
    type: plot
    difficulty: 3
    marks: 2
    let: 'c = 1..4; down = 0..1; m = down = 1 ? -1 : 1; k = down = 1 ? 13 - c : c; a = 1..2; b = 4..5; d = 7..8'
    prompt: $name has plotted six results. Draw the line of best fit. It should pass halfway between the two points in each pair.
    x: [0, 9]
    y: [0, 14]
    given: ($a, $(m * a + k + 1)) ($a, $(m * a + k - 1)) ($b, $(m * b + k + 1)) ($b, $(m * b + k - 1)) ($d, $(m * d + k + 1)) ($d, $(m * d + k - 1))
    answer: y = $terms(m:x, k)
    hints:
      - The line goes through the middle of the pattern.
      - Mark the spot between the first pair.
      - Then mark the spot between the last pair.
    explanation: The line passes through ($a, $(m * a + k)) and ($d, $(m * d + k)). Three points are above it and three are below.

sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: One dot on a scatter diagram is far from the pattern of all the others. What is it called?
    options:
      - text: The origin
        feedback: The origin is the point (0, 0).
      - text: A midpoint
        feedback: A midpoint is halfway between two values.
      - text: The median
        feedback: The median is the middle value of a list.
      - text: An outlier
        right: true
    explanation: A dot that does not fit the pattern is an outlier.
    hints:
      - This dot is unusual.
      - It is not an average or a fixed place on the grid.
      - Its name says that it lies outside the pattern.

  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A vet sees 40 animals, and 15 are cats. What angle shows cats on a pie chart?
    options:
      - text: 135°
        right: true
      - text: 37.5°
        feedback: 37.5 is the percentage, not the angle.
      - text: 54°
        feedback: That is 15% of the pie. The share is 15 out of 40.
      - text: 24°
        feedback: Divide 360 by all 40 animals, not by 15.
    sum: 15 / 40 * 360
    explanation: Each animal gets 360 ÷ 40 = 9°. Then 15 × 9 = 135°.
    hints:
      - Find the angle for one animal.
      - Multiply by the number of cats.
      - Work out 15 × 9.
    scaffold:
      diagram:
        kind: barModel
        title: Animals and degrees
        bars:
          - label: 40 animals
            parts:
              - size: 15
                label: 15 cats
                tone: cool
              - size: 25
                label: 25 others
                tone: cool
          - label: Full pie
            parts:
              - size: 15
                label: '?'
                tone: caution
              - size: 25
                label: ''
                tone: neutral
      steps:
        - Find the angle for one animal.
        - Multiply by the number of cats.

  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A cinema finds that fewer tickets tend to sell when the price is higher. What would a scatter diagram of price and sales show?
    options:
      - text: Dots rising from left to right
        feedback: That would mean more sales at higher prices.
      - text: Dots spread out with no pattern
        feedback: That would mean no link.
      - text: Dots falling from left to right
        right: true
      - text: Dots lying along one level line
        feedback: That would mean that sales do not change.
    explanation: Sales fall as the price rises. This is negative correlation, so the dots fall.
    hints:
      - Put price along the bottom.
      - Think about sales as you move to the right.
      - Higher prices have lower dots.

  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A bar chart shows sales of 102 for shop A and 106 for shop B. Its scale starts at 100, so B's bar is three times as tall. What is true?
    options:
      - text: B sold three times as much as A
        feedback: The bars mislead because the scale starts at 100.
      - text: B sold slightly more than A
        right: true
      - text: B sold six more than A
        feedback: 106 − 102 is 4.
      - text: B sold about 40% more than A
        feedback: 4 more than 102 is about 4%.
    explanation: B sold only 4 more than A. The scale does not start at zero, so the difference looks larger than it is.
    hints:
      - Look at the numbers, not the bars.
      - Compare the difference with the totals.
      - The difference is 4 in about 100.
  - id: s5
    type: match
    difficulty: 2
    prompt: A pie chart shows how 60 staff travel. Match each group to its angle.
    pairs:
      - 30 drive: 180°
      - 15 take the bus: 90°
      - 10 walk: 60°
      - 5 cycle: 30°
    explanation: Each person is 360° ÷ 60, which is 6°.
  - id: s6
    type: match
    difficulty: 1
    prompt: Match each purpose to the chart that suits it best.
    pairs:
      - Show how a temperature changes through a day: A line graph
      - Show each cost as a share of a whole budget: A pie chart
      - See if height is linked to shoe size: A scatter diagram
      - Compare the prices of four phones: A bar chart
    explanation: Lines show change, pies show shares, scatter diagrams show links, and bars compare amounts.
