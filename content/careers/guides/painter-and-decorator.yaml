title: Painter and decorator
names: [Decorator, House painter, Painter decorator, Wallpaperer, Industrial painter]
field: construction
icon: brush
soc: 5323
pay: 32763
checked: 2027-01
about: You prepare walls and woodwork, then paint or paper them.
day:
  - Move the furniture and lay dust sheets.
  - Strip old paper, fill cracks and sand them flat.
  - Paint the edges with a brush and the walls with a roller.
  - Hang wallpaper so that its pattern lines up.
hours: 37 to 42
conditions: [active, quiet, routine, alone, messy, heights, travel, selfEmployed]
interests: { making: 7, solving: 1, creating: 3, helping: 2, leading: 2, sorting: 3 }
skills: [paint, prepare-surfaces, finish-surfaces, spray-paint, estimate-quantities, measure, use-chemicals, work-at-height, site-safety, quote-jobs, customer-needs, check-details, work-alone]
leadsTo: [handyperson, plasterer, construction-supervisor, interior-designer, estimator]
prepare: [site-safety]
usual: [cscs-card]
ways:
  - kind: apprenticeship
    steps:
      - { apprenticeship: Painter and decorator, standard: ST0295, level: 2, months: 24, includes: [cscs-card] }
  - kind: college
    note: You do not need a CSCS card if you only work in people’s homes.
    steps:
      - { course: Diploma in Painting and Decorating, number: 600/8584/8, level: 2, months: 10 }
      - cscs-card
      - { paidTraining: Work as a trainee decorator and gain the level 2 NVQ, months: 12 }
  - kind: workingUp
    name: Start as a decorator’s mate
    steps:
      - cscs-card
      - { work: Work as a decorator’s mate, months: 9 }
      - { paidTraining: Work as a trainee decorator and gain the level 2 NVQ, months: 21 }
