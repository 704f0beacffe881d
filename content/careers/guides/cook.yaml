title: Cook
names: [School cook, Care home cook, Canteen cook, Production chef, Hospital cook, Cafe cook]
field: hospitality
icon: restaurant
soc: 5435
pay: 24228
inDemand: true
checked: 2027-01
about: You make meals from set recipes in a school, care home, hospital or cafe.
day:
  - Check how many meals are needed, and who has an allergy.
  - Prepare vegetables and cook the main dish in large trays.
  - Test and record the food’s temperature before you serve it.
  - Clean the kitchen and get tomorrow’s ingredients ready.
hours: 30 to 40
conditions: [active, routine, noisy, team, fast, lifting, uniform, partTime]
interests: { making: 6, solving: 1, creating: 2, helping: 3, leading: 2, sorting: 4 }
skills: [cook, follow-recipes, prepare-ingredients, food-hygiene, allergens, store-food, knife-skills, plan-menus, control-stock, keep-clean, manage-time, teamwork]
leadsTo: [chef, catering-manager, baker, head-chef]
prepare: [food-safety]
usual: [food-hygiene-certificate]
ways:
  - kind: workingUp
    from: { job: kitchen-assistant, months: 9 }
    note: Schools must get an enhanced DBS check on you. Care homes usually ask for one too.
    steps:
      - { paidTraining: Work as an assistant cook, months: 6 }
  - kind: apprenticeship
    note: Schools and care homes will ask for a DBS check.
    steps:
      - food-hygiene-certificate
      - { apprenticeship: Production chef, standard: ST0589, level: 2, months: 12 }
  - kind: college
    steps:
      - food-hygiene-certificate
      - { course: Diploma in Professional Cookery, number: 601/0717/0, level: 2, months: 10 }
