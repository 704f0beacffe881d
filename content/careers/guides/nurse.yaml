title: Nurse
names: [Registered nurse, Adult nurse, Staff nurse, Hospital nurse, General nurse]
field: health
icon: medkit
soc: 2237
pay: 42300
checked: 2027-01
about: You plan and give care to people who are ill or injured.
day:
  - Hear from the last shift how each patient is.
  - Check pulse, breathing and blood pressure, and act on any change.
  - Give medicines and dress wounds.
  - Talk with patients, families and doctors, and write up your notes.
hours: 37 to 42
conditions: [active, varied, team, public, fast, emotional, shifts, nights, uniform, partTime]
interests: { making: 3, solving: 5, creating: 1, helping: 7, leading: 3, sorting: 4 }
skills: [assess-patients, plan-care, give-medicines, vital-signs, wound-care, infection-control, personal-care, consent, safeguarding, keep-records, reassure, prioritise, stay-calm, teamwork]
leadsTo: [district-nurse, specialist-nurse, nurse-practitioner, health-visitor, health-service-manager]
prepare: [adult-care, safeguarding]
law: [nmc, dbs-enhanced]
usual: [medical]
ways:
  - kind: university
    entry: { science: true }
    steps:
      - { degree: Nursing degree, cost: health-degree, detail: A degree approved by the NMC. You spend half of it on placements. }
  - kind: apprenticeship
    note: Most places go to people who already work for the employer.
    steps:
      - { work: Work as a healthcare assistant, months: 12 }
      - { apprenticeship: Registered nurse degree, standard: ST0781, level: 6, months: 48, age: 18 }
  - kind: graduate
    note: Most courses ask for a related degree, such as health, psychology or life sciences.
    steps:
      - { work: Gain experience in care, months: 6 }
      - { postgraduate: Shortened nursing degree for graduates, months: 24, cost: health-degree }
