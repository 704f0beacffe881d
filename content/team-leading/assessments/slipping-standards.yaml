type: scenario
title: The rota and the argument
concepts:
  - delegation
  - objectives
  - conflict
minutes: 20
situation: |-
  Anita leads a cleaning team at a Sheffield university. Three weeks ago she told Kyle, "You do the rota from now on." She said nothing more to him or to the team. Kyle is keen, but he has never used the rota software.

  He has tried hard, yet six shifts have been left uncovered. Some colleagues ignore his rota because "he is not the boss". When Anita's manager asked about the gaps, she said, "That is Kyle's fault." She has now given Kyle an objective: "Do better."

  Meanwhile, Bev and Omar both demand the early shift on Fridays. They have stopped speaking to each other. Nobody has asked either of them why they want it.
question: What should Anita do to solve these problems? Explain your reasons.
rubric:
  - id: handover
    title: The handover
    description: Identifies what the delegation lacked.
    marks: 2
    keyPoints:
      - Agree the result, the limits and regular checkpoints with Kyle
      - Tell the team that Kyle has authority for the rota
    nextStep: List what Kyle and his colleagues each needed to be told.
  - id: cause
    title: The uncovered shifts
    description: Judges the cause and who answers for it.
    marks: 2
    keyPoints:
      - Anita is still accountable for the result
      - Kyle lacks skill, so he needs training on the software
    nextStep: Decide whether this is capability or conduct, and who answers to the manager.
  - id: objective
    title: Kyle's objective
    description: Offers a better objective.
    marks: 2
    keyPoints:
      - Set a measurable result, such as every shift covered
      - Give a deadline or review date
    nextStep: Write the objective so that two people could agree whether it was met.
  - id: conflict
    title: Bev and Omar
    description: Describes a way to resolve the dispute.
    marks: 2
    keyPoints:
      - Hear each person separately to find why they need the shift
      - Bring them together to agree a solution
    nextStep: Say how Anita can find the need behind each demand, and what follows.
