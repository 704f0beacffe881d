title: Driving instructor
names: [ADI, Approved driving instructor, Driving teacher, Driver trainer]
field: transport
icon: car
soc: 8215
pay: { group: 35733 }
payNote: This figure is mostly from lorry, bus and van drivers. Most instructors are self-employed, and pay for a car and fuel.
inDemand: true
checked: 2027-01
about: You teach people to drive safely and pass their test.
day:
  - Collect a pupil and agree what today’s lesson will cover.
  - Talk them through a roundabout, ready to use your own brake.
  - Pull over and ask what they would do differently.
  - Record their progress and arrange next week’s bookings.
hours: 30 to 40
conditions: [alone, public, travel, shifts, partTime, selfEmployed]
interests: { making: 4, solving: 1, creating: 1, helping: 6, leading: 4, sorting: 3 }
skills: [drive-safely, road-rules, coach, plan-lessons, assess-learning, adapt-learning, vehicle-checks, run-business, give-feedback, patience, reassure, stay-alert]
leadsTo: [training-officer, workplace-assessor, transport-manager, bus-driver]
prepare: [safeguarding]
age: { law: 21 }
law:
  - driving-licence
  - { check: Enhanced DBS check for driving instructors, id: adi-dbs, cost: own, detail: 'You need a new check for this job, even if you have one already. The DVSA also looks at your driving record.', action: Start your application with the DVSA, link: https://www.gov.uk/become-car-driving-instructor }
  - { exam: 'ADI tests, parts 1, 2 and 3', id: adi-tests, months: 6, fee: 303, age: 21, detail: 'Tests of theory, driving and teaching. You have three tries each at parts 2 and 3, within two years of passing part 1. Waits can be long.', link: https://www.gov.uk/become-car-driving-instructor }
  - { licence: Join the Approved Driving Instructor (ADI) register, id: adi, months: 0.5, fee: 300, age: 21, detail: It is illegal to charge for lessons unless you are registered or hold a trainee licence. You renew every four years., link: https://www.gov.uk/become-car-driving-instructor }
ways:
  - kind: shortCourse
    name: Train for the ADI tests
    note: Many people who start do not pass all three tests. Read the weekly fees in a driving school’s contract before you sign.
    steps:
      - driving-licence
      - { training: Hold your full driving licence for three years, months: 36, cost: free, detail: The law requires this before you can qualify. Penalty points or a ban can stop you. Tick this now if you have held yours for long enough., action: Drive often and keep your licence clean, link: https://www.gov.uk/become-car-driving-instructor }
      - adi-dbs
      - { training: Driving instructor training, months: 6, fee: 2500, link: https://www.gov.uk/find-driving-instructor-training }
      - adi-tests
      - adi
      - self-employment
