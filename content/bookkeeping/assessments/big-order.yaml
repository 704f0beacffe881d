type: staged
title: The big order
concepts: [vat, invoices, day-books]
minutes: 6
situation: You work in the office of a tile supplier. A builder has ordered 100 boxes at a list price of £10 each. He gets 10% trade discount. VAT is 20%.
stages:
  - id: quantity
    text: The signed delivery note shows that only 80 boxes were sent. The rest were cancelled.
    diagram:
      kind: scene
      title: The dispatch bay
      backdrop: warehouse
      things: [clock, boxes, forklift, worker]
    choices:
      - best: Invoice for 80 boxes.
        follows: The list price is £800.
        next: total
      - wrong: Invoice for the 100 boxes that he first ordered.
        follows: The builder rings to complain.
        next: fix
  - id: fix
    text: The wrong invoice is already in his books and yours.
    next: book
    choices:
      - best: Send a credit note for 20 boxes.
        follows: With the discount and VAT, he now owes £864.
      - wrong: Delete the invoice from your system, and say nothing.
        follows: Your records no longer match his. Your manager restores it and sends a credit note.
  - id: total
    text: You work out the invoice.
    next: book
    choices:
      - best: Net £720, VAT £144, total £864.
        follows: The discount came off before the VAT.
      - wrong: Net £720, VAT £160, and a total of £880.
        follows: You worked out VAT on the list price. It has to be corrected.
  - id: book
    text: Where is the invoice listed?
    next: back
    choices:
      - best: In the sales day book.
        follows: It is an invoice that you sent.
      - wrong: In the cash book, as a receipt.
        follows: No money has come yet.
  - id: back
    text: He returns five cracked boxes. What is the credit note's total?
    choices:
      - best: £54, with discount and VAT.
        follows: The net is £45, and the VAT is £9.
      - wrong: £60, which is the list price plus VAT.
        follows: That gives back more than he was charged.
      - wrong: £45, with no VAT.
        follows: He was charged VAT, so he gets it back.
