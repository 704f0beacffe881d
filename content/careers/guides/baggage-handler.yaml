title: Baggage handler
names: [Airport baggage handler, Ramp agent, Ground handler, Airport ground crew, Cargo handler, Luggage handler]
field: transport
icon: airplane
soc: 8233
pay: 34700
checked: 2027-01
about: You load and unload the bags and cargo on aircraft.
day:
  - Scan bags off the belt and sort them by flight.
  - Tow the carts out to the aircraft.
  - Kneel in the hold and stack cases to match the loading plan.
  - Unload the next arrival quickly, in any weather.
hours: 37 to 45
conditions: [active, routine, noisy, team, outdoors, lifting, fast, shifts, nights, uniform]
interests: { making: 7, solving: 1, creating: 1, helping: 1, leading: 1, sorting: 4 }
skills: [lift-safely, sort-items, secure-loads, drive-safely, operate-machines, use-radio, work-safely, follow-procedures, work-at-pace, stamina, teamwork]
leadsTo: [team-leader, forklift-driver, lorry-driver, warehouse-operative, aircraft-engineer]
prepare: [manual-handling, workplace-safety]
age: { usual: 18 }
law:
  - { check: Background check for an airside pass, id: airside, detail: It covers your criminal record and five years of work and study. Some convictions rule you out., link: https://www.caa.co.uk }
usual: [medical, driving-licence]
ways:
  - kind: direct
    note: Firms hire most people before the summer. Shifts can start before buses and trains run.
    steps:
      - driving-licence
      - { paidTraining: Airside safety and loading training, months: 1 }
  - kind: apprenticeship
    uncommon: true
    note: Few employers offer this. Check that the place covers baggage and loading.
    steps:
      - { apprenticeship: Aviation ground operative, standard: ST0037, level: 2, months: 12 }
