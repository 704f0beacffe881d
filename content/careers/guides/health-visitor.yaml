title: Health visitor
names: [Specialist community public health nurse, Public health nurse, SCPHN]
field: health
icon: happy
soc: 2232
pay: { group: 40897 }
checked: 2027-01
about: You help families to keep their babies and young children healthy and safe.
day:
  - Visit a family at home two weeks after a birth.
  - Weigh a baby and give advice on feeding and sleep.
  - Check how a two-year-old talks, moves and plays.
  - Tell a social worker when you are worried about a child.
hours: 37 to 40
conditions: [varied, alone, public, travel, emotional, partTime]
interests: { making: 2, solving: 5, creating: 2, helping: 7, leading: 3, sorting: 4 }
skills: [child-development, promote-health, assess-needs, work-with-families, safeguarding, observe-children, nutrition, mental-health-support, manage-cases, work-with-agencies, build-trust, listen, keep-records]
leadsTo: [specialist-nurse, nurse-practitioner, health-service-manager, university-lecturer]
prepare: [working-with-children, safeguarding]
law: [nmc, dbs-enhanced]
usual: [driving-licence]
ways:
  - kind: workingUp
    name: Train as a nurse first
    note: Any kind of registered nurse can apply.
    from: { job: nurse, months: 12 }
    steps:
      - driving-licence
      - &apply { application: Apply for a student health visitor post, link: https://www.jobs.nhs.uk }
      - &course { paidTraining: Specialist community public health nursing course, level: 7, months: 12, detail: A university course approved by the NMC. It takes one year full time. Your employer pays you. }
  - kind: workingUp
    name: Train as a midwife first
    id: from-midwife
    from: { job: midwife, months: 12 }
    steps:
      - driving-licence
      - *apply
      - *course
  - kind: apprenticeship
    note: Ask your employer whether the NHS will fund your place.
    from: { job: nurse, months: 12 }
    steps:
      - driving-licence
      - { apprenticeship: Specialist community public health nurse, standard: ST1418, level: 7, months: 18 }
