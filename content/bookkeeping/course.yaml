title: Introduction to Bookkeeping
description: Learn to keep a business's books, from invoices and VAT to double entry and the trial balance. Every sum is shown step by step, and you can use a calculator.
level: 2
sector: 15
names: [bookkeeping, book keeping, basic bookkeeping, double entry, double entry bookkeeping]
serves:
  - qualifications: ['Book-?keeping( and Accounting)?', Accounting]
    covers: part
    lacks: It teaches the first bookkeeping unit. It leaves out bank reconciliation, the journal, costing and practice with real accounting software.
  - jobs: [Bookkeeper]
    covers: part
    lacks: A bookkeeper also needs bank reconciliation, payroll, VAT returns and practice with accounting software.
sources:
  - { title: Level 2 Certificate in Bookkeeping, publisher: AAT }
  - { title: VAT guide (VAT Notice 700), publisher: HM Revenue and Customs }
  - { title: VAT rates on different goods and services, publisher: HM Revenue and Customs }
  - { title: Invoicing and taking payment from customers, publisher: GOV.UK }
checkedOn: 2027-01-09
modules:
  - id: foundations
    title: How the books work
    concepts: [documents, equation, double-entry]
    assessments: [first-week]
  - id: invoicing
    title: VAT, invoices and day books
    requires: [foundations]
    concepts: [vat, invoices, day-books]
    assessments: [big-order, make-an-invoice, write-a-day-book]
  - id: money
    title: Money in and out
    requires: [invoicing]
    concepts: [receipts, suppliers, cash-book, petty-cash]
    assessments: [payment-day, run-a-float]
  - id: ledgers
    title: Ledgers and the trial balance
    requires: [money]
    concepts: [posting, balancing]
    assessments: [month-end, a-week-of-books]
