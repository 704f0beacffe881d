title: Tiler
names: [Wall tiler, Floor tiler, Wall and floor tiler, Ceramic tiler, Tile fixer, Floor layer]
field: construction
icon: construct
soc: 5322
pay: 32861
inDemand: true
checked: 2027-01
about: You cover walls and floors with tiles of ceramic, stone or glass.
day:
  - Measure a bathroom and plan where the cut tiles will fall.
  - Level the floor and seal the shower area against water.
  - Cut tiles to fit round pipes and press them into adhesive.
  - Fill the joints with grout and wipe the surface clean.
hours: 40 to 44
conditions: [active, routine, alone, noisy, lifting, messy, travel, selfEmployed]
interests: { making: 7, solving: 1, creating: 3, helping: 1, leading: 2, sorting: 4 }
skills: [lay-floors, prepare-surfaces, set-out, measure, mix-materials, estimate-quantities, hand-tools, power-tools, site-safety, check-details, quote-jobs, work-alone]
leadsTo: [builder, plasterer, handyperson, construction-supervisor, estimator]
prepare: [site-safety, manual-handling]
usual: [cscs-card]
ways:
  - kind: apprenticeship
    steps:
      - { apprenticeship: Wall and floor tiler, standard: ST0368, level: 2, months: 30, includes: [cscs-card] }
  - kind: college
    note: You do not need a CSCS card if you only work in people’s homes.
    steps:
      - { course: Wall and floor tiling course, level: 2, months: 10 }
      - cscs-card
      - { paidTraining: Work as a trainee tiler and gain the level 2 NVQ, number: 610/0051/8, level: 2, months: 18 }
  - kind: workingUp
    name: Start as a labourer
    from: { job: construction-labourer, months: 9 }
    steps:
      - { paidTraining: Work as a trainee tiler and gain the level 2 NVQ, number: 610/0051/8, level: 2, months: 24 }
