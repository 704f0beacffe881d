label: Manage money
summary: Budget, work out discounts and tax, and calculate compound interest.
related:
  - percentage-change
  - percentages
  - negative-numbers
  - decimals
requires: [percentage-change, functional-maths-1/decimal-sums]
builds: [everyday-maths]

glossary:
  - { word: gross pay, meaning: Pay before anything is taken off. }
  - { word: net pay, meaning: Pay after tax and other deductions. It is also called take-home pay. }
  - { word: allowance, meaning: The part of an income that is not taxed. }
  - { word: standing charge, meaning: 'A fixed cost for each day, however little you use.' }
  - { word: compound interest, meaning: Interest that is also paid on earlier interest. }
  - { word: VAT, meaning: Value Added Tax. It is added to the price of most things. The standard rate is 20%. }
  - { word: APR, meaning: 'Annual percentage rate. The cost of borrowing for a year, with interest and standard fees.' }
  - { word: simple interest, meaning: 'Interest that is worked out on the starting amount only, so it is the same each year.' }

misconceptions:
  - id: mixed-periods
    name: Mixing weeks, months and years
    repair: Change every amount to the same period before you add or subtract.
  - id: tax-on-all
    name: Taxing the whole income
    repair: Take off the tax-free allowance first. Tax is paid only on the rest.
  - id: simple-interest
    name: Adding the same interest each year
    repair: With compound interest, each year starts from the new, larger balance.
  - id: pence-pounds
    name: Mixing pence and pounds
    repair: The rates are in pence. Divide by 100 to change the cost to pounds.

