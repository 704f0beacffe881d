title: Health and Safety in a Construction Environment
description: Learn to stay safe on a building site, and prepare for the Level 1 Award. For the green CSCS Labourer card, you take that award with an approved centre and also pass the separate CITB test.
level: 1
sector: 5
names: [cscs, cscs card, cscs green card, green card, labourer card, site safety, construction health and safety]
serves:
  - qualifications: ['Health (and|&) Safety (in|within) (a )?Construction Environment']
    kinds: [Award]
    covers: part
    lacks: The course teaches the award's five main areas. We have not matched every awarding body's latest list of topics. Check yours with your centre.
  - jobs: [Construction labourer]
    covers: part
    lacks: The course teaches site safety. You learn the practical work on site. A CSCS Labourer card needs the Level 1 Award from an approved centre and the separate CITB test.
    needs: [workplace]
sources:
  - { title: Health and safety in construction (HSG150), publisher: Health and Safety Executive }
  - { title: Managing health and safety in construction (L153), publisher: Health and Safety Executive }
  - { title: 'Working at height: a brief guide (INDG401)', publisher: Health and Safety Executive }
  - { title: Safe use of ladders and stepladders (LA455), publisher: Ladder Association and Health and Safety Executive }
  - { title: Construction dust (CIS36), publisher: Health and Safety Executive }
  - { title: Asbestos essentials, publisher: Health and Safety Executive }
  - { title: Noise at work (INDG362), publisher: Health and Safety Executive }
  - { title: Hand-arm vibration at work (INDG175), publisher: Health and Safety Executive }
  - { title: The safe use of vehicles on construction sites (HSG144), publisher: Health and Safety Executive }
  - { title: Avoiding danger from underground services (HSG47), publisher: Health and Safety Executive }
  - { title: Fire safety in construction (HSG168), publisher: Health and Safety Executive }
  - { title: Labourer card, publisher: Construction Skills Certification Scheme }
  - { title: 'Health, safety and environment test', publisher: CITB }
checkedOn: 2027-01-09
modules:
  - id: starting
    title: Starting on site
    concepts:
      - site-hazards
      - workplace-safety/duties
      - workplace-safety/risk-assessment
      - method-statements
      - workplace-safety/ppe
      - workplace-safety/reporting
    assessments: [first-morning, simple-method]
  - id: handling
    title: Lifting and carrying
    requires: [starting]
    concepts:
      - manual-handling/injuries
      - manual-handling/handling-law
      - manual-handling/assess-a-lift
      - manual-handling/lifting
      - manual-handling/aids
    assessments: [plasterboard, lift-rehearsal]
  - id: at-height
    title: Working at height
    requires: [starting]
    concepts: [height, ladders-and-scaffolds]
    assessments: [after-the-storm]
  - id: health
    title: Risks to your health
    requires: [starting]
    concepts: [workplace-safety/substances, dust, asbestos, site-health, storage]
    assessments: [old-house, label-check]
  - id: machines
    title: Plant, tools and trenches
    requires: [health]
    concepts: [workplace-safety/equipment, plant, services]
    assessments: [groundworks]
  - id: ready
    title: Fire, and getting your card
    requires: [starting]
    concepts: [fire-safety/how-fire-works, fire-safety/evacuation, fire-safety/extinguishers, labourer-card]
    assessments: [site-fire, card-plan]
