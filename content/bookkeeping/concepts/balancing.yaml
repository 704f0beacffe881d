label: Balance accounts and draw up a trial balance
summary: Total and balance a ledger account, list the balances, and know what a trial balance can prove.
builds: [bookkeeping, reconcile, check-details]
requires: [posting]
related: [double-entry]
glossary:
  - word: Balance carried down
    meaning: The amount that makes both sides equal at the end of a period.
  - word: Balance brought down
    meaning: The amount that starts the next period.
  - word: Debit balance
    meaning: The debits are larger than the credits.
  - word: Trial balance
    meaning: A list of all the balances, in debit and credit columns.
  - word: Suspense account
    meaning: A temporary account that holds a difference until the error is found.
misconceptions:
  - id: cd-side
    name: Naming a balance from where it is carried down
    repair: The balance carried down only fills the gap on the smaller side. The real balance is brought down on the larger side.
  - id: agrees-means-right
    name: If the trial balance agrees, there are no errors
    repair: It shows only that debits equal credits. A missing entry or a wrong account does not upset it.
lessons:
  - id: balance-off
    title: Balance an account
    askedAs: c/d, b/d, which side, balance off
    blocks:
      - type: explanation
        heading: Fill the gap, and bring it down
        text: |-
          At the end of a period, you find what is left in each account.

          - Add up each side. Write the **larger** total at the foot of **both** sides.
          - Find the difference. Write it on the **smaller** side as the **balance carried down**. Books shorten this to `c/d`.
          - Write the same amount on the **other** side, below the totals, as the **balance brought down**, or `b/d`.

          The balance carried down has the last date of the period. The balance brought down has the first date of the next.

          The side where it is **brought down** names the balance. If the debits were larger, it is a debit balance.
        plain:
          - At the end of a period, you find what is left in each account.
          - Add up each side. Write the larger total at the foot of both sides.
          - Find the difference. Write it on the smaller side as the balance carried down. Books shorten this to c/d.
          - Write the same amount on the other side, below the totals, as the balance brought down, or b/d.
          - The balance carried down has the last date of the period. The balance brought down has the first date of the next.
          - The side where it is brought down names the balance. If the debits were larger, it is a debit balance.
        anotherWay: Picture scales with £900 on the left and £600 on the right. You add a £300 weight on the right to level them. That weight only measures the gap. It tells you that the left was heavier by £300.
      - type: diagram
        diagram:
          kind: table
          title: Bank account
          rows:
            - Debit | Amount | Credit | Amount
            - Capital | £700 | Rent | £400
            - Sales | £200 | Wages | £200
            - '- | - | Balance carried down | £300'
            - Total | £900 | Total | £900
            - Balance brought down | £300 | - | -
        caption: The balance is brought down on the debit side. There is £300 in the bank.
      - type: example
        heading: A supplier's account
        situation: An account has credits of £500 and £250. It has one debit of £450.
        steps:
          - The credits total £750. That is the larger side, so both totals are £750.
          - The gap is £750 − £450 = £300. It is carried down on the debit side.
          - It is brought down on the credit side.
        result: It is a credit balance. The business owes the supplier £300.
      - type: question
        questionIds: [q1, q2, gap, supplier]
      - type: recap
        points:
          - Both sides show the larger total.
          - The balance carried down goes on the smaller side.
          - The balance brought down is the real balance.
  - id: trial-balance
    title: The trial balance
    askedAs: does not balance, totals differ, errors
    blocks:
      - type: explanation
        heading: Do the debits equal the credits?
        text: |-
          A **trial balance** lists the balance of every general ledger account, in two columns.

          - **Debits** are expenses, assets and drawings. Sales returns and discounts allowed are debits too.
          - **Credits** are liabilities, income and capital. Purchases returns and discounts received are credits too.

          Every entry had two equal sides, so the columns should agree.

          If they do not, find the difference. Look for a missing balance of that size, or for **half** of it on the wrong side.

          Agreement does not prove that all is right. An invoice may be left out, or posted to the wrong account.
        plain:
          - A trial balance lists the balance of every general ledger account, in two columns.
          - Debits are expenses, assets and drawings. Sales returns and discounts allowed are debits too.
          - Credits are liabilities, income and capital. Purchases returns and discounts received are credits too.
          - Every entry had two equal sides, so the columns should agree.
          - If they do not, find the difference. Look for a missing balance of that size, or for half of it on the wrong side.
          - Agreement does not prove that all is right. An invoice may be left out, or posted to the wrong account.
        anotherWay: After a wash, you count your socks and get an even number. That is a good sign. But a whole pair could still be missing, or be in the wrong drawer. A trial balance finds only the odd socks.
      - type: diagram
        diagram:
          kind: table
          title: Trial balance
          rows:
            - Account | Debit | Credit
            - Bank | £900 | -
            - Purchases | £600 | -
            - Sales | - | £1,000
            - Capital | - | £500
            - Totals | £1,500 | £1,500
        caption: The two columns agree.
      - type: example
        heading: Out by £160
        situation: Sue's debits total £4,920, and her credits total £5,080.
        steps:
          - The difference is £5,080 − £4,920 = £160.
          - 'No balance is £160, so she halves it: £160 ÷ 2 = £80.'
          - Drawings of £80 are in the credit column. They should be a debit.
        result: She moves them. Both columns now total £5,000.
      - type: question
        questionIds: [q3, q4, totals, wrong-side]
      - type: recap
        points:
          - Use DEAD and CLIC to choose the column.
          - A balance on the wrong side causes twice the difference.
          - Some errors do not show.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put the steps for balancing an account in order.
    items:
      - Add up each side
      - Find the difference
      - Enter the balance carried down
      - Enter the balance brought down
    explanation: Carry it down, and then bring it down.
    hints: [Add each side first., You need totals to find a gap., The next period comes last.]
  - id: q2
    type: gaps
    difficulty: 2
    prompt: An account's balance carried down is on the credit side.
    text: The [debits|credits] were larger, so it has a [debit|credit] balance.
    misconception: cd-side
    explanation: It is brought down on the larger side.
    hints:
      - Add each side first.
      - Find which side is larger.
      - The gap is filled on the smaller side, and brought down on the larger one.
  - id: q3
    type: sort
    difficulty: 2
    prompt: Which column does each balance go in?
    groups:
      Debit: [Receivables control, Sales returns, Drawings]
      Credit: [An overdraft, Discounts received, Capital]
    explanation: Returns sit opposite to the account that they reduce.
    hints:
      - Decide what kind of account each one is.
      - Use DEAD and CLIC.
      - Sales are a credit, so think what reduces them.
  - id: q4
    type: sort
    difficulty: 3
    prompt: Would a trial balance show each error?
    groups:
      It would show: [Only the debit was entered, An account was added up wrongly]
      It would not show: [An invoice was left out completely, Rent was debited to Wages]
    misconception: agrees-means-right
    explanation: It finds only unequal debits and credits.
    hints:
      - Decide what kind of account each one is.
      - Think of the socks.
      - Are the two sides still equal?
