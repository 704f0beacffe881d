title: Private tutor
names: [Tutor, Online tutor, Home tutor, Maths tutor, English tutor, Private teacher]
field: education
icon: book
soc: 2319
pay: { group: 34396 }
payNote: Most tutors are self-employed and work a few hours a week, so they earn far less than this.
checked: 2027-01
about: You teach one learner at a time, in their home or online.
day:
  - Find out which topics a new learner finds hard.
  - Work through exam questions together after school.
  - Tell a parent how their child is getting on.
  - Prepare lessons, arrange times and send invoices.
hours: 5 to 30
conditions: [quiet, alone, public, desk, home, travel, shifts, partTime, selfEmployed]
interests: { making: 1, solving: 4, creating: 3, helping: 7, leading: 3, sorting: 3 }
skills: [subject-knowledge, support-learners, plan-lessons, assess-learning, adapt-learning, make-resources, safeguarding, explain-clearly, give-feedback, motivate, patience, find-customers, run-business]
leadsTo: [secondary-school-teacher, primary-school-teacher, further-education-teacher, english-language-teacher]
prepare: [safeguarding, working-with-children]
age: { usual: 18 }
usual: [dbs-enhanced]
ways:
  - kind: direct
    name: Start with a subject that you know well
    note: The law requires no qualification. You need high grades at a level above the one that you teach. Most tutors work only a few hours a week.
    entry: { english: 2, maths: 2, level: 3 }
    steps:
      - dbs-enhanced
      - { volunteering: Tutor for a school or charity }
      - self-employment
  - kind: graduate
    note: Many agencies take only graduates or university students.
    steps:
      - dbs-enhanced
      - self-employment
  - kind: workingUp
    note: Qualified teachers can usually charge more.
    from: { job: secondary-school-teacher, months: 12 }
    steps:
      - self-employment
