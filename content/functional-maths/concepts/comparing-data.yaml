label: Compare two sets of data
summary: Choose a fair average, and use it with the range to compare two sets and test a claim.
requires: [averages]
related: [charts, problem-solving]
builds: [analyse-data, weigh-evidence]

glossary:
  - { word: outlier, meaning: A value that is far from all the others. }
  - { word: consistent, meaning: Staying much the same. A smaller range is more consistent. }
  - { word: typical, meaning: Like most of the values. }

misconceptions:
  - id: range-as-better
    name: Thinking that a larger range is better
    repair: The range shows spread, not size. A smaller range means more consistent results.
  - id: always-mean
    name: Always using the mean
    repair: One extreme value pulls the mean towards it. The median is then more typical.
  - id: compare-totals
    name: Comparing the totals of different-sized sets
    repair: The sets have different numbers of values. Compare their averages.

lessons:
  - id: choose
    title: Choose the right average
    askedAs: which average is best, odd one out, extreme
    blocks:
      - type: explanation
        heading: Which number is typical?
        text: |-
          Each average suits a different job.

          - The **mean** uses every value. It is good when the values are fairly close together.
          - The **median** is not pulled by an extreme value, or **outlier**. It suits wages and house prices.
          - The **mode** is the most common value. It is the only average for words, such as colours. It also tells a shop which size to stock.

          Look through the data first. If one value is far from the rest, the mean may describe nobody.
        plain:
          - Use the mean when the values are close together.
          - Use the median when one value is very high or very low.
          - Use the mode for words, or for the most popular choice.
          - A value far from the rest is an outlier.
        anotherWay: Five people sit in a café. A millionaire walks in. The mean wealth in the room shoots up, but nobody at the tables is richer. The median hardly moves.
      - type: example
        heading: Check a job advert
        situation: Five people at a firm earn £24,000, £25,000, £26,000, £27,000 and £98,000. An advert says that average pay is £40,000. Is that fair?
        diagram:
          kind: numberLine
          title: Pay in thousands of pounds
          from: 20
          to: 100
          step: 10
          marks: [{ at: 26, label: Median }, { at: 40, label: Mean }, { at: 98, label: Owner }]
        steps:
          - The total is £200,000, so the mean is £40,000.
          - But four of the five earn far less than that.
          - The middle value is £26,000.
        result: The median of £26,000 is more typical. One high wage has pulled the mean up.
      - type: question
        tryIt: true
        questionIds: [outlier]
      - type: question
        questionIds: [outlier, which-average, mean-gap]
      - type: recap
        points:
          - An outlier pulls the mean towards it.
          - Use the mode for the most popular choice.

  - id: compare
    title: Compare with an average and the range
    askedAs: more reliable, spread, who is better
    blocks:
      - type: explanation
        heading: Say two things
        text: |-
          To compare two sets, make **two statements**.

          - Use an **average** to say which is higher or lower. Use the same kind of average for both sets.
          - Use the **range** to say which is more **consistent**. That is the one with the smaller range.

          Give the figures, and say what they mean in the story. "Firm A is quicker on average, because its mean is 30 minutes and B's is 34."

          Higher is not always better. For waiting times or faults, you want the lower average.
        plain:
          - Find the same average for both sets.
          - Say which is higher, and what that means.
          - Find both ranges.
          - The smaller range is more consistent.
          - Put the figures in your answer.
        anotherWay: Two darts players have the same average score. One always lands near the same place. The other is sometimes brilliant and sometimes misses the board. Only the range shows that difference.
      - type: example
        heading: Choose a taxi firm
        situation: Firm A took 20, 30 and 40 minutes for the same trip. Firm B took 33, 34 and 35. Compare them.
        diagram:
          kind: numberLine
          title: Journey times in minutes
          from: 15
          to: 45
          step: 5
          jumps: [{ from: 20, to: 40, label: Firm A }]
          zones: [{ from: 33, to: 35, label: Firm B }]
        steps:
          - The mean for Firm A is 30 minutes. For Firm B it is 34.
          - The range for Firm A is 20 minutes. For Firm B it is 2.
        result: Firm A is quicker on average. Firm B is more consistent.
      - type: question
        tryIt: true
        questionIds: [read-summary]
      - type: question
        questionIds: [read-summary, median-gap, steadier, test-claim]
      - type: recap
        points:
          - An average compares size.
          - The range compares consistency.

questions:
  - id: which-average
    type: match
    difficulty: 1
    prompt: Match each job to the best average.
    pairs:
      - Find the most popular sandwich: Mode
      - Describe house prices in a street with one mansion: Median
      - Share a bill equally: Mean
    misconception: always-mean
    hints:
      - Which data is words?
      - Which data has an extreme value?
      - Which job needs the total?
    explanation: Sandwiches are words, so only the mode works. A mansion is an outlier, so use the median. An equal share is the mean.

