title: Furniture maker
names: [Cabinet maker, Cabinetmaker, Woodworker, Bespoke furniture maker, Furniture restorer, Furniture designer maker]
field: manufacturing
icon: hammer
soc: 5442
pay: { from: 23000, to: 32000 }
checked: 2027-01
about: You make tables, chairs and cabinets from wood.
day:
  - Pick out boards for their grain and mark the cuts.
  - Saw and plane them to size on the workshop machines.
  - Cut the joints, try the fit, then glue and clamp them.
  - Sand the piece and rub in oil or spray on lacquer.
hours: 39 to 44
conditions: [active, noisy, alone, messy, lifting, selfEmployed]
interests: { making: 7, solving: 2, creating: 5, helping: 1, leading: 2, sorting: 4 }
skills: [cut-timber, assemble, finish-surfaces, craft, choose-materials, hand-tools, operate-machines, read-drawings, measure, fine-handwork, follow-brief, check-details, work-safely]
leadsTo: [carpenter, interior-designer, cad-technician, quality-inspector, further-education-teacher]
prepare: [workplace-safety]
ways:
  - kind: college
    steps:
      - { course: Diploma in Furniture Making, number: 600/3228/5, level: 2, months: 10 }
      - { paidTraining: Work as a junior maker in a workshop, months: 18 }
  - kind: apprenticeship
    name: Apprenticeship in a craft workshop
    steps:
      - { apprenticeship: Bespoke furniture maker, standard: ST0639, level: 3, months: 24 }
  - kind: apprenticeship
    id: factory
    name: Apprenticeship in a furniture factory
    steps:
      - { apprenticeship: Furniture making operative, standard: ST0982, level: 2, months: 18 }
