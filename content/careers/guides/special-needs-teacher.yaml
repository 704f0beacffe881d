title: Special needs teacher
names: [SEN teacher, SEND teacher, Special educational needs teacher, Special school teacher, Autism teacher]
field: education
icon: school
soc: 2316
pay: 47432
inDemand: true
checked: 2027-01
about: You teach children and young people who are disabled or need extra help to learn.
day:
  - Go through the day with your class, using a picture timetable.
  - Teach a small group, with a different goal for each pupil.
  - Help a pupil who is overwhelmed to feel calm.
  - Review a support plan with parents and therapists.
hours: 37 to 45
conditions: [noisy, routine, public, active, team, emotional, partTime]
interests: { making: 2, solving: 4, creating: 4, helping: 7, leading: 3, sorting: 3 }
skills: [adapt-learning, plan-lessons, teach-groups, disability-support, manage-behaviour, assess-learning, adapt-communication, make-resources, child-development, work-with-families, work-with-agencies, safeguarding, patience]
leadsTo: [head-teacher, education-adviser, private-tutor, speech-and-language-therapist]
prepare: [working-with-children, safeguarding, equality]
law: [qts, dbs-enhanced]
ways:
  - kind: university
    note: To teach a class of pupils with hearing or sight loss, the law requires a further qualification within three years.
    entry: { english: gcse, maths: gcse, science: true }
    steps:
      - { degree: Primary education degree with QTS, includes: [qts], detail: 'Choose a course with a special needs option, or a placement in a special school.' }
  - kind: graduate
    note: GCSE science is needed only for primary training.
    entry: { english: gcse, maths: gcse, science: true }
    steps:
      - { postgraduate: Teacher training (PGCE) with QTS, months: 10, cost: teacher-training, includes: [qts], action: Find a course with a special needs placement, link: https://getintoteaching.education.gov.uk }
  - kind: workingUp
    note: Secondary teachers can move across in the same way.
    from: { job: primary-school-teacher, months: 24 }
