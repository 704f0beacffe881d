title: Trading standards officer
names: [Trading standards inspector, Consumer protection officer, Weights and measures inspector, Fair trading officer]
field: law
icon: scale
soc: 3581
pay: { group: 38963 }
inDemand: true
checked: 2027-01
about: You protect shoppers from scams, unsafe goods and dishonest traders.
day:
  - Test a shop’s scales or a petrol pump.
  - Seize fake goods or illegal vapes.
  - Take a statement from someone that a builder has cheated.
  - Advise a business on the law, or prepare a case for court.
hours: 37 to 40
conditions: [varied, desk, active, team, public, travel]
interests: { making: 3, solving: 5, creating: 1, helping: 4, leading: 5, sorting: 6 }
skills: [apply-regulations, investigate, inspect-sites, legal-powers, spot-fraud, preserve-evidence, interview-people, calibrate, court-procedure, give-advice, write-reports, calm-conflict]
leadsTo: [compliance-officer, environmental-health-officer, policy-adviser, health-and-safety-adviser]
prepare: [data-protection, customer-service]
usual: [background-check, driving-licence]
ways:
  - kind: apprenticeship
    note: By law, inspectors of weights and measures need a certificate for that work.
    steps:
      - { apprenticeship: Regulatory compliance officer, standard: ST0430, level: 4, months: 24 }
      - { apprenticeship: Trading standards professional, standard: ST0998, level: 6, months: 36 }
  - kind: workingUp
    note: Councils have few trainee posts.
    entry: { english: 2, maths: 2 }
    steps:
      - { work: Work in consumer advice or council enforcement, months: 24 }
      - &train { paidTraining: Train for the CTSI Trading Standards Practitioner Diploma, months: 36, detail: You work for a council and take the Chartered Trading Standards Institute’s exams., link: https://www.tradingstandards.uk }
  - kind: graduate
    note: Your degree can be in any subject. Law is useful.
    steps:
      - *train
