label: Use ratio and proportion
summary: Share in a ratio, and solve problems of direct and inverse proportion.
related:
  - fractions
  - scale
  - measures
requires: [functional-maths-1/ratio]
builds: [everyday-maths, estimate-quantities]

glossary:
  - { word: ratio, meaning: 'A way to compare amounts in equal parts, such as 2:3.' }
  - { word: direct proportion, meaning: 'When one amount doubles, the other doubles.' }
  - { word: inverse proportion, meaning: 'When one amount doubles, the other halves.' }

misconceptions:
  - id: wrong-share
    name: Finding the other share
    repair: That is the other share. The numbers in a ratio follow the order of the words.
  - id: part-as-whole
    name: Taking one side of a ratio as the whole
    repair: The whole is both sides of the ratio together. Add the parts first.
  - id: share-as-total
    name: Taking one amount as the total
    repair: The amount that you know is not the total. Ask how many parts it stands for, then divide by that.
  - id: stopped-at-one
    name: Stopping after finding one
    repair: You found one, and that is the right first step. Now multiply by the number that you need.
  - id: reversed
    name: Writing a ratio the wrong way round
    repair: The numbers are the wrong way round. Write them in the same order as the words.
  - id: adding
    name: Adding instead of multiplying
    repair: Amounts in proportion change by multiplying, not by adding. Find the amount for one first.
  - id: direct-for-inverse
    name: Expecting more workers to take longer
    repair: More workers need less time. Multiply to find the time for one, then divide.

