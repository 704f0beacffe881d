title: English language teacher
names: [TEFL teacher, EFL teacher, ESOL teacher, ESL teacher, TESOL teacher, English as a foreign language teacher, English teacher abroad]
field: education
icon: language
soc: 2317
pay: 37514
inDemand: true
checked: 2027-01
about: You teach English to people who speak other languages, here, abroad or online.
day:
  - Teach a point of grammar with pictures and simple examples.
  - Set up a role play, such as booking a doctor’s appointment.
  - Help learners to hear and say a difficult sound.
  - Mark writing and test a new student’s level.
hours: 25 to 37
conditions: [varied, public, active, shifts, home, partTime, selfEmployed]
interests: { making: 1, solving: 3, creating: 5, helping: 7, leading: 3, sorting: 3 }
skills: [teach-language, plan-lessons, teach-groups, assess-learning, make-resources, adapt-learning, adapt-communication, explain-clearly, give-feedback, motivate, patience, treat-fairly]
leadsTo: [further-education-teacher, private-tutor, secondary-school-teacher, interpreter]
prepare: [safeguarding, equality]
age: { usual: 18 }
usual: [dbs-enhanced]
ways:
  - kind: shortCourse
    note: Many countries give a teaching visa only to graduates. Accredited UK schools do not accept courses without teaching practice.
    entry: { english: 2, level: 3 }
    steps:
      - &celta { course: CELTA or Trinity CertTESOL, number: 501/1891/2, level: 5, months: 1, fee: 1600, age: 18, detail: 'Four or five full weeks, or longer part time. You teach real learners while a tutor watches.' }
  - kind: graduate
    note: Your degree can be in any subject. Colleges may also ask for a further education teaching qualification.
    steps:
      - *celta
