type: portfolio
title: Keep a week's books
concepts: [double-entry, balancing]
minutes: 30
task: |-
  Draw ledger accounts on paper or in a spreadsheet. Enter these transactions, with no VAT.

  - The owner pays £2,000 into the bank.
  - Goods are bought on credit for £600.
  - Goods are sold for £900, which is banked at once.
  - Rent of £250 is paid.
  - The supplier is paid £400.

  Balance the accounts, and make a trial balance.
evidenceIdeas: [A photo of your accounts and trial balance, A picture of your spreadsheet]
reflectionPrompts:
  - What entries did you make for buying the goods, and for paying the supplier?
  - What are the balances of Bank and Payables?
  - What does your trial balance total, and what does that prove?
rubric:
  - id: entries
    title: Double entry
    description: Gives both sides of each entry.
    marks: 2
    keyPoints:
      - The purchase is a debit to Purchases and a credit to Payables.
      - The payment is a debit to Payables and a credit to Bank.
    nextStep: Treat the purchase and the payment as two transactions.
  - id: balances
    title: Balances
    description: Gives each amount and its side.
    marks: 2
    keyPoints:
      - Bank has a debit balance of £2,250.
      - Payables has a credit balance of £200.
    nextStep: Add each side, and find the difference.
  - id: trial
    title: The trial balance
    description: Totals it, and knows its limits.
    marks: 2
    keyPoints:
      - Each column totals £3,100.
      - Agreement does not prove that there are no errors.
    nextStep: List all six balances, and think which errors would not show.
goodAnswer: |-
  For the goods, I debited Purchases and credited Payables with £600. For the payment, I debited Payables and credited Bank with £400.

  Bank has a debit balance of £2,250. Payables has a credit balance of £200.

  Each column totals £3,100. That shows that debits equal credits. An entry could still be missing, or in the wrong account.
