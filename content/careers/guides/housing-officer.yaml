title: Housing officer
names: [Tenancy officer, Neighbourhood housing officer, Housing association officer, Homelessness officer, Housing options officer]
field: care
icon: key
soc: 3223
pay: 34688
inDemand: true
checked: 2027-01
about: You look after tenants and homes for a council or housing association.
day:
  - Show a new tenant round and explain their agreement.
  - Walk round an estate and report damp, damage or fire risks.
  - Agree a payment plan with someone who owes rent.
  - Hear both sides of a dispute between neighbours.
hours: 35 to 39
conditions: [varied, desk, public, travel, emotional]
interests: { making: 2, solving: 2, creating: 1, helping: 6, leading: 5, sorting: 5 }
skills: [benefits-housing, manage-property, manage-cases, assess-needs, inspect-sites, chase-debts, apply-regulations, handle-complaints, safeguarding, work-with-agencies, calm-conflict, keep-records]
leadsTo: [property-manager, advice-worker, council-officer, policy-adviser, social-worker]
prepare: [customer-service, safeguarding, equality]
usual: [dbs-basic]
ways:
  - kind: apprenticeship
    note: Many jobs need a driver. Work in supported housing can need an enhanced DBS check.
    steps:
      - { apprenticeship: Housing and property management, standard: ST0234, level: 3, months: 18 }
  - kind: workingUp
    note: Employers often pay for Chartered Institute of Housing qualifications. You will need one to become a senior manager.
    entry: { english: 2, maths: 2 }
    steps:
      - { work: Work as a housing assistant or in a landlord’s call centre, months: 18 }
  - kind: graduate
    note: Your degree can be in any subject.
    steps:
      - { paidTraining: Housing trainee scheme, months: 18, link: https://www.cih.org }
