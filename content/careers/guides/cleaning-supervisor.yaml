title: Cleaning supervisor
names: [Cleaning manager, Cleaning team leader, Housekeeping supervisor, Head housekeeper, Domestic supervisor]
field: facilities
icon: clipboard
soc: 6240
pay: 28605
inDemand: true
checked: 2027-01
about: You lead a team of cleaners and check the standard of their work.
day:
  - Hand out keys and areas, and cover for anyone who is away.
  - Inspect finished rooms and score them.
  - Teach a new cleaner to use the chemicals and the floor machine.
  - Order supplies and send in the timesheets.
hours: 30 to 40
conditions: [active, routine, team, messy, shifts, travel, uniform]
interests: { making: 4, solving: 1, creating: 1, helping: 3, leading: 5, sorting: 5 }
skills: [lead-team, check-quality, clean-rooms, use-chemicals, cleaning-machines, infection-control, plan-rotas, order-supplies, assess-risk, coach, give-feedback, keep-records]
leadsTo: [facilities-manager, caretaker, hotel-manager, operations-manager]
prepare: [team-leading, workplace-safety]
ways:
  - kind: workingUp
    from: { job: cleaner, months: 18 }
    note: Schools, hospitals and care homes will ask for a DBS check. Jobs across several sites need a driving licence.
  - kind: apprenticeship
    name: Apprenticeship in a hotel
    from: { job: housekeeper, months: 9 }
    steps:
      - { apprenticeship: Hospitality supervisor, standard: ST0230, level: 3, months: 12 }
