title: Personal trainer
names: [PT, Fitness coach, Fitness trainer, Personal fitness trainer, Online fitness coach]
field: leisure
icon: barbell
soc: 3433
pay: { group: 27273 }
inDemand: true
checked: 2027-01
about: You plan exercise for one person at a time, and coach them through it.
day:
  - Meet a client before their work day, and test their fitness.
  - Write a plan that suits their goal and their health.
  - Show each lift, watch closely and correct it.
  - Between sessions, answer messages and look for new clients.
hours: 25 to 40
conditions: [active, noisy, public, lifting, shifts, partTime, selfEmployed]
interests: { making: 5, solving: 2, creating: 2, helping: 6, leading: 5, sorting: 3 }
skills: [plan-exercise, teach-exercise, assess-fitness, anatomy, nutrition, change-behaviour, find-customers, run-business, first-aid, motivate, build-trust, explain-clearly]
leadsTo: [sports-coach, leisure-centre-manager, massage-therapist, therapy-assistant, physiotherapist]
prepare: [first-aid, customer-service]
usual: [first-aid-certificate]
ways:
  - kind: shortCourse
    note: Choose courses that CIMSPA recognises. You will need insurance, and many gyms charge you rent. Work with children needs a DBS check.
    steps:
      - { training: Level 2 certificate in gym instructing, level: 2, months: 2, fee: 600 }
      - { training: Diploma in Personal Training, number: 603/3491/5, level: 3, months: 4, fee: 1300 }
  - kind: college
    steps:
      - { course: Diploma in Gym Instructing and Personal Training, number: 603/4388/6, level: 3, months: 10 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Personal trainer, standard: ST0302, level: 3, months: 15 }
