title: Conveyancer
names: [Licensed conveyancer, Property lawyer, Conveyancing executive, Conveyancing lawyer, Conveyancing]
field: law
icon: home
soc: 2419
pay: { group: 35507 }
checked: 2027-01
about: You do the legal work when people buy or sell a home.
day:
  - Check who a client is and where their money comes from.
  - Read the title and searches, and ask about any problem.
  - Agree a moving date and exchange contracts.
  - Send the money, then register the new owner.
hours: 36 to 40
conditions: [desk, routine, team, public, fast, home]
interests: { making: 1, solving: 4, creating: 1, helping: 3, leading: 4, sorting: 7 }
skills: [conveyancing, legal-documents, legal-advice, manage-cases, legal-research, check-identity, spot-fraud, apply-regulations, read-complex, check-details, client-relationships, prioritise]
leadsTo: [solicitor, legal-executive, compliance-officer, property-manager]
prepare: [data-protection, customer-service]
law:
  - { licence: Licence from the Council for Licensed Conveyancers (CLC), months: 2, detail: 'You need the diplomas, 1,200 hours of supervised work, and DBS and credit checks. Until then you work under an authorised lawyer.', link: https://www.clc-uk.org }
ways:
  - kind: workingUp
    name: Study while you work in a law firm
    note: You need no degree. Ask whether your firm will pay the fees. Solicitors can also do this work.
    entry: { english: 2, maths: 2 }
    steps:
      - &assist { work: Work as a conveyancing assistant, months: 6 }
      - { paidTraining: Level 4 Diploma in Conveyancing Law and Practice, number: 603/0173/9, level: 4, months: 21, cost: own, detail: You study part time while you work in conveyancing. }
      - &six { paidTraining: Level 6 Diploma in Conveyancing Law and Practice, number: 603/0174/0, level: 6, months: 21, cost: own, detail: You study part time and handle your own files under supervision. }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Licensed conveyancer, standard: ST1311, level: 6, months: 56 }
  - kind: university
    note: A law degree can excuse you from most of the level 4 diploma. Ask the CLC which units you still need.
    steps:
      - { degree: Law degree }
      - *assist
      - *six
