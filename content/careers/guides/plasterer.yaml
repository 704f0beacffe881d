title: Plasterer
names: [Skimmer, Renderer, Dryliner, Dry liner, Solid plasterer, Fibrous plasterer]
field: construction
icon: construct
soc: 5321
pay: 34016
checked: 2027-01
about: You coat walls and ceilings to make them flat, smooth and ready to paint.
day:
  - Cover the floor, fix plasterboard and tape its joints.
  - Mix only as much plaster as you can use before it sets.
  - Spread two thin coats and smooth them as they firm up.
  - Put render on an outside wall, then wash your tools.
hours: 40 to 45
conditions: [active, routine, messy, fast, lifting, heights, travel, selfEmployed]
interests: { making: 7, solving: 1, creating: 2, helping: 1, leading: 2, sorting: 3 }
skills: [plaster, fix-boards, mix-materials, prepare-surfaces, insulate, hand-tools, estimate-quantities, work-at-height, site-safety, work-at-pace, stamina, quote-jobs]
leadsTo: [builder, tiler, painter-and-decorator, construction-supervisor, estimator]
prepare: [site-safety, manual-handling]
usual: [cscs-card]
ways:
  - kind: apprenticeship
    steps:
      - { apprenticeship: Plasterer, standard: ST0096, level: 2, months: 24, includes: [cscs-card] }
  - kind: college
    note: A skilled worker’s site card needs an NVQ, which is assessed at work. The diploma alone does not give it.
    steps:
      - { course: Diploma in Plastering, number: 600/8051/6, level: 2, months: 10 }
      - cscs-card
      - { paidTraining: Work as a trainee plasterer and gain the level 2 NVQ, months: 18 }
  - kind: workingUp
    name: Start as a labourer
    from: { job: construction-labourer, months: 9 }
    steps:
      - { paidTraining: Work as a trainee plasterer and gain the level 2 NVQ, months: 24 }
