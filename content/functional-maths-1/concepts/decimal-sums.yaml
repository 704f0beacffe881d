label: Calculate with decimals and money
summary: Add, subtract, multiply and divide decimals with up to two places, by hand and with a calculator.
requires: [decimals, multiply-divide]
related: [rounding, add-subtract, percentages-of-amounts]
builds: [everyday-maths]

glossary:
  - { word: pence, meaning: Hundredths of a pound. 100p is £1. }
  - { word: change, meaning: The money that you get back when you pay too much. }
  - { word: display, meaning: The screen of a calculator. }

misconceptions:
  - id: not-lined-up
    name: Lining up the last digits
    repair: Line up the decimal points, not the last digits. Fill any gap with a zero.
  - id: point-misplaced
    name: Putting the point in the wrong place
    repair: The digits are right, but the size is not. Do the sum roughly with whole numbers to see where the point goes.
  - id: mixed-units
    name: Mixing pounds and pence
    repair: Put every amount in pounds first. For example, 85p is £0.85.
  - id: extra-pound
    name: Counting the same pound twice
    repair: Count up to the next whole pound first. Then count on from that pound, not from the one before it.

lessons:
  - id: add
    title: Add and subtract decimals
    askedAs: line up the points, prices
    blocks:
      - type: explanation
        heading: Keep the points in a line
        text: |-
          You can add only parts of the same size. Tenths go with tenths, and hundredths go with hundredths.

          So write the numbers with their **points in a line**. Fill any gaps with zeros. Write 4 as 4.00, and 2.5 as 2.50. Then add as usual. Ten tenths make one whole, just as ten 10p coins make £1.

          To subtract, you can **count up**. Go to the next whole number first. From £6.35 to £7 is 65p. From £7 to £10 is £3. So the change from £10 is £3.65.
        plain:
          - Write the numbers with their points in a line.
          - Fill gaps with zeros. 2.5 becomes 2.50.
          - Add each column.
          - To subtract, count up to the next whole number. Then count on.
        anotherWay: Sort the money into pounds and pence. Add the pounds. Add the pence. If the pence come to 100 or more, swap 100 of them for another pound.
      - type: diagram
        diagram:
          kind: numberLine
          title: The change from £10
          from: 6
          to: 10
          step: 1
          jumps: [{ from: 6.35, to: 7, label: 65p }, { from: 7, to: 10, label: £3 }]
        caption: Two jumps take you from £6.35 to £10. Together they make £3.65.
      - type: example
        heading: Join two worktops
        situation: Dev joins a worktop of 2.5 m to one of 1.75 m. What is the total length?
        diagram: { kind: placeValue, title: Points in a line, numbers: ['2.50', '1.75'] }
        steps:
          - Write 2.5 as 2.50.
          - 'Add the wholes: 2 + 1 = 3.'
          - 'Add the parts: 0.50 + 0.75 = 1.25.'
          - 'Put them together: 3 + 1.25 = 4.25.'
        result: The total length is 4.25 m.
      - type: question
        tryIt: true
        questionIds: [add-two]
      - type: question
        questionIds: [add-two, add-on-scale, change]
      - type: recap
        points:
          - Line up the points, and fill gaps with zeros.
          - Count up to find change.

  - id: multiply
    title: Multiply and divide decimals
    askedAs: where does the point go, times
    blocks:
      - type: explanation
        heading: Work in whole numbers, then change back
        text: |-
          A decimal sum is easier without the point. With money, **change pounds to pence**. Do the sum. Then change back.

          For £1.20 × 4, work out 120 × 4. That is 480p, or £4.80.

          For £7.50 ÷ 3, work out 750 ÷ 3. That is 250p, or £2.50.

          Other decimals work in the same way. 2.4 is 24 tenths. So 2.4 × 3 is 72 tenths, which is 7.2.

          Check the size. Three lots of "a bit more than 2" must be a bit more than 6.
        plain:
          - Change pounds to pence.
          - Multiply or divide the whole numbers.
          - Change the answer back to pounds.
          - For other decimals, count in tenths or hundredths.
          - Check that the size makes sense.
        anotherWay: Deal with the pounds and the pence separately. Four coffees at £2.30 are four lots of £2 and four lots of 30p. That is £8 and £1.20, which makes £9.20.
      - type: example
        heading: Share a taxi fare
        situation: Four friends share a taxi fare of £13.60 equally. How much does each pay?
        diagram:
          kind: barModel
          title: Four equal shares
          bars:
            - label: £13.60
              parts:
                - { size: 1, label: £3.40, tone: cool }
                - { size: 1, label: £3.40, tone: cool }
                - { size: 1, label: £3.40, tone: cool }
                - { size: 1, label: £3.40, tone: cool }
        steps:
          - £13.60 is 1,360p. Split it into 1,200p and 160p.
          - 'Share the first part: 1,200 ÷ 4 = 300.'
          - 'Share the second part: 160 ÷ 4 = 40.'
          - Each share is 340p.
        result: Each friend pays £3.40.
      - type: question
        tryIt: true
        questionIds: [times]
      - type: question
        questionIds: [times, cut]
      - type: recap
        points:
          - Work in pence, then change back to pounds.
          - Check the size of the answer.

  - id: calculator
    title: Money on a calculator
    askedAs: calculator says 4.5, pounds and pence, missing zero
    blocks:
      - type: explanation
        heading: A calculator does not know about money
        text: |-
          Most of the exam allows a calculator. It does the sum, but you must tell it the right numbers.

          **Put every amount in pounds.** Type 85p as 0.85. Type 5p as 0.05.

          **Read the display as money.** A calculator leaves off the last zero. So 4.5 means £4.50, and 4.05 means 4 pounds and 5 pence. On paper, always write two digits after the point.

          **Write down each sum** that you type. In the exam, that can earn marks even if you press a wrong key.
        plain:
          - Type every amount in pounds. 85p is 0.85.
          - 5p is 0.05.
          - If the display shows 4.5, write £4.50.
          - Write down each sum that you type.
        anotherWay: If you type 2 + 50 for £2 and 50p, the calculator says 52. It thinks that both numbers count the same thing. Type 2 + 0.50, and both are in pounds.
      - type: example
        heading: Check a café bill
        situation: Amy buys 3 sandwiches at £3.20 each and 2 apples at 45p each. What is the total?
        diagram: { kind: table, title: The bill, rows: [Item | Sum | Cost, Sandwiches | 3 × 3.20 | £9.60, Apples | 2 × 0.45 | £0.90] }
        steps:
          - Type 3 × 3.20. The display shows 9.6.
          - Type 2 × 0.45. The display shows 0.9.
          - Type 9.6 + 0.9. The display shows 10.5.
        result: The total is £10.50.
      - type: question
        tryIt: true
        questionIds: [mileage]
      - type: question
        questionIds: [mileage, display, by-weight, order-form]
      - type: recap
        points:
          - Type pence as parts of a pound.
          - Write money with two digits after the point.

