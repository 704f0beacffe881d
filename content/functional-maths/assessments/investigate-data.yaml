type: portfolio
title: Investigate your own data
concepts:
  - averages
  - charts
minutes: 30
task: |-
  Collect seven pairs of numbers that might be linked. For example, use the weight and price of seven foods, or the pages and thickness of seven books. Do not use another person's records.

  Find the mean, median and range of one of the measurements. Then draw a scatter diagram of the pairs.
evidenceIdeas:
  - A photo of your table of seven pairs
  - Your working for the mean, median and range
  - A photo or screenshot of your scatter diagram
reflectionPrompts:
  - What did you measure, and what were the mean, median and range?
  - What pattern does your scatter diagram show?
  - How far can you trust the result, and how could you improve it?

rubric:
  - id: averages
    title: Your averages
    description: Reports and explains your figures.
    marks: 2
    keyPoints:
      - Gives the mean and the median
      - Gives the range and says what it shows
    mistakes:
      - wrong: Take the middle value without putting the values in order.
        follows: That value could be the largest or the smallest, so it is not the median.
    nextStep: Give all three figures and say what they tell you.

  - id: pattern
    title: The pattern
    description: Describes the scatter diagram.
    marks: 2
    keyPoints:
      - Names the correlation as positive, negative or none
      - Says what that means for the things measured
    nextStep: Say what happens to one measurement as the other rises.

  - id: limits
    title: The limits
    description: Judges how reliable the result is.
    marks: 2
    keyPoints:
      - Names a limit, such as few values or an outlier
      - Suggests an improvement, such as collecting more data
    nextStep: Give one reason for caution and one way to improve.
goodAnswer: |-
  I measured the pages and thickness of seven books. They were 10, 14, 18, 20, 22, 26 and 37 mm thick. The mean is 147 ÷ 7 = 21 mm and the median is 20 mm. The range is 27 mm, which shows that they vary a lot.

  The diagram shows positive correlation. That means that books with more pages are usually thicker.

  Seven is only a few values, and one hardback was an outlier. I could improve it by collecting more data, from paperbacks only.
