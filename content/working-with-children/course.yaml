title: Working with Young Children
description: Take your first step towards work in a nursery or pre-school in England. Learn how children from birth to 5 develop, play and stay safe under the EYFS. It does not replace a placement or a paediatric first aid course.
level: 2
sector: 1
names: [working with children, childcare, child care, early years, eyfs, early years foundation stage, nursery work]
needs: [placement, practicalTraining]
serves:
  - qualifications:
      - .*Early Years Practitioner\)?
    covers: part
    lacks: The course is a first step. The qualification is much longer, and an assessor must watch you work with children.
    needs: [placement, practicalTraining]
  - qualifications:
      - (An )?Introduction to Early Years( Education and Care| Settings)?
      - (Introducing )?Caring for Children( and Young People)?
    covers: part
    lacks: The course covers children from birth to 5. The qualification has its own units, which go further.
  - jobs: [Nursery worker, Early years practitioner, Childminder, Nanny]
    covers: part
    lacks: The course teaches what a new worker needs to know. You also need checks, supervised practice and paediatric first aid training.
    needs: [placement, practicalTraining]
sources:
  - { title: Early years foundation stage statutory framework for group and school-based providers, publisher: Department for Education }
  - { title: Early years qualification requirements and standards, publisher: Department for Education }
  - { title: Development Matters, publisher: Department for Education }
  - { title: Early years foundation stage nutrition guidance, publisher: Department for Education }
  - { title: 'SEND code of practice: 0 to 25 years', publisher: Department for Education }
  - { title: Early years food choking hazards, publisher: Food Standards Agency }
  - { title: 'Health protection in children and young people settings, including education', publisher: UK Health Security Agency }
  - { title: Sudden infant death syndrome (SIDS), publisher: NHS }
  - { title: Physical activity guidelines for children (under 5 years), publisher: NHS }
  - { title: Paediatric life support guidelines 2025, publisher: Resuscitation Council UK }
checkedOn: 2027-01-09
modules:
  - id: starting-out
    title: Children, families and you
    concepts: [eyfs, development, key-person]
    assessments: [first-morning, all-about-me]
  - id: learning
    title: Play, talk and behaviour
    requires: [starting-out]
    concepts: [play, talk, observing, behaviour, inclusion]
    assessments: [block-corner, share-a-story, plan-an-activity]
  - id: daily-care
    title: Safe daily care
    concepts: [safe-setting, care-routines, mealtimes]
    assessments: [baby-room, toddler-eye-view]
  - id: safeguarding
    title: Safeguarding children
    concepts: [safeguarding/child-abuse, safeguarding/exploitation, safeguarding/disclosure, safeguarding/reporting, safeguarding/safe-conduct]
    assessments: [mark-on-the-ear]
  - id: emergencies
    title: Emergencies
    requires: [daily-care]
    concepts: [first-aid/primary-survey, first-aid/cpr, first-aid/choking, first-aid/anaphylaxis]
    assessments: [snack-time]
