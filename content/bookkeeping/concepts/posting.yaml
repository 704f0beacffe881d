label: Post to the ledgers
summary: Move totals from the day books and the cash book into the general ledger and each customer's or supplier's account.
builds: [bookkeeping]
requires: [double-entry, day-books, cash-book]
related: [balancing]
glossary:
  - word: Post
    meaning: Copy an amount into a ledger account.
  - word: General ledger
    meaning: The accounts in which the double entry is made.
  - word: Control account
    meaning: One account that shows the total for all customers, or for all suppliers.
  - word: Receivables ledger
    meaning: A separate account for each credit customer.
  - word: Payables ledger
    meaning: A separate account for each credit supplier.
misconceptions:
  - id: gross-to-sales
    name: Posting the total to Sales or Purchases
    repair: Sales and Purchases take the net amount. The control account takes the total, because that is what is owed.
  - id: same-side
    name: Posting to the same side as the cash book
    repair: The cash book is already one half of the entry. The other account takes the opposite side.
lessons:
  - id: from-day-books
    title: From the day books
    askedAs: transfer totals, which ledger
    blocks:
      - type: explanation
        heading: Three totals, three accounts
        text: |-
          To **post** is to copy a total into the **general ledger**, where the double entry is made.

          There, **Receivables control** shows what all customers owe. **Payables control** shows what is owed to all suppliers. Their full names include the word "ledger".

          - **Sales day book:** debit Receivables control with the total. Credit Sales with the net, and credit VAT.
          - **Purchases day book:** credit Payables control with the total. Debit Purchases with the net, and debit VAT.

          **Credit notes reverse the sides.** For customers, debit Sales returns or Discounts allowed, debit VAT and credit Receivables control.

          For suppliers, debit Payables control. Credit Purchases returns or Discounts received, and credit VAT.

          Each customer and supplier also has their own account, outside the double entry. It uses the same side as its control account.
        plain:
          - To post is to copy a total into the general ledger, where the double entry is made.
          - There, Receivables control shows what all customers owe. Payables control shows what is owed to all suppliers. Their full names include the word "ledger".
          - 'Sales day book: debit Receivables control with the total. Credit Sales with the net, and credit VAT.'
          - 'Purchases day book: credit Payables control with the total. Debit Purchases with the net, and debit VAT.'
          - Credit notes reverse the sides. For customers, debit Sales returns or Discounts allowed, debit VAT and credit Receivables control.
          - For suppliers, debit Payables control. Credit Purchases returns or Discounts received, and credit VAT.
          - Each customer and supplier also has their own account, outside the double entry. It uses the same side as its control account.
        anotherWay: A customer owes you one amount, but it has two owners. Most is yours, and some is the tax office's. So one debit for the whole debt is matched by two credits, one for each owner.
      - type: diagram
        diagram:
          kind: table
          title: Posting a sales day book
          rows:
            - Account | Debit | Credit
            - Receivables control | £600 | -
            - Sales | - | £500
            - VAT | - | £100
        caption: One debit equals the two credits.
      - type: example
        heading: The month's purchases
        situation: A purchases day book shows net £800, VAT £160 and total £960.
        steps:
          - Purchases is an expense, so debit it with £800.
          - The VAT can be claimed back, so debit VAT with £160.
          - The suppliers are owed it all, so credit Payables control with £960.
        result: 'The debits equal the credit: £800 + £160 = £960.'
      - type: question
        questionIds: [q1, q2, sides, reverse]
      - type: recap
        points:
          - The control account takes the total.
          - VAT goes on the same side as the net.
          - Credit notes reverse the sides.
  - id: from-cash-book
    title: From the cash book
    askedAs: receipts, payments, other entry
    blocks:
      - type: explanation
        heading: Half is done already
        text: |-
          In most businesses, the cash book **is** the Bank account. So one half of each entry is already made.

          You post only the **analysis columns**, to the **opposite** side.

          - **Receipts** are debits in the cash book. So credit Sales, VAT, Receivables control or Capital.
          - **Payments** are credits in the cash book. So debit the expense, VAT, Payables control or Drawings.

          The petty cash book works in the same way.

          Update each customer's or supplier's own account too.

          Some firms use the cash book only as a list. They must also post its totals to a Bank account.
        plain:
          - In most businesses, the cash book is the Bank account. So one half of each entry is already made.
          - You post only the analysis columns, to the opposite side.
          - Receipts are debits in the cash book. So credit Sales, VAT, Receivables control or Capital.
          - Payments are credits in the cash book. So debit the expense, VAT, Payables control or Drawings.
          - The petty cash book works in the same way.
          - Update each customer's or supplier's own account too.
          - Some firms use the cash book only as a list. They must also post its totals to a Bank account.
        anotherWay: Think of a see-saw with one child already on it. The cash book has put the weight on one end. Your job is to put the same weight on the other end, even if it comes in several pieces.
      - type: diagram
        diagram:
          kind: table
          title: Posting receipts of £480
          rows:
            - Account | Debit | Credit
            - Cash book (done) | £480 | -
            - Sales | - | £100
            - VAT | - | £20
            - Receivables control | - | £360
        caption: The three credits add up to the debit that is already there.
      - type: example
        heading: Posting the payments
        situation: The credit side of a cash book totals £330. It shows Stationery £75, VAT £15 and Payables £240.
        steps:
          - The £330 credit is already in the cash book.
          - Debit Stationery with £75, and VAT with £15.
          - Debit Payables control with £240.
        result: The debits total £330, so the entry is complete.
      - type: question
        questionIds: [q3, q4, other-half, control]
      - type: recap
        points:
          - The cash book is one half of the entry.
          - Post receipts as credits.
          - Post payments as debits.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each total of the sales day book to its account.
    pairs:
      - Total: Receivables control
      - Net: Sales
      - Tax: VAT
    misconception: gross-to-sales
    explanation: Customers owe the total, but only the net is income.
    hints:
      - Start with the control account.
      - What do customers have to pay?
      - Which part does the business earn?
  - id: q2
    type: sort
    difficulty: 3
    prompt: Which side of a customer's own account does each go on?
    groups:
      Debit: [An invoice]
      Credit: [A credit note for returns, A payment received, A discount allowed]
    explanation: Only an invoice increases the debt.
    hints:
      - Start with the control account.
      - A customer's debt is an asset.
      - Does each one make it larger or smaller?
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Wages are on the credit side of the cash book. What goes in the Wages account?
    options:
      - A credit: same-side
      - Both a debit and a credit: The credit is already in the cash book.
      - A debit
      - Nothing: The entry needs its other half.
    explanation: The expense grows, so it is a debit.
    hints:
      - Find which side of the cash book it is on.
      - The other account takes the opposite side.
      - Receipts are posted as credits, and payments as debits.
  - id: q4
    type: sort
    difficulty: 2
    prompt: How is each cash book column posted?
    groups:
      As a debit: [Rent paid, Paid to suppliers]
      As a credit: [Cash sales, Received from customers]
    misconception: same-side
    explanation: Each goes opposite to its side of the cash book.
    hints:
      - Find which side of the cash book it is on.
      - The other account takes the opposite side.
      - Receipts are posted as credits, and payments as debits.
