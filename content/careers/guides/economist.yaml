title: Economist
names: [Economic adviser, Economic analyst, Government economist, Economic consultant, Health economist]
field: science
icon: trending-up
soc: 2433
pay: { group: 53342 }
checked: 2027-01
about: You study how money and resources are used, and advise on what a decision would change.
day:
  - Read the latest figures on prices, jobs and trade.
  - Build a model to forecast the effect of a new tax.
  - Weigh the costs of a project against its benefits.
  - Write a short briefing for a minister or client.
hours: 37 to 42
conditions: [quiet, desk, varied, team, home]
interests: { making: 1, solving: 7, creating: 2, helping: 2, leading: 5, sorting: 5 }
skills: [economics, analyse-data, forecast, statistics, advanced-maths, develop-policy, present-data, spreadsheets, research, weigh-evidence, write-reports, explain-clearly]
leadsTo: [policy-adviser, financial-analyst, data-scientist, management-consultant, statistician, university-lecturer]
prepare: [digital-skills]
ways:
  - kind: university
    note: Many courses ask for A level maths. Some employers also want a master’s degree.
    entry: { maths: gcse }
    steps:
      - { degree: Economics degree, detail: 'For government jobs, at least half of a joint degree must be economics.' }
  - kind: apprenticeship
    note: Most places are with the Government Economic Service, which asks for a high GCSE maths grade. There is strong competition.
    uncommon: true
    entry: { english: gcse, maths: gcse }
    steps:
      - { apprenticeship: Professional economist degree, standard: ST0603, level: 6, months: 42 }
  - kind: graduate
    note: You can leave out the diploma if your degree had enough economics and maths.
    entry: { maths: gcse }
    steps:
      - { postgraduate: Graduate diploma in economics, level: 6, months: 9, cost: own }
      - { postgraduate: Master’s degree in economics }
