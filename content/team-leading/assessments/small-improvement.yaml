type: practical
title: Test one small improvement
concepts:
  - problem-solving
  - budgets-measures
  - leading-change
minutes: 40
task: |-
  Choose a short, safe task that you repeat at home, such as packing a bag or sorting laundry. Use plan, do, check, act to improve it.

  Do not choose anything with heat, blades or heights. Keep other people and private details out of your evidence.
reflectionPrompts:
  - What was the problem, and what cause did you find?
  - What did your measurements show, and what else could explain them?
  - Will you adopt, adjust or drop the change? How will you make a good result last?
steps:
  - id: state
    text: Write a problem statement with no blame and no solution.
    needsEvidence: true
  - id: baseline
    text: Do the task three times in the usual way. Record the time and any mistakes.
    needsEvidence: true
  - id: cause
    text: Ask why until you find a cause that you can change.
    needsEvidence: false
  - id: trial
    text: Make one change. Do the task three more times and record the same measures.
    needsEvidence: true
  - id: decide
    text: Compare the results and decide whether to keep the change.
    needsEvidence: false
rubric:
  - id: cause
    title: Problem and cause
    description: Explains what was wrong and why.
    marks: 2
    keyPoints:
      - States the problem with facts
      - Names a root cause that could be changed
    nextStep: Say what you observed and where asking why led you.
  - id: evidence
    title: Evidence
    description: Uses measurements with care.
    marks: 2
    keyPoints:
      - Compares figures from before and after the change
      - Names something else that could explain the result, such as practice
    mistakes:
      - wrong: Change several things at once.
        follows: You cannot tell which change helped.
    nextStep: Give both sets of figures and one reason to be careful about them.
  - id: decision
    title: Decision
    description: Draws a practical conclusion.
    marks: 2
    keyPoints:
      - Decides to adopt, adjust or drop the change, with a reason
      - Says how to make the better method a routine
    nextStep: State your decision and what will stop you returning to the old way.
goodAnswer: |-
  The problem was that packing my bag took 6 minutes, and I was late twice last week. The root cause was that my things had no fixed place, which I could change.

  Before the change it took 6 minutes. After I put a tray by the door, it took 3. Something else could explain part of that result, such as practice.

  I have decided to adopt the change, because it halved the time. To make the method a routine, I will fill the tray as soon as I get home.
