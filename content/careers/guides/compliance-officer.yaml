title: Compliance officer
names: [Compliance analyst, Compliance manager, Risk and compliance officer, Regulatory affairs officer, Anti-money laundering analyst, AML analyst, Financial crime analyst]
field: business
icon: shield-checkmark
soc: 2482
pay: { group: 50083 }
checked: 2027-01
about: You make sure that a business keeps to the laws and rules of its industry.
day:
  - Read a regulator’s new rule and work out what must change.
  - Check a sample of customer files for missed steps.
  - Look into a payment that may be money laundering.
  - Tell a manager why an advert cannot go out as it is.
hours: 35 to 40
conditions: [desk, quiet, routine, alone, home]
interests: { making: 1, solving: 4, creating: 1, helping: 2, leading: 4, sorting: 7 }
skills: [apply-regulations, manage-risks, audit, spot-fraud, governance, protect-data, read-complex, weigh-evidence, write-reports, give-advice, check-details, professional-ethics]
leadsTo: [company-secretary, trading-standards-officer, health-and-safety-adviser, management-consultant, policy-adviser]
prepare: [data-protection]
usual: [background-check]
ways:
  - kind: workingUp
    from: { job: bank-customer-adviser, months: 24 }
    note: Banking is one example. Experience in any regulated business can lead here.
    steps:
      - { paidTraining: Work as a compliance assistant and gain an ICA or CISI certificate, months: 12 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Compliance and risk officer, standard: ST0362, level: 3, months: 15 }
  - kind: graduate
    note: Law, finance and business degrees are common. Work on medicines usually needs a science degree.
    steps:
      - { paidTraining: Work as a graduate compliance analyst, months: 18 }
