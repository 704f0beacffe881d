title: Road worker
names: [Highways operative, Road construction operative, Highway maintenance worker, Tarmac layer, Road surfacer, Roadworker, Traffic management operative]
field: construction
icon: construct
soc: 8152
pay: 38833
checked: 2027-01
about: You build and mend roads and pavements, often with traffic close by.
day:
  - Set out signs and cones to close a lane.
  - Cut round a pothole and break out the old surface.
  - Rake hot asphalt level and roll it flat.
  - Reset a loose kerb, sweep up and open the road again.
hours: 40 to 48
conditions: [active, noisy, team, outdoors, lifting, messy, shifts, nights, travel, uniform]
interests: { making: 7, solving: 1, creating: 1, helping: 1, leading: 1, sorting: 3 }
skills: [lay-paving, traffic-management, dig-safely, lay-drains, operate-plant, mix-materials, power-tools, site-safety, lift-safely, stay-alert, stamina, teamwork]
leadsTo: [plant-operator, groundworker, construction-supervisor, rail-track-worker, lorry-driver]
prepare: [site-safety, manual-handling]
age: { usual: 18 }
usual:
  - cscs-card
  - { licence: Street Works card, id: street-works, months: 0.5, cost: employer, detail: 'You pass about a week of training and tests. By law, a qualified person must be present when a street is dug up for pipes or cables.', link: https://www.swqr.org.uk }
  - driving-licence
ways:
  - kind: workingUp
    name: Start as a labourer
    from: { job: construction-labourer, months: 6 }
    steps:
      - { paidTraining: Train with a highways team, months: 6 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Highways maintenance skilled operative, standard: ST0053, level: 2, months: 18, includes: [cscs-card] }
  - kind: apprenticeship
    id: surfacing
    name: Road surfacing apprenticeship
    steps:
      - { apprenticeship: Road surfacing operative, standard: ST0693, level: 2, months: 15, includes: [cscs-card] }
