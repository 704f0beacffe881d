title: HGV driver
names: [Lorry driver, LGV driver, Large goods vehicle driver, Truck driver, Class 1 driver, Trucker]
field: transport
icon: bus
soc: 8211
pay: 39905
checked: 2027-01
about: You drive a lorry that takes goods between depots, shops and ports.
day:
  - Check the lorry and make sure that the load is secure.
  - Plan your route and your legal breaks.
  - Drive for several hours, then reverse into a loading bay.
  - Get the delivery signed for and record your hours.
hours: 38 to 52
conditions: [alone, routine, travel, away, shifts, nights, lifting]
interests: { making: 7, solving: 2, creating: 1, helping: 1, leading: 2, sorting: 5 }
skills: [drive-large, drive-safely, vehicle-checks, drivers-hours, plan-routes, secure-loads, road-rules, delivery-paperwork, lift-safely, stay-alert, work-alone, manage-time]
leadsTo: [bus-driver, transport-planner, transport-manager, driving-instructor, plant-operator]
prepare: [manual-handling]
age: { law: 18 }
law: [hgv-licence, driver-cpc]
ways:
  - kind: shortCourse
    name: Driver training course
    note: Compare several trainers before you pay. Some employers prefer drivers over 21, for insurance.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Large goods vehicle driver, standard: ST0257, level: 2, months: 13, includes: [hgv-licence, driver-cpc] }
  - kind: workingUp
    note: You may have to repay the training if you leave soon after it.
    steps:
      - { work: Work in a haulage firm’s warehouse or vans, months: 9 }
      - { paidTraining: Train for your HGV licence and Driver CPC, months: 4, includes: [hgv-licence, driver-cpc] }
