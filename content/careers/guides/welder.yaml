title: Welder
names: [Welder fabricator, Fabricator, MIG welder, TIG welder, Coded welder, Pipe welder, Metal fabricator, Sheet metal worker]
field: engineering
icon: flame
soc: 5213
pay: 35344
checked: 2027-01
about: You join pieces of metal with heat to make frames, tanks and pipes.
day:
  - Read the drawing to see which kind of weld each joint needs.
  - Cut, grind and clamp the pieces in place.
  - Set the current, lower your visor and run the weld.
  - Clean the joint and check it for cracks or holes.
hours: 40 to 46
conditions: [active, routine, noisy, alone, messy, lifting, shifts, uniform]
interests: { making: 7, solving: 2, creating: 2, helping: 1, leading: 1, sorting: 4 }
skills: [weld, shape-metal, read-drawings, choose-materials, assemble, measure, power-tools, fine-handwork, check-quality, fire-safety, work-safely, follow-procedures]
leadsTo: [quality-inspector, maintenance-engineer, vehicle-body-repairer, machinist, engineering-technician]
prepare: [workplace-safety, fire-safety]
usual:
  - { exam: Welder approval test (coding), id: coding, months: 0.25, cost: employer, detail: 'You weld a test piece, which is then examined. Each pass covers certain metals, methods and positions, and must be renewed.' }
ways:
  - kind: apprenticeship
    note: Pipe and plate welding have longer apprenticeships at level 3, and usually pay more.
    steps:
      - { apprenticeship: Welder, standard: ST0349, level: 2, months: 18, includes: [coding] }
  - kind: college
    steps:
      - { course: Fabrication and welding diploma, number: 610/4559/7, level: 2, months: 10 }
      - { paidTraining: Work as a trainee welder, months: 12 }
  - kind: tLevel
    note: Choose the fabrication and welding option.
    steps:
      - { tLevel: 'Engineering, Manufacturing, Processing and Control', number: 610/0971/4 }
      - { paidTraining: Work as a trainee welder, months: 9 }
