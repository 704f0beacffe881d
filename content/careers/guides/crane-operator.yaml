title: Crane operator
names: [Crane driver, Tower crane operator, Mobile crane operator, Lifting technician, Gantry crane operator]
field: construction
icon: construct
soc: 8221
pay: 46463
inDemand: true
checked: 2027-01
about: You use a crane to lift heavy loads and put them down exactly where they are needed.
day:
  - Climb to the cab and test the brakes, ropes and alarms.
  - Go through the lift plan and check the wind speed.
  - Move steel and concrete slowly, guided by radio from the ground.
  - Stop any lift that looks unsafe, and fill in the daily log.
hours: 45 to 55
conditions: [alone, routine, heights, outdoors, shifts, travel, away, uniform]
interests: { making: 7, solving: 2, creating: 1, helping: 1, leading: 1, sorting: 4 }
skills: [operate-plant, sling-loads, use-radio, maintain-equipment, vehicle-checks, site-safety, work-at-height, assess-risk, stay-alert, stay-calm, follow-procedures]
leadsTo: [construction-supervisor, plant-operator, lorry-driver, workplace-assessor, health-and-safety-adviser]
prepare: [site-safety]
age: { usual: 18 }
usual:
  - medical
  - { licence: CPCS or NPORS crane card, id: crane-card, months: 1, fee: 4000, detail: 'You train for two to four weeks, then pass theory and practical tests for one kind of crane. Many employers pay.', action: Ask a crane hire firm whether it trains new operators, link: https://www.nocnjobcards.org }
ways:
  - kind: apprenticeship
    note: By law, you need a lorry licence to drive a mobile crane on a public road.
    steps:
      - { apprenticeship: Lifting technician, standard: ST0267, level: 2, months: 18, includes: [crane-card] }
  - kind: workingUp
    name: Start on the ground
    from: { job: construction-labourer, months: 6 }
    note: By law, you need a lorry licence to drive a mobile crane on a public road.
    steps:
      - { work: Train and work as a slinger and signaller, months: 12, age: 18 }
      - crane-card
      - { paidTraining: Operate under supervision and gain the level 2 NVQ, months: 6 }
