title: Research and development manager
names: [R&D manager, Research manager, Product development manager, Innovation manager, Head of research]
field: business
icon: flask
soc: 2161
pay: 55519
inDemand: true
checked: 2027-01
about: You lead the scientists or engineers who create and improve a company’s products.
day:
  - Go over the latest trial results with a project’s lead.
  - Decide which idea gets more money and which must stop.
  - Talk to a patent expert about protecting an invention.
  - Write a funding bid and update the directors.
hours: 37 to 42
conditions: [desk, quiet, varied, team, travel]
interests: { making: 3, solving: 6, creating: 3, helping: 2, leading: 6, sorting: 4 }
skills: [design-experiments, research, prototype, plan-projects, manage-budget, strategy, analyse-data, write-bids, manage-risks, lead-team, weigh-evidence, present]
leadsTo: [operations-manager, chief-executive, management-consultant, university-lecturer, production-manager]
prepare: [team-leading]
ways:
  - kind: university
    entry: { maths: gcse, science: true }
    note: In medicines and some other sciences, most managers also have a PhD.
    steps:
      - { degree: Science or engineering degree }
      - { work: Work in research or product development, months: 48 }
      - { work: Lead research projects and a small team, months: 36 }
  - kind: graduate
    name: Take a PhD first
    note: You need a good degree in a science or engineering.
    steps:
      - { postgraduate: PhD in science or engineering, level: 8, months: 48, detail: Your own research project. Many places pay the fees and a grant to live on. }
      - { work: 'Work as a researcher, then lead a team', months: 60 }
  - kind: apprenticeship
    entry: { maths: gcse, science: true }
    steps:
      - { apprenticeship: Product design and development engineer degree, standard: ST0027, level: 6, months: 42 }
      - { work: Work in research or product development, months: 48 }
      - { work: Lead research projects and a small team, months: 36 }
