title: Roofer
names: [Roof tiler, Slater, Flat roofer, Roofing operative, Felt roofer, Roofing contractor]
field: construction
icon: home
soc: 5314
pay: 31906
checked: 2027-01
about: You cover and repair roofs so that they keep out the weather.
day:
  - Check the wind, the ladders and the scaffold before you go up.
  - Strip off broken tiles and look for rotten timber.
  - Nail down underlay and battens, then lay tiles in rows.
  - Shape lead around a chimney to seal it.
hours: 42 to 45
conditions: [active, noisy, team, outdoors, heights, lifting, messy, travel, uniform, selfEmployed]
interests: { making: 7, solving: 2, creating: 1, helping: 1, leading: 2, sorting: 3 }
skills: [cover-roofs, work-at-height, cut-timber, insulate, building-methods, measure, estimate-quantities, hand-tools, power-tools, site-safety, lift-safely, stamina, quote-jobs]
leadsTo: [solar-panel-installer, builder, construction-supervisor, estimator, scaffolder]
prepare: [site-safety, manual-handling]
usual: [cscs-card]
ways:
  - kind: apprenticeship
    note: You specialise in slates and tiles, flat roofs, or metal sheeting.
    steps:
      - { apprenticeship: Roofer, standard: ST0270, level: 2, months: 24, includes: [cscs-card] }
  - kind: workingUp
    name: Start as a labourer
    from: { job: construction-labourer, months: 9 }
    steps:
      - { paidTraining: Train with a roofing firm and gain the level 2 NVQ, number: 603/3397/2, level: 2, months: 21 }
