title: Council officer
names: [Local government officer, Council worker, Council administrator, Local authority officer, Council tax officer, Revenues and benefits officer]
field: law
icon: business
soc: 4112
pay: 30886
checked: 2027-01
about: You help to run a council’s services, such as council tax, licences or school places.
day:
  - Check a resident’s application for a permit or discount.
  - Explain a bill or decision on the phone.
  - Pass a reported problem to the right team, and follow it up.
  - Prepare figures for a meeting of councillors.
hours: 35 to 37
conditions: [routine, desk, team, public, home, partTime]
interests: { making: 1, solving: 2, creating: 1, helping: 4, leading: 4, sorting: 7 }
skills: [process-forms, decide-applications, answer-enquiries, apply-regulations, benefits-housing, handle-complaints, enter-data, take-minutes, spreadsheets, protect-data, write-clearly, treat-fairly]
leadsTo: [housing-officer, policy-adviser, civil-servant, trading-standards-officer, team-leader, town-planner]
prepare: [customer-service, digital-skills, data-protection]
usual: [background-check]
ways:
  - kind: workingUp
    name: Apply with some work experience
    note: Some posts need a DBS check.
    entry: { english: 2, maths: 2 }
    steps:
      - { work: Work in an office or in customer service, months: 6 }
      - apply-for-jobs
      - background-check
  - kind: apprenticeship
    steps:
      - { apprenticeship: Public service operational delivery officer, standard: ST0314, level: 3, months: 12 }
  - kind: graduate
    note: This trains future managers. There is strong competition.
    uncommon: true
    steps:
      - { paidTraining: Local government graduate programme, months: 24, link: https://www.local.gov.uk }
