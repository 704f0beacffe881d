label: Work out discounts and interest
summary: Find percentages in steps of 5%, and use them for increases, discounts and simple interest.
requires: [percentages, decimal-sums]
related: [fractions-of-amounts, rounding]
builds: [everyday-maths]

glossary:
  - { word: discount, meaning: An amount that is taken off a price. }
  - { word: deposit, meaning: A first payment towards the full price. }
  - { word: VAT, meaning: A tax that is added to many prices. The standard rate is 20%. }
  - { word: simple interest, meaning: 'Interest that is worked out on the starting amount only, so it is the same each year.' }
  - { word: per annum, meaning: Each year. }

misconceptions:
  - id: percent-as-pounds
    name: Treating the percentage as pounds
    repair: A percentage is a share of the amount, not a number of pounds. Work out what it is worth first.
  - id: divide-by-percent
    name: Dividing by the percentage
    repair: Dividing by 10 gives 10%, but that works only for 10. Find 10% first, and build from it.
  - id: change-only
    name: Giving the change, not the new amount
    repair: That is the size of the change. Now add it on or take it off.
  - id: one-year
    name: Counting only one year
    repair: That is the interest for one year. Multiply it by the number of years.

lessons:
  - id: build
    title: Build a percentage from 10%
    askedAs: find 5, 15 or 20 percent, without a calculator
    blocks:
      - type: explanation
        heading: Start with 10%
        text: |-
          Ten lots of 10% make the whole. So to find **10%**, divide by 10.

          You can build other percentages from that.

          - **5%** is half of 10%.
          - **20%** is two lots of 10%.
          - **35%** is three lots of 10%, and 5% more.

          For **50%**, just halve the amount. For **25%**, halve it twice.

          With a calculator, divide by 100 and multiply by the percentage. For 35% of 840, press 840 ÷ 100 × 35.
        plain:
          - To find 10%, divide by 10.
          - To find 5%, halve 10%.
          - Add these pieces to make the percentage that you need.
          - On a calculator, divide by 100. Then multiply by the percentage.
        anotherWay: 10% means 10p from every pound. From £60, that is sixty 10p coins, which is £6. For 20%, take two coins from every pound, which is £12.
      - type: diagram
        diagram:
          kind: barModel
          title: Ten equal parts
          bars:
            - label: £80
              parts:
                - { size: 1, label: £8, tone: cool }
                - { size: 1, label: £8 }
                - { size: 1, label: £8 }
                - { size: 1, label: £8 }
                - { size: 1, label: £8 }
                - { size: 1, label: £8 }
                - { size: 1, label: £8 }
                - { size: 1, label: £8 }
                - { size: 1, label: £8 }
                - { size: 1, label: £8 }
        caption: Each part is 10%. So 10% of £80 is £8.
      - type: example
        heading: Pay a deposit
        situation: A room costs £80 to hire. Liz must pay 35% now as a deposit. How much is that?
        diagram:
          kind: barModel
          title: 35% of £80
          bars:
            - label: The deposit
              parts:
                - { size: 2, label: £8, tone: cool }
                - { size: 2, label: £8, tone: cool }
                - { size: 2, label: £8, tone: cool }
                - { size: 1, label: £4, tone: good }
        steps:
          - 'Find 10%: 80 ÷ 10 = 8.'
          - 'Find 30%: 3 × 8 = 24.'
          - 'Find 5%: 8 ÷ 2 = 4.'
          - 'Add the pieces: 24 + 4 = 28.'
        result: The deposit is £28.
      - type: question
        tryIt: true
        questionIds: [tens]
      - type: question
        questionIds: [tens, fives, pour]
      - type: recap
        points:
          - Divide by 10 for 10%. Halve that for 5%.
          - Add the pieces that you need.

  - id: change
    title: Discounts and increases
    askedAs: sale, money off, add on, new price
    blocks:
      - type: explanation
        heading: Find it, then add or subtract
        text: |-
          A change by a percentage takes **two steps**. First find what the percentage is worth. Then add it on or take it off.

          These words mean **take it off**: discount, sale, reduce, decrease.

          These words mean **add it on**: rise, increase, extra, plus VAT. VAT is a tax that is added to many prices.

          Read the question again at the end. Does it ask for the saving, or for the new price?
        plain:
          - First, find the percentage of the amount.
          - For a discount, take it off.
          - For an increase, add it on.
          - Check whether you need the change or the new amount.
        anotherWay: A till receipt shows three lines. The first is the full price. The second is the discount in pounds. The last is what you pay. Write the same three lines yourself.
      - type: example
        heading: Buy in a sale
        situation: A jacket costs £60. There is a 15% discount. What is the sale price?
        diagram:
          kind: barModel
          title: The full price
          bars: [{ label: £60, parts: [{ size: 51, label: Pay £51, tone: cool }, { size: 9, label: £9, tone: caution }] }]
        steps:
          - 10% is £6, and 5% is £3.
          - 'Add them to find the discount: 6 + 3 = 9.'
          - 'Take it off: 60 − 9 = 51.'
        result: The sale price is £51.
      - type: question
        tryIt: true
        questionIds: [sale]
      - type: question
        questionIds: [sale, rise, two-shops]
      - type: recap
        points:
          - Find what the percentage is worth.
          - Add an increase. Take off a discount.

  - id: interest
    title: Simple interest
    askedAs: savings, loan, each year
    blocks:
      - type: explanation
        heading: The same amount each year
        text: |-
          **Interest** is the price of using someone's money. A bank pays you interest when you save. You pay interest when you borrow.

          The rate is a percentage for one year. **Per annum** means "each year".

          **Simple interest** is always worked out on the starting amount. So it is the same every year.

          - Find the interest for one year.
          - Multiply by the number of years.
          - If you need the total, add the starting amount.
        plain:
          - Interest is extra money that is paid on savings or a loan.
          - Find the percentage of the starting amount. That is one year's interest.
          - Multiply by the number of years.
          - For the total, add the starting amount.
        anotherWay: Interest is like rent for money. If you borrow a van, you pay for each day and then return the van. If you borrow money, you pay for each year and return the money too.
      - type: example
        heading: Save for three years
        situation: Omar saves £600 at 5% simple interest a year. How much does he have after 3 years?
        diagram:
          kind: table
          title: The same interest each year
          rows: [Year | Interest | Total, 1 | £30 | £630, 2 | £30 | £660, 3 | £30 | £690]
        steps:
          - 10% of £600 is £60, so 5% is £30.
          - 'Find three years: 3 × 30 = 90.'
          - 'Add his savings: 600 + 90 = 690.'
        result: Omar has £690.
      - type: question
        tryIt: true
        questionIds: [one-year]
      - type: question
        questionIds: [one-year, words, years, loan]
      - type: recap
        points:
          - Find one year's interest first.
          - Check whether you need the interest or the total.

