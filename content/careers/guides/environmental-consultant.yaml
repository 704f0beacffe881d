title: Environmental consultant
names: [Environmental scientist, Sustainability consultant, Environmental adviser, Eco consultant, Sustainability officer]
field: science
icon: earth
soc: 2152
pay: 43362
inDemand: true
checked: 2027-01
about: You advise organisations on how to do less harm to land, water, air and the climate.
day:
  - Take soil and water samples at an old factory site.
  - Compare the test results with legal limits.
  - Work out the carbon that a project would release.
  - Write a report that tells the client what to do.
hours: 37 to 40
conditions: [varied, desk, outdoors, team, travel, home]
interests: { making: 4, solving: 6, creating: 2, helping: 3, leading: 4, sorting: 4 }
skills: [environmental-impact, fieldwork, earth-science, analyse-samples, digital-maps, apply-regulations, planning-rules, inspect-sites, analyse-data, write-reports, give-advice, client-relationships]
leadsTo: [ecologist, policy-adviser, project-manager, town-planner, health-and-safety-adviser]
prepare: [site-safety, digital-skills]
usual: [driving-licence]
ways:
  - kind: university
    note: Many employers prefer a master’s degree or a placement year. Building sites ask for a CSCS card.
    entry: { science: true }
    steps:
      - { degree: 'Degree in environmental science, geography or geology' }
  - kind: apprenticeship
    entry: { science: true }
    steps:
      - { apprenticeship: Environmental practitioner degree, standard: ST0778, level: 6, months: 53 }
  - kind: graduate
    note: Most courses ask for a degree in science, geography or engineering.
    steps:
      - { postgraduate: Master’s degree in environmental management or assessment }
