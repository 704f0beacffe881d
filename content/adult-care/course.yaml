title: Starting in Adult Care
description: Learn what a new care worker needs to know, following the 16 standards of the Care Certificate in England. It prepares you for Level 2 study. Only an employer can award the certificate, after watching you work.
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
sources:
  - { title: The Care Certificate standards (2025), publisher: 'Skills for Care, Skills for Health and NHS England' }
  - { title: Care and support statutory guidance, publisher: Department of Health and Social Care }
  - { title: Mental Capacity Act 2005 Code of Practice, publisher: Office of the Public Guardian }
  - { title: 'Infection prevention and control: resource for adult social care', publisher: Department of Health and Social Care }
  - { title: Managing medicines for adults receiving social care in the community (NG67), publisher: NICE }
  - { title: 'Regulation 20: duty of candour', publisher: Care Quality Commission }
  - { title: Health and safety in care homes (HSG220), publisher: Health and Safety Executive }
  - { title: Adult basic life support guidelines 2025, publisher: Resuscitation Council UK }
checkedOn: 2027-01-09
modules:
  - id: your-role
    title: Your role in care
    requires: []
    concepts: [role, duty-of-care, records, growing]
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
    concepts: [infection, moving-safely, emergencies, food-fluids, medicines]
    assessments: [short-staffed-lunch, tea-time-visit, wash-your-hands, home-safety-walk]
  - id: different-needs
    title: Understanding different needs
    requires: [the-person]
    concepts: [dementia, learning-disability-autism, mental-health]
    assessments: [three-tenants, easy-read-guide]
  - id: life-support
    title: Basic life support and sudden illness
    requires: [safe-and-well]
    concepts:
      - first-aid/primary-survey
      - first-aid/recovery-position
      - first-aid/cpr
      - first-aid/choking
      - first-aid/seizures
      - first-aid/sudden-illness
      - first-aid/anaphylaxis
    assessments: [dining-room]
  - id: children
    title: Safeguarding children too
    requires: [rights]
    concepts: [safeguarding/duty, safeguarding/child-abuse, safeguarding/exploitation, safeguarding/disclosure, safeguarding/reporting]
    assessments: [child-in-the-house]
