label: Check and pay suppliers
summary: Check a supplier's invoice and statement against your records, and pay the right amount on time.
builds: [invoices, reconcile, spot-fraud, check-details]
requires: [invoices, receipts]
related: [documents]
glossary:
  - word: Goods received note
    meaning: Your own record of what arrived.
  - word: Discrepancy
    meaning: A difference between two records that should agree.
  - word: Reconcile
    meaning: Compare two records and explain each difference.
  - word: Due date
    meaning: The last day for payment.
  - word: Discounts received
    meaning: Prompt payment discounts that suppliers give to you.
misconceptions:
  - id: trust-invoice
    name: A supplier's figures must be right
    repair: Suppliers make mistakes. Pay only for what was ordered and received, at the agreed price.
  - id: trust-email
    name: An email is enough to change bank details
    repair: Criminals send false emails. Ring the supplier on a number that you already hold.
lessons:
  - id: match
    title: Check the invoice
    askedAs: wrong invoice, does not match
    blocks:
      - type: explanation
        heading: Three documents must agree
        text: |-
          Before an invoice is paid, compare it with two of your own documents.

          - The **purchase order** shows the goods, price, discount and terms that were agreed.
          - The **goods received note** shows what really arrived in good condition.

          Then check the sums and the VAT. Make sure that you have not had this invoice before.

          A difference is a **discrepancy**. Do not alter the invoice. Ask the supplier for a credit note or a new invoice.

          If a message gives **new bank details**, ring the supplier on a number that you already hold. This is a common fraud.
        plain:
          - Before an invoice is paid, compare it with two of your own documents.
          - The purchase order shows the goods, price, discount and terms that were agreed.
          - The goods received note shows what really arrived in good condition.
          - Then check the sums and the VAT. Make sure that you have not had this invoice before.
          - A difference is a discrepancy. Do not alter the invoice. Ask the supplier for a credit note or a new invoice.
          - If a message gives new bank details, ring the supplier on a number that you already hold. This is a common fraud.
        anotherWay: 'When a food shop is delivered, you check three things: what you ordered, what is in the bags and what you were charged. If you paid for six eggs and got none, you ask for the money back.'
      - type: diagram
        diagram:
          kind: table
          title: Three documents
          rows:
            - Document | Quantity | Price each
            - Purchase order | 50 | £4
            - Goods received note | 45 | -
            - Invoice | 50 | £4
        caption: The price agrees. But the invoice charges for five that never came.
      - type: example
        heading: Five mugs short
        situation: An invoice charges for 50 mugs at £4, plus VAT. Only 45 arrived.
        steps:
          - The net overcharge is 5 × £4 = £20.
          - The VAT on that is £20 ÷ 5 = £4.
          - Lin holds the invoice, and rings the supplier.
        result: The supplier sends a credit note for £24.
      - type: question
        questionIds: [q1, q2, spot, overcharge]
      - type: recap
        points:
          - Match the order, the goods received note and the invoice.
          - Ask for a credit note for an overcharge.
          - Check new bank details by phone.
  - id: statement
    title: Statements and payments
    askedAs: statement differs, when to pay
    blocks:
      - type: explanation
        heading: Explain the difference, and then pay
        text: |-
          A supplier's **statement** shows what they think you owe. **Reconcile** it: tick each item that is also in your own records.

          Items with no tick explain the difference. A recent payment may not have reached them. An invoice may not have reached you.

          Ask for a copy of a missing invoice, and check it before you pay.

          Find each **due date** from the terms. "30 days" counts from the invoice date. So 10 June becomes 10 July, as June has 30 days.

          If you pay early and take a discount, list the supplier's credit note in the **discounts received day book**.

          Get the payment approved, and send a **remittance advice**.
        plain:
          - 'A supplier''s statement shows what they think you owe. Reconcile it: tick each item that is also in your own records.'
          - Items with no tick explain the difference. A recent payment may not have reached them. An invoice may not have reached you.
          - Ask for a copy of a missing invoice, and check it before you pay.
          - Find each due date from the terms. "30 days" counts from the invoice date. So 10 June becomes 10 July, as June has 30 days.
          - If you pay early and take a discount, list the supplier's credit note in the discounts received day book.
          - Get the payment approved, and send a remittance advice.
        anotherWay: Two friends each keep a list of who paid for what on holiday. Their totals differ. They do not argue about the totals. They read down both lists together until they find the taxi that one forgot.
      - type: diagram
        diagram:
          kind: table
          title: Two records
          rows:
            - Item | Statement | Our books
            - Invoice 11 | £500 | £500
            - Invoice 14 | £300 | £300
            - Payment | Not shown | −£500
            - Balance | £800 | £300
        caption: One item is in only one record. It explains the whole difference.
      - type: example
        heading: Do we owe £800?
        situation: A statement dated 30 June shows £800. Raj's books show £300.
        steps:
          - The difference is £800 − £300 = £500.
          - He ticks both invoices. His payment of £500 on 30 June has no tick.
          - It reached the supplier after the statement was printed.
        result: He owes £300. Paying the statement would have paid one invoice twice.
      - type: question
        questionIds: [q3, q4, reconcile, when]
      - type: recap
        points:
          - Tick the items that are in both records.
          - Explain every difference before you pay.
          - Count due dates from the terms.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each question to the document that answers it.
    pairs:
      - What price was agreed?: Purchase order
      - How many arrived?: Goods received note
      - What are we being charged?: Invoice
    explanation: All three must agree.
    hints:
      - Compare the documents one detail at a time.
      - Ask what was agreed, and what arrived.
      - Rely on your own records, and query any difference.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: An email says that a supplier has changed its bank, and wants payment today. What do you do?
    options:
      - Change the details, as the logo looks right: trust-email
      - Ring the number that is already in your records
      - Ring the number that is given in the email: That may reach the criminal.
      - Reply to ask: The criminal would answer.
    explanation: Check by a route that you already trust.
    hints:
      - Compare the documents one detail at a time.
      - Who might have sent it?
      - Use nothing that comes from the email itself.
  - id: q3
    type: order
    difficulty: 1
    prompt: Put the steps for paying a supplier in order.
    items:
      - Compare the statement with your records
      - Explain any difference
      - Get the payment approved
      - Pay, and send a remittance advice
    explanation: Check before you pay.
    hints: [Look for what is in only one record., Money goes last., You find a difference by comparing.]
  - id: q4
    type: chooseOne
    difficulty: 2
    prompt: A statement lists an invoice that you have never seen. What do you do?
    options:
      - Pay it, because it is on the statement: trust-invoice
      - Cross it out and say nothing to them: It may be a real debt.
      - Ask for a copy, and check it
      - Enter a guess: Each entry needs a document.
    explanation: It may be lost, or it may be someone else's.
    hints:
      - Look for what is in only one record.
      - Ask who has not yet heard about it.
      - Pay from checked invoices, and not from a statement's total.
