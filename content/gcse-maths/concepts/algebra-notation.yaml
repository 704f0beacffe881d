label: Read and write algebra
summary: Use letters for numbers, read the short forms of algebra, and turn words into expressions.
requires: [ functional-maths/formulae ]
related: [ like-terms, forming-equations ]
builds: [ advanced-maths ]

glossary:
  - { word: variable, meaning: A letter that stands for a number. }
  - { word: term, meaning: 'One piece of an expression, such as 3x or 5.' }
  - { word: expression, meaning: 'Numbers and letters with no equals sign, such as 3x + 5.' }
  - { word: coefficient, meaning: 'The number that multiplies a letter. In 3x, it is 3.' }

misconceptions:
  - id: joined-means-add
    name: Reading 3x as 3 + x
    repair: A number next to a letter means multiply. 3x is three lots of x.
  - id: double-square
    name: Mixing up 2x and x squared
    repair: 2x means x + x. But x^2 means x × x.
  - id: word-order
    name: Subtracting in the order of the words
    repair: '"5 less than n" starts with n and takes 5 away. It is n − 5.'

lessons:
  - id: letters
    title: What the letters mean
    askedAs: what is x, why letters, 2x or x squared, number next to a letter
    blocks:
      - type: explanation
        heading: A letter stands for a number
        text: |-
          Algebra is arithmetic with a number that you do not know yet. A letter holds its place.

          The × sign looks like the letter x, so we leave it out.

          - **3x** means 3 × x, or x + x + x. The 3 is the **coefficient**.
          - **ab** means a × b.
          - **x^2** means x × x, and **a^2b** means a × a × b.
          - A fraction line means divide. Half of x is x/2.

          An **expression**, such as 3x + 2, is made of **terms**. Its terms are 3x and 2.
        plain:
          - A letter stands for a number.
          - 3x means 3 times x.
          - x squared means x times x.
          - A fraction line means divide.
          - An expression is made of terms that are added or subtracted.
        anotherWay: Picture a sealed envelope with some money inside. Call the amount x. Three matching envelopes hold 3x. You can say that without opening them.
      - type: example
        heading: Count the stock
        situation: A box holds x light bulbs. A shop has 3 full boxes and 2 loose bulbs. How many bulbs is that?
        diagram: { kind: tiles, title: Three boxes and two loose bulbs, left: { x: 3, ones: 2 } }
        steps:
          - Three boxes hold x + x + x. Write this as 3x.
          - Add the 2 loose bulbs.
        result: There are 3x + 2 bulbs. This is a finished answer.
      - type: question
        tryIt: true
        questionIds: [ read-tiles ]
      - type: question
        questionIds: [ read-tiles, meanings, shorten ]
      - type: recap
        points:
          - A letter stands for a number.
          - Side by side means multiply.
          - An answer can have a letter in it.

  - id: words
    title: Turn words into algebra
    askedAs: write an expression, more than
    blocks:
      - type: explanation
        heading: Try it with a number first
        text: |-
          If you cannot see the expression, pretend that the letter is 10. Notice what you do to the 10. Then do the same to the letter.

          "4 less than n" would be 10 − 4. So write **n − 4**.

          "Double n, then add 3" is **2n + 3**.

          "Add 3 to n, then double it" is **2(n + 3)**. The brackets show that the whole amount is doubled.
        plain:
          - Pretend that the letter is 10.
          - Write the sum that you would do.
          - Put the letter in place of the 10.
          - Use brackets when a whole amount is multiplied.
        anotherWay: 'Write three bills in a list: 20 × 1 + 35, then 20 × 2 + 35, then 20 × 3 + 35. Only one number changes. Put a letter in that place.'
      - type: example
        heading: A plumber's bill
        situation: A plumber charges £35 to come out, and £20 for each hour. Write an expression for the cost of h hours, in pounds.
        diagram:
          kind: barModel
          title: The bill
          bars: [ { label: Total cost, parts: [ { size: 3, label: 20 × h, tone: cool }, { size: 2, label: '35' } ] } ]
        steps:
          - For 10 hours, the sum would be 20 × 10 + 35.
          - 'Put h in place of 10: 20 × h + 35.'
          - Leave out the × sign.
        result: The cost is 20h + 35.
      - type: question
        tryIt: true
        questionIds: [ less-than ]
      - type: question
        questionIds: [ less-than, bill, three-people ]
      - type: recap
        points:
          - Try a number, then swap it for the letter.
          - '"For each" tells you to multiply.'

