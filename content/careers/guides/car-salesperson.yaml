title: Car salesperson
names: [Car salesman, Car saleswoman, Car sales executive, Car dealer, Vehicle sales adviser]
field: retail
icon: car
soc: 7115
pay: 31851
checked: 2027-01
about: You help people to choose a car, and agree the price and how they will pay.
day:
  - Ring the people who asked about a car online.
  - Go with a family on a test drive.
  - Value their old car and explain the full cost of finance.
  - Hand over a sold car and show how its controls work.
hours: 40 to 48
conditions: [varied, public, team, fast, shifts]
interests: { making: 2, solving: 1, creating: 1, helping: 3, leading: 7, sorting: 4 }
skills: [sell, advise-products, customer-needs, negotiate, find-customers, customer-records, check-identity, process-forms, drive-safely, persuade, build-trust, everyday-maths]
leadsTo: [sales-manager, sales-representative, estate-agent, retail-manager, mortgage-adviser]
prepare: [customer-service]
age: { usual: 18 }
usual: [driving-licence]
ways:
  - kind: direct
    name: Join as a trainee
    entry: { english: 1, maths: 1 }
    note: Much of the pay is commission. Some dealers’ insurance only covers drivers aged 21 or over.
    steps:
      - driving-licence
      - { paidTraining: Train in sales and the rules on car finance, months: 3 }
  - kind: workingUp
    from: { job: retail-assistant, months: 12 }
    steps:
      - driving-licence
      - { paidTraining: Train in sales and the rules on car finance, months: 3 }
