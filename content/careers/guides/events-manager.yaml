title: Events manager
names: [Event planner, Event manager, Event organiser, Wedding planner, Events coordinator, Conference organiser, Party planner, Festival organiser]
field: marketing
icon: calendar
soc: 3557
pay: 32163
inDemand: true
checked: 2027-01
about: You plan conferences, weddings or festivals, and run them on the day.
day:
  - Ask a client about guests, style and budget.
  - Visit a venue and check its access and fire exits.
  - Book food, sound and staff, and write a timed plan.
  - At the event, direct everyone and deal with what goes wrong.
hours: 37 to 48
conditions: [varied, noisy, team, public, active, fast, shifts, travel, away]
interests: { making: 2, solving: 1, creating: 3, helping: 4, leading: 7, sorting: 5 }
skills: [organise-events, plan-projects, manage-suppliers, manage-budget, assess-risk, take-bookings, plan-campaigns, client-relationships, negotiate, lead-team, stay-calm, solve-problems]
leadsTo: [project-manager, marketing-manager, hotel-manager, charity-fundraiser, public-relations-officer]
prepare: [customer-service, workplace-safety]
ways:
  - kind: workingUp
    name: Start as event staff
    entry: { english: 2, maths: 1 }
    steps:
      - { work: Work at events or in a hotel, months: 12 }
      - { work: Work as an events assistant or co-ordinator, months: 24 }
  - kind: university
    steps:
      - { degree: Events management degree }
      - { work: Work as an events assistant or co-ordinator, months: 18 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Event assistant, standard: ST0168, level: 3, months: 18 }
      - { work: Work as an events assistant or co-ordinator, months: 18 }
