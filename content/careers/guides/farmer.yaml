title: Farmer
names: [Farm manager, Dairy farmer, Sheep farmer, Arable farmer, Livestock farmer, Tenant farmer, Grower]
field: land
icon: leaf
soc: 5111
pay: 35295
checked: 2027-01
about: You run a farm that grows crops or raises animals.
day:
  - Check the animals and the weather forecast at first light.
  - Decide which fields to sow, spray or harvest, and brief the staff.
  - Agree a price for grain, milk or lambs.
  - Update the animal records, the accounts and a grant claim.
hours: 45 to 65
conditions: [active, varied, alone, outdoors, lifting, messy, shifts, selfEmployed]
interests: { making: 7, solving: 4, creating: 1, helping: 1, leading: 5, sorting: 4 }
skills: [raise-livestock, grow-plants, manage-soil, harvest, drive-tractors, animal-health, plant-health, maintain-equipment, run-business, manage-budget, apply-regulations, make-decisions, keep-records]
leadsTo: [countryside-ranger, environmental-consultant, sales-representative, operations-manager, further-education-teacher]
prepare: [workplace-safety, bookkeeping]
usual: [driving-licence]
ways:
  - kind: workingUp
    from: { job: farm-worker, months: 36 }
    note: Land costs a great deal. Without a family farm, most people manage someone else’s or rent one.
    steps:
      - { work: Run a herd or crop unit as an assistant manager, months: 24 }
  - kind: college
    note: By law, you need a certificate to spray pesticides. Land with farm animals must be registered.
    steps:
      - { course: National Extended Diploma in Agriculture, number: 603/2676/1, level: 3, months: 22 }
      - { work: Work on a farm and become its assistant manager, months: 36 }
  - kind: university
    steps:
      - { degree: Agriculture or farm management degree }
      - { work: Run a herd or crop unit as an assistant manager, months: 24 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: General farm worker, standard: ST0937, level: 2, months: 18 }
      - { work: Take charge of some stock or crops, months: 24 }
      - { apprenticeship: Assistant farm manager, standard: ST1320, level: 4, months: 24 }
  - kind: tLevel
    steps:
      - { tLevel: 'Agriculture, Land Management and Production', number: 610/2933/6 }
      - { work: Work on a farm and become its assistant manager, months: 36 }
