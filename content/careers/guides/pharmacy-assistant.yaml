title: Pharmacy assistant
names: [Dispensing assistant, Pharmacy dispenser, Dispenser, Medicines counter assistant, Chemist’s assistant, Pharmacy support worker]
field: health
icon: storefront
soc: 7114
pay: { group: 23783 }
checked: 2027-01
about: You serve customers and put prescriptions together, supervised by a pharmacist.
day:
  - Pick medicines from the shelves and print their labels.
  - Check a customer’s name and address before you hand over a prescription.
  - Ask set questions before you sell a painkiller.
  - Put away a delivery and remove stock that is out of date.
hours: 36 to 40
conditions: [routine, active, team, public, fast, shifts, uniform, partTime]
interests: { making: 3, solving: 2, creating: 1, helping: 5, leading: 3, sorting: 6 }
skills: [dispense, advise-products, control-stock, take-payments, check-identity, customer-records, answer-enquiries, check-details, follow-procedures, confidentiality, everyday-maths, teamwork]
leadsTo: [pharmacy-technician, optical-assistant, healthcare-assistant, retail-supervisor]
prepare: [customer-service, data-protection]
ways:
  - kind: direct
    note: Hospitals and some shops ask for a DBS check.
    entry: { english: 1, maths: 1 }
    steps:
      - { paidTraining: Pharmacy support staff course at work, level: 2, months: 6, detail: The pharmacy regulator requires this training. Your employer must enrol you within three months of starting., link: https://www.pharmacyregulation.org }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Pharmacy services assistant, standard: ST0299, level: 2, months: 12 }
