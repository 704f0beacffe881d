label: Work out VAT
summary: Add VAT to a net amount, find the VAT in a total, and work out what is owed to HMRC.
builds: [tax, invoices, everyday-maths]
related: [invoices, petty-cash]
glossary:
  - word: VAT
    meaning: Value added tax. A tax on most sales.
  - word: Net
    meaning: The amount before VAT.
  - word: Gross
    meaning: The total with VAT.
  - word: HMRC
    meaning: HM Revenue and Customs, which collects tax.
  - word: Output tax
    meaning: VAT that a business charges on sales.
  - word: Input tax
    meaning: VAT that a business pays on purchases.
misconceptions:
  - id: fifth-of-gross
    name: Taking 20% of the total to find its VAT
    repair: The 20% is of the net amount. The total is six equal parts, so divide it by 6.
  - id: vat-is-income
    name: VAT is part of the business's income
    repair: The business only collects VAT for HMRC. Its income is the net amount.
lessons:
  - id: adding
    title: Adding VAT
    askedAs: net or gross, add 20 percent, rate
    blocks:
      - type: explanation
        heading: Net, VAT and gross
        text: |-
          **VAT** is a tax on most sales. A business that is registered for VAT adds it to its prices.

          The **net** amount is the price before VAT. The **gross** amount is the total with VAT.

          The standard rate is **20%**. That is one fifth, so **divide the net by 5**. Some things have 5% VAT, or none. This course uses 20%.

          Then **net + VAT = gross**.

          VAT on sales is **output tax**. It belongs to HMRC, the tax office. VAT on purchases is **input tax**, which can usually be claimed back.

          The business pays HMRC its output tax less its input tax.
        plain:
          - VAT is a tax on most sales. A business that is registered for VAT adds it to its prices.
          - The net amount is the price before VAT. The gross amount is the total with VAT.
          - The standard rate is 20%. That is one fifth, so divide the net by 5. Some things have 5% VAT, or none. This course uses 20%.
          - Then net + VAT = gross.
          - VAT on sales is output tax. It belongs to HMRC, the tax office. VAT on purchases is input tax, which can usually be claimed back.
          - The business pays HMRC its output tax less its input tax.
        anotherWay: Lay five £1 coins in a row. That is your price. The tax office asks the customer for one more coin. You hold all six for a while, but the sixth is never yours.
      - type: diagram
        diagram:
          kind: barModel
          title: Adding VAT to £100
          bars:
            - label: Gross £120
              parts:
                - size: 5
                  label: Net £100
                  tone: cool
                - size: 1
                  label: £20
                  tone: caution
        caption: The VAT is one fifth of the net amount.
      - type: example
        heading: A plumber's bill
        situation: Ali charges £150 plus VAT.
        steps:
          - 'Find the VAT: £150 ÷ 5 = £30.'
          - 'Add it on: £150 + £30 = £180.'
        result: The customer pays £180. Ali earns £150, and owes £30 to HMRC.
      - type: question
        questionIds: [q1, q2, add, due]
      - type: recap
        points:
          - VAT at 20% is the net divided by 5.
          - Net + VAT = gross.
          - HMRC gets output tax less input tax.
  - id: inside
    title: Finding the VAT in a total
    askedAs: VAT out of a total, backwards, divide by 6, why not take 20 percent off, net from the gross, take VAT off, work backwards
    blocks:
      - type: explanation
        heading: Divide by six
        text: |-
          A till receipt often shows only the gross amount. You need to find the VAT inside it.

          The net is five equal parts, and the VAT is one more. So the gross is **six** equal parts.

          To find the VAT, **divide the gross by 6**.

          To find the net, take that VAT from the gross.

          Read the wording first. "Plus VAT" and "excluding VAT" give you the net. "Including VAT" gives you the gross.

          Check your answer. The net divided by 5 should give the same VAT.
        plain:
          - A till receipt often shows only the gross amount. You need to find the VAT inside it.
          - The net is five equal parts, and the VAT is one more. So the gross is six equal parts.
          - To find the VAT, divide the gross by 6.
          - To find the net, take that VAT from the gross.
          - Read the wording first. "Plus VAT" and "excluding VAT" give you the net. "Including VAT" gives you the gross.
          - Check your answer. The net divided by 5 should give the same VAT.
        anotherWay: The customer has handed you six coins. Five are yours, and one is the tax office's. To find its share of any total, deal the money into six equal piles and hand over one.
      - type: diagram
        diagram:
          kind: barModel
          title: £72 including VAT
          bars:
            - label: £72
              parts:
                - size: 1
                  label: £12
                  tone: cool
                - size: 1
                  label: £12
                  tone: cool
                - size: 1
                  label: £12
                  tone: cool
                - size: 1
                  label: £12
                  tone: cool
                - size: 1
                  label: £12
                  tone: cool
                - size: 1
                  label: VAT
                  tone: caution
        caption: There are six equal parts. One of them is the VAT.
      - type: example
        heading: A receipt for ink
        situation: A receipt shows £72, including VAT.
        steps:
          - 'Find the VAT: £72 ÷ 6 = £12.'
          - 'Find the net: £72 − £12 = £60.'
          - 'Check it: £60 ÷ 5 = £12.'
        result: The ink cost £60, and the VAT is £12.
      - type: question
        questionIds: [q3, q4, extract, split]
      - type: recap
        points:
          - From the net, divide by 5.
          - From the gross, divide by 6.
          - Read the wording to see which you have.
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each word to its meaning.
    pairs:
      - Net: Before VAT
      - Gross: With VAT
      - Output tax: VAT on sales
      - Input tax: VAT on purchases
    explanation: Goods go out when you sell, and come in when you buy.
    hints:
      - Separate the price from the tax.
      - Gross is the larger amount.
      - Think which way the goods move.
  - id: q2
    type: gaps
    difficulty: 2
    prompt: A customer pays a total that includes VAT.
    text: The business's income is the [net|gross|VAT] amount. The VAT belongs to [HMRC|the owner|the supplier].
    misconception: vat-is-income
    explanation: The business only collects the VAT.
    hints:
      - Separate the price from the tax.
      - Ask who the money belongs to.
      - Think of the five coins and the extra one.
  - id: q3
    type: sort
    difficulty: 1
    prompt: Is each amount net or gross?
    groups:
      Net:
        - £80 plus VAT
        - £45 excluding VAT
      Gross:
        - £96 including VAT
        - The total that the customer pays
    explanation: Gross amounts have the VAT inside.
    hints:
      - Decide whether the amount already has VAT in it.
      - Count how many equal parts it holds.
      - The net is five parts. The gross has one part more.
  - id: q4
    type: gaps
    difficulty: 2
    prompt: Complete the rules for VAT at 20%.
    text: To find the VAT from the net, divide by [5|6|20]. To find it from the gross, divide by [6|5|20].
    misconception: fifth-of-gross
    explanation: The gross holds one extra part.
    hints:
      - Decide whether the amount already has VAT in it.
      - Count how many equal parts it holds.
      - The net is five parts. The gross has one part more.
