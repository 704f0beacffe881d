title: Vehicle body repairer
names: [Panel beater, Car body repairer, Bodyshop technician, Accident repair technician, Panel technician, Car sprayer, Vehicle paint sprayer]
field: engineering
icon: car
soc: 5232
pay: 34999
inDemand: true
checked: 2027-01
about: You repair the bodies of damaged cars so that they are safe and look new.
day:
  - Take off a bumper and lights to see the hidden damage.
  - Pull out a dent, or cut away the panel and weld in a new one.
  - Fill and sand the repair until you cannot feel its edge.
  - Match the colour, spray it in the booth and polish it.
hours: 40 to 44
conditions: [active, noisy, team, messy, lifting, uniform]
interests: { making: 7, solving: 2, creating: 3, helping: 1, leading: 1, sorting: 3 }
skills: [repair-bodywork, shape-metal, weld, spray-paint, prepare-surfaces, finish-surfaces, replace-parts, power-tools, use-chemicals, work-safely, check-quality, check-details]
leadsTo: [motor-mechanic, welder, estimator, insurance-claims-handler, workplace-assessor]
prepare: [workplace-safety]
ways:
  - kind: apprenticeship
    note: Large repair centres train you in one part of the work, such as panels or paint.
    steps:
      - { apprenticeship: Accident repair technician, standard: ST0352, level: 3, months: 33 }
  - kind: college
    steps:
      - { course: Diploma in Vehicle Accident Repair Body Principles, number: 500/9689/8, level: 2, months: 10 }
      - { paidTraining: Work as a trainee in a body shop, months: 24 }
