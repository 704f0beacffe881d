label: Check what customers pay
summary: Match receipts to invoices, find differences and deal with prompt payment discounts.
builds: [invoices, chase-debts, reconcile]
requires: [invoices, day-books]
related: [suppliers]
glossary:
  - word: Allocate
    meaning: Match a payment to the invoices that it pays.
  - word: Outstanding
    meaning: Not yet paid.
  - word: Underpayment
    meaning: A payment that is too small.
  - word: Prompt payment discount
    meaning: A reduction for paying early.
  - word: Discounts allowed
    meaning: Prompt payment discounts that you give to customers.
misconceptions:
  - id: credit-note-added
    name: Adding a credit note to what is owed
    repair: A credit note reduces the debt. Take it away.
  - id: discount-always
    name: Taking a prompt payment discount whenever it is offered
    repair: It applies only if the payment is made in time. The invoice is written for the full amount.
lessons:
  - id: allocate
    title: Match the money
    askedAs: paid too little, which invoice
    blocks:
      - type: explanation
        heading: Is it the right amount?
        text: |-
          When a customer pays, compare their **remittance advice** with your own records.

          Work out what is due: **invoices less credit notes**.

          Then **allocate** the payment. Mark the invoices and credit notes that it covers. Anything left is **outstanding**.

          If the amount is wrong, find the difference. Look for a document with that value.

          A missed invoice causes an **underpayment**. A missed credit note causes an **overpayment**.

          Always record what was really paid. Then tell the customer politely about the difference.
        plain:
          - When a customer pays, compare their remittance advice with your own records.
          - 'Work out what is due: invoices less credit notes.'
          - Then allocate the payment. Mark the invoices and credit notes that it covers. Anything left is outstanding.
          - If the amount is wrong, find the difference. Look for a document with that value.
          - A missed invoice causes an underpayment. A missed credit note causes an overpayment.
          - Always record what was really paid. Then tell the customer politely about the difference.
        anotherWay: It is like checking your change. You know what it should be, so you count what is in your hand. If it is 50p short, you look for something that cost 50p.
      - type: diagram
        diagram:
          kind: table
          title: Fern Café's account
          rows:
            - Document | Amount
            - Invoice 51 | £240
            - Invoice 58 | £180
            - Credit note 7 | −£36
            - Due | £384
        caption: Add the invoices, and take off the credit note.
      - type: example
        heading: Thirty-six pounds too much
        situation: Fern Café owes £384, but pays £420.
        steps:
          - 'Find the difference: £420 − £384 = £36.'
          - Credit note 7 is for £36. The café has missed it.
          - Record the full £420, and tell the café.
        result: The café can have a refund, or take £36 off its next payment.
      - type: question
        questionIds: [q1, q2, due, short]
      - type: recap
        points:
          - Due = invoices − credit notes.
          - Look for a document that equals the difference.
          - Record what was really paid.
  - id: prompt
    title: Prompt payment discounts
    askedAs: pays early
    blocks:
      - type: explanation
        heading: A reward for paying early
        text: |-
          A **prompt payment discount** is offered in the terms, such as "2% off if paid within 10 days".

          You do not know whether the customer will pay early. So the invoice shows the **full amount**.

          If they pay in time, they take the percentage off the total. This reduces both the net and the VAT.

          You then send a **credit note** for the discount. Divide it by 6 to find its VAT.

          List it in the **discounts allowed day book**.

          A customer who pays late has no right to the discount. If they take it, they have underpaid.
        plain:
          - A prompt payment discount is offered in the terms, such as "2% off if paid within 10 days".
          - You do not know whether the customer will pay early. So the invoice shows the full amount.
          - If they pay in time, they take the percentage off the total. This reduces both the net and the VAT.
          - You then send a credit note for the discount. Divide it by 6 to find its VAT.
          - List it in the discounts allowed day book.
          - A customer who pays late has no right to the discount. If they take it, they have underpaid.
        anotherWay: It is like an early-bird ticket. The full price is on the poster. People who pay early get a little off. Someone who turns up late cannot have the early price.
      - type: diagram
        diagram:
          kind: comparison
          title: Three discounts
          columns:
            - heading: Trade and bulk
              tone: cool
              points: [Certain from the start, Taken off on the invoice]
            - heading: Prompt payment
              tone: caution
              points: [Depends on when they pay, Needs a credit note later]
        caption: Only prompt payment discounts have their own day book.
      - type: example
        heading: Paid in six days
        situation: An invoice totals £600, including VAT. It offers 2% off for payment within 10 days. The customer pays on day 6.
        steps:
          - The discount is £600 ÷ 100 × 2 = £12.
          - The customer pays £600 − £12 = £588.
          - The VAT in the discount is £12 ÷ 6 = £2.
        result: The credit note shows net £10, VAT £2 and total £12.
      - type: question
        questionIds: [q3, q4, pay, note]
      - type: recap
        points:
          - The invoice shows the full amount.
          - Check the date before you allow the discount.
          - Record it with a credit note.
