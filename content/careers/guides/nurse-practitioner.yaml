title: Nurse practitioner
names: [Advanced nurse practitioner, ANP, Advanced clinical practitioner, Emergency nurse practitioner, Nurse prescriber]
field: health
icon: medkit
soc: 2234
pay: 46069
inDemand: true
checked: 2027-01
about: You are a senior nurse who examines patients, finds what is wrong and prescribes treatment.
day:
  - See patients who need an appointment today.
  - Listen to a chest or examine an injury, then order tests.
  - Prescribe medicine, or send the patient to hospital.
  - Review test results and supervise a trainee.
hours: 37 to 40
conditions: [varied, team, public, fast, emotional, shifts, uniform, partTime]
interests: { making: 3, solving: 6, creating: 1, helping: 7, leading: 4, sorting: 4 }
skills: [assess-patients, diagnose, prescribe, plan-treatment, anatomy, vital-signs, wound-care, promote-health, consent, make-decisions, explain-clearly, coach, keep-records]
leadsTo: [specialist-nurse, health-service-manager, university-lecturer]
prepare: [adult-care, safeguarding]
law: [nmc, dbs-enhanced]
usual:
  - { licence: Independent prescribing qualification (V300), id: prescribing, months: 6, cost: employer, detail: Most posts need it. By law you cannot prescribe until the NMC has recorded it., link: https://www.nmc.org.uk }
ways:
  - kind: workingUp
    note: Employers ask for three to five years as a nurse first.
    from: { job: nurse, months: 36 }
    steps:
      - { application: Apply for a trainee advanced practitioner post, link: https://www.jobs.nhs.uk }
      - { paidTraining: Master’s degree in advanced clinical practice, level: 7, months: 36, includes: [prescribing], detail: You study part time while a senior clinician supervises your work. }
  - kind: apprenticeship
    note: Ask your employer whether the NHS will fund your place.
    from: { job: nurse, months: 36 }
    steps:
      - { apprenticeship: Advanced clinical practitioner, standard: ST0564, level: 7, months: 36, includes: [prescribing] }
