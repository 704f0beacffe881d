type: portfolio
title: Write a simple method statement
concepts: [method-statements, workplace-safety/risk-assessment]
minutes: 25
task: |-
  Plan this job on paper. You do not need to do it.

  Two labourers must move 200 bricks from a gate to a garden, 30 metres away. The path is muddy, and a hose lies across it. Vans use the same gate.

  List the hazards and a control for each. Then write the steps in order.
evidenceIdeas:
  - A photo or file of your hazards and controls.
  - Your numbered steps, with a sketch of the route.
reflectionPrompts:
  - Which hazards did you find, and how would you control them?
  - What are your steps, in order?
  - What should the labourers do if something changes?
rubric:
  - id: hazards
    title: Hazards and controls
    description: Finds the dangers and deals with each.
    marks: 3
    keyPoints:
      - Keeps people apart from the vans.
      - Clears the hose or deals with the mud.
      - Uses a barrow or another aid to cut down carrying.
    nextStep: Think about the vehicles, the ground and the load.
  - id: method
    title: The method
    description: Gives a plan that others could follow.
    marks: 2
    keyPoints:
      - Puts the steps in order, with preparation first.
      - Says to stop and tell the supervisor if things change.
    nextStep: Start with making the area safe, and end with what to do if the plan does not fit.
goodAnswer: |-
  The hazards are vans, the hose, the mud and the weight of the bricks.

  First, put up barriers to keep the vans away. Second, move the hose and lay a firm path over the mud. Third, check the barrow and put on gloves and boots. Then move small loads, take turns and stack the bricks low.

  If anything changes, stop and tell the supervisor.