templates:
  - id: gap
    difficulty: 1
    let: x = 400..900 by 50; y = 110..390 by 20; z = 120..380 by 20
    prompt: What is the balance of this account?
    diagram:
      kind: table
      title: Bank account
      rows:
        - Debit | Amount | Credit | Amount
        - Capital | £$x | Rent | £$z
        - Sales | £$y | - | -
    unit: £
    marks: 2
    working:
      - Add the debits: dr = £x + y
      - Take off the credit: dr - z
    mistakes:
      - dr + z: Find the difference between the sides.
      - dr: That is the total of one side.
  - id: supplier
    type: parts
    difficulty: 2
    let: x = 500..950 by 50; y = 132..396 by 24; p = 200..450 by 50; cn = 24..96 by 12
    prompt: Balance this supplier's account.
    diagram:
      kind: table
      title: Reed Ltd
      rows:
        - Debit | Amount | Credit | Amount
        - Bank | £$p | Balance brought down | £$x
        - Returns | £$cn | Invoice | £$y
    working:
      - Add the right side: cr = £x + y
      - Add the left side: dr = £p + cn
      - Find the difference: bal = £cr - dr
    parts:
      - prompt: What total goes at the foot of both sides?
        answer: cr
        unit: £
      - type: gaps
        prompt: Where does the balance carried down go?
        text: On the [debit|credit] side.
      - prompt: How much is the balance?
        answer: bal
        unit: £
        marks: 2
  - id: customer
    type: gaps
    difficulty: 2
    pool: sealed
    let: x = 300..600 by 50; y = 120..360 by 40; p = 110..290 by 20
    prompt: A customer's account has debits of £$x and £$y, and a credit of £$p.
    text: The balance is [$(x + y - p)] pounds. It is brought down on the [debit|credit] side.
    hints:
      - Add each side first.
      - Find which side is larger.
      - The gap is filled on the smaller side, and brought down on the larger one.
    explanation: The debits are larger, so the difference is a debit balance.
  - id: totals
    type: parts
    difficulty: 3
    let: bank = 800..2400 by 200; buy = 3100..4900 by 300; draw = 450..950 by 100; sales = 2500..3500 by 250; pay = 220..580 by 40
    prompt: These are all the balances except Capital. The trial balance agrees.
    diagram:
      kind: table
      title: Balances
      rows:
        - Account | Amount
        - Money in the bank | £$bank
        - Sales | £$sales
        - Purchases | £$buy
        - Payables control | £$pay
        - Drawings | £$draw
    working:
      - Add the debits: dr = £bank + buy + draw
      - Add the credits that you know: cr = £sales + pay
      - Find the gap: cap = £dr - cr
    parts:
      - prompt: Total the debit column.
        answer: dr
        unit: £
        marks: 2
      - prompt: Total the credits that are listed.
        answer: cr
        unit: £
      - prompt: Find the capital.
        answer: cap
        unit: £
        carry: a - b
  - id: wrong-side
    difficulty: 2
    let: x = 45..195 by 10; total = 4000..9000 by 500; dr = total - x; cr = total + x
    prompt: Debits total £$dr and credits total £$cr. One balance is in the wrong column. How much is that balance?
    unit: £
    marks: 2
    working:
      - Find the difference: gap = £cr - dr
      - Halve it: gap / 2
    mistakes:
      - gap: Moving a balance changes both columns, so halve the difference.
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 2
    prompt: A loan account has a credit of £5,000 and debits of £400 and £400. It is balanced on 31 May.
    text: The balance brought down is [4200] pounds, on the [credit|debit] side. It is dated [1 June|31 May|1 May].
    misconception: cd-side
    explanation: It starts the next period.
    hints:
      - Add each side first.
      - Find which side is larger.
      - The gap is filled on the smaller side, and brought down on the larger one.
  - id: s2
    type: sort
    difficulty: 1
    prompt: Which column of the trial balance?
    groups:
      Debit: [Wages, Vehicles, Discounts allowed]
      Credit: [Sales, Loan, Purchases returns]
    explanation: Use DEAD and CLIC.
    hints:
      - Decide what kind of account each one is.
      - Use DEAD and CLIC.
      - A trial balance finds only errors that leave the two sides unequal.
  - id: s3
    type: chooseSeveral
    difficulty: 3
    prompt: A trial balance agrees. Which errors could still be there? Choose all that apply.
    options:
      - An invoice was posted twice in full
      - None at all: agrees-means-right
      - One entry has a debit and no credit: That would make the columns differ.
      - A sale was never recorded
      - Fuel was debited to Rent
    explanation: These errors keep both sides equal.
    hints:
      - Decide what kind of account each one is.
      - Use DEAD and CLIC.
      - A trial balance finds only errors that leave the two sides unequal.
  - id: s4
    type: gaps
    difficulty: 2
    prompt: The only balances are £700 in the bank, Rent £300, Sales £600 and Capital. Type the numbers.
    text: Each column totals [1000] pounds. Capital is [400] pounds.
    explanation: The debits are 700 + 300. Capital fills the gap.
    hints:
      - Decide what kind of account each one is.
      - Use DEAD and CLIC.
      - A trial balance finds only errors that leave the two sides unequal.
