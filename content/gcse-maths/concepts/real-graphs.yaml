label: Read graphs of real situations
summary: Read journeys, charges and changing speeds from graphs, and say what a gradient means.
requires: [ gradient, functional-maths/measures ]
related: [ functional-maths/units, proportion-equations ]
builds: [ analyse-data, advanced-maths ]

glossary:
  - { word: rate of change, meaning: How much one amount changes for each 1 of another. }
  - { word: stationary, meaning: Not moving. }
  - { word: acceleration, meaning: How much the speed changes each second. }

misconceptions:
  - id: minutes-hours
    name: Dividing by minutes for a speed in km/h
    repair: A speed in km/h needs the time in hours. 30 minutes is 0.5 hours.
  - id: ignored-start
    name: Ignoring the starting value
    repair: The line does not start at zero. Find the change in height first, and then divide.

lessons:
  - id: journeys
    title: Distance and time graphs
    askedAs: flat line, stopped, steeper, journey
    blocks:
      - type: explanation
        heading: The gradient is the speed
        text: |-
          A distance and time graph has time across and distance up. It is not a picture of a hill.

          - A **sloping** straight line shows a steady speed. Steeper means faster.
          - A **flat** line shows a stop. Time passes, but the distance stays the same.
          - A line that goes **down** shows a journey back to the start.

          For the speed of one section, divide its distance by its time. For km/h, the time must be in hours.
        plain:
          - Time goes across. Distance goes up.
          - A flat line means stopped.
          - A steeper line means faster.
          - Speed is distance divided by time.
        anotherWay: Imagine that your phone notes how far you are from home each minute. While you sit in a café, it notes the same number again and again. That draws a flat line.
      - type: example
        heading: A delivery ride
        situation: How fast does the rider travel before she stops?
        diagram:
          kind: plot
          title: The ride
          xLabel: Minutes
          yLabel: Distance (km)
          points: (0,0) (30,8) (50,8) (90,0)
          joined: true
        steps:
          - She rides 8 km in the first 30 minutes.
          - 30 minutes is 0.5 hours.
          - 8 ÷ 0.5 = 16.
        result: Her speed is 16 km/h. She then stops for 20 minutes, and rides back.
      - type: question
        tryIt: true
        questionIds: [ stop ]
      - type: question
        questionIds: [ stop, finish-journey, speed ]
      - type: recap
        points:
          - Flat means stopped.
          - The gradient is the speed.

  - id: rates
    title: What a gradient means
    askedAs: rate, fixed charge
    blocks:
      - type: explanation
        heading: Read the units on the axes
        text: |-
          A gradient is a **rate of change**. Its unit is the up unit "per" the across unit.

          - Cost against hours gives pounds per hour.
          - Litres against minutes gives litres per minute.
          - Speed against time gives **acceleration**, in metres per second each second, or m/s².

          The **intercept** is the starting value, such as a fixed charge.

          On a speed and time graph, a flat line means a steady speed. A **curve** on any graph means that the rate is changing.
        plain:
          - The gradient says how fast something changes.
          - The intercept is the value at the start.
          - On a speed and time graph, the gradient is the acceleration.
          - A curve means that the rate is changing.
        anotherWay: Ask two questions about any straight graph. Where does it start? What happens for each 1 across? Those two answers describe the whole line.
      - type: example
        heading: Hire a floor sander
        situation: Find the fixed charge and the daily rate.
        diagram:
          kind: plot
          title: The cost of hire
          xLabel: Days
          yLabel: Cost in pounds
          x: [ 0, 4 ]
          y: [ 0, 80 ]
          points: (0,20) (4,80)
          joined: true
        steps:
          - At 0 days, the cost is already £20.
          - Over 4 days, it rises by 80 − 20 = 60.
          - 60 ÷ 4 = 15.
        result: The fixed charge is £20. The rate is £15 a day.
      - type: question
        tryIt: true
        questionIds: [ meaning ]
      - type: question
        questionIds: [ meaning, acceleration, hire ]
      - type: recap
        points:
          - The intercept is the start.
          - The gradient is the rate.

