title: Level 3 Award in Emergency First Aid at Work
varies: Each awarding body sets its own paper. Some use spoken or written answers. The length, pass mark and topic marks here are our estimate, so ask your centre.
parts:
  - { id: paper, title: Multiple choice, minutes: 25, marks: 15, types: [chooseOne] }
  - id: practical
    title: Practical skills
    minutes: 60
    note: A trainer watches you at points through the course day. You show CPR and an AED on a manikin, the recovery position, and help for choking and bleeding. The time is our estimate. Stepwell cannot assess these skills.
typical: { marks: 1, luck: 0.25, difficulty: 1.73 }
passMark: 70
topics:
  - { id: role, title: Your role and the first checks, weight: 20, concepts: [first-aider, primary-survey] }
  - { id: unresponsive, title: An unresponsive person, weight: 27, concepts: [recovery-position, cpr, seizures] }
  - { id: illness, title: Choking and sudden illness, weight: 13, concepts: [choking, sudden-illness, anaphylaxis] }
  - { id: bleeding, title: Bleeding and shock, weight: 20, concepts: [bleeding] }
  - { id: minor, title: Burns and small injuries, weight: 20, concepts: [burns, minor-injuries] }
booking:
  - Ask your employer first. If they need you as a first aider, they arrange the training.
  - The course takes at least 6 hours, usually in one day. The certificate lasts 3 years.
  - A course that is wholly online does not make you a workplace first aider.
onTheDay:
  - Bring photo ID. Wear clothes in which you can kneel.
  - You practise each skill before it is assessed.
  - You work on the floor, with a manikin and with a partner. Tell the trainer if touch or any topic is hard for you.
access:
  - Tell the centre what you need before you book. They may call it a reasonable adjustment.
  - For the questions, you can ask for extra time, a reader or large print.
  - You must show the skills yourself, at floor level. Ask first if you may find that hard.
sources:
  - { title: 'Selecting a first-aid training provider (GEIS3)', publisher: Health and Safety Executive }
  - { title: Level 3 Award in Emergency First Aid at Work qualification specification, publisher: Qualsafe Awards }
checkedOn: 2027-01-09