questions:
  - id: q1
    type: sort
    difficulty: 2
    prompt: What does each slip by a customer cause?
    groups:
      Underpayment: [Missing an invoice, Taking a credit note twice]
      Overpayment: [Missing a credit note, Paying an invoice twice]
    explanation: Think which way each one moves the total.
    hints:
      - Work out what should have been paid.
      - Compare it with what was paid.
      - Invoices add to a debt, and credit notes reduce it.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: An invoice is for £540. The customer sends £450. What do you record as received?
    options:
      - £540, so that the account is cleared: The books must match the bank.
      - £450, and query the difference
      - Nothing, until it is all paid: The money has arrived.
      - £90 only: That is what is still owed.
    explanation: Record the real amount. £90 is outstanding.
    hints:
      - Work out what should have been paid.
      - What will the bank statement show?
      - The books must agree with it.
  - id: q3
    type: order
    difficulty: 1
    prompt: Put these events in order.
    items:
      - Send an invoice for the full amount
      - Receive the early, smaller payment
      - Make a credit note for the discount
      - List it in the discounts allowed day book
    explanation: The discount is recorded only when it is taken.
    hints:
      - Check when the payment was made.
      - Recall what is known when the invoice is written.
      - This discount depends on the customer, so it is recorded afterwards.
  - id: q4
    type: chooseOne
    difficulty: 2
    prompt: An invoice dated 3 May offers a discount for payment within 7 days. The customer pays on 20 May and takes it. What is true?
    options:
      - The payment is right, as it was offered: discount-always
      - The customer has paid too much: They paid less than the invoice.
      - The customer has underpaid
      - The customer is owed a credit note: The terms were not met.
    explanation: The offer ended on 10 May.
    hints:
      - Check when the payment was made.
      - Count on from the invoice date.
      - Was the payment in time?
