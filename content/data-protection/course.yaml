title: Data Protection and Online Security
description: Look after people's information at work, and keep criminals out of your accounts. It follows the UK GDPR, as amended by the Data (Use and Access) Act 2025.
level: 2
sector: 15
names: [data protection, gdpr, uk gdpr, gdpr training, online security, cyber security awareness, information governance]
serves:
  - qualifications: ['(Understanding )?Data Protection and Data Security( Principles)?']
    covers: part
    lacks: It teaches what every worker needs. The certificate goes further into the law, and a centre must assess your work.
sources:
  - { title: UK GDPR guidance and resources, publisher: Information Commissioner's Office }
  - { title: 'Personal data breaches: a guide', publisher: Information Commissioner's Office }
  - { title: Data Protection Act 2018, publisher: legislation.gov.uk }
  - { title: Data (Use and Access) Act 2025, publisher: legislation.gov.uk }
  - { title: Top tips for staying secure online, publisher: National Cyber Security Centre }
  - { title: 'Phishing scams: how to spot and report them', publisher: National Cyber Security Centre }
checkedOn: 2027-01-09
modules:
  - id: law
    title: People's data and the law
    concepts: [personal-data, principles, rights]
    assessments: [front-desk]
  - id: security
    title: Keeping data safe
    requires: [law]
    concepts: [handling, passwords, phishing, breaches]
    assessments: [friday-afternoon, security-check]
