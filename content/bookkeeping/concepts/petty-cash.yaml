label: Run the petty cash
summary: Record small payments from vouchers, check the cash and restore the float.
builds: [handle-cash, bookkeeping, reconcile]
requires: [vat]
related: [cash-book]
glossary:
  - word: Petty cash
    meaning: Notes and coins that are kept for small costs.
  - word: Voucher
    meaning: A form that records one petty cash payment.
  - word: Float
    meaning: The money that is kept in the box.
  - word: Imprest system
    meaning: Topping the float up to the same amount each time.
misconceptions:
  - id: top-up-left
    name: Topping up by the amount that is left
    repair: The top-up replaces what has gone. Take the cash that is left from the full float.
  - id: vat-on-all
    name: Taking VAT out of every payment
    repair: Some costs have no VAT, such as bus and train fares and ordinary stamps. Check the receipt.
lessons:
  - id: vouchers
    title: Vouchers and the petty cash book
    askedAs: small spending, no receipt, tin
    blocks:
      - type: explanation
        heading: Every payment needs proof
        text: |-
          **Petty cash** is a small amount of money, kept in a locked box. It pays for small business costs.

          Each payment needs a numbered **voucher**, with a **receipt** attached. Someone with authority signs it. Nobody approves their own claim.

          Vouchers are listed on the **credit** side of the **petty cash book**. Money put into the box is a debit.

          Each payment is split into VAT and an **analysis column**, such as Travel or Office.

          If the receipt includes VAT at 20%, divide it by 6.

          Bus fares, train fares and ordinary stamps have **no VAT**. The whole amount goes in the analysis column.
        plain:
          - Petty cash is a small amount of money, kept in a locked box. It pays for small business costs.
          - Each payment needs a numbered voucher, with a receipt attached. Someone with authority signs it. Nobody approves their own claim.
          - Vouchers are listed on the credit side of the petty cash book. Money put into the box is a debit.
          - Each payment is split into VAT and an analysis column, such as Travel or Office.
          - If the receipt includes VAT at 20%, divide it by 6.
          - Bus fares, train fares and ordinary stamps have no VAT. The whole amount goes in the analysis column.
        anotherWay: Think of each voucher as standing in for the money. When £5 leaves the box, a slip worth £5 goes in. The box always holds the same value, partly as cash and partly as paper.
      - type: diagram
        diagram:
          kind: table
          title: Petty cash payments
          rows:
            - Item | Total | VAT | Travel | Office
            - Pens | £7.20 | £1.20 | - | £6.00
            - Bus fare | £3.00 | - | £3.00 | -
            - Totals | £10.20 | £1.20 | £3.00 | £6.00
        caption: The pens have VAT. The bus fare has none.
      - type: example
        heading: Envelopes
        situation: Kay spends £9.60 on envelopes, including VAT. She brings the receipt.
        steps:
          - Her manager signs voucher 41.
          - The VAT is £9.60 ÷ 6 = £1.60.
          - The net is £9.60 − £1.60 = £8.00.
        result: The book shows total £9.60, VAT £1.60 and Office £8.00.
      - type: question
        questionIds: [q1, q2, voucher, week]
      - type: recap
        points:
          - Each payment needs a voucher, a receipt and approval.
          - Payments are credits.
          - Not every cost has VAT.
  - id: imprest
    title: Top up the float
    askedAs: imprest, how much to put back
    blocks:
      - type: explanation
        heading: Put back what was spent
        text: |-
          The money in the box is the **float**. In the **imprest system**, it starts each period at the same amount.

          At the end, add up the vouchers and count the cash.

          **Cash + vouchers should equal the float.** If not, count again, look for a missing voucher and report any difference.

          Then **top up** by the amount that was spent. Debit Petty cash, and credit Bank.

          Some firms add a fixed sum each time instead. That is a **non-imprest** system, so the starting amount varies.
        plain:
          - The money in the box is the float. In the imprest system, it starts each period at the same amount.
          - At the end, add up the vouchers and count the cash.
          - Cash + vouchers should equal the float. If not, count again, look for a missing voucher and report any difference.
          - Then top up by the amount that was spent. Debit Petty cash, and credit Bank.
          - Some firms add a fixed sum each time instead. That is a non-imprest system, so the starting amount varies.
        anotherWay: It is like filling a car's tank to the top each Friday. The amount that you put in is exactly what you used that week. You always drive away with a full tank.
      - type: diagram
        diagram:
          kind: barModel
          title: A float of £100
          bars:
            - label: £100
              parts:
                - size: 35
                  label: Cash £35
                  tone: good
                - size: 65
                  label: Vouchers £65
                  tone: caution
        caption: The top-up is £65. It replaces the part that has become vouchers.
      - type: example
        heading: Friday's count
        situation: The float is £100. The vouchers add up to £65.
        steps:
          - The cash should be £100 − £65 = £35.
          - Noor counts the box, and finds £35.
          - She draws £65 from the bank.
        result: The box starts next week with £100 again.
      - type: question
        questionIds: [q3, q4, top-up, count]
      - type: recap
        points:
          - Cash + vouchers = the float.
          - The top-up equals what was spent.
          - Report any difference.
