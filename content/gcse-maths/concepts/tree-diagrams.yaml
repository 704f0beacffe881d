label: Use probability trees
summary: Find the probability of two events, when the first does or does not affect the second.
requires: [ outcomes, multiply-fractions ]
related: [ experiments, functional-maths/probability ]
builds: [ statistics ]

glossary:
  - { word: independent, meaning: Not affected by what happened before. }
  - { word: dependent, meaning: Changed by what happened before. }
  - { word: without replacement, meaning: The first item is not put back. }

misconceptions:
  - id: added-along
    name: Adding along the branches
    repair: For one thing and then another, multiply. Both happening is less likely than either alone.
  - id: one-path
    name: Counting only one of the paths
    repair: '"One of each" can happen in two orders. Work out both paths, and add them.'
  - id: replaced
    name: Keeping the same total for the second pick
    repair: The first item is not put back. There is one fewer to pick from.

lessons:
  - id: independent
    title: Independent events
    askedAs: times or add, along the branches, at least one
    blocks:
      - type: explanation
        heading: Multiply along, add the ends
        text: |-
          Events are **independent** when the first does not change the chance of the second.

          On a tree, each pair of branches adds up to 1.

          For one thing **and** then another, **multiply** along the path. If more than one path fits, **add** their results.

          For "**at least one**", there is a quick way. Find the probability of none, and subtract it from 1.
        plain:
          - Each pair of branches adds up to 1.
          - Multiply along a path.
          - Add the paths that fit the question.
          - For "at least one", subtract the chance of none from 1.
        anotherWay: Imagine 100 weeks. The bus is late on 20 of the Mondays. In a fifth of those weeks, it is late on Tuesday too. That is 4 weeks in 100, which is 0.2 × 0.2.
      - type: example
        heading: A late bus
        situation: Each day, a bus is late with probability 0.2. Assume that the days are independent. Find the probability that it is late on exactly one of two days.
        diagram:
          kind: tree
          title: Two days
          branches:
            - { label: Late, chance: 0.2, next: [ { label: Late, chance: 0.2 }, { label: On time, chance: 0.8 } ] }
            - { label: On time, chance: 0.8, next: [ { label: Late, chance: 0.2 }, { label: On time, chance: 0.8 } ] }
        steps:
          - 'Late, then on time: 0.2 × 0.8 = 0.16.'
          - 'On time, then late: 0.8 × 0.2 = 0.16.'
          - 'Add the paths: 0.16 + 0.16 = 0.32.'
        result: The probability is 0.32.
      - type: question
        tryIt: true
        questionIds: [ branch ]
      - type: question
        questionIds: [ branch, both, at-least ]
      - type: recap
        points:
          - Multiply along a path.
          - Add different paths.

  - id: dependent
    title: When the first pick changes the second
    askedAs: not replaced, not put back, bottom number changes
    blocks:
      - type: explanation
        heading: Count again after the first pick
        text: |-
          Take a sweet from a bag and eat it. The bag has changed. The second pick is **dependent** on the first.

          Before you write the second branches, ask what is left.

          - The **total** is 1 less.
          - The kind that you **took** is 1 less.
          - The other kind stays the same.

          Then multiply along the paths as usual. "Takes two" and "without replacement" both mean this.
        plain:
          - If the first item is not put back, the total goes down by 1.
          - The kind that was taken also goes down by 1.
          - Write the new fractions.
          - Multiply along the path.
        anotherWay: 'Act it out with five coins: three silver and two copper. Put one silver coin in your pocket. Now look at the table. Two of the four coins are silver.'
      - type: example
        heading: Two socks
        situation: A drawer has 3 black socks and 2 grey socks. Kai takes two at random. Find the probability that both are black.
        diagram:
          kind: tree
          title: Two socks
          branches:
            - { label: Black, chance: 3/5, next: [ { label: Black, chance: 2/4 }, { label: Grey, chance: 2/4 } ] }
            - { label: Grey, chance: 2/5, next: [ { label: Black, chance: 3/4 }, { label: Grey, chance: 1/4 } ] }
        steps:
          - The first is black with probability 3/5.
          - Now 4 socks are left, and 2 are black.
          - 'Multiply: 3/5 × 2/4 = 6/20.'
        result: The probability is 6/20, or 3/10.
      - type: question
        tryIt: true
        questionIds: [ second-pick ]
      - type: question
        questionIds: [ second-pick, two-same, one-each ]
      - type: recap
        points:
          - Ask what is left after the first pick.
          - The second denominator is 1 less.

