title: Work coach
names: [Jobcentre work coach, Job centre adviser, DWP work coach, Employment adviser, Job coach, Employability adviser]
field: law
icon: briefcase
soc: 3560
pay: { group: 39537 }
checked: 2027-01
about: You help people who claim benefits to find work and keep it.
day:
  - Meet many people in short appointments.
  - Find out what stops someone from working, and agree the next steps.
  - Suggest a job, a course or a better CV.
  - Record whether each person has done what they agreed.
hours: 37 to 40
conditions: [routine, desk, team, public, fast, emotional, partTime]
interests: { making: 1, solving: 2, creating: 1, helping: 6, leading: 5, sorting: 5 }
skills: [careers-guidance, interview-people, benefits-housing, manage-cases, assess-needs, coach, motivate, set-targets, apply-regulations, work-with-agencies, calm-conflict, listen, keep-records]
leadsTo: [careers-adviser, advice-worker, recruitment-consultant, team-leader, policy-adviser]
prepare: [customer-service, equality, data-protection]
age: { usual: 18 }
usual: [background-check]
ways:
  - kind: workingUp
    name: Apply with some work experience
    note: Jobcentre posts follow Civil Service nationality rules. Charities and companies hire advisers too, and may ask for a DBS check.
    entry: { english: 2, maths: 1 }
    steps:
      - { work: Work in a job where you help the public, months: 12 }
      - { application: Apply through Civil Service Jobs, link: https://www.civilservicejobs.service.gov.uk }
      - background-check
      - { paidTraining: Work coach training, months: 2 }
  - kind: apprenticeship
    note: Most places are with charities and companies that run employment schemes.
    entry: { english: 2, maths: 2, level: 2 }
    steps:
      - { apprenticeship: Employability practitioner, standard: ST0663, level: 4, months: 24 }
