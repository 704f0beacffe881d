title: Cabin crew
names: [Flight attendant, Air hostess, Air steward, Air stewardess, Air host, Air cabin crew]
field: leisure
icon: airplane
soc: 6213
pay: 28738
checked: 2027-01
about: You keep passengers safe and comfortable on a flight.
day:
  - Answer safety questions at the crew briefing.
  - Check the emergency equipment and welcome people aboard.
  - Show the safety routine, then serve food and drinks.
  - Care for a passenger who feels ill, and secure the cabin for landing.
hours: 30 to 40
conditions: [active, noisy, team, public, fast, shifts, nights, travel, away, uniform]
interests: { making: 3, solving: 1, creating: 1, helping: 6, leading: 4, sorting: 4 }
skills: [passenger-care, emergencies, first-aid, fire-safety, welcome-people, serve-drinks, check-tickets, sell, calm-conflict, follow-procedures, stay-calm, teamwork]
leadsTo: [train-conductor, travel-agent, training-officer, customer-service-manager, hotel-manager]
prepare: [customer-service, first-aid]
age: { law: 18 }
law:
  - { check: Cabin crew medical assessment, id: crew-medical, months: 0.25, detail: 'A check of your sight, hearing and general health. Some airlines ask you to pay.', link: https://www.caa.co.uk }
  - { check: Aviation security background check, id: crew-check, detail: It covers your criminal record and five years of work and study. Some convictions rule you out., link: https://www.caa.co.uk }
  - { licence: Cabin crew attestation, id: attestation, months: 0.25, cost: employer, detail: The certificate that shows you passed the safety training and its exam., link: https://www.caa.co.uk }
ways:
  - kind: direct
    entry: { english: 2, maths: 2 }
    note: Airlines want a valid passport and a swim of at least 25 metres. They also have rules on height or reach.
    steps:
      - { work: Work with customers, months: 6 }
      - { paidTraining: The airline’s cabin crew course, months: 1.5, includes: [attestation, crew-medical, crew-check], detail: 'You apply to an airline and pass its assessment day. It then trains you in safety, first aid and service.' }
  - kind: apprenticeship
    note: You need a valid passport, and must pass the airline’s swimming and reach tests.
    steps:
      - { apprenticeship: Cabin crew, standard: ST0558, level: 3, months: 12, includes: [attestation] }
