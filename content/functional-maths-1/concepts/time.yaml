label: Work with time
summary: Read 12-hour and 24-hour times, change between units of time, and plan with a timetable.
requires: [add-subtract, multiply-divide]
related: [metric-units, fractions]
builds: [everyday-maths]

glossary:
  - { word: am, meaning: From midnight until midday. }
  - { word: pm, meaning: From midday until midnight. }
  - { word: 24-hour clock, meaning: 'A way to write times with four digits and no am or pm, such as 15:30.' }
  - { word: timetable, meaning: A table of times. Each column is usually one journey. }

misconceptions:
  - id: hundred-minutes
    name: Treating an hour as 100 minutes
    repair: An hour has 60 minutes, so times do not work like ordinary numbers. Count to the next whole hour first.
  - id: decimal-hours
    name: Reading a decimal as minutes
    repair: The digits after the point are part of an hour. 0.5 hours is 30 minutes, and 0.25 hours is 15 minutes.
  - id: add-ten
    name: Adding 10 for the 24-hour clock
    repair: Afternoon hours carry on from 12. Add 12 to the hour, so 3 pm is 15:00.

lessons:
  - id: clocks
    title: Read 12-hour and 24-hour times
    askedAs: normal time, army time, take away 12, midnight, midday, quarter to
    blocks:
      - type: explanation
        heading: Two ways to write one time
        text: |-
          On a clock face, the **short hand** shows the hour. The **long hand** shows the minutes. Each number is 5 minutes for the long hand, so count in fives from the top.

          A day has 24 hours, so the short hand goes round twice. Times before midday are **am**. Times after midday are **pm**.

          The **24-hour clock** keeps counting after 12. So 1 pm is 13:00, and 2 pm is 14:00.

          From 1 pm onwards, **add 12** to the hour. To change back, subtract 12. Morning hours keep their number, so 8:30 am is 08:30. Midnight is 00:00.
        plain:
          - The short hand shows the hour.
          - The long hand shows the minutes. Count in fives from the top.
          - Before midday is am. After midday is pm.
          - From 1 pm, add 12 to get the 24-hour time.
          - Subtract 12 to change back.
          - The minutes do not change.
        anotherWay: The 24-hour clock tells you how long it is since midnight. At 3 pm, 12 hours have passed until midday, and then 3 more. That makes 15 hours, so it is 15:00.
      - type: diagram
        diagram:
          kind: table
          title: Through one day
          rows: [12-hour | 24-hour, 7:00 am | 07:00, Midday | 12:00, 1:00 pm | 13:00, 6:30 pm | 18:30, Midnight | 00:00]
        caption: Only the hour changes. The minutes stay the same.
      - type: example
        heading: Read a rota
        situation: Will's rota says that his shift ends at 17:45. What will the clock on the wall show?
        steps:
          - 17 is more than 12, so it is after midday.
          - 'Find the hour: 17 − 12 = 5.'
          - Count in fives to 45. That takes the long hand to the 9.
        result: It is 5:45 pm. The short hand is nearly at the 6, and the long hand is on the 9.
      - type: question
        tryIt: true
        questionIds: [set-clock]
      - type: question
        questionIds: [set-clock, to-24, same-time]
      - type: recap
        points:
          - From 1 pm, add 12 to get the 24-hour time.
          - The minutes stay the same.

  - id: units
    title: Hours and minutes
    askedAs: how long between, 1.5 hours, 90 minutes, adding times
    blocks:
      - type: explanation
        heading: Time counts in sixties
        text: |-
          An hour has **60 minutes**. A minute has 60 seconds. A day has 24 hours, and a week has 7 days. A year has 12 months, or about 52 weeks.

          To change hours to minutes, multiply by 60. To change minutes to hours, take out groups of 60. So 135 minutes is 2 hours, with 15 minutes left.

          Take care with decimals. **1.5 hours is 1 hour 30 minutes**, because 0.5 is a half. It is not 1 hour 50 minutes.
        plain:
          - One hour is 60 minutes. One minute is 60 seconds.
          - To change hours to minutes, multiply by 60.
          - To change minutes to hours, take out groups of 60.
          - 0.5 hours is 30 minutes.
          - 0.25 hours is 15 minutes.
        anotherWay: Think of an hour as a box that holds 60 minutes. Pack your minutes into boxes. The full boxes are the hours. The loose ones are the minutes.
      - type: diagram
        diagram:
          kind: fraction
          title: Parts of an hour
          bars:
            - { parts: 4, shaded: 1, label: 0.25 hours is 15 minutes }
            - { parts: 4, shaded: 2, label: 0.5 hours is 30 minutes }
            - { parts: 4, shaded: 3, label: 0.75 hours is 45 minutes }
        caption: Each quarter of an hour is 15 minutes.
      - type: example
        heading: Add up the visits
        situation: Uma makes 5 visits. Each takes 40 minutes. How long is that in hours and minutes?
        diagram:
          kind: barModel
          title: 200 minutes
          bars:
            - label: In hours
              parts:
                - { size: 60, label: '60', tone: cool }
                - { size: 60, label: '60', tone: cool }
                - { size: 60, label: '60', tone: cool }
                - { size: 20, label: '20' }
        steps:
          - 'Find the minutes: 5 × 40 = 200.'
          - 'Count in sixties: 60, 120, 180. That is 3 hours.'
          - 'Find what is left: 200 − 180 = 20.'
        result: The visits take 3 hours 20 minutes.
      - type: question
        tryIt: true
        questionIds: [to-minutes]
      - type: question
        questionIds: [to-minutes, decimal-hours, many-jobs]
      - type: recap
        points:
          - An hour is 60 minutes, not 100.
          - Half an hour is 0.5 hours.

  - id: plan
    title: Timetables and planning
    askedAs: bus, train, when to leave
    blocks:
      - type: explanation
        heading: Jump to the whole hour
        text: |-
          Do not type clock times into a calculator. It counts in hundreds, not sixties. Draw a **time line** instead.

          To find how long something takes, jump to the next whole hour. Then jump the whole hours. Then jump the last minutes. Add the jumps.

          To find when to **start**, begin at the end and jump backwards.

          In a **timetable**, each column is one journey. Find the row for your stop. To arrive on time, choose the last journey that gets there before you are due.
        plain:
          - Draw a time line.
          - Jump to the next whole hour first.
          - Then jump the hours, and then the minutes.
          - To find a start time, jump backwards from the end.
          - In a timetable, each column is one journey.
        anotherWay: Picture the long hand of a clock. From 9:40, it needs 20 minutes to reach the top. Then each full turn is another hour. Count what is left after the last turn.
      - type: diagram
        diagram: { kind: table, title: A bus timetable, rows: [Stop | Bus 1 | Bus 2, Park Road | 08:10 | 08:40, College | 08:35 | 09:05] }
        caption: To be at the college by 09:00, you need Bus 1. It leaves Park Road at 08:10.
      - type: example
        heading: How long is the trip?
        situation: A train leaves at 09:40 and arrives at 11:15. How long does it take?
        diagram:
          kind: barModel
          title: From 09:40 to 11:15
          bars: [{ label: Three jumps, parts: [{ size: 20, label: '20' }, { size: 60, label: 1 hour, tone: cool }, { size: 15, label: '15' }] }]
        steps:
          - From 09:40 to 10:00 is 20 minutes.
          - From 10:00 to 11:00 is 1 hour.
          - From 11:00 to 11:15 is 15 minutes.
        result: The trip takes 1 hour 35 minutes.
      - type: question
        tryIt: true
        questionIds: [how-long]
      - type: question
        questionIds: [how-long, start-by, catch-bus]
      - type: recap
        points:
          - Jump to the whole hour first.
          - Work backwards to find a start time.

