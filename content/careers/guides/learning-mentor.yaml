title: Learning mentor
names: [School mentor, Pastoral support worker, Behaviour mentor, Student mentor, Pastoral officer]
field: education
icon: chatbubbles
soc: 3222
pay: { from: 21000, to: 27000 }
inDemand: true
checked: 2027-01
about: You help pupils to overcome problems that stop them from learning.
day:
  - Phone home about a pupil who has stopped coming to school.
  - Meet a pupil alone to talk about anger, worry or bullying.
  - Agree small goals for the week.
  - Run a friendship group and update the teachers.
hours: 36 to 40
conditions: [varied, team, public, emotional, partTime]
interests: { making: 1, solving: 2, creating: 3, helping: 7, leading: 3, sorting: 3 }
skills: [engage-young-people, support-learners, manage-behaviour, change-behaviour, assess-needs, work-with-families, work-with-agencies, safeguarding, listen, build-trust, motivate, keep-records]
leadsTo: [family-support-worker, youth-worker, careers-adviser, counsellor, social-worker, secondary-school-teacher]
prepare: [working-with-children, safeguarding]
law: [dbs-enhanced]
ways:
  - kind: workingUp
    note: Most posts are paid for term time only.
    from: { job: teaching-assistant, months: 18 }
  - kind: college
    steps:
      - { course: Diploma in Supporting Teaching and Learning, number: 603/2496/X, level: 3, months: 10 }
      - { work: Work with young people in a school or youth club, months: 12 }
