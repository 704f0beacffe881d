title: Theme park attendant
names: [Ride operator, Ride attendant, Ride host, Theme park worker, Attractions assistant, Fairground worker]
field: leisure
icon: happy
soc: 9267
pay: 22294
inDemand: true
checked: 2027-01
about: You run rides and look after visitors at a theme park or attraction.
day:
  - Send the ride round empty and sign its safety checklist.
  - Measure children at the gate, and explain kindly if they are too small.
  - Check every harness before you signal to start.
  - Tell the queue about a delay and tidy your area.
hours: 16 to 40
conditions: [active, routine, noisy, team, public, outdoors, shifts, uniform, partTime]
interests: { making: 4, solving: 1, creating: 1, helping: 4, leading: 3, sorting: 4 }
skills: [welcome-people, operate-machines, check-tickets, manage-crowds, answer-enquiries, emergencies, use-radio, take-payments, follow-procedures, stay-alert, teamwork]
leadsTo: [team-leader, lifeguard, customer-service-adviser, cabin-crew, outdoor-activities-instructor]
prepare: [customer-service, workplace-safety]
ways:
  - kind: direct
    note: Parks hire early in the year, for spring to autumn. You usually have to be 18 to control the larger rides.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Customer service practitioner, standard: ST0072, level: 2, months: 12 }
