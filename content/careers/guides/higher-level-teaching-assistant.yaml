title: Higher level teaching assistant
names: [HLTA, Senior teaching assistant, Specialist teaching assistant, Level 4 teaching assistant]
field: education
icon: school
soc: 3231
pay: 25434
checked: 2027-01
about: You are a senior teaching assistant who can take a whole class, under a teacher’s direction.
day:
  - Teach a class while its teacher has planning time.
  - Plan and run a catch-up group in reading or maths.
  - Mark work and record each pupil’s progress.
  - Show a new teaching assistant what to do.
hours: 30 to 37
conditions: [noisy, routine, active, team, public, partTime]
interests: { making: 2, solving: 3, creating: 4, helping: 7, leading: 4, sorting: 4 }
skills: [teach-groups, support-learners, plan-lessons, assess-learning, manage-behaviour, teach-reading, teach-number, adapt-learning, make-resources, safeguarding, coach, explain-clearly]
leadsTo: [primary-school-teacher, secondary-school-teacher, special-needs-teacher, learning-mentor]
prepare: [working-with-children, safeguarding]
law: [dbs-enhanced]
ways:
  - kind: workingUp
    note: You need your head teacher’s support, and some experience of taking whole classes.
    from: { job: teaching-assistant, months: 24 }
    entry: { english: 2, maths: 2 }
    steps:
      - { training: Preparation and assessment for HLTA status, months: 4, cost: employer, detail: You show that you meet the national standards. An assessor checks your evidence., link: https://hlta.org.uk }
  - kind: apprenticeship
    note: Some schools also ask for HLTA status, which has its own assessment.
    from: { job: teaching-assistant, months: 12 }
    entry: { english: 2, maths: 2, level: 0 }
    steps:
      - { apprenticeship: Specialist teaching assistant, standard: ST1414, level: 5, months: 24 }
