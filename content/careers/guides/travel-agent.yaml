title: Travel agent
names: [Travel consultant, Travel adviser, Holiday adviser, Business travel consultant, Holiday sales adviser]
field: leisure
icon: earth
soc: 6212
pay: 28746
checked: 2027-01
about: You help people to choose and book holidays and trips.
day:
  - Ask a family where, when and how much they want to spend.
  - Compare flights and hotels, and make the booking.
  - Point out the passport, visa and insurance rules.
  - Rearrange a trip after a flight is cancelled.
hours: 35 to 40
conditions: [desk, team, public, shifts, uniform, home, partTime]
interests: { making: 1, solving: 1, creating: 2, helping: 4, leading: 6, sorting: 5 }
skills: [plan-travel, take-bookings, customer-needs, sell, advise-products, take-payments, customer-records, handle-complaints, phone-calls, check-details, solve-problems]
leadsTo: [cabin-crew, retail-manager, events-manager, sales-representative, customer-service-manager]
prepare: [customer-service, digital-skills]
ways:
  - kind: apprenticeship
    steps:
      - { apprenticeship: Travel consultant, standard: ST0340, level: 3, months: 12 }
  - kind: college
    steps:
      - { course: Diploma in Travel and Tourism, number: 601/6268/5, level: 2, months: 10 }
      - { paidTraining: Train on an agency’s booking systems, months: 3 }
  - kind: workingUp
    from: { job: retail-assistant, months: 12 }
    note: Most jobs have sales targets.
    steps:
      - { paidTraining: Train on an agency’s booking systems, months: 3 }
