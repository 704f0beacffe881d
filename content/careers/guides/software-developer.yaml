title: Software developer
names: [Programmer, Software engineer, Coder, Computer programmer, App developer]
field: digital
icon: code-slash
soc: 2134
pay: { group: 56914 }
inDemand: true
checked: 2027-01
about: You write and test the code that makes apps and computer systems work.
day:
  - Agree with your team what to build next.
  - Spend a few hours coding and writing tests.
  - Find the cause of a fault and fix it.
  - Read a colleague’s code and suggest changes.
hours: 37 to 40
conditions: [desk, quiet, home, team, alone]
interests: { making: 3, solving: 7, creating: 3, helping: 1, leading: 2, sorting: 5 }
skills: [write-code, debug, test-software, version-control, design-software, databases, user-needs, secure-systems, agile, solve-problems, technical-writing, keep-learning, teamwork]
leadsTo: [devops-engineer, data-engineer, systems-architect, it-manager]
prepare: [digital-skills]
ways:
  - kind: university
    steps:
      - { degree: Computer science or software engineering degree }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Software developer, standard: ST0116, level: 4, months: 24 }
  - kind: tLevel
    steps:
      - { tLevel: Digital Software Development, number: 610/5801/4 }
      - { paidTraining: Work as a trainee developer, months: 18 }
  - kind: shortCourse
    name: Coding bootcamp
    note: A first job is hard to get this way. Ask how many past learners found one.
    uncommon: true
    steps:
      - { training: Coding bootcamp, months: 4, cost: bootcamp, age: 19 }
      - { portfolio: Build projects to show employers, months: 6 }
  - kind: graduate
    note: Your first degree can be in most subjects. Junior jobs get many applicants, so build projects to show.
    steps:
      - { postgraduate: Conversion master’s in computer science }
