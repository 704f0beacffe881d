title: Financial adviser
names: [Financial advisor, Independent financial adviser, IFA, Financial planner, Wealth manager, Pensions adviser]
field: finance
icon: trending-up
soc: 2422
pay: { group: 50330 }
inDemand: true
checked: 2027-01
about: You advise people on their pensions, savings and investments.
day:
  - Ask a couple about their income, their hopes and how much risk they can bear.
  - Work out whether they can afford to retire at 60.
  - Compare pensions and funds, including their charges.
  - Write down why your advice suits them.
hours: 35 to 42
conditions: [desk, quiet, public, travel, home, selfEmployed]
interests: { making: 1, solving: 4, creating: 1, helping: 4, leading: 6, sorting: 6 }
skills: [financial-advice, investments, tax, analyse-finances, forecast, customer-needs, apply-regulations, find-customers, client-relationships, explain-clearly, build-trust, professional-ethics]
leadsTo: [mortgage-adviser, financial-analyst, compliance-officer, tax-adviser, business-banking-manager]
prepare: [customer-service, data-protection]
law:
  - { exam: 'Level 4 diploma in financial advice (CII, LIBF or CISI)', id: diploma, level: 4, months: 12, fee: 1800, detail: The Financial Conduct Authority requires an approved qualification of everyone who advises the public on investments., link: https://www.fca.org.uk/firms/training-competence }
  - fca-certification
  - { licence: Statement of Professional Standing, id: standing, detail: 'A professional body confirms each year that you are qualified, keep learning and follow its code.', link: https://www.fca.org.uk/firms/training-competence }
usual: [background-check]
ways:
  - kind: workingUp
    name: Start in an advice firm’s office
    entry: { english: 2, maths: 2 }
    steps:
      - { work: Work as an administrator or paraplanner in an advice firm, months: 18 }
      - diploma
      - { paidTraining: Advise clients under supervision, months: 9 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Paraplanner and financial planner, standard: ST1301, level: 4, months: 24, includes: [diploma] }
      - { paidTraining: Advise clients under supervision, months: 9 }
  - kind: graduate
    note: Your degree can be in any subject. Check whether you must repay the training if you leave.
    steps:
      - { paidTraining: Join a firm’s adviser training scheme, months: 24, includes: [diploma] }
