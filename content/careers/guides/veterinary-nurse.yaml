title: Veterinary nurse
names: [Vet nurse, Registered veterinary nurse, RVN, Animal nurse, Vet tech]
field: land
icon: paw
soc: 3240
pay: 28893
inDemand: true
checked: 2027-01
about: You nurse sick animals and help the vet during operations.
day:
  - Feed the animals that stayed overnight and give their medicines.
  - Take a blood sample and prepare a cat for surgery.
  - Watch its breathing and heart rate while it is under anaesthetic.
  - Clean the instruments, then show an owner how to care for a wound.
hours: 35 to 42
conditions: [active, varied, team, public, messy, emotional, lifting, shifts, nights, uniform]
interests: { making: 6, solving: 5, creating: 1, helping: 5, leading: 2, sorting: 4 }
skills: [animal-health, handle-animals, treat-animals, assist-procedures, give-medicines, take-samples, wound-care, sterilise, feed-animals, infection-control, reassure, keep-records, teamwork]
leadsTo: [vet, zookeeper, further-education-teacher, sales-representative, laboratory-technician]
prepare: [customer-service]
law: [rcvs]
ways:
  - kind: apprenticeship
    entry: { english: 2, maths: 2, science: true, level: 2 }
    note: You need five GCSEs at grade 4 or equal, and a job at an RCVS-approved training practice. Places are hard to find.
    steps:
      - { volunteering: Get work experience at a vet’s }
      - { apprenticeship: Veterinary nurse, standard: ST0343, level: 3, months: 30 }
  - kind: university
    entry: { science: true }
    steps:
      - { volunteering: Get work experience at a vet’s }
      - { degree: Veterinary nursing degree, detail: 'It must be accredited by the RCVS. With placements, it takes three or four years.' }
  - kind: college
    entry: { english: 2, maths: 2, science: true, level: 2 }
    note: You must also complete 1,800 hours in a training practice. An animal care course does not qualify you.
    steps:
      - { volunteering: Get work experience at a vet’s }
      - { course: Diploma in Veterinary Nursing, number: 610/6071/9, level: 3, months: 34 }