questions:
  - id: words
    type: sort
    difficulty: 1
    prompt: Does each one make the amount go up or down?
    groups:
      Goes up:
        - Interest on savings
        - Plus VAT
        - A pay rise
      Goes down:
        - A staff discount
        - A reduced fare
    hints:
      - Think of a bill or a bank account.
      - Picture the amount before and after.
      - Ask whether something is added or taken off.
    explanation: Interest, VAT and a rise are added on. A discount or a reduction is taken off.

templates:
  - id: tens
    difficulty: 1
    noCalculator: true
    rows: |
      work | things | state
      care | appointments | are by phone
      construction | bricks | are reused
      food | meals | are vegetarian
      digital | faults | are about passwords
      retail business | orders | go abroad
    let: all = 40..300 by 10; k = [2, 3, 4, 6, 7]; p = k * 10
    if: all != 100
    prompt: $name counts $all $things, and $p% of them $state. How many is that?
    working:
      - Find 10%: ten = all / 10
      - Multiply by the number of tens: ten * k
    mistakes:
      - all / p: divide-by-percent
      - ten: That is 10%. You need $k lots of it.
    picture: { kind: fraction, title: Each part is 10% of $all, bars: [{ parts: 10, shaded: $k, label: $p% }] }

  - id: fives
    difficulty: 2
    noCalculator: true
    let: all = £40..480 by 20; k = 1..4; p = k * 10 + 5
    if: all != 100
    prompt: $name books a trip that costs $all. The deposit is $p%. How much is the deposit?
    unit: £
    working:
      - Find 10%: ten = £all / 10
      - Halve it to find 5%: five = £ten / 2
      - Add the pieces that you need: k * ten + five
    mistakes:
      - k * ten: That is $(p - 5)%. Add 5% more.
      - k * ten + 5: percent-as-pounds

  - id: pour
    type: scale
    difficulty: 2
    noCalculator: true
    rows: |
      drink
      smoothie
      fruit punch
      breakfast drink
    let: all = [200, 400, 500, 600, 800, 1000]; p = 15..75 by 5
    if: all * p / 100 % 20 = 0; all * p / 100 < 500
    prompt: $name makes $all ml of $drink. $p% of it is orange juice. Fill the jug with the juice that $he needs.
    look: jug
    to: 500
    step: 20
    labels: 100
    unit: ml
    working:
      - Find 5%, which is half of 10%: five = all / 10 / 2
      - Count the fives in the percentage: k = p / 5
      - Multiply: five * k

  - id: sale
    difficulty: 2
    noCalculator: true
    rows: |
      work | thing
      construction | A drill
      care | A pair of work shoes
      food | A set of pans
      digital business | A monitor
      sport | A rowing machine
    let: price = £40..180 by 20; p = [5, 15, 20, 25, 30, 40]
    if: price != 100
    prompt: $thing costs $price. $name gets a $p% discount. What does $he pay?
    unit: £
    working:
      - Find 10%: ten = £price / 10
      - Build up the discount from 10% and 5%: £$(price * p / 100)
      - Take it off the price: £$price − £$(price * p / 100) = $answer
    answer: price - price * p / 100
    mistakes:
      - price * p / 100: change-only
      - price - p: percent-as-pounds
    picture:
      kind: barModel
      title: The full price
      bars: [{ label: £$price, parts: [{ size: $(100 - p), label: '?', tone: cool }, { size: $p, label: $p%, tone: caution }] }]

  - id: rise
    difficulty: 2
    rows: |
      thing | old
      monthly rent | £520..980 by 5
      yearly bus pass | £610..890 by 2
      yearly car insurance | £436..920 by 2
    let: p = [5, 10, 15, 20]
    prompt: $name pays $old for $his $thing. It goes up by $p%. What is the new cost?
    unit: £
    working:
      - Find the increase: up = £old / 100 * p
      - Add it on: old + up
    mistakes:
      - up: change-only
      - old + p: percent-as-pounds
    picture:
      kind: barModel
      title: Add the increase
      bars: [{ label: The new cost, parts: [{ size: 100, label: £$old }, { size: $p, label: $p%, tone: cool }] }]

  - id: two-shops
    type: parts
    difficulty: 3
    rows: |
      work | thing
      construction | saw
      care | riser chair
      food | freezer
      digital business | laptop
      land | mower
    let: x = £380..640 by 20; p = [15, 20, 25, 35]; off = £40..80 by 10; e = [-15, -10, -5, 5, 10, 15]; y = £round((x - x * p / 100) / 5) * 5 + off + e
    prompt: |-
      $name wants a $thing.

      Shop A sells it for $x, with $p% off.

      Shop B sells it for $y, with $off off.
    working:
      - Find the discount at Shop A: cut = £x / 100 * p
      - Take it off: one = £x - cut
      - Find the price at Shop B: two = £y - off
      - Compare the prices: Shop $if(one < two, A, B) is cheaper
    parts:
      - prompt: What is the sale price at Shop A?
        answer: one
        unit: £
        marks: 2
        mistakes:
          - cut: change-only
          - x - p: percent-as-pounds
      - prompt: What is the sale price at Shop B?
        answer: two
        unit: £
      - type: chooseOne
        prompt: Is Shop A cheaper?
        options:
          - $if(one < two, Yes, No)
          - $if(one < two, No, Yes): Compare the two sale prices, not the discounts.

  - id: one-year
    difficulty: 1
    noCalculator: true
    let: saved = £200..2400 by 40
    prompt: $name saves $saved at 5% interest a year. How much interest does $he get in one year?
    unit: £
    working:
      - Find 10%: ten = £saved / 10
      - Halve it to find 5%: ten / 2
    mistakes:
      - saved / 5: divide-by-percent
      - saved * 1.05: That is the total. The question asks for the interest only.

  - id: years
    difficulty: 2
    let: saved = £450..3950 by 50; n = 2..5
    prompt: $name puts $saved in an account that pays 5% simple interest per annum. How much interest does it earn in $n years?
    unit: £
    working:
      - Find the interest for one year: year = £saved / 100 * 5
      - Multiply by the years: year * n
    mistakes:
      - year: one-year
      - saved + year * n: That is the total. The question asks for the interest only.

  - id: loan
    type: parts
    difficulty: 3
    let: loan = £720..3600 by 120; p = [10, 15, 20, 25]
    prompt: $name borrows $loan for one year at $p% interest. $He repays the loan and the interest in 12 equal payments.
    working:
      - Find the interest: extra = £loan / 100 * p
      - Add the loan: all = £loan + extra
      - Share it between the payments: each = £all / 12
    parts:
      - prompt: How much is the interest?
        answer: extra
        unit: £
      - prompt: How much does $he repay in total?
        answer: all
        unit: £
        carry: a + $loan
        mistakes:
          - loan + p: percent-as-pounds
      - prompt: How much is each payment?
        answer: each
        unit: £
        carry: b / 12

  - id: s1
    difficulty: 1
    pool: sealed
    noCalculator: true
    let: all = £30..190 by 10; k = [2, 3, 4]
    if: all != 100
    prompt: Work out $(k * 10)% of $all.
    unit: £
    working:
      - Find 10%: ten = all / 10
      - Multiply: ten * k

  - id: s2
    difficulty: 2
    pool: sealed
    let: bill = £135..485 by 5
    prompt: A garage bill is $bill plus VAT at 20%. What is the total?
    unit: £
    working:
      - Find the VAT: tax = £bill / 100 * 20
      - Add it on: bill + tax

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 2
    let: loan = £800..4000 by 100; p = [5, 10, 15]; n = 2..4
    prompt: A club borrows $loan for $n years at $p% simple interest a year. How much does it repay in total?
    unit: £
    working:
      - Find one year's interest: year = £loan / 100 * p
      - Add all the interest to the loan: loan + n * year
