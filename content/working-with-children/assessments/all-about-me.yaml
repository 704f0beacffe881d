type: portfolio
title: Make a settling-in sheet
concepts: [key-person, development]
minutes: 20
task: Make a one-page sheet to fill in with the family of a new child aged 18 months. Write the questions that you would ask. Add a short plan for the first week. Use no real child's details.
evidenceIdeas: [A photograph of a handwritten sheet, A typed sheet]
reflectionPrompts:
  - Which questions matter most, and why?
  - How does your plan help the child to feel safe?
  - How would you include a parent who finds forms hard?
rubric:
  - id: ask
    title: Your questions
    description: Explains what you need to know.
    marks: 2
    keyPoints: [Asks about routines and comfort, Asks about health or allergies]
    nextStep: Think what you need for sleep, meals and tears.
  - id: plan
    title: The first week
    description: Explains the plan.
    marks: 2
    keyPoints: [Builds up time apart gradually, Includes a clear goodbye]
    nextStep: Say what happens on the first day, and how it changes.
  - id: parent
    title: The family
    description: Makes it work for them.
    marks: 2
    keyPoints:
      - Offers talk, pictures or an interpreter
      - Treats the parent as the expert on their child
    nextStep: Give another way to share the same information.
goodAnswer: |-
  I ask about sleep, meals and what comforts her, so that nursery feels like home. I ask about allergies and medicines to keep her safe.

  She visits with her parent first. Then the parent says a clear goodbye and leaves for a short time. We build up at her pace.

  I would go through it as a chat, with an interpreter if needed. The parent knows her best, so I would mostly listen.
