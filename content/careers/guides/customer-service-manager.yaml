title: Customer service manager
names: [Customer services manager, Call centre manager, Contact centre manager, Customer experience manager, Complaints manager]
field: retail
icon: chatbubbles
soc: 4143
pay: 37535
inDemand: true
checked: 2027-01
about: You run the teams that help customers, and remove the causes of complaints.
day:
  - Study waiting times and customers’ ratings.
  - Show another department why its letters cause so many calls.
  - Decide how to settle a serious complaint.
  - Work out how many staff the busy season will need.
hours: 37 to 40
conditions: [desk, varied, team, public, fast, shifts, home]
interests: { making: 1, solving: 2, creating: 1, helping: 5, leading: 7, sorting: 5 }
skills: [handle-complaints, improve-processes, set-targets, manage-performance, lead-team, plan-rotas, recruit, manage-budget, analyse-data, coach, make-decisions, write-reports]
leadsTo: [operations-manager, project-manager, sales-manager, training-officer]
prepare: [team-leading, customer-service, data-protection]
ways:
  - kind: workingUp
    from: { job: call-centre-supervisor, months: 30 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Customer service specialist, standard: ST0071, level: 3, months: 15 }
      - { work: 'Work as a senior adviser, then a team leader', months: 36 }
  - kind: graduate
    steps:
      - { paidTraining: Graduate scheme in customer operations, months: 24 }
