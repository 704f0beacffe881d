label: Use the accounting equation
summary: Sort items into assets, liabilities, capital, income and expenses, and see how each transaction keeps the books in balance.
builds: [bookkeeping]
related: [double-entry]
glossary:
  - word: Asset
    meaning: Something that a business owns or is owed.
  - word: Liability
    meaning: Something that a business owes.
  - word: Capital
    meaning: The owner's share of the business.
  - word: Receivables
    meaning: Money that credit customers owe to the business.
  - word: Payables
    meaning: Money that the business owes to suppliers.
  - word: Inventory
    meaning: Goods that are held for sale.
  - word: Drawings
    meaning: Money that the owner takes for personal use.
  - word: Debtor
    meaning: A customer who owes the business money. Also called a receivable.
  - word: Creditor
    meaning: A supplier or lender to whom the business owes money. Also called a payable.
  - word: Turnover
    meaning: The total of sales in a period, before costs are taken off.
  - word: Balance sheet
    meaning: A statement of assets, liabilities and capital on one date.
  - word: Depreciation
    meaning: Spreading the cost of an asset, such as a van, over the years that it is used.
  - word: Accrual
    meaning: An expense that belongs to a period, but has not yet been billed or paid.
misconceptions:
  - id: owed-mixed
    name: Mixing up receivables and payables
    repair: Receivables are money that you will receive, so they are an asset. Payables are money that you will pay, so they are a liability.
  - id: add-liabilities
    name: Adding liabilities to assets to find capital
    repair: Capital is what is left after debts are paid. Take the liabilities away from the assets.
  - id: drawings-expense
    name: Treating drawings as an expense
    repair: Drawings are the owner's own money going out. They reduce capital, and do not change profit.
