title: Forklift driver
names: [Forklift operator, FLT driver, Fork lift truck driver, Reach truck driver, Counterbalance driver, Forkie]
field: transport
icon: cube
soc: 8222
pay: 31279
checked: 2027-01
about: You move heavy goods with a forklift truck in a warehouse, factory or yard.
day:
  - Check the truck’s brakes, forks and horn.
  - Lift pallets off a lorry, keeping within the weight limit.
  - Place them on high racks while you watch for people on foot.
  - Scan each move and put the battery on charge.
hours: 38 to 48
conditions: [routine, noisy, alone, fast, shifts, nights, uniform]
interests: { making: 7, solving: 1, creating: 1, helping: 1, leading: 1, sorting: 5 }
skills: [drive-forklift, receive-goods, secure-loads, vehicle-checks, pick-orders, control-stock, work-safely, lift-safely, stay-alert, follow-procedures]
leadsTo: [stock-controller, plant-operator, lorry-driver, team-leader, warehouse-manager]
prepare: [workplace-safety, manual-handling]
age: { law: 16, usual: 18 }
usual: [forklift-certificate]
ways:
  - kind: workingUp
    from: { job: warehouse-operative, months: 3 }
    note: There is no forklift licence. The law says that you must be trained, and a certificate is the usual proof. In ports, you must be 18.
    steps:
      - { paidTraining: Forklift training at work, months: 0.5, includes: [forklift-certificate] }
  - kind: shortCourse
    note: The law says that you must be trained for each kind of truck. Many employers also want warehouse experience.
    steps:
      - forklift-certificate
  - kind: apprenticeship
    note: Check that the employer includes forklift training.
    steps:
      - { apprenticeship: Supply chain warehouse operative, standard: ST0259, level: 2, months: 12, includes: [forklift-certificate] }
