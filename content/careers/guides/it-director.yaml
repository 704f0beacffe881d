title: IT director
names: [Head of IT, Chief information officer, CIO, Chief technology officer, CTO, Technology director]
field: digital
icon: business
soc: 1137
pay: 91671
inDemand: true
checked: 2027-01
about: You decide how a whole organisation uses technology, and answer for its cost and safety.
day:
  - Ask the board for money to replace an old system.
  - Question your managers about progress on large projects.
  - Review the plan for recovering from a cyber attack.
  - Settle the terms of a contract with a major supplier.
hours: 40 to 50
conditions: [desk, varied, team, fast, travel, home]
interests: { making: 2, solving: 4, creating: 2, helping: 3, leading: 7, sorting: 5 }
skills: [strategy, lead-change, manage-budget, manage-risks, secure-systems, servers-cloud, manage-suppliers, governance, lead-team, stakeholders, negotiate, make-decisions, present]
leadsTo: [chief-executive, management-consultant, operations-manager]
prepare: [team-leading, data-protection]
ways:
  - kind: workingUp
    name: Move up from IT manager
    from: { job: it-manager, months: 60 }
    note: Most IT directors have worked in technology for well over ten years.
  - kind: workingUp
    id: software-first
    name: Move up through software teams
    from: { job: software-developer, months: 60 }
    steps:
      - { work: Manage development teams and their budgets, months: 72 }
