title: Level 1 Award in Health and Safety in a Construction Environment
varies: This mock is for the Level 1 Award, not the separate CITB test. Each awarding body sets its own paper, and some need 80% in every section. The length and the marks for each topic are our estimate.
parts:
  - { id: paper, title: Multiple choice, minutes: 60, marks: 45, types: [chooseOne] }
typical: { marks: 1, luck: 0.25, difficulty: 1.94 }
passMark: 80
topics:
  - id: risk
    title: The law, risk assessments and method statements
    weight: 13
    concepts: [workplace-safety/duties, workplace-safety/risk-assessment, method-statements]
  - { id: accidents, title: Site hazards and reporting, weight: 11, concepts: [site-hazards, workplace-safety/reporting] }
  - id: handling
    title: Manual handling
    weight: 16
    concepts: [manual-handling/injuries, manual-handling/handling-law, manual-handling/assess-a-lift, manual-handling/lifting, manual-handling/aids]
  - { id: height, title: Working at height, weight: 15, concepts: [height, ladders-and-scaffolds] }
  - { id: substances, title: 'Substances, dust and asbestos', weight: 14, concepts: [workplace-safety/substances, dust, asbestos] }
  - { id: health, title: Health and storage, weight: 9, concepts: [site-health, storage] }
  - { id: plant, title: Plant and equipment, weight: 15, concepts: [workplace-safety/equipment, plant, services] }
  - id: signs
    title: PPE, signs and fire
    weight: 7
    concepts: [workplace-safety/ppe, fire-safety/how-fire-works, fire-safety/extinguishers]
booking:
  - Book the award with a college or an approved training centre. Ask whether CSCS accepts it, and how it is assessed.
  - For a CSCS Labourer card, you must also pass the CITB Health, safety and environment test for operatives. You book that separately, with CITB.
  - The CITB test has 50 questions in 45 minutes, and you need 45 right. It covers more than this course, so use CITB's revision material too.
  - The award, the CITB test and the card each have a fee. Ask your employer, college or Jobcentre about help to pay.
onTheDay:
  - Bring the photo ID that your centre asks for, and arrive early.
  - You work on paper or on a screen. An invigilator watches, and your phone and notes are put away.
  - Look for words such as "first", "best" and "not". Answer every question.
  - Keep your certificate. You need it when you apply for the card.
access:
  - Tell your centre what you need before you book. You can ask for extra time, rest breaks, a reader or a quiet room.
  - Ask CITB separately for support in its test, such as a voice-over that reads the questions aloud.
sources:
  - { title: Health and Safety in a Construction Environment (unit K/505/1933), publisher: Gateway Qualifications }
  - { title: 'Update: L1 Health & Safety in a Construction Environment', publisher: capitaltutorials.co.uk }
  - { title: Operatives test, publisher: CITB }
checkedOn: 2027-01-09
