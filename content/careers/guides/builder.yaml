title: Builder
names: [General builder, Building contractor, House builder, Multi-trader, Multi-skilled builder, Tradesman, Tradesperson]
field: construction
icon: hammer
soc: 5319
pay: { group: 34822 }
checked: 2027-01
about: You build extensions and alter homes, using the skills of several trades.
day:
  - Collect materials from the merchant on the way to the job.
  - Prop up a wall and fit a steel beam over the new opening.
  - Show the building inspector the foundations before you pour concrete.
  - Book the plasterer and the electrician, then price the next job.
hours: 40 to 48
conditions: [active, varied, noisy, team, outdoors, lifting, heights, messy, travel, selfEmployed]
interests: { making: 7, solving: 3, creating: 2, helping: 1, leading: 4, sorting: 4 }
skills: [building-methods, lay-bricks, cut-timber, plaster, mix-materials, set-out, building-regulations, read-drawings, coordinate-trades, power-tools, site-safety, quote-jobs, solve-problems, run-business]
leadsTo: [construction-supervisor, construction-site-manager, estimator, building-surveyor, handyperson]
prepare: [site-safety, manual-handling]
usual: [cscs-card]
ways:
  - kind: workingUp
    name: Learn bricklaying first
    from: { job: bricklayer, months: 24 }
    note: Builders need no licence in England. Your work must meet building regulations, and gas work must go to a registered engineer.
  - kind: workingUp
    id: carpentry-first
    name: Learn carpentry first
    from: { job: carpenter, months: 24 }
  - kind: college
    note: The course gives you the basics of several trades. You learn to run a whole job by working for a builder.
    steps:
      - { course: Diploma in multi-trade repair and refurbishment, number: 601/0487/9, level: 2, months: 12 }
      - cscs-card
      - { paidTraining: Work for a small building firm and gain a level 2 NVQ, months: 36 }