templates:
  - id: due
    difficulty: 1
    let: x = 120..480 by 12; y = 150..600 by 30; cn = 18..72 by 6
    prompt: How much should this customer pay to clear the account?
    diagram:
      kind: table
      title: The customer's account
      rows:
        - Document | Amount
        - Invoice 71 | £$x
        - Credit note 9 | £$cn
        - Invoice 76 | £$y
    unit: £
    marks: 2
    working:
      - Add the invoices: inv = £x + y
      - Take off the credit note: inv - cn
    mistakes:
      - inv + cn: credit-note-added
      - inv: Take off the credit note.
  - id: short
    type: parts
    difficulty: 3
    rows: |
      slip | k | p | q
      first invoice | 1 | credit note | second invoice
      second invoice | 2 | credit note | first invoice
      credit note | 3 | first invoice | second invoice
    let: 'x = 204..396 by 24; y = 420..720 by 60; cn = 24..84 by 12; gap = k = 1 ? x : (k = 2 ? y : cn); owed = x + y - cn; paid = owed - gap'
    prompt: A customer sends £$paid to clear this account.
    diagram:
      kind: table
      title: The customer's account
      rows:
        - Document | Amount
        - Invoice 82 | £$x
        - Invoice 85 | £$y
        - Credit note 4 | £$cn
    working:
      - Work out what was due: £$x + £$y − £$cn = £$owed
      - Take off the payment: £$owed − £$paid = £$gap
      - Look for a document with that value
    hints:
      - Start with what should have been paid.
      - Compare that with what was sent.
      - Look in the table for an amount that equals the difference.
    parts:
      - prompt: How much was due?
        answer: owed
        unit: £
      - prompt: How much is still outstanding?
        answer: gap
        unit: £
        carry: a - $paid
      - type: gaps
        prompt: Which item has the customer got wrong?
        text: It is the [$slip|$p|$q].
        marks: 2
  - id: pay
    difficulty: 2
    let: total = £240..1440 by 60; rate = [2, 3, 5]; day = 4..9
    prompt: An invoice totals $total, including VAT. It offers $rate% off for payment within 10 days. The customer pays on day $day. How much should they pay?
    unit: £
    marks: 2
    working:
      - Find the discount: off = £total * rate / 100
      - Take it from the total: total - off
    mistakes:
      - 'off': That is the discount. Take it from the total.
      - total: They paid in time, so take off the discount.
  - id: note
    type: parts
    difficulty: 3
    let: total = £600..3600 by 120; rate = [2, 4, 5]
    prompt: A customer pays early and takes $rate% off an invoice of $total, which includes VAT at 20%. Prepare the credit note.
    working:
      - Find the discount: off = £total * rate / 100
      - Divide by six for its VAT: vat = £off / 6
      - Take off the VAT: net = £off - vat
    parts:
      - prompt: Find its total.
        answer: 'off'
        unit: £
      - prompt: Find its VAT.
        answer: vat
        unit: £
        carry: a / 6
      - prompt: Find its net amount.
        answer: net
        unit: £
        carry: a - b
  - id: wrong-rate
    difficulty: 3
    pool: sealed
    let: total = £600..2400 by 120; rate = [2, 3]; paid = £total * 0.95
    prompt: An invoice for $total offers $rate% off for early payment. The customer pays early, and sends $paid. How much have they underpaid?
    unit: £
    working:
      - Find what was due: owed = £total - total * rate / 100
      - Take off what was paid: owed - paid
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: A customer has invoices for £310 and £150, and a credit note for £40. She pays £460.
    text: She has [overpaid|underpaid] by [40] pounds.
    explanation: She missed the credit note.
    hints:
      - Work out what should have been paid.
      - Compare it with what was paid.
      - Invoices add to a debt, and credit notes reduce it.
  - id: s2
    type: chooseSeveral
    difficulty: 3
    prompt: A customer pays £530 with no remittance advice. Which items does it cover? Choose all that apply.
    options:
      - Invoice 2, for £275: No mix with this invoice makes £530.
      - Credit note 1, for £30
      - Invoice 1, for £200
      - Invoice 3, for £360
    explanation: 200 + 360 − 30 = 530.
    hints:
      - Work out what should have been paid.
      - Compare it with what was paid.
      - Invoices add to a debt, and credit notes reduce it.
  - id: s3
    type: match
    difficulty: 2
    prompt: Match each discount to its reason.
    pairs:
      - Trade: The buyer is a regular business customer
      - Bulk: The order is large
      - Prompt payment: The invoice is paid early
    explanation: Only the last needs a credit note.
    hints:
      - Check when the payment was made.
      - Recall what is known when the invoice is written.
      - This discount depends on the customer, so it is recorded afterwards.
  - id: s4
    type: gaps
    difficulty: 2
    prompt: An invoice for £900 offers 4% off for payment within 14 days. Type the numbers.
    text: On day 10, the customer should pay [864] pounds. On day 25, the customer should pay [900] pounds.
    misconception: discount-always
    explanation: The £36 discount applies only in time.
    hints:
      - Check when the payment was made.
      - Recall what is known when the invoice is written.
      - This discount depends on the customer, so it is recorded afterwards.
