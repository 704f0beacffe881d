title: Administrator
names: [Admin, Admin assistant, Administrative assistant, Office administrator, Business administrator, Office assistant, Clerical assistant, Office junior, Office worker]
field: business
icon: document-text
soc: 4159
pay: { group: 28294 }
checked: 2027-01
about: You handle the emails, forms and records that keep an office running.
day:
  - Work through the shared inbox and pass on what you cannot answer.
  - Type letters and update a spreadsheet of customers.
  - Book a meeting room and print the papers.
  - Scan and file forms, then order more stationery.
hours: 35 to 40
conditions: [desk, quiet, routine, team, partTime]
interests: { making: 2, solving: 1, creating: 1, helping: 3, leading: 3, sorting: 7 }
skills: [process-forms, file-records, documents, spreadsheets, enter-data, manage-diaries, handle-post, order-supplies, answer-enquiries, phone-calls, protect-data, check-details, prioritise]
leadsTo: [personal-assistant, office-manager, human-resources-assistant, finance-assistant, project-support-officer, medical-secretary]
prepare: [digital-skills, data-protection]
ways:
  - kind: direct
    entry: { english: 2, maths: 2 }
    note: Temporary work through an agency is a common first step.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Administration assistant, standard: ST1472, level: 2, months: 12 }
  - kind: apprenticeship
    id: advanced
    name: Advanced apprenticeship
    steps:
      - { apprenticeship: Business administrator, standard: ST0070, level: 3, months: 18 }
  - kind: college
    steps:
      - { course: Diploma in Business Administration, number: 601/3405/7, level: 2, months: 10 }
  - kind: tLevel
    steps:
      - { tLevel: Management and Administration, number: 610/0111/5 }
