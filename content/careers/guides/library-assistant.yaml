title: Library assistant
names: [Library worker, Library clerk, Information assistant, Learning resources assistant, Library customer assistant]
field: education
icon: library
soc: 4135
pay: 28134
inDemand: true
checked: 2027-01
about: You help people to borrow books, find information and use computers in a library.
day:
  - Put returned books back in order.
  - Sign up a new member and find their reserved book.
  - Help someone to print or fill in an online form.
  - Lead songs and stories for toddlers.
hours: 20 to 37
conditions: [quiet, routine, active, team, public, shifts, partTime]
interests: { making: 2, solving: 2, creating: 2, helping: 5, leading: 2, sorting: 6 }
skills: [answer-enquiries, catalogue-items, sort-items, welcome-people, customer-records, use-computer, support-users, create-displays, lead-activities, take-payments, check-details, patience]
leadsTo: [librarian, museum-assistant, records-clerk, administrator, council-officer]
prepare: [customer-service, digital-skills]
ways:
  - kind: direct
    note: Many posts are part time. Schools and some councils ask for a DBS check.
    entry: { english: 2, maths: 2 }
    steps:
      - { volunteering: 'Help in a library, or serve the public somewhere else' }
  - kind: apprenticeship
    steps:
      - { apprenticeship: 'Library, information and archive services assistant', standard: ST0664, level: 3, months: 18 }