lessons:
  - id: share
    title: Mix and share in a ratio
    askedAs: two dots, split, share out, why add the parts, which way round, which goes first, add the numbers, order, simplify, same as a fraction
    blocks:
      - type: explanation
        heading: Find one part first
        text: |-
          A **ratio** compares amounts using equal parts. A drink with squash and water in the ratio **1:4** has 1 part squash and 4 parts water. That is 5 parts in total. The order of the numbers follows the order of the words.

          To share a total, add the parts. Divide to **find one part**. Then multiply to find each share.

          If you know only one share, divide it by its own number of parts.

          To simplify a ratio, divide both numbers by the same amount. So 2:8 becomes 1:4.
        plain:
          - A ratio compares amounts using equal parts.
          - 'Squash to water of 1:4 means 1 part squash and 4 parts water. That is 5 parts.'
          - To share a total, add the parts. Divide the total by that number.
          - This gives one part. Multiply it to find each share.
          - If you know one share, divide it by its own number of parts.
          - 'To simplify, divide both numbers by the same amount. 2:8 becomes 1:4.'
        anotherWay: 'Imagine dealing out pound coins in the ratio 2:3. In each round, you get 2 and a friend gets 3. One round uses 5 coins. With 20 coins there are 4 rounds. You get 8 and your friend gets 12.'
      - type: example
        heading: Mix mortar
        situation: 'Aoife is a bricklayer in Belfast. She mixes cement and sand in the ratio 1:4. She needs 30 kg of dry mix. How much of each does she use?'
        diagram:
          kind: barModel
          title: Five equal parts
          bars:
            - label: Cement
              parts:
                - size: 6
                  label: 6 kg
                  tone: cool
            - label: Sand
              parts:
                - size: 6
                  label: 6 kg
                  tone: cool
                - size: 6
                  label: 6 kg
                  tone: cool
                - size: 6
                  label: 6 kg
                  tone: cool
                - size: 6
                  label: 6 kg
                  tone: cool
        steps:
          - 'Add the parts: 1 + 4 = 5.'
          - 'Find one part: 30 ÷ 5 = 6 kg.'
          - Cement is 1 part, so it is 6 kg.
          - 'Sand is 4 parts: 4 × 6 = 24 kg.'
        result: She uses 6 kg of cement and 24 kg of sand. Together they make 30 kg.
      - type: question
        tryIt: true
        questionIds:
          - try1
      - type: question
        questionIds:
          - q1
          - q4
          - q7
          - q8
          - simplify
          - shade-share
          - mix
          - as-fraction
          - difference
          - buy-enough
      - type: recap
        points:
          - A ratio counts equal parts.
          - Find the size of one part first.
          - Check that the shares add up to the total.

  - id: three-parts
    title: Ratios with three parts
    askedAs: three numbers, three people, gets more than
    blocks:
      - type: explanation
        heading: Match your amount to its parts
        text: |-
          A ratio can have three numbers. Concrete that is cement, sand and gravel in the ratio **1:2:4** has 7 parts in all.

          The method is still to **find one part**. First ask what your amount stands for.

          - If it is the **total**, divide by all the parts.
          - If it is **one ingredient**, divide by that ingredient's parts.
          - If it is a **difference**, divide by the difference in parts.

          Then multiply by the number of parts that the question asks about.
        plain:
          - Draw a row of boxes for each number in the ratio.
          - Find which boxes your amount fills.
          - Divide by that number of boxes. That is one part.
          - Multiply by the parts that you need.
        anotherWay: Set out 1 bucket for cement, 2 for sand and 4 for gravel. All the buckets are the same size. Once you know what is in one bucket, you know what is in them all.
      - type: example
        heading: Use up the sand
        situation: Dylan mixes cement, sand and gravel in the ratio 1:2:4. He has 30 kg of sand. How much dry mix can he make?
        diagram:
          kind: barModel
          title: The sand is 30 kg
          bars:
            - { label: Cement, parts: [{ size: 1, label: '15' }] }
            - { label: Sand, parts: [{ size: 1, label: '15', tone: cool }, { size: 1, label: '15', tone: cool }] }
            - { label: Gravel, parts: [{ size: 1, label: '15' }, { size: 1, label: '15' }, { size: 1, label: '15' }, { size: 1, label: '15' }] }
        steps:
          - The 30 kg is only the sand, which is 2 parts.
          - 'Find one part: 30 ÷ 2 = 15.'
          - 'The whole mix is 7 parts: 7 × 15 = 105.'
        result: He can make 105 kg of dry mix.
      - type: question
        tryIt: true
        questionIds: [three-way]
      - type: question
        questionIds: [three-way, from-one-share]
      - type: recap
        points:
          - Ask how many parts your amount stands for.
          - Find one part, then multiply.

  - id: proportion
    title: Direct and inverse proportion
    askedAs: recipe for more people, more workers less time, scale up
    blocks:
      - type: explanation
        heading: Should the answer be more or less?
        text: |-
          In **direct proportion**, two amounts grow together. Twice as many meals need twice as much rice. Divide to find the amount for **one**. Then multiply by the number you need.

          In **inverse proportion**, one amount grows while the other shrinks. Twice as many workers need half the time, if they all work at the same rate. Multiply to find the time for **one** worker. Then divide by the new number of workers.

          Before you start, ask whether the answer should be more or less.
        plain:
          - In direct proportion, if one amount doubles, the other doubles.
          - Divide to find the amount for one. Then multiply.
          - In inverse proportion, if one amount doubles, the other halves.
          - Twice the workers need half the time, if all work at the same rate.
          - Multiply to find the time for one worker. Then divide.
          - 'First ask: should the answer be more or less?'
        anotherWay: Invite more friends to dinner and you need more food. That is direct proportion. Ask more friends to help wash the same pile of plates and you need less time. That is inverse proportion.
      - type: diagram
        diagram:
          kind: comparison
          title: Two kinds of proportion
          columns:
            - heading: Direct
              points:
                - 1 meal, 75 g
                - 2 meals, 150 g
                - 4 meals, 300 g
            - heading: Inverse
              points:
                - 1 worker, 8 hours
                - 2 workers, 4 hours
                - 4 workers, 2 hours
        caption: Doubling the meals doubles the rice. Doubling the workers halves the time.
      - type: example
        heading: Add a cleaner to the team
        situation: Luis runs a cleaning team in Croydon. 2 cleaners take 6 hours to clean an office. How long will 3 cleaners take at the same rate?
        diagram:
          kind: barModel
          title: The same 12 hours of work
          bars:
            - label: 1 cleaner
              parts:
                - size: 12
                  label: 12 hours
                  tone: cool
            - label: 2 cleaners
              parts:
                - size: 6
                  label: 6 hours
                  tone: cool
                - size: 6
                  label: 6 hours
                  tone: cool
            - label: 3 cleaners
              parts:
                - size: 4
                  label: 4 hours
                  tone: cool
                - size: 4
                  label: 4 hours
                  tone: cool
                - size: 4
                  label: 4 hours
                  tone: cool
        steps:
          - More cleaners need less time. This is inverse proportion.
          - One cleaner would take 2 × 6 = 12 hours.
          - 'Share the work between 3 cleaners: 12 ÷ 3 = 4.'
        result: Three cleaners take 4 hours.
      - type: question
        questionIds:
          - q2
          - q3
          - q5
          - q6
          - q9
          - unit-cost
          - fill-jug
          - more-hands
      - type: recap
        points:
          - 'Direct proportion: divide to find one, then multiply.'
          - 'Inverse proportion: multiply to find one, then divide.'
          - Check that the answer moved the way you expected.

