label: Work out probability
summary: Give probabilities as fractions, decimals and percentages, including for combined events.
related:
  - fractions
  - percentages
  - averages
requires: [functional-maths-1/probability, fractions]
builds: [analyse-data]

glossary:
  - { word: outcome, meaning: One possible result. }
  - { word: independent, meaning: Not changing the chance of each other. }
  - { word: two-way table, meaning: A table that sorts the same people or things in two ways. }
  - { word: tree diagram, meaning: A drawing with a branch for each thing that can happen. }

misconceptions:
  - id: wrong-total
    name: Using the wrong total
    repair: Check who the choice is made from. The size of that group is the bottom number.
  - id: added
    name: Adding when both things must happen
    repair: Both happening is less likely than one alone. Multiply the probabilities.
  - id: one-route
    name: Counting only one route
    repair: There are two ways for this to happen. Find both, then add them.
  - id: opposite
    name: Finding the chance of the opposite
    repair: That is the chance of the other result. Take it from 1.

lessons:
  - id: single
    title: How likely is it?
    askedAs: chance, dice, coin, write as a fraction, percentage, more than 1, not happening
    blocks:
      - type: explanation
        heading: A number from 0 to 1
        text: |-
          **Probability** measures how likely something is. It goes from **0**, which is impossible, to **1**, which is certain.

          An **outcome** is one possible result. Choosing **at random** makes every outcome equally likely. Count the outcomes that you want, then divide by all the outcomes. With 1 winning ticket out of 4, the probability is 1/4. You can also write 0.25 or 25%.

          To find the probability that something does **not** happen, subtract from 1. To find how often to **expect** it, multiply the probability by the number of tries.
        plain:
          - Probability goes from 0 (impossible) to 1 (certain).
          - An outcome is one possible result. At random means all are equally likely.
          - Divide the outcomes you want by all the outcomes.
          - 1 out of 4 is 1/4, 0.25 or 25%.
          - For the probability that it does not happen, subtract from 1.
          - For how often to expect it, multiply the probability by the number of tries.
        anotherWay: Picture every raffle ticket laid out on a table. Colour in the ones that are yours. Your chance of winning is the share of the tickets that you coloured.
      - type: diagram
        diagram:
          kind: numberLine
          title: The probability scale
          from: 0
          to: 1
          step: 0.25
          marks:
            - at: 0
              label: Impossible
            - at: 0.5
              label: Even chance
            - at: 1
              label: Certain
        caption: The closer a probability is to 1, the more likely the event is.
      - type: example
        heading: Pick a van key
        situation: Tess works at a depot in Carlisle. 3 of its 10 vans are electric. She takes one key at random. How likely is an electric van?
        diagram:
          kind: fraction
          title: Ten vans
          bars:
            - parts: 10
              shaded: 3
              label: Shaded parts are electric
        steps:
          - 'Count the outcomes she wants: 3.'
          - 'Count all the outcomes: 10.'
          - 'Write the fraction: 3/10.'
          - 'Divide to get a decimal: 3 ÷ 10 = 0.3.'
        result: The probability is 3/10, which is 0.3 or 30%.
      - type: question
        questionIds:
          - q1
          - q2
          - q4
          - q7
          - not-happen
          - as-percent
          - expect
      - type: recap
        points:
          - Probability goes from 0 to 1.
          - Divide the outcomes you want by all the outcomes.
          - For "not", subtract from 1.

  - id: combined
    title: Two things together
    askedAs: both, and, times or add, two dice
    blocks:
      - type: explanation
        heading: List the outcomes, or multiply
        text: |-
          A **combined event** involves two things. A table helps you see every outcome. Two coins have four outcomes: two heads, two tails, heads then tails, and tails then heads.

          Events are **independent** when one does not change the other. To find the probability that **both** happen, **multiply** their probabilities. A **tree diagram** shows each route as a branch. If several routes give your result, add their probabilities.

          A **two-way table** sorts people in two ways at once. Check which group the person is chosen from. That group's total is your bottom number.
        plain:
          - A combined event involves two things. A table shows every outcome.
          - Two coins have four outcomes.
          - Independent means that one event does not change the other.
          - For both to happen, multiply their probabilities.
          - A tree diagram shows each route. If several routes give your result, add them.
          - A two-way table sorts people in two ways.
          - The bottom number is the total of the group you choose from.
        anotherWay: Imagine 100 working days. Your bus is late on half of them, which is 50 days. It rains on a fifth of those, which is 10 days. So both happen on 10 days out of 100. Multiplying finds a part of a part.
      - type: diagram
        diagram: { kind: table, title: A two-way table of 10 orders, rows: [Drink | Eat in | Take away, Tea | 3 | 1, Coffee | 2 | 4] }
        caption: Choose from all 10 orders, and the probability of an eat-in tea is 3/10. Choose from only the 4 teas, and it is 3/4.
      - type: example
        heading: Two late deliveries
        situation: Omar runs a café in Oldham. The probability that his bread is late is 0.2. For milk it is 0.5. The deliveries are independent. How likely is it that both are late?
        diagram:
          kind: fraction
          title: Ten typical days
          bars:
            - parts: 10
              shaded: 2
              label: Bread is late
            - parts: 10
              shaded: 1
              label: Milk is late too
        steps:
          - The bread is late on about 2 days in 10.
          - The milk is late on half of those days. That is 1 day in 10.
          - 'Multiplying gives the same result: 0.2 × 0.5 = 0.1.'
        result: The probability that both are late is 0.1, or 10%.
      - type: question
        tryIt: true
        questionIds:
          - try1
      - type: question
        questionIds:
          - q3
          - q5
          - q6
          - q8
          - q9
          - two-dice
      - type: recap
        points:
          - A table helps you find every outcome.
          - For two independent events, multiply to find the probability of both.
          - Check which group you are choosing from.

  - id: two-way
    title: Two-way tables
    askedAs: rows, columns, missing totals
    blocks:
      - type: explanation
        heading: Who is the choice made from?
        text: |-
          A **two-way table** sorts the same people in two ways. Each person is in exactly one of the inner boxes.

          Every row and every column adds up to its total. To fill a gap, find a line with **only one** number missing.

          For a probability, read the question twice.

          - "A **person** is picked" means that the bottom number is everyone.
          - "A **night worker** is picked" means that the bottom number is only the night workers.
        plain:
          - Each row and column adds up to its total.
          - Start with a line that has only one gap.
          - Find who the choice is made from. That is the bottom number.
          - Count those in that group who fit. That is the top number.
        anotherWay: Picture a room with four corners. Day staff stand at the front and night staff at the back. Drivers move to the left. The table counts the people in each corner.
      - type: example
        heading: Pick a night worker
        situation: One of the night staff is picked at random. What is the probability that they drive?
        diagram: { kind: table, title: How 50 staff travel, rows: [Shift | Drive | Bus | Total, Day | 18 | 12 | 30, Night | 15 | 5 | 20] }
        steps:
          - The choice is from the night staff only. There are 20.
          - 15 of them drive.
        result: The probability is 15/20. That is 3/4, or 0.75, or 75%.
      - type: question
        tryIt: true
        questionIds: [from-everyone]
      - type: question
        questionIds: [from-everyone, fill-table]
      - type: recap
        points:
          - Use the totals to fill any gaps.
          - The bottom number is the group that you pick from.

  - id: trees
    title: Tree diagrams
    askedAs: branches
    blocks:
      - type: explanation
        heading: Multiply along, then add the routes
        text: |-
          A **tree diagram** shows two events, one after the other. Each fork shows what can happen. The probabilities at a fork **add up to 1**.

          Follow one route from the start to the end. **Multiply** along it. This works because you are finding a part of a part.

          To multiply fractions, multiply the tops and then the bottoms. So 1/2 × 1/4 is 1/8.

          If more than one route gives your result, **add** the routes. "Exactly one bus is late" has two routes.
        plain:
          - The probabilities at each fork add up to 1.
          - Multiply along a route.
          - To multiply fractions, multiply the tops and multiply the bottoms.
          - If several routes fit, add their results.
        anotherWay: Think of 100 days. The first bus is late on 20 of them. The second is late on a tenth of those 20, which is 2 days. So both are late on 2 days in 100.
      - type: example
        heading: Exactly one late bus
        situation: Zak takes two buses. One being late does not affect the other. What is the probability that exactly one is late?
        diagram:
          kind: tree
          title: Two buses
          branches:
            - { label: Late, chance: 0.2, next: [{ label: Late, chance: 0.1 }, { label: On time, chance: 0.9 }] }
            - { label: On time, chance: 0.8, next: [{ label: Late, chance: 0.1 }, { label: On time, chance: 0.9 }] }
        steps:
          - 'Late, then on time: 0.2 × 0.9 = 0.18.'
          - 'On time, then late: 0.8 × 0.1 = 0.08.'
          - 'Add the two routes: 0.18 + 0.08 = 0.26.'
        result: The probability is 0.26.
      - type: question
        tryIt: true
        questionIds: [both]
      - type: question
        questionIds: [both, exactly-one]
      - type: recap
        points:
          - Multiply along a route.
          - Add the routes that fit.

