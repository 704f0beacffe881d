title: Food factory worker
names: [Food production operative, Food process operative, Food processing worker, Food factory operative, Food and drink process operator]
field: manufacturing
icon: nutrition
soc: 8111
pay: 28243
inDemand: true
checked: 2027-01
about: You prepare, cook or pack food and drink in a factory.
day:
  - Scrub your hands and put on a hairnet, coat and boots.
  - Weigh ingredients into a large mixer.
  - Check temperatures, weights and date labels as the line runs.
  - Wash down the machines before a product with different allergens.
hours: 38 to 44
conditions: [active, routine, noisy, team, fast, messy, lifting, shifts, nights, uniform]
interests: { making: 6, solving: 1, creating: 1, helping: 1, leading: 1, sorting: 5 }
skills: [production-line, food-hygiene, allergens, operate-machines, monitor-process, follow-recipes, pack-goods, check-quality, keep-clean, follow-procedures, work-at-pace, teamwork]
leadsTo: [quality-inspector, team-leader, baker, butcher, forklift-driver, food-technologist]
prepare: [food-safety, manual-handling]
ways:
  - kind: direct
    note: Your employer must train you in food hygiene. Many of the rooms are kept cold.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Food and drink process operator, standard: ST0199, level: 2, months: 12 }
