title: Dog groomer
names: [Pet groomer, Dog stylist, Animal groomer, Dog hairdresser, Cat groomer]
field: land
icon: paw
soc: 6129
pay: { group: 25067 }
checked: 2027-01
about: You wash, clip and style dogs’ coats to keep them clean and comfortable.
day:
  - Agree a style with the owner and check the dog for lumps or fleas.
  - Brush out the knots, then bath and dry the dog.
  - Clip the coat and trim the claws while you keep the dog calm.
  - Sweep up and disinfect the table for the next booking.
hours: 35 to 40
conditions: [active, routine, noisy, public, messy, lifting, shifts, partTime, selfEmployed]
interests: { making: 6, solving: 1, creating: 3, helping: 3, leading: 3, sorting: 3 }
skills: [groom-animals, handle-animals, animal-behaviour, animal-health, fine-handwork, keep-clean, customer-needs, take-bookings, take-payments, patience, manage-time]
leadsTo: [animal-care-worker, veterinary-nurse, shopkeeper, workplace-assessor]
prepare: [customer-service]
ways:
  - kind: workingUp
    name: Start as a salon assistant
    note: Groomers need no licence. Owners and insurers look for a qualification.
    steps:
      - { work: Bath and dry dogs in a grooming salon, months: 6 }
      - { paidTraining: Learn to clip and style as a trainee, months: 9 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Dog groomer, standard: ST0943, level: 2, months: 12 }
  - kind: college
    note: Private schools teach the same courses faster, for several thousand pounds.
    steps:
      - { course: Certificate for Dog Grooming Assistants, number: 603/6287/X, level: 2, months: 6, partTime: true }
      - { course: Diploma in Dog Grooming, number: 603/0353/0, level: 3, months: 10, partTime: true }