lessons:
  - id: own-and-owe
    title: What you own and what you owe
    askedAs: asset or liability, loan, van, why capital
    blocks:
      - type: explanation
        heading: Assets, liabilities and capital
        text: |-
          The books treat a business as separate from its owner.

          - **Assets** are what it owns or is owed. Examples are vans, money in the bank and **inventory** (goods to sell).
          - **Receivables** are an asset too. They are money that customers owe.
          - **Liabilities** are what it owes. Examples are loans, an overdraft and **payables** (money owed to suppliers).
          - **Capital** is what is left for the owner.

          So **assets − liabilities = capital**. This is the accounting equation.

          Every transaction changes at least two things, so the equation stays true. A £500 loan adds £500 to the bank and £500 to liabilities.
        plain:
          - The books treat a business as separate from its owner.
          - Assets are what it owns or is owed. Examples are vans, money in the bank and inventory (goods to sell).
          - Receivables are an asset too. They are money that customers owe.
          - Liabilities are what it owes. Examples are loans, an overdraft and payables (money owed to suppliers).
          - Capital is what is left for the owner.
          - So assets − liabilities = capital. This is the accounting equation.
          - Every transaction changes at least two things, so the equation stays true. A £500 loan adds £500 to the bank and £500 to liabilities.
        anotherWay: You have a car worth £5,000, and you still owe £2,000 on it. If you sold it and paid the loan, you would keep £3,000. The car is the asset, the loan is the liability, and the £3,000 is your capital.
      - type: diagram
        diagram:
          kind: barModel
          title: Who the assets belong to
          bars:
            - label: Assets
              parts:
                - size: 5
                  label: £5,000
                  tone: cool
            - label: Claims
              parts:
                - size: 2
                  label: Owed £2,000
                  tone: caution
                - size: 3
                  label: Capital £3,000
                  tone: good
        caption: The two bars are always the same length.
      - type: example
        heading: Jo's window cleaning
        situation: Jo's business has a £4,000 van and £700 in the bank. Customers owe £300. It has a £2,000 loan.
        steps:
          - 'Add the assets: £4,000 + £700 + £300 = £5,000.'
          - The only liability is the £2,000 loan.
          - 'Take it away: £5,000 − £2,000 = £3,000.'
        result: Jo's capital is £3,000.
      - type: question
        questionIds: [q1, q2, capital, from-list]
      - type: recap
        points:
          - Assets are owned or owed to you. Liabilities are owed by you.
          - Assets − liabilities = capital.
          - Each transaction changes at least two things.
  - id: profit
    title: Income, expenses and profit
    askedAs: profit, owner takes money
    blocks:
      - type: explanation
        heading: What makes capital grow
        text: |-
          **Income** is what the business earns, such as sales. **Expenses** are its running costs, such as rent, wages and goods to sell.

          **Income − expenses = profit.** Profit belongs to the owner, so it adds to capital.

          **Drawings** are money that the owner takes out. They reduce capital. They are not an expense.

          Buying or improving something that will be used for years is **capital expenditure**. It makes an asset.

          Day-to-day costs, including repairs, are **revenue expenditure**.

          In the same way, normal sales are **revenue income**. Money from selling an old asset is **capital income**.
        plain:
          - Income is what the business earns, such as sales. Expenses are its running costs, such as rent, wages and goods to sell.
          - Income − expenses = profit. Profit belongs to the owner, so it adds to capital.
          - Drawings are money that the owner takes out. They reduce capital. They are not an expense.
          - Buying or improving something that will be used for years is capital expenditure. It makes an asset.
          - Day-to-day costs, including repairs, are revenue expenditure.
          - In the same way, normal sales are revenue income. Money from selling an old asset is capital income.
        anotherWay: Think of capital as water in a tank. Profit is the tap that fills it. Drawings are the owner filling a jug. The jug lowers the level, but it does not change how fast the tap runs.
      - type: diagram
        diagram:
          kind: comparison
          title: A taxi firm spends money
          columns:
            - heading: Capital expenditure
              tone: cool
              points: [Buying a taxi, Adding a wheelchair ramp]
            - heading: Revenue expenditure
              tone: caution
              points: [Fuel, Repairs, Insurance]
        caption: Ask whether it buys something lasting, or keeps things running.
      - type: example
        heading: Jo's year
        situation: Jo starts with capital of £3,000. Her sales are £20,000 and her expenses are £6,000. She takes £12,000 to live on.
        steps:
          - 'Find the profit: £20,000 − £6,000 = £14,000.'
          - 'Add it to her capital: £3,000 + £14,000 = £17,000.'
          - 'Take off her drawings: £17,000 − £12,000 = £5,000.'
        result: Her capital is now £5,000.
      - type: question
        questionIds: [q3, q4, classify, closing]
      - type: recap
        points:
          - Income − expenses = profit.
          - Profit adds to capital, and drawings reduce it.
          - Capital expenditure buys something lasting.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Sort these items.
    groups:
      Asset: [A van, Inventory, Receivables]
      Liability: [A bank loan, Payables, An overdraft]
    misconception: owed-mixed
    explanation: Assets are owned or owed to the business.
    hints:
      - Ask whether the business owns it or owes it.
      - Think which way the money will move.
      - Money that will come in is an asset. Money that must go out is a liability.
  - id: q2
    type: match
    difficulty: 2
    prompt: Match each transaction to its two effects.
    pairs:
      - Take out a loan: Assets up, liabilities up
      - Pay a supplier's old invoice: Assets down, liabilities down
      - The owner pays money in: Assets up, capital up
      - Buy a van from the bank account: One asset up, another down
    explanation: The equation stays true each time.
    hints:
      - Ask whether the business owns it or owes it.
      - First ask what happens to the bank.
      - Then ask what else has changed.
  - id: q3
    type: sort
    difficulty: 2
    prompt: Sort a bakery's spending.
    groups:
      Capital expenditure: [A new oven, A delivery van]
      Revenue expenditure: [Flour, An oven repair, Wages]
    explanation: A repair only keeps an asset running.
    hints:
      - Ask whether money is coming in or going out.
      - Ask whether it is about something lasting, or day-to-day trade.
      - Things kept for years are capital. Daily trade is revenue.
  - id: q4
    type: chooseOne
    difficulty: 2
    prompt: The owner takes £200 from the business for a family day out. What is this?
    options:
      - Drawings
      - A business expense: drawings-expense
      - A liability: The business owes nothing more.
      - Income: Money is going out.
    explanation: It is for personal use, so it reduces capital.
    hints:
      - Ask whether money is coming in or going out.
      - Who gains from this spending?
      - It does not help the business to trade.
