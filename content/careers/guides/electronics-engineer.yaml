title: Electronics engineer
names: [Electronic engineer, Hardware engineer, Embedded systems engineer, Circuit designer, PCB designer, Electronics design engineer]
field: engineering
icon: hardware-chip
soc: 2124
pay: 52518
checked: 2027-01
about: You design the circuits inside phones, cars, medical devices and other products.
day:
  - Draw a circuit and choose its chips from their data sheets.
  - Lay out the tracks on a circuit board.
  - Probe a first version with an oscilloscope to find unwanted noise.
  - Write the code that reads a sensor, and record your test results.
hours: 37 to 42
conditions: [desk, quiet, varied, team]
interests: { making: 6, solving: 7, creating: 3, helping: 1, leading: 2, sorting: 5 }
skills: [design-circuits, electrical-principles, prototype, simulate, control-systems, repair-electronics, write-code, engineering-calculations, cad, find-faults, advanced-maths, technical-writing, solve-problems]
leadsTo: [electrical-engineer, software-developer, aerospace-engineer, research-and-development-manager, project-manager]
prepare: [digital-skills]
ways:
  - kind: university
    entry: { maths: gcse, science: true }
    note: Most courses need A level maths, with physics, electronics or computing.
    steps:
      - { degree: Electronic engineering degree, detail: Choose one that the Institution of Engineering and Technology (IET) accredits. }
  - kind: apprenticeship
    entry: { maths: gcse, science: true }
    note: You usually need A level maths or a level 3 in engineering. Many employers take four or five years over it.
    steps:
      - { apprenticeship: Embedded electronic systems design and development engineer degree, standard: ST0151, level: 6, months: 36 }
  - kind: workingUp
    from: { job: engineering-technician, months: 12 }
    steps:
      - { paidTraining: 'Study part time for an HNC, then an electronics degree', months: 60, detail: You study about one day a week beside your job. Ask whether your employer will pay the fees. }
