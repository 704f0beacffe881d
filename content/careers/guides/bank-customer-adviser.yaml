title: Bank customer adviser
names: [Bank clerk, Bank cashier, Bank teller, Personal banker, Bank worker, Building society adviser, Post office clerk]
field: finance
icon: cash
soc: 4123
pay: 30265
inDemand: true
checked: 2027-01
about: You help people with their bank accounts, in a branch, by phone or online.
day:
  - Check a customer’s identity, then pay in their cash.
  - Ask careful questions about a transfer that may be a scam.
  - Open an account and show someone how to use the app.
  - Count your till and make sure that it balances.
hours: 35 to 38
conditions: [desk, routine, team, public, shifts, uniform, partTime]
interests: { making: 1, solving: 2, creating: 1, helping: 4, leading: 4, sorting: 6 }
skills: [answer-enquiries, handle-cash, check-identity, spot-fraud, advise-products, customer-needs, customer-records, handle-complaints, everyday-maths, confidentiality, follow-procedures, explain-clearly]
leadsTo: [mortgage-adviser, business-banking-manager, financial-adviser, compliance-officer, team-leader]
prepare: [customer-service, data-protection]
usual: [background-check]
ways:
  - kind: direct
    entry: { english: 2, maths: 2 }
    note: Banks check your credit record too. Many branches have closed, so more jobs are by phone or chat.
    steps:
      - { paidTraining: The bank’s training for new advisers, months: 2 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Financial services customer adviser, standard: ST0185, level: 3, months: 18 }
