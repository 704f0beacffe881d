label: See how numbers are built
summary: Use ten frames, hundreds, tens and ones, and number lines to see the size of a number.
related: [add-subtract, large-numbers]
builds: [everyday-maths]

glossary:
  - { word: digit, meaning: One of the ten symbols from 0 to 9. }
  - { word: ten frame, meaning: A grid with two rows of five spaces. A full frame holds 10. }
  - { word: place value, meaning: What a digit is worth because of its place in the number. }
  - { word: scale, meaning: 'A number line on a tool, such as a jug or a ruler.' }
  - { word: even number, meaning: 'A whole number that ends in 0, 2, 4, 6 or 8.' }
  - { word: odd number, meaning: 'A whole number that ends in 1, 3, 5, 7 or 9.' }

misconceptions:
  - id: counted-start
    name: Counting the number that you start on
    repair: You are 1 away. Do not count the number that you start on. Count only the spaces or the jumps.
  - id: face-value
    name: Reading a digit without its place
    repair: That is the digit by itself. Its column says whether it counts hundreds, tens or ones.
  - id: lost-zero
    name: Leaving out a zero
    repair: An empty column needs a 0. The zero keeps the other digits in their places.
  - id: marks-are-ones
    name: Counting every mark as 1
    repair: A mark is not always worth 1. Find what one step is worth before you count on.

