title: Machinist
names: [CNC machinist, CNC operator, CNC programmer, CNC setter, Precision engineer, Toolmaker, Lathe operator, Turner]
field: engineering
icon: cog
soc: 5221
pay: 35718
inDemand: true
checked: 2027-01
about: You set up machines that cut metal into parts of an exact size.
day:
  - Study a drawing and choose the cutting tools.
  - Clamp the metal and load the program.
  - Cut one part and measure it to a hundredth of a millimetre.
  - Run the batch, changing the tools as they wear.
hours: 38 to 44
conditions: [active, routine, noisy, alone, shifts, uniform]
interests: { making: 7, solving: 4, creating: 1, helping: 1, leading: 1, sorting: 5 }
skills: [machine-parts, cnc, precision-measure, read-drawings, choose-materials, operate-machines, cad, maintain-equipment, check-quality, everyday-maths, check-details, work-safely]
leadsTo: [quality-inspector, engineering-technician, cad-technician, manufacturing-engineer, maintenance-engineer]
prepare: [workplace-safety]
ways:
  - kind: apprenticeship
    steps:
      - { apprenticeship: Machining technician, standard: ST1305, level: 3, months: 42 }
  - kind: college
    steps:
      - { course: Diploma in Machining, number: 601/9034/6, level: 2, months: 10 }
      - { paidTraining: Learn to set and program machines as a trainee, months: 30 }
  - kind: tLevel
    note: Choose the machining and toolmaking option.
    steps:
      - { tLevel: 'Engineering, Manufacturing, Processing and Control', number: 610/0971/4 }
      - { paidTraining: Learn to set and program machines as a trainee, months: 18 }
  - kind: workingUp
    from: { job: production-operative, months: 12 }
    steps:
      - { paidTraining: Learn to set and program machines as a trainee, months: 36 }
