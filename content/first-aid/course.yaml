title: Emergency First Aid at Work
description: Learn what to do in the first minutes of an emergency, from CPR and choking to bleeding and burns. This is the knowledge only. To be a workplace first aider, you also need a practical course with a trainer.
level: 3
sector: 1
names: [first aid, emergency first aid, efaw, first aider, cpr, basic life support]
needs: [practicalTraining]
serves:
  - qualifications: [Emergency First Aid (at Work|in the Workplace)]
    covers: part
    lacks: The course teaches the knowledge. A trainer must watch you do the skills.
    needs: [practicalTraining]
  - qualifications: [First Aid at Work]
    covers: part
    lacks: The course teaches the knowledge for the emergency unit. The three-day qualification adds more injuries and illnesses, and a trainer must watch you do the skills.
    needs: [practicalTraining]
sources:
  - { title: Adult basic life support guidelines 2025, publisher: Resuscitation Council UK }
  - { title: First aid guidelines 2025, publisher: Resuscitation Council UK }
  - { title: Paediatric life support guidelines 2025, publisher: Resuscitation Council UK }
  - { title: 'First aid at work: guidance on the regulations (L74)', publisher: Health and Safety Executive }
  - { title: 'Health A to Z: burns and scalds, cuts and grazes, nosebleed, stroke, heart attack, sepsis and anaphylaxis', publisher: NHS }
  - { title: What to do if someone has a seizure (fit), publisher: NHS }
  - { title: Guidance on the use of adrenaline auto-injectors, publisher: Medicines and Healthcare products Regulatory Agency }
checkedOn: 2027-01-09
modules:
  - id: first-minutes
    title: The first minutes
    concepts: [first-aider, primary-survey, recovery-position, cpr]
    assessments: [collapse-at-work, find-your-kit]
  - id: illness
    title: Choking and sudden illness
    requires: [first-minutes]
    concepts: [choking, seizures, sudden-illness, anaphylaxis]
    assessments: [staff-lunch, shop-floor]
  - id: injuries
    title: Bleeding, burns and small injuries
    requires: [first-minutes]
    concepts: [bleeding, burns, minor-injuries]
    assessments: [kitchen-accident, emergency-card]
