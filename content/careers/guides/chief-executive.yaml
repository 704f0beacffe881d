title: Chief executive
names: [CEO, Chief executive officer, Managing director, Company director, Company boss, Executive director]
field: business
icon: business
soc: 1111
pay: 99944
inDemand: true
checked: 2027-01
about: You lead a whole company, charity or public body, and answer for its results.
day:
  - Go through the cash forecast with the finance director.
  - Decide whether to open a new service or close an old one.
  - Answer hard questions from the board or investors.
  - Speak to staff, an important customer or the press.
hours: 45 to 60
conditions: [desk, varied, team, public, fast, travel, away]
interests: { making: 1, solving: 3, creating: 2, helping: 3, leading: 7, sorting: 5 }
skills: [strategy, make-decisions, lead-team, lead-change, governance, analyse-finances, manage-budget, manage-risks, run-business, stakeholders, negotiate, present, network]
leadsTo: [management-consultant, policy-adviser]
prepare: [team-leading]
ways:
  - kind: workingUp
    name: Move up through operations
    from: { job: operations-manager, months: 60 }
    note: Few people reach this job, and it often takes 20 years. By law, you cannot be a company director while disqualified or bankrupt.
    steps:
      - { work: Work as a director of part of an organisation, months: 60 }
  - kind: workingUp
    id: finance-first
    name: Move up through finance
    from: { job: accountant, months: 60 }
    steps:
      - { work: 'Work as a finance manager, then a finance director', months: 84 }
