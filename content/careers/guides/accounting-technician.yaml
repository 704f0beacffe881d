title: Accounting technician
names: [Assistant accountant, Accounts technician, AAT technician, Finance officer, Junior accountant]
field: finance
icon: calculator
soc: 3533
pay: { from: 24000, to: 35000 }
inDemand: true
checked: 2027-01
about: You prepare the figures for monthly accounts, budgets and tax returns.
day:
  - Record costs that belong to this month but are not yet billed.
  - Find out why two accounts do not agree.
  - Prepare the VAT return.
  - Show a manager where spending has gone over budget.
hours: 37 to 39
conditions: [desk, quiet, routine, team, home, partTime]
interests: { making: 1, solving: 3, creating: 1, helping: 2, leading: 3, sorting: 7 }
skills: [prepare-accounts, bookkeeping, reconcile, accounting-software, tax, invoices, analyse-finances, spreadsheets, everyday-maths, check-details, professional-ethics, manage-time]
leadsTo: [accountant, tax-adviser, bookkeeper, payroll-administrator, financial-analyst]
prepare: [bookkeeping, digital-skills]
ways:
  - kind: apprenticeship
    steps:
      - { apprenticeship: Assistant accountant, standard: ST0002, level: 3, months: 15 }
      - { apprenticeship: Professional accounting technician, standard: ST0003, level: 4, months: 18 }
  - kind: college
    entry: { english: 2, maths: 2 }
    note: Full AAT membership also needs work experience.
    steps:
      - { course: AAT Level 2 Certificate in Accounting, level: 2, months: 9, partTime: true }
      - { course: AAT Level 3 Diploma in Accounting, level: 3, months: 10, partTime: true }
      - { paidTraining: Work in accounts and gain the AAT level 4 diploma, level: 4, months: 18, link: https://www.aat.org.uk }
  - kind: tLevel
    steps:
      - { tLevel: Accounting, number: 610/0007/9 }
      - { apprenticeship: Professional accounting technician, standard: ST0003, level: 4, months: 18 }
