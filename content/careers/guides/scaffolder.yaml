title: Scaffolder
names: [Scaff, Scaffold erector, Scaffolding operative, Advanced scaffolder]
field: construction
icon: construct
soc: 8151
pay: 41548
checked: 2027-01
about: You put up and take down the metal platforms that let people work at height.
day:
  - Unload tubes, boards and fittings from the lorry.
  - Lay base plates on firm ground and raise the first level.
  - Clip on your harness, then add platforms, ties and guard rails.
  - Check every fitting and tag the scaffold as safe to use.
hours: 40 to 50
conditions: [active, noisy, team, outdoors, heights, lifting, travel, away, uniform]
interests: { making: 7, solving: 2, creating: 1, helping: 1, leading: 2, sorting: 3 }
skills: [erect-structures, work-at-height, lift-safely, site-safety, secure-loads, read-drawings, inspect-sites, hand-tools, measure, assess-risk, stamina, teamwork, stay-alert]
leadsTo: [construction-supervisor, roofer, crane-operator, health-and-safety-adviser, estimator]
prepare: [site-safety, manual-handling]
usual:
  - { licence: CISRS safety course (COTS) and first card, id: cots, months: 0.5, fee: 250, detail: A one-day course and a safety test. Sites ask for this card before you carry or fix scaffolding., link: https://cisrs.org.uk }
  - { licence: CISRS scaffolder card, id: cisrs, months: 1, cost: employer, detail: 'You pass the Part 1 and Part 2 courses, with at least six months on site after each. You then need a level 2 qualification and a skills test.', link: https://cisrs.org.uk }
ways:
  - kind: apprenticeship
    note: Some firms only take people aged 18 or over, because of their insurance.
    steps:
      - { apprenticeship: Scaffolder, standard: ST0359, level: 2, months: 18, includes: [cots, cisrs] }
  - kind: workingUp
    name: Start as a scaffolding labourer
    steps:
      - cots
      - { work: Work as a scaffolding labourer, months: 6 }
      - { paidTraining: Take CISRS Parts 1 and 2 and the level 2 NVQ as a trainee, months: 18 }
