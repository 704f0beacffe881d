label: Use numbers below zero
summary: Read, order and count with negative numbers in temperatures and bank balances.
requires: [add-subtract]
related: [number-sense, large-numbers]
builds: [everyday-maths]

glossary:
  - { word: negative number, meaning: 'A number below zero, such as −3.' }
  - { word: positive number, meaning: A number above zero. }
  - { word: balance, meaning: The amount in a bank account. }
  - { word: overdrawn, meaning: 'Having a balance below zero, so that you owe the bank money.' }

misconceptions:
  - id: bigger-digit
    name: Thinking that −8 is higher than −3
    repair: Below zero, a larger digit means further down. So −8 is lower than −3.
  - id: ignored-sign
    name: Ignoring the minus sign
    repair: The minus sign puts a number below zero. Find it on a line, and count to zero first.
  - id: wrong-way
    name: Moving the wrong way
    repair: A rise, or money paid in, moves to the right. A fall, or money spent, moves to the left.

lessons:
  - id: read
    title: What a minus sign means
    askedAs: dash in front, colder, which is lower or bigger
    blocks:
      - type: explanation
        heading: The line carries on below zero
        text: |-
          Numbers do not stop at zero. Count down and you get 2, 1, 0, −1, −2. A number below zero is a **negative number**. You say −2 as "minus two". A number above zero is **positive**.

          Water freezes at 0°C. A temperature of −5°C is 5 degrees colder than that.

          On a number line, lower numbers are on the left. On a thermometer, they are further down.

          The further below zero a number is, the lower it is. So **−8 is lower than −3**.
        plain:
          - A negative number is below zero. It has a minus sign.
          - −5°C is 5 degrees below zero.
          - Lower numbers are on the left of a number line.
          - −8 is further below zero than −3. So −8 is lower.
        anotherWay: Think of a lift. The ground floor is 0. The car park under it is −1. The level under that is −2. To get from −2 to −1, you go up.
      - type: example
        heading: Which night was colder?
        situation: Ed grits roads. On Monday night it was −2°C. On Tuesday night it was −6°C. Which night was colder?
        diagram:
          kind: numberLine
          title: Two nights
          from: -8
          to: 2
          step: 2
          unit: °C
          marks: [{ at: -6, label: Tuesday }, { at: -2, label: Monday }]
        steps:
          - Monday was 2 degrees below zero.
          - Tuesday was 6 degrees below zero.
          - −6 is further to the left.
        result: Tuesday night was colder.
      - type: question
        tryIt: true
        questionIds: [set-thermometer]
      - type: question
        questionIds: [set-thermometer, in-words, coldest-first, cold-enough]
      - type: recap
        points:
          - A minus sign means below zero.
          - Further below zero means lower.

  - id: count
    title: Count through zero
    askedAs: temperature rises or falls, overdraft, warmer by
    blocks:
      - type: explanation
        heading: Stop at zero on the way
        text: |-
          A rise moves you to the right on a number line. A fall moves you to the left.

          If the move crosses zero, make **two jumps**. Jump to zero first. Then jump the rest of the way.

          To find the gap between −4 and 3, use the same two jumps. It is 4 up to zero and 3 more. The gap is 7.

          Money works in the same way. A bank **balance** of −£20 means that you owe £20. You are **overdrawn**. The first £20 that you pay in only brings you back to zero.
        plain:
          - A rise moves right. A fall moves left.
          - Jump to zero first. Then jump the rest.
          - From −4 to 3 is a jump of 4 and a jump of 3. The gap is 7.
          - A balance of −£20 means that you owe £20.
        anotherWay: You are in a lift at level −2. You go up 5 floors. Two of those floors bring you to the ground. The other three take you to level 3.
      - type: example
        heading: Pay a bill
        situation: Mia has £10 in the bank. A bill of £25 is paid from her account. What is her balance now?
        diagram:
          kind: numberLine
          title: Two jumps to the left
          from: -20
          to: 15
          step: 5
          jumps: [{ from: 10, to: 0, label: −10 }, { from: 0, to: -15, label: −15 }]
        steps:
          - The first £10 of the bill takes her to zero.
          - 'Find the rest of the bill: 25 − 10 = 15.'
          - That takes her £15 below zero.
        result: Her balance is −£15.
      - type: question
        tryIt: true
        questionIds: [warm-up]
      - type: question
        questionIds: [warm-up, gap, overdrawn]
      - type: recap
        points:
          - Jump to zero first.
          - Then jump the rest of the way.

questions:
  - id: in-words
    type: match
    difficulty: 1
    noCalculator: true
    prompt: Match each description to its number.
    pairs:
      - Four degrees below zero: −4
      - Four floors above the ground: '4'
      - Owing the bank forty pounds: −40
      - Having forty pounds in the bank: '40'
    hints:
      - Decide where zero is each time.
      - Is the amount above it or below it?
      - Money that you owe counts as less than nothing.
    explanation: Below zero and owing money both take a minus sign. Above the ground and having money are positive.

