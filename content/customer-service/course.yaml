title: Customer Service
description: Learn to help customers in person, by phone and online. You will find out what people need, give honest advice, apply their legal rights and handle complaints.
level: 2
sector: 15
names: [customer service, customer services, customer care, customer service skills, handling complaints]
serves:
  - qualifications: ['((the )?Principles of |Understanding |Introduction to )?Customer Service( Skills| Practitioners)?']
    covers: part
    lacks: It teaches the main knowledge. Each awarding body sets its own units and assessment, and a diploma needs evidence from real work.
  - jobs: [Customer service assistant, Customer service adviser]
    covers: part
    lacks: You learn an employer's own products and systems by serving real customers.
    needs: [workplace]
sources:
  - { title: 'Customer service practitioner apprenticeship standard (ST0072), version 1.1', publisher: Skills England }
  - { title: Consumer Rights Act 2015, publisher: legislation.gov.uk }
  - { title: 'Consumer Contracts (Information, Cancellation and Additional Charges) Regulations 2013', publisher: legislation.gov.uk }
  - { title: 'Digital Markets, Competition and Consumers Act 2024, Part 4', publisher: legislation.gov.uk }
  - { title: 'Equality Act 2010, Part 3', publisher: legislation.gov.uk }
  - { title: Violence and aggression at work, publisher: Health and Safety Executive }
checkedOn: 2027-01-09
modules:
  - id: basics
    title: Customers and your role
    concepts: [customers, promise]
    assessments: [first-saturday]
  - id: helping
    title: Helping each customer
    requires: [basics]
    concepts: [conversation, advice, channels, access]
    assessments: [phone-shop, product-card, practise-a-call]
  - id: problems
    title: When things go wrong
    requires: [helping]
    concepts: [consumer-rights, complaints]
    assessments: [returns-desk, reply-to-a-complaint]
  - id: records
    title: Records and results
    requires: [basics]
    concepts: [data-protection/personal-data, data-protection/handling, measuring]
    assessments: [help-desk, watch-a-service, try-a-survey]
