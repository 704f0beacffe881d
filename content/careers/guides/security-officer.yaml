title: Security guard
names: [Security officer, Security operative, Store detective, Night guard]
field: protection
icon: shield-checkmark
soc: 9231
pay: { group: 33832 }
inDemand: true
checked: 2027-01
about: You keep buildings, goods and people safe.
day:
  - Check the passes of people who come in.
  - Walk round the site and watch the cameras.
  - Calm a dispute, or call the emergency services.
  - Write down what happened on your shift.
hours: 37 to 48
conditions: [routine, alone, public, active, shifts, nights, uniform]
interests: { making: 5, solving: 2, creating: 1, helping: 3, leading: 3, sorting: 5 }
skills: [patrol, control-entry, monitor-cctv, search-people, calm-conflict, stay-alert, emergencies, incident-reports, legal-powers, first-aid, use-radio, welcome-people]
leadsTo: [door-supervisor, cctv-operator, prison-officer, police-officer, team-leader]
prepare: [first-aid, fire-safety, customer-service]
age: { law: 18 }
law: [sia-licence]
usual: [background-check]
ways:
  - kind: shortCourse
    note: The trainer checks your English before the course. A jobcentre may pay if you are out of work.
    steps:
      - first-aid-certificate
      - { training: Award for Security Officers, number: 603/5536/0, level: 2, months: 0.25, fee: 250, age: 18 }
  - kind: direct
    name: Train with an employer
    note: A few large firms pay for your training and licence.
    uncommon: true
    steps:
      - { paidTraining: Security training and SIA licence, months: 2, includes: [sia-licence] }
