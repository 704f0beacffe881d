title: Bartender
names: [Barman, Barmaid, Bar staff, Bar person, Mixologist, Cocktail bartender, Bar worker]
field: hospitality
icon: beer
soc: 9265
pay: 23182
checked: 2027-01
about: You serve drinks in a pub, bar, club or hotel.
day:
  - Stock the fridges, cut fruit and fill the ice wells.
  - Pour pints and mix cocktails in the right measures.
  - Check ages, and refuse to serve anyone who is drunk.
  - Change a barrel, then clean the bar after closing.
hours: 16 to 40
conditions: [active, noisy, team, public, fast, lifting, shifts, nights, partTime]
interests: { making: 4, solving: 1, creating: 2, helping: 4, leading: 4, sorting: 4 }
skills: [serve-drinks, check-age, licensing-law, take-payments, welcome-people, keep-cellar, allergens, keep-clean, calm-conflict, work-at-pace, teamwork]
leadsTo: [bar-supervisor, pub-manager, restaurant-manager, events-manager, cabin-crew]
prepare: [customer-service, food-safety]
age: { usual: 18 }
ways:
  - kind: direct
    note: Bars nearly always want you to be 18. Under that age, the law says that a responsible adult must approve each sale of alcohol.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Food and beverage team member, standard: ST1488, level: 2, months: 12 }
