title: Legal secretary
names: [Legal PA, Legal administrator, Legal typist, Law firm secretary, Solicitor’s secretary]
field: law
icon: document-text
soc: 4212
pay: 26968
checked: 2027-01
about: You type documents and organise the diaries and files of lawyers.
day:
  - Type a letter or contract from a lawyer’s recording.
  - Open a file for a new client and copy their proof of identity.
  - Put court dates and deadlines in the diary.
  - Answer clients’ calls and prepare their bills.
hours: 35 to 38
conditions: [quiet, routine, desk, team, partTime]
interests: { making: 1, solving: 2, creating: 1, helping: 3, leading: 3, sorting: 7 }
skills: [type, legal-documents, documents, manage-diaries, file-records, phone-calls, handle-post, invoices, check-identity, check-details, write-clearly, confidentiality]
leadsTo: [paralegal, personal-assistant, conveyancer, legal-executive, office-manager]
prepare: [digital-skills, data-protection]
ways:
  - kind: workingUp
    note: Firms often test your typing. Some ask for a basic DBS check.
    entry: { english: 2, maths: 1 }
    steps:
      - { work: Work as an office junior or receptionist in a law firm, months: 12 }
  - kind: apprenticeship
    note: Look for a place with a law firm.
    steps:
      - { apprenticeship: Business administrator, standard: ST0070, level: 3, months: 18 }
  - kind: shortCourse
    note: Without office experience, you will start in a junior post.
    entry: { english: 2 }
    steps:
      - { training: 'Legal secretary diploma, with typing practice', months: 9, detail: 'A part-time or online course. Compare prices, because they vary widely.' }
