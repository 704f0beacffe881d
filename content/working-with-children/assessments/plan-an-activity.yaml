type: portfolio
title: Plan a play activity
concepts: [play, observing, inclusion]
minutes: 25
task: |-
  Plan a ten-minute activity for an invented child. Remy is 3 and loves diggers. He counts two things correctly. He finds it hard to grip small objects.

  Give your aim, what you need, what you will say and how you will keep it safe.
evidenceIdeas:
  - A written or drawn plan
  - A photograph of the materials, with no children in it
reflectionPrompts:
  - What is your aim, and why does it suit Remy?
  - How will you help without taking over?
  - How have you made it safe, and possible for him?
rubric:
  - id: aim
    title: The aim
    description: Explains the choice.
    marks: 2
    keyPoints: [Sets one small next step, Uses his interest in diggers]
    nextStep: Say what he can do now, and what comes just after.
  - id: adult
    title: Your part
    description: Says how you join in.
    marks: 2
    keyPoints: [Watches or waits before helping, Gives an example of a comment or hint]
    nextStep: Write one thing that you would say.
  - id: fit
    title: Safe and inclusive
    description: Fits the activity to him.
    marks: 2
    keyPoints: [Adapts it for his grip, Names a hazard and how to control it]
    nextStep: Say what you would change about the objects.
goodAnswer: |-
  My aim is for Remy to count three or four things, because he can count two. He will load blocks into a digger, which he loves.

  I will watch first. Then I might say, “One, two, three. Three blocks in your digger.”

  I will use large, light blocks that are easy to grip. Small stones could choke a child, so I will not use them, and I will stay with him.
