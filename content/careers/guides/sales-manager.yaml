title: Sales manager
names: [Business development manager, Account manager, Key account manager, Regional sales manager, Head of sales, Sales director]
field: marketing
icon: trending-up
soc: 3556
pay: 57625
inDemand: true
checked: 2027-01
about: You lead a sales team, or look after a company’s largest customers.
day:
  - Go through each open deal and forecast the month’s sales.
  - Listen to a salesperson’s call and suggest a better question.
  - Meet a major customer to renew their contract.
  - Set targets and share out the sales areas.
hours: 37 to 45
conditions: [varied, team, public, fast, desk, travel, away]
interests: { making: 1, solving: 2, creating: 2, helping: 4, leading: 7, sorting: 4 }
skills: [sell, set-targets, client-relationships, negotiate, forecast, find-customers, write-bids, lead-team, coach, manage-performance, motivate, present]
leadsTo: [marketing-director, operations-manager, marketing-manager, chief-executive]
prepare: [team-leading, customer-service]
ways:
  - kind: workingUp
    from: { job: sales-representative, months: 36 }
    note: You need a record of meeting your targets. Many jobs also need a driving licence.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Business to business sales professional degree, standard: ST0423, level: 6, months: 36 }
      - { work: Look after your own customer accounts, months: 18 }
  - kind: graduate
    steps:
      - { paidTraining: Graduate sales scheme, months: 24 }
      - { work: Look after your own customer accounts, months: 18 }
