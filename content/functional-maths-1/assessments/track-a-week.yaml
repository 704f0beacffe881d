type: portfolio
title: Chart five days of your life
concepts: [tables-bar-charts, line-pie-charts, mean-range]
minutes: 20
task: |-
  Choose something to count on five days, such as minutes of travel or cups of tea. You can use days that have passed.

  Put the numbers in a table, and draw a chart. Work out the mean and the range.
evidenceIdeas:
  - A photo of your table and chart
  - A screenshot of a chart that you made
reflectionPrompts:
  - What did you count, and what were the numbers?
  - Which chart did you draw, and what scale and labels did you use?
  - What are the mean and the range, and what do they tell you?
rubric:
  - id: chart
    title: Your chart
    description: Describes the data and how it is shown.
    marks: 2
    keyPoints:
      - Gives five values and names the chart
      - Describes an even scale and the labels
    nextStep: Say what goes along each axis, and what one step is worth.
  - id: figures
    title: Mean and range
    description: Shows both calculations.
    marks: 2
    keyPoints:
      - Divides the total by five for the mean
      - Takes the lowest from the highest for the range
    nextStep: Write out both sums with your own numbers.
goodAnswer: |-
  I counted my minutes of travel. The five values were 30, 45, 25, 40 and 35. I drew a bar chart. Its scale goes from 0 to 50 in fives, and the labels are Day and Minutes.

  The total is 175. I divided by five, so the mean is 35 minutes. The highest take away the lowest is 45 − 25, so the range is 20 minutes. My travel time varies quite a lot.
