title: Human resources assistant
names: [HR assistant, HR administrator, HR admin, Personnel assistant, People assistant, HR coordinator]
field: business
icon: people
soc: 4136
pay: 26851
checked: 2027-01
about: You look after staff records and the paperwork for hiring people.
day:
  - Post a job advert and book the interviews.
  - Check a new starter’s references and right to work.
  - Prepare a contract and tell payroll about a change of hours.
  - Answer a question about holiday or sick leave.
hours: 35 to 40
conditions: [desk, quiet, routine, team, home, partTime]
interests: { making: 1, solving: 2, creating: 1, helping: 4, leading: 4, sorting: 6 }
skills: [process-forms, file-records, recruit, check-identity, employment-law, enter-data, documents, answer-enquiries, manage-diaries, confidentiality, protect-data, check-details]
leadsTo: [human-resources-officer, payroll-administrator, recruitment-consultant, training-officer, office-manager]
prepare: [data-protection, equality, digital-skills]
ways:
  - kind: workingUp
    from: { job: administrator, months: 12 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: HR support, standard: ST0239, level: 3, months: 18 }
  - kind: shortCourse
    name: Study for the CIPD certificate
    entry: { english: 2, maths: 2 }
    note: Most employers also want some office experience.
    steps:
      - { training: CIPD Foundation Certificate in People Practice, number: 603/5958/4, level: 3, months: 8, fee: 1700, link: https://www.cipd.org }
      - { work: Do temporary office work, months: 3 }
