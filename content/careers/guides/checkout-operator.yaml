title: Checkout operator
names: [Cashier, Till assistant, Checkout assistant, Till operator, Supermarket cashier, Petrol station cashier]
field: retail
icon: cart
soc: 7112
pay: 24622
inDemand: true
checked: 2027-01
about: You scan people’s shopping and take their payments.
day:
  - Sign in to your till and check that it has change.
  - Scan and weigh shopping while you talk with each customer.
  - Ask for proof of age before you sell alcohol or knives.
  - Clear an error at a self-service till.
hours: 16 to 39
conditions: [routine, noisy, public, fast, shifts, uniform, partTime]
interests: { making: 3, solving: 1, creating: 1, helping: 4, leading: 4, sorting: 6 }
skills: [take-payments, handle-cash, check-age, welcome-people, answer-enquiries, prevent-loss, handle-complaints, pack-goods, everyday-maths, work-at-pace, patience]
leadsTo: [retail-assistant, retail-supervisor, customer-service-adviser, bank-customer-adviser, receptionist]
prepare: [customer-service]
ways:
  - kind: direct
    note: If you are under 18, the law says that a responsible adult must approve each sale of alcohol that you make.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Retailer, standard: ST0327, level: 2, months: 14 }
