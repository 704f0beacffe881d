title: Systems administrator
names: [Sysadmin, System administrator, IT administrator, Server administrator, Infrastructure engineer, IT operations technician, Third line support]
field: digital
icon: server
soc: 3131
pay: 35259
inDemand: true
checked: 2027-01
about: You look after the servers, accounts and backups that an organisation depends on.
day:
  - Confirm that last night’s backups worked, and try restoring a file.
  - Write a script that creates accounts for new staff.
  - Take over a fault that the help desk could not solve.
  - Install security updates after most people have gone home.
hours: 37 to 40
conditions: [desk, quiet, varied, alone, shifts, home]
interests: { making: 4, solving: 5, creating: 1, helping: 2, leading: 2, sorting: 6 }
skills: [servers-cloud, manage-accounts, secure-systems, networks, automate, set-up-devices, support-users, find-faults, protect-data, technical-writing, prioritise, solve-problems]
leadsTo: [devops-engineer, network-engineer, cyber-security-analyst, database-administrator, it-manager]
prepare: [it-support, data-protection]
ways:
  - kind: workingUp
    from: { job: it-support-technician, months: 24 }
    steps:
      - { training: Gain a Microsoft or Linux administrator certificate, months: 3, fee: 200 }
  - kind: apprenticeship
    note: Choose the network technician option, and ask to work on servers.
    steps:
      - { apprenticeship: Information communications technician, standard: ST0973, level: 3, months: 18 }
      - { paidTraining: Work as a junior systems administrator, months: 18 }
  - kind: university
    steps:
      - { degree: Computing or computer networks degree }
      - { paidTraining: Work as a junior systems administrator, months: 12 }
