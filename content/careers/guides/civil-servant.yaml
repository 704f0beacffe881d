title: Civil servant
names: [Civil Service, Civil Service administrative officer, Civil Service executive officer, Government worker, Government administrator, HMRC officer, DWP caseworker]
field: law
icon: business
soc: 4111
pay: 33000
inDemand: true
checked: 2027-01
about: You work for a government department, on services such as tax, benefits or passports.
day:
  - Check an application against the rules.
  - Phone someone for a missing document.
  - Record your decision and explain it in a letter.
  - Answer questions from the public about their cases.
hours: 37 to 40
conditions: [routine, desk, team, public, home, partTime]
interests: { making: 1, solving: 3, creating: 1, helping: 4, leading: 3, sorting: 7 }
skills: [decide-applications, process-forms, apply-regulations, answer-enquiries, enter-data, phone-calls, manage-cases, protect-data, write-clearly, check-details, treat-fairly, teamwork]
leadsTo: [work-coach, policy-adviser, border-force-officer, team-leader, project-support-officer, council-officer]
prepare: [digital-skills, customer-service, data-protection]
usual: [background-check]
ways:
  - kind: direct
    note: Nationality rules apply, and some posts need security vetting. Many posts use online tests in place of qualifications.
    entry: { english: 2, maths: 2 }
    steps:
      - { application: Apply through Civil Service Jobs, detail: You take online tests and give examples of how you work., link: https://www.civilservicejobs.service.gov.uk }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Public service operational delivery officer, standard: ST0314, level: 3, months: 12 }
  - kind: graduate
    name: Fast Stream
    note: This trains future leaders. You need at least a 2:2, and very few who apply get a place.
    uncommon: true
    steps:
      - { application: Apply for the Fast Stream, months: 9, detail: 'Applications open in autumn, to start the next autumn.', link: https://www.civil-service-careers.gov.uk/fast-stream }
      - { paidTraining: Civil Service Fast Stream, months: 36 }
