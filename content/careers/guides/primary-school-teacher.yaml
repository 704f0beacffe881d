title: Primary teacher
names: [Primary school teacher, Infant teacher, Junior school teacher, Class teacher]
field: education
icon: school
soc: 2314
pay: 45939
checked: 2027-01
about: You teach every subject to one class of children aged 5 to 11.
day:
  - Set up the classroom and welcome the children.
  - Teach reading, writing, maths and other subjects.
  - Check what each child has understood, and help those who are stuck.
  - Talk to parents, mark work and plan tomorrow.
hours: 37 to 45
conditions: [noisy, routine, public, active, team, fast, partTime]
interests: { making: 2, solving: 3, creating: 5, helping: 7, leading: 3, sorting: 4 }
skills: [plan-lessons, teach-groups, manage-behaviour, assess-learning, teach-reading, teach-number, adapt-learning, child-development, work-with-families, safeguarding, explain-clearly, motivate, manage-time]
leadsTo: [special-needs-teacher, head-teacher, private-tutor, education-adviser]
prepare: [working-with-children, safeguarding]
law: [qts, dbs-enhanced]
ways:
  - kind: university
    entry: &gcses { english: gcse, maths: gcse, science: true }
    steps:
      - { degree: Primary education degree with QTS, includes: [qts] }
  - kind: graduate
    note: A few schools pay you a salary while you train.
    entry: *gcses
    steps:
      - { postgraduate: Teacher training (PGCE) with QTS, months: 10, cost: teacher-training, includes: [qts], action: Find a teacher training course, link: https://getintoteaching.education.gov.uk }
  - kind: apprenticeship
    note: This is new, and there are few places.
    uncommon: true
    entry: *gcses
    steps:
      - { apprenticeship: Teacher degree, standard: ST1502, level: 6, months: 45, includes: [qts] }
