title: Kitchen assistant
names: [Kitchen porter, Catering assistant, Pot washer, Pot wash, KP, Dishwasher, Canteen assistant, Fast food worker, Kitchen hand]
field: hospitality
icon: restaurant
soc: 9263
pay: 22886
checked: 2027-01
about: You keep a kitchen clean and help to get food ready.
day:
  - Put deliveries away, with the oldest food at the front.
  - Wash, peel and chop vegetables for the cooks.
  - Scrub pans and keep clean plates coming during the rush.
  - Empty the bins and mop the floor.
hours: 16 to 40
conditions: [active, routine, noisy, team, fast, messy, lifting, shifts, uniform, partTime]
interests: { making: 6, solving: 1, creating: 1, helping: 3, leading: 1, sorting: 4 }
skills: [keep-clean, food-hygiene, prepare-ingredients, store-food, allergens, knife-skills, handle-waste, use-chemicals, lift-safely, work-at-pace, teamwork]
leadsTo: [cook, chef, waiter, baker, barista]
prepare: [food-safety, manual-handling]
usual: [food-hygiene-certificate]
ways:
  - kind: direct
    note: Many employers give you the hygiene training after you start. Schools and care homes ask for a DBS check.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Food and beverage team member, standard: ST1488, level: 2, months: 12, includes: [food-hygiene-certificate] }
