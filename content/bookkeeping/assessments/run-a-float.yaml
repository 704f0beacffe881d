type: practical
title: Run a practice float
concepts: [petty-cash]
minutes: 20
task: |-
  Use slips of paper as money. Start with a float of £50.

  Pay three claims: pens for £7.20, a bus fare for £3.00 and parcel tape for £4.80. The pens and tape include VAT at 20%.
steps:
  - id: vouchers
    text: Write a numbered voucher for each claim, with a space for approval. Take a photo.
    needsEvidence: true
  - id: book
    text: Draw a petty cash book with Total, VAT, Travel and Office columns. Enter the vouchers.
    needsEvidence: false
  - id: total
    text: Total the columns and cross-cast them. Take a photo.
    needsEvidence: true
  - id: top-up
    text: Work out the cash that is left, and the top-up.
    needsEvidence: false
reflectionPrompts:
  - What are your column totals?
  - How did you check the cash, and what is the top-up?
rubric:
  - id: columns
    title: The columns
    description: Analyses each payment.
    marks: 3
    keyPoints:
      - The total paid is £15.
      - VAT is £2, with none on the fare.
      - Office is £10, and Travel is £3.
    nextStep: Divide by 6 only where there is VAT.
  - id: float
    title: The float
    description: Checks and restores it.
    marks: 2
    keyPoints:
      - £35 is left, which makes £50 with the vouchers.
      - The top-up is £15.
    nextStep: Add the cash and the vouchers together.
goodAnswer: |-
  The total is £15. VAT is £2, because the fare has none. Office is £10 and Travel is £3.

  I had £35 left. With £15 of vouchers, that makes £50. The top-up is £15.