templates:
  - id: set-thermometer
    type: scale
    difficulty: 1
    noCalculator: true
    rows: |
      work | place
      food retail | a freezer
      land | a field at dawn
      construction | a building site at dawn
      science care | a sample freezer
    let: n = 2..14
    prompt: $name checks the temperature in $place. It is $n degrees below zero. Show this on the thermometer.
    look: thermometer
    from: -15
    to: 15
    labels: 5
    unit: °C
    answer: 0 - n
    mistakes:
      - n: ignored-sign
    hints:
      - Find zero first.
      - Below zero is down the scale.
      - Count down one mark for each degree.
    explanation: Start at 0 and count down $n marks. That is $answer°C.

  - id: coldest-first
    type: order
    difficulty: 2
    noCalculator: true
    let: a = -15..-8; b = -6..-1; c = 1..4; d = 5..7
    prompt: $name records four temperatures. Put them in order, with the coldest first.
    items: [$a°C, $b°C, $c°C, $d°C]
    misconception: bigger-digit
    hints:
      - Picture a thermometer.
      - Find the two that are below zero.
      - The one furthest below zero is the coldest.
    explanation: $a°C is furthest below zero. Next is $b°C. Then come the two above zero, $c°C and $d°C.

  - id: cold-enough
    type: chooseSeveral
    difficulty: 2
    noCalculator: true
    let: a = -24..-22; b = -21..-19; c = -17..-14; d = -12..-5
    prompt: A freezer should be at −18°C or colder. $name checks four freezers. Which readings are cold enough?
    options:
      - $a°C
      - $b°C
      - $c°C: bigger-digit
      - $d°C: bigger-digit
    working:
      - Find −18 on a number line
      - Colder numbers are on its left
      - Choose the readings on that side: $a°C and $b°C
    picture: { kind: numberLine, title: Colder is to the left, from: -26, to: 0, step: 2, unit: °C, marks: [{ at: -18, label: The limit }] }

  - id: warm-up
    type: numberLine
    difficulty: 1
    noCalculator: true
    let: below = 2..8; ends = 1..8; rise = below + ends
    if: below != ends
    prompt: In $town it is −$below°C at dawn. By noon it is $rise degrees warmer. Show the temperature at noon.
    from: -10
    to: 10
    labels: 5
    unit: °C
    working:
      - Find the jump up to zero: below
      - Go on above zero by what is left: rise - below

  - id: gap
    difficulty: 2
    noCalculator: true
    rows: |
      work | cold | warm | below | above
      food retail | a freezer | a fridge | 18..23 | 2..5
      land | a field | a greenhouse | 2..7 | 9..16
      care | the garden | the lounge | 2..6 | 19..23
      construction engineering | the yard | the workshop | 2..8 | 13..18
    prompt: $name measures −$below°C in $cold and $above°C in $warm. What is the difference between the temperatures?
    unit: °C
    working:
      - Jump from the lower temperature to zero: below
      - Add the jump from zero to the higher one: below + above
    mistakes:
      - abs(above - below): ignored-sign
    picture:
      kind: numberLine
      title: Two jumps
      from: $(0 - below)
      to: $above
      jumps: [{ from: $(0 - below), to: 0, label: '?' }, { from: 0, to: $above, label: '?' }]

  - id: overdrawn
    type: parts
    difficulty: 3
    noCalculator: true
    let: has = £20..90 by 5; owes = 15..70 by 5; bill = £has + owes; pay = £100..200 by 10
    prompt: $name has $has in the bank. A bill of $bill is paid from the account. The next day, $he pays in $pay.
    working:
      - Take the bill from the balance: low = £has - bill
      - The money paid in clears the debt first: last = £pay - owes
    parts:
      - prompt: What is the balance after the bill?
        answer: low
        unit: £
        mistakes:
          - owes: ignored-sign
          - has + bill: wrong-way
      - prompt: What is the balance the next day?
        answer: last
        unit: £
        carry: a + $pay
        mistakes:
          - pay + owes: ignored-sign

  - id: s1
    type: scale
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: n = -19..-1; top = [10, 20]
    prompt: What temperature does this thermometer show?
    look: thermometer
    from: -20
    to: $top
    labels: 10
    read: true
    unit: °C
    answer: n
    hints:
      - Find zero.
      - Each mark is one degree.
      - Count down from zero.
    explanation: The reading is below zero, at $answer°C.

  - id: s2
    difficulty: 2
    pool: sealed
    noCalculator: true
    let: a = 2..9; b = 2..9; fall = a + b
    prompt: It is $a°C at sunset. The temperature falls by $fall degrees in the night. What is it then?
    unit: °C
    working:
      - Find the fall to zero: a
      - Take away the whole fall: a - fall

  - id: s3
    difficulty: 3
    pool: sealed
    noCalculator: true
    marks: 2
    let: owe = 25..95 by 5; want = £110..190 by 10
    prompt: $name has a balance of −£$owe. How much must $he pay in to have a balance of $want?
    unit: £
    working:
      - Find what brings the balance to zero: owe
      - Add the balance that is wanted: owe + want
