title: Payroll administrator
names: [Payroll clerk, Payroll officer, Wages clerk, Payroll assistant, Payroll specialist]
field: finance
icon: cash
soc: 4122
pay: { group: 31560 }
inDemand: true
checked: 2027-01
about: You make sure that every worker is paid the right amount on the right day.
day:
  - Collect timesheets and enter overtime before the deadline.
  - Work out sick pay, tax and pension payments.
  - Check the pay run, then send it to the bank and to HMRC.
  - Explain a new tax code to a worried colleague.
hours: 35 to 39
conditions: [desk, quiet, routine, team, home, partTime]
interests: { making: 1, solving: 2, creating: 1, helping: 2, leading: 3, sorting: 7 }
skills: [payroll, tax, accounting-software, reconcile, enter-data, spreadsheets, apply-regulations, everyday-maths, answer-enquiries, check-details, confidentiality, manage-time]
leadsTo: [bookkeeper, accounting-technician, human-resources-officer, team-leader, office-manager]
prepare: [bookkeeping, data-protection, digital-skills]
ways:
  - kind: workingUp
    from: { job: administrator, months: 12 }
    steps:
      - { paidTraining: Train as a payroll assistant, months: 6 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Payroll administrator, standard: ST0073, level: 3, months: 18 }
  - kind: shortCourse
    entry: { english: 2, maths: 2 }
    steps:
      - { training: Certificate in Computerised Payroll for Business, number: 601/5511/5, level: 2, months: 4, fee: 500 }
      - { paidTraining: Train as a payroll assistant, months: 6 }