templates:
  - id: outlier
    type: numberLine
    difficulty: 1
    noCalculator: true
    let: 'v = 4 different 4..16; big = 38..50; m = (sum(v) + big) / 5; low = min(v); top = max(v); mid = max(v1 = top ? 0 : v1, v2 = top ? 0 : v2, v3 = top ? 0 : v3, v4 = top ? 0 : v4)'
    prompt: Five people wait $v1, $v2, $big, $v3 and $v4 minutes. One wait is an outlier, so $name uses the median. Show it on the line.
    to: 50
    step: 1
    labels: 10
    answer: mid
    mistakes:
      - big: Put the values in order before you take the middle one.
    hints:
      - Put the waits in order.
      - Keep the outlier in the list.
      - Take the middle value.
    explanation: In order, the third value is $mid. The mean is $m, because the long wait pulls it up.

  - id: mean-gap
    difficulty: 2
    let: v = 4 different £18..32; big = £90..160 by 5; m = £(sum(v) + big) / 5; rest = £mean(v)
    prompt: Five orders are worth £$v1, £$v2, £$v3, £$v4 and $big. $name leaves out the outlier. By how much does the mean fall?
    unit: £
    working:
      - Find the mean of all five: m = (v1 + v2 + v3 + v4 + big) / 5
      - Find the mean without the outlier: rest = (v1 + v2 + v3 + v4) / 4
      - Subtract: m - rest
    mistakes:
      - big / 5: Without the outlier there are four values. Divide by 4.

  - id: read-summary
    type: gaps
    difficulty: 1
    noCalculator: true
    rows: |
      work | things
      care | answer a call bell
      food | serve a meal
      digital | answer a call
      engineering | change a tyre
      retail | pack an order
    let: m = 2 different 8..16; r = 2 different 2..7
    prompt: $name compares how many minutes two teams take to $things. Complete the report.
    diagram: { kind: table, title: Minutes taken, rows: [Team | Mean | Range, Day | $m1 | $r1, Night | $m2 | $r2] }
    text: On average, the day team is [$if(m1 < m2, quicker, slower)|$if(m1 < m2, slower, quicker)]. Its times are [$if(r1 < r2, more, less)|$if(r1 < r2, less, more)] consistent.
    hints:
      - Use the means for the first gap.
      - Use the ranges for the second gap.
      - Consistent times have a small range.
    explanation: The day team has the $if(m1 < m2, lower, higher) mean, so it is $if(m1 < m2, quicker, slower). It has the $if(r1 < r2, smaller, larger) range, so it is $if(r1 < r2, more, less) consistent.

  - id: median-gap
    difficulty: 2
    noCalculator: true
    let: a = 5 different 18..34; b = 4 different 30..52
    if: median(b) - median(a) > 3
    prompt: $name times two routes to work. Route A takes $a minutes. Route B takes $b minutes. How much lower is the median for Route A?
    unit: minutes
    working:
      - Put Route A in order, and take the middle value: x = median(a)
      - Put Route B in order, and go halfway between the middle two: y = median(b)
      - Subtract: y - x

  - id: steadier
    type: parts
    difficulty: 2
    noCalculator: true
    let: a = 5 different 41..68; b = 5 different 41..68; x = max(a) - min(a); y = max(b) - min(b)
    if: x != y
    prompt: |-
      $name compares two machines.

      In five tests, Machine A fills $a boxes.

      Machine B fills $b.
    working:
      - Find the range for Machine A: $max(a) − $min(a) = $x
      - Find the range for Machine B: $max(b) − $min(b) = $y
      - Choose the smaller range: Machine $if(x < y, A, B)
    parts:
      - prompt: What is the range for Machine A?
        answer: x
      - prompt: What is the range for Machine B?
        answer: y
      - type: chooseOne
        prompt: Is Machine A more consistent?
        options:
          - $if(x < y, Yes, No)
          - $if(x < y, No, Yes): range-as-better

  - id: test-claim
    type: parts
    difficulty: 3
    rows: |
      work | things
      retail | sales
      care | visits
      engineering | repairs
      digital business | calls
      food | deliveries
    let: a = 5 different 14..32; b = 4 different 16..34
    if: mean(a) != mean(b); sum(a) > sum(b)
    prompt: |-
      $name makes $a $things on five days.

      $name2 makes $b on four days.

      $name says, "My mean for a day is higher."
    working:
      - Find the mean for $name: x = (a1 + a2 + a3 + a4 + a5) / 5
      - Find the mean for $name2: y = (b1 + b2 + b3 + b4) / 4
      - Compare the means: the claim is $if(x > y, right, wrong)
    parts:
      - prompt: What is the mean for $name?
        answer: x
      - prompt: What is the mean for $name2?
        answer: y
      - type: chooseOne
        prompt: Is $name right?
        options:
          - $if(x > y, Yes, No)
          - $if(x > y, No, Yes): compare-totals

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: a = 4 different 20..45; r = 26..35
    prompt: Team A has scores of $a. Team B has a range of $r. How much smaller is the range for Team A?
    working:
      - Find the range for Team A: x = max(a) - min(a)
      - Subtract: r - x

  - id: s2
    difficulty: 2
    pool: sealed
    let: a = 5 different 22..48; m = 12..21
    prompt: Last week the median wait was $m minutes. This week the waits are $a minutes. By how much has the median risen?
    unit: minutes
    working:
      - Find this week's median: x = median(a)
      - Subtract: x - m

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 2
    let: a = 5 different 60..85; b = 4 different 42..59
    prompt: Shop A has $a customers on five days. Shop B has $b on four days. What is the difference between their means?
    working:
      - Find the first mean: x = mean(a)
      - Find the second mean: y = mean(b)
      - Subtract: x - y
