title: Delivery driver
names: [Van driver, Courier, Multi-drop driver, Parcel delivery driver, Amazon driver, Supermarket delivery driver, White van man]
field: transport
icon: cube
soc: 8214
pay: 27854
checked: 2027-01
about: You take parcels, shopping or other goods to homes and businesses by van.
day:
  - Check the van and load it in the order of your stops.
  - Follow the route and find somewhere legal to park.
  - Carry each order to the door and record its delivery.
  - Take back anything that you could not deliver.
hours: 20 to 48
conditions: [active, alone, routine, public, fast, lifting, travel, shifts, partTime, selfEmployed]
interests: { making: 6, solving: 1, creating: 1, helping: 2, leading: 2, sorting: 5 }
skills: [drive-safely, plan-routes, delivery-paperwork, vehicle-checks, secure-loads, road-rules, lift-safely, check-age, manage-time, work-alone, stay-alert]
leadsTo: [lorry-driver, bus-driver, postal-worker, taxi-driver, transport-planner]
prepare: [manual-handling, customer-service]
age: { law: 17, usual: 18 }
law: [driving-licence]
ways:
  - kind: direct
    note: Many firms want a year of driving, and some want you to be 21. Self-employed couriers pay for their own van, fuel and delivery insurance.
  - kind: apprenticeship
    note: A car licence covers most vans up to 3.5 tonnes. Heavier ones usually need a lorry licence.
    steps:
      - driving-licence
      - { apprenticeship: Express delivery operative, standard: ST0103, level: 2, months: 12 }
