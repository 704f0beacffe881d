title: Optical assistant
names: [Optician’s assistant, Optical adviser, Optical consultant, Optical receptionist]
field: health
icon: eye
soc: 7114
pay: { group: 23783 }
checked: 2027-01
about: You welcome customers at an optician’s and help them to choose glasses.
day:
  - Book eye tests and update customers’ details.
  - Use a machine to photograph the eye before a test.
  - Help someone to choose frames, and explain the prices.
  - Hand over new glasses and tighten loose ones.
hours: 35 to 40
conditions: [routine, active, team, public, shifts, uniform, partTime]
interests: { making: 3, solving: 2, creating: 2, helping: 5, leading: 5, sorting: 5 }
skills: [fit-glasses, advise-products, customer-needs, take-bookings, welcome-people, medical-equipment, take-payments, customer-records, sell, measure, check-details, confidentiality]
leadsTo: [dispensing-optician, retail-supervisor, pharmacy-assistant, audiologist, optometrist]
prepare: [customer-service, data-protection]
ways:
  - kind: direct
    note: Experience of serving customers helps.
    entry: { english: 1, maths: 1 }
    steps:
      - { paidTraining: Train in the practice, months: 3 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Optical assistant, standard: ST1377, level: 3, months: 18 }
