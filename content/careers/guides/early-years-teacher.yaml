title: Early years teacher
names: [Nursery teacher, Pre-school teacher, EYFS teacher, Kindergarten teacher]
field: education
icon: happy
soc: 2315
pay: 37593
inDemand: true
checked: 2027-01
about: You plan and lead the learning of children from birth to age five.
day:
  - Set out play that builds talking, counting and movement.
  - Lead a story and a game about letter sounds.
  - Notice which children need more help, and plan for it.
  - Guide other staff and talk with parents at home time.
hours: 35 to 40
conditions: [noisy, routine, active, team, public, messy, partTime]
interests: { making: 2, solving: 3, creating: 5, helping: 7, leading: 4, sorting: 3 }
skills: [child-development, lead-play, plan-lessons, observe-children, teach-reading, teach-number, assess-learning, adapt-learning, manage-behaviour, work-with-families, safeguarding, coach, patience]
leadsTo: [nursery-manager, primary-school-teacher, special-needs-teacher, education-adviser]
prepare: [working-with-children, safeguarding]
law: [dbs-enhanced]
usual: [paediatric-first-aid]
ways:
  - kind: university
    note: Early years teacher status (EYTS) is for nurseries. To lead a class in most state schools you need QTS, which usually pays more.
    entry: { english: gcse, maths: gcse, science: true }
    steps:
      - { degree: Early childhood studies degree }
      - &eyts { postgraduate: 'Early years initial teacher training, for EYTS', level: 6, cost: free, detail: The government pays the fees for a limited number of graduates. Most train while they work in a nursery., action: Find an early years teacher training provider, link: https://getintoteaching.education.gov.uk }
  - kind: graduate
    note: This gives early years teacher status (EYTS), which is for nurseries. It is not the QTS that most state schools need.
    entry: { english: gcse, maths: gcse, science: true }
    steps:
      - *eyts
  - kind: graduate
    name: After a degree, to teach in schools
    id: school
    entry: { english: gcse, maths: gcse, science: true }
    steps:
      - { postgraduate: 'Teacher training (PGCE) with QTS, for ages 3 to 7', months: 10, cost: teacher-training, includes: [qts], action: Find a teacher training course, link: https://getintoteaching.education.gov.uk }
  - kind: apprenticeship
    note: This is new, and there are few places. It gives EYTS, not QTS.
    uncommon: true
    from: { job: early-years-educator, months: 6 }
    entry: { english: gcse, maths: gcse, science: true }
    steps:
      - { apprenticeship: Early years teacher degree, standard: ST1077, level: 6, months: 33 }
