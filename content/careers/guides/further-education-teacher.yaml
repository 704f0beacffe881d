title: Further education teacher
names: [College lecturer, College teacher, College tutor, FE teacher, FE lecturer, Adult education tutor, Vocational tutor]
field: education
icon: school
soc: 2312
pay: 42218
checked: 2027-01
about: You teach a trade or subject to people over 16, usually in a college.
day:
  - Show a skill in the workshop, then watch students try it.
  - Teach the theory behind it in a classroom.
  - Mark assignments against the exam board’s rules.
  - Meet a student who is missing classes.
hours: 37 to 40
conditions: [varied, active, team, public, partTime]
interests: { making: 3, solving: 4, creating: 4, helping: 7, leading: 4, sorting: 4 }
skills: [subject-knowledge, teach-groups, plan-lessons, assess-learning, adapt-learning, design-courses, make-resources, manage-behaviour, safeguarding, explain-clearly, give-feedback, motivate]
leadsTo: [workplace-assessor, training-officer, university-lecturer, secondary-school-teacher, education-adviser]
prepare: [safeguarding, equality]
usual: [dbs-enhanced]
ways:
  - kind: workingUp
    name: Learn a trade, then teach it
    note: The law does not require a teaching qualification, but most colleges do. It does require a DBS check if you teach people under 18.
    entry: { english: 2, maths: 2 }
    steps:
      - &trade { course: Level 3 qualification in your trade, level: 3, months: 22, detail: An apprenticeship counts too. }
      - { work: Work in your trade, months: 36 }
      - dbs-enhanced
      - { application: Apply to a college as a trainee teacher, link: https://www.teach-in-further-education.campaign.gov.uk }
      - { paidTraining: Teach while you gain the Diploma in Teaching, number: 610/3777/1, level: 5, months: 24 }
  - kind: graduate
    note: Your degree or past work should match the subject that you will teach.
    steps:
      - { postgraduate: PGCE in further education and skills, months: 10, cost: teacher-training, link: https://www.teach-in-further-education.campaign.gov.uk }
  - kind: apprenticeship
    note: You need a qualification and recent work in the subject that you will teach.
    entry: { english: 2, maths: 2 }
    steps:
      - *trade
      - { work: Work in your trade, months: 36 }
      - dbs-enhanced
      - { apprenticeship: Learning and skills teacher, standard: ST0149, level: 5, months: 18 }
