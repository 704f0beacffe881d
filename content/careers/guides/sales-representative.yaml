title: Sales representative
names: [Sales rep, Salesperson, Salesman, Saleswoman, Sales executive, Field sales executive, Business development executive, Account executive]
field: marketing
icon: briefcase
soc: 3552
pay: 37924
inDemand: true
checked: 2027-01
about: You find customers for a company’s products and persuade them to buy.
day:
  - Call and email possible customers to ask for a meeting.
  - Visit one, ask what they need and show the product.
  - Send a quote and agree a discount.
  - Record each contact and see how near you are to your target.
hours: 37 to 45
conditions: [varied, public, alone, fast, travel, home]
interests: { making: 1, solving: 2, creating: 2, helping: 3, leading: 7, sorting: 4 }
skills: [sell, find-customers, customer-needs, advise-products, negotiate, client-relationships, customer-records, write-bids, phone-calls, persuade, present, manage-time]
leadsTo: [sales-manager, recruitment-consultant, estate-agent, marketing-executive, buyer]
prepare: [customer-service, digital-skills]
ways:
  - kind: direct
    name: Join as a trainee
    entry: { english: 1, maths: 1 }
    note: Jobs that visit customers need a driving licence. Be careful of jobs that pay only commission.
    steps:
      - { paidTraining: Learn to sell in a phone or trainee sales job, months: 9 }
  - kind: workingUp
    from: { job: retail-assistant, months: 12 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Sales executive, standard: ST0572, level: 4, months: 18 }
