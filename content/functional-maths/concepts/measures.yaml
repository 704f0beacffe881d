label: Use compound measures
summary: Calculate with speed, density and rates of pay.
related:
  - units
  - ratio
  - formulae
  - money
requires: [functional-maths-1/time, decimals]
builds: [measure, everyday-maths]

glossary:
  - { word: per, meaning: For each. }
  - { word: average speed, meaning: The whole distance divided by the whole time. }
  - { word: density, meaning: The mass of one unit of volume. }
  - { word: time and a half, meaning: Pay at 1.5 times the usual rate. }

misconceptions:
  - id: minutes-as-decimal
    name: Writing minutes after the decimal point
    repair: An hour has 60 minutes. Divide minutes by 60 to get hours, and multiply by 60 to go back.
  - id: wrong-operation
    name: Multiplying when you need to divide
    repair: Read the unit. Miles per hour is miles ÷ hours. Grams per cm³ is grams ÷ cm³.
  - id: flat-overtime
    name: Paying overtime at the usual rate
    repair: Work out the overtime rate first. Use it only for the extra hours.

lessons:
  - id: speed
    title: Speed, distance and time
    askedAs: how fast, mph, formula triangle, minutes as a decimal
    blocks:
      - type: explanation
        heading: How far in one hour?
        text: |-
          A **compound measure** joins two units. Speed joins distance and time. A speed of 30 miles per hour (mph) means 30 miles in **each** hour.

          - **Speed** = distance ÷ time.
          - **Distance** = speed × time.
          - **Time** = distance ÷ speed.

          For miles per hour, the time must be in hours. An hour has 60 minutes, so divide minutes by 60. Then 15 minutes is 0.25 hours, 30 minutes is 0.5 hours and 45 minutes is 0.75 hours.
        plain:
          - A compound measure joins two units. 30 mph means 30 miles in each hour.
          - Speed is distance ÷ time.
          - Distance is speed × time.
          - Time is distance ÷ speed.
          - For mph, use hours. Divide minutes by 60.
          - 15 minutes is 0.25 hours. 30 minutes is 0.5 hours. 45 minutes is 0.75 hours.
        anotherWay: Draw a journey as a row of boxes. Each box is one hour. Write the speed inside every box. The number of boxes is the time. The total of the numbers in them is the distance.
      - type: diagram
        diagram:
          kind: fraction
          title: Minutes as parts of an hour
          bars:
            - parts: 4
              shaded: 1
              label: 15 minutes is 0.25
            - parts: 4
              shaded: 2
              label: 30 minutes is 0.5
            - parts: 4
              shaded: 3
              label: 45 minutes is 0.75
        caption: An hour has 60 minutes, not 100. So 30 minutes is 0.5 hours, not 0.3.
      - type: example
        heading: Plan a delivery
        situation: Jas is a courier in Coventry. She must drive 100 miles at an average speed of 40 mph. How long will it take?
        diagram:
          kind: barModel
          title: The journey
          bars:
            - label: Miles
              parts:
                - size: 40
                  label: '40'
                  tone: cool
                - size: 40
                  label: '40'
                  tone: cool
                - size: 20
                  label: '20'
                  tone: cool
            - label: Hours
              parts:
                - size: 40
                  label: '1'
                  tone: cool
                - size: 40
                  label: '1'
                  tone: cool
                - size: 20
                  label: '0.5'
                  tone: cool
        steps:
          - Each hour covers 40 miles.
          - 'Time is distance ÷ speed: 100 ÷ 40 = 2.5 hours.'
          - 'Change the 0.5 hours to minutes: 0.5 × 60 = 30.'
        result: The drive takes 2 hours 30 minutes.
      - type: question
        questionIds:
          - q1
          - q4
          - q7
          - q8
          - distance
          - speedometer
      - type: recap
        points:
          - Speed in mph is the miles travelled in one hour.
          - Speed = distance ÷ time.
          - Divide minutes by 60 to get hours.

  - id: journeys
    title: Plan a journey
    askedAs: what time to leave, arrive, how long it takes
    blocks:
      - type: explanation
        heading: Turn the decimal into minutes
        text: |-
          To find how long a journey takes, divide the **distance by the speed**. The answer is in hours, and it often has a decimal.

          The digits after the point are **not minutes**. Multiply that part by 60. So 2.4 hours is 2 hours and 0.4 × 60 minutes. That is 2 hours 24 minutes.

          Add any breaks. Then count on from the start time to find when you arrive. Or count back from the arrival time to find when to leave.
        plain:
          - Divide the distance by the speed. This gives hours.
          - Keep the whole hours.
          - Multiply the decimal part by 60. This gives minutes.
          - Add any breaks.
          - Count on, or count back, on the clock.
        anotherWay: Cut an hour into ten equal slices. Each slice is 6 minutes. So 0.1 hours is 6 minutes, and 0.4 hours is four slices, or 24 minutes.
      - type: example
        heading: When will she arrive?
        situation: Cara leaves at 09:00. She drives 120 miles at an average of 50 mph. When does she arrive?
        diagram:
          kind: barModel
          title: 120 miles
          bars:
            - { label: Miles, parts: [{ size: 50, label: '50' }, { size: 50, label: '50' }, { size: 20, label: '20', tone: cool }] }
            - { label: Time, parts: [{ size: 50, label: 1 hour }, { size: 50, label: 1 hour }, { size: 20, label: 24 min, tone: cool }] }
        steps:
          - 'Find the time in hours: 120 ÷ 50 = 2.4.'
          - 'Change the decimal part: 0.4 × 60 = 24.'
          - Count on 2 hours 24 minutes from 09:00.
        result: She arrives at 11:24.
      - type: question
        tryIt: true
        questionIds: [how-long]
      - type: question
        questionIds: [how-long, leave-by]
      - type: recap
        points:
          - Time is distance divided by speed.
          - Multiply the decimal part by 60 to get minutes.

  - id: rates
    title: Rates of pay and density
    askedAs: hourly wage, overtime, double time, mass
    blocks:
      - type: explanation
        heading: Per means for each one
        text: |-
          A **rate of pay** is the money for each hour. Pay = rate × hours. Overtime at **time and a half** pays 1.5 times the normal rate.

          **Density** is the mass of each unit of volume. Mass is measured in grams or kilograms. Volume is the space that something fills. One cubic centimetre, or 1 cm³, is a cube 1 cm wide. A density of 8 g/cm³ means each of those cubes weighs 8 g.

          - **Density** = mass ÷ volume.
          - **Mass** = density × volume.
          - **Volume** = mass ÷ density.
        plain:
          - Pay is the hourly rate × the hours.
          - Time and a half is 1.5 × the normal rate.
          - Mass is in grams or kilograms. Volume is the space something fills.
          - 1 cm³ is a cube 1 cm wide. A density of 8 g/cm³ means each cube weighs 8 g.
          - Density is mass ÷ volume.
          - Mass is density × volume.
          - Volume is mass ÷ density.
        anotherWay: The unit tells you the sum. Read the word per, or the sloping line, as divide. Pounds per hour is pounds ÷ hours. The unit g/cm³ is grams ÷ cubic centimetres.
      - type: example
        heading: Find the density of a metal
        situation: Nadia works in a metal workshop in Sheffield. A small block has a mass of 40 g and a volume of 5 cm³.
        diagram:
          kind: barModel
          title: Share the mass equally
          bars:
            - label: Volume in cm³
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
            - label: Mass, 40 g
              parts:
                - size: 1
                  label: 8 g
                  tone: cool
                - size: 1
                  label: 8 g
                  tone: cool
                - size: 1
                  label: 8 g
                  tone: cool
                - size: 1
                  label: 8 g
                  tone: cool
                - size: 1
                  label: 8 g
                  tone: cool
        steps:
          - Density is the mass of 1 cm³.
          - The block has 5 of these cubes.
          - 'Share the mass between them: 40 ÷ 5 = 8.'
        result: The density is 8 g/cm³.
      - type: question
        tryIt: true
        questionIds:
          - try1
      - type: question
        questionIds:
          - q2
          - q3
          - q5
          - q6
          - q9
          - density
          - overtime
          - load-limit
      - type: recap
        points:
          - Pay = rate × hours.
          - Time and a half is the rate plus half the rate.
          - Density = mass ÷ volume.

