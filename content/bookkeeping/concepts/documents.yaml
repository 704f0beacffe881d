label: Use business documents and codes
summary: Know what each business document is for, and how codes and software keep records in order.
builds: [invoices, accounting-software, keep-records]
related: [invoices, suppliers]
glossary:
  - word: Transaction
    meaning: Any event that changes a business's money, or what it owns or owes.
  - word: Cash sale
    meaning: A sale that is paid for at once, in any way.
  - word: Credit sale
    meaning: A sale that is paid for later.
  - word: Invoice
    meaning: A document that asks for payment.
  - word: Credit note
    meaning: A document that reduces what is owed.
  - word: Remittance advice
    meaning: A note from a buyer that says what a payment is for.
  - word: Code
    meaning: A short label for an account or a product.
misconceptions:
  - id: cash-means-coins
    name: A cash sale must be paid in notes and coins
    repair: In bookkeeping, cash means paid at once. A card payment at the till is a cash sale.
  - id: software-is-right
    name: Software cannot hold mistakes
    repair: Software adds up correctly, but it accepts a wrong amount, a wrong code or the same invoice twice.
lessons:
  - id: paperwork
    title: The story of a sale
    askedAs: order of paperwork, delivery note, invoice or receipt
    blocks:
      - type: explanation
        heading: Each step leaves a document
        text: |-
          **Bookkeeping** is recording a business's transactions. Each record comes from a document.

          A **cash sale** is paid at once, even if by card. A **credit sale** is paid later, so it needs more documents.

          - The buyer sends a **purchase order** to ask for goods. A **delivery note** comes with them.
          - The seller sends an **invoice** to ask for payment.
          - If goods go back, the seller sends a **credit note**. It reduces what is owed.
          - Each month, the seller sends a **statement of account**. It lists invoices, credit notes and payments.
          - The buyer pays, and sends a **remittance advice** to say what the payment covers.
        plain:
          - Bookkeeping is recording a business's transactions. Each record comes from a document.
          - A cash sale is paid at once, even if by card. A credit sale is paid later, so it needs more documents.
          - The buyer sends a purchase order to ask for goods. A delivery note comes with them.
          - The seller sends an invoice to ask for payment.
          - If goods go back, the seller sends a credit note. It reduces what is owed.
          - Each month, the seller sends a statement of account. It lists invoices, credit notes and payments.
          - The buyer pays, and sends a remittance advice to say what the payment covers.
        anotherWay: Think of a meal out. You order, the food arrives, and you get a bill. If a dish was wrong, the waiter takes it off. Then you pay. Businesses do the same things, but they write each step down.
      - type: diagram
        diagram:
          kind: steps
          title: A credit sale
          steps:
            - label: Purchase order
              detail: Please send these
            - label: Delivery note
              detail: Here they are
            - label: Invoice
              detail: Please pay
            - label: Credit note
              detail: You owe less
            - label: Remittance advice
              detail: Here is my payment
        caption: The buyer sends the first and the last. The seller sends the rest.
      - type: example
        heading: Ten chairs
        situation: A café orders ten chairs from Oak Supplies, at £30 each. One arrives broken.
        steps:
          - Oak sends an invoice for £300.
          - The café returns the broken chair. Oak sends a credit note for £30.
          - The café pays £270. Its remittance advice lists both documents.
        result: Both businesses can show why £270 was the right amount.
      - type: question
        questionIds: [q1, q2, which, owed]
      - type: recap
        points:
          - Cash means paid now. Credit means paid later.
          - An invoice adds to a debt, and a credit note reduces it.
          - Every entry needs a document.
  - id: codes
    title: Codes and software
    askedAs: coding, Sage, Xero
    blocks:
      - type: explanation
        heading: A short label for everything
        text: |-
          A **code** is a short label for a customer, supplier, product or account. It stops similar names from being mixed up.

          Codes can be **alphabetical** (letters), **numerical** (numbers) or **alphanumerical** (both). To make a new one, copy the pattern.

          Accounting **software** uses the code to put each entry in the right place. It adds up, makes reports and can import bank transactions.

          It cannot tell that you typed the wrong amount or chose the wrong code. It may accept the same invoice twice.

          Errors lead to wrong payments, wrong profit figures and time spent searching. So check each entry against its document.

          Keep financial records private, and use only your own login.
        plain:
          - A code is a short label for a customer, supplier, product or account. It stops similar names from being mixed up.
          - Codes can be alphabetical (letters), numerical (numbers) or alphanumerical (both). To make a new one, copy the pattern.
          - Accounting software uses the code to put each entry in the right place. It adds up, makes reports and can import bank transactions.
          - It cannot tell that you typed the wrong amount or chose the wrong code. It may accept the same invoice twice.
          - Errors lead to wrong payments, wrong profit figures and time spent searching. So check each entry against its document.
          - Keep financial records private, and use only your own login.
        anotherWay: There are many High Streets, but a postcode finds the right one. A sorting machine reads it very fast. If you write the wrong postcode, the machine sends your letter to the wrong town just as fast.
      - type: diagram
        diagram:
          kind: table
          title: Customer codes
          rows:
            - Customer | Code
            - Baker Ltd | BAK01
            - Bakewell Foods | BAK02
            - Castle Gym | CAS01
        caption: Each code has the first three letters of the name. The number counts customers with those letters.
      - type: example
        heading: A new customer
        situation: Rosa needs a code for Bakshi Stores. BAK01 and BAK02 are in use.
        steps:
          - 'She takes the first three letters: BAK.'
          - The next free number is 03.
          - She searches first, to check that Bakshi Stores has no account already.
        result: The code is BAK03.
      - type: question
        questionIds: [q3, q4, new-code, mistyped]
      - type: recap
        points:
          - Copy the pattern to make a code.
          - Software does the adding.
          - You still check the amount, the code and the date.