questions:
  - id: q1
    type: fraction
    difficulty: 1
    prompt: A box has 2 red pens and 3 blue pens. You take one at random. What is the probability that it is red?
    noCalculator: true
    answer: 2/5
    mistakes:
      - value: 2/3
        feedback: The bottom number is all the pens, not only the blue ones.
      - value: 3/5
        feedback: That is the probability of blue.
      - value: 1/2
        feedback: There are two colours, but they are not equally likely.
    sum: 2 / (2 + 3)
    explanation: There are 5 pens, and 2 are red. The probability is 2/5.
    hints:
      - Count all the pens.
      - Put the red pens on top and all the pens on the bottom.
      - The bottom number is 5.
    scaffold:
      diagram:
        kind: barModel
        title: The pens
        bars:
          - label: Red
            parts:
              - size: 1
                label: '1'
                tone: danger
              - size: 1
                label: '1'
                tone: danger
          - label: Blue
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
      steps:
        - Count the red pens.
        - Count all the pens.
        - Write the first count over the second.

  - id: q2
    type: match
    difficulty: 1
    prompt: Match each probability to its meaning.
    pairs:
      - left: '0'
        right: Impossible
      - left: 10%
        right: Unlikely
      - left: '1/2'
        right: An even chance
      - left: '1'
        right: Certain
    explanation: 0 never happens and 1 always happens. 1/2 is exactly in the middle. 10% is close to 0.
    hints:
      - Probability goes from 0 to 1.
      - Place each number on that scale.
      - 10% is 0.1, and 1/2 is 0.5.
    scaffold:
      diagram:
        kind: numberLine
        title: The probability scale
        from: 0
        to: 1
        step: 0.5
        jumps:
          - from: 0.1
            to: 0.9
            label: More likely
      steps:
        - Write each probability as a decimal.
        - Place it on the line.

  - id: q3
    type: chooseOne
    difficulty: 1
    prompt: A uniform has a choice of 3 tops and 4 pairs of trousers. How many different outfits are there?
    noCalculator: true
    options:
      - text: '12'
        right: true
      - text: '7'
        feedback: You added. Each top goes with every pair of trousers.
      - text: '4'
        feedback: That is the number of outfits for one top.
      - text: '24'
        feedback: That counts each outfit twice.
    sum: 3 * 4
    explanation: Each of the 3 tops goes with 4 pairs of trousers. 3 × 4 = 12.
    hints:
      - Start with only one top.
      - Count the outfits for one top, then for all the tops.
      - Work out 3 groups of 4.
    scaffold:
      diagram:
        kind: barModel
        title: Trousers A to D with each top
        bars:
          - label: Top 1
            parts:
              - size: 1
                label: A
                tone: cool
              - size: 1
                label: B
                tone: cool
              - size: 1
                label: C
                tone: cool
              - size: 1
                label: D
                tone: cool
          - label: Top 2
            parts:
              - size: 1
                label: A
                tone: cool
              - size: 1
                label: B
                tone: cool
              - size: 1
                label: C
                tone: cool
              - size: 1
                label: D
                tone: cool
          - label: Top 3
            parts:
              - size: 1
                label: A
                tone: cool
              - size: 1
                label: B
                tone: cool
              - size: 1
                label: C
                tone: cool
              - size: 1
                label: D
                tone: cool
      steps:
        - Each block is one outfit.
        - Count the blocks.

  - id: q4
    type: number
    difficulty: 2
    prompt: The probability that a train is late is 0.15. What is the probability that it is not late? Give a decimal.
    noCalculator: true
    answer: 0.85
    mistakes:
      - value: 0.95
        feedback: Check by adding 0.15. The total must be 1.
      - value: 85
        feedback: That is the percentage. A decimal probability is between 0 and 1.
    sum: 1 - 0.15
    explanation: Late and not late total 1. Then 1 − 0.15 = 0.85.
    hints:
      - The train is either late or not late.
      - Subtract from 1.
      - Think of £1 minus 15p.
    scaffold:
      diagram:
        kind: barModel
        title: All the outcomes
        bars:
          - label: Total 1
            parts:
              - size: 0.15
                label: '0.15'
                tone: cool
              - size: 0.85
                label: Not late ?
                tone: caution
      steps:
        - Write 1 as 1.00.
        - Take away 0.15.

  - id: q5
    type: chooseOne
    difficulty: 2
    prompt: You toss two fair coins. What is the probability of two heads?
    noCalculator: true
    options:
      - text: '1/2'
        feedback: That is the probability for one coin.
      - text: '1/4'
        right: true
      - text: '1/3'
        feedback: One head and one tail can happen in two ways.
      - text: '3/4'
        feedback: That is the probability of at least one head.
    sum: 1 / 2 * 1 / 2
    explanation: There are four equally likely outcomes. Only one is two heads, so the probability is 1/4.
    hints:
      - List every outcome.
      - Heads then tails is different from tails then heads.
      - There are four outcomes. How many are two heads?
    scaffold:
      diagram:
        kind: comparison
        title: Every outcome
        columns:
          - heading: Heads first
            points:
              - Then heads
              - Then tails
          - heading: Tails first
            points:
              - Then heads
              - Then tails
      steps:
        - Count all the outcomes.
        - Count those with two heads.

  - id: q6
    type: fraction
    difficulty: 2
    prompt: The table shows how staff travel. One person is chosen at random from all the staff. What is the probability that they work nights and come by bus?
    diagram:
      kind: comparison
      title: How staff travel
      columns:
        - heading: Days
          points:
            - 8 by car
            - 4 by bus
        - heading: Nights
          points:
            - 5 by car
            - 3 by bus
    noCalculator: true
    answer: 3/20
    mistakes:
      - value: 3/8
        feedback: That uses only the night staff. Use all the staff.
      - value: 3/7
        feedback: That uses only the bus users. Use all the staff.
      - value: 7/20
        feedback: That is everyone who comes by bus.
    sum: 3 / (8 + 4 + 5 + 3)
    explanation: There are 20 staff. 3 work nights and come by bus. The probability is 3/20.
    hints:
      - The person is chosen from everyone.
      - Find the night staff who come by bus. Put that over the total.
      - The total is 8 + 4 + 5 + 3.
    scaffold:
      diagram:
        kind: barModel
        title: All the staff
        bars:
          - label: Days, car and bus
            parts:
              - size: 8
                label: '8'
                tone: cool
              - size: 4
                label: '4'
                tone: cool
          - label: Nights, car and bus
            parts:
              - size: 5
                label: '5'
                tone: cool
              - size: 3
                label: '3'
                tone: cool
      steps:
        - Find the block for nights and bus.
        - Add all four blocks for the bottom number.

  - id: q7
    type: chooseOne
    difficulty: 3
    prompt: The probability that a booked guest arrives is 0.92. A hotel has 250 bookings. How many guests should it expect not to arrive?
    options:
      - text: '230'
        feedback: That is the number expected to arrive.
      - text: '20'
        right: true
      - text: '8'
        feedback: That is the number in 100 bookings.
      - text: '45'
        feedback: 1 − 0.92 is 0.08, not 0.18.
    sum: (1 - 0.92) * 250
    explanation: The probability of not arriving is 0.08. Then 0.08 × 250 = 20.
    hints:
      - The question asks about guests who do not arrive.
      - Subtract from 1, then multiply by the bookings.
      - Work out 0.08 × 250.
    scaffold:
      diagram:
        kind: steps
        title: Two steps
        steps:
          - label: Not arriving
            detail: '1 − 0.92'
          - label: Expected number
            detail: Multiply by 250
      steps:
        - Find the probability of not arriving.
        - Find that share of 250.

  - id: q8
    type: number
    difficulty: 3
    prompt: Two machines work independently. On any day, the probability that A stops is 0.1. For B it is 0.3. What is the probability that neither stops? Give a decimal.
    answer: 0.63
    mistakes:
      - value: 0.03
        feedback: That is the probability that both stop.
      - value: 0.6
        feedback: Do not add the probabilities. Find each "not", then multiply.
      - value: 0.97
        feedback: That includes days when one machine stops.
    sum: (1 - 0.1) * (1 - 0.3)
    explanation: A keeps working with probability 0.9, and B with 0.7. Then 0.9 × 0.7 = 0.63.
    hints:
      - Neither stops means that both keep working.
      - Subtract each probability from 1, then multiply.
      - Work out 0.9 × 0.7.
    scaffold:
      diagram:
        kind: barModel
        title: Each bar totals 1
        bars:
          - label: A stops 0.1
            parts:
              - size: 0.1
                label: ''
                tone: neutral
              - size: 0.9
                label: Works ?
                tone: caution
          - label: B stops 0.3
            parts:
              - size: 0.3
                label: ''
                tone: neutral
              - size: 0.7
                label: Works ?
                tone: caution
      steps:
        - Find the probability that A works.
        - Find the probability that B works.
        - Multiply them.

  - id: q9
    type: chooseOne
    difficulty: 3
    prompt: A driver passes two independent sets of lights. Each has a probability of 0.4 of being red. What is the probability that exactly one is red?
    options:
      - text: '0.24'
        feedback: That is only one of the two routes.
      - text: '0.16'
        feedback: That is the probability that both are red.
      - text: '0.80'
        feedback: Do not add 0.4 and 0.4. One light must be not red.
      - text: '0.48'
        right: true
    sum: 0.4 * 0.6 + 0.6 * 0.4
    explanation: Red then not red is 0.4 × 0.6 = 0.24. Not red then red is also 0.24. Together they make 0.48.
    hints:
      - There are two ways for this to happen.
      - Multiply along each route. Then add the routes.
      - Each route is 0.4 × 0.6.
    scaffold:
      diagram:
        kind: comparison
        title: Two routes
        columns:
          - heading: Route 1
            points:
              - First is red
              - Second is not
          - heading: Route 2
            points:
              - First is not
              - Second is red
      steps:
        - Find the probability of not red.
        - Multiply for each route.
        - Add the two results.

  - id: try1
    type: chooseOne
    difficulty: 1
    prompt: A meal deal has soup or salad, with tea, coffee or juice. List every possible pair. If you choose a pair at random, how likely is soup with tea?
    scaffold:
      diagram:
        kind: comparison
        title: Every pair
        columns:
          - heading: Soup
            points:
              - With tea
              - With coffee
              - With juice
          - heading: Salad
            points:
              - With tea
              - With coffee
              - With juice
      steps:
        - Count all the pairs.
        - Count the pairs that are soup with tea.
    options:
      - text: 1/5
        feedback: You added 2 and 3. Each food goes with each drink, so multiply.
      - text: 1/6
        right: true
      - text: 1/3
        feedback: That is the chance of tea with either food.
      - text: 1/2
        feedback: That is the chance of soup with any drink.
    explanation: There are 2 × 3 = 6 pairs. Only one is soup with tea, so the probability is 1/6.
    hints:
      - List the pairs with soup, then the pairs with salad.
      - Count all the pairs. That number goes on the bottom.
      - Each of the 2 foods has 3 pairs. You want only one pair.

