type: portfolio
title: Build a budget spreadsheet
concepts: [spreadsheets]
minutes: 35
task: |-
  Make a spreadsheet of at least six costs for a week or an event. You can make up the amounts.

  Add headings, use currency format and find the total with a formula. Sort the costs, and make a chart with a title. Then change one cost and watch the total.
evidenceIdeas:
  - A screenshot that shows your total's formula.
  - A screenshot of your chart.
reflectionPrompts:
  - Which formula did you use? What happened when you changed a cost?
  - How did you format and sort the data?
  - Which chart did you choose, and what does it show?
rubric:
  - id: formula
    title: Calculating
    description: Explains how the total works.
    marks: 2
    keyPoints:
      - essential: Used a formula with cell names.
      - The total changed when a cost changed.
    nextStep: Copy your formula exactly, and say what it does.
  - id: data
    title: Arranging
    description: Describes how the data is set out.
    marks: 2
    keyPoints: [Used currency format., Sorted the whole table.]
    nextStep: Say which format and which order you chose.
  - id: chart
    title: Charting
    description: Explains the chart.
    marks: 2
    keyPoints: [Gives a reason for the kind of chart., Says one thing that it shows.]
    nextStep: Say why that chart suits your question.
goodAnswer: |-
  I used =SUM(B2:B7). When I changed food from £45 to £50, the total went up by £5 by itself.

  I set column B to currency. I selected the whole table and sorted by cost, descending. I chose a pie chart, because I wanted to see shares of my week's money. It shows that rent is more than half.