lessons:
  - id: budget
    title: Budgets, discounts and tax
    askedAs: add VAT, sale, afford, spending
    blocks:
      - type: explanation
        heading: Money in and money out
        text: |-
          A **budget** compares your income with your spending. Income minus spending is what you have left. A negative result means you spend more than you receive. Use the same period for every amount. Divide a yearly cost by 12 to make it monthly.

          A **discount** comes off a price. **VAT** is a tax that is added to many prices. Its standard UK rate is 20%.

          **Income tax** is paid only on income over a tax-free allowance. Rates can change, and Scotland has its own. Use the figures that the question gives.
        plain:
          - A budget compares income with spending. Income minus spending is what is left. A negative result means you spend more than you receive.
          - Use the same period for all amounts. A yearly cost ÷ 12 is a monthly cost.
          - A discount is taken off a price.
          - VAT is a tax added to many prices. The standard rate is 20%.
          - You pay income tax only on income over the tax-free allowance.
          - Tax rates can change. Scotland has its own. Use the rates in the question.
        anotherWay: Imagine your month's pay as cash on a table. Put some in an envelope for rent, some in one for food and some in one for bills. The cash still on the table is what you have left.
      - type: diagram
        diagram:
          kind: barModel
          title: Where £1,700 a month goes
          bars:
            - label: Income
              parts:
                - size: 1700
                  label: £1,700
                  tone: cool
            - label: Rent, other costs, left
              parts:
                - size: 750
                  label: £750
                  tone: cool
                - size: 650
                  label: £650
                  tone: cool
                - size: 300
                  label: £300
                  tone: cool
        caption: Spending is 750 + 650 = £1,400. That leaves 1,700 − 1,400 = £300.
      - type: example
        heading: A discount, then VAT
        situation: Hana is a joiner in York. A saw costs £200 before VAT. She gets a 10% discount. Then 20% VAT is added.
        diagram:
          kind: barModel
          title: One change at a time
          bars:
            - label: List price
              parts:
                - size: 200
                  label: £200
                  tone: cool
            - label: After discount
              parts:
                - size: 180
                  label: £180
                  tone: cool
            - label: With VAT
              parts:
                - size: 180
                  label: £180
                  tone: cool
                - size: 36
                  label: £36
                  tone: cool
        steps:
          - The discount is 10% of £200, which is £20.
          - The price is now 200 − 20 = £180.
          - VAT is 20% of £180, which is £36.
          - 'Add the VAT: 180 + 36 = 216.'
        result: Hana pays £216.
      - type: question
        questionIds:
          - q1
          - q4
          - q7
          - q8
          - left-each-month
          - budget-bars
          - trade-price
      - type: recap
        points:
          - Income minus spending is what is left.
          - Take off a discount. Add on VAT.
          - Take off the allowance before you work out income tax.

  - id: payslip
    title: From gross pay to take-home pay
    askedAs: wages, payslip, tax taken off, before and after tax
    blocks:
      - type: explanation
        heading: Tax is paid on only part of your pay
        text: |-
          **Gross pay** is what you earn. **Net pay** is what reaches your bank. The amounts that are taken off are **deductions**, such as income tax, National Insurance and a pension.

          The first part of your income is not taxed. This is your **allowance**.

          - Take the allowance from the gross pay.
          - Find the tax on what is left.
          - Take the tax from the **gross** pay.

          Rates change, so a question will always give them. Check whether it wants a year or a month.
        plain:
          - Gross pay is pay before anything is taken off.
          - The allowance is not taxed.
          - Subtract the allowance. Find the tax on the rest.
          - Take all the deductions from the gross pay.
          - What is left is net pay.
        anotherWay: Pour your pay into two jars. The first jar holds the allowance, and you keep all of it. The rest overflows into the second jar. Tax comes only from that jar.
      - type: example
        heading: Work out the tax
        situation: Asha earns £26,570 a year. The first £12,570 is tax-free. She pays 20% on the rest. How much income tax does she pay?
        diagram:
          kind: barModel
          title: Asha's pay
          bars:
            - { label: '£26,570', parts: [{ size: 12570, label: 'Tax-free £12,570', tone: good }, { size: 14000, label: 'Taxed £14,000', tone: caution }] }
        steps:
          - 'Find the taxed part: 26,570 − 12,570 = 14,000.'
          - 'Find 20% of it: 14,000 ÷ 100 × 20 = 2,800.'
        result: She pays £2,800 of income tax a year.
      - type: question
        tryIt: true
        questionIds: [year-tax]
      - type: question
        questionIds: [year-tax, take-home]
      - type: recap
        points:
          - Take off the allowance before you find the tax.
          - Net pay is gross pay less all the deductions.

  - id: bills
    title: Check an energy bill
    askedAs: gas, electric, meter reading, kWh, units
    blocks:
      - type: explanation
        heading: A cost for use, and a cost for days
        text: |-
          An energy bill has two parts.

          - The **units** that you used. Take the old meter reading from the new one. Multiply by the price of a unit. One unit is a kilowatt hour (kWh).
          - The **standing charge**. You pay this for every day, even if you use nothing.

          Both prices are usually in **pence**. Add the two parts in pence. Then divide by 100 to get pounds.

          If the question gives a rate of VAT, add that last.
        plain:
          - Subtract the meter readings to find the units used.
          - Multiply by the price of one unit.
          - Multiply the days by the standing charge.
          - Add the two costs.
          - Divide by 100 to change pence to pounds.
        anotherWay: It is like a hire car. You pay for each day that you have it. You also pay for each mile that you drive. The bill adds the two.
      - type: example
        heading: Check one month
        situation: Rob's meter goes from 4,150 to 4,350 in 30 days. A unit costs 25p. The standing charge is 60p a day. What is the cost?
        diagram:
          kind: barModel
          title: The two parts of the bill
          bars: [{ label: £68, parts: [{ size: 50, label: Units £50, tone: cool }, { size: 18, label: Days £18 }] }]
        steps:
          - 'Find the units: 4,350 − 4,150 = 200.'
          - 'Price them in pence: 200 × 25 = 5,000.'
          - 'Price the days in pence: 30 × 60 = 1,800.'
          - Together they make 6,800p.
        result: The cost is £68.
      - type: question
        tryIt: true
        questionIds: [units-cost]
      - type: question
        questionIds: [units-cost, two-tariffs]
      - type: recap
        points:
          - Add the cost of the units and the standing charge.
          - Change pence to pounds.

  - id: interest
    title: Compound interest
    askedAs: savings, loan, interest on interest, simple or compound
    blocks:
      - type: explanation
        heading: Interest that earns interest
        text: |-
          **Interest** is money paid for saving or charged for borrowing. It is usually a percentage for each year.

          With **compound interest**, each year's interest joins the balance. The next year's interest is worked out on that larger balance.

          Take **one year at a time**. Find the interest, add it on and start again from the new balance.

          A calculator gives a shorter way. Adding 5% is the same as multiplying by **1.05**. For three years, multiply by 1.05 three times. Round to the nearest penny at the end.
        plain:
          - Interest is paid on savings or charged on loans. It is usually a yearly percentage.
          - Compound interest is added to the balance each year.
          - Find one year's interest and add it.
          - Use the new balance for the next year.
          - To add 5% on a calculator, multiply by 1.05. Do this once for each year.
          - Round to the nearest penny at the end.
        anotherWay: Think of rolling a snowball. Each turn adds a layer of snow. The ball is now larger, so the next turn adds more. Savings grow in this way. So do debts that are not paid.
      - type: diagram
        diagram:
          kind: steps
          title: Each year
          steps:
            - label: Start
              detail: Write the balance
            - label: Find the interest
              detail: Use this year's balance
            - label: Add it on
              detail: This starts the next year
        caption: Repeat these three steps once for every year.
      - type: example
        heading: Save for two years
        situation: Idris is a bus driver in Cardiff. He saves £1,000 at 5% compound interest a year. How much does he have after 2 years?
        diagram:
          kind: comparison
          title: One year at a time
          columns:
            - heading: Year 1
              points:
                - Start £1,000
                - Add £50
                - End £1,050
            - heading: Year 2
              points:
                - Start £1,050
                - Add £52.50
                - End £1,102.50
        steps:
          - 'Year 1: 5% of £1,000 is £50.'
          - The balance is now £1,050.
          - 'Year 2: 5% of £1,050 is £52.50.'
          - 'Add it on: 1,050 + 52.50 = 1,102.50.'
        result: Idris has £1,102.50. He has earned £102.50 in interest.
      - type: question
        tryIt: true
        questionIds:
          - try1
      - type: question
        questionIds:
          - q2
          - q3
          - q5
          - q6
          - q9
          - two-years
          - two-accounts
      - type: recap
        points:
          - Compound interest uses the new balance each year.
          - Multiplying by 1.05 adds 5%.
          - Total interest is the final balance minus the starting amount.

