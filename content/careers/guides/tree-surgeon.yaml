title: Tree surgeon
names: [Arborist, Tree climber, Climbing arborist, Tree cutter, Tree feller, Tree worker]
field: land
icon: leaf
soc: 5119
pay: { group: 30062 }
checked: 2027-01
about: You climb, prune and fell trees to keep them healthy and people safe.
day:
  - Check the tree for rot, nests and nearby power lines.
  - Agree a rescue plan, then climb with ropes and a harness.
  - Cut branches with a chainsaw and lower them to the ground.
  - Feed the chipper and leave the garden tidy.
hours: 40 to 43
conditions: [active, varied, noisy, team, outdoors, heights, lifting, travel, uniform, selfEmployed]
interests: { making: 7, solving: 3, creating: 1, helping: 1, leading: 2, sorting: 3 }
skills: [tree-work, prune, work-at-height, identify-species, plant-health, power-tools, maintain-equipment, rescue, assess-risk, first-aid, stamina, teamwork]
leadsTo: [countryside-ranger, gardener, ecologist, workplace-assessor, team-leader]
prepare: [workplace-safety, first-aid]
law:
  - { licence: Chainsaw certificates of competence, id: chainsaw, months: 0.5, fee: 1100, detail: 'Safety law says that you must be trained to use a chainsaw at work. For tree work, you show it with NPTC or Lantra certificates.', action: 'Book a course in chainsaw care, cross-cutting and felling', link: https://www.hse.gov.uk/treework }
  - { licence: 'Tree climbing, rescue and aerial chainsaw certificates', id: climbing, months: 1, fee: 1800, detail: You must be trained before you climb or cut in a tree. The certificates include rescuing another climber., action: Book a tree climbing and aerial rescue course, link: https://www.hse.gov.uk/treework }
usual: [first-aid-certificate]
ways:
  - kind: apprenticeship
    steps:
      - { apprenticeship: Arborist, standard: ST0223, level: 2, months: 18, includes: [chainsaw, climbing, first-aid-certificate] }
  - kind: workingUp
    name: Start on the ground
    steps:
      - { work: Work on the ground in a tree team, months: 12 }
      - chainsaw
      - climbing
      - { paidTraining: Work as a second climber, months: 12 }
  - kind: college
    note: Ask which chainsaw and climbing certificates the course includes. They can cost extra.
    steps:
      - { course: Technical Certificate in Forestry and Arboriculture, number: 603/1175/7, level: 2, months: 10 }
      - chainsaw
      - climbing
      - { paidTraining: Work as a second climber, months: 12 }
