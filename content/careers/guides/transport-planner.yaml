title: Transport planner
names: [Transport scheduler, Transport clerk, Logistics coordinator, Route planner, Dispatcher, Transport coordinator, Logistics planner]
field: transport
icon: map
soc: 4134
pay: 33508
inDemand: true
checked: 2027-01
about: You decide which driver and vehicle will make each delivery, and by what route.
day:
  - Group tomorrow’s orders into loads and routes.
  - Check that each driver has enough legal hours left.
  - Track the lorries and change the plan after a breakdown.
  - Warn a customer about a delay, and collect drivers’ paperwork.
hours: 40 to 45
conditions: [desk, varied, team, fast, shifts]
interests: { making: 2, solving: 2, creating: 1, helping: 2, leading: 4, sorting: 7 }
skills: [schedule-transport, plan-routes, drivers-hours, delivery-paperwork, supply-chain, spreadsheets, phone-calls, answer-enquiries, prioritise, solve-problems, stay-calm]
leadsTo: [transport-manager, warehouse-manager, buyer, stock-controller, operations-manager]
prepare: [digital-skills, customer-service]
ways:
  - kind: workingUp
    name: Start in a transport office
    entry: { english: 2, maths: 2 }
    note: Planning new roads and bus networks is a different job with the same name. It usually needs a degree.
    steps:
      - { work: Work as a clerk in a transport office, months: 12 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Transport scheduler, standard: ST1438, level: 3, months: 18 }
  - kind: workingUp
    id: driving-first
    name: Move in from driving
    from: { job: lorry-driver, months: 18 }
