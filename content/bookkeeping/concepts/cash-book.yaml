label: Keep the cash book
summary: Enter and analyse receipts and payments, find the balance and set up recurring entries.
builds: [bookkeeping, accounting-software, handle-cash]
requires: [double-entry, vat, day-books]
related: [petty-cash, posting]
glossary:
  - word: Cash book
    meaning: The record of money received and paid.
  - word: Receipt
    meaning: Money that comes in.
  - word: Balance
    meaning: The amount in an account at one moment.
  - word: Overdrawn
    meaning: Owing money to the bank.
  - word: Standing order
    meaning: A fixed, regular payment that the payer sets up.
  - word: Direct debit
    meaning: A payment that the receiver collects, with permission.
  - word: Recurring entry
    meaning: An entry that software repeats for you.
  - word: Bacs
    meaning: A system for payments between UK banks. It takes three working days.
  - word: Bank reconciliation
    meaning: Checking the cash book against the bank statement, and explaining each difference.
misconceptions:
  - id: vat-twice
    name: Recording VAT again when an invoice is paid
    repair: The VAT was recorded from the invoice, in the day book. The whole payment goes to receivables or payables.
  - id: forget-opening
    name: Leaving out the opening balance
    repair: Start with what was there already. Then add receipts and take off payments.
lessons:
  - id: analyse
    title: Money in and money out
    askedAs: which side, bank column
    blocks:
      - type: explanation
        heading: Two sides, with columns
        text: |-
          The **cash book** records money. **Receipts** go on the debit side. **Payments** go on the credit side.

          Enter the full amount in the **Bank** column, or in the **Cash** column for notes and coins.

          Then **analyse** it, to show what it was for.

          For a **cash sale or purchase**, split it into VAT and net. This is the first time that it has been recorded.

          When a **credit customer** pays, put it all under Receivables. When you pay a **credit supplier**, put it all under Payables.

          Those payments show **no VAT**, because the day book has already recorded it.
        plain:
          - The cash book records money. Receipts go on the debit side. Payments go on the credit side.
          - Enter the full amount in the Bank column, or in the Cash column for notes and coins.
          - Then analyse it, to show what it was for.
          - For a cash sale or purchase, split it into VAT and net. This is the first time that it has been recorded.
          - When a credit customer pays, put it all under Receivables. When you pay a credit supplier, put it all under Payables.
          - Those payments show no VAT, because the day book has already recorded it.
        anotherWay: VAT is counted once, at the first record of a sale. For a sale at the till, the first record is the cash book. For a credit sale, it was the invoice. The later payment is only a debt being cleared.
      - type: diagram
        diagram:
          kind: table
          title: Cash book receipts
          rows:
            - From | Bank | VAT | Sales | Receivables
            - Cash sale | £120 | £20 | £100 | -
            - Ash Ltd | £360 | - | - | £360
            - Totals | £480 | £20 | £100 | £360
        caption: The analysis columns add up to the Bank column.
      - type: example
        heading: Two payments
        situation: Eve pays £90 by card for stationery, including VAT. She also pays £240 to a credit supplier.
        steps:
          - Both go on the credit side, in the Bank column.
          - The stationery is a cash purchase. Its VAT is £90 ÷ 6 = £15, and its net is £75.
          - The £240 all goes under Payables.
        result: 'The columns agree: £15 + £75 + £240 = £330.'
      - type: question
        questionIds: [q1, q2, columns, payment]
      - type: recap
        points:
          - Receipts are debits, and payments are credits.
          - Split VAT out of cash sales and purchases.
          - Show no VAT when an invoice is paid.
  - id: balance
    title: The balance, and regular payments
    askedAs: overdraft, standing order or direct debit
    blocks:
      - type: explanation
        heading: What is left, and what repeats
        text: |-
          **Opening balance + receipts − payments = closing balance.**

          Money in the bank is a **debit balance**. If payments take it below zero, it is **overdrawn**. That is a **credit balance**.

          Some payments repeat. With a **standing order**, you tell your bank to pay a fixed amount. With a **direct debit**, the receiver collects it, and it can vary.

          Software can record these as a **recurring entry**. Give it the account, the amount, how often, the start date and the number of payments.

          Enter the amount of **one** payment, with its VAT rate.

          Check it with care. One mistake will repeat every time.
        plain:
          - Opening balance + receipts − payments = closing balance.
          - Money in the bank is a debit balance. If payments take it below zero, it is overdrawn. That is a credit balance.
          - Some payments repeat. With a standing order, you tell your bank to pay a fixed amount. With a direct debit, the receiver collects it, and it can vary.
          - Software can record these as a recurring entry. Give it the account, the amount, how often, the start date and the number of payments.
          - Enter the amount of one payment, with its VAT rate.
          - Check it with care. One mistake will repeat every time.
        anotherWay: A recurring entry is like a repeating alarm. You set the time and the days once, and it does the rest. If you set it wrongly, it is wrong every morning until you change it.
      - type: diagram
        diagram:
          kind: table
          title: A recurring entry
          rows:
            - Field | Entry
            - Account | Insurance
            - Amount | £80
            - How often | Monthly
            - First payment | 1 March
            - Number of payments | 6
            - VAT | None
        caption: March is the first payment, so the sixth is in August.
      - type: example
        heading: Below zero
        situation: Tom starts the week with £200 in the bank. He receives £500 and pays out £850.
        steps:
          - 'Add the receipts: £200 + £500 = £700.'
          - 'The payments are larger: £850 − £700 = £150.'
        result: He is £150 overdrawn. That is a credit balance.
      - type: question
        questionIds: [q3, q4, closing, recurring]
      - type: recap
        points:
          - Opening balance + receipts − payments = closing balance.
          - An overdraft is a credit balance.
          - A recurring entry holds one payment's amount.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Which side of the cash book?
    groups:
      Debit: [A cash sale, A customer pays an invoice]
      Credit: [Wages are paid, A supplier is paid]
    explanation: Receipts are debits.
    hints:
      - Ask whether money comes in or goes out.
      - The cash book works like the Bank account.
      - Money in goes on the left.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A credit customer pays an invoice that included VAT. How is the receipt analysed?
    options:
      - Split between Sales and VAT: vat-twice
      - All under the Receivables heading
      - Split between the Receivables and VAT headings: vat-twice
      - All under the Sales heading: The sale was recorded from the invoice.
    explanation: The payment only clears the debt.
    hints:
      - Ask whether money comes in or goes out.
      - Ask whether an invoice was recorded earlier.
      - VAT is recorded only once.
  - id: q3
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: Money in the bank is a [debit|credit] balance. An overdraft is a [credit|debit] balance.
    explanation: An asset is a debit, and a liability is a credit.
    hints:
      - Think about who owes whom.
      - One is an asset, and one is a liability.
      - Use DEAD and CLIC.
  - id: q4
    type: chooseSeveral
    difficulty: 2
    prompt: Which suit a recurring entry? Choose all that apply.
    options:
      - A one-off repair: It does not repeat.
      - Daily takings: The amount keeps changing.
      - The same rent each month
      - A fixed weekly lease payment
    explanation: It suits a fixed amount at regular times.
    hints:
      - Think about who owes whom.
      - Does it repeat?
      - Is the amount the same each time?
