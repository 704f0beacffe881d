title: Train driver
names: [Engine driver, Tube driver, Freight train driver, Underground driver, Train operator, Railway driver]
field: transport
icon: train
soc: 8231
pay: 76327
inDemand: true
checked: 2027-01
about: You drive passenger or freight trains.
day:
  - Sign on, sometimes at four in the morning, and read the speed notices.
  - Test the brakes and safety systems in the cab.
  - Watch every signal, and brake early for wet rails.
  - Report a fault to the signaller in the exact words of the rules.
hours: 35 to 40
conditions: [alone, routine, shifts, nights, travel, uniform]
interests: { making: 6, solving: 2, creating: 1, helping: 2, leading: 1, sorting: 5 }
skills: [drive-trains, rail-rules, vehicle-checks, use-radio, emergencies, find-faults, incident-reports, stay-alert, follow-procedures, stay-calm, work-alone]
leadsTo: [training-officer, operations-manager, transport-planner, workplace-assessor]
prepare: [workplace-safety]
age: { law: 18 }
law:
  - { check: Train driver medical and aptitude tests, id: driver-tests, months: 2, detail: 'They cover sight, colour vision, hearing, drugs, attention and reactions. You get only a limited number of tries at the aptitude tests.', link: https://www.orr.gov.uk }
  - { licence: Train driving licence and certificate, id: train-licence, cost: employer, age: 18, detail: Your employer applies to the Office of Rail and Road. You need these on the main line. The Underground has its own rules., action: Ask your employer when it will apply, link: https://www.orr.gov.uk }
usual: [background-check]
ways:
  - kind: apprenticeship
    name: Join as a trainee driver
    note: Hundreds of people apply for each place, and you may wait a year or more to start. You must usually live within an hour of the depot.
    steps:
      - { application: Pass a train company’s selection and wait for a course, months: 9 }
      - { apprenticeship: Train driver, standard: ST0645, level: 3, months: 12, includes: [train-licence] }
      - { paidTraining: Finish learning your depot’s routes, months: 4 }
  - kind: workingUp
    from: { job: train-conductor, months: 18 }
    entry: { english: 2, maths: 2 }
    note: Some trainee places go to the company’s own staff. You take the same tests.
    steps:
      - { paidTraining: Train as a driver, months: 16, includes: [train-licence] }
