title: Warehouse manager
names: [Distribution centre manager, Warehouse operations manager, Stores manager, Fulfilment manager, Warehouse shift manager]
field: transport
icon: cube
soc: 1242
pay: 37470
inDemand: true
checked: 2027-01
about: You run a warehouse so that the right goods leave safely and on time.
day:
  - Match the day’s orders to the staff and loading bays that you have.
  - Inspect the racks and keep forklifts apart from people on foot.
  - Find out why picking mistakes have risen.
  - Plan space and extra workers for the busiest season.
hours: 40 to 45
conditions: [active, varied, noisy, team, fast, desk, shifts, uniform]
interests: { making: 3, solving: 2, creating: 1, helping: 3, leading: 6, sorting: 6 }
skills: [control-stock, supply-chain, receive-goods, lead-team, plan-rotas, set-targets, manage-performance, assess-risk, improve-processes, manage-budget, prioritise, solve-problems]
leadsTo: [operations-manager, transport-manager, production-manager, buyer, health-and-safety-adviser]
prepare: [team-leading, workplace-safety]
ways:
  - kind: workingUp
    from: { job: warehouse-operative, months: 18 }
    steps:
      - { work: 'Work as a team leader, then a shift manager', months: 36 }
  - kind: apprenticeship
    from: { job: warehouse-operative, months: 12 }
    steps:
      - { apprenticeship: Transport and warehouse operations supervisor, standard: ST0647, level: 3, months: 12 }
      - { work: Work as a warehouse shift manager, months: 24 }
  - kind: university
    steps:
      - { degree: Logistics or supply chain degree }
      - { paidTraining: Graduate scheme in logistics, months: 24 }