templates:
  - id: capital
    difficulty: 1
    let: cap = 2000..9000 by 500; owe = 1000..6000 by 500; own = cap + owe
    if: cap != owe
    prompt: A business has assets of £$own and liabilities of £$owe. What is its capital?
    unit: £
    working:
      - Start with what the business owns
      - Take away what it owes: own - owe
    mistakes:
      - own + owe: add-liabilities
    picture:
      kind: barModel
      title: The assets
      bars:
        - label: £$own
          parts:
            - size: $owe
              label: £$owe
              tone: caution
            - size: $cap
              label: '?'
  - id: from-list
    type: parts
    difficulty: 3
    let: van = 4000..9000 by 500; bank = 600..1900 by 100; rec = 250..950 by 50; pay = 320..880 by 40; loan = 1000..3000 by 500
    prompt: These are the balances of $name's business.
    diagram:
      kind: table
      title: Balances
      rows:
        - Item | Amount
        - Van | £$van
        - Payables | £$pay
        - Money in the bank | £$bank
        - Loan | £$loan
        - Receivables | £$rec
    working:
      - Add the assets: own = £van + bank + rec
      - Add the liabilities: owe = £pay + loan
      - Take liabilities from assets: cap = £own - owe
    parts:
      - prompt: Find the total assets.
        answer: own
        unit: £
      - prompt: Find the total liabilities.
        answer: owe
        unit: £
      - prompt: Find the capital.
        answer: cap
        unit: £
        carry: a - b
  - id: missing
    difficulty: 2
    pool: sealed
    let: cap = 3000..9000 by 250; owe = 1100..4900 by 200; own = cap + owe
    prompt: Assets are £$own and capital is £$cap. What are the liabilities?
    unit: £
    working:
      - Liabilities and capital together equal the assets
      - Take the capital from the assets: own - cap
  - id: classify
    type: gaps
    difficulty: 2
    rows: |
      event | kind | other | way | back
      buys a machine to use for years | capital | revenue | expenditure | income
      pays for a repair | revenue | capital | expenditure | income
      sells its old van | capital | revenue | income | expenditure
      sells goods to a customer | revenue | capital | income | expenditure
      buys goods to sell | revenue | capital | expenditure | income
      buys office desks to use | capital | revenue | expenditure | income
    let: x = 600..1800 by 200
    prompt: A shop $event. The amount is £$x. Classify it.
    text: It is [$kind|$other] [$way|$back].
    hints:
      - Ask whether money is coming in or going out.
      - Ask whether it is about something lasting, or day-to-day trade.
      - Things kept for years are capital. Daily trade is revenue.
    marks: 2
    explanation: This is $kind $way. Capital items are about lasting assets, and revenue items are about daily trade.
  - id: closing
    type: parts
    difficulty: 2
    let: open = 2000..8000 by 1000; sales = 21000..35000 by 1000; costs = 6500..12500 by 1000; took = 5200..8200 by 500
    prompt: $name starts the year with capital of £$open. Income is £$sales, expenses are £$costs and drawings are £$took.
    working:
      - Take expenses from income: profit = £sales - costs
      - Add profit to capital, and take off drawings: close = £open + profit - took
    parts:
      - prompt: Find the profit.
        answer: profit
        unit: £
      - prompt: Find the capital at the end of the year.
        answer: close
        unit: £
        carry: $open + a - $took
        marks: 2
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Sort these items.
    groups:
      Asset: [Machinery, Cash in the till, Money owed by customers]
      Liability: [Money owed to suppliers, A mortgage]
    explanation: Ask who owes whom.
    hints:
      - Ask whether the business owns it or owes it.
      - Think which way the money will move.
      - Money that will come in is an asset. Money that must go out is a liability.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each of a florist's transactions to its kind.
    pairs:
      - Buying a chiller: Capital expenditure
      - Buying roses: Revenue expenditure
      - Selling a bouquet: Revenue income
      - Selling the old van: Capital income
    explanation: Lasting assets are capital items.
    hints:
      - Ask whether money is coming in or going out.
      - Ask whether it is about something lasting, or day-to-day trade.
      - Things kept for years are capital. Daily trade is revenue.
  - id: s3
    type: gaps
    difficulty: 3
    prompt: Income is £9,000, expenses are £4,000 and drawings are £1,500. Type the numbers.
    text: Profit is [5000] pounds. Capital rises by [3500] pounds.
    misconception: drawings-expense
    explanation: Drawings reduce capital, but not profit.
    hints:
      - Ask whether money is coming in or going out.
      - Ask whether it is about something lasting, or day-to-day trade.
      - Things kept for years are capital. Daily trade is revenue.
  - id: s4
    type: gaps
    difficulty: 2
    prompt: A credit customer pays £300 that she owes.
    text: The bank goes [up|down]. Receivables go [down|up]. Capital [stays the same|goes up|goes down].
    explanation: One asset turns into another.
    hints:
      - Ask whether money is coming in or going out.
      - Ask whether it is about something lasting, or day-to-day trade.
      - Things kept for years are capital. Daily trade is revenue.
