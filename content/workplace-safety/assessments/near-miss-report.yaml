type: portfolio
title: Write a near miss report
concepts: [reporting]
minutes: 15
task: |-
  Write a short report of a near miss. Use one that you remember, with no real names, or use this one.

  At 9:20 on 6 March, you were in the stockroom. A box of tins fell from the top shelf and landed beside you. The shelf was overfull. You kept people away and told your supervisor.
evidenceIdeas:
  - A photo or file of your report.
reflectionPrompts:
  - What does your report say happened, when and where?
  - What was done at once, and what would stop it from happening again?
  - Why is it worth reporting when nobody was hurt?
rubric:
  - id: facts
    title: The facts
    description: Gives a clear record.
    marks: 2
    keyPoints:
      - Gives the time and the place.
      - Says what happened, with no blame or guesses.
    nextStep: Write what a camera would have shown, with the time and place.
  - id: learn
    title: Learning from it
    description: Looks at what should follow.
    marks: 3
    keyPoints:
      - Says how the area was made safe, or who was told.
      - Suggests a change that deals with the cause.
      - Explains that reporting can prevent an injury.
    nextStep: Name the cause, and one change that would remove it.
goodAnswer: |-
  At 9:20 on 6 March, a box of tins fell from the top shelf in the stockroom. It landed beside me, and nobody was hurt. The shelf was overfull.

  I kept people away and told my supervisor. Heavy boxes should be stored lower down.

  It is worth reporting because the next box could hit someone. Fixing the cause now prevents that injury.
