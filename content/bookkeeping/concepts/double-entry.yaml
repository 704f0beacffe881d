label: Make double entries
summary: Choose the account to debit and the account to credit for cash and credit transactions.
builds: [bookkeeping]
requires: [equation]
related: [posting]
glossary:
  - word: Account
    meaning: A record of one kind of thing, such as rent or the bank.
  - word: Ledger
    meaning: A set of accounts.
  - word: Debit
    meaning: An entry on the left of an account.
  - word: Credit
    meaning: An entry on the right of an account.
  - word: Purchases
    meaning: Goods that are bought to sell again.
  - word: DEAD CLIC
    meaning: 'A way to remember which side increases an account. Debit: Expenses, Assets, Drawings. Credit: Liabilities, Income, Capital.'
  - word: PEARLS
    meaning: A way to remember the sides. Purchases, Expenses and Assets are debits. Revenue, Liabilities and Sales are credits.
  - word: Journal
    meaning: The record of entries that have no other day book, such as corrections.
misconceptions:
  - id: bank-backwards
    name: Money into the bank is a credit
    repair: A bank statement shows the bank's view. In your own books, money in is a debit, because your asset grows.
  - id: wait-for-cash
    name: Nothing is recorded until money moves
    repair: A credit sale or purchase is recorded from its invoice. The payment is a second transaction.
lessons:
  - id: debit-credit
    title: Debits and credits
    askedAs: which side, wrong side, left or right, why the bank is a debit, backwards, why twice
    blocks:
      - type: explanation
        heading: Left and right
        text: |-
          Each kind of thing has its own **account**, with two sides. **Debit** means left. **Credit** means right. Neither means good or bad.

          Every transaction has a debit and an equal credit. This is **double entry**.

          - A **debit** increases expenses, assets and drawings. The four first letters spell DEAD.
          - A **credit** increases liabilities, income and capital. The four first letters spell CLIC.

          To decrease an account, use the other side.

          Start with the bank. **Money in is a debit. Money out is a credit.** The other account takes the opposite side.

          A bank statement looks reversed, because it shows the bank's own view.
        plain:
          - Each kind of thing has its own account, with two sides. Debit means left. Credit means right. Neither means good or bad.
          - Every transaction has a debit and an equal credit. This is double entry.
          - A debit increases expenses, assets and drawings. The four first letters spell DEAD.
          - A credit increases liabilities, income and capital. The four first letters spell CLIC.
          - To decrease an account, use the other side.
          - Start with the bank. Money in is a debit. Money out is a credit. The other account takes the opposite side.
          - A bank statement looks reversed, because it shows the bank's own view.
        anotherWay: Money always travels from somewhere to somewhere. Credit where it comes from, and debit where it goes. Rent money comes from the bank, so credit Bank. It goes to rent, so debit Rent.
      - type: diagram
        diagram:
          kind: comparison
          title: Which side increases it?
          columns:
            - heading: Debit (left)
              tone: cool
              points: [Expenses, Assets, Drawings]
            - heading: Credit (right)
              tone: good
              points: [Liabilities, Income, Capital]
        caption: Read down each column, with its heading, to spell DEAD and CLIC.
      - type: example
        heading: Paying the rent
        situation: A salon pays £400 rent from its bank account.
        steps:
          - The two accounts are Bank and Rent.
          - Money goes out, so credit Bank with £400.
          - Rent is an expense that has grown, so debit Rent with £400.
        result: There is one debit and one equal credit.
        diagram:
          kind: table
          title: The entry
          rows:
            - Account | Debit | Credit
            - Rent | £400 | -
            - Bank | - | £400
      - type: question
        questionIds: [q1, q2, paid, funded]
      - type: recap
        points:
          - Debit is left, and credit is right.
          - Use DEAD and CLIC for increases.
          - Money into the bank is a debit.
  - id: on-credit
    title: Buying and selling on credit
    askedAs: customer owes, pay later, supplier
    blocks:
      - type: explanation
        heading: Two transactions, not one
        text: |-
          A credit sale is recorded when you send the invoice. No money has moved, so Bank is not used.

          - **Sell on credit:** debit Receivables, and credit Sales.
          - **The customer pays:** debit Bank, and credit Receivables.

          Buying works in the same way. **Purchases** means goods to sell again. A van or a desk has its own asset account.

          - **Buy on credit:** debit Purchases, and credit Payables.
          - **You pay the supplier:** debit Payables, and credit Bank.

          Do not record the sale or purchase again when it is paid. That would count it twice.
        plain:
          - A credit sale is recorded when you send the invoice. No money has moved, so Bank is not used.
          - 'Sell on credit: debit Receivables, and credit Sales.'
          - 'The customer pays: debit Bank, and credit Receivables.'
          - Buying works in the same way. Purchases means goods to sell again. A van or a desk has its own asset account.
          - 'Buy on credit: debit Purchases, and credit Payables.'
          - 'You pay the supplier: debit Payables, and credit Bank.'
          - Do not record the sale or purchase again when it is paid. That would count it twice.
        anotherWay: Think of Receivables as a box of IOUs. When you sell on credit, an IOU goes into the box. When the customer pays, you take the IOU out and put money in the bank. There was only ever one sale.
      - type: diagram
        diagram:
          kind: table
          title: Four entries
          rows:
            - Event | Debit | Credit
            - Sell on credit | Receivables | Sales
            - Customer pays | Bank | Receivables
            - Buy on credit | Purchases | Payables
            - Pay supplier | Payables | Bank
        caption: Bank appears only when money moves.
      - type: example
        heading: Sold in May, paid in June
        situation: A printer sells £250 of leaflets on credit in May. The customer pays in June.
        steps:
          - In May, debit Receivables and credit Sales with £250.
          - In June, debit Bank and credit Receivables with £250.
          - Receivables now has £250 on each side, so nothing is owed.
        result: The books show one sale of £250, and £250 in the bank.
      - type: question
        questionIds: [q3, q4, credit-entry, month]
      - type: recap
        points:
          - Record a credit sale or purchase from its invoice.
          - The payment clears the debt.
          - Purchases are goods to sell again.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Which side increases each account?
    groups:
      Debit: [Wages, Vans, Drawings]
      Credit: [Sales, Loan, Capital]
    explanation: Debits increase expenses, assets and drawings.
    hints: [Name the two accounts first., Decide what kind of account each is., Use DEAD and CLIC.]
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A shop pays £90 of takings into its bank. What is the entry in its Bank account?
    options:
      - A debit, because an asset has grown
      - A credit, as on a bank statement: bank-backwards
      - A credit, as it is good news for the shop: The sides do not mean good and bad.
      - No entry: The bank balance has changed.
    explanation: Money in is a debit in your own books.
    hints:
      - Name the two accounts first.
      - What kind of account is Bank?
      - Use DEAD and CLIC.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: You send an invoice today. The customer will pay next month. When is the sale recorded?
    options:
      - When the money arrives: wait-for-cash
      - Today
      - On both of those dates: That would count it twice.
      - At the year end: Records are kept up as you go.
    explanation: The invoice creates the sale and the debt.
    hints:
      - Ask whether any money has moved yet.
      - Think of the box of IOUs.
      - When does the customer begin to owe?
  - id: q4
    type: chooseSeveral
    difficulty: 2
    prompt: A bike shop buys these. Which go in Purchases? Choose all that apply.
    options:
      - Bikes to sell
      - A till for the counter: That is an asset to use.
      - A van for deliveries: That is an asset to use.
      - Helmets to sell
    explanation: Purchases are goods for resale.
    hints:
      - Ask whether any money has moved yet.
      - Ask why the shop bought each one.
      - Will a customer take it home?
