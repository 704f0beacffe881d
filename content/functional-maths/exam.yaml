title: Functional Skills Maths, Level 2
varies: Each awarding body sets its own paper, so the time and marks differ a little. The pass mark changes with each paper. The marks for each topic are our estimate.
parts:
  - { id: a, title: Part A, minutes: 25, marks: 15, calculator: false }
  - { id: b, title: Part B, minutes: 80, marks: 45, calculator: true }
problemSolving: 75
typical: { marks: 2.37, luck: 0.01, difficulty: 2.65 }
passMark: 57
topics:
  - { id: number, title: Numbers and formulae, weight: 18, concepts: [negative-numbers, estimating, decimals, formulae] }
  - { id: parts, title: Fractions and percentages, weight: 18, concepts: [functional-maths-1/fractions-of-amounts, fractions, percentages, percentage-change] }
  - { id: ratio, title: Ratio and scale, weight: 12, concepts: [ratio, best-buys, scale] }
  - { id: measures, title: Money and measures, weight: 17, concepts: [money, functional-maths-1/metric-units, units, functional-maths-1/time, measures, problem-solving] }
  - { id: shape, title: 'Area, volume and angles', weight: 17, concepts: [area, volume, plans-elevations, coordinates-angles] }
  - { id: data, title: Data and chance, weight: 18, concepts: [averages, comparing-data, probability, charts] }
booking:
  - Ask a college, an adult learning service or your training provider. They book the exam for you.
  - In England, a course with the exam is usually free if you do not have GCSE maths at grade 4 or above.
  - You can also pay a private centre for the exam alone. Check that Ofqual regulates its awarding body.
  - Exams run all year, and you can resit.
onTheDay:
  - Bring photo ID. For a paper exam, bring a pen, pencil, ruler, protractor and calculator.
  - You work on paper or on a screen. An invigilator watches, and your phone is put away.
  - You do one part with no calculator, and one part with it. The marks are added together.
  - Do not expect a formula sheet. Learn the formulae for rectangles, triangles, circles, cuboids and cylinders. For other shapes, the question gives the formula.
  - Write down your working. It can earn marks when your answer is wrong.
  - The result is a pass or a fail. Ask your centre when it will come.
access:
  - Tell your centre what you need before you book. Some arrangements take weeks to approve.
  - You can ask for extra time, rest breaks, a reader, a scribe, coloured paper or a smaller room.
  - The centre looks at how you usually work, and may assess your needs. You do not always need a diagnosis.
  - Nobody can use a calculator in the part that tests working without one.
sources:
  - { title: Level 2 Functional Skills Mathematics sample papers, publisher: City & Guilds }
  - { title: Level 2 Functional Skills Qualification in Mathematics, publisher: FutureQuals }
checkedOn: 2027-01-09
