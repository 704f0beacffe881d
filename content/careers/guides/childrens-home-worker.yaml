title: Children’s home worker
names: [Residential support worker, Residential childcare worker, Children’s residential worker, Children’s support worker, Residential childcare officer]
field: care
icon: home
soc: 6134
pay: { group: 31871 }
inDemand: true
checked: 2027-01
about: You look after children and teenagers who cannot live with their families.
day:
  - Wake the children and get them to school.
  - Cook, help with homework and go out together.
  - Stay calm with a young person who is angry or frightened.
  - Write the daily log, then sleep at the home in case you are needed.
hours: 37 to 45
conditions: [varied, noisy, active, team, emotional, shifts, nights, away]
interests: { making: 3, solving: 2, creating: 3, helping: 7, leading: 3, sorting: 3 }
skills: [engage-young-people, care-for-children, safeguarding, manage-behaviour, child-development, crisis-support, support-independence, lead-activities, build-trust, calm-conflict, work-with-agencies, incident-reports, stay-calm]
leadsTo: [family-support-worker, social-worker, youth-worker, learning-mentor, probation-officer]
prepare: [working-with-children, safeguarding, first-aid]
age: { usual: 21 }
law:
  - dbs-enhanced
  - { training: Level 3 Diploma for Residential Childcare, id: diploma, number: 603/5407/0, level: 3, months: 18, cost: employer, detail: 'You can start work without it. You must gain it, or an equal qualification, within two years.' }
ways:
  - kind: direct
    note: Many homes ask you to be 21 or 22, and to drive. Some take people from 18.
    entry: { english: 1 }
    steps:
      - dbs-enhanced
      - { volunteering: Help at a youth club or children’s charity }
      - { paidTraining: Work in a home and gain the residential childcare diploma, level: 3, months: 18, includes: [diploma], detail: You are paid from the start. By law you must gain the diploma within two years. }
  - kind: apprenticeship
    entry: { english: 2, maths: 2, level: 2 }
    steps:
      - { apprenticeship: 'Children, young people and families practitioner', standard: ST0088, level: 4, months: 24, includes: [diploma] }
