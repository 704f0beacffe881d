title: UX designer
names: [User experience designer, UI designer, UX/UI designer, Interaction designer, Web designer, Digital product designer, App designer]
field: digital
icon: color-palette
soc: 2141
pay: 48629
checked: 2027-01
about: You design apps and websites so that people find them easy to use.
day:
  - Watch someone try to pay a bill online, and note where they get stuck.
  - Sketch simpler screens on paper.
  - Make a version that people can tap through, and test it again.
  - Go over the details with the developers who will build it.
hours: 37 to 40
conditions: [desk, quiet, varied, team, home]
interests: { making: 2, solving: 5, creating: 6, helping: 3, leading: 3, sorting: 3 }
skills: [design-interfaces, user-needs, design-tools, colour-layout, typography, build-websites, interview-people, research, agile, create-ideas, present, listen]
leadsTo: [web-developer, business-analyst, graphic-designer, it-project-manager, social-researcher]
prepare: [digital-skills, equality]
ways:
  - kind: university
    steps:
      - { degree: 'Design, computing or psychology degree' }
      - { portfolio: Make a portfolio of tested designs, months: 3 }
  - kind: apprenticeship
    uncommon: true
    note: Only a few large employers offer this.
    steps:
      - { apprenticeship: Digital user experience (UX) professional degree, standard: ST0470, level: 6, months: 48 }
  - kind: graduate
    steps:
      - { postgraduate: Master’s in UX design or human-computer interaction }
  - kind: shortCourse
    name: Bootcamp and a portfolio
    uncommon: true
    note: This works best if you already have experience in design, research or coding.
    steps:
      - { training: UX design bootcamp, months: 4, cost: bootcamp, age: 19 }
      - { portfolio: Design and test real projects for a portfolio, months: 9 }
