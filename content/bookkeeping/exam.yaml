title: Introduction to Bookkeeping, Level 2
varies: This follows the length and pass mark of AAT's assessment, which has 11 longer tasks. Our questions are shorter, and the marks for each topic are our estimate. Other awarding bodies differ.
parts:
  - { id: paper, title: Computer assessment, minutes: 90, marks: 100, calculator: true }
typical: { marks: 2.89, luck: 0.02, difficulty: 2.14 }
passMark: 70
topics:
  - { id: systems, title: Documents and double entry, weight: 20, concepts: [documents, equation, double-entry] }
  - { id: customers, title: Customer transactions, weight: 22, concepts: [vat, invoices, receipts] }
  - { id: suppliers, title: Suppliers and day books, weight: 18, concepts: [suppliers, day-books] }
  - { id: cash, title: Receipts and payments, weight: 22, concepts: [cash-book, petty-cash] }
  - { id: ledgers, title: Ledger accounts, weight: 18, concepts: [posting, balancing] }
booking:
  - Register with the awarding body, and book through a training provider or an approved assessment venue.
  - There are fees for registering and for each assessment. Ask a college whether you can get funding.
  - AAT's Level 2 Certificate in Bookkeeping has a second assessment, on bookkeeping controls. This course does not prepare you for that one.
onTheDay:
  - Bring photo ID. Ask your centre which calculator you may use.
  - You work on a computer. You type numbers, and choose words from lists.
  - Read whether each amount includes VAT, and whether to show pence.
access:
  - Tell your centre what you need before you book. Some arrangements take weeks to approve.
  - You can ask for extra time, rest breaks, a reader or a separate room.
sources:
  - { title: Level 2 Certificate in Bookkeeping, publisher: AAT }
checkedOn: 2027-01-09
