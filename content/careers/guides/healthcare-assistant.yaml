title: Healthcare assistant
names: [HCA, Health care assistant, Healthcare support worker, Nursing assistant, Nursing auxiliary, Auxiliary nurse, Clinical support worker]
field: health
icon: bed
soc: 6131
pay: { from: 25000, to: 27000 }
checked: 2027-01
about: You help patients to wash, eat and move about, in a hospital or clinic.
day:
  - Help patients to wash, dress and use the toilet.
  - Serve meals and note how much each person drinks.
  - Measure temperature and blood pressure for the nurse.
  - Make a clean bed ready for the next patient.
hours: 37 to 40
conditions: [active, team, public, lifting, messy, emotional, shifts, nights, uniform, partTime]
interests: { making: 4, solving: 2, creating: 1, helping: 7, leading: 2, sorting: 4 }
skills: [personal-care, vital-signs, move-people, support-eating, infection-control, notice-changes, person-centred, dementia-care, safeguarding, reassure, confidentiality, keep-records, teamwork]
leadsTo: [nursing-associate, nurse, phlebotomist, maternity-support-worker, therapy-assistant, operating-department-practitioner, paramedic]
prepare: [adult-care, safeguarding, manual-handling]
law: [dbs-enhanced]
usual: [medical]
ways:
  - kind: direct
    note: Any experience of caring helps, paid or not. Some hospitals take only people aged 18 or over.
    entry: { english: 1, maths: 1 }
    steps:
      - &induction { paidTraining: Induction and the Care Certificate, months: 3, link: https://www.healthcareers.nhs.uk }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Healthcare support worker, standard: ST0216, level: 2, months: 8 }
  - kind: tLevel
    steps:
      - { tLevel: Health, number: 610/7438/X }
      - *induction
