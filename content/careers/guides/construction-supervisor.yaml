title: Construction supervisor
names: [Site supervisor, Site foreman, Foreman, Forewoman, Construction site supervisor, Ganger, Chargehand]
field: construction
icon: clipboard
soc: 5330
pay: 45021
checked: 2027-01
about: You lead a team on a building site and make sure that its work is safe and right.
day:
  - Give the morning briefing and share out the tasks.
  - Check a new worker’s card and show them round the site.
  - Compare finished work with the drawings and list any faults.
  - Order tomorrow’s materials and update the site manager.
hours: 40 to 45
conditions: [active, varied, noisy, team, outdoors, heights, fast, travel, uniform]
interests: { making: 6, solving: 3, creating: 1, helping: 3, leading: 6, sorting: 4 }
skills: [coordinate-trades, site-safety, building-methods, read-drawings, inspect-sites, check-quality, set-out, building-regulations, assess-risk, lead-team, delegate, solve-problems, keep-records]
leadsTo: [construction-site-manager, construction-project-manager, health-and-safety-adviser, estimator, workplace-assessor]
prepare: [site-safety, team-leading]
usual:
  - cscs-card
  - { training: Site supervision safety course (SSSTS), id: sssts, months: 0.25, fee: 300, detail: A two-day course that most large builders ask for. It lasts five years., link: https://www.citb.co.uk }
  - first-aid-certificate
ways:
  - kind: workingUp
    name: Move up from a trade
    from: { job: carpenter, months: 36 }
    note: Carpentry is one example. Any building trade can lead here.
    steps:
      - { paidTraining: Gain the NVQ in Occupational Work Supervision, number: 603/4147/6, level: 3, months: 9 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Construction site supervisor, standard: ST0048, level: 4, months: 36, includes: [cscs-card] }
  - kind: tLevel
    steps:
      - { tLevel: 'Design, Surveying and Planning for Construction', number: 610/5310/7 }
      - { apprenticeship: Construction site supervisor, standard: ST0048, level: 4, months: 36, includes: [cscs-card] }
