title: Heat pump installer
names: [Heat pump engineer, Heat pump technician, Low carbon heating technician, Renewable heating engineer, Air source heat pump installer]
field: construction
icon: leaf
soc: 5315
pay: { group: 37881 }
checked: 2027-01
about: You fit heating systems that take their warmth from the air or the ground.
day:
  - Measure each room and work out how much heat it loses.
  - Set the outdoor unit on its base and pipe it to a hot water tank.
  - Flush the system, then set its flow and temperature.
  - Show the household how to keep running costs low.
hours: 35 to 43
conditions: [active, varied, team, public, outdoors, lifting, travel, uniform]
interests: { making: 7, solving: 4, creating: 1, helping: 2, leading: 2, sorting: 4 }
skills: [renewables, heating-systems, fit-pipework, commission, fit-plumbing, electrical-principles, find-faults, building-regulations, hand-tools, measure, site-safety, explain-clearly, teamwork]
leadsTo: [air-conditioning-engineer, gas-engineer, solar-panel-installer, construction-supervisor, estimator]
prepare: [site-safety]
usual:
  - { training: Unvented hot water certificate, id: hot-water, months: 0.25, fee: 250, detail: Building rules say that only a competent person may fit a sealed hot water tank. This certificate is the usual proof. }
ways:
  - kind: workingUp
    name: Train as a plumber first
    from: { job: plumber, months: 12 }
    note: By law, you need an F-gas certificate to work on pipes that hold fluorinated refrigerant. Most home heat pumps come sealed.
    steps:
      - { training: Award in installing and maintaining air source heat pumps, number: 603/7790/2, level: 3, months: 0.25, fee: 700 }
  - kind: apprenticeship
    note: There are fewer places than for plumbing. Work on pipes that hold fluorinated refrigerant also needs an F-gas certificate, by law.
    steps:
      - { apprenticeship: Low carbon heating technician, standard: ST1020, level: 3, months: 36, includes: [hot-water] }
  - kind: tLevel
    steps:
      - { tLevel: Building Services Engineering for Construction, number: 610/5780/0 }
      - { paidTraining: Gain a heating NVQ and a heat pump award as a trainee, months: 24 }
