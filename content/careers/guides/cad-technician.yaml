title: CAD technician
names: [Draughtsperson, Draughtsman, Draftsman, CAD designer, CAD operator, Architectural technician, BIM technician, Engineering design technician]
field: construction
icon: desktop
soc: 3120
pay: 35221
inDemand: true
checked: 2027-01
about: You turn designers’ ideas into exact computer drawings that people can build from.
day:
  - Go through an engineer’s rough sketch and ask about missing sizes.
  - Build the part or the building as a 3D model.
  - Check that no pipes, beams or bolts clash.
  - Add measurements and notes, then issue the numbered drawing.
hours: 37 to 42
conditions: [desk, quiet, routine, team, home]
interests: { making: 5, solving: 4, creating: 3, helping: 1, leading: 1, sorting: 6 }
skills: [cad, read-drawings, model-3d, engineering-design, building-methods, choose-materials, measure, everyday-maths, follow-brief, check-details, keep-records, manage-time]
leadsTo: [civil-engineer, mechanical-engineer, estimator, architect, engineering-technician]
prepare: [digital-skills]
ways:
  - kind: apprenticeship
    name: Engineering apprenticeship
    steps:
      - { apprenticeship: Engineering design technician, standard: ST0164, level: 3, months: 42 }
  - kind: apprenticeship
    id: construction-design
    name: Construction apprenticeship
    steps:
      - { apprenticeship: Digital engineering technician, standard: ST0266, level: 3, months: 36 }
  - kind: tLevel
    steps:
      - { tLevel: 'Design, Surveying and Planning for Construction', number: 610/5310/7 }
      - { paidTraining: Work as a junior CAD technician, months: 12 }
  - kind: college
    note: A short software course is rarely enough. Employers also want you to know how things are made.
    steps:
      - { course: Engineering or construction diploma with CAD, level: 3, months: 22 }
      - { paidTraining: Work as a junior CAD technician, months: 12 }
