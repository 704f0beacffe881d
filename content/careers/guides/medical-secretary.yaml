title: Medical secretary
names: [Medical PA, Medical administrator, NHS secretary, Hospital secretary, GP secretary, Medical typist]
field: business
icon: document-text
soc: 4211
pay: 26958
checked: 2027-01
about: You handle the letters, referrals and diary of a doctor or a clinic.
day:
  - Type or correct clinic letters from the doctor’s recordings.
  - Send an urgent referral and make sure that it has arrived.
  - Answer a patient who is worried about their waiting time.
  - Chase test results and add them to the right record.
hours: 35 to 39
conditions: [desk, quiet, routine, team, public, partTime]
interests: { making: 1, solving: 2, creating: 1, helping: 4, leading: 3, sorting: 7 }
skills: [medical-terms, type, documents, manage-diaries, file-records, process-forms, phone-calls, confidentiality, protect-data, check-details, reassure, prioritise]
leadsTo: [gp-practice-manager, personal-assistant, office-manager, health-service-manager, legal-secretary]
prepare: [data-protection, digital-skills]
ways:
  - kind: workingUp
    from: { job: receptionist, months: 12 }
    entry: { english: 2 }
    note: Try to start in a surgery or a hospital. Jobs with patient contact usually need a DBS check.
    steps:
      - { training: Medical terminology course (AMSPAR), months: 4, fee: 500 }
  - kind: apprenticeship
    note: Look for a place with the NHS. Jobs with patient contact usually need a DBS check.
    steps:
      - { apprenticeship: Business administrator, standard: ST0070, level: 3, months: 18 }
  - kind: tLevel
    steps:
      - { tLevel: Management and Administration, number: 610/0111/5 }
      - { training: Medical terminology course (AMSPAR), months: 4, fee: 500 }
