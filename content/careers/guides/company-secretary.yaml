title: Company secretary
names: [Chartered secretary, Governance officer, Governance professional, Board secretary, Head of governance, Cosec]
field: business
icon: briefcase
soc: 2435
pay: { group: 51125 }
checked: 2027-01
about: You advise an organisation’s board on its legal duties, and keep its official records.
day:
  - Agree the next board agenda with the chair.
  - Warn a director about a conflict of interest.
  - Write exact minutes of what the board decided.
  - File changes at Companies House and prepare for the shareholders’ meeting.
hours: 37 to 42
conditions: [desk, quiet, team, home]
interests: { making: 1, solving: 3, creating: 1, helping: 3, leading: 5, sorting: 7 }
skills: [governance, apply-regulations, take-minutes, legal-documents, run-meetings, manage-risks, read-complex, give-advice, write-reports, stakeholders, confidentiality, professional-ethics]
leadsTo: [compliance-officer, chief-executive, solicitor, operations-manager]
prepare: [data-protection]
ways:
  - kind: graduate
    note: By law, a public company’s secretary needs a listed qualification or suitable experience. Lawyers and chartered accountants also count.
    steps:
      - { paidTraining: Work as a trainee and pass the Chartered Governance Institute exams, months: 36, link: https://www.cgi.org.uk }
      - { work: Work as an assistant or deputy company secretary, months: 36 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Governance officer, standard: ST1302, level: 4, months: 18 }
      - { paidTraining: Work as a trainee and pass the Chartered Governance Institute exams, months: 36, link: https://www.cgi.org.uk }
      - { work: Work as an assistant or deputy company secretary, months: 36 }
  - kind: workingUp
    name: Qualify as a solicitor first
    from: { job: solicitor, months: 36 }
