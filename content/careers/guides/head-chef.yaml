title: Head chef
names: [Executive chef, Kitchen manager, Chef de cuisine, Chef manager, Chef patron]
field: hospitality
icon: restaurant
soc: 5434
pay: { group: 30010 }
payNote: This covers chefs of every rank. Head chefs usually earn more.
inDemand: true
checked: 2027-01
about: You run a kitchen, from its menu and costs to every plate that goes out.
day:
  - Inspect the deliveries and send back anything poor.
  - Try a new dish and work out what each portion costs.
  - Call out orders and check each plate during service.
  - Sign the hygiene and allergen records, then order for tomorrow.
hours: 45 to 55
conditions: [active, noisy, team, fast, messy, shifts, uniform]
interests: { making: 6, solving: 1, creating: 5, helping: 3, leading: 6, sorting: 4 }
skills: [cook, plan-menus, develop-recipes, present-food, food-hygiene, allergens, control-stock, manage-suppliers, manage-budget, lead-team, coach, plan-rotas, stay-calm]
leadsTo: [catering-manager, restaurant-manager, food-technologist, further-education-teacher, pub-manager]
prepare: [food-safety, team-leading]
usual:
  - { training: 'Food safety certificate, level 3', id: food-safety-3, level: 3, months: 0.25, fee: 200, detail: 'A course of about three days, for people who are in charge of food safety.' }
ways:
  - kind: workingUp
    from: { job: chef, months: 48 }
    steps:
      - { work: 'Work as a sous chef, second in charge', months: 24 }
  - kind: apprenticeship
    from: { job: chef, months: 48 }
    entry: { level: 0 }
    note: This is for chefs who already help to run a kitchen.
    steps:
      - { apprenticeship: Senior culinary chef, standard: ST0864, level: 4, months: 24 }
