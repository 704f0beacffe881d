label: Convert units
summary: Convert between metric and imperial units with a conversion factor or a conversion graph.
related:
  - ratio
  - measures
  - decimals
  - scale
requires: [functional-maths-1/metric-units]
builds: [measure, everyday-maths]

glossary:
  - { word: imperial, meaning: 'Older units, such as miles, feet, pounds and pints.' }
  - { word: metric, meaning: 'Units that go up in tens, such as metres, grams and litres.' }
  - { word: conversion factor, meaning: The number that links two units. }
  - { word: lb, meaning: The short way to write pounds of weight. }

misconceptions:
  - id: wrong-way
    name: Using the factor the wrong way
    repair: Ask which unit is smaller. The smaller unit needs the larger number.
  - id: as-decimal
    name: Reading feet and inches as a decimal
    repair: A foot has 12 inches, and a stone has 14 pounds. Change everything to the smaller unit first.
  - id: wrong-axis
    name: Starting on the wrong axis
    repair: Read the label on each axis. Start on the one that has the unit that you know.

lessons:
  - id: factors
    title: Convert with a factor
    askedAs: miles to km, gallons, pints, times or divide, learn the conversions
    blocks:
      - type: explanation
        heading: The same amount in a different unit
        text: |-
          The UK uses **metric** units, such as metres, and **imperial** units, such as miles. These metric facts are useful to remember:

          - 1 m = 100 cm, and 1 km = 1,000 m.
          - 1 kg = 1,000 g.
          - 1 litre = 1,000 ml.

          A **conversion factor** links two units. For example, 1 inch is about 2.5 cm. To change inches to centimetres, **multiply** by 2.5. To change back, **divide** by 2.5.

          Check the size of your answer. A smaller unit always needs a larger number.
        plain:
          - Metres are metric units. Miles are imperial units.
          - 1 m is 100 cm. 1 km is 1,000 m.
          - 1 kg is 1,000 g. 1 litre is 1,000 ml.
          - A conversion factor links two units. 1 inch is about 2.5 cm.
          - 'Inches to centimetres: multiply by 2.5. Centimetres to inches: divide by 2.5.'
          - A smaller unit needs a larger number.
        anotherWay: Change a £5 note into pennies and you get 500 coins. You have the same money, but many more pieces, because each piece is smaller. Changing units works in the same way.
      - type: example
        heading: Weigh a dog in two units
        situation: Chloe is a veterinary nurse in Exeter. A puppy weighs 5 kg. Its owner asks for the weight in pounds (lb). She uses 1 kg = 2.2 lb.
        diagram:
          kind: barModel
          title: The same weight
          bars:
            - label: Kilograms
              parts:
                - size: 1
                  label: '1'
                  tone: cool
                - size: 1
                  label: '1'
                  tone: cool
                - size: 1
                  label: '1'
                  tone: cool
                - size: 1
                  label: '1'
                  tone: cool
                - size: 1
                  label: '1'
                  tone: cool
            - label: Pounds
              parts:
                - size: 1
                  label: '2.2'
                  tone: cool
                - size: 1
                  label: '2.2'
                  tone: cool
                - size: 1
                  label: '2.2'
                  tone: cool
                - size: 1
                  label: '2.2'
                  tone: cool
                - size: 1
                  label: '2.2'
                  tone: cool
        steps:
          - Each kilogram is 2.2 lb.
          - 'There are 5 kilograms, so multiply: 5 × 2.2 = 11.'
          - 'Check: pounds are smaller than kilograms, so the number should be larger.'
        result: The puppy weighs about 11 lb.
      - type: question
        tryIt: true
        questionIds:
          - try1
      - type: question
        questionIds:
          - q1
          - q2
          - q4
          - q6
          - q7
          - to-metric
          - to-kilos
      - type: recap
        points:
          - A conversion factor links two units.
          - Multiply to change to a smaller unit.
          - Divide to change to a larger unit.

  - id: two-steps
    title: Feet and inches, stones and pounds
    askedAs: height, how tall, my weight, how many inches in a foot
    blocks:
      - type: explanation
        heading: Change to one unit first
        text: |-
          Some imperial amounts use two units together, such as 5 feet 6 inches. This is **not** 5.6 feet, because a foot does not have 10 inches.

          - 1 foot = 12 inches
          - 1 stone = 14 pounds (lb)
          - 1 gallon = 8 pints

          First change the whole amount to the **smaller unit**. Then use the conversion factor.

          The exam gives you the factors. Write the unit beside each result, so that you always know where you are.
        plain:
          - 5 feet 6 inches is not 5.6 feet.
          - Change the feet to inches. Add the extra inches.
          - Then change the inches to centimetres.
          - Do the same with stones and pounds.
          - Write the unit after each step.
        anotherWay: It is like a journey with one change of train. There is no direct line from feet to centimetres in the question. So go from feet to inches, and change there.
      - type: example
        heading: Record a height
        situation: A patient is 5 feet 6 inches tall. The form asks for centimetres. Use 1 inch = 2.5 cm.
        diagram:
          kind: barModel
          title: The height in inches
          bars:
            - label: 5 feet 6 inches
              parts:
                - { size: 12, label: '12', tone: cool }
                - { size: 12, label: '12', tone: cool }
                - { size: 12, label: '12', tone: cool }
                - { size: 12, label: '12', tone: cool }
                - { size: 12, label: '12', tone: cool }
                - { size: 6, label: '6' }
        steps:
          - 'Change the feet: 5 × 12 = 60.'
          - 'Add the extra inches: 60 + 6 = 66.'
          - 'Change to centimetres: 66 × 2.5 = 165.'
        result: The patient is about 165 cm tall.
      - type: question
        tryIt: true
        questionIds: [height]
      - type: question
        questionIds: [height, weight-limit, fuel-cost]
      - type: recap
        points:
          - Change everything to the smaller imperial unit.
          - Then use the conversion factor.

  - id: graphs
    title: Read a conversion graph
    askedAs: read off the graph, line
    blocks:
      - type: explanation
        heading: Go to the line, then turn
        text: |-
          A **conversion graph** has one unit along the bottom and another up the side. These two scales are the **axes**. A straight line links equal amounts.

          Find your number on its own axis. Move straight to the line. Then turn and move straight to the other axis. Check what each step on that axis is worth.

          Your number may be too large for the graph. If the line starts at zero on both axes, read a smaller amount and multiply. For 100 miles, read 10 miles and multiply by 10.
        plain:
          - A conversion graph has two scales called axes. Each shows one unit.
          - A straight line links equal amounts.
          - Find your number on its axis. Move straight to the line.
          - Turn and move straight to the other axis. Check what each step is worth.
          - If the line starts at zero on both axes, you can read a smaller amount and multiply.
          - For 100 miles, read 10 miles and multiply by 10.
        anotherWay: Think of a ruler with inches on one edge and centimetres on the other. You find a length on one edge and look across. A conversion graph does the same job. Its line shows you where to look across.
      - type: example
        heading: Read miles as kilometres
        situation: Stefan drives a lorry from Dover. He uses a graph to change 15 miles into kilometres.
        diagram:
          kind: plot
          title: Miles and kilometres
          xLabel: Miles
          yLabel: Kilometres
          points:
            - x: 15
              y: 24
              label: 24 km
          line:
            - x: 0
              y: 0
            - x: 25
              y: 40
        steps:
          - Find 15 on the miles axis, along the bottom.
          - Move straight up to the line.
          - Move straight across to the kilometres axis.
          - Read the number there. It is 24.
        result: 15 miles is about 24 km.
      - type: question
        tryIt: true
        questionIds:
          - try2
      - type: question
        questionIds:
          - q3
          - q5
          - q8
          - q9
          - mark-graph
          - beyond-graph
      - type: recap
        points:
          - Start on the axis for the unit that you know.
          - Go to the line, then to the other axis.
          - For a large amount, read a smaller one and multiply.

questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each amount to the equal amount.
    noCalculator: true
    pairs:
      - left: 2 m
        right: 200 cm
      - left: 2 km
        right: 2,000 m
      - left: 0.2 m
        right: 20 cm
      - left: 0.2 km
        right: 200 m
    explanation: Multiply metres by 100 to get centimetres. Multiply kilometres by 1,000 to get metres.
    hints:
      - Each amount changes to a smaller unit.
      - 1 m is 100 cm. 1 km is 1,000 m.
      - 0.2 × 100 = 20, and 0.2 × 1,000 = 200.
    scaffold:
      diagram:
        kind: steps
        title: From large units to small
        steps:
          - label: Kilometres
            detail: × 1,000 gives metres
          - label: Metres
            detail: × 100 gives centimetres
      steps:
        - Look at the unit of each amount.
        - Multiply by the number for that unit.

  - id: q2
    type: number
    difficulty: 1
    prompt: A photo is 4 inches wide. How wide is it in centimetres? Use 1 inch = 2.5 cm.
    noCalculator: true
    answer: 10
    unit: cm
    mistakes:
      - value: 1.6
        feedback: You divided. A smaller unit needs a larger number.
      - value: 6.5
        feedback: You added. Each of the 4 inches is 2.5 cm.
    sum: 4 * 2.5
    explanation: Each inch is 2.5 cm. Then 4 × 2.5 = 10 cm.
    hints:
      - Centimetres are smaller, so there will be more of them.
      - Multiply by the conversion factor.
      - Two inches make 5 cm. Double that.
    scaffold:
      diagram:
        kind: barModel
        title: The same width
        bars:
          - label: Inches
            parts:
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '1'
                tone: cool
          - label: Centimetres
            parts:
              - size: 1
                label: '2.5'
                tone: cool
              - size: 1
                label: '2.5'
                tone: cool
              - size: 1
                label: '2.5'
                tone: cool
              - size: 1
                label: '2.5'
                tone: cool
      steps:
        - Add two blocks of 2.5.
        - Double that for all four blocks.

  - id: q3
    type: chooseOne
    difficulty: 1
    prompt: Use the graph. About how many kilometres is 10 miles?
    diagram:
      kind: plot
      title: Miles and kilometres
      xLabel: Miles
      yLabel: Kilometres
      points:
        - x: 5
          y: 8
        - x: 10
          y: 16
        - x: 15
          y: 24
        - x: 20
          y: 32
      line:
        - x: 0
          y: 0
        - x: 25
          y: 40
    options:
      - text: 6 km
        feedback: That changes 10 km into miles. Start on the miles axis.
      - text: 16 km
        right: true
      - text: 10 km
        feedback: A mile is longer than a kilometre, so the numbers differ.
      - text: 24 km
        feedback: That is the reading for 15 miles.
    explanation: Go up from 10 miles to the line, then across. You reach 16 km.
    hints:
      - Start on the miles axis.
      - Go up from 10 to the line, then across.
      - The reading is a little more than 15.
    scaffold:
      diagram:
        kind: steps
        title: Read the graph
        steps:
          - label: Start
            detail: 10 on the miles axis
          - label: Go up
            detail: Stop at the line
          - label: Go across
            detail: Read the kilometres
      steps:
        - Put your finger on 10 miles.
        - Trace up to the line and across.

  - id: q4
    type: number
    difficulty: 2
    prompt: A suitcase weighs 44 lb. What is that in kilograms? Use 1 kg = 2.2 lb.
    answer: 20
    unit: kg
    mistakes:
      - value: 96.8
        feedback: You multiplied. A larger unit needs a smaller number.
      - value: 41.8
        feedback: You subtracted. Divide by the conversion factor.
    sum: '44 / 2.2'
    explanation: Kilograms are larger than pounds, so divide. 44 ÷ 2.2 = 20 kg.
    hints:
      - Kilograms are larger, so there will be fewer of them.
      - Find how many groups of 2.2 make 44.
      - Work out 44 ÷ 2.2.
    scaffold:
      diagram:
        kind: comparison
        title: Which way?
        columns:
          - heading: kg to lb
            points:
              - Multiply by 2.2
          - heading: lb to kg
            points:
              - Divide by 2.2
      steps:
        - Which unit do you start with?
        - Use the rule for that direction.

  - id: q5
    type: number
    difficulty: 2
    prompt: The graph converts gallons to litres. A tank holds 18 litres. Use the graph to find how many gallons that is.
    diagram:
      kind: plot
      title: Gallons and litres
      xLabel: Gallons
      yLabel: Litres
      points:
        - x: 2
          y: 9
        - x: 4
          y: 18
        - x: 6
          y: 27
      line:
        - x: 0
          y: 0
        - x: 6
          y: 27
    answer: 4
    tolerance: 0.1
    unit: gallons
    mistakes:
      - value: 81
        feedback: That changes 18 gallons into litres. Start on the litres axis.
    sum: '18 / 4.5'
    explanation: Find 18 litres on the side axis. Go across to the line, then down. You reach 4 gallons.
    hints:
      - You know the litres, so start on that axis.
      - Go across from 18 to the line, then down.
      - 9 litres is 2 gallons. You have twice that.
    scaffold:
      diagram:
        kind: steps
        title: Read the graph
        steps:
          - label: Start
            detail: 18 on the litres axis
          - label: Go across
            detail: Stop at the line
          - label: Go down
            detail: Read the gallons
      steps:
        - Put your finger on 18 litres.
        - Trace across to the line and down.

  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: A café uses 8 pints of milk. How many litres is that? Use 1 pint = 568 ml.
    options:
      - text: 45.44 litres
        feedback: A litre is 1,000 ml, not 100 ml.
      - text: 71 litres
        feedback: You divided 568 by 8. Each of the 8 pints is 568 ml.
      - text: 4.544 litres
        right: true
      - text: 4,544 litres
        feedback: That is the number of millilitres.
    sum: 8 * 568 / 1000
    explanation: 8 × 568 = 4,544 ml. Divide by 1,000 to get 4.544 litres.
    hints:
      - Find the amount in millilitres first.
      - Multiply by 568. Then change millilitres to litres.
      - Divide 4,544 by 1,000.
    scaffold:
      diagram:
        kind: steps
        title: Two conversions
        steps:
          - label: Pints
            detail: '8'
          - label: Millilitres
            detail: Multiply by 568
          - label: Litres
            detail: Divide by 1,000
      steps:
        - Change the pints to millilitres.
        - Change the millilitres to litres.

  - id: q7
    type: number
    difficulty: 3
    prompt: A van is 6 feet 8 inches tall. What is its height in metres? Use 1 foot = 12 inches and 1 inch = 2.5 cm.
    answer: 2
    unit: m
    mistakes:
      - value: 200
        feedback: That is in centimetres. Divide by 100.
      - value: 1.8
        feedback: Include the extra 8 inches.
      - value: 1.7
        feedback: 6 feet 8 inches is not 68 inches. Each foot is 12 inches.
    sum: (6 * 12 + 8) * 2.5 / 100
    explanation: 6 × 12 + 8 = 80 inches. Then 80 × 2.5 = 200 cm, which is 2 m.
    hints:
      - Change the whole height to inches first.
      - Go from inches to centimetres, then to metres.
      - The van is 80 inches tall, which is 200 cm.
    scaffold:
      diagram:
        kind: steps
        title: Three conversions
        steps:
          - label: Inches
            detail: 6 × 12, then add 8
          - label: Centimetres
            detail: Multiply by 2.5
          - label: Metres
            detail: Divide by 100
      steps:
        - Find the total inches.
        - Change them to centimetres.
        - Change the centimetres to metres.

  - id: q8
    type: number
    difficulty: 3
    prompt: A road sign in France says 240 km. Use the graph to change this to miles.
    diagram:
      kind: plot
      title: Miles and kilometres
      xLabel: Miles
      yLabel: Kilometres
      points:
        - x: 5
          y: 8
        - x: 10
          y: 16
        - x: 15
          y: 24
        - x: 20
          y: 32
      line:
        - x: 0
          y: 0
        - x: 25
          y: 40
    answer: 150
    tolerance: 5
    unit: miles
    mistakes:
      - value: 384
        feedback: That changes 240 miles into kilometres.
      - value: 15
        feedback: That is 24 km. Now multiply by 10.
    sum: 240 / 24 * 15
    explanation: The graph shows that 24 km is 15 miles. 240 km is ten times as far, so it is 150 miles.
    hints:
      - 240 is too large for the graph.
      - Read a tenth of the distance, then multiply by 10.
      - 24 km is 15 miles.
    scaffold:
      diagram:
        kind: steps
        title: Use a smaller amount
        steps:
          - label: Make it smaller
            detail: 240 km ÷ 10
          - label: Read the graph
            detail: Kilometres to miles
          - label: Make it larger
            detail: Multiply by 10
      steps:
        - Find one tenth of 240 km.
        - Read that distance in miles.
        - Multiply your reading by 10.

  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: A farmer needs 30 gallons of fuel. It costs £1.40 a litre. Use the graph to find the total cost.
    diagram:
      kind: plot
      title: Gallons and litres
      xLabel: Gallons
      yLabel: Litres
      points:
        - x: 2
          y: 9
        - x: 4
          y: 18
        - x: 6
          y: 27
      line:
        - x: 0
          y: 0
        - x: 6
          y: 27
    options:
      - text: £189
        right: true
      - text: £42
        feedback: That is the cost of 30 litres, not 30 gallons.
      - text: £135
        feedback: 135 is the number of litres. Each costs £1.40.
      - text: £18.90
        feedback: That is the cost of 3 gallons.
    sum: 30 * 4.5 * 1.4
    explanation: 2 gallons is 9 litres, so 30 gallons is 15 × 9 = 135 litres. Then 135 × 1.40 = £189.
    hints:
      - The price is for litres, so convert first.
      - Read 2 gallons and multiply by 15. Then find the cost.
      - Work out 135 × 1.40.
    scaffold:
      diagram:
        kind: steps
        title: Gallons to cost
        steps:
          - label: Read the graph
            detail: 2 gallons in litres
          - label: Make it larger
            detail: 30 gallons is 15 times that
          - label: Find the cost
            detail: £1.40 for each litre
      steps:
        - Find the litres in 2 gallons.
        - Multiply by 15.
        - Multiply by the price.

  - id: try1
    type: number
    difficulty: 1
    prompt: A hand is 20 cm long. Use 1 inch = 2.5 cm. How long is the hand in inches?
    answer: 8
    unit: inches
    sum: 20 / 2.5
    mistakes:
      - value: 50
        feedback: An inch is longer than a centimetre, so you need fewer of them. Divide.
    explanation: 20 ÷ 2.5 = 8 inches. The number of inches is smaller than the number of centimetres.
    hints:
      - You need fewer inches than centimetres.
      - Find how many times 2.5 fits into 20.
      - 10 cm is 4 inches. Double that.
    scaffold:
      diagram:
        kind: barModel
        title: Lengths
        bars:
          - label: The hand
            parts:
              - size: 20
                label: 20 cm
                tone: cool
          - label: 2 inches
            parts:
              - size: 5
                label: 5 cm
                tone: good
      steps:
        - Count how many short bars fit along the hand.
        - Each one is 2 inches.

  - id: try2
    type: number
    difficulty: 1
    prompt: This graph converts kilograms to pounds. Go up from 5 kg to the line, then across. About how many pounds is 5 kg?
    tolerance: 0.5
    diagram:
      kind: plot
      title: Kilograms and pounds
      xLabel: Kilograms
      yLabel: Pounds
      points:
        - x: 10
          y: 22
          label: 22 lb
      line:
        - x: 0
          y: 0
        - x: 10
          y: 22
    answer: 11
    unit: lb
    sum: 22 / 10 * 5
    mistakes:
      - value: 22
        feedback: That is 10 kg. Start from 5 kg.
    explanation: 5 kg is half of 10 kg, so it is half of 22 lb. That is 11 lb.
    hints:
      - Find 5 on the bottom axis.
      - 5 kg is halfway along the line.
      - Find half of 22.
    scaffold:
      diagram:
        kind: barModel
        title: The same weight
        bars:
          - label: Kilograms
            parts:
              - size: 11
                label: 5 kg
                tone: cool
              - size: 11
                label: 5 kg
                tone: cool
          - label: Pounds
            parts:
              - size: 22
                label: 22 lb
                tone: good
      steps:
        - Both bars show 10 kg.
        - Find half of the pounds.

