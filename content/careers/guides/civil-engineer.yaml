title: Civil engineer
names: [Structural engineer, Highways engineer, Bridge engineer, Site engineer, Chartered civil engineer, Geotechnical engineer]
field: construction
icon: business
soc: 2121
pay: 51366
inDemand: true
checked: 2027-01
about: You design roads, bridges, railways and water systems, and see that they are built safely.
day:
  - Read the soil tests and survey for a new bridge.
  - Calculate the loads that each beam must carry.
  - Check a technician’s drawings against your design.
  - Go to the site to solve a problem with the foundations.
hours: 37 to 42
conditions: [desk, varied, team, outdoors, travel]
interests: { making: 6, solving: 6, creating: 2, helping: 1, leading: 4, sorting: 5 }
skills: [engineering-design, engineering-calculations, building-methods, survey-land, cad, choose-materials, environmental-impact, read-drawings, site-safety, advanced-maths, plan-projects, solve-problems, write-reports]
leadsTo: [construction-project-manager, construction-site-manager, project-manager, environmental-consultant, town-planner]
prepare: [site-safety]
usual: [cscs-card]
ways:
  - kind: university
    entry: { maths: gcse, science: true }
    note: Most courses need A level maths. Becoming chartered takes master’s-level study and several years at work.
    steps:
      - { degree: Civil engineering degree, detail: Choose one that is accredited for the Institution of Civil Engineers. A four-year MEng includes the master’s level. }
  - kind: apprenticeship
    entry: { maths: gcse, science: true }
    note: You usually need A level maths, or a T Level or diploma in engineering or construction.
    steps:
      - { apprenticeship: Civil engineer, standard: ST0417, level: 6, months: 60, includes: [cscs-card] }
  - kind: workingUp
    name: Start as a technician
    entry: { english: 2, maths: gcse }
    steps:
      - { apprenticeship: Civil engineering technician, standard: ST0091, level: 3, months: 36, includes: [cscs-card] }
      - { apprenticeship: Civil engineer, standard: ST0417, level: 6, months: 60 }
