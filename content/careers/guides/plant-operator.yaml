title: Plant operator
names: [Digger driver, Excavator operator, 360 driver, JCB driver, Dumper driver, Telehandler driver, Construction plant operator, Bulldozer driver]
field: construction
icon: construct
soc: 8229
pay: { group: 37864 }
checked: 2027-01
about: You drive diggers, dumpers and other heavy machines on building sites.
day:
  - Check the tracks, hoses and oil before you start the engine.
  - Read the permit to see where cables and pipes are buried.
  - Dig a trench to an exact depth, following hand signals.
  - Load the dumpers, then park and lock the machine.
hours: 45 to 50
conditions: [noisy, routine, outdoors, team, messy, travel, away, uniform]
interests: { making: 7, solving: 2, creating: 1, helping: 1, leading: 1, sorting: 4 }
skills: [operate-plant, dig-safely, vehicle-checks, maintain-equipment, sling-loads, site-safety, read-drawings, use-radio, stay-alert, follow-procedures, teamwork]
leadsTo: [crane-operator, construction-supervisor, groundworker, lorry-driver, workplace-assessor]
prepare: [site-safety]
usual: [plant-card]
ways:
  - kind: workingUp
    name: Start as a labourer
    from: { job: construction-labourer, months: 9 }
    note: Most sites want operators aged 18 or over. By law, you need a driving licence to take a machine on a public road.
    steps:
      - plant-card
      - { paidTraining: Operate under supervision and gain the level 2 NVQ, number: 600/3638/2, level: 2, months: 9, age: 18 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Construction plant operative, standard: ST0736, level: 2, months: 15, includes: [plant-card] }
  - kind: shortCourse
    name: Plant training course
    uncommon: true
    note: A new card with no time on site rarely gets you hired. Look for a course that is linked to an employer.
    steps:
      - plant-card
      - { paidTraining: Operate under supervision and gain the level 2 NVQ, number: 600/3638/2, level: 2, months: 12, age: 18 }
