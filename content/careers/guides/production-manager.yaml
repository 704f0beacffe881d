title: Production manager
names: [Factory manager, Manufacturing manager, Plant manager, Works manager, Production director]
field: manufacturing
icon: clipboard
soc: 1121
pay: 58640
inDemand: true
checked: 2027-01
about: You run a factory’s work so that orders are made safely, well and on time.
day:
  - Go through last night’s output, waste and breakdowns with the shift leaders.
  - Change the week’s plan to fit in an urgent order.
  - Walk the factory floor and check that guards and rules are being used.
  - Make the case for buying a new machine.
hours: 40 to 45
conditions: [varied, noisy, team, fast, active, desk, shifts, uniform]
interests: { making: 4, solving: 3, creating: 1, helping: 2, leading: 7, sorting: 6 }
skills: [plan-production, quality-systems, monitor-process, improve-processes, supply-chain, manage-budget, assess-risk, lead-team, manage-performance, set-targets, make-decisions, analyse-data]
leadsTo: [operations-manager, warehouse-manager, health-and-safety-adviser, project-manager, chief-executive]
prepare: [team-leading, workplace-safety]
ways:
  - kind: workingUp
    from: { job: production-operative, months: 24 }
    steps:
      - { work: 'Work as a line leader, then a shift manager', months: 48 }
  - kind: university
    steps:
      - { degree: Engineering or manufacturing management degree }
      - { paidTraining: Lead a shift on a graduate scheme, months: 30 }
  - kind: apprenticeship
    note: Most places go to people who already work in the factory.
    steps:
      - { work: Work in a factory and lead a small team, months: 24 }
      - { apprenticeship: Manufacturing manager degree, standard: ST0515, level: 6, months: 42 }
