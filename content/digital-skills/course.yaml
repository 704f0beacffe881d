title: Essential Digital Skills
description: Use a phone or computer with confidence, for life and work. Find information, make documents and spreadsheets, use online services and stay safe. It teaches the five national skill areas.
level: 1
sector: 6
names: [digital skills, computer skills, basic computer skills, computer basics, using a computer, computer literacy]
serves:
  - qualifications: ['Essential Digital Skills.*', Functional Skills Digital]
    covers: part
    lacks: It teaches all five skill areas. Most of the real marks come from timed tasks on a computer, so you also need regular practice on one.
sources:
  - { title: National standards for essential digital skills (2019), publisher: Department for Education }
  - { title: Top tips for staying secure online, publisher: National Cyber Security Centre }
  - { title: Shopping online securely, publisher: National Cyber Security Centre }
  - { title: How copyright protects your work, publisher: GOV.UK }
  - { title: Online and distance selling, publisher: GOV.UK }
  - { title: Working safely with display screen equipment, publisher: Health and Safety Executive }
checkedOn: 2027-01-09
modules:
  - id: information
    title: Devices and information
    concepts: [devices, searching, files]
    assessments: [lost-form, tidy-files]
  - id: creating
    title: Creating and editing
    requires: [information]
    concepts: [documents, images, spreadsheets]
    assessments: [cake-sale, poster, budget-sheet]
  - id: online
    title: Messages, services and shopping
    requires: [information]
    concepts: [communicating, online-services, buying]
    assessments: [new-flat, send-and-share]
  - id: safety
    title: Safe and responsible online
    requires: [information]
    concepts: [privacy, data-protection/passwords, data-protection/phishing, wellbeing]
    assessments: [evening-online]
