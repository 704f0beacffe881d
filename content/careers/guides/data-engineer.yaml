title: Data engineer
names: [Big data engineer, ETL developer, Analytics engineer, Data warehouse developer, Data platform engineer]
field: digital
icon: server
soc: 2133
pay: { group: 60288 }
inDemand: true
checked: 2027-01
about: You build the systems that collect, clean and store data for others to use.
day:
  - Find out why last night’s data load stopped halfway.
  - Write code that brings in orders from a new system.
  - Add checks that catch missing or repeated records.
  - Redesign a table so that analysts get answers faster.
hours: 37 to 40
conditions: [desk, quiet, team, home]
interests: { making: 2, solving: 6, creating: 2, helping: 1, leading: 2, sorting: 6 }
skills: [databases, clean-data, write-code, automate, servers-cloud, design-software, version-control, debug, protect-data, solve-problems, check-details, technical-writing]
leadsTo: [systems-architect, data-scientist, devops-engineer, database-administrator, it-manager]
prepare: [digital-skills, data-protection]
ways:
  - kind: university
    steps:
      - { degree: Computer science or data degree }
      - { paidTraining: Work as a junior data engineer, months: 12 }
  - kind: workingUp
    from: { job: data-analyst, months: 24 }
    steps:
      - { training: Learn Python and gain a cloud data certificate, months: 6, fee: 200 }
  - kind: apprenticeship
    note: Employers usually want some coding or data experience first.
    steps:
      - { portfolio: Build small projects in SQL and Python }
      - { apprenticeship: Data engineer, standard: ST1386, level: 5, months: 24 }
