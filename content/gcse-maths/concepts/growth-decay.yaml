label: Solve growth and decay problems
summary: Use a multiplier and a power for compound interest, growth and loss of value.
requires: [ functional-maths/money, powers-roots ]
related: [ functional-maths/percentage-change, sequences ]
builds: [ everyday-maths, forecast ]

glossary:
  - { word: multiplier, meaning: The decimal that you multiply by to make a percentage change. }
  - { word: compound, meaning: Worked out on the latest amount each time. }
  - { word: depreciation, meaning: A fall in value over time. }

misconceptions:
  - id: same-each-year
    name: Using the same change every year
    repair: Each change is a percentage of the latest amount. Multiply again for each year.
  - id: rate-as-multiplier
    name: Multiplying by the percentage that is lost
    repair: Multiply by what is left. After a fall of 20%, 80% is left, so use 0.8.

lessons:
  - id: growth
    title: Repeated growth
    askedAs: compound interest, why 1.05, years as a power
    blocks:
      - type: explanation
        heading: One multiplier, used again and again
        text: |-
          After a rise of 3%, you have 103% of what you had. The **multiplier** is 1.03.

          In **compound** growth, each rise is worked out on the latest amount. So you multiply by 1.03 once for each year.

          A power does this in one step:

          **final amount = start × multiplier^n**

          Here, n is the number of years. Round only at the end.
        plain:
          - Add the percentage to 100. Divide by 100. This is the multiplier.
          - Multiply by it once for each year.
          - A power on the calculator does this quickly.
          - Round at the end.
        anotherWay: A rolling snowball picks up snow. As it grows, it picks up more on each turn. Savings grow like that, because the interest earns interest too.
      - type: example
        heading: Save for three years
        situation: Priya saves £1,000 at 10% compound interest a year. How much does she have after 3 years?
        diagram:
          kind: barModel
          title: Each year adds more
          bars:
            - { label: Year 1, parts: [ { size: 1000, label: '£1,000' }, { size: 100, label: £100, tone: cool } ] }
            - { label: Year 2, parts: [ { size: 1100, label: '£1,100' }, { size: 110, label: £110, tone: cool } ] }
            - { label: Year 3, parts: [ { size: 1210, label: '£1,210' }, { size: 121, label: £121, tone: cool } ] }
        steps:
          - 100% + 10% is 110%, so the multiplier is 1.1.
          - 'Use it 3 times: 1,000 × 1.1^3 = 1,331.'
        result: She has £1,331. The interest is £331.
      - type: question
        tryIt: true
        questionIds: [ rise-multiplier ]
      - type: question
        questionIds: [ rise-multiplier, savings, two-rates ]
      - type: recap
        points:
          - A rise has a multiplier above 1.
          - The index is the number of years.
          - Check whether you need the total or only the interest.

  - id: decay
    title: Repeated loss
    askedAs: loses value, car, decay
    blocks:
      - type: explanation
        heading: Multiply by what is left
        text: |-
          Vans and machines lose value as they age. This is **depreciation**.

          After a fall of 20%, you have 80% left. The multiplier is **0.8**. Use it once for each year.

          The amount lost gets smaller each year, because it is 20% of a smaller value.

          To find **how many years** something takes, multiply one year at a time. Write down each value. Stop when you pass the target.
        plain:
          - Subtract the percentage from 100. Divide by 100.
          - Multiply by this once for each year.
          - To find a number of years, count how many times you multiply.
        anotherWay: A ball bounces to 80% of its last height each time. The first bounce loses a lot of height. Later bounces lose less and less.
      - type: example
        heading: When to sell a van
        situation: A van is worth £10,000. It loses 20% of its value each year. When is it first worth less than £6,000?
        diagram:
          kind: chart
          title: The value of the van
          style: bar
          unit: £
          points: [ { label: Now, value: 10000 }, { label: Year 1, value: 8000 }, { label: Year 2, value: 6400 }, { label: Year 3, value: 5120 } ]
        steps:
          - 'Year 1: 10,000 × 0.8 = 8,000.'
          - 'Year 2: 8,000 × 0.8 = 6,400.'
          - 'Year 3: 6,400 × 0.8 = 5,120.'
        result: Counting in whole years, it is below £6,000 after 3 years.
      - type: question
        tryIt: true
        questionIds: [ fall-multiplier ]
      - type: question
        questionIds: [ fall-multiplier, two-years, how-long ]
      - type: recap
        points:
          - A fall has a multiplier below 1.
          - List each year to find how long it takes.

