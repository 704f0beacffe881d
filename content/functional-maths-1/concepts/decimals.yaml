label: Read and compare decimals
summary: Read and order decimals with up to three places, and multiply or divide by 10, 100 and 1,000.
requires: [large-numbers, fractions]
related: [decimal-sums, rounding, metric-units]
builds: [everyday-maths]

glossary:
  - { word: decimal point, meaning: The dot between the whole number and the parts. }
  - { word: tenth, meaning: One of 10 equal parts. It is written 0.1. }
  - { word: hundredth, meaning: One of 100 equal parts. It is written 0.01. }
  - { word: thousandth, meaning: 'One of 1,000 equal parts. It is written 0.001.' }
  - { word: decimal place, meaning: A position after the decimal point. }

misconceptions:
  - id: longer-is-larger
    name: Thinking that a longer decimal is larger
    repair: Length does not show size. Add zeros at the end until the decimals are the same length, then compare.
  - id: wrong-place
    name: Mixing up tenths and hundredths
    repair: The first place after the point is tenths. The second is hundredths. An empty place needs a 0.
  - id: wrong-direction
    name: Moving the digits the wrong way
    repair: Multiplying by 10, 100 or 1,000 makes a number larger. Dividing makes it smaller.
  - id: wrong-moves
    name: Moving the wrong number of places
    repair: Count the zeros. Move one place for 10, two for 100 and three for 1,000.

lessons:
  - id: places
    title: What the digits after the point mean
    askedAs: the dot, point, 0.5
    blocks:
      - type: explanation
        heading: Smaller parts, in tens
        text: |-
          The **decimal point** comes after the whole number. The digits after it show parts of one whole.

          - The first place is **tenths**. 0.1 is 1 part out of 10.
          - The second place is **hundredths**. 0.01 is 1 part out of 100.
          - The third place is **thousandths**. 0.001 is 1 part out of 1,000.

          You know this from money. A 10p coin is a tenth of a pound. A 1p coin is a hundredth.

          A zero holds an empty place. £3.05 is 3 pounds and 5 pence. £3.50 is 3 pounds and 50 pence.
        plain:
          - Digits after the point are parts of one whole.
          - The first place is tenths.
          - The second place is hundredths.
          - The third place is thousandths.
          - Write 0 in an empty place. 3 pounds and 5 pence is £3.05.
        anotherWay: Lay out £2.34 in coins. Use 2 pound coins, 3 ten-pence coins and 4 pennies. Each digit counts one kind of coin. The point shows where the pounds end.
      - type: diagram
        diagram: { kind: placeValue, title: The number 2.34, numbers: [2.34], counters: true }
        caption: There are 2 ones, 3 tenths and 4 hundredths.
      - type: example
        heading: Read a tape measure
        situation: Cal measures a shelf. It ends 7 marks after 1 metre. There are 10 steps from 1 m to 2 m. How long is it?
        diagram: { kind: numberLine, title: Tenths of a metre, from: 1, to: 2, step: 0.1, marks: [{ at: 1.7, label: Shelf }] }
        steps:
          - There is 1 whole metre.
          - Ten steps make a metre, so each step is a tenth.
          - 7 steps is 7 tenths. Write 7 in the first place after the point.
        result: The shelf is 1.7 m long.
      - type: question
        tryIt: true
        questionIds: [place-tenths]
      - type: question
        questionIds: [place-tenths, pounds-pence, worth]
      - type: recap
        points:
          - After the point come tenths, hundredths and thousandths.
          - A zero holds an empty place.

  - id: order
    title: Put decimals in order
    askedAs: which is bigger, longer decimal, zero on the end
    blocks:
      - type: explanation
        heading: Make them the same length
        text: |-
          Which is larger, 0.5 or 0.45? It is easy to choose 0.45, because 45 is more than 5. But 0.5 is larger.

          A zero on the **end** of a decimal does not change its value. So 0.5 is the same as 0.50. Now you can compare 50 hundredths with 45 hundredths.

          - Write the numbers with their points in a line.
          - Add zeros at the end until they are the same length.
          - Compare the digits from the left.
        plain:
          - A longer decimal is not always larger.
          - A zero on the end changes nothing. 0.5 is the same as 0.50.
          - Line up the points.
          - Add zeros until the numbers are the same length.
          - Compare from the left.
        anotherWay: Turn them into money. 0.5 of a pound is 50p. 0.45 of a pound is 45p. 0.05 of a pound is only 5p.
      - type: example
        heading: Sort three parcels
        situation: Three parcels weigh 1.3 kg, 1.275 kg and 1.08 kg. Fay must load the heaviest first. Which is it?
        diagram:
          kind: table
          title: Fill the gaps with zeros
          rows: [Weight in kg | With three places, 1.3 | 1.300, 1.275 | 1.275, 1.08 | 1.080]
        steps:
          - All three have 1 whole kilogram.
          - Give each three decimal places.
          - 'Compare the thousandths: 300, 275 and 80.'
        result: The 1.3 kg parcel is the heaviest.
      - type: question
        tryIt: true
        questionIds: [order-four]
      - type: question
        questionIds: [order-four, place-hundredths, under-limit]
      - type: recap
        points:
          - Add zeros at the end to make the lengths match.
          - Then compare from the left.

  - id: tens
    title: Multiply and divide by 10, 100 and 1,000
    askedAs: move the point, add a zero, which way
    blocks:
      - type: explanation
        heading: The digits change columns
        text: |-
          Each column is worth ten times the one on its right. So when you **multiply by 10**, every digit moves one column to the **left**. 2.5 becomes 25.

          When you **divide by 10**, every digit moves one column to the **right**. 25 becomes 2.5.

          Count the zeros to find how far to move. Move two places for 100, and three places for 1,000. Fill empty columns with zeros.

          "Add a zero" does not work for decimals. 2.50 is still the same as 2.5.
        plain:
          - To multiply, move every digit left. The number gets larger.
          - To divide, move every digit right. The number gets smaller.
          - Move one place for 10, two for 100 and three for 1,000.
          - Fill empty columns with zeros.
        anotherWay: Ten people each give you £2.50. The ten lots of £2 make £20. The ten 50p coins make £5. You have £25. The digits are the same, but each is worth ten times as much.
      - type: diagram
        diagram: { kind: placeValue, title: '48 divided by 10, then by 10 again', numbers: [48, 4.8, 0.48] }
        caption: The 4 and the 8 move one column to the right each time.
      - type: example
        heading: Buy 100 pens
        situation: One pen costs £0.35. Zoe orders 100. What do they cost?
        diagram: { kind: placeValue, title: 'One pen, 10 pens and 100 pens', numbers: [0.35, 3.5, 35] }
        steps:
          - 100 has two zeros, so move each digit two places left.
          - One place gives 3.5.
          - Two places gives 35.
        result: The pens cost £35.
      - type: question
        tryIt: true
        questionIds: [times-ten]
      - type: question
        questionIds: [times-ten, cost-of-one, bulk-order]
      - type: recap
        points:
          - Multiplying moves digits left. Dividing moves them right.
          - The number of zeros says how many places.

