type: scenario
title: The first month in charge
concepts:
  - leadership-styles
  - self-awareness
  - motivation
  - team-development
minutes: 20
situation: |-
  You have just become team leader at a garden centre in Shrewsbury. Two teams were joined last month. They argue every day about who waters the plants and who covers the tills.

  Maureen has been an excellent plant adviser for 15 years. Last week you left her alone with the new ordering system, which she had never used. She made several errors and now says that she is useless at it.

  The outdoor staff complain that their gloves and coats are worn out. Your manager suggests an "employee of the month" award to cheer them up.

  You also need a deputy. You are thinking of Joe, because he went to your college and is easy to talk to.
question: What would you do about each of these four matters? Give a reason for each action.
rubric:
  - id: team
    title: The daily arguments
    description: Explains what is happening in the team and how to respond.
    marks: 2
    keyPoints:
      - The joined team is storming because roles are unclear
      - Discuss it together and agree who does each job
    nextStep: Name the cause of the arguments, and say what the team should agree.
  - id: style
    title: Leading Maureen
    description: Chooses a style for Maureen and gives a reason.
    marks: 2
    keyPoints:
      - She is a beginner at ordering, so show her clear steps
      - Her confidence is low, so encourage and support her
    nextStep: Judge her skill and her confidence for this one task.
  - id: motivation
    title: The outdoor staff
    description: Weighs the manager's suggestion against the complaint.
    marks: 2
    keyPoints:
      - Replace the worn gloves and coats
      - An award will not fix poor working conditions
    mistakes:
      - wrong: Start the award instead of replacing the clothing.
        follows: The staff are still cold and wet, and they feel that nobody listened.
    nextStep: Match the remedy to the cause of the complaint.
  - id: deputy
    title: Choosing a deputy
    description: Examines your own thinking and describes how to decide.
    marks: 2
    keyPoints:
      - Preferring Joe because he is like me is bias
      - Set criteria first and compare evidence for everyone
    mistakes:
      - wrong: Choose Joe because you get on well.
        follows: You may miss a better deputy, and the team sees that the choice was unfair.
    nextStep: Ask why you thought of Joe first, and describe a method that is fair to everyone.
goodAnswer: |-
  The joined team is storming, because roles are unclear. I would discuss it with them together, and agree who does each job.

  Maureen knows plants, but she is a beginner at ordering, so I would show her clear steps. Her confidence is low, so I would encourage and support her too.

  I would replace the worn gloves and coats first. An award will not fix poor working conditions.

  Preferring Joe because he is like me is bias. I would set the criteria for a deputy first, and compare the evidence for everyone.
