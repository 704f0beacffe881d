type: staged
title: Payment day
concepts: [receipts, suppliers, cash-book, petty-cash]
minutes: 6
situation: It is Friday in the accounts office of a catering firm. You are preparing payments for your manager to approve.
stages:
  - id: statement
    text: A supplier's statement shows £1,400. Your books show £900.
    diagram:
      kind: scene
      title: The accounts office
      backdrop: office
      things: [clock, screen-locked, cabinet, plant, bin]
    choices:
      - best: Tick off each item against your records.
        follows: Tuesday's payment of £500 is not on it yet. You owe £900.
        next: email
      - wrong: Prepare £1,400, because the supplier knows what it is owed.
        follows: Your manager asks why it differs from the ledger.
        next: query
  - id: query
    text: She hands the payment back to you.
    next: email
    choices:
      - best: Compare the two records line by line.
        follows: You find Tuesday's £500 payment, and change the amount to £900.
      - wrong: Add a £500 invoice to the books, so that the two agree.
        follows: There is no such invoice. That is a false entry.
  - id: email
    text: An email with the supplier's logo says, "We have a new bank account. Please pay it today."
    next: receipt
    choices:
      - best: Ring the supplier on the number in your records.
        follows: They have not changed banks. You report the email.
      - wrong: Reply to the email, and change the details when they confirm.
        follows: The criminal confirms. The money would go to them.
  - id: receipt
    text: A credit customer pays an invoice of £360, which included VAT.
    next: tin
    choices:
      - best: Analyse all £360 under Receivables.
        follows: The VAT was recorded in the day book.
      - wrong: Analyse £300 under Sales, and £60 under VAT.
        follows: The sale and its VAT are now counted twice.
  - id: tin
    text: The petty cash float is £100. Vouchers total £62, and the box holds £33.
    choices:
      - best: Count again, and then report £5 missing.
        follows: A colleague finds a £5 receipt that had no voucher.
      - wrong: Draw £67 to fill the box, and do not mention the difference.
        follows: The box is full, but £5 is unexplained.
