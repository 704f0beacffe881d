title: Gym instructor
names: [Fitness instructor, Exercise instructor, Group exercise instructor, Gym assistant, Fitness class instructor, Spin instructor]
field: leisure
icon: barbell
soc: 3433
pay: { group: 27273 }
inDemand: true
checked: 2027-01
about: You show people how to exercise safely in a gym, and lead classes.
day:
  - Check and wipe down the machines.
  - Ask a new member about their health and show them round.
  - Lead a circuit class, with easier choices for beginners.
  - Walk the gym floor and correct unsafe lifting.
hours: 20 to 38
conditions: [active, noisy, team, public, lifting, shifts, uniform, partTime]
interests: { making: 5, solving: 1, creating: 2, helping: 6, leading: 4, sorting: 3 }
skills: [teach-exercise, assess-fitness, plan-exercise, anatomy, maintain-equipment, welcome-people, first-aid, keep-clean, motivate, explain-clearly]
leadsTo: [personal-trainer, leisure-centre-manager, sports-coach, lifeguard, therapy-assistant]
prepare: [first-aid, customer-service]
usual: [first-aid-certificate]
ways:
  - kind: shortCourse
    note: Choose a course that CIMSPA recognises. Work with children needs a DBS check. If you are freelance, you need insurance.
    steps:
      - { training: Level 2 certificate in gym instructing, level: 2, months: 2, fee: 600 }
  - kind: apprenticeship
    note: This also covers pool work, so you need to swim well.
    steps:
      - { apprenticeship: Leisure team member, standard: ST0390, level: 2, months: 18 }
  - kind: college
    steps:
      - { course: Fitness course that includes gym instructing, level: 2, months: 10 }
