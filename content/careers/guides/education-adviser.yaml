title: Education adviser
names: [School improvement adviser, Education consultant, Ofsted inspector, School inspector, Education advisor]
field: education
icon: clipboard
soc: 2323
pay: 44549
inDemand: true
checked: 2027-01
about: You judge how well schools are doing and help them to improve.
day:
  - Watch lessons and look through pupils’ books.
  - Study a school’s results and attendance.
  - Tell its leaders what works and what must change.
  - Write your report, or train a group of teachers.
hours: 37 to 40
conditions: [varied, desk, public, travel, away, home]
interests: { making: 1, solving: 5, creating: 3, helping: 6, leading: 5, sorting: 5 }
skills: [assess-learning, design-courses, subject-knowledge, give-feedback, coach, analyse-data, apply-regulations, safeguarding, lead-change, weigh-evidence, write-reports, present]
leadsTo: [head-teacher, policy-adviser, university-lecturer]
prepare: [safeguarding, team-leading]
usual: [dbs-enhanced, qts]
ways:
  - kind: workingUp
    name: Move up from secondary teaching
    note: Ofsted asks school inspectors for a degree, a teaching qualification and years as a senior leader.
    from: { job: secondary-school-teacher, months: 60 }
    steps:
      - &lead { work: Work as a senior leader in a school, months: 60 }
  - kind: workingUp
    name: Move up from primary teaching
    id: from-primary
    from: { job: primary-school-teacher, months: 60 }
    steps:
      - *lead
