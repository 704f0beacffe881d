title: Chef
names: [Commis chef, Chef de partie, Restaurant chef, Line cook]
field: hospitality
icon: restaurant
soc: 5434
pay: { group: 30010 }
inDemand: true
checked: 2027-01
about: You prepare and cook meals in a restaurant, hotel or pub.
day:
  - Check the deliveries and the fridge temperatures.
  - Chop, weigh and prepare food before customers arrive.
  - Cook several orders at once and put them on plates.
  - Clean your part of the kitchen.
hours: 40 to 45
conditions: [active, noisy, fast, team, messy, shifts, uniform]
interests: { making: 6, solving: 2, creating: 4, helping: 2, leading: 4, sorting: 4 }
skills: [cook, prepare-ingredients, knife-skills, follow-recipes, present-food, bake, food-hygiene, allergens, store-food, plan-menus, control-stock, work-at-pace, teamwork]
leadsTo: [head-chef, catering-manager, restaurant-manager, baker, food-technologist]
usual: [food-hygiene-certificate]
ways:
  - kind: apprenticeship
    steps:
      - food-hygiene-certificate
      - { apprenticeship: Commis chef, standard: ST0228, level: 2, months: 12 }
  - kind: college
    steps:
      - food-hygiene-certificate
      - { course: Diploma in Professional Cookery, number: 601/0717/0, level: 2, months: 10 }
  - kind: workingUp
    steps:
      - food-hygiene-certificate
      - { work: Work as a kitchen assistant, months: 9 }
      - { paidTraining: Learn each part of the kitchen as a trainee chef, months: 12 }