questions:
  - id: q1
    type: sort
    difficulty: 1
    prompt: Should petty cash pay for each one?
    groups:
      'Yes': [Stamps for the office, A bus fare to a client]
      'No': [A new laptop, A loan to a colleague]
    explanation: It is for small business costs.
    hints:
      - Think what petty cash is for.
      - Ask what proof there is.
      - It must be small, for the business and approved.
  - id: q2
    type: chooseSeveral
    difficulty: 2
    prompt: What does a petty cash claim need? Choose all that apply.
    options:
      - VAT, whatever was bought: vat-on-all
      - A receipt
      - Approval by someone else
      - A numbered voucher
    explanation: These protect the money and the person who holds it.
    hints:
      - Think what petty cash is for.
      - Ask what proof there is.
      - It must be small, for the business and approved.
  - id: q3
    type: gaps
    difficulty: 2
    prompt: Cash is drawn from the bank to top up the box.
    text: Debit [Petty cash]. Credit [Bank].
    bank: [Sales, Drawings]
    explanation: One asset rises, and another falls.
    hints:
      - Think of filling the tank.
      - Ask where the money comes from, and where it goes.
      - The box must return to its full amount, and the records must be true.
  - id: q4
    type: chooseOne
    difficulty: 2
    prompt: The box is £5 short, even after a second count. What do you do?
    options:
      - Record and report the difference
      - Put in £5 of your own money: That hides the problem.
      - Write a voucher to cover it: That is a false record.
      - Ignore it: Small losses can repeat.
    explanation: The records must show what really happened.
    hints:
      - Think of filling the tank.
      - Would the books still be true?
      - Someone needs to find the cause.
