title: Food technologist
names: [Food scientist, Food tech, Food product developer, NPD technologist, Food technician]
field: science
icon: nutrition
soc: 2129
pay: { group: 48776 }
payNote: This figure is mostly from engineers. Food technologists usually earn less.
checked: 2027-01
about: You develop foods and drinks, and make sure that a factory can make them safely.
day:
  - Try a recipe with less sugar in the test kitchen.
  - Run a tasting and record the scores.
  - Watch a trial batch go down the factory line.
  - Test how long it keeps, and check the allergens on the label.
hours: 37 to 41
conditions: [varied, active, team, shifts, uniform]
interests: { making: 5, solving: 6, creating: 3, helping: 1, leading: 3, sorting: 5 }
skills: [develop-recipes, food-hygiene, allergens, quality-systems, analyse-samples, design-experiments, nutrition, chemistry, monitor-process, apply-regulations, solve-problems, check-details, write-reports]
leadsTo: [research-and-development-manager, production-manager, environmental-health-officer, buyer]
prepare: [food-safety, workplace-safety]
usual: [food-hygiene-certificate]
ways:
  - kind: university
    entry: { science: true }
    steps:
      - { degree: Food science or food technology degree, detail: Many courses add a paid year in industry. }
  - kind: apprenticeship
    note: This leads to junior posts. Senior ones often ask for a degree.
    entry: { science: true }
    steps:
      - { apprenticeship: Food industry technologist, standard: ST0198, level: 3, months: 24, includes: [food-hygiene-certificate] }
  - kind: apprenticeship
    name: Degree apprenticeship
    id: degree-apprenticeship
    entry: { science: true }
    steps:
      - { apprenticeship: Food industry technical professional, standard: ST0197, level: 6, months: 48, includes: [food-hygiene-certificate] }
