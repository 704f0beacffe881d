title: Project manager
names: [Business project manager, Programme manager, Project lead, Change manager, Project leader]
field: business
icon: calendar
soc: 2440
pay: 59834
inDemand: true
checked: 2027-01
about: You plan a piece of work with a clear end, and lead people to finish it on time.
day:
  - Break a goal into tasks, and agree who does each one by when.
  - List what could go wrong and what you will do about it.
  - Tell a client what a late change would cost.
  - Check the spending and send a short progress report.
hours: 37 to 42
conditions: [desk, varied, team, fast, home]
interests: { making: 2, solving: 3, creating: 2, helping: 3, leading: 6, sorting: 6 }
skills: [plan-projects, manage-risks, track-progress, manage-budget, stakeholders, lead-team, run-meetings, manage-suppliers, lead-change, negotiate, prioritise, write-reports]
leadsTo: [operations-manager, it-project-manager, management-consultant, construction-project-manager, business-analyst]
prepare: [team-leading, digital-skills]
ways:
  - kind: workingUp
    from: { job: project-support-officer, months: 30 }
    steps:
      - { training: APM Project Management Qualification or PRINCE2, months: 2, fee: 1300, link: https://www.apm.org.uk }
  - kind: apprenticeship
    name: Higher apprenticeship
    steps:
      - { apprenticeship: Associate project manager, standard: ST0310, level: 4, months: 18 }
      - { paidTraining: Work as an assistant project manager, months: 24 }
  - kind: apprenticeship
    id: degree-apprenticeship
    name: Degree apprenticeship
    steps:
      - { apprenticeship: Project manager degree, standard: ST0411, level: 6, months: 48 }
  - kind: graduate
    note: Your degree can be in any subject.
    steps:
      - { paidTraining: Graduate scheme in project management, months: 24 }
