title: Solicitor
names: [Lawyer, Legal adviser, In-house lawyer]
field: law
icon: scale
soc: 2412
pay: 56977
inDemand: true
checked: 2027-01
about: You advise people and businesses about the law, and act for them.
day:
  - Meet a client and find out what has happened.
  - Look up the law and explain their choices.
  - Write contracts, letters or court papers.
  - Negotiate with the other side.
hours: 37 to 45
conditions: [desk, quiet, varied, public, fast, home]
interests: { making: 1, solving: 5, creating: 3, helping: 4, leading: 6, sorting: 5 }
skills: [legal-advice, legal-research, legal-documents, manage-cases, present-case, interview-people, negotiate, weigh-evidence, read-complex, write-clearly, confidentiality, client-relationships, manage-time]
leadsTo: [barrister, company-secretary, compliance-officer, university-lecturer]
prepare: [data-protection]
law:
  - { exam: Solicitors Qualifying Examination (SQE), id: sqe, months: 12, fee: 5000, detail: Two sets of exams. A preparation course costs extra. Some firms pay for both., link: https://sqe.sra.org.uk }
  - sra
ways:
  - kind: university
    steps:
      - { degree: Law degree }
      - sqe
      - &legal-work { paidTraining: Qualifying work experience, months: 24, detail: Two years of legal work. There is strong competition for places. }
  - kind: graduate
    note: Your degree can be in any subject.
    steps: [{ postgraduate: Law conversion course, months: 9 }, sqe, *legal-work]
  - kind: apprenticeship
    note: There are few places. Firms usually ask for three good A levels.
    uncommon: true
    entry: { english: gcse, maths: gcse, level: 3 }
    steps:
      - { apprenticeship: Solicitor, standard: ST0246, level: 7, months: 72, includes: [sqe] }
