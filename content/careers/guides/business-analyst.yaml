title: Business analyst
names: [Business systems analyst, Systems analyst, Process analyst, IT business analyst, Requirements analyst]
field: business
icon: analytics
soc: 2431
pay: { group: 53295 }
inDemand: true
checked: 2027-01
about: You find out what an organisation needs to change, and describe it so that it can be built.
day:
  - Sit with staff to see how they really handle a refund.
  - Draw the process and mark where time is lost.
  - Lead a workshop to agree what a new system must do.
  - Write each need clearly for the developers, then check what they make.
hours: 37 to 40
conditions: [desk, quiet, varied, team, home]
interests: { making: 1, solving: 6, creating: 2, helping: 3, leading: 5, sorting: 6 }
skills: [map-processes, user-needs, improve-processes, analyse-data, interview-people, agile, test-software, stakeholders, run-meetings, write-reports, present, solve-problems]
leadsTo: [project-manager, it-project-manager, management-consultant, data-analyst, ux-designer]
prepare: [digital-skills]
ways:
  - kind: university
    steps:
      - { degree: 'Business, computing or information systems degree' }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Business analyst, standard: ST0117, level: 4, months: 18 }
  - kind: workingUp
    from: { job: project-support-officer, months: 24 }
    steps:
      - { exam: BCS Foundation Certificate in Business Analysis, months: 2, fee: 250, link: https://www.bcs.org }
  - kind: graduate
    note: Many schemes accept any subject.
    steps:
      - { paidTraining: Graduate scheme in business analysis, months: 18 }
