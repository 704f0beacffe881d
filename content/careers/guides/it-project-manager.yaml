title: IT project manager
names: [Technical project manager, Digital project manager, Delivery manager, Scrum master, Software project manager, IT programme manager]
field: digital
icon: calendar
soc: 2131
pay: 58373
inDemand: true
checked: 2027-01
about: You lead the work of bringing in a new computer system, on time and within budget.
day:
  - Run a short meeting to hear what is holding the developers up.
  - Ask a supplier why its part is late, and change the plan.
  - Agree which features can wait until after the launch.
  - Plan the weekend when staff will move to the new system.
hours: 37 to 40
conditions: [desk, varied, team, fast, home]
interests: { making: 2, solving: 4, creating: 2, helping: 3, leading: 6, sorting: 6 }
skills: [plan-projects, agile, manage-risks, user-needs, track-progress, manage-budget, manage-suppliers, stakeholders, lead-team, run-meetings, lead-change, prioritise]
leadsTo: [it-manager, it-director, project-manager, management-consultant, business-analyst]
prepare: [team-leading, digital-skills]
ways:
  - kind: workingUp
    name: Start in IT support
    from: { job: it-support-technician, months: 24 }
    steps:
      - { training: 'PRINCE2, APM or agile project certificate', months: 1, fee: 1000 }
      - { work: Co-ordinate small IT projects, months: 24 }
  - kind: university
    steps:
      - { degree: Computing or IT management degree }
      - { paidTraining: Work as a junior IT project manager, months: 24 }
  - kind: apprenticeship
    note: Look for a place in an IT team.
    steps:
      - { apprenticeship: Associate project manager, standard: ST0310, level: 4, months: 18 }
      - { paidTraining: Work as a junior IT project manager, months: 24 }
