title: Baker
names: [Bread maker, Cake maker, Craft baker, Artisan baker, Confectioner, Cake decorator, Bakery worker]
field: hospitality
icon: restaurant
soc: 5432
pay: 29117
inDemand: true
checked: 2027-01
about: You make bread, cakes and pastries to sell.
day:
  - Start before dawn, weighing flour and mixing dough.
  - Divide and shape the loaves, then leave them to rise.
  - Load the ovens and judge when each batch is done.
  - Ice the cakes, label their allergens and clean the benches.
hours: 39 to 45
conditions: [active, routine, team, fast, lifting, shifts, nights, uniform]
interests: { making: 6, solving: 1, creating: 4, helping: 1, leading: 2, sorting: 5 }
skills: [bake, follow-recipes, prepare-ingredients, present-food, food-hygiene, allergens, measure, operate-machines, check-quality, keep-clean, manage-time]
leadsTo: [chef, food-technologist, shopkeeper, team-leader, production-manager]
prepare: [food-safety]
usual: [food-hygiene-certificate]
ways:
  - kind: apprenticeship
    note: Flour dust can cause asthma or make it worse.
    steps:
      - food-hygiene-certificate
      - { apprenticeship: Baker, standard: ST0191, level: 2, months: 18 }
  - kind: college
    note: By law, you must register with your council 28 days before you start a food business, even at home.
    steps:
      - food-hygiene-certificate
      - { course: Diploma in Professional Bakery, number: 600/6865/6, level: 2, months: 10 }
  - kind: direct
    name: Join as a trainee
    steps:
      - food-hygiene-certificate
      - { paidTraining: Train in a supermarket or craft bakery, months: 12 }
