title: Teaching assistant
names: [TA, Classroom assistant, Teacher’s assistant, Learning support assistant, LSA, Teacher’s aide]
field: education
icon: school
soc: 6112
pay: 21239
inDemand: true
checked: 2027-01
about: You help pupils to learn, working beside the class teacher.
day:
  - Put out books and equipment before the lesson.
  - Listen to children read.
  - Explain a task again to a small group.
  - Watch the playground, and tell the teacher about any worries.
hours: 16 to 37
conditions: [noisy, routine, active, team, public, partTime]
interests: { making: 2, solving: 2, creating: 3, helping: 7, leading: 2, sorting: 3 }
skills: [support-learners, supervise-children, teach-reading, teach-number, manage-behaviour, child-development, make-resources, observe-children, safeguarding, explain-clearly, patience, teamwork]
leadsTo: [higher-level-teaching-assistant, special-needs-teaching-assistant, learning-mentor, primary-school-teacher, secondary-school-teacher]
prepare: [working-with-children, safeguarding]
law: [dbs-enhanced]
ways:
  - kind: college
    note: Most posts are paid for term time only.
    entry: { english: 2, maths: 2 }
    steps:
      - { course: Certificate in Supporting Teaching and Learning, number: 603/2476/4, level: 2, months: 9, detail: It includes a placement in a school. Many adults take it part time. }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Teaching assistant, standard: ST0454, level: 3, months: 18 }
  - kind: direct
    name: Volunteer, then apply
    note: Each school sets its own rules. Some ask for a teaching assistant qualification.
    entry: { english: 2, maths: 2 }
    steps:
      - dbs-enhanced
      - { volunteering: Help in a school, months: 6 }
  - kind: tLevel
    steps:
      - { tLevel: Education and Early Years, number: 610/5748/4 }
