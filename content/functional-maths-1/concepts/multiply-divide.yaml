label: Multiply and divide
summary: Build times tables from a few easy facts, use them to divide, and work with larger numbers in parts.
requires: [add-subtract]
related: [fractions-of-amounts, order-of-operations, decimal-sums]
builds: [everyday-maths]

glossary:
  - { word: multiply, meaning: Find the total of equal groups. Its sign is ×. }
  - { word: divide, meaning: 'Share equally, or find how many equal groups fit. Its sign is ÷.' }
  - { word: remainder, meaning: What is left over after dividing. }
  - { word: double, meaning: Two lots of a number. }
  - { word: prime, meaning: 'A whole number with exactly two factors: 1 and itself. The first few are 2, 3, 5, 7 and 11.' }
  - { word: factor, meaning: 'A whole number that divides into another exactly. The factors of 6 are 1, 2, 3 and 6.' }
  - { word: multiple, meaning: 'A number in another number''s times table. The multiples of 4 include 4, 8 and 12.' }
  - { word: product, meaning: The result of multiplying. }
  - { word: grid method, meaning: 'Split each number into tens and ones. Multiply every pair of parts, then add the results.' }
  - { word: 'short division, or bus stop method', meaning: 'Divide each digit from the left, and carry any remainder to the next digit.' }

misconceptions:
  - id: added-instead
    name: Adding the two numbers
    repair: There are several equal groups. Multiply the number of groups by the size of one group.
  - id: missed-part
    name: Multiplying only part of a number
    repair: Every part must be multiplied. Check that you did the tens and the ones.
  - id: remainder-dropped
    name: Leaving out the ones that are left over
    repair: Some are left over, and they need a place too. Go up to the next whole number.
  - id: rounded-up
    name: Counting a group that is not full
    repair: There is not enough left for another whole one. Count only the full groups.

lessons:
  - id: facts
    title: Times tables without memorising
    askedAs: times tables, 7s, 8s, 9s, learn tables
    blocks:
      - type: explanation
        heading: Build from 2, 5 and 10
        text: |-
          To **multiply** is to count equal groups. 3 × 4 means 3 groups of 4. The order does not matter, so 4 × 3 is the same.

          Many people cannot keep times tables in their memory. You can build them from three easy facts.

          - **2 groups:** double the number.
          - **10 groups:** that many tens. 10 × 8 is 80.
          - **5 groups:** half of 10 groups. 5 × 8 is 40.

          Then join them. For 4 groups, double twice. For 8, double three times. For 6, use 5 groups and 1 more. For 7, use 5 groups and 2 more. For 9, take 1 group from 10 groups.
        plain:
          - 3 × 4 means 3 groups of 4.
          - For 2 groups, double the number.
          - For 10 groups, count that many tens.
          - For 5 groups, halve 10 groups.
          - Join these facts. 7 groups is 5 groups and 2 groups.
          - 9 groups is 10 groups with 1 group taken away.
        anotherWay: There is no £7 note, but you can pay £7 with a £5 note and a £2 coin. Times tables work in the same way. You make the hard ones from the easy ones.
      - type: example
        heading: Work out 7 × 8
        situation: Jo has 7 trays. Each tray holds 8 plants. How many plants does she have?
        diagram:
          kind: counters
          title: 7 rows of 8
          groups: [{ label: 5 trays, count: 40, across: 8 }, { label: 2 trays, count: 16, across: 8 }]
        steps:
          - 10 trays would hold 80, so 5 trays hold 40.
          - 2 trays hold double 8, which is 16.
          - 'Join them: 40 + 16 = 56.'
        result: Jo has 56 plants.
      - type: question
        tryIt: true
        questionIds: [build-fact]
      - type: question
        questionIds: [build-fact, ways, equal-jumps, nine-groups]
      - type: recap
        points:
          - Start from 2, 5 or 10 groups.
          - Add or take away groups to reach the one that you need.

  - id: grid
    title: Multiply larger numbers
    askedAs: long multiplication, two digit, big numbers
    blocks:
      - type: explanation
        heading: Split, multiply, add
        text: |-
          To multiply a large number, split it into tens and ones. Multiply each part. Then add the results.

          Tens work just like ones. 3 × 4 is 12. So 3 × 4 tens is 12 tens, which is 120.

          Tens times tens makes hundreds. So 20 × 30 is 6 hundreds, which is 600.

          If both numbers are large, split them both. A **grid** gives each small sum its own box, so that none is missed.
        plain:
          - Split the number into tens and ones.
          - Multiply each part.
          - 3 × 4 is 12, so 3 × 40 is 120.
          - If both numbers are large, split both and use a grid.
          - Add all the results.
        anotherWay: Six people each owe you £23. Each one hands you a £20 note and 3 pound coins. The notes make £120. The coins make £18. You have £138.
      - type: example
        heading: Work out a week's pay
        situation: Kofi works 23 hours. He is paid £14 an hour. How much does he earn?
        diagram: { kind: table, title: A grid for 23 × 14, rows: [× | 20 | 3, 10 | 200 | 30, 4 | 80 | 12] }
        steps:
          - Split 23 into 20 and 3. Split 14 into 10 and 4.
          - In each box, multiply the number at the top by the number at the side.
          - 'Add the top row: 200 + 30 = 230.'
          - 'Add the bottom row: 80 + 12 = 92.'
          - 'Add both rows: 230 + 92 = 322.'
        result: Kofi earns £322.
      - type: question
        tryIt: true
        questionIds: [split-one]
      - type: question
        questionIds: [split-one, week-pay]
      - type: recap
        points:
          - Multiply every part.
          - Add all the boxes of the grid.

  - id: divide
    title: Divide, and deal with what is left
    askedAs: share, bit left over, goes into, bus stop
    blocks:
      - type: explanation
        heading: Dividing undoes multiplying
        text: |-
          To **divide** is to share equally, or to find how many groups fit. 24 ÷ 6 asks, "How many sixes make 24?" You know that 4 × 6 = 24. So 24 ÷ 6 = 4, and 24 ÷ 4 = 6.

          For a larger number, take out **10 groups** first. Then see how many groups fit into the rest.

          Anything left over is the **remainder**. The story tells you what to do with it.

          - If everything needs a place, use one more group.
          - If only full groups count, leave the remainder out.
        plain:
          - 24 ÷ 6 asks how many sixes make 24.
          - 4 × 6 = 24, so 24 ÷ 6 = 4.
          - For a large number, take out 10 groups first.
          - What is left over is the remainder.
          - If the remainder needs a place, add one more group.
        anotherWay: Nine friends need taxis. Each taxi takes 4. Two taxis take 8 people, and one person is still on the pavement. You must book 3 taxis.
      - type: example
        heading: How many tables?
        situation: 80 guests are coming to a wedding. Each table seats 6. How many tables are needed?
        diagram:
          kind: barModel
          title: 80 guests
          bars: [{ label: Guests, parts: [{ size: 60, label: '60' }, { size: 18, label: '18', tone: cool }, { size: 2, label: '2', tone: caution }] }]
        steps:
          - 10 tables seat 60 guests. That leaves 20.
          - 3 more tables seat 18. That leaves 2.
          - So 80 ÷ 6 is 13, with a remainder of 2.
          - The last 2 guests need a table too.
        result: 14 tables are needed.
      - type: question
        tryIt: true
        questionIds: [share]
      - type: question
        questionIds: [share, full-boxes, book-taxis]
      - type: recap
        points:
          - Turn a division into a times table question.
          - Let the story decide what happens to the remainder.

