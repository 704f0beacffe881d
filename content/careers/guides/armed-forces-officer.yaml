title: Armed forces officer
names: [Army officer, Military officer, RAF officer, Royal Navy officer, Naval officer, Royal Marines officer, Commissioned officer]
field: protection
icon: shield-checkmark
soc: 1161
pay: { group: 66432 }
payNote: The survey leaves out the armed forces, so this is from senior police and fire officers. A new officer earns much less.
checked: 2027-01
about: You lead people in the Army, Royal Navy or RAF, in training and on operations.
day:
  - Train for fitness with the people that you lead.
  - Plan an exercise and give your orders.
  - Make quick decisions when the plan goes wrong.
  - Deal with someone’s welfare, discipline or yearly report.
hours: 40 to 60
conditions: [varied, active, outdoors, team, fast, emotional, shifts, nights, away, uniform]
interests: { making: 5, solving: 4, creating: 1, helping: 4, leading: 7, sorting: 4 }
skills: [lead-team, military-skills, make-decisions, plan-projects, delegate, navigate, manage-risks, manage-performance, emergencies, present, motivate, stamina, stay-calm]
leadsTo: [operations-manager, project-manager, management-consultant, police-officer, policy-adviser]
prepare: [team-leading, first-aid]
age: { usual: 18, upTo: 29 }
usual: [medical, fitness-test, security-vetting]
ways:
  - kind: direct
    name: Join after A levels
    note: The ages here are the Army’s. The Navy and RAF take older people in many roles. Nationality rules apply. You must serve for several years, and can be sent to war.
    entry: { english: gcse, maths: gcse, level: 3 }
    steps:
      - &apply { application: Pass officer selection, months: 8, detail: 'There are tests, interviews and leadership tasks. The Army also asks for a GCSE in a science or language.', action: 'Read the age, health and nationality rules', link: https://jobs.army.mod.uk }
      - &train { paidTraining: 'Officer training at Sandhurst, Dartmouth or Cranwell', months: 11, detail: The Army’s course is 44 weeks. The Navy’s and the RAF’s are shorter. You then train for your own role. }
  - kind: university
    note: You do not need a degree for most roles, but many officers have one. Each service offers some bursaries.
    entry: { english: gcse, maths: gcse }
    steps:
      - { degree: Degree in any subject }
      - *apply
      - medical
      - fitness-test
      - security-vetting
      - *train
  - kind: workingUp
    note: Your commanding officer must recommend you.
    uncommon: true
    from: { job: soldier, months: 36 }
    entry: { english: gcse, maths: gcse }
    steps:
      - *apply
      - *train