templates:
  - id: voucher
    type: parts
    difficulty: 2
    rows: |
      thing
      printer paper
      parcel tape
      cleaning spray
      light bulbs
    let: vat = £0.8..3.9 by 0.1; total = £vat * 6
    prompt: A voucher for $thing is $total, including VAT at 20%.
    working:
      - Divide by six: vat = total / 6
      - Take the VAT from the total: net = £total - vat
    parts:
      - prompt: What goes in the VAT column?
        answer: vat
        unit: £
      - prompt: What goes in the analysis column?
        answer: net
        unit: £
        carry: $total - a
  - id: week
    type: parts
    difficulty: 3
    let: v = £1.1..2.9 by 0.2; ink = £v * 6; fare = £6..18 by 1.2; bus = £2..3 by 0.5
    prompt: Enter these vouchers in the petty cash book. Only the folders include VAT, at 20%.
    diagram:
      kind: table
      title: Vouchers
      rows:
        - Item | Paid
        - Train fare | $fare
        - Folders | $ink
        - Bus fare | $bus
    working:
      - Add the fares: travel = £fare + bus
      - Find the VAT in the folders: v = ink / 6
      - Add all the vouchers: total = £travel + ink
    parts:
      - prompt: Total the Travel column.
        answer: travel
        unit: £
      - prompt: Total the VAT column.
        answer: v
        unit: £
      - prompt: Find the total paid out.
        answer: total
        unit: £
  - id: top-up
    difficulty: 1
    let: float = [80, 100, 150, 200]; left = £12.5..38.5 by 1
    prompt: The imprest float is £$float. At the end of the week, $left is left. How much is the top-up?
    unit: £
    working:
      - The top-up replaces what was spent
      - Take what is left from the float: float - left
    mistakes:
      - left: top-up-left
    picture:
      kind: barModel
      title: The float
      bars:
        - label: £$float
          parts:
            - size: 1
              label: $left
              tone: good
            - size: 3
              label: '?'
  - id: count
    type: parts
    difficulty: 3
    let: tens = 1..3; fives = 1..3; coins = £1.2..4.8 by 0.4; gap = £1.5..6.5 by 1; cash = £tens * 10 + fives * 5 + coins; spent = £120 - cash - gap
    prompt: The float is £120, and the vouchers total $spent. You count the box.
    diagram:
      kind: table
      title: In the box
      rows:
        - Money | Found
        - £10 notes | $tens
        - £5 notes | $fives
        - Coins | $coins
    working:
      - Add the notes and coins: cash = tens * 10 + fives * 5 + coins
      - Take the vouchers from the float: should = £120 - spent
      - Find the difference: gap = should - cash
    parts:
      - prompt: How much cash is in the box?
        answer: cash
        unit: £
      - prompt: How much should there be?
        answer: should
        unit: £
      - prompt: How much is missing?
        answer: gap
        unit: £
        carry: b - a
  - id: left
    difficulty: 2
    pool: sealed
    let: x = £8.2..19.8 by 0.4; y = £11.5..24.5 by 1; float = [75, 100, 125]
    prompt: The float is £$float. Vouchers are paid for $x and $y. How much cash should be left?
    unit: £
    working:
      - Add the vouchers: spent = £x + y
      - Take them from the float: float - spent
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 2
    prompt: Vouchers are £14.40 for pens, including VAT at 20%, and £6 for a bus fare. Type the numbers.
    text: The VAT column totals [2.40] pounds. The Office column shows [12] pounds.
    misconception: vat-on-all
    explanation: Only the pens have VAT.
    hints:
      - Think what petty cash is for.
      - Ask what proof there is.
      - It must be small, for the business and approved.
  - id: s2
    type: order
    difficulty: 1
    prompt: Put a petty cash claim in order.
    items: [Bring the receipt, Fill in a voucher, Get it approved, Pay out the cash]
    explanation: Approval comes before payment.
    hints:
      - Think what petty cash is for.
      - Ask what proof there is.
      - It must be small, for the business and approved.
  - id: s3
    type: gaps
    difficulty: 2
    prompt: An imprest float is £150. Vouchers total £112. Type the numbers.
    text: The top-up is [112] pounds. After it, the box holds [150] pounds.
    misconception: top-up-left
    explanation: The top-up replaces what was spent.
    hints:
      - Think of filling the tank.
      - Ask where the money comes from, and where it goes.
      - The box must return to its full amount, and the records must be true.
  - id: s4
    type: gaps
    difficulty: 3
    prompt: A box starts with £60. £45 is spent. The firm always adds £50.
    text: The box now holds [65] pounds. This is [a non-imprest|an imprest] system.
    explanation: A fixed top-up gives a varying float.
    hints:
      - Think of filling the tank.
      - Ask where the money comes from, and where it goes.
      - The box must return to its full amount, and the records must be true.
