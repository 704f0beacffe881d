title: Construction project manager
names: [Construction contracts manager, Building project manager, Contracts manager in construction, Construction planner]
field: construction
icon: business
soc: 2455
pay: 47665
checked: 2027-01
about: You steer a building project from its first plan to handover, on time and within budget.
day:
  - Update the programme and see which delays affect the finish date.
  - Chair a meeting of the client, the architect and the builder.
  - Agree the price of a design change and put it in writing.
  - Visit the site to compare progress with the last report.
hours: 38 to 45
conditions: [desk, varied, team, fast, travel]
interests: { making: 4, solving: 4, creating: 1, helping: 2, leading: 7, sorting: 6 }
skills: [plan-projects, manage-contracts, coordinate-trades, estimate-costs, building-methods, building-regulations, read-drawings, manage-budget, manage-risks, stakeholders, negotiate, run-meetings, write-reports]
leadsTo: [project-manager, operations-manager, quantity-surveyor, facilities-manager, chief-executive]
prepare: [site-safety, team-leading]
usual: [cscs-card, driving-licence]
ways:
  - kind: university
    steps:
      - { degree: Construction project management degree }
      - cscs-card
      - { paidTraining: Work as an assistant project manager, months: 30 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Design and construction management degree, standard: ST0044, level: 6, months: 48, includes: [cscs-card] }
      - { paidTraining: Work as an assistant project manager, months: 18 }
  - kind: workingUp
    name: Move across from quantity surveying
    from: { job: quantity-surveyor, months: 36 }
    note: Site managers and civil engineers also move into this job.
