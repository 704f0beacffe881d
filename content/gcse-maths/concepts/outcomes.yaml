label: List outcomes and use probabilities that add to 1
summary: List possibilities in order, use a sample space, and find missing probabilities.
requires: [ functional-maths/probability, equations ]
related: [ tree-diagrams, venn-diagrams ]
builds: [ statistics ]

glossary:
  - { word: outcome, meaning: One possible result. }
  - { word: sample space, meaning: A list or grid of every possible outcome. }
  - { word: mutually exclusive, meaning: Not able to happen together. }
  - { word: exhaustive, meaning: Covering every possibility. }

misconceptions:
  - id: added-choices
    name: Adding the choices instead of pairing them
    repair: Each first choice goes with every second choice. List them in order, or use a grid.
  - id: not-subtracted
    name: Giving the total of the known probabilities
    repair: All the probabilities add up to 1. Subtract the known ones from 1.

lessons:
  - id: list
    title: List every outcome
    askedAs: combinations, two dice, grid
    blocks:
      - type: explanation
        heading: Fix one thing, and change the other
        text: |-
          A list in no order will miss something. Be **systematic**. Keep the first choice fixed, and go through every second choice. Then move on.

          With tea or coffee, and toast or cake, you get: tea and toast, tea and cake, coffee and toast, coffee and cake.

          A grid of all the outcomes is a **sample space**. If they are equally likely, count the ones that you want. Write that over the number of outcomes.
        plain:
          - Keep the first choice the same. List every second choice with it.
          - Then do that for the next first choice.
          - For a probability, count the outcomes that you want.
          - Divide by the number of all the outcomes.
        anotherWay: Think of a bike lock. To try every code, you hold the first wheel still and turn the last one all the way round. Then you move the first wheel on by one.
      - type: example
        heading: Two spinners
        situation: Two fair spinners are numbered 1 to 3. Their scores are added. Find the probability of a total of 4.
        diagram: { kind: table, title: Every total, rows: [ + | 1 | 2 | 3, 1 | 2 | 3 | 4, 2 | 3 | 4 | 5, 3 | 4 | 5 | 6 ] }
        steps:
          - There are 9 totals inside the grid. Do not count the headings.
          - A total of 4 comes from 1 + 3, 2 + 2 and 3 + 1.
        result: The probability is 3/9, or 1/3.
      - type: question
        tryIt: true
        questionIds: [ menu ]
      - type: question
        questionIds: [ menu, codes, totals ]
      - type: recap
        points:
          - List in a fixed order.
          - 1 then 3 is a different outcome from 3 then 1.

  - id: total-one
    title: Probabilities add up to 1
    askedAs: missing probability, not happening
    blocks:
      - type: explanation
        heading: Something must happen
        text: |-
          A bus is early, on time or late. It cannot be two of these at once, so they are **mutually exclusive**. Nothing else is possible, so they are **exhaustive**.

          The probabilities of such outcomes always **add up to 1**. To find a missing one, subtract the others from 1.

          For the chance of one **or** another of them, add their probabilities.
        plain:
          - The probabilities of all the separate outcomes add up to 1.
          - Add the ones that you know.
          - Subtract from 1 to find what is left.
        anotherWay: Think of 100 buses. If 10 are early and 60 are on time, the other 30 must be late. As probabilities, that is 0.1, 0.6 and 0.3.
      - type: example
        heading: Two missing values
        situation: A bag has red, blue and green counters. The probability of red is 0.4. Blue is twice as likely as green. Find the probability of green.
        diagram:
          kind: barModel
          title: The whole bar is 1
          bars:
            - { label: All the counters, parts: [ { size: 2, label: Red 0.4, tone: danger }, { size: 1, label: Blue, tone: cool }, { size: 1, label: Blue, tone: cool }, { size: 1, label: Green, tone: good } ] }
        steps:
          - Blue and green share 1 − 0.4 = 0.6.
          - Green is 1 part, and blue is 2 parts. That is 3 parts.
          - 0.6 ÷ 3 = 0.2.
        result: The probability of green is 0.2.
      - type: question
        tryIt: true
        questionIds: [ missing ]
      - type: question
        questionIds: [ missing, equal-pair, counters ]
      - type: recap
        points:
          - All the outcomes together have a probability of 1.
          - For "or", add outcomes that cannot happen together.

