title: Train conductor
names: [Train guard, Conductor, Ticket inspector, Train manager, On-board supervisor, Train crew]
field: transport
icon: train
soc: 6214
pay: { group: 46062 }
inDemand: true
checked: 2027-01
about: You look after the safety, tickets and questions of passengers on a train.
day:
  - Check that the platform is clear, close the doors and signal to the driver.
  - Walk through the train, checking and selling tickets.
  - Put down a ramp for a wheelchair user.
  - Announce a delay and help people to find another connection.
hours: 35 to 43
conditions: [active, routine, noisy, alone, public, shifts, travel, uniform]
interests: { making: 3, solving: 1, creating: 1, helping: 5, leading: 4, sorting: 5 }
skills: [passenger-care, check-tickets, rail-rules, take-payments, answer-enquiries, emergencies, use-radio, calm-conflict, follow-procedures, stay-alert, stay-calm]
leadsTo: [train-driver, team-leader, customer-service-manager, cabin-crew]
prepare: [customer-service, first-aid]
age: { usual: 18 }
usual: [medical, background-check]
ways:
  - kind: direct
    entry: { english: 2, maths: 2 }
    note: Many people apply. You take aptitude tests and a drug and alcohol test, and must live near the depot.
    steps:
      - { work: 'Work with customers, at a station or elsewhere', months: 12 }
      - { application: Pass a train company’s selection, age: 18 }
      - medical
      - background-check
      - { paidTraining: Learn the rules and routes as a trainee conductor, months: 4 }
  - kind: apprenticeship
    note: Many places are for station staff. Check that this one trains you as a conductor.
    uncommon: true
    steps:
      - { apprenticeship: Passenger transport operative, standard: ST0339, level: 2, months: 12 }
