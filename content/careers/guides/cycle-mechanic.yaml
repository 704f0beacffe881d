title: Cycle mechanic
names: [Bike mechanic, Bicycle mechanic, Bicycle technician, Cycle technician, Bike repairer, E-bike mechanic]
field: engineering
icon: bicycle
soc: 5223
pay: { from: 23000, to: 30000, source: 'National Careers Service, year not known' }
inDemand: true
checked: 2027-01
about: You build, service and repair bicycles and electric bikes.
day:
  - Look over a customer’s bike and agree a price for the work.
  - Fit a new chain and adjust the gears.
  - Bleed the brakes and straighten a buckled wheel.
  - Build a new bike from its box and tighten each bolt correctly.
hours: 37 to 44
conditions: [active, quiet, public, messy, shifts, partTime]
interests: { making: 7, solving: 3, creating: 1, helping: 2, leading: 2, sorting: 3 }
skills: [replace-parts, find-faults, assemble, mechanical-principles, hydraulics, fit-tyres, hand-tools, fine-handwork, advise-products, quote-jobs, control-stock, check-details]
leadsTo: [motor-mechanic, shopkeeper, retail-supervisor, appliance-repair-engineer, engineering-technician]
prepare: [customer-service]
ways:
  - kind: workingUp
    name: Start in a bike shop
    steps:
      - { work: Sell and assemble bikes in a shop, months: 6 }
      - { paidTraining: Train in the workshop to Cytech level 2, months: 9 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Bicycle mechanic, standard: ST0622, level: 2, months: 18 }
  - kind: shortCourse
    note: The course moves quickly. It suits people who already mend their own bikes.
    steps:
      - { volunteering: Help at a community bike workshop, months: 6 }
      - { training: Certificate in Cycle Mechanics, number: 600/0660/2, level: 2, months: 1, fee: 1600 }
