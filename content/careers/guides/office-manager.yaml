title: Office manager
names: [Administration manager, Admin manager, Business support manager, Office services manager, Office coordinator]
field: business
icon: briefcase
soc: 4141
pay: 38630
inDemand: true
checked: 2027-01
about: You run an office, and lead the people who do its administration.
day:
  - Share out the admin team’s work and cover for someone who is ill.
  - Call out an engineer for the broken heating.
  - Get a desk, a pass and a laptop ready for a new starter.
  - Approve invoices and look for a cheaper supplier.
hours: 37 to 42
conditions: [desk, varied, team, partTime]
interests: { making: 2, solving: 2, creating: 1, helping: 4, leading: 6, sorting: 6 }
skills: [manage-buildings, order-supplies, manage-suppliers, manage-budget, file-records, improve-processes, invoices, lead-team, delegate, recruit, prioritise, solve-problems]
leadsTo: [operations-manager, facilities-manager, gp-practice-manager, human-resources-officer, project-manager]
prepare: [team-leading, workplace-safety, data-protection]
ways:
  - kind: workingUp
    from: { job: administrator, months: 24 }
    steps:
      - { work: Work as a senior administrator and supervise others, months: 18 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Business administrator, standard: ST0070, level: 3, months: 18 }
      - { work: Work as a senior administrator and supervise others, months: 30 }
  - kind: tLevel
    steps:
      - { tLevel: Management and Administration, number: 610/0111/5 }
      - { work: Work in an office and become its senior administrator, months: 36 }
