title: IT support technician
names: [IT technician, IT support, Help desk technician, Service desk analyst, Computer technician, Tech support, First line support, IT guy, Computer repair technician]
field: digital
icon: desktop
soc: 3132
pay: 35128
inDemand: true
checked: 2027-01
about: You solve people’s problems with computers, phones and software at work.
day:
  - Sort the new requests for help by how urgent they are.
  - Check who a caller is, then unlock their account.
  - Connect to a laptop from your desk to see why it will not print.
  - Set up a new starter’s computer and note what you did.
hours: 35 to 40
conditions: [desk, varied, team, public, fast, shifts, home]
interests: { making: 5, solving: 5, creating: 1, helping: 4, leading: 2, sorting: 5 }
skills: [support-users, set-up-devices, manage-accounts, find-faults, networks, secure-systems, protect-data, explain-clearly, phone-calls, prioritise, patience, keep-records]
leadsTo: [systems-administrator, network-engineer, cyber-security-analyst, software-tester, it-manager]
taughtBy: [it-support]
prepare: [customer-service, data-protection]
ways:
  - kind: apprenticeship
    steps:
      - { apprenticeship: Information communications technician, standard: ST0973, level: 3, months: 18 }
  - kind: college
    steps:
      - { course: Diploma in Digital Support, number: 610/4005/8, level: 3, months: 10, detail: 'A one-year course made for adults. Under 19, ask about a two-year computing course or the T Level.' }
  - kind: shortCourse
    name: Gain an industry certificate
    entry: { english: 2, maths: 2 }
    note: Experience with customers helps. Schools ask for an enhanced DBS check.
    steps:
      - { training: Study for and pass CompTIA A+, months: 4, fee: 450, detail: 'Two exams on hardware, software, networks and security. Some Skills Bootcamps pay for them.' }
      - { volunteering: Help people with computers at a library or charity }
  - kind: tLevel
    steps:
      - { tLevel: Digital Support and Security, number: 610/5799/X }