questions:
  - id: same-time
    type: match
    difficulty: 2
    noCalculator: true
    prompt: Match each time to the 24-hour clock.
    pairs:
      - 7:15 am: 07:15
      - 7:15 pm: 19:15
      - 5:15 pm: 17:15
      - 9:15 pm: 21:15
    hints:
      - A morning hour keeps its number.
      - Afternoon hours carry on from midday.
      - Add twelve to each pm hour.
    explanation: The morning time stays as 07:15. Add 12 to the others. 5 becomes 17, 7 becomes 19, and 9 becomes 21.

templates:
  - id: set-clock
    type: clock
    difficulty: 1
    noCalculator: true
    let: t = 13:05..22:55 by 5; hr = floor(t / 60); m = t % 60
    if: m > 0
    prompt: $name finishes work at $t. Set the clock to this time.
    answer: $t
    hints:
      - Take 12 from the hour.
      - The short hand shows the hour.
      - Count in fives from the top for the long hand.
    explanation: $hr − 12 = $(hr - 12), so it is $time12(t). The long hand points to the $(m / 5).

  - id: to-24
    type: time
    difficulty: 1
    noCalculator: true
    rows: |
      work | event
      care | A home visit
      construction | A delivery
      food | A table booking
      business digital | A meeting
      sport arts | A class
    let: t = 13:05..19:55 by 5; hr = floor(t / 60) - 12
    prompt: $event is at $time12(t). Write this on the 24-hour clock.
    answer: $t
    form: 24-hour
    working:
      - It is after midday, so add 12 to the hour: hr + 12
      - Keep the minutes the same: $answer
    mistakes:
      - $time(t - 120): add-ten

  - id: to-minutes
    difficulty: 1
    noCalculator: true
    let: hr = 1..4; m = 5..55 by 5
    prompt: A journey takes $name $duration(hr * 60 + m). How many minutes is that?
    unit: minutes
    working:
      - Change the hours to minutes: whole = hr * 60
      - Add the extra minutes: whole + m
    mistakes:
      - hr * 100 + m: hundred-minutes
    picture:
      kind: barModel
      title: The journey
      bars: [{ label: Hours and minutes, parts: [{ repeat: hr, size: 60, label: 1 hour, tone: cool }, { size: $m, label: $m }] }]

  - id: decimal-hours
    type: time
    difficulty: 2
    noCalculator: true
    let: hr = 2..11; k = 1..3; part = k / 4
    prompt: A timesheet shows that $name worked $(hr + part) hours. Write this in hours and minutes.
    answer: $duration(hr * 60 + k * 15)
    form: mixed
    working:
      - Change the part of an hour to minutes: part * 60
      - Write it after the whole hours: $answer
    mistakes:
      - $duration(hr * 60 + k * 25): decimal-hours
    picture: { kind: fraction, title: The part of an hour, bars: [{ parts: 4, shaded: $k, label: $part }] }

  - id: many-jobs
    type: time
    difficulty: 2
    rows: |
      work | jobs
      care | home visits
      engineering | tyre changes
      digital | laptop set-ups
      construction | door fittings
      business | interviews
    let: n = 4..9; each = [25, 35, 40, 45, 50]; all = n * each
    if: all % 60 != 0
    prompt: $name has $n $jobs today. Each takes $each minutes. How long is that in hours and minutes?
    answer: $duration(all)
    form: mixed
    working:
      - Find the total minutes: all = n * each
      - Count the full groups of 60: floor(all / 60)
      - Write the hours and the minutes left over: $answer

  - id: how-long
    type: time
    difficulty: 2
    noCalculator: true
    let: top = 08:00..14:00 by 60; a = 10..25 by 5; hr = 1..4; b = 5..30 by 5; all = a + hr * 60 + b
    prompt: $name starts a job at $time(top - a) and finishes at $time(top + hr * 60 + b). How long does it take?
    answer: $duration(all)
    working:
      - Jump to the next whole hour: $a minutes
      - Jump on to the finish: $duration(hr * 60 + b)
      - Add the jumps: $answer
    mistakes:
      - $duration(all + 40): hundred-minutes

  - id: start-by
    type: time
    difficulty: 3
    noCalculator: true
    marks: 2
    rows: |
      work | goal | first | second
      food | serve a meal | Preparing | Cooking
      construction | finish a floor | Clearing the room | Laying the floor
      care | be ready for an outing | Breakfast | Helping everyone to get ready
      business digital | send a report | Finding the figures | Writing
    let: due = 11:00..13:30 by 15; a = 20..50 by 5; b = 65..110 by 5
    prompt: $name must $goal by $due. $first takes $a minutes. $second then takes $duration(b). What is the latest time to start?
    answer: $time(due - a - b)
    working:
      - Jump back by the longer task: $time(due - b)
      - Jump back by the shorter task: $answer
    mistakes:
      - $time(due - b): Allow time for both tasks.
      - $time(due + a + b): The start is before the end. Jump backwards.

  - id: catch-bus
    type: parts
    difficulty: 3
    let: t = 07:05..09:30 by 5; gap = [20, 25, 30]; ride = 22..38; walk = 6..12; k = 0..2; spare = 2..9; due = ceil((t + k * gap + ride + walk + spare) / 5) * 5
    prompt: $name must be at work by $time(due). $He takes a bus from Mill Lane to the station. Then $he walks for $walk minutes.
    diagram:
      kind: table
      title: Buses
      rows:
        - Stop | Bus 1 | Bus 2 | Bus 3
        - Mill Lane | $time(t) | $time(t + gap) | $time(t + 2 * gap)
        - Station | $time(t + ride) | $time(t + gap + ride) | $time(t + 2 * gap + ride)
    working:
      - Jump back by the walk: $time(due - walk)
      - Find the last bus that reaches the station by then: Bus $(k + 1)
      - Read up its column to Mill Lane: $time(t + k * gap)
    parts:
      - type: time
        prompt: What is the latest time that $he can start the walk?
        answer: $time(due - walk)
      - type: time
        prompt: When does the last suitable bus leave Mill Lane?
        answer: $time(t + k * gap)
        marks: 2

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: m = 2..9; s = 5..55 by 5
    prompt: A video lasts $m minutes and $s seconds. How many seconds is that?
    unit: seconds
    working:
      - Change the minutes to seconds: whole = m * 60
      - Add the rest: whole + s

  - id: s2
    type: time
    difficulty: 2
    pool: sealed
    noCalculator: true
    let: t = 13:25..19:55 by 5; long = 85..145 by 5
    prompt: A film starts at $t and lasts $long minutes. When does it end?
    answer: $time(t + long)
    working:
      - Change to hours and minutes: $duration(long)
      - Count on from the start: $answer

  - id: s3
    type: time
    difficulty: 3
    pool: sealed
    noCalculator: true
    marks: 2
    let: t = 07:15..09:45 by 15; long = 380..500 by 10; rest = [30, 45]
    prompt: $name is at work from $t to $time(t + long). $He has an unpaid break of $rest minutes. For how long is $he paid?
    answer: $duration(long - rest)
    working:
      - Find the time at work: $duration(long)
      - Take off the break: $answer
