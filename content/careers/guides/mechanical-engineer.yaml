title: Mechanical engineer
names: [Engineer, Mechanical design engineer, Design engineer, Automotive engineer, Chartered mechanical engineer, Robotics engineer]
field: engineering
icon: cog
soc: 2122
pay: 51110
inDemand: true
checked: 2027-01
about: You design and test machines and their moving parts.
day:
  - Model a new pump housing on the computer.
  - Calculate whether it will stand the heat and the pressure.
  - Run a trial part on a test rig and study where it cracks.
  - Agree design changes with the people who will make it.
hours: 37 to 40
conditions: [desk, varied, team, quiet]
interests: { making: 6, solving: 7, creating: 3, helping: 1, leading: 2, sorting: 4 }
skills: [engineering-design, mechanical-principles, engineering-calculations, cad, simulate, prototype, choose-materials, read-drawings, physics, advanced-maths, solve-problems, technical-writing, teamwork]
leadsTo: [aerospace-engineer, manufacturing-engineer, project-manager, research-and-development-manager, production-manager]
prepare: [digital-skills]
ways:
  - kind: university
    entry: { maths: gcse, science: true }
    note: Most courses need A level maths, and often physics. A foundation year can fill the gap.
    steps:
      - { degree: Mechanical engineering degree, detail: Choose one that the Institution of Mechanical Engineers accredits. A four-year MEng helps you to become chartered later. }
  - kind: apprenticeship
    entry: { maths: gcse, science: true }
    note: You usually need A level maths or a level 3 in engineering. Many employers take four or five years over it.
    steps:
      - { apprenticeship: Product design and development engineer degree, standard: ST0027, level: 6, months: 42 }
  - kind: workingUp
    from: { job: engineering-technician, months: 12 }
    steps:
      - { paidTraining: 'Study part time for an HNC, then an engineering degree', months: 60, detail: You study about one day a week beside your job. Ask whether your employer will pay the fees. }
