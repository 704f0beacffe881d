title: DevOps engineer
names: [Platform engineer, Cloud engineer, Site reliability engineer, SRE, Release engineer]
field: digital
icon: server
soc: 2139
pay: { group: 54107 }
checked: 2027-01
about: You build the automatic systems that release software and keep it running.
day:
  - Look at the night’s alerts and the health of each service.
  - Write code that sets up cloud servers the same way every time.
  - Mend the pipeline that tests and releases the team’s changes.
  - Undo a bad release, then write up what caused it.
hours: 37 to 40
conditions: [desk, quiet, varied, team, fast, home]
interests: { making: 3, solving: 6, creating: 2, helping: 1, leading: 2, sorting: 5 }
skills: [deploy-software, servers-cloud, automate, write-code, version-control, secure-systems, networks, debug, agile, solve-problems, stay-calm, technical-writing]
leadsTo: [systems-architect, cyber-security-analyst, it-manager, data-engineer, software-developer]
prepare: [it-support]
ways:
  - kind: workingUp
    name: Start as a developer
    from: { job: software-developer, months: 24 }
    note: Many teams take turns to be on call at night.
  - kind: workingUp
    id: servers-first
    name: Start by running servers
    from: { job: systems-administrator, months: 24 }
    steps:
      - { training: Learn scripting and gain a cloud certificate, months: 4, fee: 200 }
  - kind: university
    steps:
      - { degree: Computer science degree }
      - { paidTraining: Work as a junior platform engineer, months: 18 }
  - kind: apprenticeship
    uncommon: true
    note: Most places go to people who already work in IT.
    steps:
      - { apprenticeship: DevOps engineer, standard: ST0825, level: 4, months: 24 }
