title: Sales administrator
names: [Sales admin, Sales support administrator, Order processor, Sales coordinator, Sales order clerk, Sales office clerk]
field: marketing
icon: document-text
soc: 4151
pay: 28745
checked: 2027-01
about: You turn a sales team’s deals into correct orders, deliveries and invoices.
day:
  - Enter a new order and check its prices against the quote.
  - Ask the warehouse whether the goods are in stock.
  - Tell a customer that their delivery date has changed.
  - Raise invoices and total the week’s sales.
hours: 35 to 40
conditions: [desk, routine, team, public, partTime]
interests: { making: 1, solving: 1, creating: 1, helping: 3, leading: 4, sorting: 7 }
skills: [process-forms, customer-records, invoices, enter-data, answer-enquiries, control-stock, spreadsheets, phone-calls, check-details, prioritise, teamwork]
leadsTo: [sales-representative, office-manager, buyer, credit-controller, marketing-executive]
prepare: [digital-skills, customer-service]
ways:
  - kind: direct
    entry: { english: 2, maths: 2 }
    note: Work in a shop, a call centre or an office helps.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Business administrator, standard: ST0070, level: 3, months: 18 }
  - kind: college
    steps:
      - { course: Diploma in Business Administration, number: 601/3405/7, level: 2, months: 10 }
