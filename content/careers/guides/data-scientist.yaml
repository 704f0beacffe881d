title: Data scientist
names: [Machine learning engineer, AI engineer, ML engineer, Artificial intelligence specialist, AI developer]
field: digital
icon: analytics
soc: 2433
pay: { group: 53342 }
checked: 2027-01
about: You use statistics and code to build models that predict things from data.
day:
  - Explore millions of records to see what can be trusted.
  - Train a model to predict which customers may leave.
  - Test it on new data, and check that it treats groups fairly.
  - Tell managers what it can and cannot say.
hours: 37 to 40
conditions: [desk, quiet, varied, alone, home]
interests: { making: 1, solving: 7, creating: 3, helping: 1, leading: 2, sorting: 6 }
skills: [machine-learning, statistics, write-code, clean-data, analyse-data, advanced-maths, databases, design-experiments, present-data, version-control, weigh-evidence, explain-clearly, keep-learning]
leadsTo: [data-engineer, statistician, research-scientist, systems-architect, research-and-development-manager]
prepare: [digital-skills, data-protection]
ways:
  - kind: university
    entry: { maths: gcse }
    note: Most courses need A level maths. Many employers prefer a master’s degree too.
    steps:
      - { degree: 'Data science, maths or computer science degree' }
  - kind: graduate
    note: Some conversion courses take any subject, but you need strong maths.
    steps:
      - { postgraduate: Master’s in data science or artificial intelligence }
  - kind: apprenticeship
    entry: { maths: gcse }
    note: You usually need A level maths.
    steps:
      - { apprenticeship: Data scientist degree, standard: ST0585, level: 6, months: 36 }
  - kind: workingUp
    from: { job: data-analyst, months: 24 }
    steps:
      - { apprenticeship: Machine learning engineer, standard: ST1398, level: 6, months: 24 }
