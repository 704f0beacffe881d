label: Find the mean and range
summary: Work out the mean and the range of a set of amounts, and say what each one shows.
requires: [multiply-divide]
related: [tables-bar-charts, decimal-sums]
builds: [analyse-data]

glossary:
  - { word: mean, meaning: The total shared equally between all the values. It is a kind of average. }
  - { word: range, meaning: The highest value take away the lowest. }
  - { word: consistent, meaning: Staying much the same each time. }
  - { word: median, meaning: 'The middle value, when the values are in order.' }
  - { word: mode, meaning: The value that appears most often. }

misconceptions:
  - id: total-only
    name: Stopping at the total
    repair: That is the total. Now divide by how many values there are.
  - id: skipped-zero
    name: Leaving out a zero
    repair: A zero is a value too. Count it when you divide.
  - id: highest-only
    name: Giving the highest value as the range
    repair: The range is a gap. Take the lowest value from the highest.
  - id: first-last
    name: Using the first and last values
    repair: The list is not in order. Look through all of it for the highest and the lowest.

lessons:
  - id: mean
    title: The mean
    askedAs: average, add up and divide, count a zero
    blocks:
      - type: explanation
        heading: Share the total equally
        text: |-
          An average is one number that stands for a whole set. The **mean** is what each would be if they were all made equal.

          - **Add** all the values.
          - **Divide** by how many values there are.

          Count every value, even a zero or a repeat.

          On a calculator, press = after adding, and then divide. If you do not, it may divide only the last number.

          The mean is never below the lowest value or above the highest. It need not be a whole number.
        plain:
          - The mean is a kind of average.
          - Add all the values.
          - Count the values. Include any zeros.
          - Divide the total by that count.
        anotherWay: Waiters put all their tips in one jar. At the end of the night, they share the jar equally. The amount that each one takes home is the mean.
      - type: example
        heading: Share the tips
        situation: Three waiters get tips of £4, £9 and £5. What is the mean?
        diagram:
          kind: barModel
          title: The same total, made equal
          bars:
            - { label: The tips, parts: [{ size: 4, label: £4 }, { size: 9, label: £9 }, { size: 5, label: £5 }] }
            - { label: Shared equally, parts: [{ size: 6, label: £6, tone: cool }, { size: 6, label: £6, tone: cool }, { size: 6, label: £6, tone: cool }] }
        steps:
          - 'Add the tips: 4 + 9 + 5 = 18.'
          - There are 3 values.
          - 'Divide: 18 ÷ 3 = 6.'
        result: The mean is £6.
      - type: question
        tryIt: true
        questionIds: [small-mean]
      - type: question
        questionIds: [small-mean, with-zero, level-bars]
      - type: recap
        points:
          - Add the values.
          - Divide by how many there are.

  - id: range
    title: The range
    askedAs: biggest take away smallest, spread
    blocks:
      - type: explanation
        heading: How spread out are the values?
        text: |-
          The **range** is the gap between the highest value and the lowest.

          **Range = highest − lowest.** The answer is one number.

          A small range means that the values are close together. They are **consistent**. A large range means that they vary a lot.

          The range is not an average. Two buses can have the same mean journey time. The one with the smaller range is easier to plan around.
        plain:
          - Find the highest value.
          - Find the lowest value.
          - Subtract. That is the range.
          - A small range means the values are close together.
        anotherWay: Line up a team by height. Look only at the tallest person and the shortest. The gap between the tops of their heads is the range.
      - type: example
        heading: Compare journey times
        situation: Kay's bus took 22, 31, 18, 25 and 24 minutes on five days. What is the range?
        diagram: { kind: numberLine, title: Journey times in minutes, from: 16, to: 32, step: 2, jumps: [{ from: 18, to: 31, label: '13' }] }
        steps:
          - The highest value is 31.
          - The lowest value is 18.
          - 'Subtract: 31 − 18 = 13.'
        result: The range is 13 minutes.
      - type: question
        tryIt: true
        questionIds: [find-range]
      - type: question
        questionIds: [find-range, meaning, price-range, meet-target]
      - type: recap
        points:
          - Range is highest take away lowest.
          - A smaller range means more consistent.

questions:
  - id: meaning
    type: gaps
    difficulty: 2
    prompt: Bus A has a mean journey time of 20 minutes and a range of 15. Bus B has a mean of 24 minutes and a range of 3. Complete the sentences.
    text: On average, Bus A is [quicker|slower]. Its times are [less|more] consistent, because its range is [larger|smaller].
    hints:
      - The mean tells you about a usual journey.
      - The range tells you how much the times vary.
      - Consistent times are close together.
    explanation: Bus A has the lower mean, so it is quicker on average. Its range is larger, so its times vary more.

