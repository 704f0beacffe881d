title: Paralegal
names: [Legal assistant, Litigation assistant, Legal caseworker, Law clerk]
field: law
icon: document-text
soc: 2419
pay: { group: 35507 }
payNote: This includes qualified legal staff. Most paralegals earn less.
checked: 2027-01
about: You do research and prepare papers for lawyers and their clients.
day:
  - Phone a client and note the facts of their case.
  - Search hundreds of documents for the ones that matter.
  - Draft a letter or witness statement for a solicitor to check.
  - Put the court papers in order before a deadline.
hours: 37 to 40
conditions: [quiet, desk, team, public, fast, home]
interests: { making: 1, solving: 4, creating: 2, helping: 3, leading: 4, sorting: 6 }
skills: [legal-research, legal-documents, manage-cases, court-procedure, interview-people, file-records, documents, read-complex, write-clearly, check-details, confidentiality, manage-time]
leadsTo: [solicitor, legal-executive, conveyancer, compliance-officer, barrister]
prepare: [data-protection, digital-skills]
usual: [background-check]
ways:
  - kind: apprenticeship
    note: Some firms also ask for A levels.
    steps:
      - { apprenticeship: Paralegal, standard: ST0245, level: 3, months: 24 }
  - kind: university
    note: The law requires no qualification, but many paralegals have a law degree.
    steps:
      - { degree: Law degree }
  - kind: tLevel
    steps:
      - { tLevel: Legal Services, number: 610/2226/3 }
  - kind: workingUp
    from: { job: legal-secretary, months: 18 }
    steps:
      - { training: CILEX or NALP paralegal qualification, level: 3, months: 12, detail: You study part time while you work. Some firms pay for it., link: https://www.cilex.org.uk }
