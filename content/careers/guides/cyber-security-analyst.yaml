title: Cyber security analyst
names: [Cybersecurity analyst, Information security analyst, SOC analyst, Cyber security specialist, Ethical hacker, Penetration tester, Pen tester, IT security analyst]
field: digital
icon: shield-checkmark
soc: 2135
pay: 54647
inDemand: true
checked: 2027-01
about: You protect an organisation’s computers and data from attack.
day:
  - Go through the alerts and pick out the ones that are real.
  - Trace a strange sign-in and cut off the affected laptop.
  - Scan your organisation’s systems for missing updates.
  - Write up an incident and show staff how to spot a false email.
hours: 37 to 40
conditions: [desk, quiet, varied, team, fast, shifts, home]
interests: { making: 3, solving: 6, creating: 1, helping: 2, leading: 3, sorting: 6 }
skills: [cyber-incidents, secure-systems, networks, servers-cloud, manage-accounts, automate, protect-data, manage-risks, analyse-data, weigh-evidence, write-reports, stay-calm, keep-learning]
leadsTo: [systems-architect, it-manager, network-engineer, devops-engineer, compliance-officer]
prepare: [it-support, data-protection]
usual: [background-check]
ways:
  - kind: university
    note: Government and defence jobs also need security vetting. It is a crime to test a system without permission.
    steps:
      - { degree: Cyber security or computer science degree, detail: The National Cyber Security Centre lists the degrees that it has certified. }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Cyber security technologist (2021), standard: ST1021, level: 4, months: 24 }
  - kind: workingUp
    from: { job: it-support-technician, months: 24 }
    note: A certificate with no IT experience rarely leads to a job.
    steps:
      - { training: Study for and pass CompTIA Security+, months: 4, fee: 350 }
  - kind: tLevel
    steps:
      - { tLevel: Digital Support and Security, number: 610/5799/X }
      - { apprenticeship: Cyber security technologist (2021), standard: ST1021, level: 4, months: 24 }
  - kind: graduate
    note: Many courses ask for a computing degree. Some take any subject.
    steps:
      - { postgraduate: Master’s in cyber security }
