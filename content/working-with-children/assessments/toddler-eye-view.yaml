type: practical
title: Check a room for a toddler
concepts: [safe-setting, care-routines]
minutes: 15
task: Imagine that a child of 11 months will spend a day in a room that you know. She crawls, and pulls herself up. Look for what could harm her. You need no child for this. Keep people and private details out of your photographs.
steps:
  - id: look
    text: Look round the room from as low as is comfortable.
    needsEvidence: false
  - id: list
    text: List what she could swallow, pull, climb or be burned by. Photograph your list.
    needsEvidence: true
  - id: change
    text: Make one small, safe change, such as moving a mug. Photograph the result.
    needsEvidence: true
  - id: sleep
    text: Decide what she would need for a safe nap.
    needsEvidence: false
reflectionPrompts:
  - Which hazard was the most serious, and what did you do?
  - How would you supervise her?
  - How would she sleep safely?
rubric:
  - id: hazard
    title: Hazards
    description: Explains one risk.
    marks: 2
    keyPoints: [Names a hazard and its harm, Removes it or puts it out of reach]
    nextStep: Say what could happen, and how you stopped it.
  - id: watch
    title: Supervision
    description: Says how you watch her.
    marks: 2
    keyPoints: [Keeps her in sight and hearing, Takes her along or hands over before leaving]
    nextStep: Say what you do if you need to leave the room.
  - id: nap
    title: Sleep
    description: Describes a safe nap.
    marks: 2
    keyPoints:
      - essential: Puts her down on her back
      - Uses a clear cot with a firm, flat mattress
    nextStep: Give the position and the place.
    mistakes:
      - unsafe: Let her sleep on a sofa or a cushion.
        follows: A soft surface can block a baby's breathing.
goodAnswer: |-
  The worst hazard was a key fob with a button battery, which could burn her inside if swallowed. I put it in a high cupboard.

  I would keep her in sight and hearing, and take her with me if I left the room.

  I would put her down on her back, in a clear cot with a firm, flat mattress, and check her often.
