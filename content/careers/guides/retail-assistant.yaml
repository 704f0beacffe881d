title: Sales assistant
names: [Retail assistant, Shop assistant, Shop worker, Store assistant, Customer assistant]
field: retail
icon: storefront
soc: 7111
pay: 25056
checked: 2027-01
about: You serve customers and keep a shop stocked and tidy.
day:
  - Unpack a delivery and fill the shelves.
  - Help customers to find and choose things.
  - Take payments and give refunds.
  - Tidy the shop before it closes.
hours: 16 to 40
conditions: [public, team, active, routine, shifts, uniform, partTime]
interests: { making: 3, solving: 1, creating: 2, helping: 4, leading: 6, sorting: 5 }
skills: [welcome-people, customer-needs, advise-products, take-payments, handle-complaints, sell, answer-enquiries, handle-cash, fill-shelves, control-stock, check-age, teamwork]
leadsTo: [retail-supervisor, customer-service-adviser, receptionist, pharmacy-assistant, bank-customer-adviser, team-leader]
prepare: [customer-service]
ways:
  - kind: direct
    note: Many shops take on extra staff before Christmas, and keep some of them.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Retailer, standard: ST0327, level: 2, months: 14 }
