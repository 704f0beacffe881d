type: staged
title: Check a lab report
concepts: [ accuracy, standard-form, index-laws ]
minutes: 7
situation: You work in the office of a water testing lab. You check the figures before each report goes out.
stages:
  - id: size
    text: A filter has holes that are 0.00045 mm wide. The report uses standard form.
    ask: What do you write?
    next: count
    choices:
      - best: 4.5 × 10^-4 mm
        follows: 4.5 is divided by 10 four times.
      - wrong: 4.5 × 10^4 mm
        follows: That would be a hole 45 metres wide. A technician sends it back.
        next: sign
      - wrong: 4.5 × 10^-3 mm
        follows: That is 0.0045. The 4 is four places after the point, so the index is −4.
  - id: sign
    text: The technician asks what a negative index tells you.
    ask: What do you say?
    next: count
    choices:
      - best: Divide by 10 that many times
        follows: Yes. That is why small numbers have negative indices.
      - wrong: The whole number is below zero
        follows: It is still positive. A negative index means divide.
  - id: count
    text: A sample has 3,120 cells in each ml, and there are 48 ml. The report gives a total of 14,976.
    ask: What does an estimate tell you?
    next: limit
    choices:
      - best: It is ten times too small
        follows: 3,000 × 50 is 150,000. A zero was left off.
      - wrong: It is about the right size
        follows: 3,000 × 50 is 150,000, so the total is ten times too small.
      - wrong: It is ten times too large
        follows: The estimate is 150,000. The reported total is too small.
  - id: limit
    text: A reading is 2.4, to 1 decimal place. The client needs the true value to be under 2.42.
    ask: What do you tell them?
    choices:
      - best: We need a more exact reading
        follows: The true value could be anything from 2.35 up to 2.45.
      - wrong: It is certainly under the limit
        follows: It could be 2.44, which also rounds to 2.4.
      - wrong: It is certainly over the limit
        follows: It could be as low as 2.35.
