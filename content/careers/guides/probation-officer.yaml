title: Probation officer
names: [Parole officer, Offender manager, Probation practitioner, Probation worker]
field: care
icon: scale
soc: 2462
pay: { group: 41867 }
checked: 2027-01
about: You supervise people who have committed crimes, to protect the public and help them to change.
day:
  - Meet someone who has just left prison and go through their rules.
  - Judge how likely a person is to harm others.
  - Write a report to help a court choose a sentence.
  - Arrange housing or drug treatment, or ask for a return to prison.
hours: 36 to 40
conditions: [desk, varied, team, public, fast, emotional, travel]
interests: { making: 1, solving: 4, creating: 1, helping: 6, leading: 5, sorting: 5 }
skills: [manage-cases, assess-risk, change-behaviour, assess-needs, interview-people, court-procedure, safeguarding, work-with-agencies, write-reports, calm-conflict, build-trust, make-decisions, prioritise]
leadsTo: [social-worker, policy-adviser, counsellor, youth-worker]
prepare: [safeguarding, equality]
age: { usual: 18 }
usual: [security-vetting]
ways:
  - kind: graduate
    note: Your degree can be in any subject. Civil Service nationality rules apply, and you need three years of living in the UK.
    steps:
      - &help { volunteering: Help a charity that works with offenders or homeless people, months: 6, detail: 'You must have worked with people in crisis, paid or unpaid.' }
      - &apply { application: Apply to be a trainee probation officer, months: 6, link: https://prisonandprobationjobs.gov.uk }
      - security-vetting
      - &pqip { paidTraining: Professional Qualification in Probation (PQiP), level: 6, months: 21, detail: 'Paid work with university study. It takes 15 to 21 months, depending on the programme.', link: https://prisonandprobationjobs.gov.uk }
  - kind: workingUp
    note: You need experience with people whose behaviour is difficult. Civil Service nationality rules apply.
    entry: { english: 2, maths: 2 }
    steps:
      - *help
      - { work: Work as a probation services officer and gain the level 3 diploma, number: 603/1234/8, level: 3, months: 18, age: 18 }
      - *apply
      - *pqip
  - kind: university
    steps:
      - { degree: Degree in criminology or another subject }
      - *help
      - *apply
      - security-vetting
      - *pqip
  - kind: direct
    name: Train without a degree
    note: A level 3 in any subject lets you apply. Check the length of this programme, and whether your area offers it this year.
    uncommon: true
    entry: { english: 2, maths: 2, level: 3 }
    steps:
      - *help
      - *apply
      - { paidTraining: Professional Qualification in Probation (PQiP) for non-graduates, level: 6, months: 27, link: https://prisonandprobationjobs.gov.uk }
