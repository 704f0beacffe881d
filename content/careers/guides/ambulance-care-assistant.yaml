title: Ambulance care assistant
names: [Ambulance driver, Patient transport driver, Patient transport assistant, Ambulance support worker, Emergency care assistant, Ambulance crew]
field: health
icon: car
soc: 6132
pay: { from: 25000, to: 27000 }
inDemand: true
checked: 2027-01
about: You drive patients to and from hospital, and look after them on the way.
day:
  - Check the vehicle and your list of patients.
  - Bring someone down their stairs in a carry chair.
  - Secure wheelchairs, then drive people to dialysis or a clinic.
  - See each person safely indoors, and clean the vehicle.
hours: 37 to 42
conditions: [active, team, public, lifting, travel, emotional, shifts, uniform]
interests: { making: 6, solving: 2, creating: 1, helping: 6, leading: 2, sorting: 4 }
skills: [move-people, drive-safely, passenger-care, first-aid, life-support, vehicle-checks, plan-routes, infection-control, notice-changes, safeguarding, use-radio, reassure, teamwork]
leadsTo: [paramedic, emergency-call-handler, healthcare-assistant, nursing-associate]
prepare: [first-aid, manual-handling, safeguarding]
age: { usual: 18 }
law: [driving-licence, dbs-enhanced]
usual: [medical, fitness-test]
ways:
  - kind: direct
    note: Most services want you to have held a full driving licence for a year or two.
    entry: { english: 1, maths: 1 }
    steps:
      - driving-licence
      - &drive { work: Work with the public while you gain a year of driving, months: 12 }
      - { application: Apply to an ambulance service, months: 2, link: https://www.jobs.nhs.uk }
      - dbs-enhanced
      - medical
      - fitness-test
      - { paidTraining: Patient transport and driver training, months: 1 }
  - kind: apprenticeship
    note: This also trains you to help on emergency ambulances.
    steps:
      - driving-licence
      - *drive
      - { licence: C1 licence to drive an ambulance, months: 2, fee: 1200, age: 18, detail: You need it to drive a vehicle over 3.5 tonnes. Some ambulance services pay for it., link: https://www.gov.uk/become-lorry-bus-driver }
      - { apprenticeship: Ambulance support worker, standard: ST0627, level: 3, months: 13 }
