title: Bar supervisor
names: [Bar team leader, Head bartender, Hospitality supervisor, Catering supervisor, Restaurant supervisor, Front of house supervisor]
field: hospitality
icon: beer
soc: 9261
pay: 26019
checked: 2027-01
about: You lead the serving staff during a shift in a bar, cafe or restaurant.
day:
  - Give each person their area and go over the bookings.
  - Serve beside the team when it is busiest.
  - Back up a colleague who has refused to serve someone.
  - Count the tills, record wasted stock and lock up.
hours: 35 to 45
conditions: [active, noisy, team, public, fast, lifting, shifts, nights]
interests: { making: 3, solving: 1, creating: 1, helping: 4, leading: 6, sorting: 5 }
skills: [lead-team, serve-drinks, licensing-law, check-age, handle-cash, keep-cellar, control-stock, handle-complaints, delegate, coach, calm-conflict]
leadsTo: [pub-manager, restaurant-manager, catering-manager, events-manager, hotel-manager]
prepare: [team-leading, customer-service, food-safety]
age: { usual: 18 }
ways:
  - kind: workingUp
    from: { job: bartender, months: 12 }
    note: Some employers ask you to hold a personal licence to sell alcohol, and pay for it.
  - kind: apprenticeship
    from: { job: bartender, months: 6 }
    steps:
      - { apprenticeship: Hospitality supervisor, standard: ST0230, level: 3, months: 12 }
