title: Beauty therapist
names: [Beautician, Spa therapist, Facialist, Lash technician, Brow technician, Skin therapist, Lash tech]
field: beauty
icon: sparkles
soc: 6222
pay: { group: 24124 }
checked: 2027-01
about: You give treatments for the face and body, such as facials, waxing and lash care.
day:
  - Set up a clean room with fresh towels.
  - Ask about a client’s skin, allergies and medicines.
  - Give a facial, wax legs or tint eyebrows.
  - Explain how to care for the skin afterwards, and update their record.
hours: 35 to 40
conditions: [active, quiet, public, shifts, uniform, partTime, selfEmployed]
interests: { making: 5, solving: 1, creating: 4, helping: 5, leading: 4, sorting: 3 }
skills: [skin-treatments, consult-clients, nail-care, make-up, infection-control, anatomy, advise-products, take-bookings, customer-records, fine-handwork, reassure, manage-time]
leadsTo: [massage-therapist, nail-technician, make-up-artist, workplace-assessor, retail-manager]
prepare: [customer-service]
ways:
  - kind: college
    note: Some councils, mainly in London, license salons. By law, electrolysis needs council registration. These courses do not cover injections.
    steps:
      - { course: Level 2 Diploma in Beauty Therapy, number: 500/9076/8, level: 2, months: 10 }
      - { course: Level 3 Diploma in Beauty Therapy, number: 601/8423/1, level: 3, months: 10, detail: You can get a junior job with level 2. Spas and most salons ask for level 3. }
  - kind: apprenticeship
    note: This leads to a junior job. A level 3 apprenticeship adds massage and electrical treatments.
    steps:
      - { apprenticeship: Beauty therapist, standard: ST0630, level: 2, months: 15 }
