title: Museum assistant
names: [Gallery assistant, Museum attendant, Museum guide, Visitor experience assistant, Museum worker, Heritage assistant]
field: creative
icon: library
soc: 6211
pay: { group: 26934 }
inDemand: true
checked: 2027-01
about: You welcome visitors to a museum or gallery, and keep its objects safe.
day:
  - Check the displays for damage before opening.
  - Sell tickets and tell visitors where to start.
  - Watch over a gallery and answer questions about the objects.
  - Give a short tour, or help with a school visit.
hours: 20 to 40
conditions: [quiet, routine, active, team, public, shifts, uniform, partTime]
interests: { making: 2, solving: 3, creating: 3, helping: 5, leading: 3, sorting: 4 }
skills: [guide-visitors, welcome-people, answer-enquiries, care-for-collections, take-payments, lead-activities, create-displays, fire-safety, stay-alert, present, teamwork]
leadsTo: [library-assistant, events-manager, team-leader, teaching-assistant]
prepare: [customer-service, fire-safety]
ways:
  - kind: direct
    note: Many people apply for each job. Work with children needs a DBS check. To become a curator, you usually need a degree.
    entry: { english: 2, maths: 1 }
    steps:
      - { volunteering: Help at a museum or historic place }
  - kind: apprenticeship
    note: There are few places.
    uncommon: true
    steps:
      - { apprenticeship: Cultural learning and participation officer, standard: ST0396, level: 3, months: 15 }
