title: Bus driver
names: [Coach driver, PCV driver, Bus and coach driver, School bus driver, PSV driver]
field: transport
icon: bus
soc: 8212
pay: 36340
checked: 2027-01
about: You drive passengers safely along a bus or coach route.
day:
  - Check the lights, tyres, doors and ramp at the depot.
  - Drive your route through traffic and keep to the timetable.
  - Take fares and help a wheelchair user to board.
  - Radio the controller about a closed road.
hours: 38 to 47
conditions: [alone, routine, public, noisy, shifts, nights, travel, uniform]
interests: { making: 6, solving: 1, creating: 1, helping: 4, leading: 2, sorting: 4 }
skills: [drive-large, drive-safely, passenger-care, vehicle-checks, road-rules, drivers-hours, check-tickets, take-payments, use-radio, calm-conflict, stay-alert, patience]
leadsTo: [lorry-driver, train-driver, driving-instructor, transport-planner, transport-manager]
prepare: [customer-service, equality]
age: { law: 18 }
law: [bus-licence, driver-cpc]
ways:
  - kind: direct
    name: Train with a bus company
    note: You may have to repay the training if you leave early. The law limits the routes that younger drivers can do. School routes need a DBS check.
    steps:
      - { paidTraining: Train for your bus licence and Driver CPC, months: 3, includes: [bus-licence, driver-cpc], detail: The company pays for your training and tests. Many want you to have held a car licence for six months to a year. }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Bus and coach driver, standard: ST0338, level: 2, months: 12, includes: [bus-licence, driver-cpc] }
  - kind: shortCourse
    name: Pay for your own training
    uncommon: true
