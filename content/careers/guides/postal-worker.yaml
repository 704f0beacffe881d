title: Postal worker
names: [Postman, Postwoman, Postie, Mail carrier, Mail sorter, Royal Mail worker, Postal delivery worker, Mailman]
field: transport
icon: mail
soc: 9211
pay: 31677
checked: 2027-01
about: You sort letters and parcels, and deliver them on a set round.
day:
  - Sort your round’s post into street order.
  - Load the van or trolley.
  - Walk for four hours or more, from door to door, in any weather.
  - Scan parcels, get signatures and empty a postbox.
hours: 30 to 40
conditions: [active, routine, alone, public, outdoors, lifting, shifts, travel, uniform, partTime]
interests: { making: 6, solving: 1, creating: 1, helping: 2, leading: 2, sorting: 5 }
skills: [sort-items, delivery-paperwork, plan-routes, handle-post, drive-safely, lift-safely, confidentiality, check-details, stamina, work-alone, manage-time]
leadsTo: [delivery-driver, lorry-driver, team-leader, warehouse-operative, transport-planner]
prepare: [manual-handling, customer-service]
age: { usual: 18 }
usual: [background-check]
ways:
  - kind: direct
    name: Apply for a delivery round
    note: Most delivery jobs need a licence for a manual car, with no more than six penalty points.
    steps:
      - driving-licence
  - kind: direct
    id: sorting
    name: Start in a mail centre
    note: Sorting needs no driving licence. Christmas jobs are advertised in the autumn, and only some become permanent.
    steps:
      - { work: Do seasonal work sorting mail, months: 2, age: 18 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Express delivery operative, standard: ST0103, level: 2, months: 12, age: 16 }
