title: Massage therapist
names: [Masseur, Masseuse, Sports massage therapist, Holistic therapist, Massage practitioner, Aromatherapist]
field: beauty
icon: body
soc: 3214
pay: { group: 27888 }
checked: 2027-01
about: You use your hands to ease tight muscles and help people to relax.
day:
  - Ask about a client’s health, and whether massage is safe for them.
  - Explain what you will do and get their agreement.
  - Massage for up to an hour, checking that the pressure is right.
  - Write your notes and change the towels.
hours: 25 to 38
conditions: [active, quiet, routine, alone, public, shifts, partTime, selfEmployed]
interests: { making: 5, solving: 2, creating: 2, helping: 6, leading: 3, sorting: 3 }
skills: [hands-on-therapy, anatomy, consult-clients, consent, infection-control, take-bookings, keep-records, reassure, confidentiality, professional-ethics, stamina]
leadsTo: [beauty-therapist, personal-trainer, therapy-assistant, physiotherapist, osteopath]
prepare: [customer-service, first-aid]
ways:
  - kind: college
    note: Some councils, including most in London, require a licence. You also need insurance. Joining the CNHC register is optional.
    steps:
      - { course: Diploma in Massage, number: 603/4092/7, level: 3, months: 10 }
  - kind: shortCourse
    name: Study part time
    note: Choose a regulated qualification with hands-on teaching. Ask your council whether you need a licence.
    steps:
      - { training: Level 3 diploma in body or sports massage, level: 3, months: 8, fee: 1800, age: 18 }
      - self-employment
  - kind: apprenticeship
    steps:
      - { apprenticeship: Wellbeing and holistic therapist, standard: ST0685, level: 3, months: 20 }
