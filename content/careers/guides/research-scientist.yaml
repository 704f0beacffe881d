title: Research scientist
names: [Scientist, Researcher, Postdoctoral researcher, Postdoc, Research fellow, Medical researcher, Neuroscientist]
field: science
icon: flask
soc: 2162
pay: 44580
inDemand: true
checked: 2027-01
about: You run experiments to discover things that nobody knows yet.
day:
  - Read new papers in your subject.
  - Run an experiment, and change it when it fails.
  - Analyse the results and discuss them with your group.
  - Write a paper, or a bid for research money.
hours: 37 to 45
conditions: [quiet, varied, alone, team, desk]
interests: { making: 5, solving: 7, creating: 3, helping: 2, leading: 3, sorting: 4 }
skills: [design-experiments, research, lab-techniques, analyse-data, statistics, publish-research, write-bids, weigh-evidence, read-complex, solve-problems, present, plan-projects]
leadsTo: [university-lecturer, research-and-development-manager, data-scientist, policy-adviser, secondary-school-teacher]
prepare: [digital-skills, workplace-safety]
ways:
  - kind: university
    note: You usually need a 2:1, and often a master’s year, to start a PhD. First jobs in universities often last only two or three years.
    entry: { maths: gcse, science: true }
    steps:
      - { degree: Science degree with a master’s year, level: 7, months: 48 }
      - &phd { postgraduate: PhD in your subject, level: 8, months: 48, detail: 'Your own research project. Look for a funded place, which pays the fees and living costs.' }
  - kind: graduate
    note: You need a good degree in a related science. Some places also ask for a master’s degree.
    steps:
      - *phd
  - kind: apprenticeship
    note: This leads to research in a company. Universities usually ask for a PhD.
    uncommon: true
    entry: { maths: gcse, science: true }
    steps:
      - { apprenticeship: Scientist degree, standard: ST0626, level: 6, months: 60 }
      - { work: Work in a company’s research team, months: 24 }
