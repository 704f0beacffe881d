type: practical
title: Read a hazard label
concepts: [workplace-safety/substances, storage]
minutes: 15
task: |-
  Find a household or DIY product that has a red diamond on its label. You can use a picture from a shop's website.

  Keep the container closed. You only need to read it.
steps:
  - id: find
    text: Take a photo of the label, or copy its symbols.
    needsEvidence: true
  - id: harm
    text: Read what harm it can do, and work out how it could get into the body.
    needsEvidence: false
  - id: protect
    text: Find what protection and first aid the label gives.
    needsEvidence: false
  - id: store
    text: Write down how it should be stored. Take a photo of your notes.
    needsEvidence: true
reflectionPrompts:
  - What do the symbols mean, and how could the product harm you?
  - How would you protect yourself?
  - How should it be stored on a site?
rubric:
  - id: harm
    title: The hazard
    description: Explains the label.
    marks: 2
    keyPoints:
      - Gives the meaning of a symbol.
      - Says how it could reach or enter the body.
    nextStep: Name the symbol, and the part of the body at risk.
  - id: control
    title: The controls
    description: Covers use and storage.
    marks: 2
    keyPoints:
      - Names suitable protection, such as gloves or fresh air.
      - Keeps it in its own labelled container, in a secure store.
    nextStep: Say what you would wear, and where it would be kept.
    mistakes:
      - unsafe: Move it into a drinks bottle.
        follows: Someone could drink it.
goodAnswer: |-
  I chose white spirit. The flame means that it is flammable. I could breathe in its vapour, or get it on my skin.

  I would use it in fresh air, with chemical gloves. On site it should stay in its own labelled container, in a locked, ventilated store away from heat.
