title: Web developer
names: [Front end developer, Back end developer, Full stack developer, Website developer, Web programmer, Web dev, Website builder]
field: digital
icon: code-slash
soc: 2134
pay: { from: 27000, to: 60000 }
inDemand: true
checked: 2027-01
about: You write the code that makes websites work.
day:
  - Turn a designer’s picture of a page into working code.
  - Connect a booking form to the database behind it.
  - Check the page on phones and with a screen reader.
  - Find out why it loads slowly, and publish the fix.
hours: 37 to 40
conditions: [desk, quiet, varied, team, home, selfEmployed]
interests: { making: 2, solving: 5, creating: 4, helping: 1, leading: 2, sorting: 5 }
skills: [build-websites, write-code, debug, version-control, databases, design-interfaces, test-software, deploy-software, user-needs, agile, solve-problems, keep-learning, manage-time]
leadsTo: [software-developer, ux-designer, devops-engineer, systems-architect, software-tester]
prepare: [digital-skills]
ways:
  - kind: university
    steps:
      - { degree: Web development or computing degree }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Software development technician, standard: ST0128, level: 3, months: 18 }
  - kind: tLevel
    steps:
      - { tLevel: Digital Software Development, number: 610/5801/4 }
      - { paidTraining: Work as a trainee web developer, months: 12 }
  - kind: shortCourse
    name: Bootcamp and your own projects
    uncommon: true
    note: Junior jobs get many applicants. Ask a bootcamp how many of its learners found one.
    steps:
      - { training: Web development bootcamp, months: 4, cost: bootcamp, age: 19 }
      - { portfolio: Build and publish three real websites, months: 9 }
