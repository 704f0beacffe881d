title: Finance manager
names: [Financial controller, Finance director, Head of finance, Chief financial officer, CFO, Financial manager, Finance business partner]
field: finance
icon: trending-up
soc: 1131
pay: { group: 76447 }
payNote: This includes finance directors. A first job as a finance manager pays much less.
checked: 2027-01
about: You lead a finance team and help a business to plan how it uses its money.
day:
  - Review the month’s accounts before they go to the directors.
  - Forecast whether there will be enough cash for wages and bills.
  - Question a department about its budget request.
  - Meet the bank or the auditors.
hours: 37 to 45
conditions: [desk, quiet, team, fast, home]
interests: { making: 1, solving: 4, creating: 1, helping: 2, leading: 6, sorting: 7 }
skills: [analyse-finances, manage-budget, forecast, prepare-accounts, manage-risks, audit, tax, strategy, lead-team, present-data, make-decisions, professional-ethics]
leadsTo: [chief-executive, operations-manager, company-secretary, management-consultant]
prepare: [bookkeeping, team-leading]
ways:
  - kind: workingUp
    name: Qualify as an accountant first
    from: { job: accountant, months: 24 }
  - kind: apprenticeship
    note: Few employers offer this.
    uncommon: true
    entry: { maths: gcse }
    steps:
      - { apprenticeship: Accounting finance manager, standard: ST1303, level: 6, months: 36 }
      - { work: Work in finance and finish the ACCA or CIMA exams, months: 42 }
