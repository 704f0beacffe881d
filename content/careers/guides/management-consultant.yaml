title: Management consultant
names: [Business consultant, Strategy consultant, Business adviser, Management adviser, Consulting analyst]
field: business
icon: briefcase
soc: 2431
pay: { group: 53295 }
inDemand: true
checked: 2027-01
about: You are hired by organisations to study a problem and advise on how to solve it.
day:
  - Travel to a client’s office and interview its managers.
  - Build a spreadsheet that shows where money is being lost.
  - Test three possible answers with your team.
  - Present your advice to the directors, and defend it.
hours: 40 to 55
conditions: [desk, varied, team, fast, travel, away, home]
interests: { making: 1, solving: 6, creating: 2, helping: 3, leading: 6, sorting: 5 }
skills: [improve-processes, analyse-data, strategy, research, map-processes, analyse-finances, lead-change, interview-people, present, write-reports, client-relationships, solve-problems]
leadsTo: [operations-manager, project-manager, chief-executive, policy-adviser, business-analyst]
prepare: [digital-skills]
ways:
  - kind: university
    note: Most firms want a 2:1 in any subject, and set tests and case interviews. A summer internship helps.
    steps:
      - { degree: 'Degree in business, economics or another subject' }
      - { paidTraining: Work as a graduate analyst at a consultancy, months: 24 }
  - kind: graduate
    note: There is strong competition. Most schemes open in the autumn.
    steps:
      - { paidTraining: Work as a graduate analyst at a consultancy, months: 24 }
  - kind: apprenticeship
    uncommon: true
    note: Only a few large firms offer this.
    steps:
      - { apprenticeship: Junior management consultant, standard: ST0273, level: 4, months: 24 }
  - kind: workingUp
    name: Become an expert first
    from: { job: accountant, months: 36 }
    note: Accounting is one example. Firms also hire experts in IT, health, engineering and other fields.
