label: Read and compare large numbers
summary: Read, write, order and compare whole numbers up to one million.
requires: [number-sense]
related: [rounding, decimals]
builds: [everyday-maths]

glossary:
  - { word: thousand, meaning: 'Ten hundreds. It is written 1,000.' }
  - { word: million, meaning: 'A thousand thousands. It is written 1,000,000.' }
  - { word: figures, meaning: 'Digits, not words. "Forty" in figures is 40.' }
  - { word: ascending, meaning: From smallest to largest. Descending is the opposite. }

misconceptions:
  - id: lost-zero
    name: Leaving out a zero
    repair: The group after the comma always has three digits. Fill each empty place with 0.
  - id: first-digit
    name: Judging a number by its first digit
    repair: Count the digits first. A whole number with more digits is larger, whatever it starts with.
  - id: wrong-column
    name: Reading the next column
    repair: 'You are one column away. Name the columns from the right: ones, tens, hundreds, thousands, ten thousands, hundred thousands.'

lessons:
  - id: read
    title: Read and write large numbers
    askedAs: how many zeros, commas, say it, in words
    blocks:
      - type: explanation
        heading: Three digits at a time
        text: |-
          If you can read a number up to 999, you can read any large number. A comma splits it into groups of three digits, counted from the right.

          Read the first group. Say **thousand** at the comma. Then read the last group. So 245,300 is "two hundred and forty-five thousand, three hundred".

          To write a number in **figures**, put a comma where you hear "thousand". Three digits must follow it. Use zeros to fill any gaps.

          A thousand thousands is one **million**: 1,000,000.
        plain:
          - A comma splits a number into groups of three digits.
          - Read the first group. Say "thousand" at the comma.
          - Then read the last group.
          - When you write a number, put three digits after the comma.
          - One million is 1,000,000.
        anotherWay: Cover everything after the comma with your thumb. Read what you can see, and say "thousand". Now move your thumb to cover the first group. Read the rest.
      - type: diagram
        diagram: { kind: placeValue, title: 'The number 245,300', numbers: [245300] }
        caption: Each column is worth ten times the one on its right. The 4 is worth 40,000.
      - type: example
        heading: Write down a price
        situation: A caller tells Rosa that a van costs "eighteen thousand and fifty pounds". How does she write this?
        diagram: { kind: placeValue, title: Eighteen thousand and fifty, numbers: [18050] }
        steps:
          - Write the part before "thousand", then a comma. That is 18 and a comma.
          - The rest is fifty, which has only two digits.
          - There are no hundreds, so write it as 050.
        result: She writes £18,050.
      - type: question
        tryIt: true
        questionIds: [in-figures]
      - type: question
        questionIds: [in-figures, digit-value, in-words]
      - type: recap
        points:
          - Say "thousand" at the comma.
          - Three digits always follow a comma.

  - id: compare
    title: Put large numbers in order
    askedAs: biggest, smallest first, greater than sign
    blocks:
      - type: explanation
        heading: Count the digits, then read from the left
        text: |-
          To compare whole numbers, first **count the digits**. The number with more digits is larger. So 102,000 is larger than 98,500, even though it starts with 1.

          If they have the same number of digits, write one under the other. Compare from the **left**. The first column that differs gives the answer.

          A question may ask for **ascending** order. That means smallest first.

          The sign > means "is more than". The sign < means "is less than". The wide end faces the larger number.
        plain:
          - Count the digits. More digits means a larger whole number.
          - If the count is the same, compare from the left.
          - Stop at the first column that differs.
          - Ascending means smallest first.
          - The wide end of > or < faces the larger number.
        anotherWay: It is like putting names in alphabetical order. Smith and Smyth start with the same two letters. The third letter decides. The later letters do not matter.
      - type: example
        heading: Choose the lower mileage
        situation: Ben looks at two cars. One has done 64,900 miles. The other has done 64,090 miles. Which has done fewer?
        diagram: { kind: placeValue, title: One under the other, numbers: [64900, 64090] }
        steps:
          - Both numbers have five digits.
          - Both start with 6, then 4.
          - In the hundreds column, 0 is less than 9.
        result: The car with 64,090 miles has done fewer.
      - type: question
        tryIt: true
        questionIds: [order-four]
      - type: question
        questionIds: [order-four, more-or-less, place-large, three-years]
      - type: recap
        points:
          - More digits means a larger whole number.
          - With the same number of digits, compare from the left.

questions:
  - id: more-or-less
    type: gaps
    difficulty: 1
    noCalculator: true
    prompt: Complete each sentence.
    text: 98,000 is [less|more] than 101,000. 450,200 is [more|less] than 450,020. One million is [more|less] than 999,999.
    misconception: first-digit
    hints:
      - Count the digits first.
      - If the counts match, start from the left.
      - Stop at the first column that differs.
    explanation: 98,000 has only five digits. 450,200 has 2 hundreds, and 450,020 has none. One million has seven digits.

