label: Find the best value
summary: Compare packs and offers by their real cost, and change money between currencies.
requires: [ratio, percentages]
related: [money, units, problem-solving]
builds: [everyday-maths, make-decisions]

glossary:
  - { word: unit price, meaning: 'The cost of one item, or of a set amount such as 100 g.' }
  - { word: exchange rate, meaning: How much of another currency you get for £1. }
  - { word: instalment, meaning: One of several regular payments. }

misconceptions:
  - id: price-only
    name: Comparing prices without the sizes
    repair: The packs hold different amounts. Find the cost of the same amount in each.
  - id: paid-for-free
    name: Paying for the free items
    repair: In each full group, one item is free. Count only the ones that you pay for.
  - id: wrong-way
    name: Using an exchange rate the wrong way
    repair: From pounds, multiply by the rate. To get back to pounds, divide.
  - id: no-deposit
    name: Leaving out the deposit
    repair: The total is the deposit and all the payments together.

lessons:
  - id: unit-price
    title: Compare packs of different sizes
    askedAs: cheaper, better value, bigger pack, which way to divide, price for one, per 100g
    blocks:
      - type: explanation
        heading: Price the same amount in each
        text: |-
          A large pack costs more, but it holds more too. To compare fairly, find the cost of the **same amount** in each pack. This is the **unit price**.

          Choose an easy amount, such as one item, 100 g or 1 litre. Find how many of those each pack holds. Then divide the **price** by that number.

          The **lower** unit price is the better value. The large pack does not always win.

          If one pack is in kilograms and one is in grams, change them to the same unit first.
        plain:
          - Choose one amount to compare, such as 100 g.
          - Find how many of those are in each pack.
          - Divide each price by that number.
          - The lower result is the better value.
        anotherWay: Pour each pack into identical cups. Work out what one cup costs from each pack. Now the size of the pack cannot mislead you.
      - type: example
        heading: Choose the coffee
        situation: A 200 g jar of coffee costs £5. A 300 g jar costs £7.80. Which is better value?
        diagram:
          kind: barModel
          title: Each block is 100 g
          bars:
            - { label: Small jar, parts: [{ size: 1, label: £2.50, tone: good }, { size: 1, label: £2.50, tone: good }] }
            - { label: Large jar, parts: [{ size: 1, label: £2.60 }, { size: 1, label: £2.60 }, { size: 1, label: £2.60 }] }
        steps:
          - 'The small jar has 2 lots of 100 g: 5 ÷ 2 = 2.50.'
          - 'The large jar has 3 lots: 7.80 ÷ 3 = 2.60.'
        result: The small jar is better value, by 10p for each 100 g.
      - type: question
        tryIt: true
        questionIds: [per-hundred]
      - type: question
        questionIds: [per-hundred, rank-packs, two-sizes]
      - type: recap
        points:
          - Find the cost of the same amount in each pack.
          - The lower unit price is the better value.

  - id: offers
    title: Work out what an offer really costs
    askedAs: buy one get one free, 3 for 2, half price, deal, monthly payments
    blocks:
      - type: explanation
        heading: Find the total that you will pay
        text: |-
          An offer is good only if it lowers the cost of **what you need**. So work out the total for each choice.

          - **3 for 2:** split your items into groups of 3. Pay for 2 in each group. Pay in full for any that are left over.
          - **Second one half price:** each pair costs one and a half times the price.
          - **Pay monthly:** multiply the payment by the number of months. Then add the deposit.

          A small monthly payment, or **instalment**, can hide a large total.
        plain:
          - Work out the total cost of each choice.
          - With 3 for 2, every third item is free.
          - With second one half price, every second item costs half.
          - For monthly payments, multiply by the months and add the deposit.
          - Compare the totals.
        anotherWay: Line up everything that you need on the counter. Put a price label on each item, using the offer. Some labels will say "free". Then add the labels.
      - type: example
        heading: Buy seven tins
        situation: Paint costs £12 a tin, with an offer of 3 for 2. Meg needs 7 tins. What does she pay?
        diagram:
          kind: barModel
          title: Seven tins
          bars:
            - { label: First three, parts: [{ size: 1, label: £12 }, { size: 1, label: £12 }, { size: 1, label: Free, tone: good }] }
            - { label: Next three, parts: [{ size: 1, label: £12 }, { size: 1, label: £12 }, { size: 1, label: Free, tone: good }] }
            - { label: One more, parts: [{ size: 1, label: £12 }] }
        steps:
          - There are 2 full groups of three, so 2 tins are free.
          - 'She pays for 5 tins: 5 × 12 = 60.'
        result: She pays £60.
      - type: question
        tryIt: true
        questionIds: [monthly]
      - type: question
        questionIds: [monthly, which-offer, rank-offers]
      - type: recap
        points:
          - Work out the total for what you need.
          - Include any deposit.

  - id: currency
    title: Change money
    askedAs: euros, dollars, holiday, times or divide
    blocks:
      - type: explanation
        heading: The rate is what £1 buys
        text: |-
          An **exchange rate** such as £1 = €1.20 says that each pound buys 1.20 euros.

          - From **pounds** to the other currency, **multiply** by the rate.
          - From the other currency **back to pounds**, **divide** by the rate.

          Check the size. At this rate, the number of euros is always larger than the number of pounds.

          To compare two prices, put both in the same currency. Rates change each day, so use the one in the question.
        plain:
          - The rate says what £1 buys.
          - To change pounds to another currency, multiply by the rate.
          - To change back to pounds, divide by the rate.
          - Compare prices in the same currency.
        anotherWay: Make piles of €1.20. Each pile can be swapped for one pound coin. Dividing by 1.20 counts how many piles you have.
      - type: example
        heading: Price a hotel room
        situation: A room in Spain costs €90. The rate is £1 = €1.20. What is the price in pounds?
        diagram: { kind: table, title: Equal amounts, rows: [Pounds | Euros, £1 | €1.20, £10 | €12, £75 | €90] }
        steps:
          - This goes back to pounds, so divide by the rate.
          - 'Divide: 90 ÷ 1.20 = 75.'
          - 'Check: 75 × 1.20 = 90.'
        result: The room costs £75.
      - type: question
        tryIt: true
        questionIds: [to-euros]
      - type: question
        questionIds: [to-euros, to-pounds, buy-abroad]
      - type: recap
        points:
          - From pounds, multiply.
          - Back to pounds, divide.