questions:
  - id: q1
    type: order
    difficulty: 1
    prompt: Put these documents in the order that they are used.
    items: [Purchase order, Delivery note, Invoice, Remittance advice]
    explanation: The buyer orders, receives, is billed and pays.
    hints:
      - Follow the sale from the order to the payment.
      - Ask who sends the document, and why.
      - Think of ordering, receiving and paying for a meal.
  - id: q2
    type: sort
    difficulty: 2
    prompt: Is each sale for cash or on credit?
    groups:
      Cash sale: [Paid by card at the till, Paid in coins]
      Credit sale:
        - To be paid in 30 days
        - Added to a customer's account
    misconception: cash-means-coins
    explanation: What matters is when it is paid.
    hints:
      - Follow the sale from the order to the payment.
      - Ignore how it is paid.
      - Is anything still owed afterwards?
  - id: q3
    type: match
    difficulty: 1
    prompt: Match each code to its kind.
    pairs:
      - '4010': Numerical
      - RENT: Alphabetical
      - PAT07: Alphanumerical
    explanation: Alphanumerical codes have letters and numbers.
    hints: [Look for the pattern., Look for letters and digits., One code has both.]
  - id: q4
    type: chooseSeveral
    difficulty: 2
    prompt: Which mistakes could accounting software accept? Choose all that apply.
    options:
      - A sale put on the wrong customer's account
      - £540 typed in place of £450
      - A column added up wrongly: Software does the adding correctly.
      - Rent coded as fuel
    misconception: software-is-right
    explanation: It cannot see the document.
    hints:
      - Look for the pattern.
      - Which come from the person typing?
      - Which one does the computer do alone?
