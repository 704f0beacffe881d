title: Quality inspector
names: [Quality control inspector, Quality controller, QC inspector, Quality technician, Quality control officer, Quality assurance technician, Quality checker]
field: manufacturing
icon: search
soc: 8143
pay: 34360
inDemand: true
checked: 2027-01
about: You check that products are made correctly before they leave the factory.
day:
  - Take samples from the line at set times.
  - Measure and test them against the drawing or the recipe.
  - Put a hold label on a batch that fails, and tell the line leader.
  - Record the results and look for a fault that keeps coming back.
hours: 37 to 42
conditions: [routine, noisy, active, alone, shifts, uniform]
interests: { making: 6, solving: 4, creating: 1, helping: 1, leading: 1, sorting: 6 }
skills: [check-quality, quality-systems, precision-measure, calibrate, read-drawings, monitor-process, analyse-data, check-details, follow-procedures, keep-records, give-feedback]
leadsTo: [engineering-technician, laboratory-technician, production-manager, manufacturing-engineer, health-and-safety-adviser, compliance-officer]
prepare: [workplace-safety]
ways:
  - kind: workingUp
    from: { job: production-operative, months: 12 }
    steps:
      - { paidTraining: Train in inspection and measuring, months: 6 }
  - kind: apprenticeship
    note: Metrology means exact measuring.
    steps:
      - { apprenticeship: Metrology technician, standard: ST0282, level: 3, months: 36 }
  - kind: college
    steps:
      - { course: Engineering or applied science diploma, level: 3, months: 22 }
      - { paidTraining: Train in inspection and measuring, months: 6 }