templates:
  - id: stop
    difficulty: 1
    noCalculator: true
    let: a = 10..30 by 10; s = 10..40 by 10; d = 2..5; b = a + s
    prompt: The graph shows a cycle ride. For how many minutes does the rider stop?
    diagram:
      kind: plot
      title: A cycle ride
      xLabel: Minutes
      yLabel: Distance (km)
      points: (0,0) ($a,$d) ($b,$d) ($(b + 10),$(d + 3))
      joined: true
    unit: minutes
    working:
      - Find the flat section
      - Subtract its start time from its end time: b - a
    mistakes:
      - b: That is when the stop ends. Subtract the time when it starts.

  - id: finish-journey
    type: plot
    difficulty: 2
    marks: 2
    let: a = 1..2; s = 1..3; v = [20, 30, 40, 60]; t = 1..3; d = v * t
    if: d <= 120; d >= 40; d / a <= 90
    prompt: A driver is $d km from home after $count(a, hour). She stops for $count(s, hour). Then she drives home at $v km/h. Plot the end of her stop, and her arrival home.
    x: [ 0, 8 ]
    y: [ 0, 120, 10 ]
    axes: [ Hours, Distance from home (km) ]
    given: (0, 0) ($a, $d)
    join: line
    answer: ($(a + s), $d) ($(a + s + t), 0)
    working:
      - The distance stays the same during the stop: ($(a + s), $d)
      - Divide distance by speed for the time to get home: d / v
      - At home, the distance is zero: ($(a + s + t), 0)
    hints:
      - The distance stays the same during the stop.
      - Divide distance by speed for the time to get home.
      - At home, the distance is zero.

  - id: speed
    difficulty: 3
    marks: 2
    let: t = [10, 20, 30]; d = 2..10; s = 10..20 by 10
    prompt: The graph shows a bus journey. Find the speed before the bus stops, in km/h.
    diagram:
      kind: plot
      title: A bus journey
      xLabel: Minutes
      yLabel: Distance (km)
      points: (0,0) ($t,$d) ($(t + s),$d)
      joined: true
    unit: km/h
    working:
      - Read the first section: $d km in $t minutes
      - Find how many of those times make an hour: k = 60 / t
      - Multiply the distance by that: d * k
    mistakes:
      - d / t: minutes-hours

  - id: meaning
    type: chooseOne
    difficulty: 1
    rows: |
      up | along | rate | start | end
      Water (litres) | Minutes | Litres added each minute | Litres at the start | Minutes taken to fill
      Cost in pounds | Miles | The cost of each mile | The fixed charge | The length of the trip
      Speed (m/s) | Seconds | The acceleration | The starting speed | The distance travelled
    let: c = 5..15 by 5; m = 1..3
    prompt: What does the gradient of this graph show?
    diagram:
      kind: plot
      title: A straight-line graph
      xLabel: $along
      yLabel: $up
      x: [ 0, 5 ]
      y: [ 0, 30 ]
      curves: [ { terms: [ $m, $c ] } ]
    options:
      - $rate
      - $start: That is the intercept, where the line begins.
      - $end: A gradient is a rate. It compares the two axes.
    hints:
      - Read the label on each axis.
      - A gradient divides up by across.
      - Say the up unit, then "per", then the across unit.
    explanation: The gradient is the change up for each 1 across. $rate is that rate.

  - id: acceleration
    difficulty: 2
    marks: 2
    noCalculator: true
    let: u = 2..8 by 2; t = [2, 4, 8]; g = 4..12 by 2; v = u + g
    prompt: A motorbike speeds up from $u m/s to $v m/s, as the graph shows. Find the acceleration.
    diagram:
      kind: plot
      title: Speeding up
      xLabel: Seconds
      yLabel: Speed (m/s)
      x: [ 0, 10 ]
      y: [ 0, 20 ]
      points: (0,$u) ($t,$v) (10,$v)
      joined: true
    unit: m/s²
    working:
      - Find the change in speed: g = v - u
      - Divide by the seconds that it takes: g / t
    mistakes:
      - v / t: ignored-start

  - id: hire
    type: parts
    difficulty: 3
    let: c = 10..40 by 10; m = [5, 10, 15]; n = 7..12; top = c + 4 * m
    prompt: The graph shows the cost of hiring a machine. Four days cost £$top.
    diagram:
      kind: plot
      title: The cost of hire
      xLabel: Days
      yLabel: Cost in pounds
      x: [ 0, 4 ]
      y: [ 0, $top ]
      points: (0,$c) (4,$top)
      joined: true
    working:
      - Read the cost at zero days: c = c
      - Divide the rise by the days: m = (top - c) / 4
      - Add the fixed charge to the cost of the days: c + m * n
    parts:
      - prompt: What is the fixed charge?
        answer: c
        unit: £
      - prompt: What is the cost for each day?
        answer: m
        unit: £
        carry: ($top - a) / 4
        mistakes:
          - top / 4: ignored-start
      - prompt: What would $n days cost?
        answer: c + m * n
        unit: £
        marks: 2
        carry: a + b * $n
    hints:
      - Read the cost at zero days.
      - Divide the rise by the days.
      - Add the fixed charge to the cost of the days.

  - id: s1
    type: parts
    difficulty: 3
    pool: sealed
    let: c = 10..40 by 10; m = [5, 10, 15]; n = 13..20; top = c + 4 * m
    prompt: The graph shows the cost of hiring a machine. Four days cost £$top.
    diagram:
      kind: plot
      title: The cost of hire
      xLabel: Days
      yLabel: Cost in pounds
      x: [ 0, 4 ]
      y: [ 0, $top ]
      points: (0,$c) (4,$top)
      joined: true
    working:
      - Read the cost at zero days: c = c
      - Divide the rise by the days: m = (top - c) / 4
      - Add the fixed charge to the cost of the days: c + m * n
    parts:
      - prompt: What is the fixed charge?
        answer: c
        unit: £
      - prompt: What is the cost for each day?
        answer: m
        unit: £
        carry: ($top - a) / 4
        mistakes:
          - top / 4: ignored-start
      - prompt: What would $n days cost?
        answer: c + m * n
        unit: £
        marks: 2
        carry: a + b * $n
    hints:
      - Read the cost at zero days.
      - Divide the rise by the days.
      - Add the fixed charge to the cost of the days.

  - id: s2
    difficulty: 3
    pool: sealed
    marks: 2
    let: t = [10, 20, 30]; d = 2..10; s = [30, 40]
    prompt: The graph shows a bus journey. Find the speed before the bus stops, in km/h.
    diagram:
      kind: plot
      title: A bus journey
      xLabel: Minutes
      yLabel: Distance (km)
      points: (0,0) ($t,$d) ($(t + s),$d)
      joined: true
    unit: km/h
    working:
      - Read the first section: $d km in $t minutes
      - Find how many of those times make an hour: k = 60 / t
      - Multiply the distance by that: d * k
    mistakes:
      - d / t: minutes-hours
