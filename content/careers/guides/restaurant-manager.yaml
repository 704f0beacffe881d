title: Restaurant manager
names: [Cafe manager, Front of house manager, Fast food manager, Restaurant general manager, Coffee shop manager, Restaurateur]
field: hospitality
icon: restaurant
soc: 1222
pay: 31692
checked: 2027-01
about: You run a restaurant, and answer for its service, staff and profit.
day:
  - Go over the bookings and the menu with the head chef.
  - Brief the waiters on allergens and large parties.
  - Greet guests and put right a meal that has gone wrong.
  - Compare takings with wages and food costs, then write the rota.
hours: 42 to 48
conditions: [active, varied, noisy, team, public, fast, shifts]
interests: { making: 3, solving: 1, creating: 2, helping: 4, leading: 7, sorting: 5 }
skills: [lead-team, plan-rotas, manage-budget, handle-complaints, food-hygiene, allergens, licensing-law, control-stock, serve-tables, recruit, coach, stay-calm]
leadsTo: [hotel-manager, catering-manager, pub-manager, operations-manager, events-manager]
prepare: [team-leading, food-safety, customer-service]
age: { usual: 18 }
usual: [food-hygiene-certificate]
ways:
  - kind: workingUp
    from: { job: waiter, months: 12 }
    note: By law, you need a personal licence if you are the person named as in charge of alcohol sales.
    steps:
      - { work: 'Work as a supervisor, then an assistant manager', months: 24 }
  - kind: apprenticeship
    from: { job: waiter, months: 6 }
    steps:
      - { apprenticeship: Hospitality supervisor, standard: ST0230, level: 3, months: 12 }
      - { apprenticeship: Hospitality manager, standard: ST0229, level: 4, months: 18 }
  - kind: university
    steps:
      - { degree: Hospitality management degree }
      - { paidTraining: Work as a trainee manager, months: 12 }
