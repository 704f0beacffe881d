title: Mortgage adviser
names: [Mortgage advisor, Mortgage broker, Mortgage consultant, Mortgage and protection adviser]
field: finance
icon: home
soc: 2422
pay: { from: 27000, to: 70000 }
inDemand: true
checked: 2027-01
about: You help people to choose and apply for a loan to buy a home.
day:
  - Go through a first-time buyer’s payslips and spending.
  - Work out what they can safely borrow.
  - Compare lenders and explain fixed and variable rates.
  - Send the application, then chase the lender for its offer.
hours: 36 to 42
conditions: [desk, quiet, public, shifts, home, selfEmployed]
interests: { making: 1, solving: 3, creating: 1, helping: 4, leading: 6, sorting: 6 }
skills: [financial-advice, assess-credit, customer-needs, apply-regulations, check-identity, spot-fraud, process-forms, sell, everyday-maths, explain-clearly, client-relationships, keep-records]
leadsTo: [financial-adviser, business-banking-manager, compliance-officer, insurance-broker, estate-agent]
prepare: [customer-service, data-protection]
law:
  - { exam: CeMAP or the CII Certificate in Mortgage Advice, id: cemap, level: 3, months: 6, fee: 800, detail: The Financial Conduct Authority requires an approved level 3 qualification before you advise without supervision., link: https://www.fca.org.uk/firms/training-competence }
  - fca-certification
usual: [background-check]
ways:
  - kind: workingUp
    from: { job: bank-customer-adviser, months: 12 }
    note: Firms check your credit record. Serious unpaid debts can stop you.
    steps:
      - cemap
      - { paidTraining: Advise customers under supervision, months: 6 }
  - kind: shortCourse
    name: Pass the exams first
    entry: { english: 2, maths: 2 }
    note: Some trainee jobs pay only commission. Ask before you accept.
    steps:
      - cemap
      - { paidTraining: Advise customers under supervision, months: 9, age: 18 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Mortgage adviser, standard: ST0182, level: 3, months: 12, includes: [cemap] }
