title: Training officer
names: [Trainer, Learning and development officer, L&D adviser, Corporate trainer, Staff trainer, IT trainer, Learning and development specialist]
field: education
icon: people
soc: 3574
pay: { group: 36357 }
inDemand: true
checked: 2027-01
about: You plan and run training for the staff of an organisation.
day:
  - Ask managers which skills their teams lack.
  - Make slides, exercises or an online course.
  - Lead a session for new staff.
  - Check later whether people work differently.
hours: 37 to 40
conditions: [varied, desk, team, travel, home]
interests: { making: 1, solving: 3, creating: 4, helping: 6, leading: 5, sorting: 4 }
skills: [training-needs, teach-groups, design-courses, make-resources, assess-learning, present, coach, give-feedback, organise-events, explain-clearly, use-computer, keep-records]
leadsTo: [human-resources-officer, human-resources-manager, workplace-assessor, further-education-teacher]
prepare: [digital-skills, equality]
ways:
  - kind: workingUp
    entry: { english: 2, maths: 2 }
    steps:
      - { work: Learn a job well and help to train new staff, months: 24 }
      - { training: Award in Education and Training, number: 601/1620/1, level: 3, months: 2, fee: 350 }
  - kind: apprenticeship
    note: Many places go to people who already work for the employer.
    steps:
      - { apprenticeship: Learning and development practitioner, standard: ST0562, level: 3, months: 18 }
  - kind: graduate
    note: Your degree can be in any subject. Many employers pay for a CIPD qualification.
    steps:
      - { work: Work as a training or human resources assistant, months: 12 }
