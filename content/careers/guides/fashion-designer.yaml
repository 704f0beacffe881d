title: Fashion designer
names: [Clothes designer, Clothing designer, Dress designer, Textile designer, Costume designer, Fashion design]
field: creative
icon: shirt
soc: 3422
pay: 36848
checked: 2027-01
about: You design clothes and guide them from a sketch to the finished garment.
day:
  - Study trends and choose fabrics for next season.
  - Sketch a range, by hand and on screen.
  - Write exact measurements for the factory.
  - Fit a sample on a model and mark the changes.
hours: 37 to 45
conditions: [varied, desk, team, fast, travel]
interests: { making: 4, solving: 2, creating: 7, helping: 1, leading: 5, sorting: 3 }
skills: [draw, follow-trends, cut-patterns, sew, choose-materials, design-tools, colour-layout, create-ideas, follow-brief, plan-ranges, manage-suppliers, present]
leadsTo: [buyer, tailor, visual-merchandiser, graphic-designer]
prepare: [digital-skills]
ways:
  - kind: university
    note: There is strong competition. A placement year and a good portfolio matter most.
    steps:
      - { degree: Fashion design degree, detail: You need a portfolio to get a place. Some courses ask for an art foundation year first. }
      - { work: Work as a design assistant, months: 18 }
  - kind: apprenticeship
    note: This trains you to cut patterns. Few people move on to design without a degree.
    uncommon: true
    steps:
      - { apprenticeship: Fashion and textiles pattern cutter, standard: ST0541, level: 3, months: 22 }
      - &collection { portfolio: Design and make a small collection, months: 12 }
      - { work: Work in a design room, months: 24 }
  - kind: college
    name: College, then your own label
    note: You need money to start, and few new labels earn a living.
    uncommon: true
    steps:
      - { course: Level 3 diploma in fashion and textiles, level: 3, months: 22 }
      - *collection
      - self-employment
