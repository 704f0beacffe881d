title: Insurance broker
names: [Insurance agent, Insurance adviser, Insurance account handler, Commercial insurance broker, Insurance account executive]
field: finance
icon: shield-checkmark
soc: 3531
pay: { group: 56689 }
payNote: This includes brokers of shares and shipping. Most insurance brokers earn less.
inDemand: true
checked: 2027-01
about: You find the right insurance for people and businesses, at a fair price.
day:
  - Visit a business and list what could go wrong for it.
  - Describe the risk to several insurers and bargain over their quotes.
  - Explain what each policy leaves out.
  - Call clients whose cover ends next month.
hours: 35 to 42
conditions: [desk, varied, team, public, fast, travel]
interests: { making: 1, solving: 3, creating: 1, helping: 3, leading: 6, sorting: 6 }
skills: [customer-needs, advise-products, price-risk, negotiate, find-customers, sell, handle-claims, apply-regulations, read-complex, client-relationships, explain-clearly, keep-records]
leadsTo: [sales-manager, financial-adviser, mortgage-adviser, compliance-officer, business-banking-manager]
prepare: [customer-service, data-protection]
usual: [background-check]
ways:
  - kind: apprenticeship
    steps:
      - { apprenticeship: Insurance practitioner, standard: ST0240, level: 3, months: 12 }
      - { paidTraining: Look after clients as a junior broker, months: 12 }
  - kind: workingUp
    from: { job: insurance-claims-handler, months: 12 }
    note: By law, your firm must be authorised under FCA rules, and you must do 15 hours of training each year.
    steps:
      - { paidTraining: Train as a broker and gain the CII Certificate in Insurance, number: 600/0496/4, level: 3, months: 12 }
  - kind: graduate
    note: Your degree can be in any subject.
    steps:
      - { paidTraining: 'Graduate broking scheme, with CII exams', months: 24 }
