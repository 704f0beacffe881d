title: Zookeeper
names: [Zoo keeper, Animal keeper, Aquarist, Safari park keeper, Zoo worker]
field: land
icon: paw
soc: 6129
pay: { group: 25067 }
checked: 2027-01
about: You care for wild animals in a zoo, safari park or aquarium.
day:
  - Count the animals and check every lock and fence.
  - Clean the enclosures, which takes much of the morning.
  - Chop and weigh food, then hide it for the animals to find.
  - Give a talk to visitors and record any change in behaviour.
hours: 37 to 42
conditions: [active, routine, team, public, outdoors, messy, lifting, shifts, uniform]
interests: { making: 7, solving: 4, creating: 1, helping: 3, leading: 2, sorting: 3 }
skills: [feed-animals, animal-behaviour, animal-health, handle-animals, identify-species, manage-habitats, guide-visitors, keep-clean, follow-procedures, keep-records, stay-alert, stamina]
leadsTo: [veterinary-nurse, countryside-ranger, ecologist, animal-care-worker, biologist]
prepare: [workplace-safety]
age: { usual: 18 }
ways:
  - kind: college
    note: Many people apply for each job, so hands-on experience matters. Some zoos ask for a DBS check and a driving licence.
    steps:
      - { course: National Extended Diploma in Animal Management, number: 603/3043/0, level: 3, months: 22 }
      - { volunteering: Volunteer at a zoo or wildlife park, months: 6, age: 18 }
      - { paidTraining: Work as a trainee keeper, months: 12 }
  - kind: university
    steps:
      - { degree: Zoology or animal management degree }
      - { volunteering: Volunteer at a zoo or wildlife park, months: 6, age: 18 }
      - { paidTraining: Work as a trainee keeper, months: 12 }
  - kind: apprenticeship
    uncommon: true
    note: There are very few places.
    steps:
      - { volunteering: Volunteer with animals, months: 6 }
      - { apprenticeship: Keeper and aquarist, standard: ST0789, level: 3, months: 24 }
  - kind: tLevel
    steps:
      - { tLevel: Animal Care and Management, number: 610/4158/0 }
      - { volunteering: Volunteer at a zoo or wildlife park, months: 6, age: 18 }
      - { paidTraining: Work as a trainee keeper, months: 12 }
