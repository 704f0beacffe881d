title: Estimator
names: [Construction estimator, Cost estimator, Cost engineer, Cost planner, Building estimator]
field: construction
icon: calculator
soc: 3541
pay: { group: 39634 }
inDemand: true
checked: 2027-01
about: You work out the price that a firm should ask for a job before it bids.
day:
  - Read the drawings and list everything that the job needs.
  - Ask suppliers for prices and chase the late ones.
  - Add up labour, materials, machines and profit in a spreadsheet.
  - Explain the risks to a director before the bid is due.
hours: 37 to 40
conditions: [desk, quiet, routine, fast, home]
interests: { making: 3, solving: 4, creating: 1, helping: 1, leading: 4, sorting: 7 }
skills: [estimate-costs, estimate-quantities, read-drawings, building-methods, write-bids, manage-suppliers, manage-risks, spreadsheets, everyday-maths, check-details, negotiate, manage-time]
leadsTo: [quantity-surveyor, buyer, construction-project-manager, project-manager]
prepare: [digital-skills]
ways:
  - kind: apprenticeship
    note: You will need a CSCS card if you visit building sites.
    steps:
      - { apprenticeship: Construction support technician, standard: ST0960, level: 3, months: 24 }
      - { paidTraining: Work as an assistant estimator, months: 12 }
  - kind: university
    steps:
      - { degree: Quantity surveying or construction degree }
  - kind: workingUp
    name: Move across from a trade
    from: { job: carpenter, months: 36 }
    note: Carpentry is one example. Firms in every trade train their skilled workers to price jobs.
    steps:
      - { paidTraining: Train as an estimator and gain the level 3 NVQ, number: 610/5371/5, level: 3, months: 12 }
  - kind: tLevel
    steps:
      - { tLevel: 'Design, Surveying and Planning for Construction', number: 610/5310/7 }
      - { paidTraining: Work as an assistant estimator, months: 18 }
