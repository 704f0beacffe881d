title: Customer service adviser
names: [Customer service, Customer service advisor, Customer service assistant, Customer service representative, Customer support agent, Complaints handler]
field: retail
icon: chatbubbles
soc: 7219
pay: { group: 27848 }
checked: 2027-01
about: You answer customers’ questions and put their problems right.
day:
  - Reply to emails and chat messages about orders.
  - Trace a missing parcel and arrange a replacement.
  - Let an angry customer explain, then say what you can do.
  - Write a note so that they need not explain it again.
hours: 35 to 40
conditions: [desk, routine, team, public, shifts, home, partTime]
interests: { making: 1, solving: 1, creating: 1, helping: 5, leading: 4, sorting: 5 }
skills: [answer-enquiries, handle-complaints, customer-needs, customer-records, advise-products, phone-calls, use-computer, listen, write-clearly, patience, solve-problems]
leadsTo: [call-centre-supervisor, bank-customer-adviser, insurance-claims-handler, administrator, sales-representative, customer-service-manager]
taughtBy: [customer-service]
prepare: [digital-skills, data-protection]
ways:
  - kind: direct
    entry: { english: 1, maths: 1 }
    note: At the interview, you may be asked to act out a talk with a customer.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Customer service practitioner, standard: ST0072, level: 2, months: 12 }
