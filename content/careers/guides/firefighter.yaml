title: Firefighter
names: [Fireman, Firewoman, Fire fighter, Fire officer, Retained firefighter, On-call firefighter, Fire brigade]
field: protection
icon: flame
soc: 3313
pay: { from: 28000, to: 42000 }
checked: 2027-01
about: You put out fires, rescue people and teach the public how to stay safe.
day:
  - Test your breathing set and check the fire engine.
  - Practise with ladders and hoses, and keep fit.
  - Go to a fire, a flood or a road crash.
  - Visit homes to fit smoke alarms.
hours: 42 to 48
conditions: [varied, noisy, outdoors, team, lifting, heights, emotional, shifts, nights, uniform]
interests: { making: 7, solving: 3, creating: 1, helping: 6, leading: 3, sorting: 3 }
skills: [fight-fires, rescue, emergencies, fire-safety, first-aid, work-at-height, assess-risk, maintain-equipment, use-radio, community-work, stamina, stay-calm, teamwork]
leadsTo: [health-and-safety-adviser, paramedic, training-officer, team-leader]
prepare: [fire-safety, first-aid, manual-handling]
age: { usual: 18 }
usual: [fitness-test, medical, dbs-standard, driving-licence]
ways:
  - kind: direct
    note: Services recruit only now and then, and many people try several times. Some ask for an enhanced DBS check or a swimming test.
    entry: { english: 2, maths: 2 }
    steps:
      - driving-licence
      - &apply { application: Pass a fire service’s selection, months: 6, detail: 'There are online tests, practical tests with ladders and small spaces, and an interview.', action: Ask your local fire service when it next recruits, link: https://nfcc.org.uk }
      - { paidTraining: Firefighter training course, months: 4, detail: 'You then join a station, and keep training for about two years.' }
  - kind: apprenticeship
    note: Many services train all their new firefighters in this way.
    steps:
      - driving-licence
      - *apply
      - { apprenticeship: Operational firefighter, standard: ST0486, level: 3, months: 24 }
