type: practical
title: Check for barriers
concepts:
  - equality
minutes: 25
task: |-
  Choose an everyday task at home, such as following a recipe or filling in a form. Imagine that it is part of a job. Find what could make it harder for a disabled worker, and try one safe change.

  You do not need to share anything about your own health or anyone else's.
reflectionPrompts:
  - Which barriers did you find, and whom might they disadvantage?
  - What did you change, and why would it be reasonable for an employer?
  - How would you agree and review this with a real team member?
steps:
  - id: choose
    text: Choose a safe task and go through it once, noticing what it demands.
    needsEvidence: false
  - id: list
    text: List three possible barriers. Think about reading, memory, noise, reach and time.
    needsEvidence: true
  - id: change
    text: Make one change, such as rewriting the instructions in short, numbered steps.
    needsEvidence: true
  - id: try
    text: Do the task again with your change, and note the difference.
    needsEvidence: false
  - id: ask
    text: Write two questions that you would ask a team member before making an adjustment.
    needsEvidence: true
rubric:
  - id: barriers
    title: Barriers
    description: Describes what could cause a disadvantage.
    marks: 2
    keyPoints:
      - Names a barrier in the task or the place
      - Explains how it could disadvantage a disabled person
    nextStep: Name one barrier and describe its effect.
  - id: change
    title: Your change
    description: Explains the change and judges whether it is reasonable.
    marks: 2
    keyPoints:
      - Describes a change that reduces the barrier
      - Weighs its effect, cost or practicality
    nextStep: Say how well the change worked and what it would cost.
  - id: agree
    title: Working with the person
    description: Explains how a real adjustment would be agreed.
    marks: 2
    keyPoints:
      - Asks the person in private what would help
      - Sets a date to review the adjustment
    mistakes:
      - wrong: Choose the adjustment without asking the person.
        follows: It may not help them, so the barrier stays.
    nextStep: Say what you would ask, and when you would check again.
goodAnswer: |-
  I chose filling in a form. One barrier in the task was its small grey print. That could disadvantage a disabled person with low vision or dyslexia, who would take longer and make more errors.

  I made a copy in large black print, and that change reduced the barrier. It is reasonable because it works, costs almost nothing and takes five minutes.

  I would ask the person in private what would help. We would write down the adjustment, and set a date to review it in a month.
