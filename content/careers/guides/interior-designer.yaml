title: Interior designer
names: [Interior decorator, Interior stylist, Home designer, Interior design consultant, Interior design]
field: creative
icon: home
soc: 3421
pay: 36485
checked: 2027-01
about: You plan how the rooms in homes, shops and offices will look and work.
day:
  - Measure a space and ask how the client wants to use it.
  - Draw layouts and 3D views on a computer.
  - Choose colours, lights and furniture within a budget.
  - Visit the site to check the fitters’ work.
hours: 37 to 42
conditions: [varied, desk, public, travel, home, selfEmployed]
interests: { making: 4, solving: 2, creating: 7, helping: 3, leading: 5, sorting: 3 }
skills: [colour-layout, cad, follow-brief, choose-materials, model-3d, draw, measure, building-regulations, estimate-costs, manage-suppliers, follow-trends, present, client-relationships]
leadsTo: [visual-merchandiser, cad-technician, architect, project-manager]
prepare: [digital-skills, customer-service]
ways:
  - kind: university
    note: The law requires no qualification, but most design studios ask for a degree and a portfolio.
    steps:
      - { degree: Degree in interior design or interior architecture }
  - kind: college
    note: This leads mostly to work on homes and in showrooms.
    steps:
      - { course: Diploma in Professional Interior Design, number: 610/1068/6, level: 3, months: 10 }
      - &rooms { portfolio: Design real rooms for a portfolio }
      - &assist { work: Work as a design assistant or in a showroom, months: 24 }
  - kind: tLevel
    steps:
      - { tLevel: Craft and Design, number: 610/4091/5 }
      - *rooms
      - *assist
