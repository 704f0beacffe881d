title: Waiter
names: [Waitress, Server, Waiting staff, Front of house staff, Food and beverage assistant, Food runner]
field: hospitality
icon: restaurant
soc: 9264
pay: 22936
checked: 2027-01
about: You take people’s orders and serve their meals in a restaurant or cafe.
day:
  - Lay the tables and learn today’s special dishes.
  - Take orders and ask about allergies.
  - Carry hot plates and keep watch over several tables at once.
  - Bring the bill, then clear up for the next guests.
hours: 16 to 42
conditions: [active, noisy, team, public, fast, shifts, uniform, partTime]
interests: { making: 4, solving: 1, creating: 1, helping: 5, leading: 4, sorting: 4 }
skills: [serve-tables, welcome-people, allergens, take-payments, serve-drinks, advise-products, food-hygiene, handle-complaints, take-bookings, work-at-pace, teamwork]
leadsTo: [bar-supervisor, restaurant-manager, bartender, cabin-crew, receptionist, events-manager]
prepare: [customer-service, food-safety]
ways:
  - kind: direct
    note: You can start at 16. Until you are 18, there are limits on selling alcohol and on late shifts.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Food and beverage team member, standard: ST1488, level: 2, months: 12 }
