title: Nail technician
names: [Nail tech, Nail artist, Manicurist, Nail stylist, Pedicurist]
field: beauty
icon: sparkles
soc: 6222
pay: { group: 24124 }
checked: 2027-01
about: You shape, strengthen and decorate people’s nails.
day:
  - Look at a client’s nails for damage or infection.
  - Remove old gel, then file the nails and tidy their edges.
  - Build extensions and paint a design, keeping gel off the skin.
  - Sterilise your tools and photograph the finished set.
hours: 30 to 40
conditions: [routine, public, messy, shifts, partTime, selfEmployed]
interests: { making: 5, solving: 1, creating: 5, helping: 4, leading: 3, sorting: 3 }
skills: [nail-care, consult-clients, infection-control, use-chemicals, fine-handwork, follow-trends, promote-work, take-bookings, take-payments, check-details, patience]
leadsTo: [beauty-therapist, make-up-artist, shopkeeper, workplace-assessor]
prepare: [customer-service]
ways:
  - kind: college
    note: Some councils, mainly in London, require a licence for nail treatments. They and insurers may not accept a one-day course.
    steps:
      - { course: NVQ Diploma in Nail Services, number: 500/8840/3, level: 2, months: 10 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Nail services technician, standard: ST0635, level: 2, months: 12 }
