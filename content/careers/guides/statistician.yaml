title: Statistician
names: [Medical statistician, Biostatistician, Government statistician, Statistical officer, Statistical analyst]
field: science
icon: analytics
soc: 2433
pay: { group: 53342 }
checked: 2027-01
about: You plan how to collect numbers, and work out what they really show.
day:
  - Work out how many people a trial or survey needs.
  - Write code to clean the data and fit a model.
  - Check how sure you can be of the answer.
  - Explain it with charts to people who are not experts.
hours: 37 to 40
conditions: [quiet, desk, alone, team, home]
interests: { making: 1, solving: 7, creating: 2, helping: 2, leading: 2, sorting: 7 }
skills: [statistics, analyse-data, advanced-maths, design-experiments, run-surveys, clean-data, write-code, present-data, forecast, weigh-evidence, explain-clearly, check-details, write-reports]
leadsTo: [data-scientist, actuary, economist, social-researcher, university-lecturer]
prepare: [digital-skills, data-protection]
ways:
  - kind: university
    note: You usually need A level maths. Medical research jobs ask for a master’s degree too.
    entry: { maths: gcse }
    steps:
      - { degree: 'Degree in statistics, or maths with statistics' }
  - kind: graduate
    note: Your first degree must include a lot of maths.
    entry: { maths: gcse }
    steps:
      - { postgraduate: Master’s degree in statistics }