templates:
  - id: small-mean
    difficulty: 1
    noCalculator: true
    rows: |
      work | things
      care | visits
      engineering | repairs
      digital business | calls
      retail food | deliveries
    let: v = 4 of 3..14; all = sum(v)
    if: all % 4 = 0
    prompt: On four days, $name makes $v $things. What is the mean?
    working:
      - Add the values: all = v1 + v2 + v3 + v4
      - Divide by how many there are: all / 4
    mistakes:
      - all: total-only
    picture:
      kind: barModel
      title: Make them equal
      bars:
        - { label: The days, parts: [{ size: $v1, label: $v1 }, { size: $v2, label: $v2 }, { size: $v3, label: $v3 }, { size: $v4, label: $v4 }] }
        - label: Shared equally
          parts:
            - { size: $(all / 4), label: '?', tone: cool }
            - { size: $(all / 4), label: '?', tone: cool }
            - { size: $(all / 4), label: '?', tone: cool }
            - { size: $(all / 4), label: '?', tone: cool }

  - id: with-zero
    difficulty: 2
    let: v = 4 different 11..48
    prompt: $name sells $v1, $v2, 0, $v3 and $v4 tickets on five days. What is the mean number for a day?
    working:
      - Add the values: all = v1 + v2 + 0 + v3 + v4
      - Divide by the number of days: all / 5
    mistakes:
      - all / 4: skipped-zero
      - all: total-only

  - id: level-bars
    type: barChart
    difficulty: 2
    noCalculator: true
    let: v = 3 different 2..16; m = mean(v)
    if: m % 1 = 0
    prompt: Three teams have $v jobs. $name shares the jobs equally, so that each team has the mean. Draw the new chart.
    bars: [Team A, Team B, Team C]
    answer: [$m, $m, $m]
    to: 16
    unit: jobs
    hints:
      - Add all the jobs.
      - Share the total between the teams.
      - All the bars will be the same height.
    explanation: There are $sum(v) jobs. $sum(v) ÷ 3 = $m, so every bar is $m high.

  - id: find-range
    difficulty: 1
    noCalculator: true
    rows: |
      work | things | unit
      care | waiting times | minutes
      construction | lengths | cm
      retail business | parcel weights | kg
      sport | training times | minutes
      land | plant heights | cm
    let: v = 6 different 11..49; top = max(v); low = min(v)
    prompt: '$name records these $things: $v $unit. What is the range?'
    unit: $unit
    working:
      - Find the highest value: top
      - Find the lowest value: low
      - Subtract: top - low
    mistakes:
      - top: highest-only
      - abs(v6 - v1): first-last

  - id: price-range
    difficulty: 2
    let: v = 5 different £21.5..38.95 by 0.05; top = £max(v); low = £min(v)
    prompt: $name finds the same kettle at $v. What is the range of the prices?
    unit: £
    working:
      - Find the highest price: top
      - Find the lowest price: low
      - Subtract: top - low
    mistakes:
      - top: highest-only
      - abs(v5 - v1): first-last

  - id: meet-target
    type: parts
    difficulty: 3
    rows: |
      work | things
      care | call-outs
      food | deliveries
      digital | support calls
      engineering | tyre changes
      business | meetings
    let: v = 5 different 18..42; goal = 28..32
    if: mean(v) != goal
    prompt: Five $things take $v minutes. $name wants the mean time to be under $goal minutes.
    working:
      - Add the times: all = v1 + v2 + v3 + v4 + v5
      - Divide, and compare with the target: m = all / 5
      - Take the lowest from the highest: $max(v) − $min(v) = $(max(v) - min(v))
    parts:
      - prompt: What is the mean time?
        answer: m
        unit: minutes
        marks: 2
        mistakes:
          - all: total-only
      - type: chooseOne
        prompt: Is the target met?
        options:
          - $if(m < goal, Yes, No)
          - $if(m < goal, No, Yes): The mean must be lower than the target.
      - prompt: What is the range of the times?
        answer: max(v) - min(v)
        unit: minutes

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: v = 5 different 17..64
    prompt: The members of a team are aged $v. What is the range of their ages?
    working:
      - Find the oldest: top = max(v)
      - Find the youngest: low = min(v)
      - Subtract: top - low

  - id: s2
    difficulty: 2
    pool: sealed
    let: v = 4 different £42..89
    prompt: Four weekly shops cost $v. What is the mean cost?
    unit: £
    working:
      - Add them: all = sum(v)
      - Divide: all / 4

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 2
    let: v = 5 different 24..58; n = 15..25 by 5
    prompt: A van uses $v litres of fuel on five days. Use the mean to estimate the fuel for $n days.
    unit: litres
    working:
      - Find the mean: m = mean(v)
      - Multiply by the days: m * n
