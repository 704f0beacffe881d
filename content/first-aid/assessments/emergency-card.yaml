type: portfolio
title: Make a first aid reminder card
concepts: [bleeding, burns]
minutes: 20
task: Make a small card or poster for a workplace that you know. Show what to do for heavy bleeding and for a burn. Use few words, so that a frightened person can follow it. You may draw it.
evidenceIdeas: [A photograph of a handwritten or drawn card, A typed card]
reflectionPrompts:
  - What does your card say about heavy bleeding, and why?
  - What does it say about a burn?
  - Which common mistake does it warn against, and why?
rubric:
  - id: bleed
    title: Bleeding
    description: Gives the first actions.
    marks: 2
    keyPoints:
      - essential: Press hard on the wound
      - Call 999
    nextStep: Say what stops the blood, and who must come.
  - id: burn
    title: Burns
    description: Gives the treatment.
    marks: 2
    keyPoints: [Cool with running water for 20 minutes, Cover loosely with cling film]
    nextStep: Give the time, and name the cover.
  - id: myth
    title: A common mistake
    description: Warns the reader.
    marks: 2
    keyPoints:
      - Names a real mistake, such as ice on a burn
      - Explains the harm that it does
    nextStep: Choose one thing that people get wrong, and say why it matters.
goodAnswer: |-
  My card says “Press hard on the wound. Call 999.” Pressure lets a clot form, and heavy bleeding can kill in minutes.

  For a burn, it says “Cool running water for 20 minutes. Then lay cling film on loosely.”

  It warns against ice on a burn, because ice damages the skin more.
