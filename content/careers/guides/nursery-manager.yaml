title: Nursery manager
names: [Pre-school manager, Childcare manager, Early years manager, Day nursery manager]
field: education
icon: happy
soc: 2324
pay: 30140
inDemand: true
checked: 2027-01
about: You run a nursery, and are responsible for its children, staff and standards.
day:
  - Move staff between rooms so that each has enough adults.
  - Show new parents round, and explain fees and funded hours.
  - Act on a worry about a child’s safety.
  - Watch staff at work and keep records ready for Ofsted.
hours: 35 to 45
conditions: [noisy, varied, desk, team, public, fast]
interests: { making: 1, solving: 2, creating: 3, helping: 6, leading: 6, sorting: 5 }
skills: [lead-team, child-development, safeguarding, apply-regulations, plan-rotas, manage-budget, recruit, manage-performance, work-with-families, assess-risk, handle-complaints, coach]
leadsTo: [early-years-teacher, workplace-assessor, operations-manager, further-education-teacher]
prepare: [team-leading, safeguarding, working-with-children]
law: [dbs-enhanced]
usual: [paediatric-first-aid]
ways:
  - kind: workingUp
    note: By law you need an approved level 3 qualification, and level 2 maths within two years of starting. You should have two years of experience.
    from: { job: early-years-educator, months: 24 }
    entry: { english: 2, maths: 2 }
    steps:
      - { work: Work as a room leader or deputy manager, months: 18 }
  - kind: apprenticeship
    note: By law a new manager needs level 2 maths within two years of starting.
    from: { job: early-years-educator, months: 18 }
    steps:
      - { apprenticeship: Early years lead practitioner, standard: ST0551, level: 5, months: 24 }
      - { application: Apply for nursery manager posts }
