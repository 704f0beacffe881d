title: Care home manager
names: [Registered manager, Care manager, Registered care manager, Nursing home manager, Residential home manager]
field: care
icon: home
soc: 1232
pay: 42700
inDemand: true
checked: 2027-01
about: You run a care home for adults, and are responsible in law for the care that it gives.
day:
  - Walk round the home and talk with residents and staff.
  - Meet a family and decide whether you can meet their relative’s needs.
  - Check medicine records and look into a fall.
  - Interview new carers and review the budget.
hours: 39 to 45
conditions: [varied, desk, team, public, fast, emotional, shifts]
interests: { making: 2, solving: 3, creating: 1, helping: 6, leading: 7, sorting: 5 }
skills: [lead-team, plan-care, apply-regulations, safeguarding, person-centred, assess-needs, manage-budget, plan-rotas, recruit, manage-performance, assess-risk, work-with-families, handle-complaints, make-decisions]
leadsTo: [health-service-manager, operations-manager, workplace-assessor, social-worker]
prepare: [adult-care, team-leading, safeguarding]
law: [cqc-manager, dbs-enhanced]
ways:
  - kind: workingUp
    from: { job: senior-care-worker, months: 12 }
    steps:
      - &deputy { paidTraining: Work as a deputy and gain the level 5 diploma in leading adult care, number: 603/4136/1, level: 5, months: 24, detail: The CQC expects managers to have this diploma or something equal. Employers often pay for it. }
  - kind: apprenticeship
    note: You need to be in a deputy or similar post during the apprenticeship.
    from: { job: senior-care-worker, months: 24 }
    steps:
      - { apprenticeship: Leader in adult care, standard: ST0008, level: 5, months: 18 }
  - kind: workingUp
    name: Move up from nursing
    id: from-nursing
    note: Nursing homes often prefer a manager who is a nurse.
    from: { job: nurse, months: 24 }
    steps:
      - *deputy
