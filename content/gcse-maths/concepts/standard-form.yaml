label: Use standard form
summary: Write very large and very small numbers in standard form, and calculate with them.
requires: [ index-laws, functional-maths-1/decimals ]
related: [ accuracy ]
builds: [ advanced-maths ]

glossary:
  - { word: standard form, meaning: 'A number from 1 up to, but not including, 10, multiplied by a power of 10.' }
  - { word: ordinary number, meaning: A number written out in full. }

misconceptions:
  - id: count-zeros
    name: Counting zeros instead of places
    repair: The index counts how many places the digits move. It does not count the zeros.
  - id: index-sign
    name: Giving the index the wrong sign
    repair: A number between 0 and 1 has a negative index. A number of 10 or more has a positive index.
  - id: tidy-front
    name: Changing the front number but not the power
    repair: When you divide the front number by 10, add 1 to the index. That keeps the value the same.

lessons:
  - id: write
    title: Write large and small numbers
    askedAs: which way does the point move, negative power, count zeros, times 10 to the
    blocks:
      - type: explanation
        heading: A front number and a power of 10
        text: |-
          Long rows of zeros are easy to misread. **Standard form** puts the size in a power of 10.

          52,000 is 5.2 × 10 × 10 × 10 × 10. We write **5.2 × 10^4**.

          The front number must be **at least 1 and less than 10**.

          Small numbers have a negative index, which means divide. 0.0052 is 5.2 divided by 10 three times. We write **5.2 × 10^-3**.

          To compare numbers, look at the index first. If the indices match, compare the front numbers.
        plain:
          - Put the point after the first digit that is not zero.
          - Count how many places that digit is from the ones column. This is the index.
          - A large number has a positive index.
          - A number between 0 and 1 has a negative index.
        anotherWay: You already say "5.2 million" for 5,200,000. Standard form does the same job. It writes 10^6 in place of the word "million".
      - type: example
        heading: The size of a town
        situation: A town has 47,000 people. Write this in standard form.
        diagram: { kind: placeValue, title: The 4 moves four places, numbers: [ 4.7, 47000 ] }
        steps:
          - The front number is 4.7.
          - 'Multiply by 10 until you get there: 47, 470, 4,700, 47,000.'
          - That took 4 steps.
        result: 47,000 = 4.7 × 10^4.
      - type: question
        tryIt: true
        questionIds: [ to-ordinary ]
      - type: question
        questionIds: [ to-ordinary, small, order ]
      - type: recap
        points:
          - The front number is at least 1 and less than 10.
          - The index counts places, not zeros.

  - id: calculate
    title: Calculate in standard form
    askedAs: multiply, divide or add, calculator button
    blocks:
      - type: explanation
        heading: Deal with each half separately
        text: |-
          To **multiply**, multiply the front numbers and add the indices.

          To **divide**, divide the front numbers and subtract the indices.

          Then check the front number. 24 × 10^5 is not standard form. Divide 24 by 10, and add 1 to the index to make up for it. You get 2.4 × 10^6.

          To **add or subtract**, write both as ordinary numbers first. Change the answer back at the end.

          On a calculator, put brackets round each number.
        plain:
          - To multiply, multiply the front numbers. Add the indices.
          - To divide, divide the front numbers. Subtract the indices.
          - If the front number is 10 or more, divide it by 10 and add 1 to the index.
          - To add or subtract, use ordinary numbers.
        anotherWay: 2 thousand times 3 hundred is 6 hundred thousand. You multiplied 2 by 3, and then joined the sizes. Standard form does the same with powers of 10.
      - type: example
        heading: Count the tablets
        situation: A factory fills 6 × 10^3 boxes. Each holds 4 × 10^2 tablets. How many tablets is that?
        diagram:
          kind: table
          title: Two halves
          rows: [ Number | Front | Power, Boxes | 6 | 10^3, In each | 4 | 10^2, Product | 24 | 10^5 ]
        steps:
          - 'Multiply the front numbers: 6 × 4 = 24.'
          - 'Add the indices: 3 + 2 = 5.'
          - 24 is too large for the front. Use 2.4, and add 1 to the index.
        result: There are 2.4 × 10^6 tablets.
      - type: question
        tryIt: true
        questionIds: [ divide ]
      - type: question
        questionIds: [ divide, multiply, visitors ]
      - type: recap
        points:
          - Work on the front numbers, then the powers.
          - Check that the answer is still in standard form.

