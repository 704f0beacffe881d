type: scenario
title: Late vans and a rising bill
concepts:
  - planning
  - problem-solving
  - budgets-measures
  - leading-change
minutes: 25
situation: |-
  You lead the loading team at a food wholesaler in Swindon. Last month's overtime budget was £2,000, and you spent £2,600. Your manager does not know yet.

  Forty vans left late. Your log shows that 29 were waiting for missing labels, 7 for drivers and 4 for other reasons. The label printer often jams. You have cancelled its service twice because you were too busy.

  Your manager wants a new loading app to start on all six bays on Monday, together with a new shift pattern. Denise, your most experienced loader, says that the app's scanners do not work in the freezer. Your manager says, "She is just resisting change."
question: What would you do, and what would you tell your manager? Use the figures.
rubric:
  - id: budget
    title: The budget
    description: Works out the position and says what to do about it.
    marks: 2
    keyPoints:
      - Overtime is £600 or 30% over budget
      - Report the variance and its cause to the manager now
    mistakes:
      - wrong: Keep quiet about the overspend.
        follows: Your manager finds out later, with less time to act and less trust in you.
    nextStep: Calculate the variance, and say who needs to know.
  - id: cause
    title: The late vans
    description: Uses the evidence to choose a priority.
    marks: 2
    keyPoints:
      - Missing labels cause most delays, so check the printer first
      - Book the printer service and protect that time
    nextStep: Find the largest cause in the log, and the work that would prevent it.
  - id: trial
    title: Monday's plan
    description: Judges how the changes are being introduced.
    marks: 2
    keyPoints:
      - Try the app on one bay first and compare results
      - Change one thing at a time so that the cause is clear
    nextStep: Explain how you would find out whether the app really helps.
  - id: denise
    title: Denise's comment
    description: Responds suitably to the objection.
    marks: 2
    keyPoints:
      - She may have found a real flaw, so listen to her
      - Test the scanners in the freezer before starting
    mistakes:
      - wrong: Ignore what Denise says.
        follows: If she is right, frozen orders cannot be scanned on Monday, and more vans leave late.
    nextStep: Say what kind of objection this is and how you could check it.
goodAnswer: |-
  Overtime is £600 over budget, which is 30%. I would report the variance and its cause to my manager now.

  Missing labels caused 29 of the 40 delays, so I would check the printer first. I would book its service and protect that time.

  I would suggest trying the app on one bay first, and comparing the results. The shift pattern should wait. If we change one thing at a time, the cause of any difference is clear.

  Denise may have found a real flaw, so I would listen to her. We should test the scanners in the freezer before starting.