questions:
  - id: q1
    type: number
    difficulty: 1
    prompt: A printer costs £60 before VAT. VAT is 20%. What is the price with VAT?
    noCalculator: true
    answer: 72
    unit: £
    mistakes:
      - value: 12
        feedback: That is the VAT. Add it to the price.
      - value: 80
        feedback: You added £20. Add 20% of £60.
      - value: 48
        feedback: VAT is added, not taken off.
    sum: 60 + 60 * 20 / 100
    explanation: 10% is £6, so 20% is £12. The price is 60 + 12 = £72.
    hints:
      - VAT is added to the price.
      - Find 10% and double it. Then add.
      - Add £12 to £60.
    scaffold:
      diagram:
        kind: barModel
        title: Price with VAT
        bars:
          - label: Total
            parts:
              - size: 60
                label: £60
                tone: cool
              - size: 12
                label: 20%
                tone: cool
      steps:
        - Find 10% of £60.
        - Double it to get the VAT.
        - Add the VAT to £60.

  - id: q2
    type: chooseOne
    difficulty: 1
    prompt: Savings earn compound interest, and nothing is taken out. What is the second year's interest worked out on?
    options:
      - text: The starting savings on their own
        feedback: That is simple interest. Compound interest uses the new balance.
      - text: The first year's interest on its own
        feedback: The starting savings still earn interest too.
      - text: The savings plus the first interest
        right: true
      - text: The savings minus the first interest
        feedback: Interest is added to savings, not taken off.
    explanation: The first year's interest joins the balance. The second year's interest is a percentage of that whole balance.
    hints:
      - Think about what is in the account after one year.
      - Interest is worked out on the whole balance.
      - The balance now includes the first year's interest.

  - id: q3
    type: match
    difficulty: 1
    prompt: Match each interest rate to the number that you multiply by to add it.
    pairs:
      - left: 2%
        right: '1.02'
      - left: 20%
        right: '1.2'
      - left: 2.5%
        right: '1.025'
      - left: 25%
        right: '1.25'
    explanation: Add the rate to 100%, then divide by 100. For 2%, that is 102 ÷ 100 = 1.02.
    hints:
      - You keep your 100% and gain some more.
      - Add each rate to 100, then divide by 100.
      - For 20%, work out 120 ÷ 100.
    scaffold:
      diagram:
        kind: steps
        title: An example with 5%
        steps:
          - label: Add to 100
            detail: 100 + 5 = 105
          - label: Divide by 100
            detail: 105 ÷ 100 = 1.05
      steps:
        - Add the rate to 100.
        - Divide the result by 100.

  - id: q4
    type: number
    difficulty: 2
    prompt: Zara's monthly income is £1,500. Each month she spends £820 on rent, £310 on food and £415 on bills. Work out her income minus her spending.
    answer: -45
    unit: £
    mistakes:
      - value: 45
        feedback: She spends more than her income, so the result is negative.
      - value: 1545
        feedback: That is her spending. Take it from her income.
    sum: 1500 - (820 + 310 + 415)
    explanation: She spends £1,545. Then 1,500 − 1,545 = −£45. She spends £45 more than her income.
    hints:
      - Find her total spending.
      - Take the total from her income. The result can be negative.
      - Work out 1,500 − 1,545.
    scaffold:
      diagram:
        kind: barModel
        title: Zara's month
        bars:
          - label: Income
            parts:
              - size: 1500
                label: £1,500
                tone: cool
          - label: Spending
            parts:
              - size: 820
                label: £820
                tone: cool
              - size: 310
                label: £310
                tone: cool
              - size: 415
                label: £415
                tone: cool
      steps:
        - Add the three costs.
        - Find the gap between that total and £1,500.
        - Use a minus sign if she is short.

  - id: q5
    type: number
    difficulty: 2
    prompt: Ravi saves £2,000 at 3% compound interest a year. What is his balance after 2 years?
    answer: 2121.8
    unit: £
    mistakes:
      - value: 2120
        feedback: The second year's interest is 3% of £2,060, not of £2,000.
      - value: 2060
        feedback: That is the balance after one year.
      - value: 121.8
        feedback: That is the interest. Add the £2,000.
    sum: 2000 * 1.03^2
    explanation: Year 1 adds £60, making £2,060. Year 2 adds £61.80, making £2,121.80.
    hints:
      - Take one year at a time.
      - Add 3%. Then add 3% of the new balance.
      - Work out 2,060 × 1.03.
    scaffold:
      diagram:
        kind: steps
        title: Two years
        steps:
          - label: Start
            detail: £2,000
          - label: Year 1
            detail: Add 3%
          - label: Year 2
            detail: Add 3% of the new balance
      steps:
        - Find 3% of £2,000 and add it.
        - Find 3% of the new balance and add it.

  - id: q6
    type: chooseOne
    difficulty: 2
    prompt: Which calculation gives the balance when £500 earns 4% compound interest a year for 3 years?
    options:
      - text: 500 × 1.4³
        feedback: 1.4 adds 40%, not 4%.
      - text: 500 × 1.04³
        right: true
      - text: 500 × 1.04 × 3
        feedback: This adds one year's interest, then makes the balance three times as large.
      - text: 500 × 0.04 × 3
        feedback: This gives three years of simple interest, without the savings.
    explanation: Multiplying by 1.04 adds 4%. You do this three times, which is 1.04³.
    hints:
      - Which number adds 4% when you multiply by it?
      - You multiply by that number once for each year.
      - You need 500 × 1.04 × 1.04 × 1.04.
    scaffold:
      diagram:
        kind: steps
        title: Three years
        steps:
          - label: Year 1
            detail: Add 4%
          - label: Year 2
            detail: Add 4% again
          - label: Year 3
            detail: Add 4% again
      steps:
        - Write 104% as a decimal.
        - A power shows how many times you multiply by it.

  - id: q7
    type: number
    difficulty: 3
    prompt: Mei earns £24,570 a year. The first £12,570 is tax-free. She pays 20% income tax on the rest. How much income tax does she pay each month?
    answer: 200
    unit: £
    mistakes:
      - value: 2400
        feedback: That is the tax for a year. Divide by 12.
      - value: 409.5
        feedback: Take off the tax-free allowance first.
      - value: 1000
        feedback: That is her taxed pay each month. Find 20% of it.
    sum: (24570 - 12570) * 20 / 100 / 12
    explanation: She pays tax on £12,000. 20% of that is £2,400 a year. Then 2,400 ÷ 12 = £200 a month.
    hints:
      - Only part of her pay is taxed.
      - Subtract the allowance, find 20%, then divide by 12.
      - Her tax for the year is £2,400.
    scaffold:
      diagram:
        kind: barModel
        title: Mei's pay
        bars:
          - label: £24,570
            parts:
              - size: 12570
                label: £12,570 tax-free
                tone: cool
              - size: 12000
                label: Taxed ?
                tone: caution
      steps:
        - Find the part that is taxed.
        - Find 20% of that part.
        - Share it between 12 months.

  - id: q8
    type: chooseOne
    difficulty: 3
    prompt: You need 6 tins of paint. The normal price is £15 a tin. Which offer costs least?
    options:
      - text: 3 tins for the price of 2
        right: true
      - text: 25% off the whole order
        feedback: This saves £22.50. Another offer saves more.
      - text: £4 off the price of each tin
        feedback: This saves £24. Another offer saves more.
      - text: £20 off the whole order
        feedback: This saves the least of the four.
    explanation: With 3 for 2, you pay for 4 tins, which is £60. The other offers cost £67.50, £66 and £70.
    hints:
      - Find the cost of 6 tins with each offer.
      - Start from the normal total of £90.
      - The best offer saves £30.
    scaffold:
      diagram:
        kind: barModel
        title: The normal cost
        bars:
          - label: 6 tins
            parts:
              - size: 15
                label: £15
                tone: cool
              - size: 15
                label: £15
                tone: cool
              - size: 15
                label: £15
                tone: cool
              - size: 15
                label: £15
                tone: cool
              - size: 15
                label: £15
                tone: cool
              - size: 15
                label: £15
                tone: cool
      steps:
        - Find the normal total.
        - Write down what each offer saves.
        - Choose the largest saving.

  - id: q9
    type: number
    difficulty: 3
    prompt: Carl borrows £1,500 at 8% compound interest a year. He repays nothing for 3 years. How much interest does he owe, to the nearest penny?
    answer: 389.57
    tolerance: 0.005
    unit: £
    mistakes:
      - value: 360
        feedback: That uses £1,500 every year. Use the new balance each year.
      - value: 1889.57
        feedback: That is the whole debt. Take off the £1,500 loan.
      - value: 249.6
        feedback: That is the interest after two years.
    sum: 1500 * 1.08^3 - 1500
    explanation: The debt grows to £1,620, then £1,749.60, then £1,889.57. Take off the £1,500 loan to get £389.57.
    hints:
      - Find the whole debt first.
      - Multiply by 1.08 three times. Then take off the loan.
      - The whole debt is £1,889.57.
    scaffold:
      diagram:
        kind: steps
        title: A growing debt
        steps:
          - label: Start
            detail: £1,500
          - label: Three years
            detail: × 1.08 for each year
          - label: Interest only
            detail: Take off the loan
      steps:
        - Write the balance after each year.
        - Take £1,500 from the last balance.
        - Round to two decimal places.

  - id: try1
    type: number
    difficulty: 1
    prompt: You save £100. After a year, the bank adds 10% interest. After another year, it adds 10% of the new balance. What is your balance then?
    answer: 121
    unit: £
    sum: 100 * 1.1 * 1.1
    mistakes:
      - value: 120
        feedback: The second 10% is worked out on £110, not on £100.
      - value: 110
        feedback: That is the balance after one year.
    explanation: The balances are £110 and then £121. The interest grows from £10 to £11.
    hints:
      - Work out one year at a time.
      - After the first year, you have £110.
      - Add 10% of £110, which is £11.
    scaffold:
      diagram:
        kind: barModel
        title: Your savings
        bars:
          - label: First year
            parts:
              - size: 100
                label: £100
                tone: cool
              - size: 10
                label: '?'
                tone: good
          - label: Second year
            parts:
              - size: 110
                label: New balance
                tone: cool
              - size: 11
                label: '?'
                tone: good
      steps:
        - Add 10% to £100.
        - Find 10% of the new balance.
        - Add that too.

