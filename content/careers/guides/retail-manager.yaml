title: Retail manager
names: [Store manager, Shop manager, Supermarket manager, Assistant store manager, Retail branch manager]
field: retail
icon: storefront
soc: 1150
pay: 38447
checked: 2027-01
about: You run a shop, and answer for its sales, staff and stock.
day:
  - Compare yesterday’s takings with the target.
  - Walk the shop to check displays, prices and safety.
  - Interview for a weekend job and write next month’s rota.
  - Find out why stock is going missing.
hours: 39 to 45
conditions: [active, varied, team, public, fast, shifts]
interests: { making: 2, solving: 2, creating: 1, helping: 4, leading: 7, sorting: 5 }
skills: [lead-team, set-targets, manage-performance, plan-rotas, recruit, control-stock, manage-budget, prevent-loss, create-displays, handle-complaints, sell, make-decisions]
leadsTo: [operations-manager, buyer, shopkeeper, sales-manager, customer-service-manager]
prepare: [team-leading, customer-service, workplace-safety]
age: { usual: 18 }
ways:
  - kind: workingUp
    from: { job: retail-supervisor, months: 18 }
    note: If the shop sells alcohol, you may be asked to hold a personal licence.
    steps:
      - { work: Work as an assistant manager, months: 12 }
  - kind: apprenticeship
    from: { job: retail-supervisor, months: 12 }
    entry: { level: 0 }
    steps:
      - { apprenticeship: Retail manager, standard: ST0325, level: 4, months: 12 }
  - kind: graduate
    note: Large chains accept any subject. You may have to move between towns.
    steps:
      - { paidTraining: Graduate scheme in store management, months: 18 }
