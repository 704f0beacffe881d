title: Manual Handling
description: Learn to assess, lift, carry and push loads without getting hurt. The course covers objects. Moving people needs its own hands-on training.
level: 2
sector: 4
names: [manual handling, safe lifting, lifting and carrying, moving and handling]
needs: [practicalTraining]
serves:
  - qualifications: ['(the )?Principles of (Safe )?Manual Handling( at Work)?']
    kinds: [Award]
    covers: part
    lacks: The course teaches the usual three knowledge outcomes. We have not matched every awarding body's detailed list. Check yours with your centre.
  - qualifications:
      - (Safe )?Moving and Handling
      - (Safe |Workplace )?Manual Handling( - Principles and Practice| Loads at Work)?
    kinds: [Award]
    covers: part
    lacks: The course teaches the knowledge for moving objects. A trainer must watch you lift and use the equipment.
    needs: [practicalTraining]
sources:
  - { title: 'Manual handling at work: a brief guide (INDG143)', publisher: Health and Safety Executive }
  - { title: 'Manual Handling Operations Regulations 1992: guidance on regulations (L23)', publisher: Health and Safety Executive }
  - { title: Making the best use of lifting and handling aids (INDG398), publisher: Health and Safety Executive }
  - { title: Thorough examination of lifting equipment (INDG422), publisher: Health and Safety Executive }
  - { title: Back pain, publisher: NHS }
checkedOn: 2027-01-09
modules:
  - id: before
    title: Before you lift
    concepts: [injuries, handling-law, assess-a-lift]
    assessments: [monday-delivery, tile-check]
  - id: moving
    title: Moving the load
    requires: [before]
    concepts: [lifting, aids]
    assessments: [office-move]
