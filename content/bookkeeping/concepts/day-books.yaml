label: Write up the day books
summary: Enter invoices and credit notes in the right day book, and total and check the columns.
builds: [bookkeeping, enter-data]
requires: [invoices]
related: [posting]
glossary:
  - word: Day book
    meaning: A list of one kind of invoice or credit note.
  - word: Book of prime entry
    meaning: A book where a transaction is first recorded.
  - word: Sales returns
    meaning: Goods that customers send back.
  - word: Purchases returns
    meaning: Goods that you send back to suppliers.
  - word: Cross-cast
    meaning: Check that the column totals add up across the page.
  - word: Analysis column
    meaning: A column that splits amounts by kind.
misconceptions:
  - id: whose-document
    name: Mixing up documents sent and received
    repair: Documents that you send to customers are about sales. Documents that come from suppliers are about purchases.
  - id: analyse-gross
    name: Putting the total in an analysis column
    repair: Analysis columns hold net amounts. VAT has a column of its own.
lessons:
  - id: which-book
    title: Which book?
    askedAs: where does it go, credit notes
    blocks:
      - type: explanation
        heading: One list for each kind of document
        text: |-
          A business may send hundreds of invoices. It lists them first in **day books**, and later uses only the totals.

          - Invoices that you **send** go in the **sales day book**.
          - Credit notes that you **send** for returns go in the **sales returns day book**.
          - Invoices that you **receive** go in the **purchases day book**.
          - Credit notes that you **receive** for returns go in the **purchases returns day book**.

          These four are for credit transactions. Money paid or received goes in the **cash book**.

          Each line has the date, the name, the document's number, the total, the VAT and the net.
        plain:
          - A business may send hundreds of invoices. It lists them first in day books, and later uses only the totals.
          - Invoices that you send go in the sales day book.
          - Credit notes that you send for returns go in the sales returns day book.
          - Invoices that you receive go in the purchases day book.
          - Credit notes that you receive for returns go in the purchases returns day book.
          - These four are for credit transactions. Money paid or received goes in the cash book.
          - Each line has the date, the name, the document's number, the total, the VAT and the net.
        anotherWay: Think of sorting post into four trays. Ask two questions about each paper. Did we send it or receive it? Is it an invoice or a credit note? The two answers choose the tray.
      - type: diagram
        diagram:
          kind: table
          title: Choosing a day book
          rows:
            - Document | We sent it | We received it
            - Invoice | Sales | Purchases
            - Credit note | Sales returns | Purchases returns
        caption: Day books and the cash book are called books of prime entry.
      - type: example
        heading: A credit note in the post
        situation: Mia's firm sent faulty paint back to Hue Ltd. Hue's credit note shows £40 plus VAT.
        steps:
          - The firm received it from a supplier, so it is about purchases.
          - It is a credit note, so it goes in the purchases returns day book.
          - She enters net £40, VAT £8 and total £48.
        result: The line also shows the date, Hue Ltd and the credit note's number.
      - type: question
        questionIds: [q1, q2, choose]
      - type: recap
        points:
          - Ask whether you sent it or received it.
          - Ask whether it is an invoice or a credit note.
          - Payments go in the cash book.
  - id: totals
    title: Total and check
    askedAs: columns, add across
    blocks:
      - type: explanation
        heading: Add down, and then across
        text: |-
          At the end of a day, week or month, add up each column.

          Then **cross-cast**. The net total plus the VAT total must equal the total column.

          If they differ, check each line across, and then add each column again.

          Some day books split the net into **analysis columns**, such as one for each product. These show what is selling.

          Analysis columns hold **net** amounts. Together with the VAT, they add up to the total.

          Cross-casting cannot find an invoice that was left out. Check that no invoice number is missing.
        plain:
          - At the end of a day, week or month, add up each column.
          - Then cross-cast. The net total plus the VAT total must equal the total column.
          - If they differ, check each line across, and then add each column again.
          - Some day books split the net into analysis columns, such as one for each product. These show what is selling.
          - Analysis columns hold net amounts. Together with the VAT, they add up to the total.
          - Cross-casting cannot find an invoice that was left out. Check that no invoice number is missing.
        anotherWay: Count a box of eggs by rows, and then by columns. You should get the same answer. If you do not, you know that you slipped, before anyone else relies on your count.
      - type: diagram
        diagram:
          kind: table
          title: Sales day book
          rows:
            - Invoice | Total | VAT | Net
            - 101 Ash | £120 | £20 | £100
            - 102 Birch | £300 | £50 | £250
            - Totals | £420 | £70 | £350
        caption: 'Cross-cast the bottom row: £350 + £70 = £420.'
      - type: example
        heading: Nine pounds out
        situation: Dev's totals are net £450, VAT £90 and total £549.
        steps:
          - 'He cross-casts: £450 + £90 = £540. That is £9 less than the total column.'
          - He checks each line. One has net £130, VAT £26 and total £165.
          - The invoice says £156. He had swapped two digits.
        result: He corrects it, and the totals agree.
      - type: question
        questionIds: [q3, q4, add-up, fill]
      - type: recap
        points: [Add each column., Net plus VAT must equal the total., Analysis columns hold net amounts.]
