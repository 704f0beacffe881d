type: practical
title: Check a desk
concepts: [health]
minutes: 15
task: |-
  Check a place where you use a screen, at work, at home or in a library. Make only small, easy changes. Stop if anything hurts.

  Keep private information out of your photos.
steps:
  - id: before
    text: Take a photo of the desk, chair and screen as they are.
    needsEvidence: true
  - id: chair
    text: Sit down. Check your lower back, your forearms and your feet.
    needsEvidence: false
  - id: screen
    text: Check the height and distance of the screen. Look for glare.
    needsEvidence: false
  - id: after
    text: Make one change, or note one that is needed. Take a photo.
    needsEvidence: true
reflectionPrompts:
  - What did you check, and what is a good position?
  - What did you change, and why?
  - How will you take breaks?
rubric:
  - id: position
    title: Position
    description: Describes a good set-up.
    marks: 2
    keyPoints:
      - The top of the screen is at about eye level.
      - The back and feet are supported.
    nextStep: Say where the eyes, back and feet should be.
  - id: habits
    title: Changes and breaks
    description: Says what you will do differently.
    marks: 2
    keyPoints:
      - Gives a change and the strain that it prevents.
      - Plans short, frequent breaks.
    nextStep: Link your change to a part of the body, and say how often you will move.
goodAnswer: |-
  The top of the screen should be at eye level, with my back supported and my feet flat. My chair was fine, but my screen was too low.

  I raised it on a stand, so that I do not strain my neck. I will get up for five minutes every hour.
