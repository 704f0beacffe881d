type: portfolio
title: Make an invoice and a credit note
concepts: [invoices, vat]
minutes: 25
task: |-
  Invent a business and a customer. Use paper or a spreadsheet, with made-up details.

  Make an invoice for 40 chairs at a list price of £25 each. Give 10% trade discount, and add VAT at 20%.

  Then make a credit note for 4 chairs that come back.
evidenceIdeas: [A photo of both documents, A picture of your spreadsheet]
reflectionPrompts:
  - How did you reach the invoice total?
  - How did you reach the credit note's total?
  - What other details did you show, and why?
rubric:
  - id: invoice
    title: The invoice
    description: Works in the right order.
    marks: 3
    keyPoints:
      - Takes off the discount before VAT.
      - The net is £900.
      - The total is £1,080.
    nextStep: Find the list price, take off the discount, and then add VAT.
  - id: credit
    title: The credit note
    description: Gives back what was charged.
    marks: 2
    keyPoints:
      - Uses the same discount, and adds VAT.
      - The total is £108.
    nextStep: Treat the returned chairs as a small invoice.
  - id: details
    title: Details
    description: Lets both businesses trace the sale.
    marks: 2
    keyPoints:
      - Gives each document a number and a date.
      - Shows both names and the seller's VAT number.
    nextStep: List what a VAT invoice must show.
goodAnswer: |-
  The list price is £1,000. I took off £100 discount first, so the net is £900. VAT is £180, and the total is £1,080.

  Four chairs are £100, or £90 after the same discount. VAT is £18, so the credit note is £108.

  Each has a number, a date, both names and addresses and my VAT number, so that it can be traced.