questions:
  - id: q1
    type: match
    difficulty: 1
    prompt: Match each document to its day book.
    pairs:
      - An invoice sent: Sales
      - A credit note sent: Sales returns
      - An invoice received: Purchases
      - A credit note received: Purchases returns
    misconception: whose-document
    explanation: You send documents to customers, and receive them from suppliers.
    hints:
      - Ask whether a customer or a supplier is involved.
      - Then ask whether it is an invoice or a credit note.
      - Customers mean sales. Credit notes mean returns.
  - id: q2
    type: chooseOne
    difficulty: 2
    prompt: A customer buys a lamp and pays at once by card. Where is it first recorded?
    options:
      - The sales day book: That is for credit sales.
      - The purchases day book: whose-document
      - Nowhere: Every transaction is recorded.
      - The cash book
    explanation: It is a cash sale.
    hints:
      - Ask whether a customer or a supplier is involved.
      - Is anything owed afterwards?
      - The four day books are for credit transactions.
  - id: q3
    type: chooseOne
    difficulty: 2
    prompt: Which line has an error?
    options:
      - Cole
      - Abbot: £200 and £40 make £240.
      - Bird: £150 and £30 make £180.
      - Day: £50 and £10 make £60.
    explanation: £80 and £16 make £96, and not £69.
    hints:
      - Work across one line at a time.
      - Keep the VAT apart from the net.
      - On every line, net plus VAT should make the total.
    diagram:
      kind: table
      title: Purchases day book
      rows:
        - Supplier | Total | VAT | Net
        - Abbot | £240 | £40 | £200
        - Bird | £180 | £30 | £150
        - Cole | £69 | £16 | £80
        - Day | £60 | £10 | £50
  - id: q4
    type: gaps
    difficulty: 2
    prompt: An invoice for tiles is £500 plus £100 VAT. Type the numbers.
    text: The total column shows [600] pounds. The Tiles analysis column shows [500] pounds.
    misconception: analyse-gross
    explanation: The analysis column takes the net.
    hints:
      - Work across one line at a time.
      - Keep the VAT apart from the net.
      - On every line, net plus VAT should make the total.
