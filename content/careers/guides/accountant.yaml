title: Accountant
names: [Chartered accountant, Certified accountant, Management accountant, Auditor, Financial accountant, Forensic accountant]
field: finance
icon: calculator
soc: 2421
pay: 50062
checked: 2027-01
about: You prepare and check the accounts of businesses, and advise them about money.
day:
  - Turn a year of a client’s records into a set of accounts.
  - Ask for proof of a figure that looks wrong.
  - Work out the tax that is due and when to pay it.
  - Explain to an owner why profit is up but cash is short.
hours: 37 to 42
conditions: [desk, quiet, routine, team, home]
interests: { making: 1, solving: 4, creating: 1, helping: 2, leading: 4, sorting: 7 }
skills: [prepare-accounts, audit, tax, analyse-finances, reconcile, bookkeeping, accounting-software, forecast, spreadsheets, check-details, professional-ethics, explain-clearly, manage-time]
leadsTo: [finance-manager, tax-adviser, financial-analyst, management-consultant, company-secretary]
prepare: [bookkeeping, digital-skills]
ways:
  - kind: university
    entry: { maths: gcse }
    note: A degree alone does not make you a qualified accountant. It can excuse you from some of the exams.
    steps:
      - { degree: Accounting and finance degree }
      - { paidTraining: 'Train at work and pass the ACCA, CIMA or ICAEW exams', months: 36, detail: You need three years of approved experience as well as the exams. Most employers pay the fees and give you time to study. }
  - kind: apprenticeship
    entry: { maths: gcse }
    note: The second stage is funded only for most people who start it before 22. Ask whether the employer will pay if you are older.
    steps:
      - { apprenticeship: Professional accounting technician, standard: ST0003, level: 4, months: 18 }
      - { apprenticeship: 'Accountancy professional (ACCA, CIMA or ICAEW)', standard: ST0001, level: 7, months: 36 }
  - kind: graduate
    note: Your degree can be in any subject.
    steps:
      - { paidTraining: 'Train at work and pass the ACCA, CIMA or ICAEW exams', months: 36, detail: You need three years of approved experience as well as the exams. Most employers pay the fees and give you time to study. }
  - kind: workingUp
    name: Start with AAT
    from: { job: accounting-technician, months: 6 }
    note: By law, you must be registered to sign audits, and supervised for money laundering if you have your own clients.
    steps:
      - { paidTraining: 'Train at work and pass the ACCA, CIMA or ICAEW exams', months: 36, detail: You need three years of approved experience as well as the exams. Most employers pay the fees and give you time to study. }
