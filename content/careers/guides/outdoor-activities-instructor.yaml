title: Outdoor activities instructor
names: [Outdoor instructor, Activity instructor, Adventure instructor, Climbing instructor, Watersports instructor, Mountain leader, Outdoor education instructor]
field: leisure
icon: boat
soc: 3432
pay: { group: 30108 }
checked: 2027-01
about: You lead people safely through activities such as climbing, canoeing and hill walking.
day:
  - Check the forecast, the ropes and the boats.
  - Fit helmets on a school group and explain the rules.
  - Encourage a frightened child down an abseil.
  - Dry and log the kit, then run an evening campfire.
hours: 35 to 45
conditions: [active, varied, team, public, outdoors, heights, lifting, shifts, away]
interests: { making: 6, solving: 2, creating: 2, helping: 6, leading: 4, sorting: 2 }
skills: [lead-outdoors, assess-risk, teach-groups, water-safety, navigate, first-aid, supervise-children, maintain-equipment, safeguarding, motivate, reassure, stay-calm]
leadsTo: [sports-coach, youth-worker, countryside-ranger, leisure-centre-manager, secondary-school-teacher]
prepare: [safeguarding, first-aid]
age: { usual: 18 }
usual:
  - dbs-enhanced
  - { training: Outdoor first aid certificate, id: outdoor-first-aid, months: 0.25, fee: 170, detail: A two-day course. Most instructor awards are only valid while you hold it. }
  - { training: 'Instructor award in climbing, paddling or sailing', id: award, months: 3, fee: 450, detail: 'Each activity has its own award, from Mountain Training, Paddle UK or the RYA. You log your own experience first.' }
ways:
  - kind: direct
    name: Train at an activity centre
    note: First jobs are often seasonal and near the minimum wage. By law, most providers of adventure activities for under-18s need a licence.
    steps:
      - { paidTraining: Work a season as a trainee instructor, months: 8 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Outdoor activity instructor, standard: ST0479, level: 3, months: 12, includes: [outdoor-first-aid, award] }
  - kind: college
    steps:
      - { course: National Diploma in Sport and Outdoor Activities, number: 603/4920/7, level: 3, months: 22 }
