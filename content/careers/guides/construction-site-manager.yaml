title: Construction site manager
names: [Site manager, Construction manager, Building site manager, Site agent]
field: construction
icon: business
soc: 1122
pay: 56021
checked: 2027-01
about: You run a building site, and answer for its safety, quality and progress.
day:
  - Open the site and walk round it, looking for dangers.
  - Agree with each trade what must be finished this week.
  - Change the plan when rain or a late delivery stops work.
  - Take the building inspector round, then write the site diary.
hours: 41 to 50
conditions: [active, varied, noisy, team, outdoors, fast, heights, travel, uniform]
interests: { making: 5, solving: 3, creating: 1, helping: 2, leading: 7, sorting: 5 }
skills: [coordinate-trades, site-safety, building-methods, building-regulations, read-drawings, inspect-sites, manage-contracts, plan-projects, manage-budget, assess-risk, lead-team, make-decisions, solve-problems]
leadsTo: [construction-project-manager, health-and-safety-adviser, facilities-manager, building-surveyor, operations-manager]
prepare: [site-safety, team-leading]
usual:
  - cscs-card
  - { training: Site management safety course (SMSTS), id: smsts, months: 0.25, fee: 550, detail: A five-day course that most builders ask site managers to hold. It lasts five years., link: https://www.citb.co.uk }
  - first-aid-certificate
  - driving-licence
ways:
  - kind: university
    steps:
      - { degree: Construction management degree, detail: Look for one that the Chartered Institute of Building (CIOB) accredits. }
      - cscs-card
      - { paidTraining: Work as an assistant site manager, months: 24 }
  - kind: workingUp
    from: { job: carpenter, months: 36 }
    note: Carpentry is one example. Any building trade can lead here.
    steps:
      - { work: Work as a site supervisor, months: 30 }
      - { paidTraining: Gain the NVQ in Construction Site Management, number: 601/8345/7, level: 6, months: 12 }
  - kind: apprenticeship
    note: The degree stage builds on a level 4 qualification, so most people do both stages with one employer.
    steps:
      - { apprenticeship: Construction site supervisor, standard: ST0048, level: 4, months: 36, includes: [cscs-card] }
      - { apprenticeship: Construction site management degree, standard: ST0047, level: 6, months: 36 }
