label: Understand percentages
summary: Read and compare percentages, and change between common fractions, decimals and percentages.
requires: [fractions, decimals]
related: [percentages-of-amounts, probability]
builds: [everyday-maths]

glossary:
  - { word: per cent, meaning: Out of 100. Its sign is %. }
  - { word: percentage, meaning: A share that is written as a number out of 100. }
  - { word: equivalent, meaning: 'Equal in value, such as 1/2, 0.5 and 50%.' }

misconceptions:
  - id: copied-digits
    name: Copying the digits into the new form
    repair: The digits do not simply move across. Find how many hundredths there are first.
  - id: tenths-hundredths
    name: Mixing up 5% and 50%
    repair: A percentage counts hundredths. So 5% is 0.05, and 50% is 0.5.
  - id: other-part
    name: Giving the other part
    repair: That is the rest of the whole. Check which part the question asks for.

lessons:
  - id: hundred
    title: Out of 100
    askedAs: percent sign, what percent means
    blocks:
      - type: explanation
        heading: The whole is always 100%
        text: |-
          **Per cent** means "out of 100". Its sign is %. So 30% means 30 out of every 100.

          The whole of anything is **100%**. Half is 50%. None is 0%.

          The parts of one whole add up to 100%. If 30% of a job is done, then 70% is left.

          Percentages are easy to compare, because they are all out of the same number. A score of 72% is a larger share than 68%, however long each test was.
        plain:
          - Per cent means out of 100.
          - 30% is 30 out of every 100.
          - The whole amount is 100%.
          - To find the rest, subtract from 100.
          - A higher percentage is a larger share.
        anotherWay: Look at the battery sign on a phone. Full is 100%. Half full is 50%. At 10%, only a little is left. This is true for a large battery or a small one.
      - type: example
        heading: How much is left?
        situation: Kim is downloading a file. The bar shows 60%. What percentage is left?
        diagram: { kind: fraction, title: Each part is 10%, bars: [{ parts: 10, shaded: 6, label: Downloaded }] }
        steps:
          - The whole file is 100%.
          - 'Take away the part that is done: 100 − 60 = 40.'
        result: 40% of the file is left.
      - type: question
        tryIt: true
        questionIds: [shade-percent]
      - type: question
        questionIds: [shade-percent, the-rest]
      - type: recap
        points:
          - Per cent means out of 100.
          - The parts of a whole add up to 100%.

  - id: decimals
    title: Percentages and decimals
    askedAs: turn into a decimal, 0.5 or 0.05
    blocks:
      - type: explanation
        heading: Both count hundredths
        text: |-
          A percentage counts hundredths. So do the first two places of a decimal. That makes 35% the same as 0.35.

          - From a percentage to a decimal, **divide by 100**.
          - From a decimal to a percentage, **multiply by 100**.

          Take care when there is only one digit. 7% is 7 hundredths, which is 0.07. But 0.7 is 0.70, which is 70%.

          Amounts that are equal like this are called **equivalent**.
        plain:
          - 35% is 35 hundredths. So is 0.35.
          - To get a decimal, divide the percentage by 100.
          - To get a percentage, multiply the decimal by 100.
          - 7% is 0.07. 70% is 0.7.
        anotherWay: A pound has 100 pence, so 1p is 1% of a pound. 35% of a pound is 35p, which you write as £0.35. 7% of a pound is 7p, which is £0.07.
      - type: example
        heading: Read a contract
        situation: Pat's contract says that she works 0.8 of a full week. What percentage is that?
        diagram: { kind: fraction, title: Eight tenths, bars: [{ parts: 10, shaded: 8, label: Pat's week }] }
        steps:
          - Write two decimal places. 0.8 is the same as 0.80.
          - That is 80 hundredths.
        result: Pat works 80% of a full week.
      - type: question
        tryIt: true
        questionIds: [to-decimal]
      - type: question
        questionIds: [to-decimal, to-percent]
      - type: recap
        points:
          - Divide by 100 to get a decimal.
          - Multiply by 100 to get a percentage.

  - id: fractions
    title: Percentages and fractions
    askedAs: half, quarter, as a fraction
    blocks:
      - type: explanation
        heading: Make it out of 100
        text: |-
          To change a fraction to a percentage, share 100% between its parts. For fifths, 100 ÷ 5 is 20. So 1/5 is 20%, and 3/5 is 60%.

          With a calculator, divide the top by the bottom. That gives the decimal. Then multiply by 100.

          To change a percentage to a fraction, write it over 100 and simplify. 40% is 40/100, which is 2/5.

          To compare a mix of fractions, decimals and percentages, change them **all to percentages**.
        plain:
          - Divide 100 by the bottom number. That is one part as a percentage.
          - Multiply by the top number.
          - To get a fraction, write the percentage over 100. Then simplify.
          - To compare amounts, change them all to percentages.
        anotherWay: Think of a fraction of a pound. A quarter of a pound is 25p, so 1/4 is 25%. A fifth of a pound is 20p, so 1/5 is 20%.
      - type: diagram
        diagram:
          kind: table
          title: Useful ones to keep
          rows: [Fraction | Decimal | Percentage, 1/2 | 0.5 | 50%, 1/4 | 0.25 | 25%, 3/4 | 0.75 | 75%, 1/5 | 0.2 | 20%, 1/10 | 0.1 | 10%]
        caption: Each row shows one amount in three ways. A third is not exact. It is about 33%.
      - type: example
        heading: Compare two offers
        situation: Two shops sell the same boots at the same price. One takes 1/4 off. The other takes 20% off. Which offer is better?
        diagram:
          kind: fraction
          title: The part that comes off
          bars: [{ parts: 4, shaded: 1, label: 1/4 }, { parts: 5, shaded: 1, label: 20% }]
        steps:
          - 'Change the fraction: 100 ÷ 4 = 25.'
          - So 1/4 is 25%.
          - 25% is more than 20%.
        result: 1/4 off is the better offer.
      - type: question
        tryIt: true
        questionIds: [from-fraction]
      - type: question
        questionIds: [from-fraction, common, to-fraction, mixed-order, two-tests]
      - type: recap
        points:
          - Share 100% between the parts of the fraction.
          - Compare amounts as percentages.

questions:
  - id: common
    type: match
    difficulty: 1
    noCalculator: true
    prompt: Match each fraction to its percentage.
    pairs:
      - 1/4: 25%
      - 1/5: 20%
      - 1/10: 10%
      - 1/20: 5%
    hints:
      - The whole is 100%.
      - Share it between the equal parts.
      - Divide 100 by each bottom number.
    explanation: 100 ÷ 4 = 25. 100 ÷ 5 = 20. 100 ÷ 10 = 10. 100 ÷ 20 = 5.

templates:
  - id: shade-percent
    type: shade
    difficulty: 1
    noCalculator: true
    rows: |
      thing
      a phone battery
      a water tank
      a car park
    let: p = 10..95 by 5
    if: p != 50
    prompt: $Thing is $p% full. Each box is 5%. Shade the part that is full.
    parts: 20
    answer: p / 100
    working:
      - Find what one box is worth: '5'
      - Count in fives up to the percentage: $p ÷ 5 = $(p / 5) boxes
    mistakes:
      - 1 - p / 100: other-part

  - id: the-rest
    difficulty: 1
    noCalculator: true
    rows: |
      work | people
      care | patients
      retail food | customers
      business digital | staff
      teaching | students
    let: a = 21..48; b = 12..37
    prompt: In a survey, $a% of $people come by car and $b% come by bus. The rest walk. What percentage walk?
    unit: '%'
    working:
      - Add the parts that you know: known = a + b
      - Take that from the whole: 100 - known
    mistakes:
      - a + b: other-part
    picture:
      kind: barModel
      title: Everyone
      bars:
        - { label: 100%, parts: [{ size: $a, label: $a% }, { size: $b, label: $b% }, { size: $(100 - a - b), label: '?', tone: cool }] }

  - id: to-decimal
    difficulty: 1
    noCalculator: true
    let: p = 2..45
    prompt: $name must type $p% into a spreadsheet. Write it as a decimal.
    working:
      - Count the hundredths: p
      - Divide by 100: p / 100
    mistakes:
      - p / 10: tenths-hundredths

  - id: to-percent
    difficulty: 2
    noCalculator: true
    rows: |
      work | things
      care | beds are in use
      food | tables are booked
      digital | storage is used
      construction | work is finished
    let: d = [0.1, 0.2, 0.3, 0.4, 0.6, 0.7, 0.9, 0.05, 0.08, 0.45, 0.65, 0.85]
    prompt: A report says that $d of the $things. What percentage is that?
    unit: '%'
    working:
      - Write it with two decimal places: $dp(d, 2)
      - Multiply by 100: d * 100
    mistakes:
      - d * 10: tenths-hundredths
      - d * 1000: tenths-hundredths

  - id: from-fraction
    difficulty: 2
    noCalculator: true
    let: d = [4, 5, 10, 20, 25]; n = 2..d - 1
    prompt: $name gets $n out of $d in a test. Write $n/$d as a percentage.
    unit: '%'
    working:
      - Find one part as a percentage: one = 100 / d
      - Multiply by the top number: one * n
    mistakes:
      - n: copied-digits
      - 100 / d: That is one part. Now multiply by the top number.

  - id: to-fraction
    type: fraction
    difficulty: 2
    noCalculator: true
    rows: |
      work | things
      retail | sales are online
      care | visits are in the morning
      engineering | cars pass first time
      business | staff work from home
    let: p = 5..95 by 5; k = gcd(p, 100)
    prompt: $name finds that $p% of $things. Write this as a fraction in its simplest form.
    form: simplest
    working:
      - Write the percentage over 100
      - Find the largest number that divides both: k
      - Divide the top and bottom by it: $answer
    answer: p / 100
    mistakes:
      - 1 / p: copied-digits

  - id: mixed-order
    type: order
    difficulty: 3
    noCalculator: true
    let: p = [20, 25, 40, 60, 75, 80]; a = 2..9; b = 2..9; turn = 0..1
    prompt: Three teams report how much of a job they have done. Put them in order, with the least first.
    items: ['$if(turn = 0, $(p - a)%, $((p - a) / 100))', $frac(p / 100), '$if(turn = 0, $((p + b) / 100), $(p + b)%)']
    hints:
      - Change them all to percentages.
      - Multiply the decimal by 100.
      - For the fraction, divide 100 by the bottom and multiply by the top.
    explanation: As percentages, they are $(p - a)%, $p% and $(p + b)%.

  - id: two-tests
    type: parts
    difficulty: 3
    let: a = 11..19; b = 14..24
    if: a * 5 != b * 4
    prompt: $name scores $a out of 20 in a first test. $He scores $b out of 25 in a second test.
    working:
      - Change the first score: one = a / 20 * 100
      - Change the second score: two = b / 25 * 100
      - Compare the percentages: the $if(two > one, second, first) is higher
    parts:
      - prompt: Write the first score as a percentage.
        answer: one
        unit: '%'
      - prompt: Write the second score as a percentage.
        answer: two
        unit: '%'
      - type: chooseOne
        prompt: Did $he do better in the second test?
        options:
          - $if(two > one, Yes, No)
          - $if(two > one, No, Yes): The tests have different totals. Compare the percentages.

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: p = 12..88
    prompt: $p% of the seats on a train are taken. What percentage are free?
    unit: '%'
    working:
      - Start with the whole: '100'
      - Take away the part: 100 - p

  - id: s2
    difficulty: 2
    pool: sealed
    noCalculator: true
    let: d = [5, 10, 20, 25, 50]; n = 2..d - 1
    prompt: Write $n/$d as a percentage.
    unit: '%'
    working:
      - Find one part: one = 100 / d
      - Multiply by the top: one * n

  - id: s3
    difficulty: 3
    pool: sealed
    noCalculator: true
    marks: 2
    let: d = [4, 5, 10]; p = 12..48
    prompt: In a garden, 1/$d of the ground is paved and $p% is flower beds. The rest is grass. What percentage is grass?
    unit: '%'
    working:
      - Change the fraction to a percentage: f = 100 / d
      - Take both parts from the whole: 100 - f - p
