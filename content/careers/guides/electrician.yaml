title: Electrician
names: [Electrical fitter, Installation electrician, Domestic electrician, Sparky]
field: construction
icon: flash
soc: 5241
pay: { group: 39647 }
inDemand: true
checked: 2027-01
about: You fit, test and repair the wiring in buildings.
day:
  - Read the plans and switch off the power safely.
  - Run cables, then fit sockets, lights and fuse boards.
  - Find out why a circuit has stopped working.
  - Test your work and fill in the certificate.
hours: 37 to 45
conditions: [active, varied, noisy, heights, travel, uniform, selfEmployed]
interests: { making: 7, solving: 4, creating: 1, helping: 2, leading: 2, sorting: 4 }
skills: [install-wiring, test-circuits, isolate-power, electrical-principles, find-faults, read-drawings, hand-tools, power-tools, measure, site-safety, work-at-height, building-regulations, quote-jobs, explain-clearly]
leadsTo: [solar-panel-installer, maintenance-engineer, construction-supervisor, electrical-engineer, further-education-teacher]
prepare: [site-safety]
usual: [ecs-card]
ways:
  - kind: apprenticeship
    note: Employers often ask for a colour vision test.
    steps:
      - { apprenticeship: Installation and maintenance electrician, standard: ST0152, level: 3, months: 54, detail: A paid job with training at level 3. It ends with the AM2S practical test. }
  - kind: college
    note: A college course alone does not qualify you. You also need assessed work on site.
    steps:
      - { course: Diploma in Electrical Installations, number: 610/3899/4, level: 3, months: 22 }
      - &on-site { paidTraining: Work as a trainee and gain the level 3 NVQ, months: 30, detail: You are paid and assessed on real jobs. You also pass an exam on the wiring regulations. }
      - &am2 { exam: AM2 practical test, fee: 900, link: https://www.netservices.org.uk }
  - kind: tLevel
    steps:
      - { tLevel: Building Services Engineering for Construction, number: 610/5780/0 }
      - *on-site
      - *am2
