title: Pub manager
names: [Publican, Pub landlord, Pub landlady, Licensee, Bar manager, Nightclub manager]
field: hospitality
icon: beer
soc: 1223
pay: 38043
checked: 2027-01
about: You run a pub or bar, and make sure that it keeps to its licence.
day:
  - Check the cellar and take in the brewery’s delivery.
  - Do the banking, the orders and the rota.
  - Plan a quiz or a band to fill a quiet night.
  - Talk with regulars, stop trouble early and close on time.
hours: 45 to 55
conditions: [active, varied, noisy, team, public, fast, lifting, shifts, nights, selfEmployed]
interests: { making: 3, solving: 1, creating: 2, helping: 4, leading: 7, sorting: 5 }
skills: [licensing-law, run-business, keep-cellar, serve-drinks, control-stock, manage-budget, lead-team, plan-rotas, recruit, food-hygiene, organise-events, calm-conflict]
leadsTo: [restaurant-manager, hotel-manager, operations-manager, events-manager, sales-representative]
prepare: [team-leading, food-safety, bookkeeping]
age: { usual: 18 }
usual: [personal-licence]
ways:
  - kind: workingUp
    from: { job: bar-supervisor, months: 12 }
    note: By law, each pub must name a supervisor who is 18 or over and holds a personal licence. It is nearly always the manager.
    steps:
      - personal-licence
      - { work: Work as an assistant pub manager, months: 12 }
  - kind: apprenticeship
    from: { job: bar-supervisor, months: 12 }
    entry: { level: 0 }
    steps:
      - personal-licence
      - { apprenticeship: Hospitality manager, standard: ST0229, level: 4, months: 18 }