templates:
  - id: in-figures
    difficulty: 1
    noCalculator: true
    rows: |
      work | start | things
      retail | A shop sold | items
      care | A hospital saw | patients
      digital | A website had | visits
      engineering | A factory made | parts
      arts sport | An arena sold | tickets
    let: k = 12..480; rest = 5..95; n = k * 1000 + rest
    prompt: $start $words(n) $things last year. Write this number in figures.
    working:
      - Write the group that comes before the comma: k
      - Write the rest with three digits, using zeros at the front
      - Join the two groups: $answer
    answer: n
    mistakes:
      - k * 100 + rest: lost-zero

  - id: digit-value
    difficulty: 2
    noCalculator: true
    rows: |
      column | size
      thousands | 1000
      ten thousands | 10000
      hundred thousands | 100000
    let: 'd = 6 different 1..9; n = £d1 * 100000 + d2 * 10000 + d3 * 1000 + d4 * 100 + d5 * 10 + d6; digit = size = 1000 ? d3 : (size = 10000 ? d2 : d1)'
    if: digit > 1
    prompt: A house sells for $n. What is the digit $digit worth?
    unit: £
    working:
      - Find its column: $column
      - Multiply the digit by the value of the column: digit * size
    mistakes:
      - digit * size / 10: wrong-column
      - digit * size * 10: wrong-column
    picture: { kind: placeValue, title: The price, numbers: [$plain(n)] }

  - id: in-words
    type: chooseOne
    difficulty: 2
    noCalculator: true
    let: h = 2..9; k = 2..9; t = 2..9; n = h * 100000 + k * 1000 + t * 10
    prompt: $name reads out the number $n. What does $he say?
    options:
      - $words(n)
      - $words(h * 10000 + k * 1000 + t * 10): There are three digits before the comma, so the first group is in the hundreds.
      - $words(h * 100000 + k * 10000 + t * 10): wrong-column
      - $words(h * 100000 + k * 1000 + t * 100): wrong-column
    hints:
      - Look at one group at a time.
      - Read the group before the comma first.
      - Notice which columns hold a zero.
    explanation: The first group is $(h * 100 + k). Say "thousand" at the comma. The last group is worth $(t * 10). So it is $words(n).

  - id: order-four
    type: order
    difficulty: 1
    noCalculator: true
    let: a = 81000..99000 by 500; h = 100000..400000 by 100000; k = 2..8; b = h + k * 100; c = h + k * 1000; d = h + k * 10000
    prompt: $name compares the prices of four homes. Put them in order, with the lowest first.
    items: [£$a, £$b, £$c, £$d]
    misconception: first-digit
    hints:
      - Count the digits in each price.
      - Write the longer ones under each other.
      - Compare their columns from the left.
    explanation: £$a has only five digits, so it is the lowest. The others start with the same digit, so compare the next columns. They go £$b, £$c, £$d.

  - id: place-large
    type: numberLine
    difficulty: 2
    noCalculator: true
    let: low = 10000..80000 by 10000; k = 1..9; n = low + k * 1000
    prompt: A charity has raised $words(n) pounds. Show this on the line.
    from: $low
    to: $(low + 10000)
    step: 1000
    labels: 10000
    answer: n
    hints:
      - Write the amount in figures.
      - Each step is worth 1,000.
      - Count on in thousands from the left end.
    explanation: The amount is £$n. That is $count(k, step) of 1,000 after $low.

  - id: three-years
    type: parts
    difficulty: 3
    rows: |
      work | things
      retail | orders
      care | appointments
      digital | downloads
      food | meals
      arts sport | visitors
    let: 'low = 91000..99000 by 250; mid = 101000..109000 by 50; top = 110000..190000 by 500; turn = 0..1; x = turn = 0 ? top : mid; z = turn = 0 ? mid : top'
    prompt: $name is writing a report on the number of $things in three years.
    diagram: { kind: table, title: Number of $things, rows: [Year | $Things, 2024 | $x, 2025 | $low, 2026 | $z] }
    working:
      - Compare the six-digit numbers from the left: top
      - Find the number with the fewest digits: low
      - Subtract to find the difference: gap = top - low
    picture:
      kind: barModel
      title: Find the gap
      bars:
        - { label: Highest, parts: [{ size: $top, label: '' }] }
        - { label: Lowest, parts: [{ size: $low, label: '' }, { size: $gap, label: '?', tone: cool }] }
    parts:
      - prompt: What is the highest number of $things?
        answer: top
        mistakes:
          - low: first-digit
      - prompt: What is the difference between the highest and lowest numbers?
        answer: gap
        carry: a - $low
        marks: 2

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: k = 21..95; r = 2..9; n = k * 1000 + r
    prompt: A football match has a crowd of $words(n). Write this in figures.
    working:
      - Write the group before the comma: k
      - Put three digits after it: $answer
    answer: n

  - id: s2
    type: order
    difficulty: 2
    pool: sealed
    noCalculator: true
    let: h = 200000..800000 by 100000; a = 1..4; b = 5..9
    prompt: Put these town and city populations in ascending order.
    items: [$(h / 10 + b * 1000), $(h + a * 1000 + b * 100), $(h + b * 1000 + a * 100), $(h + a * 10000)]
    hints:
      - Start with the smallest.
      - Count the digits.
      - Compare from the left.
    explanation: The five-digit number is smallest. Compare the others one column at a time, from the left.

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 2
    let: goal = 200000..900000 by 50000; gap = 12500..68500 by 250; got = £goal - gap
    prompt: A hospice needs $words(goal) pounds. It has $got. How much more does it need?
    unit: £
    working:
      - Write the target in figures: goal
      - Subtract what it has: goal - got