questions:
  - id: rank-offers
    type: order
    difficulty: 2
    prompt: You need six items that cost £10 each. Put the offers in order, with the cheapest first.
    items: ['Buy one, get one free', Three for the price of two, Second one half price, 20% off everything]
    hints:
      - The full cost is £60.
      - Work out the total with each offer.
      - Count how many items you pay for.
    explanation: The totals are £30, £40, £45 and £48, in that order.

templates:
  - id: per-hundred
    difficulty: 1
    noCalculator: true
    rows: |
      thing
      cheese
      nuts
      tea
      washing powder
    let: k = 3..8; each = £0.4..1.2 by 0.1; price = £k * each; g = k * 100
    prompt: $name pays $price for $g g of $thing. What is the cost of 100 g, in pounds?
    unit: £
    working:
      - Count the lots of 100 g: k = g / 100
      - Divide the price by that: price / k
    picture: { kind: barModel, title: Each block is 100 g, bars: [{ label: $price, parts: [{ repeat: k, size: 1, label: '?' }] }] }

  - id: rank-packs
    type: order
    difficulty: 2
    rows: |
      work | things
      care | packs of wipes
      construction | sanding discs
      food | tins of tomatoes
      business teaching | marker pens
      digital engineering | batteries
    let: n = 3 different [4, 6, 8, 10, 12]; a = £0.55..0.85 by 0.01; b = £a + 0.02..a + 0.05 by 0.01; c = £b + 0.02..b + 0.06 by 0.01
    prompt: $name compares three offers on $things. Put them in order, with the best value first.
    items: [$n1 for £$(n1 * a), $n2 for £$(n2 * b), $n3 for £$(n3 * c)]
    misconception: price-only
    hints:
      - Find the cost of one in each offer.
      - Divide each price by its number of items.
      - The lowest cost comes first.
    explanation: One item costs $a in the offer of $n1, $b in the offer of $n2, and $c in the offer of $n3.

  - id: two-sizes
    type: parts
    difficulty: 3
    rows: |
      work | thing
      food | rice
      land | grass seed
      construction | filler
      care | washing powder
    let: g = [400, 600, 750]; kg = [1.5, 2, 2.5]; x = £2.4..4.8 by 0.2; e = [-0.3, -0.2, 0.1, 0.2]; y = £x + e; small = £x * g / 1000; big = £y * kg
    prompt: $name buys $thing. A $g g pack costs $small. A $kg kg pack costs $big.
    working:
      - Change the small pack to kilograms: k = g / 1000
      - Divide its price by its weight: x = small / k
      - Do the same for the large pack: y = big / kg
    parts:
      - prompt: What does 1 kg cost in the small pack?
        answer: x
        unit: £
        marks: 2
      - prompt: What does 1 kg cost in the large pack?
        answer: y
        unit: £
      - type: chooseOne
        prompt: Is the large pack better value?
        options:
          - $if(y < x, Yes, No)
          - $if(y < x, No, Yes): price-only

  - id: monthly
    difficulty: 1
    rows: |
      work | thing
      construction | cement mixer
      digital business | laptop
      food | coffee machine
      any | washing machine
    let: n = [12, 18, 24]; each = £21.5..38.5 by 0.5; dep = £40..90 by 10
    prompt: $name buys a $thing. $He pays a deposit of $dep, then $n payments of $each. What is the total?
    unit: £
    working:
      - Find the total of the payments: paid = £n * each
      - Add the deposit: paid + dep
    mistakes:
      - paid: no-deposit

  - id: which-offer
    type: parts
    difficulty: 3
    noCalculator: true
    rows: |
      work | things
      construction | tins of paint
      care | towels
      food | pans
      sport | footballs
      business digital | ink cartridges
    let: n = [4, 5, 7, 8, 10]; price = £6..15; p = [20, 25, 30]; free = floor(n / 3)
    if: free * 100 != n * p
    prompt: |-
      $name needs $n $things. Two shops sell them at $price each.

      Shop A offers 3 for the price of 2.

      Shop B takes $p% off everything.
    working:
      - Count the free items at Shop A: free
      - Pay for the rest: one = £(n - free) * price
      - Take the discount off the full cost at Shop B: two = £n * price * (100 - p) / 100
    parts:
      - prompt: What is the cost at Shop A?
        answer: one
        unit: £
        mistakes:
          - n * price: paid-for-free
      - prompt: What is the cost at Shop B?
        answer: two
        unit: £
      - type: chooseOne
        prompt: Is Shop A cheaper?
        options:
          - $if(one < two, Yes, No)
          - $if(one < two, No, Yes): Compare the two totals.

  - id: to-euros
    type: numberLine
    difficulty: 1
    noCalculator: true
    let: rate = [1.1, 1.2]; pounds = £50..400 by 50
    if: pounds * rate % 10 = 0
    prompt: $name changes $pounds into euros for a trip to $place. The rate is £1 = €$rate. Show how many euros $he gets.
    rows: |
      place
      Spain
      France
      Italy
      Ireland
    to: 500
    step: 10
    labels: 100
    working:
      - Find what each pound buys: rate
      - Multiply by the number of pounds: $plain(pounds) × $rate = $answer
    answer: pounds * rate

  - id: to-pounds
    difficulty: 2
    let: rate = 1.12..1.19 by 0.01; euros = 35..480 by 5
    prompt: $name pays a bill of €$euros. The rate is £1 = €$rate. What is this in pounds, to the nearest penny?
    unit: £
    working:
      - Divide by the rate: exact = euros / rate
      - Round to two decimal places: round(exact, 2)
    mistakes:
      - euros * rate: wrong-way

  - id: buy-abroad
    difficulty: 3
    marks: 2
    rows: |
      work | thing
      digital | graphics card
      arts | camera lens
      engineering construction | tool kit
      sport | bike frame
    let: rate = [1.25, 1.3, 1.35]; base = 160..420 by 20; post = 20..40 by 5; usd = base * rate - post; save = 12..48; uk = £base + save
    prompt: A $thing costs $uk in the UK. From the USA, it costs $usd dollars plus $post dollars for delivery and tax. £1 buys $rate dollars. How many pounds does $name save by ordering from the USA?
    unit: £
    working:
      - Add the costs in dollars: all = usd + post
      - Change them to pounds: base = £all / rate
      - Find the saving: uk - base
    mistakes:
      - uk - usd / rate: Include the delivery and tax.

  - id: s1
    difficulty: 1
    pool: sealed
    let: n = [6, 8, 12, 24]; each = 0.35..0.95 by 0.05; price = £n * each
    prompt: A pack of $n cans costs $price. What does one can cost, in pounds?
    unit: £
    working:
      - Count the cans: n
      - Divide the price: price / n

  - id: s2
    difficulty: 2
    pool: sealed
    let: rate = [4.8, 5, 5.2]; p = 25..190 by 5
    prompt: A train ticket in Poland costs $(p * rate) zloty. £1 buys $rate zloty. What is the cost in pounds?
    unit: £
    working:
      - Write the cost in zloty: z = p * rate
      - Divide by the rate: z / rate
    hints:
      - This goes back to pounds.
      - Find how many times the rate fits.
      - Divide the cost by the rate.
    picture: { kind: steps, title: Back to pounds, steps: [{ label: Zloty }, { label: Divide by the rate }, { label: Pounds }] }
    explanation: $z ÷ $rate = $p, so it costs £$p.

  - id: s3
    difficulty: 3
    pool: sealed
    marks: 2
    let: cash = £480..720 by 20; each = £35..58; p = [20, 25]
    if: 12 * each + cash * p / 100 > cash; 12 * each < cash
    prompt: A bed costs $cash in cash. On credit, there is a $p% deposit and 12 payments of $each. How much more does credit cost?
    unit: £
    working:
      - Add the deposit and the payments: all = £cash * p / 100 + 12 * each
      - Take away the cash price: all - cash
