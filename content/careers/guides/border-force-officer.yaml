title: Border Force officer
names: [Border officer, Customs officer, Immigration officer, Border control officer, Passport control officer, Border guard]
field: protection
icon: airplane
soc: 3319
pay: { group: 44007 }
payNote: This includes security managers and investigators. A new officer earns less, with extra pay for shifts.
checked: 2027-01
about: You check the people and goods that enter the UK at ports and airports.
day:
  - Check passports and ask travellers why they have come.
  - Search bags or a lorry for drugs and weapons.
  - Notice a traveller who may be a victim of trafficking.
  - Interview someone and record your decision.
hours: 37 to 42
conditions: [active, team, public, emotional, shifts, nights, uniform]
interests: { making: 4, solving: 3, creating: 1, helping: 4, leading: 4, sorting: 6 }
skills: [check-identity, customs, search-people, legal-powers, interview-people, control-entry, spot-fraud, preserve-evidence, restrain-safely, safeguarding, make-decisions, stay-alert, incident-reports]
leadsTo: [police-officer, civil-servant, trading-standards-officer, compliance-officer]
prepare: [equality, safeguarding, data-protection]
age: { usual: 18 }
usual: [security-vetting, medical, fitness-test, driving-licence]
ways:
  - kind: direct
    note: You must be a UK national, and usually have lived here for five years. Some adverts ask for A levels or work in a uniformed service.
    entry: { english: 2, maths: 2 }
    steps:
      - driving-licence
      - &apply { application: Apply through Civil Service Jobs, link: https://www.civilservicejobs.service.gov.uk }
      - { paidTraining: Border Force training, months: 3, detail: 'You learn immigration and customs law, and personal safety. Part of it may be away from home.' }
  - kind: apprenticeship
    note: You must be a UK national, and usually have lived here for five years.
    steps:
      - driving-licence
      - *apply
      - { apprenticeship: Public service operational delivery officer, standard: ST0314, level: 3, months: 12 }
