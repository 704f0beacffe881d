title: Team leader
names: [Supervisor, Shift leader, First line manager, Office supervisor]
field: business
icon: people
soc: 4142
pay: 33174
inDemand: true
checked: 2027-01
about: You organise a team’s daily work and help each person to do well.
day:
  - Tell the team what matters today and share out the work.
  - Solve problems as they come up.
  - Meet one person to talk about how they are doing.
  - Report the team’s results to your manager.
hours: 35 to 40
conditions: [team, varied, fast, desk]
interests: { making: 2, solving: 2, creating: 1, helping: 5, leading: 7, sorting: 5 }
skills: [lead-team, delegate, give-feedback, coach, plan-rotas, set-targets, prioritise, calm-conflict, solve-problems, make-decisions, run-meetings, treat-fairly]
leadsTo: [office-manager, operations-manager, project-manager, customer-service-manager]
taughtBy: [team-leading]
prepare: [equality]
ways:
  - kind: workingUp
    note: Most team leaders are promoted from inside a team. Tick the work step if you have done it.
    steps:
      - &in-a-team { work: Work in a team and take on extra duties, months: 18 }
  - kind: shortCourse
    name: Qualify while you work
    steps:
      - *in-a-team
      - { training: Certificate in Principles of Management and Leadership, number: 603/2021/7, level: 3, months: 6, fee: 1000, taughtBy: [team-leading] }
