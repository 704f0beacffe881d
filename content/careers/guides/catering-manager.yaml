title: Catering manager
names: [Canteen manager, Food service manager, School catering manager, Contract catering manager, Caterer]
field: hospitality
icon: restaurant
soc: 5436
pay: 29789
inDemand: true
checked: 2027-01
about: You run the meals service for a school, hospital, workplace or event.
day:
  - Plan three weeks of menus to a fixed cost for each meal.
  - Order food and check that special diets are covered.
  - Inspect the kitchen and its temperature records.
  - Find cover for an absent cook and meet the client.
hours: 37 to 42
conditions: [active, noisy, team, public, fast, desk, shifts]
interests: { making: 3, solving: 1, creating: 2, helping: 4, leading: 6, sorting: 6 }
skills: [plan-menus, food-hygiene, allergens, nutrition, manage-budget, manage-suppliers, control-stock, plan-rotas, lead-team, assess-risk, keep-records, solve-problems]
leadsTo: [facilities-manager, restaurant-manager, hotel-manager, operations-manager, events-manager]
prepare: [food-safety, team-leading]
usual:
  - { training: 'Food safety certificate, level 3', id: food-safety-3, level: 3, months: 0.25, fee: 200, detail: 'A course of about three days, for people who are in charge of food safety.' }
ways:
  - kind: workingUp
    from: { job: cook, months: 18 }
    note: Schools, hospitals and care homes will ask for a DBS check.
    steps:
      - { work: Work as a catering supervisor, months: 18 }
  - kind: apprenticeship
    from: { job: kitchen-assistant, months: 12 }
    steps:
      - { apprenticeship: Hospitality supervisor, standard: ST0230, level: 3, months: 12 }
      - { apprenticeship: Hospitality manager, standard: ST0229, level: 4, months: 18 }
  - kind: university
    steps:
      - { degree: Hospitality management degree }
      - { paidTraining: Work as an assistant catering manager, months: 12 }
