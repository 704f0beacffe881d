type: portfolio
title: Make a one-page profile
concepts: [person-centred, communication, dignity]
minutes: 25
task: |-
  A one-page profile tells a new worker how to support someone. Make one for yourself or for an invented person. Include only what you are happy to share.

  Use four headings: what is important to me, what is important for me, how to communicate with me, and what I do for myself. Make each point exact enough for a stranger to follow.
evidenceIdeas:
  - A photograph of a handwritten or drawn profile
  - A typed profile
reflectionPrompts:
  - How do the first two lists differ? Give an example from each.
  - How would a worker act differently after reading the profile?
  - How would you make a profile with someone you support, and keep it useful?
rubric:
  - id: lists
    title: The two lists
    description: Explain the difference, with examples.
    marks: 2
    keyPoints:
      - Important to means what the person values or enjoys
      - Important for means health and safety
    nextStep: Give one item from each list, and say why it belongs there.
  - id: support
    title: Effect on support
    description: Say what a worker would do differently.
    marks: 2
    keyPoints:
      - Communicate in the way the person prefers
      - Let the person do what they can for themselves
    nextStep: Describe one change in how the worker speaks, and one in how much they help.
  - id: at-work
    title: Using profiles at work
    description: Explain how a profile is made and kept useful.
    marks: 2
    keyPoints:
      - Ask the person and write it with them
      - Review it when their wishes or needs change
    mistakes:
      - wrong: Write the profile without the person.
        follows: It records your guesses, so workers give support that the person does not want.
    nextStep: Say where the information comes from and when it is checked.
goodAnswer: |-
  "Important to me" is what I value or enjoy, such as phoning my sister on Sundays. "Important for me" is about health and safety, such as using my inhaler.

  A worker would ask one question at a time, because that is how I prefer to communicate. They would let me make my own breakfast, because I can.

  I would ask the person and write it with them, in their words. We would review it whenever their wishes or needs change.
