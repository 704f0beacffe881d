label: Learn from experiments
summary: Estimate a probability from results, predict how often something will happen, and use frequency trees.
requires: [ outcomes ]
related: [ sampling, tree-diagrams ]
builds: [ statistics ]

glossary:
  - { word: trial, meaning: One go in an experiment. }
  - { word: relative frequency, meaning: 'The number of times that something happened, divided by the number of trials.' }
  - { word: fair, meaning: With every outcome equally likely. }
  - { word: frequency tree, meaning: A diagram that splits a total into smaller groups. }

misconceptions:
  - id: against-rest
    name: Dividing by the other results instead of by all
    repair: The bottom of the fraction is the total number of trials.
  - id: wrong-branch
    name: Subtracting from the wrong total
    repair: Each pair of branches adds up to the number just before it.

lessons:
  - id: relative
    title: Relative frequency
    askedAs: biased dice, how many times, expect
    blocks:
      - type: explanation
        heading: Let the results give the chance
        text: |-
          A drawing pin has no equal sides to count. To find the chance that it lands point up, drop it many times.

          **Relative frequency = times it happened ÷ number of trials**

          This is an estimate of the probability. **More trials** give a more reliable estimate.

          To predict, use **expected number = probability × number of trials**.

          Real results vary a little. A large difference over many trials suggests that a coin or dice is **biased**.
        plain:
          - Divide the times that it happened by the number of tries.
          - This estimates the probability.
          - More tries give a better estimate.
          - Multiply a probability by the number of tries to predict a result.
        anotherWay: A footballer who scores 2 penalties out of 2 may just be lucky. One who scores 160 out of 200 has shown you a real rate of about 0.8.
      - type: diagram
        diagram:
          kind: table
          title: Flipping a fair coin
          rows: [ Flips | Heads | Relative frequency, 10 | 7 | 0.7, 100 | 56 | 0.56, '1,000 | 510 | 0.51' ]
        caption: With more flips, the result tends to settle near the true chance of 0.5.
      - type: example
        heading: Is the dice fair?
        situation: A dice is rolled 300 times. It lands on six 90 times.
        steps:
          - A fair dice would give about 300 ÷ 6 = 50 sixes.
          - The relative frequency is 90 ÷ 300 = 0.3.
          - 90 is far above 50, and there were many trials.
        result: The dice is probably biased. The best estimate for a six is 0.3.
      - type: question
        tryIt: true
        questionIds: [ relative ]
      - type: question
        questionIds: [ relative, expected, best-estimate ]
      - type: recap
        points:
          - Relative frequency estimates a probability.
          - Trust the result with the most trials.

  - id: trees
    title: Frequency trees
    askedAs: fill in the branches
    blocks:
      - type: explanation
        heading: Split the total, then split again
        text: |-
          A **frequency tree** sorts a group by two questions. It holds **counts**, not probabilities.

          The total goes at the start. Each pair of branches **adds up to the number before it**.

          Write in the numbers that you know. Then find each gap by subtracting.

          For a probability, check who is being picked. That group goes on the bottom of the fraction.
        plain:
          - Put the total at the start.
          - Each pair of branches adds up to the number before it.
          - Subtract to fill each gap.
          - Check that the ends add up to the total.
        anotherWay: Picture everyone in one hall. First they go through one of two doors. Then each room splits into two corners. Nobody is lost, so the numbers always add up.
      - type: example
        heading: Missed appointments
        situation: A clinic has 80 bookings, and 50 are in the morning. 5 morning patients and 7 afternoon patients do not come. How many come in the afternoon?
        diagram:
          kind: tree
          title: The bookings
          root: 80
          branches:
            - { label: Morning 50, next: [ { label: Came 45 }, { label: Missed 5 } ] }
            - { label: Afternoon 30, next: [ { label: Came 23 }, { label: Missed 7 } ] }
        steps:
          - 'Afternoon bookings: 80 − 50 = 30.'
          - 'Those who come: 30 − 7 = 23.'
        result: 23 come. For an afternoon patient, the probability of coming is 23/30.
      - type: question
        tryIt: true
        questionIds: [ one-gap ]
      - type: question
        questionIds: [ one-gap, from-group, build ]
      - type: recap
        points:
          - Branches add up to the number before them.
          - Check which group the person is picked from.

