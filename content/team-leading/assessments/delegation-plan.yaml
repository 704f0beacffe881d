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
    mistakes:
      - wrong: Check only at the deadline.
        follows: A beginner can go wrong on the first day, and you find out when it is too late to help.
    nextStep: Explain the timing of your checks and your first step if there is a gap.
goodAnswer: |-
  I gave Sam a measurable result with a deadline: plan five dinners for under £40 by Friday. The quality standard is that each has two vegetables and takes under 30 minutes.

  Sam may decide the recipes and spend up to £40. Anything more comes back to me. I remain accountable for the result.

  Sam is a beginner, so I set early checkpoints on Monday and Wednesday. If the work is poor, I will ask about the cause before I act.
