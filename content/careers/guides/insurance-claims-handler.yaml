title: Insurance claims handler
names: [Claims handler, Claims adviser, Claims assessor, Insurance clerk, Claims administrator, Claims technician]
field: finance
icon: document-text
soc: 4132
pay: 30269
checked: 2027-01
about: You deal with people’s insurance claims, from the first call to the payment.
day:
  - Take a call from someone whose kitchen has flooded.
  - Check what their policy covers and ask for photographs.
  - Book a repair firm or approve a payment.
  - Pass on a claim whose story does not match the evidence.
hours: 35 to 40
conditions: [desk, routine, team, public, fast, emotional, shifts, home]
interests: { making: 1, solving: 3, creating: 1, helping: 4, leading: 4, sorting: 6 }
skills: [handle-claims, spot-fraud, process-forms, customer-records, phone-calls, read-complex, weigh-evidence, negotiate, handle-complaints, reassure, check-details, prioritise]
leadsTo: [insurance-broker, team-leader, compliance-officer, paralegal, credit-controller]
prepare: [customer-service, data-protection]
usual: [background-check]
ways:
  - kind: direct
    entry: { english: 2, maths: 2 }
    note: Any work with customers helps.
    steps:
      - { paidTraining: Train in an insurer’s claims team, months: 2 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Insurance practitioner, standard: ST0240, level: 3, months: 12 }
