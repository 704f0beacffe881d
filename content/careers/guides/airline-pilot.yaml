title: Airline pilot
names: [Pilot, Commercial pilot, First officer, Aeroplane pilot, Airline captain, Co-pilot, Aircraft pilot]
field: transport
icon: airplane
soc: 3511
pay: { group: 82746 }
inDemand: true
checked: 2027-01
about: You fly passengers or cargo, as one of two pilots.
day:
  - Study the weather and decide how much fuel to carry.
  - Walk round the aircraft, then go through the checklists together.
  - Take off, follow the controllers’ instructions and watch the systems.
  - Brief the landing, and a second airport in case you cannot land.
hours: 35 to 45
conditions: [team, noisy, shifts, nights, travel, away, uniform]
interests: { making: 6, solving: 5, creating: 1, helping: 2, leading: 4, sorting: 5 }
skills: [fly-aircraft, navigate, use-radio, vehicle-checks, emergencies, plan-routes, physics, everyday-maths, follow-procedures, make-decisions, stay-calm, stay-alert, teamwork]
leadsTo: [air-traffic-controller, training-officer, operations-manager]
age: { law: 18 }
law:
  - { check: Class 1 medical certificate, id: class-1, fee: 750, detail: 'A full check of your heart, sight, hearing and mental health. Pass it before you pay for any training.', action: Book with an aeromedical centre that the CAA approves, link: https://www.caa.co.uk }
  - { licence: Commercial pilot licence and instrument rating, id: cpl, age: 18, detail: 'With the airline theory exams, this is called a frozen ATPL. To be a captain, you must be 21 and have flown 1,500 hours.', link: https://www.caa.co.uk }
  - { training: Type rating for the airline’s aircraft, id: type-rating, months: 3, fee: 30000, detail: 'Simulator training on one type of aircraft. Some airlines pay, and some take it from your wages.', action: Ask the airline who pays, link: https://www.caa.co.uk }
  - { check: Aviation security background check, id: crew-check, detail: It covers your criminal record and five years of work and study. Some convictions rule you out., link: https://www.caa.co.uk }
ways:
  - kind: college
    name: Full-time flight school
    entry: { english: gcse, maths: gcse, science: true, level: 2 }
    note: Student loans do not cover this, and no job is promised. Pay in stages, because schools have closed while holding students’ money.
    steps:
      - class-1
      - { training: Integrated airline pilot course, unpaid: true, months: 20, fee: 110000, age: 18, detail: 'Thirteen theory exams, flying lessons and training to work in a crew, at a school that the CAA approves.', action: Compare approved flight schools, link: https://www.caa.co.uk }
      - cpl
      - { application: Apply to airlines, months: 6 }
      - crew-check
      - type-rating
      - { paidTraining: Fly with a training captain, months: 3 }
  - kind: shortCourse
    name: Train in stages while you work
    entry: { english: 2, maths: 2 }
    note: This costs less and takes longer. No job is promised at the end.
    steps:
      - class-1
      - { training: Private pilot licence, months: 12, fee: 14000, age: 17, detail: 'At least 45 hours of flying, nine exams and a flight test.', link: https://www.caa.co.uk }
      - { training: 'Flying hours, airline theory exams and commercial training', months: 30, fee: 60000, detail: 'You add night, instrument, two-engine and crew training, one course at a time.', link: https://www.caa.co.uk }
      - cpl
      - { application: Apply to airlines, months: 6 }
      - crew-check
      - type-rating
      - { paidTraining: Fly with a training captain, months: 3 }
  - kind: direct
    name: Airline-funded cadet scheme
    uncommon: true
    entry: { english: gcse, maths: gcse, science: true, level: 2 }
    note: A few airlines pay for the training. Many thousands of people apply for each small intake.
    steps:
      - { application: Win a place on a cadet scheme, months: 9 }
      - class-1
      - { training: Pilot course paid for by the airline, unpaid: true, months: 20, cost: employer, age: 18, detail: 'Theory exams and flying at the airline’s chosen school. Ask about living costs, and what you owe if you leave.', action: Read the scheme’s terms, link: https://www.caa.co.uk }
      - cpl
      - { application: Take up your place with the airline, months: 1, detail: The job depends on passing the course and on the airline’s needs., action: Ask the airline for a start date, link: https://www.caa.co.uk }
      - { paidTraining: Learn the airline’s aircraft and fly with a training captain, months: 6, includes: [type-rating] }
