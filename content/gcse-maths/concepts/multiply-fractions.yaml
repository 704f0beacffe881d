label: Multiply and divide fractions
summary: Multiply and divide fractions and mixed numbers, and give exact answers.
requires: [ functional-maths/fractions, functional-maths/decimals ]
related: [ functional-maths-1/fractions-of-amounts, tree-diagrams ]
builds: [ everyday-maths ]

glossary:
  - { word: numerator, meaning: The top number of a fraction. }
  - { word: denominator, meaning: The bottom number of a fraction. }
  - { word: reciprocal, meaning: '1 divided by a number. For a fraction, swap the top and the bottom.' }
  - { word: improper fraction, meaning: A fraction whose top is at least as large as its bottom. }
  - { word: 'KFC, or keep flip change', meaning: 'A way to remember how to divide fractions. Keep the first, Flip the second, and Change ÷ to ×.' }

misconceptions:
  - id: added
    name: Adding when the sum says multiply
    repair: To multiply fractions, multiply the tops and multiply the bottoms. Nothing is added.
  - id: no-flip
    name: Dividing without using the reciprocal
    repair: Turn the second fraction upside down. Then multiply.
  - id: wrong-flip
    name: Turning over the first fraction
    repair: Keep the first number as it is. Turn over only the fraction that you divide by.
  - id: wholes-apart
    name: Multiplying the wholes and the fractions separately
    repair: That misses part of the product. Change each mixed number to an improper fraction first.

lessons:
  - id: multiply
    title: Multiply fractions
    askedAs: times fractions, tops and bottoms, same denominator needed
    blocks:
      - type: explanation
        heading: Times means "of"
        text: |-
          1/2 × 1/4 means half **of** a quarter. Cut a quarter in half, and you have an eighth.

          To multiply fractions, **multiply the tops** and **multiply the bottoms**. You do not need a common denominator. Then simplify.

          You can simplify first instead. In 2/3 × 3/5, there is a 3 on the top and a 3 on the bottom. They **cancel**, which leaves 2/5.

          Change a mixed number to an improper fraction before you multiply. So 1 1/2 becomes 3/2.
        plain:
          - Change any mixed number to an improper fraction.
          - Multiply the top numbers.
          - Multiply the bottom numbers.
          - Simplify if you can.
        anotherWay: Half a pizza is left. You eat a third of it. Six slices of that size would make a whole pizza. So a third of a half is a sixth.
      - type: example
        heading: Halve a recipe
        situation: A recipe uses 3/4 of a litre of stock. Imran makes half of the recipe. How much stock does he need?
        diagram:
          kind: fraction
          title: Half of three quarters
          bars: [ { parts: 4, shaded: 3, label: 3/4 }, { parts: 8, shaded: 3, label: 3/8 } ]
        steps:
          - The sum is 1/2 × 3/4.
          - 'Multiply the tops: 1 × 3 = 3.'
          - 'Multiply the bottoms: 2 × 4 = 8.'
        result: He needs 3/8 of a litre.
      - type: question
        tryIt: true
        questionIds: [ times ]
      - type: question
        questionIds: [ times, shade-product, mixed-times ]
      - type: recap
        points:
          - Multiply the tops, then the bottoms.
          - Make mixed numbers improper first.

  - id: divide
    title: Divide fractions
    askedAs: why flip, upside down
    blocks:
      - type: explanation
        heading: How many fit?
        text: |-
          3 ÷ 1/4 asks how many quarters fit into 3. Each whole holds 4 quarters, so the answer is 3 × 4 = 12.

          Dividing by 1/4 is the same as multiplying by 4. We call 4 the **reciprocal** of 1/4. To find a reciprocal, turn the fraction upside down. A whole number such as 5 is 5/1, so its reciprocal is 1/5.

          To divide, **keep** the first number and **multiply by the reciprocal** of the second.

          For a decimal, write it as a fraction first. So 0.4 is 4/10, and its reciprocal is 10/4, or 2.5.
        plain:
          - Keep the first number as it is.
          - Turn the second fraction upside down. This is its reciprocal.
          - Multiply.
          - Write a decimal or a mixed number as one fraction first.
        anotherWay: Pour 3 litres into quarter-litre glasses. You fill 12 glasses. Smaller glasses mean more glasses, so dividing by a small fraction gives a large answer.
      - type: example
        heading: Cut a ribbon
        situation: A florist has 1 1/2 metres of ribbon. Each bow takes 3/8 of a metre. How many bows can she make?
        diagram:
          kind: barModel
          title: Bows from a ribbon
          bars:
            - { label: Ribbon, parts: [ { size: 8, label: 1 m }, { size: 4, label: 1/2 m } ] }
            - { label: Bows, parts: [ { size: 3, label: 3/8, tone: cool }, { size: 3, label: 3/8, tone: cool }, { size: 3, label: 3/8, tone: cool }, { size: 3, label: 3/8, tone: cool } ] }
        steps:
          - Write 1 1/2 as 3/2.
          - The reciprocal of 3/8 is 8/3.
          - 'Multiply: 3/2 × 8/3 = 24/6.'
          - 24 ÷ 6 = 4.
        result: She can make 4 bows.
      - type: question
        tryIt: true
        questionIds: [ how-many ]
      - type: question
        questionIds: [ how-many, divide, decimal-reciprocal ]
      - type: recap
        points:
          - A reciprocal is the fraction upside down.
          - To divide, multiply by the reciprocal of the second number.

