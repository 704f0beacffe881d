title: Human resources officer
names: [HR officer, HR adviser, HR advisor, HR, Personnel officer, People adviser, Employee relations adviser]
field: business
icon: people
soc: 3571
pay: { group: 35194 }
inDemand: true
checked: 2027-01
about: You advise managers and staff on hiring, fair treatment and problems at work.
day:
  - Help a manager to plan someone’s return after a long illness.
  - Sit on an interview panel and keep the scoring fair.
  - Look into a complaint and take notes at the hearing.
  - Rewrite a policy because the law has changed.
hours: 37 to 40
conditions: [desk, varied, team, emotional, home]
interests: { making: 1, solving: 3, creating: 1, helping: 5, leading: 5, sorting: 5 }
skills: [employment-law, staff-cases, recruit, training-needs, interview-people, give-advice, manage-performance, treat-fairly, confidentiality, calm-conflict, write-clearly, keep-records]
leadsTo: [human-resources-manager, training-officer, recruitment-consultant, careers-adviser, compliance-officer]
prepare: [equality, data-protection]
ways:
  - kind: workingUp
    from: { job: human-resources-assistant, months: 12 }
    note: The law does not require a CIPD qualification, but most adverts ask for one.
    steps:
      - { training: CIPD Associate Diploma in People Management, number: 603/5959/6, level: 5, months: 14, fee: 2500, detail: 'You study part time, beside your job. Many employers pay.', link: https://www.cipd.org }
  - kind: apprenticeship
    steps:
      - { apprenticeship: HR support, standard: ST0239, level: 3, months: 18 }
      - { apprenticeship: People professional, standard: ST0238, level: 5, months: 22 }
  - kind: university
    steps:
      - { degree: Human resource management degree, detail: Choose one that the CIPD accredits. }
      - { paidTraining: Work as an HR graduate or assistant, months: 12 }
  - kind: graduate
    note: Your degree can be in any subject.
    steps:
      - { paidTraining: 'HR graduate scheme, with CIPD study', months: 24 }
