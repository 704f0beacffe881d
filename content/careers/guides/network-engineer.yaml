title: Network engineer
names: [Network administrator, Network technician, Network analyst, Cisco engineer, IT network engineer]
field: digital
icon: wifi
soc: 2137
pay: 48907
checked: 2027-01
about: You build and run the networks that let computers talk to each other.
day:
  - Check a screen that shows the traffic on every link.
  - Set up the switches and wi-fi for a new office.
  - Follow data through the network to see why calls keep dropping.
  - Change a firewall rule out of hours and update the diagram.
hours: 37 to 40
conditions: [desk, varied, team, shifts, travel, home]
interests: { making: 5, solving: 6, creating: 1, helping: 1, leading: 2, sorting: 5 }
skills: [networks, secure-systems, data-cabling, servers-cloud, find-faults, set-up-devices, automate, support-users, technical-writing, solve-problems, stay-calm, keep-learning]
leadsTo: [cyber-security-analyst, systems-architect, devops-engineer, it-manager]
prepare: [it-support]
ways:
  - kind: workingUp
    from: { job: it-support-technician, months: 18 }
    steps:
      - { training: Study for and pass the Cisco CCNA exam, months: 6, fee: 300 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Network engineer, standard: ST0127, level: 4, months: 24 }
  - kind: university
    steps:
      - { degree: Computer networks degree }
  - kind: tLevel
    steps:
      - { tLevel: Digital Support and Security, number: 610/5799/X }
      - { apprenticeship: Network engineer, standard: ST0127, level: 4, months: 24 }