templates:
  - id: times
    type: fraction
    difficulty: 1
    noCalculator: true
    let: b = 2..5; a = 1..b - 1; d = 3..9; c = 1..d - 1
    if: gcd(a, b) = 1; gcd(c, d) = 1
    prompt: Work out $a/$b × $c/$d.
    answer: a * c / (b * d)
    working:
      - Multiply the tops: t = a * c
      - Multiply the bottoms: u = b * d
      - Write the fraction, and simplify if you can: $answer
    mistakes:
      - (a + c) / (b + d): added

  - id: shade-product
    type: shade
    difficulty: 2
    marks: 2
    let: b = 2..4; d = 3..5; c = 1..d - 1
    if: gcd(c, d) = 1
    prompt: $name grows vegetables on $c/$d of a plot. Potatoes take 1/$b of that space. Shade the fraction of the whole plot that has potatoes.
    parts: $(b * d)
    answer: c / (b * d)
    working:
      - Find how many of the $(b * d) parts have vegetables: $(b * d) ÷ $d × $c = $(b * c)
      - Take 1/$b of those parts: $(b * c) ÷ $b = $c

  - id: mixed-times
    type: fraction
    difficulty: 3
    marks: 3
    noCalculator: true
    let: u = 1..2; v = 1..3; b = 2..5; a = 1..b - 1; d = 2..4; p = u * b + a; q = v * d + 1; k = p * q / (b * d)
    if: gcd(a, b) = 1; k % 1 != 0
    prompt: Work out $u $a/$b × $v 1/$d. Give a mixed number.
    answer: k
    form: mixed
    working:
      - Make both fractions improper: $p/$b × $q/$d
      - Multiply the tops and the bottoms
      - Change to a mixed number: $(p * q)/$(b * d) = $mixed(k)
    hints:
      - Make both fractions improper.
      - The sum is $p/$b × $q/$d.
      - Multiply the tops and the bottoms. Then see how many wholes there are.
    mistakes:
      - u * v + a / (b * d): wholes-apart

  - id: how-many
    difficulty: 1
    noCalculator: true
    let: n = 2..9; d = [3, 4, 5, 8]
    prompt: A cook has $n litres of soup. One portion is 1/$d of a litre. How many portions are there?
    working:
      - Count the portions in one litre: d
      - Multiply by the litres: n * d
    mistakes:
      - n / d: no-flip
    picture: { kind: fraction, title: One litre, bars: [ { parts: $d, shaded: 1, label: One portion } ] }

  - id: divide
    type: fraction
    difficulty: 2
    marks: 2
    noCalculator: true
    let: b = 3..7; a = 1..b - 1; d = 3..9; c = 2..d - 1
    if: gcd(a, b) = 1; gcd(c, d) = 1; b != d; a * d < b * c
    prompt: Work out $a/$b ÷ $c/$d. Give the answer in its simplest form.
    answer: a * d / (b * c)
    form: simplest
    working:
      - Turn the second fraction over: $d/$c
      - Multiply, then simplify: $a/$b × $d/$c = $answer
    mistakes:
      - a * c / (b * d): no-flip
      - b * c / (a * d): wrong-flip

  - id: decimal-reciprocal
    type: parts
    difficulty: 3
    noCalculator: true
    let: d = [4, 5, 8, 20]; c = 2..min(d - 1, 9); k = 2..5; n = c * k; v = c / d
    if: gcd(c, d) = 1
    prompt: A bottle holds $v litres. $name has $n litres of oil to put into bottles.
    working:
      - Write the decimal in thousandths, and simplify: $(v * 1000) thousandths is $c/$d
      - Turn the fraction over: $d/$c
      - Multiply the litres by the reciprocal: $n × $d/$c = $(k * d)
    parts:
      - type: fraction
        prompt: Write $v as a fraction in its simplest form.
        answer: c / d
        form: simplest
      - type: fraction
        prompt: Write the reciprocal of that fraction.
        answer: d / c
        carry: 1 / a
      - prompt: How many bottles can $he fill?
        answer: k * d
        carry: b * $n
        mistakes:
          - n * v: no-flip
    hints:
      - Write the decimal in thousandths, and simplify.
      - Turn the fraction over.
      - Multiply the litres by the reciprocal.

  - id: s1
    type: fraction
    difficulty: 2
    pool: sealed
    marks: 2
    noCalculator: true
    let: b = 8..11; a = 1..b - 1; d = 3..9; c = 2..d - 1
    if: gcd(a, b) = 1; gcd(c, d) = 1; b != d; a * d < b * c
    prompt: Work out $a/$b ÷ $c/$d. Give the answer in its simplest form.
    answer: a * d / (b * c)
    form: simplest
    working:
      - Turn the second fraction over: $d/$c
      - Multiply, then simplify: $a/$b × $d/$c = $answer
    mistakes:
      - a * c / (b * d): no-flip
      - b * c / (a * d): wrong-flip

  - id: s2
    type: fraction
    difficulty: 3
    pool: sealed
    marks: 3
    noCalculator: true
    let: u = 3..4; v = 1..3; b = 2..5; a = 1..b - 1; d = 2..4; p = u * b + a; q = v * d + 1; k = p * q / (b * d)
    if: gcd(a, b) = 1; k % 1 != 0
    prompt: Work out $u $a/$b × $v 1/$d. Give a mixed number.
    answer: k
    form: mixed
    working:
      - Make both fractions improper: $p/$b × $q/$d
      - Multiply the tops and the bottoms
      - Change to a mixed number: $(p * q)/$(b * d) = $mixed(k)
    hints:
      - Make both fractions improper.
      - The sum is $p/$b × $q/$d.
      - Multiply the tops and the bottoms. Then see how many wholes there are.
    mistakes:
      - u * v + a / (b * d): wholes-apart