questions:
  - id: q1
    type: chooseOne
    difficulty: 1
    prompt: A trip has 3 adults and 12 children. What is the ratio of adults to children in its simplest form?
    noCalculator: true
    options:
      - text: '4:1'
        feedback: That is children to adults.
      - text: '1:5'
        feedback: That compares the adults with everyone.
      - text: '1:4'
        right: true
      - text: '1:10'
        feedback: You subtracted 2 from both. Divide both instead.
    explanation: 'Adults come first, so the ratio is 3:12. Divide both numbers by 3 to get 1:4.'
    hints:
      - Follow the order of the words.
      - Write adults, then children. Divide both by the same number.
      - Divide 3 and 12 by 3.
    scaffold:
      diagram:
        kind: barModel
        title: Groups of three
        bars:
          - label: Adults
            parts:
              - size: 3
                label: '3'
                tone: cool
          - label: Children
            parts:
              - size: 3
                label: '3'
                tone: cool
              - size: 3
                label: '3'
                tone: cool
              - size: 3
                label: '3'
                tone: cool
              - size: 3
                label: '3'
                tone: cool
      steps:
        - Count the blocks of adults.
        - Count the blocks of children.
        - Write the counts in that order.

  - id: q2
    type: number
    difficulty: 1
    prompt: 4 notebooks cost £12. What do 7 notebooks cost at the same price each?
    noCalculator: true
    answer: 21
    unit: £
    mistakes:
      - value: 15
        feedback: You added £3 for 3 more notebooks. Each one costs £3.
      - value: 84
        feedback: £12 is the cost of four, not one.
    sum: 12 / 4 * 7
    explanation: One notebook costs 12 ÷ 4 = £3. Seven cost 7 × 3 = £21.
    hints:
      - Find the cost of one.
      - Divide by 4, then multiply by 7.
      - One notebook costs £3.
    scaffold:
      diagram:
        kind: barModel
        title: Notebooks
        bars:
          - label: 4 cost £12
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
          - label: 7 notebooks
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
      steps:
        - Share £12 between 4 blocks.
        - Find the value of 7 blocks.

  - id: q3
    type: chooseSeveral
    difficulty: 1
    prompt: Which of these show inverse proportion? Choose all that do.
    options:
      - text: Twice the packers, half the time
        right: true
      - text: Half the speed, twice the time
        right: true
      - text: Twice the hours, twice the pay
        feedback: Both grow together, so this is direct proportion.
      - text: Half the guests, half the food
        feedback: Both shrink together, so this is direct proportion.
    explanation: In inverse proportion, one amount doubles when the other halves.
    hints:
      - Look at the direction of each change.
      - Inverse means that they change in opposite ways.
      - Look for one amount doubling while the other halves.

  - id: q4
    type: number
    difficulty: 2
    prompt: 'Ana and Ben share £200 of tips in the ratio 3:5. How much does Ben get?'
    noCalculator: true
    answer: 125
    unit: £
    mistakes:
      - value: 75
        feedback: That is Ana's share.
      - value: 40
        feedback: Divide by all 8 parts, not by 5.
      - value: 25
        feedback: That is one part. Ben has 5 parts.
    sum: 200 / (3 + 5) * 5
    explanation: There are 8 parts. One part is £25. Ben gets 5 × 25 = £125.
    hints:
      - Count all the parts.
      - Divide £200 by the number of parts. Ben has 5 of them.
      - One part is £25.
    scaffold:
      diagram:
        kind: barModel
        title: £200 in total
        bars:
          - label: Ana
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
          - label: Ben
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
      steps:
        - Count all the blocks.
        - Share £200 between them.
        - Add up Ben's blocks.

  - id: q5
    type: number
    difficulty: 2
    prompt: A recipe for 6 people uses 450 g of pasta. How much pasta do 10 people need?
    answer: 750
    unit: g
    mistakes:
      - value: 4500
        feedback: 450 g feeds six people, not one.
      - value: 270
        feedback: More people need more pasta. Divide by 6, then multiply by 10.
      - value: 300
        feedback: That is the extra pasta. Add the first 450 g.
    sum: 450 / 6 * 10
    explanation: One person needs 450 ÷ 6 = 75 g. Ten people need 750 g.
    hints:
      - More people need more pasta.
      - Find the amount for one person first.
      - Multiply 75 g by 10.
    scaffold:
      diagram:
        kind: barModel
        title: One block for each person
        bars:
          - label: 450 g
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
              - size: 1
                label: ''
                tone: neutral
              - size: 1
                label: ''
                tone: neutral
          - label: 10 people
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
        - Share 450 g between 6 blocks.
        - Find the weight of 10 blocks.

  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: 3 painters take 8 days to paint a school. How long would 4 painters take at the same rate?
    noCalculator: true
    options:
      - text: 7 days
        feedback: One more painter does not mean one day less. Find the total work.
      - text: 9 days
        feedback: More painters need less time.
      - text: 6 days
        right: true
      - text: 2 days
        feedback: 8 days is the time for three painters, not one.
    sum: 3 * 8 / 4
    explanation: One painter would take 3 × 8 = 24 days. Four take 24 ÷ 4 = 6 days.
    hints:
      - More painters need less time.
      - Find how long one painter would take.
      - Share 24 days of work between 4.
    scaffold:
      diagram:
        kind: barModel
        title: The same work
        bars:
          - label: 3 painters
            parts:
              - size: 8
                label: 8 days
                tone: cool
              - size: 8
                label: 8 days
                tone: cool
              - size: 8
                label: 8 days
                tone: cool
          - label: 4 painters
            parts:
              - size: 6
                label: '?'
                tone: caution
              - size: 6
                label: '?'
                tone: caution
              - size: 6
                label: '?'
                tone: caution
              - size: 6
                label: '?'
                tone: caution
      steps:
        - Add up the days in the first bar.
        - Share that total between 4.

  - id: q7
    type: number
    difficulty: 3
    prompt: 'Green paint is made from blue and yellow in the ratio 2:5. Kit uses 15 litres of yellow. How many litres of green paint does Kit make?'
    answer: 21
    unit: litres
    mistakes:
      - value: 6
        feedback: That is the blue paint. Add the yellow.
      - value: 17
        feedback: The 2 means 2 parts, not 2 litres.
      - value: 52.5
        feedback: Yellow is the second number, so it is 5 parts.
    sum: 15 / 5 * (2 + 5)
    explanation: Yellow is 5 parts, so one part is 3 litres. All 7 parts make 21 litres.
    hints:
      - 15 litres is one share, not the total.
      - Divide 15 by the number of yellow parts.
      - One part is 3 litres. There are 7 parts.
    scaffold:
      diagram:
        kind: barModel
        title: The mix
        bars:
          - label: Blue
            parts:
              - size: 1
                label: '?'
                tone: cool
              - size: 1
                label: '?'
                tone: cool
          - label: Yellow, 15 litres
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
      steps:
        - Share 15 litres between the yellow blocks.
        - Find the total of all the blocks.

  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: 'Two stalls share a rent in the ratio 2:7. The larger stall pays £150 more than the smaller one. What is the total rent?'
    options:
      - text: £210
        feedback: That is only the larger share.
      - text: £675
        feedback: £150 is the difference, not the smaller share.
      - text: £1,350
        feedback: £150 is five parts, not one.
      - text: £270
        right: true
    sum: 150 / (7 - 2) * (2 + 7)
    explanation: The difference is 5 parts. So one part is £30. All 9 parts make £270.
    hints:
      - £150 is the difference between the shares.
      - Count how many more parts the larger stall pays.
      - 5 parts make £150. You need 9 parts.
    scaffold:
      diagram:
        kind: barModel
        title: The rent
        bars:
          - label: Smaller
            parts:
              - size: 1
                label: ''
                tone: neutral
              - size: 1
                label: ''
                tone: neutral
          - label: Larger
            parts:
              - size: 1
                label: ''
                tone: neutral
              - size: 1
                label: ''
                tone: neutral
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
        - The extra blocks make £150. Find one block.
        - Find the total of both bars.

  - id: q9
    type: number
    difficulty: 3
    prompt: 2 machines fill an order in 9 hours. How many machines are needed in total to fill it in 3 hours? They all work at the same rate.
    answer: 6
    unit: machines
    mistakes:
      - value: 3
        feedback: You need 3 times as many machines, and you start with 2.
      - value: 4
        feedback: That is the number of extra machines.
      - value: 18
        feedback: That is the number of hours for one machine.
    sum: 2 * 9 / 3
    explanation: The order takes 2 × 9 = 18 hours of work. Then 18 ÷ 3 = 6 machines.
    hints:
      - Less time needs more machines.
      - Find how long one machine would take.
      - How many blocks of 3 hours make 18 hours?
    scaffold:
      diagram:
        kind: barModel
        title: Hours of work
        bars:
          - label: Whole order
            parts:
              - size: 9
                label: 9 hours
                tone: cool
              - size: 9
                label: 9 hours
                tone: cool
          - label: One machine in 3 hours
            parts:
              - size: 3
                label: '3'
                tone: cool
      steps:
        - Find the total hours of work.
        - Divide by the 3 hours that each machine works.

  - id: try1
    type: number
    difficulty: 1
    prompt: Share 12 coins into two groups in the ratio 1:2. Count the parts first. How many coins are in the bigger group?
    answer: 8
    unit: coins
    sum: 12 / 3 * 2
    mistakes:
      - value: 6
        feedback: That makes two equal groups. The ratio has 3 parts.
      - value: 4
        feedback: That is the smaller group.
    explanation: There are 3 parts, and each part is 4 coins. The groups have 4 and 8.
    hints:
      - Add the numbers in the ratio to count the parts.
      - Divide 12 by 3 to find one part.
      - The bigger group is two parts of 4.
    scaffold:
      diagram:
        kind: barModel
        title: 12 coins in all
        bars:
          - label: Smaller
            parts:
              - size: 1
                label: '?'
                tone: cool
          - label: Bigger
            parts:
              - size: 1
                label: '?'
                tone: good
              - size: 1
                label: '?'
                tone: good
      steps:
        - Count all the boxes.
        - Share the 12 coins between them.
        - Add up the boxes in the bigger group.

