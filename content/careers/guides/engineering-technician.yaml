title: Engineering technician
names: [Mechanical engineering technician, Electrical engineering technician, Electronics technician, Test technician, Mechatronics technician, Mechanical technician]
field: engineering
icon: cog
soc: 3113
pay: { from: 27000, to: 47000 }
inDemand: true
checked: 2027-01
about: You build, test and adjust the equipment that engineers design.
day:
  - Put together a test rig from an engineer’s drawings.
  - Wire in its sensors and check that they read correctly.
  - Run the test and log each result.
  - Strip down a failed part and measure the wear.
hours: 37 to 42
conditions: [active, varied, noisy, team, shifts, uniform]
interests: { making: 7, solving: 5, creating: 1, helping: 1, leading: 1, sorting: 5 }
skills: [assemble, precision-measure, prototype, calibrate, mechanical-principles, electrical-principles, read-drawings, cad, find-faults, hand-tools, work-safely, keep-records, solve-problems]
leadsTo: [maintenance-engineer, manufacturing-engineer, mechanical-engineer, quality-inspector, cad-technician, wind-turbine-technician]
prepare: [workplace-safety]
ways:
  - kind: apprenticeship
    steps:
      - { apprenticeship: Engineering technician, standard: ST0457, level: 3, months: 42 }
  - kind: tLevel
    steps:
      - { tLevel: 'Maintenance, Installation and Repair for Engineering and Manufacturing', number: 610/0692/0 }
      - { paidTraining: Work as a trainee technician, months: 18 }
  - kind: college
    steps:
      - { course: National Diploma in Mechanical Engineering, number: 601/7583/7, level: 3, months: 22 }
      - { paidTraining: Work as a trainee technician, months: 18 }