templates:
  - id: relative
    type: fraction
    difficulty: 1
    noCalculator: true
    let: n = [20, 40, 50, 80]; k = 7..33
    if: k < n - 3
    prompt: A drawing pin lands point up $k times and point down $(n - k) times. Find the relative frequency of point up.
    answer: k / n
    working:
      - Count all the trials: $k + $(n - k) = $n
      - Find how many were point up: k
      - Write that over all the trials: $k/$n
    mistakes:
      - k / (n - k): against-rest

  - id: expected
    difficulty: 2
    marks: 2
    let: p = 0.65..0.95 by 0.05; n = 120..480 by 40
    prompt: The probability that a seed grows is $p. $name plants $n seeds. Estimate how many will not grow.
    working:
      - Find the probability that a seed does not grow: k = 1 - p
      - Multiply by the number of seeds: k * n
    mistakes:
      - p * n: That is how many will grow.

  - id: best-estimate
    type: parts
    difficulty: 3
    let: a = 3..9; k = 0.25..0.45 by 0.05; b = 200 * k - a; n = 500..900 by 100
    if: a != 20 * k
    prompt: Two people spin the same spinner, and count how often it lands on red.
    diagram: { kind: table, title: The results, rows: [ Person | Spins | Reds, $name | 20 | $a, $name2 | 180 | $b ] }
    working:
      - More trials give a more reliable estimate
      - Divide all the reds by all the spins: k = (a + b) / 200
      - Multiply by the new number of spins: k * n
    parts:
      - type: chooseOne
        prompt: Which results give the most reliable estimate?
        options:
          - Both sets together
          - The 20 spins: A small number of trials is easily changed by luck.
          - The 180 spins by themselves: That is good, but 200 spins are better.
      - prompt: Find the best estimate for the probability of red.
        answer: k
        mistakes:
          - (a + b) / (200 - a - b): against-rest
      - prompt: Estimate the number of reds in $n spins.
        answer: k * n
        carry: b * $n
    hints:
      - More trials give a more reliable estimate.
      - Divide all the reds by all the spins.
      - Multiply by the new number of spins.

  - id: one-gap
    difficulty: 1
    let: a = 30..60; b = 20..45; c = 4..12; d = 3..9
    prompt: How many morning patients came?
    diagram:
      kind: tree
      title: Appointments
      root: $(a + b)
      branches:
        - { label: Morning $a, next: [ { label: Came ? }, { label: Missed $c } ] }
        - { label: Afternoon $b, next: [ { label: Came $(b - d) }, { label: Missed $d } ] }
    working:
      - Find the number just before the gap: a
      - Subtract those who missed: a - c
    mistakes:
      - a + b - c: wrong-branch

  - id: from-group
    type: fraction
    difficulty: 2
    marks: 2
    noCalculator: true
    let: a = 12..30; b = 5..14; c = 10..25; d = 6..15
    prompt: One of the people who had lessons is picked at random. Find the probability that they passed.
    diagram:
      kind: tree
      title: A driving test
      root: $(a + b + c + d)
      branches:
        - { label: Lessons, next: [ { label: Pass $a }, { label: Fail $b } ] }
        - { label: No lessons, next: [ { label: Pass $d }, { label: Fail $c } ] }
    answer: a / (a + b)
    working:
      - Count the group that the person is picked from: n = a + b
      - Find how many of them passed: a
      - Write the fraction: $a/$n
    mistakes:
      - a / b: against-rest
      - a / (a + b + c + d): The person is picked only from those who had lessons.

  - id: build
    type: parts
    difficulty: 3
    let: n = 80..200 by 20; p = [25, 30, 40, 60]; a = n * p / 100; c = 6..15; d = 12..25
    prompt: A firm has $n staff, and $p% work nights. The rest work days. In total, $(c + d) staff cycle to work. $c of the cyclists work nights.
    working:
      - Find the day staff: k = n - n * p / 100
      - Find the day staff who cycle: $(c + d) − $c = $d
      - Subtract them from the day staff: j = k - d
      - Write that over all the staff: $j/$n
    parts:
      - prompt: How many staff work days?
        answer: k
      - prompt: How many day staff do not cycle?
        answer: j
        marks: 2
        carry: a - $d
        mistakes:
          - k - c - d: wrong-branch
      - type: fraction
        prompt: One of all the staff is picked at random. Find the probability that they work days and do not cycle.
        answer: j / n
        carry: b / $n
    picture:
      kind: tree
      title: Fill the gaps
      root: $n
      branches:
        - { label: Nights ?, next: [ { label: Cycle $c }, { label: Other ? } ] }
        - { label: Days ?, next: [ { label: Cycle ? }, { label: Other ? } ] }

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 2
    let: p = 0.65..0.95 by 0.05; n = 520..800 by 40
    prompt: The probability that a seed grows is $p. $name plants $n seeds. Estimate how many will not grow.
    working:
      - Find the probability that a seed does not grow: k = 1 - p
      - Multiply by the number of seeds: k * n
    mistakes:
      - p * n: That is how many will grow.

  - id: s2
    type: parts
    difficulty: 3
    pool: sealed
    let: n = 220..300 by 20; p = [25, 30, 40, 60]; a = n * p / 100; c = 6..15; d = 12..25
    prompt: A firm has $n staff, and $p% work nights. The rest work days. In total, $(c + d) staff cycle to work. $c of the cyclists work nights.
    working:
      - Find the day staff: k = n - n * p / 100
      - Find the day staff who cycle: $(c + d) − $c = $d
      - Subtract them from the day staff: j = k - d
      - Write that over all the staff: $j/$n
    parts:
      - prompt: How many staff work days?
        answer: k
      - prompt: How many day staff do not cycle?
        answer: j
        marks: 2
        carry: a - $d
        mistakes:
          - k - c - d: wrong-branch
      - type: fraction
        prompt: One of all the staff is picked at random. Find the probability that they work days and do not cycle.
        answer: j / n
        carry: b / $n
    picture:
      kind: tree
      title: Fill the gaps
      root: $n
      branches:
        - { label: Nights ?, next: [ { label: Cycle $c }, { label: Other ? } ] }
        - { label: Days ?, next: [ { label: Cycle ? }, { label: Other ? } ] }
