title: School administrator
names: [School secretary, School receptionist, School office assistant, School admin assistant, School office manager]
field: education
icon: school
soc: 4213
pay: 26463
inDemand: true
checked: 2027-01
about: You run a school’s office, and are the first person that parents and visitors meet.
day:
  - Check the registers and phone about missing pupils.
  - Sign in visitors and check who they are.
  - Record payments for dinners and trips.
  - Update pupil records and send a message to parents.
hours: 30 to 38
conditions: [desk, routine, team, public, fast, partTime]
interests: { making: 1, solving: 1, creating: 1, helping: 4, leading: 3, sorting: 7 }
skills: [answer-enquiries, enter-data, file-records, phone-calls, welcome-people, documents, spreadsheets, order-supplies, take-payments, protect-data, safeguarding, prioritise, confidentiality]
leadsTo: [office-manager, finance-assistant, human-resources-assistant, personal-assistant]
prepare: [digital-skills, data-protection, safeguarding]
law: [dbs-enhanced]
ways:
  - kind: workingUp
    note: Many posts are paid for term time only.
    entry: { english: 2, maths: 2 }
    steps:
      - { work: Work in an office or on a reception desk, months: 12 }
      - apply-for-jobs
      - dbs-enhanced
  - kind: apprenticeship
    note: Look for a place with a school or academy trust.
    steps:
      - { apprenticeship: Business administrator, standard: ST0070, level: 3, months: 18 }