templates:
  - id: menu
    difficulty: 1
    let: a = 2..4; b = 3..7
    prompt: A café has $a kinds of soup and $b kinds of sandwich. A lunch is one soup and one sandwich. How many different lunches are there?
    working:
      - Count the lunches that use the first soup: b
      - Each soup has that many: a * b
    mistakes:
      - a + b: added-choices

  - id: codes
    type: order
    difficulty: 1
    noCalculator: true
    let: a = 1..3; b = 4..6; c = 7..9
    prompt: A door code uses $a, $b and $c once each. List every code, from smallest to largest.
    items:
      - $a$b$c
      - $a$c$b
      - $b$a$c
      - $b$c$a
      - $c$a$b
      - $c$b$a
    hints:
      - Start with the smallest first digit.
      - Keep it fixed, and swap the other two.
      - Then move to the next first digit.
    explanation: Each digit can come first, and the other two can then go in two orders. That makes 6 codes.

  - id: totals
    type: fraction
    difficulty: 3
    marks: 3
    let: a = 3..4; b = 4..6; t = 4..a + b - 1; k = min(a, t - 1) - max(1, t - b) + 1
    prompt: One fair spinner is numbered 1 to $a. Another is numbered 1 to $b. Both are spun, and the scores are added. Find the probability of a total of $t.
    answer: k / (a * b)
    working:
      - Draw a grid, and count all the outcomes: n = a * b
      - Count those with the total that you want: k
      - Write that over all the outcomes: $k/$n
    mistakes:
      - k / (a + b): added-choices
      - 1 / (a + b - 1): The totals are not equally likely. Count the cells in a grid.

  - id: missing
    type: numberLine
    difficulty: 1
    noCalculator: true
    let: a = 0.05..0.25 by 0.05; b = 0.4..0.7 by 0.1
    prompt: A bus is early, on time or late. The probability of early is $a. The probability of on time is $b. Mark the probability of late.
    to: 1
    step: 0.05
    labels: 0.2
    working:
      - Add the known probabilities: k = a + b
      - Subtract from 1: 1 - k
    mistakes:
      - k: not-subtracted

  - id: equal-pair
    difficulty: 2
    marks: 2
    noCalculator: true
    let: a = 0.1..0.4 by 0.05; x = 0.1..0.3 by 0.05; b = 1 - a - 2 * x
    if: b > 0; a != x; b != x
    prompt: A spinner has four colours. Green and yellow are equally likely. Find the probability of green.
    diagram: { kind: table, title: The spinner, rows: [ Colour | Probability, Red | $a, Blue | $b, Green | ?, Yellow | ? ] }
    working:
      - Subtract the known probabilities from 1: k = 1 - a - b
      - Share what is left equally: k / 2
    mistakes:
      - k: That is green and yellow together.
      - a + b: not-subtracted

  - id: counters
    type: parts
    difficulty: 3
    let: m = 2..4; x = 0.05..0.2 by 0.05; a = 1 - (m + 1) * x; n = 40..120 by 20
    if: a > 0.1
    prompt: A bag has only red, blue and green counters. The probability of picking red is $a. Blue is $m times as likely as green. There are $(a * n) red counters.
    working:
      - Find what blue and green share: k = 1 - a
      - Divide by the number of parts: x = k / (m + 1)
      - Divide the red counters by their probability: $(a * n) ÷ $a = $n
    parts:
      - prompt: Find the probability of green.
        answer: x
        marks: 2
        mistakes:
          - k / m: Blue is $m parts, and green is 1 more part.
      - prompt: How many counters are in the bag?
        answer: n
        marks: 2

  - id: s1
    type: parts
    difficulty: 3
    pool: sealed
    let: m = 2..4; x = 0.05..0.2 by 0.05; a = 1 - (m + 1) * x; n = 140..200 by 20
    if: a > 0.1
    prompt: A bag has only red, blue and green counters. The probability of picking red is $a. Blue is $m times as likely as green. There are $(a * n) red counters.
    working:
      - Find what blue and green share: k = 1 - a
      - Divide by the number of parts: x = k / (m + 1)
      - Divide the red counters by their probability: $(a * n) ÷ $a = $n
    parts:
      - prompt: Find the probability of green.
        answer: x
        marks: 2
        mistakes:
          - k / m: Blue is $m parts, and green is 1 more part.
      - prompt: How many counters are in the bag?
        answer: n
        marks: 2

  - id: s2
    difficulty: 2
    pool: sealed
    marks: 2
    noCalculator: true
    let: a = 0.12..0.42 by 0.05; x = 0.1..0.3 by 0.05; b = 1 - a - 2 * x
    if: b > 0; a != x; b != x
    prompt: A spinner has four colours. Green and yellow are equally likely. Find the probability of green.
    diagram: { kind: table, title: The spinner, rows: [ Colour | Probability, Red | $a, Blue | $b, Green | ?, Yellow | ? ] }
    working:
      - Subtract the known probabilities from 1: k = 1 - a - b
      - Share what is left equally: k / 2
    mistakes:
      - k: That is green and yellow together.
      - a + b: not-subtracted
