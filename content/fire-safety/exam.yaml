title: Level 1 Award in Fire Safety Awareness
varies: Each awarding body sets its own paper, so its length and pass mark differ. The shape of this mock and the marks for each topic are our estimate.
parts:
  - { id: paper, title: Multiple choice, minutes: 30, marks: 15, types: [chooseOne] }
typical: { marks: 1, luck: 0.25, difficulty: 1.89 }
passMark: 66
topics:
  - { id: fire, title: How fire starts and spreads, weight: 20, concepts: [how-fire-works] }
  - { id: prevention, title: Preventing fire, weight: 20, concepts: [prevention] }
  - { id: evacuation, title: Getting out, weight: 20, concepts: [evacuation] }
  - { id: extinguishers, title: Extinguishers, weight: 20, concepts: [extinguishers] }
  - { id: duties, title: Duties and wardens, weight: 20, concepts: [fire-duties] }
booking:
  - Ask your employer first. The law requires fire training, but it does not require this certificate.
  - Training companies and colleges run the exam, often at the end of a half-day course.
onTheDay:
  - Bring photo ID, and arrive early.
  - You work on paper or on a screen, with your phone and notes put away.
  - Each question has one right answer. Look for words such as "first" and "best".
access:
  - Tell your centre what you need before you book. They may call it a reasonable adjustment.
  - You can ask for extra time, rest breaks, a reader, large print or a quiet room.
sources:
  - { title: Level 1 Award in Fire Safety Awareness, publisher: Qualsafe Awards }
checkedOn: 2027-01-09
