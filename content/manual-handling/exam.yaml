title: Level 2 Award in Principles of Manual Handling
varies: Each awarding body sets its own paper. Some are longer than this, or ask for written answers. The shape of this mock and its pass mark are our estimate.
parts:
  - { id: paper, title: Multiple choice, minutes: 30, marks: 15, types: [chooseOne] }
typical: { marks: 1, luck: 0.25, difficulty: 1.89 }
passMark: 70
topics:
  - { id: injuries, title: Injuries, weight: 20, concepts: [injuries] }
  - { id: law, title: The law, weight: 20, concepts: [handling-law] }
  - { id: assessing, title: Assessing a lift, weight: 20, concepts: [assess-a-lift] }
  - { id: lifting, title: Lifting and carrying, weight: 20, concepts: [lifting] }
  - { id: aids, title: Handling aids, weight: 20, concepts: [aids] }
booking:
  - Ask your employer first. They must train you for the handling in your job, but the law does not require this certificate.
  - Check which award you are booking. Those called "Safe Moving and Handling" or "Principles and Practice" add a practical test.
onTheDay:
  - Bring photo ID. If there is a practical, wear flat shoes and clothes that you can move in.
  - Each question has one right answer. Answer them all, even if you are not sure.
access:
  - Tell your centre what you need before you book. You can ask for extra time, a reader or a quiet room.
  - Tell the trainer about any injury, condition or pregnancy before you lift anything.
sources:
  - { title: Level 2 Award in Principles of Manual Handling, publisher: Royal Society for Public Health }
  - { title: Level 2 Award Safe Moving and Handling, publisher: mimastraining.com }
checkedOn: 2027-01-09
