title: Head teacher
names: [Headteacher, Headmaster, Headmistress, School principal, Head of school]
field: education
icon: school
soc: 2321
pay: 72192
inDemand: true
checked: 2027-01
about: You lead a school, and answer for its teaching, safety, staff and money.
day:
  - Greet pupils at the gate, then visit lessons.
  - Decide what to do about a serious worry over a child.
  - Meet a parent who has complained.
  - Take the governors through results and the budget.
hours: 45 to 60
conditions: [varied, noisy, team, public, fast, emotional]
interests: { making: 1, solving: 3, creating: 3, helping: 6, leading: 7, sorting: 5 }
skills: [lead-team, strategy, manage-performance, safeguarding, manage-budget, design-courses, manage-behaviour, recruit, lead-change, work-with-families, apply-regulations, make-decisions, present]
leadsTo: [education-adviser, chief-executive, university-lecturer]
prepare: [team-leading, safeguarding]
law: [dbs-enhanced]
usual: [qts]
ways:
  - kind: workingUp
    name: Move up in primary schools
    from: { job: primary-school-teacher, months: 60 }
    steps:
      - &deputy { work: 'Work as an assistant head, then a deputy head', months: 48 }
      - &npqh { training: National Professional Qualification for Headship (NPQH), months: 18, cost: employer, detail: 'You study while you work. The law does not require it, but many governors look for it.', link: https://www.gov.uk/guidance/national-professional-qualification-npq-courses }
  - kind: workingUp
    name: Move up in secondary schools
    id: from-secondary
    from: { job: secondary-school-teacher, months: 48 }
    steps:
      - { work: Lead a subject or a year group, months: 36 }
      - *deputy
      - *npqh
