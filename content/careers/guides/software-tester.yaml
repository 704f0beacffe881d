title: Software tester
names: [QA tester, Test analyst, QA engineer, Test automation engineer, QA analyst, Games tester, App tester]
field: digital
icon: bug
soc: 2136
pay: 47118
inDemand: true
checked: 2027-01
about: You look for faults in software before its users find them.
day:
  - Read what a new feature should do, and list the ways it could fail.
  - Try it with wrong dates, empty boxes and a poor connection.
  - Write down the exact steps that cause each fault.
  - Add an automatic test so that the fault cannot return unnoticed.
hours: 37 to 40
conditions: [desk, quiet, routine, team, home]
interests: { making: 2, solving: 6, creating: 2, helping: 1, leading: 2, sorting: 6 }
skills: [test-software, debug, automate, write-code, user-needs, version-control, databases, agile, check-details, technical-writing, solve-problems, give-feedback]
leadsTo: [software-developer, business-analyst, devops-engineer, cyber-security-analyst, it-project-manager]
prepare: [digital-skills]
ways:
  - kind: university
    steps:
      - { degree: Computing or software engineering degree }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Software tester, standard: ST0129, level: 4, months: 24 }
  - kind: workingUp
    from: { job: it-support-technician, months: 18 }
    note: Most employers also want some coding. Games testing is easier to enter, but pays much less.
    steps:
      - { exam: ISTQB Foundation certificate in software testing, months: 2, fee: 220, link: https://www.bcs.org }
      - { portfolio: Write automatic tests for a sample app, months: 4 }
  - kind: tLevel
    steps:
      - { tLevel: Digital Software Development, number: 610/5801/4 }
      - { paidTraining: Work as a trainee tester, months: 12 }