templates:
  - id: add
    difficulty: 1
    rows: |
      work | job
      construction | A roof repair
      digital | A website update
      engineering | A machine service
      business | A print order
      land | Hedge cutting
    let: net = £60..480 by 10
    prompt: $job costs $net before VAT. How much is the VAT at 20%?
    unit: £
    working:
      - Twenty per cent is one fifth
      - Divide the net by five: net / 5
    mistakes:
      - net * 1.2: That is the total. Give only the VAT.
    picture:
      kind: barModel
      title: Net and VAT
      bars:
        - label: Gross
          parts:
            - size: 5
              label: $net
              tone: cool
            - size: 1
              label: '?'
  - id: due
    type: parts
    difficulty: 3
    let: sales = 6000..15000 by 500; buys = 1200..4800 by 200
    prompt: This quarter, net sales are £$sales and net purchases are £$buys. All have VAT at 20%.
    working:
      - Find the VAT on sales: out = £sales / 5
      - Find the VAT on purchases: inp = £buys / 5
      - Take input tax from output tax: pay = £out - inp
    parts:
      - prompt: Find the output tax.
        answer: out
        unit: £
      - prompt: Find the input tax.
        answer: inp
        unit: £
      - prompt: How much is owed to HMRC?
        answer: pay
        unit: £
        carry: a - b
  - id: gross
    difficulty: 1
    pool: sealed
    let: net = £35..395 by 10
    prompt: Goods cost $net plus VAT at 20%. What is the gross amount?
    unit: £
    working:
      - Find the VAT: vat = £net / 5
      - Add it to the net: net + vat
  - id: extract
    difficulty: 2
    let: vat = £4..45 by 0.5; gross = £vat * 6
    prompt: A receipt for tools shows $gross, including VAT at 20%. How much is the VAT?
    unit: £
    marks: 2
    working:
      - The total is six equal parts
      - Find one part: gross / 6
    mistakes:
      - gross / 5: fifth-of-gross
      - vat * 5: That is the net amount.
  - id: split
    type: parts
    difficulty: 2
    let: vat = £21..95; gross = £vat * 6
    prompt: A day's cash sales are $gross, including VAT at 20%.
    working:
      - Divide the gross by six: vat = gross / 6
      - Take the VAT from the gross: net = £gross - vat
    parts:
      - prompt: Find the VAT.
        answer: vat
        unit: £
      - prompt: Find the net sales.
        answer: net
        unit: £
        carry: $gross - a
  - id: net
    difficulty: 2
    pool: sealed
    let: vat = £7..80; gross = £vat * 6
    prompt: A bill is $gross, including VAT at 20%. What is the net amount?
    unit: £
    working:
      - Find the VAT: vat = gross / 6
      - Take it from the gross: gross - vat
    mistakes:
      - gross * 0.8: fifth-of-gross
sealedQuestions:
  - id: s1
    type: gaps
    difficulty: 2
    prompt: Output tax is £900 and input tax is £350.
    text: The business [owes|is owed] [550] pounds.
    explanation: It pays HMRC the difference.
    hints:
      - Separate the price from the tax.
      - Ask who the money belongs to.
      - Think of the five coins and the extra one.
  - id: s2
    type: gaps
    difficulty: 3
    prompt: One bill is £300 plus VAT. Another is £300 including VAT. The rate is 20%. Type the numbers.
    text: The VAT on the first is [60] pounds. The VAT in the second is [50] pounds.
    explanation: Divide a net by 5, and a gross by 6.
    hints:
      - Decide whether the amount already has VAT in it.
      - Count how many equal parts it holds.
      - The net is five parts. The gross has one part more.
