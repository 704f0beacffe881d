title: Midwife
names: [Registered midwife, Community midwife, Hospital midwife, Midwifery]
field: health
icon: heart
soc: 2231
pay: 46990
checked: 2027-01
about: You care for women and their babies through pregnancy, birth and the first weeks.
day:
  - Check a pregnant woman’s health and listen to the baby’s heart.
  - Support a woman through labour and deliver her baby.
  - Spot a problem quickly and call a doctor.
  - Examine a newborn baby and help with the first feeds.
hours: 35 to 40
conditions: [active, varied, team, public, fast, emotional, messy, shifts, nights, uniform]
interests: { making: 4, solving: 5, creating: 1, helping: 7, leading: 3, sorting: 3 }
skills: [maternity-care, assess-patients, vital-signs, plan-care, give-medicines, life-support, promote-health, infection-control, consent, safeguarding, work-with-families, reassure, stay-calm, keep-records]
leadsTo: [health-visitor, health-service-manager, university-lecturer]
prepare: [safeguarding, first-aid]
law: [nmc, dbs-enhanced]
usual: [medical]
ways:
  - kind: university
    note: You do not need to be a nurse first. There is strong competition for places, and for first jobs.
    entry: { science: true }
    steps:
      - { degree: Midwifery degree, cost: health-degree, detail: 'A degree approved by the NMC. Half of it is placements, including nights and weekends.' }
  - kind: apprenticeship
    note: There are few places. Most go to the hospital’s own support workers.
    uncommon: true
    entry: { science: true }
    steps:
      - { work: Work as a maternity support worker, months: 12 }
      - { apprenticeship: Midwife degree, standard: ST0948, level: 6, months: 48, age: 18 }
  - kind: workingUp
    name: Retrain from adult nursing
    note: Only a few universities run this course.
    uncommon: true
    from: { job: nurse, months: 12 }
    steps:
      - { postgraduate: Shortened midwifery course for adult nurses, months: 24, cost: health-degree }