templates:
  - id: to-ordinary
    difficulty: 1
    noCalculator: true
    let: a = 1.1..9.9 by 0.1; n = 3..6
    if: a % 1 != 0
    prompt: Write $a × 10^$n as an ordinary number.
    working:
      - Work out the power of 10: t = 10 ^ n
      - Multiply: a * t
    mistakes:
      - a * t * 10: count-zeros

  - id: small
    type: expression
    difficulty: 2
    marks: 1
    let: a = 1.1..6.9 by 0.1; n = 2..5
    if: a % 1 != 0
    prompt: A lab sample weighs $(a / 10 ^ n) grams. Write this number in standard form.
    answer: $a × 10^-$n
    form: standard
    working:
      - Find the front number: a
      - Count how many times it is divided by 10: n
      - Use a negative index: $answer
    mistakes:
      - $a × 10^$n: index-sign

  - id: order
    type: order
    difficulty: 2
    marks: 2
    let: a = 6.1..9.9 by 0.2; b = 1.1..3.9 by 0.2; n = 2..5
    prompt: Put these in order, from smallest to largest.
    items:
      - $a × 10^-$(n + 1)
      - $b × 10^-$n
      - $a × 10^$n
      - $b × 10^$(n + 1)
    working:
      - Look at each index before the front number
      - Negative indices give the smallest numbers
      - Put the indices in order: −$(n + 1), −$n, $n, $(n + 1)
    hints:
      - Look at each index before the front number.
      - Negative indices give the smallest numbers.
      - Put the indices in order.

  - id: divide
    type: expression
    difficulty: 2
    marks: 2
    noCalculator: true
    let: b = 2..4; k = [1.5, 2, 3, 4]; n = 2..4; j = 3..6
    if: b * k < 10
    prompt: Work out ($(b * k) × 10^$(n + j)) ÷ ($b × 10^$n). Give the answer in standard form.
    answer: $k × 10^$j
    form: standard
    working:
      - Divide the front numbers: $(b * k) ÷ $b = $k
      - Subtract the indices: $(n + j) − $n = $j
      - Put the two halves together: $answer
    mistakes:
      - $k × 10^$(2 * n + j): To divide powers, subtract the indices.

  - id: multiply
    type: expression
    difficulty: 3
    marks: 2
    noCalculator: true
    let: a = 3..9; b = 4..8; m = 2..6; n = 3..5
    prompt: Work out ($a × 10^$m) × ($b × 10^$n). Give the answer in standard form.
    answer: $(a * b / 10) × 10^$(m + n + 1)
    form: standard
    working:
      - Multiply the front numbers: a * b
      - Add the indices: m + n
      - Divide the front number by 10, and add 1 to the index: $answer
    mistakes:
      - $(a * b / 10) × 10^$(m + n): tidy-front

  - id: visitors
    type: parts
    difficulty: 3
    let: b = 2..8; k = [4, 5, 6, 8]; a = b * k / 10; n = 4..5
    if: a > 1
    prompt: Website A has $a × 10^$(n + 1) visits in a year. Website B has $b × 10^$n visits.
    working:
      - Write A in full: u = a * 10 ^ (n + 1)
      - Write B in full: v = b * 10 ^ n
      - Add them, and change to standard form: $(u + v) = $(a + b / 10) × 10^$(n + 1)
      - Divide A by B: u / v
    parts:
      - type: expression
        prompt: Find the total number of visits, in standard form.
        answer: $(a + b / 10) × 10^$(n + 1)
        form: standard
        marks: 2
      - prompt: A has how many times as many visits as B?
        answer: k

  - id: s1
    type: expression
    difficulty: 2
    pool: sealed
    marks: 1
    let: a = 7.1..9.9 by 0.1; n = 2..5
    if: a % 1 != 0
    prompt: A lab sample weighs $(a / 10 ^ n) grams. Write this number in standard form.
    answer: $a × 10^-$n
    form: standard
    working:
      - Find the front number: a
      - Count how many times it is divided by 10: n
      - Use a negative index: $answer
    mistakes:
      - $a × 10^$n: index-sign

  - id: s2
    type: expression
    difficulty: 3
    pool: sealed
    marks: 2
    noCalculator: true
    let: a = 3..9; b = 4..8; m = 7..9; n = 3..5
    prompt: Work out ($a × 10^$m) × ($b × 10^$n). Give the answer in standard form.
    answer: $(a * b / 10) × 10^$(m + n + 1)
    form: standard
    working:
      - Multiply the front numbers: a * b
      - Add the indices: m + n
      - Divide the front number by 10, and add 1 to the index: $answer
    mistakes:
      - $(a * b / 10) × 10^$(m + n): tidy-front
