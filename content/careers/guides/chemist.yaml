title: Chemist
names: [Chemical scientist, Analytical chemist, Research chemist, Industrial chemist, Formulation chemist, Cosmetic scientist]
field: science
icon: flask
soc: 2111
pay: 39983
checked: 2027-01
about: You find out what substances are made of, and make new ones such as medicines or paints.
day:
  - Assess the risks, then set up a reaction.
  - Purify what you have made.
  - Use instruments to find exactly what is in a sample.
  - Record your method and discuss the results with your team.
hours: 37 to 41
conditions: [quiet, active, team, messy, uniform]
interests: { making: 6, solving: 7, creating: 2, helping: 1, leading: 2, sorting: 5 }
skills: [chemistry, lab-techniques, analyse-samples, design-experiments, use-chemicals, calibrate, quality-systems, analyse-data, assess-risk, solve-problems, write-reports, check-details]
leadsTo: [research-scientist, forensic-scientist, research-and-development-manager, food-technologist, environmental-consultant, secondary-school-teacher]
prepare: [workplace-safety, digital-skills]
ways:
  - kind: university
    note: You need chemistry at level 3. Research jobs often need a PhD. To work in a chemist’s shop, see Pharmacist.
    entry: { maths: gcse, science: true }
    steps:
      - { degree: Chemistry degree, detail: 'Many students add a fourth year, for a master’s degree or a paid year in industry.' }
  - kind: apprenticeship
    entry: { maths: gcse, science: true }
    steps:
      - &degree { apprenticeship: Scientist degree (chemistry), standard: ST0626, level: 6, months: 60 }
  - kind: workingUp
    note: You need an employer who will support your degree.
    from: { job: laboratory-technician, months: 12 }
    steps:
      - *degree
