title: Project support officer
names: [Project coordinator, Project administrator, Project assistant, Project officer, PMO analyst, Programme support officer]
field: business
icon: clipboard
soc: 3543
pay: 35751
checked: 2027-01
about: You keep a project’s plans, records and meetings in order.
day:
  - Ask each person how their tasks are going, and update the schedule.
  - Take notes at the project meeting and send out the actions.
  - Add a new problem to the risk log.
  - Match invoices to the budget for the weekly report.
hours: 35 to 40
conditions: [desk, quiet, team, home]
interests: { making: 1, solving: 2, creating: 1, helping: 3, leading: 4, sorting: 7 }
skills: [track-progress, plan-projects, take-minutes, manage-diaries, file-records, manage-risks, spreadsheets, documents, write-reports, prioritise, check-details, teamwork]
leadsTo: [project-manager, business-analyst, it-project-manager, office-manager, events-manager]
prepare: [digital-skills, data-protection]
ways:
  - kind: workingUp
    from: { job: administrator, months: 12 }
    note: A short course, such as APM Project Fundamentals or PRINCE2 Foundation, can help.
  - kind: apprenticeship
    note: Look for a place in a project team.
    steps:
      - { apprenticeship: Business administrator, standard: ST0070, level: 3, months: 18 }
  - kind: tLevel
    steps:
      - { tLevel: Management and Administration, number: 610/0111/5 }
  - kind: graduate
    note: Your degree can be in any subject. Show something that you have organised.
