title: Graphic designer
names: [Graphic artist, Logo designer, Brand designer, Visual designer, Digital designer, Artworker, Graphic design]
field: creative
icon: color-palette
soc: 2142
pay: { group: 32510 }
checked: 2027-01
about: You design logos, packaging, adverts and pages that get a message across.
day:
  - Ask a client who the design is for and what it must say.
  - Sketch several ideas, then build the best on screen.
  - Change the type and colours after feedback.
  - Prepare the final files for print or the web.
hours: 37 to 40
conditions: [quiet, varied, desk, team, home, selfEmployed]
interests: { making: 3, solving: 2, creating: 7, helping: 2, leading: 4, sorting: 3 }
skills: [design-tools, colour-layout, typography, follow-brief, prepare-artwork, create-ideas, draw, manage-brand, follow-trends, present, check-details, manage-time]
leadsTo: [ux-designer, animator, content-creator, marketing-executive, artist, web-developer]
prepare: [digital-skills]
ways:
  - kind: university
    note: Courses and employers both choose by your portfolio.
    steps:
      - { degree: Graphic design degree }
      - { portfolio: Finish a portfolio of your best designs, months: 2 }
  - kind: college
    note: You will compete with graduates, so your portfolio must be strong.
    steps:
      - { course: 'Extended Diploma in Art, Design and Communication', number: 603/5303/X, level: 3, months: 22 }
      - { portfolio: Design for real clients and build a portfolio }
      - { work: Work as a junior artworker or design assistant, months: 18 }
  - kind: apprenticeship
    note: There are few places.
    uncommon: true
    steps:
      - { apprenticeship: Creative digital design professional, standard: ST0625, level: 6, months: 36 }