templates:
  - id: not-happen
    type: numberLine
    difficulty: 1
    noCalculator: true
    rows: |
      work | event
      retail food | a delivery is late
      care | a patient cancels
      digital | an update fails
      land construction | a day is wet
    let: p = 0.05..0.45 by 0.05
    prompt: $name finds that the probability that $event is $p. Show the probability that this does not happen.
    to: 1
    step: 0.05
    labels: 0.25
    working:
      - The two probabilities make one whole
      - Subtract: 1 - p
    mistakes:
      - p: opposite

  - id: as-percent
    difficulty: 2
    let: all = [40, 80, 120, 200]; p = 5..45 by 2.5; n = all * p / 100
    prompt: A batch has $n faulty parts and $(all - n) good ones. $name picks one at random. What is the probability that it is faulty, as a percentage?
    unit: '%'
    working:
      - Count all the parts: all
      - Divide the faulty ones by the total, and multiply by 100: n / all * 100
    mistakes:
      - n / (all - n) * 100: wrong-total
      - 100 - p: opposite

  - id: expect
    difficulty: 2
    rows: |
      work | event | things | happen
      care | a patient misses an appointment | appointments | be missed
      food | a booking is cancelled | bookings | be cancelled
      retail | an order is returned | orders | be returned
      land | a seed fails | seeds | fail
    let: p = 0.04..0.18 by 0.02; n = 150..850 by 50
    prompt: The probability that $event is $p. Out of $n $things, how many should $name expect to $happen?
    working:
      - Find the number of tries: n
      - Multiply by the probability: n * p
    mistakes:
      - n * (1 - p): opposite

  - id: two-dice
    type: fraction
    difficulty: 2
    noCalculator: true
    let: a = [4, 5, 6]; b = [4, 5, 6]; t = 4..a + b - 1; n = min(t - 1, a, b, a + b + 1 - t)
    prompt: $name spins two fair spinners. One is numbered 1 to $a, and the other 1 to $b. What is the probability that the scores add up to $t? Give a fraction.
    working:
      - Count all the pairs of scores: all = a * b
      - List and count the pairs with that total: n
      - Write the fraction, and simplify if you can: $answer
    answer: n / all
    mistakes:
      - n / (a + b): wrong-total

  - id: from-everyone
    type: fraction
    difficulty: 1
    noCalculator: true
    let: v = 4 different 4..19; all = sum(v)
    prompt: $name picks one of these staff at random. What is the probability that it is a part-time worker on nights? Give a fraction.
    diagram: { kind: table, title: Staff, rows: [Shift | Full-time | Part-time, Day | $v1 | $v2, Night | $v3 | $v4] }
    working:
      - Count everyone: all = v1 + v2 + v3 + v4
      - Find the box that fits both facts: v4
      - Write the fraction, and simplify if you can: $answer
    answer: v4 / all
    mistakes:
      - v4 / (v3 + v4): wrong-total
      - v4 / (v2 + v4): wrong-total

  - id: fill-table
    type: parts
    difficulty: 3
    let: v = 4 different 11..48; all = sum(v); row = v3 + v4
    prompt: $name records $all orders, but two numbers are missing. $He picks one of the online orders at random.
    diagram: { kind: table, title: Orders, rows: [Made | On time | Late | Total, In store | $v1 | $v2 | $(v1 + v2), Online | $v3 | ? | ?] }
    working:
      - Take the in-store orders from all the orders: row = all - (v1 + v2)
      - Take away those that were on time: v4 = row - v3
      - Write the late ones over the online total: $v4/$row
    parts:
      - prompt: How many orders were made online?
        answer: row
      - prompt: How many online orders were late?
        answer: v4
        carry: a - $v3
      - type: fraction
        prompt: What is the probability that the order picked was late? Give a fraction.
        answer: v4 / row
        carry: b / a
        mistakes:
          - v4 / all: wrong-total

  - id: both
    type: fraction
    difficulty: 2
    noCalculator: true
    let: b = 3..5; a = 1..b - 1; d = [3, 4, 5, 10]; c = 1..d - 1
    if: gcd(a, b) = 1; gcd(c, d) = 1
    prompt: $name drives through two sets of lights. They are independent. What is the probability that $he has to stop at both? Give a fraction.
    diagram:
      kind: tree
      title: Two sets of lights
      branches:
        - { label: Stop, chance: $a/$b, next: [{ label: Stop, chance: $c/$d }, { label: Go, chance: $(d - c)/$d }] }
        - { label: Go, chance: $(b - a)/$b, next: [{ label: Stop, chance: $c/$d }, { label: Go, chance: $(d - c)/$d }] }
    working:
      - Multiply the tops along the route: top = a * c
      - Multiply the bottoms: low = b * d
      - Write the fraction, and simplify if you can: $answer
    answer: top / low
    mistakes:
      - a / b + c / d: added

  - id: exactly-one
    difficulty: 3
    marks: 2
    let: p = 0.6..0.9 by 0.05; r = 0.6..0.9 by 0.1; x = 1 - p; y = 1 - r
    prompt: $name takes two tests. The results are independent. What is the probability that $he passes exactly one? Give a decimal.
    diagram:
      kind: tree
      title: Two tests
      branches:
        - { label: Pass, chance: $p, next: [{ label: Pass, chance: $r }, { label: Fail, chance: '?' }] }
        - { label: Fail, chance: '?', next: [{ label: Pass, chance: $r }, { label: Fail, chance: '?' }] }
    working:
      - Fill the gaps so that each fork makes 1: $x for the first test and $y for the second
      - Multiply for pass, then fail: one = p * y
      - Multiply for fail, then pass: two = x * r
      - Add the routes: one + two
    mistakes:
      - one: one-route
      - p * r: That is the chance of passing both.

sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: A raffle has 50 tickets and one prize. You hold 5 tickets. What is your probability of winning?
    noCalculator: true
    options:
      - text: 5%
        feedback: It is 5 out of 50, not out of 100.
      - text: 50%
        feedback: Winning and losing are not equally likely.
      - text: 10%
        right: true
      - text: 2%
        feedback: That is the probability with one ticket.
    sum: 5 / 50 * 100
    explanation: 5 out of 50 is 1/10, which is 10%.
    hints:
      - Write your tickets over all the tickets.
      - Change the fraction to a percentage.
      - 5/50 is the same as 1/10.
    scaffold:
      diagram:
        kind: barModel
        title: Tickets
        bars:
          - label: All
            parts:
              - size: 5
                label: '5'
                tone: cool
              - size: 5
                label: '5'
                tone: cool
              - size: 5
                label: '5'
                tone: cool
              - size: 5
                label: '5'
                tone: cool
              - size: 5
                label: '5'
                tone: cool
              - size: 5
                label: '5'
                tone: cool
              - size: 5
                label: '5'
                tone: cool
              - size: 5
                label: '5'
                tone: cool
              - size: 5
                label: '5'
                tone: cool
              - size: 5
                label: '5'
                tone: cool
          - label: Yours
            parts:
              - size: 5
                label: '5'
                tone: cool
      steps:
        - Write your tickets over all the tickets.
        - Change the fraction to a percentage.

  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: You toss a fair coin and roll a fair six-sided dice. What is the probability of tails and a 6?
    noCalculator: true
    options:
      - text: '1/12'
        right: true
      - text: '1/8'
        feedback: Multiply 2 by 6. Do not add them.
      - text: '1/6'
        feedback: That is for the dice alone.
      - text: '2/3'
        feedback: You added the probabilities. Multiply for both.
    sum: 1 / 2 * 1 / 6
    explanation: There are 2 × 6 = 12 outcomes. Only one is tails and a 6.
    hints:
      - Count all the outcomes.
      - Count those with tails and a 6.
      - There are 12 outcomes.
    scaffold:
      diagram:
        kind: barModel
        title: Every outcome
        bars:
          - label: Heads
            parts:
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '2'
                tone: cool
              - size: 1
                label: '3'
                tone: cool
              - size: 1
                label: '4'
                tone: cool
              - size: 1
                label: '5'
                tone: cool
              - size: 1
                label: '6'
                tone: cool
          - label: Tails
            parts:
              - size: 1
                label: '1'
                tone: cool
              - size: 1
                label: '2'
                tone: cool
              - size: 1
                label: '3'
                tone: cool
              - size: 1
                label: '4'
                tone: cool
              - size: 1
                label: '5'
                tone: cool
              - size: 1
                label: '6'
                tone: cool
      steps:
        - Count all the outcomes.
        - Count those with tails and a 6.

  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: Each seed has a probability of 0.8 of growing. Two seeds grow independently. What is the probability that both grow?
    options:
      - text: '1.6'
        feedback: A probability cannot be more than 1. Multiply.
      - text: '0.8'
        feedback: That is for one seed.
      - text: '0.04'
        feedback: That is the probability that neither grows.
      - text: '0.64'
        right: true
    sum: 0.8 * 0.8
    explanation: Multiply for both. 0.8 × 0.8 = 0.64.
    hints:
      - Write the probability for each seed.
      - Combine them with the rule for both.
      - Work out 0.8 × 0.8.
    scaffold:
      diagram:
        kind: fraction
        title: Chance of growing
        bars:
          - parts: 10
            shaded: 8
            label: First seed
          - parts: 10
            shaded: 8
            label: Second seed
      steps:
        - Write the probability for each seed.
        - Combine them with the rule for both.

  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A gym has 30 adult members and 10 child members. 12 of the adults swim, and 8 of the children swim. One swimmer is chosen at random. What is the probability that they are an adult?
    options:
      - text: '3/10'
        feedback: That chooses from all 40 members, not only the swimmers.
      - text: '3/5'
        right: true
      - text: '2/5'
        feedback: That is the share of the adults who swim.
      - text: '3/4'
        feedback: That is the share of all the members who are adults.
    sum: 12 / (12 + 8)
    explanation: There are 20 swimmers, and 12 are adults. 12/20 simplifies to 3/5.
    hints:
      - Find the total of the group that the person is chosen from.
      - Count the adults in that group.
      - Simplify 12/20.
    scaffold:
      diagram:
        kind: comparison
        title: Gym members
        columns:
          - heading: Adults
            points:
              - 12 swim
              - 18 do not
          - heading: Children
            points:
              - 8 swim
              - 2 do not
      steps:
        - Find the total of the group that the person is chosen from.
        - Count the adults in that group.
  - id: s5
    type: match
    difficulty: 1
    prompt: A bag holds 10 red, 5 blue, 4 green and 1 white counter. You take one at random. Match each result to its probability.
    pairs:
      - Red: '0.5'
      - Blue: '0.25'
      - Green: '0.2'
      - Not white: '0.95'
    explanation: Divide the number of counters that fit by 20, which is the total.
  - id: s6
    type: match
    difficulty: 3
    prompt: A bus is late with a probability of 0.3 each day. The days are independent. Match each result over two days to its probability.
    pairs:
      - Late on both days: '0.09'
      - Late on neither day: '0.49'
      - Late on the first day only: '0.21'
      - Late on exactly one of the days: '0.42'
    explanation: Multiply along each branch, with 0.7 for on time. Exactly one late day can happen in two ways, so add those.
