title: Social worker
names: [Children’s social worker, Adult social worker, Child protection social worker, Mental health social worker, Social work]
field: care
icon: people
soc: 2461
pay: 44550
inDemand: true
checked: 2027-01
about: You protect children or adults who are at risk, and arrange the help that they need.
day:
  - Visit a family at home and talk to the child alone.
  - Judge how safe someone is and what support would help.
  - Agree a plan with teachers, nurses and the police.
  - Write case notes, or a report for a court.
hours: 37 to 45
conditions: [varied, desk, team, public, fast, emotional, travel]
interests: { making: 1, solving: 4, creating: 2, helping: 7, leading: 4, sorting: 4 }
skills: [assess-needs, safeguarding, manage-cases, assess-risk, crisis-support, advocate, work-with-families, work-with-agencies, consent, apply-regulations, build-trust, make-decisions, write-reports, prioritise]
leadsTo: [psychotherapist, care-home-manager, probation-officer, policy-adviser, university-lecturer]
prepare: [safeguarding, equality]
law: [social-work-england, dbs-enhanced]
ways:
  - kind: university
    note: Courses ask for some experience of helping people. Many jobs need a driving licence.
    steps:
      - &help { volunteering: 'Help with a care, youth or advice service' }
      - { degree: Social work degree, detail: 'A degree approved by Social Work England, with 170 days of placements. Some students get a bursary from the second year.' }
  - kind: apprenticeship
    note: Most places go to people who already work for the council.
    steps:
      - { work: Work in social care or family support, months: 12 }
      - { apprenticeship: Social worker degree, standard: ST0510, level: 6, months: 36, age: 18 }
  - kind: graduate
    note: Your degree can be in any subject. You may get a bursary.
    steps:
      - *help
      - { postgraduate: Master’s degree in social work, months: 24, detail: 'A course approved by Social Work England, with 170 days of placements.' }
  - kind: graduate
    name: Funded graduate programme
    id: fast-track
    note: These are for work with children and families. You need at least a 2:2, and there is strong competition.
    uncommon: true
    steps:
      - { work: Work with children or families, months: 6 }
      - { postgraduate: Approach Social Work or Step Up to Social Work, months: 14, cost: free, detail: You train with a council. Your fees are paid and you get a bursary. Step Up does not recruit every year., action: Check when each programme next recruits, link: https://www.socialworkengland.org.uk }
