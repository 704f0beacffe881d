title: Early years educator
names: [Nursery nurse, Level 3 nursery practitioner, Nursery room leader, Senior nursery practitioner, Qualified childcare practitioner]
field: education
icon: happy
soc: 3232
pay: 23717
inDemand: true
checked: 2027-01
about: You plan the care and learning of a group of children under five, and can lead a nursery room.
day:
  - Plan play around what your key children need to learn next.
  - Watch a child and record a new word or skill.
  - Check that the room always has enough adults.
  - Go through a two-year-old’s progress check with their parents.
hours: 35 to 40
conditions: [noisy, routine, active, team, public, messy, uniform, partTime]
interests: { making: 3, solving: 2, creating: 4, helping: 7, leading: 3, sorting: 3 }
skills: [child-development, lead-play, observe-children, care-for-children, supervise-children, assess-learning, adapt-learning, manage-behaviour, safeguarding, work-with-families, first-aid, keep-records, teamwork]
leadsTo: [nursery-manager, early-years-teacher, childminder, nanny, family-support-worker, primary-school-teacher]
prepare: [working-with-children, safeguarding, first-aid]
law: [dbs-enhanced, paediatric-first-aid]
ways:
  - kind: apprenticeship
    note: To count as level 3 staff, you need an approved qualification, level 2 English and paediatric first aid.
    entry: { english: 2, maths: 1 }
    steps:
      - { apprenticeship: Early years educator, standard: ST0135, level: 3, months: 18 }
  - kind: college
    note: Check that the Department for Education lists the course as full and relevant. Courses with no placement do not count.
    entry: { english: 2, maths: 1 }
    steps:
      - { course: Early Years Educator diploma, number: 610/3956/1, level: 3, months: 18, detail: It includes long placements in a nursery. }
  - kind: tLevel
    note: Choose the early years educator option.
    steps:
      - { tLevel: Education and Early Years, number: 610/5748/4 }
  - kind: workingUp
    from: { job: nursery-practitioner, months: 6 }
    entry: { english: 2 }
    steps:
      - { paidTraining: Gain the Early Years Educator diploma at work, number: 610/3956/1, level: 3, months: 18 }
