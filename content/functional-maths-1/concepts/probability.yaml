label: Say how likely something is
summary: Place a chance on the scale from 0 to 1, and write a simple probability as a fraction.
requires: [fractions]
related: [percentages, tables-bar-charts]
builds: [analyse-data]

glossary:
  - { word: probability, meaning: A number from 0 to 1 that says how likely something is. }
  - { word: outcome, meaning: One thing that could happen. }
  - { word: at random, meaning: Chosen so that every outcome has the same chance. }
  - { word: even chance, meaning: As likely to happen as not. Its probability is 1/2. }

misconceptions:
  - id: part-to-part
    name: Putting the other outcomes on the bottom
    repair: The bottom number counts all the outcomes, including the ones that you want.
  - id: opposite
    name: Finding the chance of the opposite
    repair: That is the chance of the other result. Check which one the question asks for.
  - id: always-half
    name: Thinking that two results are always equally likely
    repair: Two results are not always equally likely. Count how many ways each can happen.

lessons:
  - id: scale
    title: From impossible to certain
    askedAs: likely, fifty fifty, evens
    blocks:
      - type: explanation
        heading: A scale from 0 to 1
        text: |-
          **Probability** says how likely something is. It is a number from 0 to 1.

          - **0** means impossible. It cannot happen.
          - **1/2** means an even chance, like heads on a coin.
          - **1** means certain. It must happen.

          Between 0 and 1/2, a thing is **unlikely**. Between 1/2 and 1, it is **likely**.

          You can use fractions, decimals or percentages. A chance of 3 in 10 is 3/10, or 0.3, or 30%. An unlikely thing can still happen.
        plain:
          - Probability goes from 0 to 1.
          - 0 is impossible. 1 is certain.
          - 1/2 is an even chance.
          - Less than 1/2 is unlikely. More than 1/2 is likely.
          - 3 in 10 is the same as 0.3 or 30%.
        anotherWay: Think of a fuel gauge for chance. Empty means that there is no chance. Full means that it is sure to happen. Most things are somewhere between.
      - type: example
        heading: Will it rain?
        situation: A forecast gives an 80% chance of rain. Where is that on the scale?
        diagram:
          kind: numberLine
          title: The probability scale
          from: 0
          to: 1
          step: 0.1
          zones: [{ from: 0, to: 0.5, label: Unlikely }, { from: 0.5, to: 1, label: Likely }]
          marks: [{ at: 0.8, label: Rain }]
        steps:
          - 80% is 8 tenths, or 0.8.
          - That is more than a half, but less than 1.
        result: Rain is likely, but it is not certain.
      - type: question
        tryIt: true
        questionIds: [mark-chance]
      - type: question
        questionIds: [mark-chance, dice-words, likely-sort]
      - type: recap
        points:
          - 0 is impossible, and 1 is certain.
          - An even chance is halfway.

  - id: fractions
    title: Probability as a fraction
    askedAs: dice, coin, out of, chance of
    blocks:
      - type: explanation
        heading: Count what you want, and count them all
        text: |-
          An **outcome** is one thing that could happen. Choosing **at random** gives every outcome the same chance.

          When the chances are equal, you can count.

          - The **top** number is how many outcomes you want.
          - The **bottom** number is how many there are in total.

          For the chance that something does **not** happen, count the other outcomes for the top.

          In the exam, write a fraction such as 3/10. Words such as "3 out of 10" may lose the mark.
        plain:
          - Count all the outcomes. That is the bottom number.
          - Count the outcomes that you want. That is the top number.
          - For "not", count the other outcomes.
          - Write the answer as a fraction.
        anotherWay: Put every raffle ticket on a table. Colour in the ones that are yours. The fraction of the tickets that you coloured is your chance of winning.
      - type: example
        heading: Pick a name
        situation: A manager picks one name at random for a day off. There are 3 cooks and 7 waiters. What is the probability that she picks a cook?
        diagram: { kind: counters, title: The names, groups: [{ label: Cooks, count: 3 }, { label: Waiters, count: 7 }] }
        steps:
          - 'Count all the names: 3 + 7 = 10.'
          - Count the cooks. There are 3.
        result: The probability is 3/10.
      - type: question
        tryIt: true
        questionIds: [pick-one]
      - type: question
        questionIds: [pick-one, not-that, mark-raffle, after-some]
      - type: recap
        points:
          - The outcomes that you want go on top.
          - All the outcomes go on the bottom.

questions:
  - id: dice-words
    type: match
    difficulty: 1
    prompt: You roll an ordinary dice, numbered 1 to 6. Match each result to its chance.
    pairs:
      - A seven: Impossible
      - A six: Unlikely
      - An odd number: Even chance
      - More than one: Likely
      - Less than ten: Certain
    hints:
      - List the numbers on the dice.
      - Count how many fit each result.
      - Compare that count with half of them.
    explanation: No face shows 7. One face shows 6. Three faces are odd. Five faces are more than 1. All six are less than 10.

