title: Data analyst
names: [Business intelligence analyst, BI analyst, Insight analyst, Reporting analyst, MI analyst, Data technician, Performance analyst]
field: digital
icon: analytics
soc: 3544
pay: 38572
inDemand: true
checked: 2027-01
about: You turn an organisation’s figures into answers that help people to decide.
day:
  - Ask a manager what they really need to know.
  - Pull the figures from a database and remove errors and repeats.
  - Look for the reason why sales fell in one region.
  - Build a chart or dashboard and explain what it shows.
hours: 37 to 40
conditions: [desk, quiet, alone, home]
interests: { making: 1, solving: 6, creating: 2, helping: 2, leading: 3, sorting: 7 }
skills: [analyse-data, clean-data, present-data, spreadsheets, databases, statistics, forecast, automate, protect-data, check-details, explain-clearly, solve-problems]
leadsTo: [data-scientist, data-engineer, business-analyst, statistician, financial-analyst]
prepare: [digital-skills, data-protection]
ways:
  - kind: university
    entry: { maths: gcse }
    steps:
      - { degree: Degree with plenty of statistics, detail: 'Maths, economics, computing, psychology, geography and the sciences can all lead here.' }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Data analyst, standard: ST0118, level: 4, months: 24 }
  - kind: tLevel
    steps:
      - { tLevel: Digital Data Analytics, number: 610/5800/2 }
      - { paidTraining: Work as a junior data analyst, months: 12 }
  - kind: workingUp
    from: { job: administrator, months: 18 }
    entry: { maths: 2 }
    note: Offer to make your team’s reports. Real work counts for more than a certificate.
    steps:
      - { training: 'Data course in SQL, spreadsheets and dashboards', months: 4, cost: bootcamp, age: 19 }
      - { portfolio: Analyse real data to show employers, months: 4 }
  - kind: graduate
    note: Employers look for a degree that used data, or projects that show the same skills.
    steps:
      - { portfolio: Learn SQL and analyse real data, months: 4 }
      - { paidTraining: Work as a graduate data analyst, months: 12 }
