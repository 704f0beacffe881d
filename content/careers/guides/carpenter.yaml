title: Carpenter
names: [Joiner, Chippy, Chippie, Site carpenter, Bench joiner, Carpenter and joiner, Kitchen fitter, Shopfitter]
field: construction
icon: hammer
soc: 5316
pay: 34014
checked: 2027-01
about: You cut and fit the wooden parts of buildings, from roofs to doors.
day:
  - Work out a cutting list from the drawings.
  - Fix floor joists and put up timber wall frames.
  - Hang doors so that they close cleanly, and fit their locks.
  - Cut skirting boards to meet neatly at each corner.
hours: 40 to 45
conditions: [active, varied, noisy, lifting, heights, travel, uniform, selfEmployed]
interests: { making: 7, solving: 3, creating: 3, helping: 1, leading: 2, sorting: 4 }
skills: [cut-timber, fit-interiors, measure, hand-tools, power-tools, read-drawings, set-out, building-methods, fit-locks, estimate-quantities, site-safety, check-details, solve-problems]
leadsTo: [builder, furniture-maker, construction-supervisor, construction-site-manager, window-fitter]
prepare: [site-safety, manual-handling]
usual: [cscs-card]
ways:
  - kind: apprenticeship
    note: You choose between carpentry on site and joinery in a workshop.
    steps:
      - { apprenticeship: Carpentry and joinery, standard: ST0264, level: 2, months: 24, includes: [cscs-card] }
  - kind: college
    note: A skilled worker’s site card needs an NVQ, which is assessed at work. The diploma alone does not give it.
    steps:
      - { course: Diploma in Site Carpentry, number: 600/8047/4, level: 2, months: 10 }
      - cscs-card
      - { paidTraining: Work as a trainee carpenter and gain the level 2 NVQ, months: 18 }
  - kind: workingUp
    name: Start as a labourer
    from: { job: construction-labourer, months: 12 }
    steps:
      - { paidTraining: Work as a trainee carpenter and gain the level 2 NVQ, months: 24 }
