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
    mistakes:
      - wrong: Blame Kyle or give him a warning.
        follows: He still cannot use the software, so shifts stay uncovered.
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
    mistakes:
      - wrong: Leave Bev and Omar to settle it themselves.
        follows: They are not speaking, so the conflict grows and affects the team.
    nextStep: Say how Anita can find the need behind each demand, and what follows.
goodAnswer: |-
  Anita should hand the rota over properly. She should agree the result, the limits and regular checkpoints with Kyle. She should tell the team that he has authority for it.

  She is still accountable for the result, and should tell her manager so. Kyle tries hard but lacks skill, so he needs training on the software.

  "Do better" cannot be measured. She should set a measurable result, such as every shift covered, with a review date in four weeks.

  She should hear Bev and Omar separately, to find why each needs the shift. Then she should bring them together to agree a solution.
