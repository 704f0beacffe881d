title: Barista
names: [Coffee shop worker, Coffee shop assistant, Cafe assistant, Cafe worker, Coffee maker]
field: hospitality
icon: cafe
soc: 9266
pay: 21598
inDemand: true
checked: 2027-01
about: You make and serve coffee and other drinks in a cafe.
day:
  - Adjust the grinder until the first espresso tastes right.
  - Steam milk and work through a line of orders.
  - Use a separate jug for someone with a milk allergy.
  - Warm sandwiches, clear tables and clean the machine.
hours: 16 to 40
conditions: [active, routine, noisy, team, public, fast, shifts, uniform, partTime]
interests: { making: 5, solving: 1, creating: 2, helping: 4, leading: 3, sorting: 4 }
skills: [make-coffee, welcome-people, take-payments, food-hygiene, allergens, follow-recipes, advise-products, keep-clean, work-at-pace, teamwork]
leadsTo: [bar-supervisor, bartender, restaurant-manager, waiter, baker]
prepare: [customer-service, food-safety]
ways:
  - kind: direct
    note: Most cafes train you, so you do not need to pay for a course.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Food and beverage team member, standard: ST1488, level: 2, months: 12 }
