title: Leisure centre manager
names: [Gym manager, Sports centre manager, Leisure manager, Health club manager, Leisure duty manager]
field: leisure
icon: barbell
soc: 1224
pay: 36026
checked: 2027-01
about: You run a centre with a pool, a gym or sports halls.
day:
  - Check the pool readings and that enough lifeguards are on duty.
  - Fit clubs, schools and classes into next term’s timetable.
  - Look at how many members joined and left, and plan an offer.
  - Review an accident report and arrange a repair.
hours: 37 to 42
conditions: [active, varied, noisy, team, public, desk, shifts]
interests: { making: 3, solving: 1, creating: 1, helping: 4, leading: 7, sorting: 5 }
skills: [lead-team, manage-buildings, plan-rotas, manage-budget, assess-risk, water-safety, organise-events, handle-complaints, set-targets, safeguarding, recruit, solve-problems]
leadsTo: [operations-manager, facilities-manager, hotel-manager, events-manager]
prepare: [team-leading, workplace-safety, safeguarding]
age: { usual: 18 }
usual: [dbs-enhanced, first-aid-certificate]
ways:
  - kind: workingUp
    from: { job: lifeguard, months: 18 }
    note: Centres with a pool often ask for a pool plant certificate, which takes three days.
    steps:
      - { work: 'Work as a duty manager, then an assistant manager', months: 36 }
  - kind: apprenticeship
    from: { job: gym-instructor, months: 12 }
    steps:
      - { apprenticeship: Leisure duty manager, standard: ST0301, level: 3, months: 18 }
      - { work: Work as an assistant centre manager, months: 24 }
  - kind: university
    steps:
      - { degree: Sport or leisure management degree }
      - dbs-enhanced
      - { work: Work as an assistant centre manager, months: 24 }