templates:
  - id: sides
    type: gaps
    difficulty: 1
    rows: |
      book | control | side | other
      sales | Receivables | debit | credit
      purchases | Payables | credit | debit
    let: net = 400..2400 by 100
    prompt: The $book day book shows net £$net, VAT £$(net / 5) and total £$(net * 1.2). Post it.
    text: $control control takes a [$side|$other]. $Book takes a [$other|$side] of [$plain(net)] pounds. VAT takes a [$other|$side].
    hints:
      - Start with the control account.
      - Ask whether the debt grows or shrinks.
      - The net and the VAT both go on the side opposite to the control account.
    marks: 4
    explanation: The control account takes the total as a $side. The net and the VAT are each a $other.
  - id: reverse
    type: gaps
    difficulty: 3
    rows: |
      book | control | wrong | side | other
      sales returns | Receivables | Payables | credit | debit
      purchases returns | Payables | Receivables | debit | credit
      discounts allowed | Receivables | Payables | credit | debit
      discounts received | Payables | Receivables | debit | credit
    let: net = 30..190 by 20
    prompt: The $book day book shows net £$net and VAT £$(net / 5). Post it.
    text: The [$control|$wrong] control account takes a [$side|$other] of [$(net * 1.2)] pounds. The $book account takes a [$other|$side].
    hints:
      - Start with the control account.
      - Ask whether the debt grows or shrinks.
      - The net and the VAT both go on the side opposite to the control account.
    marks: 4
    explanation: The debt falls by the total, so $control control takes a $side. The net and the VAT are each a $other.
  - id: other-half
    type: gaps
    difficulty: 2
    rows: |
      event | where | acc | side | x | y
      a receipt from a credit customer | debit | Receivables control | credit | Sales | Payables control
      a payment to a credit supplier | credit | Payables control | debit | Purchases | Receivables control
      money paid in by the owner | debit | Capital | credit | Sales | Drawings
      money taken by the owner | credit | Drawings | debit | Wages | Sales
      a loan repayment | credit | Loan | debit | Capital | Purchases
    let: v = 150..900 by 150
    prompt: The cash book is part of the double entry. It shows £$v for $event. Complete the entry.
    text: Post a [$side|$where] to [$acc|$x|$y].
    hints:
      - Find which side of the cash book it is on.
      - The other account takes the opposite side.
      - Receipts are posted as credits, and payments as debits.
    marks: 2
    explanation: It is a $where in the cash book, so $acc takes a $side.
  - id: control
    difficulty: 3
    let: open = 1000..3000 by 250; sold = 2400..6000 by 600; got = 1500..2900 by 200; back = 60..240 by 60
    prompt: Post these to Receivables control. All include any VAT. How much do customers now owe?
    diagram:
      kind: table
      title: This month
      rows:
        - Item | Amount
        - Owed at the start | £$open
        - Sales day book | £$sold
        - Sales returns day book | £$back
        - Received from customers | £$got
    unit: £
    marks: 3
    working:
      - Add the debits: dr = £open + sold
      - Add the credits: cr = £back + got
      - Take the credits from the debits: dr - cr
    mistakes:
      - dr - got + back: Returns reduce what customers owe.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 2
    prompt: Sort the postings from the sales and purchases day books.
    groups:
      Debit: [Receivables control, Purchases, VAT on purchases]
      Credit: [Payables control, Sales, VAT on sales]
    explanation: VAT follows the net amount.
    hints:
      - Start with the control account.
      - Ask whether the debt grows or shrinks.
      - The net and the VAT both go on the side opposite to the control account.
  - id: s2
    type: gaps
    difficulty: 2
    prompt: Credit sales are £700 plus VAT at 20%. Type the numbers.
    text: Debit Receivables control with [840] pounds. Credit Sales with [700] pounds.
    misconception: gross-to-sales
    explanation: The other £140 is credited to VAT.
    hints:
      - Start with the control account.
      - Ask whether the debt grows or shrinks.
      - The net and the VAT both go on the side opposite to the control account.
  - id: s3
    type: sort
    difficulty: 3
    prompt: Which side of Payables control does each go on?
    groups:
      Debit: [Purchases returns, Discounts received, Payments to suppliers]
      Credit: [Credit purchases, The amount owed at the start]
    explanation: Debits reduce a liability.
    hints:
      - Start with the control account.
      - Ask whether the debt grows or shrinks.
      - The net and the VAT both go on the side opposite to the control account.
  - id: s4
    type: gaps
    difficulty: 1
    prompt: The cash book shows a cash sale of £240, including VAT at 20%.
    text: Post a [credit|debit] of [200] pounds to Sales, and [40] pounds to VAT.
    explanation: The debit is already in the cash book.
    hints:
      - Find which side of the cash book it is on.
      - The other account takes the opposite side.
      - Receipts are posted as credits, and payments as debits.
  - id: s5
    type: match
    difficulty: 2
    prompt: Match each cash book item to its posting.
    pairs:
      - A credit customer pays: Credit Receivables control
      - A credit supplier is paid: Debit Payables control
      - A loan is received: Credit Loan
      - A van is bought: Debit Vehicles
    explanation: Use the side opposite to the cash book.
    hints:
      - Find which side of the cash book it is on.
      - The other account takes the opposite side.
      - Receipts are posted as credits, and payments as debits.
  - id: s6
    type: gaps
    difficulty: 3
    prompt: The petty cash book is part of the double entry. It shows £18 paid for pens, including VAT at 20%.
    text: Post a [debit|credit] of [15] pounds to Stationery, and a [debit|credit] to VAT.
    explanation: The credit is already in the petty cash book.
    hints:
      - Find which side of the cash book it is on.
      - The other account takes the opposite side.
      - Receipts are posted as credits, and payments as debits.
  - id: s7
    type: sort
    difficulty: 2
    prompt: A credit sale and a credit purchase are posted from the daybooks. Sort the entries by the side that they take.
    groups:
      Debit:
        - Receivables ledger control, for the sale
        - Purchases
        - VAT on the purchase
      Credit:
        - Sales
        - VAT on the sale
        - Payables ledger control, for the purchase
    explanation: VAT goes on the same side as the net. The control account takes the total, on the other side.
  - id: s8
    type: gaps
    difficulty: 3
    prompt: Complete the posting of a credit note that was sent to a customer.
    text: Sales returns takes the [net|total|VAT] as a [debit|credit]. The control account takes the [total|net|VAT] on the other side.
    explanation: A credit note reverses a sale. The net and the VAT are debits, and the control account is credited with the total.