templates:
  - id: branch
    type: numberLine
    difficulty: 1
    noCalculator: true
    let: p = 0.05..0.45 by 0.05; q = 0.1..0.4 by 0.1
    if: p != q
    prompt: Mark the missing probability on the line.
    diagram:
      kind: tree
      title: Two trains
      branches:
        - { label: Late, chance: $p, next: [ { label: Late, chance: $q }, { label: On time, chance: $(1 - q) } ] }
        - { label: On time, chance: '?', next: [ { label: Late, chance: $q }, { label: On time, chance: $(1 - q) } ] }
    to: 1
    step: 0.05
    labels: 0.2
    working:
      - Find the other branch in the same pair: p
      - Subtract it from 1: 1 - p

  - id: both
    difficulty: 2
    marks: 2
    let: p = 0.6..0.9 by 0.1; q = 0.45..0.85 by 0.1
    prompt: $name takes two independent tests. Find the probability that $he fails both.
    diagram:
      kind: tree
      title: Two tests
      branches:
        - { label: Pass, chance: $p, next: [ { label: Pass, chance: $q }, { label: Fail, chance: '?' } ] }
        - { label: Fail, chance: '?', next: [ { label: Pass, chance: $q }, { label: Fail, chance: '?' } ] }
    working:
      - Find the chance of failing the first: a = 1 - p
      - Find the chance of failing the second: b = 1 - q
      - Multiply along the path: a * b
    mistakes:
      - a + b: added-along
      - p * q: That is the chance of passing both.

  - id: at-least
    difficulty: 3
    marks: 3
    let: p = 0.1..0.4 by 0.1; q = 0.05..0.35 by 0.1
    prompt: Two machines work independently. On any day, one jams with probability $p. The other jams with probability $q. Find the probability that at least one jams today.
    working:
      - Find the chance that neither jams: k = (1 - p) * (1 - q)
      - Subtract from 1: 1 - k
    mistakes:
      - p + q: That counts the days when both jam twice.
      - p * q: That is the chance that both jam.

  - id: second-pick
    type: fraction
    difficulty: 1
    let: a = 3..9; b = 2..8; n = a + b
    prompt: A box has $a milk chocolates and $b dark ones. $name eats a milk one. $He then picks another at random. Find the probability that it is milk.
    answer: (a - 1) / (n - 1)
    working:
      - Count the milk chocolates that are left: k = a - 1
      - Count all that are left: j = a + b - 1
      - Write the fraction: $k/$j
    mistakes:
      - a / n: replaced
      - (a - 1) / n: replaced

  - id: two-same
    type: fraction
    difficulty: 2
    marks: 2
    noCalculator: true
    let: a = 3..7; b = 2..5; n = a + b
    prompt: A bag has $a red counters and $b blue counters. Two are taken at random, without replacement. Find the probability that both are red.
    answer: a * (a - 1) / (n * (n - 1))
    working:
      - Write the chance for the first pick: $a/$n
      - Write the chance for the second, with one red gone: $(a - 1)/$(n - 1)
      - Multiply: $(a * (a - 1))/$(n * (n - 1))
    mistakes:
      - a * a / (n * n): replaced
      - a / n + (a - 1) / (n - 1): added-along

  - id: one-each
    type: parts
    difficulty: 3
    let: a = 3..8; b = 2..6; n = a + b; k = a * b / (n * (n - 1))
    prompt: A team has $a nurses and $b doctors. Two different people are picked at random.
    working:
      - Multiply along the path for nurse, then doctor: $a/$n × $b/$(n - 1) = $frac(k)
      - Do the same for doctor, then nurse: $b/$n × $a/$(n - 1) = $frac(k)
      - Add the two paths: $frac(2 * k)
    parts:
      - type: fraction
        prompt: Find the probability of a nurse first and a doctor second.
        answer: k
        marks: 2
        mistakes:
          - a * b / (n * n): replaced
      - type: fraction
        prompt: Find the probability of one of each, in either order.
        answer: 2 * k
        carry: 2 * a
        mistakes:
          - k: one-path

  - id: s1
    type: fraction
    difficulty: 2
    pool: sealed
    marks: 2
    noCalculator: true
    let: a = 8..11; b = 2..5; n = a + b
    prompt: A bag has $a red counters and $b blue counters. Two are taken at random, without replacement. Find the probability that both are red.
    answer: a * (a - 1) / (n * (n - 1))
    working:
      - Write the chance for the first pick: $a/$n
      - Write the chance for the second, with one red gone: $(a - 1)/$(n - 1)
      - Multiply: $(a * (a - 1))/$(n * (n - 1))
    mistakes:
      - a * a / (n * n): replaced
      - a / n + (a - 1) / (n - 1): added-along

  - id: s2
    type: parts
    difficulty: 3
    pool: sealed
    let: a = 9..12; b = 2..6; n = a + b; k = a * b / (n * (n - 1))
    prompt: A team has $a nurses and $b doctors. Two different people are picked at random.
    working:
      - Multiply along the path for nurse, then doctor: $a/$n × $b/$(n - 1) = $frac(k)
      - Do the same for doctor, then nurse: $b/$n × $a/$(n - 1) = $frac(k)
      - Add the two paths: $frac(2 * k)
    parts:
      - type: fraction
        prompt: Find the probability of a nurse first and a doctor second.
        answer: k
        marks: 2
        mistakes:
          - a * b / (n * n): replaced
      - type: fraction
        prompt: Find the probability of one of each, in either order.
        answer: 2 * k
        carry: 2 * a
        mistakes:
          - k: one-path
