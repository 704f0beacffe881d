title: IT manager
names: [IT service manager, IT operations manager, Service desk manager, Network manager, ICT manager, Infrastructure manager]
field: digital
icon: desktop
soc: 2132
pay: 56438
checked: 2027-01
about: You lead the team that keeps an organisation’s technology working.
day:
  - See which faults are still open and who needs help with them.
  - Keep directors informed while a key system is down.
  - Bargain over the price of software licences.
  - Plan next year’s laptop replacements and staff training.
hours: 37 to 42
conditions: [desk, varied, team, fast, home]
interests: { making: 3, solving: 4, creating: 1, helping: 3, leading: 6, sorting: 5 }
skills: [servers-cloud, secure-systems, networks, support-users, manage-suppliers, manage-budget, manage-risks, plan-projects, lead-team, manage-performance, stakeholders, make-decisions]
leadsTo: [it-director, it-project-manager, systems-architect, operations-manager]
prepare: [team-leading, it-support, data-protection]
ways:
  - kind: workingUp
    from: { job: it-support-technician, months: 36 }
    note: Many employers ask for the ITIL Foundation certificate, which takes a few days.
    steps:
      - { work: Run systems and lead a small IT team, months: 36 }
  - kind: university
    steps:
      - { degree: Computing or IT management degree }
      - { work: Work in IT and become a team leader, months: 48 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Digital and technology solutions professional, standard: ST0119, level: 6, months: 48 }
      - { work: Run systems and lead a small IT team, months: 36 }
