title: Bricklayer
names: [Brickie, Bricky, Brick mason, Block layer]
field: construction
icon: construct
soc: 5313
pay: 33030
checked: 2027-01
about: You build and repair walls with bricks, blocks and mortar.
day:
  - Mark out a wall from the drawing and build up its corners.
  - Stretch a line, then lay each row level and straight.
  - Fit wall ties, insulation and lintels as the wall rises.
  - Finish the joints and cover the new work against rain or frost.
hours: 40 to 44
conditions: [active, routine, noisy, team, outdoors, lifting, heights, messy, uniform, selfEmployed]
interests: { making: 7, solving: 2, creating: 2, helping: 1, leading: 1, sorting: 3 }
skills: [lay-bricks, mix-materials, set-out, building-methods, shape-stone, read-drawings, measure, estimate-quantities, hand-tools, work-at-height, site-safety, stamina, teamwork]
leadsTo: [builder, construction-supervisor, construction-site-manager, estimator, workplace-assessor]
prepare: [site-safety, manual-handling]
usual: [cscs-card]
ways:
  - kind: apprenticeship
    steps:
      - { apprenticeship: Bricklayer, standard: ST0095, level: 2, months: 24, includes: [cscs-card] }
  - kind: college
    note: A skilled worker’s site card needs an NVQ, which is assessed at work. The diploma alone does not give it.
    steps:
      - { course: Diploma in Bricklaying, number: 600/7913/7, level: 2, months: 10 }
      - cscs-card
      - { paidTraining: Build speed on site and gain the level 2 NVQ, months: 18 }
  - kind: workingUp
    name: Start as a labourer
    from: { job: construction-labourer, months: 12 }
    steps:
      - { paidTraining: Train with a bricklaying team and gain the level 2 NVQ, months: 24 }
