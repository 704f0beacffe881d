title: Learning disability support worker
names: [Support worker, Disability support worker, Autism support worker, Supported living worker, Learning disability carer]
field: care
icon: people
soc: 6135
pay: { group: 27468 }
inDemand: true
checked: 2027-01
about: You support adults with a learning disability, or autistic adults, to live as they choose.
day:
  - Plan the day with someone, using pictures or signs.
  - Support them to cook, wash and take medicines.
  - Go with them by bus to college, work or a club.
  - Notice what upsets them, and record what helps.
hours: 35 to 40
conditions: [active, team, public, emotional, travel, shifts, nights, partTime]
interests: { making: 3, solving: 2, creating: 2, helping: 7, leading: 2, sorting: 3 }
skills: [disability-support, support-independence, person-centred, adapt-communication, personal-care, support-medicines, lead-activities, advocate, consent, safeguarding, calm-conflict, patience, keep-records]
leadsTo: [senior-care-worker, mental-health-support-worker, special-needs-teaching-assistant, nursing-associate, social-worker]
prepare: [adult-care, safeguarding, equality]
age: { usual: 18 }
law: [dbs-enhanced]
ways:
  - kind: direct
    note: Some shifts include sleeping at the person’s home. Some jobs need a driver.
    steps:
      - { paidTraining: Induction and the Care Certificate, months: 3, detail: 'It includes training on learning disability and autism, which care services must give by law.', link: https://www.skillsforcare.org.uk }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Adult care worker, standard: ST0005, level: 2, months: 12 }
