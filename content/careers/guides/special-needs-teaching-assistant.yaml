title: Special needs teaching assistant
names: [SEN teaching assistant, SEN TA, SEND teaching assistant, Special needs assistant, One-to-one teaching assistant, SEN support assistant]
field: education
icon: school
soc: 6113
pay: 21448
inDemand: true
checked: 2027-01
about: You support pupils who are disabled or have extra needs, so that they can take part in school.
day:
  - Meet a pupil from their bus and show them the plan for the day.
  - Break a task into small steps, with signs or symbols.
  - Take a pupil somewhere calm when class is too much.
  - Help with eating, moving or using the toilet.
hours: 24 to 37
conditions: [noisy, routine, active, team, public, lifting, emotional, partTime]
interests: { making: 3, solving: 2, creating: 3, helping: 7, leading: 1, sorting: 3 }
skills: [support-learners, disability-support, adapt-learning, adapt-communication, manage-behaviour, personal-care, supervise-children, observe-children, work-with-families, safeguarding, patience, stay-calm, teamwork]
leadsTo: [higher-level-teaching-assistant, special-needs-teacher, learning-mentor, therapy-assistant, learning-disability-support-worker]
prepare: [working-with-children, safeguarding, equality]
law: [dbs-enhanced]
ways:
  - kind: direct
    name: Volunteer, then apply
    note: Care work, or caring for a disabled relative, can count as experience. Most posts are paid for term time only.
    entry: { english: 2, maths: 2 }
    steps:
      - dbs-enhanced
      - { volunteering: Help at a special school or a club for disabled children, months: 6 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Teaching assistant, standard: ST0454, level: 3, months: 18 }
  - kind: college
    entry: { english: 2, maths: 2 }
    steps:
      - { course: Certificate in Supporting Teaching and Learning, number: 603/2476/4, level: 2, months: 9, detail: Ask for a placement with pupils who have special needs. }
  - kind: workingUp
    from: { job: teaching-assistant, months: 6 }
