title: AAT Level 2 Introduction to Bookkeeping, learning outcomes
statements:
  - number: '1'
    says: Know how a bookkeeping system is set up, with documents, codes and double entry.
    taughtIn: [documents, equation, double-entry]
    assessedBy: [documents.s1, documents.s5, equation.q2, double-entry.s4, first-week]
  - number: '2'
    says: Prepare and record customers' invoices, and check what they pay.
    taughtIn: [vat, invoices, day-books, receipts]
    assessedBy: [vat.s2, invoices.s3, day-books.s2, receipts.s2, big-order]
  - number: '3'
    says: Check and record suppliers' invoices, and work out what to pay.
    taughtIn: [suppliers, day-books]
    assessedBy: [suppliers.s2, suppliers.s3, day-books.q3, payment-day]
  - number: '4'
    says: Record money in the cash book and petty cash book, including regular payments.
    taughtIn: [cash-book, petty-cash]
    assessedBy: [cash-book.s2, cash-book.s3, petty-cash.s1, petty-cash.s3]
  - number: '5'
    says: Post to the ledger accounts, and balance them.
    taughtIn: [posting, balancing]
    assessedBy: [posting.s1, posting.s5, balancing.s1, month-end]
