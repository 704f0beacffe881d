type: portfolio
title: Assess one everyday lift
concepts: [assess-a-lift, handling-law]
minutes: 15
task: |-
  Choose one handling job that you know, at work or at home. It could be unloading shopping or moving laundry.

  You do not need to lift anything. Look at the job, and make notes under the four TILE headings. Then suggest how to make it safer.
evidenceIdeas:
  - A photo of your TILE notes.
  - A sketch or photo of the load and the route, with no people in it.
reflectionPrompts:
  - What did you find under each TILE heading?
  - Could the handling be avoided? If not, what would you change?
  - What harm would your change prevent?
rubric:
  - id: tile
    title: Your assessment
    description: Covers each heading.
    marks: 4
    keyPoints:
      - Describes the movement, such as stooping or carrying.
      - Says something about the person who does it.
      - Describes the load's weight, shape or grip.
      - Describes the floor, space or light.
    nextStep: Write one finding each for task, individual, load and environment.
  - id: change
    title: Your changes
    description: Makes the job safer, and says why.
    marks: 3
    keyPoints:
      - Considers whether the handling can be avoided.
      - Gives a change that reduces the risk.
      - Names the harm that it prevents.
    nextStep: Ask first if the load must be moved by hand. Then give one change and its reason.
goodAnswer: |-
  I looked at carrying wet laundry to the garden. The task has stooping and a long carry. I do it, and I have a weak knee. The load is about 9 kg, in a wide basket. The route has a step that is slippery in rain.

  I could avoid the carry by drying things beside the machine, but there is not always room. So I would take half at a time, and stand the basket on a chair. That would prevent back strain, and I could see the step.
