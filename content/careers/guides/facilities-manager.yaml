title: Facilities manager
names: [Building manager, Premises manager, Estates manager, FM, Workplace manager, Building services manager]
field: facilities
icon: business
soc: 1251
pay: { group: 43365 }
inDemand: true
checked: 2027-01
about: You make sure that a large building is safe, clean and working for the people in it.
day:
  - Walk the building and decide which repairs come first.
  - Check that fire, lift and water safety tests are up to date.
  - Meet the cleaning and security firms about their standards.
  - Plan an office move and look for ways to cut the energy bill.
hours: 38 to 42
conditions: [varied, team, desk, active, travel]
interests: { making: 3, solving: 3, creating: 1, helping: 3, leading: 6, sorting: 6 }
skills: [manage-buildings, manage-suppliers, manage-contracts, manage-budget, inspect-sites, fire-safety, assess-risk, apply-regulations, plan-projects, lead-team, prioritise, solve-problems]
leadsTo: [operations-manager, property-manager, health-and-safety-adviser, project-manager]
prepare: [workplace-safety, fire-safety, team-leading]
usual:
  - { training: IOSH Managing Safely course, id: iosh, months: 0.25, fee: 300, detail: A safety course of about three days. Larger employers may ask for the longer NEBOSH certificate., link: https://iosh.com }
ways:
  - kind: workingUp
    from: { job: caretaker, months: 24 }
    entry: { english: 2, maths: 2 }
    steps:
      - { work: Work as a facilities supervisor, months: 12 }
      - { paidTraining: Gain the Diploma in Facilities Management at work, number: 500/8381/8, level: 4, months: 18 }
  - kind: apprenticeship
    note: Schools and hospitals will ask for a DBS check.
    entry: { english: 2, maths: 2, level: 0 }
    steps:
      - { work: Work as a facilities assistant or co-ordinator, months: 24 }
      - { apprenticeship: Facilities manager, standard: ST0484, level: 4, months: 24 }
  - kind: graduate
    steps:
      - { paidTraining: Graduate scheme in facilities management, months: 24 }