templates:
  - id: paid
    type: gaps
    difficulty: 1
    rows: |
      event | dr | cr | x
      pays wages | Wages | Bank | Sales
      pays for insurance | Insurance | Bank | Capital
      makes a cash sale | Bank | Sales | Purchases
      pays rent | Rent | Bank | Loan
      pays for fuel | Fuel | Bank | Sales
    let: v = 120..480 by 40
    prompt: A business $event. The amount is £$v, through the bank. Ignore VAT.
    text: Debit [$dr|$cr|$x]. Credit [$cr|$dr|$x].
    hints:
      - Name the two accounts first.
      - Ask whether money goes into the bank or out of it.
      - Money in is a debit to Bank. The other account takes the opposite side.
    marks: 2
    explanation: Debit $dr and credit $cr. Money into the bank is a debit, and money out is a credit.
  - id: funded
    type: gaps
    difficulty: 2
    rows: |
      event | dr | cr | x | y
      The owner pays in savings | Bank | Capital | Sales | Drawings
      The owner takes money for a holiday | Drawings | Bank | Wages | Sales
      A loan is received | Bank | Loan | Sales | Capital
      Part of a loan is repaid | Loan | Bank | Drawings | Purchases
      A machine is bought to use | Machinery | Bank | Purchases | Capital
    let: v = 500..3000 by 500
    prompt: $event. The amount is £$v, through the bank. Ignore VAT.
    text: Debit [$dr|$cr|$x|$y]. Credit [$cr|$dr|$x|$y].
    hints:
      - Name the two accounts first.
      - Ask whether money goes into the bank or out of it.
      - Money in is a debit to Bank. The other account takes the opposite side.
    marks: 2
    explanation: Debit $dr and credit $cr. Decide the side for Bank first.
  - id: credit-entry
    type: gaps
    difficulty: 2
    rows: |
      event | dr | cr | x | y
      sells goods on credit | Receivables | Sales | Bank | Payables
      buys goods on credit to sell again | Purchases | Payables | Bank | Receivables
      is paid by a credit customer | Bank | Receivables | Sales | Payables
      pays a credit supplier | Payables | Bank | Purchases | Receivables
    let: v = 150..950 by 100
    prompt: A business $event. The amount is £$v. Ignore VAT.
    text: Debit [$dr|$cr|$x|$y]. Credit [$cr|$dr|$x|$y].
    hints:
      - Ask whether any money has moved yet.
      - Decide whether a debt is being made or cleared.
      - Customers' debts are an asset. Debts to suppliers are a liability.
    marks: 2
    explanation: Debit $dr and credit $cr. Bank is used only when money moves.
  - id: month
    type: parts
    difficulty: 3
    let: one = 400..900 by 50; two = 120..380 by 20; got = 110..350 by 30
    prompt: A new business sells goods for £$one on credit, and others for £$two in cash. The credit customer then pays £$got. All money is banked. Ignore VAT.
    working:
      - Add both sales: sold = £one + two
      - Add the money received: bank = £two + got
      - Take the payment from the debt: owed = £one - got
    parts:
      - prompt: What is the total credited to Sales?
        answer: sold
        unit: £
      - prompt: What is the total debited to Bank?
        answer: bank
        unit: £
      - prompt: How much is left in Receivables?
        answer: owed
        unit: £
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Which side of the Bank account does each go on?
    groups:
      Debit: [A cash sale, A loan received, Capital paid in]
      Credit: [Wages paid, Drawings]
    misconception: bank-backwards
    explanation: Money in is a debit.
    hints:
      - Name the two accounts first.
      - Ask whether money goes into the bank or out of it.
      - Money in is a debit to Bank. The other account takes the opposite side.
  - id: s2
    type: gaps
    difficulty: 2
    prompt: A business pays a £75 phone bill from the bank.
    text: Debit [Telephone]. Credit [Bank].
    bank: [Sales, Capital, Drawings]
    explanation: The expense grows, and the asset falls.
    hints:
      - Name the two accounts first.
      - Ask whether money goes into the bank or out of it.
      - Money in is a debit to Bank. The other account takes the opposite side.
  - id: s3
    type: sort
    difficulty: 3
    prompt: Does each change need a debit or a credit?
    groups:
      Debit: [An asset increases, A liability decreases, An expense increases]
      Credit: [An asset decreases, Income increases]
    explanation: A decrease uses the opposite side.
    hints:
      - Name the two accounts first.
      - Ask whether money goes into the bank or out of it.
      - Money in is a debit to Bank. The other account takes the opposite side.
  - id: s4
    type: match
    difficulty: 2
    prompt: Match each event to its entry.
    pairs:
      - A credit sale: Debit Receivables, credit Sales
      - A cash sale: Debit Bank, credit Sales
      - A credit purchase: Debit Purchases, credit Payables
      - Paying a credit supplier: Debit Payables, credit Bank
    explanation: Ask whether money has moved.
    hints:
      - Ask whether any money has moved yet.
      - Decide whether a debt is being made or cleared.
      - Customers' debts are an asset. Debts to suppliers are a liability.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: A customer pays last month's invoice by bank transfer.
    text: Debit [Bank]. Credit [Receivables].
    bank: [Sales, Payables, Purchases]
    explanation: The sale was recorded last month.
    hints:
      - Ask whether any money has moved yet.
      - Decide whether a debt is being made or cleared.
      - Customers' debts are an asset. Debts to suppliers are a liability.
  - id: s6
    type: gaps
    difficulty: 3
    prompt: A café buys an oven to use, and pays from the bank.
    text: Debit [Equipment]. Credit [Bank].
    bank: [Purchases, Payables, Capital]
    explanation: An oven is an asset, and is not for resale.
    hints:
      - Ask whether any money has moved yet.
      - Decide whether a debt is being made or cleared.
      - Customers' debts are an asset. Debts to suppliers are a liability.