templates:
  - id: mark-chance
    type: numberLine
    difficulty: 1
    noCalculator: true
    rows: |
      event
      rain tomorrow
      frost tonight
      a late train
      a parcel arriving today
    let: k = 1..9
    prompt: $name reads that the chance of $event is $(k * 10)%. Show this on the probability scale.
    to: 1
    step: 0.1
    labels: 0.5
    answer: k / 10
    hints:
      - The whole line is 100%.
      - Each step is 10%.
      - Count the steps from the left end.
    explanation: $(k * 10)% is $count(k, tenth), which is $answer.

  - id: likely-sort
    type: sort
    difficulty: 2
    noCalculator: true
    let: a = 1..4; b = 6..9; c = 5..45 by 10; d = 55..95 by 10; e = [3, 4]
    prompt: Sort these probabilities.
    groups:
      Unlikely:
        - $(a / 10)
        - $c%
        - 1/$e
      Likely:
        - $(b / 10)
        - $d%
        - $e/5
    hints:
      - Compare each with a half.
      - A half is also 0.5 or 50%.
      - In a fraction, is the top more than half of the bottom?
    explanation: $(a / 10), $c% and 1/$e are less than a half. The others are more than a half.

  - id: pick-one
    type: fraction
    difficulty: 1
    noCalculator: true
    rows: |
      work | first | second
      care | nurses | carers
      construction | joiners | bricklayers
      food | cooks | waiters
      digital | testers | developers
      retail | drivers | packers
    let: a = 2..9; b = 3..12
    if: gcd(a, b) = 1
    prompt: A team has $a $first and $b $second. $name picks one person at random. What is the probability that it is one of the $first? Give a fraction.
    working:
      - Count everyone: all = a + b
      - Put the number of $first over that: $answer
    answer: a / all
    mistakes:
      - a / b: part-to-part
      - b / all: opposite
      - 1 / 2: always-half
    picture: { kind: counters, title: The team, groups: [{ label: $First, count: $a }, { label: $Second, count: $b }] }

  - id: not-that
    type: fraction
    difficulty: 2
    noCalculator: true
    let: v = 3 different 2..12; all = sum(v)
    prompt: A box has $v1 cheese, $v2 egg and $v3 tuna sandwiches. $name takes one at random. What is the probability that it is not egg? Give a fraction.
    working:
      - Count all the sandwiches: all = v1 + v2 + v3
      - Count those that are not egg: good = v1 + v3
      - Write the fraction, and simplify if you can: $answer
    answer: good / all
    mistakes:
      - v2 / all: opposite
      - good / v2: part-to-part

  - id: mark-raffle
    type: numberLine
    difficulty: 2
    noCalculator: true
    let: k = 2..6; n = 1..9; all = 10 * k; mine = n * k
    prompt: A raffle has $all tickets. A club buys $mine of them. One ticket is drawn at random. Show the probability that the club wins.
    to: 1
    step: 1/10
    labels: 1
    answer: n / 10
    hints:
      - Write the chance as a fraction.
      - The line is in tenths.
      - Divide the top and the bottom by $k.
    explanation: The chance is $mine/$all. Divide both numbers by $k to get $n/10.

  - id: after-some
    type: parts
    difficulty: 3
    let: all = 30..80 by 5; wins = 7..12; gone = 8..15; won = 2..4
    prompt: A stall has $all envelopes, and $wins hold a prize. People open $gone envelopes and find $won prizes. Then $name picks one of the rest at random.
    working:
      - Find the envelopes that are left: left = all - gone
      - Find the prizes that are left: good = wins - won
      - Write the prizes over the envelopes: $good/$left
    parts:
      - prompt: How many envelopes are left?
        answer: left
      - prompt: How many prizes are left?
        answer: good
      - type: fraction
        prompt: What is the probability that $he wins? Give a fraction.
        answer: good / left
        carry: b / a

  - id: s1
    type: fraction
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: all = 20..90 by 10; n = [3, 7, 9, 11]
    prompt: A raffle sells $all tickets. $name has $n of them. One is drawn at random. What is the probability that $he wins? Give a fraction.
    working:
      - Count all the tickets: all
      - Put $his tickets on top: $answer
    answer: n / all

  - id: s2
    type: fraction
    difficulty: 2
    pool: sealed
    noCalculator: true
    let: all = 15..40; bad = 2..7
    prompt: A box has $all bulbs, and $bad are faulty. One is picked at random. What is the probability that it works? Give a fraction.
    working:
      - Count the bulbs that work: good = all - bad
      - Write that over the total: $answer
    answer: good / all

  - id: s3
    type: fraction
    difficulty: 3
    pool: sealed
    marks: 2
    let: all = 30..60 by 5; over = 11..24
    prompt: Tickets are numbered from 1 to $all. One is picked at random. What is the probability that its number is $over or more? Give a fraction.
    working:
      - Count the tickets that fit, including the first: good = all - over + 1
      - Write that over the total: $answer
    answer: good / all
