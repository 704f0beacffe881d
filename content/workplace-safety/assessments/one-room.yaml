type: portfolio
title: Assess the risks in one room
concepts: [risk-assessment]
minutes: 25
task: |-
  Choose a room at work, at college or at home. Find three hazards just by looking.

  Make a table. For each hazard, say who could be harmed and how. Score how likely and how serious it is, from 1 to 5, and multiply. Then choose a control.

  This is practice. It does not replace your employer's assessment.
evidenceIdeas:
  - A photo or file of your table.
  - A sketch of the room, with the hazards marked.
reflectionPrompts:
  - What hazards did you find, and who could be harmed?
  - Which risk was highest, and why?
  - What control did you choose for it, and why?
  - When would you review your assessment?
rubric:
  - id: find
    title: Hazards and risks
    description: Reports what you found and how you judged it.
    marks: 3
    keyPoints:
      - Names three hazards.
      - Says who could be harmed, and how.
      - Ranks a risk by how likely and how serious it is.
    nextStep: For each hazard, name the person, the harm and the two scores.
  - id: control
    title: Controls
    description: Explains your choice, and what happens later.
    marks: 2
    keyPoints:
      - Tries to remove the hazard before relying on signs or PPE.
      - Would review after a change or an incident.
    nextStep: Ask first whether the hazard can be removed. Then say when you would check again.
goodAnswer: |-
  In the staff kitchen I found a trailing kettle lead, a loose floor tile and bleach beside the cups. Staff could be scalded, trip or swallow bleach.

  The tile was the highest risk. A trip is likely, at 4, and could break a bone, at 4. That makes 16.

  I asked for the tile to be fixed, because that removes the hazard. A sign would only warn people. I would review this if the room changed or someone had an accident.
