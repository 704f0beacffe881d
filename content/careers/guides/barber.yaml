title: Barber
names: [Men’s hairdresser, Gents’ hairdresser, Barber stylist, Mobile barber]
field: beauty
icon: cut
soc: 6221
pay: { group: 24279 }
checked: 2027-01
about: You cut short hair, and shape or shave beards.
day:
  - Ask each customer what length and shape they want.
  - Blend a fade with clippers and finish the top with scissors.
  - Soften a beard with a hot towel and edge it with a razor.
  - Change the blade, disinfect your tools and sweep up.
hours: 37 to 45
conditions: [active, routine, noisy, public, shifts, selfEmployed]
interests: { making: 5, solving: 1, creating: 4, helping: 4, leading: 4, sorting: 3 }
skills: [cut-hair, shave, style-hair, consult-clients, infection-control, follow-trends, advise-products, take-payments, fine-handwork, listen, manage-time]
leadsTo: [hairdresser, shopkeeper, workplace-assessor, further-education-teacher]
prepare: [customer-service]
ways:
  - kind: apprenticeship
    steps:
      - { apprenticeship: Barbering professional, standard: ST1273, level: 2, months: 18 }
  - kind: college
    note: Many barbers rent a chair and work for themselves. Some councils require barbers to register.
    steps:
      - { course: Diploma in Barbering, number: 500/9040/9, level: 2, months: 10 }
      - { paidTraining: Build speed as a junior barber, months: 6 }
  - kind: shortCourse
    name: Private barber school
    note: Check that you will cut real people’s hair and gain a regulated level 2 qualification.
    steps:
      - { course: Intensive barbering diploma, level: 2, months: 3, fee: 4500 }
      - { paidTraining: Build speed as a junior barber, months: 12 }