templates:
  - id: left-each-month
    difficulty: 1
    noCalculator: true
    let: pay = £1500..2100 by 50; rent = £600..850 by 25; other = £400..580 by 10; m = 25..65 by 5; year = £m * 12
    prompt: $name takes home $pay a month. Each month, rent is $rent and other costs are $other. Insurance is $year a year. How much is left each month?
    unit: £
    working:
      - Make the insurance monthly: m = £year / 12
      - Add the monthly costs: costs = £rent + other + m
      - Take them from the pay: pay - costs
    mistakes:
      - pay - rent - other - year: mixed-periods

  - id: budget-bars
    type: barChart
    difficulty: 2
    let: pay = £[1000, 2000]; a = 30..50 by 10; b = 10..30 by 10; c = 100 - a - b
    prompt: $name plans how to use $pay. Rent takes $a% and food takes $b%. The rest is for other things. Show the three amounts.
    bars: [Rent, Food, Other]
    answer: [$(pay * a / 100), $(pay * b / 100), $(pay * c / 100)]
    step: 100
    to: 1200
    unit: £
    hints:
      - Find 10% first.
      - Build the rent and the food from that.
      - Take both from the total for the last bar.
    explanation: 10% is £$(pay / 10). Rent is £$(pay * a / 100) and food is £$(pay * b / 100). That leaves £$(pay * c / 100).

  - id: trade-price
    difficulty: 2
    rows: |
      work | things
      construction | timber
      care | bedding
      food | kitchen equipment
      digital business | office chairs
      land | fencing
    let: list = £220..980 by 10; p = [5, 10, 15, 25]
    prompt: $name orders $things with a list price of $list. $He gets a $p% discount. Then VAT is added at 20%. What does $he pay?
    unit: £
    working:
      - Take off the discount: net = £list * (100 - p) / 100
      - Find the VAT on that: tax = £net / 100 * 20
      - Add it on: net + tax
    mistakes:
      - net: Remember to add the VAT.
      - list * (120 - p) / 100: Work out the VAT on the price after the discount.

  - id: year-tax
    difficulty: 2
    let: pay = £24500..42000 by 250; free = £12570
    prompt: $name earns $pay a year. The first $free is tax-free. $He pays 20% tax on the rest. How much tax does $he pay in a year?
    unit: £
    working:
      - Find the part that is taxed: taxed = £pay - free
      - Find 20% of it: taxed / 100 * 20
    mistakes:
      - pay * 0.2: tax-on-all
    picture:
      kind: barModel
      title: The pay
      bars: [{ label: $pay, parts: [{ size: $free, label: Tax-free, tone: good }, { size: $taxed, label: Taxed, tone: caution }] }]

  - id: take-home
    type: parts
    difficulty: 3
    let: pay = £2000..3200 by 25; free = £1048; fare = £60..110 by 5
    prompt: $name earns $pay a month. On the part over $free, $he pays 20% tax and 8% National Insurance. $He also pays $fare for a travel pass.
    working:
      - Find the part over the limit: over = £pay - free
      - Find both percentages of it: off = £over / 100 * (20 + 8)
      - Take everything from the gross pay: net = £pay - off - fare
    parts:
      - prompt: How much of the pay is over the limit?
        answer: over
        unit: £
        method: true
      - prompt: What are the tax and National Insurance together?
        answer: off
        unit: £
        carry: a * 0.28
        mistakes:
          - pay * 0.28: tax-on-all
      - prompt: How much of the pay is left?
        answer: net
        unit: £
        carry: $pay - b - $fare

  - id: units-cost
    difficulty: 1
    let: old = 12040..48960 by 10; n = 145..385; now = old + n; p = 23..29
    prompt: $name reads an electricity meter. It was $old and is now $now. Each unit costs $(p)p. What do the units cost, in pounds?
    unit: £
    working:
      - Find the units used: n = now - old
      - Find the cost in pence: pence = n * p
      - Change to pounds: pence / 100
    mistakes:
      - n * p: pence-pounds
      - now * p / 100: Pay only for the units used. Subtract the readings first.

  - id: two-tariffs
    type: parts
    difficulty: 3
    let: n = 160..340 by 10; p = 26..29; r = p - 3..p - 2; s = 40..48; t = s + 15..s + 25
    if: n * p + 30 * s != n * r + 30 * t
    prompt: $name uses $n units of electricity in 30 days. $He compares two deals.
    diagram: { kind: table, title: Prices, rows: [Deal | Each unit | Each day, A | $(p)p | $(s)p, B | $(r)p | $(t)p] }
    working:
      - Price Deal A, and change to pounds: one = £(n * p + 30 * s) / 100
      - Price Deal B in the same way: two = £(n * r + 30 * t) / 100
      - Compare them: Deal $if(two < one, B, A) is cheaper
    parts:
      - prompt: What does Deal A cost, in pounds?
        answer: one
        unit: £
        marks: 2
        mistakes:
          - one * 100: pence-pounds
      - prompt: What does Deal B cost, in pounds?
        answer: two
        unit: £
      - type: chooseOne
        prompt: Is Deal B cheaper?
        options:
          - $if(two < one, Yes, No)
          - $if(two < one, No, Yes): Compare the totals, which include the daily charge.

  - id: two-years
    difficulty: 2
    noCalculator: true
    let: start = £400..6000 by 200
    prompt: $name borrows $start at 10% compound interest a year. $He repays nothing for 2 years. How much does $he owe then?
    unit: £
    working:
      - Add the first year's interest: one = £start + start / 10
      - Add 10% of the new balance: one + one / 10
    mistakes:
      - start * 1.2: simple-interest

  - id: two-accounts
    type: parts
    difficulty: 3
    let: start = £1500..8500 by 250; p = 3..5; e = [0.1, 0.3, 0.5]; r = p + e; m = 1 + p / 100
    prompt: |-
      $name will save $start for 3 years.

      Account A pays $p% compound interest a year.

      Account B pays $r% simple interest a year.
    working:
      - Multiply three times for Account A, and round: $start × $m × $m × $m gives £$round(start * m ^ 3, 2)
      - Find one year's interest in Account B: year = £start / 100 * r
      - Add three of those to the savings: two = £start + 3 * year
    parts:
      - prompt: How much would be in Account A, to the nearest penny?
        answer: round(start * m ^ 3, 2)
        unit: £
        marks: 2
        tolerance: 0.011
        mistakes:
          - start * (1 + 3 * p / 100): simple-interest
      - prompt: How much would be in Account B?
        answer: two
        unit: £
      - type: chooseOne
        prompt: Is Account A better?
        options:
          - $if(start * m ^ 3 > two, Yes, No)
          - $if(start * m ^ 3 > two, No, Yes): Compare the two final amounts.