questions:
  - id: q1
    type: number
    difficulty: 1
    prompt: A coach travels 150 miles in 3 hours. What is its average speed?
    noCalculator: true
    answer: 50
    unit: mph
    mistakes:
      - value: 450
        feedback: You multiplied. Divide the distance by the time.
      - value: 0.02
        feedback: Divide the distance by the time, not the time by the distance.
    sum: '150 / 3'
    explanation: Speed is distance ÷ time. 150 ÷ 3 = 50 mph.
    hints:
      - Speed is the distance in one hour.
      - Share the miles equally between the hours.
      - Work out 150 ÷ 3.
    scaffold:
      diagram:
        kind: barModel
        title: The journey
        bars:
          - label: Distance
            parts:
              - size: 150
                label: 150 miles
                tone: cool
          - label: Each hour
            parts:
              - size: 50
                label: '?'
                tone: caution
              - size: 50
                label: '?'
                tone: caution
              - size: 50
                label: '?'
                tone: caution
      steps:
        - Count the hours.
        - Share 150 miles between them.

  - id: q2
    type: match
    difficulty: 1
    prompt: Match each measure to the way you work it out.
    pairs:
      - left: Speed
        right: Distance ÷ time
      - left: Density
        right: Mass ÷ volume
      - left: Hourly rate
        right: Pay ÷ hours
      - left: Journey time
        right: Distance ÷ speed
    explanation: Speed is distance for each hour. Density is mass for each unit of volume. An hourly rate is pay for each hour. Time is distance divided by speed.
    hints:
      - Think about the unit of each measure.
      - The word per means divide.
      - Miles per hour is miles ÷ hours.

  - id: q3
    type: number
    difficulty: 1
    prompt: Leon earns £13 an hour. How much does he earn in 6 hours?
    noCalculator: true
    answer: 78
    unit: £
    mistakes:
      - value: 19
        feedback: You added. He earns £13 in each of the 6 hours.
      - value: 63
        feedback: Multiply the 3 by 6 as well.
    sum: 13 * 6
    explanation: 10 × 6 = 60 and 3 × 6 = 18. He earns £78.
    hints:
      - He earns the same amount each hour.
      - Multiply the rate by the hours.
      - Add 10 × 6 and 3 × 6.
    scaffold:
      diagram:
        kind: barModel
        title: Six hours
        bars:
          - label: Pay
            parts:
              - size: 13
                label: £13
                tone: cool
              - size: 13
                label: £13
                tone: cool
              - size: 13
                label: £13
                tone: cool
              - size: 13
                label: £13
                tone: cool
              - size: 13
                label: £13
                tone: cool
              - size: 13
                label: £13
                tone: cool
      steps:
        - Find six groups of £10.
        - Find six groups of £3.
        - Add them.

  - id: q4
    type: chooseOne
    difficulty: 2
    prompt: A cyclist rides at 12 mph for 1 hour 30 minutes. How far does she ride?
    noCalculator: true
    options:
      - text: 15.6 miles
        feedback: 1 hour 30 minutes is 1.5 hours, not 1.3.
      - text: 8 miles
        feedback: You divided. Distance is speed × time.
      - text: 12 miles
        feedback: Include the last 30 minutes.
      - text: 18 miles
        right: true
    sum: 12 * 1.5
    explanation: She rides 12 miles in the hour and 6 miles in the half hour. That makes 18 miles.
    hints:
      - 30 minutes is half an hour.
      - Find the distance for the hour, then for the half hour.
      - Add 12 and half of 12.
    scaffold:
      diagram:
        kind: barModel
        title: The ride
        bars:
          - label: Time
            parts:
              - size: 60
                label: 1 hour
                tone: cool
              - size: 30
                label: 30 min
                tone: cool
          - label: Distance
            parts:
              - size: 60
                label: 12 miles
                tone: cool
              - size: 30
                label: '?'
                tone: caution
      steps:
        - Find the distance in half an hour.
        - Add the distance in the first hour.

  - id: q5
    type: number
    difficulty: 2
    prompt: A block of wood has a mass of 360 g and a volume of 600 cm³. What is its density?
    answer: 0.6
    unit: g/cm³
    mistakes:
      - value: 1.67
        feedback: You divided the volume by the mass. Start with the mass.
      - value: 216000
        feedback: You multiplied. Density is mass ÷ volume.
    sum: '360 / 600'
    explanation: Density is mass ÷ volume. 360 ÷ 600 = 0.6 g/cm³.
    hints:
      - The unit tells you the sum.
      - Divide the grams by the cubic centimetres.
      - Work out 360 ÷ 600. It is less than 1.
    scaffold:
      diagram:
        kind: steps
        title: The mass of one cube
        steps:
          - label: 600 cm³
            detail: 360 g
          - label: 1 cm³
            detail: Divide by 600
      steps:
        - Start with the mass.
        - Share it between all the cubic centimetres.

  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Which job pays the most for each hour?
    options:
      - text: £112 for 8 hours
        feedback: This is £14 an hour. Another job pays more.
      - text: £90 for 6 hours
        right: true
      - text: £135 for 10 hours
        feedback: This is the largest total, but only £13.50 an hour.
      - text: £58 for 4 hours
        feedback: This is £14.50 an hour. Another job pays more.
    explanation: £90 for 6 hours is £15 an hour. The others pay £14, £13.50 and £14.50 an hour.
    hints:
      - The largest total may not be the best rate.
      - Divide each amount by its hours.
      - The best rate is £15 an hour.
    scaffold:
      diagram:
        kind: barModel
        title: One block is one hour
        bars:
          - label: £58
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
          - label: £90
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
          - label: £112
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
          - label: £135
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
        - Share each amount between its hours.
        - Compare the four rates.

  - id: q7
    type: number
    difficulty: 3
    prompt: A train travels 54 miles in 45 minutes. What is its average speed in miles per hour?
    answer: 72
    unit: mph
    mistakes:
      - value: 1.2
        feedback: That is miles per minute. Multiply by 60.
      - value: 120
        feedback: 45 minutes is 0.75 hours, not 0.45.
      - value: 40.5
        feedback: Divide the distance by the time. Do not multiply.
    sum: 54 / (45 / 60)
    explanation: 45 minutes is 0.75 hours. Then 54 ÷ 0.75 = 72 mph.
    hints:
      - How far would it go in a whole hour?
      - Change the minutes to hours, then divide.
      - Work out 54 ÷ 0.75.
    scaffold:
      diagram:
        kind: fraction
        title: One hour
        bars:
          - parts: 4
            shaded: 3
            label: 45 minutes covers 54 miles
      steps:
        - Share 54 miles between the 3 shaded quarters.
        - Find the distance for all 4 quarters.

  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: 'A nurse must reach a clinic by 10:00. It is 50 miles away. Her average speed is 40 mph. What is the latest time she can leave?'
    options:
      - text: '08:35'
        feedback: 1.25 hours is 1 hour 15 minutes, not 1 hour 25 minutes.
      - text: '09:12'
        feedback: You divided speed by distance. Use distance ÷ speed.
      - text: '09:00'
        feedback: One hour covers only 40 miles.
      - text: '08:45'
        right: true
    explanation: '50 ÷ 40 = 1.25 hours, which is 1 hour 15 minutes. Counting back from 10:00 gives 08:45.'
    hints:
      - Find how long the drive takes.
      - Divide distance by speed. Change the decimal part to minutes.
      - 'Count back 1 hour 15 minutes from 10:00.'
    scaffold:
      diagram:
        kind: barModel
        title: The drive
        bars:
          - label: Miles
            parts:
              - size: 40
                label: '40'
                tone: cool
              - size: 10
                label: '10'
                tone: cool
          - label: Time
            parts:
              - size: 40
                label: 1 hour
                tone: cool
              - size: 10
                label: '?'
                tone: caution
      steps:
        - What fraction of an hour do the last 10 miles take?
        - Change that to minutes.
        - 'Count the whole time back from 10:00.'

  - id: q9
    type: number
    difficulty: 3
    prompt: Fatima earns £14 an hour for the first 35 hours of a week. Extra hours are paid at time and a half. What is her pay for a 39-hour week?
    answer: 574
    unit: £
    mistakes:
      - value: 546
        feedback: The 4 extra hours have a higher rate.
      - value: 819
        feedback: Only the extra hours are paid at time and a half.
      - value: 518
        feedback: Time and a half is £21 an hour, not £7.
    sum: 35 * 14 + (39 - 35) * 14 * 1.5
    explanation: Normal pay is 35 × 14 = £490. The 4 extra hours at £21 make £84. The total is £574.
    hints:
      - Split the hours into normal and extra.
      - The extra hours are paid at 1.5 × £14.
      - Add 35 × 14 and 4 × 21.
    scaffold:
      diagram:
        kind: comparison
        title: Two kinds of hours
        columns:
          - heading: Normal
            points:
              - 35 hours
              - £14 each
          - heading: Extra
            points:
              - 39 − 35 hours
              - 1.5 × £14 each
      steps:
        - Find the normal pay.
        - Find the extra hours and their rate.
        - Add the two amounts of pay.

  - id: try1
    type: number
    difficulty: 1
    prompt: You earn £14 an hour. You work 10 normal hours, and 2 hours at time and a half. Work out each part. What is your total pay?
    answer: 182
    unit: £
    sum: 10 * 14 + 2 * 21
    mistakes:
      - value: 168
        feedback: The 2 extra hours are paid at a higher rate.
      - value: 196
        feedback: That is double time. Time and a half adds half of £14.
    explanation: Normal pay is 10 × 14 = £140. The overtime rate is 14 + 7 = £21, so overtime pay is £42. The total is £182.
    hints:
      - Time and a half is the normal rate, plus half of it.
      - Normal pay is 10 × £14. Overtime is 2 × £21.
      - Add £140 and £42.
    scaffold:
      diagram:
        kind: barModel
        title: Pay for one hour
        bars:
          - label: Normal
            parts:
              - size: 14
                label: £14
                tone: cool
          - label: Overtime
            parts:
              - size: 14
                label: £14
                tone: cool
              - size: 7
                label: £7
                tone: good
      steps:
        - Find the pay for 10 normal hours.
        - Find the pay for 2 hours of overtime.
        - Add them.

