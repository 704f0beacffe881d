title: Family support worker
names: [Family worker, Early help worker, Family link worker, Parenting support worker, Family intervention worker]
field: care
icon: people
soc: 3229
pay: { group: 30087 }
checked: 2027-01
about: You help parents who are struggling, so that their children are safe and well.
day:
  - Visit a family early to help with the school morning.
  - Show a parent calm ways to manage behaviour.
  - Help with a benefits form or a housing problem.
  - Report progress to a social worker or school.
hours: 36 to 38
conditions: [varied, alone, public, emotional, travel, partTime]
interests: { making: 1, solving: 3, creating: 2, helping: 7, leading: 3, sorting: 4 }
skills: [work-with-families, assess-needs, safeguarding, child-development, change-behaviour, manage-cases, benefits-housing, manage-behaviour, work-with-agencies, build-trust, listen, keep-records]
leadsTo: [social-worker, youth-worker, learning-mentor, counsellor, advice-worker]
prepare: [working-with-children, safeguarding]
usual: [dbs-enhanced]
ways:
  - kind: college
    note: Employers ask for a level 3 qualification and experience with children. Many jobs need a driver.
    steps:
      - { course: 'Level 3 course in childcare, or health and social care', level: 3, months: 22 }
      - { work: 'Work with children in a nursery, school or charity', months: 18 }
  - kind: apprenticeship
    note: Most places go to people who have already worked with children.
    steps:
      - { work: Work with children or families, months: 12 }
      - { apprenticeship: Early intervention practitioner, standard: ST0868, level: 4, months: 18, age: 18 }
  - kind: workingUp
    from: { job: childrens-home-worker, months: 12 }
