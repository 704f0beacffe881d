title: Business banking manager
names: [Bank manager, Banker, Relationship manager, Commercial banker, Business banker, Commercial banking manager]
field: finance
icon: business
soc: 3534
pay: { group: 48980 }
inDemand: true
checked: 2027-01
about: You look after a bank’s business customers and arrange their loans.
day:
  - Visit a firm that wants to borrow for a new workshop.
  - Study its accounts to judge whether it can repay.
  - Write the case for the bank’s credit team.
  - Call a customer whose overdraft keeps growing.
hours: 35 to 42
conditions: [desk, varied, public, travel, home]
interests: { making: 1, solving: 3, creating: 1, helping: 3, leading: 6, sorting: 6 }
skills: [assess-credit, analyse-finances, client-relationships, advise-products, find-customers, manage-risks, apply-regulations, spot-fraud, negotiate, write-reports, make-decisions, network]
leadsTo: [financial-analyst, financial-adviser, sales-manager, compliance-officer, operations-manager]
prepare: [bookkeeping, customer-service]
usual: [background-check]
ways:
  - kind: workingUp
    from: { job: bank-customer-adviser, months: 24 }
    steps:
      - { paidTraining: Train in lending as an assistant relationship manager, months: 24 }
  - kind: graduate
    note: Most banks accept any subject.
    steps:
      - { paidTraining: Graduate scheme in commercial banking, months: 24 }
