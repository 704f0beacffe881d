title: Playworker
names: [Play worker, After-school club assistant, Holiday club worker, Play leader, Breakfast club assistant, Playscheme worker]
field: education
icon: football
soc: 6117
pay: { group: 21920 }
checked: 2027-01
about: You give children a safe place to play, before and after school and in the holidays.
day:
  - Put out things for making dens, art and games.
  - Collect children from class and give them a snack.
  - Let them choose their play, and help when there is a quarrel.
  - Check that each child goes home with the right adult.
hours: 10 to 30
conditions: [noisy, active, outdoors, team, public, messy, partTime]
interests: { making: 3, solving: 1, creating: 5, helping: 7, leading: 2, sorting: 2 }
skills: [lead-play, supervise-children, lead-activities, manage-behaviour, child-development, safeguarding, assess-risk, first-aid, food-hygiene, calm-conflict, treat-fairly, teamwork]
leadsTo: [teaching-assistant, nursery-practitioner, youth-worker, sports-coach, outdoor-activities-instructor]
prepare: [working-with-children, safeguarding, first-aid]
usual: [dbs-enhanced, paediatric-first-aid]
ways:
  - kind: direct
    note: Most jobs are part time. Any experience with children helps.
    steps:
      - { paidTraining: Club induction and safeguarding training, months: 1 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Playworker, standard: ST0867, level: 2, months: 18 }
  - kind: college
    steps:
      - { course: Diploma in Playwork, number: 610/0643/9, level: 2, months: 12, detail: You need a job or placement in a play setting. }