templates:
  - id: distance
    difficulty: 1
    noCalculator: true
    let: v = 24..64 by 4; hr = 1..3; m = [15, 30, 45]; t = hr + m / 60
    prompt: $name drives for $duration(hr * 60 + m) at an average speed of $v mph. How far does $he go?
    unit: miles
    working:
      - Write the time in hours: t
      - Multiply the speed by the time: v * t
    mistakes:
      - v * (hr + m / 100): minutes-as-decimal
    picture:
      kind: barModel
      title: Miles in each hour
      bars: [{ label: The journey, parts: [{ repeat: hr, size: 60, label: $v, tone: cool }, { size: $m, label: '?' }] }]

  - id: speedometer
    type: scale
    difficulty: 2
    noCalculator: true
    let: v = 20..70 by 5; m = [12, 15, 20, 30, 90]; d = v * m / 60
    if: d % 1 = 0
    prompt: $name drives $d miles in $m minutes. Show the average speed on the dial.
    look: dial
    to: 80
    step: 5
    labels: 10
    unit: mph
    working:
      - Write the time as a fraction of an hour: $frac(m / 60)
      - Scale the distance to one whole hour: $d ÷ $m × 60 = $answer mph
    answer: v

  - id: how-long
    type: time
    difficulty: 2
    let: v = [30, 40, 50]; hr = 1..3; k = 1..9; t = hr + k / 10; d = v * t
    prompt: $name travels $d miles at an average speed of $v mph. How long does it take? Give hours and minutes.
    answer: $duration(t * 60)
    form: mixed
    working:
      - Divide the distance by the speed: t = d / v
      - Change the decimal part to minutes: $(k / 10) × 60 = $(k * 6)
      - Write the hours and minutes: $answer
    mistakes:
      - $duration(hr * 60 + k * 10): minutes-as-decimal
      - $duration(hr * 60 + k): minutes-as-decimal

  - id: leave-by
    type: parts
    difficulty: 3
    rows: |
      work | place
      construction | a site
      care | a training day
      retail food | a warehouse
      business digital | a meeting
      arts sport | an event
    let: v = [40, 48, 56]; t = 1.25..3.25 by 0.5; d = v * t; rest = [20, 25, 35]; due = 10:00..14:30 by 30; mins = t * 60
    prompt: $name must reach $place by $due. It is $d miles away. $He will average $v mph, and also stop for $rest minutes.
    working:
      - Divide the distance by the speed: t = d / v
      - Change to minutes: mins = t * 60
      - Add the stop: all = mins + rest
      - Count back from the arrival time: $time(due - all)
    parts:
      - prompt: How many minutes will $he be driving?
        answer: mins
        unit: minutes
        marks: 2
        mistakes:
          - floor(t) * 60 + t % 1 * 100: minutes-as-decimal
      - type: time
        prompt: What is the latest time that $he can leave?
        answer: $time(due - all)

  - id: density
    difficulty: 2
    rows: |
      work | thing | d
      engineering | steel block | 7.8
      construction | piece of concrete | 2.4
      arts | block of oak | 0.7
      science | piece of aluminium | 2.7
      food | block of butter | 0.9
    let: v = 120..480 by 20; m = d * v
    prompt: A $thing has a mass of $m g and a volume of $v cm³. What is its density?
    unit: g/cm³
    working:
      - Density is the mass of each cubic centimetre
      - Divide the mass by the volume: m / v
    mistakes:
      - m * v: wrong-operation
      - v / m: That is upside down. Divide the mass by the volume.

  - id: overtime
    difficulty: 3
    marks: 2
    let: rate = £13.2..18.8 by 0.2; base = [35, 36, 37, 38]; extra = 3..9; all = base + extra
    prompt: $name is paid $rate an hour for the first $base hours of a week. Extra hours are paid at time and a half. What does $he earn for $all hours?
    unit: £
    working:
      - Find the basic pay: basic = £base * rate
      - Find the overtime rate: high = £rate * 1.5
      - Find the pay for the extra hours: more = £(all - base) * high
      - Add them: basic + more
    mistakes:
      - all * rate: flat-overtime
      - all * high: flat-overtime
    picture:
      kind: barModel
      title: The week
      bars: [{ label: $all hours, parts: [{ size: $base, label: Usual rate }, { size: $extra, label: × 1.5, tone: cool }] }]

  - id: load-limit
    type: parts
    difficulty: 3
    rows: |
      stuff | d
      sand | 1600
      gravel | 1700
      soil | 1300
    let: v = 0.4..0.95 by 0.05; limit = 800..1200 by 100
    if: v * d != limit
    prompt: $name wants to collect $v m³ of $stuff. Its density is $d kg per m³. The van can carry $limit kg.
    working:
      - Multiply the density by the volume: m = d * v
      - Compare with the limit: it is $if(m < limit, under, over)
    parts:
      - prompt: What is the mass of the $stuff?
        answer: m
        unit: kg
        marks: 2
      - type: chooseOne
        prompt: Can the van carry it in one trip?
        options:
          - $if(m < limit, Yes, No)
          - $if(m < limit, No, Yes): Compare the mass with what the van can carry.

sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: A ferry travels at 20 mph for 4 hours. How far does it go?
    noCalculator: true
    options:
      - text: 5 miles
        feedback: You divided. Distance is speed × time.
      - text: 80 miles
        right: true
      - text: 24 miles
        feedback: You added. It travels 20 miles in each hour.
      - text: 20 miles
        feedback: That is only the first hour.
    sum: 20 * 4
    explanation: Distance is speed × time. 20 × 4 = 80 miles.
    hints:
      - Find the distance in one hour.
      - Multiply by the hours.
      - Work out 20 × 4.
    scaffold:
      diagram:
        kind: barModel
        title: Four hours
        bars:
          - label: Miles
            parts:
              - size: 20
                label: '20'
                tone: cool
              - size: 20
                label: '20'
                tone: cool
              - size: 20
                label: '20'
                tone: cool
              - size: 20
                label: '20'
                tone: cool
      steps:
        - Find the distance in one hour.
        - Multiply by the hours.

  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A cook earns £105 for 7 hours 30 minutes of work. What is the hourly rate?
    options:
      - text: £14.00
        right: true
      - text: £14.38
        feedback: 30 minutes is 0.5 hours, not 0.3.
      - text: £15.00
        feedback: Include the last 30 minutes.
      - text: £13.13
        feedback: Do not round the time up to 8 hours.
    sum: '105 / 7.5'
    explanation: The time is 7.5 hours. 105 ÷ 7.5 = £14.
    hints:
      - Write the time in hours, as a decimal.
      - Divide the pay by the hours.
      - Work out 105 ÷ 7.5.
    scaffold:
      diagram:
        kind: steps
        title: Pay for one hour
        steps:
          - label: Time
            detail: Change it to hours
          - label: Rate
            detail: Share the pay between the hours
      steps:
        - Write the time in hours, as a decimal.
        - Divide the pay by the hours.

  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A piece of glass has a density of 2.5 g/cm³ and a volume of 60 cm³. What is its mass?
    options:
      - text: 24 g
        feedback: You divided. Mass is density × volume.
      - text: 62.5 g
        feedback: You added. Each cubic centimetre weighs 2.5 g.
      - text: 150 g
        right: true
      - text: 120 g
        feedback: Multiply by 2.5, not by 2.
    sum: 2.5 * 60
    explanation: Mass is density × volume. 2.5 × 60 = 150 g.
    hints:
      - Find the mass of 1 cm³.
      - Use it to find the mass of 60 cm³.
      - Work out 2.5 × 60.
    scaffold:
      diagram:
        kind: comparison
        title: Glass
        columns:
          - heading: Volume
            points:
              - 1 cm³
              - 60 cm³
          - heading: Mass
            points:
              - 2.5 g
              - '? g'
      steps:
        - Find the mass of 1 cm³.
        - Use it to find the mass of 60 cm³.

  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A driver covers 90 miles at 60 mph, then 15 miles at 30 mph. How long is the whole journey?
    options:
      - text: 105 minutes
        feedback: The second part is at 30 mph, not 60 mph.
      - text: 140 minutes
        feedback: Do not average the speeds. Find each time separately.
      - text: 120 minutes
        right: true
      - text: 200 minutes
        feedback: An hour has 60 minutes, not 100.
    sum: (90 / 60 + 15 / 30) * 60
    explanation: The first part takes 1.5 hours and the second takes 0.5 hours. That is 2 hours, or 120 minutes.
    hints:
      - Find the time for each part.
      - Add the times and change them to minutes.
      - Add 1.5 hours and 0.5 hours.
    scaffold:
      diagram:
        kind: comparison
        title: Two parts
        columns:
          - heading: First
            points:
              - 90 miles
              - 60 mph
          - heading: Second
            points:
              - 15 miles
              - 30 mph
      steps:
        - Find the time for each part.
        - Add the times and change them to minutes.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each journey to its average speed.
    pairs:
      - 120 miles in 3 hours: 40 mph
      - 30 miles in 30 minutes: 60 mph
      - 75 miles in 1 hour 30 minutes: 50 mph
      - 5 miles in 15 minutes: 20 mph
    explanation: Write the time in hours. Then divide the distance by the time.
  - id: s6
    type: match
    difficulty: 3
    prompt: Match each shift to its hourly rate.
    pairs:
      - £84 for 6 hours: £14
      - £67.50 for 4 hours 30 minutes: £15
      - £36 for 2 hours 15 minutes: £16
      - £104 for 8 hours: £13
    explanation: Divide the pay by the hours. 30 minutes is 0.5 of an hour, and 15 minutes is 0.25.
