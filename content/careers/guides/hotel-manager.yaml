title: Hotel manager
names: [Hotel general manager, Guest house manager, Hotelier, Hotel duty manager, Hospitality manager, Accommodation manager]
field: hospitality
icon: bed
soc: 1221
pay: 36419
checked: 2027-01
about: You run a hotel, from its rooms and meals to its staff and income.
day:
  - Read the night report and see who is arriving.
  - Meet the heads of reception, housekeeping and the kitchen.
  - Change room prices to suit next month’s demand.
  - Inspect a few bedrooms and answer a poor review.
hours: 40 to 50
conditions: [active, varied, team, public, fast, shifts, nights]
interests: { making: 2, solving: 1, creating: 2, helping: 4, leading: 7, sorting: 5 }
skills: [lead-team, manage-budget, welcome-people, handle-complaints, take-bookings, manage-buildings, forecast, plan-rotas, recruit, fire-safety, licensing-law, make-decisions]
leadsTo: [operations-manager, events-manager, facilities-manager, leisure-centre-manager, chief-executive]
prepare: [team-leading, customer-service, fire-safety]
age: { usual: 18 }
ways:
  - kind: workingUp
    from: { job: receptionist, months: 18 }
    note: Start in a hotel. By law, you need a personal licence if you are the person named as in charge of alcohol sales.
    steps:
      - { work: 'Work as a hotel duty manager, then a head of department', months: 48 }
  - kind: university
    steps:
      - { degree: Hotel or hospitality management degree }
      - { paidTraining: 'Work as a trainee, then an assistant manager', months: 36 }
  - kind: apprenticeship
    steps:
      - { work: Work in a hotel, months: 9 }
      - { apprenticeship: Hospitality supervisor, standard: ST0230, level: 3, months: 12 }
      - { apprenticeship: Hospitality manager, standard: ST0229, level: 4, months: 18 }
      - { work: Work as an assistant hotel manager, months: 24 }
