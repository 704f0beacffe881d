title: District nurse
names: [Community nurse, District nursing sister, Home visiting nurse]
field: health
icon: home
soc: 2232
pay: { group: 40897 }
checked: 2027-01
about: You nurse people in their own homes, and lead the team that visits them.
day:
  - Share out the day’s home visits among your team.
  - Dress a leg ulcer or change a catheter in someone’s home.
  - Set up pain relief for a person who wants to die at home.
  - Phone a GP or social worker to arrange more help.
hours: 37 to 40
conditions: [varied, alone, public, active, travel, emotional, messy, shifts, uniform, partTime]
interests: { making: 3, solving: 5, creating: 1, helping: 7, leading: 4, sorting: 4 }
skills: [assess-patients, plan-care, wound-care, give-medicines, end-of-life, prescribe, infection-control, support-independence, safeguarding, lead-team, work-with-agencies, prioritise, work-alone, keep-records]
leadsTo: [nurse-practitioner, specialist-nurse, health-visitor, health-service-manager]
prepare: [adult-care, safeguarding, team-leading]
law: [nmc, dbs-enhanced]
usual: [driving-licence]
ways:
  - kind: workingUp
    note: You can join a community team as soon as you are a nurse. The extra course lets you lead one.
    from: { job: nurse, months: 24 }
    steps:
      - driving-licence
      - { application: Apply for a sponsored district nursing place, link: https://www.jobs.nhs.uk }
      - { paidTraining: Specialist Practitioner Qualification in district nursing, level: 7, months: 12, detail: A university course approved by the NMC. It takes one year full time or two part time. Your employer pays you. }
  - kind: apprenticeship
    note: Ask your employer whether the NHS will fund your place.
    from: { job: nurse, months: 24 }
    steps:
      - driving-licence
      - { apprenticeship: Community nurse specialist practitioner, standard: ST1419, level: 7, months: 24 }
