title: Legal executive
names: [Chartered legal executive, CILEX lawyer, CILEX Fellow, Legal exec]
field: law
icon: scale
soc: 3520
pay: { group: 34662 }
checked: 2027-01
about: You are a lawyer who qualifies at work and specialises in one area of law.
day:
  - Advise a client about a will, a divorce or an injury claim.
  - Look up the law on a difficult point.
  - Draft the documents and send them to the other side.
  - Negotiate an agreement and record your time.
hours: 37 to 41
conditions: [quiet, desk, varied, public, fast, home]
interests: { making: 1, solving: 5, creating: 2, helping: 4, leading: 5, sorting: 6 }
skills: [legal-advice, legal-documents, manage-cases, legal-research, court-procedure, interview-people, negotiate, read-complex, write-clearly, client-relationships, confidentiality, manage-time]
leadsTo: [solicitor, conveyancer, compliance-officer, company-secretary]
prepare: [data-protection]
law:
  - { licence: Authorisation by CILEx Regulation, months: 2, detail: 'You show your qualifying work and pass a DBS check. To run court cases or conveyancing unsupervised, you need practice rights for that work.', link: https://cilexregulation.org.uk }
ways:
  - kind: workingUp
    name: Study while you work in a law firm
    note: You need no degree. Many firms help with the fees.
    entry: { english: 2, maths: 2 }
    steps:
      - &assist { work: Work as a legal assistant, months: 6 }
      - { paidTraining: CILEX Professional Qualification, level: 6, months: 60, cost: own, detail: 'Three stages of part-time study and exams, while you do legal work.', link: https://www.cilex.org.uk }
  - kind: apprenticeship
    note: Many people take the paralegal apprenticeship first.
    steps:
      - { apprenticeship: Chartered legal executive, standard: ST0244, level: 6, months: 60 }
  - kind: university
    steps:
      - { degree: Law degree }
      - *assist
      - { paidTraining: CILEX Graduate Qualification, months: 24, cost: own, detail: 'Part-time study for law graduates, while you do legal work.', link: https://www.cilex.org.uk }
