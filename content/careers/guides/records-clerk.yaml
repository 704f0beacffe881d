title: Records clerk
names: [Filing clerk, Records assistant, Medical records clerk, Health records clerk, Records officer, Document controller, Scanning clerk]
field: business
icon: library
soc: 4131
pay: 28656
inDemand: true
checked: 2027-01
about: You store an organisation’s records so that the right person can find them.
day:
  - Collect the files that people have asked for, and log who has them.
  - Scan paper forms and label each one correctly.
  - Join two records that turn out to be for the same person.
  - Set aside old files that are due to be destroyed.
hours: 35 to 40
conditions: [quiet, routine, alone, desk, lifting, partTime]
interests: { making: 2, solving: 2, creating: 1, helping: 2, leading: 2, sorting: 7 }
skills: [file-records, enter-data, catalogue-items, process-forms, protect-data, use-computer, handle-post, answer-enquiries, confidentiality, check-details, follow-procedures, work-alone]
leadsTo: [administrator, medical-secretary, library-assistant, human-resources-assistant, compliance-officer]
prepare: [data-protection, digital-skills]
ways:
  - kind: direct
    entry: { english: 2, maths: 1 }
    note: Hospitals, councils and the police check your background before you start.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Administration assistant, standard: ST1472, level: 2, months: 12 }