questions:
  - id: worth
    type: match
    difficulty: 2
    noCalculator: true
    prompt: What is the 6 worth in each number?
    pairs:
      - '6.25': 6 ones
      - '2.65': 6 tenths
      - '2.56': 6 hundredths
      - '2.506': 6 thousandths
    hints:
      - Find the decimal point.
      - Count the places from the point to the digit.
      - Each place to the right is ten times smaller.
    explanation: Just before the point are the ones. After it come tenths, then hundredths, then thousandths.

templates:
  - id: place-tenths
    type: numberLine
    difficulty: 1
    noCalculator: true
    let: w = 0..8; t = 1..19; n = w + t / 10
    if: t != 10
    prompt: A parcel weighs $n kg. Show this on the line.
    from: $w
    to: $(w + 2)
    step: 0.1
    labels: 1
    answer: n
    hints:
      - Find the whole number first.
      - Each small step is a tenth.
      - The digit after the point says how many steps to take.
    explanation: Go to $floor(n). Then take $count(t % 10, step) of one tenth to reach $n.

  - id: pounds-pence
    difficulty: 1
    noCalculator: true
    let: p = 4..40; c = 2..9
    prompt: $name has $p pounds and $c pence. Write this in pounds, with a decimal point.
    unit: £
    working:
      - Write the pounds before the point: $p
      - There are no ten-pence coins, so put 0 in the first place
      - Put the pennies in the second place: $answer
    answer: p + c / 100
    mistakes:
      - p + c / 10: wrong-place

  - id: order-four
    type: order
    difficulty: 2
    noCalculator: true
    rows: |
      work | things | unit
      construction | lengths of timber | m
      food | joints of meat | kg
      engineering | metal pins | cm
      retail business | parcels | kg
      science care | samples | g
    let: w = 1..4; t = 2..7; a = w + t / 100; k = 105..195 by 10; b = w + (t - 2) / 10 + k / 1000; c = w + t / 10; j = 1..9; d = c + j / 100
    prompt: $name measures four $things. Put them in order, with the smallest first.
    items: [$a $unit, $b $unit, $c $unit, $d $unit]
    misconception: longer-is-larger
    hints:
      - Line up the points.
      - Give each number three decimal places.
      - Compare the digits from the left.
    explanation: With three places, they are $dp(a, 3), $dp(b, 3), $dp(c, 3) and $dp(d, 3).

  - id: place-hundredths
    type: numberLine
    difficulty: 2
    noCalculator: true
    let: low = 1.1..1.8 by 0.1; k = 1..19; n = low + k / 100
    if: k != 10
    prompt: A fence is $n m high. Show this on the line.
    from: $low
    to: $(low + 0.2)
    step: 0.01
    labels: 0.1
    answer: n
    hints:
      - Think of each label with a zero on the end.
      - Each small step is a hundredth.
      - Find the tenths first, then count the hundredths.
    explanation: Go to $dp(floor(n * 10) / 10, 2). Then take $count(k % 10, step) of one hundredth to reach $n.

  - id: under-limit
    type: sort
    difficulty: 3
    noCalculator: true
    let: w = 1..4; t = 3..7; top = w + t / 10; a = 5..45 by 10; b = 1..9
    prompt: $name can post a parcel at a low price if it weighs less than $top kg. Sort these parcels.
    groups:
      Low price:
        - $(top - a / 1000) kg
        - $(w + b / 100) kg
        - $(top - 0.1 - b / 100) kg
      Too heavy:
        - $(top + b / 1000) kg
        - $(top + 0.2) kg
    hints:
      - Give the limit three decimal places.
      - Do the same for each weight.
      - Compare the digits from the left.
    explanation: The limit is $dp(top, 3) kg. Only $dp(top + b / 1000, 3) kg and $dp(top + 0.2, 3) kg are more than that.

  - id: times-ten
    difficulty: 1
    noCalculator: true
    let: n = 1.05..9.95 by 0.05; z = 1..3; k = 10 ^ z
    prompt: Work out $n × $k.
    working:
      - Count the zeros to find how many places to move: z
      - Move every digit that far to the left: n * k
    mistakes:
      - n / k: wrong-direction
      - n * k / 10: wrong-moves
      - n * k * 10: wrong-moves
    picture: { kind: placeValue, title: Start here, numbers: [$n] }

  - id: cost-of-one
    difficulty: 2
    noCalculator: true
    rows: |
      work | things
      care | aprons
      construction | wall ties
      food | takeaway boxes
      business teaching | folders
      digital engineering | connectors
    let: z = 2..3; k = 10 ^ z; each = 0.06..0.48 by 0.01; cost = £each * k
    prompt: $name pays $cost for $k $things. What does one cost, in pounds?
    unit: £
    working:
      - Count the zeros to find how many places to move: z
      - Move every digit that far to the right: cost / k
    mistakes:
      - each * 10: wrong-moves
      - cost * k: wrong-direction

  - id: bulk-order
    type: parts
    difficulty: 3
    noCalculator: true
    let: each = 0.12..0.38 by 0.01; ten = £each * 10; save = 15..45 by 5; box = £each * 1000 - save
    prompt: $name needs 1,000 envelopes. A pack of 10 costs $ten. A box of 1,000 costs $box.
    working:
      - Find how many packs make 1,000: packs = 1000 / 10
      - Multiply by the price of a pack: cost = £ten * packs
      - Subtract the price of the box: cost - box
    parts:
      - prompt: How many packs would $he need?
        answer: packs
        method: true
      - prompt: What would those packs cost?
        answer: cost
        unit: £
        carry: a * $ten
        mistakes:
          - ten * 10: wrong-moves
      - prompt: How much does $he save by buying the box?
        answer: save
        unit: £
        carry: b - $box

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: n = 12..98; z = 1..3; k = 10 ^ z
    prompt: Work out $n ÷ $k.
    working:
      - Count the zeros: z
      - Move the digits to the right: n / k

  - id: s2
    type: order
    difficulty: 2
    pool: sealed
    noCalculator: true
    let: t = 2..8; k = 1..9
    prompt: Put these numbers in order, with the smallest first.
    items: [$(t / 100), $(t / 10), $(t / 10 + k / 1000), $(t / 10 + k / 100)]
    hints:
      - Line up the points.
      - Fill the gaps with zeros.
      - Compare from the left.
    explanation: Give each number three decimal places. Then compare the digits from the left.

  - id: s3
    difficulty: 3
    pool: sealed
    noCalculator: true
    marks: 2
    let: ten = 0.35..0.95 by 0.01
    prompt: A stack of 10 cards is $ten cm thick. How thick is a stack of 1,000 cards?
    unit: cm
    working:
      - Find how many small stacks make the large one: k = 1000 / 10
      - Multiply: ten * k
