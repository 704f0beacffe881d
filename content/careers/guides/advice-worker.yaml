title: Advice worker
names: [Welfare rights officer, Benefits adviser, Citizens Advice adviser, Debt adviser, Money adviser, Welfare adviser]
field: care
icon: chatbubbles
soc: 3229
pay: { group: 30087 }
checked: 2027-01
about: You give free advice on benefits, debt, housing and people’s rights.
day:
  - Go through a client’s unopened bills and find what is urgent.
  - Work out which benefits someone can claim.
  - Write an appeal against a wrong decision.
  - Phone a landlord or energy firm for a client.
hours: 35 to 40
conditions: [desk, varied, public, emotional, home, partTime]
interests: { making: 1, solving: 4, creating: 1, helping: 7, leading: 4, sorting: 5 }
skills: [benefits-housing, give-advice, advocate, manage-cases, assess-needs, interview-people, process-forms, read-complex, negotiate, everyday-maths, explain-clearly, listen, confidentiality]
leadsTo: [housing-officer, work-coach, paralegal, family-support-worker, social-worker, policy-adviser]
prepare: [customer-service, data-protection, equality]
usual: [dbs-basic]
ways:
  - kind: direct
    name: Volunteer first
    note: Debt and immigration advice are regulated. You need extra training, and your organisation must be authorised.
    entry: { english: 2, maths: 2 }
    steps:
      - { volunteering: Train as a volunteer adviser, months: 9, detail: 'Citizens Advice and other charities train you for free, for a day or two each week.', link: https://www.citizensadvice.org.uk }
  - kind: workingUp
    note: Some jobs need an enhanced DBS check.
    entry: { english: 2, maths: 2 }
    steps:
      - { work: Work on a helpline or in an advice centre’s office, months: 12 }
      - { paidTraining: Work as a trainee adviser, months: 6 }
  - kind: apprenticeship
    note: Most places are with councils.
    uncommon: true
    steps:
      - { apprenticeship: Revenues and welfare benefits practitioner, standard: ST0602, level: 4, months: 12 }
