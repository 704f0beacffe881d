title: Nursery worker
names: [Nursery assistant, Nursery practitioner, Early years practitioner, Childcare worker, Childcare assistant, Pre-school assistant, Creche worker, Daycare worker]
field: education
icon: happy
soc: 6111
pay: 24742
inDemand: true
checked: 2027-01
about: You care for babies and young children in a nursery, and help them to learn through play.
day:
  - Welcome children and comfort those who miss their parents.
  - Join in with painting, songs and outdoor play.
  - Serve lunch, change nappies and settle children to sleep.
  - Clean the toys and tell parents about the day.
hours: 35 to 40
conditions: [noisy, routine, active, team, public, messy, uniform, partTime]
interests: { making: 3, solving: 1, creating: 4, helping: 7, leading: 2, sorting: 3 }
skills: [care-for-children, lead-play, supervise-children, child-development, observe-children, safeguarding, manage-behaviour, work-with-families, first-aid, keep-clean, patience, teamwork]
leadsTo: [early-years-educator, nanny, childminder, teaching-assistant, playworker]
prepare: [working-with-children, safeguarding, first-aid]
law: [dbs-enhanced]
usual: [paediatric-first-aid]
ways:
  - kind: apprenticeship
    note: Once qualified, you need paediatric first aid to count as qualified staff in the legal ratios.
    steps:
      - { apprenticeship: Early years practitioner, standard: ST0888, level: 2, months: 12 }
  - kind: college
    steps:
      - { course: Diploma for the Early Years Practitioner, number: 603/3723/0, level: 2, months: 10, detail: It includes a placement in a nursery. }
  - kind: direct
    name: Start as an unqualified assistant
    note: The law limits how many staff can be unqualified, so most nurseries will ask you to train.
    entry: { english: 1 }
    steps:
      - { paidTraining: Nursery induction and safeguarding training, months: 1, age: 17 }