templates:
  - id: rise-multiplier
    difficulty: 1
    let: r = 1.5..9.5 by 0.5
    prompt: Rents rise by $r% each year. What is the multiplier for one year?
    working:
      - Add the rise to 100%: k = 100 + r
      - Write it as a decimal: k / 100
    mistakes:
      - 1 + r / 10: That is a rise of $(r * 10)%.
      - r / 100: That gives only the rise. Include the 100% that you began with.

  - id: savings
    difficulty: 2
    marks: 3
    let: p = 1500..6000 by 250; r = 2..6; n = 3..5; k = round(p * (1 + r / 100) ^ n, 2)
    prompt: $name saves £$p at $r% compound interest a year. How much is in the account after $n years? Round to the nearest penny.
    tolerance: 0.005
    unit: £
    answer: k
    working:
      - Find the multiplier: m = (100 + r) / 100
      - Use it once for each year: $p × $m^$n = £$k
    mistakes:
      - p + p * r * n / 100: same-each-year
      - k - p: That is only the interest. Add it to the amount saved.

  - id: two-rates
    type: parts
    difficulty: 3
    let: p = 2000..9000 by 1000; r = 4..6; s = 1..3; u = p * (1 + r / 100); k = round(u * (1 + s / 100) ^ 2, 2)
    prompt: $name invests £$p for 3 years, with compound interest. The rate is $r% in the first year, then $s% a year.
    working:
      - Use the first multiplier once: $p × $(1 + r / 100) = £$u
      - Use the second multiplier twice: $u × $(1 + s / 100)^2 = £$k
      - Subtract the starting amount: £$k − £$p = £$(k - p)
    parts:
      - prompt: Find the value after 1 year.
        answer: u
        unit: £
      - prompt: Find the value after 3 years, to the nearest penny.
        answer: k
        unit: £
        marks: 2
        carry: round(a * (1 + $s / 100) ^ 2, 2)
        mistakes:
          - u * (1 + s / 50): same-each-year
      - prompt: Find the total interest.
        answer: k - p
        unit: £
        carry: b - $p

  - id: fall-multiplier
    type: numberLine
    difficulty: 1
    let: r = 5..95 by 5
    if: r != 50
    prompt: A value falls by $r%. Mark the multiplier on the line.
    to: 1
    step: 0.05
    labels: 0.2
    working:
      - Find the percentage that is left: k = 100 - r
      - Write it as a decimal: k / 100
    mistakes:
      - r / 100: rate-as-multiplier

  - id: two-years
    difficulty: 2
    marks: 2
    noCalculator: true
    rows: |
      work | thing
      construction | digger
      food | catering van
      land | tractor
      care | minibus
      engineering | lathe
    let: p = 5000..20000 by 1000; r = [10, 20]
    prompt: A $thing is worth £$p. It loses $r% of its value each year. What is it worth after 2 years?
    unit: £
    working:
      - Find the multiplier: m = (100 - r) / 100
      - Find the value after one year: k = £p * m
      - Multiply again: k * m
    mistakes:
      - p * (1 - r / 50): same-each-year
      - p * (r / 100) ^ 2: rate-as-multiplier

  - id: how-long
    difficulty: 3
    marks: 2
    let: p = 4000..9000 by 500; r = [12, 15, 18, 25]; n = 3..6; m = 1 - r / 100; t = ceil(p * m ^ n / 100) * 100
    if: t < p * m ^ (n - 1); t > p * m ^ n
    prompt: A lake has $p fish. The number falls by $r% each year. After how many whole years are there first fewer than $t?
    answer: n
    working:
      - Find the multiplier: m = (100 - r) / 100
      - Multiply one year at a time, and write down each value
      - Count the years until you pass the target: year $(n - 1) has about $round(p * m ^ (n - 1), 0), and year $n has about $round(p * m ^ n, 0)
    mistakes:
      - n - 1: The number is still above $t then.

  - id: s1
    difficulty: 2
    pool: sealed
    marks: 3
    let: p = 6250..9000 by 250; r = 2..6; n = 3..5; k = round(p * (1 + r / 100) ^ n, 2)
    prompt: $name saves £$p at $r% compound interest a year. How much is in the account after $n years? Round to the nearest penny.
    tolerance: 0.005
    unit: £
    answer: k
    working:
      - Find the multiplier: m = (100 + r) / 100
      - Use it once for each year: $p × $m^$n = £$k
    mistakes:
      - p + p * r * n / 100: same-each-year
      - k - p: That is only the interest. Add it to the amount saved.

  - id: s2
    difficulty: 2
    pool: sealed
    marks: 2
    noCalculator: true
    rows: |
      work | thing
      construction | digger
      food | catering van
      land | tractor
      care | minibus
      engineering | lathe
    let: p = 21000..30000 by 1000; r = [10, 20]
    prompt: A $thing is worth £$p. It loses $r% of its value each year. What is it worth after 2 years?
    unit: £
    working:
      - Find the multiplier: m = (100 - r) / 100
      - Find the value after one year: k = £p * m
      - Multiply again: k * m
    mistakes:
      - p * (1 - r / 50): same-each-year
      - p * (r / 100) ^ 2: rate-as-multiplier
