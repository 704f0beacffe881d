title: Database administrator
names: [DBA, Database manager, SQL DBA, Database engineer, Oracle DBA]
field: digital
icon: server
soc: 3133
pay: { from: 28000, to: 62000 }
inDemand: true
checked: 2027-01
about: You keep an organisation’s databases fast, safe and available.
day:
  - Check free space, backups and error logs.
  - Find the query that is slowing everything down, and tune it.
  - Give a new team access to only the records that it needs.
  - Rehearse an upgrade on a copy before you do it for real.
hours: 37 to 40
conditions: [desk, quiet, routine, alone, shifts, home]
interests: { making: 2, solving: 5, creating: 1, helping: 1, leading: 2, sorting: 7 }
skills: [databases, servers-cloud, secure-systems, manage-accounts, automate, clean-data, protect-data, find-faults, check-details, follow-procedures, technical-writing, solve-problems]
leadsTo: [data-engineer, systems-architect, devops-engineer, it-manager, cyber-security-analyst]
prepare: [it-support, data-protection]
ways:
  - kind: workingUp
    from: { job: it-support-technician, months: 24 }
    steps:
      - { training: Learn SQL and gain a database certificate, months: 6, fee: 200 }
      - { paidTraining: Work as a junior database administrator, months: 12 }
  - kind: university
    steps:
      - { degree: Computer science or information systems degree }
      - { paidTraining: Work as a junior database administrator, months: 12 }
  - kind: apprenticeship
    note: Check that the employer will place you in its database team.
    steps:
      - { apprenticeship: Digital and technology solutions professional, standard: ST0119, level: 6, months: 48 }