lessons:
  - id: make-ten
    title: Make ten
    askedAs: count on fingers, number bonds, in my head
    blocks:
      - type: explanation
        heading: Ten is a safe place to stop
        text: |-
          You do not need to be fast at maths. You can use fingers, coins or paper at any time.

          A **ten frame** has two rows of five spaces. One full row is 5. A full frame is 10. So you can see an amount without counting every counter.

          The empty spaces show how many more make 10. The pairs are 9 and 1, 8 and 2, 7 and 3, 6 and 4, and 5 and 5.

          To add past 10, **fill the ten first**. Then add what is left. This works at 20, 30 and every other ten too.
        plain:
          - You can use fingers, coins or paper. Take your time.
          - A ten frame has 10 spaces. Each row has 5.
          - The empty spaces show how many more make 10.
          - To add, fill the ten first.
          - Then add what is left.
        anotherWay: Hold up both hands. Fold down 7 fingers. The 3 fingers that are still up show what 7 needs to make 10. Your hands can show every pair that makes 10.
      - type: diagram
        diagram: { kind: counters, title: Seven in a ten frame, frames: true, groups: [{ count: 7 }] }
        caption: One full row and 2 more is 7. There are 3 empty spaces, so 7 and 3 make 10.
      - type: example
        heading: Count the chairs
        situation: Dee sets out 8 chairs for a meeting. She brings 5 more. How many chairs are there now?
        diagram: { kind: counters, title: 8 and 5 more, frames: true, groups: [{ count: 8 }, { count: 5 }] }
        steps:
          - Start with 8. The frame has 2 empty spaces.
          - Use 2 of the 5 chairs to make 10.
          - That leaves 3 of the 5.
          - 'Add them to the ten: 10 + 3 = 13.'
        result: There are 13 chairs. In the same way, 28 and 5 makes 30 and then 33.
      - type: question
        tryIt: true
        questionIds: [fill-box]
      - type: question
        questionIds: [fill-box, pairs, past-ten, next-ten]
      - type: recap
        points:
          - A full frame is 10.
          - Fill the ten first. Then add what is left.

  - id: places
    title: Hundreds, tens and ones
    askedAs: columns, units, what a digit is worth
    blocks:
      - type: explanation
        heading: A digit's place gives its value
        text: |-
          We write every number with ten symbols, 0 to 9. They are called **digits**.

          Ten ones make one **ten**. Ten tens make one **hundred**. Each has its own column. The ones are always on the right.

          In 342, the 3 is worth 300. The 4 is worth 40. The 2 is worth 2. This is **place value**.

          A **zero** shows an empty column. 305 has 3 hundreds, no tens and 5 ones. Without the zero it would be 35.
        plain:
          - The symbols 0 to 9 are digits.
          - From the right, the columns are ones, tens and hundreds.
          - 342 means 300 and 40 and 2.
          - Write 0 in an empty column.
        anotherWay: 'Think of screws in a store. A box holds 100. A bag holds 10. Some are loose. The number 342 is a stock list: 3 boxes, 4 bags and 2 loose screws.'
      - type: diagram
        diagram: { kind: placeValue, title: The number 342, numbers: [342], counters: true }
        caption: There are 3 hundreds, 4 tens and 2 ones.
      - type: example
        heading: Count the stock
        situation: Marek counts gloves. He has 2 boxes of 100, no packs of 10, and 6 loose gloves. What number does he write?
        diagram: { kind: placeValue, title: Marek's gloves, numbers: [206], counters: true }
        steps:
          - Write 2 in the hundreds column.
          - There are no tens, so write 0 in the tens column.
          - Write 6 in the ones column.
        result: He writes 206. He says "two hundred and six".
      - type: question
        tryIt: true
        questionIds: [digit-worth]
      - type: question
        questionIds: [digit-worth, stock-count, cash-up]
      - type: recap
        points:
          - From the right, the columns are ones, tens and hundreds.
          - A zero keeps the other digits in their places.

  - id: lines
    title: Number lines and scales
    askedAs: marks, gaps, ruler, dial
    blocks:
      - type: explanation
        heading: Find what one step is worth
        text: |-
          A **number line** shows numbers in order, with equal steps. The **scale** on a jug, a ruler or a dial is a number line too.

          Often only some marks have a number. One step may be worth 1, 2, 5, 10 or more. Find out before you read it.

          - Choose two numbers that are next to each other.
          - Guess the size of a step, and count along the marks.
          - If you land on the second number, your guess is right. If not, try another size.

          Then count on from the nearest number below your mark.
        plain:
          - A scale is a number line on a tool.
          - All its steps are the same size.
          - Guess the size of one step.
          - Count from one printed number to the next to test your guess.
          - Then count on to your mark.
        anotherWay: Think of stairs between two floors. You climb 100 cm in 5 equal steps. Steps of 10 cm would reach only 50 cm. Steps of 20 cm reach exactly 100 cm.
      - type: example
        heading: Read a scale
        situation: Sana weighs some rice. The pointer is 3 marks after 100 g. There are 5 steps from 100 g to 200 g. What does the rice weigh?
        diagram: { kind: numberLine, title: Steps of 20 g, from: 100, to: 200, step: 20, unit: g, marks: [{ at: 160, label: Rice }] }
        steps:
          - 'Try tens: 110, 120, 130, 140, 150. Five steps do not reach 200.'
          - 'Try twenties: 120, 140, 160, 180, 200. That fits.'
          - 'Count 3 steps from 100: 120, 140, 160.'
        result: The rice weighs 160 g.
      - type: question
        tryIt: true
        questionIds: [place-tens]
      - type: question
        questionIds: [place-tens, read-dial, top-up]
      - type: recap
        points:
          - Find what one step is worth first.
          - Count the steps, not the mark that you start on.

questions:
  - id: pairs
    type: match
    difficulty: 1
    noCalculator: true
    prompt: Match each number to the one that makes it up to 10.
    pairs:
      - '9': '1'
      - '8': '2'
      - '7': '3'
      - '6': '4'
    hints:
      - Hold up ten fingers.
      - Fold down the first number.
      - Count the fingers that are still up.
    explanation: 'Each pair fills a ten frame: 9 and 1, 8 and 2, 7 and 3, and 6 and 4.'

templates:
  - id: fill-box
    difficulty: 1
    noCalculator: true
    rows: |
      work | things
      care | dressings
      food | eggs
      construction engineering | drill bits
      business teaching | pens
      digital | batteries
    let: n = 1..9
    if: n != 5
    prompt: A box holds 10 $things. $name has put in $n. How many more will fill the box?
    diagram: { kind: counters, title: The box, frames: true, groups: [{ count: $n }] }
    working:
      - Count the spaces that are full: n
      - Count the empty spaces: 10 - n
    mistakes:
      - 11 - n: counted-start

  - id: past-ten
    difficulty: 1
    noCalculator: true
    rows: |
      work | things
      care | visits
      retail | deliveries
      digital business | calls
      engineering | repairs
    let: a = 6..9; b = 4..9
    if: a + b > 10
    prompt: $name makes $a $things in the morning and $b in the afternoon. How many is that in total?
    working:
      - Find how many more make ten: gap = 10 - a
      - Take those from the second number: rest = b - gap
      - Add what is left to the ten: 10 + rest
    mistakes:
      - a + b - 1: counted-start
    picture: { kind: counters, title: Fill the first frame, frames: true, groups: [{ count: $a }, { count: $b }] }

  - id: next-ten
    type: numberLine
    difficulty: 2
    noCalculator: true
    let: t = 20..80 by 10; a = £t + 6..t + 9; b = £5..9
    prompt: $name has $a and is given $b more. Show the new amount on the line.
    from: $t
    to: $(t + 20)
    labels: 10
    working:
      - Find the jump to the next ten: gap = t + 10 - a
      - Find what is left to add: rest = b - gap
      - Jump on from that ten: $(t + 10) + $rest = $answer
    answer: a + b
    explanation: From $a, a jump of £$gap reaches £$(t + 10). That leaves £$rest of the $b to add. So you land on $answer.
    mistakes:
      - a + b - 1: counted-start

  - id: digit-worth
    difficulty: 1
    noCalculator: true
    rows: |
      column | size
      hundreds | 100
      tens | 10
    let: 'd = 3 different 2..9; n = d1 * 100 + d2 * 10 + d3; digit = size = 100 ? d1 : d2'
    prompt: What is the digit $digit worth in the number $n?
    working:
      - Find its column: $column
      - Count that many $column: digit * size
    mistakes:
      - digit: face-value
    picture: { kind: placeValue, title: The columns, numbers: [$n], counters: true }

  - id: stock-count
    difficulty: 2
    noCalculator: true
    rows: |
      work | things
      care | masks
      construction | screws
      food | napkins
      business | envelopes
      digital engineering | cable ties
    let: h = 2..9; o = 2..9
    prompt: $Things come in boxes of 100 and packs of 10. $name has $h boxes, no packs and $o loose $things. How many is that?
    working:
      - Count the hundreds: big = h * 100
      - Add the loose ones: big + o
    mistakes:
      - h * 10 + o: lost-zero
      - h * 100 + o * 10: The loose ones go in the ones column, on the right.

  - id: cash-up
    type: parts
    difficulty: 3
    noCalculator: true
    let: h = 2..7; t = 11..19; o = 2..9
    prompt: $name counts the cash from a market stall. There are $h bundles of £100, $t ten-pound notes and $o pound coins.
    working:
      - Count the notes in tens: notes = £t * 10
      - Count the bundles in hundreds: big = £h * 100
      - Add the bundles, the notes and the coins: all = £big + notes + o
    parts:
      - prompt: What are the ten-pound notes worth?
        answer: notes
        unit: £
      - prompt: How much cash is there in total?
        answer: all
        unit: £
        carry: a + $big + $o

  - id: place-tens
    type: numberLine
    difficulty: 1
    noCalculator: true
    let: h = 100..800 by 100; k = 2..9; n = h + k * 10
    prompt: Each step on this line is 10. Show $n.
    from: $h
    to: $(h + 100)
    step: 10
    labels: 100
    answer: n
    hints:
      - Start at the left end.
      - Say the next ten at each mark.
      - Stop when you say the number in the question.
    explanation: Start at $h. Count on $k steps of 10 to reach $n.
    mistakes:
      - n - 10: You are one step short. Do not count the mark that you start on.

  - id: read-dial
    type: scale
    difficulty: 2
    noCalculator: true
    rows: |
      work | thing
      food | some flour
      retail business | a small parcel
      science | a soil sample
      land | some seed
      care | a portion of food
    let: base = 100..400 by 100; k = 1..4
    prompt: $name weighs $thing. What does the scale show?
    look: dial
    to: 500
    step: 20
    labels: 100
    read: true
    unit: g
    working:
      - Find the number just before the pointer: base
      - Five steps make 100 g, so find one step: gap = 20
      - Count on to the pointer: $count(k, step) after $base is $answer
    answer: base + k * 20
    mistakes:
      - base + k: marks-are-ones
      - base + k * 10: Steps of 10 would not reach the next number. Try steps of 20.

  - id: top-up
    type: scale
    difficulty: 3
    noCalculator: true
    let: a = 100..300 by 100; b = [25, 50, 75, 125, 150, 175]
    prompt: $name needs $a ml of water, and then $b ml more. Fill the jug to show the total.
    look: jug
    to: 500
    step: 25
    labels: 100
    unit: ml
    working:
      - Find what one step on the jug is worth: 100 / 4
      - Add the two amounts, then count up to that mark: a + b

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: a = 6..9; b = 5..9
    prompt: A bus has $a passengers. Then $b more get on. How many are on the bus now?
    working:
      - Find how many are left after you make ten: rest = a + b - 10
      - Add them to the ten: 10 + rest

  - id: s2
    type: scale
    difficulty: 2
    pool: sealed
    noCalculator: true
    let: base = 20..80 by 20; k = 1..3
    prompt: How much liquid is in this jug?
    look: jug
    to: 100
    step: 5
    labels: 20
    read: true
    unit: ml
    working:
      - Find what one step is worth: gap = 20 / 4
      - Count on from the number below: base + k * gap

  - id: s3
    difficulty: 3
    pool: sealed
    noCalculator: true
    marks: 2
    let: h = 2..7; t = 11..18
    prompt: A store has $h boxes of 100 stamps and $t books of 10 stamps. How many stamps is that?
    working:
      - Count the stamps in the books: small = t * 10
      - Add the stamps in the boxes: h * 100 + small
