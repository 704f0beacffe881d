title: Operations manager
names: [Ops manager, General manager, Business manager, Business operations manager, Head of operations, Manager]
field: business
icon: briefcase
soc: 1139
pay: { from: 30000, to: 63000 }
checked: 2027-01
about: You run the daily work of a business or a department, through its team leaders.
day:
  - Compare yesterday’s orders, costs and complaints with the targets.
  - Move staff to a team that is falling behind.
  - Remove a step that slows down every order.
  - Report to the directors on the month’s budget.
hours: 38 to 45
conditions: [desk, varied, team, fast, travel]
interests: { making: 2, solving: 3, creating: 1, helping: 3, leading: 7, sorting: 6 }
skills: [improve-processes, manage-budget, set-targets, manage-performance, lead-team, lead-change, manage-suppliers, manage-risks, analyse-data, recruit, make-decisions, solve-problems]
leadsTo: [chief-executive, project-manager, management-consultant, facilities-manager, production-manager]
prepare: [team-leading, workplace-safety]
ways:
  - kind: workingUp
    from: { job: team-leader, months: 36 }
    note: A level 5 management diploma can help, but most employers look at your results first.
    steps:
      - { work: Work as a deputy or department manager, months: 18 }
  - kind: university
    steps:
      - { degree: Business or management degree }
      - { paidTraining: Graduate management scheme, months: 24 }
      - { work: Work as a deputy or department manager, months: 18 }
  - kind: graduate
    note: Most schemes accept any subject, but many people apply.
    steps:
      - { paidTraining: Graduate management scheme, months: 24 }
      - { work: Work as a deputy or department manager, months: 18 }
