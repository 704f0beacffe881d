title: Animal care worker
names: [Animal care assistant, Kennel assistant, Kennel worker, Cattery assistant, Animal rescue worker, Animal shelter worker, Dog walker, Pet sitter]
field: land
icon: paw
soc: 6129
pay: { group: 25067 }
checked: 2027-01
about: You feed, clean and exercise animals in kennels, catteries or rescue centres.
day:
  - Scrub out the pens and wash the bedding.
  - Weigh out each animal’s food and note who has not eaten.
  - Walk the dogs and spend quiet time with a nervous one.
  - Talk with a family who want to adopt or board a pet.
hours: 35 to 40
conditions: [active, routine, noisy, outdoors, messy, lifting, emotional, shifts, partTime]
interests: { making: 6, solving: 2, creating: 1, helping: 4, leading: 2, sorting: 3 }
skills: [feed-animals, handle-animals, animal-health, animal-behaviour, groom-animals, keep-clean, infection-control, answer-enquiries, keep-records, patience, teamwork]
leadsTo: [dog-groomer, veterinary-nurse, zookeeper, farm-worker, team-leader]
prepare: [workplace-safety]
ways:
  - kind: direct
    name: Volunteer, then apply
    note: By law, you need a council licence to run your own boarding or dog day care business.
    steps:
      - { volunteering: Volunteer at a rescue centre or kennels, months: 6 }
  - kind: college
    steps:
      - { course: Diploma in Animal Care, number: 500/8356/9, level: 2, months: 10 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Animal care and welfare assistant, standard: ST0397, level: 2, months: 12 }
  - kind: tLevel
    steps:
      - { tLevel: Animal Care and Management, number: 610/4158/0 }
