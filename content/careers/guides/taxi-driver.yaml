title: Taxi driver
names: [Cab driver, Cabbie, Private hire driver, Minicab driver, Uber driver, Chauffeur, Black cab driver]
field: transport
icon: car
soc: 8213
pay: 26783
checked: 2027-01
about: You drive people where they want to go, for a fare.
day:
  - Check and clean the car, then log on for bookings.
  - Find your passenger and choose the best route.
  - Help with luggage, a wheelchair or an assistance dog.
  - Record your fares and fuel for your tax return.
hours: 35 to 50
conditions: [alone, public, travel, shifts, nights, partTime, selfEmployed]
interests: { making: 6, solving: 1, creating: 1, helping: 3, leading: 3, sorting: 3 }
skills: [drive-safely, plan-routes, passenger-care, road-rules, vehicle-checks, take-payments, safeguarding, run-business, calm-conflict, stay-alert, work-alone]
leadsTo: [bus-driver, driving-instructor, delivery-driver, ambulance-care-assistant, lorry-driver]
prepare: [customer-service, safeguarding]
age: { law: 18 }
law: [driving-licence, taxi-licence]
usual:
  - { check: Enhanced DBS check and driver medical, id: checks, fee: 170, detail: Councils ask for both before they give you a licence. You pay for them., action: Ask your council which forms to use, link: https://www.gov.uk/taxi-driver-licence }
ways:
  - kind: direct
    name: Get a licence from your council
    note: London and some councils require you to be 21. By law, the car needs its own licence and insurance for paying passengers.
    steps:
      - driving-licence
      - { training: Hold your full driving licence for a year, months: 12, cost: free, detail: 'The law requires one year. In London, private hire drivers need three. Tick this now if you have held yours for long enough.', action: Drive often and keep your licence clean, link: https://www.gov.uk/taxi-driver-licence }
      - checks
      - taxi-licence
      - self-employment
  - kind: shortCourse
    name: Drive a London black cab
    uncommon: true
    note: You can begin to study at 18, but cannot be licensed until you are 21.
    steps:
      - driving-licence
      - checks
      - { exam: The Knowledge of London, months: 36, fee: 1200, age: 18, detail: 'You learn thousands of streets and places, and pass a series of spoken tests. Most people take three or four years.', link: https://tfl.gov.uk/info-for/taxis-and-private-hire }
      - { licence: London taxi driver’s licence, age: 21, includes: [taxi-licence], link: https://tfl.gov.uk/info-for/taxis-and-private-hire }
      - self-employment
