title: Air traffic controller
names: [ATC, Air traffic control officer, ATCO, Air traffic control, Flight controller, Tower controller]
field: transport
icon: airplane
soc: 3511
pay: { group: 82746 }
inDemand: true
checked: 2027-01
about: You guide aircraft by radio so that they stay a safe distance apart.
day:
  - Take over a radar screen or a tower position from a colleague.
  - Give pilots their heights, speeds and headings, and check what they read back.
  - Put arriving aircraft in order around a storm.
  - Take a required break after at most two hours.
hours: 35 to 40
conditions: [desk, team, fast, shifts, nights]
interests: { making: 3, solving: 4, creating: 1, helping: 2, leading: 4, sorting: 6 }
skills: [control-movements, use-radio, navigate, emergencies, everyday-maths, make-decisions, prioritise, stay-alert, stay-calm, follow-procedures, teamwork]
leadsTo: [training-officer, operations-manager, airline-pilot]
age: { law: 18 }
law:
  - { check: Class 3 medical certificate, id: class-3, detail: 'A check of your sight, colour vision, hearing and general health.', link: https://www.caa.co.uk }
  - { licence: Air traffic controller licence, id: atc-licence, cost: employer, detail: The Civil Aviation Authority gives you a student licence first. The full one follows training on real traffic., action: Ask your unit when it will apply, link: https://www.caa.co.uk }
usual: [security-vetting]
ways:
  - kind: direct
    name: Train with NATS or an airport
    entry: { english: gcse, maths: gcse, level: 2 }
    note: You need five GCSEs at grade 4. Very few applicants pass the tests, and you can be sent anywhere in the UK.
    steps:
      - { application: Pass the aptitude tests and assessment day, months: 6, age: 18, link: https://www.nats.aero/careers }
      - { paidTraining: Air traffic control college, months: 14 }
      - { paidTraining: Train on real traffic at your unit, months: 15, includes: [atc-licence] }
  - kind: apprenticeship
    uncommon: true
    entry: { english: gcse, maths: gcse, level: 2 }
    note: Few civil employers offer this. The RAF and the Royal Navy train their own controllers.
    steps:
      - { apprenticeship: Air traffic controller, standard: ST0595, level: 5, months: 15 }
      - { paidTraining: Train on real traffic at your unit, months: 15, includes: [atc-licence] }
