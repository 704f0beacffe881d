title: Receptionist
names: [Front desk assistant, Hotel receptionist, GP receptionist, Medical receptionist, Dental receptionist, Doctor’s receptionist, Reception assistant]
field: business
icon: call
soc: 4216
pay: 24678
inDemand: true
checked: 2027-01
about: You welcome visitors, answer the phone and make bookings at a front desk.
day:
  - Greet each person, sign them in and say where to wait.
  - Answer calls and put them through or take a message.
  - Book, move and cancel appointments or rooms.
  - Help someone who is upset about a long wait.
hours: 35 to 40
conditions: [desk, routine, public, fast, shifts, uniform, partTime]
interests: { making: 2, solving: 1, creating: 1, helping: 5, leading: 4, sorting: 6 }
skills: [welcome-people, phone-calls, take-bookings, answer-enquiries, customer-records, manage-diaries, take-payments, handle-post, use-computer, handle-complaints, confidentiality, stay-calm]
leadsTo: [administrator, medical-secretary, personal-assistant, customer-service-adviser, office-manager, hotel-manager]
prepare: [customer-service, digital-skills, data-protection]
ways:
  - kind: direct
    entry: { english: 1, maths: 1 }
    note: Any work with customers helps. Schools and some surgeries ask for a DBS check.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Customer service practitioner, standard: ST0072, level: 2, months: 12 }
  - kind: college
    steps:
      - { course: Diploma in Business Administration, number: 601/3405/7, level: 2, months: 10 }
