title: Hairdresser
names: [Hair stylist, Hairstylist, Hair colourist, Salon stylist, Mobile hairdresser, Afro hair stylist]
field: beauty
icon: cut
soc: 6221
pay: { group: 24279 }
checked: 2027-01
about: You cut, colour and style people’s hair.
day:
  - Look at a client’s hair and agree what will suit it.
  - Check their allergy test, then mix and apply a colour.
  - Wash, cut and dry while you chat.
  - Clean your tools and book their next visit.
hours: 35 to 40
conditions: [active, noisy, team, public, shifts, partTime, selfEmployed]
interests: { making: 5, solving: 1, creating: 5, helping: 5, leading: 4, sorting: 3 }
skills: [cut-hair, colour-hair, style-hair, consult-clients, use-chemicals, infection-control, advise-products, follow-trends, take-bookings, fine-handwork, listen, manage-time]
leadsTo: [barber, make-up-artist, beauty-therapist, workplace-assessor, further-education-teacher]
prepare: [customer-service]
ways:
  - kind: apprenticeship
    note: The law does not require a qualification, but salons and insurers expect level 2 or above.
    steps:
      - { apprenticeship: Hairdressing professional, standard: ST0213, level: 2, months: 24 }
  - kind: college
    note: Many students stay a second year for level 3.
    steps:
      - { course: NVQ Diploma in Hairdressing, number: 601/5886/4, level: 2, months: 10 }
      - { paidTraining: Build speed as a junior stylist, months: 12 }
