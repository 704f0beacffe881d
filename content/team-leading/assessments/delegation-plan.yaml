type: portfolio
title: Plan a handover
concepts:
  - delegation
  - objectives
minutes: 30
task: |-
  Choose a real task that you know well, such as planning a week of meals or organising a trip. Imagine handing it to a keen beginner.

  Write a one-page handover. Include a SMART objective, a quality standard, the limits of their authority and your checkpoints. Use an invented name for the person.
reflectionPrompts:
  - How did you make the objective clear and fair?
  - What can the person decide, and what stays with you?
  - When will you check progress, and what will you do if the work falls short?
evidenceIdeas:
  - A photo of your handover page
  - A typed handover message
  - A calendar that shows the checkpoints
rubric:
  - id: objective
    title: The objective
    description: Explains how success will be judged.
    marks: 2
    keyPoints:
      - States a measurable result with a deadline
      - Includes a quality standard
    nextStep: Give the measure, the date and the standard of quality.
  - id: authority
    title: Authority
    description: Explains what is given and what is kept.
    marks: 2
    keyPoints:
      - Says what the person may decide or spend
      - Says that I remain accountable for the result
    nextStep: State one limit, and say who answers for the result.
  - id: follow-up
    title: Following up
    description: Plans checks that suit the person.
    marks: 2
    keyPoints:
      - Sets early checkpoints because the person is a beginner
      - Asks about the cause before acting on poor work
    nextStep: Explain the timing of your checks and your first step if there is a gap.