templates:
  - id: spot
    type: gaps
    difficulty: 1
    rows: |
      fault | dq | dp | dd | x | y
      quantity | 5 | 0 | 0 | price | discount
      price | 0 | 2 | 0 | quantity | discount
      discount | 0 | 0 | 5 | quantity | price
    let: n = 20..60 by 10; price = 6..14 by 2; rate = [10, 15]
    prompt: Everything on the order arrived, and nothing more. Compare it with the invoice.
    diagram:
      kind: table
      title: Order and invoice
      rows:
        - Detail | Order | Invoice
        - Quantity | $n | $(n + dq)
        - Price each | £$price | £$(price + dp)
        - Discount | $rate% | $(rate - dd)%
    text: The invoice has the wrong [$fault|$x|$y]. Ask for a [credit note|remittance advice|delivery note].
    hints:
      - Compare the documents one detail at a time.
      - Ask what was agreed, and what arrived.
      - Rely on your own records, and query any difference.
    marks: 2
    explanation: The $fault differs from the order, so you have been overcharged. A credit note corrects it.
  - id: overcharge
    type: parts
    difficulty: 3
    let: n = 30..80 by 10; miss = 2..8; price = £5..25 by 5; got = n - miss; billed = £n * price * 1.2
    prompt: An invoice for $n boxes at $price each totals $billed, with VAT at 20%. The goods received note shows $got boxes.
    working:
      - Find the right net amount: net = £got * price
      - Add VAT: total = £net + net / 5
      - Take that from the invoice: cn = £billed - total
    parts:
      - prompt: What should the net amount be?
        answer: net
        unit: £
      - prompt: What should the total be?
        answer: total
        unit: £
        carry: a * 1.2
      - prompt: What total should the credit note show?
        answer: cn
        unit: £
        carry: $billed - b
        marks: 2
  - id: reconcile
    type: parts
    difficulty: 2
    let: ours = 400..1200 by 50; pay = 210..590 by 20; inv = 96..192 by 12; theirs = ours + pay + inv
    prompt: A supplier's statement shows £$theirs. Your books show £$ours. Your payment of £$pay is not on the statement. One invoice is missing from your books.
    working:
      - Find the difference: gap = £theirs - ours
      - Take off the payment: inv = gap - pay
      - Add the invoice to your balance: owed = £ours + inv
    parts:
      - prompt: Find the difference between the two balances.
        answer: gap
        unit: £
      - prompt: How much is the missing invoice?
        answer: inv
        unit: £
        carry: a - $pay
        marks: 2
      - prompt: The invoice proves to be right. How much do you owe?
        answer: owed
        unit: £
        carry: $ours + b
  - id: when
    type: gaps
    difficulty: 2
    rows: |
      month | after
      April | May
      June | July
      September | October
      November | December
    let: d = 22..29; days = [10, 14]; total = 200..900 by 100; rate = [2, 3, 5]
    prompt: An invoice for £$total is dated $d $month. It offers $rate% off for payment within $days days. $month has 30 days. Type the numbers.
    text: To get the discount, pay [$(total - total * rate / 100)] pounds by [$(d + days - 30)] $after.
    hints:
      - Do the money and the date separately.
      - Find the discount, and take it off.
      - Count to the end of the month, and then count on.
    marks: 2
    explanation: The discount is £$(total * rate / 100). Counting $days days from $d $month reaches $(d + days - 30) $after.
  - id: run
    difficulty: 2
    pool: sealed
    let: x = 210..590 by 20; y = 125..475 by 50; z = 300..700 by 100; cn = 24..72 by 12
    prompt: You are paying all of a supplier's items that are dated in May. How much do you pay?
    diagram:
      kind: table
      title: The supplier's account
      rows:
        - Date | Item | Amount
        - 6 May | Invoice | £$x
        - 19 May | Credit note | £$cn
        - 27 May | Invoice | £$y
        - 3 June | Invoice | £$z
    unit: £
    working:
      - Add May's invoices: inv = £x + y
      - Take off the credit note: inv - cn