questions:
  - id: ways
    type: match
    difficulty: 1
    noCalculator: true
    prompt: Match each sum to an easy way to work it out.
    pairs:
      - 4 × 7: Double 7, then double again
      - 5 × 7: Half of 70
      - 9 × 7: 70 take away 7
      - 11 × 7: 70 and 7 more
    hints:
      - 70 is ten groups.
      - Compare each number of groups with ten.
      - One of them needs only doubling.
    explanation: Ten groups of 7 make 70. Five groups is half of that. Nine groups is one group less, and eleven is one more. Four groups is double, then double again.

templates:
  - id: build-fact
    difficulty: 1
    noCalculator: true
    rows: |
      work | things
      care | bandages
      food | bread rolls
      construction | hinges
      digital engineering | batteries
      teaching arts | brushes
    let: n = 6..7; k = 3..9; extra = n - 5
    prompt: $name has $n packs of $things. Each pack holds $k. How many $things is that?
    working:
      - Find five packs: five = 5 * k
      - Find the rest of the packs: rest = extra * k
      - Join them: five + rest
    mistakes:
      - n + k: added-instead
    picture:
      kind: barModel
      title: Equal packs
      bars:
        - label: $n packs
          parts:
            - { size: 1, label: $k }
            - { size: 1, label: $k }
            - { size: 1, label: $k }
            - { size: 1, label: $k }
            - { size: 1, label: $k }
            - { repeat: extra, size: 1, label: $k, tone: cool }

  - id: equal-jumps
    type: numberLine
    difficulty: 1
    noCalculator: true
    rows: |
      things
      yoghurts
      batteries
      light bulbs
    let: k = [3, 4, 6]; n = 3..6
    prompt: $name buys $n packs of $things. Each pack holds $k. Count in jumps of $k, and show the total.
    to: 40
    labels: 10
    working:
      - Find the size of one jump: k
      - Make one jump for each pack: n * k
    mistakes:
      - n + k: added-instead

  - id: nine-groups
    difficulty: 2
    noCalculator: true
    let: k = £6..39
    if: k % 10 != 0
    prompt: A day ticket costs $k. $name buys 9 of them. What is the total cost?
    unit: £
    working:
      - Find the cost of ten tickets: ten = 10 * k
      - Take away the cost of one ticket: ten - k
    mistakes:
      - 10 * k - 1: Take away one whole ticket, not £1.
      - k + 9: added-instead

  - id: split-one
    difficulty: 2
    noCalculator: true
    rows: |
      work | things
      construction | sheets of plywood
      care | uniforms
      digital | keyboards
      food | sacks of rice
      sport | footballs
    let: t = 20..40 by 10; o = 2..9; n = 3..8; price = £t + o
    prompt: $name orders $n $things at $price each. What is the total cost?
    unit: £
    working:
      - Multiply the tens: big = n * t
      - Multiply the ones: small = n * o
      - Add the results: big + small
    mistakes:
      - n * t + o: missed-part
      - n + price: added-instead
    picture: { kind: table, title: A grid, rows: [× | $t | $o, $n | ? | ?] }

  - id: week-pay
    difficulty: 3
    noCalculator: true
    marks: 2
    let: t = 20..30 by 10; o = 2..8; r = 3..8; hours = t + o; rate = £10 + r
    prompt: $name works $hours hours at $rate an hour. How much does $he earn?
    unit: £
    working:
      - Find the pay at £10 an hour: big = hours * 10
      - Find the pay for the other £$r an hour: small = t * r + o * r
      - Add the results: big + small
    mistakes:
      - t * 10 + o * r: missed-part
    picture: { kind: table, title: A grid, rows: [× | $t | $o, 10 | ? | ?, $r | ? | ?] }

  - id: share
    difficulty: 1
    noCalculator: true
    rows: |
      work | things | people
      care | visits | carers
      food | tables | waiters
      digital | repairs | technicians
      teaching | children | adults
      retail | shelves | assistants
    let: n = 3..9; k = 4..9; all = n * k
    if: n != k
    prompt: $name shares $all $things equally between $n $people. How many does each one get?
    working:
      - Turn it into a times table question: $n × ? = $all
      - Count in steps of $n to find the missing number: all / n
    mistakes:
      - all - n: That takes $n away once. Find how many times $n fits.
    picture: { kind: barModel, title: Equal shares, bars: [{ label: $all $things, parts: [{ repeat: n, size: 1, label: '?' }] }] }

  - id: full-boxes
    difficulty: 2
    noCalculator: true
    rows: |
      work | things
      food land | eggs
      retail arts | candles
      engineering | spark plugs
      science | test tubes
    let: n = [4, 6, 8]; k = 2..8; r = 1..n - 1; all = n * (10 + k) + r
    prompt: $name has $all $things. A box holds $n. How many boxes can $he fill completely?
    working:
      - Fill ten boxes, and find what is left: rest = all - 10 * n
      - Find how many more full boxes that makes: floor(rest / n)
      - Add the boxes: 10 + k
    mistakes:
      - 11 + k: rounded-up

  - id: book-taxis
    type: parts
    difficulty: 3
    noCalculator: true
    let: seats = [4, 6, 8]; k = 4..8; r = 1..seats - 1; all = seats * k + r; price = £12..28
    prompt: $name books taxis for $all people. Each taxi takes $seats passengers and costs $price.
    working:
      - Divide to find the full taxis: $k full taxis, with $count(r, person, people) left over
      - Make sure that everyone has a seat: taxis = k + 1
      - Multiply by the price: cost = £taxis * price
    parts:
      - prompt: How many taxis are needed?
        answer: taxis
        mistakes:
          - k: remainder-dropped
      - prompt: What is the total cost?
        answer: cost
        unit: £
        carry: a * $price
        marks: 2

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: a = 4..9; b = 6..9
    prompt: A car park has $a rows of $b spaces. How many spaces is that?
    working:
      - Find two rows: 2 * b
      - Build up to all the rows: a * b

  - id: s2
    difficulty: 2
    pool: sealed
    noCalculator: true
    let: n = 3..8; k = 13..19; all = £n * k
    prompt: $n friends share a bill of $all equally. How much does each pay?
    unit: £
    working:
      - Take out £10 each: rest = all - 10 * n
      - Share the rest, and add the £10: rest / n + 10

  - id: s3
    difficulty: 3
    pool: sealed
    noCalculator: true
    marks: 2
    let: n = 13..29; each = 2..3; pack = [4, 6, 8]
    if: n * each % pack != 0
    prompt: $n walkers need $each bottles of water each. Bottles come in packs of $pack. How many packs must be bought?
    working:
      - Find the bottles needed: all = n * each
      - Divide by the pack size, and go up to a whole pack: ceil(all / pack)
