title: Social researcher
names: [Social scientist, Research officer, Sociologist, Criminologist, Government social researcher]
field: science
icon: people
soc: 2115
pay: 39899
checked: 2027-01
about: You study how people live and what they think, so that services and policies can improve.
day:
  - Write and test the questions for a survey.
  - Interview people, or lead a group discussion.
  - Look for patterns in their answers.
  - Report whether a scheme has helped the people that it was for.
hours: 35 to 40
conditions: [quiet, desk, varied, team, home, travel]
interests: { making: 1, solving: 7, creating: 3, helping: 4, leading: 3, sorting: 5 }
skills: [run-surveys, research, interview-people, analyse-data, statistics, present-data, publish-research, protect-data, weigh-evidence, write-reports, plan-projects, listen]
leadsTo: [policy-adviser, data-analyst, statistician, university-lecturer, ux-designer]
prepare: [data-protection, digital-skills]
ways:
  - kind: university
    note: Choose a course with plenty of research methods. Research with children needs a DBS check.
    steps:
      - { degree: 'Degree in sociology, psychology or another social science' }
  - kind: graduate
    steps:
      - { postgraduate: Master’s degree in social research methods }
  - kind: apprenticeship
    note: There are very few places.
    uncommon: true
    steps:
      - { apprenticeship: Social researcher degree, standard: ST1341, level: 6, months: 42 }
