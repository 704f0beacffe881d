title: Data entry clerk
names: [Data entry, Data input clerk, Data entry operator, Data entry administrator, Typist, Audio typist, Data processor]
field: business
icon: desktop
soc: 4152
pay: 28316
inDemand: true
checked: 2027-01
about: You type information into a computer system quickly and correctly.
day:
  - Take the next batch of forms from the queue.
  - Key in names, dates and numbers.
  - Flag any form that is unclear or has a gap.
  - Compare your entries with the originals and put mistakes right.
hours: 35 to 40
conditions: [desk, quiet, routine, alone, home, partTime]
interests: { making: 2, solving: 2, creating: 1, helping: 1, leading: 2, sorting: 7 }
skills: [enter-data, type, spreadsheets, process-forms, clean-data, use-computer, file-records, protect-data, check-details, work-at-pace, work-alone]
leadsTo: [administrator, records-clerk, finance-assistant, payroll-administrator, data-analyst]
prepare: [digital-skills, data-protection]
ways:
  - kind: direct
    entry: { english: 1, maths: 1 }
    note: Expect a typing test. Software now does much of this work. An advert that asks you to pay first is a scam.
  - kind: apprenticeship
    steps:
      - { apprenticeship: Administration assistant, standard: ST1472, level: 2, months: 12 }
  - kind: college
    steps:
      - { course: Diploma in IT User Skills, number: 600/0993/7, level: 2, months: 10 }
