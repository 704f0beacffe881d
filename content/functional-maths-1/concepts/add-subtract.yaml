label: Add and subtract
summary: Add and subtract whole numbers in small written steps, and choose which one a problem needs.
requires: [number-sense]
related: [multiply-divide, decimal-sums]
builds: [everyday-maths]

glossary:
  - { word: total, meaning: The amount that you get by adding. }
  - { word: difference, meaning: The gap between two numbers. }
  - { word: subtract, meaning: Take away. Its sign is −. }
  - { word: carry, meaning: Move a full ten into the next column to the left. }

misconceptions:
  - id: lost-carry
    name: Losing a carried ten
    repair: The ones made more than 10. That extra ten must join the tens.
  - id: small-from-big
    name: Taking the smaller digit from the larger in each column
    repair: You cannot swap the digits in a column. Count up from the smaller number to the larger one instead.
  - id: wrong-operation
    name: Adding when a part is missing
    repair: You know the whole amount already. To find a missing part, subtract.

lessons:
  - id: add
    title: Add in parts
    askedAs: carry the one, column adding, plus
    blocks:
      - type: explanation
        heading: Add one column at a time
        text: |-
          A large sum is only a few small sums. **Write each one down**, so that you have nothing to hold in your head.

          Split each number into hundreds, tens and ones. Add the hundreds. Add the tens. Add the ones. Then put the results together to get the **total**.

          You may know the column method. It does the same thing, starting with the ones. If a column makes 10 or more, you **carry** the ten into the next column. Both methods earn the marks.
        plain:
          - Split each number into hundreds, tens and ones.
          - Add the hundreds. Write the result.
          - Add the tens. Write the result.
          - Add the ones. Write the result.
          - Add your results to get the total.
        anotherWay: Two people put their cash on a table. Nobody counts it all at once. They put the notes in one pile and the coins in another. They count each pile, then join the amounts.
      - type: example
        heading: Add two journeys
        situation: Tom drives 146 miles on Monday and 237 miles on Tuesday. How far does he drive in total?
        diagram:
          kind: table
          title: Split, then add each column
          rows: [Day | Hundreds | Tens | Ones, Monday | 100 | 40 | 6, Tuesday | 200 | 30 | 7, Together | 300 | 70 | 13]
        steps:
          - 'Hundreds: 100 + 200 = 300.'
          - 'Tens: 40 + 30 = 70.'
          - 'Ones: 6 + 7 = 13.'
          - 'Put them together: 300 + 70 + 13 = 383.'
        result: Tom drives 383 miles.
      - type: question
        tryIt: true
        questionIds: [add-two]
      - type: question
        questionIds: [add-two, add-hundreds]
      - type: recap
        points:
          - Add hundreds to hundreds, tens to tens and ones to ones.
          - Write down every small result.

  - id: subtract
    title: Subtract by counting up
    askedAs: take away, borrow, top number is smaller, change
    blocks:
      - type: explanation
        heading: Find the gap
        text: |-
          To **subtract** is to take away. It also finds the gap between two numbers. That gap is the **difference**.

          Counting forwards is easier than counting backwards. So start at the smaller number and **count up** to the larger one.

          - Jump to the next ten.
          - Jump on in tens or hundreds, as far as you can.
          - Jump the last few ones.

          Write down each jump. The jumps add up to the answer. You never need to borrow.
        plain:
          - Subtracting finds the gap between two numbers.
          - Start at the smaller number.
          - Jump to the next ten.
          - Keep jumping until you reach the larger number.
          - Add up your jumps.
        anotherWay: A market trader gives change this way. You spend £13 and pay with £20. She gives you £2 and says "fifteen". She gives you £5 and says "twenty". Your change is £7.
      - type: example
        heading: What is left?
        situation: Nia has £83. She pays a bill of £47. How much is left?
        diagram:
          kind: barModel
          title: Count up from £47 to £83
          bars:
            - { label: Nia has, parts: [{ size: 83, label: £83 }] }
            - { label: 'The bill, then the gap', parts: [{ size: 47, label: £47 }, { size: 36, label: '?', tone: cool }] }
        steps:
          - From 47 to 50 is a jump of 3.
          - From 50 to 80 is a jump of 30.
          - From 80 to 83 is a jump of 3.
          - 'Add the jumps: 3 + 30 + 3 = 36.'
        result: Nia has £36 left. So 83 − 47 = 36.
      - type: diagram
        diagram:
          kind: numberLine
          title: Three jumps from 47 to 83
          from: 40
          to: 90
          step: 10
          jumps: [{ from: 47, to: 50, label: '+3' }, { from: 50, to: 80, label: '+30' }, { from: 80, to: 83, label: '+3' }]
        caption: Draw a line like this on paper. It remembers the jumps for you.
      - type: question
        tryIt: true
        questionIds: [change]
      - type: question
        questionIds: [change, count-back, left-over]
      - type: recap
        points:
          - Start at the smaller number and count up.
          - Add the jumps to find the difference.

  - id: choose
    title: Add or subtract?
    askedAs: which sum, altogether, how many more, word problem
    blocks:
      - type: explanation
        heading: Draw the whole and its parts
        text: |-
          A word problem does not tell you which sum to do. A **bar** helps you to decide.

          Draw one long bar for the whole amount. Under it, draw the parts. Write in the numbers that you know. Put a question mark on the one that you need.

          - If the **whole** is missing, add the parts.
          - If a **part** is missing, subtract from the whole.

          Do not trust one word. "How many more do I need?" has the word "more", but it asks for a missing part.

          To check a subtraction, add the parts. You should get the whole.
        plain:
          - Draw a bar for the whole amount. Draw its parts under it.
          - If the whole is missing, add.
          - If a part is missing, subtract.
          - To check, add the parts. They should make the whole.
        anotherWay: Think of a journey. The whole trip is the miles behind you and the miles ahead of you. If you know any two of those three amounts, you can find the other one.
      - type: example
        heading: Save for a course
        situation: A course costs £250. Ali has saved £90, and his employer gives £100. How much more does he need?
        diagram:
          kind: barModel
          title: The whole and its parts
          bars:
            - { label: The cost, parts: [{ size: 250, label: £250 }] }
            - { label: The money, parts: [{ size: 90, label: £90 }, { size: 100, label: £100 }, { size: 60, label: '?', tone: cool }] }
        steps:
          - The whole is £250. One part is missing.
          - 'Add the parts that he has: 90 + 100 = 190.'
          - 'Find the gap: 250 − 190 = 60.'
          - 'Check: 190 + 60 = 250.'
        result: Ali needs £60 more.
      - type: question
        tryIt: true
        questionIds: [which-sum]
      - type: question
        questionIds: [which-sum, sort-problems, budget-left, stock-moves]
      - type: recap
        points:
          - A missing whole means add.
          - A missing part means subtract.