templates:
  - id: columns
    type: parts
    difficulty: 3
    let: v = 15..60 by 5; sale = v * 6; debt = 420..900 by 60
    prompt: Analyse these receipts. Both amounts include VAT at 20%, and both were banked.
    diagram:
      kind: table
      title: Receipts
      rows:
        - From | Amount
        - Cash sales | £$sale
        - A credit customer | £$debt
    working:
      - Add both receipts: bank = £sale + debt
      - Find the VAT in the cash sales only: v = sale / 6
      - Find the net cash sales: net = £sale - v
    parts:
      - prompt: Total the Bank column.
        answer: bank
        unit: £
      - prompt: Total the VAT column.
        answer: v
        unit: £
        marks: 2
      - prompt: Total the Cash sales column.
        answer: net
        unit: £
  - id: payment
    type: gaps
    difficulty: 2
    rows: |
      thing
      stationery
      cleaning materials
      small tools
    let: v = 6..30 by 2
    prompt: A business pays £$(v * 6) by card for $thing, including VAT at 20%. There was no earlier invoice.
    text: It goes on the [credit|debit] side. The VAT column shows [$v] pounds, and the expense column shows [$(v * 5)] pounds.
    hints:
      - Ask whether money comes in or goes out.
      - Ask whether an invoice was recorded earlier.
      - VAT is recorded only once.
    marks: 3
    explanation: A payment is a credit. Divide the total by 6 for the VAT. The rest is the expense.
  - id: closing
    difficulty: 1
    let: open = 300..900 by 50; got = 1010..1990 by 70; paid = 620..1180 by 40
    prompt: A business starts with £$open in the bank. It receives £$got and pays out £$paid. What is the closing balance?
    unit: £
    marks: 2
    working:
      - Add the receipts to the opening balance: all = £open + got
      - Take off the payments: all - paid
    mistakes:
      - got - paid: forget-opening
  - id: recurring
    type: gaps
    difficulty: 2
    rows: |
      cost | first | n | last | x | y
      insurance | January | 6 | June | July | May
      rent | March | 4 | June | July | August
      business rates | April | 10 | January | February | December
      insurance | May | 5 | September | October | August
    let: each = 60..180 by 15
    prompt: A bill of £$(each * n) for $cost is paid in $n equal monthly payments, starting in $first. There is no VAT. Set up the recurring entry.
    text: The amount is [$each] pounds. The last payment is in [$last|$x|$y]. Each one is a [credit|debit] to Bank.
    hints:
      - The entry holds one payment.
      - Share the bill equally between the payments.
      - Count the starting month as the first payment.
    marks: 3
    explanation: Divide the bill by $n. Count $first as the first payment. Money out is a credit.
  - id: overdrawn
    type: gaps
    difficulty: 3
    pool: sealed
    let: open = 100..400 by 50; got = 500..900 by 100; gap = 35..185 by 10
    prompt: The bank has £$open in it. Receipts are £$got, and payments are £$(open + got + gap).
    text: The closing balance is a [credit|debit] of [$gap] pounds.
    hints:
      - Think about who owes whom.
      - Recall who controls each kind of payment.
      - Money in the bank is an asset. An overdraft is a liability.
    explanation: The payments are more than the money available, so the account is overdrawn.
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 2
    prompt: Does the cash book show VAT for each one?
    groups:
      Shows VAT: [A cash sale of tools, Printer paper bought by card]
      Shows no VAT: [A credit customer pays, A credit supplier is paid, The owner takes drawings]
    misconception: vat-twice
    explanation: VAT is recorded once, on sales and purchases.
    hints:
      - Ask whether money comes in or goes out.
      - Ask whether an invoice was recorded earlier.
      - VAT is recorded only once.
  - id: s2
    type: gaps
    difficulty: 3
    prompt: You pay a credit supplier £480, and buy ink by card for £54. Both include VAT at 20%. Type the column totals.
    text: Bank is [534] pounds, VAT is [9] pounds and Payables is [480] pounds.
    explanation: Only the ink has VAT to record.
    hints:
      - Ask whether money comes in or goes out.
      - Ask whether an invoice was recorded earlier.
      - VAT is recorded only once.
  - id: s3
    type: chooseSeveral
    difficulty: 1
    prompt: What does a recurring entry need? Choose all that apply.
    options:
      - The amount of one payment
      - The start date
      - The year's profit: That does not affect the entry.
      - How often it happens
      - The bank balance: That does not affect the entry.
    explanation: It also needs the account and the number of payments.
    hints:
      - Think about who owes whom.
      - Recall who controls each kind of payment.
      - Money in the bank is an asset. An overdraft is a liability.
  - id: s4
    type: gaps
    difficulty: 2
    prompt: Rent of £450 a month was set up as £540. It has run for 4 months. Type the number.
    text: Rent is overstated by [360] pounds.
    explanation: The £90 error has repeated four times.
    hints:
      - Think about who owes whom.
      - Recall who controls each kind of payment.
      - Money in the bank is an asset. An overdraft is a liability.
