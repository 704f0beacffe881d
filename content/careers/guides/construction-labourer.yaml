title: Construction labourer
names: [Labourer, Site labourer, Building labourer, Construction worker, Construction operative, General labourer, Hod carrier, Builder’s mate]
field: construction
icon: construct
soc: 9129
pay: { group: 28591 }
checked: 2027-01
about: You carry, dig, mix and clear up, so that the trades on a building site can keep working.
day:
  - Sign in and listen to the morning safety talk.
  - Unload a delivery and carry blocks to where they are needed.
  - Mix mortar for the bricklayers.
  - Keep walkways clear and sort the waste into skips.
hours: 40 to 45
conditions: [active, noisy, team, outdoors, lifting, heights, messy, travel, uniform]
interests: { making: 7, solving: 1, creating: 1, helping: 1, leading: 1, sorting: 3 }
skills: [site-safety, lift-safely, mix-materials, dig-safely, handle-waste, hand-tools, power-tools, work-at-height, stamina, teamwork, follow-procedures]
leadsTo: [groundworker, bricklayer, plant-operator, scaffolder, roofer, plasterer, road-worker]
prepare: [site-safety, manual-handling]
usual: [cscs-card]
ways:
  - kind: direct
    name: Get a site card and apply
    note: Many sites and agencies only take people aged 18 or over. Ask a jobcentre or college about a free safety course.
    steps:
      - { training: Award in Health and Safety in a Construction Environment, number: 603/2898/8, level: 1, months: 0.25, fee: 130, taughtBy: [site-safety], detail: This award and the CITB safety test let you apply for the green labourer card. }
  - kind: college
    entry: { english: 0, maths: 0 }
    note: Check that the course includes the safety award that you need for a labourer card.
    steps:
      - { course: Construction skills course, level: 1, months: 10 }
