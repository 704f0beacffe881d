title: Aircraft engineer
names: [Aircraft mechanic, Aircraft maintenance engineer, Aircraft technician, Aircraft fitter, Plane mechanic, Avionics technician, Licensed aircraft engineer]
field: engineering
icon: airplane
soc: 5234
pay: 45779
checked: 2027-01
about: You inspect and repair aircraft so that they are safe to fly.
day:
  - Read the pilot’s log for faults from the last flight.
  - Open panels and look for cracks, leaks and corrosion.
  - Change a brake unit, following the manual line by line.
  - Count every tool back in and sign for each task.
hours: 40 to 42
conditions: [active, noisy, team, outdoors, heights, shifts, nights, uniform]
interests: { making: 7, solving: 5, creating: 1, helping: 1, leading: 1, sorting: 5 }
skills: [service-machinery, find-faults, replace-parts, hydraulics, mechanical-principles, electrical-principles, precision-measure, shape-metal, read-drawings, hand-tools, follow-procedures, check-details, keep-records]
leadsTo: [aerospace-engineer, maintenance-engineer, quality-inspector, wind-turbine-technician, engineering-technician]
prepare: [workplace-safety]
usual: [background-check]
ways:
  - kind: apprenticeship
    entry: { science: true }
    note: A licensed engineer signs off your work. By law, to sign off civil aircraft yourself you must be 21 and hold a CAA Part 66 licence.
    steps:
      - { apprenticeship: Aircraft maintenance technician, standard: ST1315, level: 3, months: 36 }
  - kind: college
    entry: { science: true }
    note: This makes you a mechanic. To sign off aircraft, you also need a CAA Part 66 licence, by law.
    steps:
      - { course: Diploma in Aircraft Maintenance, number: 600/1929/3, level: 3, months: 22 }
      - { paidTraining: Work as a trainee aircraft mechanic, months: 24 }
  - kind: college
    id: licensed
    name: Train for the full licence
    entry: { english: 2, maths: gcse, science: true }
    note: Without an approved course, the licence needs up to five years of experience.
    steps:
      - { course: Category B course at a CAA-approved (Part 147) school, level: 3, months: 24, cost: own, detail: 'About 2,400 hours of training, with the licence exams. Fees are high, but some courses are part of a degree with a student loan.' }
      - { paidTraining: Log maintenance experience on working aircraft, months: 24 }
      - { licence: CAA Part 66 aircraft maintenance licence, months: 2, age: 18, detail: 'You can hold it from 18. To sign off an aircraft, you must be 21, trained on its type and authorised by your employer.', link: https://www.caa.co.uk }
