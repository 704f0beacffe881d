title: Plumber
names: [Plumbing engineer, Plumbing and heating engineer, Domestic plumber, Plumbing technician, Bathroom fitter]
field: construction
icon: water
soc: 5315
pay: { group: 37881 }
checked: 2027-01
about: You fit and repair the pipes, taps, toilets and radiators in buildings.
day:
  - Turn off the water and trace a leak under a floor.
  - Cut, bend and join pipes for a new bathroom.
  - Swap a radiator, then refill the system and check each joint.
  - Tell a customer what a repair will cost.
hours: 37 to 45
conditions: [active, varied, public, lifting, messy, travel, selfEmployed]
interests: { making: 7, solving: 4, creating: 1, helping: 2, leading: 2, sorting: 4 }
skills: [fit-plumbing, fit-pipework, heating-systems, find-faults, hand-tools, power-tools, measure, read-drawings, building-regulations, site-safety, quote-jobs, customer-needs, solve-problems]
leadsTo: [gas-engineer, heat-pump-installer, air-conditioning-engineer, construction-supervisor, estimator]
prepare: [site-safety]
usual: [cscs-card]
ways:
  - kind: apprenticeship
    note: By law, you must also be on the Gas Safe Register before you work on gas boilers or gas pipes.
    steps:
      - { apprenticeship: Plumbing and domestic heating technician, standard: ST0303, level: 3, months: 48, includes: [cscs-card] }
  - kind: college
    note: The diploma is only a start. Most employers want a level 3 NVQ, which is assessed on real jobs. Gas work also needs Gas Safe registration, by law.
    steps:
      - { course: Diploma in Plumbing Studies, number: 600/5500/5, level: 2, months: 10 }
      - cscs-card
      - { paidTraining: Work as a trainee plumber and gain an NVQ, months: 36 }
  - kind: tLevel
    note: Choose the plumbing and heating option.
    steps:
      - { tLevel: Building Services Engineering for Construction, number: 610/5780/0 }
      - cscs-card
      - { paidTraining: Work as a trainee plumber and gain an NVQ, months: 24 }
  - kind: workingUp
    name: Start as a plumber’s mate
    uncommon: true
    steps:
      - cscs-card
      - { work: Work as a plumber’s mate, months: 12 }
      - { paidTraining: Work as a trainee plumber and gain an NVQ, months: 36 }
