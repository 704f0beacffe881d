title: Property manager
names: [Lettings manager, Block manager, Estate manager, Estates officer, Residential property manager, Managing agent]
field: marketing
icon: key
soc: 1251
pay: { group: 43365 }
inDemand: true
checked: 2027-01
about: You look after rented homes or blocks of flats for their owners.
day:
  - Send a plumber to a tenant who has a leak.
  - Check which gas and electrical safety records are due.
  - Inspect a flat and agree how much deposit to return.
  - Follow up late rent and report to the landlord.
hours: 37 to 40
conditions: [desk, varied, public, fast, travel]
interests: { making: 2, solving: 2, creating: 1, helping: 4, leading: 6, sorting: 6 }
skills: [manage-property, inspect-sites, apply-regulations, manage-suppliers, manage-contracts, manage-budget, chase-debts, handle-complaints, negotiate, prioritise, keep-records]
leadsTo: [facilities-manager, housing-officer, building-surveyor, estate-agent, operations-manager]
prepare: [customer-service, fire-safety, data-protection]
ways:
  - kind: workingUp
    from: { job: estate-agent, months: 18 }
    note: By law, the firm must join a redress scheme and protect its clients’ money. Senior managers in social housing must gain a housing qualification.
    steps:
      - { training: Certificate in Residential Letting and Property Management, number: 603/5510/4, level: 3, months: 6, fee: 700 }
  - kind: apprenticeship
    note: Most jobs outside big cities need a driving licence.
    steps:
      - { apprenticeship: Housing and property management, standard: ST0234, level: 3, months: 18 }
      - { work: Work as an assistant property manager, months: 12 }
  - kind: university
    note: This is the usual way into managing offices and shops.
    steps:
      - { degree: Real estate or property management degree }
