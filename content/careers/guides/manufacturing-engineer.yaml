title: Manufacturing engineer
names: [Production engineer, Process engineer, Manufacturing systems engineer, Industrial engineer, Continuous improvement engineer]
field: engineering
icon: cog
soc: 2125
pay: 47946
checked: 2027-01
about: You work out how a factory can make its products faster, more safely and with less waste.
day:
  - Time each stage of a production line to see where work piles up.
  - Trace a batch of faulty parts back to its cause.
  - Design a clamp that stops a part from being fitted the wrong way round.
  - Try out a new robot and write instructions for its operators.
hours: 37 to 41
conditions: [varied, noisy, team, desk, active, uniform]
interests: { making: 6, solving: 6, creating: 2, helping: 1, leading: 3, sorting: 5 }
skills: [plan-production, improve-processes, quality-systems, engineering-design, cad, control-systems, monitor-process, choose-materials, read-drawings, analyse-data, solve-problems, assess-risk, technical-writing]
leadsTo: [production-manager, mechanical-engineer, project-manager, operations-manager, research-and-development-manager]
prepare: [workplace-safety]
ways:
  - kind: university
    entry: { maths: gcse, science: true }
    note: Most courses need A level maths or a level 3 in engineering.
    steps:
      - { degree: Manufacturing or mechanical engineering degree }
  - kind: apprenticeship
    entry: { maths: gcse, science: true }
    note: You usually need A level maths or a level 3 in engineering.
    steps:
      - { apprenticeship: Manufacturing engineer degree, standard: ST0025, level: 6, months: 42 }
  - kind: workingUp
    from: { job: engineering-technician, months: 24 }
    steps:
      - { paidTraining: Study part time for an HND in Manufacturing Engineering, number: 610/1230/0, level: 5, months: 36 }
