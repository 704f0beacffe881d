title: Credit controller
names: [Debt collector, Collections agent, Credit control clerk, Accounts receivable clerk, Debt recovery officer, Collections adviser]
field: finance
icon: cash
soc: 4121
pay: 28532
inDemand: true
checked: 2027-01
about: You make sure that customers pay what they owe.
day:
  - Run a list of overdue invoices and start with the largest.
  - Phone a customer to find out why they have not paid.
  - Agree a payment plan that they can afford.
  - Check a new customer’s credit record and set their limit.
hours: 35 to 40
conditions: [desk, routine, team, public, home]
interests: { making: 1, solving: 2, creating: 1, helping: 3, leading: 5, sorting: 6 }
skills: [chase-debts, assess-credit, invoices, reconcile, accounting-software, customer-records, phone-calls, negotiate, calm-conflict, everyday-maths, treat-fairly]
leadsTo: [accounting-technician, bookkeeper, team-leader, advice-worker, business-banking-manager]
prepare: [bookkeeping, customer-service, data-protection]
ways:
  - kind: workingUp
    name: Start in accounts
    from: { job: finance-assistant, months: 6 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Credit controller and collector, standard: ST0176, level: 2, months: 12 }
  - kind: direct
    name: Start in customer service
    entry: { english: 2, maths: 2 }
    note: Banks and collection agencies check your credit and criminal records.
    steps:
      - { work: Work with customers by phone, months: 9 }
      - { paidTraining: Train in a collections team, months: 3 }