sealedQuestions:
  - id: s1
    type: chooseSeveral
    difficulty: 1
    prompt: What do you check before an invoice is paid? Choose all that apply.
    options:
      - The goods arrived
      - It has not been entered before
      - The price matches the order
      - The supplier's profit: That is not your concern.
      - Nothing, if it was made by software: trust-invoice
    explanation: Pay only for what was agreed and received.
    hints:
      - Compare the documents one detail at a time.
      - Ask what was agreed, and what arrived.
      - Rely on your own records, and query any difference.
  - id: s2
    type: gaps
    difficulty: 3
    prompt: An order agreed a list price of £400, less 10% trade discount. The invoice shows £400 plus £80 VAT. Type the numbers.
    text: The total should be [432] pounds. The overcharge is [48] pounds.
    explanation: The net should be £360, with £72 VAT.
    hints:
      - Compare the documents one detail at a time.
      - Ask what was agreed, and what arrived.
      - Rely on your own records, and query any difference.
  - id: s3
    type: gaps
    difficulty: 2
    prompt: A statement shows £950. It leaves out your payment of £400 and an agreed credit note for £50. Type the number.
    text: You owe [500] pounds.
    explanation: Both reduce the debt.
    hints:
      - Look for what is in only one record.
      - Ask who has not yet heard about it.
      - Pay from checked invoices, and not from a statement's total.
  - id: s4
    type: gaps
    difficulty: 2
    prompt: You pay a supplier early and take a discount.
    text: The credit note goes in the [discounts received|discounts allowed|sales returns] day book. With the payment, you send a [remittance advice|statement|purchase order].
    explanation: You have received the discount.
    hints:
      - Look for what is in only one record.
      - Ask who has not yet heard about it.
      - Pay from checked invoices, and not from a statement's total.
