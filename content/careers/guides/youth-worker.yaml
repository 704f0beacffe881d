title: Youth worker
names: [Youth and community worker, Youth support worker, Youth leader, Youth club worker, Detached youth worker]
field: care
icon: people
soc: 3221
pay: 32654
inDemand: true
checked: 2027-01
about: You help young people to grow in confidence, through activities and someone to talk to.
day:
  - Open the youth club and run sport, music or cooking.
  - Walk round an estate with a colleague to meet young people.
  - Talk privately with a teenager about trouble at home.
  - Plan a trip with the group and apply for money for it.
hours: 35 to 40
conditions: [noisy, varied, active, team, public, emotional, shifts, travel, partTime]
interests: { making: 2, solving: 2, creating: 4, helping: 7, leading: 5, sorting: 2 }
skills: [engage-young-people, lead-activities, community-work, safeguarding, manage-behaviour, advocate, assess-risk, organise-events, work-with-agencies, build-trust, listen, calm-conflict, motivate]
leadsTo: [social-worker, family-support-worker, learning-mentor, careers-adviser, probation-officer]
prepare: [working-with-children, safeguarding, first-aid]
age: { usual: 18 }
usual: [dbs-enhanced]
ways:
  - kind: university
    steps:
      - dbs-enhanced
      - &help { volunteering: Help at a youth club }
      - { degree: Youth and community work degree, detail: Choose one that the National Youth Agency recognises. It gives you professional (JNC) status. }
  - kind: workingUp
    name: Start as a youth support worker
    note: This qualifies you as a youth support worker. Professional youth worker posts need a recognised degree as well.
    entry: { english: 1 }
    steps:
      - dbs-enhanced
      - *help
      - { paidTraining: Gain the Diploma in Youth Work Practice at work, number: 603/6750/7, level: 3, months: 12 }
  - kind: apprenticeship
    note: There are few places. There is also a level 3 apprenticeship for youth support workers.
    uncommon: true
    steps:
      - dbs-enhanced
      - *help
      - { apprenticeship: Youth worker degree, standard: ST0522, level: 6, months: 36 }
  - kind: graduate
    note: Your degree can be in any subject, but you need experience with young people.
    steps:
      - dbs-enhanced
      - *help
      - { postgraduate: Postgraduate diploma or master’s degree in youth work, detail: Choose one that the National Youth Agency recognises. Many take two years part time. }
