title: Equality and Preventing Harassment
description: Treat people fairly, recognise harassment and know how to speak up. It follows the law in England, Scotland and Wales, with the changes of October 2026.
level: 2
sector: 15
names: [equality, equality and diversity, equality diversity and inclusion, diversity and inclusion, edi, equality act, harassment, sexual harassment, sexual harassment training, bullying and harassment]
serves:
  - qualifications: ['Equality (and|&) Diversity']
    covers: part
    lacks: It teaches equality at work. The qualification also covers communities and society, and a centre must assess your work.
sources:
  - { title: Equality Act 2010, publisher: legislation.gov.uk }
  - { title: Worker Protection (Amendment of Equality Act 2010) Act 2023, publisher: legislation.gov.uk }
  - { title: 'Employment Rights Act 2025, sections 20 to 23 and 152', publisher: legislation.gov.uk }
  - { title: 'Sexual harassment and harassment at work: technical guidance', publisher: Equality and Human Rights Commission }
  - { title: 'Employer 8-step guide: preventing sexual harassment at work', publisher: Equality and Human Rights Commission }
  - { title: Discrimination and the Equality Act 2010, publisher: Acas }
checkedOn: 2027-01-09
modules:
  - id: fairness
    title: Fair treatment
    concepts: [inclusion, team-leading/equality]
    assessments: [new-starter]
  - id: respect
    title: Preventing harassment
    requires: [fairness]
    concepts: [harassment, speaking-up, prevention]
    assessments: [late-shift, know-your-routes]
