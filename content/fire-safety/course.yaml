title: Fire Safety at Work
description: Learn how fires start, how to prevent them and how to get out safely. Your employer must also show you the alarm, exits and plan for your own building.
level: 1
sector: 1
names: [fire safety, fire awareness, fire safety awareness, fire training, fire warden, fire marshal]
serves:
  - qualifications: ['((the )?Principles of )?Fire (Safety )?Awareness( at Work)?']
    kinds: [Award]
    covers: part
    lacks: The course teaches the usual topics of this award. Awarding bodies set their own lists, and we have not matched every one. Check yours with your centre.
  - qualifications: ['((the )?Principles of )?Fire Safety( Principles| for Fire Marshals)?']
    level: 2
    kinds: [Award]
    covers: part
    lacks: The course teaches what every worker needs. Level 2 goes further into inspections, fixed systems and the warden's role, and may include practice with extinguishers.
sources:
  - { title: The Regulatory Reform (Fire Safety) Order 2005, publisher: legislation.gov.uk }
  - { title: Fire safety in the workplace, publisher: GOV.UK }
  - { title: 'Fire safety risk assessment: offices and shops', publisher: GOV.UK }
  - { title: 'Fire safety risk assessment: means of escape for disabled people', publisher: GOV.UK }
  - { title: Check your fire safety responsibilities under Section 156 of the Building Safety Act 2022, publisher: GOV.UK }
  - { title: Class L introduced for lithium-ion battery fires, publisher: Fire Protection Association }
checkedOn: 2027-01-09
modules:
  - id: prevent
    title: Stop a fire from starting
    concepts: [how-fire-works, prevention]
    assessments: [closing-time]
  - id: respond
    title: Be ready for a fire
    requires: [prevent]
    concepts: [evacuation, extinguishers, fire-duties]
    assessments: [smoke-upstairs, escape-walk]
