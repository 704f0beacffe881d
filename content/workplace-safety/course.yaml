title: Health and Safety in the Workplace
description: Learn your rights and duties, how to spot and control everyday hazards, and what to do when something goes wrong. It suits any kind of workplace.
level: 2
sector: 4
names: [health and safety, health and safety at work, workplace safety, coshh, risk assessment]
serves:
  - qualifications: ['Health (and|&) Safety (in|within) the Workplace']
    kinds: [Award]
    covers: part
    lacks: It teaches the main topics. Each awarding body sets its own syllabus, and yours may add others.
sources:
  - { title: Health and Safety at Work etc. Act 1974, publisher: legislation.gov.uk }
  - { title: Managing risks and risk assessment at work, publisher: Health and Safety Executive }
  - { title: Personal protective equipment at work (L25), publisher: Health and Safety Executive }
  - { title: Safety signs and signals (L64), publisher: Health and Safety Executive }
  - { title: Preventing slips and trips at work (INDG225), publisher: Health and Safety Executive }
  - { title: Safe use of work equipment (L22), publisher: Health and Safety Executive }
  - { title: Electrical safety and you (INDG231), publisher: Health and Safety Executive }
  - { title: Working with substances hazardous to health (INDG136), publisher: Health and Safety Executive }
  - { title: Working with display screen equipment (INDG36), publisher: Health and Safety Executive }
  - { title: 'Noise at work: a brief guide to controlling the risks (INDG362)', publisher: Health and Safety Executive }
  - { title: 'Hand-arm vibration at work: a brief guide (INDG175)', publisher: Health and Safety Executive }
  - { title: Control back-pain risks from whole-body vibration (INDG242), publisher: Health and Safety Executive }
  - { title: 'RIDDOR: types of reportable incidents', publisher: Health and Safety Executive }
  - { title: Eye injuries, publisher: NHS }
checkedOn: 2027-01-09
modules:
  - id: basics
    title: Duties, risks and signs
    concepts: [duties, risk-assessment, ppe]
    assessments: [first-week, one-room, sign-hunt]
  - id: safety
    title: Everyday dangers
    requires: [basics]
    concepts: [slips-and-falls, equipment, manual-handling/injuries, manual-handling/lifting]
    assessments: [hotel-morning]
  - id: staying-well
    title: Staying healthy
    requires: [basics]
    concepts: [substances, health, noise-vibration]
    assessments: [leisure-centre, desk-check]
  - id: emergencies
    title: Fire, first aid and reporting
    requires: [basics]
    concepts: [fire-safety/prevention, fire-safety/evacuation, first-aid/primary-survey, reporting]
    assessments: [stockroom-fall, near-miss-report]
