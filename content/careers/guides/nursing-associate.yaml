title: Nursing associate
names: [Nurse associate, Registered nursing associate, Trainee nursing associate, TNA]
field: health
icon: bandage
soc: 6131
pay: { from: 26000, to: 31000 }
checked: 2027-01
about: You give nursing care that a registered nurse has planned, and report how patients respond.
day:
  - Take a patient’s temperature, pulse and blood sugar.
  - Give the medicines that you are trained to give.
  - Take blood, or change a simple dressing.
  - Tell the nurse in charge when someone is getting worse.
hours: 37 to 40
conditions: [active, team, public, lifting, messy, emotional, shifts, nights, uniform]
interests: { making: 4, solving: 4, creating: 1, helping: 7, leading: 2, sorting: 4 }
skills: [vital-signs, give-medicines, personal-care, wound-care, take-samples, notice-changes, infection-control, move-people, consent, safeguarding, reassure, keep-records, teamwork]
leadsTo: [nurse, mental-health-nurse, childrens-nurse, midwife]
prepare: [adult-care, safeguarding]
law: [nmc, dbs-enhanced]
usual: [medical]
ways:
  - kind: apprenticeship
    note: Most places go to people who already work in care. Some universities also ask for a level 3 qualification.
    entry: { english: 2, maths: 2, level: 0 }
    from: { job: healthcare-assistant, months: 12 }
    steps:
      - { apprenticeship: Nursing associate, standard: ST0827, level: 5, months: 24, age: 18 }
  - kind: university
    note: Later, you can become a nurse with about 18 to 24 months more study.
    steps:
      - { degree: Nursing associate foundation degree, level: 5, months: 24, detail: 'A course approved by the NMC, with placements. It does not qualify for the NHS training grant.' }