questions:
  - id: display
    type: match
    difficulty: 1
    prompt: A calculator shows these answers in pounds. Match each one to its meaning.
    pairs:
      - '7.5': 7 pounds and 50 pence
      - '7.05': 7 pounds and 5 pence
      - '0.75': 75 pence
      - '0.7': 70 pence
    hints:
      - Money has two digits after the point.
      - Add a zero at the end if one is missing.
      - Read the digits after the point together.
    explanation: The display leaves off a last zero. So 7.5 is £7.50, and 0.7 is £0.70.

templates:
  - id: add-two
    difficulty: 1
    noCalculator: true
    rows: |
      work | things | unit
      construction | lengths of pipe | m
      food | bags of potatoes | kg
      retail business | parcels | kg
      digital engineering | cables | m
      care | bags of laundry | kg
    let: w = 2..6; v = 1..4; p = 0.3..0.9 by 0.1; q = 0.15..0.85 by 0.1; a = w + p; b = v + q
    prompt: $name has two $things. One is $a $unit and the other is $b $unit. What is the total?
    unit: $unit
    working:
      - Add the wholes: whole = w + v
      - Add the parts, with the points in a line: part = p + q
      - Put them together: whole + part
    mistakes:
      - w + v + p / 10 + q: not-lined-up
      - a / 10 + b: not-lined-up
    picture: { kind: placeValue, title: Points in a line, numbers: ['$dp(a, 2)', $b] }

  - id: add-on-scale
    type: scale
    difficulty: 2
    noCalculator: true
    rows: |
      thing
      potatoes
      apples
      onions
    let: a = 0.6..1.9 by 0.1; b = 0.5..0.9 by 0.1
    if: a % 1 + b > 1
    prompt: $name has $a kg of $thing on a scale, and adds $b kg more. Show the new weight.
    look: dial
    to: 3
    step: 0.1
    labels: 1
    unit: kg
    working:
      - Count both weights in tenths, and add: tenths = a * 10 + b * 10
      - Ten tenths make one kilogram: tenths / 10

  - id: change
    difficulty: 2
    noCalculator: true
    let: note = £[10, 20]; cost = £3.05..note - 2 by 0.05; next = £ceil(cost)
    if: cost % 1 != 0
    prompt: $name spends $cost and pays with a $note note. How much change does $he get?
    unit: £
    working:
      - Count up to the next pound: small = £next - cost
      - Count on to the note: big = £note - next
      - Add the jumps: small + big
    mistakes:
      - note - cost + 1: extra-pound
    picture:
      kind: numberLine
      title: Count up
      from: $floor(cost)
      to: $note
      step: 1
      jumps: [{ from: $cost, to: $next, label: '?' }, { from: $next, to: $note, label: '?' }]

  - id: times
    difficulty: 1
    noCalculator: true
    rows: |
      work | things
      care | tubs of hand cream
      construction | paintbrushes
      food | bottles of oil
      business teaching | notebooks
      digital | cables
    let: n = 3..6; w = £2..6; p = £0.15..0.75 by 0.05; price = £w + p
    prompt: $name buys $n $things at $price each. What is the total cost?
    unit: £
    working:
      - Multiply the pounds: big = £n * w
      - Multiply the pence: small = £n * p
      - Add the results: big + small
    mistakes:
      - n * w + p: Multiply the pence as well as the pounds.
      - n * price * 10: point-misplaced
    picture: { kind: barModel, title: Equal prices, bars: [{ label: $n $things, parts: [{ repeat: n, size: 1, label: $price }] }] }

  - id: cut
    difficulty: 2
    noCalculator: true
    rows: |
      work | thing
      construction | timber
      arts retail | ribbon
      digital engineering | cable
      land sport | rope
    let: n = 3..6; one = 0.45..1.65 by 0.05; all = n * one
    if: all % 1 != 0
    prompt: $name cuts $all m of $thing into $n equal pieces. How long is each piece, in metres?
    unit: m
    working:
      - Count the length in hundredths: whole = all * 100
      - Divide the whole number: each = whole / n
      - Change back to metres: each / 100
    mistakes:
      - one * 10: point-misplaced
      - one * 100: point-misplaced
    picture: { kind: barModel, title: Equal pieces, bars: [{ label: $all m, parts: [{ repeat: n, size: 1, label: '?' }] }] }

  - id: mileage
    difficulty: 2
    rows: |
      work | trip
      care | to visit clients
      construction | between sites
      business digital | to meetings
      food retail | on deliveries
    let: miles = 23..148; rate = [25, 35, 40, 45]; park = £2.2..6.8 by 0.2
    prompt: $name drives $miles miles $trip. $He can claim $(rate)p a mile, and $park for parking. How much can $he claim in total?
    unit: £
    working:
      - Write the rate in pounds: each = £rate / 100
      - Multiply by the miles: drive = £miles * each
      - Add the parking: drive + park
    mistakes:
      - miles * rate + park: mixed-units

  - id: by-weight
    difficulty: 2
    rows: |
      thing | price
      cheese | £8.2..12.8 by 0.2
      apples | £1.8..2.8 by 0.2
      fish | £11.4..16.8 by 0.2
    let: kg = 0.35..2.45 by 0.1
    prompt: A stall sells $thing at $price for each kilogram. $name buys $kg kg. What does it cost?
    unit: £
    working:
      - Write the price for one kilogram: price
      - Multiply by the weight: price * kg
    mistakes:
      - price * kg * 10: point-misplaced

  - id: order-form
    type: parts
    difficulty: 3
    rows: |
      work | first | second
      care | Box of gloves | Soap
      construction | Tape measure | Pencil
      food | Chopping board | Cloth
      business teaching digital | Pack of paper | Pen
    let: n = 3..6; m = 4..9; x = £3.45..6.95 by 0.1; p = 35..95 by 10
    prompt: $name buys these items for work. $He pays with £50.
    diagram: { kind: table, title: The order, rows: [Item | Price of one | How many, $first | $x | $n, $second | $(p)p | $m] }
    working:
      - Multiply for the first row: one = £n * x
      - Write the pence in pounds, and multiply: two = £m * p / 100
      - Add both rows: all = £one + two
      - Take the total from the money paid: left = £50 - all
    parts:
      - prompt: What is the total cost?
        answer: all
        unit: £
        marks: 2
        mistakes:
          - one + m * p: mixed-units
      - prompt: How much change does $he get?
        answer: left
        unit: £
        carry: 50 - a

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: a = £2.35..6.95 by 0.1; b = £1.5..3.9 by 0.2
    prompt: A sandwich costs $a and a drink costs $b. What is the total?
    unit: £
    working:
      - Line up the points
      - Add each column: a + b

  - id: s2
    difficulty: 2
    pool: sealed
    noCalculator: true
    let: n = 3..6; each = 2.15..6.85 by 0.1; all = £n * each
    prompt: $n bus tickets cost $all in total. What does one ticket cost?
    unit: £
    working:
      - Change to pence: p = all * 100
      - Divide, then change back to pounds: p / n / 100

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 2
    let: h = 12.5..28.5; rate = £13.2..15.8 by 0.2; fare = £14.5..22.5 by 0.5
    prompt: $name works $h hours at $rate an hour. $He spends $fare of this pay on travel. How much is left?
    unit: £
    working:
      - Find the pay: pay = £h * rate
      - Take away the travel: pay - fare
