label: Prepare invoices and credit notes
summary: Work out an invoice or a credit note, with trade and bulk discounts and VAT.
builds: [invoices, check-details]
requires: [documents, vat]
related: [day-books, receipts]
glossary:
  - word: List price
    meaning: The price before any discount.
  - word: Unit price
    meaning: The price of one item.
  - word: Trade discount
    meaning: A reduction for certain customers, such as other businesses.
  - word: Bulk discount
    meaning: A reduction for a large order.
  - word: Terms
    meaning: When an invoice must be paid.
misconceptions:
  - id: vat-first
    name: Working out VAT before the discount
    repair: VAT is charged on what the customer really pays. Take off trade and bulk discounts first.
  - id: add-discounts
    name: Adding two discounts together
    repair: Take off the trade discount first. Work out the bulk discount on what is left.
lessons:
  - id: invoice
    title: Build an invoice
    askedAs: what goes on it, total, 30 days, net 30
    blocks:
      - type: explanation
        heading: From the order to the total
        text: |-
          Take the **quantity** from the delivery note, and check it against the order. Take the **unit price** from the price list or quotation.

          **Quantity × unit price** gives the net amount. Then add VAT.

          A VAT invoice shows its own number, the date, both names and addresses, and the seller's VAT number.

          It describes the goods, and shows the net, the VAT and the total. Its **terms** say when to pay.

          If goods come back, do not change or delete the invoice. Send a **credit note**.

          Work out a credit note in the same way, with the same price and with VAT.
        plain:
          - Take the quantity from the delivery note, and check it against the order. Take the unit price from the price list or quotation.
          - Quantity × unit price gives the net amount. Then add VAT.
          - A VAT invoice shows its own number, the date, both names and addresses, and the seller's VAT number.
          - It describes the goods, and shows the net, the VAT and the total. Its terms say when to pay.
          - If goods come back, do not change or delete the invoice. Send a credit note.
          - Work out a credit note in the same way, with the same price and with VAT.
        anotherWay: 'An invoice is a till receipt that is sent before the money is paid. It answers the same questions: who, what, how many and how much. A credit note is the same receipt, run backwards.'
      - type: diagram
        diagram:
          kind: table
          title: Invoice 2041
          rows:
            - Line | Amount
            - 20 shelves at £15 | £300.00
            - VAT at 20% | £60.00
            - Total | £360.00
        caption: 'Work down the page: net, VAT and total.'
      - type: example
        heading: Two shelves come back
        situation: Invoice 2041 was for 20 shelves at £15 each, plus VAT. The customer returns two.
        steps:
          - 'Find the net: 2 × £15 = £30.'
          - 'Find the VAT: £30 ÷ 5 = £6.'
          - 'Add them: £30 + £6 = £36.'
        result: The credit note is for £36. The customer gets the VAT back too.
      - type: question
        questionIds: [q1, q2, simple, credit-note]
      - type: recap
        points:
          - Quantity × unit price = net.
          - Add VAT to get the total.
          - Correct an invoice with a credit note.
  - id: discounts
    title: Trade and bulk discounts
    askedAs: discount before or after VAT, which first
    blocks:
      - type: explanation
        heading: Discounts come off before VAT
        text: |-
          The **list price** is the price before any discount.

          A **trade discount** is for certain customers, such as regular business buyers. A **bulk discount** is for a large order.

          To find a percentage, divide by 100 and multiply by the rate. So 10% of £500 is £50.

          Take off the trade discount **first**. Then work out any bulk discount on **what is left**.

          The result is the net amount. Work out **VAT last**.

          If the goods come back, the credit note uses the same discounts.
        plain:
          - The list price is the price before any discount.
          - A trade discount is for certain customers, such as regular business buyers. A bulk discount is for a large order.
          - To find a percentage, divide by 100 and multiply by the rate. So 10% of £500 is £50.
          - Take off the trade discount first. Then work out any bulk discount on what is left.
          - The result is the net amount. Work out VAT last.
          - If the goods come back, the credit note uses the same discounts.
        anotherWay: Think of cutting a cake. The trade discount takes the first slice. The bulk discount is a share of the cake that is left, so its slice is a little smaller. The tax is worked out on what remains on the plate.
      - type: diagram
        diagram:
          kind: steps
          title: The order of an invoice
          steps:
            - label: List price
              detail: £500
            - label: Less 10% trade discount
              detail: £450 is left
            - label: Less 2% bulk discount
              detail: £441 is left
            - label: Add VAT of £88.20
              detail: The total is £529.20
        caption: Each step uses the answer from the step before.
      - type: example
        heading: A builder's order
        situation: Timber has a list price of £1,000. The builder gets 20% trade discount and 5% bulk discount.
        steps:
          - The trade discount is £200, which leaves £800.
          - The bulk discount is 5% of £800. That is £40, which leaves £760.
          - The VAT is £760 ÷ 5 = £152.
        result: The total is £760 + £152 = £912.
      - type: question
        questionIds: [q3, q4, trade, both]
      - type: recap
        points:
          - Trade discount comes first, and then bulk discount.
          - Each is worked out on what is left.
          - VAT comes last.
