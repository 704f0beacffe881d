title: Biologist
names: [Biological scientist, Marine biologist, Microbiologist, Zoologist, Botanist, Geneticist, Life scientist, Biochemist]
field: science
icon: leaf
soc: 2112
pay: { group: 45382 }
inDemand: true
checked: 2027-01
about: You study living things, from cells and bacteria to plants and animals.
day:
  - Plan an experiment to answer one clear question.
  - Grow cells in the laboratory, or collect samples outdoors.
  - Use a microscope or a DNA test to study them.
  - Analyse the results and write up what they show.
hours: 37 to 40
conditions: [quiet, varied, alone, team, desk, uniform]
interests: { making: 5, solving: 7, creating: 2, helping: 2, leading: 2, sorting: 4 }
skills: [biology, lab-techniques, design-experiments, analyse-samples, fieldwork, identify-species, statistics, analyse-data, publish-research, research, write-reports, check-details]
leadsTo: [research-scientist, ecologist, university-lecturer, environmental-consultant, secondary-school-teacher, research-and-development-manager]
prepare: [workplace-safety, digital-skills]
ways:
  - kind: university
    note: You usually need biology at level 3. Jobs with wild or sea animals are scarce. Leading research needs a PhD.
    entry: { maths: gcse, science: true }
    steps:
      - { degree: Degree in biology or a branch of it }
      - { postgraduate: Master’s degree in your branch of biology, detail: Many employers ask for this. Some laboratory jobs accept a first degree. }
  - kind: apprenticeship
    uncommon: true
    note: There are few places. Most are with medicine and biotechnology companies.
    entry: { maths: gcse, science: true }
    steps:
      - { apprenticeship: Scientist degree (biology), standard: ST0626, level: 6, months: 60 }
