title: Quantity surveyor
names: [QS, Cost consultant, Construction cost manager, Chartered quantity surveyor]
field: construction
icon: calculator
soc: 2453
pay: 52537
inDemand: true
checked: 2027-01
about: You work out what a building project should cost, and control the money as it is built.
day:
  - Measure the amounts of brick, steel and concrete from drawings.
  - Compare the prices that three roofing firms have sent.
  - Walk the site to value the work done this month.
  - Agree payments and forecast the final bill.
hours: 37 to 40
conditions: [desk, varied, team, travel, home]
interests: { making: 3, solving: 4, creating: 1, helping: 1, leading: 5, sorting: 7 }
skills: [estimate-costs, manage-contracts, estimate-quantities, read-drawings, building-methods, procure, manage-budget, forecast, spreadsheets, negotiate, check-details, write-reports]
leadsTo: [construction-project-manager, estimator, building-surveyor, project-manager, buyer]
prepare: [site-safety, digital-skills]
usual: [cscs-card]
ways:
  - kind: university
    note: You start as an assistant or graduate surveyor. Chartered status is optional, and takes about two more years at work.
    steps:
      - { degree: Quantity surveying degree, detail: Choose one that the Royal Institution of Chartered Surveyors (RICS) accredits. }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Chartered surveyor degree, standard: ST0331, level: 6, months: 60, includes: [cscs-card], detail: A paid job with a part-time degree. Choose the quantity surveying option. It ends with the RICS assessment for chartered status. }
  - kind: graduate
    note: Your first degree can be in any subject. Some employers pay for you to study while you work.
    steps:
      - { postgraduate: RICS-accredited master’s in quantity surveying }