questions:
  - id: sort-problems
    type: sort
    difficulty: 2
    prompt: Does each question need you to add or to subtract?
    groups:
      Add:
        - Rent is £500 and bills are £140. What do both cost?
        - I spent £30 and have £45 left. What did I start with?
      Subtract:
        - I have £60 and need £95. How much more do I need?
        - One van is 6 m long and one is 4 m. How much longer is the first?
    hints:
      - Picture a bar for each one.
      - Ask whether the whole is missing.
      - Words such as "more" and "left" can mislead you.
    explanation: The cost of both, and the starting money, are wholes. So you add. The money still needed, and the extra length, are parts. So you subtract.

templates:
  - id: add-two
    difficulty: 1
    noCalculator: true
    rows: |
      work | things
      food care | meals
      retail | orders
      digital business | emails
      engineering | parts
      land | plants
    let: t = 20..50 by 10; s = 10..30 by 10; o = 4..9; p = 11 - o..9; a = t + o; b = s + p
    prompt: $name checks $a $things on Monday and $b on Tuesday. How many is that in total?
    working:
      - Add the tens: tens = t + s
      - Add the ones: ones = o + p
      - Put them together: tens + ones
    mistakes:
      - a + b - 10: lost-carry
    picture: { kind: placeValue, title: Tens and ones, numbers: [$a, $b], counters: true }

  - id: add-hundreds
    difficulty: 2
    noCalculator: true
    rows: |
      work | first | second
      construction | timber | paint
      food | meat | vegetables
      digital | a screen | a printer
      care | a chair | bedding
      sport | mats | weights
    let: h = 2 of 100..400 by 100; t = 2 of 20..80 by 10; o = 2 of 5..9; a = £h1 + t1 + o1; b = £h2 + t2 + o2
    prompt: $name spends $a on $first and $b on $second. What is the total?
    unit: £
    working:
      - Add the hundreds: big = h1 + h2
      - Add the tens: tens = t1 + t2
      - Add the ones: ones = o1 + o2
      - Put them together: big + tens + ones
    mistakes:
      - a + b - 10: lost-carry
    picture: { kind: placeValue, title: Line up the columns, numbers: [$plain(a), $plain(b)] }

  - id: change
    difficulty: 1
    noCalculator: true
    let: paid = £[50, 100]; cost = £paid - 39..paid - 11; ten = £ceil(cost / 10) * 10
    if: cost % 10 != 0
    prompt: A customer spends $cost and gives $name $paid. How much change is due?
    unit: £
    working:
      - Jump to the next ten: first = ten - cost
      - Jump on to the amount paid: second = paid - ten
      - Add the jumps: first + second
    mistakes:
      - paid - cost + 10: That is £10 too much. After the first jump, count on from $ten.
    picture:
      kind: barModel
      title: Find the gap
      bars:
        - { label: Paid, parts: [{ size: $paid, label: £$paid }] }
        - { label: 'Spent, and the change', parts: [{ size: $cost, label: £$cost }, { size: $(paid - cost), label: '?', tone: cool }] }

  - id: count-back
    type: numberLine
    difficulty: 1
    noCalculator: true
    let: ten = 50..80 by 10; o = 1..4; rest = 3..6; all = ten + o; gone = 10 + o + rest
    if: o + rest < 10
    prompt: $name has $all stamps and uses $gone. Show how many are left.
    from: $(ten - 20)
    to: $(ten + 10)
    labels: 10
    answer: all - gone
    hints:
      - You can count back on the line.
      - Jump back one whole ten first.
      - Then jump back the ones. Stop at the next label on the way.
    explanation: From $all, one ten back is $(all - 10). Going back $o more reaches $(ten - 10). The last $rest take you to $answer.

  - id: left-over
    difficulty: 2
    noCalculator: true
    rows: |
      work | things
      construction | bricks
      care | aprons
      food | paper cups
      retail | carrier bags
      arts sport | tickets
    let: h = 100..300 by 100; g = h + 200..900 by 100; x = 11..44; y = 56..89; big = g + x; small = h + y
    if: x % 10 < y % 10
    prompt: $name starts the week with $big $things. By Friday, $small have gone. How many are left?
    working:
      - Count up from $small to the next hundred: $(h + 100) − $small = $(100 - y)
      - Count on to $big: $big − $(h + 100) = $(big - h - 100)
      - Add the jumps: $(100 - y) + $(big - h - 100) = $answer
    answer: big - small
    mistakes:
      - g - h + y - x: small-from-big
      - big + small: wrong-operation
    picture:
      kind: barModel
      title: Find the gap
      bars:
        - { label: At the start, parts: [{ size: $big, label: $big }] }
        - { label: 'Gone, and left', parts: [{ size: $small, label: $small }, { size: $(big - small), label: '?', tone: cool }] }

  - id: which-sum
    type: chooseOne
    difficulty: 1
    noCalculator: true
    let: whole = 120..400 by 10; part = 35..95 by 5
    prompt: $name has a trip of $whole miles. $He has driven $part miles. Which sum finds how many more miles there are?
    options:
      - $whole − $part
      - $whole + $part: wrong-operation
      - $part − $whole: Start with the whole trip, and take away the part that is done.
    hints:
      - Draw a bar for the trip.
      - Is the whole missing, or a part?
      - The whole comes first in the sum.
    explanation: The whole trip is $whole miles. One part is missing, so take $part from $whole.

  - id: budget-left
    type: parts
    difficulty: 3
    noCalculator: true
    rows: |
      work | first | second
      care teaching | a coach trip | lunches
      construction | a skip | sand
      food | a mixer | pans
      business digital | a desk | a chair
    let: whole = £500..800 by 50; x = £165..289; y = £76..178
    prompt: $name has $whole to spend. $He pays $x for $first and $y for $second.
    working:
      - Add the two costs: spent = £x + y
      - Count up to the whole amount: left = £whole - spent
    picture:
      kind: barModel
      title: The whole and its parts
      bars:
        - { label: To spend, parts: [{ size: $whole, label: £$whole }] }
        - { label: The parts, parts: [{ size: $x, label: £$x }, { size: $y, label: £$y }, { size: $left, label: '?', tone: cool }] }
    parts:
      - prompt: How much does $he spend?
        answer: spent
        unit: £
      - prompt: How much is left?
        answer: left
        unit: £
        carry: $whole - a
        mistakes:
          - whole + spent: wrong-operation

  - id: stock-moves
    difficulty: 3
    noCalculator: true
    marks: 2
    let: start = 120..380; more = 45..150 by 5; gone = 56..118
    if: more != gone
    prompt: A store has $start boxes. A lorry brings $more more. Then $name sends out $gone. How many boxes are in the store now?
    working:
      - Add the boxes that arrive: full = start + more
      - Take away the boxes that leave: full - gone
    mistakes:
      - start + more + gone: The boxes that are sent out leave the store. Subtract them.

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: a = 25..58; b = 16..39
    prompt: A hall has $a red chairs and $b blue chairs. How many chairs is that?
    working:
      - Add the tens of the second number: $a + $(b - b % 10) = $(a + b - b % 10)
      - Add its ones to finish the sum: a + b

  - id: s2
    difficulty: 2
    pool: sealed
    noCalculator: true
    let: a = £410..830; b = £155..295
    prompt: A sofa costs $a. $name pays $b today. How much is left to pay?
    unit: £
    working:
      - Count up to 300: first = 300 - b
      - Count on to the price: second = a - 300
      - Add the jumps: first + second

  - id: s3
    difficulty: 3
    pool: sealed
    noCalculator: true
    marks: 2
    let: all = £600..900 by 50; a = £145..285; b = £126..268
    prompt: A charity wants to raise $all. One event raises $a and another raises $b. How much more is needed?
    unit: £
    working:
      - Add the money raised: got = a + b
      - Find the gap: all - got
