title: Policy adviser
names: [Policy advisor, Policy officer, Policy analyst, Government adviser, Think tank researcher]
field: law
icon: document-text
soc: 2439
pay: { group: 58341 }
payNote: This includes senior civil servants. Most policy advisers earn less.
checked: 2027-01
about: You study a public problem and advise a government, council or charity on what to do.
day:
  - Read research and figures about a problem.
  - Hear from the people that a change would affect.
  - Set out the choices, costs and risks in a short paper.
  - Brief a minister or director before a meeting.
hours: 37 to 40
conditions: [quiet, varied, desk, team, fast, home]
interests: { making: 1, solving: 6, creating: 3, helping: 3, leading: 6, sorting: 4 }
skills: [develop-policy, research, weigh-evidence, write-reports, stakeholders, analyse-data, read-complex, give-advice, present, persuade, plan-projects, prioritise]
leadsTo: [management-consultant, social-researcher, public-relations-officer, project-manager, chief-executive]
prepare: [digital-skills, equality]
ways:
  - kind: university
    note: Government posts have nationality rules and security checks.
    steps:
      - { degree: 'Degree in politics, economics or another subject' }
      - &assist { work: Work as a policy or research assistant, months: 12 }
  - kind: graduate
    note: Your degree can be in any subject. The Civil Service Fast Stream is another way to start.
    steps:
      - *assist
  - kind: workingUp
    from: { job: civil-servant, months: 24 }
    steps:
      - { work: Work as an executive officer or in policy support, months: 24 }
  - kind: apprenticeship
    note: There are few places. Many go to people who already work for the employer.
    uncommon: true
    steps:
      - { apprenticeship: Policy officer, standard: ST0526, level: 4, months: 18 }
