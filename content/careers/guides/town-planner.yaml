title: Town planner
names: [Planning officer, Urban planner, Planning consultant, Spatial planner, Chartered town planner, City planner]
field: construction
icon: map
soc: 2452
pay: { group: 36457 }
inDemand: true
checked: 2027-01
about: You help to decide what may be built, and where.
day:
  - Study the drawings for a new housing estate.
  - Visit the site to judge its effect on neighbours, roads and wildlife.
  - Read the objections and ask the developer for changes.
  - Write a report that advises councillors to approve or refuse it.
hours: 37 to 40
conditions: [desk, quiet, varied, public, team, travel, home]
interests: { making: 2, solving: 5, creating: 3, helping: 3, leading: 5, sorting: 4 }
skills: [planning-rules, decide-applications, develop-policy, environmental-impact, digital-maps, read-drawings, inspect-sites, weigh-evidence, write-reports, negotiate, present, stakeholders]
leadsTo: [policy-adviser, environmental-consultant, construction-project-manager, housing-officer, project-manager]
prepare: [digital-skills]
ways:
  - kind: university
    note: Chartered status with the RTPI is optional. It takes about two more years at work.
    steps:
      - { degree: Planning degree with a master’s year, months: 48, detail: Choose one that the Royal Town Planning Institute (RTPI) fully accredits. }
  - kind: graduate
    note: Your first degree can be in most subjects. Geography, law and economics are common.
    steps:
      - { postgraduate: RTPI-accredited master’s in planning }
  - kind: apprenticeship
    note: Few places are open to people without a degree.
    uncommon: true
    entry: { level: 3 }
    steps:
      - { apprenticeship: Chartered town planner degree, standard: ST0536, level: 7, months: 60 }
  - kind: workingUp
    name: Start as a planning assistant
    entry: { english: 2, maths: 2, level: 3 }
    steps:
      - { apprenticeship: Town planning assistant, standard: ST0936, level: 4, months: 24 }
      - { paidTraining: Study for an RTPI-accredited degree while you work, months: 48 }
