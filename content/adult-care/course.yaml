title: Starting in Adult Care
description: Learn what a new care worker needs to know, following the themes of the Care Certificate in England. It prepares you for Level 2 study, but does not replace supervised training or assessment at work.
level: 2
sector: 1
modules:
  - id: your-role
    title: Your role in care
    requires: []
    concepts: [role, duty-of-care, records]
    assessments: [morning-visit, practice-notes]
  - id: the-person
    title: Putting the person first
    requires: []
    concepts: [person-centred, dignity, communication]
    assessments: [new-resident, one-page-profile]
  - id: rights
    title: Rights and safeguarding
    requires: [your-role]
    concepts: [consent, safeguarding, speaking-up]
    assessments: [quiet-word]
  - id: safe-and-well
    title: Keeping people safe and well
    requires: []
    concepts: [infection, moving-safely, emergencies, food-fluids]
    assessments: [short-staffed-lunch, wash-your-hands, home-safety-walk]
  - id: different-needs
    title: Understanding different needs
    requires: [the-person]
    concepts: [dementia, learning-disability-autism, mental-health]
    assessments: [three-tenants, easy-read-guide]