templates:
  - id: read-tiles
    type: expression
    difficulty: 1
    noCalculator: true
    let: a = 2..6; b = 1..9
    prompt: Write an expression for the total of these tiles.
    diagram: { kind: tiles, title: Algebra tiles, left: { x: $a, ones: $b } }
    answer: $(a)x + $b
    working:
      - Count the x tiles: a
      - Count the ones: b
      - Add the two terms: $answer
    mistakes:
      - $(a + b)x: Only $a of the tiles are x. The others are ones.
      - x + $(a + b): joined-means-add

  - id: meanings
    type: match
    difficulty: 1
    let: k = 3..9; v = [n, y, p]
    prompt: Match each expression to its meaning.
    pairs:
      - $k$v: $k times $v
      - $v + $k: $k more than $v
      - $v − $k: $k less than $v
      - $k − $v: $v less than $k
      - $v^2: $v times itself
    working:
      - Side by side means multiply: $k$v = $k × $v
      - A subtraction starts with the amount that you had
      - A small raised number is a power: $v^2 = $v × $v
    hints:
      - Side by side means multiply.
      - A subtraction starts with the amount that you had.
      - A small raised number is a power.

  - id: shorten
    type: expression
    difficulty: 2
    marks: 1
    let: k = 2..9; j = 0..1
    prompt: Write $k × a × a × $if(j = 1, a × b, b) in its shortest form.
    answer: $(k)a^$(2 + j)b
    form: simplest
    working:
      - Write the number first: k
      - Count each a to find its index: 2 + j
      - Leave out the multiplication signs: $answer
    mistakes:
      - $(k * (2 + j))ab: double-square

  - id: less-than
    type: expression
    difficulty: 1
    let: k = 2..15
    prompt: $name is n years old. $name2 is $k years younger. Write an expression for the age of $name2.
    answer: n - $k
    working:
      - Try an age of 40: 40 - k
      - Do the same with n: $answer
    mistakes:
      - $k - n: word-order
      - n + $k: Younger means fewer years, so subtract.

  - id: bill
    type: expression
    difficulty: 2
    marks: 2
    noCalculator: true
    rows: |
      work | thing
      construction | a mixer
      care | a hoist
      food | a chiller
      arts digital | a camera
      land | a mower
    let: a = 12..28; b = 30..60 by 5
    prompt: It costs £$a a day to hire $thing, plus £$b for delivery. Write an expression for the cost of d days, in pounds.
    answer: $(a)d + $b
    working:
      - Multiply the daily cost by the days: $a × d
      - Add the delivery once: $answer
    mistakes:
      - $(a + b)d: Delivery is paid once, not every day.
      - $(b)d + $a: The daily cost goes with d.
      - d + $(a + b): joined-means-add
    picture:
      kind: barModel
      title: The bill
      bars: [ { label: Total cost, parts: [ { size: 3, label: $a × d, tone: cool }, { size: 2, label: $b } ] } ]

  - id: three-people
    type: parts
    difficulty: 3
    let: k = 2..9; m = 2..5
    prompt: $name works h hours. $name2 works $k hours more than $name. $name3 works $m times as many hours as $name2.
    working:
      - Add for $name2: h + $k
      - Put that whole amount in brackets
      - Multiply for $name3: $m(h + $k)
    parts:
      - type: expression
        prompt: Write an expression for the hours that $name2 works.
        answer: h + $k
      - type: expression
        prompt: Write an expression for the hours that $name3 works.
        answer: $m(h + $k)
        marks: 2
        mistakes:
          - $(m)h + $k: All of the hours are multiplied. Use brackets.
    hints:
      - Add for $name2.
      - Put that whole amount in brackets.
      - Multiply for $name3.

  - id: s1
    type: expression
    difficulty: 2
    pool: sealed
    marks: 2
    noCalculator: true
    rows: |
      work | thing
      construction | a mixer
      care | a hoist
      food | a chiller
      arts digital | a camera
      land | a mower
    let: a = 12..28; b = 65..95 by 5
    prompt: It costs £$a a day to hire $thing, plus £$b for delivery. Write an expression for the cost of d days, in pounds.
    answer: $(a)d + $b
    working:
      - Multiply the daily cost by the days: $a × d
      - Add the delivery once: $answer
    mistakes:
      - $(a + b)d: Delivery is paid once, not every day.
      - $(b)d + $a: The daily cost goes with d.
      - d + $(a + b): joined-means-add
    picture:
      kind: barModel
      title: The bill
      bars: [ { label: Total cost, parts: [ { size: 3, label: $a × d, tone: cool }, { size: 2, label: $b } ] } ]

  - id: s2
    type: parts
    difficulty: 3
    pool: sealed
    let: k = 10..15; m = 2..5
    prompt: $name works h hours. $name2 works $k hours more than $name. $name3 works $m times as many hours as $name2.
    working:
      - Add for $name2: h + $k
      - Put that whole amount in brackets
      - Multiply for $name3: $m(h + $k)
    parts:
      - type: expression
        prompt: Write an expression for the hours that $name2 works.
        answer: h + $k
      - type: expression
        prompt: Write an expression for the hours that $name3 works.
        answer: $m(h + $k)
        marks: 2
        mistakes:
          - $(m)h + $k: All of the hours are multiplied. Use brackets.
    hints:
      - Add for $name2.
      - Put that whole amount in brackets.
      - Multiply for $name3.