templates:
  - id: which
    type: gaps
    difficulty: 1
    rows: |
      job | doc | x | y
      ask a supplier for goods | purchase order | sales invoice | credit note
      ask a customer to pay for one sale | sales invoice | purchase order | remittance advice
      reduce what a customer owes | credit note | delivery note | sales invoice
      list the goods in a parcel | delivery note | statement of account | remittance advice
      tell a supplier what a payment covers | remittance advice | credit note | purchase order
      show a customer the month's dealings | statement of account | delivery note | purchase order
    rows2: |
      firm
      bakery
      garage
      print shop
      timber yard
      dairy
    prompt: A $firm needs to $job. Which document does it send?
    text: It sends a [$doc|$x|$y].
    hints:
      - Follow the sale from the order to the payment.
      - Ask who sends the document, and why.
      - Think of ordering, receiving and paying for a meal.
    explanation: A $doc is used to $job.
  - id: owed
    difficulty: 2
    let: n = 8..20; price = £12..40 by 2; back = 2..4
    prompt: An invoice is for $n lamps at $price each. A credit note follows for $back of them. There is no VAT. How much is owed?
    unit: £
    marks: 2
    working:
      - Find the invoice total: inv = £n * price
      - Find the credit note total: cn = £back * price
      - Take the credit note from the invoice: inv - cn
    mistakes:
      - inv + cn: A credit note reduces what is owed.
      - inv: Take off the credit note too.
  - id: new-code
    type: gaps
    difficulty: 2
    rows: |
      firm | pre
      Marsh Tools | MAR
      Holt Dairy | HOL
      Green Cabs | GRE
      Patel Foods | PAT
      Wilson Tiles | WIL
    let: n = 3..8
    prompt: Codes have the first three letters of the name, and then the next free number. $(pre)01 to $(pre)0$n are in use. Make a code for $firm.
    text: The code is [$(pre)0$(n + 1)|$(pre)0$n|$(pre)01|0$(n + 1)$pre]. It is [alphanumerical|numerical|alphabetical].
    hints:
      - Look for the pattern.
      - Separate what a computer can work out from what it must be told.
      - Compare each detail with the document.
    marks: 2
    explanation: Keep the letters, and use the next free number. A code with letters and numbers is alphanumerical.
  - id: mistyped
    type: parts
    difficulty: 3
    let: h = 2..8; t = 1..h - 1; right = h * 100 + t * 10; typed = t * 100 + h * 10; other = 150..450 by 100
    prompt: A sales invoice for £$right was entered as £$typed. The software now shows that the customer owes £$(typed + other) in all.
    working:
      - Find the size of the error: gap = £right - typed
      - Add it to the balance shown: owed = £typed + other + gap
    parts:
      - prompt: How big is the error?
        answer: gap
        unit: £
      - prompt: How much does the customer really owe?
        answer: owed
        unit: £
        carry: a + $(typed + other)
        marks: 2
sealedQuestions:
  - id: s1
    type: match
    difficulty: 1
    prompt: Match each document to its message.
    pairs:
      - Purchase order: Please supply these goods
      - Invoice: Please pay for these goods
      - Credit note: You now owe less
      - Remittance advice: This is what we have paid
    explanation: Each marks one step of a sale.
    hints:
      - Follow the sale from the order to the payment.
      - Ask who sends the document, and why.
      - Think of ordering, receiving and paying for a meal.
  - id: s2
    type: sort
    difficulty: 2
    prompt: Who sends each document?
    groups:
      The buyer: [Purchase order, Remittance advice]
      The seller: [Invoice, Credit note, Statement of account]
    explanation: The buyer orders and pays.
    hints:
      - Follow the sale from the order to the payment.
      - Ask who sends the document, and why.
      - Think of ordering, receiving and paying for a meal.
  - id: s3
    type: gaps
    difficulty: 3
    prompt: A statement lists invoices for £400 and £250, a credit note for £50 and a payment of £400. Type the number.
    text: The customer owes [200] pounds.
    explanation: 400 + 250 − 50 − 400 = 200.
    hints:
      - Follow the sale from the order to the payment.
      - Ask who sends the document, and why.
      - Think of ordering, receiving and paying for a meal.
  - id: s4
    type: chooseSeveral
    difficulty: 1
    prompt: What can accounting software do for you? Choose all that apply.
    options:
      - Add up accounts
      - Check that goods really arrived: A person must check that.
      - Make reports
      - Know that you chose the wrong customer: software-is-right
      - Import bank transactions
    explanation: It calculates, but you check.
    hints:
      - Look for the pattern.
      - Separate what a computer can work out from what it must be told.
      - Compare each detail with the document.
  - id: s5
    type: gaps
    difficulty: 2
    prompt: Product codes are the first two letters of the item, and then its width. A 90 cm desk is DE90. Type the code in capitals.
    text: A 60 cm shelf is [SH60].
    explanation: Copy the pattern.
    hints:
      - Look for the pattern.
      - Separate what a computer can work out from what it must be told.
      - Compare each detail with the document.
  - id: s6
    type: match
    difficulty: 3
    prompt: Match each error to its likely result.
    pairs:
      - A supplier's invoice is entered twice: The supplier is overpaid
      - A sales invoice is never entered: The customer is not chased
      - A receipt goes on the wrong account: Someone who has paid is chased
    explanation: Small errors reach real people.
    hints:
      - Look for the pattern.
      - Separate what a computer can work out from what it must be told.
      - Compare each detail with the document.
