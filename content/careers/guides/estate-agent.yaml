title: Estate agent
names: [Letting agent, Lettings negotiator, Sales negotiator, Property agent, Real estate agent, Realtor, Property consultant]
field: marketing
icon: key
soc: 3555
pay: 30648
inDemand: true
checked: 2027-01
about: You sell or let homes for their owners.
day:
  - Measure and photograph a house, and suggest an asking price.
  - Ring buyers who are looking for a home like it.
  - Show people round and answer their questions honestly.
  - Pass on an offer, then chase solicitors to keep a sale moving.
hours: 37 to 45
conditions: [varied, public, team, fast, shifts, travel]
interests: { making: 2, solving: 2, creating: 2, helping: 4, leading: 7, sorting: 5 }
skills: [sell, value-property, negotiate, customer-needs, find-customers, write-copy, take-photos, check-identity, apply-regulations, phone-calls, client-relationships, manage-time]
leadsTo: [property-manager, mortgage-adviser, sales-manager, housing-officer, conveyancer]
prepare: [customer-service, data-protection]
usual: [driving-licence]
ways:
  - kind: direct
    name: Join as a trainee
    entry: { english: 1, maths: 1 }
    note: You need no licence to be an agent. By law, the agency must join a redress scheme and follow money laundering rules.
    steps:
      - driving-licence
      - { paidTraining: Work as a trainee negotiator, months: 6 }
  - kind: apprenticeship
    note: Expect to work on Saturdays. Part of an agent’s pay is usually commission.
    steps:
      - { apprenticeship: Junior estate agent, standard: ST0329, level: 2, months: 12 }