sealedQuestions:
  - id: s1
    type: chooseOne
    difficulty: 1
    prompt: Car insurance costs £720 a year. How much should go in a monthly budget for it?
    noCalculator: true
    options:
      - text: £72
        feedback: A year has 12 months, not 10.
      - text: £180
        feedback: That is the cost for three months.
      - text: £13.85
        feedback: That is the cost for a week.
      - text: £60
        right: true
    sum: '720 / 12'
    explanation: A year has 12 months. 720 ÷ 12 = £60.
    hints:
      - Count the months in a year.
      - Share the cost equally between them.
      - Work out 720 ÷ 12.
    scaffold:
      diagram:
        kind: fraction
        title: The whole bar is £720
        bars:
          - parts: 12
            shaded: 1
            label: One month
      steps:
        - Count the months in a year.
        - Share the cost equally between them.

  - id: s2
    type: chooseOne
    difficulty: 2
    prompt: A café buys 4 tables at £85 each before VAT. VAT is 20%. What is the total with VAT?
    options:
      - text: £408
        right: true
      - text: £360
        feedback: You added £20, not 20%.
      - text: £357
        feedback: You added VAT for only one table.
      - text: £272
        feedback: VAT is added, not taken off.
    sum: 4 * 85 * 1.2
    explanation: The tables cost £340. VAT is £68. The total is £408.
    hints:
      - Find the cost of all four tables.
      - Add 20% of that cost.
      - Add £68 to £340.
    scaffold:
      diagram:
        kind: barModel
        title: The bill
        bars:
          - label: Tables and VAT
            parts:
              - size: 85
                label: £85
                tone: cool
              - size: 85
                label: £85
                tone: cool
              - size: 85
                label: £85
                tone: cool
              - size: 85
                label: £85
                tone: cool
              - size: 68
                label: VAT ?
                tone: caution
      steps:
        - Find the cost of all four tables.
        - Add 20% of that cost.

  - id: s3
    type: chooseOne
    difficulty: 2
    prompt: A club saves £800 at 5% compound interest a year. What is its balance after 2 years?
    options:
      - text: £880
        feedback: The second year's interest is 5% of £840.
      - text: £840
        feedback: That is after one year.
      - text: £882
        right: true
      - text: £810
        feedback: You added £5 a year, not 5%.
    sum: 800 * 1.05^2
    explanation: Year 1 adds £40, making £840. Year 2 adds £42, making £882.
    hints:
      - Add 5% for the first year.
      - Add 5% of the new balance.
      - Work out 840 × 1.05.
    scaffold:
      diagram:
        kind: steps
        title: Two years
        steps:
          - label: Start
            detail: £800
          - label: Year 1
            detail: Add 5%
          - label: Year 2
            detail: Add 5% of the new balance
      steps:
        - Add 5% for the first year.
        - Add 5% of the new balance.

  - id: s4
    type: chooseOne
    difficulty: 3
    prompt: Eve has £5,000 to save for 2 years. Account A pays 4% compound interest a year. Account B pays a total of £380 interest over the 2 years. How much more interest does A pay?
    options:
      - text: £20
        feedback: The second year's interest is 4% of £5,200.
      - text: £408
        feedback: That is all of A's interest. Take off B's.
      - text: £180
        feedback: That compares B with only one year of A.
      - text: £28
        right: true
    sum: 5000 * 1.04^2 - 5000 - 380
    explanation: A pays £200 and then £208, which is £408. That is £28 more than £380.
    hints:
      - Find each year's interest in account A.
      - Compare the total with £380.
      - Work out 408 − 380.
    scaffold:
      diagram:
        kind: comparison
        title: Two accounts
        columns:
          - heading: Account A
            points:
              - Year 1, add 4%
              - Year 2, add 4%
          - heading: Account B
            points:
              - £380 in total
      steps:
        - Find each year's interest in account A.
        - Compare the total with £380.
  - id: s5
    type: match
    difficulty: 1
    prompt: A coat costs £60. Match each change to the new price.
    pairs:
      - 10% off: £54
      - 25% off: £45
      - A third off: £40
      - 20% VAT is added: £72
    explanation: Find the part of £60 first. Take a discount away, and add tax on.
  - id: s6
    type: match
    difficulty: 3
    prompt: You save £2,000 and take nothing out. Match each account to its final balance.
    pairs:
      - 5% a year, for 1 year: £2,100
      - 5% compound interest a year, for 2 years: £2,205
      - 10% a year, for 1 year: £2,200
      - 10% compound interest a year, for 2 years: £2,420
    explanation: With compound interest, the second year's interest is worked out on the new balance.
