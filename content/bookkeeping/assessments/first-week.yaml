type: staged
title: A new business
concepts: [documents, equation, double-entry]
minutes: 6
situation: You keep the books for Asha's new bike shop. It is not yet registered for VAT.
stages:
  - id: start
    text: Asha pays £5,000 of her savings into the shop's bank account.
    diagram:
      kind: scene
      title: The shop
      backdrop: shop
      things: [clock, till, boxes, visitor, cabinet]
    choices:
      - best: Debit Bank, and credit Capital.
        follows: The shop has an asset, and Asha has a £5,000 share in it.
        next: bikes
      - wrong: Debit Bank, and credit Sales, as money came in.
        follows: The books show income that was never earned.
        next: profit
  - id: profit
    text: Asha says, "The software shows £5,000 profit. We have not opened yet!"
    next: bikes
    choices:
      - best: Move it from Sales to Capital, with a note.
        follows: The profit returns to nothing, which is true.
      - wrong: Tell her that the software cannot be wrong about a total.
        follows: It added up what you gave it. Her accountant has to correct it.
  - id: bikes
    text: Ten bikes arrive to sell, with an invoice for £2,000. It is due in 30 days.
    next: home
    choices:
      - best: Debit Purchases, and credit Payables.
        follows: The books show the cost and the debt.
      - wrong: Record nothing until the invoice has been paid.
        follows: Asha thinks that she owes nothing, and overspends.
      - wrong: Debit Purchases, and credit Bank.
        follows: No money has moved. The books no longer match the bank.
  - id: home
    text: Asha takes £100 from the shop's bank for her family's food. She says, "Call it an expense."
    choices:
      - best: Explain why it must be drawings.
        follows: The profit stays true, and so will her tax return.
      - wrong: Put it under general expenses, because she is the owner.
        follows: That understates the profit. It is a false record.
