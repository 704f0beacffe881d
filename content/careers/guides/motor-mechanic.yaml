title: Motor mechanic
names: [Mechanic, Car mechanic, Vehicle technician, Motor vehicle technician, Auto mechanic, Garage mechanic, Light vehicle technician, MOT tester]
field: engineering
icon: car
soc: 5231
pay: 37458
inDemand: true
checked: 2027-01
about: You service and repair cars and vans.
day:
  - Raise a car on the ramp and change its oil and filters.
  - Plug in a computer to find out why a warning light is on.
  - Fit new brake discs and pads.
  - Test the car on the road and note what else needs doing.
hours: 38 to 45
conditions: [active, varied, noisy, team, messy, lifting, uniform]
interests: { making: 7, solving: 4, creating: 1, helping: 2, leading: 2, sorting: 3 }
skills: [service-vehicles, diagnostic-tools, find-faults, replace-parts, vehicle-electrics, mechanical-principles, fit-tyres, vehicle-checks, hand-tools, work-safely, solve-problems, explain-clearly, keep-learning]
leadsTo: [maintenance-engineer, vehicle-body-repairer, aircraft-engineer, workplace-assessor, transport-manager]
prepare: [workplace-safety]
usual: [driving-licence]
ways:
  - kind: apprenticeship
    note: To do MOT tests later, you need a level 3 qualification, four years of repair work and a testers’ course.
    steps:
      - { apprenticeship: Motor vehicle service and maintenance technician - light vehicle, standard: ST0033, level: 3, months: 36 }
  - kind: college
    note: Electric cars need extra safety training. By law, air conditioning work needs an F-gas certificate.
    steps:
      - { course: Level 2 Diploma in Light Vehicle Maintenance and Repair, number: 610/0065/2, level: 2, months: 10 }
      - { course: Level 3 Diploma in Light Vehicle Maintenance and Repair, number: 610/0066/3, level: 3, months: 10 }
      - { paidTraining: Work as a junior mechanic in a garage, months: 18 }
  - kind: tLevel
    note: Choose the light and electric vehicles option.
    steps:
      - { tLevel: 'Maintenance, Installation and Repair for Engineering and Manufacturing', number: 610/0692/0 }
      - { paidTraining: Work as a junior mechanic in a garage, months: 18 }