questions:
  - id: q1
    type: chooseSeveral
    difficulty: 1
    prompt: What must a VAT invoice show? Choose all that apply.
    options:
      - The seller's VAT number
      - The date
      - Its own number
      - The seller's profit: That is private.
    explanation: These let both sides trace the sale.
    hints:
      - Think what the customer needs to know.
      - Think how you would find it again.
      - One of these is not the customer's business.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: You sent an invoice last week. The customer returns one item. What do you do?
    options:
      - Delete the invoice and start again: The record of the sale must stay.
      - Change the total on your own copy: The two copies would disagree.
      - Send a credit note
      - Send a new purchase order: Buyers send orders.
    explanation: A credit note leaves a clear trail.
    hints:
      - Think what the customer needs to know.
      - The customer already has the invoice.
      - Which document reduces a debt?
  - id: q3
    type: gaps
    difficulty: 1
    prompt: Complete the sentences.
    text: A discount for a large order is a [bulk] discount. One for a regular business buyer is a [trade] discount.
    bank: [gross, credit]
    explanation: Both appear on the invoice.
    hints:
      - Think about why each discount is given.
      - One depends on how much is bought.
      - The other depends on who is buying.
  - id: q4
    type: order
    difficulty: 2
    prompt: Put the steps of an invoice in order.
    items:
      - Find the list price of the goods
      - Take off trade discount
      - Take off bulk discount
      - Add VAT
    misconception: vat-first
    explanation: VAT is always last.
    hints:
      - Think about why each discount is given.
      - Each step uses the result of the one before.
      - Tax is charged on what the customer really pays.
templates:
  - id: simple
    type: parts
    difficulty: 1
    rows: |
      work | goods | price
      construction | doors | 30..60 by 5
      food | trays of pies | 8..16
      care | boxes of gloves | 4..9
      retail | shirts | 11..19
      digital | keyboards | 12..24
    let: n = 10..40 by 5
    prompt: Prepare an invoice for $n $goods at £$price each, plus VAT at 20%.
    working:
      - Multiply quantity by price: net = £n * price
      - Find the VAT: vat = £net / 5
      - Add them: total = £net + vat
    parts:
      - prompt: Find the net amount.
        answer: net
        unit: £
      - prompt: Find the VAT.
        answer: vat
        unit: £
        carry: a / 5
      - prompt: Find the total.
        answer: total
        unit: £
        carry: a + b
  - id: credit-note
    difficulty: 2
    let: n = 20..50 by 10; back = 2..7; price = £6..24 by 1.5
    prompt: A customer bought $n mats at $price each, plus VAT at 20%. She returns $back. What is the total of the credit note?
    unit: £
    marks: 2
    working:
      - Find the net value of the returns: net = £back * price
      - Find the VAT: vat = £net / 5
      - Add them: net + vat
    mistakes:
      - net: The customer gets the VAT back too.
  - id: trade
    type: parts
    difficulty: 2
    let: list = £200..900 by 50; rate = [10, 15, 25, 30]
    prompt: Goods have a list price of $list. The customer gets $rate% trade discount. VAT is 20%.
    working:
      - Find the discount: off = £list * rate / 100
      - Take it off: net = £list - off
      - Find the VAT: vat = £net / 5
      - Add the VAT: total = £net + vat
    parts:
      - prompt: Find the net amount after the discount.
        answer: net
        unit: £
        marks: 2
      - prompt: Find the VAT.
        answer: vat
        unit: £
        carry: a / 5
      - prompt: Find the invoice total.
        answer: total
        unit: £
        carry: a + b
  - id: both
    difficulty: 3
    let: list = £600..3000 by 200; tr = [10, 20, 25]; bk = [2, 4, 5]
    prompt: An order has a list price of $list. It gets $tr% trade discount, and then $bk% bulk discount. What is the net amount, before VAT?
    unit: £
    marks: 3
    working:
      - Find the trade discount: one = £list * tr / 100
      - Take it off: left = £list - one
      - Find the bulk discount on what is left: two = £left * bk / 100
      - Take that off: left - two
    mistakes:
      - list * (100 - tr - bk) / 100: add-discounts
      - left: Take off the bulk discount too.
  - id: vat-after
    difficulty: 2
    pool: sealed
    let: list = £250..950 by 50; rate = [10, 30, 40]
    prompt: Goods have a list price of $list, with $rate% trade discount. How much VAT, at 20%, goes on the invoice?
    unit: £
    working:
      - Take off the discount: net = £list - list * rate / 100
      - Find the VAT: net / 5
    mistakes:
      - list / 5: vat-first
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 1
    prompt: An invoice is for 12 stools at £25 each, plus VAT at 20%. Type the numbers.
    text: The net is [300] pounds, the VAT is [60] pounds and the total is [360] pounds.
    explanation: Multiply, divide by 5 and add.
    hints:
      - Think what the customer needs to know.
      - Every change needs its own document.
      - Work down the page, from quantity to total.
  - id: s2
    type: match
    difficulty: 2
    prompt: Match each detail of an invoice to where you find it.
    pairs:
      - How many were sent: The delivery note
      - The price of each: The price list
      - The customer's order number: The purchase order
    explanation: An invoice is built from other documents.
    hints:
      - Think what the customer needs to know.
      - Every change needs its own document.
      - Work down the page, from quantity to total.
  - id: s3
    type: gaps
    difficulty: 3
    prompt: The list price is £2,000. Trade discount is 10%, and bulk discount is 5%. Type the numbers.
    text: The trade discount is [200] pounds. The bulk discount is [90] pounds.
    misconception: add-discounts
    explanation: The bulk discount is 5% of £1,800.
    hints:
      - Think about why each discount is given.
      - Each step uses the result of the one before.
      - Tax is charged on what the customer really pays.
  - id: s4
    type: gaps
    difficulty: 3
    prompt: A customer returns goods with a list price of £100. She had 25% trade discount. VAT is 20%. Type the number.
    text: The credit note's total is [90] pounds.
    explanation: The net is £75, and the VAT is £15.
    hints:
      - Think about why each discount is given.
      - Each step uses the result of the one before.
      - Tax is charged on what the customer really pays.
