title: Call centre agent
names: [Call centre worker, Call centre operator, Contact centre agent, Call centre adviser, Contact centre adviser, Telephone adviser, Call center agent]
field: retail
icon: headset
soc: 7211
pay: 27035
inDemand: true
checked: 2027-01
about: You help a company’s customers over the phone, one call after another.
day:
  - Put on your headset and read the day’s updates.
  - Ask security questions before you open an account.
  - Explain a bill, take a payment or book an engineer.
  - Type a short note before the next call comes through.
hours: 35 to 40
conditions: [desk, routine, noisy, team, public, fast, shifts, home, partTime]
interests: { making: 1, solving: 1, creating: 1, helping: 4, leading: 4, sorting: 6 }
skills: [phone-calls, answer-enquiries, customer-records, check-identity, handle-complaints, take-payments, type, protect-data, listen, stay-calm, follow-procedures]
leadsTo: [call-centre-supervisor, emergency-call-handler, insurance-claims-handler, credit-controller, it-support-technician]
prepare: [customer-service, data-protection, digital-skills]
ways:
  - kind: direct
    entry: { english: 1, maths: 1 }
    note: Calls are timed and recorded. Banks and insurers also check your credit and criminal records.
    steps:
      - { paidTraining: Learn the systems and take practice calls, months: 1 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Customer service practitioner, standard: ST0072, level: 2, months: 12 }
