title: Maintenance engineer
names: [Maintenance fitter, Maintenance technician, Mechanical fitter, Multi-skilled engineer, Shift engineer, Plant fitter, Engineering fitter]
field: engineering
icon: build
soc: 5223
pay: { group: 40760 }
inDemand: true
checked: 2027-01
about: You keep a factory’s machines running, and mend them quickly when they stop.
day:
  - Hear from the last shift which machines gave trouble.
  - Lock off the power to a conveyor and change a worn bearing.
  - Trace a sudden stop to a faulty sensor while the line waits.
  - Do the planned oiling and checks, and order spare parts.
hours: 40 to 44
conditions: [active, varied, noisy, team, fast, messy, lifting, shifts, nights, uniform]
interests: { making: 7, solving: 5, creating: 1, helping: 1, leading: 1, sorting: 4 }
skills: [service-machinery, find-faults, replace-parts, hydraulics, mechanical-principles, electrical-principles, isolate-power, control-systems, read-drawings, hand-tools, work-safely, solve-problems, prioritise, keep-records]
leadsTo: [wind-turbine-technician, manufacturing-engineer, production-manager, engineering-technician, facilities-manager]
prepare: [workplace-safety]
ways:
  - kind: apprenticeship
    note: Some sites also ask for a safety passport, which takes two days.
    steps:
      - { apprenticeship: Engineering maintenance technician - single discipline, standard: ST1426, level: 3, months: 42 }
  - kind: tLevel
    steps:
      - { tLevel: 'Maintenance, Installation and Repair for Engineering and Manufacturing', number: 610/0692/0 }
      - { paidTraining: Work as a trainee and gain a level 3 NVQ in maintenance, months: 24 }
  - kind: college
    steps:
      - { course: Engineering diploma, level: 3, months: 22 }
      - { paidTraining: Work as a trainee and gain a level 3 NVQ in maintenance, months: 24 }
  - kind: workingUp
    from: { job: production-operative, months: 12 }
    entry: { english: 2, maths: 2 }
    note: Factories often offer their apprenticeships to their own machine operators.
    steps:
      - { apprenticeship: Engineering maintenance technician - single discipline, standard: ST1426, level: 3, months: 42 }
