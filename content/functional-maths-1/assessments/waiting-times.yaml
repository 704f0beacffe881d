type: staged
title: Report on waiting times
concepts: [tables-bar-charts, line-pie-charts, mean-range, probability]
minutes: 7
situation: You work at the front desk of a clinic. The manager wants a short report on how long people wait.
stages:
  - id: mean
    text: Five patients waited 10, 0, 25, 15 and 10 minutes.
    ask: What mean do you report?
    next: range
    choices:
      - best: 12 minutes
        follows: The total is 60, and there are 5 patients.
      - wrong: 15 minutes
        follows: The manager gets a different answer, and comes to ask.
        next: zero
      - wrong: 60 minutes
        follows: Nobody waited that long. The manager comes to ask.
        next: zero
  - id: zero
    text: The manager agrees that the total is 60. She says, "One of the five did not wait at all."
    ask: What do you divide by?
    next: range
    choices:
      - wrong: '4'
        follows: That leaves out a patient, so the waits look longer. She changes the mean to 12 minutes.
      - best: '5'
        follows: Yes. A wait of 0 still counts. The mean is 12 minutes.
  - id: range
    text: The range on Monday was 25 minutes. On Tuesday it was 6 minutes.
    ask: What does this show?
    next: chart
    choices:
      - wrong: Fewer people came on Tuesday.
        follows: The range does not count people. It shows how spread out the waits were.
      - wrong: Tuesday's waits were all much shorter.
        follows: The range does not show that. They could all have been long.
      - best: Tuesday's waits were more alike.
        follows: A small range means that the values are close together.
  - id: chart
    text: The manager wants to see how the mean wait has changed over 12 months.
    ask: Which chart do you draw?
    next: draw
    choices:
      - fair: A bar chart
        follows: She can compare the months. A line would show the change more clearly.
      - best: A line graph
        follows: She sees at once that waits rise each winter.
      - wrong: A pie chart
        follows: The months are not shares of one whole. She cannot see a trend.
  - id: draw
    text: One survey form is picked at random for a prize. There are 7 from the morning and 13 from the afternoon.
    ask: What is the probability that a morning form wins?
    choices:
      - wrong: 1/2
        follows: There are more afternoon forms, so the chances are not equal. It is 7/20.
      - wrong: 7/13
        follows: The bottom number must count all 20 forms.
      - best: 7/20
        follows: There are 20 forms, and 7 are from the morning.
