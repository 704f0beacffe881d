title: Level 2 Award in Food Safety
varies: Each awarding body sets its own paper. Some are shorter than this, and the pass mark differs. The marks for each topic are our estimate.
parts:
  - { id: paper, title: Multiple choice, minutes: 45, marks: 30, types: [chooseOne] }
typical: { marks: 1, luck: 0.25, difficulty: 1.94 }
passMark: 66
topics:
  - { id: hazards, title: Hazards and bacteria, weight: 20, concepts: [hazards, bacteria, cross-contamination] }
  - { id: hygiene, title: Hygiene and cleaning, weight: 20, concepts: [hygiene, cleaning, pests] }
  - { id: temperature, title: Temperature control, weight: 20, concepts: [temperature, cooking, cooling] }
  - { id: storage, title: Deliveries and storage, weight: 10, concepts: [storage] }
  - { id: allergens, title: Allergens, weight: 10, concepts: [allergens, allergy-orders] }
  - { id: law, title: The law and HACCP, weight: 20, concepts: [law, haccp] }
booking:
  - Ask your employer first. Many book the exam and pay for it.
  - Colleges, councils and training companies run it, often at the end of a one-day course.
  - Check that the certificate is a regulated Level 2 Award. Some online certificates are not.
onTheDay:
  - Bring photo ID, and arrive early.
  - You work on paper or on a screen. An invigilator watches, and your phone and notes are put away.
  - Each question has one right answer. Answer them all, even if you are not sure.
  - Ask your centre when the result will come, and what a resit costs.
access:
  - Tell your centre what you need before you book. They may call it a reasonable adjustment.
  - You can ask for extra time, rest breaks, a reader, large print or a quiet room.
  - The centre may ask how you usually work. You do not always need a diagnosis.
sources:
  - { title: Level 2 Award Food Safety and Hygiene, publisher: Myerscough College }
  - { title: Level 2 Award in Food Safety in Catering, publisher: foodsafety.uk.com }
checkedOn: 2027-01-09
