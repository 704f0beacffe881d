type: practical
title: Write up a day book
concepts: [day-books]
minutes: 20
task: |-
  Use paper or a spreadsheet. You have four documents. Each amount is before VAT at 20%.

  - Invoice 201 to Ash Ltd, for £150.
  - Invoice 202 to Birch Ltd, for £400.
  - An invoice from your supplier, Cole Ltd, for £90.
  - Invoice 204 to Dale Ltd, for £250.
steps:
  - id: draw
    text: Draw a sales day book with Name, Number, Total, VAT and Net columns.
    needsEvidence: false
  - id: enter
    text: Enter only the documents that belong in it.
    needsEvidence: false
  - id: total
    text: Total the columns and cross-cast them. Take a photo.
    needsEvidence: true
  - id: numbers
    text: Read down the invoice numbers, and note anything to query.
    needsEvidence: false
reflectionPrompts:
  - Did you leave anything out? Why?
  - What are your totals, and how did you check them?
  - What would you query?
rubric:
  - id: choose
    title: Choosing documents
    description: Uses the right book.
    marks: 1
    keyPoints:
      - Leaves out Cole's invoice, because it is a purchase.
    nextStep: Ask who sent each document.
  - id: totals
    title: Totals and checks
    description: Adds up and checks the book.
    marks: 3
    keyPoints:
      - The net is £800, VAT is £160 and the total is £960.
      - Checks that net plus VAT equals the total.
      - Notices that invoice 203 is missing.
    nextStep: Add down, add across, and then read the numbers in order.
goodAnswer: |-
  I left out Cole's invoice. It is a purchase, so it goes in the purchases day book.

  The net is £800 and VAT is £160. Together they make £960, which agrees with my total column.

  I would ask what happened to invoice 203.
