title: Finance assistant
names: [Accounts assistant, Accounts clerk, Purchase ledger clerk, Accounts payable clerk, Finance administrator, Sales ledger clerk, Finance clerk]
field: finance
icon: calculator
soc: 4129
pay: { group: 28996 }
checked: 2027-01
about: You deal with a business’s invoices, payments and expenses.
day:
  - Match suppliers’ invoices to what was ordered and delivered.
  - Get each one approved and add it to the payment run.
  - Check staff expense claims against their receipts.
  - Answer a supplier who wants to know when they will be paid.
hours: 35 to 39
conditions: [desk, quiet, routine, team, partTime]
interests: { making: 1, solving: 2, creating: 1, helping: 2, leading: 3, sorting: 7 }
skills: [invoices, reconcile, bookkeeping, accounting-software, enter-data, spreadsheets, process-forms, everyday-maths, answer-enquiries, check-details, follow-procedures]
leadsTo: [bookkeeper, accounting-technician, payroll-administrator, credit-controller, accountant]
prepare: [bookkeeping, digital-skills]
ways:
  - kind: apprenticeship
    steps:
      - { apprenticeship: Accounts or finance assistant, standard: ST0608, level: 2, months: 12 }
  - kind: college
    steps:
      - { course: AAT Level 2 Certificate in Accounting, level: 2, months: 9, partTime: true }
  - kind: direct
    name: Join as a trainee
    entry: { english: 2, maths: 2 }
    note: Office experience and good spreadsheet skills help.
    steps:
      - { paidTraining: Work as a trainee in an accounts team, months: 6 }
  - kind: tLevel
    steps:
      - { tLevel: Accounting, number: 610/0007/9 }
