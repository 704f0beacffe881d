title: Starting in Adult Care
description: Learn what a new care worker needs to know, following the themes of the Care Certificate in England. It prepares you for Level 2 study, but does not replace supervised training or assessment at work.
level: 2
sector: 1
names: [care certificate]
needs: [workplace, practicalTraining]
serves:
  - qualifications:
      - Adult (Social )?Care
      - \w+ in Care
    kinds: [Diploma, Extended Diploma, Certificate]
    covers: part
    lacks: The course is a first step. The qualification is much longer, and an assessor must watch you give real care.
    needs: [workplace, practicalTraining]
  - qualifications:
      - (Preparing to Work in |(An )?Introduction to )?(Adult (Social )?Care|the Care Sector)
      - \w+ in Care
    covers: part
    lacks: The course is a first step. The qualification has its own units, which go further.
  - jobs: [Adult care worker, Care worker, Care assistant, Care home worker, Care at home worker, Home care worker, Home carer]
    covers: part
    lacks: The course teaches what a new care worker needs to know. Your employer trains you and checks your work.
    needs: [workplace, practicalTraining]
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
    assessments: [short-staffed-lunch, tea-time-visit, wash-your-hands, home-safety-walk]
  - id: different-needs
    title: Understanding different needs
    requires: [the-person]
    concepts: [dementia, learning-disability-autism, mental-health]
    assessments: [three-tenants, easy-read-guide]