templates:
  - id: choose
    type: gaps
    difficulty: 1
    rows: |
      event | book | x | y | z
      send an invoice to a customer | sales | purchases | sales returns | purchases returns
      receive an invoice from a supplier | purchases | sales | sales returns | purchases returns
      send a credit note for damaged goods | sales returns | sales | purchases | purchases returns
      receive a credit note for damaged goods | purchases returns | sales | purchases | sales returns
    let: net = 40..320 by 20
    prompt: You $event. It is for £$net plus VAT at 20%.
    text: It goes in the [$book|$x|$y|$z] day book. The total column shows [$(net * 1.2)] pounds.
    hints:
      - Ask whether a customer or a supplier is involved.
      - Then ask whether it is an invoice or a credit note.
      - Customers mean sales. Credit notes mean returns.
    marks: 2
    explanation: It belongs in the $book day book. The total is the net plus VAT of £$(net / 5).
  - id: add-up
    type: parts
    difficulty: 2
    let: x = 100..400 by 20; y = 150..550 by 50; z = 35..95 by 10
    prompt: Total this sales day book.
    diagram:
      kind: table
      title: Sales day book
      rows:
        - Invoice | Total | VAT | Net
        - 311 | £$(x * 1.2) | £$(x / 5) | £$x
        - 312 | £$(y * 1.2) | £$(y / 5) | £$y
        - 313 | £$(z * 1.2) | £$(z / 5) | £$z
    working:
      - Add the net column: net = £x + y + z
      - Add the VAT column, which is a fifth of the net: vat = £net / 5
      - Cross-cast: total = £net + vat
    parts:
      - prompt: Total the net column.
        answer: net
        unit: £
      - prompt: Total the VAT column.
        answer: vat
        unit: £
      - prompt: Total the total column.
        answer: total
        unit: £
        carry: a + b
  - id: fill
    type: parts
    difficulty: 3
    let: x = 110..390 by 20; y = 150..650 by 50; gross = y * 1.2
    if: x != y
    prompt: Complete this purchases day book. VAT is 20%.
    diagram:
      kind: table
      title: Purchases day book
      rows:
        - Supplier | Total | VAT | Net
        - Khan | ? | ? | £$x
        - Lowe | £$(y * 1.2) | ? | ?
    working:
      - Add VAT to Khan's net: one = £x + x / 5
      - Find the VAT in Lowe's total: two = £gross / 6
      - Take it from Lowe's total: y = gross - two
      - Add the VAT of both lines: vat = £x / 5 + two
    parts:
      - prompt: Find the total for Khan.
        answer: one
        unit: £
      - prompt: Find the net for Lowe.
        answer: y
        unit: £
      - prompt: Find the total of the VAT column.
        answer: vat
        unit: £
        marks: 2
  - id: cross
    difficulty: 2
    pool: sealed
    let: x = 200..900 by 50; y = 120..480 by 40; vat = (x + y) / 5; total = x + y + vat
    prompt: A day book's total column is £$total. VAT is £$vat. There are two analysis columns, and Paint is £$x. How much is in the other?
    unit: £
    working:
      - Take off the VAT: net = £total - vat
      - Take off the Paint column: net - x
sealedQuestions:
  - id: s1
    type: sort
    difficulty: 1
    prompt: Which book does each go in?
    groups:
      Sales day book: [An invoice to a customer]
      Purchases day book: [An invoice from a wholesaler, A bill for goods bought on credit]
      Cash book: [A payment to a supplier, A sale paid at the till]
    explanation: Day books list credit transactions.
    hints:
      - Ask whether a customer or a supplier is involved.
      - Then ask whether it is an invoice or a credit note.
      - Customers mean sales. Credit notes mean returns.
  - id: s2
    type: gaps
    difficulty: 2
    prompt: A customer returns goods worth £70 plus VAT at 20%.
    text: Use the [sales returns|purchases returns|sales|purchases] day book. The VAT is [14] pounds and the total is [84] pounds.
    explanation: You send the credit note.
    hints:
      - Ask whether a customer or a supplier is involved.
      - Then ask whether it is an invoice or a credit note.
      - Customers mean sales. Credit notes mean returns.
  - id: s3
    type: chooseSeveral
    difficulty: 2
    prompt: Which errors would cross-casting find? Choose all that apply.
    options:
      - Two digits swapped in one line's total
      - An invoice left out: All the columns would still agree.
      - A column added wrongly
      - The wrong customer's name: Names are not added up.
    explanation: It checks only that the figures agree.
    hints:
      - Work across one line at a time.
      - Keep the VAT apart from the net.
      - On every line, net plus VAT should make the total.
  - id: s4
    type: gaps
    difficulty: 3
    prompt: Two invoices are for £200 and £350, each plus VAT at 20%. Type the day book's totals.
    text: Net is [550] pounds, VAT is [110] pounds and the total is [660] pounds.
    explanation: The bottom row cross-casts.
    hints:
      - Work across one line at a time.
      - Keep the VAT apart from the net.
      - On every line, net plus VAT should make the total.
