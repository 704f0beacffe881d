title: Occupational therapist
names: [OT, Occupational therapy practitioner, Community occupational therapist]
field: health
icon: home
soc: 2222
pay: 44040
inDemand: true
checked: 2027-01
about: You find ways for ill or disabled people to do the everyday things that matter to them.
day:
  - Watch how a patient dresses or cooks, and see what is hard.
  - Teach a new way to do a task with one hand.
  - Visit a home and order rails, a ramp or a bath seat.
  - Plan someone’s return to school or work.
hours: 35 to 40
conditions: [active, varied, team, public, travel, uniform, partTime]
interests: { making: 4, solving: 5, creating: 4, helping: 7, leading: 3, sorting: 3 }
skills: [support-independence, rehabilitation, assess-needs, plan-treatment, fit-aids, disability-support, mental-health-support, move-people, assess-risk, consent, solve-problems, motivate, work-with-agencies, write-reports]
leadsTo: [health-service-manager, psychotherapist, university-lecturer, care-home-manager]
prepare: [adult-care, safeguarding]
law: [hcpc]
usual: [dbs-enhanced, medical]
ways:
  - kind: university
    steps:
      - { degree: Occupational therapy degree, cost: health-degree, detail: 'A degree approved by the HCPC, with about 1,000 hours of placements.' }
  - kind: apprenticeship
    note: Most places go to people who already work for the employer.
    steps:
      - { work: Work as an occupational therapy assistant, months: 12 }
      - { apprenticeship: Occupational therapist degree, standard: ST0517, level: 6, months: 48, age: 18 }
  - kind: graduate
    note: Most courses ask for a related degree and some experience in health or care.
    steps:
      - { postgraduate: Pre-registration master’s degree in occupational therapy, months: 24, cost: health-degree }
