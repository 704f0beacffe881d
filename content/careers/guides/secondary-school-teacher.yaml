title: Secondary school teacher
names: [Teacher, Secondary teacher, High school teacher, School teacher, Maths teacher, English teacher, Science teacher, PE teacher, History teacher, Art teacher, Music teacher, Drama teacher, Sixth form teacher]
field: education
icon: school
soc: 2313
pay: 47632
inDemand: true
checked: 2027-01
about: You teach one or two subjects to classes of pupils aged 11 to 18.
day:
  - Take the register with your form group.
  - Teach four or five classes of about 30 pupils.
  - Deal with poor behaviour and phone a parent.
  - Mark practice exam answers and plan the next lessons.
hours: 37 to 50
conditions: [noisy, routine, public, active, team, fast]
interests: { making: 2, solving: 4, creating: 4, helping: 7, leading: 4, sorting: 4 }
skills: [plan-lessons, teach-groups, subject-knowledge, manage-behaviour, assess-learning, adapt-learning, make-resources, work-with-families, safeguarding, explain-clearly, motivate, manage-time]
leadsTo: [head-teacher, special-needs-teacher, further-education-teacher, private-tutor, education-adviser]
prepare: [working-with-children, safeguarding]
law: [qts, dbs-enhanced]
ways:
  - kind: university
    note: A few universities offer a degree that includes QTS, in subjects such as maths or PE.
    entry: { english: gcse, maths: gcse }
    steps:
      - { degree: Degree in the subject that you want to teach }
      - dbs-enhanced
      - &pgce { postgraduate: Teacher training (PGCE) with QTS, months: 10, cost: teacher-training, includes: [qts], detail: You spend most of the year in schools. In your first job you then have two years of extra support., action: Find a teacher training course, link: https://getintoteaching.education.gov.uk }
  - kind: graduate
    note: You need good knowledge of your subject. Some subjects have a free course to build it first.
    entry: { english: gcse, maths: gcse }
    steps:
      - *pgce
  - kind: graduate
    name: Paid training after a degree
    id: salaried
    note: There is strong competition. Schools often choose people who already work with pupils.
    uncommon: true
    entry: { english: gcse, maths: gcse }
    steps:
      - { apprenticeship: Postgraduate teacher, standard: ST0490, level: 6, months: 9, includes: [qts] }
  - kind: apprenticeship
    note: This is new. There are few places, in only a few subjects.
    uncommon: true
    entry: { english: gcse, maths: gcse }
    steps:
      - { apprenticeship: Teacher degree, standard: ST1502, level: 6, months: 45, includes: [qts] }