templates:
  - id: simplify
    type: ratio
    difficulty: 1
    noCalculator: true
    rows: |
      work | place | few | many
      care | care home | carers | residents
      construction | building site | electricians | labourers
      teaching | school trip | adults | children
      food | hotel | chefs | waiters
      sport | swimming club | coaches | swimmers
    let: a = 1..3; b = a + 1..8; k = 2..6; x = a * k; y = b * k
    if: gcd(a, b) = 1
    prompt: A $place in $town has $x $few and $y $many. Write the ratio of $few to $many in its simplest form.
    answer: $a:$b
    form: simplest
    working:
      - Write the numbers in the order of the words: $x:$y
      - Find the biggest number that divides both: k
      - Divide both numbers by it: $a:$b
    mistakes:
      - $b:$a: reversed
      - $a:$(a + b): That compares the $few with everyone.
    picture: { kind: counters, title: The two groups, groups: [{ label: $Few, count: $x }, { label: $Many, count: $y }] }

  - id: shade-share
    type: shade
    difficulty: 1
    let: a = 1..5; b = 1..5; k = 2..4; shifts = (a + b) * k
    if: gcd(a, b) = 1; a != b; shifts <= 20
    prompt: $name and $name2 share $shifts shifts in the ratio $a:$b. Each box is one shift. Shade the shifts that $name works.
    parts: $shifts
    answer: a / (a + b)
    working:
      - Add the parts: all = a + b
      - Find the shifts in one part: k = shifts / all
      - Multiply by the parts that $name has: $k × $a = $(k * a) boxes
    mistakes:
      - b / all: wrong-share

  - id: mix
    difficulty: 2
    rows: |
      work | mix | first | second | unit | one
      construction | dry mortar mix | cement | sand | kg | 4..15
      care | a drink for residents | squash | water | ml | 100..300 by 25
      food | salad dressing | vinegar | oil | ml | 20..90 by 5
      land | potting mix | grit | compost | litres | 4..15
      arts engineering | grey paint | black paint | white paint | ml | 50..250 by 25
    let: a = 1..2; b = 3..5; total = (a + b) * one
    if: gcd(a, b) = 1
    prompt: $name makes $total $unit of $mix. $He uses $first and $second in the ratio $a:$b. How much $second does $he use?
    unit: $unit
    working:
      - Add the parts: parts = a + b
      - Find one part: one = total / parts
      - Multiply by the parts of $second: one * b
    mistakes:
      - total / b: part-as-whole
      - one * a: wrong-share
    picture:
      kind: barModel
      title: $total $unit in all
      bars:
        - { label: $First, parts: [{ repeat: a, size: 1, label: '?' }] }
        - { label: $Second, parts: [{ repeat: b, size: 1, label: '?', tone: cool }] }

  - id: as-fraction
    type: fraction
    difficulty: 2
    noCalculator: true
    rows: |
      work | place | things | first | second
      care | clinic | appointments | morning | afternoon
      retail | shop | sales | cash | card
      digital | help desk | faults | hardware | software
      engineering | garage | cars | electric | petrol
      business | firm | staff | part-time | full-time
    let: a = 1..5; b = a + 1..9
    if: gcd(a, b) = 1
    prompt: At a $place in $town, the ratio of $first $things to $second $things is $a:$b. What fraction of these are $first $things?
    working:
      - Add the parts to find the whole: all = a + b
      - Write the parts for $first $things over the whole: $answer
    answer: a / all
    mistakes:
      - a / b: part-as-whole
      - b / all: wrong-share
    picture:
      kind: barModel
      title: All the $things
      bars:
        - { label: $First, parts: [{ repeat: a, size: 1, label: '', tone: cool }] }
        - { label: $Second, parts: [{ repeat: b, size: 1, label: '' }] }

  - id: difference
    difficulty: 3
    rows: |
      work | cost
      retail | the rent for a market stall
      construction land | the cost of hiring a digger
      arts | the rent for a studio
      any | an energy bill
    let: a = 2..4; b = a + 2..9; one = £15..60 by 5; more = £(b - a) * one
    if: gcd(a, b) = 1
    prompt: $name and $name2 share $cost in the ratio $a:$b. $name2 pays $more more than $name. How much do they pay in total?
    unit: £
    working:
      - Find how many more parts $name2 pays: gap = b - a
      - Find one part: one = more / gap
      - Multiply by all the parts: one * (a + b)
    mistakes:
      - one: stopped-at-one
      - one * b: That is only what $name2 pays. Add what $name pays.
      - more / b * (a + b): share-as-total
    picture:
      kind: barModel
      title: The marked blocks make $more
      bars:
        - { label: $name, parts: [{ repeat: a, size: 1, label: '' }] }
        - { label: $name2, parts: [{ repeat: a, size: 1, label: '' }, { repeat: gap, size: 1, label: '?', tone: cool }] }

  - id: buy-enough
    type: parts
    difficulty: 3
    rows: |
      work | mix | first | second | size | one | price
      construction | dry mortar mix | cement | sand | 25 | 55..140 by 5 | £6..8 by 0.25
      food | flour mix | rye flour | white flour | 5 | 11..29 | £7..9 by 0.25
      land | horse feed | barley | oats | 20 | 45..110 by 5 | £11..14 by 0.5
    let: b = 3..5; total = (1 + b) * one
    if: one % size != 0
    prompt: $name needs $total kg of $mix. It is $first and $second in the ratio 1:$b. $First is sold only in $size kg bags, at $price each.
    working:
      - Divide the mix by all the parts: one = total / (1 + b)
      - Divide by the size of a bag: exact = one / size
      - Round up to whole bags: bags = ceil(exact)
      - Multiply by the price: cost = £bags * price
    parts:
      - { prompt: How much $first does $he need?, answer: one, unit: kg, mistakes: [total / b: part-as-whole] }
      - { prompt: How many bags must $he buy?, answer: bags, carry: ceil(a / $size), mistakes: [bags - 1: That is not enough. Round up.] }
      - { prompt: What do the bags cost?, answer: cost, unit: £, carry: b * $price }

  - id: unit-cost
    difficulty: 1
    rows: |
      work | things | each
      care | boxes of gloves | £4..8 by 0.5
      construction | tubes of sealant | £3..7 by 0.5
      food | trays of eggs | £4..7 by 0.5
      digital | network cables | £2..6 by 0.5
      business teaching | packs of paper | £3..6 by 0.5
    let: n = 2..6; m = n + 1..12; cost = £n * each
    prompt: $name pays $cost for $n $things. What do $m cost at the same price each?
    unit: £
    working:
      - Find the cost of one: each = cost / n
      - Multiply by the new number: each * m
    mistakes:
      - cost + m - n: adding
      - each: stopped-at-one
    picture: { kind: barModel, title: $n $things, bars: [{ label: $cost, parts: [{ repeat: n, size: 1, label: '?' }] }] }

  - id: fill-jug
    type: scale
    difficulty: 2
    rows: |
      dish | liquid | each
      pancakes | milk | 50..100 by 25
      risotto | stock | 150..250 by 50
      curry | coconut milk | 75..125 by 25
      porridge | milk | 150..250 by 25
    let: n = [2, 4, 6]; m = 3..10; given = n * each
    if: m != n; m * each < 1000; m * each % 50 = 0
    prompt: $name has a recipe for $dish. It uses $given ml of $liquid for $n people. Fill the jug with enough for $m people.
    look: jug
    to: 1000
    step: 50
    unit: ml
    working:
      - Find the amount for one person: each = given / n
      - Multiply by the new number of people: each * m

  - id: more-hands
    difficulty: 3
    rows: |
      work | workers | job | unit
      construction | painters | paint a block of flats | days
      care | cleaners | deep clean a ward | hours
      retail | assistants | count the stock | hours
      land | pickers | clear an orchard | days
      digital business | technicians | set up the new laptops | hours
    let: n = 2..6; m = n + 1..9; after = 2..9; before = m * after / n
    if: before % 1 = 0; before <= 15; after != n
    prompt: $n $workers take $before $unit to $job. How long would $m $workers take? They all work at the same rate.
    unit: $unit
    working:
      - Find how long one person would take: alone = n * before
      - Share that time between the new team: alone / m
    mistakes:
      - before / n * m: direct-for-inverse
      - alone: That is the time for one person. Now share it between $m.
    picture:
      kind: barModel
      title: The same amount of work
      bars:
        - { label: $n $workers, parts: [{ repeat: n, size: $before, label: $before }] }
        - { label: $m $workers, parts: [{ repeat: m, size: $after, label: '?', tone: cool }] }

  - id: three-way
    difficulty: 2
    noCalculator: true
    let: a = 1..2; b = 3..4; c = 5..7; one = £20..90 by 10; all = £one * (a + b + c)
    if: gcd(a, b, c) = 1
    prompt: $name, $name2 and $name3 share $all in the ratio $a:$b:$c. How much does $name2 get?
    unit: £
    working:
      - Add the parts: parts = a + b + c
      - Find one part: one = all / parts
      - Multiply by the parts for $name2: one * b
    mistakes:
      - one * c: wrong-share
      - one: stopped-at-one
    picture:
      kind: barModel
      title: $all in all
      bars:
        - { label: $name, parts: [{ repeat: a, size: 1, label: '' }] }
        - { label: $name2, parts: [{ repeat: b, size: 1, label: '?', tone: cool }] }
        - { label: $name3, parts: [{ repeat: c, size: 1, label: '' }] }

  - id: from-one-share
    difficulty: 3
    marks: 2
    rows: |
      work | mix | first | second | third | unit | one
      construction | concrete mix | cement | sand | gravel | kg | 12..45
      food | crumble | sugar | butter | flour | g | 45..120 by 5
      land | potting mix | grit | bark | compost | litres | 6..28
      care | fruit punch | lime juice | apple juice | water | ml | 120..280 by 10
    let: b = 2..3; c = 4..5; has = one * b
    prompt: $name makes $mix from $first, $second and $third in the ratio 1:$b:$c. $He uses $has $unit of $second. How much $mix does $he make?
    unit: $unit
    working:
      - Divide by the parts of $second: one = has / b
      - Add all the parts: parts = 1 + b + c
      - Multiply: one * parts
    mistakes:
      - has * parts: The $has $unit is $b parts, not one.
      - one * c: That is only the $third.
    picture:
      kind: barModel
      title: The marked blocks make $has $unit
      bars:
        - { label: $First, parts: [{ size: 1, label: '' }] }
        - { label: $Second, parts: [{ repeat: b, size: 1, label: '?', tone: cool }] }
        - { label: $Third, parts: [{ repeat: c, size: 1, label: '' }] }

sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: 'A cleaner mixes soap and water in the ratio 1:9. How much water goes with 50 ml of soap?'
    noCalculator: true
    options:
      - text: 500 ml
        feedback: That is the whole mix.
      - text: 450 ml
        right: true
      - text: 59 ml
        feedback: Multiply by 9. Do not add 9.
      - text: 45 ml
        feedback: 50 ml is the soap, not the whole mix.
    sum: 50 * 9
    explanation: One part is 50 ml. Water is 9 parts, so it is 450 ml.
    hints:
      - Find the size of one part.
      - Multiply by the number of water parts.
      - Work out 50 × 9.
    scaffold:
      diagram:
        kind: barModel
        title: The mix
        bars:
          - label: Soap, 50 ml
            parts:
              - size: 1
                label: ''
                tone: neutral
          - label: Water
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
      steps:
        - Find the size of one part.
        - Multiply by the number of water parts.

  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: 'A gardener plants 56 bulbs. The ratio of tulips to daffodils is 3:4. How many are tulips?'
    noCalculator: true
    options:
      - text: '32'
        feedback: That is the number of daffodils.
      - text: '42'
        feedback: That is 3/4 of the bulbs. There are 7 parts, not 4.
      - text: '8'
        feedback: That is one part.
      - text: '24'
        right: true
    sum: 56 / (3 + 4) * 3
    explanation: There are 7 parts of 8 bulbs. Tulips are 3 × 8 = 24.
    hints:
      - Share 56 between all the parts.
      - Add up the tulip parts.
      - One part is 8.
    scaffold:
      diagram:
        kind: barModel
        title: 56 bulbs
        bars:
          - label: Tulips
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
          - label: Daffodils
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
      steps:
        - Share 56 between all the parts.
        - Add up the tulip parts.

  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: 5 metres of rope cost £8. What do 12 metres cost at the same rate?
    options:
      - text: £19.20
        right: true
      - text: £15.00
        feedback: Each extra metre costs £1.60, not £1.
      - text: £7.50
        feedback: Divide the cost by the length, not the length by the cost.
      - text: £96.00
        feedback: £8 buys five metres, not one.
    sum: 8 / 5 * 12
    explanation: One metre costs £1.60. Twelve cost £19.20.
    hints:
      - Find the cost of one metre.
      - Multiply by 12.
      - Work out 1.60 × 12.
    scaffold:
      diagram:
        kind: steps
        title: Go through one
        steps:
          - label: 5 metres
            detail: £8
          - label: 1 metre
            detail: Divide
          - label: 12 metres
            detail: Multiply
      steps:
        - Find the cost of one metre.
        - Multiply by 12.

  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: A store of hay feeds 6 horses for 20 days. Before it is used, 2 more horses arrive. Each horse eats the same amount. How long will the hay last?
    options:
      - text: 18 days
        feedback: Two more horses does not mean two days less.
      - text: 60 days
        feedback: There are now 8 horses, not 2.
      - text: 15 days
        right: true
      - text: 22 days
        feedback: More horses finish the hay sooner.
    sum: 6 * 20 / (6 + 2)
    explanation: The hay would feed one horse for 120 days. For 8 horses it lasts 120 ÷ 8 = 15 days.
    hints:
      - Find how long the hay would feed one horse.
      - Divide by the new number of horses.
      - Work out 120 ÷ 8.
    scaffold:
      diagram:
        kind: barModel
        title: The same hay
        bars:
          - label: 6 horses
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
              - size: 20
                label: '20'
                tone: cool
              - size: 20
                label: '20'
                tone: cool
          - label: With 2 more
            parts:
              - size: 15
                label: '?'
                tone: caution
              - size: 15
                label: '?'
                tone: caution
              - size: 15
                label: '?'
                tone: caution
              - size: 15
                label: '?'
                tone: caution
              - size: 15
                label: '?'
                tone: caution
              - size: 15
                label: '?'
                tone: caution
              - size: 15
                label: '?'
                tone: caution
              - size: 15
                label: '?'
                tone: caution
      steps:
        - Find how long the hay would feed one horse.
        - Divide by the new number of horses.
