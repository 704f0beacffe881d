title: Children’s nurse
names: [Paediatric nurse, Child nurse, Kids nurse, Neonatal nurse, Baby nurse]
field: health
icon: bandage
soc: 2236
pay: 41963
checked: 2027-01
about: You nurse babies, children and teenagers who are ill, and support their families.
day:
  - Look for signs of pain in a baby who cannot tell you.
  - Work out a medicine dose from a child’s weight.
  - Use play to explain a test, so that it is less frightening.
  - Teach parents how to use a feeding tube or inhaler at home.
hours: 35 to 40
conditions: [active, varied, noisy, team, public, fast, emotional, shifts, nights, uniform]
interests: { making: 3, solving: 5, creating: 2, helping: 7, leading: 3, sorting: 3 }
skills: [assess-patients, plan-care, give-medicines, vital-signs, child-development, wound-care, infection-control, work-with-families, safeguarding, reassure, adapt-communication, keep-records, stay-calm, teamwork]
leadsTo: [health-visitor, specialist-nurse, nurse-practitioner, health-service-manager]
prepare: [working-with-children, safeguarding]
law: [nmc, dbs-enhanced]
usual: [medical]
ways:
  - kind: university
    note: Places are harder to get than for adult nursing. Experience with children helps.
    entry: { science: true }
    steps:
      - { degree: Children’s nursing degree, cost: health-degree, detail: A degree approved by the NMC. You spend half of it on placements. }
  - kind: apprenticeship
    note: There are few places in children’s nursing. Most go to people who already work for the employer.
    uncommon: true
    steps:
      - { work: Work as a healthcare assistant with children, months: 12 }
      - { apprenticeship: Registered nurse degree (children), standard: ST0781, level: 6, months: 48, age: 18 }
  - kind: graduate
    note: Most courses ask for a related degree, and proof of your hours in care work.
    steps:
      - { work: Gain experience in caring for children, months: 6 }
      - { postgraduate: Shortened children’s nursing degree for graduates, months: 24, cost: health-degree }
