title: Groundworker
names: [Ground worker, Groundworks operative, Drain layer, Kerb layer, Concreter, Civils operative]
field: construction
icon: construct
soc: 9121
pay: 37925
checked: 2027-01
about: You prepare the ground for a building, and lay its foundations, drains and paths.
day:
  - Scan the ground for buried cables and pipes.
  - Guide the digger, then support the sides of the trench.
  - Lay drain pipes to the right slope with a laser level.
  - Pour and level concrete before it sets.
hours: 42 to 48
conditions: [active, noisy, team, outdoors, lifting, messy, travel, uniform, selfEmployed]
interests: { making: 7, solving: 2, creating: 1, helping: 1, leading: 1, sorting: 3 }
skills: [dig-safely, lay-drains, lay-paving, mix-materials, set-out, operate-plant, read-drawings, power-tools, site-safety, measure, lift-safely, stamina, teamwork]
leadsTo: [plant-operator, road-worker, construction-supervisor, builder, bricklayer]
prepare: [site-safety, manual-handling]
usual: [cscs-card]
ways:
  - kind: workingUp
    name: Start as a labourer
    from: { job: construction-labourer, months: 6 }
    steps:
      - { paidTraining: Join a groundworks team and gain a level 2 NVQ, months: 12 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Groundworker, standard: ST0513, level: 2, months: 18, includes: [cscs-card] }
