title: Laboratory technician
names: [Lab technician, Lab tech, Lab assistant, Laboratory assistant, Science technician, School science technician]
field: science
icon: flask
soc: 3111
pay: 28210
inDemand: true
checked: 2027-01
about: You prepare samples, run tests and keep a laboratory working.
day:
  - Log the samples that have arrived and label them.
  - Weigh chemicals and make up solutions.
  - Run a test by the written method and record the result.
  - Check the instruments and get rid of waste safely.
hours: 37 to 40
conditions: [quiet, routine, active, team, uniform]
interests: { making: 6, solving: 6, creating: 1, helping: 2, leading: 1, sorting: 6 }
skills: [lab-techniques, analyse-samples, calibrate, use-chemicals, chemistry, biology, sterilise, maintain-equipment, control-stock, measure, follow-procedures, check-details, keep-records]
leadsTo: [chemist, biologist, biomedical-scientist, forensic-scientist, food-technologist, quality-inspector]
prepare: [workplace-safety, digital-skills]
ways:
  - kind: apprenticeship
    note: Schools and hospitals ask for a DBS check.
    entry: { science: true }
    steps:
      - { apprenticeship: Laboratory technician, standard: ST0248, level: 3, months: 24 }
  - kind: college
    entry: { science: true }
    steps:
      - { course: Extended Diploma in Applied Science, number: 601/7437/7, level: 3, months: 22 }
  - kind: tLevel
    entry: { science: true }
    steps:
      - { tLevel: Science, number: 610/7439/1 }
  - kind: university
    entry: { science: true }
    steps:
      - { degree: 'Degree in biology, chemistry or another laboratory science' }
