title: Vet
names: [Veterinary surgeon, Veterinarian, Animal doctor, Farm vet, Equine vet, Small animal vet]
field: land
icon: paw
soc: 2240
pay: 51058
inDemand: true
checked: 2027-01
about: You find out what is wrong with sick or injured animals, and treat them.
day:
  - Examine one pet after another, and give vaccinations.
  - Read X-rays and blood results, then explain the choices and costs.
  - Operate on a dog that has swallowed a toy.
  - End a very ill animal’s life gently, and comfort its owner.
hours: 40 to 48
conditions: [active, varied, team, public, fast, messy, emotional, shifts, nights, uniform]
interests: { making: 6, solving: 7, creating: 1, helping: 5, leading: 3, sorting: 4 }
skills: [treat-animals, animal-health, diagnose, surgery, anaesthesia, prescribe, handle-animals, anatomy, medical-imaging, biology, make-decisions, explain-clearly, reassure, stay-calm]
leadsTo: [research-scientist, university-lecturer, biologist, policy-adviser]
law: [rcvs]
ways:
  - kind: university
    entry: { english: gcse, maths: gcse, science: true }
    note: You usually need A levels at about AAA, with biology and chemistry. Only some vet schools accept an Access course. Apply by mid-October.
    steps:
      - { volunteering: Get experience at a vet’s and with animals }
      - { degree: Veterinary medicine degree, months: 60, detail: 'A degree approved by the RCVS, with placements in the holidays. A gateway year for lower grades makes it six years.' }
  - kind: graduate
    uncommon: true
    entry: { english: gcse, maths: gcse, science: true }
    note: You need a good degree in a biological science. Graduates cannot usually get a loan for the fees.
    steps:
      - { volunteering: Get experience at a vet’s and with animals }
      - { degree: Accelerated veterinary degree for graduates, months: 48 }
