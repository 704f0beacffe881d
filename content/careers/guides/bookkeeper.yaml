title: Bookkeeper
names: [Book-keeper, Book keeper, Bookkeeping clerk, Certified bookkeeper]
field: finance
icon: calculator
soc: 4122
pay: { group: 31560 }
inDemand: true
checked: 2027-01
about: You record all the money that goes in and out of a business.
day:
  - Enter the week’s bills and receipts under the right headings.
  - Match each line of the bank statement to the books.
  - Ask the owner about a payment that has no receipt.
  - Send the VAT return and a list of who still owes money.
hours: 30 to 40
conditions: [desk, quiet, routine, alone, home, partTime, selfEmployed]
interests: { making: 1, solving: 2, creating: 1, helping: 2, leading: 3, sorting: 7 }
skills: [bookkeeping, reconcile, invoices, accounting-software, payroll, tax, chase-debts, spreadsheets, everyday-maths, check-details, confidentiality, work-alone]
leadsTo: [accounting-technician, payroll-administrator, accountant, credit-controller, office-manager]
taughtBy: [bookkeeping]
prepare: [digital-skills, data-protection]
ways:
  - kind: shortCourse
    name: Study part time
    entry: { english: 1, maths: 2 }
    note: By law, if you take your own clients, HMRC or a professional body must supervise you for money laundering.
    steps:
      - { training: AAT or ICB level 2 certificate in bookkeeping, level: 2, months: 4, fee: 600, taughtBy: [bookkeeping] }
      - { training: AAT or ICB level 3 certificate in bookkeeping, level: 3, months: 6, fee: 900 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Accounts or finance assistant, standard: ST0608, level: 2, months: 12 }
      - { apprenticeship: Assistant accountant, standard: ST0002, level: 3, months: 15 }
  - kind: workingUp
    from: { job: finance-assistant, months: 18 }
