title: Functional Skills Maths, Level 1
varies: Each awarding body sets its own paper, so the time and marks differ a little. The pass mark changes with each paper. The marks for each topic are our estimate.
parts:
  - { id: a, title: Part A, minutes: 25, marks: 15, calculator: false }
  - { id: b, title: Part B, minutes: 80, marks: 45, calculator: true }
problemSolving: 75
typical: { marks: 2.27, luck: 0.02, difficulty: 2.67 }
passMark: 60
topics:
  - { id: whole, title: Whole numbers and formulae, weight: 17, concepts: [add-subtract, multiply-divide, large-numbers, below-zero, order-of-operations] }
  - { id: parts, title: Fractions and decimals, weight: 20, concepts: [fractions, fractions-of-amounts, decimals, decimal-sums, rounding] }
  - { id: percentages, title: Percentages and ratio, weight: 17, concepts: [percentages, percentages-of-amounts, ratio] }
  - { id: measures, title: Measures and time, weight: 12, concepts: [metric-units, time] }
  - { id: shape, title: Shape and space, weight: 17, concepts: [perimeter-area, shapes-angles, solids, maps] }
  - { id: data, title: Data and chance, weight: 17, concepts: [tables-bar-charts, line-pie-charts, mean-range, probability] }
booking:
  - Ask a college, an adult learning service or your training provider. They book the exam for you.
  - In England, a course with the exam is usually free if you do not have GCSE maths at grade 4 or above.
  - You can also pay a private centre for the exam alone. Check that Ofqual regulates its awarding body.
  - Exams run all year, and you can resit.
onTheDay:
  - Bring photo ID. For a paper exam, bring a pen, pencil, ruler, protractor and calculator.
  - You work on paper or on a screen. An invigilator watches, and your phone is put away.
  - You do one part with no calculator, and one part with it. The marks are added together.
  - Write down your working. It can earn marks when your answer is wrong.
  - The result is a pass or a fail. Ask your centre when it will come.
access:
  - Tell your centre what you need before you book. Some arrangements take weeks to approve.
  - You can ask for extra time, rest breaks, a reader, a scribe, coloured paper or a smaller room.
  - The centre looks at how you usually work, and may assess your needs. You do not always need a diagnosis.
  - Nobody can use a calculator in the part that tests working without one.
sources:
  - { title: Level 1 Functional Skills Mathematics sample papers, publisher: City & Guilds }
checkedOn: 2027-01-09
