title: Adult care worker
names: [Care worker, Care assistant, Carer, Home carer, Home care worker, Care home worker, Domiciliary carer]
field: care
icon: heart
soc: 6135
pay: { group: 27468 }
inDemand: true
checked: 2027-01
about: You help adults with daily life, in their own homes or in a care home.
day:
  - Help someone to wash and dress in the way that they like.
  - Prepare meals and help with medicines.
  - Spend time talking, or go out together.
  - Record what you did and report any change.
hours: 35 to 40
conditions: [active, public, lifting, messy, emotional, shifts, nights, travel, partTime]
interests: { making: 4, solving: 2, creating: 2, helping: 7, leading: 2, sorting: 4 }
skills: [personal-care, person-centred, move-people, support-eating, support-medicines, dementia-care, notice-changes, safeguarding, infection-control, consent, keep-records, reassure, listen, teamwork]
leadsTo: [senior-care-worker, healthcare-assistant, nursing-associate, mental-health-support-worker, social-worker, nurse]
taughtBy: [adult-care]
prepare: [safeguarding]
law: [dbs-enhanced]
ways:
  - kind: direct
    note: Employers look for kindness more than grades. For home care, you may need to drive.
    steps:
      - { paidTraining: Induction and the Care Certificate, months: 3, link: https://www.skillsforcare.org.uk }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Adult care worker, standard: ST0005, level: 2, months: 12 }