templates:
  - id: to-metric
    difficulty: 1
    rows: |
      work | thing | old | one | unit | k | n
      construction engineering | A pipe measures | inches | inch | cm | 2.54 | 6..48
      retail business | A delivery route is | miles | mile | km | 1.6 | 12..95
      food care | An urn holds | pints | pint | litres | 0.57 | 8..36
      land | A water tank holds | gallons | gallon | litres | 4.5 | 12..80
    prompt: $thing $n $old. $name uses 1 $one = $k $unit. What is the amount in $unit?
    unit: $unit
    working:
      - Find what each $one is worth: k
      - Multiply by the number of $old: n * k
    mistakes:
      - n / k: wrong-way

  - id: to-kilos
    difficulty: 2
    rows: |
      thing
      suitcase
      dog
      sack of flour
      toolbox
    let: kg = 8..32 by 0.5; lb = kg * 2.2
    prompt: An old scale shows that a $thing weighs $lb lb. $name uses 1 kg = 2.2 lb. What is the weight in kilograms?
    unit: kg
    working:
      - A kilogram is heavier than a pound, so expect a smaller number
      - Divide by the factor: lb / 2.2
    mistakes:
      - lb * 2.2: wrong-way

  - id: height
    difficulty: 2
    rows: |
      work | thing | ft
      care | A patient | 5..5
      construction | A doorway | 6..7
      land | A hedge | 3..8
      retail | A shelf unit | 3..6
      sport | A player | 5..6
    let: inch = 1..11
    prompt: $thing is $ft feet $count(inch, inch) tall. There are 12 inches in a foot. $name uses 1 inch = 2.54 cm. What is the height in centimetres?
    unit: cm
    working:
      - Change it all to inches: all = ft * 12 + inch
      - Change to centimetres: all * 2.54
    mistakes:
      - (ft + inch / 10) * 12 * 2.54: as-decimal
    picture:
      kind: barModel
      title: The height in inches
      bars: [{ label: 'Feet, then inches', parts: [{ repeat: ft, size: 12, label: '12', tone: cool }, { size: $inch, label: $inch }] }]

  - id: weight-limit
    type: parts
    difficulty: 3
    let: st = 13..18; lb = 1..13; all = st * 14 + lb; kg = round(all / 2.2, 1); e = [-5, 5]; limit = round(kg / 5) * 5 + e
    prompt: A zip wire has a weight limit of $limit kg. A customer weighs $st stone $lb lb. Use 1 stone = 14 lb and 1 kg = 2.2 lb.
    working:
      - Change it all to pounds: all = st * 14 + lb
      - Divide to get kilograms: all / 2.2
      - Compare with the limit: $kg kg is $if(kg < limit, under, over) it
    parts:
      - prompt: What is the weight in pounds?
        answer: all
        unit: lb
        method: true
      - prompt: What is it in kilograms, to one decimal place?
        answer: kg
        unit: kg
        carry: round(a / 2.2, 1)
        mistakes:
          - all * 2.2: wrong-way
      - type: chooseOne
        prompt: Is the customer within the limit?
        options:
          - $if(kg < limit, Yes, No)
          - $if(kg < limit, No, Yes): Compare the two weights in kilograms.

  - id: fuel-cost
    difficulty: 3
    marks: 2
    let: mpg = [30, 35, 40, 45]; g = 4..12 by 2; miles = mpg * g; p = £1.36..1.58 by 0.02
    prompt: $name will drive $miles miles. The van does $mpg miles on a gallon. Fuel costs $p a litre. Use 1 gallon = 4.5 litres. What will the fuel cost?
    unit: £
    working:
      - Find the gallons: g = miles / mpg
      - Change to litres: l = g * 4.5
      - Multiply by the price: l * p
    mistakes:
      - g * p: The price is for a litre. Change the gallons to litres first.

  - id: mark-graph
    type: plot
    difficulty: 1
    noCalculator: true
    rows: |
      trip
      A cycle route
      A bus route
      A delivery
      A river trip
      A coast path
    let: m = 10..45 by 5; km = m * 1.6
    prompt: $trip is $m miles long. Every 5 miles is about 8 km. Mark the point for this distance on $name's conversion graph.
    x: [0, 50, 5]
    y: [0, 80, 8]
    axes: [Miles, Kilometres]
    given: (0, 0) (5, 8)
    answer: ($m, $km)
    hints:
      - Find the miles along the bottom.
      - Count how many lots of 5 miles that is.
      - Go up 8 km for each of them.
    explanation: $m miles is $(m / 5) lots of 5 miles. So go up $(m / 5) lots of 8 km, to $km km.

  - id: beyond-graph
    difficulty: 2
    noCalculator: true
    rows: |
      old | unit | x | y
      gallons | litres | 10 | 45
      inches | centimetres | 10 | 25
      miles | kilometres | 25 | 40
    let: k = 3..12; n = y * k
    prompt: $name needs to change $n $unit to $old. Use the marked point on the graph. What is the answer?
    diagram: { kind: plot, title: A conversion graph, xLabel: $Old, yLabel: $Unit, points: 'A($x,$y)', line: '(0,0) ($x,$y)' }
    unit: $old
    working:
      - Read the marked point: $y $unit is $x $old
      - Find how many of those you have: k = n / y
      - Multiply: k * x
    mistakes:
      - n / x * y: wrong-axis

sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: A bag of rice weighs 2.5 kg. How many grams is that?
    noCalculator: true
    options:
      - text: 250 g
        feedback: A kilogram is 1,000 g, not 100 g.
      - text: 2,005 g
        feedback: 0.5 kg is 500 g, not 5 g.
      - text: 25,000 g
        feedback: That is 25 kg.
      - text: 2,500 g
        right: true
    sum: 2.5 * 1000
    explanation: Each kilogram is 1,000 g. So 2.5 kg is 2,500 g.
    hints:
      - Recall the grams in one kilogram.
      - Multiply by 2.5.
      - Work out 2.5 × 1,000.
    scaffold:
      diagram:
        kind: barModel
        title: The bag
        bars:
          - label: 2.5 kg
            parts:
              - size: 1
                label: 1 kg
                tone: cool
              - size: 1
                label: 1 kg
                tone: cool
              - size: 0.5
                label: '0.5'
                tone: cool
      steps:
        - Recall the grams in one kilogram.
        - Multiply by 2.5.

  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A rug is 150 cm long. How many feet is that? Use 1 foot = 30 cm.
    options:
      - text: 4,500 feet
        feedback: A larger unit needs a smaller number, so divide.
      - text: 5 feet
        right: true
      - text: 120 feet
        feedback: You subtracted. Divide by the factor.
      - text: 50 feet
        feedback: You divided by 3, not 30.
    sum: '150 / 30'
    explanation: 150 ÷ 30 = 5 feet.
    hints:
      - Decide whether there will be more feet or fewer.
      - Find how many lengths of 30 cm fit.
      - Work out 150 ÷ 30.
    scaffold:
      diagram:
        kind: barModel
        title: How many fit?
        bars:
          - label: Rug
            parts:
              - size: 150
                label: 150 cm
                tone: cool
          - label: One foot
            parts:
              - size: 30
                label: '30'
                tone: cool
      steps:
        - Decide whether there will be more feet or fewer.
        - Find how many lengths of 30 cm fit.

  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A straight conversion graph starts at zero. It shows that 4 ounces is 112 g. What does it show for 10 ounces?
    options:
      - text: 118 g
        feedback: Six more ounces is much more than 6 g.
      - text: 1,120 g
        feedback: 112 g is four ounces, not one.
      - text: 280 g
        right: true
      - text: 224 g
        feedback: That is 8 ounces.
    sum: 112 / 4 * 10
    explanation: One ounce is 112 ÷ 4 = 28 g. Ten ounces is 280 g.
    hints:
      - Find the grams in one ounce.
      - Multiply by 10.
      - One ounce is 28 g.
    scaffold:
      diagram:
        kind: barModel
        title: One block is one ounce
        bars:
          - label: 112 g
            parts:
              - size: 1
                label: ''
                tone: neutral
              - size: 1
                label: ''
                tone: neutral
              - size: 1
                label: ''
                tone: neutral
              - size: 1
                label: ''
                tone: neutral
          - label: 10 ounces
            parts:
              - size: 1
                label: '?'
                tone: caution
              - size: 1
                label: '?'
                tone: caution
              - size: 1
                label: '?'
                tone: caution
              - size: 1
                label: '?'
                tone: caution
              - size: 1
                label: '?'
                tone: caution
              - size: 1
                label: '?'
                tone: caution
              - size: 1
                label: '?'
                tone: caution
              - size: 1
                label: '?'
                tone: caution
              - size: 1
                label: '?'
                tone: caution
              - size: 1
                label: '?'
                tone: caution
      steps:
        - Find the grams in one ounce.
        - Multiply by 10.

  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A hoist can lift 120 kg. How many sacks of 33 lb can it lift at once? Use 1 kg = 2.2 lb.
    options:
      - text: 8 sacks
        right: true
      - text: 15 sacks
        feedback: 15 is the weight of one sack in kilograms.
      - text: 3 sacks
        feedback: The sacks are in pounds. Convert first.
      - text: 1 sack
        feedback: Divide by 2.2 to change pounds to kilograms.
    sum: 120 / (33 / 2.2)
    explanation: Each sack is 33 ÷ 2.2 = 15 kg. Then 120 ÷ 15 = 8 sacks.
    hints:
      - Change one sack to kilograms.
      - Count the sacks that fit within the limit.
      - Each sack is 15 kg.
    scaffold:
      diagram:
        kind: barModel
        title: How many fit?
        bars:
          - label: Limit
            parts:
              - size: 120
                label: 120 kg
                tone: cool
          - label: One sack
            parts:
              - size: 15
                label: '?'
                tone: caution
      steps:
        - Change one sack to kilograms.
        - Count the sacks that fit within the limit.
  - id: s5
    type: match
    difficulty: 1
    prompt: Match each length to the same length in metres.
    pairs:
      - 45 cm: 0.45 m
      - 4,500 mm: 4.5 m
      - 0.45 km: 450 m
      - 45 mm: 0.045 m
    explanation: A metre is 100 cm or 1,000 mm. A kilometre is 1,000 m.
  - id: s6
    type: match
    difficulty: 3
    prompt: Match each distance to its equal. Use 5 miles = 8 km.
    pairs:
      - 20 miles: 32 km
      - 40 km: 25 miles
      - 40 miles: 64 km
      - 20 km: 12.5 miles
    explanation: One mile is 1.6 km. Multiply miles by 1.6, and divide kilometres by 1.6.
