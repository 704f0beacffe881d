title: Rail track worker
names: [Track worker, Railway worker, Track operative, Rail track maintenance worker, Trackman, Platelayer, Rail engineering operative]
field: transport
icon: train
soc: 8153
pay: 46403
inDemand: true
checked: 2027-01
about: You inspect and repair railway track, mostly at night and at weekends.
day:
  - Hear the safety briefing and wait until the line is closed.
  - Measure the track and look for cracks and loose clips.
  - Replace a worn rail or sleeper and pack the stones under it.
  - Clear every tool away before the first train.
hours: 35 to 47
conditions: [active, noisy, team, outdoors, lifting, messy, shifts, nights, travel, uniform]
interests: { making: 7, solving: 2, creating: 1, helping: 1, leading: 1, sorting: 4 }
skills: [rail-rules, site-safety, inspect-sites, replace-parts, hand-tools, power-tools, measure, dig-safely, lift-safely, follow-procedures, stay-alert, teamwork, stamina]
leadsTo: [plant-operator, construction-supervisor, engineering-technician, train-driver, road-worker]
prepare: [site-safety, manual-handling]
age: { usual: 18 }
usual: [medical, track-safety, driving-licence]
ways:
  - kind: apprenticeship
    note: You can be tested for drugs and alcohol at any time.
    steps:
      - { apprenticeship: Rail engineering operative, standard: ST0317, level: 2, months: 15, includes: [track-safety] }
  - kind: shortCourse
    note: You cannot hold the safety card without a sponsor. Do not pay for a course that does not come with one.
    steps:
      - medical
      - { training: Track induction course with a rail sponsor, months: 2, cost: bootcamp, age: 19, includes: [track-safety] }
