title: Tax adviser
names: [Tax advisor, Tax consultant, Chartered tax adviser, Tax accountant, Tax specialist, Tax technician]
field: finance
icon: calculator
soc: 2423
pay: 49850
inDemand: true
checked: 2027-01
about: You work out the tax that people and businesses owe, and help them to plan within the law.
day:
  - Prepare a tax return from a client’s records.
  - Look up how the law treats the sale of a family business.
  - Write a letter that sets out the choices and their cost.
  - Answer HMRC’s questions about an earlier year.
hours: 37 to 42
conditions: [desk, quiet, alone, home]
interests: { making: 1, solving: 4, creating: 1, helping: 3, leading: 4, sorting: 7 }
skills: [tax, apply-regulations, prepare-accounts, analyse-finances, legal-research, spreadsheets, read-complex, give-advice, write-clearly, client-relationships, check-details, professional-ethics]
leadsTo: [accountant, finance-manager, financial-adviser, compliance-officer, civil-servant]
prepare: [bookkeeping, digital-skills]
ways:
  - kind: university
    note: By law, a tax firm must be supervised for money laundering. Firms that deal with HMRC for clients must also register with it.
    steps:
      - { degree: 'Degree in accounting, law or another subject' }
      - { paidTraining: Train in a tax team and pass the ATT and CTA exams, months: 36, link: https://www.tax.org.uk }
  - kind: apprenticeship
    entry: { maths: gcse }
    steps:
      - { apprenticeship: Professional taxation technician, standard: ST1458, level: 4, months: 24, detail: A paid job that includes the exams of the Association of Taxation Technicians (ATT). }
      - { paidTraining: Work in tax and pass the Chartered Tax Adviser (CTA) exams, months: 24, link: https://www.tax.org.uk }
  - kind: graduate
    note: Your degree can be in any subject.
    steps:
      - { paidTraining: Train in a tax team and pass the ATT and CTA exams, months: 36, link: https://www.tax.org.uk }
