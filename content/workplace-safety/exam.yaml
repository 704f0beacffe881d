title: Level 2 Award in Health and Safety in the Workplace
varies: Each awarding body sets its own paper. Some are shorter than this, and the pass mark differs. The marks for each topic are our estimate.
parts:
  - { id: paper, title: Multiple choice, minutes: 60, marks: 30, types: [chooseOne] }
typical: { marks: 1, luck: 0.25, difficulty: 1.81 }
passMark: 66
topics:
  - { id: duties, title: Duties and the law, weight: 13, concepts: [duties] }
  - { id: risk, title: Risk assessment, weight: 13, concepts: [risk-assessment] }
  - { id: safety, title: 'Falls, equipment, PPE and signs', weight: 21, concepts: [slips-and-falls, equipment, ppe] }
  - { id: handling, title: Manual handling, weight: 10, concepts: [manual-handling/injuries, manual-handling/lifting] }
  - { id: health, title: 'Substances, noise, vibration and health', weight: 17, concepts: [substances, health, noise-vibration] }
  - { id: fire, title: Fire, weight: 13, concepts: [fire-safety/prevention, fire-safety/evacuation] }
  - { id: incidents, title: First aid and reporting, weight: 13, concepts: [first-aid/primary-survey, reporting] }
booking:
  - Ask your employer first. Many book the exam and pay for it.
  - Colleges and training companies run it, often at the end of a one-day course.
  - Check that the certificate is a regulated Level 2 Award. Some online certificates are not.
onTheDay:
  - Bring photo ID, and arrive early.
  - You work on paper or on a screen, with your phone and notes put away.
  - Each question has one right answer. Look for words such as "first", "best" and "must".
access:
  - Tell your centre what you need before you book. They may call it a reasonable adjustment.
  - You can ask for extra time, rest breaks, a reader, large print or a quiet room.
sources:
  - { title: Level 2 Health and Safety in the workplace, publisher: onestopsafetytraining.co.uk }
checkedOn: 2027-01-09
